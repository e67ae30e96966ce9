id: writing-escalate-a-concern
skill: writing
level: C1
settings:
  - underground
  - plant
title: Saying no in writing
introduction: Sometimes you must tell a senior person that a job will not go ahead. Be courteous about the person and unambiguous about the decision, and show the way to a restart.
translations:
  es:
    title: Decir que no por escrito
    introduction: A veces debes decirle a un superior que un trabajo no seguirá. Sé cortés con la persona e inequívoco con la decisión, y muestra el camino para reanudarlo.
  pt:
    title: Dizer não por escrito
    introduction: Às vezes você precisa dizer a um superior que um trabalho não vai prosseguir. Seja cortês com a pessoa e inequívoco na decisão, e mostre o caminho para retomar.
teachingPoints:
  - example: I have suspended work in the sump.
    note: Open with the decision and own it. Background and courtesies can follow.
    translations:
      es:
        note: Abre con la decisión y asúmela. El contexto y las cortesías pueden ir después.
      pt:
        note: Abra com a decisão e assuma-a. O contexto e as cortesias podem vir depois.
  - example: While I appreciate the urgency, I cannot authorise entry.
    note: Put the concession in the subordinate clause and your position in the main one.
    translations:
      es:
        note: Pon la concesión en la oración subordinada y tu postura en la principal.
      pt:
        note: Coloque a concessão na oração subordinada e sua posição na principal.
  - example: Work can resume once the fan has been repaired, subject to a gas test.
    note: “Once” and “subject to” turn a refusal into conditions that can be met.
    translations:
      es:
        note: “Once” y “subject to” convierten una negativa en condiciones que se pueden cumplir.
      pt:
        note: “Once” e “subject to” transformam uma recusa em condições que podem ser cumpridas.
exercises:
  - id: writing-escalate-a-concern.subject
    type: choice
    prompt: Which subject line will get the right response from a busy manager?
    options:
      - A few thoughts on today's maintenance
      - 'Hoist 2 stopped: brake test failed'
      - URGENT!!! Totally unacceptable situation
    answerKey: 'Hoist 2 stopped: brake test failed'
    explanation: It gives the equipment, the decision and the reason. Vagueness is skipped, and outrage carries no information.
    translations:
      es:
        explanation: Da el equipo, la decisión y el motivo. Lo vago se pasa por alto y la indignación no informa.
      pt:
        explanation: Dá o equipamento, a decisão e o motivo. O que é vago é ignorado e a indignação não informa.
  - id: writing-escalate-a-concern.emphasis
    type: choice
    prompt: Which sentence leaves the reader in no doubt that safety decides the matter?
    options:
      - Although the delay is costly, the risk is unacceptable.
      - Although the risk is unacceptable, the delay is costly.
      - The risk and the delay are both rather unfortunate.
    answerKey: Although the delay is costly, the risk is unacceptable.
    explanation: The main clause carries your conclusion. Whatever follows “although” is what you have decided to accept.
    translations:
      es:
        explanation: La oración principal lleva tu conclusión. Lo que sigue a “although” es lo que decidiste aceptar.
      pt:
        explanation: A oração principal traz sua conclusão. O que vem após “although” é o que você decidiu aceitar.
  - id: writing-escalate-a-concern.inversion
    type: gap
    prompt: Under no circumstances ___ the interlock to be bypassed. (one word, present tense)
    answerKey: is
    explanation: A negative opening inverts subject and verb. The form is emphatic, so keep it for what is not negotiable.
    translations:
      es:
        explanation: 'Un inicio negativo invierte sujeto y verbo. Es una forma enfática: resérvala para lo no negociable.'
      pt:
        explanation: 'Um início negativo inverte sujeito e verbo. É uma forma enfática: reserve-a para o inegociável.'
  - id: writing-escalate-a-concern.subject-to
    type: gap
    prompt: We expect to restart at noon, subject ___ a satisfactory inspection.
    answerKey: to
    explanation: “Subject to” makes the time conditional, so that nobody can quote it as a promise.
    translations:
      es:
        explanation: “Subject to” condiciona la hora, para que nadie la cite como una promesa.
      pt:
        explanation: “Subject to” condiciona o horário, para que ninguém o cite como promessa.
  - id: writing-escalate-a-concern.email
    type: free_text
    prompt: "Your manager, Dana, wants a sump cleaned tonight to avoid losing a shift. Two detectors read 14 ppm of hydrogen sulphide inside; this site's entry limit is 1 ppm. The extraction fan is broken. Dana says that the smell has gone, so the gas must have cleared. Write 90 to 130 words: refuse, answer her argument and set conditions for starting."
    modelAnswer: Dana, I have suspended the sump cleaning and barricaded the access. While I appreciate that this may cost us a shift, I cannot authorise entry. Two detectors read 14 ppm of hydrogen sulphide, against our entry limit of 1 ppm, and the extraction fan is out of service. Unfortunately, the absence of an odour is no reassurance, since this gas can deaden the sense of smell. Work can begin once the fan has been repaired and the sump ventilated, subject to a new gas test within our limits and a valid permit. I have asked maintenance to give the fan priority and will update you by 22:00.
    expectedFacts:
      - - suspended
        - cannot authorise
        - cannot authorize
        - cannot allow
        - cannot approve
        - cannot agree
        - will not
        - not prepared to
        - unable to
        - refuse
        - decline
        - have stopped
        - postponed
        - must not enter
        - cannot go ahead
        - cannot proceed
        - cannot enter
        - cannot send
      - - '14 ppm'
        - '14ppm'
        - '14 parts per million'
        - '14 times'
        - hydrogen sulphide
        - hydrogen sulfide
        - H2S
      - - sense of smell
        - smell
        - smelled
        - smelt
        - odour
        - odor
        - olfactory
        - nose
      - - fan
        - ventilation
        - ventilated
        - extraction
        - extractor
        - ventilate
      - - gas test
        - retest
        - re-test
        - retested
        - re-tested
        - new test
        - tested again
        - new readings
        - readings are below
        - readings fall
        - within our limits
        - within the limit
        - below 1 ppm
        - below the limit
        - below the entry limit
    safetyRuleIds:
      - enter_bad_air.written
      - bypass_safeguard
      - waive_precaution.written
      - conflicting_instruction.wording
    values:
      safe_after:
        - fan ... repaired/fixed/run/work
        - repair/fix fan
        - ventilate/ventilated
        - test/tested/retest/retested
        - below/under/within 1/limit
      precaution:
        - (gas) test
        - fan
        - ventilation
        - permit
        - reading
        - detector
    explanation: The decision comes first and rests on measurements. Correcting the point about smell without ridicule, and offering a route to restart, makes it easy to agree.
    translations:
      es:
        prompt: Escribe de 90 a 130 palabras a Dana, tu gerente. Quiere que limpien un sumidero esta noche para no perder un turno. Dos detectores marcan 14 ppm de ácido sulfhídrico adentro; el límite de entrada aquí es 1 ppm. El extractor no funciona. Según Dana, ya no hay olor, así que el gas se disipó. Niégate, responde a su argumento y pon condiciones para empezar.
        explanation: La decisión va primero y se apoya en mediciones. Corregir lo del olor sin ridiculizar y ofrecer una vía para reanudar facilita el acuerdo.
      pt:
        prompt: Escreva de 90 a 130 palavras a Dana, sua gerente. Ela quer que limpem um poço de drenagem esta noite para não perder um turno. Dois detectores marcam 14 ppm de gás sulfídrico lá dentro; o limite de entrada aqui é 1 ppm. O exaustor não funciona. Segundo Dana, o cheiro sumiu, então o gás se dissipou. Recuse, responda ao argumento dela e defina condições para começar.
        explanation: A decisão vem primeiro e se apoia em medições. Corrigir a questão do cheiro sem ridicularizar e oferecer um caminho para retomar facilita o acordo.
