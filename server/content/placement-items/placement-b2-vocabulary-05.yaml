id: placement-b2-vocabulary-05
level: B2
skill: vocabulary
type: gap
prompt: That sensor is so ___ that nobody trusts its readings any more. (form a word from "rely")
answerKey: unreliable
