id: placement-b2-vocabulary-11
level: B2
skill: vocabulary
type: choice
prompt: We are behind schedule, but that is no excuse for cutting ___ on safety.
options:
  - borders
  - angles
  - corners
  - edges
answerKey: corners
