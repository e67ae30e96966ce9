id: placement-a2-grammar-07
level: A2
skill: grammar
type: choice
prompt: We don't have ___ clean filters.
options:
  - any
  - much
  - none
  - 'no'
answerKey: any
