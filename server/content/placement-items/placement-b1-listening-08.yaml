id: placement-b1-listening-08
level: B1
skill: listening
type: audio_choice
audioText: The pump's been repaired, but it hasn't been tested yet, so please don't use it until I call you.
prompt: What is the situation with the pump?
options:
  - It still needs to be tested
  - It has failed a test
  - It is ready for use
  - It still needs a repair
answerKey: It still needs to be tested
