id: placement-b2-listening-04
level: B2
skill: listening
type: gap
audioText: I'd rather you left the gearbox until the motor's been dealt with. Mind you, neither is as urgent as the brakes, so see to those before anything else.
prompt: The second job will be the ___.
answerKey: motor
