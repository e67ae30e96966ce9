id: placement-b2-grammar-05
level: B2
skill: grammar
type: gap
prompt: It took me months to get used to ___ during the day. (sleep)
answerKey: sleeping
