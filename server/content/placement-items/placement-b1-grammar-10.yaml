id: placement-b1-grammar-10
level: B1
skill: grammar
type: choice
prompt: The electrician hasn't finished the job ___.
options:
  - ever
  - yesterday
  - yet
  - ago
answerKey: yet
