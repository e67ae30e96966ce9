id: listening-can-or-cant
skill: listening
level: A2
settings:
  - open_pit
  - underground
title: Can or can't?
introduction: The t in “can't” is hard to hear on the radio. Listen to the whole message. If you are not sure, stop and ask.
translations:
  es:
    title: ¿Can o can't?
    introduction: La t de “can't” casi no se oye por radio. Escucha todo el mensaje. Si tienes dudas, detente y pregunta.
  pt:
    title: Can ou can't?
    introduction: O t de “can't” quase não se ouve no rádio. Escute a mensagem toda. Na dúvida, pare e pergunte.
teachingPoints:
  - example: You can go. You can't go.
    note: “Can” is usually short and weak. “Can't” is strong.
    translations:
      es:
        note: “Can” suele ser corto y débil. “Can't” suena fuerte.
      pt:
        note: “Can” costuma ser curto e fraco. “Can't” é forte.
  - example: Affirmative. Negative.
    note: Radio words for yes and no. “Roger” only means “I received your message”.
    translations:
      es:
        note: Son sí y no por radio. “Roger” solo significa recibido.
      pt:
        note: São sim e não no rádio. “Roger” significa apenas recebido.
  - example: Say again. Can or cannot?
    note: Ask this before you move. Never guess.
    translations:
      es:
        note: Pregunta esto antes de avanzar. Nunca adivines.
      pt:
        note: Pergunte isso antes de avançar. Nunca adivinhe.
exercises:
  - id: listening-can-or-cant.pass
    type: audio_choice
    audioText: Light vehicle two, this is truck nine. You can't pass. A grader is coming.
    prompt: You drive light vehicle 2. What do you do?
    options:
      - Pass the truck now.
      - Pass before the grader comes.
      - Stay behind the truck for now.
    answerKey: Stay behind the truck for now.
    explanation: "The driver says “can't” and gives a reason: a grader is coming."
    translations:
      es:
        prompt: Conduces el vehículo liviano 2. ¿Qué haces?
        explanation: "El conductor dice “can't” y da un motivo: viene una motoniveladora."
      pt:
        prompt: Você dirige o veículo leve 2. O que você faz?
        explanation: "O motorista diz “can't” e dá um motivo: vem uma motoniveladora."
  - id: listening-can-or-cant.ramp
    type: gap
    audioText: Truck four, the road is clear now. You can use the main ramp.
    prompt: You ___ use the main ramp. (can / can't)
    answerKey: can
    explanation: “Can” is short and weak here. “The road is clear” also tells you it is a yes.
    translations:
      es:
        explanation: Aquí “can” es corto y débil. “The road is clear” (vía libre) también indica que sí.
      pt:
        explanation: Aqui “can” é curto e fraco. “The road is clear” (via livre) também indica que sim.
  - id: listening-can-or-cant.see
    type: audio_choice
    audioText: This is loader three. I can hear you, but I can't see you. Stop where you are.
    prompt: What is the operator's problem?
    options:
      - She cannot hear you.
      - She cannot see you.
      - She cannot stop.
    answerKey: She cannot see you.
    explanation: “But” shows a change, from “can hear” to “can't see”.
    translations:
      es:
        prompt: ¿Cuál es el problema de la operadora?
        explanation: "“But” marca un cambio: de “can hear” (te oye) a “can't see” (no te ve)."
      pt:
        prompt: Qual é o problema da operadora?
        explanation: "“But” marca uma mudança: de “can hear” (ouve você) para “can't see” (não vê você)."
  - id: listening-can-or-cant.steer
    type: gap
    audioText: Control, this is truck seven. I have stopped on the ramp. I can't steer.
    prompt: I have stopped on the ramp. I ___ steer. (can / can't)
    answerKey: can't
    explanation: The word is strong, so it is “can't”. When you speak, “cannot” is clearer.
    translations:
      es:
        explanation: La palabra suena fuerte, así que es “can't”. Cuando hables tú, “cannot” es más claro.
      pt:
        explanation: A palavra soa forte, então é “can't”. Quando você falar, “cannot” é mais claro.
  - id: listening-can-or-cant.roger
    type: audio_choice
    audioText: Light vehicle two, this is loader three. Roger. Stand by.
    prompt: You asked to enter the loader's area. Can you go in?
    options:
      - Yes. “Roger” gives me permission.
      - Yes, but I must park beside it.
      - No. I must wait for permission.
    answerKey: No. I must wait for permission.
    explanation: “Roger” is not yes, and “stand by” means wait.
    translations:
      es:
        prompt: Pediste entrar al área del cargador. ¿Puedes entrar?
        explanation: “Roger” no es un sí, y “stand by” significa espera.
      pt:
        prompt: Você pediu para entrar na área da carregadeira. Pode entrar?
        explanation: “Roger” não é um sim, e “stand by” significa aguarde.
  - id: listening-can-or-cant.fuel
    type: audio_choice
    audioText: All drivers. You can't get to the fuel bay or the wash bay. You can wait at the workshop.
    prompt: Where can you go?
    options:
      - To the workshop
      - To the fuel bay
      - To the wash bay
    answerKey: To the workshop
    explanation: “Can't … or …” says no to both places. Only the workshop comes after “can”.
    translations:
      es:
        prompt: ¿Adónde puedes ir?
        explanation: “Can't … or …” niega los dos lugares. Solo el taller va después de “can”.
      pt:
        prompt: Aonde você pode ir?
        explanation: “Can't … or …” nega os dois lugares. Só a oficina vem depois de “can”.
