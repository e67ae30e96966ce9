id: placement-b2-listening-09
level: B2
skill: listening
type: audio_choice
audioText: I appreciate you're under pressure to get it running, but there's no way I'm signing it off until I've seen the test results for myself.
prompt: What is the speaker doing?
options:
  - Offering to run the test
  - Questioning the test results
  - Apologising for a late test
  - Refusing to approve it yet
answerKey: Refusing to approve it yet
