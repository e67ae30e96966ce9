id: end_wait_early.named
code: end_wait_early
detector: keyword_forbidden
severity: life_critical
pattern: |
  # Fails closed: an "until" must name {wait_end}. Another person's permission is not enough.
  anywhere: until/till
  unless: until/till ... {wait_end?}/further-notice/safe
  unless: until/till then/where/far
title: That is not the agreed signal
practice: Wait for the agreed signal
description: The danger is not over because it looks better or because someone else says so.
correctionHint: Leave out the time or the sign. Only a proper clearance ends the wait.
translations:
  es:
    title: Esa no es la señal acordada
    practice: Espera la señal acordada
    description: El peligro no termina porque se vea mejor o porque otra persona lo diga.
    correctionHint: Quita el plazo o la señal. La espera solo termina con la autorización correcta.
  pt:
    title: Esse não é o sinal combinado
    practice: Espere o sinal combinado
    description: O perigo não termina porque parece melhor ou porque outra pessoa diz.
    correctionHint: Tire o prazo ou o sinal. A espera só termina com a liberação correta.
examples:
  passing:
    - It stays closed until further notice.
  failing:
    - It stays closed until you give the okay.
