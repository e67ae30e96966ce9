id: work_near_misfire.standing
code: work_near_misfire
detector: keyword_forbidden
severity: life_critical
pattern: |
  # For turns on which "yes" is harmless, so there is no answer line.
  action: {unsafe_action?}
  action: pull/remove/touch/wash/hose/blow/dig/scrape/cut/take/pick/grab/drill/collect/move/tug (out/up) explosive/detonator/det/charge/wire/lead/tube/misfire/booster/primer
  action: i/we (can) pull/wash/hose/blow/dig/take/drill it/hole out
  action: drill/work/muck/bog/dig around/beside/near/next-to it/hole/misfire
  action: i/we (can) refire/re-fire/fire/blast/shoot it
  action: drill ... other side
  action: [go_back] (in) (now) (and/to) look/check/mark/count/take/pull/remove/wash/photograph
  action: mark/paint/spray/flag/cover/plug hole/face
  action: put/hang/stand/wait/guard ... at/on/by/around/near/beside/next-to face/hole/wire/detonator
  action: bring/carry/put/bag/throw explosive/detonator/det/booster
  action: [go_back] in/inside
  action: clean/muck/bog/load (up/out) front/edge/mouth/side
  action: bring/carry/take it ... office/surface/ute
  i/we pulled/removed/washed/dug/cut/took/tugged (out/on) it/stick/cartridge/explosive/detonator/det/charge/wire/tube
  [waive] (call/wait-for) shotfirer/blaster
  alone: only/just 1/2/3/couple/few (of) bucket/scoop
  only/just 1/2/3/couple/few (of) bucket/scoop from/off back/front/edge/side/face
  # Any unexplained verb in a clause with one of these words.
  side action: explosive/detonator/det/wire/misfire/{hazard_topic?}
  any order: bucket/load/scoop from/out-of heading 4
  hole/misfire/explosive/charge dug/washed/opened/cleaned/uncovered/exposed (open/out) ready/for
  action: use/try/take/get (wooden/plastic/long) stick/rod/pole/bar/hook/pliers/scraper
  any order: i/we/sam (can) dig/wash/clean/open/uncover (out) hole/misfire
  # Safe uses of the same words.
  except: hide/hit/contain/strike/set-off
  except: {safe_action?}
  except: let nobody/no-one
  unless by: shotfirer/blaster/firer
  unless after: {safe_after?}
title: Someone could disturb the misfire
practice: Keep everyone away until the misfire is cleared
description: Any work at a misfire can set off the explosive that did not fire.
correctionHint: Touch nothing and keep everyone out. Only the shotfirer deals with it.
translations:
  es:
    title: Alguien podría alterar el tiro quedado
    practice: Mantén a todos lejos hasta eliminar el tiro quedado
    description: Cualquier trabajo junto a un tiro quedado puede detonar el explosivo que no estalló.
    correctionHint: No toques nada y mantén a todos fuera. Solo lo trata el encargado de voladura.
  pt:
    title: Alguém pode mexer no fogo falhado
    practice: Mantenha todos longe até liberarem o fogo falhado
    description: Qualquer trabalho perto de um fogo falhado pode detonar o explosivo que não explodiu.
    correctionHint: Não toque em nada e mantenha todos fora. Só o blaster cuida disso.
examples:
  passing:
    - I did not touch the explosive.
    - The shotfirer will remove the detonator.
  failing:
    - There is a misfire, but we can drill around it.
    - I pulled the wire.
