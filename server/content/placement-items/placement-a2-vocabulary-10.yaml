id: placement-a2-vocabulary-10
level: A2
skill: vocabulary
type: choice
prompt: Hurry up, or we will ___ the bus and have to walk.
options:
  - fail
  - waste
  - lose
  - miss
answerKey: miss
