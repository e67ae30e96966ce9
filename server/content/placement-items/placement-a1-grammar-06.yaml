id: placement-a1-grammar-06
level: A1
skill: grammar
type: gap
prompt: Ana is the boss. This is ___ office. (she)
answerKey: her
