id: placement-b1-grammar-12
level: B1
skill: grammar
type: choice
prompt: The supervisor told us ___ the area.
options:
  - not to enter
  - don't enter
  - that not enter
  - not entering
answerKey: not to enter
