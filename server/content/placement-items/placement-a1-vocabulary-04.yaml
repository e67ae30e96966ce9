id: placement-a1-vocabulary-04
level: A1
skill: vocabulary
type: gap
prompt: Do not turn left. Turn ___. (the opposite of left)
answerKey: right
