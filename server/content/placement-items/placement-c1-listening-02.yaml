id: placement-c1-listening-02
level: C1
skill: listening
type: gap
audioText: On paper the audit was a clean bill of health. Scratch the surface, though, and you'll find the inspections were cursory at best, however meticulous the record keeping may have been.
prompt: The speaker's word for "quick and not thorough" is ___.
answerKey: cursory
