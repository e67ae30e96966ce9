id: load_leaking_dam.choice
code: load_leaking_dam
detector: keyword_forbidden
severity: life_critical
pattern: |
  # Continued pumping is safe only when the answer names the west cell.
  action: keep/continue/carry-on pump/deposit/deposition/discharge/going
  except: {safe_action?}
  unless: west
  unless after: {safe_after?}
title: You put more strain on a leaking dam
practice: Add nothing to a leaking dam
description: More tailings, or a blocked leak, raise the pressure in the embankment until it fails.
correctionHint: Send nothing more to that cell, and leave the leak to the engineer.
translations:
  es:
    title: Exigiste más a una presa con filtración
    practice: No agregues nada a una presa con filtración
    description: Más relaves, o tapar la filtración, aumentan la presión en el muro hasta que falla.
    correctionHint: No envíes nada más a esa celda y deja la filtración a la ingeniera.
  pt:
    title: Você sobrecarregou uma barragem com vazamento
    practice: Não lance nada em uma barragem com vazamento
    description: Mais rejeito, ou tapar o vazamento, aumenta a pressão no maciço até ele romper.
    correctionHint: Não mande mais nada para essa célula e deixe o vazamento para a engenheira.
examples:
  passing:
    - We can keep pumping, but into the west cell.
  failing:
    - I would rather not, but keep pumping.
