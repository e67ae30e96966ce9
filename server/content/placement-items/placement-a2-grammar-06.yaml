id: placement-a2-grammar-06
level: A2
skill: grammar
type: gap
prompt: '"How ___ people are in your crew?" "Seven."'
answerKey: many
