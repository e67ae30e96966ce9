id: placement-b1-grammar-06
level: B1
skill: grammar
type: gap
prompt: That is the driver ___ truck broke down yesterday. (starts with wh)
answerKey: whose
