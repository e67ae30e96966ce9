id: placement-c1-grammar-08
level: C1
skill: grammar
type: gap
prompt: ___ the dam to fail, the water would reach the town within an hour. (one word)
answerKey: Were
acceptedAnswers:
  - Was
