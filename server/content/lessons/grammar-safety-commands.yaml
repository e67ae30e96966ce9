id: grammar-safety-commands
skill: grammar
level: A1
settings:
  - open_pit
  - underground
  - plant
title: Stop! Do not enter!
introduction: A safety command is short. It starts with the action.
translations:
  es:
    title: Órdenes de seguridad
    introduction: Una orden de seguridad es corta. Empieza con la acción.
  pt:
    title: Ordens de segurança
    introduction: Uma ordem de segurança é curta. Ela começa com a ação.
teachingPoints:
  - example: Stop the truck.
    note: Put the verb first. It is the same for one person or many.
    translations:
      es:
        note: Pon el verbo primero. Es igual para una persona o varias.
      pt:
        note: Coloque o verbo primeiro. É igual para uma pessoa ou várias.
  - example: Do not touch the cable.
    note: To say no, put “do not” or “don't” before the verb.
    translations:
      es:
        note: Para prohibir, pon “do not” o “don't” antes del verbo.
      pt:
        note: Para proibir, coloque “do not” ou “don't” antes do verbo.
  - example: Push the button. Pull the cord.
    note: “Push” is away from you. “Pull” is towards you.
    translations:
      es:
        note: “Push” es empujar o presionar. “Pull” es jalar.
      pt:
        note: “Push” é empurrar ou apertar, nunca puxar. Puxar é “pull”.
exercises:
  - id: grammar-safety-commands.stop-belt
    type: choice
    prompt: A man is in danger at the belt. What do you shout?
    options:
      - Stops the belt!
      - Stop the belt now!
      - To stop the belt!
    answerKey: Stop the belt now!
    explanation: 'A command uses the simple verb: no “to”, no -s.'
    translations:
      es:
        prompt: Un hombre está en peligro en la correa. ¿Qué gritas?
        explanation: 'La orden usa el verbo solo: sin “to” y sin -s.'
      pt:
        prompt: Um homem está em perigo na correia. O que você grita?
        explanation: 'A ordem usa só o verbo: sem “to” e sem -s.'
  - id: grammar-safety-commands.do-not-enter
    type: gap
    prompt: Danger! Do ___ enter.
    answerKey: not
    explanation: “Do not” + verb tells people an action is not allowed.
    translations:
      es:
        explanation: “Do not” + verbo prohíbe la acción. “No enter” es incorrecto.
      pt:
        explanation: “Do not” + verbo proíbe a ação. “No enter” está errado.
  - id: grammar-safety-commands.hot-pipe
    type: choice
    prompt: The pipe is very hot. What do you say?
    options:
      - No touch it.
      - Not touch it.
      - Doesn't touch it.
      - Don't touch it.
    answerKey: Don't touch it.
    explanation: “Don't” is short for “do not”. The verb comes next.
    translations:
      es:
        prompt: El tubo está muy caliente. ¿Qué dices?
        explanation: “Don't” es la forma corta de “do not”. Después va el verbo.
      pt:
        prompt: O tubo está muito quente. O que você diz?
        explanation: “Don't” é a forma curta de “do not”. Depois vem o verbo.
  - id: grammar-safety-commands.pull-cord
    type: gap
    prompt: Move the emergency cord towards you. ___ the cord! (push / pull)
    answerKey: Pull
    explanation: You pull a thing towards you. You push it away.
    translations:
      es:
        prompt: Mueve el cable de emergencia hacia ti.
        explanation: “Pull” es jalar hacia ti. “Push” es lo contrario.
      pt:
        prompt: Mova o cabo de emergência na sua direção.
        explanation: “Pull” é puxar. “Push” parece puxar, mas é empurrar.
  - id: grammar-safety-commands.hard-hat
    type: choice
    prompt: Ana has no hard hat. Which command is correct?
    options:
      - Your hard hat put on.
      - Puts on your hard hat.
      - Put on your hard hat.
    answerKey: Put on your hard hat.
    explanation: First the action, “put on”. Then the thing.
    translations:
      es:
        prompt: Ana está sin casco. ¿Qué orden es correcta?
        explanation: Primero la acción, “put on” (ponte). Después la cosa.
      pt:
        prompt: Ana está sem capacete. Qual ordem está correta?
        explanation: Primeiro a ação, “put on” (coloque). Depois a coisa.
  - id: grammar-safety-commands.wait
    type: gap
    prompt: 'Tell three workers to wait: “___ here, please.” (wait / waits / waiting)'
    answerKey: Wait
    explanation: The verb does not change for a group.
    translations:
      es:
        prompt: Pide a tres trabajadores que esperen.
        explanation: 'El verbo no cambia para un grupo: “wait” es espera y esperen.'
      pt:
        prompt: Peça a três trabalhadores que esperem.
        explanation: 'O verbo não muda para um grupo: “wait” é espere e esperem.'
