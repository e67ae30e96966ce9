id: placement-a1-vocabulary-01
level: A1
skill: vocabulary
type: gap
prompt: I wear ___ on my hands. (starts with g)
answerKey: gloves
acceptedAnswers:
  - gauntlets
