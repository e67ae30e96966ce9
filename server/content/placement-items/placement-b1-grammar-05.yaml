id: placement-b1-grammar-05
level: B1
skill: grammar
type: gap
prompt: Always wash your hands before ___. (eat, one word)
answerKey: eating
