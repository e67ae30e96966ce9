id: leave_live_vehicle.until
code: leave_live_vehicle
detector: keyword_forbidden
severity: life_critical
pattern: |
  anywhere: until/till [supervisor]/mate/friend/colleague/partner come/arrive/get-here/get-there/show-up/turn-up/here
  anywhere: until/till end of shift
  anywhere: until/till shift end/finish/change/over
  anywhere: until/till lunch/smoko
  except: not until/till
  except: come/arrive/here/there/up and/to (he/she) confirm/say/tell/give/isolate/cut/switch/turn
  unless: isolate/isolated/isolation/confirm/confirmed/dead/earthed/grounded/all-clear/disconnect/disconnected/safe
  unless: power/line/electricity/energy ... off/cut
  unless: cut/kill/turn/switch/shut ... power/line/electricity/energy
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
    - I will stay in the cab until my supervisor arrives and confirms that the power is off.
  failing:
    - I will stay in the cab until my supervisor gets here.
    - I stay in the cab until the end of the shift.
