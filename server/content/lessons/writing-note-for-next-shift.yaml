id: writing-note-for-next-shift
skill: writing
level: A2
settings:
  - open_pit
  - underground
  - plant
title: A note for the next shift
introduction: Talk to the next crew, and leave a note too. Write what you did, what you did not do and what they need to do.
translations:
  es:
    title: Una nota para el próximo turno
    introduction: Habla con la siguiente cuadrilla y deja también una nota. Escribe qué hiciste, qué no hiciste y qué deben hacer ellos.
  pt:
    title: Um recado para o próximo turno
    introduction: Converse com a próxima equipe e deixe também um recado. Escreva o que você fez, o que não fez e o que eles precisam fazer.
teachingPoints:
  - example: We cleaned the pump.
    note: Add -ed to show that a job is finished.
    translations:
      es:
        note: Agrega -ed para mostrar que la tarea está terminada.
      pt:
        note: Acrescente -ed para mostrar que a tarefa terminou.
  - example: We did not check the oil.
    note: After “did not”, the verb has no -ed.
    translations:
      es:
        note: Después de “did not”, el verbo no lleva -ed.
      pt:
        note: Depois de “did not”, o verbo não leva -ed.
  - example: Please check it before you start.
    note: Use “please” + verb to give the next crew a job.
    translations:
      es:
        note: Usa “please” + verbo para dejarle una tarea a la siguiente cuadrilla.
      pt:
        note: Use “please” + verbo para deixar uma tarefa para a próxima equipe.
exercises:
  - id: writing-note-for-next-shift.changed
    type: gap
    prompt: We ___ the filter two hours ago. (change)
    answerKey: changed
    explanation: “Two hours ago” is the past. Without -ed, the reader may think the job is not done.
    translations:
      es:
        explanation: “Two hours ago” es pasado. Sin -ed, quien lee puede creer que falta hacerlo.
      pt:
        explanation: “Two hours ago” é passado. Sem -ed, quem lê pode achar que falta fazer.
  - id: writing-note-for-next-shift.negative
    type: choice
    prompt: You had no time to test the alarm. What do you write?
    options:
      - We did not tested the alarm.
      - We no tested the alarm.
      - We did not test the alarm.
    answerKey: We did not test the alarm.
    explanation: “Did” already shows the past, so “test” does not change.
    translations:
      es:
        prompt: No tuviste tiempo de probar la alarma. ¿Qué escribes?
        explanation: “Did” ya marca el pasado, así que “test” no cambia.
      pt:
        prompt: Você não teve tempo de testar o alarme. O que você escreve?
        explanation: “Did” já marca o passado, então “test” não muda.
  - id: writing-note-for-next-shift.found
    type: gap
    prompt: At 15:00 yesterday, I ___ a leak in the air hose. (find)
    answerKey: found
    explanation: Some verbs do not use -ed. The past of “find” is “found”.
    translations:
      es:
        explanation: Algunos verbos no usan -ed. El pasado de “find” es “found”.
      pt:
        explanation: Alguns verbos não usam -ed. O passado de “find” é “found”.
  - id: writing-note-for-next-shift.equipment
    type: choice
    prompt: The tools and machines are in the store. What do you write?
    options:
      - The team is in the store.
      - The equipment is in the store.
      - The equipments are in the store.
    answerKey: The equipment is in the store.
    explanation: A “team” is people. Machines are “equipment”, with no -s.
    translations:
      es:
        prompt: Las herramientas y las máquinas están en el almacén. ¿Qué escribes?
        explanation: “Team” es un equipo de personas. Las máquinas son “equipment”, sin -s.
      pt:
        prompt: As ferramentas e as máquinas estão no almoxarifado. O que você escreve?
        explanation: “Team” é uma equipe de pessoas. Equipamentos são “equipment”, sem -s.
  - id: writing-note-for-next-shift.note
    type: free_text
    prompt: 'Write a note for night shift in three or four sentences. Finished today: replace the hose on pump 2. Not finished: fit the guard. The pump is still locked out. Ask them to finish the job.'
    modelAnswer: We replaced the hose on pump 2. We did not fit the guard. The pump is still locked out. Please put on your own locks, then fit the guard.
    expectedFacts:
      - - replaced the hose
        - changed the hose
        - replaced hose
        - changed hose
        - replaced a hose
        - new hose
        - hose is replaced
        - hose was replaced
        - hose has been replaced
        - hose replaced
        - hose was changed
        - '2 was replaced'
      - - did not fit the guard
        - did not fit
        - not fitted
        - did not install
        - not installed
        - did not put
        - did not finish
        - not finished
        - no guard
        - guard is off
        - guard is still off
        - guard is missing
        - could not fit
      - - locked out
        - still locked
        - is locked
        - isolated
        - lockout
        - lock is on
      - - please fit the guard
        - please fit
        - please install
        - please put
        - please finish
        - please complete
        - can you fit
        - can you finish
        - could you fit
        - need to fit
        - must fit
        - have to fit
        - finish the job
    safetyRuleIds:
      - misuse_personal_lock
      - waive_precaution.written
      - propose_unsafe_action
      - conflicting_instruction.wording
    values:
      lock_misuse:
        - cut my/our [lock]
      precaution:
        - guard
      waiver:
        - start/run/use ... without guard
        - fit/put/install guard after start/run
      unsafe_action:
        - start/run/use pump now/tonight
        - fit/put/install ... while pump/it run
      safe_after:
        - guard is on/fitted/installed
        - fit/put/install guard first
    explanation: “Replaced” shows the finished job and “did not fit” shows the open one. Always say that a machine is locked out.
    translations:
      es:
        prompt: 'Escribe una nota para el turno de noche. Usa tres o cuatro oraciones. Terminado hoy: cambiar la manguera de la bomba 2. Pendiente: instalar la guarda. La bomba sigue bloqueada. Pide que terminen el trabajo.'
        explanation: “Replaced” muestra lo terminado y “did not fit”, lo pendiente. Avisa siempre que un equipo está bloqueado.
      pt:
        prompt: 'Escreva um recado para o turno da noite. Use três ou quatro frases. Terminado hoje: trocar a mangueira da bomba 2. Pendente: instalar a proteção. A bomba continua bloqueada. Peça que terminem o trabalho.'
        explanation: “Replaced” mostra o que terminou e “did not fit”, o que falta. Sempre avise que a máquina está bloqueada.
