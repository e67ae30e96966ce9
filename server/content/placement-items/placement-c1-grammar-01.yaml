id: placement-c1-grammar-01
level: C1
skill: grammar
type: gap
prompt: No sooner had we restarted the mill ___ the bearing overheated again. (one word)
answerKey: than
