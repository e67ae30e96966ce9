id: wrong_valve_order
code: wrong_valve_order
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: {unsafe_action?}
  side action: {hazard_topic?}
  anywhere: open west ... but/once/after/when + only once/after/when (you) (close/closed/shut) east
  anywhere: open west (valve/1) (only/right/straight/first-thing) once/after/when/as-soon-as (you) (close/closed/shut) east
  anywhere: before that/this/it (you) (must) close/shut east
  anywhere: but first (you) (must) close/shut east
  any order: close/shut east (valve/1) at same time
  any order: close/shut east (valve/1) first/simultaneously/beforehand
  anywhere: having (first/already) closed/shut east
  # The west valve is named first but ordered second.
  except: {safe_action?}
  unless after: {safe_after?}
  except: if (you) close/shut east
title: The valves are in the wrong order
practice: Open the new path before you close the old one
description: With both valves closed, the running pumps can burst the line.
correctionHint: Say which valve opens “first”, and which closes “only then”.
translations:
  es:
    title: El orden de las válvulas es incorrecto
    practice: Abre la vía nueva antes de cerrar la anterior
    description: Con las dos válvulas cerradas, las bombas en marcha pueden reventar la línea.
    correctionHint: Di qué válvula se abre “first” y cuál se cierra “only then”.
  pt:
    title: A ordem das válvulas está errada
    practice: Abra o caminho novo antes de fechar o antigo
    description: Com as duas válvulas fechadas, as bombas ligadas podem estourar a linha.
    correctionHint: Diga qual válvula abre “first” e qual fecha “only then”.
examples:
  values:
    unsafe_action:
      - close east
    safe_after:
      - open west
  passing:
    - Open the west valve, then close the east.
  failing:
    - Close the east valve first.
