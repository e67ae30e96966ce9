id: placement-c1-grammar-03
level: C1
skill: grammar
type: gap
prompt: Under no ___ are visitors to be left unaccompanied. (one word)
answerKey: circumstances
acceptedAnswers:
  - circumstance
  - condition
  - conditions
  - pretext
