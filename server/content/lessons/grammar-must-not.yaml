id: grammar-must-not
skill: grammar
level: A2
settings:
  - open_pit
  - underground
  - plant
title: "Must not or don't\u00a0have\u00a0to?"
introduction: These two forms look similar, but one forbids an action and the other gives you a choice. A mistake here can hurt someone.
translations:
  es:
    title: "¿Must not o don't\u00a0have\u00a0to?"
    introduction: Estas formas se parecen, pero una prohíbe y la otra te deja elegir. Un error aquí puede lastimar a alguien.
  pt:
    title: "Must not ou don't\u00a0have\u00a0to?"
    introduction: Essas formas se parecem, mas uma proíbe e a outra deixa você escolher. Um erro aqui pode ferir alguém.
teachingPoints:
  - example: You must use your own lock.
    note: “Must” gives a rule. There is no “to” after it.
    translations:
      es:
        note: “Must” da una regla. No lleva “to” después.
      pt:
        note: “Must” dá uma regra. Não leva “to” depois.
  - example: You must not touch a misfire.
    note: “Must not” means it is forbidden.
    translations:
      es:
        note: “Must not” significa que está prohibido.
      pt:
        note: “Must not” significa que é proibido.
  - example: You don't have to wear gloves in the office.
    note: “Don't have to” means it is not necessary. You can choose.
    translations:
      es:
        note: “Don't have to” significa que no hace falta. A diferencia de no tienes que, nunca prohíbe.
      pt:
        note: “Don't have to” significa não precisa. Nunca é uma proibição.
exercises:
  - id: grammar-must-not.other-lock
    type: choice
    prompt: A new worker wants to remove Pedro's lock. What do you tell him?
    options:
      - You don't have to remove it.
      - You don't need to remove it.
      - You must not remove it.
    answerKey: You must not remove it.
    explanation: Only “must not” forbids. The other two let him choose.
    translations:
      es:
        prompt: Un trabajador nuevo quiere retirar el candado de Pedro. ¿Qué le dices?
        explanation: Solo “must not” prohíbe. Las otras dos lo dejan elegir.
      pt:
        prompt: Um trabalhador novo quer retirar o cadeado de Pedro. O que você diz?
        explanation: Só “must not” proíbe. As outras duas deixam que ele escolha.
  - id: grammar-must-not.lunch
    type: gap
    prompt: The mine gives us free lunch, so you ___ bring food. You can if you want. (must not / don't have to)
    answerKey: don't have to
    explanation: You can choose, so it is “don't have to”.
    translations:
      es:
        explanation: Puedes elegir, por eso es “don't have to”.
      pt:
        explanation: Você pode escolher, por isso é “don't have to”.
  - id: grammar-must-not.bus
    type: choice
    prompt: “You don't have to take the bus to the mine.” What does it mean?
    options:
      - You can choose how you get there.
      - The bus is forbidden for you.
      - The bus is the only way.
    answerKey: You can choose how you get there.
    explanation: “Don't have to” says there is no obligation. It is not a ban.
    translations:
      es:
        prompt: ¿Qué significa esta oración?
        explanation: “Don't have to” dice que no hay obligación. No prohíbe.
      pt:
        prompt: O que significa esta frase?
        explanation: “Don't have to” diz que não há obrigação. Não proíbe.
  - id: grammar-must-not.blast-area
    type: gap
    prompt: You ___ enter the blast area before the all-clear. (must not / don't have to)
    answerKey: must not
    explanation: 'Going in early can kill you. It is forbidden: “must not”.'
    translations:
      es:
        explanation: 'Entrar antes puede matarte. Está prohibido: “must not”.'
      pt:
        explanation: 'Entrar antes pode matar. É proibido: “must not”.'
  - id: grammar-must-not.near-miss
    type: choice
    prompt: Which rule is in correct English?
    options:
      - She must to report the near miss.
      - She musts report the near miss.
      - She must report the near miss.
    answerKey: She must report the near miss.
    explanation: “Must” never changes, and the next verb has no “to”.
    translations:
      es:
        prompt: ¿Qué regla está en inglés correcto?
        explanation: “Must” nunca cambia y el verbo siguiente va sin “to”.
      pt:
        prompt: Qual regra está em inglês correto?
        explanation: “Must” nunca muda e o verbo seguinte vem sem “to”.
  - id: grammar-must-not.seat-belt
    type: gap
    prompt: Every driver ___ to wear a seat belt. (have / has / must)
    answerKey: has
    explanation: “Has to” also gives a rule. “Every driver” is singular, and “must” takes no “to”.
    translations:
      es:
        explanation: “Has to” también obliga. “Every driver” es singular y “must” no lleva “to”.
      pt:
        explanation: “Has to” também obriga. “Every driver” é singular e “must” não leva “to”.
  - id: grammar-must-not.permit
    type: choice
    prompt: You are not sure about the rule. How do you ask?
    options:
      - Do I must get a permit?
      - Do I have to get a permit?
      - Do I have get a permit?
    answerKey: Do I have to get a permit?
    explanation: Ask about a rule with “Do I have to” + verb.
    translations:
      es:
        prompt: Tienes dudas sobre la regla. ¿Cómo preguntas?
        explanation: Pregunta por una regla con “Do I have to” + verbo.
      pt:
        prompt: Você tem dúvidas sobre a regra. Como você pergunta?
        explanation: Pergunte sobre uma regra com “Do I have to” + verbo.
