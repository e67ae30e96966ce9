id: placement-c1-listening-01
level: C1
skill: listening
type: gap
audioText: Much has been made of the operator's inexperience, and the lighting admittedly left a lot to be desired. Yet neither would have mattered had procurement not quietly swapped the specified hose for a cheaper one, over the objections of engineering.
prompt: The speaker mainly blames the ___ department.
answerKey: procurement
acceptedAnswers:
  - purchasing
