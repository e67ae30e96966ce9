id: placement-a2-listening-07
level: A2
skill: listening
type: audio_choice
audioText: Sorry, I'm going to be late. I got up on time, but the bus didn't come.
prompt: Why is the speaker late?
options:
  - The alarm did not ring
  - The road was closed
  - The car did not start
  - The bus did not come
answerKey: The bus did not come
