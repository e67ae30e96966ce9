id: placement-c1-grammar-12
level: C1
skill: grammar
type: gap
prompt: The inquiry will examine the extent to ___ fatigue contributed to the collision. (one word)
answerKey: which
