id: vocab-leaching
process: leaching
settings:
  - plant
level: B2
title: Leaching
translations:
  es:
    title: Lixiviación
  pt:
    title: Lixiviação
items:
  - id: vocab-leaching.heap-leach
    term: heap leach
    definition: A process in which liquid trickles through a pile of crushed ore and dissolves the metal.
    translations:
      es:
        definition: Un proceso en que un líquido escurre por una pila de mineral chancado y disuelve el metal.
      pt:
        definition: Um processo em que um líquido escorre por uma pilha de minério britado e dissolve o metal.
    example: Low-grade oxide ore goes to the heap leach instead of the mill.
    safetyCritical: false
    equivalents:
      es:
        - lixiviación en pilas
      pt:
        - lixiviação em pilhas
  - id: vocab-leaching.leach-pad
    term: leach pad
    definition: The sloping, plastic-lined base on which ore is stacked for irrigation.
    translations:
      es:
        definition: La base inclinada e impermeabilizada donde se apila el mineral para regarlo.
      pt:
        definition: A base inclinada e impermeabilizada onde o minério é empilhado para irrigação.
    example: Solution is ponding on the west side of the leach pad.
    safetyCritical: false
    equivalents:
      es:
        - cancha de lixiviación
        - pad
        - patio de lixiviación
      pt:
        - pátio de lixiviação
  - id: vocab-leaching.cyanide
    term: cyanide
    definition: A highly poisonous salt used to dissolve gold, which must never come into contact with acid.
    translations:
      es:
        definition: Una sal muy venenosa usada para disolver oro, que nunca debe tener contacto con ácido.
      pt:
        definition: Um sal muito venenoso usado para dissolver ouro, que nunca deve ter contato com ácido.
    example: Confirm the pH before any cyanide is added to the tank.
    safetyCritical: true
    equivalents:
      es:
        - cianuro
      pt:
        - cianeto
  - id: vocab-leaching.hydrogen-cyanide
    term: hydrogen cyanide
    definition: 'HCN: a lethal gas released when the pH of gold leach solution falls. Not everyone can smell it.'
    translations:
      es:
        definition: 'HCN: un gas letal que se libera al bajar el pH de la solución de oro. No todos pueden olerlo.'
      pt:
        definition: 'HCN: um gás letal liberado quando cai o pH da solução de ouro. Nem todos sentem o cheiro.'
    example: If the hydrogen cyanide alarm sounds, leave the tanks and move upwind.
    safetyCritical: true
    equivalents:
      es:
        - gas cianhídrico
        - ácido cianhídrico
      pt:
        - gás cianídrico
        - ácido cianídrico
  - id: vocab-leaching.sulphuric-acid
    term: sulphuric acid
    definition: A highly corrosive liquid used to dissolve copper, which heats violently when water is added to it.
    translations:
      es:
        definition: Un líquido muy corrosivo usado para disolver cobre, que se calienta violentamente si se le agrega agua.
      pt:
        definition: Um líquido muito corrosivo usado para dissolver cobre, que aquece violentamente se receber água.
    example: Test the safety shower before unloading sulphuric acid.
    safetyCritical: true
    equivalents:
      es:
        - ácido sulfúrico
      pt:
        - ácido sulfúrico
    regionalVariants:
      - region: US
        term: sulfuric acid
  - id: vocab-leaching.caustic-soda
    term: caustic soda
    definition: A strong alkali, sodium hydroxide, whose deep burns may not hurt at first.
    translations:
      es:
        definition: Un álcali fuerte, hidróxido de sodio, cuyas quemaduras profundas pueden no doler al principio.
      pt:
        definition: Um álcali forte, hidróxido de sódio, cujas queimaduras profundas podem não doer no início.
    example: Caustic soda splashed on his arm, and he is rinsing it under the shower.
    safetyCritical: true
    equivalents:
      es:
        - soda cáustica
        - sosa cáustica
      pt:
        - soda cáustica
  - id: vocab-leaching.pregnant-solution
    term: pregnant solution
    definition: The liquid that has passed through the ore and now carries the dissolved metal.
    translations:
      es:
        definition: El líquido que ya pasó por el mineral y lleva el metal disuelto.
      pt:
        definition: O líquido que já passou pelo minério e carrega o metal dissolvido.
    example: The pregnant solution drains by gravity to the lower pond.
    safetyCritical: false
    equivalents:
      es:
        - solución rica
        - PLS
      pt:
        - solução rica
        - licor rico
    regionalVariants:
      - region: AU
        term: pregnant liquor
  - id: vocab-leaching.barren-solution
    term: barren solution
    definition: The liquid left after the gold has been removed, which still contains process chemicals.
    translations:
      es:
        definition: El líquido que queda tras extraer el oro y que aún contiene químicos del proceso.
      pt:
        definition: O líquido que resta após a retirada do ouro e que ainda contém produtos do processo.
    example: Barren solution looks like water, but it is still poisonous.
    safetyCritical: true
    equivalents:
      es:
        - solución pobre
        - solución barren
        - solución estéril
      pt:
        - solução pobre
        - solução estéril
  - id: vocab-leaching.dripper
    term: dripper
    definition: A small outlet in an irrigation line that releases liquid slowly onto the ore.
    translations:
      es:
        definition: Una salida pequeña de la línea de riego que suelta el líquido lentamente sobre el mineral.
      pt:
        definition: Uma saída pequena da linha de irrigação que solta o líquido devagar sobre o minério.
    example: A dry patch usually means that a dripper is blocked.
    safetyCritical: false
    equivalents:
      es:
        - gotero
      pt:
        - gotejador
    regionalVariants:
      - region: US
        term: emitter
  - id: vocab-leaching.activated-carbon
    term: activated carbon
    definition: Porous black granules that capture dissolved gold on their surface.
    translations:
      es:
        definition: Gránulos negros y porosos que capturan en su superficie el oro disuelto.
      pt:
        definition: Grânulos pretos e porosos que capturam na superfície o ouro dissolvido.
    example: A torn screen let activated carbon escape to the tailings.
    safetyCritical: false
    equivalents:
      es:
        - carbón activado
      pt:
        - carvão ativado
  - id: vocab-leaching.elution
    term: elution
    definition: Washing gold off loaded carbon with a hot chemical solution.
    translations:
      es:
        definition: El lavado del oro del carbón cargado con una solución química caliente.
      pt:
        definition: A remoção do ouro do carvão carregado com uma solução química quente.
    example: The column stays hot and under pressure throughout elution.
    safetyCritical: false
    equivalents:
      es:
        - elución
        - desorción
        - despojo
      pt:
        - eluição
        - dessorção
    regionalVariants:
      - region: US
        term: stripping
  - id: vocab-leaching.solvent-extraction
    term: solvent extraction
    definition: Transferring dissolved copper into a combustible oily liquid in order to purify it.
    translations:
      es:
        definition: El traspaso del cobre disuelto a un líquido oleoso y combustible para purificarlo.
      pt:
        definition: A transferência do cobre dissolvido para um líquido oleoso e combustível, a fim de purificá-lo.
    example: Static electricity is a serious fire risk in solvent extraction.
    safetyCritical: true
    equivalents:
      es:
        - extracción por solventes
        - SX
      pt:
        - extração por solvente
  - id: vocab-leaching.electrowinning
    term: electrowinning
    definition: Passing a current through a solution so that its metal is deposited on plates.
    translations:
      es:
        definition: El paso de corriente por una solución para que su metal se deposite en placas.
      pt:
        definition: A passagem de corrente por uma solução para que o metal se deposite em placas.
    example: Electrowinning produces a new batch of cathodes every week.
    safetyCritical: false
    equivalents:
      es:
        - electroobtención
        - electrodeposición
      pt:
        - eletrólise
        - eletro-obtenção
  - id: vocab-leaching.acid-mist
    term: acid mist
    definition: Fine corrosive droplets in the air above the cells, which harm the lungs and teeth.
    translations:
      es:
        definition: Gotas finas y corrosivas en el aire sobre las celdas, que dañan pulmones y dientes.
      pt:
        definition: Gotículas corrosivas no ar sobre as células, que prejudicam pulmões e dentes.
    example: The acid mist has got worse since the extraction fan tripped.
    safetyCritical: true
    equivalents:
      es:
        - neblina ácida
      pt:
        - névoa ácida
  - id: vocab-leaching.bund
    term: bund
    definition: A sealed wall around tanks that holds their contents if they leak.
    translations:
      es:
        definition: Un muro sellado alrededor de los tanques que retiene su contenido si hay una fuga.
      pt:
        definition: Um muro vedado em volta dos tanques que retém o conteúdo em caso de vazamento.
    example: The spill was fully contained inside the bund.
    safetyCritical: true
    equivalents:
      es:
        - pretil de contención
        - dique de contención
      pt:
        - bacia de contenção
        - dique de contenção
    regionalVariants:
      - region: US
        term: secondary containment
      - region: CA
        term: containment berm
