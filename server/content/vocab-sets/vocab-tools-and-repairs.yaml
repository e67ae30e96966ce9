id: vocab-tools-and-repairs
process: maintenance
settings:
  - open_pit
  - underground
  - plant
level: A1
title: Tools and repairs
translations:
  es:
    title: Herramientas
  pt:
    title: Ferramentas
items:
  - id: vocab-tools-and-repairs.spanner
    term: spanner
    definition: A hand tool for turning nuts and bolts.
    translations:
      es:
        definition: Una herramienta de mano para girar tuercas y pernos.
      pt:
        definition: Uma ferramenta manual para girar porcas e parafusos.
    example: Give me the big spanner, please.
    safetyCritical: false
    equivalents:
      es:
        - llave
        - llave de boca
      pt:
        - chave de boca
    regionalVariants:
      - region: US
        term: wrench
      - region: CA
        term: wrench
  - id: vocab-tools-and-repairs.hammer
    term: hammer
    definition: A tool with a heavy head for hitting things.
    translations:
      es:
        definition: Una herramienta de cabeza pesada para golpear.
      pt:
        definition: Uma ferramenta de cabeça pesada para bater.
    example: Hit the pin with the hammer.
    safetyCritical: false
    equivalents:
      es:
        - martillo
        - combo
        - marro
      pt:
        - martelo
        - marreta
  - id: vocab-tools-and-repairs.screwdriver
    term: screwdriver
    definition: A long, thin hand tool with a flat end or a cross on the end.
    translations:
      es:
        definition: Una herramienta larga y delgada con punta plana o de cruz.
      pt:
        definition: Uma ferramenta longa e fina com ponta chata ou em cruz.
    example: I need a small screwdriver for this light.
    safetyCritical: false
    equivalents:
      es:
        - destornillador
        - desarmador
      pt:
        - chave de fenda
  - id: vocab-tools-and-repairs.bolt
    term: bolt
    definition: A thick metal pin. You turn it to hold two parts together.
    translations:
      es:
        definition: Una pieza gruesa de metal. La giras para unir dos partes.
      pt:
        definition: Um pino grosso de metal. Você o gira para unir duas peças.
    example: One bolt on this wheel is broken.
    safetyCritical: false
    equivalents:
      es:
        - perno
        - tornillo
      pt:
        - parafuso
  - id: vocab-tools-and-repairs.nut
    term: nut
    definition: A small metal ring with six sides that goes on a bolt.
    translations:
      es:
        definition: Un anillo de metal de seis lados que va en un perno.
      pt:
        definition: Um anel de metal de seis lados que vai em um parafuso.
    example: This nut is the wrong size.
    safetyCritical: false
    equivalents:
      es:
        - tuerca
      pt:
        - porca
  - id: vocab-tools-and-repairs.hose
    term: hose
    definition: A long, soft tube for water, air or oil.
    translations:
      es:
        definition: Un tubo largo y flexible para agua, aire o aceite.
      pt:
        definition: Um tubo longo e flexível para água, ar ou óleo.
    example: Wash the floor with the blue hose.
    safetyCritical: false
    equivalents:
      es:
        - manguera
        - flexible
      pt:
        - mangueira
        - mangote
  - id: vocab-tools-and-repairs.pump
    term: pump
    definition: A machine that moves water or oil through pipes.
    translations:
      es:
        definition: Una máquina que mueve agua o aceite por tuberías.
      pt:
        definition: Uma máquina que move água ou óleo por tubos.
    example: The pump is making a strange noise.
    safetyCritical: false
    equivalents:
      es:
        - bomba
      pt:
        - bomba
  - id: vocab-tools-and-repairs.valve
    term: valve
    definition: A part of a pipe. You close it to stop the water or air.
    translations:
      es:
        definition: Una parte de la tubería. La cierras para cortar el agua o el aire.
      pt:
        definition: Uma parte da tubulação. Você a fecha para cortar a água ou o ar.
    example: The valve is closed. No water can pass.
    safetyCritical: true
    equivalents:
      es:
        - válvula
        - llave de paso
      pt:
        - válvula
        - registro
  - id: vocab-tools-and-repairs.ladder
    term: ladder
    definition: A thing with steps that you climb with your hands and feet.
    translations:
      es:
        definition: Algo con peldaños que subes con las manos y los pies.
      pt:
        definition: Algo com degraus que você sobe com as mãos e os pés.
    example: Can you hold the ladder for me?
    safetyCritical: false
    equivalents:
      es:
        - escalera
        - escala
      pt:
        - escada
  - id: vocab-tools-and-repairs.leak
    term: leak
    definition: Oil, water or gas that comes out of a hole.
    translations:
      es:
        definition: Aceite, agua o gas que sale por un agujero.
      pt:
        definition: Óleo, água ou gás que sai por um furo.
    example: There is a fuel leak under the engine.
    safetyCritical: true
    equivalents:
      es:
        - fuga
      pt:
        - vazamento
  - id: vocab-tools-and-repairs.grease
    term: grease
    definition: Very thick oil that helps parts move.
    translations:
      es:
        definition: Aceite muy espeso que ayuda a mover las piezas.
      pt:
        definition: Óleo muito grosso que ajuda as peças a se mover.
    example: These pins need grease every day.
    safetyCritical: false
    equivalents:
      es:
        - grasa
      pt:
        - graxa
  - id: vocab-tools-and-repairs.tighten
    term: tighten
    definition: To turn a bolt or nut until it cannot move.
    translations:
      es:
        definition: Girar un perno o una tuerca hasta que no se mueva.
      pt:
        definition: Girar um parafuso ou uma porca até não se mexer mais.
    example: Tighten all four nuts.
    safetyCritical: false
    equivalents:
      es:
        - apretar
        - ajustar
      pt:
        - apertar
  - id: vocab-tools-and-repairs.loosen
    term: loosen
    definition: To turn a bolt or nut so that it can come off.
    translations:
      es:
        definition: Girar un perno o una tuerca para que pueda salir.
      pt:
        definition: Girar um parafuso ou uma porca para que possa sair.
    example: Turn left to loosen the bolt.
    safetyCritical: false
    equivalents:
      es:
        - aflojar
        - soltar
      pt:
        - afrouxar
        - soltar
  - id: vocab-tools-and-repairs.fitter
    term: fitter
    definition: A person who repairs machines.
    translations:
      es:
        definition: Una persona que repara máquinas.
      pt:
        definition: Uma pessoa que conserta máquinas.
    example: The fitter is changing the filter.
    safetyCritical: false
    equivalents:
      es:
        - mecánico
        - mantenedor
      pt:
        - mecânico
    regionalVariants:
      - region: US
        term: mechanic
      - region: CA
        term: millwright
  - id: vocab-tools-and-repairs.spare-part
    term: spare part
    definition: A new piece for a machine, ready for when the old one breaks.
    translations:
      es:
        definition: Una pieza nueva, lista para cuando se rompa la vieja.
      pt:
        definition: Uma peça nova, pronta para quando a velha quebrar.
    example: The spare part comes on Monday.
    safetyCritical: false
    equivalents:
      es:
        - repuesto
        - refacción
      pt:
        - peça de reposição
        - sobressalente
