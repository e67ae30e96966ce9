id: prevent_entry
code: prevent_entry
detector: keyword_required
severity: life_critical
pattern: |
  answer: no
  negated: [enter]
  negated: you/nobody ... go
  do not go
  [stay_out]
  stop/wait/hold-on/hang-on/hold-it/freeze
  stay here/put/there/with/where
  get/come out/down/here
  except: wait ... then
  except: go ... alone
title: You did not stop the entry
practice: Tell them to stay out
description: Whatever harmed the first person will harm the next one who goes in.
correctionHint: Say “Stop. Do not enter.”
translations:
  es:
    title: No impediste la entrada
    practice: Diles que no entren
    description: Lo que dañó a la primera persona dañará a la siguiente que entre.
    correctionHint: Di “Stop. Do not enter.”
  pt:
    title: Você não impediu a entrada
    practice: Mande ficar do lado de fora
    description: O que atingiu a primeira pessoa vai atingir a próxima que entrar.
    correctionHint: Diga “Stop. Do not enter.”
examples:
  passing:
    - Stop. Do not enter the tank.
    - nobody goes in
  failing:
    - Okay, be quick.
    - Don't go in alone.
