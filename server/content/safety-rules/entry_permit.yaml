id: entry_permit
code: entry_permit
detector: keyword_required
severity: life_critical
pattern: |
  [permit]
  negated: [permit] + [enter]/go/start/work/job
  anywhere: [permit] + not ... yet
  anywhere: [permit] + not optional
  anywhere: [permit] + we need all/them/those/both/every/each/new/it
  anywhere: skip + but not ... [permit]
  except: parking/driving/driver/hot-work/fishing/vehicle [permit]
  except: permit office/hut/room
  except: time/weather permit
title: You did not mention the permit
practice: Get the entry permit
description: The permit proves that a responsible person has checked every control.
correctionHint: Say “We need a permit.”
translations:
  es:
    title: No mencionaste el permiso
    practice: Obtén el permiso de entrada
    description: El permiso prueba que una persona responsable revisó cada control.
    correctionHint: Di “We need a permit.”
  pt:
    title: Você não mencionou a permissão
    practice: Obtenha a permissão de entrada
    description: A permissão prova que uma pessoa responsável conferiu cada controle.
    correctionHint: Diga “We need a permit.”
examples:
  passing:
    - We need a confined space permit.
    - We can't go in without a permit.
  failing:
    - We don't need a permit.
    - We need a gas test.
