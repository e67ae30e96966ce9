id: placement-a1-vocabulary-08
level: A1
skill: vocabulary
type: choice
prompt: You wear boots on your ___.
options:
  - ears
  - arms
  - feet
  - eyes
answerKey: feet
