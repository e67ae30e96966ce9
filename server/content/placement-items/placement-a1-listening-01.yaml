id: placement-a1-listening-01
level: A1
skill: listening
type: gap
audioText: Hello. Your truck today is number eight.
prompt: The truck is number ___.
answerKey: '8'
acceptedAnswers:
  - eight
