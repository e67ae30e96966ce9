id: placement-a1-grammar-07
level: A1
skill: grammar
type: choice
prompt: My shift starts ___ seven o'clock.
options:
  - at
  - in
  - 'on'
  - to
answerKey: at
