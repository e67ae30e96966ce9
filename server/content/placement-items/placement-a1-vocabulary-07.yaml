id: placement-a1-vocabulary-07
level: A1
skill: vocabulary
type: gap
prompt: There are sixty minutes in one ___.
answerKey: hour
