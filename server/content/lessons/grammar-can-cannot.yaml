id: grammar-can-cannot
skill: grammar
level: A2
settings:
  - open_pit
title: Can I pass?
introduction: On the haul road, you use “can” to ask for permission and to say what is possible. When the answer is no, make it easy to hear.
translations:
  es:
    title: Pide permiso con can
    introduction: En el camino de acarreo usas “can” para pedir permiso y decir qué es posible. Si la respuesta es no, haz que se oiga bien.
  pt:
    title: Peça permissão com can
    introduction: Na estrada da mina, você usa “can” para pedir permissão e dizer o que é possível. Se a resposta for não, deixe isso fácil de ouvir.
teachingPoints:
  - example: Truck 12, this is Light Vehicle 3. Can I pass?
    note: Ask with “Can I” + verb. Then wait for a clear yes.
    translations:
      es:
        note: Pregunta con “Can I” + verbo. Luego espera un sí claro.
      pt:
        note: Pergunte com “Can I” + verbo. Depois espere um sim claro.
  - example: Negative. You cannot pass.
    note: On the radio, “can't” sounds like “can”. Say “cannot”.
    translations:
      es:
        note: Por radio, “can't” suena como “can”. Di “cannot”.
      pt:
        note: No rádio, “can't” soa como “can”. Diga “cannot”.
  - example: The driver can see you.
    note: “Can” has no -s, and no “to” after it.
    translations:
      es:
        note: “Can” no lleva -s ni va seguido de “to”.
      pt:
        note: “Can” não leva -s nem é seguido de “to”.
exercises:
  - id: grammar-can-cannot.ask
    type: choice
    prompt: You want to enter the shovel's work area. How do you ask?
    options:
      - Do I can enter your area?
      - Can I enter your area?
      - Can I to enter your area?
    answerKey: Can I enter your area?
    explanation: Put “can” before “I”. You do not need “do” or “to”.
    translations:
      es:
        prompt: Quieres entrar al área de trabajo de la pala. ¿Cómo lo pides?
        explanation: Pon “can” antes de “I”. No necesitas “do” ni “to”.
      pt:
        prompt: Você quer entrar na área de trabalho da escavadeira. Como você pede?
        explanation: Coloque “can” antes de “I”. Não precisa de “do” nem de “to”.
  - id: grammar-can-cannot.dust
    type: gap
    prompt: There is too much dust. I ___ see the road, so I am stopping. (can / cannot)
    answerKey: cannot
    explanation: “Cannot” says it is not possible. That is why you stop.
    translations:
      es:
        explanation: “Cannot” dice que no es posible. Por eso te detienes.
      pt:
        explanation: “Cannot” diz que não é possível. Por isso você para.
  - id: grammar-can-cannot.refuse
    type: choice
    prompt: A driver asks to pass, but it is not safe. Which answer is clearest on a noisy radio?
    options:
      - Negative. You cannot pass.
      - Roger. You can't pass now.
      - Copy. Maybe you can wait.
    answerKey: Negative. You cannot pass.
    explanation: “Negative” and “cannot” say no twice, and both are easy to hear.
    translations:
      es:
        prompt: Un conductor pide pasar, pero no es seguro. ¿Qué respuesta es más clara en una radio con ruido?
        explanation: “Negative” y “cannot” dicen no dos veces y se oyen bien.
      pt:
        prompt: Um motorista pede para passar, mas não é seguro. Qual resposta é mais clara em um rádio com ruído?
        explanation: “Negative” e “cannot” dizem não duas vezes e são fáceis de ouvir.
  - id: grammar-can-cannot.hear
    type: gap
    prompt: Her radio is broken. She cannot ___ you. (hear / hears / to hear)
    answerKey: hear
    explanation: After “cannot”, use the simple verb, also with “she”.
    translations:
      es:
        explanation: Después de “cannot” va el verbo solo, también con “she”.
      pt:
        explanation: Depois de “cannot” vem só o verbo, também com “she”.
  - id: grammar-can-cannot.silence
    type: choice
    prompt: You ask “Can I pass?” The truck driver does not answer. What is true?
    options:
      - You can pass slowly.
      - You can use the horn and pass.
      - You cannot pass yet.
    answerKey: You cannot pass yet.
    explanation: Silence means no. Stay behind and call again.
    translations:
      es:
        prompt: Preguntas “Can I pass?” El conductor del camión no responde. ¿Qué es cierto?
        explanation: El silencio significa no. Quédate atrás y llama otra vez.
      pt:
        prompt: Você pergunta “Can I pass?” O motorista do caminhão não responde. O que é verdade?
        explanation: Silêncio significa não. Fique atrás e chame de novo.
  - id: grammar-can-cannot.tired
    type: choice
    prompt: You are very sleepy, so you park safely. What do you tell dispatch?
    options:
      - I no can drive safely now.
      - I cannot drive safely now.
      - I don't can drive safely.
    answerKey: I cannot drive safely now.
    explanation: The negative of “can” is “cannot”, never “no can” or “don't can”.
    translations:
      es:
        prompt: Tienes mucho sueño y estacionas en un lugar seguro. ¿Qué le dices a despacho?
        explanation: No puedo es “I cannot”, nunca “no can” ni “don't can”.
      pt:
        prompt: Você está com muito sono e estaciona em um lugar seguro. O que você diz ao despacho?
        explanation: Não posso é “I cannot”, nunca “no can” nem “don't can”.
