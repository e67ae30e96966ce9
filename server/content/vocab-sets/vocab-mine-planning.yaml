id: vocab-mine-planning
process: mine_planning
settings:
  - open_pit
  - underground
level: C1
title: Mine planning
translations:
  es:
    title: Planificación minera
  pt:
    title: Planejamento de lavra
items:
  - id: vocab-mine-planning.orebody
    term: orebody
    definition: A continuous mass of mineralised rock that is large and rich enough to be worth extracting.
    translations:
      es:
        definition: Una masa continua de roca mineralizada, de tamaño y riqueza suficientes para explotarla.
      pt:
        definition: Uma massa contínua de rocha mineralizada, grande e rica o bastante para ser lavrada.
    example: The orebody narrows at depth, which calls the bulk mining method into question.
    safetyCritical: false
    equivalents:
      es:
        - cuerpo mineralizado
        - yacimiento
      pt:
        - corpo de minério
        - jazida
    regionalVariants:
      - region: ZA
        term: reef
  - id: vocab-mine-planning.cut-off-grade
    term: cut-off grade
    definition: The lowest metal content at which material is worth processing rather than discarding.
    translations:
      es:
        definition: El contenido mínimo de metal con el que conviene procesar el material en vez de descartarlo.
      pt:
        definition: O conteúdo mínimo de metal com o qual compensa processar o material em vez de descartá-lo.
    example: Raising the cut-off grade boosts early cash flow at the expense of mine life.
    safetyCritical: false
    equivalents:
      es:
        - ley de corte
      pt:
        - teor de corte
    regionalVariants:
      - region: ZA
        term: pay limit
  - id: vocab-mine-planning.ore-reserve
    term: ore reserve
    definition: The part of a well-defined mineral resource that studies show can be mined at a profit.
    translations:
      es:
        definition: La parte de un recurso bien definido que, según los estudios, puede explotarse con ganancia.
      pt:
        definition: A parte de um recurso bem definido que, segundo os estudos, pode ser lavrada com lucro.
    example: Inferred material cannot be counted towards the ore reserve.
    safetyCritical: false
    equivalents:
      es:
        - reserva minera
        - reserva de mineral
      pt:
        - reserva mineral
        - reserva lavrável
    regionalVariants:
      - region: CA
        term: mineral reserve
      - region: US
        term: mineral reserve
  - id: vocab-mine-planning.strip-ratio
    term: strip ratio
    definition: The amount of waste that must be moved for each unit of ore in a surface mine.
    translations:
      es:
        definition: La cantidad de estéril que debe moverse por cada unidad de mineral a cielo abierto.
      pt:
        definition: A quantidade de estéril que precisa ser movida por unidade de minério a céu aberto.
    example: Beyond that depth, the strip ratio tips the balance in favour of going underground.
    safetyCritical: false
    equivalents:
      es:
        - razón estéril-mineral
        - relación de desbroce
        - relación de descapote
      pt:
        - relação estéril-minério
        - REM
  - id: vocab-mine-planning.overburden
    term: overburden
    definition: The soil and barren rock that cover a deposit and must be removed to expose it.
    translations:
      es:
        definition: El suelo y la roca estéril que cubren un yacimiento y deben retirarse para exponerlo.
      pt:
        definition: O solo e a rocha estéril que cobrem uma jazida e precisam ser removidos para expô-la.
    example: Deferring the removal of overburden merely shifts the cost into next year.
    safetyCritical: false
    equivalents:
      es:
        - sobrecarga
        - encape
        - cubierta estéril
      pt:
        - capeamento
  - id: vocab-mine-planning.pushback
    term: pushback
    definition: A phase of mining that widens a pit so that it can be deepened.
    translations:
      es:
        definition: Una etapa de explotación que ensancha el rajo para poder profundizarlo.
      pt:
        definition: Uma etapa de lavra que alarga a cava para que ela possa ser aprofundada.
    example: The eastern pushback will not expose ore for another eighteen months.
    safetyCritical: false
    equivalents:
      es:
        - fase
        - expansión
      pt:
        - fase de lavra
        - avanço de cava
    regionalVariants:
      - region: AU
        term: cutback
  - id: vocab-mine-planning.dilution
    term: dilution
    definition: The unavoidable mixing of waste with ore, which lowers the grade delivered to the plant.
    translations:
      es:
        definition: La mezcla inevitable de estéril con mineral, que baja la ley entregada a la planta.
      pt:
        definition: A mistura inevitável de estéril com minério, que reduz o teor entregue à usina.
    example: Much of the dilution stems from inaccurate drilling.
    safetyCritical: false
    equivalents:
      es:
        - dilución
      pt:
        - diluição
  - id: vocab-mine-planning.overbreak
    term: overbreak
    definition: Rock that a blast removes beyond the designed outline of an excavation.
    translations:
      es:
        definition: La roca que una voladura arranca más allá del contorno de diseño de una excavación.
      pt:
        definition: A rocha que uma detonação arranca além do contorno projetado de uma escavação.
    example: Lighter perimeter charges have all but eliminated overbreak.
    safetyCritical: false
    equivalents:
      es:
        - sobreexcavación
        - sobrerrotura
      pt:
        - sobre-escavação
        - overbreak
  - id: vocab-mine-planning.crown-pillar
    term: crown pillar
    definition: The rock left in place between the top of underground workings and the surface or pit floor.
    translations:
      es:
        definition: La roca que se deja entre la parte superior de las labores subterráneas y la superficie o el fondo del rajo.
      pt:
        definition: A rocha deixada entre o topo das escavações subterrâneas e a superfície ou o fundo da cava.
    example: However rich it may be, the crown pillar is all that separates us from the flooded pit.
    safetyCritical: true
    equivalents:
      es:
        - pilar corona
        - puente
      pt:
        - pilar de coroa
        - crown pillar
  - id: vocab-mine-planning.backfill
    term: backfill
    definition: Waste rock or cemented residue placed in mined-out voids to stabilise the surrounding ground.
    translations:
      es:
        definition: Estéril o residuo cementado que se coloca en los vacíos explotados para estabilizar el terreno.
      pt:
        definition: Estéril ou resíduo cimentado colocado nos vazios lavrados para estabilizar o maciço.
    example: The adjacent stope cannot be fired until the backfill has cured.
    safetyCritical: false
    equivalents:
      es:
        - relleno
      pt:
        - enchimento
        - backfill
  - id: vocab-mine-planning.subsidence
    term: subsidence
    definition: The sinking of the land surface as the ground settles into excavations beneath it.
    translations:
      es:
        definition: El hundimiento de la superficie cuando el terreno cede hacia las excavaciones que hay debajo.
      pt:
        definition: O afundamento da superfície quando o terreno cede para as escavações abaixo dele.
    example: The access road was rerouted in anticipation of subsidence above the cave.
    safetyCritical: true
    equivalents:
      es:
        - subsidencia
        - hundimiento
      pt:
        - subsidência
  - id: vocab-mine-planning.reconciliation
    term: reconciliation
    definition: The comparison of predicted tonnes and grade with what was actually mined and processed.
    translations:
      es:
        definition: La comparación del tonelaje y la ley previstos con lo realmente extraído y procesado.
      pt:
        definition: A comparação da massa e do teor previstos com o que foi de fato lavrado e processado.
    example: The quarterly reconciliation suggests that the model overstates the grade.
    safetyCritical: false
    equivalents:
      es:
        - conciliación
        - reconciliación
      pt:
        - reconciliação
  - id: vocab-mine-planning.bottleneck
    term: bottleneck
    definition: The stage whose limited capacity restricts the output of the entire operation.
    translations:
      es:
        definition: La etapa cuya capacidad limitada restringe la producción de toda la operación.
      pt:
        definition: A etapa cuja capacidade limitada restringe a produção de toda a operação.
    example: Extra trucks are pointless as long as the shaft remains the bottleneck.
    safetyCritical: false
    equivalents:
      es:
        - cuello de botella
      pt:
        - gargalo
  - id: vocab-mine-planning.ramp-up
    term: ramp-up
    definition: The period in which output is progressively increased to design capacity.
    translations:
      es:
        definition: El periodo en que la producción aumenta gradualmente hasta la capacidad de diseño.
      pt:
        definition: O período em que a produção aumenta gradualmente até a capacidade de projeto.
    example: The budget rests on a rather optimistic six-month ramp-up.
    safetyCritical: false
    equivalents:
      es:
        - ramp-up
        - aumento gradual de producción
      pt:
        - ramp-up
        - rampa de produção
  - id: vocab-mine-planning.rehabilitation
    term: rehabilitation
    definition: The work of returning disturbed land to a safe, stable and usable state.
    translations:
      es:
        definition: El trabajo de devolver el terreno intervenido a un estado seguro, estable y utilizable.
      pt:
        definition: O trabalho de devolver a área degradada a um estado seguro, estável e utilizável.
    example: Progressive rehabilitation of the dumps reduces our liability at closure.
    safetyCritical: false
    equivalents:
      es:
        - rehabilitación
        - remediación
      pt:
        - recuperação de áreas degradadas
        - reabilitação
    regionalVariants:
      - region: US
        term: reclamation
      - region: CA
        term: reclamation
