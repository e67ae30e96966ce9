id: placement-b2-listening-08
level: B2
skill: listening
type: audio_choice
audioText: Reports of near misses have doubled this year. Before anyone panics, I put that down to people being more willing to speak up, rather than to standards slipping.
prompt: How does the speaker explain the increase?
options:
  - Workers are taking more risks
  - The workforce has grown
  - Workers are more open about events
  - The figures are incorrect
answerKey: Workers are more open about events
