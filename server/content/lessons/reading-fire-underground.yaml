id: reading-fire-underground
skill: reading
level: A2
settings:
  - underground
title: If there is a fire
introduction: Read your mine's emergency procedure before you need it. The steps are in order. This one is from one mine, and yours may be different.
translations:
  es:
    title: Si hay un incendio
    introduction: Lee el procedimiento de emergencia de tu mina antes de necesitarlo. Los pasos van en orden. Este es de una mina, y el tuyo puede ser distinto.
  pt:
    title: Se houver um incêndio
    introduction: Leia o procedimento de emergência da sua mina antes de precisar dele. Os passos estão em ordem. Este é de uma mina, e o seu pode ser diferente.
teachingPoints:
  - example: Put it on. Keep it on. Do not take it off.
    note: 'The small words change the action: start wearing, continue, remove.'
    translations:
      es:
        note: “Put on” es ponerse, “keep on” es dejarse puesto y “take off” es quitarse.
      pt:
        note: “Put on” é colocar, “keep on” é continuar usando e “take off” é tirar.
  - example: Go to the nearest refuge chamber.
    note: “Nearest” means closest to you.
    translations:
      es:
        note: “Nearest” significa el más cercano a ti.
      pt:
        note: “Nearest” significa o mais próximo de você.
  - example: immediately
    note: Now. Do not finish your job first.
    translations:
      es:
        note: De inmediato. No termines tu tarea primero.
      pt:
        note: Imediatamente. Não termine sua tarefa antes.
document:
  kind: procedure
  title: Fire underground
  subtitle: Condor Mine emergency procedure 2
  fields:
    - label: Emergency channel
      value: '1'
    - label: Refuge chambers
      value: Level 4 and Level 9
  sections:
    - heading: '1. Protect yourself'
      text: If you see or smell smoke, put on your self-rescuer immediately. It can get hot. This is normal. Keep it on. Never take out the mouthpiece to talk. Use hand signals.
    - heading: '2. Go to refuge'
      text: Park your vehicle away from the ramp. Walk to the nearest refuge chamber, away from the fire. Do not run.
    - heading: '3. In the chamber'
      text: Close the door and turn on the air supply. Take off your self-rescuer only when the gas monitor shows that the air is safe.
    - heading: '4. Call control'
      text: Give the names of all the people in the chamber. Stay inside until the rescue team or control tells you to leave.
exercises:
  - id: reading-fire-underground.first
    type: choice
    prompt: You smell smoke. What do you do first?
    options:
      - Call control on channel 1.
      - Go and look for the fire.
      - Put on your own self-rescuer.
    answerKey: Put on your own self-rescuer.
    explanation: It is step 1, and it says “immediately”. You call control later, from the chamber.
    translations:
      es:
        prompt: Hueles humo. ¿Qué haces primero?
        explanation: Es el paso 1 y dice “immediately”. Llamas a control después, desde el refugio.
      pt:
        prompt: Você sente cheiro de fumaça. O que você faz primeiro?
        explanation: É o passo 1 e diz “immediately”. Você chama o controle depois, da câmara de refúgio.
  - id: reading-fire-underground.hot
    type: choice
    prompt: Your self-rescuer gets hot. What do you do?
    options:
      - Take it off to cool.
      - Open it and check it.
      - Continue to wear it.
    answerKey: Continue to wear it.
    explanation: “This is normal. Keep it on.” The heat does not mean it is broken.
    translations:
      es:
        prompt: Tu autorrescatador se calienta. ¿Qué haces?
        explanation: '“Keep it on”: déjatelo puesto. El calor es normal y no indica una falla.'
      pt:
        prompt: Sua máscara de fuga esquenta. O que você faz?
        explanation: '“Keep it on”: continue usando. O calor é normal e não indica defeito.'
  - id: reading-fire-underground.level
    type: gap
    prompt: You are on Level 8. The fire is on Level 6. Go to the chamber on Level ___.
    answerKey: '9'
    explanation: Level 9 is the nearest chamber, and it is away from the fire.
    translations:
      es:
        explanation: El refugio del nivel 9 es el más cercano y te aleja del fuego.
      pt:
        explanation: A câmara do nível 9 é a mais próxima e fica longe do fogo.
  - id: reading-fire-underground.signals
    type: gap
    prompt: You cannot talk with the mouthpiece in. Use ___ signals.
    answerKey: hand
    explanation: Use your hands. If you take out the mouthpiece, you breathe poison gas.
    translations:
      es:
        explanation: Usa las manos. Si te quitas la boquilla, respiras gas tóxico.
      pt:
        explanation: Use as mãos. Se tirar o bocal, você respira gás tóxico.
  - id: reading-fire-underground.take-off
    type: choice
    prompt: When can you take off the self-rescuer?
    options:
      - When you see the chamber door
      - When the monitor shows safe air
      - When you cannot smell any smoke
    answerKey: When the monitor shows safe air
    explanation: “Only when” gives the one condition. Some poison gas has no smell.
    translations:
      es:
        prompt: ¿Cuándo puedes quitarte el autorrescatador?
        explanation: “Only when” (solo cuando) da la única condición. Hay gases tóxicos sin olor.
      pt:
        prompt: Quando você pode tirar a máscara de fuga?
        explanation: “Only when” (só quando) dá a única condição. Há gases tóxicos sem cheiro.
  - id: reading-fire-underground.control
    type: choice
    prompt: What does step 4 tell you to report?
    options:
      - Who is in the chamber
      - Where your vehicle is parked
      - How the fire started
    answerKey: Who is in the chamber
    explanation: “Give the names” means say who is there. Then control knows who is missing.
    translations:
      es:
        prompt: ¿Qué debes informar según el paso 4?
        explanation: “Give the names” es decir quiénes están. Así control sabe quién falta.
      pt:
        prompt: O que você deve informar segundo o passo 4?
        explanation: “Give the names” é dizer quem está ali. Assim o controle sabe quem falta.
