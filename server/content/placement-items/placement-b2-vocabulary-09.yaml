id: placement-b2-vocabulary-09
level: B2
skill: vocabulary
type: choice
prompt: Several operators have ___ concerns about the new shift pattern.
options:
  - arisen
  - risen
  - lifted
  - raised
answerKey: raised
