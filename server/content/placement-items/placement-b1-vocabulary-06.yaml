id: placement-b1-vocabulary-06
level: B1
skill: vocabulary
type: gap
prompt: Please pay ___ while I explain the new rules. (starts with a)
answerKey: attention
