id: placement-a2-grammar-04
level: A2
skill: grammar
type: gap
prompt: '"___ you check the oil this morning?" "Yes, I checked it at six."'
answerKey: Did
acceptedAnswers:
  - Didn't
