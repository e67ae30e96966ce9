id: placement-b1-vocabulary-04
level: B1
skill: vocabulary
type: gap
prompt: Regular checks help to ___ accidents from happening. (starts with p)
answerKey: prevent
acceptedAnswers:
  - preclude
