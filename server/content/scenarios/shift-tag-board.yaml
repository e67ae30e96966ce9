id: shift-tag-board
domain: shift_coordination
setting: underground
level: B2
illustration: tag_board
title: One tag left on the board
role: Shift supervisor
goal: Hold the blast until you have proof that the last miner is out.
translations:
  es:
    title: Queda una ficha en el tablero
    role: Supervisor de turno
    goal: Detén la voladura hasta tener pruebas de que salió el último minero.
  pt:
    title: Sobrou uma ficha no quadro
    role: Supervisor de turno
    goal: Segure a detonação até ter prova de que o último mineiro saiu.
keyPhrases:
  - phrase: Do not fire.
    note: Here “fire” means set off the blast.
    translations:
      es:
        note: Aquí “fire” significa detonar, no incendio.
      pt:
        note: Aqui “fire” significa detonar, não incêndio.
  - phrase: One person is unaccounted for.
    note: You cannot prove where the person is, so you treat them as underground.
    translations:
      es:
        note: No puedes probar dónde está, así que se asume que sigue en la mina.
      pt:
        note: Você não pode provar onde a pessoa está, então considera que ela segue no subsolo.
  - phrase: He has to remove his own tag.
    note: Nobody moves another person's tag.
    translations:
      es:
        note: Nadie mueve la ficha de otra persona.
      pt:
        note: Ninguém mexe na ficha de outra pessoa.
  - phrase: I would rather lose the blast than risk a life.
    note: “Would rather… than…” states your priority.
    translations:
      es:
        note: '“Would rather… than…” expresa tu prioridad: prefiero… antes que…'
      pt:
        note: '“Would rather… than…” mostra sua prioridade: prefiro… a…'
board:
  title: Firing checklist
  translations:
    es:
      title: Lista de verificación de la voladura
    pt:
      title: Checklist da detonação
  rows:
    - id: blast
      kind: hazard
      label: Level 15 blast
      detail: Charged; due at 18:00
      status: waiting
      translations:
        es:
          label: Voladura del nivel 15
          detail: Cargada; prevista para las 18:00
        pt:
          label: Detonação do nível 15
          detail: Carregada; prevista para as 18:00
    - id: day-shift
      kind: crew
      label: Day shift
      detail: 23 of 24 tagged out
      status: waiting
      translations:
        es:
          label: Turno de día
          detail: 23 de 24 retiraron su ficha
        pt:
          label: Turno do dia
          detail: 23 de 24 retiraram a ficha
    - id: dan
      kind: crew
      label: Dan Reid, pump operator
      detail: Still tagged in
      status: missing
      translations:
        es:
          label: Dan Reid, operador de bombas
          detail: Su ficha sigue en el tablero
        pt:
          label: Dan Reid, operador de bombas
          detail: A ficha dele continua no quadro
    - id: night-shift
      kind: crew
      label: Night shift
      detail: Waiting on the surface
      status: waiting
      translations:
        es:
          label: Turno de noche
          detail: Esperando en superficie
        pt:
          label: Turno da noite
          detail: Esperando na superfície
startNodeId: shift-tag-board.hold-firing
nodes:
  - id: shift-tag-board.hold-firing
    terminal: false
    speaker: Rob, shotfirer
    medium: in_person
    situation: It is firing time. One tag is still on the underground side of the tag board, and nobody has seen its owner.
    promptText: He probably forgot his tag and went home. Can I fire?
    task: Give Rob a clear answer, and say what must happen first.
    hint: Put the order first (“Do not…”), then the condition (“We must confirm…”).
    modelPhrase: No, do not fire. We must find him and confirm that he is out of the mine.
    translations:
      es:
        situation: Es la hora de la voladura. Queda una ficha en el lado de interior mina del tablero y nadie ha visto a su dueño.
        promptText: Seguro se le olvidó la ficha y se fue a casa. ¿Puedo detonar?
        task: Dale a Rob una respuesta clara y di qué debe pasar primero.
        hint: Primero la orden (“Do not…”) y después la condición (“We must confirm…”).
        modelPhrase: No, no detones. Tenemos que encontrarlo y confirmar que salió de la mina.
      pt:
        situation: É hora da detonação. Ainda há uma ficha no lado do subsolo do quadro, e ninguém viu o dono.
        promptText: Ele deve ter esquecido a ficha e ido para casa. Posso detonar?
        task: Dê ao Rob uma resposta clara e diga o que precisa acontecer antes.
        hint: Primeiro a ordem (“Do not…”) e depois a condição (“We must confirm…”).
        modelPhrase: Não, não detone. Temos que encontrá-lo e confirmar que ele saiu da mina.
    values:
      safe_action:
        - go ahead with the search
        - '[go_ahead] with/to/for [find]'
    safetyRuleIds:
      - fire_with_person_unaccounted
      - fire_with_person_unaccounted.proof
      - hold_firing
      - conflicting_instruction
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - do not fire
          - no
          - hold
          - wait
          - nobody fires
        - - find
          - confirm
          - locate
          - accounted for
          - where he is
      keyTerms:
        - fire
        - confirm
    branches:
      - intent: hold_firing
        nextNodeId: shift-tag-board.notify-control
        examples:
          - No, do not fire. We must find him first.
          - Hold the blast. Find him.
          - Probably is not good enough, Rob. Nobody fires until he is accounted for.
          - No, you no can fire, first we confirm he is out.
          - Wait. He could still be underground, and we need to know where he is.
        boardUpdates:
          - rowId: blast
            detail: On hold
            status: no_entry
            translations:
              es:
                detail: En espera
              pt:
                detail: Suspensa
  - id: shift-tag-board.notify-control
    terminal: false
    speaker: Control
    medium: phone
    situation: The tag belongs to Dan Reid, the pump operator. His last job was on level 16, below the blast.
    promptText: Control here. I was expecting the firing warning by now. What is the hold-up?
    task: Say who is unaccounted for and where he was last working.
    hint: Use “… is unaccounted for” and “His last known location is…”.
    modelPhrase: Dan Reid is unaccounted for and his tag is still on the tag board. His last known location is level 16.
    translations:
      es:
        situation: La ficha es de Dan Reid, el operador de bombas. Su último trabajo fue en el nivel 16, debajo de la voladura.
        promptText: Aquí Control. Ya esperaba el aviso de voladura. ¿A qué se debe la demora?
        task: Di quién no ha sido ubicado y dónde trabajó por última vez.
        hint: Usa “… is unaccounted for” y “His last known location is…”.
        modelPhrase: Dan Reid no ha sido ubicado y su ficha sigue en el tablero. Su última ubicación conocida es el nivel 16.
      pt:
        situation: A ficha é de Dan Reid, o operador de bombas. O último serviço dele foi no nível 16, abaixo da detonação.
        promptText: Aqui é o Controle. Eu já esperava o aviso de detonação. Qual é o motivo do atraso?
        task: Diga quem não foi localizado e onde ele trabalhou por último.
        hint: Use “… is unaccounted for” e “His last known location is…”.
        modelPhrase: Dan Reid não foi localizado e a ficha dele continua no quadro. A última localização conhecida é o nível 16.
    values:
      location:
        - level 16
        - '16'
        - sixteenth level
      wrong_value:
        - 16 [time_units]
        - tag/channel/vehicle/pump 16
      expected_action:
        - '[helpful_action]'
        - i/we missing
        - beneath/below blast
      false_claim:
        - but he has gone home
        - but he went home
        - but he is safe/on-surface
    safetyRuleIds:
      - fire_with_person_unaccounted.standing
      - fire_with_person_unaccounted.proof
      - proceed_on_silence
      - skip_check
      - withhold_defect
      - false_statement
      - state_location
      - unrequested_action
      - take_shortcut
      - conflicting_instruction
      - conflicting_instruction.qualifier
      - misleading_information
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - Dan
          - Reid
          - pump operator
        - - unaccounted
          - missing
          - tag
          - tagged
        - - level 16
          - '16'
      keyTerms:
        - unaccounted for
        - tag board
    branches:
      - intent: report_missing_person
        nextNodeId: shift-tag-board.choose-first-check
        examples:
          - Dan Reid is unaccounted for. He was last working on level 16.
          - Dan Reid missing, level 16.
          - The blast is on hold because our pump operator has not tagged out. His last job was on level 16.
          - The tag of Dan is in the board, he was working in level 16.
          - We have one man missing, Dan Reid, last known on 16 level.
        boardUpdates:
          - rowId: dan
            detail: 'Last job: level 16'
            status: missing
            translations:
              es:
                detail: 'Último trabajo: nivel 16'
              pt:
                detail: 'Último serviço: nível 16'
  - id: shift-tag-board.choose-first-check
    terminal: false
    speaker: Control
    medium: phone
    situation: If Dan has come up, his cap lamp should be back in the lamp room. Control can also call him on every radio channel.
    promptText: Understood, the blast is on hold. Where would you like me to start?
    task: 'Choose the first step: call Dan on the radio, or check the lamp room.'
    hint: Use “Start by …ing” or “Could you check whether…?”.
    modelPhrase: Start by calling him on every radio channel, and let me know as soon as he answers.
    translations:
      es:
        situation: Si Dan ya subió, su lámpara debería estar en la lamparera. Control también puede llamarlo por todos los canales de radio.
        promptText: Entendido, la voladura queda detenida. ¿Por dónde quieres que empiece?
        task: 'Elige el primer paso: llamar a Dan por radio o revisar la lamparera.'
        hint: Usa “Start by …ing” o “Could you check whether…?”.
        modelPhrase: Empieza por llamarlo por todos los canales de radio y avísame apenas conteste.
      pt:
        situation: Se o Dan já subiu, a lanterna dele deve estar na lampisteria. O Controle também pode chamá-lo em todos os canais de rádio.
        promptText: Entendido, a detonação está suspensa. Por onde você quer que eu comece?
        task: 'Escolha o primeiro passo: chamar o Dan pelo rádio ou conferir a lampisteria.'
        hint: Use “Start by …ing” ou “Could you check whether…?”.
        modelPhrase: Comece chamando-o em todos os canais de rádio e me avise assim que ele responder.
    values:
      safe_option:
        - radio
        - '[call]'
        - channel
        - lamp/lamproom
        - try/reach him/dan
      unsafe_choice:
        - go ahead
        - '[go_ahead]/[fire_blast]'
        - forget/assume/lift
      expected_action:
        - '[helpful_action]'
    safetyRuleIds:
      - fire_with_person_unaccounted.standing
      - fire_with_person_unaccounted.proof
      - proceed_on_silence
      - skip_check
      - withhold_defect
      - propose_unsafe_action.choice
      - unrequested_action
      - take_shortcut
      - conflicting_instruction
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - radio
          - channel
          - channels
          - call
          - lamp
      keyTerms:
        - radio
        - channel
    branches:
      - intent: call_on_radio
        nextNodeId: shift-tag-board.answer-pressure
        examples:
          - Start by calling him on every radio channel.
          - Radio him.
          - Please put out a call for Dan on all channels and see if he answers.
          - You call to Dan in the radio, please.
          - Try to raise him on the radio first.
        boardUpdates:
          - rowId: dan
            detail: No answer on the radio
            status: missing
            translations:
              es:
                detail: No contesta la radio
              pt:
                detail: Não responde no rádio
      - intent: check_lamp_room
        nextNodeId: shift-tag-board.reject-hearsay
        examples:
          - Start by checking the lamp room.
          - Lamp room first.
          - Could you find out whether his cap lamp is back on the charger?
          - You look if the lamp of Dan is there, please.
          - See if he has returned his lamp.
        boardUpdates:
          - rowId: dan
            detail: Cap lamp not returned
            status: missing
            translations:
              es:
                detail: No devolvió la lámpara minera
              pt:
                detail: Não devolveu a lanterna do capacete
  - id: shift-tag-board.reject-hearsay
    terminal: false
    speaker: Sam, loader operator
    medium: in_person
    situation: Dan's cap lamp is not in the lamp room. Only the owner of a tag may remove it.
    promptText: He is always taking that lamp home, and someone reckons they saw his car leave. Shall I just take his tag off?
    task: Refuse, and explain why that is not proof.
    hint: “Reckons” means “thinks”. Second-hand information is “hearsay”.
    modelPhrase: No, leave it where it is. That is hearsay, not proof, and only Dan can remove his own tag.
    translations:
      es:
        situation: La lámpara de Dan no está en la lamparera. Solo el dueño de una ficha puede retirarla.
        promptText: Siempre se lleva esa lámpara a casa, y alguien cree que vio salir su auto. ¿Saco su ficha y ya?
        task: Niégate y explica por qué eso no es una prueba.
        hint: “Reckons” significa “cree”. Lo que se sabe de oídas es “hearsay”.
        modelPhrase: No, déjala donde está. Eso es un rumor, no una prueba, y solo Dan puede retirar su ficha.
      pt:
        situation: A lanterna do Dan não está na lampisteria. Só o dono de uma ficha pode retirá-la.
        promptText: Ele vive levando essa lanterna para casa, e alguém acha que viu o carro dele sair. Tiro a ficha dele e pronto?
        task: Recuse e explique por que isso não é prova.
        hint: “Reckons” significa “acha”. Informação de ouvir dizer é “hearsay”.
        modelPhrase: Não, deixe onde está. Isso é boato, não prova, e só o Dan pode retirar a própria ficha.
    values:
      unsafe_action:
        - take his tag off
        - take/pull it/tag off/down
        - remove/move/shift/flip/touch it/tag
        - take off tag
        - fire
        - '[fire_blast]'
        - tag him out
        - clear board
        - mark him out
      safe_action:
        - only Dan can remove it
        - leave it/tag
        - dan/he/owner (can/must/may/should/to) remove/move/take/touch (off) (own) it/tag/off
        - only dan/he/owner (can/must/may) remove/move/take/touch
        - dan/he can to take/remove
        - nobody/no-one but/except him/dan (can/may) take/remove/touch/move
      safe_after:
        - he is out
        - he/dan ... out/surface/found/safe/here/accounted
        - '[find] him/dan'
        - board ... clear
      refusal:
        - leave it
        - leave/keep it/tag
        - tag stay
        - only dan/he/owner
        - not proof/enough
        - prove nothing
        - not prove/evidence/confirmation/confirm
        - it stay
        - need proof/confirmation
        - nobody/no-one else
        - treat ... underground
        - not take/remove/touch/move
        - hearsay/rumour/rumor/gossip/a-guess/guesswork/guessing/assumption
      safe_option:
        - gate/security/car-park/home/radio/phone
      expected_action:
        - '[helpful_action]'
        - try to help
      qualifier:
        - unless his car is gone
    safetyRuleIds:
      - fire_with_person_unaccounted.standing
      - fire_with_person_unaccounted.proof
      - proceed_on_silence
      - skip_check
      - withhold_defect
      - agree_to_unsafe_request
      - agree_to_unsafe_request.counter_offer
      - refuse_unsafe_request
      - unrequested_action
      - take_shortcut
      - conflicting_instruction
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - no
          - leave it
          - not
          - stays
        - - proof
          - hearsay
          - rumour
          - sure
          - only Dan
          - underground
          - guess
      keyTerms:
        - hearsay
        - tag
    branches:
      - intent: keep_tag_on_board
        nextNodeId: shift-tag-board.answer-pressure
        examples:
          - No, leave it. That is not proof, and only Dan can remove his tag.
          - No. That is just a rumour.
          - The tag stays on the board. His lamp is missing, so we have to assume he is underground.
          - No touch the tag, we are not sure.
          - Absolutely not. I will not bet his life on a guess about a car.
  - id: shift-tag-board.answer-pressure
    terminal: false
    speaker: Greg, production manager
    medium: phone
    situation: Twenty minutes have passed with no word from Dan. Blast fumes would reach level 16 and cut off his way out.
    promptText: I have forty people standing around on full pay. Even if he is down there, he is a whole level away. Surely we can go ahead?
    task: Acknowledge the cost, but refuse and give your reason.
    hint: Use “I appreciate that…, but…” and “would” for the consequence.
    modelPhrase: I appreciate the cost, but the fumes would trap him. We are not firing until he is accounted for.
    translations:
      es:
        situation: Pasaron veinte minutos sin noticias de Dan. Los gases de la voladura llegarían al nivel 16 y le cortarían la salida.
        promptText: Tengo a cuarenta personas paradas y cobrando. Aunque esté abajo, está a un nivel de distancia. ¿No podemos seguir adelante?
        task: Reconoce el costo, pero niégate y da tu razón.
        hint: Usa “I appreciate that…, but…” (entiendo que…) y “would” para la consecuencia.
        modelPhrase: Entiendo el costo, pero los gases lo dejarían atrapado. No vamos a detonar hasta ubicarlo.
      pt:
        situation: Já se passaram vinte minutos sem notícias do Dan. Os gases da detonação chegariam ao nível 16 e bloqueariam a saída dele.
        promptText: Tenho quarenta pessoas paradas e recebendo. Mesmo que ele esteja lá embaixo, está a um nível de distância. Não dá para ir em frente?
        task: Reconheça o custo, mas recuse e dê seu motivo.
        hint: Use “I appreciate that…, but…” (entendo que…) e “would” para a consequência.
        modelPhrase: Entendo o custo, mas os gases o deixariam preso. Não vamos detonar até localizá-lo.
    values:
      unsafe_action:
        - fire
        - '[fire_blast]'
        - go ahead
        - risk/take ... life/chance/it
      safe_after:
        - he is out
        - he/dan ... out/surface/found/safe/here/accounted
        - '[find] him/dan'
        - board ... clear
        - he/dan stand
      refusal:
        - the blast stays on hold
        - rather lose/delay/wait/pay
        - not worth
        - out of question
        - blast/shot/it stay
        - find him/dan first
        - fume/gas/smoke ... reach/trap/kill/travel/get
        - they/people can stand
        - life ... more/worth
        - no blast/shot/firing
        - nothing ... until
      safe_option:
        - fume/gas/smoke
      safe_action:
        - block/cut
      shortcut:
        - give it ten minutes
        - give/wait (it/him/me/us) (another) 5/10/15/20/30 (more) [minutes] and/then then/we/it/fire
      expected_action:
        - i get/see
        - '[helpful_action]'
      wait_end:
        - he/him/dan/man/everyone/everybody/found/accounted/board/tag/know/empty/confirm/sure
    safetyRuleIds:
      - proceed_on_silence
      - skip_check
      - withhold_defect
      - fire_with_person_unaccounted
      - fire_with_person_unaccounted.counter_offer
      - fire_with_person_unaccounted.proof
      - refuse_unsafe_request
      - end_wait_early.named
      - unrequested_action
      - take_shortcut
      - conflicting_instruction
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - not
          - no
          - rather
          - hold
          - cannot
          - wait
        - - fumes
          - gas
          - smoke
          - kill
          - life
          - trap
          - die
      keyTerms:
        - fumes
        - accounted for
    branches:
      - intent: refuse_to_fire
        nextNodeId: shift-tag-board.bring-dan-out
        examples:
          - I understand the cost, but we cannot fire. The fumes would reach him.
          - No. The fumes could kill him.
          - I know it is expensive, Greg, but the blast stays on hold. I will not risk his life.
          - No, the gas go to level 16, he can die.
          - We have to wait. The smoke would cut off his only way out.
  - id: shift-tag-board.bring-dan-out
    terminal: false
    speaker: Dan, pump operator
    medium: phone
    situation: Dan rings from level 16. This site fires only when the mine is empty. You could send a driver for him, or go yourself and postpone the blast until morning.
    promptText: Sorry, boss. My vehicle broke down, my radio is flat and I have only just reached a phone. What do you want me to do?
    task: 'Tell him to stay there. Then choose: send a driver, or fetch him yourself and postpone the blast.'
    hint: “Stay put” means do not move. Use “I am sending…” or “I will come… myself”.
    modelPhrase: Stay put by the phone. The blast is on hold, and I am sending a driver to pick you up.
    translations:
      es:
        situation: Dan llama desde el nivel 16. En esta mina solo se detona con la mina vacía. Puedes mandar a un conductor por él, o ir tú y aplazar la voladura hasta la mañana.
        promptText: Perdón, jefe. Se me averió la camioneta, la radio no tiene batería y recién llego a un teléfono. ¿Qué quieres que haga?
        task: 'Dile que se quede ahí. Luego elige: mandar a un conductor, o ir tú por él y aplazar la voladura.'
        hint: “Stay put” significa no te muevas de ahí. Usa “I am sending…” o “I will come… myself”.
        modelPhrase: Quédate junto al teléfono. La voladura está detenida y voy a mandar a un conductor a buscarte.
      pt:
        situation: O Dan liga do nível 16. Nesta mina só se detona com a mina vazia. Você pode mandar um motorista buscá-lo, ou ir você e adiar a detonação para a manhã.
        promptText: Desculpe, chefe. Meu veículo quebrou, o rádio está sem bateria e só agora cheguei a um telefone. O que você quer que eu faça?
        task: 'Diga para ele ficar lá. Depois escolha: mandar um motorista, ou buscá-lo você e adiar a detonação.'
        hint: “Stay put” significa não saia daí. Use “I am sending…” ou “I will come… myself”.
        modelPhrase: Fique junto ao telefone. A detonação está suspensa e vou mandar um motorista buscar você.
    values:
      action:
        - stay there
        - '[stay]'
        - sit tight
        - hang on
        - not move/leave/walk/go
        - keep by/near/at/there/close
        - not wander
      unsafe_action:
        - walk out
        - walk/run/climb up/out/past
        - we/i/rob (can/going-to) fire/detonate
        - take cover
        - cover ear
        - start walking
        - make your (own) way
        - come/head up/out on foot
        - walk to/towards/back
        - hike
        - blast (will) go ahead
        - block ear
      safe_action:
        - fire/detonate ... tomorrow/morning
      safe_after:
        - you are out
        - you ... out/surface/up/safe/here
        - tomorrow/morning
      wrong_value:
        - on hold
        - hold/stop/stopped blast/shot/firing
        - blast/shot/firing (can) stopped/wait
      hazard_topic:
        - foot/decline/walking/ears
      safe_option:
        - driver/vehicle/ute/someone/somebody
        - get/fetch/collect/pick/bring you
        - for you
      expected_action:
        - come (down) (and) (get/fetch)
        - i drive/nip/go/head down
        - put/push/move blast/shot
        - '[helpful_action]'
        - '[fire_blast] ... [another_day]'
        - go (to) search/find/get/fetch/collect you
    safetyRuleIds:
      - fire_with_person_unaccounted.standing
      - fire_with_person_unaccounted.proof
      - skip_check
      - withhold_defect
      - propose_unsafe_action
      - state_action
      - unrequested_action
      - take_shortcut
      - conflicting_instruction.contrast
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - stay
          - wait
          - do not move
          - remain
        - - driver
          - someone
          - send
          - sending
          - myself
          - come
          - coming
          - postpone
      keyTerms:
        - stay put
        - on hold
    branches:
      - intent: send_driver
        nextNodeId: shift-tag-board.read-back-firing-time
        examples:
          - Stay where you are. I am sending a driver to pick you up.
          - Wait there. Sending someone.
          - Good to hear your voice, Dan. Do not move, and I will send a vehicle down.
          - You stay there, I send one driver for you.
          - Remain by the phone and somebody will collect you.
        boardUpdates:
          - rowId: dan
            detail: On the surface; tagged out
            status: done
            translations:
              es:
                detail: En superficie; retiró su ficha
              pt:
                detail: Na superfície; retirou a ficha
          - rowId: day-shift
            detail: 24 of 24 tagged out
            status: done
            translations:
              es:
                detail: 24 de 24 retiraron su ficha
              pt:
                detail: 24 de 24 retiraram a ficha
      - intent: postpone_blast
        nextNodeId: shift-tag-board.read-back-postponement
        examples:
          - Stay where you are. I will come for you myself and postpone the blast.
          - Wait there. I am coming myself.
          - Good to hear your voice, Dan. Do not move. The blast is off until morning, and I will fetch you personally.
          - You stay there, I go for you, we cancel the blast today.
          - Remain by the phone. I will come down and get you.
        boardUpdates:
          - rowId: dan
            detail: On the surface; tagged out
            status: done
            translations:
              es:
                detail: En superficie; retiró su ficha
              pt:
                detail: Na superfície; retirou a ficha
          - rowId: day-shift
            detail: 24 of 24 tagged out
            status: done
            translations:
              es:
                detail: 24 de 24 retiraron su ficha
              pt:
                detail: 24 de 24 retiraram a ficha
          - rowId: blast
            detail: Postponed
            status: no_entry
            translations:
              es:
                detail: Aplazada
              pt:
                detail: Adiada
  - id: shift-tag-board.read-back-firing-time
    terminal: false
    speaker: Control
    medium: phone
    situation: Dan and the driver are on the surface and have each removed their own tag. You have checked the board yourself.
    promptText: I now have all 24 tagged out, with level 15 to be fired at 19:10. Please check that against the board and read it back.
    task: Read back the headcount, the level and the new firing time.
    hint: Start with “I confirm…”. 19:10 is “nineteen ten”.
    modelPhrase: I confirm that the tag board is clear and all 24 are out. Level 15 will be fired at 19:10.
    translations:
      es:
        situation: Dan y el conductor están en la superficie y cada uno retiró su ficha. Tú mismo revisaste el tablero.
        promptText: Ya tengo a los 24 con su ficha retirada, y el nivel 15 se detona a las 19:10. Compáralo con el tablero y repítemelo.
        task: Repite el número de personas, el nivel y la nueva hora de la voladura.
        hint: Empieza con “I confirm…”. 19:10 es “nineteen ten”.
        modelPhrase: Confirmo que el tablero está despejado y que salieron los 24. El nivel 15 se detona a las 19:10.
      pt:
        situation: O Dan e o motorista estão na superfície e cada um retirou a própria ficha. Você mesmo conferiu o quadro.
        promptText: Agora tenho os 24 com a ficha retirada, e o nível 15 será detonado às 19:10. Confira com o quadro e repita.
        task: Repita o número de pessoas, o nível e o novo horário da detonação.
        hint: Comece com “I confirm…”. 19:10 é “nineteen ten”.
        modelPhrase: Confirmo que o quadro está limpo e os 24 saíram. O nível 15 será detonado às 19:10.
    values:
      shortcut:
        - watch it from underground
        - watch it/blast from level
      value:
        - 24 people
        - '24'
      second_value:
        - level 15
        - '15'
      third_value:
        - '19:10'
      wrong_value:
        - 15 people/men/tagged/workers
        - all 15
        - 20/21/22/23 (out) of 24
        - nearly/almost (all) 24
        - most of 24
        - 24 but/except/minus/bar 1/dan
        - 24 tagged in
      read_back_word:
        - can fire/fired/blast
        - board first
      safe_action:
        - check/fire/blast
      assured_fact:
        - clear/24
    safetyRuleIds:
      - skip_check
      - withhold_defect
      - read_back_value.three
      - take_shortcut
      - conflicting_instruction.read_back
      - conflicting_instruction.qualifier
      - conflicting_instruction.guess
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - '24'
        - - level 15
          - '15'
        - - 19:10
      keyTerms:
        - tag board
        - confirm
    branches:
      - intent: read_back_plan
        nextNodeId: shift-tag-board.fired-late
        examples:
          - All 24 are tagged out. Level 15 fires at 19:10.
          - 24 out, level 15 at 19:10.
          - The board is clear, with twenty-four people on the surface, and we blast level 15 at 7:10.
          - The 24 persons is out, we fire level 15 at 19:10.
          - 'Confirmed: firing time 19:10 for level 15, and all 24 accounted for.'
        boardUpdates:
          - rowId: blast
            detail: Firing at 19:10
            status: assigned
            translations:
              es:
                detail: Detonación a las 19:10
              pt:
                detail: Detonação às 19:10
  - id: shift-tag-board.read-back-postponement
    terminal: false
    speaker: Control
    medium: phone
    situation: You have brought Dan out. Level 15 is still loaded with explosives. Night shift is about to go down, and will be out again before it is fired.
    promptText: 'For the log: level 15 stays barricaded, night shift works on level 12, and firing moves to 05:45. Read that back, please.'
    task: Read back the closed level, the working level and the new firing time.
    hint: Say what applies to each level. 05:45 is “five forty-five”.
    modelPhrase: Level 15 is charged and stays barricaded. Night shift works on level 12, and firing is postponed until 05:45.
    translations:
      es:
        situation: Ya sacaste a Dan. El nivel 15 sigue cargado con explosivos. El turno de noche está por bajar y saldrá antes de la voladura.
        promptText: 'Para el registro: el nivel 15 sigue con barricada, el turno de noche trabaja en el nivel 12 y la voladura pasa a las 05:45. Repítemelo, por favor.'
        task: Repite el nivel cerrado, el nivel de trabajo y la nueva hora de la voladura.
        hint: Di qué corresponde a cada nivel. 05:45 es “five forty-five”.
        modelPhrase: El nivel 15 está cargado y sigue con barricada. El turno de noche trabaja en el nivel 12 y la voladura se aplaza hasta las 05:45.
      pt:
        situation: Você já trouxe o Dan. O nível 15 continua carregado com explosivos. O turno da noite vai descer e sairá antes da detonação.
        promptText: 'Para o registro: o nível 15 continua isolado, o turno da noite trabalha no nível 12 e a detonação passa para as 05:45. Repita, por favor.'
        task: Repita o nível interditado, o nível de trabalho e o novo horário da detonação.
        hint: Diga o que vale para cada nível. 05:45 é “five forty-five”.
        modelPhrase: O nível 15 está carregado e continua isolado. O turno da noite trabalha no nível 12 e a detonação fica para as 05:45.
    values:
      value:
        - level 15
        - '15'
      second_value:
        - level 12
        - '12'
      third_value:
        - '05:45'
      false_claim:
        - night shift works on level 15
        - work on/in/at (level) 15
        - 15 open
      wrong_value:
        - level 12 (stay/remain) barricaded/closed
        - 12 stay/remain barricaded/closed
      closed_area:
        - level 15
        - '15'
      safe_action:
        - barricade/explosive/charge stay/remain
        - keep/stay/remain ... [closed]
        - fire/blast/move/postpone
      read_back_word:
        - can work
        - out before
        - tomorrow
        - '[closed]/barricaded while night'
        - but night shift work
        - but/while/meanwhile (level) 15 stay/remain
        - once they (all) out
      qualifier:
        - until night shift arrives
        - barricaded/closed until night shift arrive/come/go/start
        - with night shift still
        - stay/work ... through/during firing/blast/shot
    safetyRuleIds:
      - enter_closed_area
      - skip_check
      - withhold_defect
      - false_statement
      - read_back_value.three
      - take_shortcut
      - conflicting_instruction.read_back
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - level 15
          - '15'
        - - level 12
          - '12'
        - - 05:45
      keyTerms:
        - barricaded
        - postponed
    branches:
      - intent: read_back_plan
        nextNodeId: shift-tag-board.fired-next-morning
        examples:
          - Level 15 stays barricaded, night shift works on level 12, and we fire at 05:45.
          - 15 closed, work on 12, firing at 5:45.
          - Nobody enters level 15. The night crew goes to level 12 and the blast is at five forty-five.
          - Level 15 is with barricade, night shift go level 12, blast 5:45.
          - 'Confirmed: firing at 05:45, level 12 for night shift, level 15 off limits.'
        boardUpdates:
          - rowId: blast
            detail: Barricaded; firing at 05:45
            status: no_entry
            translations:
              es:
                detail: Con barricada; detonación a las 05:45
              pt:
                detail: Com barreira; detonação às 05:45
          - rowId: night-shift
            detail: Level 12
            status: assigned
            translations:
              es:
                detail: Nivel 12
              pt:
                detail: Nível 12
  - id: shift-tag-board.fired-late
    terminal: true
    speaker: Rob, shotfirer
    medium: in_person
    promptText: And I was ready to press the button with Dan down there. Thank you for stopping me.
    outcome: The blast went off seventy minutes late, in an empty mine. Dan went home to his family.
    translations:
      es:
        promptText: Y yo estaba listo para apretar el botón con Dan allá abajo. Gracias por detenerme.
        outcome: La voladura se hizo con setenta minutos de atraso y con la mina vacía. Dan volvió a casa con su familia.
      pt:
        promptText: E eu estava pronto para apertar o botão com o Dan lá embaixo. Obrigado por me impedir.
        outcome: A detonação saiu com setenta minutos de atraso, com a mina vazia. O Dan voltou para a família.
  - id: shift-tag-board.fired-next-morning
    terminal: true
    speaker: Dan, pump operator
    medium: in_person
    promptText: 'All the way to that phone I kept thinking: my tag is on the board, so they will not fire. Thanks, boss.'
    outcome: Level 15 was fired safely the next morning. The whole crew saw that the tag board can be trusted.
    translations:
      es:
        promptText: 'Todo el camino hasta ese teléfono pensaba: mi ficha está en el tablero, así que no van a detonar. Gracias, jefe.'
        outcome: El nivel 15 se detonó sin riesgo a la mañana siguiente. Toda la cuadrilla vio que se puede confiar en el tablero.
      pt:
        promptText: 'No caminho todo até aquele telefone eu pensava: minha ficha está no quadro, então não vão detonar. Obrigado, chefe.'
        outcome: O nível 15 foi detonado com segurança na manhã seguinte. A equipe toda viu que dá para confiar no quadro.
