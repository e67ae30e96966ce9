id: placement-a1-grammar-08
level: A1
skill: grammar
type: choice
prompt: Carlos is ___ electrician.
options:
  - an
  - two
  - any
  - a
answerKey: an
