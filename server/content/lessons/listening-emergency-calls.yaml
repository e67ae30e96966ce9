id: listening-emergency-calls
skill: listening
level: B1
settings:
  - open_pit
  - underground
  - plant
title: Emergency on the radio
introduction: 'You may be the only person who hears an emergency call clearly. Catch three things first: who is calling, where they are and what has happened.'
translations:
  es:
    title: Emergencia por radio
    introduction: 'Puedes ser la única persona que oiga bien una llamada de emergencia. Capta primero tres cosas: quién llama, dónde está y qué pasó.'
  pt:
    title: Emergência no rádio
    introduction: 'Você pode ser a única pessoa a ouvir bem uma chamada de emergência. Capte primeiro três coisas: quem chama, onde está e o que aconteceu.'
teachingPoints:
  - example: Emergency, emergency, emergency.
    note: Some sites say “Mayday” three times. All other radio talk stops.
    translations:
      es:
        note: En algunos sitios se dice “Mayday” tres veces. Toda otra conversación por radio se detiene.
      pt:
        note: Em alguns locais se diz “Mayday” três vezes. Toda outra conversa no rádio para.
  - example: He is conscious. She is unconscious. They are trapped.
    note: Awake; not responding; unable to get out. Listen for “un-”.
    translations:
      es:
        note: Consciente, inconsciente y atrapados. Presta atención a “un-”.
      pt:
        note: Consciente, inconsciente e presos. Preste atenção ao “un-”.
  - example: Maintain radio silence.
    note: Do not use the channel until control says that you can.
    translations:
      es:
        note: No uses el canal hasta que control lo autorice.
      pt:
        note: Não use o canal até o controle liberar.
exercises:
  - id: listening-emergency-calls.location
    type: audio_choice
    audioText: Emergency, emergency, emergency. This is Paula Diaz from the workshop. I am at the fuel bay. A truck is on fire. We are moving everyone to the main gate.
    prompt: Where is the fire?
    options:
      - At the fuel bay
      - At the workshop
      - At the main gate
    answerKey: At the fuel bay
    explanation: “I am at” gives the location. The workshop is where she works, and the gate is where people are going.
    translations:
      es:
        prompt: ¿Dónde es el incendio?
        explanation: “I am at” da la ubicación. Ella trabaja en el taller y la gente va hacia el portón.
      pt:
        prompt: Onde é o incêndio?
        explanation: “I am at” dá a localização. Ela trabalha na oficina e as pessoas estão indo para o portão.
  - id: listening-emergency-calls.condition
    type: audio_choice
    audioText: Control, this is Ben at the crusher. A fitter has fallen from a ladder. He is unconscious, but he is breathing. I cannot see any blood.
    prompt: What is the fitter's condition?
    options:
      - Breathing but not responding
      - Awake but breathing badly
      - Awake and bleeding
    answerKey: Breathing but not responding
    explanation: “Unconscious” means he does not respond. The rescue team needs this fact and “breathing”.
    translations:
      es:
        prompt: ¿Cómo está el mecánico?
        explanation: “Unconscious” significa que no responde. La brigada necesita ese dato y saber que respira.
      pt:
        prompt: Como está o mecânico?
        explanation: “Unconscious” significa que ele não responde. A brigada precisa desse dado e de saber que ele respira.
  - id: listening-emergency-calls.missing
    type: gap
    audioText: Control, this is muster point two. I should have fourteen people. I have counted twelve.
    prompt: How many people are missing? ___ (a number)
    answerKey: '2'
    acceptedAnswers:
      - '2 people'
    explanation: “I should have” gives the expected number, 14. Only 12 have arrived.
    translations:
      es:
        prompt: ¿Cuántas personas faltan?
        explanation: “I should have” da el número esperado, 14. Solo llegaron 12.
      pt:
        prompt: Quantas pessoas faltam?
        explanation: “I should have” dá o número esperado, 14. Só chegaram 12.
  - id: listening-emergency-calls.silence
    type: audio_choice
    audioText: All units, this is Control. We have an emergency at the crusher. Park in a safe place, keep the main road clear and maintain radio silence.
    prompt: You are driving and have no information about it. What do you do?
    options:
      - Park off the main road and call to confirm.
      - Park off the main road and say nothing.
      - Drive to the crusher and offer to help.
    answerKey: Park off the main road and say nothing.
    explanation: At this site, radio silence includes confirmations. The channel and the road are for the rescue.
    translations:
      es:
        prompt: Estás conduciendo y no tienes información sobre esto. ¿Qué haces?
        explanation: En este sitio, el silencio radial incluye las confirmaciones. El canal y el camino son para el rescate.
      pt:
        prompt: Você está dirigindo e não tem informação sobre isso. O que você faz?
        explanation: Neste local, o silêncio de rádio inclui as confirmações. O canal e a estrada são para o resgate.
  - id: listening-emergency-calls.trapped
    type: gap
    audioText: Mayday, mayday, mayday. This is grader one on the east ramp. A light vehicle has rolled over. The passenger is out, but the driver is trapped.
    prompt: The passenger is out, but the driver is ___.
    answerKey: trapped
    explanation: “Trapped” sounds like “trapt”. It tells the team to bring tools to free someone.
    translations:
      es:
        explanation: “Trapped” (atrapado) suena como trapt. Avisa a la brigada que lleve herramientas de rescate.
      pt:
        explanation: “Trapped” (preso) soa como trapt. Avisa a brigada para levar ferramentas de resgate.
  - id: listening-emergency-calls.lifted
    type: audio_choice
    audioText: All units, this is Control. The emergency is over and radio silence is lifted. You can return to work, except at the crusher, which stays closed for the investigation.
    prompt: What is still not allowed?
    options:
      - Talking on the radio
      - Driving on the main road
      - Working at the crusher
    answerKey: Working at the crusher
    explanation: “Lifted” means a rule has ended. “Except” introduces the part that has not changed.
    translations:
      es:
        prompt: ¿Qué sigue prohibido?
        explanation: “Lifted” significa que se levantó la medida. “Except” introduce lo que no cambió.
      pt:
        prompt: O que continua proibido?
        explanation: “Lifted” significa que a medida acabou. “Except” apresenta o que não mudou.
