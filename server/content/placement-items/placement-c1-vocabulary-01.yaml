id: placement-c1-vocabulary-01
level: C1
skill: vocabulary
type: gap
prompt: Supervisors knew about the shortcut but turned a blind ___ to it. (one word)
answerKey: eye
