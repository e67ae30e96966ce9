id: placement-b2-vocabulary-06
level: B2
skill: vocabulary
type: gap
prompt: There was no sign of gas, but we cleared the building as a ___. (starts with prec)
answerKey: precaution
acceptedAnswers:
  - precautionary measure
