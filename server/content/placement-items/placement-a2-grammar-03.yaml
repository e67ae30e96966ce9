id: placement-a2-grammar-03
level: A2
skill: grammar
type: gap
prompt: Look! Smoke is ___ out of the engine. (come)
answerKey: coming
