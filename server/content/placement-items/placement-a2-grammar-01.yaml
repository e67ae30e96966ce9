id: placement-a2-grammar-01
level: A2
skill: grammar
type: gap
prompt: Yesterday we ___ to the mine by bus. (go, past simple)
answerKey: went
