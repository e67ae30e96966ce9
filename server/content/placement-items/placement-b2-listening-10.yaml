id: placement-b2-listening-10
level: B2
skill: listening
type: audio_choice
audioText: We were supposed to be moving to the new roster in March. It hasn't been called off, exactly, but it's on hold until the union's had its say.
prompt: What is the position on the new roster?
options:
  - It has been dropped for good
  - It is paused until after consultation
  - It will begin ahead of time
  - It was rejected by the union
answerKey: It is paused until after consultation
