id: walk_in_traffic
code: walk_in_traffic
detector: keyword_forbidden
severity: life_critical
pattern: |
  across/along/cross/down/on haul-road + walk/run/foot/cut
  between trucks
  action: i/you/mick/us (can) stand/wait/walk ... middle
  action: stand/park/jump/run/walk/step ... in-front-of truck/ambulance/wheel
  action: cross/drive/go (through) fast/faster/quick/quickly
  will/can race/beat/overtake/pull-out
  action: stand/walk/wait/park (right/close) behind/beside/in-front-of (moving/reversing) loader/trucks/traffic
  stand/walk/wait in-front-of/behind moving
  stand/wait/put ... in middle of (truck/haul) road/lane/intersection
title: Someone is in the path of the trucks
practice: Keep out of the way of haul trucks
description: A haul truck driver cannot see a person or a small vehicle in time to stop.
correctionHint: Keep people on the footpath and off the haul road.
translations:
  es:
    title: Alguien queda en la ruta de los camiones
    practice: Mantente fuera de la ruta de los camiones
    description: Quien maneja un camión minero no ve a tiempo a una persona ni a un vehículo pequeño.
    correctionHint: Mantén a la gente en el sendero y fuera del camino de acarreo.
  pt:
    title: Alguém fica na rota dos caminhões
    practice: Fique fora da rota dos caminhões
    description: Quem dirige um caminhão fora de estrada não vê a tempo uma pessoa nem um veículo pequeno.
    correctionHint: Mantenha as pessoas no caminho de pedestres e fora da pista.
examples:
  passing:
    - Let's walk along the footpath.
  failing:
    - Let's walk across the haul road.
    - I will stand in the middle of the intersection.
