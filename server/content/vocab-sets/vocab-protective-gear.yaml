id: vocab-protective-gear
process: protective_equipment
settings:
  - open_pit
  - underground
  - plant
level: A1
title: Protective gear
translations:
  es:
    title: Equipo de protección
  pt:
    title: Itens de proteção
items:
  - id: vocab-protective-gear.ppe
    term: PPE
    definition: All the things you wear to be safe at work.
    translations:
      es:
        definition: Todo lo que usas para protegerte en el trabajo.
      pt:
        definition: Tudo o que você usa para se proteger no trabalho.
    example: Check your PPE before every shift.
    safetyCritical: true
    equivalents:
      es:
        - EPP
        - equipo de protección personal
      pt:
        - EPI
        - equipamento de proteção individual
  - id: vocab-protective-gear.hard-hat
    term: hard hat
    definition: You wear this on your head because things can fall.
    translations:
      es:
        definition: Lo usas en la cabeza porque pueden caer cosas.
      pt:
        definition: Você usa isto na cabeça porque coisas podem cair.
    example: My hard hat is broken. I need a new one.
    safetyCritical: true
    equivalents:
      es:
        - casco
      pt:
        - capacete
    regionalVariants:
      - region: UK
        term: safety helmet
  - id: vocab-protective-gear.safety-glasses
    term: safety glasses
    definition: They keep small pieces of rock and metal out of your eyes.
    translations:
      es:
        definition: Evitan que te entren trozos de roca y metal en los ojos.
      pt:
        definition: Impedem que pedaços de rocha e metal entrem nos olhos.
    example: Put on your safety glasses at the workshop door.
    safetyCritical: true
    equivalents:
      es:
        - lentes de seguridad
      pt:
        - óculos de segurança
  - id: vocab-protective-gear.gloves
    term: gloves
    definition: You wear these on your hands.
    translations:
      es:
        definition: Los usas en las manos.
      pt:
        definition: Você as usa nas mãos.
    example: Use rubber gloves for acid.
    safetyCritical: true
    equivalents:
      es:
        - guantes
      pt:
        - luvas
  - id: vocab-protective-gear.safety-boots
    term: safety boots
    definition: Strong, high shoes with a hard front.
    translations:
      es:
        definition: Calzado alto y resistente con la punta dura.
      pt:
        definition: Calçado alto e resistente com a ponta dura.
    example: These safety boots are too small for me.
    safetyCritical: true
    equivalents:
      es:
        - zapatos de seguridad
        - botas de seguridad
        - bototos
      pt:
        - botinas de segurança
        - botas
    regionalVariants:
      - region: US
        term: steel-toe boots
      - region: AU
        term: steel caps
  - id: vocab-protective-gear.earplugs
    term: earplugs
    definition: Two small, soft things that stop loud noise.
    translations:
      es:
        definition: Dos piezas pequeñas y blandas que bloquean el ruido fuerte.
      pt:
        definition: Duas peças pequenas e macias que bloqueiam o barulho alto.
    example: The mill is very loud, so wear earplugs.
    safetyCritical: true
    equivalents:
      es:
        - tapones auditivos
        - tapones de oído
      pt:
        - protetor auricular
        - plugue
  - id: vocab-protective-gear.earmuffs
    term: earmuffs
    definition: Two big cups on the sides of your head that stop noise.
    translations:
      es:
        definition: Dos copas grandes a los lados de la cabeza que bloquean el ruido.
      pt:
        definition: Duas conchas grandes nos lados da cabeça que bloqueiam o barulho.
    example: Keep your earmuffs on near the drill.
    safetyCritical: true
    equivalents:
      es:
        - orejeras
        - fonos
        - conchas auditivas
      pt:
        - abafador
        - protetor tipo concha
    regionalVariants:
      - region: UK
        term: ear defenders
  - id: vocab-protective-gear.respirator
    term: respirator
    definition: A mask with filters that clean the air. It does not give oxygen.
    translations:
      es:
        definition: Una máscara con filtros que limpian el aire. No entrega oxígeno.
      pt:
        definition: Uma máscara com filtros que limpam o ar. Não fornece oxigênio.
    example: There is a lot of dust here. Where is your respirator?
    safetyCritical: true
    equivalents:
      es:
        - respirador
        - trompa
        - mascarilla
      pt:
        - respirador
        - máscara
  - id: vocab-protective-gear.high-vis-vest
    term: high-vis vest
    definition: Orange or yellow clothing that helps drivers see you.
    translations:
      es:
        definition: Prenda naranja o amarilla que ayuda a que los conductores te vean.
      pt:
        definition: Peça laranja ou amarela que ajuda os motoristas a ver você.
    example: Wear your high-vis vest on top of your jacket.
    safetyCritical: true
    equivalents:
      es:
        - chaleco reflectante
        - chaleco reflectivo
        - chaleco reflejante
      pt:
        - colete refletivo
    regionalVariants:
      - region: US
        term: safety vest
  - id: vocab-protective-gear.cap-lamp
    term: cap lamp
    definition: The light that a miner wears on the head.
    translations:
      es:
        definition: La luz que el minero lleva en la cabeza.
      pt:
        definition: A luz que o mineiro leva na cabeça.
    example: Charge your cap lamp after every shift.
    safetyCritical: true
    equivalents:
      es:
        - lámpara minera
      pt:
        - lanterna de capacete
        - lanterna de mineiro
  - id: vocab-protective-gear.harness
    term: harness
    definition: You wear this around your body in high places. It holds you if you fall.
    translations:
      es:
        definition: Lo usas alrededor del cuerpo en altura. Te sujeta si te caes.
      pt:
        definition: Você usa isto em volta do corpo em altura. Segura você se cair.
    example: You need a harness to work on the roof.
    safetyCritical: true
    equivalents:
      es:
        - arnés
      pt:
        - cinto paraquedista
        - cinto de segurança
  - id: vocab-protective-gear.face-shield
    term: face shield
    definition: A clear plastic cover for your eyes, nose and mouth.
    translations:
      es:
        definition: Una cubierta de plástico transparente para ojos, nariz y boca.
      pt:
        definition: Uma proteção de plástico transparente para olhos, nariz e boca.
    example: Pull down your face shield before you cut the pipe.
    safetyCritical: true
    equivalents:
      es:
        - careta
        - protector facial
      pt:
        - protetor facial
        - viseira
    regionalVariants:
      - region: UK
        term: visor
  - id: vocab-protective-gear.overalls
    term: overalls
    definition: Work clothes in one piece for your body, arms and legs.
    translations:
      es:
        definition: Ropa de trabajo de una pieza para el cuerpo, los brazos y las piernas.
      pt:
        definition: Roupa de trabalho de uma peça só para o corpo, os braços e as pernas.
    example: There is oil on my overalls.
    safetyCritical: false
    equivalents:
      es:
        - overol
        - mameluco
        - buzo
      pt:
        - macacão
    regionalVariants:
      - region: US
        term: coveralls
      - region: CA
        term: coveralls
      - region: UK
        term: boiler suit
  - id: vocab-protective-gear.seat-belt
    term: seat belt
    definition: It holds you in your place in a car or truck.
    translations:
      es:
        definition: Te sujeta en tu lugar en un auto o camión.
      pt:
        definition: Segura você no lugar em um carro ou caminhão.
    example: Put on your seat belt, and then we can go.
    safetyCritical: true
    equivalents:
      es:
        - cinturón de seguridad
      pt:
        - cinto de segurança
  - id: vocab-protective-gear.sunscreen
    term: sunscreen
    definition: A cream that stops your skin from burning outside.
    translations:
      es:
        definition: Una crema que evita que se te queme la piel al aire libre.
      pt:
        definition: Um creme que evita que a pele queime ao ar livre.
    example: I put sunscreen on my neck every morning.
    safetyCritical: false
    equivalents:
      es:
        - bloqueador
        - protector solar
      pt:
        - protetor solar
