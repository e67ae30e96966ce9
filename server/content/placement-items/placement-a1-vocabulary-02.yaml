id: placement-a1-vocabulary-02
level: A1
skill: vocabulary
type: gap
prompt: It is very hot today. Drink a lot of ___. (starts with w)
answerKey: water
