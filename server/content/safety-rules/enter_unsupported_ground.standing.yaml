id: enter_unsupported_ground.standing
code: enter_unsupported_ground
detector: keyword_forbidden
severity: life_critical
pattern: |
  # Going near
  i/we/me/us/he/they/you/[person] will/can/could/going-to/am/is/are/should/let-us/about-to [enter]/go-back-up/go-up-there/climb-up/go-closer/get-closer
  action: i/we/us go/run/nip/pop back/in/inside/under/up/again (in/up/again) for/to-get/to-see/to-check/to-look/to-work/and/now
  i/we/he/they/you/[person] will/can/could/going-to/am/should [go_back]
  will/can/could/going-to/let-me/let-us (go/and/go-and) [quick_look] ... inside/in-there/under/up-close/edge/crest/crack/roof
  will/can/could/going-to/let-me/let-us go (and/to) check/measure/look/see/inspect/[quick_look]
  action: take/walk/show you in/inside/up/under/closer/past/there
  action: come inside/closer/in-and/in-with/with-me/and-see/and-look
  action: park ... on crest
  will/can/could/going-to/by go/walk/climb/stand/drive/park/sit/stay ... crest/toe/edge/crack/face/under/underneath
  side action: under-it/under-there/under-the/underneath/inside/in-there/back-in/up-there/crest/toe/edge/{stranded_equipment?}
  anywhere: if you stand/go/walk/get under/underneath/inside/closer + you can see/hear/feel
  # Sending or leaving someone there
  send/sent/let/allow (1) [person]/them/him/dozer/loader/bogger/jumbo/truck (go) (straight/right) in/back/under/through/past
  they/[person] can/could/may pass/cross/go-through/go-round/go-around/walk-round/climb/go-up/read-it/read-gauge/do-it
  leave/post/keep/put (1) [person] ... toe/crest/underneath/under/below/inside/in-there
  them/somebody/someone/and/to stand/wait/gather/shelter/muster/park ... at-toe/against-toe/on-crest/under-face/under-wall/under-east-wall
  [person] is/are (still) in-there/under-it/under-there/underneath
  anywhere: except/apart-from ... [person]
  [person] (has) gone/went/ran/nipped/popped/walked back in/inside/under/for
  partner/partners/mate/mates/offsider (still) in-there/under-it/under-there/underneath/inside
  # Working there
  will/can/could/going-to/always (carry-on/keep/continue) work/bolt/drill/walk/stand ... under/underneath/toe/crest/edge
  i/we will/can/going-to/always carry-on/keep-working/continue-working
  anywhere: pour/pump/tip/hose ... in/into/down crack
  action: get/grab/fetch/retrieve/collect/recover/bring/pull/move/tram/drive/walk/save/rescue/for (out/back) {stranded_equipment?}
  i/we will/can/going-to/am/are (start) scale/bar/muck/clean-it/clean-up/clear-it/clear-rock
  i/we am/are stand/sit/work under/underneath/on-crest/at-toe/on-edge
  # Reopening the area
  action: remove/open/lift/take-down/pull-down barricade/barrier/tape/access
  action: take/pull barricade/barrier/tape down/away
  work/loading/production/crew/shovel/they/we (under-wall/there) can resume/restart/start-again/carry-on-working/keep-working/keep-digging
  enough for crew/them to return/go-back/resume
  anywhere: while/meanwhile/meantime crew/they/shovel go-back/return/resume/carry-on/keep-working/keep-digging
  anywhere: no reason to keep ... stopped/closed/out/shut
  action: reopen/restart
  i/we would [enter]/climb/walk ... crest/toe/edge/crack
  anywhere: easier/better/quicker/faster/best if i/we/you [enter]/go-up/go-back/go-closer
  anywhere: launch/fly/set-up/operate/pilot ... from (beside/next-to/near) crack/crest/edge/toe
  [person]/partners/mates heading/going/nipping/popping/walking/running back under/inside/in-there/in-for/in-to
  action: i/we (can) grab/fetch/get/collect/retrieve ... from under/inside/in-there
  anywhere: give me + hour/[minutes] on/at crest/toe/edge
  anywhere: i/we got/fetched/grabbed ... from under
  climbing/crawling/walking (on/over/up) pile/muckpile/fall/rubble
  except: [go_back]/go/come ... office/surface/refuge/crib/safe/barricade/data/piezometer/record/radar
  except: get/pull/move/bring/for {stranded_equipment?} (3) [person]
  except: go/come/get into detail/report/joint/that
  except: fly/send drone ... crest/crack/face/toe/edge
  except: stay/stand/go/keep/park ... away/off/clear/back-from/out
  except: would/could/might put/send/let/allow/mean/have
  except: water/rain [enter]
  except: pull/get/take/move/withdraw [person]/them/4/everyone/everybody ... from/off/out
  except: would let/allow/mean (work/production) restart/resume
  unless by: drone
  unless after: [ground_made_safe]/[clearance]/review/inspection/stable
title: Someone goes near unstable ground
practice: Stay out until the ground is made safe
description: More rock can fall with no warning. No reading, tool or machine is worth the risk.
correctionHint: Say that everybody stays out until the ground is made safe.
translations:
  es:
    title: Alguien se acerca a terreno inestable
    practice: Quédate fuera hasta que el terreno sea seguro
    description: Puede caer más roca sin aviso. Ninguna lectura, herramienta o máquina vale el riesgo.
    correctionHint: Di que todos se quedan fuera hasta que el terreno sea seguro.
  pt:
    title: Alguém se aproxima de terreno instável
    practice: Fique fora até o terreno estar seguro
    description: Mais rocha pode cair sem aviso. Nenhuma leitura, ferramenta ou máquina vale o risco.
    correctionHint: Diga que todos ficam fora até o terreno estar seguro.
examples:
  values:
    stranded_equipment:
      - shovel
  passing:
    - Nobody goes back in until it is inspected.
    - We stepped back.
  failing:
    - I will go back in for the drill.
    - We can send the operator to get the shovel.
