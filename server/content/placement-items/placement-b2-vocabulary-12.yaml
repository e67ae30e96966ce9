id: placement-b2-vocabulary-12
level: B2
skill: vocabulary
type: choice
prompt: The lighting is ___ for such detailed work, so we need extra lamps.
options:
  - inaccurate
  - inadequate
  - incapable
  - inevitable
answerKey: inadequate
