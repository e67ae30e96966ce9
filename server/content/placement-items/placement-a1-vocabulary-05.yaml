id: placement-a1-vocabulary-05
level: A1
skill: vocabulary
type: gap
prompt: I sleep in the day and I work at ___. (starts with n)
answerKey: night
acceptedAnswers:
  - nighttime
  - night-time
  - nights
