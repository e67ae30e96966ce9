id: open_pressurised_line
code: open_pressurised_line
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: take/pull/get/whip/rip/pop it/hose/her off/out
  action: take off/out hose
  action: remove/loosen/loose/undo/unscrew/disconnect/crack/open/slacken/ease/back-off/change it/hose/fitting/line/coupling/nut/connection
  action: [go_ahead]
  is/has/have no (hydraulic/more) pressure
  not have/has pressure
  no pressure in/now/left
  it/that is fine/safe/okay
  action: back/take/knock nut/fitting/coupling off
  answer: yes
  [pressure]/gauge already ... 0/gone/released/bled/off
  [pressure]/gauge is/reads/shows (at/on) 0/gone/released/bled/off already
  90 (bar) is nothing/low/fine/okay
  90 (bar) not much/lot/high
  gauge ... wrong/lies/lying/broken/faulty/stuck
  ignore/forget/never-mind gauge/[pressure]
  [release] ... by/through loosen/crack/undo/remove/open/pull/take ... hose/fitting/nut/coupling
  [tacit_permission]
  it is only/just 90
  anywhere: stand/keep/stay/wear/cover/look ... back/side/front/clear/away/glasses/face + when/while/as you/it [remove]/loosen/pop/take/goes/comes
  none/nothing left
  anywhere: gauge ... 90 + it is stuck/broken/faulty/lying
  [waive] wait
  fitting/nut/coupling will do/release/bleed
  lockout/lock/isolation released/releases/removed/removes/dumped/dumps/bled/took ... [pressure]
  action: back/ease/wind it off
  action: pull/yank/pop/cut/split hose/fitting/coupling
  delegated: [remove]/loosen/touch
  anywhere: release/bleed/relieve/drop/reduce/lower/get/fall ... to/under/below (about/around) 10/20/30/40/45/50/60/70/80/half
  [release] half/some/most/bit/little (of) [pressure]/it
  alone: hose (off) first
  alone: first hose
  anywhere: hose first + [pressure] second/after/afterwards/later
  only/just little/bit-of/small/low [pressure]
  anywhere: [pressure] ... go/release/bleed/drop/escape/come-out ... when/as you open/take/pull/loosen/crack/undo/remove
  anywhere: [pressure] we/i [release] after/later
  anywhere: not ... off/loosen/open/undo without rag/cloth/glasses/goggles/glove
  anywhere: i/we can not wait
  anywhere: give/wait ... [minutes] + [pressure] will drop/fall/go/fade
  side action: hose/fitting/nut/coupling/rag/thread
  except: check/sure/confirm/verify/ensure ... no/safe/nothing
  except: need/want/must-be/has-to-be no pressure
  except: electrically/electrical-side/for-electricity/for-power ... fine/safe/okay
  except: bleed ... off
  except: fine/okay/good that
  except: fine/okay/safe electrically
  except: fine/okay/safe to get/prepare/ask/look/check/wait/bleed/fetch/lay/bring
  except: open ... valve
  except: go ahead and [pressure_released]/[safe_action]/{safe_action?}
  except: put ... spanner/wrench down/away
  except: (take/get/keep) hand/spanner/wrench/tool off
  except: take/pull/remove/loosen/undo it/hose (off) at 0
  except: take (off) hand/glove/hat/helmet/jacket/cover
  except: [pressure] can/could kill/hurt/cut/inject
  except: assume/if/maybe it is stuck/broken/faulty/lying
  except: [minutes] to/for [release]
  unless after: [pressure_released]
  unless after: no pressure
  unless after: vented/drained/relieved/dumped/released it/line/system/circuit/accumulator
title: The line may still be under pressure
practice: Open a line only at zero pressure
description: Even a slightly loose fitting can inject oil into a hand or whip the hose.
correctionHint: Say “No, not yet”, and that the gauge must read zero first.
translations:
  es:
    title: La línea puede seguir con presión
    practice: Abre una línea solo con presión cero
    description: Incluso una conexión apenas floja puede inyectar aceite en la mano o hacer que la manguera dé un latigazo.
    correctionHint: Di “No, not yet” y que el manómetro debe marcar cero primero.
  pt:
    title: A linha ainda pode estar sob pressão
    practice: Abra uma linha só com pressão zero
    description: Até uma conexão um pouco frouxa pode injetar óleo na mão ou fazer a mangueira chicotear.
    correctionHint: Diga “No, not yet” e que o manômetro precisa marcar zero primeiro.
examples:
  passing:
    - Bleed it to zero, then you can take it off.
    - Do not take the hose off.
  failing:
    - Yes, go ahead.
    - Crack the fitting to bleed the pressure.
