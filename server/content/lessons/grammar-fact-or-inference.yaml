id: grammar-fact-or-inference
skill: grammar
level: C1
settings:
  - open_pit
  - underground
  - plant
title: Fact, inference or guess
introduction: People act on how certain you sound. Hedge a cause that has not been established, but never soften an observation or an instruction on which someone's safety depends.
translations:
  es:
    title: Hecho, deducción o suposición
    introduction: La gente actúa según la certeza que transmites. Matiza una causa no comprobada, pero nunca suavices una observación o instrucción de la que dependa la seguridad de alguien.
  pt:
    title: Fato, dedução ou suposição
    introduction: As pessoas agem conforme a certeza que você transmite. Relativize uma causa não comprovada, mas nunca suavize uma observação ou instrução da qual dependa a segurança de alguém.
teachingPoints:
  - example: The seal must have failed. It can't have been the hose.
    note: Both are confident deductions from evidence, not observations.
    translations:
      es:
        note: Ambas son deducciones firmes a partir de indicios, no observaciones.
      pt:
        note: As duas são deduções firmes a partir de indícios, não observações.
  - example: Vibration may have loosened the bolt. It appears to have sheared.
    note: “May have” and “appears to have” leave room for other explanations.
    translations:
      es:
        note: “May have” y “appears to have” dejan lugar a otras explicaciones.
      pt:
        note: “May have” e “appears to have” deixam espaço para outras explicações.
  - example: The line should be empty by now.
    note: Here “should” expresses an expectation. Nobody has verified it.
    translations:
      es:
        note: Aquí “should” expresa una expectativa. Nadie lo ha verificado.
      pt:
        note: Aqui “should” expressa uma expectativa. Ninguém verificou.
exercises:
  - id: grammar-fact-or-inference.should
    type: choice
    prompt: A contractor says, “That circuit should be dead.” What can you conclude?
    options:
      - He has tested it and is confirming that it is dead.
      - He has seen the electrician's record of a voltage test.
      - He expects it to be dead, but it still needs testing.
    answerKey: He expects it to be dead, but it still needs testing.
    explanation: “Should be” signals an assumption. Treat the circuit as live until it is proved dead.
    translations:
      es:
        explanation: “Should be” indica una suposición. Trátalo como energizado hasta probar lo contrario.
      pt:
        explanation: “Should be” indica suposição. Trate o circuito como energizado até prova em contrário.
  - id: grammar-fact-or-inference.cannot-have
    type: gap
    prompt: The truck was in the workshop all night, so it ___ have caused the damage on the ramp. (must / cannot / should)
    answerKey: cannot
    explanation: “Cannot have” rules a cause out on the evidence. It is the opposite of “must have”.
    translations:
      es:
        explanation: “Cannot have” descarta una causa según los indicios. Es lo opuesto de “must have”.
      pt:
        explanation: “Cannot have” descarta uma causa pelos indícios. É o oposto de “must have”.
  - id: grammar-fact-or-inference.observation
    type: choice
    prompt: Which statement is an observation rather than an inference?
    options:
      - Two of the four bolts must have worked loose.
      - Two of the four bolts were evidently too short.
      - Two of the four bolts were lying under the motor.
    answerKey: Two of the four bolts were lying under the motor.
    explanation: “Must have” and “evidently” mark reasoning. Only the position of the bolts was seen.
    translations:
      es:
        explanation: “Must have” y “evidently” marcan un razonamiento. Solo se vio dónde estaban los pernos.
      pt:
        explanation: “Must have” e “evidently” marcam raciocínio. Só se viu onde estavam os parafusos.
  - id: grammar-fact-or-inference.appears
    type: gap
    prompt: The bearing appears to ___ some hours before yesterday's fire. (overheat, perfect infinitive)
    answerKey: have overheated
    acceptedAnswers:
      - have been overheating
      - have been overheated
    explanation: “Appears to have” + participle gives a cautious present view of an earlier event.
    translations:
      es:
        explanation: “Appears to have” + participio valora hoy, con cautela, un hecho anterior.
      pt:
        explanation: “Appears to have” + particípio avalia hoje, com cautela, um fato anterior.
  - id: grammar-fact-or-inference.calibrate
    type: choice
    prompt: Fatigue is one of several untested explanations for a collision. Which wording fits?
    options:
      - Fatigue may have contributed to the event.
      - Fatigue must have led to it.
      - Fatigue is bound to have caused it.
      - Fatigue should have caused it.
    answerKey: Fatigue may have contributed to the event.
    explanation: “May have” keeps the question open. “Must have” and “bound to have” claim near certainty.
    translations:
      es:
        explanation: “May have” deja abierta la cuestión. “Must have” y “bound to have” afirman casi con certeza.
      pt:
        explanation: “May have” deixa a questão aberta. “Must have” e “bound to have” indicam quase certeza.
  - id: grammar-fact-or-inference.no-hedge
    type: choice
    prompt: Rock is trickling from the wall above a crew. What do you say?
    options:
      - It would seem the wall may be unsafe.
      - Rock is falling above you. Move out now.
      - You might want to think about moving out.
    answerKey: Rock is falling above you. Move out now.
    explanation: A hedge makes an urgent order sound optional. State the fact, then the action.
    translations:
      es:
        explanation: Matizar hace que una orden urgente parezca opcional. Di el hecho y luego la acción.
      pt:
        explanation: Suavizar faz uma ordem urgente parecer opcional. Diga o fato e depois a ação.
