id: placement-c1-vocabulary-09
level: C1
skill: vocabulary
type: gap
prompt: The auditors found a ___ between the tonnes reported and the tonnes shipped. (starts with disc)
answerKey: discrepancy
acceptedAnswers:
  - disconnect
  - discordance
