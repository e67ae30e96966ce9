id: vocab-tailings-dams
process: tailings
settings:
  - plant
level: C1
title: Tailings dams
translations:
  es:
    title: Depósitos de relaves
  pt:
    title: Barragens de rejeitos
items:
  - id: vocab-tailings-dams.tailings
    term: tailings
    definition: The finely ground residue, usually a slurry, that remains once the valuable minerals have been extracted.
    translations:
      es:
        definition: El residuo molido fino, por lo general una pulpa, que queda tras extraer los minerales valiosos.
      pt:
        definition: O resíduo moído fino, em geral uma polpa, que resta após a extração dos minerais valiosos.
    example: Filtering the tailings would cut water losses, albeit at a higher operating cost.
    safetyCritical: false
    equivalents:
      es:
        - relaves
        - jales
        - colas
      pt:
        - rejeitos
    regionalVariants:
      - region: ZA
        term: slimes
      - region: AU
        term: tails
  - id: vocab-tailings-dams.embankment
    term: embankment
    definition: An engineered wall of compacted earth, rock or sand that retains stored residue and water.
    translations:
      es:
        definition: Un muro diseñado de tierra, roca o arena compactada que retiene los residuos y el agua.
      pt:
        definition: Uma estrutura projetada de terra, rocha ou areia compactada que retém os resíduos e a água.
    example: Any cracking along the embankment must be reported at once, however minor it appears.
    safetyCritical: true
    equivalents:
      es:
        - muro
        - dique
        - cortina
      pt:
        - maciço
        - barramento
        - dique
  - id: vocab-tailings-dams.freeboard
    term: freeboard
    definition: The vertical margin between the pond surface and the lowest point of the dam crest.
    translations:
      es:
        definition: El margen vertical entre la superficie de la laguna y el punto más bajo del coronamiento.
      pt:
        definition: A margem vertical entre a superfície do lago e o ponto mais baixo da crista.
    example: Another storm would take the freeboard below this site's minimum.
    safetyCritical: true
    equivalents:
      es:
        - revancha
        - borde libre
        - bordo libre
      pt:
        - borda livre
  - id: vocab-tailings-dams.seepage
    term: seepage
    definition: The slow passage of water through a dam or its foundation.
    translations:
      es:
        definition: El paso lento del agua a través de una presa o su fundación.
      pt:
        definition: A passagem lenta de água através de uma barragem ou da sua fundação.
    example: The seepage has turned cloudy, which suggests that it is carrying soil.
    safetyCritical: true
    equivalents:
      es:
        - filtración
        - infiltración
      pt:
        - percolação
        - surgência
  - id: vocab-tailings-dams.piping
    term: piping
    definition: Internal erosion in which escaping water progressively carves a channel through a dam.
    translations:
      es:
        definition: Erosión interna en que el agua que escapa va abriendo un conducto a través de la presa.
      pt:
        definition: Erosão interna em que a água que escapa vai abrindo um canal através da barragem.
    example: A sinkhole on the crest may be the first outward sign of piping.
    safetyCritical: true
    equivalents:
      es:
        - tubificación
        - erosión interna
      pt:
        - piping
        - erosão interna
        - entubamento
  - id: vocab-tailings-dams.liquefaction
    term: liquefaction
    definition: An abrupt loss of strength that makes loose, saturated material flow like a fluid.
    translations:
      es:
        definition: Una pérdida brusca de resistencia que hace fluir un material suelto y saturado.
      pt:
        definition: Uma perda brusca de resistência que faz um material fofo e saturado escoar como fluido.
    example: Liquefaction can occur without an earthquake and with virtually no warning.
    safetyCritical: true
    equivalents:
      es:
        - licuefacción
        - licuación
      pt:
        - liquefação
  - id: vocab-tailings-dams.overtopping
    term: overtopping
    definition: The uncontrolled flow of water across a dam's crest, which can rapidly erode it.
    translations:
      es:
        definition: El paso descontrolado del agua sobre el coronamiento, que puede erosionarlo con rapidez.
      pt:
        definition: A passagem descontrolada de água sobre a crista, que pode erodi-la rapidamente.
    example: Had the standby pumps failed, overtopping would have been inevitable.
    safetyCritical: true
    equivalents:
      es:
        - rebalse
        - desbordamiento
      pt:
        - galgamento
  - id: vocab-tailings-dams.piezometer
    term: piezometer
    definition: An instrument buried in soil or rock to measure the water pressure at that point.
    translations:
      es:
        definition: Un instrumento instalado en el suelo o la roca para medir la presión del agua en ese punto.
      pt:
        definition: Um instrumento instalado no solo ou na rocha para medir a pressão da água naquele ponto.
    example: Do not dismiss a rising piezometer as faulty until it has been independently checked.
    safetyCritical: true
    equivalents:
      es:
        - piezómetro
      pt:
        - piezômetro
  - id: vocab-tailings-dams.phreatic-surface
    term: phreatic surface
    definition: The level within a dam below which the material is fully saturated.
    translations:
      es:
        definition: El nivel dentro de una presa bajo el cual el material está totalmente saturado.
      pt:
        definition: O nível dentro de uma barragem abaixo do qual o material está totalmente saturado.
    example: The drains are meant to keep the phreatic surface well back from the outer slope.
    safetyCritical: true
    equivalents:
      es:
        - nivel freático
        - línea freática
      pt:
        - linha freática
        - superfície freática
  - id: vocab-tailings-dams.spillway
    term: spillway
    definition: A channel built to discharge flood water safely before it can reach the crest.
    translations:
      es:
        definition: Un canal construido para evacuar las crecidas antes de que alcancen el coronamiento.
      pt:
        definition: Um canal construído para escoar as cheias antes que alcancem a crista.
    example: The spillway must be cleared of debris ahead of the wet season.
    safetyCritical: true
    equivalents:
      es:
        - vertedero
        - aliviadero
        - vertedor
      pt:
        - vertedouro
        - extravasor
  - id: vocab-tailings-dams.spigot
    term: spigot
    definition: One of a series of outlets along a pipeline from which residue is deposited.
    translations:
      es:
        definition: Cada una de las salidas de una tubería por las que se deposita el residuo.
      pt:
        definition: Cada uma das saídas de uma tubulação pelas quais o resíduo é lançado.
    example: We open each spigot in rotation so that thin layers have time to dry.
    safetyCritical: false
    equivalents:
      es:
        - punto de descarga
        - spigot
      pt:
        - espigote
  - id: vocab-tailings-dams.decant-pond
    term: decant pond
    definition: The pool of clarified water that gathers above settled solids and is returned to the plant.
    translations:
      es:
        definition: La laguna de agua clarificada que se forma sobre los sólidos sedimentados y se devuelve a la planta.
      pt:
        definition: O lago de água clarificada que se forma sobre os sólidos sedimentados e retorna à usina.
    example: The decant pond has crept closer to the wall than the design allows.
    safetyCritical: false
    equivalents:
      es:
        - laguna de aguas claras
        - espejo de agua
      pt:
        - lago de decantação
        - espelho d'água
    regionalVariants:
      - region: US
        term: reclaim pond
      - region: CA
        term: reclaim pond
  - id: vocab-tailings-dams.upstream-raise
    term: upstream raise
    definition: An increase in a dam's height that is founded partly on previously deposited residue.
    translations:
      es:
        definition: Un aumento de altura de la presa que se apoya en parte sobre residuos ya depositados.
      pt:
        definition: Um aumento de altura da barragem apoiado em parte sobre resíduos já depositados.
    example: The review board ruled out an upstream raise on seismic grounds.
    safetyCritical: true
    equivalents:
      es:
        - crecimiento aguas arriba
        - recrecimiento aguas arriba
      pt:
        - alteamento a montante
    regionalVariants:
      - region: AU
        term: upstream lift
  - id: vocab-tailings-dams.thickener
    term: thickener
    definition: A wide circular tank in which solids settle so that water can be reclaimed.
    translations:
      es:
        definition: Un tanque circular ancho donde sedimentan los sólidos para recuperar el agua.
      pt:
        definition: Um tanque circular largo onde os sólidos sedimentam para que a água seja recuperada.
    example: Rake torque in the thickener has been edging up all shift.
    safetyCritical: false
    equivalents:
      es:
        - espesador
      pt:
        - espessador
  - id: vocab-tailings-dams.inundation-zone
    term: inundation zone
    definition: The downstream area that modelling shows would be flooded if a dam failed.
    translations:
      es:
        definition: El área aguas abajo que, según los modelos, quedaría cubierta si la presa fallara.
      pt:
        definition: A área a jusante que, segundo os modelos, seria atingida se a barragem rompesse.
    example: The canteen was relocated because it lay within the inundation zone.
    safetyCritical: true
    equivalents:
      es:
        - zona de inundación
      pt:
        - mancha de inundação
