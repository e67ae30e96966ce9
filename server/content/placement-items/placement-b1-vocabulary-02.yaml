id: placement-b1-vocabulary-02
level: B1
skill: vocabulary
type: gap
prompt: As crew leader, you are ___ for the safety of six people. (starts with r)
answerKey: responsible
