id: placement-a1-grammar-02
level: A1
skill: grammar
type: gap
prompt: Luis ___ a truck every day. (drive, present simple)
answerKey: drives
