id: placement-a2-grammar-10
level: A2
skill: grammar
type: choice
prompt: I didn't ___ the alarm last night.
options:
  - hears
  - heard
  - hearing
  - hear
answerKey: hear
