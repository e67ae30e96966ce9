id: listening-between-the-lines
skill: listening
level: C1
settings:
  - open_pit
  - underground
  - plant
title: What they really mean
introduction: Fluent speakers often understate danger, phrase orders as suggestions and apply pressure without giving an instruction. Learn to hear the real message, then put it into plain words and have it confirmed.
translations:
  es:
    title: Lo que de verdad quieren decir
    introduction: Los hablantes fluidos suelen minimizar el peligro, dar órdenes como sugerencias y presionar sin dar una instrucción. Aprende a oír el mensaje real, dilo con palabras claras y pide que lo confirmen.
  pt:
    title: O que eles realmente querem dizer
    introduction: Falantes fluentes costumam minimizar o perigo, dar ordens como sugestões e pressionar sem dar uma instrução. Aprenda a ouvir a mensagem real, diga-a em palavras claras e peça confirmação.
teachingPoints:
  - example: We've got a bit of a situation.
    note: Understatement. Judge the danger by the facts that follow, not by the tone.
    translations:
      es:
        note: Es una atenuación. Juzga el peligro por los hechos que siguen, no por el tono.
      pt:
        note: É um eufemismo. Julgue o perigo pelos fatos que vêm depois, não pelo tom.
  - example: You might want to step back.
    note: Near a hazard, this is an order. Move first and ask afterwards.
    translations:
      es:
        note: Cerca de un peligro, esto es una orden. Muévete primero y pregunta después.
      pt:
        note: Perto de um perigo, isso é uma ordem. Saia primeiro e pergunte depois.
  - example: I'm not telling you to skip it, but…
    note: The speaker denies a request while making it. Answer the implied request.
    translations:
      es:
        note: Quien habla niega el pedido mientras lo hace. Responde al pedido implícito.
      pt:
        note: Quem fala nega o pedido enquanto o faz. Responda ao pedido implícito.
exercises:
  - id: listening-between-the-lines.order
    type: audio_choice
    audioText: I wouldn't stand just there if I were you. They're about to take the weight on that sling, and it's seen better days.
    prompt: What is the speaker telling you?
    options:
      - 'Stay alert: the sling has just been replaced.'
      - 'Help out: the sling needs holding during the lift.'
      - 'Move now: a worn sling is about to be loaded.'
    answerKey: 'Move now: a worn sling is about to be loaded.'
    explanation: “I wouldn't … if I were you” is a warning, and “seen better days” means worn out. The lift should be stopped too.
    translations:
      es:
        explanation: “I wouldn't … if I were you” es una advertencia y “seen better days” es desgastada. También hay que parar el izaje.
      pt:
        explanation: “I wouldn't … if I were you” é um alerta e “seen better days” é desgastada. O içamento também deve ser parado.
  - id: listening-between-the-lines.pressure
    type: audio_choice
    audioText: Look, far be it from me to tell you how to do your job. It's just that the other crew usually manages a little jam like this without going through the whole isolation.
    prompt: Which reply deals with what the speaker really wants?
    options:
      - Thanks, I'm always glad of advice about my work.
      - I won't clear it until it's isolated and locked.
      - You're right, the other crew is more experienced.
    answerKey: I won't clear it until it's isolated and locked.
    explanation: The comparison is pressure to skip the lockout. Name the step and refuse plainly.
    translations:
      es:
        explanation: La comparación es una presión para saltarse el bloqueo. Nombra el paso y niégate con claridad.
      pt:
        explanation: A comparação é uma pressão para pular o bloqueio. Cite a etapa e recuse com clareza.
  - id: listening-between-the-lines.injury
    type: audio_choice
    audioText: No need to make a fuss. I just got a bit of a lungful when that orange cloud drifted over after the blast. Chest's a touch tight, that's all. I'll sleep it off.
    prompt: How should you treat this?
    options:
      - As a toxic exposure that needs medical care now
      - As a minor complaint to log at shift end
      - As fatigue that calls for a supervised rest
    answerKey: As a toxic exposure that needs medical care now
    explanation: “A bit of” and “a touch” play down exposure to blast fume, which can cause serious illness hours later.
    translations:
      es:
        explanation: “A bit of” y “a touch” minimizan una exposición a gases de voladura, que puede agravarse horas después.
      pt:
        explanation: “A bit of” e “a touch” minimizam uma exposição a gases de detonação, que pode se agravar horas depois.
  - id: listening-between-the-lines.corners
    type: gap
    audioText: I'm not pointing the finger at anyone. But when a four-hour inspection gets signed off in forty minutes, you do have to wonder whether somebody's been cutting corners.
    prompt: The speaker suspects that steps were skipped. The idiom is “cutting ___”.
    answerKey: corners
    explanation: “You have to wonder” sounds like curiosity, but it voices a suspicion that the job was not done properly.
    translations:
      es:
        explanation: “You have to wonder” suena a curiosidad, pero expresa la sospecha de que se tomaron atajos.
      pt:
        explanation: “You have to wonder” soa como curiosidade, mas expressa a suspeita de que pularam etapas.
  - id: listening-between-the-lines.disagreement
    type: audio_choice
    audioText: Well, it's certainly one way of doing it, and I take your point about the schedule. I'm just not sure I'd be entirely comfortable putting my name to it as it stands.
    prompt: What is the engineer's position on the plan?
    options:
      - She will not approve it unless changes are made to it.
      - She approves it, with minor reservations.
      - She lacks the authority to approve it herself.
    answerKey: She will not approve it unless changes are made to it.
    explanation: Under three layers of hedging is a refusal to sign. “As it stands” leaves room for a revised plan.
    translations:
      es:
        explanation: Bajo tres capas de cortesía hay una negativa a firmar. “As it stands” deja lugar a un plan corregido.
      pt:
        explanation: Sob três camadas de cortesia há uma recusa em assinar. “As it stands” abre espaço para um plano revisado.
  - id: listening-between-the-lines.luck
    type: gap
    audioText: The wrench landed about a boot's length from Dave. So yes, technically, another shift with no injuries, though more by luck than by design.
    prompt: The speaker thinks the clean record is due to ___, not to good controls.
    answerKey: luck
    acceptedAnswers:
      - pure luck
      - sheer luck
      - good fortune
      - good luck
      - chance
    explanation: “Technically” undercuts the good news. This was a near miss, and it needs reporting.
    translations:
      es:
        explanation: “Technically” le quita valor a la buena noticia. Fue un cuasi accidente y debe reportarse.
      pt:
        explanation: “Technically” esvazia a boa notícia. Foi um quase acidente e precisa ser relatado.
