id: expose_to_lightning.belief
code: expose_to_lightning
detector: keyword_forbidden
severity: life_critical
pattern: |
  # Rain taken for the signal, or an open shelter.
  anywhere: [minutes]/hour after/from/since rain
  anywhere: once/when/as-soon-as (it) (start) rain start/begin/come/hit/arrive
  anywhere: once/when/as-soon-as you/they hear/see thunder/flash/lightning
  anywhere: after/from first thunder/strike
  you can stay
  anywhere: sooner/earlier if
  anywhere: even if ... thunder
  action: wait/stand/shelter ... awning/verandah/carport/magazine
  action: wait/shelter/pre-start outside-under/outside-while/outside-meanwhile/outside-door
  action: shelter/hide/wait/sit in/between/beside explosive/truck/ute/container
  action: tie in/up
  action: pull/remove/collect/stem detonator/det/hole
  action: walk back/across/over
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
    - Send them to the lunchroom now.
  failing:
    - Send them to the lunchroom once the rain starts.
