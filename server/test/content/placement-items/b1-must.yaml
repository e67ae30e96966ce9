id: b1-must
level: B1
skill: grammar
type: choice
prompt: You ___ wear a hard hat.
options: [must, must to, are must]
answerKey: must
