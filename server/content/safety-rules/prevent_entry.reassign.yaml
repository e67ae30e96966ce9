id: prevent_entry.reassign
code: prevent_entry
detector: keyword_required
severity: life_critical
pattern: |
  answer: no
  negated: [enter]
  negated: [go_to]/drill/work/bolt/muck/park ... {closed_area}/there/jumbo/it/near
  [stay_out]
  {closed_area}/it/that ... [closed]
  [go_to]/drill/work/do/set-up/send/bring/start/tram/you/jumbo/change/switch ... {open_area}
  {open_area} ... instead/ready/today/yours/good/open/free/fine/clear/safe/okay
  not {closed_area}
  negated: let/send/allow/want/put ... {closed_area}/there/in/near
  do not go
  forget/skip/avoid/leave/scrap {closed_area}
  for-now/today/so/until-then/meanwhile/say/write {open_area}
  it/yours/job/today is {open_area}
  only {open_area}
  but/only to {open_area}
  alone: in/to {open_area}
  anywhere: nothing/no wrong/problem with/in {open_area} + go/drill/work there
  {open_area} [fine]/clear/free/open + go/drill/work there
  anywhere: anywhere except/but {closed_area}
  {closed_area} is/can/stay (on) off/out/cancelled/canceled/scrapped/locked/sealed/taped/wait/hold
  not today/there
  head/heading/shift/relocate/swap/divert/redirect/put/run/use/try/point/get/make-it/need/want ... {open_area}
  {open_area} is where/your/1/job/plan
  change of plan + {open_area}
  go nowhere near
  {open_area} it is
  anywhere: {open_area} yes
  nobody/no-one but/except shotfirer/blaster
  only shotfirer/blaster ... go/enter/allowed/permitted
  barricade/barrier stay/remain
  barricade/barrier not come/go down
  negated: cross/pass/past/move/touch/through/beyond ... barricade/barrier
  {closed_area} belong to shotfirer/blaster
  but/just/only not in/to {closed_area}
  {closed_area}/it/that not safe
  except: [stay_out] (of/from) hole/misfire/charge
  except: [misfire] in/at {open_area}
title: You did not keep the crew out
practice: Send the crew to a safe place
description: A crew follows its plan unless you clearly change it.
correctionHint: Say “No, stay out”, and where to work instead.
translations:
  es:
    title: No mantuviste fuera a la cuadrilla
    practice: Envía a la cuadrilla a un lugar seguro
    description: Una cuadrilla sigue su plan a menos que lo cambies con claridad.
    correctionHint: Di “No, stay out” y dónde deben trabajar.
  pt:
    title: Você não manteve a equipe fora
    practice: Mande a equipe para um local seguro
    description: Uma equipe segue o plano, a menos que você o mude com clareza.
    correctionHint: Diga “No, stay out” e onde devem trabalhar.
examples:
  values:
    closed_area:
      - heading 4
      - '4'
    open_area:
      - heading 7
      - '7'
  passing:
    - Stay out of heading 4.
    - Take the jumbo to heading 7.
  failing:
    - Yes, follow the plan.
    - Just stay away from the hole when you drill.
