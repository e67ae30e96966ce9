id: placement-a2-vocabulary-03
level: A2
skill: vocabulary
type: gap
prompt: It rained all night, so the road is ___. (the opposite of dry)
answerKey: wet
