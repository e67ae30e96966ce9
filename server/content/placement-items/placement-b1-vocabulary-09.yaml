id: placement-b1-vocabulary-09
level: B1
skill: vocabulary
type: choice
prompt: Only trained workers are ___ to use the crane.
options:
  - allowed
  - let
  - accepted
  - agreed
answerKey: allowed
