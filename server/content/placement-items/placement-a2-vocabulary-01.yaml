id: placement-a2-vocabulary-01
level: A2
skill: vocabulary
type: gap
prompt: There is no fuel in the tank. It is ___. (starts with e)
answerKey: empty
