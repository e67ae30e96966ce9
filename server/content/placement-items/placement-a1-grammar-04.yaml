id: placement-a1-grammar-04
level: A1
skill: grammar
type: gap
prompt: '"Where ___ you from?" "I am from Peru."'
answerKey: are
