id: placement-a2-grammar-11
level: A2
skill: grammar
type: choice
prompt: The road is bad, so please drive ___.
options:
  - careful
  - more care
  - carefully
  - carefulness
answerKey: carefully
