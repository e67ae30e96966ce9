id: placement-c1-vocabulary-11
level: C1
skill: vocabulary
type: gap
prompt: Signing off a check that you never made is ___ to fraud. (starts with tan)
answerKey: tantamount
