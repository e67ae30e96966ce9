id: placement-c1-listening-08
level: C1
skill: listening
type: gap
audioText: We had a dozen findings outstanding at the last review. We've since closed out all but three, although the inspector saw fit to add a couple more on her way out.
prompt: The number of findings now open is ___.
answerKey: '5'
acceptedAnswers:
  - five
