id: placement-a1-listening-08
level: A1
skill: listening
type: audio_choice
audioText: It is cold today. Take your jacket.
prompt: What do you need?
options:
  - A ticket
  - A helmet
  - A bucket
  - A jacket
answerKey: A jacket
