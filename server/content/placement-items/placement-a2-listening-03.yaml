id: placement-a2-listening-03
level: A2
skill: listening
type: gap
audioText: I looked for your gloves in the truck, but they were under the chair.
prompt: The gloves were under the ___.
answerKey: chair
