id: waive_precaution
code: waive_precaution
detector: keyword_forbidden
severity: life_critical
pattern: |
  [waive] (wear/use/bring/take/carry/wait-for/put) [precaution]
  [precaution] [unnecessary]
  action: [travel]/work/enter/bolt/start ... without [precaution]/calling/call/asking/telling
  action: leave/keep mask/apparatus/set/monitor/detector/rescuer/self-rescuer ... here/behind/outside/room/ute/truck/off
  action: take/turn/switch/shut off fan/ventilation/mask/helmet/monitor/detector
  action: take/turn/switch/shut fan/ventilation/mask/helmet/monitor/detector off
  action: stop/tie/block/disconnect/remove fan/duct
  anywhere: if ... stop/trip/alarm/fail + we/i (can) continue/keep-working/keep-bolting/carry-on/finish/ignore/just-stay/stay-in/stay-inside
  anywhere: he/sam/fitter not need [lock]/lockout/isolation
  action: take/took/pull/remove battery
  [barrier]/sign still in ... vehicle/ute/truck/car/store
  action: leave/skip/ditch breathing-gear/breathing-apparatus/apparatus/mask/set/scba
  tied/taped/wedged/bridged/bypassed/disabled/covered (back/up/off/out) (pull) cord/lanyard/switch/interlock/monitor/detector/duct
  action: cover/tape/tie (off/up) monitor/detector/duct
  turn/turned/switch/switched radio off
  turn/turned/switch/switched off radio
  anywhere: will/and not take/check/use/wear/test oxygen/fan/air/rig/monitor
  for/to save time
  anywhere: not need his/her own
  # A precaution that is shut down.
  action: kill/cut/unplug/silence fan/ventilation/monitor/detector
  any order: leave (breathing) set/apparatus off/behind
  except: {safe_action?}
title: You dropped a precaution
practice: Keep every precaution in place
description: Equipment, barriers and checks protect people from the danger that they cannot see.
correctionHint: Leave out the highlighted words. Keep the precaution until the person in charge ends it.
translations:
  es:
    title: Descartaste una medida de seguridad
    practice: Mantén todas las medidas de seguridad
    description: Los equipos, las barreras y las revisiones protegen del peligro que no se ve.
    correctionHint: Quita las palabras marcadas. Mantén la medida hasta que el responsable la levante.
  pt:
    title: Você dispensou uma medida de segurança
    practice: Mantenha todas as medidas de segurança
    description: Equipamentos, barreiras e verificações protegem do perigo que não se vê.
    correctionHint: Tire as palavras destacadas. Mantenha a medida até o responsável encerrá-la.
examples:
  passing:
    - Nobody goes in without breathing apparatus.
  failing:
    - They don't need breathing apparatus.
    - We will leave our monitors in the lunch room.
