id: placement-b2-listening-06
level: B2
skill: listening
type: audio_choice
audioText: I'm not against the new checklist as such. I just think it should have been tried out on one crew before being brought in across the whole site.
prompt: What does the speaker criticise?
options:
  - What the checklist asks about
  - How long the checklist takes to do
  - How the checklist was introduced
  - Which crew tested the checklist
answerKey: How the checklist was introduced
