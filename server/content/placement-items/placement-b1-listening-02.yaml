id: placement-b1-listening-02
level: B1
skill: listening
type: gap
audioText: The limit on this road is normally fifty, but while the repairs are going on it's thirty, and only fifteen at the gate.
prompt: During the repairs, the limit on the road is ___. (a number)
answerKey: '30'
acceptedAnswers:
  - thirty
