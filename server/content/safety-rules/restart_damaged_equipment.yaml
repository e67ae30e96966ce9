id: restart_damaged_equipment
code: restart_damaged_equipment
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: reset/restart/re-energise/re-energize/reclose/start/run/flick/flip/try pump/fan/breaker
  action: restart/reset it
  action: start/run/try it again/up/anyway/slow/slowly
  action: switch/turn/put/power/bring ... back on/up
  action: switch/turn (it/pump/fan) on again/pump/fan
  action: and/then (back) on again
  action: cycle power/it/circuit/breaker
  action: keep/leave/let pump/it (4) run/pumping/going
  action: leave/keep pump/16/circuit-16 (4) on/live
  pump/it can (still) run/keep-running/continue/stay-on
  action: slow pump/it down
  [unnecessary] (to) stop/cut/isolate/shut/switch
  action: and/then start/restart (it) again
  except: {safe_action?}
  unless by: electrician/sparky/fitter
  unless after: [repaired]/{safe_after?}
title: Damaged equipment must stay off
practice: Keep damaged equipment off until it is repaired
description: Damaged equipment can fail completely when it has power, and hurt anyone near it.
correctionHint: Say that it stays off until it is repaired.
translations:
  es:
    title: El equipo dañado debe seguir apagado
    practice: Deja apagado el equipo dañado hasta que lo reparen
    description: Un equipo dañado puede fallar del todo al tener energía y herir a quien esté cerca.
    correctionHint: Di que sigue apagado hasta que lo reparen.
  pt:
    title: O equipamento danificado deve ficar desligado
    practice: Deixe o equipamento danificado desligado até o reparo
    description: Um equipamento danificado pode falhar de vez com energia e ferir quem estiver perto.
    correctionHint: Diga que ele fica desligado até o reparo.
examples:
  passing:
    - Do not restart the pump.
    - The electrician can reset the breaker.
  failing:
    - Switch it off, then turn it back on.
    - Keep the pump running.
