id: placement-b2-vocabulary-08
level: B2
skill: vocabulary
type: choice
prompt: 'The investigators have ___ brake failure: the brakes were in perfect condition.'
options:
  - come across
  - brought about
  - put up with
  - ruled out
answerKey: ruled out
