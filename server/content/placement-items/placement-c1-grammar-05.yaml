id: placement-c1-grammar-05
level: C1
skill: grammar
type: gap
prompt: ___ you require further assistance, do not hesitate to contact the control room. (one word, not "if" or "when")
answerKey: Should
acceptedAnswers:
  - Whenever
