id: placement-c1-grammar-13
level: C1
skill: grammar
type: gap
prompt: ___ experienced you may be, you still have to attend the induction. (one word)
answerKey: However
