id: placement-a2-vocabulary-13
level: A2
skill: vocabulary
type: choice
prompt: Sorry, I ___ a mistake. I wrote the wrong number.
options:
  - did
  - made
  - put
  - took
answerKey: made
