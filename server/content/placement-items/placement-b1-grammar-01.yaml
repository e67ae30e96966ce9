id: placement-b1-grammar-01
level: B1
skill: grammar
type: gap
prompt: I have worked at this mine ___ 2019, and I still like it. (one word)
answerKey: since
