id: grammar-have-isolated
skill: grammar
level: B1
settings:
  - open_pit
  - underground
  - plant
title: Done, or not done yet?
introduction: During an isolation, your verb tells a workmate whether a step is finished or only planned. “I isolate” says neither, so they may start work on a live machine.
translations:
  es:
    title: ¿Hecho o todavía no?
    introduction: En un bloqueo, tu verbo indica si un paso está terminado o solo planeado. “I isolate” no aclara nada, y alguien podría trabajar en un equipo energizado.
  pt:
    title: Feito ou ainda não?
    introduction: Num bloqueio, seu verbo mostra se a etapa terminou ou só está planejada. “I isolate” não esclarece nada, e alguém pode trabalhar numa máquina energizada.
teachingPoints:
  - example: I have isolated the pump.
    note: '“Have” + past participle: the step is complete.'
    translations:
      es:
        note: '“Have” + participio: el paso está terminado.'
      pt:
        note: '“Have” + particípio: a etapa terminou. Significa isolei, e não tenho isolado.'
  - example: I will isolate the pump.
    note: “Will” is a promise. The pump can still start.
    translations:
      es:
        note: “Will” es una promesa. La bomba aún puede arrancar.
      pt:
        note: “Will” é uma promessa. A bomba ainda pode partir.
  - example: I have not tested it yet.
    note: “Not … yet” names a step that is still missing.
    translations:
      es:
        note: “Not … yet” señala un paso que todavía falta.
      pt:
        note: “Not … yet” indica uma etapa que ainda falta.
exercises:
  - id: grammar-have-isolated.complete
    type: choice
    prompt: Which sentence tells you that the step is complete?
    options:
      - I am locking the switch.
      - I will lock the switch.
      - I have to lock the switch.
      - I have locked the switch.
    answerKey: I have locked the switch.
    explanation: “Have locked” is finished. “Have to lock” is a job that is still waiting.
    translations:
      es:
        prompt: ¿Qué oración dice que el paso está terminado?
        explanation: “Have locked” ya está hecho. “Have to lock” sigue pendiente.
      pt:
        prompt: Qual frase diz que a etapa está concluída?
        explanation: “Have locked” já foi feito. “Have to lock” continua pendente.
  - id: grammar-have-isolated.released
    type: gap
    prompt: The gauge shows zero. I have ___ the pressure. (release)
    answerKey: released
    explanation: The -ed ending shows completion, so write it and pronounce it.
    translations:
      es:
        explanation: 'La terminación -ed indica que terminaste: escríbela y pronúnciala.'
      pt:
        explanation: 'A terminação -ed mostra que você concluiu: escreva e pronuncie.'
  - id: grammar-have-isolated.promise
    type: choice
    prompt: The electrician says, “I'll isolate the crusher after my break.” What do you know?
    options:
      - The crusher is already isolated.
      - The crusher can still start at any time.
      - She is isolating it right now.
    answerKey: The crusher can still start at any time.
    explanation: “I'll” means “I will”. Nothing has been done, so stay clear.
    translations:
      es:
        prompt: ¿Qué sabes por lo que dice la electricista?
        explanation: "“I'll” es “I will”. Aún no se hizo nada: no te acerques."
      pt:
        prompt: O que você sabe pelo que a eletricista diz?
        explanation: "“I'll” é “I will”. Nada foi feito ainda: fique longe."
  - id: grammar-have-isolated.has
    type: gap
    prompt: Marta ___ fitted her personal lock. I can see it on the switch. (have / has / will)
    answerKey: has
    explanation: Use “has” + participle for a step that one other person has finished.
    translations:
      es:
        explanation: Usa “has” + participio para un paso que otra persona ya terminó.
      pt:
        explanation: Use “has” + particípio para uma etapa que outra pessoa já concluiu.
  - id: grammar-have-isolated.check
    type: choice
    prompt: You need to know if the try-start is finished. What do you ask?
    options:
      - Have you tried to start it?
      - Will you try to start it?
      - Do you try to start it?
    answerKey: Have you tried to start it?
    explanation: “Have you tried” asks for a result. “Will” asks about a plan, and “do” about a habit.
    translations:
      es:
        prompt: Necesitas saber si la prueba de arranque está hecha. ¿Qué preguntas?
        explanation: “Have you tried” pregunta por un resultado; “will”, por un plan; “do”, por una costumbre.
      pt:
        prompt: Você precisa saber se o teste de partida está feito. O que você pergunta?
        explanation: “Have you tried” pergunta pelo resultado; “will”, por um plano; “do”, por um hábito.
  - id: grammar-have-isolated.done
    type: gap
    prompt: Wait! We have not ___ the voltage test yet. (do)
    answerKey: done
    explanation: '“Do” is irregular: do, did, done. After “have not”, use “done”.'
    translations:
      es:
        explanation: '“Do” es irregular: do, did, done. Tras “have not” va “done”.'
      pt:
        explanation: '“Do” é irregular: do, did, done. Após “have not” vem “done”.'
  - id: grammar-have-isolated.full-report
    type: choice
    prompt: You have finished every lockout step. Which report says so?
    options:
      - I have isolated, locked and tested it.
      - I have insulated, blocked and tested it.
      - I have stopped it and disconnected it.
    answerKey: I have isolated, locked and tested it.
    explanation: “Insulated” means covered, and “blocked” sounds like jammed. “Disconnected” confirms no lock or test.
    translations:
      es:
        prompt: Terminaste todos los pasos del bloqueo. ¿Qué reporte lo dice?
        explanation: “Insulated” es con aislante y “blocked” suena a atascado. “Disconnected” no confirma candado ni prueba.
      pt:
        prompt: Você terminou todas as etapas do bloqueio. Qual relato diz isso?
        explanation: “Insulated” é com isolante e “blocked” soa como entupido. “Disconnected” não confirma cadeado nem teste.
