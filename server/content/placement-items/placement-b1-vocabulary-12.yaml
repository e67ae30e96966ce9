id: placement-b1-vocabulary-12
level: B1
skill: vocabulary
type: choice
prompt: Nobody knows why the motor stopped. We need to ___ what happened.
options:
  - turn up
  - take over
  - look after
  - find out
answerKey: find out
