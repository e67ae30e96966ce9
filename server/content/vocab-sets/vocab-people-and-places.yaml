id: vocab-people-and-places
process: site_basics
settings:
  - open_pit
  - underground
  - plant
level: A1
title: People and places
translations:
  es:
    title: Personas y lugares
  pt:
    title: Pessoas e lugares
items:
  - id: vocab-people-and-places.supervisor
    term: supervisor
    definition: The person who gives you your job and checks your work.
    translations:
      es:
        definition: La persona que te asigna la tarea y revisa tu trabajo.
      pt:
        definition: A pessoa que passa a sua tarefa e confere o seu trabalho.
    example: If you do not understand, ask your supervisor.
    safetyCritical: false
    equivalents:
      es:
        - supervisor
        - jefe de turno
        - jefe de guardia
      pt:
        - supervisor
        - encarregado
    regionalVariants:
      - region: US
        term: foreman
      - region: AU
        term: shift boss
      - region: CA
        term: shifter
  - id: vocab-people-and-places.crew
    term: crew
    definition: A group of people who work together.
    translations:
      es:
        definition: Un grupo de personas que trabajan juntas.
      pt:
        definition: Um grupo de pessoas que trabalham juntas.
    example: There are six people in my crew.
    safetyCritical: false
    equivalents:
      es:
        - cuadrilla
      pt:
        - equipe
        - turma
  - id: vocab-people-and-places.operator
    term: operator
    definition: A person who drives or controls a machine.
    translations:
      es:
        definition: Una persona que conduce o controla una máquina.
      pt:
        definition: Uma pessoa que dirige ou controla uma máquina.
    example: Rosa is the operator of Truck 12.
    safetyCritical: false
    equivalents:
      es:
        - operador
      pt:
        - operador
  - id: vocab-people-and-places.shift
    term: shift
    definition: Your hours of work in one day or one night.
    translations:
      es:
        definition: Tus horas de trabajo en un día o una noche.
      pt:
        definition: As suas horas de trabalho em um dia ou uma noite.
    example: My shift starts at seven.
    safetyCritical: false
    equivalents:
      es:
        - turno
        - guardia
      pt:
        - turno
  - id: vocab-people-and-places.site
    term: site
    definition: All the land, roads and buildings of a mine.
    translations:
      es:
        definition: Todo el terreno, los caminos y los edificios de una mina.
      pt:
        definition: Todo o terreno, as vias e os prédios de uma mina.
    example: Show your card when you enter the site.
    safetyCritical: false
    equivalents:
      es:
        - faena
        - unidad minera
      pt:
        - unidade
        - área da mina
  - id: vocab-people-and-places.open-pit
    term: open pit
    definition: A mine that is a very big hole under the sky.
    translations:
      es:
        definition: Una mina que es un hoyo muy grande al aire libre.
      pt:
        definition: Uma mina que é um buraco muito grande ao ar livre.
    example: The big trucks work in the open pit.
    safetyCritical: false
    equivalents:
      es:
        - rajo abierto
        - tajo abierto
      pt:
        - mina a céu aberto
        - cava
    regionalVariants:
      - region: AU
        term: open cut
      - region: UK
        term: opencast
      - region: ZA
        term: opencast
  - id: vocab-people-and-places.underground
    term: underground
    definition: In the tunnels, deep in the rock.
    translations:
      es:
        definition: En los túneles, en lo profundo de la roca.
      pt:
        definition: Nos túneis, no fundo da rocha.
    example: It is dark and hot underground.
    safetyCritical: false
    equivalents:
      es:
        - interior mina
        - bajo tierra
      pt:
        - subsolo
        - mina subterrânea
  - id: vocab-people-and-places.plant
    term: plant
    definition: The place where machines take the metal out of the rock.
    translations:
      es:
        definition: El lugar donde las máquinas sacan el metal de la roca.
      pt:
        definition: O lugar onde as máquinas tiram o metal da rocha.
    example: This bus goes to the plant.
    safetyCritical: false
    equivalents:
      es:
        - planta
        - concentradora
      pt:
        - usina
        - planta de beneficiamento
    regionalVariants:
      - region: US
        term: mill
      - region: CA
        term: mill
  - id: vocab-people-and-places.workshop
    term: workshop
    definition: The building where people repair machines.
    translations:
      es:
        definition: El edificio donde se reparan las máquinas.
      pt:
        definition: O prédio onde as máquinas são consertadas.
    example: Your truck is in the workshop today.
    safetyCritical: false
    equivalents:
      es:
        - taller
        - maestranza
      pt:
        - oficina
    regionalVariants:
      - region: US
        term: shop
      - region: CA
        term: shop
  - id: vocab-people-and-places.control-room
    term: control room
    definition: The place where people watch the work on screens and answer the radio.
    translations:
      es:
        definition: El lugar donde vigilan el trabajo en pantallas y contestan la radio.
      pt:
        definition: O lugar onde acompanham o trabalho em telas e atendem o rádio.
    example: Call the control room before you start the pump.
    safetyCritical: false
    equivalents:
      es:
        - sala de control
        - cuarto de control
      pt:
        - sala de controle
  - id: vocab-people-and-places.ore
    term: ore
    definition: Rock with metal in it that the mine can sell.
    translations:
      es:
        definition: Roca con metal que la mina puede vender.
      pt:
        definition: Rocha com metal que a mina pode vender.
    example: This ore has copper and a little gold.
    safetyCritical: false
    equivalents:
      es:
        - mineral
        - mena
      pt:
        - minério
  - id: vocab-people-and-places.waste-rock
    term: waste rock
    definition: Stone with very little metal. The mine does not want it.
    translations:
      es:
        definition: Piedra con muy poco metal. A la mina no le sirve.
      pt:
        definition: Pedra com muito pouco metal. A mina não a aproveita.
    example: Do not take waste rock to the plant.
    safetyCritical: false
    equivalents:
      es:
        - estéril
        - desmonte
        - tepetate
        - lastre
      pt:
        - estéril
    regionalVariants:
      - region: AU
        term: mullock
  - id: vocab-people-and-places.change-room
    term: change room
    definition: The place where you put on your work clothes.
    translations:
      es:
        definition: El lugar donde te pones la ropa de trabajo.
      pt:
        definition: O lugar onde você veste a roupa de trabalho.
    example: Leave your bag in the change room.
    safetyCritical: false
    equivalents:
      es:
        - casa de cambio
        - vestuario
        - vestidor
      pt:
        - vestiário
    regionalVariants:
      - region: US
        term: dry
      - region: CA
        term: dry
      - region: ZA
        term: change house
  - id: vocab-people-and-places.lunch-room
    term: lunch room
    definition: The place where you eat and rest at work.
    translations:
      es:
        definition: El lugar donde comes y descansas en el trabajo.
      pt:
        definition: O lugar onde você come e descansa no trabalho.
    example: Wash your hands before you go into the lunch room.
    safetyCritical: false
    equivalents:
      es:
        - comedor
        - casino
      pt:
        - refeitório
    regionalVariants:
      - region: AU
        term: crib room
      - region: UK
        term: canteen
  - id: vocab-people-and-places.electrician
    term: electrician
    definition: A person who repairs cables, lights and motors.
    translations:
      es:
        definition: Una persona que repara cables, luces y motores.
      pt:
        definition: Uma pessoa que conserta cabos, luzes e motores.
    example: This cable is broken. Call the electrician.
    safetyCritical: false
    equivalents:
      es:
        - electricista
        - eléctrico
      pt:
        - eletricista
    regionalVariants:
      - region: AU
        term: sparky
