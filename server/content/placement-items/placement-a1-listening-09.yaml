id: placement-a1-listening-09
level: A1
skill: listening
type: audio_choice
audioText: There are five people in my team.
prompt: How many people are in the team?
options:
  - Nine
  - Four
  - Five
  - Three
answerKey: Five
