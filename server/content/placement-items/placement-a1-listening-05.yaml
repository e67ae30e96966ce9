id: placement-a1-listening-05
level: A1
skill: listening
type: gap
audioText: Your first day at work is Friday.
prompt: Your first day is ___.
answerKey: Friday
acceptedAnswers:
  - on Friday
