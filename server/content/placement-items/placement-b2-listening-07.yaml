id: placement-b2-listening-07
level: B2
skill: listening
type: audio_choice
audioText: If Daniela hadn't happened to be walking past and noticed the smell, we could well have lost the whole substation.
prompt: What happened?
options:
  - A routine check found a fault
  - A warning sign was ignored
  - A fire destroyed the substation
  - A problem was discovered by chance
answerKey: A problem was discovered by chance
