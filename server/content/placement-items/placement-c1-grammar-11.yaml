id: placement-c1-grammar-11
level: C1
skill: grammar
type: gap
prompt: ___ been warned twice already, the contractor could hardly plead ignorance. (one word)
answerKey: Having
