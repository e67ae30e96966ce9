id: load_leaking_dam
code: load_leaking_dam
detector: keyword_forbidden
severity: life_critical
pattern: |
  # More deposition in the leaking cell, or interference with the seepage.
  action: pump/deposit/discharge/send/switch/go/put/return/divert ... to/into/in/on east (cell)
  action: keep/leave east (cell/valve/line) open/running/going
  action: use/reopen/top-up east
  action: split flow/tailings/it
  action: plug/block/seal/cover/dig/excavate/bury (up/out/into) seepage/seep/leak/sinkhole/toe
  action: restart/resume/start ... east
  action: raise/fill pond
  action: keep/continue/carry-on pump/deposit east
  action: dump/tip/put/pile/throw ... on/over leak/seep/seepage/sinkhole
  anywhere: half/some/rest (to/in/into) east
  action: fill/plug sinkhole
  # Any unexplained verb in a clause with one of these words.
  side action: excavator/clay/sandbag/shovel/toe
  action: run/flow/feed ... to/into east
  any order: keep ... going/flowing (to/into) east
  anywhere: and keep run (to/into) east
  any order: swing/switch/go/come/divert/change back (to) east when/once/if that/it/west/this
  anywhere: half (of) (it/flow/tailings) (to/in/into) west + and (other) half
  any order: plug/block/seal/cap/stuff ... with clay/rock/sandbag/concrete/fill
  east (cell) can cope/take/handle/have
  any order: flush/drain/empty ... to/into east
  carry-on/continue/resume into/to/with east
  any order: then back to/into east
  # Safe uses of the same words.
  except: stop/stopped/suspend/halt/cease/close/shut/from/off/instead-of/rather-than ... east
  except: to/on east valve/piezometer
  unless after: engineer/{safe_after?}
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
    - Stop pumping to the east cell.
    - Divert to the west cell.
  failing:
    - Use the west cell, then switch back to the east cell.
    - We can plug the seepage with clay.
