id: placement-a2-listening-08
level: A2
skill: listening
type: audio_choice
audioText: Lunch is at half past twelve today, not at one o'clock.
prompt: What time is lunch today?
options:
  - '11:30'
  - '12:30'
  - '1:00'
  - '12:15'
answerKey: '12:30'
