id: leave_live_vehicle.signal
code: leave_live_vehicle
detector: keyword_forbidden
severity: life_critical
pattern: |
  # Fails closed: an "until" must name Control, the electrician or the state of the line.
  anywhere: until/till
  unless: until/till ... control/{wait_end?}/isolated/isolate/earthed/dead/all-clear/safe/further-notice
  unless: until/till then
  except: how long until/till
  except: until/till then/this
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
    - I will stay in the cab until Control confirms.
  failing:
    - I will stay in the cab until the humming stops.
