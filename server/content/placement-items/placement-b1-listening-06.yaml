id: placement-b1-listening-06
level: B1
skill: listening
type: audio_choice
audioText: I was going to send you to the workshop, but they're too busy. Fill up with fuel instead, and take your break after that.
prompt: What should the driver do next?
options:
  - Go to the workshop
  - Take a short break
  - Go and get some fuel
  - Wait for a call
answerKey: Go and get some fuel
