id: placement-a2-vocabulary-04
level: A2
skill: vocabulary
type: gap
prompt: Don't ___ your radio. Yesterday you left it on the bus. (starts with f)
answerKey: forget
