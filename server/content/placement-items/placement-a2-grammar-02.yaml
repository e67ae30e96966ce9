id: placement-a2-grammar-02
level: A2
skill: grammar
type: gap
prompt: The new truck is ___ than the old one. (big)
answerKey: bigger
