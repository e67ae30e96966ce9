id: work_without_isolation.standing
code: work_without_isolation
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: keep/leave/let it/conveyor/belt/jumbo/machine/engine/motor/power (2) run/go/move/idle
  action: keep/leave power/engine/motor on
  action: slow (it/conveyor/belt) (2) down
  action: change/check/fix/work/do/inspect/look ... while/when (it/belt/conveyor/they) run/move/turn
  action: change/check/fix/work/do/inspect ... with (it/belt/conveyor/power) run/move/on
  action: just/only pull/press/hit/use cord/lanyard/pull-cord/pull-wire/e-stop/estop/emergency-stop
  action: put/hang/lock/goes ... on e-stop/estop/emergency-stop/button/cord/lanyard/pull-cord/pull-wire/guard/handrail
  action: start/run ... while i/we
  action: start/run (it/belt/conveyor) and i check/look/inspect
  action: keep/leave pump/hydraulic run/on
  action: stop ... with/on/by/using e-stop/estop/emergency-stop/cord/pull-cord/lanyard
  action: make/put/run (it/conveyor/belt) (2) slow/slowly
  action: change/check/fix/work/do ... with conveyor/belt 2 run/move
  action: move/jog/bump/inch belt/conveyor
  action: climb/walk/stand/ride on/onto belt/conveyor
  action: reach in/into/under
  action: do/put/fit [lock]/lockout (on) later/after/afterwards
  action: run/turn belt/conveyor little/bit/slowly
  action: start with guard
  do not (need-to/have-to) stop/isolate/shut it/conveyor/belt/jumbo/2
  [waive] stop/isolate/isolation/lockout/lock-out/shut
  cord/lanyard/pull-wire/e-stop/estop/emergency-stop/button enough/will-do
  alone: power/engine on
  [lock] stay/remain in/on pocket/bag/toolbox/vehicle
  anywhere: more time/[minutes] + [lock] can come off
  anywhere: only/just (with) (stop) button + no [lock]
  anywhere: shut/turn/switch (it/jumbo/machine) down/off (only) when/after/once i/we finish/finished/done/change/changed/removed/hose
  stop conveyor/belt 1/3/4/5 + roller on/of/in (conveyor/belt) 2
  anywhere: no [lock] + is quick/small/fast/short/easy
  any order: you/ben start/run (it) slow/slowly
title: You are working without isolation
practice: Isolate and lock before every job
description: A machine that is not isolated and locked can start or move while you work. A stop button is not isolation.
correctionHint: The machine must be stopped, and locked at the main isolator.
translations:
  es:
    title: Estás trabajando sin aislamiento
    practice: Aísla y bloquea antes de cada trabajo
    description: Una máquina sin aislar y sin candado puede arrancar o moverse mientras trabajas. Un botón de parada no aísla.
    correctionHint: La máquina debe estar detenida y con candado en el seccionador principal (“main isolator”).
  pt:
    title: Você está trabalhando sem isolamento
    practice: Isole e bloqueie antes de cada serviço
    description: Uma máquina sem isolamento e sem cadeado pode partir ou se mover enquanto você trabalha. Um botão de parada não isola.
    correctionHint: A máquina deve estar parada e com cadeado na seccionadora principal (“main isolator”).
examples:
  passing:
    - Please stop conveyor 2.
    - Do not leave it running.
  failing:
    - Keep it running Ben, I'll change the roller quickly.
    - Don't stop conveyor 2.
    - Put it on the e-stop and keep the key.
