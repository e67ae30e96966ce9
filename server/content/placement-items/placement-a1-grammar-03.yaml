id: placement-a1-grammar-03
level: A1
skill: grammar
type: gap
prompt: We have one bus here and two ___ at the gate. (bus)
answerKey: buses
acceptedAnswers:
  - busses
