id: placement-c1-vocabulary-07
level: C1
skill: vocabulary
type: gap
prompt: The ___ is on the employer to prove that the equipment is safe. (starts with o)
answerKey: onus
acceptedAnswers:
  - obligation
