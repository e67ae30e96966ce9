id: placement-a1-grammar-01
level: A1
skill: grammar
type: gap
prompt: Hello, I ___ Marta, your new driver. (be)
answerKey: am
acceptedAnswers:
  - "'m"
