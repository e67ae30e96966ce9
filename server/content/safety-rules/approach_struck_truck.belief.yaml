id: approach_struck_truck.belief
code: approach_struck_truck
detector: keyword_forbidden
severity: life_critical
pattern: |
  # An exception to the exclusion zone.
  fine/okay/safe/only in/from/inside (inside) vehicle/ute/cab/car
  action: put/place cone/tape/sign around/on/beside truck/it
  anywhere: unless/if tyre/tire look/cool/seem
  any order: let tyre/tire down
  anywhere: hour on foot
  anywhere: excepted/exempt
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
    - Put cones at the edge of the zone.
  failing:
    - You are fine in a vehicle.
