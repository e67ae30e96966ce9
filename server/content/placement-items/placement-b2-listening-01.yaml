id: placement-b2-listening-01
level: B2
skill: listening
type: gap
audioText: Everyone assumed the delay was down to the weather, and the rain certainly didn't help, but we'd have finished on time if the crane had turned up when it was supposed to.
prompt: The main cause of the delay was the late arrival of the ___.
answerKey: crane
