id: listening-phonetic-alphabet
skill: listening
level: A2
settings:
  - open_pit
  - underground
  - plant
title: Alfa, Bravo, Charlie
introduction: Letters like B, D and P sound the same on a noisy radio. Crews use a word for each letter. Listen for the first letter of the word.
translations:
  es:
    title: El alfabeto de radio
    introduction: Letras como B, D y P suenan igual en una radio con ruido. Las cuadrillas usan una palabra para cada letra. Fíjate en la primera letra de la palabra.
  pt:
    title: O alfabeto do rádio
    introduction: Letras como B, D e P soam iguais num rádio com ruído. As equipes usam uma palavra para cada letra. Preste atenção na primeira letra da palavra.
teachingPoints:
  - example: Alfa, Bravo, Charlie, Delta, Echo, Foxtrot, Golf, Hotel, India
    note: 'A to I. Be careful: “Echo” is E and “India” is I.'
    translations:
      es:
        note: 'De la A a la I. Cuidado: “Echo” es E e “India” es I.'
      pt:
        note: 'De A a I. Cuidado: “Echo” é E e “India” é I.'
  - example: Juliett, Kilo, Lima, Mike, November, Oscar, Papa, Quebec, Romeo
    note: J to R. “Quebec” starts with a k sound, but it is Q.
    translations:
      es:
        note: De la J a la R. “Quebec” empieza con sonido de k, pero es Q.
      pt:
        note: De J a R. “Quebec” começa com som de k, mas é Q.
  - example: Sierra, Tango, Uniform, Victor, Whiskey, X-ray, Yankee, Zulu
    note: S to Z. “Victor” is V, and “Bravo” is B.
    translations:
      es:
        note: De la S a la Z. “Victor” es V y “Bravo” es B.
      pt:
        note: De S a Z. “Victor” é V e “Whiskey” é W.
  - example: Control, this is Lima Victor four.
    note: This is LV4. At this site, the caller's name comes after “this is”.
    translations:
      es:
        note: Habla LV4. En este sitio, el nombre de quien llama va después de “this is”.
      pt:
        note: Quem fala é o LV4. Neste local, o nome de quem chama vem depois de “this is”.
exercises:
  - id: listening-phonetic-alphabet.gate
    type: audio_choice
    audioText: The ambulance is coming to gate Delta two. I say again, Delta two.
    prompt: Which gate is it?
    options:
      - B2
      - T2
      - D2
      - P2
    answerKey: D2
    explanation: “Delta” is D. B is “Bravo”, T is “Tango” and P is “Papa”.
    translations:
      es:
        prompt: ¿Qué portón es?
        explanation: “Delta” es D. La B es “Bravo”, la T es “Tango” y la P es “Papa”.
      pt:
        prompt: Qual é o portão?
        explanation: “Delta” é D. B é “Bravo”, T é “Tango” e P é “Papa”.
  - id: listening-phonetic-alphabet.conveyor
    type: audio_choice
    audioText: Please isolate conveyor Charlie, Victor, one, seven.
    prompt: Which conveyor must you isolate?
    options:
      - CB17
      - CV17
      - CV70
      - SV17
    answerKey: CV17
    explanation: “Charlie, Victor” is CV, and “one, seven” is 17. One wrong letter means the wrong machine.
    translations:
      es:
        prompt: ¿Qué correa debes aislar?
        explanation: “Charlie, Victor” es CV y “one, seven” es 17. Una letra equivocada es otro equipo.
      pt:
        prompt: Qual correia você deve isolar?
        explanation: “Charlie, Victor” é CV e “one, seven” é 17. Uma letra errada é outra máquina.
  - id: listening-phonetic-alphabet.name
    type: gap
    audioText: The first aider today is Sam. I will spell his last name. Romeo. Echo. India. Delta.
    prompt: Write the name. The first aider is Sam ___.
    answerKey: Reid
    acceptedAnswers:
      - R E I D
    explanation: 'Write the first letter of each word: R, E, I, D.'
    translations:
      es:
        prompt: Escribe el apellido.
        explanation: 'Escribe la primera letra de cada palabra: R, E, I, D.'
      pt:
        prompt: Escreva o sobrenome.
        explanation: 'Escreva a primeira letra de cada palavra: R, E, I, D.'
  - id: listening-phonetic-alphabet.caller
    type: audio_choice
    audioText: Whiskey Tango three, this is Golf Romeo eight. Do you copy?
    prompt: Who is calling?
    options:
      - WT3
      - GR8
      - JR8
      - GR3
    answerKey: GR8
    explanation: The caller comes after “this is”. WT3 is receiving the call.
    translations:
      es:
        prompt: ¿Quién llama?
        explanation: Quien llama va después de “this is”. WT3 recibe la llamada.
      pt:
        prompt: Quem está chamando?
        explanation: Quem chama vem depois de “this is”. O WT3 recebe a chamada.
  - id: listening-phonetic-alphabet.correction
    type: gap
    audioText: The problem is in switch room Mike. Correction. Switch room November.
    prompt: Write the letter. The problem is in switch room ___.
    answerKey: 'N'
    acceptedAnswers:
      - November
    explanation: '“Correction” cancels the first letter. Use the one after it: “November”, N.'
    translations:
      es:
        prompt: Escribe la letra.
        explanation: '“Correction” anula la primera letra. Vale la que viene después: “November”, N.'
      pt:
        prompt: Escreva a letra.
        explanation: '“Correction” cancela a primeira letra. Vale a que vem depois: “November”, N.'
  - id: listening-phonetic-alphabet.read-back
    type: audio_choice
    audioText: Truck six, this is Control. Park in bay Kilo four. Repeat that back to me.
    prompt: What is the best answer?
    options:
      - Truck 6, parking in bay Quebec 4.
      - Truck 6, parking in bay Kilo 4.
      - Truck 6, copy that, thank you.
    answerKey: Truck 6, parking in bay Kilo 4.
    explanation: Repeat the action and the place. “Copy” does not show that you understood.
    translations:
      es:
        prompt: ¿Cuál es la mejor respuesta?
        explanation: Repite la acción y el lugar. “Copy” no demuestra que entendiste.
      pt:
        prompt: Qual é a melhor resposta?
        explanation: Repita a ação e o local. “Copy” não mostra que você entendeu.
