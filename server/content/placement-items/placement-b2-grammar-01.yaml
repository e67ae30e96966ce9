id: placement-b2-grammar-01
level: B2
skill: grammar
type: gap
prompt: If he had ___ his gloves, he would not have burnt his hand. (wear)
answerKey: worn
acceptedAnswers:
  - been wearing
