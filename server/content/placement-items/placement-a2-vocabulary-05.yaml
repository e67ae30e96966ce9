id: placement-a2-vocabulary-05
level: A2
skill: vocabulary
type: gap
prompt: Work starts at 7:00 and I arrived at 7:20. I was twenty minutes ___. (starts with l)
answerKey: late
