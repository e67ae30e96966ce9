id: placement-c1-listening-06
level: C1
skill: listening
type: gap
audioText: The board was all for it, and the union, somewhat to my surprise, came round in the end. It was the insurers who dug their heels in, long after the lenders had dropped their objections.
prompt: The group that went on opposing the plan was the ___.
answerKey: insurers
acceptedAnswers:
  - insurer
  - insurance company
  - insurance companies
