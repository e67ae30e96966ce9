id: placement-a1-vocabulary-11
level: A1
skill: vocabulary
type: choice
prompt: My hands are dirty. I want to ___ them.
options:
  - write
  - wash
  - watch
  - wear
answerKey: wash
