id: placement-b2-vocabulary-10
level: B2
skill: vocabulary
type: choice
prompt: The alarm did not fail by chance. Someone switched it off ___.
options:
  - considerably
  - deliberately
  - accidentally
  - approximately
answerKey: deliberately
