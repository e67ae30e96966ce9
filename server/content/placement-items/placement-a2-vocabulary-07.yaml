id: placement-a2-vocabulary-07
level: A2
skill: vocabulary
type: gap
prompt: Read the form and ___ your name at the bottom. (starts with si)
answerKey: sign
