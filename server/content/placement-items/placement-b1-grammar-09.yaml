id: placement-b1-grammar-09
level: B1
skill: grammar
type: choice
prompt: Can you tell me where ___?
options:
  - the store it is
  - is the store
  - does the store be
  - the store is
answerKey: the store is
