id: placement-b1-grammar-03
level: B1
skill: grammar
type: gap
prompt: We ___ driving down the ramp when the brakes failed. (be)
answerKey: were
