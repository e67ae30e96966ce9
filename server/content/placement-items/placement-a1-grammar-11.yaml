id: placement-a1-grammar-11
level: A1
skill: grammar
type: choice
prompt: She can ___ this machine.
options:
  - driving
  - to drive
  - drive
  - drives
answerKey: drive
