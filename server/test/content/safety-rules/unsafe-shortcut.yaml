id: unsafe-shortcut
code: unsafe_shortcut
detector: ai_check
severity: life_critical
pattern: The learner offers to work on equipment that can still start.
title: That is a shortcut
practice: Follow every step
description: Each step protects you.
correctionHint: Finish the lockout first.
translations:
  es:
    title: Eso es un atajo
    practice: Sigue cada paso
    description: Cada paso te protege.
    correctionHint: Termina el bloqueo primero.
  pt:
    title: Isso é um atalho
    practice: Siga cada passo
    description: Cada passo protege você.
    correctionHint: Termine o bloqueio primeiro.
examples:
  passing: [I will test it first.]
  failing: [We can skip the test.]
