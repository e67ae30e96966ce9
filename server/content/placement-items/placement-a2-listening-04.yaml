id: placement-a2-listening-04
level: A2
skill: listening
type: gap
audioText: Go past the office and turn left. The store is on your right.
prompt: After the office, turn ___.
answerKey: left
