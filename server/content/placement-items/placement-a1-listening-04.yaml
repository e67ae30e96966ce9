id: placement-a1-listening-04
level: A1
skill: listening
type: gap
audioText: The keys are on the table.
prompt: The keys are on the ___.
answerKey: table
