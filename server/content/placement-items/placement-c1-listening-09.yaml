id: placement-c1-listening-09
level: C1
skill: listening
type: gap
audioText: I'd take the vendor's figures with a pinch of salt. Their claims on noise stand up well enough, and I've no real quarrel with them on price, but as for durability, the less said the better.
prompt: The speaker is most doubtful about the product's ___.
answerKey: durability
