id: placement-a1-grammar-05
level: A1
skill: grammar
type: gap
prompt: '"___ you speak English?" "Yes, I do."'
answerKey: Do
