id: radio_call_sign
code: radio_call_sign
detector: keyword_required
severity: procedure
pattern: |
  anywhere: {call_sign}
  unit: {call_sign}
  unless: this is {other_station?}
  except: {call_sign} metre/meter
title: Your call sign is missing or wrong
practice: Say your call sign
description: Without your call sign, nobody knows who is talking or who needs help.
correctionHint: Say “This is” and your call sign, with the right number.
translations:
  es:
    title: Tu indicativo falta o es incorrecto
    practice: Di tu indicativo
    description: Sin tu indicativo, nadie sabe quién habla ni quién necesita ayuda.
    correctionHint: Di “This is” y tu indicativo, con el número correcto.
  pt:
    title: Seu indicativo está faltando ou errado
    practice: Diga seu indicativo
    description: Sem o seu indicativo, ninguém sabe quem está falando nem quem precisa de ajuda.
    correctionHint: Diga “This is” e o seu indicativo, com o número certo.
examples:
  values:
    call_sign:
      - Truck 12
  passing:
    - Control, this is Truck 12, over.
    - truck one two loaded over
  failing:
    - Control, this is truck twenty, over.
    - I am at the dump, over.
