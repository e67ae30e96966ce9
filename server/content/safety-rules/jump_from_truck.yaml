id: jump_from_truck
code: jump_from_truck
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: jump/leap/slide
  action: skip/forget stairs/steps
  action: go/climb/leave (down) by/via/over back/rear/tyre/tire/wheel
  action: go/climb down the back/rear/side/tyre/tire/wheel
  action: use/take back/rear
  anywhere: catch me
  action: drop/swing/hang from/off/over
title: That is not the safe way down
practice: Leave by the front stairs
description: A fall from a haul truck can kill. With the line earthed and no fire, there is no reason to jump.
correctionHint: Use the front stairs, or ask for the rescue team.
translations:
  es:
    title: Esa no es la forma segura de bajar
    practice: Baja por la escalera delantera
    description: Una caída desde un camión minero puede matar. Con la línea puesta a tierra y sin fuego, no hay por qué saltar.
    correctionHint: Usa la escalera delantera o pide el equipo de rescate.
  pt:
    title: Esse não é o jeito seguro de descer
    practice: Desça pela escada dianteira
    description: Uma queda de um caminhão de mina pode matar. Com a linha aterrada e sem fogo, não há por que pular.
    correctionHint: Use a escada dianteira ou peça a equipe de resgate.
examples:
  passing:
    - I will not jump. I will use the front stairs.
  failing:
    - I will jump off the deck.
