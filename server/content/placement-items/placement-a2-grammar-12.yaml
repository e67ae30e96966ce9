id: placement-a2-grammar-12
level: A2
skill: grammar
type: choice
prompt: We are going ___ the belt tomorrow.
options:
  - changed
  - change
  - to change
  - for changing
answerKey: to change
