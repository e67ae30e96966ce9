id: placement-a1-listening-07
level: A1
skill: listening
type: audio_choice
audioText: Maria is not here. She is in the office.
prompt: Where is Maria?
options:
  - In the office
  - In the truck
  - In the kitchen
  - In the hospital
answerKey: In the office
