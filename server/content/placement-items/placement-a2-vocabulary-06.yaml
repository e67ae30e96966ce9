id: placement-a2-vocabulary-06
level: A2
skill: vocabulary
type: gap
prompt: Don't stand under the crane. It isn't safe; it's very ___. (starts with d)
answerKey: dangerous
