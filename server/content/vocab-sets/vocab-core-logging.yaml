id: vocab-core-logging
process: core_logging
settings:
  - open_pit
  - underground
level: B2
title: Core logging
translations:
  es:
    title: Logueo de testigos
  pt:
    title: Descrição de testemunhos
items:
  - id: vocab-core-logging.drill-core
    term: drill core
    definition: A cylinder of rock cut by a hollow diamond bit and brought up for study.
    translations:
      es:
        definition: Un cilindro de roca cortado con una corona diamantada y extraído para su estudio.
      pt:
        definition: Um cilindro de rocha cortado por uma coroa diamantada e extraído para estudo.
    example: Wet the drill core so that the textures show in the photograph.
    safetyCritical: false
    equivalents:
      es:
        - testigo
        - núcleo
      pt:
        - testemunho de sondagem
  - id: vocab-core-logging.core-tray
    term: core tray
    definition: A container with long channels that keeps the rock pieces in order of depth.
    translations:
      es:
        definition: Un recipiente con canales largos que mantiene los trozos en orden de profundidad.
      pt:
        definition: Um recipiente com canaletas que mantém os pedaços em ordem de profundidade.
    example: A full core tray is heavy enough to need two people.
    safetyCritical: false
    equivalents:
      es:
        - bandeja portatestigos
        - caja de testigos
      pt:
        - caixa de testemunhos
    regionalVariants:
      - region: US
        term: core box
      - region: CA
        term: core box
  - id: vocab-core-logging.run
    term: run
    definition: The length that is drilled before the inner tube is pulled up and emptied.
    translations:
      es:
        definition: El tramo que se perfora antes de sacar y vaciar el tubo interior.
      pt:
        definition: O trecho perfurado antes de retirar e esvaziar o tubo interno.
    example: The driller puts a depth block at the end of each run.
    safetyCritical: false
    equivalents:
      es:
        - corrida
        - carrera
      pt:
        - manobra
        - avanço
  - id: vocab-core-logging.core-recovery
    term: core recovery
    definition: The length of rock brought up, as a percentage of the length drilled.
    translations:
      es:
        definition: El largo de roca extraída, como porcentaje del largo perforado.
      pt:
        definition: O comprimento de rocha obtido, como porcentagem do comprimento perfurado.
    example: We got 2.7 metres out of 3, so core recovery is 90 per cent.
    safetyCritical: false
    equivalents:
      es:
        - recuperación de testigo
      pt:
        - recuperação de testemunho
  - id: vocab-core-logging.rqd
    term: RQD
    definition: The percentage of a run made up of sound pieces at least 100 mm long.
    translations:
      es:
        definition: El porcentaje de una corrida formado por trozos sanos de al menos 100 mm.
      pt:
        definition: A porcentagem de uma manobra formada por pedaços sãos de pelo menos 100 mm.
    example: An RQD of 40 puts this interval in the poor category.
    safetyCritical: false
    equivalents:
      es:
        - RQD
        - índice de calidad de roca
      pt:
        - RQD
        - índice de qualidade da rocha
  - id: vocab-core-logging.joint
    term: joint
    definition: A natural crack in rock along which there has been no visible movement.
    translations:
      es:
        definition: Una grieta natural en la roca sin desplazamiento visible.
      pt:
        definition: Uma fratura natural na rocha sem deslocamento visível.
    example: This joint is smooth and coated with clay.
    safetyCritical: false
    equivalents:
      es:
        - diaclasa
        - junta
      pt:
        - junta
        - diáclase
  - id: vocab-core-logging.mechanical-break
    term: mechanical break
    definition: A fresh fracture caused by drilling or handling rather than by nature.
    translations:
      es:
        definition: Una fractura fresca causada por la perforación o el manejo, no por la naturaleza.
      pt:
        definition: Uma fratura recente causada pela perfuração ou pelo manuseio, não pela natureza.
    example: Mark each mechanical break so that it is not counted as a joint.
    safetyCritical: false
    equivalents:
      es:
        - fractura mecánica
        - fractura inducida
      pt:
        - quebra mecânica
  - id: vocab-core-logging.fault-gouge
    term: fault gouge
    definition: Soft, clay-like material made when two rock masses grind past each other.
    translations:
      es:
        definition: Material blando y arcilloso que se forma cuando dos masas de roca se rozan al moverse.
      pt:
        definition: Material mole e argiloso formado pelo atrito entre duas massas de rocha.
    example: Most of the fault gouge was washed away during drilling.
    safetyCritical: false
    equivalents:
      es:
        - salbanda
        - panizo
        - jaboncillo
      pt:
        - farinha de falha
        - gouge
    regionalVariants:
      - region: AU
        term: pug
  - id: vocab-core-logging.vein
    term: vein
    definition: A sheet of minerals, often quartz, that has filled a crack in older rock.
    translations:
      es:
        definition: Un cuerpo tabular de minerales, a menudo cuarzo, que rellenó una grieta en roca más antigua.
      pt:
        definition: Um corpo tabular de minerais, muitas vezes quartzo, que preencheu uma fenda em rocha mais antiga.
    example: The hole cut a narrow vein with visible gold at 212 metres.
    safetyCritical: false
    equivalents:
      es:
        - veta
        - vetilla
      pt:
        - veio
        - filão
    regionalVariants:
      - region: AU
        term: reef
  - id: vocab-core-logging.lithology
    term: lithology
    definition: The type of a rock, described by its colour, grain size and minerals.
    translations:
      es:
        definition: El tipo de roca, descrito por su color, tamaño de grano y minerales.
      pt:
        definition: O tipo de rocha, descrito pela cor, granulação e minerais.
    example: Start a new interval wherever the lithology changes.
    safetyCritical: false
    equivalents:
      es:
        - litología
      pt:
        - litologia
  - id: vocab-core-logging.alteration
    term: alteration
    definition: A change in a rock's minerals caused by hot fluids passing through it.
    translations:
      es:
        definition: Un cambio en los minerales de una roca causado por el paso de fluidos calientes.
      pt:
        definition: Uma mudança nos minerais de uma rocha causada pela passagem de fluidos quentes.
    example: The alteration becomes stronger towards the contact.
    safetyCritical: false
    equivalents:
      es:
        - alteración
      pt:
        - alteração hidrotermal
  - id: vocab-core-logging.weathering
    term: weathering
    definition: The gradual breakdown of rock near the surface by water and air.
    translations:
      es:
        definition: La descomposición gradual de la roca cerca de la superficie por el agua y el aire.
      pt:
        definition: A decomposição gradual da rocha perto da superfície pela água e pelo ar.
    example: Weathering has turned the first thirty metres soft and brown.
    safetyCritical: false
    equivalents:
      es:
        - meteorización
        - intemperismo
      pt:
        - intemperismo
  - id: vocab-core-logging.assay
    term: assay
    definition: A laboratory measurement of how much metal a sample contains.
    translations:
      es:
        definition: Una medición de laboratorio de cuánto metal contiene una muestra.
      pt:
        definition: Uma medição de laboratório de quanto metal uma amostra contém.
    example: Half of the core is sent for assay and half is kept.
    safetyCritical: false
    equivalents:
      es:
        - análisis químico
        - ensaye
      pt:
        - análise química
        - análise de teor
  - id: vocab-core-logging.core-saw
    term: core saw
    definition: A machine with a water-cooled diamond blade that cuts rock samples lengthwise.
    translations:
      es:
        definition: Una máquina con disco diamantado enfriado con agua que corta las muestras a lo largo.
      pt:
        definition: Uma máquina com disco diamantado resfriado a água que corta as amostras no comprimento.
    example: Isolate the core saw before you free a jammed piece.
    safetyCritical: true
    equivalents:
      es:
        - cortadora de testigos
        - petrótomo
      pt:
        - serra de testemunhos
  - id: vocab-core-logging.silica-dust
    term: silica dust
    definition: Quartz particles, too fine to see, that scar the lungs permanently.
    translations:
      es:
        definition: Partículas de cuarzo, demasiado finas para verse, que dañan los pulmones para siempre.
      pt:
        definition: Partículas de quartzo, finas demais para serem vistas, que lesam os pulmões para sempre.
    example: Always cut wet to keep silica dust out of the air.
    safetyCritical: true
    equivalents:
      es:
        - polvo de sílice
      pt:
        - poeira de sílica
