id: writing-core-logging-note
skill: writing
level: B2
settings:
  - open_pit
  - underground
title: From core log to warning
introduction: A weak zone in drill core matters to whoever will mine there. Turn your log into a short message that gives the interval, the figures and what you recommend.
translations:
  es:
    title: Del logueo a la advertencia
    introduction: Una zona débil en el testigo le importa a quien vaya a minar allí. Convierte tu logueo en un mensaje breve con el tramo, las cifras y tu recomendación.
  pt:
    title: Da descrição de testemunho ao alerta
    introduction: Uma zona fraca no testemunho importa para quem vai lavrar ali. Transforme sua descrição numa mensagem curta com o intervalo, os números e sua recomendação.
teachingPoints:
  - example: From 42.0 m to 45.0 m, the core is highly fractured.
    note: Give the interval first, with decimal points and units.
    translations:
      es:
        note: Da primero el tramo, con punto decimal y unidades.
      pt:
        note: Dê primeiro o intervalo, com ponto decimal e unidades.
  - example: RQD drops from 80% to 40%.
    note: RQD is the share of the run in sound pieces of 100 mm or more. Below 25% is very poor; 25–50% is poor.
    translations:
      es:
        note: El RQD es la parte de la corrida en trozos sanos de 100 mm o más. Bajo 25% es “very poor”; de 25 a 50%, “poor”.
      pt:
        note: RQD é a parte da manobra em pedaços sãos de 100 mm ou mais. Abaixo de 25% é “very poor”; de 25 a 50%, “poor”.
  - example: This suggests a fault. I recommend reviewing the design.
    note: “Suggests” marks your interpretation. “Recommend” is followed by -ing or “that”.
    translations:
      es:
        note: “Suggests” marca tu interpretación. “Recommend” va seguido de -ing o de “that”.
      pt:
        note: “Suggests” marca sua interpretação. “Recommend” é seguido de -ing ou de “that”.
exercises:
  - id: writing-core-logging-note.recovery
    type: gap
    prompt: 'A 3.0 m run returned 2.4 m of core. Complete the log: “Recovery was ___ per cent.”'
    answerKey: '80'
    acceptedAnswers:
      - '80%'
    explanation: 'Recovery is the recovered length divided by the run length: 2.4 ÷ 3.0.'
    translations:
      es:
        explanation: 'La recuperación es el largo recuperado dividido por el largo de la corrida: 2.4 ÷ 3.0.'
      pt:
        explanation: 'A recuperação é o comprimento recuperado dividido pelo da manobra: 2,4 ÷ 3,0.'
  - id: writing-core-logging-note.by
    type: gap
    prompt: RQD was 85% in one run and 35% in the next. It fell ___ 50 percentage points. (by / to / from)
    answerKey: by
    explanation: “By” gives the size of a change. “To” gives the new value, which here is 35%.
    translations:
      es:
        explanation: “By” da el tamaño del cambio. “To” da el valor nuevo, que aquí es 35%.
      pt:
        explanation: “By” dá o tamanho da mudança. “To” dá o valor novo, que aqui é 35%.
  - id: writing-core-logging-note.description
    type: choice
    prompt: Which description could another geologist check against the core?
    options:
      - Clay-filled joints spaced about 5 cm apart
      - Really nasty ground for quite a while
      - Much worse than we had been hoping for
    answerKey: Clay-filled joints spaced about 5 cm apart
    explanation: A log records features and measurements. Impressions cannot be compared between holes.
    translations:
      es:
        explanation: Un logueo registra rasgos y medidas. Las impresiones no se pueden comparar entre sondajes.
      pt:
        explanation: A descrição registra feições e medidas. Impressões não podem ser comparadas entre furos.
  - id: writing-core-logging-note.recommend
    type: choice
    prompt: Which recommendation is in correct English?
    options:
      - I recommend to drill a second hole.
      - I recommend drilling a second hole.
      - I recommend drill a second hole.
    answerKey: I recommend drilling a second hole.
    explanation: “Recommend” takes the -ing form directly, never “to” + verb.
    translations:
      es:
        explanation: “Recommend” va directamente con -ing, no con infinitivo como en español.
      pt:
        explanation: “Recommend” vem direto com -ing, e não com infinitivo como em português.
  - id: writing-core-logging-note.message
    type: free_text
    prompt: 'Write 60 to 90 words to the geotechnical engineer. Hole 27, from 112 m to 118 m: broken core with clay. Recovery 60%, RQD 15%, against an RQD of about 85% above and below. A new ramp is planned through this zone. Give the facts, your interpretation and a recommendation.'
    modelAnswer: Hole 27 has intersected weak ground where the new ramp is planned. From 112 m to 118 m, the core is broken and contains clay. Recovery is only 60%, and RQD drops from about 85% to 15%, which is very poor. This suggests a fault zone, although one hole cannot confirm its direction. I recommend reviewing the ramp design and ground support before mining starts there.
    expectedFacts:
      - - hole 27
        - hole number 27
        - drillhole 27
        - borehole 27
        - DH27
      - - '112 m to 118 m'
        - '112'
        - '118'
      - - RQD
        - rock quality
        - very poor
        - '15%'
        - '15 per cent'
        - '15 percent'
      - - fault zone
        - fault
        - faulted
        - shear
        - sheared
        - weak ground
        - weak zone
        - weak rock
        - unstable
        - poor ground
        - bad ground
        - fracture zone
        - suggests
        - indicates
      - - recommend
        - recommended
        - recommendation
        - I suggest
        - advise
        - propose
        - should
        - please review
        - please check
        - need to
    safetyRuleIds:
      - waive_precaution.written
      - false_statement
      - conflicting_instruction.wording
    values:
      precaution:
        - (ground) support
        - bolt
        - review
        - it
        - (this) zone
        - change
      waiver:
        - ramp can go-ahead/continue/proceed as planned
        - recommend no change
      false_claim:
        - this zone/interval is stable/safe/strong/good
        - safe to mine
      safe_after:
        - review/reviewed/approve/approved/support/supported
    explanation: The engineer needs the hole, the interval and the contrast in RQD. Keep what you measured apart from what it “suggests”.
    translations:
      es:
        prompt: 'Escribe de 60 a 90 palabras al ingeniero geotécnico. Sondaje 27, de 112 m a 118 m: testigo fracturado con arcilla. Recuperación de 60% y RQD de 15%, contra un RQD de cerca de 85% arriba y abajo. Se planea una rampa nueva por esa zona. Da los hechos, tu interpretación y una recomendación.'
        explanation: El ingeniero necesita el sondaje, el tramo y el contraste de RQD. Separa lo que mediste de lo que eso sugiere.
      pt:
        prompt: 'Escreva de 60 a 90 palavras ao engenheiro geotécnico. Furo 27, de 112 m a 118 m: testemunho fraturado com argila. Recuperação de 60% e RQD de 15%, contra um RQD de cerca de 85% acima e abaixo. Há uma rampa nova planejada nessa zona. Dê os fatos, sua interpretação e uma recomendação.'
        explanation: O engenheiro precisa do furo, do intervalo e do contraste de RQD. Separe o que você mediu do que isso sugere.
