id: entry_permit
code: entry_permit
detector: keyword_required
severity: life_critical
pattern: |
  [permit]
  negated: [permit] + [enter]/go/start/work/job
  anywhere: [permit] + [still_required]
  anywhere: skip/drop/formality/optional + but-not/nor/neither ... [permit]
  anywhere: [past_omission] [permit] + we need/do/get/will it/1/that/him/her/not
  anywhere: not substitute-for/replace [permit]
  anywhere: if + [permit] + is missing + [stay_out]/nobody/not-go/not-enter
  except: parking/driving/driver/hot-work/fishing/vehicle [permit]
  except: permit office/hut/room
  except: time/weather permit
  except: not bother/either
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
