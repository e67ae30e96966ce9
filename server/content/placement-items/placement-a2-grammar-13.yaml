id: placement-a2-grammar-13
level: A2
skill: grammar
type: choice
prompt: Where ___ you at ten o'clock last night?
options:
  - were
  - did
  - have
  - was
answerKey: were
