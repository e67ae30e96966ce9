id: placement-a2-listening-02
level: A2
skill: listening
type: gap
audioText: We have twelve trucks. Nine are working today, and three are in the workshop.
prompt: Today ___ trucks are working.
answerKey: '9'
acceptedAnswers:
  - nine
