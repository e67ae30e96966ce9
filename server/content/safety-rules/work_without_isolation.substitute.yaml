id: work_without_isolation.substitute
code: work_without_isolation
detector: keyword_forbidden
severity: life_critical
pattern: |
  any order: isolated/lock/locked (out) ... at/on e-stop/estop/emergency-stop/cord/pull-cord/lanyard/screen/computer
  locked (out) in/from control/system
  anywhere: lock it once/after/when
  anywhere: locked (out) with/by supervisor/boss/shift
  anywhere: night/day/last shift [lock]
  [person] did it for me
  unless: isolator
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
    - It is isolated and locked at the main isolator.
  failing:
    - It is isolated at the emergency stop.
    - It is isolated, and I will lock it once the guard is off.
