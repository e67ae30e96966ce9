id: vocab-shift-handover
process: shift_handover
settings:
  - open_pit
  - underground
  - plant
level: A2
title: Shift handover
translations:
  es:
    title: Cambio de turno
  pt:
    title: Passagem de turno
items:
  - id: vocab-shift-handover.handover
    term: handover
    definition: The talk in which one crew tells the next about the work and its dangers.
    translations:
      es:
        definition: La conversación en que una cuadrilla informa a la siguiente sobre el trabajo y sus peligros.
      pt:
        definition: A conversa em que uma equipe informa a seguinte sobre o trabalho e os perigos.
    example: We do the handover face to face.
    safetyCritical: true
    equivalents:
      es:
        - entrega de turno
        - cambio de guardia
        - relevo
      pt:
        - passagem de turno
        - troca de turno
    regionalVariants:
      - region: US
        term: shift change
  - id: vocab-shift-handover.logbook
    term: logbook
    definition: The place where you write what happened during your shift.
    translations:
      es:
        definition: Donde escribes lo que pasó durante tu turno.
      pt:
        definition: Onde você escreve o que aconteceu durante o seu turno.
    example: I wrote the time of the alarm in the logbook.
    safetyCritical: false
    equivalents:
      es:
        - libro de novedades
        - bitácora
        - cuaderno de guardia
      pt:
        - livro de turno
        - livro de ocorrências
  - id: vocab-shift-handover.incoming
    term: incoming
    definition: Arriving to start work.
    translations:
      es:
        definition: Que llega para empezar a trabajar.
      pt:
        definition: Que chega para começar a trabalhar.
    example: Tell the incoming crew about the broken step.
    safetyCritical: false
    equivalents:
      es:
        - entrante
      pt:
        - que entra
        - que assume o turno
    regionalVariants:
      - region: US
        term: oncoming
  - id: vocab-shift-handover.outgoing
    term: outgoing
    definition: Finishing work and leaving.
    translations:
      es:
        definition: Que termina de trabajar y se va.
      pt:
        definition: Que termina o trabalho e vai embora.
    example: The outgoing operator showed me the oil leak.
    safetyCritical: false
    equivalents:
      es:
        - saliente
      pt:
        - que sai
        - que entrega o turno
    regionalVariants:
      - region: US
        term: off-going
  - id: vocab-shift-handover.toolbox-talk
    term: toolbox talk
    definition: A short safety meeting before work starts.
    translations:
      es:
        definition: Una reunión corta de seguridad antes de empezar a trabajar.
      pt:
        definition: Uma reunião curta de segurança antes de começar o trabalho.
    example: Today's toolbox talk was about hand injuries.
    safetyCritical: false
    equivalents:
      es:
        - charla de cinco minutos
        - plática de seguridad
      pt:
        - DDS
        - diálogo diário de segurança
    regionalVariants:
      - region: US
        term: tailgate meeting
      - region: AU
        term: pre-start meeting
  - id: vocab-shift-handover.pre-start-check
    term: pre-start check
    definition: A careful look at a machine for problems before you use it.
    translations:
      es:
        definition: Una revisión de la máquina para buscar problemas antes de usarla.
      pt:
        definition: Uma verificação da máquina em busca de problemas antes de usá-la.
    example: I found a flat tyre in my pre-start check.
    safetyCritical: true
    equivalents:
      es:
        - inspección de preuso
        - checklist preoperacional
      pt:
        - checklist de pré-uso
        - inspeção pré-operacional
    regionalVariants:
      - region: US
        term: pre-op inspection
      - region: CA
        term: circle check
  - id: vocab-shift-handover.hazard
    term: hazard
    definition: Anything that can hurt people.
    translations:
      es:
        definition: Cualquier cosa que puede dañar a las personas.
      pt:
        definition: Qualquer coisa que pode ferir as pessoas.
    example: 'There is a new hazard: an open hole near pump 3.'
    safetyCritical: true
    equivalents:
      es:
        - peligro
      pt:
        - perigo
  - id: vocab-shift-handover.fault
    term: fault
    definition: Something that is wrong with a machine.
    translations:
      es:
        definition: Algo que anda mal en una máquina.
      pt:
        definition: Algo que está errado em uma máquina.
    example: Drill 4 has an electrical fault.
    safetyCritical: false
    equivalents:
      es:
        - falla
        - desperfecto
      pt:
        - falha
        - defeito
  - id: vocab-shift-handover.breakdown
    term: breakdown
    definition: A time when a machine stops because it is broken.
    translations:
      es:
        definition: Cuando una máquina se detiene porque se dañó.
      pt:
        definition: Quando uma máquina para porque estragou.
    example: We lost two hours because of a breakdown.
    safetyCritical: false
    equivalents:
      es:
        - avería
        - pana
        - descompostura
      pt:
        - quebra
        - pane
  - id: vocab-shift-handover.out-of-service
    term: out of service
    definition: Not to be used until someone repairs it.
    translations:
      es:
        definition: Que no se debe usar hasta que lo reparen.
      pt:
        definition: Que não deve ser usado até ser consertado.
    example: Truck 17 is out of service because its brakes are bad.
    safetyCritical: true
    equivalents:
      es:
        - fuera de servicio
        - inoperativo
      pt:
        - fora de operação
        - interditado
    regionalVariants:
      - region: US
        term: down
  - id: vocab-shift-handover.running
    term: running
    definition: Turned on and working now.
    translations:
      es:
        definition: Encendido y trabajando en este momento.
      pt:
        definition: Ligado e trabalhando neste momento.
    example: Both mills are running well.
    safetyCritical: false
    equivalents:
      es:
        - operando
        - en marcha
        - en servicio
      pt:
        - rodando
        - operando
  - id: vocab-shift-handover.pending
    term: pending
    definition: Not done yet; still waiting.
    translations:
      es:
        definition: Que aún no se ha hecho; sigue en espera.
      pt:
        definition: Que ainda não foi feito; continua à espera.
    example: 'One job is pending: the filter change.'
    safetyCritical: false
    equivalents:
      es:
        - pendiente
      pt:
        - pendente
  - id: vocab-shift-handover.delay
    term: delay
    definition: Time that you lose when you have to wait.
    translations:
      es:
        definition: El tiempo que pierdes cuando tienes que esperar.
      pt:
        definition: O tempo que você perde quando precisa esperar.
    example: The rain caused a delay of forty minutes.
    safetyCritical: false
    equivalents:
      es:
        - demora
        - atraso
      pt:
        - atraso
  - id: vocab-shift-handover.target
    term: target
    definition: The amount of work that the crew plans to do.
    translations:
      es:
        definition: La cantidad de trabajo que la cuadrilla planea hacer.
      pt:
        definition: A quantidade de trabalho que a equipe planeja fazer.
    example: Our target was sixty loads, and we did fifty-two.
    safetyCritical: false
    equivalents:
      es:
        - meta
      pt:
        - meta
  - id: vocab-shift-handover.currently
    term: currently
    definition: 'Now, at this time. "Actually" is different: it means "really".'
    translations:
      es:
        definition: 'Ahora, en este momento. "Actually" es distinto: significa "en realidad".'
      pt:
        definition: 'Agora, neste momento. "Actually" é diferente: significa "na verdade".'
    example: Two fitters are currently inside the mill.
    safetyCritical: false
    equivalents:
      es:
        - actualmente
        - en este momento
      pt:
        - atualmente
        - no momento
