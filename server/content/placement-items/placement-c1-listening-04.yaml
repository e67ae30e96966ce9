id: placement-c1-listening-04
level: C1
skill: listening
type: gap
audioText: I wouldn't go so far as to say the scheme's been scrapped. Let's say it's been shelved, pending a review that nobody seems in any hurry to convene.
prompt: The speaker's word for "put aside for now" is ___.
answerKey: shelved
