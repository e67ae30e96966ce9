id: listening-fifteen-or-fifty
skill: listening
level: A1
settings:
  - open_pit
  - underground
  - plant
title: Fifteen or fifty?
introduction: Some numbers sound the same on the radio. A wrong number can send you to the wrong place.
translations:
  es:
    title: ¿Fifteen o fifty?
    introduction: Algunos números suenan igual por radio. Un número equivocado puede mandarte al lugar equivocado.
  pt:
    title: Fifteen ou fifty?
    introduction: Alguns números soam iguais no rádio. Um número errado pode levar você ao lugar errado.
teachingPoints:
  - example: thirteen, fourteen, fifteen
    note: '13, 14, 15. The end is long and strong: -TEEN.'
    translations:
      es:
        note: '13, 14, 15. El final es largo y fuerte: -TEEN.'
      pt:
        note: '13, 14, 15. O final é longo e forte: -TEEN.'
  - example: thirty, forty, fifty
    note: '30, 40, 50. The start is strong. There is no n at the end.'
    translations:
      es:
        note: '30, 40, 50. El inicio es fuerte. No hay n al final.'
      pt:
        note: '30, 40, 50. O começo é forte. Não há n no final.'
  - example: Fifteen. One, five.
    note: 'Say the digits one by one. Not sure? Ask: “Say again.”'
    translations:
      es:
        note: 'Di los dígitos uno por uno. ¿Tienes dudas? Pide: “Say again”.'
      pt:
        note: 'Diga os dígitos um por um. Ficou na dúvida? Peça: “Say again”.'
exercises:
  - id: listening-fifteen-or-fifty.truck
    type: audio_choice
    audioText: Truck fifteen, stop. Truck one, five, stop.
    prompt: Which truck must stop?
    options:
      - Truck 50
      - Truck 15
      - Truck 51
      - Truck 5
    answerKey: Truck 15
    explanation: “One, five” is 15. Fifty is “five, zero”.
    translations:
      es:
        prompt: ¿Qué camión debe parar?
        explanation: “One, five” es 15. El 50 es “five, zero”.
      pt:
        prompt: Qual caminhão deve parar?
        explanation: “One, five” é 15. O 50 é “five, zero”.
  - id: listening-fifteen-or-fifty.distance
    type: audio_choice
    audioText: At this site, stay fifty metres from the loader.
    prompt: How far from the loader must you stay?
    options:
      - '50 metres'
      - '15 metres'
      - '5 metres'
    answerKey: '50 metres'
    explanation: “Fifty” is strong at the start and has no n at the end.
    translations:
      es:
        prompt: ¿A qué distancia del cargador debes quedarte?
        explanation: “Fifty” suena fuerte al inicio y no termina en n.
      pt:
        prompt: A que distância da carregadeira você deve ficar?
        explanation: “Fifty” é forte no começo e não termina em n.
  - id: listening-fifteen-or-fifty.channel
    type: gap
    audioText: Go to radio channel thirteen. One, three.
    prompt: Go to radio channel ___.
    answerKey: '13'
    explanation: You hear -teen, then “one, three”. That is 13.
    translations:
      es:
        explanation: Oyes -teen y luego “one, three”. Es el 13.
      pt:
        explanation: Você ouve -teen e depois “one, three”. É o 13.
  - id: listening-fifteen-or-fifty.pump
    type: audio_choice
    audioText: Pump forty is okay. Pump fourteen is broken.
    prompt: Which pump is broken?
    options:
      - Pump 40
      - Pump 14
      - Pump 44
      - Pump 4
    answerKey: Pump 14
    explanation: There are two numbers. “Fourteen” comes just before “is broken”.
    translations:
      es:
        prompt: ¿Qué bomba está dañada?
        explanation: Hay dos números. “Fourteen” va justo antes de “is broken” (está dañada).
      pt:
        prompt: Qual bomba está quebrada?
        explanation: São dois números. “Fourteen” vem logo antes de “is broken” (está quebrada).
  - id: listening-fifteen-or-fifty.speed
    type: gap
    audioText: Slow down. The speed limit here is thirty.
    prompt: The speed limit here is ___.
    answerKey: '30'
    acceptedAnswers:
      - '30 km/h'
    explanation: “Thirty” has a short ending. In digits, it is “three, zero”.
    translations:
      es:
        explanation: “Thirty” tiene el final corto. En dígitos es “three, zero”.
      pt:
        explanation: “Thirty” tem o final curto. Em dígitos, é “three, zero”.
  - id: listening-fifteen-or-fifty.confirm
    type: audio_choice
    audioText: There are sixteen people here. Please repeat the number.
    prompt: What do you say?
    options:
      - Sixty. Six, zero.
      - Sixteen. One, six.
      - Sixty-one. Six, one.
    answerKey: Sixteen. One, six.
    explanation: Repeat the number with its digits. Then the other person can check it.
    translations:
      es:
        prompt: ¿Qué dices?
        explanation: Repite el número con sus dígitos. Así la otra persona puede comprobarlo.
      pt:
        prompt: O que você diz?
        explanation: Repita o número com os dígitos. Assim a outra pessoa pode conferir.
