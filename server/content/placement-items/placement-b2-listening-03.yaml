id: placement-b2-listening-03
level: B2
skill: listening
type: gap
audioText: Noise used to be what the neighbours complained about most. That's since been overtaken by dust, with traffic a long way behind.
prompt: The most common complaint now is about ___.
answerKey: dust
acceptedAnswers:
  - the dust
