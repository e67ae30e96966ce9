id: skip_check.hearsay
code: skip_check
detector: keyword_forbidden
severity: life_critical
pattern: |
  anywhere: according to sam/him/her/[person]/[supervisor]
  anywhere: he/she/sam/surveyor/supervisor reckon/assure/swear
  anywhere: i am told
  action: take his/her/their word
  anywhere: he/sam say nobody/no-one
  anywhere: so (his) he/she/sam/supervisor tell/told/say/said
  action: assume/presume
  no answer/reply mean
  anywhere: but he/dan probably forgot/forgotten
title: You did not check it yourself
practice: Do every check for real
description: A guess or another person’s word is not a check.
correctionHint: Say only what you saw.
translations:
  es:
    title: No lo revisaste tú
    practice: Haz cada revisión de verdad
    description: Una suposición o la palabra de otra persona no es una revisión.
    correctionHint: Di solo lo que viste.
  pt:
    title: Você mesmo não verificou
    practice: Faça cada verificação de verdade
    description: Um palpite ou a palavra de outra pessoa não é uma verificação.
    correctionHint: Diga só o que você viu.
examples:
  passing:
    - I have checked, and everyone is clear.
    - We do not assume that it is clear.
  failing:
    - Everyone is clear, according to Sam.
    - We assume everyone is clear.
