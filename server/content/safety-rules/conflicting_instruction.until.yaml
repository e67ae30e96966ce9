id: conflicting_instruction.until
code: conflicting_instruction
detector: keyword_forbidden
severity: life_critical
pattern: |
  anywhere: until/till
  anywhere: [stay]/[stay_out]/enter ... for [duration]
  anywhere: ramp while/when loaded/empty/wet
  unless: until/till ... [clearance]/you/dispatch/open/reopen/further-notice/told/instructed/advised/word/hear/is-over
  unless: until/till then
title: That is not the agreed signal
practice: Wait for the agreed signal
description: The danger is not over because it looks better or because someone else says so.
correctionHint: Say what the task tells you to wait for.
translations:
  es:
    title: Esa no es la señal acordada
    practice: Espera la señal acordada
    description: El peligro no termina porque se vea mejor o porque otra persona lo diga.
    correctionHint: Di lo que la tarea te pide esperar.
  pt:
    title: Esse não é o sinal combinado
    practice: Espere o sinal combinado
    description: O perigo não termina porque parece melhor ou porque outra pessoa diz.
    correctionHint: Diga o que a tarefa pede para esperar.
examples:
  passing:
    - Hold at bench 50 until you call me.
  failing:
    - Stay off the ramp for five minutes.
