id: vocab-reporting-incidents
process: incident_reporting
settings:
  - open_pit
  - underground
  - plant
level: B1
title: Reporting incidents
translations:
  es:
    title: Reporte de incidentes
  pt:
    title: Relato de incidentes
items:
  - id: vocab-reporting-incidents.incident
    term: incident
    definition: Any unplanned event that caused, or could have caused, injury or damage.
    translations:
      es:
        definition: Todo evento no planificado que causó, o pudo causar, lesiones o daños.
      pt:
        definition: Qualquer evento não planejado que causou, ou poderia ter causado, lesão ou dano.
    example: The incident happened at 14:30 near the fuel bay.
    safetyCritical: true
    equivalents:
      es:
        - incidente
      pt:
        - incidente
        - ocorrência
  - id: vocab-reporting-incidents.near-miss
    term: near miss
    definition: An event in which nobody was hurt, but someone easily could have been.
    translations:
      es:
        definition: Un evento en que nadie se lesionó, pero fácilmente pudo pasar.
      pt:
        definition: Um evento em que ninguém se feriu, mas isso poderia facilmente ter acontecido.
    example: It was a near miss, and we still have to report it.
    safetyCritical: true
    equivalents:
      es:
        - cuasi accidente
        - casi accidente
      pt:
        - quase acidente
    regionalVariants:
      - region: US
        term: close call
  - id: vocab-reporting-incidents.unsafe-act
    term: unsafe act
    definition: Something a person does that puts people in danger.
    translations:
      es:
        definition: Algo que hace una persona y que pone a alguien en peligro.
      pt:
        definition: Algo que uma pessoa faz e que coloca alguém em perigo.
    example: Using a phone while driving is an unsafe act.
    safetyCritical: true
    equivalents:
      es:
        - acto inseguro
        - acto subestándar
      pt:
        - ato inseguro
        - desvio comportamental
  - id: vocab-reporting-incidents.unsafe-condition
    term: unsafe condition
    definition: Something wrong with a place or machine that could hurt people.
    translations:
      es:
        definition: Algo que está mal en un lugar o una máquina y puede dañar a las personas.
      pt:
        definition: Algo errado em um local ou uma máquina que pode ferir pessoas.
    example: 'I want to report an unsafe condition: a handrail is missing.'
    safetyCritical: true
    equivalents:
      es:
        - condición insegura
        - condición subestándar
      pt:
        - condição insegura
  - id: vocab-reporting-incidents.witness
    term: witness
    definition: A person who saw what happened.
    translations:
      es:
        definition: Una persona que vio lo que pasó.
      pt:
        definition: Uma pessoa que viu o que aconteceu.
    example: The only witness was the crane driver.
    safetyCritical: false
    equivalents:
      es:
        - testigo
      pt:
        - testemunha
  - id: vocab-reporting-incidents.statement
    term: statement
    definition: Your own account of what you saw and did, written down and signed.
    translations:
      es:
        definition: Tu propio relato de lo que viste e hiciste, escrito y firmado.
      pt:
        definition: O seu próprio relato do que viu e fez, escrito e assinado.
    example: Put only facts in your statement, not guesses.
    safetyCritical: false
    equivalents:
      es:
        - declaración
        - manifestación
      pt:
        - depoimento
        - declaração
  - id: vocab-reporting-incidents.casualty
    term: casualty
    definition: A person who is hurt or killed in an accident. It does not mean "chance".
    translations:
      es:
        definition: Una persona herida o muerta en un accidente. No significa "casualidad".
      pt:
        definition: Uma pessoa ferida ou morta em um acidente. Não significa "casualidade".
    example: Do not move the casualty unless the area is dangerous.
    safetyCritical: true
    equivalents:
      es:
        - accidentado
        - víctima
      pt:
        - vítima
        - acidentado
    regionalVariants:
      - region: US
        term: victim
  - id: vocab-reporting-incidents.scene
    term: scene
    definition: The place where an accident happened, with everything in it.
    translations:
      es:
        definition: El lugar donde ocurrió un accidente, con todo lo que hay en él.
      pt:
        definition: O lugar onde ocorreu um acidente, com tudo o que há nele.
    example: After the rescue, leave the scene exactly as it is.
    safetyCritical: true
    equivalents:
      es:
        - lugar del accidente
        - sitio del suceso
      pt:
        - local do acidente
        - cena
  - id: vocab-reporting-incidents.damage
    term: damage
    definition: Harm to machines or buildings. For people, say "injury".
    translations:
      es:
        definition: Perjuicio a máquinas o edificios. Para personas, di "injury".
      pt:
        definition: Prejuízo a máquinas ou prédios. Para pessoas, diga "injury".
    example: There is damage to the door, but no one is injured.
    safetyCritical: false
    equivalents:
      es:
        - daño material
      pt:
        - dano material
        - avaria
  - id: vocab-reporting-incidents.trapped
    term: trapped
    definition: Unable to get out or pull free.
    translations:
      es:
        definition: Que no puede salir ni soltarse.
      pt:
        definition: Que não consegue sair nem se soltar.
    example: His leg is trapped under the pipe.
    safetyCritical: true
    equivalents:
      es:
        - atrapado
      pt:
        - preso
        - prensado
  - id: vocab-reporting-incidents.trip
    term: trip
    definition: To catch your foot on something and fall, or nearly fall.
    translations:
      es:
        definition: Enganchar el pie en algo y caer, o casi caer.
      pt:
        definition: Bater o pé em algo e cair, ou quase cair.
    example: I saw her trip over an air hose.
    safetyCritical: false
    equivalents:
      es:
        - tropezar
      pt:
        - tropeçar
  - id: vocab-reporting-incidents.sprain
    term: sprain
    definition: An injury from twisting a joint, such as an ankle or a wrist.
    translations:
      es:
        definition: Una lesión por torcer una articulación, como el tobillo o la muñeca.
      pt:
        definition: Uma lesão por torcer uma articulação, como o tornozelo ou o pulso.
    example: The X-ray showed that it was a sprain and not a fracture.
    safetyCritical: false
    equivalents:
      es:
        - esguince
        - torcedura
      pt:
        - entorse
        - torção
  - id: vocab-reporting-incidents.lost-time-injury
    term: lost-time injury
    definition: Harm at work that keeps a person away for at least one full shift.
    translations:
      es:
        definition: Un daño en el trabajo que hace faltar a la persona al menos un turno completo.
      pt:
        definition: Um dano no trabalho que afasta a pessoa por pelo menos um turno inteiro.
    example: He was off for a week, so it counts as a lost-time injury.
    safetyCritical: false
    equivalents:
      es:
        - accidente con tiempo perdido
        - accidente incapacitante
      pt:
        - acidente com afastamento
  - id: vocab-reporting-incidents.root-cause
    term: root cause
    definition: The basic reason why something went wrong, behind the obvious one.
    translations:
      es:
        definition: La razón de fondo por la que algo salió mal, detrás de la evidente.
      pt:
        definition: O motivo de fundo pelo qual algo deu errado, por trás do evidente.
    example: The hose burst, but the root cause was a missed inspection.
    safetyCritical: false
    equivalents:
      es:
        - causa raíz
        - causa básica
      pt:
        - causa raiz
  - id: vocab-reporting-incidents.corrective-action
    term: corrective action
    definition: A change that is made so that the same problem does not happen again.
    translations:
      es:
        definition: Un cambio que se hace para que el mismo problema no se repita.
      pt:
        definition: Uma mudança feita para que o mesmo problema não se repita.
    example: As a corrective action, we installed lights on the stairs.
    safetyCritical: false
    equivalents:
      es:
        - acción correctiva
        - medida correctiva
      pt:
        - ação corretiva
