id: placement-c1-vocabulary-08
level: C1
skill: vocabulary
type: gap
prompt: Management pays lip ___ to safety but rewards nothing except output. (one word)
answerKey: service
