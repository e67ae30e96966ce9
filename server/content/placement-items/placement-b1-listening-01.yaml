id: placement-b1-listening-01
level: B1
skill: listening
type: gap
audioText: We had planned to stop the plant on Wednesday, but the parts won't arrive until Thursday, so we'll do it the day after that.
prompt: The plant will stop on ___. (a day of the week)
answerKey: Friday
