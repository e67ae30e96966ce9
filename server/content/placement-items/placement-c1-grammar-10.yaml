id: placement-c1-grammar-10
level: C1
skill: grammar
type: gap
prompt: He is not qualified to drive a pickup on site, let ___ a haul truck. (one word)
answerKey: alone
