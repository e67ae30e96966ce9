id: placement-b2-grammar-11
level: B2
skill: grammar
type: choice
prompt: You may enter the area ___ you have a valid permit.
options:
  - provided that
  - in case of
  - even so
  - despite
answerKey: provided that
