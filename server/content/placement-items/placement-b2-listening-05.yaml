id: placement-b2-listening-05
level: B2
skill: listening
type: gap
audioText: The supplier offered us a refund or a discount on the next order. We turned both down and insisted on a replacement, which they eventually agreed to.
prompt: In the end, the supplier will provide a ___.
answerKey: replacement
