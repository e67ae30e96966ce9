id: placement-c1-listening-10
level: C1
skill: listening
type: gap
audioText: The link between the roster and the rise in injuries is plausible, I grant you, but the evidence is tenuous, and it would be rash to overhaul everything on the strength of it.
prompt: The speaker's word for "weak and unconvincing" is ___.
answerKey: tenuous
