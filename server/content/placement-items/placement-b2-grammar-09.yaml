id: placement-b2-grammar-09
level: B2
skill: grammar
type: choice
prompt: By the time the day shift arrives tomorrow, we ___ the repair.
options:
  - will have finished
  - would finish
  - had finished
  - have been finishing
answerKey: will have finished
