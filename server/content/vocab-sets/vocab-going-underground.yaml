id: vocab-going-underground
process: underground_access
settings:
  - underground
level: A2
title: Going underground
translations:
  es:
    title: En interior mina
  pt:
    title: No subsolo
items:
  - id: vocab-going-underground.tag-board
    term: tag board
    definition: The place where you hang your name card to show that you are in the mine.
    translations:
      es:
        definition: El lugar donde cuelgas tu ficha para mostrar que estás dentro de la mina.
      pt:
        definition: O lugar onde você pendura a sua ficha para mostrar que está dentro da mina.
    example: One name is still on the tag board, so we cannot blast.
    safetyCritical: true
    equivalents:
      es:
        - tablero de fichas
        - fichero
        - tarjetero
      pt:
        - quadro de fichas
        - quadro de controle de acesso
    regionalVariants:
      - region: US
        term: brass board
      - region: UK
        term: tally board
  - id: vocab-going-underground.self-rescuer
    term: self-rescuer
    definition: A breathing unit that you carry on your belt. It is only for escape.
    translations:
      es:
        definition: Un equipo de respiración que llevas en el cinturón. Es solo para escapar.
      pt:
        definition: Um aparelho de respiração que você leva no cinto. É só para fuga.
    example: If you smell smoke, put on your self-rescuer.
    safetyCritical: true
    equivalents:
      es:
        - autorrescatador
      pt:
        - máscara de fuga
        - autorresgatador
  - id: vocab-going-underground.refuge-chamber
    term: refuge chamber
    definition: A closed, safe room with air and water where you wait for rescue.
    translations:
      es:
        definition: Una sala cerrada y segura, con aire y agua, donde esperas el rescate.
      pt:
        definition: Uma sala fechada e segura, com ar e água, onde você espera o resgate.
    example: We are staying in the refuge chamber until help comes.
    safetyCritical: true
    equivalents:
      es:
        - refugio minero
        - refugio
      pt:
        - câmara de refúgio
    regionalVariants:
      - region: CA
        term: refuge station
      - region: US
        term: refuge alternative
      - region: ZA
        term: refuge bay
  - id: vocab-going-underground.escapeway
    term: escapeway
    definition: A marked route out of the mine for emergencies.
    translations:
      es:
        definition: Una ruta señalizada para salir de la mina en emergencias.
      pt:
        definition: Um caminho sinalizado para sair da mina em emergências.
    example: Follow the green signs to the escapeway.
    safetyCritical: true
    equivalents:
      es:
        - vía de escape
        - salida de emergencia
      pt:
        - rota de fuga
        - saída de emergência
    regionalVariants:
      - region: AU
        term: second egress
  - id: vocab-going-underground.headcount
    term: headcount
    definition: A check of the number of people, to see if everyone is there.
    translations:
      es:
        definition: Una revisión del número de personas, para ver si están todos.
      pt:
        definition: Uma conferência do número de pessoas, para ver se todos estão ali.
    example: I did a headcount, and the driller is not here.
    safetyCritical: true
    equivalents:
      es:
        - conteo de personal
        - pase de lista
      pt:
        - contagem de pessoal
        - chamada
  - id: vocab-going-underground.portal
    term: portal
    definition: The entrance of a mine tunnel from outside.
    translations:
      es:
        definition: La entrada de un túnel de mina desde el exterior.
      pt:
        definition: A entrada de um túnel de mina pelo lado de fora.
    example: Turn on your lights at the portal.
    safetyCritical: false
    equivalents:
      es:
        - bocamina
        - portal
      pt:
        - emboque
        - boca da mina
  - id: vocab-going-underground.shaft
    term: shaft
    definition: A deep hole that goes straight down into the mine.
    translations:
      es:
        definition: Un hoyo profundo que baja en vertical a la mina.
      pt:
        definition: Um buraco fundo que desce na vertical para a mina.
    example: The main shaft is 800 metres deep.
    safetyCritical: false
    equivalents:
      es:
        - pique
        - tiro
      pt:
        - poço
  - id: vocab-going-underground.cage
    term: cage
    definition: The lift that takes people down into the mine and up again.
    translations:
      es:
        definition: El ascensor que baja y sube a las personas en la mina.
      pt:
        definition: O elevador que desce e sobe com as pessoas na mina.
    example: The last cage goes up at half past six.
    safetyCritical: false
    equivalents:
      es:
        - jaula
        - calesa
      pt:
        - gaiola
        - elevador
  - id: vocab-going-underground.decline
    term: decline
    definition: A long tunnel that vehicles use to drive down into the mine.
    translations:
      es:
        definition: Un túnel largo por el que los vehículos bajan a la mina.
      pt:
        definition: Um túnel longo pelo qual os veículos descem para a mina.
    example: A loaded truck is coming up the decline.
    safetyCritical: false
    equivalents:
      es:
        - rampa
      pt:
        - rampa
    regionalVariants:
      - region: US
        term: ramp
      - region: CA
        term: ramp
  - id: vocab-going-underground.drift
    term: drift
    definition: A flat tunnel on one level of the mine.
    translations:
      es:
        definition: Un túnel horizontal en un nivel de la mina.
      pt:
        definition: Um túnel horizontal em um nível da mina.
    example: There is water on the floor of this drift.
    safetyCritical: false
    equivalents:
      es:
        - galería
      pt:
        - galeria
    regionalVariants:
      - region: AU
        term: drive
      - region: ZA
        term: drive
  - id: vocab-going-underground.heading
    term: heading
    definition: A tunnel that miners are still making longer.
    translations:
      es:
        definition: Un túnel que los mineros todavía están alargando.
      pt:
        definition: Um túnel que os mineiros ainda estão alongando.
    example: Our crew is working in heading 6 tonight.
    safetyCritical: false
    equivalents:
      es:
        - labor de avance
        - frente de avance
      pt:
        - frente de desenvolvimento
    regionalVariants:
      - region: ZA
        term: development end
  - id: vocab-going-underground.face
    term: face
    definition: The wall of rock at the end of a tunnel, where you drill.
    translations:
      es:
        definition: La pared de roca al final de un túnel, donde se perfora.
      pt:
        definition: A parede de rocha no fim de um túnel, onde se perfura.
    example: Wash the face before you mark the holes.
    safetyCritical: false
    equivalents:
      es:
        - frente
        - tope
      pt:
        - frente
        - face
  - id: vocab-going-underground.stope
    term: stope
    definition: A large open space where the ore is taken out.
    translations:
      es:
        definition: Un gran espacio abierto de donde se saca el mineral.
      pt:
        definition: Um grande espaço aberto de onde o minério é retirado.
    example: Never walk into an open stope.
    safetyCritical: true
    equivalents:
      es:
        - caserón
        - tajeo
        - rebaje
      pt:
        - realce
  - id: vocab-going-underground.lhd
    term: LHD
    definition: A long, low machine that picks up broken rock and carries it in tunnels.
    translations:
      es:
        definition: Una máquina larga y baja que recoge roca quebrada y la lleva por los túneles.
      pt:
        definition: Uma máquina longa e baixa que recolhe rocha quebrada e a leva pelos túneis.
    example: Wait in the safety bay until the LHD has passed.
    safetyCritical: false
    equivalents:
      es:
        - scoop
        - LHD
        - scooptram
      pt:
        - carregadeira rebaixada
        - LHD
    regionalVariants:
      - region: AU
        term: bogger
      - region: CA
        term: scoop
      - region: US
        term: mucker
  - id: vocab-going-underground.ore-pass
    term: ore pass
    definition: A steep hole where rock falls from one level to a lower one.
    translations:
      es:
        definition: Un hoyo empinado por donde cae la roca de un nivel a otro más bajo.
      pt:
        definition: Um buraco íngreme por onde a rocha cai de um nível para outro mais baixo.
    example: Close the gate at the ore pass so that nobody falls in.
    safetyCritical: true
    equivalents:
      es:
        - pique de traspaso
        - echadero
        - metalera
      pt:
        - passagem de minério
        - chaminé de minério
