id: placement-b2-grammar-02
level: B2
skill: grammar
type: gap
prompt: You should ___ reported the leak yesterday. Why didn't you? (one word)
answerKey: have
