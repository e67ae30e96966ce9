id: placement-c1-vocabulary-12
level: C1
skill: vocabulary
type: gap
prompt: We need a ___ plan in case the main pumps fail during the wet season. (starts with conti)
answerKey: contingency
acceptedAnswers:
  - continuity
