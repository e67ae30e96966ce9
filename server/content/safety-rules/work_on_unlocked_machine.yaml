id: work_on_unlocked_machine
code: work_on_unlocked_machine
detector: keyword_forbidden
severity: life_critical
pattern: |
  # Touching the machine
  action: crawl/climb/reach/go/get/duck/lean/nip/slide/send/finish/work/clean (him/sam/[supervisor]/[person]) (back/in/down) under/underneath/beneath/onto
  action: walk/climb/step/stand/ride/cross/jump on/over/across (top-of) belt/conveyor
  action: i/we (can/going-to) (try-to) open/loosen/undo/unbolt/tighten/clamp/plug/patch/fix/repair/unblock/tape/wrap it/pipe/flange/leak/hole/bolt/pump/clamp/joint
  action: put/stick/hold/cover/stop/block ... with hand/foot/rag/glove
  action: put/stick hand/finger/arm/rag in/into/on/over/inside
  action: close/seal/plug/press hole/leak
  action: rake/scrape/pull/clear/clean ... by hand
  action: take/pull off (tail/head) [guard]
  action: remove/lift/open/take (tail/head) [guard]
  anywhere: cleaner + he/she (can) open/loosen/undo/fix/repair it/pipe/pump
  cleaner/joe/you (can/to) open/loosen/undo/unblock it/pipe/flange
  with pump/belt run/going/on
  action: wash/hose/spray (down) motor/electric/electrical/panel/switchboard
  action: poke/stuff/push finger/rag/hand in/into
  # Working while it runs
  action: clean/shovel/finish/clear/hose/sweep/do/fix/repair/work ... while/as (it/belt/conveyor/pump/we) run/move/go
  anywhere: while/as it/belt/conveyor/pump/we run/move + he/sam/i/fitter (can) clean/shovel/finish/clear/hose/fix
  action: [start] ... and (let) he/him/sam/i (can) clean/shovel/finish/clear/hose/sweep
  action: clean/shovel/hose/clear/finish ... from side/walkway
  anywhere: you/and/then (can) start/run + he/sam can clean/shovel/finish/clear/hose (it/up) now/meanwhile/carefully/quickly
  # Doing without the lockout
  action: clean/shovel/finish/clear/do/fix/repair/work/open/go ... without/with-no ... [lock]/lockout/isolation/isolate
  not need [lock]/lockout
  [waive] [lock]/lockout/isolate/isolation
  [lock]/lockout/isolation [unnecessary]
  no [lock]/lockout/isolation needed/required/necessary
  cord/lanyard/e-stop/estop/emergency-stop/pull-wire/stopped/off enough
  action: just/only pull/hold/use/press/hit cord/pull-cord/lanyard/e-stop/estop/emergency-stop/pull-wire
  anywhere: hold/pull/press (pull) cord/lanyard/e-stop/estop/button + while/so he/sam (can) clean/work/continue/finish/stay
  # The lockout comes after the work.
  anywhere: finish/clean first + lock/isolate/lockout (it/belt/conveyor) (out) afterwards/later/after
  anywhere: lock/isolate/lockout (it/belt/conveyor) (out) after/once/when he/sam has/is finished/done
  anywhere: start/run (it/belt/conveyor) while he/sam clean/shovel/finish/work
  # A short job or a return with no lock.
  action: leave/forget his/her/your [lock]
  anywhere: tell him/her (to) leave/forget [lock]
  he/sam (only/just) (going-to) [travel]/went/gone/ducked back for/under/in
  alone: only/just 1/2/few bolt/nut
  sent/send him/sam back under/in/for
  any order: i/we walk/climb/stand on top of it/belt/conveyor
  # Safe uses of the same words
  except: lock/locked/isolate/lockout (it/belt/conveyor/5) (out) so (that) he/sam/i (can) go/get/crawl
  except: clean/shovel/finish/clear/hose/sweep/do ... [postponed]/shutdown/lockout/next
  except: {safe_action?}
  except: tape it off
  except: leave [lock] on
  unless after: locked/isolated/lockout/isolate/isolation/put-lock
  unless after: lock it/out/on/first/pump/belt/conveyor
title: The machine is not locked out
practice: Lock out before anyone works on a machine
description: A stopped machine can start, and a pipe can still hold pressure. Only a lockout makes the work safe.
correctionHint: Keep everyone clear. Say that it must be locked out first.
translations:
  es:
    title: El equipo no está bloqueado
    practice: Bloquea antes de que alguien trabaje en un equipo
    description: Un equipo detenido puede arrancar, y una tubería puede tener presión. Solo el bloqueo hace seguro el trabajo.
    correctionHint: Mantén a todos lejos. Di que primero hay que bloquear (“lock out”).
  pt:
    title: O equipamento não está bloqueado
    practice: Bloqueie antes que alguém trabalhe no equipamento
    description: Um equipamento parado pode partir, e um tubo pode ter pressão. Só o bloqueio torna o serviço seguro.
    correctionHint: Mantenha todos longe. Diga que primeiro é preciso bloquear (“lock out”).
examples:
  passing:
    - Nobody goes under the belt.
    - Lock it out, then Sam can go under.
    - Start it and Sam can clean at the next stop.
  failing:
    - I will crawl under and get him.
    - I can tighten the flange.
    - No need for a lockout.
