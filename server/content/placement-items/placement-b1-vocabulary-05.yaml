id: placement-b1-vocabulary-05
level: B1
skill: vocabulary
type: gap
prompt: The crane failed its yearly safety ___. (noun from "inspect")
answerKey: inspection
acceptedAnswers:
  - inspections
