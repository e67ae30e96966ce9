id: listening-spoken-handover
skill: listening
level: B2
settings:
  - open_pit
  - underground
  - plant
title: A handover in a hurry
introduction: A tired colleague will not hand over in textbook English. Expect phrasal verbs, self-corrections and a serious hazard mentioned as an afterthought.
translations:
  es:
    title: Un cambio de turno con prisa
    introduction: Un compañero cansado no entrega el turno en inglés de libro. Espera verbos frasales, autocorrecciones y algún peligro serio dicho de pasada.
  pt:
    title: Uma passagem de turno às pressas
    introduction: Um colega cansado não passa o turno em inglês de livro. Espere phrasal verbs, autocorreções e algum perigo sério dito de passagem.
teachingPoints:
  - example: It's been playing up. It keeps cutting out.
    note: It has not been working properly, and it stops again and again.
    translations:
      es:
        note: Ha estado fallando y se apaga una y otra vez.
      pt:
        note: Vem apresentando falhas e desliga toda hora.
  - example: I meant to check it, but I didn't get round to it.
    note: “Meant to” and “was supposed to” usually signal a job that was not done.
    translations:
      es:
        note: “Meant to” y “was supposed to” suelen indicar una tarea que no se hizo.
      pt:
        note: “Meant to” e “was supposed to” costumam indicar uma tarefa que não foi feita.
  - example: Actually, it was pump two. It eventually started.
    note: “Actually” corrects; it does not mean now. “Eventually” means in the end.
    translations:
      es:
        note: “Actually” es en realidad, no actualmente. “Eventually” es al final, no eventualmente.
      pt:
        note: “Actually” é na verdade, não atualmente. “Eventually” é por fim, não eventualmente.
exercises:
  - id: listening-spoken-handover.correction
    type: audio_choice
    audioText: Right, compressors. Number three is locked out. No, hang on, actually it's number two that's locked out. Three is the one that's been playing up, and number one is fine.
    prompt: Which compressor is unreliable but not locked out?
    options:
      - Number 3
      - Number 2
      - Number 1
    answerKey: Number 3
    explanation: “Hang on, actually” cancels the first statement. After a self-correction, read the facts back.
    translations:
      es:
        explanation: “Hang on, actually” anula lo primero que dijo. Tras una autocorrección, repite los datos para confirmar.
      pt:
        explanation: “Hang on, actually” cancela a primeira afirmação. Após uma autocorreção, repita os dados para confirmar.
  - id: listening-spoken-handover.not-done
    type: audio_choice
    audioText: We topped up the oil and swapped the filters. We were supposed to test the fire suppression as well, but we got called away. The paperwork's all up to date, though.
    prompt: Which job is still outstanding?
    options:
      - The oil and filter service
      - The paperwork for the shift
      - The test of the fire suppression
    answerKey: The test of the fire suppression
    explanation: “Were supposed to … but” reports an omission without using a single negative word.
    translations:
      es:
        explanation: “Were supposed to … but” informa de una omisión sin usar ninguna palabra negativa.
      pt:
        explanation: “Were supposed to … but” relata uma omissão sem usar nenhuma palavra negativa.
  - id: listening-spoken-handover.eventually
    type: audio_choice
    audioText: The generator wouldn't start at first. The electrician had a look, and it eventually got going at about four. It hasn't missed a beat since.
    prompt: What is the generator's status?
    options:
      - It might start at about four.
      - It has been cutting out since four.
      - It has run well since about four.
    answerKey: It has run well since about four.
    explanation: “Eventually” means it did start in the end, and “hasn't missed a beat” means no faults.
    translations:
      es:
        explanation: “Eventually” indica que al final arrancó, y “hasn't missed a beat”, que no ha fallado.
      pt:
        explanation: “Eventually” indica que por fim ele ligou, e “hasn't missed a beat”, que não falhou mais.
  - id: listening-spoken-handover.creeping
    type: gap
    audioText: The sump level's been creeping up all night. It's not at the alarm yet, but keep an eye on it.
    prompt: Write the word you hear. The sump level's been ___ up all night.
    answerKey: creeping
    explanation: “Creeping up” means rising slowly, which is easy to miss. “Keep an eye on it” asks you to monitor it.
    translations:
      es:
        explanation: “Creeping up” es subir poco a poco, algo fácil de pasar por alto. “Keep an eye on it” te pide vigilarlo.
      pt:
        explanation: “Creeping up” é subir aos poucos, algo fácil de não notar. “Keep an eye on it” pede que você fique de olho.
  - id: listening-spoken-handover.afterthought
    type: audio_choice
    audioText: That's about it. The lunch room heater's broken and we're low on rags. Oh, before I forget, the pull cord on conveyor four isn't working, so we've locked that belt out until it's fixed.
    prompt: Which item matters most for safety?
    options:
      - A belt has a faulty emergency stop cord.
      - A belt is running without a guard on it.
      - A broken heater has been left switched on.
    answerKey: A belt has a faulty emergency stop cord.
    explanation: The critical item came last, after “before I forget”. Keep listening after “that's about it”.
    translations:
      es:
        explanation: Lo crítico llegó al final, tras “before I forget”. Sigue escuchando después de “that's about it”.
      pt:
        explanation: O ponto crítico veio por último, após “before I forget”. Continue ouvindo depois de “that's about it”.
  - id: listening-spoken-handover.temperature
    type: gap
    audioText: That fan bearing was sitting at fifty degrees at midnight, and it's gone up by fifteen since then, so I've called the fitter.
    prompt: The bearing is now at ___ degrees. (a number)
    answerKey: '65'
    explanation: '“Up by fifteen” is the size of the rise: 50 + 15. “Up to” would give the new value.'
    translations:
      es:
        explanation: '“Up by fifteen” es cuánto subió: 50 + 15. “Up to” daría el valor nuevo.'
      pt:
        explanation: '“Up by fifteen” é quanto subiu: 50 + 15. “Up to” daria o valor novo.'
  - id: listening-spoken-handover.assumption
    type: audio_choice
    audioText: The contractors were working inside the water tank. As far as I know, they've finished. I haven't seen their truck for a while, anyway.
    prompt: What is the best reply?
    options:
      - Good, I'll start refilling the tank, then.
      - Let's check the tank and their permit first.
      - Thanks for confirming that they're all out of it.
    answerKey: Let's check the tank and their permit first.
    explanation: “As far as I know” marks an assumption. A missing truck does not prove that they are out of the tank.
    translations:
      es:
        explanation: “As far as I know” (que yo sepa) es una suposición. Que no esté la camioneta no prueba que salieron.
      pt:
        explanation: “As far as I know” (que eu saiba) é uma suposição. A ausência do caminhão não prova que eles saíram.
