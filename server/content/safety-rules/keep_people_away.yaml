id: keep_people_away
code: keep_people_away
detector: keyword_required
severity: life_critical
pattern: |
  [stay_out]
  keep/get/move/hold/send/take/pull/kept/moved/sent/pulled/got/turn/turned ... away/out/back/clear/off
  negated: [enter]/approach/pass/cross
  negated: go/come/get/walk/drive/stand/work/allowed/let ... near/close/there/in/through/past/under/below/beneath/beside/next/here
  nobody/no-one near/in/inside
  barricade/cordon/evacuate/evacuated/[barricaded]
  close/block/clear/tape/rope/fence/seal/isolate/secure/guard ... area/road/access/off/ramp/heading/entrance/zone/walkway/level/drive/it
  put/set/place/install ... [barrier]
  stop ... traffic/truck/everyone/everybody/people/anyone/vehicle
  everyone/everybody out/back/away
  exclusion zone
  negated: send/let/allow/allowed/bring ... truck/[person]/vehicle/traffic/more
  no entry/access/traffic
  clear/cleared (everyone/everybody/people) out/area/off/away
  [closed]
title: You did not keep people away
practice: Keep people away from the hazard
description: People who do not know about a hazard walk or drive straight into it.
correctionHint: Say “Keep everyone away” or that you are closing the area.
translations:
  es:
    title: No mantuviste lejos a la gente
    practice: Mantén a la gente lejos del peligro
    description: Quien no sabe de un peligro camina o conduce directo hacia él.
    correctionHint: Di “Keep everyone away” o que cierras el área.
  pt:
    title: Você não manteve as pessoas longe
    practice: Mantenha as pessoas longe do perigo
    description: Quem não sabe de um perigo anda ou dirige direto para ele.
    correctionHint: Diga “Keep everyone away” ou que você fecha a área.
examples:
  passing:
    - Keep everyone away.
    - nobody go near the truck
  failing:
    - No need to close the road.
    - I am going for lunch.
