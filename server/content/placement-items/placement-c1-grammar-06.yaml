id: placement-c1-grammar-06
level: C1
skill: grammar
type: gap
prompt: It is high time the company ___ these outdated radios from service. (withdraw, one word)
answerKey: withdrew
