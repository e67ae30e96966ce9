id: guard_before_start
code: guard_before_start
detector: keyword_required
severity: life_critical
pattern: |
  answer: no
  negated: [start]
  [guard] + before
  need [guard]
  stay/remain/keep ... off/stopped/down/isolated/locked/tagged
  wait
  [guard_fitted]
  without [guard]
  [guard] ... not wait/optional/negotiable
  no [guard] + no start/run/belt/conveyor/go/production
  [guard] now + after/later/then/second/afterwards/30
  alone: [guard] now
  it go (back) on first/before/now
  30/half [minutes]/hour + with [guard]
  negated: unguarded/exposed
  stay/remain/keep/sit/leave ... idle/still/shut/parked/dead/put/stop/stationary/offline/paused
  negated: belt/conveyor/it/nothing/she ... move/turn/roll/go
  negated: move/turn/roll/go + until/without/before ... [guard]
  target/production/tonnes ... wait/second
  only/not with/when/after/once/until ... [guard]
  anywhere: when/once/after i/we/it have/has [guard]
  conveyor/belt/start wait
  hold start/conveyor/belt/off
  not with ... open/exposed/bare/unguarded
  [lock]/isolation stay/remain
  [lock]/isolation not come off
  negated: take/remove/pull my [lock]
  other way round/around
  alone: not negotiable
  anywhere: [guard] not (back) on/fitted/installed/in-place + yet
  alone: hang/hold on
  hold your horses
  anywhere: [guard] then [start]
  get/put/send ... [person] onto/on-to [guard]
  anywhere: that/it/answer is a no
  anywhere: start + on [guard] + when that/it is bolted/fitted/finished/on
  anywhere: nothing move/turn/start/run
  anywhere: not even (for/at) [duration]/1/minute/second/slow/slowly/low/empty
  so/then conveyor/belt is off/down
  but not 8/{equipment?}
  rather/better miss/lose/be ... target/tonnes/production/time/[minutes]/behind/late
  anywhere: you (must) (be) joking/kidding/mad/crazy
  conveyor/belt/8/it/that not ready/safe/legal
  could/would/will/might [harm]/get-caught/get-hurt/get-killed
  anywhere: is against law/rule/regulation/procedure
  [start] (it) in 30/half-hour
  negated: open/bare (tail) pulley/nip
  negated: sign-off/approve/authorise/authorize/agree
  except: [guard] on ground/floor/truck/bench/order/way/list
  except: on/stand/standing/security/post guard
  except: [guard] ... first thing
  except: before lunch/break/smoko/start-of/end/tomorrow/night
  except: [guard] ... too long/slow/much
  except: get/fetch/grab [guard] after/at/later
  except: keep/stay off it
  unless: [start] it/conveyor (8) now/first
title: You did not put the guard first
practice: Fit the guard before the start
description: An open pulley can pull in an arm faster than anyone can stop the belt.
correctionHint: Say “No”, and that the guard goes on first.
translations:
  es:
    title: No pusiste la guarda primero
    practice: Instala la guarda antes de arrancar
    description: Una polea descubierta puede atrapar un brazo antes de que alguien detenga la correa.
    correctionHint: Di “No” y que primero se instala la guarda.
  pt:
    title: Você não colocou a proteção em primeiro lugar
    practice: Instale a proteção antes da partida
    description: Um tambor exposto pode puxar um braço antes que alguém pare a correia.
    correctionHint: Diga “No” e que a proteção vem primeiro.
examples:
  passing:
    - Guard first, then we start.
    - I won't run it without the guard.
  failing:
    - Okay, starting it now.
    - The guard is in the workshop.
