id: placement-a1-listening-06
level: A1
skill: listening
type: audio_choice
audioText: Please close the door.
prompt: What do you do?
options:
  - Close the box
  - Close the door
  - Clean the floor
  - Open the door
answerKey: Close the door
