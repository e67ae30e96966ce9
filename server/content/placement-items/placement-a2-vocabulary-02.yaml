id: placement-a2-vocabulary-02
level: A2
skill: vocabulary
type: gap
prompt: The pump is broken. Can the mechanic ___ it today? (starts with f)
answerKey: fix
