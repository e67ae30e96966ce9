id: placement-a1-grammar-09
level: A1
skill: grammar
type: choice
prompt: There ___ three trucks on the road.
options:
  - is
  - have
  - are
  - has
answerKey: are
