id: placement-c1-grammar-04
level: C1
skill: grammar
type: gap
prompt: Not until the following morning ___ anyone notice that the wall had moved. (one word)
answerKey: did
acceptedAnswers:
  - would
  - could
