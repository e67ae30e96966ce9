id: placement-a2-vocabulary-08
level: A2
skill: vocabulary
type: choice
prompt: I left my pen at home. Can I ___ yours?
options:
  - borrow
  - lend
  - spend
  - receive
answerKey: borrow
