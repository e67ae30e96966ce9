id: placement-a1-vocabulary-10
level: A1
skill: vocabulary
type: choice
prompt: I cannot see. Please turn on the ___.
options:
  - radio
  - light
  - engine
  - water
answerKey: light
