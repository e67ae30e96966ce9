id: placement-b1-grammar-07
level: B1
skill: grammar
type: choice
prompt: You ___ smoke near the fuel tank. It is forbidden.
options:
  - don't have to
  - must not
  - haven't to
  - needn't
answerKey: must not
