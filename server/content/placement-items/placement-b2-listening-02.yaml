id: placement-b2-listening-02
level: B2
skill: listening
type: gap
audioText: We'd budgeted for eight days. The contractor reckoned they could do it in six, but in the end it overran our own estimate by two.
prompt: The job took ___ days. (a number)
answerKey: '10'
acceptedAnswers:
  - ten
