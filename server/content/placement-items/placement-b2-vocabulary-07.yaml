id: placement-b2-vocabulary-07
level: B2
skill: vocabulary
type: gap
prompt: There is a ___ of skilled welders, so the posts are hard to fill. (form a word from "short")
answerKey: shortage
acceptedAnswers:
  - shortfall
