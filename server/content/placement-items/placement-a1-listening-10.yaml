id: placement-a1-listening-10
level: A1
skill: listening
type: audio_choice
audioText: Help me, please. My leg hurts.
prompt: What hurts?
options:
  - An arm
  - A hand
  - An eye
  - A leg
answerKey: A leg
