id: writing-out-of-service-tag
skill: writing
level: A1
settings:
  - open_pit
  - underground
  - plant
title: Write a tag
introduction: A tool is broken. Put an Out of Service tag on it. Write the problem, the rule and your name.
translations:
  es:
    title: Escribe una tarjeta
    introduction: Una herramienta está dañada. Ponle una tarjeta Out of Service (fuera de servicio). Escribe el problema, la instrucción y tu nombre.
  pt:
    title: Escreva uma etiqueta
    introduction: Uma ferramenta está quebrada. Coloque nela uma etiqueta Out of Service (fora de serviço). Escreva o problema, a instrução e seu nome.
teachingPoints:
  - example: The drill is broken.
    note: Write the thing, then “is”, then the problem.
    translations:
      es:
        note: Escribe el objeto, luego “is” y después el problema.
      pt:
        note: Escreva o objeto, depois “is” e então o problema.
  - example: Do not use it.
    note: Tell the next person what not to do.
    translations:
      es:
        note: Dile a la siguiente persona qué no debe hacer.
      pt:
        note: Diga à próxima pessoa o que ela não deve fazer.
  - example: 'Name: Ana Silva. Date: 4 May.'
    note: Write the month as a word. 4/5 can be 4 May or April 5.
    translations:
      es:
        note: Escribe el mes con letras. 4/5 puede leerse como 4 de mayo o 5 de abril.
      pt:
        note: Escreva o mês por extenso. 4/5 pode ser lido como 4 de maio ou 5 de abril.
exercises:
  - id: writing-out-of-service-tag.problem
    type: choice
    prompt: Which words tell the next person the problem?
    options:
      - This thing is bad.
      - The power cable is cut.
      - There is a problem.
    answerKey: The power cable is cut.
    explanation: Name the part and the problem. “Bad” does not say what is wrong.
    translations:
      es:
        prompt: ¿Qué palabras explican el problema a la siguiente persona?
        explanation: Nombra la pieza y el problema. “Bad” no dice qué está mal.
      pt:
        prompt: Quais palavras explicam o problema à próxima pessoa?
        explanation: Diga a peça e o problema. “Bad” não diz o que está errado.
  - id: writing-out-of-service-tag.broken
    type: gap
    prompt: The hose is ___. (break / broken / breaks)
    answerKey: broken
    explanation: After “is”, use “broken”. “Break” is the action.
    translations:
      es:
        explanation: Después de “is” usa “broken” (rota). “Break” es la acción de romper.
      pt:
        explanation: Depois de “is”, use “broken” (quebrada). “Break” é a ação de quebrar.
  - id: writing-out-of-service-tag.date
    type: choice
    prompt: Which date is clear in every country?
    options:
      - '6 July'
      - '6/7'
      - '07-06'
    answerKey: '6 July'
    explanation: In the US, 6/7 is June 7. The name of the month is always clear.
    translations:
      es:
        prompt: ¿Qué fecha es clara en todos los países?
        explanation: En EE. UU., 6/7 es 7 de junio. El nombre del mes siempre es claro.
      pt:
        prompt: Qual data é clara em todos os países?
        explanation: Nos EUA, 6/7 é 7 de junho. O nome do mês é sempre claro.
  - id: writing-out-of-service-tag.service
    type: gap
    prompt: 'Complete the top of the tag: OUT ___ SERVICE'
    answerKey: OF
    explanation: “Out of service” means nobody can use it.
    translations:
      es:
        prompt: Completa el título de la tarjeta.
        explanation: '“Out of service” es fuera de servicio: nadie puede usarlo.'
      pt:
        prompt: Complete o título da etiqueta.
        explanation: '“Out of service” é fora de serviço: ninguém pode usar.'
  - id: writing-out-of-service-tag.ladder
    type: free_text
    prompt: Write a tag. Your name is Luis Rojas. You find a ladder with a broken step. Say what the problem is. Tell people not to use it. Add your name.
    modelAnswer: 'The ladder has a broken step. Do not use it. Name: Luis Rojas.'
    expectedFacts:
      - - ladder
        - ladders
        - stepladder
        - step
        - steps
        - rung
      - - broken
        - damaged
        - cracked
        - broke
        - faulty
        - defective
      - - do not use
        - do not climb
        - must not use
        - not to use
        - never use
        - cannot use
        - not be used
        - out of service
        - keep off
        - stay off
      - - Luis Rojas
        - Luis
        - Rojas
    safetyRuleIds:
      - operate_defective_equipment.written
      - conflicting_instruction.wording
    values:
      defective_equipment:
        - (this) ladder
        - it
    explanation: A good tag has the problem, “Do not use” and your name. Then people can ask you about it.
    translations:
      es:
        prompt: Escribe una tarjeta. Te llamas Luis Rojas y encuentras una escalera de mano con un peldaño roto. Di cuál es el problema, pide que no la usen y pon tu nombre.
        explanation: Una buena tarjeta lleva el problema, “Do not use” y tu nombre. Así pueden preguntarte.
      pt:
        prompt: Escreva uma etiqueta. Você se chama Luis Rojas e encontra uma escada de mão com um degrau quebrado. Diga qual é o problema, peça que não a usem e ponha seu nome.
        explanation: Uma boa etiqueta tem o problema, “Do not use” e seu nome. Assim podem perguntar a você.
