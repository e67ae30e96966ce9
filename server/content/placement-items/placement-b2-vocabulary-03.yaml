id: placement-b2-vocabulary-03
level: B2
skill: vocabulary
type: gap
prompt: Long-term ___ to loud noise can damage your hearing. (form a word from "expose")
answerKey: exposure
