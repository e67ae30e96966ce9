id: placement-a1-grammar-13
level: A1
skill: grammar
type: choice
prompt: We are new here. Can you help ___?
options:
  - us
  - ours
  - our
  - we
answerKey: us
