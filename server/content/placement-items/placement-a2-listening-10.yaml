id: placement-a2-listening-10
level: A2
skill: listening
type: audio_choice
audioText: It's sunny now, but it will be very windy this afternoon, and tomorrow it will rain.
prompt: What will the weather be this afternoon?
options:
  - Sunny
  - Rainy
  - Foggy
  - Windy
answerKey: Windy
