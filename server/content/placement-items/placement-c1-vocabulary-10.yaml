id: placement-c1-vocabulary-10
level: C1
skill: vocabulary
type: gap
prompt: The repairs fell well ___ of the standard that the inspector required. (one word)
answerKey: short
acceptedAnswers:
  - shy
