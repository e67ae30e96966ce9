id: vocab-crushing-and-grinding
process: crushing_and_grinding
settings:
  - plant
level: B1
title: Crushing and grinding
translations:
  es:
    title: Chancado y molienda
  pt:
    title: Britagem e moagem
items:
  - id: vocab-crushing-and-grinding.crusher
    term: crusher
    definition: A machine that breaks large rocks by squeezing them between steel surfaces.
    translations:
      es:
        definition: Una máquina que rompe rocas grandes apretándolas entre superficies de acero.
      pt:
        definition: Uma máquina que quebra rochas grandes apertando-as entre superfícies de aço.
    example: Wait for the green light before you tip into the crusher.
    safetyCritical: false
    equivalents:
      es:
        - chancador
        - chancadora
        - quebradora
      pt:
        - britador
  - id: vocab-crushing-and-grinding.hopper
    term: hopper
    definition: A large container, narrow at the bottom, that receives ore and lets it out slowly.
    translations:
      es:
        definition: Un depósito grande, angosto abajo, que recibe el mineral y lo deja salir de a poco.
      pt:
        definition: Um recipiente grande, estreito embaixo, que recebe o minério e o solta aos poucos.
    example: The hopper is nearly empty, so send two more trucks.
    safetyCritical: false
    equivalents:
      es:
        - tolva
      pt:
        - moega
        - tremonha
    regionalVariants:
      - region: AU
        term: bin
  - id: vocab-crushing-and-grinding.feeder
    term: feeder
    definition: A machine that delivers ore to the next machine at a steady rate.
    translations:
      es:
        definition: Una máquina que entrega mineral a la siguiente a un ritmo constante.
      pt:
        definition: Uma máquina que entrega minério à seguinte em ritmo constante.
    example: Slow the feeder down; the belt is overloaded.
    safetyCritical: false
    equivalents:
      es:
        - alimentador
      pt:
        - alimentador
  - id: vocab-crushing-and-grinding.grizzly
    term: grizzly
    definition: A set of heavy steel bars that stops the biggest rocks from passing.
    translations:
      es:
        definition: Un conjunto de barras gruesas de acero que no deja pasar las rocas más grandes.
      pt:
        definition: Um conjunto de barras grossas de aço que não deixa passar as rochas maiores.
    example: The rock breaker is clearing the grizzly.
    safetyCritical: false
    equivalents:
      es:
        - parrilla
      pt:
        - grelha
  - id: vocab-crushing-and-grinding.screen
    term: screen
    definition: A shaking deck with holes that sorts rock by size.
    translations:
      es:
        definition: Una cubierta vibratoria con aberturas que separa la roca por tamaño.
      pt:
        definition: Um deque vibratório com aberturas que separa a rocha por tamanho.
    example: Big stones are getting through a hole in the screen.
    safetyCritical: false
    equivalents:
      es:
        - harnero
        - zaranda
        - criba
      pt:
        - peneira
  - id: vocab-crushing-and-grinding.oversize
    term: oversize
    definition: Pieces that are too large for the next stage.
    translations:
      es:
        definition: Trozos demasiado grandes para la etapa siguiente.
      pt:
        definition: Pedaços grandes demais para a etapa seguinte.
    example: This belt returns the oversize to the crusher.
    safetyCritical: false
    equivalents:
      es:
        - sobretamaño
        - gruesos
      pt:
        - retido
        - oversize
  - id: vocab-crushing-and-grinding.blockage
    term: blockage
    definition: Material that is stuck and stops the flow. It can come free without warning.
    translations:
      es:
        definition: Material trabado que detiene el flujo. Puede soltarse sin aviso.
      pt:
        definition: Material preso que interrompe o fluxo. Pode se soltar sem aviso.
    example: Never stand below a blockage to clear it.
    safetyCritical: true
    equivalents:
      es:
        - atollo
        - atoro
        - atascamiento
      pt:
        - entupimento
        - engaiolamento
    regionalVariants:
      - region: US
        term: plug
  - id: vocab-crushing-and-grinding.stockpile
    term: stockpile
    definition: A large heap of ore that is kept to be used later.
    translations:
      es:
        definition: Un gran montón de mineral que se guarda para usarlo después.
      pt:
        definition: Um grande monte de minério guardado para uso posterior.
    example: Do not walk on the stockpile, because it can collapse into the feeders.
    safetyCritical: false
    equivalents:
      es:
        - acopio
        - cancha de mineral
        - stock
      pt:
        - pilha pulmão
        - pilha de estoque
  - id: vocab-crushing-and-grinding.ball-mill
    term: ball mill
    definition: A turning drum in which steel spheres grind ore to a fine powder.
    translations:
      es:
        definition: Un tambor giratorio donde esferas de acero muelen el mineral hasta dejarlo fino.
      pt:
        definition: Um tambor giratório onde esferas de aço moem o minério até ficar fino.
    example: A bearing on ball mill 2 is running hot.
    safetyCritical: false
    equivalents:
      es:
        - molino de bolas
      pt:
        - moinho de bolas
  - id: vocab-crushing-and-grinding.sag-mill
    term: SAG mill
    definition: A very wide turning drum in which the ore itself does much of the grinding.
    translations:
      es:
        definition: Un tambor giratorio muy ancho donde el propio mineral hace buena parte de la molienda.
      pt:
        definition: Um tambor giratório muito largo onde o próprio minério faz boa parte da moagem.
    example: The SAG mill draws more power when the ore is hard.
    safetyCritical: false
    equivalents:
      es:
        - molino SAG
      pt:
        - moinho SAG
  - id: vocab-crushing-and-grinding.liner
    term: liner
    definition: A heavy plate that protects the inside of a mill or crusher and is replaced when worn.
    translations:
      es:
        definition: Una placa pesada que protege el interior de un molino o chancador y se cambia al gastarse.
      pt:
        definition: Uma placa pesada que protege o interior de um moinho ou britador e é trocada quando gasta.
    example: Never stand under a liner once its bolts are out.
    safetyCritical: true
    equivalents:
      es:
        - revestimiento
        - coraza
        - forro
        - laina
      pt:
        - revestimento
        - placa de revestimento
  - id: vocab-crushing-and-grinding.inching-drive
    term: inching drive
    definition: A small motor that turns a mill very slowly during maintenance.
    translations:
      es:
        definition: Un motor pequeño que gira el molino muy despacio durante el mantenimiento.
      pt:
        definition: Um motor pequeno que gira o moinho bem devagar durante a manutenção.
    example: Have you isolated the inching drive as well as the main motor?
    safetyCritical: true
    equivalents:
      es:
        - sistema de giro lento
        - inching
      pt:
        - giro lento
        - acionamento auxiliar
    regionalVariants:
      - region: UK
        term: barring gear
      - region: ZA
        term: barring gear
  - id: vocab-crushing-and-grinding.slurry
    term: slurry
    definition: A mixture of finely ground ore and water.
    translations:
      es:
        definition: Una mezcla de mineral molido fino y agua.
      pt:
        definition: Uma mistura de minério moído fino e água.
    example: Add water, because the slurry is too thick to pump.
    safetyCritical: false
    equivalents:
      es:
        - pulpa
      pt:
        - polpa
  - id: vocab-crushing-and-grinding.cyclone
    term: cyclone
    definition: A cone that spins wet ore to separate fine particles from coarse ones.
    translations:
      es:
        definition: Un cono que hace girar la pulpa para separar las partículas finas de las gruesas.
      pt:
        definition: Um cone que faz a polpa girar para separar as partículas finas das grossas.
    example: The cyclone sends the coarse sand back to the mill.
    safetyCritical: false
    equivalents:
      es:
        - ciclón
        - hidrociclón
      pt:
        - ciclone
        - hidrociclone
  - id: vocab-crushing-and-grinding.tramp-metal
    term: tramp metal
    definition: Unwanted steel, such as a bucket tooth, in the ore. A crusher can shoot it out.
    translations:
      es:
        definition: Acero no deseado en el mineral, como un diente de balde. El chancador puede dispararlo.
      pt:
        definition: Aço indesejado no minério, como um dente de caçamba. O britador pode arremessá-lo.
    example: The magnet pulled some tramp metal off the belt.
    safetyCritical: true
    equivalents:
      es:
        - inchancable
      pt:
        - material não britável
        - sucata metálica
    regionalVariants:
      - region: US
        term: tramp iron
