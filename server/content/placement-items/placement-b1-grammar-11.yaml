id: placement-b1-grammar-11
level: B1
skill: grammar
type: choice
prompt: I ___ work underground, but now I work in the plant.
options:
  - use to
  - am used to
  - used to
  - was using to
answerKey: used to
