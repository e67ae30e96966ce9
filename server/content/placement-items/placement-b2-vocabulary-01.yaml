id: placement-b2-vocabulary-01
level: B2
skill: vocabulary
type: gap
prompt: All contractors must ___ with the site's safety regulations. (starts with com)
answerKey: comply
