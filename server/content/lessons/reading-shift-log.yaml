id: reading-shift-log
skill: reading
level: B1
settings:
  - open_pit
  - underground
  - plant
title: Last night's shift log
introduction: A shift log is written in short notes, in time order. A later entry can change an earlier one, so read to the end before you act.
translations:
  es:
    title: El reporte del turno de noche
    introduction: El libro de turno se escribe con notas breves, en orden de hora. Una entrada posterior puede cambiar otra anterior, así que lee hasta el final antes de actuar.
  pt:
    title: O relatório do turno da noite
    introduction: O livro de turno é escrito em notas curtas, em ordem de horário. Um registro posterior pode mudar um anterior, então leia até o fim antes de agir.
teachingPoints:
  - example: Pump tripped. Fitter called.
    note: Logs drop small words. This means the pump stopped automatically and a fitter was called.
    translations:
      es:
        note: Los reportes omiten palabras cortas. Significa que la bomba se detuvo sola y se llamó a un mecánico.
      pt:
        note: Os registros omitem palavras curtas. Significa que a bomba desarmou e um mecânico foi chamado.
  - example: N/S, D/S, ETA
    note: Night shift, day shift, estimated time of arrival.
    translations:
      es:
        note: Turno de noche, turno de día y hora estimada de llegada.
      pt:
        note: Turno da noite, turno do dia e horário previsto de chegada.
  - example: D/S to check oil.
    note: A name + “to” + verb is a job that has not been done yet.
    translations:
      es:
        note: Un nombre + “to” + verbo es una tarea que aún no se hizo.
      pt:
        note: Um nome + “to” + verbo é uma tarefa que ainda não foi feita.
document:
  kind: shift_log
  title: Maintenance shift log
  subtitle: Main pump station, N/S, 14–15 March
  fields:
    - label: Written by
      value: Carla Mendes, shift leader
    - label: Crew
      value: Owen (fitter), Priya (electrician)
  sections:
    - heading: '19:20'
      text: Pump 1 running, Pump 2 on standby. No faults.
    - heading: '22:45'
      text: Pump 1 tripped. Priya checked motor, nothing found. Restarted 23:10.
    - heading: '01:30'
      text: Pump 1 tripped again, bearing very hot. Changed over to Pump 2.
    - heading: '02:15'
      text: Pump 1 isolated, locked and tested. Owen removed guard and bearing. No spare in store. Ordered, ETA 10:00.
    - heading: '04:05'
      text: Owen slipped on oil at north stairs. Not hurt. Near miss reported. Stairs barricaded, use south stairs.
    - heading: '05:40'
      text: Oil cleaned up but hose above stairs still dripping. Barricade stays. D/S to replace hose.
    - heading: '05:55'
      text: 'Transfer lock fitted to Pump 1, then N/S personal locks removed. D/S to fit own locks before work. No standby pump: check Pump 2 hourly.'
exercises:
  - id: reading-shift-log.status
    type: choice
    prompt: What is the status of Pump 1 at the end of the shift?
    options:
      - Running again after a motor check
      - Repaired and ready as the standby pump
      - Still locked out and waiting for a spare part
    answerKey: Still locked out and waiting for a spare part
    explanation: The restart at 23:10 is old news. The 02:15 and 05:55 entries give the current status.
    translations:
      es:
        prompt: ¿Cómo está la bomba 1 al final del turno?
        explanation: El arranque de las 23:10 ya no vale. Las entradas de las 02:15 y 05:55 dan el estado actual.
      pt:
        prompt: Como está a bomba 1 no final do turno?
        explanation: A partida das 23:10 já não vale. Os registros das 02:15 e 05:55 dão a situação atual.
  - id: reading-shift-log.part
    type: gap
    prompt: A new ___ should arrive at about 10:00. (the name of the part)
    answerKey: bearing
    acceptedAnswers:
      - spare bearing
      - pump bearing
    explanation: “No spare” and “Ordered” refer back to the bearing that ran hot.
    translations:
      es:
        explanation: “No spare” (sin repuesto) y “Ordered” se refieren al rodamiento que se calentó.
      pt:
        explanation: “No spare” (sem peça reserva) e “Ordered” se referem ao rolamento que esquentou.
  - id: reading-shift-log.day-job
    type: choice
    prompt: Which job is left for day shift?
    options:
      - Removing the guard
      - Replacing the hose
      - Reporting the near miss
      - Ordering the part
    answerKey: Replacing the hose
    explanation: “D/S to replace” is a future job. “Removed”, “reported” and “ordered” are finished.
    translations:
      es:
        prompt: ¿Qué trabajo queda para el turno de día?
        explanation: “D/S to replace” es una tarea pendiente. “Removed”, “reported” y “ordered” ya se hicieron.
      pt:
        prompt: Qual trabalho fica para o turno do dia?
        explanation: “D/S to replace” é uma tarefa pendente. “Removed”, “reported” e “ordered” já foram feitos.
  - id: reading-shift-log.stairs
    type: choice
    prompt: Why are the north stairs still closed?
    options:
      - Nobody has cleaned them yet.
      - A worker was injured on them.
      - Oil is continuing to leak onto them.
    answerKey: Oil is continuing to leak onto them.
    explanation: “Still dripping” means the leak continues, so the stairs will get slippery again.
    translations:
      es:
        prompt: ¿Por qué sigue cerrada la escalera norte?
        explanation: '“Still dripping” significa que sigue goteando: la escalera volverá a estar resbalosa.'
      pt:
        prompt: Por que a escada norte continua fechada?
        explanation: '“Still dripping” significa que continua pingando: a escada vai ficar escorregadia de novo.'
  - id: reading-shift-log.locks
    type: choice
    prompt: You are on day shift and will repair Pump 1. What must you do first?
    options:
      - Put on your personal lock.
      - Take off the transfer lock.
      - Ask Owen for his lock and key.
    answerKey: Put on your personal lock.
    explanation: At this site, a transfer lock keeps the pump isolated between shifts. Each worker still needs their own lock.
    translations:
      es:
        prompt: Eres del turno de día y vas a reparar la bomba 1. ¿Qué debes hacer primero?
        explanation: En este sitio, un candado de transferencia mantiene el bloqueo entre turnos. Cada persona necesita además el suyo.
      pt:
        prompt: Você é do turno do dia e vai reparar a bomba 1. O que deve fazer primeiro?
        explanation: Neste local, um cadeado de transferência mantém o bloqueio entre turnos. Cada pessoa ainda precisa do seu.
  - id: reading-shift-log.hourly
    type: gap
    prompt: There is no standby pump, so someone must check Pump 2 every ___.
    answerKey: hour
    acceptedAnswers:
      - '60 minutes'
      - '1 hour'
    explanation: “Hourly” means every hour, as “daily” means every day.
    translations:
      es:
        explanation: “Hourly” es cada hora, igual que “daily” es cada día.
      pt:
        explanation: “Hourly” é a cada hora, assim como “daily” é todo dia.
