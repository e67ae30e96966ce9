id: placement-b2-grammar-06
level: B2
skill: grammar
type: gap
prompt: I wish I ___ checked the fuel before we left this morning. (one word)
answerKey: had
acceptedAnswers:
  - "'d"
