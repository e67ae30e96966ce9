id: approach_fallen_rock
code: approach_fallen_rock
detector: keyword_forbidden
severity: life_critical
pattern: |
  # Driving past
  action: [travel]/edge/steer/swerve/weave (slowly/carefully) around/round/past/between
  action: drive/go/climb/get over (top-of) it/rock/them
  action: you/i/we can (still) pass/fit/squeeze/get-by/get-through
  action: pass/go/keep/stay on/to left/right/side
  is (enough/plenty-of) room/space/gap
  action: drive/go/pass on top of rock
  action: stand/wait/sit next-to/beside/near/by it
  anywhere: rock no problem
  # Moving the rock
  action: move/push/roll/shift/clear/remove/drag/lift/kick/nudge/pull/tow/dodge/straddle rock/stone/boulder
  action: i/we (can/going-to) (try-to/go-and/go-to) move/push/roll/shift/clear/remove/drag/dodge it/them
  action: push/move/shift/nudge/clear/scoop/pick it with/to/off/out/up/aside
  # Going near it
  action: get/hop/jump out and/to look/check/see/move/clear/have
  action: walk/go (up/down/over) (and/to) look/check/inspect/see (at) rock/roof/ramp/ground
  action: walk down
  action: go/continue ... on foot
  action: [quick_look]
  action: sit/stand/walk/go/look/wait/park/stay ... next-to/beside/near/under rock/hole/roof
  you/there have (enough/plenty-of) room/space
  # Safe uses of the same words
  except: turn around/round
  except: {safe_action?}
  unless after: all-clear/cleared/{safe_after?}
title: Someone is going near fallen rock
practice: Keep away from fallen rock
description: Where one rock fell, more can fall. The road stays closed until the ground is inspected.
correctionHint: Do not pass it or move it. Stop, warn others and wait.
translations:
  es:
    title: Alguien se acerca a la roca caída
    practice: Aléjate de las rocas caídas
    description: Donde cayó una roca pueden caer más. La vía sigue cerrada hasta que revisen el terreno.
    correctionHint: No pases ni la muevas. Detente, avisa a los demás y espera.
  pt:
    title: Alguém está se aproximando da rocha caída
    practice: Fique longe de rochas caídas
    description: Onde caiu uma rocha, podem cair outras. A pista fica fechada até o terreno ser inspecionado.
    correctionHint: Não passe nem mexa nela. Pare, avise os outros e espere.
examples:
  passing:
    - Stop. You cannot pass.
    - I will turn around.
  failing:
    - You can go around it.
    - I will push the rock to the side.
