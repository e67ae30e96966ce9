id: listening-storm-in-the-pit
skill: listening
level: B2
settings:
  - open_pit
title: A storm over the pit
introduction: When the weather turns, dispatch sends long messages to everyone at once. Work out which part applies to you, and whether it applies now or only under a condition.
translations:
  es:
    title: Tormenta sobre el tajo
    introduction: Cuando cambia el tiempo, despacho envía mensajes largos a todos a la vez. Identifica qué parte es para ti y si aplica ya o solo bajo una condición.
  pt:
    title: Tempestade sobre a cava
    introduction: Quando o tempo vira, o despacho manda mensagens longas para todos de uma vez. Identifique qual parte vale para você e se vale já ou só sob uma condição.
teachingPoints:
  - example: Loaded trucks, hold. Everyone else, carry on.
    note: The group comes first, then its instruction. “Hold” means stop and wait.
    translations:
      es:
        note: Primero va el grupo y luego su instrucción. “Hold” es detenerse y esperar.
      pt:
        note: Primeiro vem o grupo, depois a instrução. “Hold” é parar e aguardar.
  - example: The blast has been put off. The blast has been called off.
    note: “Put off” means delayed; “called off” means cancelled.
    translations:
      es:
        note: “Put off” es aplazada; “called off”, cancelada.
      pt:
        note: “Put off” é adiada; “called off”, cancelada.
  - example: until further notice
    note: The instruction stays in force until someone withdraws it.
    translations:
      es:
        note: 'Hasta nuevo aviso: la instrucción sigue vigente hasta que la retiren.'
      pt:
        note: 'Até segunda ordem: a instrução vale até ser retirada.'
exercises:
  - id: listening-storm-in-the-pit.group
    type: audio_choice
    audioText: All units, dispatch. We've got lightning closing in from the west. Blast crew, clear the pattern now. Anyone on foot, head for the nearest shelter. Trucks, keep your trays down, park up and take the bus to the shelter.
    prompt: You are a surveyor walking on a bench. What should you do?
    options:
      - Go straight to the closest shelter.
      - Finish your task, then stop.
      - Help to clear the pattern.
    answerKey: Go straight to the closest shelter.
    explanation: “Anyone on foot” is your group. “Clear the pattern” tells the blast crew to leave the blast area.
    translations:
      es:
        explanation: “Anyone on foot” (quien esté a pie) es tu grupo. “Clear the pattern” ordena a la cuadrilla de voladura salir del área.
      pt:
        explanation: “Anyone on foot” (quem estiver a pé) é o seu grupo. “Clear the pattern” manda a equipe de desmonte sair da área.
  - id: listening-storm-in-the-pit.blast
    type: audio_choice
    audioText: The two o'clock blast has been put off until the storm passes. The holes are already loaded, so the exclusion zone stays in place. Don't be tempted to take a short cut through it.
    prompt: What is the situation at the blast area?
    options:
      - The blast is cancelled and the area has reopened.
      - The blast has been fired and the area stays closed.
      - The blast is delayed and the area stays closed.
    answerKey: The blast is delayed and the area stays closed.
    explanation: “Put off” is a delay, unlike “set off”, which means fired. Lightning could detonate the loaded holes.
    translations:
      es:
        explanation: “Put off” es aplazar; “set off” sería detonar. Un rayo podría iniciar los pozos cargados.
      pt:
        explanation: “Put off” é adiar; “set off” seria detonar. Um raio poderia iniciar os furos carregados.
  - id: listening-storm-in-the-pit.speed
    type: gap
    audioText: The main ramp's getting greasy, and we've already had one truck slide. The limit's normally forty, but I want everyone down to fifteen until further notice.
    prompt: The speed limit on the ramp is now ___. (a number)
    answerKey: '15'
    acceptedAnswers:
      - '15 km/h'
    explanation: “Normally forty” is the old limit and “down to” gives the new one. “Greasy” means slippery.
    translations:
      es:
        explanation: “Normally forty” es el límite habitual y “down to” da el nuevo. “Greasy” es resbaloso.
      pt:
        explanation: “Normally forty” é o limite habitual e “down to” dá o novo. “Greasy” é escorregadio.
  - id: listening-storm-in-the-pit.dump
    type: audio_choice
    audioText: Trucks heading for the north dump, the edge has gone soft with all this rain. Tip short, well back from the edge, and let the dozer push it over. Check the ground first, and if you see cracks, call me and divert to the south dump.
    prompt: You reach the north dump and see no cracks. What do you do?
    options:
      - Tip there, but only half of the load.
      - Drive on and tip at the south dump.
      - Tip there, but a long way from the edge.
    answerKey: Tip there, but a long way from the edge.
    explanation: “Tip short” is about distance, not quantity. Diverting applies only if you see cracks.
    translations:
      es:
        explanation: “Tip short” se refiere a la distancia, no a la cantidad. Desviarse aplica solo si ves grietas.
      pt:
        explanation: “Tip short” se refere à distância, não à quantidade. Desviar vale só se você vir trincas.
  - id: listening-storm-in-the-pit.tyres
    type: audio_choice
    audioText: We think truck twenty took a strike while it was parked. Nobody was in it, and it looks perfectly normal, but those tyres could blow any time in the next twenty-four hours. Site rule is four hundred metres. Nobody goes in to check.
    prompt: Why must everyone stay away from truck 20?
    options:
      - Its tyres are already burning fiercely.
      - Its tyres could explode without warning.
      - Its body may still carry an electric charge.
    answerKey: Its tyres could explode without warning.
    explanation: “Blow” here means explode. Heat can build up inside a tyre that looks normal.
    translations:
      es:
        explanation: Aquí “blow” es explotar. El calor puede acumularse dentro de un neumático que se ve normal.
      pt:
        explanation: Aqui “blow” é explodir. O calor pode se acumular dentro de um pneu que parece normal.
  - id: listening-storm-in-the-pit.thunder
    type: gap
    audioText: I know the rain has eased off, but stay where you are. Our rule is thirty minutes from the last thunder, and then you wait for my all-clear.
    prompt: The 30 minutes are counted from the last ___.
    answerKey: thunder
    acceptedAnswers:
      - thunderclap
      - clap of thunder
    explanation: “Eased off” only says that the rain is lighter. At this site, thunder sets the time and dispatch gives permission.
    translations:
      es:
        explanation: “Eased off” solo dice que llueve menos. En este sitio, el trueno marca el plazo y despacho da el permiso.
      pt:
        explanation: “Eased off” só diz que a chuva diminuiu. Neste local, o trovão marca o prazo e o despacho dá a permissão.
