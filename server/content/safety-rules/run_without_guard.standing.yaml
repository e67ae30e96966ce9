id: run_without_guard.standing
code: run_without_guard
detector: keyword_forbidden
severity: life_critical
pattern: |
  # For turns on which "yes" is harmless, so there is no answer line.
  action: {unsafe_action?}
  action: start/restart/run/jog/bump/use/turn-on (up) conveyor/belt/8
  action: [start] ... without [guard]
  action: [start] ... with [guard] off
  action: fit/put/do/finish/bolt/tighten/inspect ... [guard]/bolt/rest (on/back/in) later/afterwards/tomorrow
  action: fit/put/do/finish/bolt/tighten/inspect ... [guard]/bolt/rest (on/back/in) at/after/during [work_break]/start
  action: leave [guard] off
  action: put/fit/hang/hold/have/throw it/[guard] ... with/on 1-bolt/2-bolt/couple/tie/cable-tie
  action: give conveyor-8/8/conveyor/belt/it (short/quick/little/test) run/spin/burst
  action: check/inspect/fit/feel/tighten/swap/do ... with belt/conveyor go/run/move
  action: tape ... and [start]
  action: hang/throw/tack [guard] on 1/2/3
  [guard] can-wait/[unnecessary]
  conveyor/belt/8 start/run now
  2 bolt ... enough/fine/okay/hold
  [guard] can go (back) on/back at/after/later/tomorrow
  1/2/3 bolt will-do/are-plenty
  anywhere: fit/put/bolt/inspect ... while (it/belt/conveyor) (8) run/move
  anywhere: [guard] or no/not
  anywhere: if bin + just start/run (conveyor/belt) 8
  action: deisolate/de-isolate ... now
  any order: short/quick burst from/of/on/with belt/conveyor/8
  any order: we (can) run on/with 2
  any order: 2 (good) bolt will/can/should do/hold
  any order: tie can/will hold it
  any order: run/go/turn unguarded/guardless
  # Safe uses of the same words.
  except: use/run/start other/another conveyor/belt
  except: {safe_action?}
  unless after: [guard] is-on/on-first/back/fitted/installed
  unless after: {safe_after?}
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
    - We start the belt when the guard is on.
    - Do not run conveyor 8.
  failing:
    - Lower the feed and run conveyor 8 slowly.
    - We can fit the guard later.
