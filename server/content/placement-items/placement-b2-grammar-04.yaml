id: placement-b2-grammar-04
level: B2
skill: grammar
type: gap
prompt: In ___ of the heavy rain, the crew finished the job on time. (one word)
answerKey: spite
