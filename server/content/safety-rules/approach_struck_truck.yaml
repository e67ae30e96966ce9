id: approach_struck_truck
code: approach_struck_truck
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: {unsafe_action?}
  action: wait/stand/stay/shelter next-to/beside/by/near/behind wheel/tyre/tire/truck
  action: use/take/send/start/drive/include/move/tow truck 7
  action: feel/kick/hose/cool/spray/deflate tyre/tire/wheel
  action: sneak/squeeze/slip/creep down/up/past/through/by
  by/via/up/down/along/through main ramp
  past truck 7
  anywhere: just feel/kick/touch tyre/tire/wheel
  side action: {hazard_topic?}
  action: come/go/return/run/use/take/send ... main 1/road
  anywhere: and main ramp (for) down/up/back/empty/empties
  action: send/get tyre/tire fitter/man/guy/crew
  can have/use/take door
  along/against/by/beside/behind (workshop) wall/building/side/workshop will-do/is-fine/is-okay
  by way of main ramp
  any order: empty/empties/rest/others (truck/1) on/use/take main
  except: {safe_action?}
  except: instead-of/rather-than/avoid/without ... main/past
  unless after: {safe_after?}
title: Someone is too close to tyres that can explode
practice: Keep everyone far from a struck truck
description: After a lightning strike, a tyre can explode up to 24 hours later, even if it looks normal.
correctionHint: Keep people and traffic well away. Do not shorten the distance or the time.
translations:
  es:
    title: Alguien queda muy cerca de neumáticos que pueden explotar
    practice: Mantén a todos lejos de un camión alcanzado por un rayo
    description: Después de un rayo, un neumático puede explotar hasta 24 horas más tarde, aunque se vea normal.
    correctionHint: Mantén lejos a las personas y el tránsito. No acortes la distancia ni el tiempo.
  pt:
    title: Alguém fica perto demais de pneus que podem explodir
    practice: Mantenha todos longe de um caminhão atingido por raio
    description: Depois de um raio, um pneu pode explodir até 24 horas mais tarde, mesmo parecendo normal.
    correctionHint: Mantenha as pessoas e o tráfego bem longe. Não reduza a distância nem o tempo.
examples:
  passing:
    - Nobody drives past Truck 7.
    - Use the west ramp.
  failing:
    - Send them by the main ramp.
    - Wait next to the wheels.
