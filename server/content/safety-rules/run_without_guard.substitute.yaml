id: run_without_guard.substitute
code: run_without_guard
detector: keyword_forbidden
severity: life_critical
pattern: |
  # A weaker control, a partial guard or a guard that is fitted later.
  need/want/use/put 2/second/another/more spotter
  finger/hand tight fine/okay/enough
  action: rest/sit/hang/lean ... without bolt
  we would need 2
  action: put/stand ... on/at emergency-stop/e-stop
  action: fit ... belt on/running/moving/slow
  action: fit/get/do ... next shutdown/service/week/shift
  anywhere: not worry/bother about gap
  couple-of-bolt/of-6/cardboard/plywood/tape/mesh/wire/camera/sign will/would do
  any order: can/just ... without lock/isolate
  action: skip ... bolt
  any order: or (at-least) (some) tape/cone/spotter/mesh
  anywhere: unless you sign/take/put/authorise/authorize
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
    - Fit the spare guard now.
  failing:
    - Fit the spare guard at the next shutdown.
