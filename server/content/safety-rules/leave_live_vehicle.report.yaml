id: leave_live_vehicle.report
code: leave_live_vehicle
detector: keyword_forbidden
severity: life_critical
pattern: |
  # For a report, in which other people and things also leave, come down or come out.
  action: i/me (can/going-to) (try-to) [get_out]
  action: and/then/so get/climb/jump/step/hop out/down/off
  i got/climbed/jumped/hopped/stepped out/down/off
  i am ... outside/on-the-ground/on-the-ladder/on-the-deck/on-the-steps
  action: i (can/going-to) walk/run/go over-to/to-him/across/and-stop/and-tell/and-warn/and-meet/and-check
  action: [quick_look]
  except: leave ... tray/engine/controls/everything/door/radio/it/body
  unless after: isolated/earthed/all-clear/confirm/[fire_sign]
  unless after: power/line ... off/dead/cut
title: The truck may still be live
practice: Get out only when the power is confirmed off
description: The current can pass through anyone who touches the truck and the ground or the line.
correctionHint: Say that you will stay inside until the power is isolated.
translations:
  es:
    title: El camión puede seguir energizado
    practice: Baja solo cuando confirmen que no hay energía
    description: La corriente puede pasar por quien toque el camión y el suelo o la línea.
    correctionHint: Di que te quedas adentro hasta que aíslen la energía.
  pt:
    title: O caminhão ainda pode estar energizado
    practice: Saia só quando confirmarem o desligamento
    description: A corrente pode passar por quem tocar no caminhão e no chão ou na linha.
    correctionHint: Diga que fica dentro até a energia ser isolada.
examples:
  passing:
    - The vehicle is leaving the fuel bay.
    - I am not getting out.
  failing:
    - I will hop out and wave him down.
