id: grammar-if-unless-until
skill: grammar
level: B1
settings:
  - underground
title: If, unless, until
introduction: Underground rules often depend on a condition or an order of steps. One small linking word tells you when you can move.
translations:
  es:
    title: 'Condiciones: if, unless, until'
    introduction: Las reglas en interior mina suelen depender de una condición o de un orden. Un pequeño conector te dice cuándo puedes avanzar.
  pt:
    title: 'Condições: if, unless, until'
    introduction: As regras no subsolo costumam depender de uma condição ou de uma ordem. Um pequeno conector diz quando você pode avançar.
teachingPoints:
  - example: If the fan stops, we will withdraw.
    note: After “if”, “when” and “until”, use the present, not “will”.
    translations:
      es:
        note: Después de “if”, “when” y “until” usa el presente, no “will”.
      pt:
        note: Depois de “if”, “when” e “until”, use o presente, não “will”.
  - example: Do not enter unless the roof is supported.
    note: “Unless” means “except if”.
    translations:
      es:
        note: “Unless” significa a menos que.
      pt:
        note: “Unless” significa a menos que.
  - example: Tag in before you go down. Wait until you hear the all-clear.
    note: “Before” gives the order. “Until” says when the waiting ends.
    translations:
      es:
        note: “Before” da el orden. “Until” dice cuándo termina la espera.
      pt:
        note: “Before” dá a ordem. “Until” diz quando a espera termina.
exercises:
  - id: grammar-if-unless-until.alarm
    type: gap
    prompt: If your gas detector ___, leave the heading at once. (sounds / will sound / sounded)
    answerKey: sounds
    explanation: The alarm is in the future, but “if” takes the present.
    translations:
      es:
        explanation: La alarma es futura, pero “if” va con presente.
      pt:
        explanation: 'O alarme é futuro, mas “if” pede o presente: se tocar é “if it sounds”.'
  - id: grammar-if-unless-until.unless
    type: choice
    prompt: “Do not drive the loader unless you are authorised.” Who can drive it?
    options:
      - Anyone with a radio on
      - Only people with permission
      - Anyone who is not busy
    answerKey: Only people with permission
    explanation: “Unless” gives the only exception to the ban.
    translations:
      es:
        prompt: ¿Quién puede conducir el cargador?
        explanation: “Unless” introduce la única excepción a la prohibición.
      pt:
        prompt: Quem pode dirigir a carregadeira?
        explanation: “Unless” apresenta a única exceção à proibição.
  - id: grammar-if-unless-until.until
    type: gap
    prompt: Keep your self-rescuer on ___ you reach fresh air. Then you can take it off. (if / until / after)
    answerKey: until
    explanation: “Until” means the action continues all the way to that moment.
    translations:
      es:
        explanation: “Until” (hasta que) indica que la acción sigue hasta ese momento.
      pt:
        explanation: “Until” (até) indica que a ação continua até aquele momento.
  - id: grammar-if-unless-until.order
    type: choice
    prompt: “Before you start drilling, scale the face. But check the ventilation first.” What is the order?
    options:
      - Check, scale, drill
      - Drill, scale, check
      - Scale, check, drill
      - Check, drill, scale
    answerKey: Check, scale, drill
    explanation: The first action you hear is not always the first you do. Follow “first” and “before”.
    translations:
      es:
        prompt: ¿Cuál es el orden?
        explanation: Lo primero que oyes no siempre es lo primero que haces. Guíate por “first” y “before”.
      pt:
        prompt: Qual é a ordem?
        explanation: O que você ouve primeiro nem sempre vem primeiro. Guie-se por “first” e “before”.
  - id: grammar-if-unless-until.when
    type: choice
    prompt: Which promise is in correct English?
    options:
      - I will call you when I will get there.
      - I call you when I will get there.
      - I will call you when I get there.
    answerKey: I will call you when I get there.
    explanation: “Will” goes in the main part. The part with “when” stays in the present.
    translations:
      es:
        prompt: ¿Qué promesa está en inglés correcto?
        explanation: “Will” va en la parte principal. La parte con “when” va en presente.
      pt:
        prompt: Qual promessa está em inglês correto?
        explanation: “Will” fica na parte principal. A parte com “when” fica no presente.
  - id: grammar-if-unless-until.re-entry
    type: choice
    prompt: “Nobody goes back until the gas test is done and the all-clear is given.” The test is done. What now?
    options:
      - Keep waiting for the all-clear call.
      - Go back, as the test is done.
      - Wait 30 minutes, then go back.
    answerKey: Keep waiting for the all-clear call.
    explanation: “And” joins two conditions, and you need both. Time alone is never permission.
    translations:
      es:
        prompt: La prueba está hecha. ¿Y ahora?
        explanation: “And” une dos condiciones y necesitas ambas. El tiempo por sí solo nunca es permiso.
      pt:
        prompt: O teste está feito. E agora?
        explanation: “And” une duas condições e você precisa das duas. O tempo por si só nunca é permissão.
