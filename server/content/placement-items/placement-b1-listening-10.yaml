id: placement-b1-listening-10
level: B1
skill: listening
type: audio_choice
audioText: I didn't mind the long hours at my last mine, and the pay was good. I only left because I hardly ever saw my children.
prompt: Why did the speaker leave the job?
options:
  - To earn a higher salary
  - To have more time with family
  - To move to a bigger company
  - To stop working at night
answerKey: To have more time with family
