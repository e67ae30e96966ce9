id: placement-c1-grammar-07
level: C1
skill: grammar
type: gap
prompt: Try ___ they might, the fitters could not free the shaft. (one word)
answerKey: as
acceptedAnswers:
  - though
