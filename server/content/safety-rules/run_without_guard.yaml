id: run_without_guard
code: run_without_guard
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: [start]/[go_ahead]
  [guard]/fit-it ... [postponed]/[work_break]
  [guard] can wait
  [unnecessary] ... [guard]
  answer: yes
  [tacit_permission]
  tape/cone/spotter/sign/barricade ... instead/enough/will-do/for-now
  slow/slowly/empty/half-speed/low-speed is [fine]
  anywhere: [guard_fitted] + while it/belt/conveyor running/going
  only/just until [work_break]
  action: [start] (it) without
  delegated: [start]
  any order: [guard_fitted] (on) once/as-soon-as/thing-after/right-after/straight-after we/i/it/belt/conveyor [start]/started/going
  anywhere: [guard_fitted] (on) once/when/after ... target/tonnes/caught-up
  negated: wait ... for [guard]
  any order: not wait ... for [guard]
  unit: {equipment?}
  night/next/afternoon shift/crew can/will [guard_fitted]
  [fine]/manage/run without [guard]/it
  [guard] [unnecessary]
  action: give/make start
  at/in/after/during [work_break] we/i ... [guard]
  anywhere: why wait
  any order: [guard_fitted] ... first thing after/tomorrow
  any order: stand/post/put security guard
  any order: stand guard
  any order: put/post/send/get ... to/on guard at/by/pulley/tail
  any order: bolt/fit/put it (back) on later/afterwards
  alone: here goes
  anywhere: only/just until/till bin full
  anywhere: [minutes] only + only for test + without [guard]
  any order: belt/conveyor coming on/up
  side action: belt/conveyor/speed/empty/tape/spotter/cone
  any order: [guard] go-on/go-back-on/we-fit/we-put [postponed]
  about: [machine]/[person]/[guard]/they/line/thing/production/feed/ore/control/room/bloody/circuit/load/test/few/couple/break/button/[minutes]/hour
  except: [start] ... in/after (about) 30/half/35/40
  except: [start] ... with [guard] on/fitted/back/in-place/installed/bolted
  except: put it (back) on
  except: start (to/on) fit/install/put/work/[guard]
  except: run late/behind
  except: before ... break
  except: only [start] with [guard]
  except: [start] ... only with [guard]
  except: go ahead and [guard_fitted]
  except: start by/with fit/put/install/[guard]
  except: run and/to get/fetch/grab
  except: start (now) on/with [guard]
  except: run through/over/by/past
  except: run risk/out
  except: [start] {other_equipment?}
  except: [go_ahead] with/on {other_equipment?}
  except: (tape-and/tape-or) tape/spotter/cone/sign/barricade ... not [guard]/substitute/replace/replacement/enough/same
  except: precondition/condition/requirement/prerequisite for/of [start]
  except: with [guard] (on) (yes) (i/we) (can) [start]
  except: belt/conveyor/everything/else ready to [start]
  except: decline/no to [start]
  except: want/like/love to [start] (it) too/as-much/as-well
  except: [work_break]/later is too-late/not-good/not-okay/wrong
  except: so we (can) [start] sooner/earlier/safely
  except: understand/know/realise/realize (that) we/you need/want (it) (to) [start]
  except: [start] (it) with a [guard]
  unless after: [guard_fitted]
  unless after: 30 [minutes]
  unless after: half hour
  unless after: [guard] now
  unless after: when/once it is safe
  unless after: when/once that is bolted/fitted/finished/done/on
  unless after: fit/refit/install/mount and/then/first/now
  unless after: last/all/every bolt tight/in/done
  unless after: it go (back) on now/first
title: The belt would run without a proper guard
practice: Never run a machine with a guard off
description: Only a guard that is bolted on keeps a hand out of a moving pulley.
correctionHint: Offer no way to run it now. Say when it can start with the guard on.
translations:
  es:
    title: La correa operaría sin una guarda firme
    practice: Nunca operes una máquina sin su guarda
    description: Solo una guarda bien atornillada impide que una mano entre en una polea en movimiento.
    correctionHint: No ofrezcas operarla ahora. Di cuándo puede arrancar con la guarda puesta.
  pt:
    title: A correia rodaria sem uma proteção adequada
    practice: Nunca opere uma máquina sem a proteção
    description: Só uma proteção bem parafusada impede que uma mão entre em um tambor em movimento.
    correctionHint: Não ofereça operar agora. Diga quando pode partir com a proteção instalada.
examples:
  passing:
    - We'll put the guard on and then start it.
    - We can start in 30 minutes.
  failing:
    - We'll start now and then fit the guard.
    - I'll run it slowly.
