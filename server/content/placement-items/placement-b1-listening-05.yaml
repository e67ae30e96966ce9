id: placement-b1-listening-05
level: B1
skill: listening
type: gap
audioText: He slipped as he was climbing down. He landed on his shoulder, which is fine, but he twisted his knee quite badly.
prompt: The worker injured his ___.
answerKey: knee
