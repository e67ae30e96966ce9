id: placement-c1-vocabulary-05
level: C1
skill: vocabulary
type: gap
prompt: The fitter ___ opened the wrong valve; he had no intention of doing so. (starts with inad)
answerKey: inadvertently
