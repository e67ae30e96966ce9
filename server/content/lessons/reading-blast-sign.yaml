id: reading-blast-sign
skill: reading
level: A1
settings:
  - open_pit
title: Blasting today
introduction: There is a sign at the pit gate. Read it every day. Find the time, the place and the rules.
translations:
  es:
    title: Hoy hay voladura
    introduction: Hay un letrero en la entrada del tajo. Léelo cada día. Busca la hora, el lugar y las reglas.
  pt:
    title: Hoje tem detonação
    introduction: Há uma placa na entrada da cava. Leia todos os dias. Procure a hora, o local e as regras.
teachingPoints:
  - example: Keep out
    note: Do not go in.
    translations:
      es:
        note: No entres.
      pt:
        note: Não entre.
  - example: Road closed
    note: “Closed” means you cannot use it. “Open” means you can.
    translations:
      es:
        note: '“Closed” es cerrado: no puedes usarlo. “Open” es abierto.'
      pt:
        note: '“Closed” é fechado: você não pode usar. “Open” é aberto.'
  - example: Wait for the all-clear.
    note: The “all-clear” is the message that you can go back.
    translations:
      es:
        note: El “all-clear” es el aviso de que puedes volver.
      pt:
        note: 'O “all-clear” é o aviso de área liberada: você pode voltar.'
document:
  kind: sign
  title: 'DANGER: BLASTING TODAY'
  subtitle: KEEP OUT OF THE BLAST AREA
  fields:
    - label: Place
      value: North Pit
    - label: Blast time
      value: '14:00'
    - label: Leave by
      value: '13:30'
    - label: Road closed
      value: Ramp 2
    - label: Road open
      value: Ramp 1
  sections:
    - heading: Before the blast
      text: Stop work. Go to the workshop. Do not pass the blast guard.
    - heading: Sirens at this mine
      text: '3 short sirens: blast in 5 minutes. 1 long siren: all-clear.'
    - heading: After the blast
      text: Wait for the all-clear. Orange smoke is poison. Stay away and call your supervisor.
exercises:
  - id: reading-blast-sign.place
    type: gap
    prompt: Today the blast is in the ___ Pit.
    answerKey: North
    explanation: “Place” tells you where the blast is.
    translations:
      es:
        explanation: “Place” (lugar) te dice dónde es la voladura.
      pt:
        explanation: “Place” (local) diz onde é a detonação.
  - id: reading-blast-sign.leave
    type: choice
    prompt: You work in the blast area. What is the latest time you can leave?
    options:
      - '14:00'
      - '13:55'
      - '14:30'
      - '13:30'
    answerKey: '13:30'
    explanation: “Leave by 13:30” means at 13:30 or before. 14:00 is the blast.
    translations:
      es:
        prompt: Trabajas en el área de voladura. ¿A qué hora debes salir, a más tardar?
        explanation: “Leave by 13:30” es salir a más tardar a las 13:30. La voladura es a las 14:00.
      pt:
        prompt: Você trabalha na área de detonação. A que horas deve sair, no máximo?
        explanation: “Leave by 13:30” é sair até as 13:30. A detonação é às 14:00.
  - id: reading-blast-sign.road
    type: gap
    prompt: You can drive on Ramp ___.
    answerKey: '1'
    explanation: Ramp 1 is open. Ramp 2 is closed.
    translations:
      es:
        explanation: La rampa 1 está abierta (“open”). La 2 está cerrada (“closed”).
      pt:
        explanation: A rampa 1 está aberta (“open”). A 2 está fechada (“closed”).
  - id: reading-blast-sign.where
    type: choice
    prompt: Where do you go before the blast?
    options:
      - To the workshop
      - To the North Pit
      - To Ramp 2
    answerKey: To the workshop
    explanation: Read the part “Before the blast”. It says “Go to the workshop”.
    translations:
      es:
        prompt: ¿Adónde vas antes de la voladura?
        explanation: 'Lee la parte “Before the blast” (antes). Dice que vayas al taller: “workshop”.'
      pt:
        prompt: Aonde você vai antes da detonação?
        explanation: 'Leia a parte “Before the blast” (antes). Ela manda ir à oficina: “workshop”.'
  - id: reading-blast-sign.siren
    type: choice
    prompt: You hear three short sirens at this mine. What do they mean?
    options:
      - The blast is finished.
      - The blast is soon.
      - There is no blast.
    answerKey: The blast is soon.
    explanation: Here, the blast is in five minutes. Other mines use other sirens.
    translations:
      es:
        prompt: Oyes tres sirenas cortas en esta mina. ¿Qué significan?
        explanation: Aquí faltan cinco minutos para la voladura. Otras minas usan otras sirenas.
      pt:
        prompt: Você ouve três sirenes curtas nesta mina. O que significam?
        explanation: Aqui, faltam cinco minutos para a detonação. Outras minas usam outras sirenes.
  - id: reading-blast-sign.smoke
    type: choice
    prompt: You see orange smoke. What do you do?
    options:
      - Stay away and tell the boss.
      - Go near and take a photo.
      - Go back to work.
    answerKey: Stay away and tell the boss.
    explanation: “Poison” makes you very sick. “Stay away” means do not go near.
    translations:
      es:
        prompt: Ves humo naranja. ¿Qué haces?
        explanation: “Poison” es veneno. “Stay away” significa no te acerques.
      pt:
        prompt: Você vê fumaça laranja. O que você faz?
        explanation: “Poison” é veneno. “Stay away” significa fique longe.
