id: placement-a1-grammar-12
level: A1
skill: grammar
type: choice
prompt: It is hot! ___ touch it.
options:
  - Doesn't
  - Don't
  - Isn't
  - Not
answerKey: Don't
