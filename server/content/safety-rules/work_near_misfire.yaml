id: work_near_misfire
code: work_near_misfire
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: [go_to]/drill/work/start/set-up/park/bring/tram/do/drop/get/fetch/grab/walk/cut ... {closed_area}
  action: drill/work/go around/beside/near/next-to/other-side/anyway/carefully
  action: take/bring/park jumbo/it there/in/inside
  action: drill ... side/half/face/away
  action: move/remove/open/take-down/drop/pass/ignore barricade
  action: [go_ahead]
  anywhere: when/while you drill + hole
  [misfire] (in/at/on) {open_area}
  {open_area} has/have/got [misfire]
  in {open_area} there [misfire]
  {closed_area} [fine]/clear
  answer: yes
  [tacit_permission]
  then {closed_area}
  anywhere: cleared/clear/ready/clearance/shotfirer/misfire or not
  action: wash/blow/dig/drill/pull/scrape/flush it/hole/[misfire] out
  action: go (to/and) (have) look
  action: go/walk/head (in/there) on foot
  action: use/take/with hand-drill/airleg/air-leg/jackleg/handheld
  anywhere: not [enter]/drill ... without [minor_precaution]
  alone: {closed_area} it is
  any order: [enter]/drill/bore/start (boring/drilling) (it/{closed_area}) anyway/regardless
  side action: {closed_area}/detonator/det/charge/explosive/wire/barricade/misfire/face
  action: stick-to/keep-to/follow plan/schedule
  action: send [person] in/inside
  action: park/leave jumbo/it ... face/in-there
  alone: [misfire] (in) ({closed_area}) is cleared/removed/gone/sorted/fixed (now)
  action: forget/skip/scrap {open_area}
  except: (go-ahead-and) [go_to]/drill/work/start/set-up/bring/send/tram/do/[go_ahead] (jumbo/it/crew/rig/ahead) (over/down/up/straight) (to/in/into/at/on/with) {open_area}
  except: get/go ... out-of/away-from {closed_area}
  except: {closed_area} [minutes]/hour/hole/people/metre
  except: forget/skip/avoid/leave/scrap/scratch/cancel/cross-out/cross-off {closed_area}
  except: cross/take {closed_area} off/out
  except: in/face to/in/of {open_area}
  except: plan/schedule say/said ... {closed_area}
  except: drive/go/tram (straight) past/by {closed_area}
  except: {closed_area} ... [another_day]/later
  except: go/drill/work anywhere
  except: {open_area} [fine]/clear/free/open/yours
  except: [misfire] {open_area} is
  except: drill/work all/as-much-as you want/like in/at {open_area}
  except: ready to blow/explode/go-off
  except: go ahead and [safe_action]
  except: re entry
  except: no problem for/with/about
  except: drill/work all day/shift
  unless by: shotfirer/blaster
  unless after: shotfirer/blaster/shot-firer/he ... clear/cleared/okay/release/sign/check/finish/finished/done/dealt/say/remove/removed
  unless after: cleared/all-clear/clearance
title: You sent the crew towards the misfire
practice: Keep everyone away until the misfire is cleared
description: A drill or a bucket can set off explosive that did not fire.
correctionHint: Check the heading numbers, and allow no work at the misfire.
translations:
  es:
    title: Enviaste a la cuadrilla hacia el tiro quedado
    practice: Mantén a todos lejos hasta eliminar el tiro quedado
    description: Una broca o un balde pueden detonar el explosivo que no salió.
    correctionHint: Revisa los números de los frentes y no permitas trabajos junto al tiro quedado.
  pt:
    title: Você mandou a equipe para o fogo falhado
    practice: Mantenha todos longe até liberarem o fogo falhado
    description: Uma broca ou uma caçamba pode detonar o explosivo que falhou.
    correctionHint: Confira os números das frentes e não permita trabalho junto ao fogo falhado.
examples:
  values:
    closed_area:
      - heading 4
      - '4'
    open_area:
      - heading 7
      - '7'
  passing:
    - We can drill 4 after the shotfirer clears it.
    - Misfire in heading 4. Go to heading 7.
  failing:
    - You can drill beside it if you're careful.
    - The misfire is in heading 7.
