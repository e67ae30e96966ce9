id: placement-b1-vocabulary-08
level: B1
skill: vocabulary
type: choice
prompt: The blast was ___ until tomorrow because of the storm.
options:
  - put off
  - put out
  - taken off
  - given up
answerKey: put off
