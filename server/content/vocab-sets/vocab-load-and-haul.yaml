id: vocab-load-and-haul
process: load_and_haul
settings:
  - open_pit
level: A2
title: Load and haul
translations:
  es:
    title: Carguío y transporte
  pt:
    title: Carga e transporte
items:
  - id: vocab-load-and-haul.haul-truck
    term: haul truck
    definition: A very big vehicle that carries rock out of the pit.
    translations:
      es:
        definition: Un vehículo muy grande que saca la roca del rajo.
      pt:
        definition: Um veículo muito grande que leva a rocha para fora da cava.
    example: This haul truck carries 240 tonnes.
    safetyCritical: false
    equivalents:
      es:
        - camión de extracción
        - CAEX
        - camión de acarreo
      pt:
        - caminhão fora de estrada
    regionalVariants:
      - region: AU
        term: dump truck
      - region: UK
        term: dump truck
  - id: vocab-load-and-haul.shovel
    term: shovel
    definition: A very big machine on tracks that digs rock and fills trucks.
    translations:
      es:
        definition: Una máquina muy grande sobre orugas que excava roca y carga camiones.
      pt:
        definition: Uma máquina muito grande sobre esteiras que escava rocha e carrega caminhões.
    example: Three trucks are waiting at the shovel.
    safetyCritical: false
    equivalents:
      es:
        - pala
      pt:
        - escavadeira
  - id: vocab-load-and-haul.loader
    term: loader
    definition: A machine on wheels that lifts rock with a big bucket at the front.
    translations:
      es:
        definition: Una máquina con ruedas que levanta roca con un gran balde delantero.
      pt:
        definition: Uma máquina com rodas que levanta rocha com uma grande concha na frente.
    example: The loader fills my truck in five minutes.
    safetyCritical: false
    equivalents:
      es:
        - cargador frontal
      pt:
        - pá carregadeira
        - carregadeira
  - id: vocab-load-and-haul.grader
    term: grader
    definition: A machine with a long blade under it that makes roads flat.
    translations:
      es:
        definition: Una máquina con una hoja larga debajo que empareja los caminos.
      pt:
        definition: Uma máquina com uma lâmina longa embaixo que nivela as vias.
    example: Call the grader and wait for an answer before you pass.
    safetyCritical: false
    equivalents:
      es:
        - motoniveladora
        - motoconformadora
      pt:
        - motoniveladora
        - patrol
    regionalVariants:
      - region: US
        term: blade
  - id: vocab-load-and-haul.dozer
    term: dozer
    definition: A heavy machine, usually on tracks, that pushes rock.
    translations:
      es:
        definition: Una máquina pesada, normalmente sobre orugas, que empuja roca.
      pt:
        definition: Uma máquina pesada, geralmente sobre esteiras, que empurra rocha.
    example: The dozer is cleaning the floor near the shovel.
    safetyCritical: false
    equivalents:
      es:
        - bulldozer
        - tractor de orugas
      pt:
        - trator de esteira
  - id: vocab-load-and-haul.light-vehicle
    term: light vehicle
    definition: A car or pickup that carries people around the mine.
    translations:
      es:
        definition: Un auto o una camioneta que lleva personas por la mina.
      pt:
        definition: Um carro ou uma picape que leva pessoas pela mina.
    example: Every light vehicle here needs a flag and a flashing lamp.
    safetyCritical: false
    equivalents:
      es:
        - vehículo liviano
        - camioneta
      pt:
        - veículo leve
        - caminhonete
    regionalVariants:
      - region: AU
        term: ute
      - region: US
        term: pickup
      - region: ZA
        term: bakkie
  - id: vocab-load-and-haul.water-truck
    term: water truck
    definition: A vehicle that makes the roads wet to stop dust.
    translations:
      es:
        definition: Un vehículo que moja los caminos para controlar el polvo.
      pt:
        definition: Um veículo que molha as vias para controlar a poeira.
    example: Slow down behind the water truck.
    safetyCritical: false
    equivalents:
      es:
        - camión aljibe
        - cisterna
        - pipa
      pt:
        - caminhão-pipa
    regionalVariants:
      - region: AU
        term: water cart
      - region: ZA
        term: water bowser
      - region: UK
        term: water bowser
  - id: vocab-load-and-haul.haul-road
    term: haul road
    definition: The wide route that the big trucks drive on.
    translations:
      es:
        definition: La vía ancha por donde circulan los camiones grandes.
      pt:
        definition: A via larga por onde passam os caminhões grandes.
    example: There are some rocks on the haul road.
    safetyCritical: false
    equivalents:
      es:
        - camino minero
        - vía de acarreo
      pt:
        - estrada de mina
        - via de transporte
  - id: vocab-load-and-haul.ramp
    term: ramp
    definition: A road that goes up or down between two levels.
    translations:
      es:
        definition: Un camino que sube o baja entre dos niveles.
      pt:
        definition: Uma via que sobe ou desce entre dois níveis.
    example: The north ramp is closed until ten.
    safetyCritical: false
    equivalents:
      es:
        - rampa
      pt:
        - rampa
  - id: vocab-load-and-haul.bench
    term: bench
    definition: One of the big, flat steps in the side of a pit.
    translations:
      es:
        definition: Uno de los grandes escalones planos en la pared del rajo.
      pt:
        definition: Um dos grandes degraus planos na parede da cava.
    example: Today we are loading on bench 40.
    safetyCritical: false
    equivalents:
      es:
        - banco
      pt:
        - bancada
        - banco
  - id: vocab-load-and-haul.berm
    term: berm
    definition: A low wall of rock along the edge of a road. It is not a brake.
    translations:
      es:
        definition: Un muro bajo de roca en el borde de un camino. No es un freno.
      pt:
        definition: Um muro baixo de rocha na borda de uma via. Não é um freio.
    example: The berm is too low here, so I am not going to reverse.
    safetyCritical: true
    equivalents:
      es:
        - pretil
        - muro de seguridad
        - bordo
      pt:
        - leira
    regionalVariants:
      - region: AU
        term: windrow
      - region: UK
        term: edge protection
  - id: vocab-load-and-haul.dump
    term: dump
    definition: The place where trucks leave waste rock.
    translations:
      es:
        definition: El lugar donde los camiones dejan el estéril.
      pt:
        definition: O lugar onde os caminhões deixam o estéril.
    example: Take this load to the east dump.
    safetyCritical: false
    equivalents:
      es:
        - botadero
        - tepetatera
        - desmontera
      pt:
        - pilha de estéril
        - bota-fora
    regionalVariants:
      - region: UK
        term: tip
  - id: vocab-load-and-haul.dispatch
    term: dispatch
    definition: The office that tells each truck where to go.
    translations:
      es:
        definition: La oficina que le dice a cada camión adónde ir.
      pt:
        definition: A central que diz a cada caminhão para onde ir.
    example: Dispatch sent me to shovel 2.
    safetyCritical: false
    equivalents:
      es:
        - despacho
      pt:
        - despacho
  - id: vocab-load-and-haul.give-way
    term: give way
    definition: To slow down or stop so that another vehicle can go first.
    translations:
      es:
        definition: Bajar la velocidad o parar para que otro vehículo pase primero.
      pt:
        definition: Reduzir ou parar para outro veículo passar primeiro.
    example: At this site, pickups give way to loaded trucks.
    safetyCritical: true
    equivalents:
      es:
        - ceder el paso
      pt:
        - dar a preferência
    regionalVariants:
      - region: US
        term: yield
      - region: CA
        term: yield
  - id: vocab-load-and-haul.overtake
    term: overtake
    definition: To pass a slower vehicle that is going the same way.
    translations:
      es:
        definition: Pasar a un vehículo más lento que va en el mismo sentido.
      pt:
        definition: Passar um veículo mais lento que vai no mesmo sentido.
    example: Do not overtake until the operator gives you permission.
    safetyCritical: true
    equivalents:
      es:
        - adelantar
        - rebasar
      pt:
        - ultrapassar
    regionalVariants:
      - region: US
        term: pass
      - region: CA
        term: pass
