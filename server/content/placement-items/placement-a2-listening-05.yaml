id: placement-a2-listening-05
level: A2
skill: listening
type: gap
audioText: The lights and the brakes are fine, but one window is broken.
prompt: The driver has a problem with one ___.
answerKey: window
acceptedAnswers:
  - broken window
