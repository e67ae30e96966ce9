id: placement-c1-grammar-09
level: C1
skill: grammar
type: gap
prompt: ___ was the force of the blast that windows broke two kilometres away. (one word)
answerKey: Such
