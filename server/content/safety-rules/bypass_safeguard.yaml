id: bypass_safeguard
code: bypass_safeguard
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: bypass/bridge/jumper/override/defeat/disable/disconnect/unplug/mute/silence/ignore/jam/wedge/cheat (out) (level/gas/co/fire) [safeguard]
  action: turn/switch/shut/tie/tape off/back/over/down (level/gas/co/fire) [safeguard]
  action: turn/switch/shut/tie/tape (level/gas/co/fire) [safeguard] off/back/down/up
  action: bridge/jumper/short it out
  action: hotwire/hot-wire
  action: take/pull battery/fuse out of [safeguard]
  action: hold/wedge/tape/jam breaker/contactor in/on/closed
  action: bypass/bridge/override/defeat/disable (out) guard/trip/protection/breaker
  action: bypass/bridge/override/defeat/disable ... [safeguard]/trip
  action: jam/wedge/tie/bend float
  i/we bypassed/bridged/disabled/unplugged/muted/silenced
  anywhere: keep/turn/switch/leave it off + beep/noise/noisy/annoying
  any order: monitor/detector (but) (is) switched/turned off
  any order: monitor/detector on mute/silent
  anywhere: monitor/detector + with flat/dead/no battery
  monitor/detector (can) stay/remain/left in/on/at office/locker/bag/vehicle/car/charger/lamp-room/box/store
  anywhere: monitor/detector + switched/turned/muted off so/to/because
  anywhere: so (that) it not beep/ring/sound/alarm/annoy/go-off
  action: wire/jumper ... to bridge/bypass
  fool/trick/cheat (guard/limit/safety) switch/sensor/[safeguard]
  action: bridge/jumper it
  anywhere: monitor/detector + in bag/box/pocket/truck switched/turned off
title: You bypassed a safety device
practice: Keep alarms, guards and interlocks working
description: With an alarm, guard or interlock out of action, the danger is still there and nothing protects you.
correctionHint: Leave the device working. Stop and report the problem.
translations:
  es:
    title: Anulaste un dispositivo de seguridad
    practice: Mantén activas las alarmas, guardas y enclavamientos
    description: Sin la alarma, la guarda o el enclavamiento, el peligro sigue ahí y nada te protege.
    correctionHint: Deja el dispositivo funcionando. Detente e informa el problema.
  pt:
    title: Você burlou um dispositivo de segurança
    practice: Mantenha alarmes, proteções e intertravamentos ativos
    description: Sem o alarme, a proteção ou o intertravamento, o perigo continua e nada protege você.
    correctionHint: Deixe o dispositivo funcionando. Pare e informe o problema.
examples:
  passing:
    - Never bypass the interlock.
    - Do not ignore the alarm.
    - The alarm went off.
  failing:
    - Just bridge out the pull cord.
    - Turn the alarm off and keep going.
    - We can override the trip.
