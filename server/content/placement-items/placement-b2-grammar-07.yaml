id: placement-b2-grammar-07
level: B2
skill: grammar
type: choice
prompt: The engine is still warm, so someone ___ the truck very recently.
options:
  - had to use
  - must be using
  - should have used
  - must have used
answerKey: must have used
