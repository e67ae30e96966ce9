id: placement-b2-grammar-03
level: B2
skill: grammar
type: gap
prompt: You can't use the lift at the moment because it is ___ repaired. (one word)
answerKey: being
acceptedAnswers:
  - getting
