id: placement-b1-vocabulary-01
level: B1
skill: vocabulary
type: gap
prompt: We have run ___ of gloves, so I have ordered some more. (one word)
answerKey: out
acceptedAnswers:
  - short
