id: end_wait_early
code: end_wait_early
detector: keyword_forbidden
severity: life_critical
pattern: |
  # Fails closed: an "until" must name a clearance or {wait_end}.
  anywhere: until/till
  unless: until/till ... [clearance]/{wait_end?}/open/reopen/further-notice/told/instructed/advised/word
  unless: until/till then
  except: until/till rescue
  unless: until/till ... hear from/back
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
    - I will wait until you give the all-clear.
  failing:
    - I will wait until the dust settles.
