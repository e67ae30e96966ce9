id: listening-tailings-briefing
skill: listening
level: C1
settings:
  - plant
title: The tailings engineer's briefing
introduction: 'After a storm, the engineer briefs the plant crew on the tailings dam. Follow her argument: what she sets aside, what worries her, and what would change her advice.'
translations:
  es:
    title: Informe de la ingeniera de relaves
    introduction: 'Tras una tormenta, la ingeniera informa al personal de planta sobre la presa de relaves. Sigue su razonamiento: qué descarta, qué le preocupa y qué la haría cambiar de indicación.'
  pt:
    title: O briefing da engenheira de rejeitos
    introduction: 'Após uma tempestade, a engenheira fala à equipe da usina sobre a barragem de rejeitos. Acompanhe o raciocínio: o que ela descarta, o que a preocupa e o que mudaria sua orientação.'
teachingPoints:
  - example: It's not so much the level as the trend.
    note: The real concern comes after “as”.
    translations:
      es:
        note: 'No es tanto lo primero como lo segundo: la preocupación real va tras “as”.'
      pt:
        note: 'Não é tanto o primeiro quanto o segundo: a preocupação real vem após “as”.'
  - example: Granted, it has rained. Even so, the reading is high.
    note: “Granted” concedes a point; the speaker's own view follows “even so”.
    translations:
      es:
        note: “Granted” concede un punto; la opinión propia viene tras “even so”.
      pt:
        note: “Granted” admite um ponto; a opinião de quem fala vem após “even so”.
  - example: freeboard, seepage, piezometer
    note: The height from pond to crest; water passing through the wall; an instrument that measures water pressure inside it.
    translations:
      es:
        note: Revancha o borde libre; filtración a través del muro; piezómetro, que mide la presión de agua interna.
      pt:
        note: Borda livre; percolação pelo maciço; piezômetro, que mede a pressão da água no interior.
exercises:
  - id: listening-tailings-briefing.concern
    type: audio_choice
    audioText: We've always had some seepage at the toe, and after that much rain you'd expect the flow to be up. So it's not so much the volume that bothers me as the fact that it's turned cloudy, which could mean it's carrying material out of the wall.
    prompt: What concerns the engineer most?
    options:
      - The increase in the amount of seepage
      - The change in the appearance of the water
      - The presence of seepage at the toe
    answerKey: The change in the appearance of the water
    explanation: “Not so much X as Y” sets the volume aside. Cloudy seepage can be a sign of internal erosion.
    translations:
      es:
        explanation: “Not so much X as Y” deja de lado el caudal. Una filtración turbia puede indicar erosión interna.
      pt:
        explanation: “Not so much X as Y” deixa a vazão de lado. Percolação turva pode indicar erosão interna.
  - id: listening-tailings-briefing.instrument
    type: audio_choice
    audioText: It's been suggested that piezometer seven is simply faulty. Granted, it has given us odd readings before, and I'd be inclined to agree, were it not for the fact that its two neighbours have started climbing as well.
    prompt: What does she think of the high reading?
    options:
      - It is probably false, given the instrument's history.
      - It is meaningless until all three have been replaced.
      - It is probably real, as others show the same trend.
    answerKey: It is probably real, as others show the same trend.
    explanation: “I'd be inclined to agree, were it not for” means that she does not agree, and introduces her reason.
    translations:
      es:
        explanation: “I'd be inclined to agree, were it not for” significa que no está de acuerdo e introduce su motivo.
      pt:
        explanation: “I'd be inclined to agree, were it not for” significa que ela não concorda e apresenta o motivo.
  - id: listening-tailings-briefing.freeboard
    type: gap
    audioText: Our minimum freeboard on this dam is a hundred centimetres. We had a hundred and fifty before the storm, and we've since lost thirty of that, so there isn't a great deal in hand.
    prompt: The freeboard is now ___ centimetres above this dam's minimum. (a number)
    answerKey: '20'
    explanation: "150 less 30 leaves 120, which is 20 above this dam's minimum. “In hand” means in reserve."
    translations:
      es:
        explanation: '150 menos 30 son 120, es decir, 20 sobre el mínimo de esta presa. “In hand” es de margen.'
      pt:
        explanation: '150 menos 30 dá 120, ou seja, 20 acima do mínimo desta barragem. “In hand” é de folga.'
  - id: listening-tailings-briefing.decision
    type: audio_choice
    audioText: I'd stop short of saying the wall is in trouble. Equally, I'm in no position to tell you that it isn't. So until the review is in, we're suspending deposition and keeping everyone out of the area downstream.
    prompt: Why is deposition being suspended?
    options:
      - The wall has been found to be close to failure.
      - The review has recommended a full shutdown.
      - The wall's safety cannot yet be confirmed.
    answerKey: The wall's safety cannot yet be confirmed.
    explanation: “Stop short of saying” withholds one claim and “in no position to” withholds its opposite. She acts on the uncertainty.
    translations:
      es:
        explanation: “Stop short of saying” evita una afirmación e “in no position to” evita la contraria. Actúa por la incertidumbre.
      pt:
        explanation: “Stop short of saying” evita uma afirmação e “in no position to” evita a contrária. Ela age pela incerteza.
  - id: listening-tailings-briefing.caution
    type: gap
    audioText: You'll be watching the cameras overnight. If you're in two minds about whether something has changed, err on the side of caution and wake me up.
    prompt: When in doubt, err on the side of ___.
    answerKey: caution
    explanation: “In two minds” means undecided. To “err on the side of caution” is to risk a false alarm rather than a missed one.
    translations:
      es:
        explanation: “In two minds” es estar indeciso. “Err on the side of caution” es pecar de prudente.
      pt:
        explanation: “In two minds” é estar em dúvida. “Err on the side of caution” é pecar pelo excesso de cautela.
  - id: listening-tailings-briefing.exception
    type: audio_choice
    audioText: For the most part, changes come to me first. A slow rise in the pond, another odd reading, that sort of thing. The one exception is any slumping or fresh cracking on the wall. In that event, don't waste time tracking me down. Sound the siren, and we'll talk afterwards.
    prompt: A camera shows a new crack along the crest. What do you do first?
    options:
      - Set off the evacuation siren.
      - Phone the engineer for advice.
      - Compare the piezometer readings.
      - Go and measure the crack.
    answerKey: Set off the evacuation siren.
    explanation: “For the most part” prepares you for an exception, and “in that event” attaches the action to it.
    translations:
      es:
        explanation: “For the most part” anuncia una excepción e “in that event” le asigna la acción.
      pt:
        explanation: “For the most part” anuncia uma exceção e “in that event” liga a ação a ela.
