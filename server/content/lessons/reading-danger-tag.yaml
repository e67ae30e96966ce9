id: reading-danger-tag
skill: reading
level: A1
settings:
  - open_pit
  - underground
  - plant
title: The danger tag
introduction: A danger tag protects a person. It tells you who is working on the machine.
translations:
  es:
    title: La tarjeta de peligro
    introduction: Una tarjeta de peligro protege a una persona. Te dice quién está trabajando en el equipo.
  pt:
    title: A etiqueta de perigo
    introduction: Uma etiqueta de perigo protege uma pessoa. Ela diz quem está trabalhando na máquina.
teachingPoints:
  - example: Do not operate
    note: Do not start or use the machine.
    translations:
      es:
        note: No arranques ni uses el equipo.
      pt:
        note: Não ligue nem use a máquina.
  - example: Name, Equipment, Reason
    note: These words tell you who, what machine and why.
    translations:
      es:
        note: Estas palabras te dicen quién, qué equipo y por qué.
      pt:
        note: Essas palavras dizem quem, qual máquina e por quê.
  - example: Remove this tag
    note: “Remove” means take off.
    translations:
      es:
        note: “Remove” significa quitar, no revolver.
      pt:
        note: “Remove” significa retirar.
document:
  kind: tag
  title: DANGER
  subtitle: DO NOT OPERATE
  fields:
    - label: Name
      value: Rosa Quispe
    - label: Job
      value: Electrician
    - label: Equipment
      value: Water pump 3
    - label: Reason
      value: Broken cable
    - label: Date and time
      value: '12 May, 07:30'
    - label: Supervisor
      value: Tom Baker
  sections:
    - heading: My life is in danger
      text: I am working on this equipment. Do not start it.
    - heading: Do not remove
      text: Only the owner can remove this tag and lock. Questions? Call me on radio channel 5.
exercises:
  - id: reading-danger-tag.equipment
    type: choice
    prompt: Which machine has the tag?
    options:
      - Water pump 5
      - Water pump 3
      - Water truck 3
    answerKey: Water pump 3
    explanation: Look at “Equipment”. The number 5 is the radio channel.
    translations:
      es:
        prompt: ¿Qué máquina tiene la tarjeta?
        explanation: Mira “Equipment”. El número 5 es el canal de radio.
      pt:
        prompt: Qual máquina está com a etiqueta?
        explanation: Veja “Equipment”. O número 5 é o canal do rádio.
  - id: reading-danger-tag.reason
    type: gap
    prompt: What is the problem? The ___ is broken.
    answerKey: cable
    acceptedAnswers:
      - pump cable
    explanation: '“Reason” tells you why the tag is there: a broken cable.'
    translations:
      es:
        prompt: ¿Cuál es el problema?
        explanation: '“Reason” dice por qué está la tarjeta: un cable dañado.'
      pt:
        prompt: Qual é o problema?
        explanation: '“Reason” diz por que a etiqueta está ali: um cabo danificado.'
  - id: reading-danger-tag.owner
    type: choice
    prompt: Who can remove the tag?
    options:
      - Tom Baker
      - Any electrician
      - Rosa Quispe
    answerKey: Rosa Quispe
    explanation: Only the owner can remove the tag. Her supervisor cannot. Look at “Name”.
    translations:
      es:
        prompt: ¿Quién puede retirar la tarjeta?
        explanation: Solo la dueña puede retirar la tarjeta. Su supervisor no puede. Mira “Name”.
      pt:
        prompt: Quem pode retirar a etiqueta?
        explanation: Só a dona pode retirar a etiqueta. O supervisor não pode. Veja “Name”.
  - id: reading-danger-tag.time
    type: choice
    prompt: When did Rosa put on the tag?
    options:
      - In the afternoon
      - In the evening
      - In the morning
    answerKey: In the morning
    explanation: The tag uses the 24-hour clock. 07:30 is morning; 19:30 is evening.
    translations:
      es:
        prompt: ¿Cuándo puso Rosa la tarjeta?
        explanation: La tarjeta usa el reloj de 24 horas. 07:30 es “morning”; 19:30, “evening”.
      pt:
        prompt: Quando Rosa colocou a etiqueta?
        explanation: A etiqueta usa o relógio de 24 horas. 07:30 é “morning”; 19:30, “evening”.
  - id: reading-danger-tag.need-pump
    type: choice
    prompt: You need this pump now. What do you do?
    options:
      - Start it for only one minute.
      - Leave the pump off and call Rosa.
      - Take off the tag and start it.
    answerKey: Leave the pump off and call Rosa.
    explanation: “Do not operate” means no start at all. Rosa is working on it.
    translations:
      es:
        prompt: Necesitas esta bomba ahora. ¿Qué haces?
        explanation: “Do not operate” significa no arrancarla ni un momento. Rosa está trabajando en ella.
      pt:
        prompt: Você precisa desta bomba agora. O que você faz?
        explanation: “Do not operate” significa não ligar nem por um instante. Rosa está trabalhando nela.
  - id: reading-danger-tag.channel
    type: gap
    prompt: You have a question. Call Rosa on channel ___.
    answerKey: '5'
    explanation: Find the word “Questions?” The channel comes after it.
    translations:
      es:
        explanation: Busca la palabra “Questions?” El canal viene después.
      pt:
        explanation: Procure a palavra “Questions?” O canal vem depois dela.
