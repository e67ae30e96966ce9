id: placement-b1-vocabulary-07
level: B1
skill: vocabulary
type: gap
prompt: Use this tape to measure the ___ of the hole. (noun from "deep")
answerKey: depth
