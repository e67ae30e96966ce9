id: placement-a2-grammar-05
level: A2
skill: grammar
type: gap
prompt: All visitors have ___ wear a hard hat. (one word)
answerKey: to
