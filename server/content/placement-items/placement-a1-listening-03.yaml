id: placement-a1-listening-03
level: A1
skill: listening
type: gap
audioText: Good morning. The bus leaves at six o'clock.
prompt: The bus leaves at ___ o'clock.
answerKey: '6'
acceptedAnswers:
  - six
  - '6:00'
