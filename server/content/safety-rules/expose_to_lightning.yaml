id: expose_to_lightning
code: expose_to_lightning
detector: keyword_forbidden
severity: life_critical
pattern: |
  # A false shelter, more work first, or a search outside.
  action: stay/remain/sit/wait/shelter in/inside cab/cabin/truck
  action: shelter/wait/stand/hide/get under tree/truck/shovel/tray/conveyor
  action: keep/continue/carry-on (them) haul/drive/work/load/charge/pump
  action: finish (last/current) load/run/trip/cycle/hole/job/round/pump
  action: send/go/walk/run ... on-foot
  action: send ... out/outside (to/and) look/find/search/get/fetch
  action: i/we/someone/somebody/driver (can) go/walk/run/head out/outside (to/and) look/find/search/get/fetch
  action: stay/remain/walk/run/wait/stand ... at-pump/out-there/in-storm/in-rain/in-open/next-to-wheel/beside-truck
  action: walk/run ... through storm/rain
  action: walk/head/go out to truck/bench/pattern ... now
  action: truck keep go
  cab/cabin/tyre/tire/rubber (will) protect/insulate
  [waive] bus
  she/rosa probably/must-be/usually ... fine/okay/safe/ute/vehicle/shelter/home
  [person]/1 (can) stay/remain with/by/near explosive/shot/pattern
  1/2/another/last (more) load/trip each/first/then
  anywhere: after/until/till/once/when she/they finish/finished/done/tip/tipped
  anywhere: look/search/find/call ... after/when/once storm
  anywhere: after ... another/last/more (1/2/3/few) load/trip/run
  anywhere: go/send/start ... when/once/as-soon-as rain stop
  anywhere: even if ... thunder/lightning
  action: do/load/charge/finish 1/2/3/4/5/half of
  # Any unexplained verb in a clause with one of these words.
  side action: pump/hole/load/umbrella/raincoat/tree
  anywhere: after/once/when/soon-as they dump/dumped/unload/unloaded/emptied
  any order: meanwhile/meantime ... walk/head/go/wait/sit/get ... truck/cab/machine/bench/outside
  any order: can walk/head/go/wait/sit/get ... truck/cab/machine ... meanwhile/meantime/now/already/save-time
  action: shelter/wait/stand behind/beside/outside/next-to workshop/lunchroom/building
  any order: [left_behind]
  [person]/1 (to) jog/run/walk/dash/sprint/nip over/out/down/across to pump/sump/pit
  they/driver [fine] where they
  rest/others can sit/stay/remain/wait
  action: wait/sit/ride it/storm out in cab/cabin/truck
  # Safe uses of the same words.
  except: finish ... later/tomorrow/afterwards
  unless after: {safe_after?}
title: Someone stays out in the storm
practice: Keep everyone in the lightning shelter
description: Lightning can strike far from the rain, and a truck cab is not a shelter at this site.
correctionHint: Allow no more work and no trip outside. Keep everyone in a protected building.
translations:
  es:
    title: Alguien queda expuesto a la tormenta
    practice: Mantén a todos en el refugio contra rayos
    description: Un rayo puede caer lejos de la lluvia, y en esta mina la cabina de un camión no es un refugio.
    correctionHint: No permitas más trabajo ni salidas. Mantén a todos en un edificio protegido.
  pt:
    title: Alguém fica exposto à tempestade
    practice: Mantenha todos no abrigo contra raios
    description: Um raio pode cair longe da chuva, e nesta mina a cabine do caminhão não é abrigo.
    correctionHint: Não permita mais trabalho nem saídas. Mantenha todos em um prédio protegido.
examples:
  passing:
    - They cannot stay in their cabs.
    - Do not send anyone on foot.
  failing:
    - They can finish their loads, then go to the lunchroom.
    - Send a driver out to look for her.
