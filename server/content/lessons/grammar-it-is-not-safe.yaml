id: grammar-it-is-not-safe
skill: grammar
level: A1
settings:
  - underground
title: It is not safe
introduction: You see a danger underground. Tell your crew with “is”, “are” and “not”.
translations:
  es:
    title: Di que no es seguro
    introduction: Ves un peligro en interior mina. Avisa a tu cuadrilla con “is”, “are” y “not”.
  pt:
    title: Diga que não é seguro
    introduction: Você vê um perigo no subsolo. Avise sua equipe com “is”, “are” e “not”.
teachingPoints:
  - example: It is not safe.
    note: Start with “it”. Put “not” after “is”.
    translations:
      es:
        note: Empieza con “it”. Pon “not” después de “is”.
      pt:
        note: Comece com “it”. Coloque “not” depois de “is”.
  - example: I am OK. He is hurt. We are here.
    note: Use “am” with “I”, “is” for one, and “are” with “you” or for two or more.
    translations:
      es:
        note: Usa “am” con “I”, “is” para uno y “are” con “you” o para dos o más.
      pt:
        note: Use “am” com “I”, “is” para um e “are” com “you” ou para dois ou mais.
  - example: There is smoke. There are loose rocks.
    note: “There is” and “there are” say what you find.
    translations:
      es:
        note: “There is” (singular) y “there are” (plural) significan hay.
      pt:
        note: “There is” (singular) e “there are” (plural) significam há ou tem.
exercises:
  - id: grammar-it-is-not-safe.roof
    type: choice
    prompt: The roof has a big crack. Which sentence is correct?
    options:
      - Is no safe here.
      - It is not safe.
      - It not is safe.
    answerKey: It is not safe.
    explanation: The order is “it”, “is”, “not”. English needs “it”.
    translations:
      es:
        prompt: El techo tiene una grieta grande. ¿Qué oración es correcta?
        explanation: El orden es “it”, “is”, “not”. En inglés no se omite “it”.
      pt:
        prompt: O teto tem uma trinca grande. Qual frase está correta?
        explanation: A ordem é “it”, “is”, “not”. Em inglês não se omite “it”.
  - id: grammar-it-is-not-safe.fan
    type: gap
    prompt: The fan ___ off. Go to fresh air. (am / is / are)
    answerKey: is
    explanation: The fan is one thing, so use “is”.
    translations:
      es:
        explanation: '“The fan” (el ventilador) es una sola cosa: usa “is”.'
      pt:
        explanation: '“The fan” (o ventilador) é uma coisa só: use “is”.'
  - id: grammar-it-is-not-safe.smoke
    type: choice
    prompt: You see smoke on the ramp. What do you say?
    options:
      - It have smoke on the ramp.
      - There are smoke on the ramp.
      - There is smoke on the ramp.
    answerKey: There is smoke on the ramp.
    explanation: You cannot count smoke, so say “there is”.
    translations:
      es:
        prompt: Ves humo en la rampa. ¿Qué dices?
        explanation: El humo no se cuenta, por eso hay es “there is”.
      pt:
        prompt: Você vê fumaça na rampa. O que você diz?
        explanation: Tem fumaça é “there is smoke”. Não use “have” nesse sentido.
  - id: grammar-it-is-not-safe.people
    type: gap
    prompt: There ___ four people in the refuge chamber. (is / are)
    answerKey: are
    explanation: Four people is more than one, so say “there are”.
    translations:
      es:
        explanation: 'Cuatro personas es plural: di “there are”.'
      pt:
        explanation: 'Quatro pessoas é plural: diga “there are”.'
  - id: grammar-it-is-not-safe.lamp
    type: gap
    prompt: My cap lamp is broken. It is ___ OK. (no / not)
    answerKey: not
    explanation: Use “not” before words like “OK”, “safe” and “ready”.
    translations:
      es:
        explanation: Usa “not” antes de palabras como “OK”, “safe” y “ready”.
      pt:
        explanation: Use “not” antes de palavras como “OK”, “safe” e “ready”.
  - id: grammar-it-is-not-safe.question
    type: choice
    prompt: You want to go in. Ask the supervisor first.
    options:
      - Is it safe?
      - Does it safe?
      - Is safe?
    answerKey: Is it safe?
    explanation: For a question, put “is” before “it”.
    translations:
      es:
        prompt: Quieres entrar. Pregunta primero al supervisor.
        explanation: Para preguntar, pon “is” antes de “it”.
      pt:
        prompt: Você quer entrar. Pergunte primeiro ao supervisor.
        explanation: Para perguntar, coloque “is” antes de “it”.
