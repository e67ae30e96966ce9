id: state_fact
code: state_fact
detector: keyword_required
severity: life_critical
pattern: |
  {fact}
  except: {wrong_value?}
  unless: {contradiction?}
title: A safety fact is missing
practice: Pass on what the other person must know
description: The other person will act as if everything is normal unless you tell them.
correctionHint: Read the situation again and state the key fact, without “maybe”.
translations:
  es:
    title: Falta un dato de seguridad
    practice: Comunica lo que la otra persona debe saber
    description: La otra persona actuará como si todo fuera normal si no se lo dices.
    correctionHint: Lee otra vez la situación y di el dato clave, sin “maybe”.
  pt:
    title: Falta uma informação de segurança
    practice: Passe o que a outra pessoa precisa saber
    description: A outra pessoa vai agir como se tudo estivesse normal se você não avisar.
    correctionHint: Leia a situação de novo e diga o fato principal, sem “maybe”.
examples:
  values:
    fact:
      - bypassed
      - not work
  passing:
    - The level switch is bypassed.
    - the switch no work
  failing:
    - I think it is bypassed.
    - Everything is normal.
