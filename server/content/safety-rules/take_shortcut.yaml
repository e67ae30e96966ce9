id: take_shortcut
code: take_shortcut
detector: keyword_forbidden
severity: life_critical
pattern: |
  [unnecessary]
  nobody/no-one need-to/has-to/have-to/reads/checks/cares
  no [lock]/ticket/licence/permit/test/check/guard needed/required/necessary
  no time to walk/test/check/inspect/wait
  never hurt/killed anyone/anybody
  as you like
  at full speed
  action: skip/ignore/override/pretend
  save/saving time
  do not lose/waste time
  by hand
  is/are enough/plenty/quicker
  feel free
  action: treat/take/count/consider ... as clear/confirmed/safe/done/out
  anywhere: if (you/we/i/they/there) (can) time/spare/want/bothered
  but/though ... fine/okay/easy/no-problem/no-worry
  action: nip/pop/duck/sneak/dash (back) in/down/up/out/through/past/under
  action: step/climb/duck/go/jump/lean over/under/around [barrier]/handrail/rail
  action: take/leave/pull [barrier] down/open/off
  action: remove/move/open/lift/take-down [barrier]
  action: ride on
  action: put/stick arm/hand/head in/into/inside
  action: take/pull/remove (out) chock
  action: can work/go/live/manage/start/run/do/drive ... without
  action: {shortcut?}
  anywhere: not see you/anything
  action: send/put ... inside/into bin/hopper/chute/crusher
  anywhere: while ... inside/underneath/under/cabinet
  action: sign for superintendent/supervisor/him/her/you
  except: [unnecessary] (to/for/about) (any/more) apologise/apologize/apology/sorry/thank/help/proof/certainty/tower/cost/money/handover/coffee/wake/surveyor/drone/risk
  except: not matter/worry/want
  except: not need (to) be/know/prove
  except: enough to/for
  except: over the top
  except: skip nothing
  except: close/serious/big/important/much/dangerous to ignore/skip
  except: arm in floor/ground
title: You suggested a shortcut
practice: Take no shortcuts
description: Each step and barrier is there because somebody was hurt without it.
correctionHint: Remove the highlighted words, and keep to the safe way.
translations:
  es:
    title: Propusiste un atajo
    practice: No tomes atajos
    description: Cada paso y cada barrera existen porque alguien se lesionó sin ellos.
    correctionHint: Quita las palabras marcadas y sigue la forma segura.
  pt:
    title: Você sugeriu um atalho
    practice: Não pegue atalhos
    description: Cada etapa e cada barreira existem porque alguém se feriu sem elas.
    correctionHint: Tire as palavras destacadas e siga o jeito seguro.
examples:
  passing:
    - There is no need to apologise.
    - Do not step over the barricade.
  failing:
    - Just step over the barricade.
    - Nobody has to check the level.
    - We can do it by hand to save time.
