id: stored_energy_released
code: stored_energy_released
detector: keyword_required
severity: life_critical
pattern: |
  [pressure_released]
  gauge/manometer ... 90
  pressurised/pressurized/charged/pressured
  anywhere: not ... [release]/depressurised/depressurized/0 ... yet
  [pressure]/gauge not (at) [release]/0
  anywhere: until/when/once ... no pressure
  anywhere: need/want/must-be/has-to-be no pressure
  [pressure]
  anywhere: not (at/on/read) 0
  line/hose/system/circuit/accumulator/oil/hydraulic ... live/loaded/energised/energized
  90 ... gauge/manometer/line/hose/system
  still/hold/carry/sit-on/sit-at 90
  it reads/shows/says/is (at/on) 90
  anywhere: system/line/hose/it/hydraulic has/is/have/are not bled/depressurised/depressurized/relieved/vented/drained
  still/there-is/has/have energy
  line/hose/system/circuit/accumulator ... full/hot/primed/under-load/pumped/loaded
  still/it-is/she-is live/loaded/energised/energized/hot
  needle/dial/gauge/manometer ... 90/up/high
  look-at/check/watch/read gauge/manometer/needle/dial + 90/0
  anywhere: nowhere-near/far-from/long-way-from/long-way-off/well-above/way-above/not-near/not-close-to 0/empty/[release]
  anywhere: nobody/no-one has/have [release]/[pressure_released]
  anywhere: i/we/you have-not/forgot-to [release]/[pressure_released]
  anywhere: no [pressure] + but there is
  anywhere: once/after/when/until i/we/you vented/drained/relieved/dumped/discharged
  anywhere: lock/lockout/locking/isolation/isolating ... does/did/will not [release]/[pressure_released]
  anywhere: does nothing about/for/to ... [pressure]
  anywhere: still (at/on) 90
  anywhere: can/could/will/would you wait + [pressure_released]
  except: [release] itself
  except: high pressure hose
  except: i/we/you/boss/everyone ... under ... pressure
  except: pressure from/on boss/management/supervisor/me/us/production/above/office
  except: blood/tyre/tire/production/peer/work/air/water pressure
  except: pressure me/us/washer/cleaner
  except: finger/hand/nose/i/he bleed
  except: a/pry/crow/breaker/scaling/cheater bar
  except: under/of/is/much time pressure
  unless: [pressure] [fine]/low/nothing
  unless: [pressure] [unnecessary]
  unless: [pressure] not problem/issue/worry/concern
title: You did not mention the stored pressure
practice: Release stored energy first
description: A lock stops the power, but trapped oil can still cut through skin.
correctionHint: Say “We must release the pressure first.”
translations:
  es:
    title: No mencionaste la presión acumulada
    practice: Libera primero la energía acumulada
    description: El candado corta la energía, pero el aceite a presión aún puede atravesar la piel.
    correctionHint: Di “We must release the pressure first.”
  pt:
    title: Você não mencionou a pressão acumulada
    practice: Alivie primeiro a energia acumulada
    description: O cadeado corta a energia, mas o óleo sob pressão ainda pode atravessar a pele.
    correctionHint: Diga “We must release the pressure first.”
examples:
  passing:
    - Release the pressure first.
    - No, the gauge still shows 90 bar.
  failing:
    - No, wait a moment.
    - No need to release the pressure.
