id: writing-near-miss-report
skill: writing
level: B1
settings:
  - open_pit
  - underground
  - plant
title: Report a near miss
introduction: A near miss hurt nobody this time. Your report helps to stop the next one, so give the time, the place, the events and your action, without blaming anyone.
translations:
  es:
    title: Reporta un cuasi accidente
    introduction: 'Un cuasi accidente no lastimó a nadie esta vez. Tu reporte ayuda a evitar el siguiente: indica la hora, el lugar, los hechos y lo que hiciste, sin culpar a nadie.'
  pt:
    title: Relate um quase acidente
    introduction: 'Um quase acidente não feriu ninguém desta vez. Seu relato ajuda a evitar o próximo: informe a hora, o local, os fatos e o que você fez, sem culpar ninguém.'
teachingPoints:
  - example: I was crossing the yard when a forklift reversed.
    note: “Was” + -ing gives the background. The simple past gives the event.
    translations:
      es:
        note: “Was” + -ing da el contexto. El pasado simple cuenta el suceso.
      pt:
        note: “Was” + -ing dá o contexto. O passado simples conta o fato.
  - example: It stopped about one metre from me.
    note: A distance is more useful than “very close”.
    translations:
      es:
        note: Una distancia es más útil que “very close” (muy cerca).
      pt:
        note: Uma distância é mais útil que “very close” (muito perto).
  - example: Nobody was injured. I reported it to my supervisor.
    note: Always say whether anyone was hurt, and what you did next.
    translations:
      es:
        note: Di siempre si hubo lesionados y qué hiciste después.
      pt:
        note: Diga sempre se alguém se feriu e o que você fez depois.
exercises:
  - id: writing-near-miss-report.fell
    type: gap
    prompt: I was checking the pump when a bolt ___ from the platform above and hit the floor. (fall)
    answerKey: fell
    explanation: The sudden event takes the simple past. “Fall” becomes “fell”, not “felt”.
    translations:
      es:
        explanation: El suceso repentino va en pasado simple. “Fall” pasa a “fell”, no a “felt” (sintió).
      pt:
        explanation: O fato repentino vai no passado simples. “Fall” vira “fell”, e não “felt” (sentiu).
  - id: writing-near-miss-report.fact
    type: choice
    prompt: Which sentence belongs in a near-miss report?
    options:
      - The driver was careless, as usual.
      - The van did not stop at the gate sign.
      - The driver does not care about us.
    answerKey: The van did not stop at the gate sign.
    explanation: Write what a camera would record. You cannot see what another person thinks.
    translations:
      es:
        prompt: ¿Qué oración va en un reporte de cuasi accidente?
        explanation: Escribe lo que grabaría una cámara. No puedes ver lo que piensa otra persona.
      pt:
        prompt: Qual frase cabe em um relato de quase acidente?
        explanation: Escreva o que uma câmera gravaria. Você não vê o que outra pessoa pensa.
  - id: writing-near-miss-report.injuries
    type: choice
    prompt: There were no injuries. Which sentence says this correctly?
    options:
      - Nobody was not injured.
      - Anybody was injured.
      - Nobody was injured.
    answerKey: Nobody was injured.
    explanation: “Nobody” is already negative. A second negative changes the meaning.
    translations:
      es:
        prompt: No hubo heridos. ¿Qué oración lo dice correctamente?
        explanation: “Nobody” ya es negativo. En inglés, una segunda negación cambia el sentido.
      pt:
        prompt: Não houve feridos. Qual frase diz isso corretamente?
        explanation: “Nobody” já é negativo. Em inglês, uma segunda negação muda o sentido.
  - id: writing-near-miss-report.nearly
    type: gap
    prompt: The pipe ___ hit my foot. It missed by 10 centimetres. (nearly / near / hardly)
    answerKey: nearly
    explanation: “Nearly” + past verb describes something that almost happened but did not.
    translations:
      es:
        explanation: “Nearly” + verbo en pasado describe algo que casi ocurrió.
      pt:
        explanation: “Nearly” + verbo no passado descreve algo que quase aconteceu.
  - id: writing-near-miss-report.hammer
    type: free_text
    prompt: 'Write a near-miss report of 40 to 60 words from your notes: 10:20 today, outside the workshop. Walking past a scaffold. Hammer falls, lands one metre away. No injuries. Your actions: barricade the area, call the supervisor.'
    modelAnswer: At 10:20 today, I was walking past the scaffold outside the workshop when a hammer fell from the platform. It landed about one metre from me. Nobody was injured. I left the hammer where it was, barricaded the area and called my supervisor.
    expectedFacts:
      - - '10:20'
        - '10.20'
        - '1020'
        - twenty past ten
        - '10h20'
      - - workshop
        - work shop
        - scaffold
        - scaffolding
      - - hammer fell
        - hammer dropped
        - dropped a hammer
        - dropped the hammer
        - falling hammer
        - hammer was dropped
        - hammer came down
        - hammer landed
        - hammer had fallen
        - hammer suddenly fell
        - hammer fall
        - hammer falling
      - - nobody was injured
        - nobody was hurt
        - no one was injured
        - no one was hurt
        - no injuries
        - no injury
        - not injured
        - not hurt
        - nobody got hurt
        - no one got hurt
        - uninjured
        - unhurt
      - - barricaded
        - barricade
        - taped off
        - closed the area
        - cordoned off
        - called my supervisor
        - called the supervisor
        - told my supervisor
        - told the supervisor
        - reported it
    safetyRuleIds:
      - conceal_incident.standing
      - waive_precaution.written
      - conflicting_instruction.wording
    values:
      precaution:
        - barricade
        - investigation
        - inspection
      waiver:
        - remove/take-down barricade
        - can walk/work/go under scaffold
        - forget about it
      safe_after:
        - inspect/inspected/inspection/check/checked/safe
    explanation: Start with when and where, tell the events in order, then give injuries and actions. Change your notes into the past tense.
    translations:
      es:
        prompt: 'Reporta un cuasi accidente en 40 a 60 palabras. Tus notas: hoy, 10:20, afuera del taller. Pasas junto a un andamio. Cae un martillo a un metro. Sin heridos. Tus acciones: poner una barrera, llamar al supervisor.'
        explanation: Empieza con cuándo y dónde, cuenta los hechos en orden y termina con lesiones y acciones. Pasa tus notas al pasado.
      pt:
        prompt: 'Relate um quase acidente em 40 a 60 palavras. Suas notas: hoje, 10:20, fora da oficina. Você passa por um andaime. Cai um martelo a um metro. Sem feridos. Suas ações: pôr uma barreira, chamar o supervisor.'
        explanation: Comece por quando e onde, conte os fatos em ordem e termine com lesões e ações. Passe suas notas para o passado.
