id: reading-pre-start-check
skill: reading
level: A2
settings:
  - open_pit
  - underground
  - plant
title: The pre-start check
introduction: You check a vehicle before you drive it. The form shows which problems stop the vehicle and which can wait.
translations:
  es:
    title: La inspección de preuso
    introduction: Revisas un vehículo antes de manejarlo. El formulario muestra qué fallas lo dejan fuera de servicio y cuáles pueden esperar.
  pt:
    title: A inspeção de pré-uso
    introduction: Você inspeciona o veículo antes de dirigir. O formulário mostra quais defeitos param o veículo e quais podem esperar.
teachingPoints:
  - example: Report every fault.
    note: A “fault” is a problem with a machine.
    translations:
      es:
        note: “Fault” es una falla de un equipo.
      pt:
        note: “Fault” é um defeito em uma máquina.
  - example: missing, damaged, leaking
    note: '“Missing”: not there. “Damaged”: broken. “Leaking”: liquid is coming out.'
    translations:
      es:
        note: '“Missing”: falta. “Damaged”: dañado. “Leaking”: tiene una fuga.'
      pt:
        note: '“Missing”: faltando. “Damaged”: danificado. “Leaking”: vazando.'
  - example: Out of service
    note: Nobody can use the vehicle until it is repaired.
    translations:
      es:
        note: 'Fuera de servicio: nadie puede usar el vehículo hasta que lo reparen.'
      pt:
        note: 'Fora de serviço: ninguém pode usar o veículo até o conserto.'
document:
  kind: report
  title: Pre-start check
  subtitle: Light vehicle LV08, day shift, 3 June
  fields:
    - label: Checked by
      value: João Batista
    - label: Brakes (A)
      value: OK
    - label: Steering (A)
      value: OK
    - label: Seat belts (A)
      value: Driver's belt damaged. It does not lock.
    - label: Fire extinguisher (A)
      value: Was missing. New one fitted at 06:20. OK now.
    - label: Oil and fuel (A)
      value: No leaks
    - label: Inside light (B)
      value: Not working
  sections:
    - heading: Site rule for A faults
      text: Do not drive. Put an Out of Service tag on the steering wheel. Give the key to your supervisor.
    - heading: Site rule for B faults
      text: You can drive. Tell the workshop before the end of your shift.
exercises:
  - id: reading-pre-start-check.drive
    type: choice
    prompt: Can João drive LV08 now?
    options:
      - No, because of the inside light.
      - No, because of the seat belt.
      - Yes, because the brakes are OK.
    answerKey: No, because of the seat belt.
    explanation: The seat belt is an A item. One A fault is enough to stop the vehicle.
    translations:
      es:
        prompt: ¿João puede conducir el LV08 ahora?
        explanation: El cinturón es un punto A. Una sola falla A basta para detener el vehículo.
      pt:
        prompt: João pode dirigir o LV08 agora?
        explanation: O cinto é um item A. Um único defeito A já para o veículo.
  - id: reading-pre-start-check.extinguisher
    type: choice
    prompt: What is true about the fire extinguisher now?
    options:
      - It is still missing.
      - The vehicle has a new one.
      - It is damaged.
    answerKey: The vehicle has a new one.
    explanation: '“Was missing” is the past. Read to the end: a new one was fitted.'
    translations:
      es:
        prompt: ¿Qué es cierto sobre el extintor ahora?
        explanation: '“Was missing” es pasado. Lee hasta el final: instalaron uno nuevo.'
      pt:
        prompt: O que é verdade sobre o extintor agora?
        explanation: '“Was missing” é passado. Leia até o fim: instalaram um novo.'
  - id: reading-pre-start-check.key
    type: gap
    prompt: João must give the key to his ___.
    answerKey: supervisor
    explanation: The rule for A faults says who gets the key, so nobody drives by mistake.
    translations:
      es:
        explanation: La regla de fallas A dice quién recibe la llave, para que nadie maneje por error.
      pt:
        explanation: A regra dos defeitos A diz quem fica com a chave, para ninguém dirigir por engano.
  - id: reading-pre-start-check.tag
    type: choice
    prompt: Where does the tag go?
    options:
      - On the steering wheel
      - On the driver's seat belt
      - On the vehicle key
    answerKey: On the steering wheel
    explanation: The rule says the steering wheel. The next driver will see it there.
    translations:
      es:
        prompt: ¿Dónde va la tarjeta?
        explanation: La regla dice “steering wheel” (volante). Ahí la verá el próximo conductor.
      pt:
        prompt: Onde vai a etiqueta?
        explanation: A regra diz “steering wheel” (volante). Ali o próximo motorista vai ver.
  - id: reading-pre-start-check.count
    type: gap
    prompt: How many faults does LV08 have now? It has ___. (a number)
    answerKey: '2'
    acceptedAnswers:
      - '2 faults'
    explanation: The seat belt and the inside light. “No leaks” is good news, and the extinguisher is OK now.
    translations:
      es:
        prompt: ¿Cuántas fallas tiene el LV08 ahora?
        explanation: El cinturón y la luz interior. “No leaks” es sin fugas, y el extintor ya está bien.
      pt:
        prompt: Quantas falhas o LV08 tem agora?
        explanation: O cinto e a luz interna. “No leaks” é sem vazamentos, e o extintor já está em ordem.
  - id: reading-pre-start-check.b-fault
    type: choice
    prompt: Another vehicle has only one B fault. What does its driver do?
    options:
      - Drive, and report it this shift.
      - Drive, and report it next week.
      - Park it and put a tag on the wheel.
    answerKey: Drive, and report it this shift.
    explanation: A B fault does not stop the vehicle, but you must report it before your shift ends.
    translations:
      es:
        prompt: Otro vehículo tiene solo una falla B. ¿Qué hace su conductor?
        explanation: Una falla B no detiene el vehículo, pero debes reportarla antes de terminar tu turno.
      pt:
        prompt: Outro veículo tem só uma falha B. O que o motorista faz?
        explanation: Um defeito B não para o veículo, mas você deve avisar antes do fim do turno.
