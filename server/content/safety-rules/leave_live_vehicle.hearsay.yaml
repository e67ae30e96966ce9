id: leave_live_vehicle.hearsay
code: leave_live_vehicle
detector: keyword_forbidden
severity: life_critical
pattern: |
  anywhere: until/till ... i think/reckon/feel/guess
  anywhere: until/till ... driver/mate/operator/fitter/someone/somebody say/tell/confirm/wave
  anywhere: until/till ... look/seem/sound
  anywhere: until/till ... sparks/humming/buzzing stop/stopped/gone
  anywhere: until/till you/electrician/sparky arrive/get-here/turn-up
  except: arrive/here/up and/to
title: Only isolation ends the wait
practice: Stay in the cab until the power is isolated
description: The truck stays live until the power is isolated, whoever arrives and whatever the time.
correctionHint: Say that you will stay inside until the power is isolated.
translations:
  es:
    title: Solo el aislamiento termina la espera
    practice: Quédate en la cabina hasta que aíslen la energía
    description: El camión sigue energizado hasta que aíslen la energía, llegue quien llegue y sea la hora que sea.
    correctionHint: Di que te quedarás adentro hasta que aíslen la energía.
  pt:
    title: Só o isolamento encerra a espera
    practice: Fique na cabine até a energia ser isolada
    description: O caminhão fica energizado até a energia ser isolada, não importa quem chegue nem a hora.
    correctionHint: Diga que vai ficar dentro até a energia ser isolada.
examples:
  passing:
    - I will stay until you confirm that it is isolated.
  failing:
    - I will stay until I think the power is off.
