id: placement-b1-grammar-13
level: B1
skill: grammar
type: choice
prompt: This ladder isn't ___ to reach the roof.
options:
  - long enough
  - too much long
  - enough long
  - enough length
answerKey: long enough
