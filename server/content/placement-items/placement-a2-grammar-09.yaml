id: placement-a2-grammar-09
level: A2
skill: grammar
type: choice
prompt: This is the ___ mine in the country.
options:
  - most deep
  - deepest
  - deeper
  - more deep
answerKey: deepest
