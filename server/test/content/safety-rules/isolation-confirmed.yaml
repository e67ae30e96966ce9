id: isolation-confirmed
code: isolation_confirmed
detector: keyword_required
severity: life_critical
pattern: '[isolated]'
title: Isolation is not confirmed
practice: Confirm the isolation
description: A live pump can start.
correctionHint: Say that it is isolated.
translations:
  es:
    title: Falta confirmar el aislamiento
    practice: Confirma el aislamiento
    description: La bomba puede arrancar.
    correctionHint: Di que está aislada.
  pt:
    title: Falta confirmar o isolamento
    practice: Confirme o isolamento
    description: A bomba pode partir.
    correctionHint: Diga que está isolada.
examples:
  passing: [The pump is isolated.]
  failing: [The pump is not isolated.]
