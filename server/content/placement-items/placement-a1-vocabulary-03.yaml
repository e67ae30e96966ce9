id: placement-a1-vocabulary-03
level: A1
skill: vocabulary
type: gap
prompt: Today is Monday. Tomorrow is ___.
answerKey: Tuesday
