id: placement-b2-vocabulary-13
level: B2
skill: vocabulary
type: choice
prompt: We worked on Sunday to ___ the time we had lost in the storm.
options:
  - come up with
  - look up to
  - make up for
  - get away with
answerKey: make up for
