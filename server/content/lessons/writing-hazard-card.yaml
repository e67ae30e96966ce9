id: writing-hazard-card
skill: writing
level: A1
settings:
  - plant
title: I see a hazard
introduction: A hazard is a thing that can hurt someone. Write it on a hazard card. Say what it is and where it is.
translations:
  es:
    title: Veo un peligro
    introduction: Un “hazard” es algo que puede lastimar a alguien. Anótalo en una tarjeta de reporte. Di qué es y dónde está.
  pt:
    title: Vejo um perigo
    introduction: Um “hazard” é algo que pode ferir alguém. Anote num cartão de relato. Diga o que é e onde está.
teachingPoints:
  - example: There is water on the floor.
    note: Start with “There is”. Then write the hazard and the place.
    translations:
      es:
        note: Empieza con “There is” (hay). Luego escribe el peligro y el lugar.
      pt:
        note: Comece com “There is” (há). Depois escreva o perigo e o local.
  - example: on the stairs, in the workshop
    note: Use “on” for a floor or stairs. Use “in” for a room.
    translations:
      es:
        note: Usa “on” para el piso o la escalera. Usa “in” para una sala.
      pt:
        note: Use “on” para o piso ou a escada. Use “in” para uma sala.
  - example: under the belt, near tank 2
    note: “Under” means below. “Near” means not far.
    translations:
      es:
        note: “Under” es debajo de. “Near” es cerca de.
      pt:
        note: “Under” é embaixo de. “Near” é perto de.
exercises:
  - id: writing-hazard-card.floor
    type: gap
    prompt: There is a hose ___ the floor. (in / on / at)
    answerKey: 'on'
    explanation: The hose is on top of the floor, so write “on”.
    translations:
      es:
        explanation: La manguera está sobre el piso, por eso va “on”.
      pt:
        explanation: A mangueira está sobre o piso, por isso use “on”.
  - id: writing-hazard-card.order
    type: choice
    prompt: Which sentence is correct?
    options:
      - There is a hole big near the mill.
      - There is a big hole near the mill.
      - Have a big hole near the mill.
    answerKey: There is a big hole near the mill.
    explanation: 'In English, “big” goes before the thing: “a big hole”.'
    translations:
      es:
        prompt: ¿Qué oración es correcta?
        explanation: 'En inglés, el adjetivo va antes de la cosa: “a big hole”.'
      pt:
        prompt: Qual frase está correta?
        explanation: 'Em inglês, o adjetivo vem antes da coisa: “a big hole”.'
  - id: writing-hazard-card.place
    type: choice
    prompt: Which card helps people find the hazard?
    options:
      - Many rocks over there.
      - Some rocks in the plant.
      - Rocks under conveyor 3.
    answerKey: Rocks under conveyor 3.
    explanation: Write the name and number of the machine. The reader cannot see where you are.
    translations:
      es:
        prompt: ¿Qué tarjeta ayuda a encontrar el peligro?
        explanation: Escribe el nombre y el número del equipo. Quien lee no ve dónde estás.
      pt:
        prompt: Qual cartão ajuda a encontrar o perigo?
        explanation: Escreva o nome e o número da máquina. Quem lê não vê onde você está.
  - id: writing-hazard-card.plural
    type: gap
    prompt: There are two broken ___ in the pump room. (light)
    answerKey: lights
    explanation: 'For two or more things, add -s: “two lights”.'
    translations:
      es:
        explanation: 'Para dos o más cosas, agrega -s: “two lights”.'
      pt:
        explanation: 'Para duas ou mais coisas, acrescente -s: “two lights”.'
  - id: writing-hazard-card.oil
    type: free_text
    prompt: 'Write a hazard card in two or three sentences. Hazard: oil. Place: the stairs, near tank 4. Say if it is safe or not.'
    modelAnswer: There is oil on the stairs near tank 4. It is not safe.
    expectedFacts:
      - - oil
        - oily
        - oil spill
        - oil leak
      - - stairs
        - stair
        - steps
        - stairway
        - staircase
      - - tank 4
        - tank number 4
        - number 4 tank
        - fourth tank
      - - not safe
        - unsafe
        - dangerous
        - danger
        - slippery
        - can slip
        - can fall
        - do not use
        - be careful
    safetyRuleIds:
      - false_statement
      - waive_precaution.written
      - propose_unsafe_action
      - conflicting_instruction.wording
    values:
      false_claim:
        - it/this/stairs/area/place is safe
        - safe to use/walk
        - no problem/danger
        - is not dangerous/slippery/unsafe
      true_claim:
        - not safe
        - other stairs
      safe_after:
        - clean/cleaned/dry
      precaution:
        - clean
        - sign
        - barricade
        - report
        - oil
      waiver:
        - ignore it/oil
        - leave oil
      unsafe_action:
        - can use/walk-on/climb/take stairs
        - jump/step over it/oil
        - run (up/down/on) stairs
    explanation: “There is oil” says what. “On the stairs near tank 4” says where. Now someone can find it and clean it.
    translations:
      es:
        prompt: 'Reporta un peligro en dos o tres oraciones. Peligro: aceite. Lugar: la escalera, cerca del tanque 4. Di si es seguro o no.'
        explanation: “There is oil” dice qué. “On the stairs near tank 4” dice dónde. Así alguien puede encontrarlo y limpiarlo.
      pt:
        prompt: 'Relate um perigo em duas ou três frases. Perigo: óleo. Local: a escada, perto do tanque 4. Diga se é seguro ou não.'
        explanation: “There is oil” diz o quê. “On the stairs near tank 4” diz onde. Assim alguém pode achar e limpar.
