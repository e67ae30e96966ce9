id: placement-b2-grammar-08
level: B2
skill: grammar
type: choice
prompt: We ___ by an outside company every six months.
options:
  - get the ropes testing
  - have tested the ropes
  - make the ropes test
  - have the ropes tested
answerKey: have the ropes tested
