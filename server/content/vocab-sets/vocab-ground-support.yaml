id: vocab-ground-support
process: ground_support
settings:
  - underground
level: B1
title: Ground support
translations:
  es:
    title: Sostenimiento
  pt:
    title: Contenção
items:
  - id: vocab-ground-support.scaling
    term: scaling
    definition: Removing unsafe pieces of rock from the roof and walls before they fall.
    translations:
      es:
        definition: Sacar los trozos de roca inseguros del techo y las paredes antes de que caigan.
      pt:
        definition: Retirar os pedaços de rocha inseguros do teto e das paredes antes que caiam.
    example: Start scaling from good ground and work forward.
    safetyCritical: true
    equivalents:
      es:
        - acuñadura
        - desatado
        - amacice
      pt:
        - abatimento de choco
        - saneamento
    regionalVariants:
      - region: AU
        term: barring down
      - region: ZA
        term: barring
  - id: vocab-ground-support.scaling-bar
    term: scaling bar
    definition: A long hand tool with a steel tip for testing rock and bringing it down.
    translations:
      es:
        definition: Una herramienta larga con punta de acero para probar la roca y hacerla caer.
      pt:
        definition: Uma ferramenta longa com ponta de aço para testar a rocha e derrubá-la.
    example: This scaling bar is too short for such a high roof.
    safetyCritical: true
    equivalents:
      es:
        - barretilla
        - barra de amacice
      pt:
        - alavanca
        - barra de abater choco
    regionalVariants:
      - region: US
        term: pry bar
      - region: ZA
        term: pinch bar
  - id: vocab-ground-support.loose-rock
    term: loose rock
    definition: A piece that has separated from the roof or wall and could fall at any time.
    translations:
      es:
        definition: Un trozo que se separó del techo o la pared y puede caer en cualquier momento.
      pt:
        definition: Um pedaço que se soltou do teto ou da parede e pode cair a qualquer momento.
    example: There is loose rock above the pump station.
    safetyCritical: true
    equivalents:
      es:
        - planchón
        - roca suelta
      pt:
        - choco
    regionalVariants:
      - region: CA
        term: loose
  - id: vocab-ground-support.rockfall
    term: rockfall
    definition: An event in which part of the roof or wall comes down unexpectedly.
    translations:
      es:
        definition: Un evento en que parte del techo o la pared se viene abajo de forma inesperada.
      pt:
        definition: Um evento em que parte do teto ou da parede desaba de forma inesperada.
    example: Nobody was hurt in the rockfall, but the road is blocked.
    safetyCritical: true
    equivalents:
      es:
        - caída de rocas
        - planchoneo
        - caído
      pt:
        - queda de choco
        - desplacamento
    regionalVariants:
      - region: US
        term: roof fall
      - region: CA
        term: fall of ground
      - region: ZA
        term: fall of ground
  - id: vocab-ground-support.unsupported-ground
    term: unsupported ground
    definition: Roof that has no bolts or other protection yet. Nobody may go under it.
    translations:
      es:
        definition: Techo que aún no tiene pernos ni otra protección. Nadie puede pasar debajo.
      pt:
        definition: Teto que ainda não tem tirantes nem outra proteção. Ninguém pode passar embaixo.
    example: Leave the tools there; they are under unsupported ground.
    safetyCritical: true
    equivalents:
      es:
        - zona sin fortificar
        - labor sin sostenimiento
      pt:
        - área sem contenção
        - teto sem suporte
    regionalVariants:
      - region: US
        term: unsupported roof
  - id: vocab-ground-support.rock-bolt
    term: rock bolt
    definition: A long steel rod fixed in a drilled hole to hold the roof or wall together.
    translations:
      es:
        definition: Una barra larga de acero fijada en una perforación para sujetar el techo o la pared.
      pt:
        definition: Uma barra longa de aço fixada em um furo para segurar o teto ou a parede.
    example: The plate on this rock bolt is bending.
    safetyCritical: true
    equivalents:
      es:
        - perno de anclaje
        - ancla
      pt:
        - tirante
        - parafuso de teto
    regionalVariants:
      - region: US
        term: roof bolt
  - id: vocab-ground-support.mesh
    term: mesh
    definition: A net of steel wire that catches small pieces between the bolts.
    translations:
      es:
        definition: Una red de alambre de acero que retiene los trozos pequeños entre los pernos.
      pt:
        definition: Uma rede de arame de aço que segura os pedaços pequenos entre os tirantes.
    example: The mesh is full of broken rock and is hanging down.
    safetyCritical: true
    equivalents:
      es:
        - malla
      pt:
        - tela
    regionalVariants:
      - region: CA
        term: screen
  - id: vocab-ground-support.shotcrete
    term: shotcrete
    definition: A cement mix that is sprayed onto rock to hold it.
    translations:
      es:
        definition: Una mezcla de cemento que se proyecta sobre la roca para sujetarla.
      pt:
        definition: Uma mistura de cimento que é projetada na rocha para segurá-la.
    example: Keep out until the shotcrete is hard enough.
    safetyCritical: true
    equivalents:
      es:
        - shotcrete
        - hormigón proyectado
        - concreto lanzado
      pt:
        - concreto projetado
    regionalVariants:
      - region: AU
        term: fibrecrete
  - id: vocab-ground-support.back
    term: back
    definition: The roof of a tunnel in a hard-rock mine.
    translations:
      es:
        definition: El techo de un túnel en una mina de roca dura.
      pt:
        definition: O teto de um túnel em uma mina de rocha dura.
    example: Shine your lamp on the back and look for cracks.
    safetyCritical: false
    equivalents:
      es:
        - techo
        - corona
        - cielo
      pt:
        - teto
    regionalVariants:
      - region: AU
        term: backs
      - region: US
        term: roof
      - region: ZA
        term: hanging wall
  - id: vocab-ground-support.sidewall
    term: sidewall
    definition: The rock on your left or right in a tunnel.
    translations:
      es:
        definition: La roca a tu izquierda o derecha en un túnel.
      pt:
        definition: A rocha à sua esquerda ou direita em um túnel.
    example: The loader hit the sidewall and damaged two bolts.
    safetyCritical: false
    equivalents:
      es:
        - caja
        - hastial
        - tabla
      pt:
        - lateral
        - parede
    regionalVariants:
      - region: US
        term: rib
  - id: vocab-ground-support.drummy
    term: drummy
    definition: Sounding hollow when you hit it, which shows that the rock has separated.
    translations:
      es:
        definition: Que suena hueco al golpearlo, señal de que la roca se separó.
      pt:
        definition: Que soa oco ao ser batido, sinal de que a rocha se soltou.
    example: This part of the roof sounds drummy, so stand back.
    safetyCritical: true
    equivalents:
      es:
        - bombeado
        - que suena hueco
      pt:
        - com som oco
  - id: vocab-ground-support.rockburst
    term: rockburst
    definition: A sudden, violent breaking of deep ground under very high stress.
    translations:
      es:
        definition: Una rotura repentina y violenta del terreno profundo sometido a gran esfuerzo.
      pt:
        definition: Uma ruptura repentina e violenta do maciço profundo sob tensão muito alta.
    example: Level 30 has been closed since the rockburst.
    safetyCritical: true
    equivalents:
      es:
        - estallido de roca
      pt:
        - explosão de rocha
        - rockburst
  - id: vocab-ground-support.jumbo
    term: jumbo
    definition: An underground machine with long arms that drills holes and can install bolts.
    translations:
      es:
        definition: Una máquina subterránea de brazos largos que perfora y puede instalar pernos.
      pt:
        definition: Uma máquina de subsolo com braços longos que perfura e pode instalar tirantes.
    example: The jumbo has two more rows of bolts to put in.
    safetyCritical: false
    equivalents:
      es:
        - jumbo
      pt:
        - jumbo
  - id: vocab-ground-support.grout
    term: grout
    definition: Thin, wet cement that is pumped into a hole to fix a bolt or cable.
    translations:
      es:
        definition: Cemento líquido que se bombea en una perforación para fijar un perno o cable.
      pt:
        definition: Cimento líquido bombeado em um furo para fixar um tirante ou cabo.
    example: Let the grout set before you tighten the plates.
    safetyCritical: false
    equivalents:
      es:
        - lechada
      pt:
        - calda de cimento
  - id: vocab-ground-support.barricade
    term: barricade
    definition: A chain, fence or other barrier that closes a dangerous area; also, to put one up.
    translations:
      es:
        definition: Una cadena, reja u otra barrera que cierra un área peligrosa; también, instalarla.
      pt:
        definition: Uma corrente, cerca ou outra barreira que fecha uma área perigosa; também, instalá-la.
    example: I have put a barricade and a sign across heading 6.
    safetyCritical: true
    equivalents:
      es:
        - barrera
        - barricada
        - loro metálico
      pt:
        - barreira
        - isolamento de área
