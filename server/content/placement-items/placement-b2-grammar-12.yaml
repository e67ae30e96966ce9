id: placement-b2-grammar-12
level: B2
skill: grammar
type: choice
prompt: We inspected twenty slings, three of ___ were damaged.
options:
  - which
  - them
  - whom
  - those
answerKey: which
