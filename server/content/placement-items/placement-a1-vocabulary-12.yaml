id: placement-a1-vocabulary-12
level: A1
skill: vocabulary
type: choice
prompt: Pedro is ill. He needs a ___.
options:
  - farmer
  - painter
  - teacher
  - doctor
answerKey: doctor
