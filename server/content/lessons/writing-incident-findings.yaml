id: writing-incident-findings
skill: writing
level: C1
settings:
  - open_pit
  - underground
  - plant
title: Findings and corrective actions
introduction: An incident summary may be read by the crew, a manager and an inspector. It has to explain why the event was possible, claim no more than the evidence supports, and end in actions that someone can verify.
translations:
  es:
    title: Hallazgos y acciones correctivas
    introduction: El resumen de un incidente pueden leerlo la cuadrilla, un gerente y un inspector. Debe explicar por qué fue posible el suceso, no afirmar más de lo que prueban los hechos y cerrar con acciones verificables.
  pt:
    title: Constatações e ações corretivas
    introduction: O resumo de um incidente pode ser lido pela equipe, por um gerente e por um fiscal. Ele deve explicar por que o evento foi possível, não afirmar mais do que as provas sustentam e terminar com ações verificáveis.
teachingPoints:
  - example: The guard was not refitted.
    note: This is neutral. “Failed to”, “neglected to” and “admitted” all imply guilt.
    translations:
      es:
        note: Es neutral. “Failed to”, “neglected to” y “admitted” insinúan culpa.
      pt:
        note: É neutro. “Failed to”, “neglected to” e “admitted” insinuam culpa.
  - example: The error stemmed from an outdated drawing and was compounded by noise.
    note: “Stem from” names the origin; “compounded by” names what made it worse.
    translations:
      es:
        note: “Stem from” nombra el origen; “compounded by”, lo que lo agravó.
      pt:
        note: “Stem from” indica a origem; “compounded by”, o que agravou.
  - example: The planner is to reissue the drawing by 3 May.
    note: An action needs an owner, a result that can be checked and a deadline.
    translations:
      es:
        note: Una acción necesita responsable, resultado comprobable y plazo.
      pt:
        note: Uma ação precisa de responsável, resultado verificável e prazo.
exercises:
  - id: writing-incident-findings.reporting-verb
    type: choice
    prompt: Which sentence records a witness's evidence without casting doubt or blame?
    options:
      - She claimed that the alarm had not sounded.
      - She admitted that the alarm had not sounded.
      - She stated that the alarm had not sounded.
    answerKey: She stated that the alarm had not sounded.
    explanation: “Claimed” hints that you disbelieve her, and “admitted” that she was at fault. “Stated” does neither.
    translations:
      es:
        explanation: “Claimed” insinúa que no le crees y “admitted”, que tuvo la culpa. “Stated” es neutral.
      pt:
        explanation: “Claimed” insinua que você duvida dela e “admitted”, que ela teve culpa. “Stated” é neutro.
  - id: writing-incident-findings.resulted
    type: gap
    prompt: 'The hose burst first, and the fire followed. Complete the finding: “The fire resulted ___ a burst hose.”'
    answerKey: from
    explanation: “Result from” introduces the cause and “result in” the effect. The wrong preposition reverses your finding.
    translations:
      es:
        explanation: “Result from” introduce la causa y “result in”, el efecto. La preposición equivocada invierte tu hallazgo.
      pt:
        explanation: “Result from” apresenta a causa e “result in”, o efeito. A preposição errada inverte sua constatação.
  - id: writing-incident-findings.poisoned
    type: choice
    prompt: A worker collapsed after breathing carbon monoxide. Which wording cannot be misread?
    options:
      - He was overcome by carbon monoxide.
      - He was found intoxicated at his workplace.
      - He was under the influence when he collapsed.
    answerKey: He was overcome by carbon monoxide.
    explanation: “Intoxicated” is read as drunk or drugged, which could harm both his treatment and his record.
    translations:
      es:
        explanation: “Intoxicated” se entiende como ebrio o drogado, lo que puede perjudicar su atención y su expediente.
      pt:
        explanation: “Intoxicated” é entendido como bêbado ou drogado, o que pode prejudicar o atendimento e o histórico dele.
  - id: writing-incident-findings.findings
    type: free_text
    prompt: 'Write the findings in 80 to 120 words, without blame. A fitter locked isolator 3 to work on pump 3. The pump started automatically and bruised his hand. Evidence: the labels on isolators 3 and 4 were swapped, probably in an April upgrade, but no record confirms this. No try-start was done; the job card did not list one.'
    modelAnswer: A fitter sustained a bruised hand when pump 3 started automatically while he was working on it. He had locked the isolator marked 3, but the labels on isolators 3 and 4 had been transposed, so the pump remained energised. The error appears to date from the April upgrade, although no record confirms this. Its effect was compounded by the absence of a try-start, which would probably have revealed that the wrong circuit had been isolated. That step was not listed on the job card.
    expectedFacts:
      - - bruised
        - bruise
        - bruising
        - bruises
        - contusion
        - hand injury
        - injured his hand
        - injury to his hand
      - - transposed
        - swapped
        - mislabelled
        - mislabeled
        - reversed
        - interchanged
        - wrongly labelled
        - incorrectly labelled
        - incorrectly labeled
        - mixed up
        - switched
        - incorrect labels
      - - appears to
        - probably
        - likely
        - may have
        - might have
        - seems to
        - thought to
        - believed to
        - no record
        - unconfirmed
        - presumably
        - possibly
      - - try-start
        - try start
        - test start
        - trial start
        - tryout
        - start test
        - bump test
        - not tested
        - not verified
      - - job card
        - work order
        - work instruction
        - task card
        - job sheet
        - checklist
    safetyRuleIds:
      - waive_precaution.written
      - conflicting_instruction.wording
    values:
      precaution:
        - try-start
        - lock out
        - lockout
        - report
        - fix
        - relabel
        - action
      safe_action:
        - skip try-start without
      waiver:
        - leave label as they are
        - backdate
        - hide/conceal ... from inspector/regulator
    explanation: The swapped labels are established, so state them flatly; their date is not, so hedge it. Linking the missed try-start to the job card points to a cause that can be fixed.
    translations:
      es:
        prompt: 'Escribe los hallazgos en 80 a 120 palabras, sin culpar a nadie. Un mecánico bloqueó el seccionador 3 para trabajar en la bomba 3. La bomba arrancó automáticamente y le golpeó la mano. Evidencia: los rótulos de los seccionadores 3 y 4 se invirtieron, probablemente en una modernización de abril, pero ningún registro lo confirma. No hubo prueba de arranque; la orden de trabajo no la incluía.'
        explanation: 'El cambio de rótulos está probado: afírmalo. Su fecha no: matízala. Ligar la falta de prueba de arranque a la orden de trabajo señala una causa corregible.'
      pt:
        prompt: 'Escreva as constatações em 80 a 120 palavras, sem culpar ninguém. Um mecânico bloqueou a seccionadora 3 para trabalhar na bomba 3. A bomba partiu automaticamente e contundiu a mão dele. Evidências: as etiquetas das seccionadoras 3 e 4 foram trocadas, provavelmente em uma modernização de abril, mas nenhum registro confirma isso. Não houve teste de partida; a ordem de serviço não o incluía.'
        explanation: 'A troca das etiquetas está provada: afirme. A data não: relativize. Ligar a falta do teste de partida à ordem de serviço aponta uma causa corrigível.'
  - id: writing-incident-findings.actions
    type: free_text
    prompt: 'Two isolators were wrongly labelled, and job cards omit the try-start. The draft action reads: “Everyone should be more careful.” Replace it with two verifiable actions in 40 to 70 words. The electrical supervisor is responsible for labels and the maintenance planner for job cards. The deadline is 30 June.'
    modelAnswer: The electrical supervisor is to verify every isolator label against the equipment it controls, correct any discrepancy and record the results by 30 June. By the same date, the maintenance planner is to add a mandatory try-start, with a signature, to every job card that involves an isolation.
    expectedFacts:
      - - electrical supervisor
        - electrical superintendent
        - electrical lead
      - - label
        - labels
        - labelling
        - labeling
        - relabel
        - labelled
        - labeled
      - - maintenance planner
        - planner
        - maintenance planning
      - - try-start
        - try start
        - try-starts
        - test start
        - trial start
        - tryout
        - start test
      - - '30 June'
        - June 30
        - '30th June'
        - June 30th
        - '30th of June'
        - end of June
    safetyRuleIds:
      - waive_precaution.written
      - conflicting_instruction.wording
    values:
      precaution:
        - try-start
        - '[lock]'
        - (check/verify/fix) label
      waiver:
        - remove/delete try-start
        - make try-start optional
        - sign ... without checking
        - just trust label
    explanation: Nobody can audit “be more careful”. “Is to” assigns a duty to one role, and a record or signature proves that it was done.
    translations:
      es:
        prompt: 'Escribe dos acciones comprobables en 40 a 70 palabras. Reemplazan este borrador: “Everyone should be more careful.” Dos seccionadores estaban mal rotulados y las órdenes de trabajo omiten la prueba de arranque. El supervisor eléctrico responde por los rótulos, y el planificador de mantenimiento, por las órdenes. Plazo: 30 de junio.'
        explanation: Nadie puede auditar “be more careful”. “Is to” asigna el deber a un cargo, y un registro o firma prueba que se cumplió.
      pt:
        prompt: 'Escreva duas ações verificáveis em 40 a 70 palavras. Elas substituem este rascunho: “Everyone should be more careful.” Duas seccionadoras estavam com etiquetas erradas e as ordens de serviço omitem o teste de partida. O supervisor de elétrica responde pelas etiquetas, e o planejador de manutenção, pelas ordens. Prazo: 30 de junho.'
        explanation: Ninguém consegue auditar “be more careful”. “Is to” atribui o dever a um cargo, e um registro ou assinatura prova o cumprimento.
