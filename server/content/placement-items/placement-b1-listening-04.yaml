id: placement-b1-listening-04
level: B1
skill: listening
type: gap
audioText: When you've filled in the form, don't leave it with your supervisor as you used to. It goes straight to the nurse now, and she tells the manager.
prompt: You should give the form to the ___.
answerKey: nurse
