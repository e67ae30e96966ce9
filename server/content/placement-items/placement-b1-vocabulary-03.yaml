id: placement-b1-vocabulary-03
level: B1
skill: vocabulary
type: gap
prompt: The sign is there to ___ drivers that the road is icy. (starts with w)
answerKey: warn
