id: placement-b1-vocabulary-10
level: B1
skill: vocabulary
type: choice
prompt: We must ___ our speed from 50 to 30 when the road is wet.
options:
  - refuse
  - reduce
  - remove
  - replace
answerKey: reduce
