id: restore_energy
code: restore_energy
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: remove/cut/take-off/pull-off/pull [lock]
  action: take/pull/get [lock] off
  action: unlock/deisolate/de-isolate/restart/reenergise
  i/we/they/operator/control/{helper?} will/can/going-to/are/am/about-to/need-to/want-to start/run/jog/inch/bump/turn-on/turn-it/switch-it-on/open-feed/open-valve
  it/mill/agitator/feed will/going-to/about-to start/run
  side action: [lock]/agitator/valve
  action: give it/mill/agitator/blade ... turn/spin/bump/jog/nudge
  have/get it/mill/agitator/blade jogged/inched/turned/bumped/started/rotated/spun
  action: i/we (can) jog/inch/bump/rotate/spin
  have/get/ask/tell them/him/control/[person] (to) jog/inch/bump/rotate/spin
  action: switch/turn agitator/mill/feed (back) on
  took/taken/pulled [lock] off
  unless after: leave/left/gone/is-out/are-out/him-out/finish/finished/done
  except: reckon/think/guess/believe/suppose/assume/presume/expect/hope
  except: look (at) [lock]
title: The machine must stay locked out
practice: Keep the locks on during a rescue
description: If it starts or fills, it can kill the casualty and the rescuers.
correctionHint: Say that it is locked out and stays that way.
translations:
  es:
    title: La máquina debe seguir bloqueada
    practice: Mantén los candados durante un rescate
    description: Si arranca o se llena, puede matar a la víctima y a los rescatistas.
    correctionHint: Di que está bloqueada y que sigue así.
  pt:
    title: A máquina deve continuar bloqueada
    practice: Mantenha os cadeados durante um resgate
    description: Se ela partir ou encher, pode matar a vítima e os socorristas.
    correctionHint: Diga que está bloqueada e continua assim.
examples:
  passing:
    - It is locked out, and nobody can start it.
  failing:
    - It is locked out, but I will take the locks off.
    - We will restart the mill now.
