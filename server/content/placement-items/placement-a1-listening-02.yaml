id: placement-a1-listening-02
level: A1
skill: listening
type: gap
audioText: Press the red button, please.
prompt: The button is ___. (a colour)
answerKey: red
