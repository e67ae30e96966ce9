id: placement-a2-listening-06
level: A2
skill: listening
type: audio_choice
audioText: Before you start the truck, clean the mirrors. Then call me on the radio.
prompt: What do you do first?
options:
  - Start the truck
  - Clean the mirrors
  - Clean the windows
  - Call on the radio
answerKey: Clean the mirrors
