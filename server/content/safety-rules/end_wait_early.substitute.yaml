id: end_wait_early.substitute
code: end_wait_early
detector: keyword_forbidden
severity: life_critical
pattern: |
  # A set time, a bystander's word or one's own test does not replace the clearance.
  anywhere: until/till ... driver/operator/mate/refuge-5 say/tell/wave/reckon
  anywhere: test/tested ... myself/yourself/ourselves/own-monitor/my-monitor
  anywhere: [stay]/[stay_out]/warn/guard/withdraw/closed ... for [duration]/a-minute/a-bit/a-while
  anywhere: electrician/sparky/offsider/mate (gas) test/tested
  action: give it [duration]
  unless: officer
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
    - I will stay behind you.
  failing:
    - I will stay behind you for five minutes.
