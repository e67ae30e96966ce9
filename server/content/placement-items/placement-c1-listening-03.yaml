id: placement-c1-listening-03
level: C1
skill: listening
type: gap
audioText: We'd pencilled in March, with May as a fallback. The first is now out of the question, and barring a miracle we'll overshoot the fallback by a good month.
prompt: The work will most probably happen in ___. (a month)
answerKey: June
