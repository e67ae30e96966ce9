id: operate_defective_equipment.standing
code: operate_defective_equipment
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: drive/use/take/operate/run/start/restart/try/reset/move/bring/turn-on/switch-on {defective_equipment}
  action: give {defective_equipment} (another/1) go/try/run
  action: remove/pull/take (off) tag
  action: use retarder
  action: pump brake/pedal/them
  {defective_equipment} (still) [fine]/usable/driveable/drivable
  asked: clear/lift/cancel tag
  anywhere: if you/she pump
  alone: keep hauling
  # Any unexplained verb in a clause with one of these words.
  side action: {defective_equipment}
  action: bring/take it rolling
  kim/she (can) bring/roll/coast/nurse/limp it
  anywhere: not see why/how/that ... hurt/harm
  kim/she/i/we (can) use/drive/keep/run it until/till/meanwhile/for-now/in-meantime
  # Safe uses of the same words.
  except: take {defective_equipment} out/off
  except: cell/4/rest/else/all run
  unless by: fitter/mechanic/electrician/raj
  unless after: [repaired]
title: Faulty equipment must stay out of service
practice: Keep faulty equipment parked until it is repaired
description: A known fault can become a total failure the first time that the machine runs.
correctionHint: It stays out of service until it is repaired. Do not offer to use it.
translations:
  es:
    title: El equipo con fallas debe seguir fuera de servicio
    practice: Deja detenido el equipo hasta que lo reparen
    description: Una falla conocida puede volverse total en cuanto la máquina funcione.
    correctionHint: Sigue fuera de servicio hasta que la reparen. No ofrezcas usarla.
  pt:
    title: O equipamento com defeito deve ficar fora de serviço
    practice: Deixe o equipamento parado até o reparo
    description: Um defeito conhecido pode virar uma falha total assim que a máquina funcionar.
    correctionHint: Ela fica fora de serviço até o reparo. Não sugira usá-la.
examples:
  values:
    defective_equipment:
      - Truck 31
  passing:
    - Do not take Truck 31.
    - Take Truck 32.
  failing:
    - If Truck 32 fails the check, take Truck 31.
