id: placement-b1-grammar-02
level: B1
skill: grammar
type: gap
prompt: The report was ___ by the night supervisor. (write)
answerKey: written
