id: placement-b2-grammar-10
level: B2
skill: grammar
type: choice
prompt: The operator denied ___ the guard from the machine.
options:
  - removing
  - to remove
  - remove
  - to have removed
answerKey: removing
