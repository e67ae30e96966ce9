id: placement-c1-listening-07
level: C1
skill: listening
type: gap
audioText: The clamp was only ever meant as a stopgap, but what with one budget freeze after another, it's become something of a fixture, and that's a liability we can ill afford.
prompt: The speaker's word for "temporary solution" is ___.
answerKey: stopgap
acceptedAnswers:
  - stop-gap
  - stop gap
  - a stopgap
