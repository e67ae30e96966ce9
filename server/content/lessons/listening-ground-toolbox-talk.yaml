id: listening-ground-toolbox-talk
skill: listening
level: B1
settings:
  - underground
title: 'Toolbox talk: bad ground'
introduction: Your shift boss gives a short talk before you go underground. You do not need every word. Listen for what has changed and what you have to do.
translations:
  es:
    title: 'Charla de seguridad: terreno inestable'
    introduction: Tu jefe de turno da una charla corta antes de entrar a la mina. No necesitas cada palabra. Escucha qué cambió y qué tienes que hacer.
  pt:
    title: 'DDS: maciço instável'
    introduction: Seu encarregado faz uma conversa curta antes de descer. Você não precisa de cada palavra. Escute o que mudou e o que você deve fazer.
teachingPoints:
  - example: Check the backs.
    note: “The back” or “the backs” is the roof of the tunnel.
    translations:
      es:
        note: “The back” o “the backs” es el techo de la labor, no la parte de atrás.
      pt:
        note: “The back” ou “the backs” é o teto da galeria, e não a parte de trás.
  - example: Bar down any loose rock.
    note: '“Bar down” or “scale”: bring loose rock down with a long bar.'
    translations:
      es:
        note: “Bar down” o “scale” es acuñar, desatar o amacizar con barretilla.
      pt:
        note: “Bar down” ou “scale” é abater choco com a barra.
  - example: First up. The main thing is. Instead.
    note: These words signal the first topic, the key point and a change of plan.
    translations:
      es:
        note: Estas palabras anuncian el primer tema, el punto clave y un cambio de plan.
      pt:
        note: Essas palavras anunciam o primeiro assunto, o ponto principal e uma mudança de plano.
exercises:
  - id: listening-ground-toolbox-talk.change
    type: audio_choice
    audioText: First up, night shift had a rock fall in six north. Nobody was hurt. We were going to drill there today, but it is barricaded, so we will be in five south instead.
    prompt: Where will the crew work today?
    options:
      - '6 North'
      - '5 North'
      - '6 South'
      - '5 South'
    answerKey: '5 South'
    explanation: “We were going to” is the old plan. The new plan comes with “instead”.
    translations:
      es:
        prompt: ¿Dónde trabajará hoy la cuadrilla?
        explanation: “We were going to” (íbamos a) es el plan anterior. El nuevo viene con “instead”.
      pt:
        prompt: Onde a equipe vai trabalhar hoje?
        explanation: “We were going to” (íamos) é o plano antigo. O novo vem com “instead”.
  - id: listening-ground-toolbox-talk.hollow
    type: gap
    audioText: Tap the rock with your bar. Good rock rings. If it sounds hollow, it is loose. We call that drummy.
    prompt: Drummy rock is loose and sounds ___.
    answerKey: hollow
    explanation: The speaker explains the word before using it. “We call that” often introduces a mining term.
    translations:
      es:
        explanation: 'El jefe explica la palabra antes de usarla: “hollow” es hueco. “We call that” suele presentar un término minero.'
      pt:
        explanation: 'O encarregado explica a palavra antes de usá-la: “hollow” é oco. “We call that” costuma apresentar um termo de mina.'
  - id: listening-ground-toolbox-talk.main-point
    type: audio_choice
    audioText: When you bar down, wash the walls first and choose a bar that is long enough. But the main thing is, always stand under supported ground, with a clear way out behind you.
    prompt: What is the most important point?
    options:
      - Where you stand
      - Which bar you use
      - How you wash the walls
    answerKey: Where you stand
    explanation: '“The main thing is” marks the key point: supported ground and a way out.'
    translations:
      es:
        prompt: ¿Qué es lo más importante?
        explanation: '“The main thing is” marca el punto clave: techo fortificado y una vía de escape.'
      pt:
        prompt: O que é mais importante?
        explanation: '“The main thing is” marca o ponto principal: teto com suporte e uma rota de fuga.'
  - id: listening-ground-toolbox-talk.warning
    type: audio_choice
    audioText: If you hear cracking, or see small pieces falling from the backs, don't stop to pick up your tools. Get out, put up a barricade, and then call me.
    prompt: You hear cracking. What do you do first?
    options:
      - Collect your tools.
      - Call the shift boss.
      - Leave the area.
      - Put up a barricade.
    answerKey: Leave the area.
    explanation: The tools come first in the talk, but with “don't”. The first action is “get out”.
    translations:
      es:
        prompt: Oyes crujidos. ¿Qué haces primero?
        explanation: "Las herramientas se nombran primero, pero con “don't”. La primera acción es “get out”: salir."
      pt:
        prompt: Você ouve estalos. O que você faz primeiro?
        explanation: "As ferramentas aparecem primeiro, mas com “don't”. A primeira ação é “get out”: sair."
  - id: listening-ground-toolbox-talk.bolts
    type: gap
    audioText: In five south, the last row of bolts is three metres from the face. Nobody goes past that row until the new mesh and bolts are in.
    prompt: The last ___ metres before the face have no support. (a number)
    answerKey: '3'
    explanation: The bolts stop three metres from the face. Everything past them is unsupported ground.
    translations:
      es:
        explanation: Los pernos terminan a tres metros del frente. Todo lo que sigue está sin fortificar.
      pt:
        explanation: Os tirantes terminam a três metros da frente. Tudo depois deles está sem suporte.
  - id: listening-ground-toolbox-talk.tag-board
    type: audio_choice
    audioText: One last thing. Yesterday someone went home and left his tag on the board. We had to delay the blast for an hour while we looked for him. Move your own tag, and only your own.
    prompt: Why was the blast late?
    options:
      - A worker forgot to take his tag off.
      - A worker was hurt underground.
      - A worker moved the wrong tag.
    answerKey: A worker forgot to take his tag off.
    explanation: “Left his tag on the board” means he did not tag out, so the board showed him underground.
    translations:
      es:
        prompt: ¿Por qué se atrasó la voladura?
        explanation: '“Left his tag on the board”: no retiró su ficha, y el tablero lo mostraba dentro de la mina.'
      pt:
        prompt: Por que a detonação atrasou?
        explanation: '“Left his tag on the board”: ele não retirou a ficha, e o quadro o mostrava no subsolo.'
