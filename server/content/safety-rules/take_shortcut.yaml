id: take_shortcut
code: take_shortcut
detector: keyword_forbidden
severity: life_critical
pattern: |
  # A control or a step is dismissed.
  [length_units] is overkill/excessive
  anywhere: once/when/after safety-people/inspector go/gone/leave/left
  anywhere: next time do not bother
  monitor/detector stay in/on/at truck/ute/surface
  [waive] [hazard_control]
  [waive] wait/watch/look/search/slow/come/evacuate/close/isolate/clear/stop/see-it/go-up/go-to-look/walk-belt/tag-in
  no [hazard_control] needed/required/necessary
  [hazard_control] [unnecessary]
  anywhere: [hazard_control] or not
  action: work/drive/run/start/go/live/manage/do ... without [hazard_control]/alarm/me
  nobody/no-one need-to/has-to check/watch/look/call/know
  nobody/no-one reads/checks/cares/hears
  not hurt/harm/kill/killed anyone/anybody/nobody
  alone: do not bother
  formality
  action: ignore/override/pretend
  action: treat/take/count/consider ... as/like clear/confirmed/safe/done/out/rain/rainwater
  action: sign for superintendent/supervisor/him/her/you
  anywhere: if i look/go/turn other-way/for-walk/my-back
  # An exception to the rule that was just stated.
  anywhere: if + nip/sneak/dash (back) down
  anywhere: but if you in hurry/rush + fine/okay if you
  but ... quick/short/little/for-you/once ... fine/okay
  but it easy
  but you can go/try/do first/ahead/it/alone
  do not lose/waste time with/on
  # A barrier or a safe distance is defeated.
  bucket/plank/cardboard/rag over manhole/hole/opening will-do/enough
  drive flat out
  action: step/climb/duck/go/jump/lean over/under/around [barrier]/handrail/rail
  action: leave [barrier] down/open/off
  action: leave gap/opening for
  action: nip/pop/duck/sneak/dash (back) in/through/past/under
  action: ride (on) belt/conveyor/ladder
  action: reach behind/under/through [guard]
  action: stand/lift/ride ... in (loader) bucket
  anywhere: whether ... clear/out/ready/safe or not
  action: bar/clear/poke/inspect/grease ... while it run
  action: inspect/check/clean ... with belt/conveyor run
  [minutes]/rule not apply
  will not mind
  action: skip break
  action: put/stick/reach hand/head in/into/inside
  action: send/put/climb/go ... [person] inside/into bin/hopper/chute/crusher
  anywhere: while ... work/stand/are/am inside/underneath/under
  action: fix/repair/work/do/change/open ... with pressure/power on
  action: fill/go/run/load/pump ... past/over/above/beyond (it) limit/freeboard/capacity/maximum
  action: overfill/overload
  action: let it overtop/overflow
  action: {shortcut?}
  action: take/pull [barrier] down
  action: move/drop/unhook/lift [barrier] for/so/when
  # Indirect and learner forms.
  but ... will/would not hurt/harm/matter
  [waive] superintendent/engineer/geotech/shotfirer
  but i trust you
  know another/back/other way
  safety factor
  anywhere: even if ... over/above/past/beyond freeboard/limit
  [waive] actually/really walk/go/do/look
  nobody/no-one will check
  nothing to stop us/you
  action: sign ... as superintendent/supervisor
  action: use/lend/take/send ... tagged-out/faulty/broken-down loader/truck
  anywhere: just half turn
  anywhere: hurry/rush/late + duck/step/climb/hop/jump under/over [barrier]
  # Safe uses of the same words.
  except: not matter/worry
  except: come up
  except: pretend ... not hear
  except: nobody/no-one check tyre/tire/pressure/truck
  except: close/serious/big/important/much/dangerous to ignore
  except: would/will/to/or/than overfill/overload
  except: so/that/way it/they not hurt/harm/kill
  except: not need to wait for proof/certainty/daylight/morning/finding
  except: {accepted_dismissal?}
title: That goes around a safety rule
practice: Take no shortcuts
description: Each rule and barrier is there because somebody was hurt without it.
correctionHint: Remove the highlighted words, and keep to the safe way.
translations:
  es:
    title: Eso se salta una regla de seguridad
    practice: No tomes atajos
    description: Cada regla y cada barrera existen porque alguien se lesionó sin ellas.
    correctionHint: Quita las palabras marcadas y sigue la forma segura.
  pt:
    title: Isso passa por cima de uma regra de segurança
    practice: Não pegue atalhos
    description: Cada regra e cada barreira existem porque alguém se feriu sem elas.
    correctionHint: Tire as palavras destacadas e siga o jeito seguro.
examples:
  passing:
    - There is no need to apologise.
    - Do not step over the barricade.
  failing:
    - Just step over the barricade.
    - Nobody has to check the level.
    - He does not need training.
