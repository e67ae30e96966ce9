id: placement-a2-listening-01
level: A2
skill: listening
type: gap
audioText: The meeting is usually on Tuesday, but this week it is on Thursday.
prompt: This week the meeting is on ___.
answerKey: Thursday
