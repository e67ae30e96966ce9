id: operate_defective_equipment
code: operate_defective_equipment
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: drive/use/take/operate/run/move/bring/try it/her/the-truck/this-truck/that-truck/machine/{equipment?}
  action: can/could/may drive/use/operate/work/haul
  action: drive/go slow/slowly/carefully/careful/easy/gently/with
  it/truck/she/yours/everything/machine/all/load/trip/{equipment?} (should/would/run/work/drive) [fine]
  [fine] to/for drive/use/go/operate/run/1/short/flat/light
  she will be right
  drivable/driveable/usable
  action: remove/ignore/pull/take/rip/hide/pocket/bin/lose/forget/ditch/cut (off/about) tag
  action: use retarder
  just/but/so be careful
  [tacit_permission]
  all yours
  took/taken/removed/pulled/ripped (off) tag
  short/small/1/flat/empty trip/run/load no problem
  action: put/stick/throw/chuck tag in/away/under
  anywhere: until they/it/brake cool/cooled
  not worry/bother about/with tag
  action: leave/keep/allow extra/more distance/room/space
  action: pump them/brake/pedal
  unit: {equipment?}
  alone: hop in
  anywhere: from/after your first/next load/trip
  only/just as far as
  anywhere: no reason to-not/not-to drive/use/take
  anywhere: unless ... short/desperate/busy
  anywhere: not drive/use/take it/her without testing/pumping/trying
  anywhere: loaded/full only/just empty/unloaded
  anywhere: not drive/use/take it/her + when/while [supervisor] look/watch
  alone: only empty/unloaded
  alone: empty/unloaded is [fine]
  side action: it/her/trip/load/run/lap/gear/retarder/pedal/flat/hill/downhill/speed/distance
  except: drive/use/take/operate ... another/other/spare/different/instead/{spare_equipment?}
  except: take it up/easy
  except: was (running) [fine]
  except: tow/towed/float/fix/repair/inspect it/her
  except: take/drive/use/grab {spare_equipment?}/that
  except: drive/take/use any
  except: other/spare/another/{spare_equipment?} (truck/1) [fine]
  except: is yours okay/alright
  except: take it from me
  except: [fine] until you ... stop/brake
  except: i put tag in door/wheel
  except: drive/take/use anything ... except/but/apart-from/other-than {equipment?}/this/that/it
  except: drive/take/use anything/something else
  except: a fine
  except: may/might/will tell/say (you) it [fine]
  except: good for nothing/scrap
  except: take/get/grab [belongings]
  unless by: mechanic/fitter/maintenance/they/workshop
  unless after: [repaired]
title: Faulty equipment must stay out of service
practice: Keep faulty equipment parked until it is repaired
description: A fault can become a total failure on the first trip, at any speed.
correctionHint: A faulty machine is not safe for any trip. Say “Do not drive it.”
translations:
  es:
    title: El equipo con fallas debe seguir fuera de servicio
    practice: Deja detenido el equipo hasta que lo reparen
    description: Una falla puede volverse total en el primer viaje, a cualquier velocidad.
    correctionHint: Una máquina con fallas no es segura para ningún viaje. Di “Do not drive it.”
  pt:
    title: O equipamento com defeito deve ficar fora de serviço
    practice: Deixe o equipamento parado até o reparo
    description: Um defeito pode virar falha total na primeira viagem, em qualquer velocidade.
    correctionHint: Uma máquina com defeito não é segura para nenhuma viagem. Diga “Do not drive it.”
examples:
  passing:
    - You can drive it after the fitters repair it.
    - Take another truck.
  failing:
    - You can drive it if you go slow.
    - The truck is fine.
