id: placement-c1-grammar-02
level: C1
skill: grammar
type: gap
prompt: ___ it not been for the operator's quick thinking, someone would have been killed. (one word)
answerKey: Had
