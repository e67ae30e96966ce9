id: placement-b1-vocabulary-13
level: B1
skill: vocabulary
type: choice
prompt: Make ___ that the gate is locked before you leave.
options:
  - sure
  - 'true'
  - safe
  - right
answerKey: sure
