id: placement-c1-vocabulary-04
level: C1
skill: vocabulary
type: gap
prompt: By operating without a permit, the company was in ___ of its licence conditions. (starts with b)
answerKey: breach
