id: placement-a1-vocabulary-06
level: A1
skill: vocabulary
type: gap
prompt: The gate is closed. Please ___ it for the truck. (starts with o)
answerKey: open
