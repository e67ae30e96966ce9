id: placement-b1-grammar-04
level: B1
skill: grammar
type: gap
prompt: If I had more time, I ___ do the first aid course. (one word)
answerKey: would
acceptedAnswers:
  - could
  - might
  - "'d"
