id: placement-b1-listening-03
level: B1
skill: listening
type: gap
audioText: At first we thought the battery was flat, but it turned out that a cable had come loose behind the switch.
prompt: The problem was caused by a ___.
answerKey: cable
acceptedAnswers:
  - loose cable
  - wire
  - loose wire
