id: placement-b2-vocabulary-04
level: B2
skill: vocabulary
type: gap
prompt: When you plan the lift, take the wind speed into ___. (one word)
answerKey: account
acceptedAnswers:
  - consideration
