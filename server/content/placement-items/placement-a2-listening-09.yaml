id: placement-a2-listening-09
level: A2
skill: listening
type: audio_choice
audioText: I've got the hammer and the ladder. Can you bring a rope? We don't need the lamp.
prompt: What does the speaker ask for?
options:
  - A hammer
  - A lamp
  - A rope
  - A ladder
answerKey: A rope
