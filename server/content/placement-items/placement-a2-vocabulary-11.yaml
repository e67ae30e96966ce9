id: placement-a2-vocabulary-11
level: A2
skill: vocabulary
type: choice
prompt: Please ___ your dirty boots before you come into the office.
options:
  - get down
  - take off
  - put out
  - turn off
answerKey: take off
