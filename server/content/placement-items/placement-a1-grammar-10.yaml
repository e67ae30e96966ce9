id: placement-a1-grammar-10
level: A1
skill: grammar
type: choice
prompt: '"___ is my helmet?" "It is on the table."'
options:
  - Who
  - Whose
  - When
  - Where
answerKey: Where
