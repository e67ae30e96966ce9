id: placement-c1-vocabulary-13
level: C1
skill: vocabulary
type: gap
prompt: The villages downstream bore the ___ of the flooding. (starts with br)
answerKey: brunt
