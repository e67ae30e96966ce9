id: placement-a1-vocabulary-13
level: A1
skill: vocabulary
type: choice
prompt: I get up at five in the morning and eat ___.
options:
  - supper
  - lunch
  - dinner
  - breakfast
answerKey: breakfast
