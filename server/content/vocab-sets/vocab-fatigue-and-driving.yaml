id: vocab-fatigue-and-driving
process: fatigue_management
settings:
  - open_pit
level: B1
title: Fatigue and driving
translations:
  es:
    title: Fatiga y conducción
  pt:
    title: Fadiga e direção
items:
  - id: vocab-fatigue-and-driving.fatigue
    term: fatigue
    definition: Tiredness so strong that you cannot work or drive safely.
    translations:
      es:
        definition: Un cansancio tan fuerte que no puedes trabajar ni conducir con seguridad.
      pt:
        definition: Um cansaço tão forte que você não consegue trabalhar nem dirigir com segurança.
    example: Dispatch, I am reporting fatigue and I need to stop.
    safetyCritical: true
    equivalents:
      es:
        - fatiga
      pt:
        - fadiga
  - id: vocab-fatigue-and-driving.microsleep
    term: microsleep
    definition: A few seconds in which your brain switches off without you choosing it.
    translations:
      es:
        definition: Unos segundos en que tu cerebro se apaga sin que lo decidas.
      pt:
        definition: Alguns segundos em que o cérebro apaga sem você querer.
    example: I had a microsleep on the ramp, so I have parked the truck.
    safetyCritical: true
    equivalents:
      es:
        - microsueño
        - pestañada
      pt:
        - microssono
        - cochilo
  - id: vocab-fatigue-and-driving.drowsy
    term: drowsy
    definition: Finding it hard to keep your eyes open.
    translations:
      es:
        definition: Con dificultad para mantener los ojos abiertos.
      pt:
        definition: Com dificuldade para manter os olhos abertos.
    example: Tell your supervisor if your medicine makes you drowsy.
    safetyCritical: true
    equivalents:
      es:
        - somnoliento
        - con sueño
      pt:
        - sonolento
        - com sono
  - id: vocab-fatigue-and-driving.fit-for-work
    term: fit for work
    definition: Rested, healthy and free of alcohol and drugs.
    translations:
      es:
        definition: Descansado, sano y sin alcohol ni drogas.
      pt:
        definition: Descansado, saudável e sem álcool nem drogas.
    example: I slept for only two hours, and I am not fit for work.
    safetyCritical: true
    equivalents:
      es:
        - apto para trabajar
      pt:
        - apto para o trabalho
    regionalVariants:
      - region: US
        term: fit for duty
      - region: CA
        term: fit for duty
  - id: vocab-fatigue-and-driving.relief-operator
    term: relief operator
    definition: A person who takes over your machine while you rest.
    translations:
      es:
        definition: Una persona que se hace cargo de tu equipo mientras descansas.
      pt:
        definition: Uma pessoa que assume o seu equipamento enquanto você descansa.
    example: Can you send a relief operator to Truck 21?
    safetyCritical: false
    equivalents:
      es:
        - relevo
        - operador de relevo
      pt:
        - operador reserva
        - rendição
  - id: vocab-fatigue-and-driving.park-up
    term: park up
    definition: To stop in a safe place and secure the vehicle so that it cannot move.
    translations:
      es:
        definition: Detenerse en un lugar seguro y asegurar el vehículo para que no se mueva.
      pt:
        definition: Parar em um local seguro e travar o veículo para que não se mova.
    example: Park up in the next bay and wait for the supervisor.
    safetyCritical: true
    equivalents:
      es:
        - estacionar
        - parquear
      pt:
        - estacionar
        - encostar
    regionalVariants:
      - region: US
        term: park
  - id: vocab-fatigue-and-driving.blind-spot
    term: blind spot
    definition: An area near a machine that its operator cannot see.
    translations:
      es:
        definition: Un área cerca de un equipo que su operador no puede ver.
      pt:
        definition: Uma área perto de um equipamento que o operador não consegue ver.
    example: A whole pickup can disappear in the blind spot of a haul truck.
    safetyCritical: true
    equivalents:
      es:
        - punto ciego
      pt:
        - ponto cego
  - id: vocab-fatigue-and-driving.positive-communication
    term: positive communication
    definition: Calling an operator by radio and getting a clear "yes" before you pass or come close.
    translations:
      es:
        definition: Llamar al operador por radio y recibir un "sí" claro antes de adelantar o acercarte.
      pt:
        definition: Chamar o operador pelo rádio e receber um "sim" claro antes de ultrapassar ou se aproximar.
    example: He has not answered, so we do not have positive communication.
    safetyCritical: true
    equivalents:
      es:
        - comunicación efectiva
        - contacto radial confirmado
      pt:
        - comunicação positiva
    regionalVariants:
      - region: AU
        term: pos comms
  - id: vocab-fatigue-and-driving.following-distance
    term: following distance
    definition: The space that you keep between you and the vehicle in front.
    translations:
      es:
        definition: El espacio que mantienes con el vehículo de adelante.
      pt:
        definition: O espaço que você mantém do veículo da frente.
    example: Increase your following distance when the road is dusty.
    safetyCritical: true
    equivalents:
      es:
        - distancia de seguimiento
        - distancia entre equipos
      pt:
        - distância de seguimento
        - distância segura
  - id: vocab-fatigue-and-driving.retarder
    term: retarder
    definition: The system that holds a truck's speed down on a long descent.
    translations:
      es:
        definition: El sistema que limita la velocidad del camión en una bajada larga.
      pt:
        definition: O sistema que segura a velocidade do caminhão em uma descida longa.
    example: Test the retarder before you start down the ramp.
    safetyCritical: true
    equivalents:
      es:
        - retardador
        - retardo
      pt:
        - retardador
        - freio retardador
  - id: vocab-fatigue-and-driving.slippery
    term: slippery
    definition: So wet, muddy or icy that wheels and boots slide.
    translations:
      es:
        definition: Tan mojado, embarrado o helado que las ruedas y las botas patinan.
      pt:
        definition: Tão molhado, enlameado ou coberto de gelo que as rodas e as botas deslizam.
    example: All trucks, the bend below the crusher is very slippery.
    safetyCritical: true
    equivalents:
      es:
        - resbaloso
        - resbaladizo
      pt:
        - escorregadio
        - liso
  - id: vocab-fatigue-and-driving.visibility
    term: visibility
    definition: How far you can see, for example in fog or dust.
    translations:
      es:
        definition: Hasta dónde puedes ver, por ejemplo con niebla o polvo.
      pt:
        definition: Até onde você consegue ver, por exemplo com neblina ou poeira.
    example: We have stopped hauling because visibility is so poor.
    safetyCritical: true
    equivalents:
      es:
        - visibilidad
      pt:
        - visibilidade
  - id: vocab-fatigue-and-driving.overhead-power-line
    term: overhead power line
    definition: An electric cable on poles above a road. Touching it makes the whole truck live.
    translations:
      es:
        definition: Un cable eléctrico en postes sobre un camino. Al tocarlo se energiza todo el camión.
      pt:
        definition: Um cabo elétrico em postes sobre uma via. Tocá-lo energiza o caminhão inteiro.
    example: My tray is touching an overhead power line. I am staying in the cab.
    safetyCritical: true
    equivalents:
      es:
        - tendido eléctrico
        - línea aérea
      pt:
        - rede elétrica aérea
        - linha aérea
  - id: vocab-fatigue-and-driving.tyre-fire
    term: tyre fire
    definition: Burning rubber on a wheel, which can explode even many hours later.
    translations:
      es:
        definition: Caucho que arde en una rueda y que puede explotar incluso muchas horas después.
      pt:
        definition: Borracha queimando em uma roda, que pode explodir mesmo muitas horas depois.
    example: Truck 30 has a tyre fire. Keep everyone well away.
    safetyCritical: true
    equivalents:
      es:
        - incendio de neumático
        - incendio de llanta
      pt:
        - incêndio em pneu
    regionalVariants:
      - region: US
        term: tire fire
      - region: CA
        term: tire fire
  - id: vocab-fatigue-and-driving.lightning
    term: lightning
    definition: A flash of electricity from the sky during a storm.
    translations:
      es:
        definition: Una descarga de electricidad desde el cielo durante una tormenta.
      pt:
        definition: Uma descarga de eletricidade do céu durante uma tempestade.
    example: There is lightning near the pit, so go to the shelter.
    safetyCritical: true
    equivalents:
      es:
        - rayo
        - tormenta eléctrica
      pt:
        - raio
        - descarga atmosférica
