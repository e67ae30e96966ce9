id: placement-c1-vocabulary-06
level: C1
skill: vocabulary
type: gap
prompt: Far from easing the dust problem, the new fans have ___ it. (starts with exa; means "made worse")
answerKey: exacerbated
