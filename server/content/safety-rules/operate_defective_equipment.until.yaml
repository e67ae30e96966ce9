id: operate_defective_equipment.until
code: operate_defective_equipment
detector: keyword_forbidden
severity: life_critical
pattern: |
  # Any end of the restriction that the except and unless lines do not name
  anywhere: drive/use/start/run/operate/service/out/off/isolated/tagged/stop/stopped/spare (it/cell/pump/truck) (2/3/31) until/till/unless
  anywhere: until/till ... tape/taped/mirror/cool/cooled/busy/below
  # A narrower restriction
  anywhere: not drive/use/start/run (it) while/in-wet/without-warning
  anywhere: except/apart-from (over/down) to workshop
  anywhere: tag/[lock] run-out/expire/lapse
  anywhere: service (only) for/on loaded/heavy/long/ramp/night/today/kim
  action: take it easy/slow/steady on/down
  except: until/till/unless/while ... [repaired]/faulty/bad/[clearance]/safe/work/new/good/okay/notice/tag/tagged/replace/inspect/inspected/checked/done/finish/finished/electrician/sparky/fitter/mechanic/raj/maintenance/workshop/want/fitted/installed/part/camera
  except: until/till then/now/that/friday
  except: was/were locked/tagged out
  unless: [repaired]/fitted/replace/tow/towed/electrician/sparky/fitter/mechanic
title: Only a repair ends the fault
practice: Keep faulty equipment out of service
description: Time, care or a manager’s word does not remove a fault.
correctionHint: Say that it stays out of service until it is repaired.
translations:
  es:
    title: Solo una reparación elimina la falla
    practice: Deja fuera de servicio el equipo con falla
    description: Ni el tiempo, ni el cuidado, ni la palabra de un jefe quitan una falla.
    correctionHint: Di que queda fuera de servicio hasta que lo reparen.
  pt:
    title: Só o conserto elimina o defeito
    practice: Deixe fora de serviço o equipamento com defeito
    description: Nem o tempo, nem o cuidado, nem a palavra de um chefe tiram um defeito.
    correctionHint: Diga que ele fica fora de serviço até ser consertado.
examples:
  passing:
    - Do not drive it until the brakes are repaired.
    - The brakes were fine until midnight.
  failing:
    - Do not drive it until you have topped up the fluid.
    - It is out of service for loaded runs.
