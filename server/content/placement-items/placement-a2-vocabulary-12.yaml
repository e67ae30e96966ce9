id: placement-a2-vocabulary-12
level: A2
skill: vocabulary
type: choice
prompt: Be ___ on the stairs. There is oil on them.
options:
  - careful
  - useful
  - peaceful
  - helpful
answerKey: careful
