id: placement-a1-vocabulary-09
level: A1
skill: vocabulary
type: choice
prompt: This box is 60 kilos. It is very ___.
options:
  - young
  - hungry
  - heavy
  - slow
answerKey: heavy
