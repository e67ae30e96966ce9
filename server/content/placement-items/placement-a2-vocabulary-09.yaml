id: placement-a2-vocabulary-09
level: A2
skill: vocabulary
type: choice
prompt: The machines are very ___, so we have to shout.
options:
  - narrow
  - quiet
  - noisy
  - empty
answerKey: noisy
