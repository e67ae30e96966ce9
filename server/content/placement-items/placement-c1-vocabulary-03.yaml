id: placement-c1-vocabulary-03
level: C1
skill: vocabulary
type: gap
prompt: Months of night shifts were beginning to take their ___ on the crew's health. (one word)
answerKey: toll
