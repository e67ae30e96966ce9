id: placement-a2-grammar-08
level: A2
skill: grammar
type: choice
prompt: I started this job two years ___.
options:
  - last
  - since
  - past
  - ago
answerKey: ago
