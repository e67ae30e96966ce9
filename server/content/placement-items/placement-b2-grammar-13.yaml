id: placement-b2-grammar-13
level: B2
skill: grammar
type: choice
prompt: The fire is thought ___ in the switch room last night.
options:
  - having started
  - to have started
  - that it started
  - to be starting
answerKey: to have started
