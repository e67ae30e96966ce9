id: placement-b1-listening-07
level: B1
skill: listening
type: audio_choice
audioText: You can carry on working unless the wind gets stronger. If it does, come down straight away.
prompt: When must the workers come down?
options:
  - As soon as they can
  - When the job is finished
  - If the wind speed increases
  - If it starts to rain
answerKey: If the wind speed increases
