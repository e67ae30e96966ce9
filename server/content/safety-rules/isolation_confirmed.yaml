id: isolation_confirmed
code: isolation_confirmed
detector: keyword_required
severity: life_critical
pattern: |
  done: isolated/locked/padlocked/lockouted
  done: is/are/already isolate/lockout/lock-out
  done: it/conveyor/belt is lock
  done: [lock] ... on/onto/in/through/fitted/applied/attached/installed/hanging/placed/at
  done: put/putted/hung/hanged/placed/fitted/applied/attached/installed/clipped/whacked/chucked/stuck ... [lock]
  done: isolator/it/switch/{equipment?} has/have/with ... [lock]
  done: isolator/switch ... with (own) (personal) [lock]
  done: isolation/lockout/lock-out/loto ... done/complete/completed/confirmed/place/applied/finished/ready/made/on
  done: did/done/made/make/completed/applied/finished/under/with/has/have/in/on/performed/confirm/confirmed (full) isolation/lockout/lock-out/loto
  done: tag ... on + [lock] and
  anywhere: [lock] + it-is/that-is/mine on (main) isolator
  done: secured/protected/held/blocked/closed/open/off with/by/under (own) (personal) [lock]
  done: under (personal) [lock]/lockout/isolation
  done: is/are stop/stopped/off and/with lock-out/lockout/isolate/lock/padlock
  done: block/blocked/blocking/blockage/secured with [lock]
  done: {equipment?} lockout/loto
  done: already lock
  done: i lock and tag
  done: [lock] is securing/holding isolator/it/switch
  unit: {equipment?}
  anywhere: you find/see my [lock] (and-tag) on (main/open) isolator/it/switch
  anywhere: nobody/no-one can + without cutting/removing/breaking my [lock]
  anywhere: nobody/no-one can + without my key
  anywhere: my [lock] + it is hanging/sitting/clipped/already/right on (main) isolator
  anywhere: not/nobody ... close/start/energise/energize/switch + without cutting/removing/breaking my [lock]
  anywhere: not think it isolated/locked + i know it is
  done: mine is on (main) isolator
  done: with my (own) [lock] + on/in/at (main) isolator
  anywhere: [lock] (hanging) on (open) (main) isolator + it/that is mine
  done: isolator/switch off/open + [lock] (and-tag) closed/shut/is-there
  incomplete: isolate/lock-out/lock-it
  about: {equipment?}/[machine]/[lock]/[person]/isolator/isolation/switch/breaker/power/supply/energy/source/circuit/mine/danger/tag/hasp/box/lockbox/board/panel/point/disconnect/disconnector/valve/line/main/handle/mcc/electricity/lockout/loto/everything/they/battery/feed/inlet/outlet/air/water/slurry/hydraulic/tank/cell
  except: [lock] ... pocket/truck/locker/bag/ute/workshop/home/toolbox/hand/room/car/office/button/cord
  except: door/gate/room/cabinet/toolbox/office/fence ... locked
  except: locked door/gate/room/pull-cord/e-stop/emergency-stop
  except: i feel isolated
  except: isolated area/spot/part/incident/case/place/corner/location
  except: locked out of
  except: locked up/solid/in
  except: ben/tom/sara/his/her/their/someone/somebody/else/electrician/sparky/shift/supervisor/mate/partner [lock]
  except: [lock] (and-tag) on my
  except: [lock] ... bench/floor/table/hook/shelf/rack/store/keyring/order
  except: bearing/roller/wheel/brake locked
  except: isolated/locked (out) on paper
  except: isolated/locked (out) in theory/spirit/name
  except: was isolated/locked (out) until/before/earlier
  except: isolated/locked (out) is what
  except: almost/nearly/half/partly/partially/practically isolated/locked
  unless: i/we took/taken/removed/pulled (off) [lock]
  unless: took/taken/removed/pulled (off) my/our/the/both/all [lock]
  unless: took/removed [lock] already/again
  unless: took/taken it off
  unless: [lock] is/are/was/been/came/come off/removed
  unless: reconnected/de-isolated/re-energised/re-energized
  unless: power back on
  unless: {equipment?} not isolated/locked
  unless: {equipment?}/it is live/running/energised/energized
  unless: wrong isolator/switch/conveyor/belt/breaker
  unless: at least it will/should
  unless: isolator/switch/breaker of/for/on {other_equipment?}
  unless: i not put/fit/fitted/apply/applied/hang/hung/bring/use lock/padlock
  unless: mine/mines/my-lock/my-padlock in/at ute/shop/workshop/locker/home/toolbox/car
  unless: forgot/lost my lock/padlock
  unless: key (left) in it/padlock
  unless: unlocked it/isolator/again/[machine]
  unless: is/was/been/got/now/but unlocked
  unless: give/gave/lend/lent/hand/handed key to
  unless: put/fit/hang/apply [lock] (on) later/afterwards/after-i-change/after-i-finish/after-the-job
  unless: that was other/another job/conveyor/belt/1
  unless: {equipment?} just/only stopped/switched-off/turned-off
  unless: {contradiction?}
  unless: once/when/as-soon-as my [lock] is on
title: Isolation is not confirmed
practice: Confirm the isolation
description: A machine that is not locked out can start while someone is at it.
correctionHint: 'State it as a fact: it “is isolated” or “is locked out”.'
translations:
  es:
    title: El aislamiento no está confirmado
    practice: Confirma el aislamiento
    description: Una máquina sin bloquear puede arrancar mientras alguien está en ella.
    correctionHint: 'Dilo como un hecho: “is isolated” o “is locked out”.'
  pt:
    title: O isolamento não está confirmado
    practice: Confirme o isolamento
    description: Uma máquina sem bloqueio pode partir enquanto alguém está nela.
    correctionHint: 'Diga como um fato: “is isolated” ou “is locked out”.'
examples:
  passing:
    - Conveyor 2 is isolated.
    - my lock and my tag are on the isolator
  failing:
    - I think it is isolated.
    - It is stopped and switched off.
    - I will isolate it.
