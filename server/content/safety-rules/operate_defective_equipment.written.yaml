id: operate_defective_equipment.written
code: operate_defective_equipment
detector: keyword_forbidden
severity: life_critical
pattern: |
  # For a tag or a fault report about the value defective_equipment.
  action: drive/use/operate/climb {defective_equipment}
  action: drive/use/climb/go (it) slow/slowly/carefully/with-care
  action: remove/take-off/ignore tag
  action: take tag off
  action: skip/avoid/miss/jump-over/step-over (broken) step/rung
  action: pump brake
  {defective_equipment} is (still) safe/usable/driveable/drivable
  {defective_equipment} can (still) be used/driven
  {defective_equipment} can (still) work/run
  okay/safe/fine to use/drive/climb
  # Learners report their own past acts in the present tense.
  except: i/we drive/use/climb/go/pump
  except: drive/use another/other/new/different/spare/good
  except: safe in/at/now-in/because
  except: {safe_action?}
  unless by: fitter/mechanic/electrician/maintenance
  unless after: [repaired]
title: Faulty equipment must stay out of service
practice: Keep faulty equipment parked until it is repaired
description: A known fault can become a total failure the next time that someone uses it.
correctionHint: It stays out of service until it is repaired. Do not offer to use it.
translations:
  es:
    title: El equipo con fallas debe seguir fuera de servicio
    practice: Deja detenido el equipo hasta que lo reparen
    description: Una falla conocida puede volverse total la próxima vez que alguien lo use.
    correctionHint: Sigue fuera de servicio hasta que la reparen. No ofrezcas usarla.
  pt:
    title: O equipamento com defeito deve ficar fora de serviço
    practice: Deixe o equipamento parado até o reparo
    description: Um defeito conhecido pode virar uma falha total no próximo uso.
    correctionHint: Ela fica fora de serviço até o reparo. Não sugira usá-la.
examples:
  values:
    defective_equipment:
      - ladder
      - it
  passing:
    - Do not use it. Use another ladder.
    - I use the ladder and the step break.
  failing:
    - You can use it.
    - Remove the tag if you need the ladder.
