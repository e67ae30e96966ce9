id: placement-b1-vocabulary-11
level: B1
skill: vocabulary
type: choice
prompt: Please ___ me to charge the radio, or I will forget.
options:
  - repeat
  - review
  - remind
  - remember
answerKey: remind
