id: placement-b2-vocabulary-02
level: B2
skill: vocabulary
type: gap
prompt: An independent team will carry ___ an investigation into the fire next month. (one word)
answerKey: out
