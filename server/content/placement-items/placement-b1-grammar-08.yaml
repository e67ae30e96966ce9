id: placement-b1-grammar-08
level: B1
skill: grammar
type: choice
prompt: If it ___ tomorrow, we will close the ramp.
options:
  - rained
  - rains
  - would rain
  - will rain
answerKey: rains
