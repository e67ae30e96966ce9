id: placement-c1-vocabulary-02
level: C1
skill: vocabulary
type: gap
prompt: The new evidence casts serious ___ on the contractor's version of events. (starts with d)
answerKey: doubt
acceptedAnswers:
  - doubts
