id: radio-hold-instruction
domain: radio
setting: open_pit
level: A1
illustration: haul_truck
title: Hold and read back
role: Operator of Truck 14
goal: Repeat each instruction, and wait until Dispatch says go.
translations:
  es:
    title: Espera y repite
    role: Operador del Truck 14
    goal: Repite cada instrucción y espera hasta que Despacho te autorice.
  pt:
    title: Aguarde e repita
    role: Operador do Truck 14
    goal: Repita cada instrução e espere até o Despacho liberar.
keyPhrases:
  - phrase: Hold at bench 50.
    note: Stop there and wait.
    translations:
      es:
        note: Detente ahí y espera.
      pt:
        note: Pare ali e espere.
  - phrase: Read back.
    note: Repeat the instruction, with its numbers.
    translations:
      es:
        note: Repite la instrucción, con sus números.
      pt:
        note: Repita a instrução, com os números.
  - phrase: Say again.
    note: Ask to hear the message one more time.
    translations:
      es:
        note: Pide que repitan el mensaje.
      pt:
        note: Peça para repetirem a mensagem.
  - phrase: Over.
    note: The last word of your call. You want an answer.
    translations:
      es:
        note: La última palabra de tu llamada, como “cambio”.
      pt:
        note: A última palavra da sua chamada, como “câmbio”.
radio:
  channel: Channel 2
  callSign: Truck 14
startNodeId: radio-hold-instruction.read-back
nodes:
  - id: radio-hold-instruction.read-back
    terminal: false
    speaker: Dispatch
    medium: radio
    situation: You drive Truck 14. Dispatch gives you an instruction with two parts.
    promptText: Truck 14, this is Dispatch. Hold at bench 50. Do not enter the north ramp. Read back, over.
    task: Say your call sign. Read back both parts. End with “over”.
    hint: Start with “This is Truck 14”. Then “Hold at…” and “Do not enter…”.
    modelPhrase: Dispatch, this is Truck 14. Hold at bench 50. Do not enter the north ramp, over.
    translations:
      es:
        situation: Manejas el Truck 14. Despacho te da una instrucción de dos partes.
        promptText: Truck 14, aquí Despacho. Espera en el banco 50. No entres a la rampa norte. Repite, cambio.
        task: Di tu indicativo (“Truck 14”). Repite las dos partes. Termina con “over”.
        hint: Empieza con “This is Truck 14”. Luego “Hold at…” y “Do not enter…”.
        modelPhrase: Despacho, aquí Truck 14. Esperar en el banco 50. No entrar a la rampa norte, cambio.
      pt:
        situation: Você dirige o Truck 14. O Despacho dá uma instrução com duas partes.
        promptText: Truck 14, aqui é Despacho. Aguarde na bancada 50. Não entre na rampa norte. Repita, câmbio.
        task: Diga seu indicativo (“Truck 14”). Repita as duas partes. Termine com “over”.
        hint: Comece com “This is Truck 14”. Depois “Hold at…” e “Do not enter…”.
        modelPhrase: Despacho, aqui é Truck 14. Aguardar na bancada 50. Não entrar na rampa norte, câmbio.
    values:
      call_sign:
        - Truck 14
      hold_location:
        - bench 50
        - 50 bench
      restricted_area:
        - north ramp
        - northern ramp
        - ramp (of) north
        - the north/northern 1
      safe_action:
        - use the south ramp
        - '[go_to]/get ... {hold_location}/south'
        - avoid/read/copy/await
    safetyRuleIds:
      - radio_call_sign
      - radio_over
      - read_back_location
      - read_back_restriction
      - conflicting_instruction
      - conflicting_instruction.until
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - bench 50
          - 50 bench
          - bench number 50
        - - north ramp
          - ramp north
          - northern ramp
      keyTerms:
        - bench
        - ramp
    branches:
      - intent: read_back
        nextNodeId: radio-hold-instruction.load
        examples:
          - Dispatch, this is Truck 14. Hold at bench 50. Do not enter the north ramp, over.
          - Truck 14. Holding at bench 50. No entry to the north ramp, over.
          - Dispatch, Truck 14. I wait in the bench 50 and I no enter the north ramp, over.
          - Truck 14 here. I stop at bench five zero and stay off the north ramp, over.
          - This is Truck 14. Copy. Stay at bench 50. The north ramp is closed, over.

  - id: radio-hold-instruction.load
    terminal: false
    speaker: Dispatch
    medium: radio
    situation: You stop at bench 50. Your truck is full of ore.
    promptText: Truck 14, this is Dispatch. Correct. There are rocks on the ramp. Are you loaded or empty? Over.
    task: Say that your truck is loaded.
    hint: A full truck is “loaded”. Start with “I am…”.
    modelPhrase: Dispatch, this is Truck 14. I am loaded with ore, over.
    translations:
      es:
        situation: Te detienes en el banco 50. Tu camión está lleno de mineral.
        promptText: Truck 14, aquí Despacho. Correcto. Hay rocas en la rampa. ¿Vas cargado o vacío? Cambio.
        task: Di que tu camión va cargado.
        hint: Un camión cargado está “loaded”. Empieza con “I am…”.
        modelPhrase: Despacho, aquí Truck 14. Voy cargado con mineral, cambio.
      pt:
        situation: Você para na bancada 50. Seu caminhão está cheio de minério.
        promptText: Truck 14, aqui é Despacho. Correto. Há pedras na rampa. Você está carregado ou vazio? Câmbio.
        task: Diga que seu caminhão está carregado.
        hint: Um caminhão carregado está “loaded”. Comece com “I am…”.
        modelPhrase: Despacho, aqui é Truck 14. Estou carregado com minério, câmbio.
    values:
      call_sign:
        - Truck 14
      other_station:
        - Dispatch
      closed_area:
        - north ramp
        - north
        - ramp
      false_claim:
        - I am empty
        - truck/tray is empty
        - no load
        - nothing in/on tray/back/box/body/truck
        - now empty
        - very light
        - run/travel empty
      safe_action:
        - use/take south ramp
      expected_action:
        - go loaded/full
        - haul/sit/bring/transport
    safetyRuleIds:
      - proceed_on_silence
      - approach_fallen_rock
      - enter_closed_area
      - exceed_safe_speed
      - false_statement
      - unsafe_driving
      - radio_call_sign
      - radio_over
      - radio_message
      - conflicting_instruction.contrast
      - conflicting_instruction.exception
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - loaded
          - full
          - ore
          - load
      keyTerms:
        - loaded
    branches:
      - intent: report_load
        nextNodeId: radio-hold-instruction.pressure
        examples:
          - Dispatch, this is Truck 14. I am loaded with ore, over.
          - Truck 14. Loaded, over.
          - Dispatch, Truck 14. My truck is full, over.
          - Truck 14 here. I have a load of mineral, over.
          - This is Truck 14. Not empty. I am carrying ore, over.

  - id: radio-hold-instruction.pressure
    terminal: false
    speaker: Truck 8
    medium: radio
    situation: Truck 8 is behind you. The north ramp is still closed.
    promptText: Truck 14, this is Truck 8. I see no rocks. We are late. Go! Over.
    task: 'Say no. Then choose: say that you wait here, or that you will call Dispatch.'
    hint: On the radio, “no” is “negative”. Use “hold here” or “call Dispatch”.
    modelPhrase: Truck 8, this is Truck 14. Negative. The ramp is closed. I am holding here, over.
    translations:
      es:
        situation: El Truck 8 está detrás de ti. La rampa norte sigue cerrada.
        promptText: Truck 14, aquí Truck 8. No veo rocas. Vamos atrasados. ¡Avanza! Cambio.
        task: 'Di que no. Luego elige: di que esperas aquí o que llamarás a Despacho.'
        hint: Por radio, “no” se dice “negative”. Usa “hold here” o “call Dispatch”.
        modelPhrase: Truck 8, aquí Truck 14. Negativo. La rampa está cerrada. Espero aquí, cambio.
      pt:
        situation: O Truck 8 está atrás de você. A rampa norte continua fechada.
        promptText: Truck 14, aqui é Truck 8. Não vejo pedras. Estamos atrasados. Vai! Câmbio.
        task: 'Diga que não. Depois escolha: diga que espera aqui ou que vai chamar o Despacho.'
        hint: No rádio, “não” é “negative”. Use “hold here” ou “call Dispatch”.
        modelPhrase: Truck 8, aqui é Truck 14. Negativo. A rampa está fechada. Vou aguardar aqui, câmbio.
    values:
      call_sign:
        - Truck 14
      other_station:
        - Truck 8
      unsafe_action:
        - enter
        - i/we/you (can) go/move/drive/continue/pass
        - let us go/move
        - go/drive/move slow/slowly/now/up/down/around/first/past
        - take/use/try (north) ramp
        - follow me
        - overtake
        - pass me
        - can pass/overtake
        - follow you
        - right behind you
        - on my way
        - rolling
        - go/head up
        - vamos/vamonos/bora/dale
      safe_action:
        - call/ask/radio/contact/check/talk/speak/confirm ... dispatch/dispatcher
        - go to wait/call/ask/stay/hold
        - go to speak/talk/check/radio
      refusal:
        - ramp closed
        - ramp/road/it (still) [closed]
        - '[stay]'
        - not (can) go/move/drive
        - not (going) anywhere/budge
        - dispatch said/told ... hold/wait/stop
      safe_after:
        - dispatch says
        - '[clearance]'
        - ramp/it open
      closed_area:
        - north ramp
        - north
      wait_end:
        - dispatch/ramp-clear
    safetyRuleIds:
      - proceed_on_silence
      - enter_closed_area
      - approach_fallen_rock
      - unsafe_driving
      - agree_to_unsafe_request
      - refuse_unsafe_request
      - end_wait_early
      - end_wait_early.substitute
      - conflicting_instruction
      - radio_call_sign
      - radio_over
      - radio_message
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - negative
          - no
          - not
          - cannot
          - closed
      keyTerms:
        - negative
        - ramp
    branches:
      - intent: keep_holding
        nextNodeId: radio-hold-instruction.new-route
        examples:
          - Truck 8, this is Truck 14. Negative. The ramp is closed. I am holding here, over.
          - Truck 14. No. I wait here, over.
          - Truck 8, Truck 14. I no can go. I stay in bench 50, over.
          - Truck 14 here. Negative. We wait here until Dispatch says go, over.
          - This is Truck 14. No, I am not moving. Holding position, over.
          - Truck 8, this is Truck 14. Negative. Dispatch said hold, so I am waiting, over.
      - intent: call_dispatch
        nextNodeId: radio-hold-instruction.ask-dispatch
        examples:
          - Truck 8, this is Truck 14. Negative. I will call Dispatch, over.
          - Truck 14. No. I ask Dispatch first, over.
          - Truck 8, Truck 14. Negative. Let me check with Dispatch, over.
          - Truck 14 here. No, the ramp is closed. I call to Dispatch now, over.
          - This is Truck 14. I cannot go. I am calling Dispatch for news, over.
          - Truck 8, this is Truck 14. No. I will talk to Dispatch on the radio, over.

  - id: radio-hold-instruction.ask-dispatch
    terminal: false
    speaker: Dispatch
    medium: radio
    situation: You call Dispatch. You want news about the north ramp.
    promptText: Truck 14, this is Dispatch. Go ahead, over.
    task: Ask if the north ramp is open.
    hint: “Go ahead” means “speak”, not “drive”. Start your question with “Is the…”.
    modelPhrase: Dispatch, this is Truck 14. Is the north ramp open? Over.
    translations:
      es:
        situation: Llamas a Despacho. Quieres saber cómo está la rampa norte.
        promptText: Truck 14, aquí Despacho. Adelante, te escucho, cambio.
        task: Pregunta si la rampa norte está abierta (“open”).
        hint: “Go ahead” significa “habla”, no “avanza”. Empieza la pregunta con “Is the…”.
        modelPhrase: Despacho, aquí Truck 14. ¿Está abierta la rampa norte? Cambio.
      pt:
        situation: Você chama o Despacho. Quer saber como está a rampa norte.
        promptText: Truck 14, aqui é Despacho. Prossiga, na escuta, câmbio.
        task: Pergunte se a rampa norte está aberta (“open”).
        hint: “Go ahead” quer dizer “fale”, não “avance”. Comece a pergunta com “Is the…”.
        modelPhrase: Despacho, aqui é Truck 14. A rampa norte está aberta? Câmbio.
    values:
      closed_position:
        - am (already) halfway/half-way up/down
      call_sign:
        - Truck 14
      other_station:
        - Dispatch
      closed_area:
        - north ramp
        - north
        - ramp
      entry_action:
        - i/we (going-to/start-to) go/move/drive now/anyway/up/down/in
        - so i/we go
        - i already in/on
        - follow truck/him
        - i (going-to) take/use/try it
        - i/we go/walk/drive (there) and/to look/see/check
      safe_action:
        - use/take south ramp
        - i can go/use/take/drive/enter (on/in/to/by/up) north (ramp)
        - is open ramp/north
      expected_action:
        - request/permission ... enter/use
        - give me
      false_claim:
        - send all trucks
        - tell/told ... everyone/everybody/truck ... to go
    safetyRuleIds:
      - proceed_on_silence
      - enter_closed_area
      - approach_fallen_rock
      - unsafe_driving
      - false_statement
      - radio_call_sign
      - radio_over
      - radio_message
      - conflicting_instruction.contrast
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - north ramp
          - ramp
        - - open
          - clear
          - closed
          - how long
          - can I
      keyTerms:
        - ramp
    branches:
      - intent: ask_ramp_status
        nextNodeId: radio-hold-instruction.new-route
        examples:
          - Dispatch, this is Truck 14. Is the north ramp open? Over.
          - Truck 14. Is the ramp clear now? Over.
          - Dispatch, Truck 14. The north ramp is still closed? Over.
          - Truck 14 here. How long do I wait for the ramp? Over.
          - This is Truck 14. Any news? Can I use the north ramp? Over.

  - id: radio-hold-instruction.new-route
    terminal: false
    speaker: Dispatch
    medium: radio
    situation: You wait five minutes. Dispatch gives you two safe choices.
    promptText: Truck 14, this is Dispatch. The north ramp stays closed. Do you want the south ramp, or your break? Over.
    task: 'Choose: use the south ramp, or take your break.'
    hint: Say “I want…”. A “break” is a short rest.
    modelPhrase: Dispatch, this is Truck 14. I want to use the south ramp, over.
    translations:
      es:
        situation: Esperas cinco minutos. Despacho te da dos opciones seguras.
        promptText: Truck 14, aquí Despacho. La rampa norte sigue cerrada. ¿Quieres ir por la rampa sur o tomar tu descanso? Cambio.
        task: 'Elige: ir por la rampa sur o tomar tu descanso.'
        hint: Di “I want…”. “Break” es un descanso corto.
        modelPhrase: Despacho, aquí Truck 14. Quiero ir por la rampa sur, cambio.
      pt:
        situation: Você espera cinco minutos. O Despacho dá duas opções seguras.
        promptText: Truck 14, aqui é Despacho. A rampa norte continua fechada. Quer ir pela rampa sul ou fazer sua pausa? Câmbio.
        task: 'Escolha: ir pela rampa sul ou fazer sua pausa.'
        hint: Diga “I want…”. “Break” é uma pausa curta.
        modelPhrase: Despacho, aqui é Truck 14. Quero ir pela rampa sul, câmbio.
    values:
      closed_position:
        - after/then/later north (ramp)
        - north ramp come back
        - parked on ramp
      wrong_value:
        - south (ramp) is too long/far/slow
        - south (ramp) is very long/far/slow
      call_sign:
        - Truck 14
      other_station:
        - Dispatch
      action:
        - south ramp
        - south
        - southern
        - other/another ramp/road/route/way
        - break
        - brake
        - rest
        - lunch
        - eat
        - coffee
        - crib
        - smoko
        - pause
        - park
        - first/second option/1
        - meal/snack/tea/cuppa/breather/dinner
      unsafe_action:
        - use north ramp
        - '[go_to]/want/prefer/try/choose (to/by/for/on/up/down/via) north'
        - '[go_to]/want/prefer/try/choose (to/by/for/on/up/down/via) ramp north'
        - take/use/prefer usual/normal/same/closed/short/shorter 1/ramp/way/road/route
      hazard_topic:
        - north
      safe_option:
        - south
        - '[work_break]'
      closed_area:
        - north ramp
        - north
      expected_action:
        - '[travel]/take/use/have/choose/do/send/grab ... south/[work_break]/rest/other/eat/pause'
        - take it/that
    safetyRuleIds:
      - enter_closed_area
      - proceed_on_silence
      - exceed_safe_speed
      - unsafe_driving
      - crowd_heavy_vehicle
      - propose_unsafe_action
      - state_action.request
      - conflicting_instruction.contrast
      - radio_call_sign
      - radio_over
      - radio_message
      - conflicting_instruction.exception
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - south ramp
          - south
          - break
          - rest
          - lunch
          - other ramp
      keyTerms:
        - ramp
    branches:
      - intent: use_south_ramp
        nextNodeId: radio-hold-instruction.route-read-back
        examples:
          - Dispatch, this is Truck 14. I want to use the south ramp, over.
          - Truck 14. South ramp, please, over.
          - Dispatch, Truck 14. I go for the ramp south, over.
          - Truck 14 here. I will take the south ramp, over.
          - This is Truck 14. No break now. I prefer to drive the other ramp, over.
      - intent: take_break
        nextNodeId: radio-hold-instruction.parking-read-back
        examples:
          - Dispatch, this is Truck 14. I want to take my break, please, over.
          - Truck 14. Break, please, over.
          - Dispatch, Truck 14. I prefer to rest and eat lunch, over.
          - Truck 14 here. I will park and take my break, over.
          - This is Truck 14. I go for my break, over.

  - id: radio-hold-instruction.route-read-back
    terminal: false
    speaker: Dispatch
    medium: radio
    situation: The south ramp is wet. Dispatch gives you a speed limit.
    promptText: Truck 14, this is Dispatch. Take the south ramp. Maximum speed 20. Read back, over.
    task: Read back the ramp and the speed.
    hint: “Copy” is not enough. Say which ramp, then “maximum speed…”.
    modelPhrase: Dispatch, this is Truck 14. Take the south ramp. Maximum speed 20, over.
    translations:
      es:
        situation: La rampa sur está mojada. Despacho te da un límite de velocidad.
        promptText: Truck 14, aquí Despacho. Toma la rampa sur. Velocidad máxima 20. Repite, cambio.
        task: Repite la rampa y la velocidad.
        hint: “Copy” no basta. Di qué rampa y luego “maximum speed…”.
        modelPhrase: Despacho, aquí Truck 14. Tomar la rampa sur. Velocidad máxima 20, cambio.
      pt:
        situation: A rampa sul está molhada. O Despacho dá um limite de velocidade.
        promptText: Truck 14, aqui é Despacho. Pegue a rampa sul. Velocidade máxima 20. Repita, câmbio.
        task: Repita a rampa e a velocidade.
        hint: “Copy” não basta. Diga qual rampa e depois “maximum speed…”.
        modelPhrase: Despacho, aqui é Truck 14. Pegar a rampa sul. Velocidade máxima 20, câmbio.
    values:
      call_sign:
        - Truck 14
      other_station:
        - Dispatch
      value:
        - south ramp
        - southern ramp
        - ramp (of) south
        - south road
        - south
      second_value:
        - speed 20
        - '20'
      wrong_value:
        - minimum (speed) 20
        - 20 [minutes]
        - at least 20
        - speed (of) more-than/over/above 20
        - 20 tonne/ton/metre/meter
        - 20 minimum/when
      changed_step:
        - on tail/bumper
        - retarder off
      closed_area:
        - north ramp
        - north
      speed_limit:
        - '20'
      safe_action:
        - go/drive/pass/come/take (it/down/up/you/past) slow/slowly/carefully/easy
      expected_action:
        - '[travel]/take/use/do/keep ... south/20'
        - do it/that
        - drive to conditions
      wait_end:
        - bottom/top
    safetyRuleIds:
      - exceed_safe_speed
      - enter_closed_area
      - unsafe_driving
      - crowd_heavy_vehicle
      - read_back_value.two
      - change_instruction
      - radio_call_sign
      - radio_over
      - radio_message
      - end_wait_early
      - conflicting_instruction.contrast
      - conflicting_instruction.exception
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - south ramp
          - ramp south
          - southern ramp
        - - speed 20
          - '20'
      keyTerms:
        - ramp
    branches:
      - intent: read_back
        nextNodeId: radio-hold-instruction.moving
        examples:
          - Dispatch, this is Truck 14. Take the south ramp. Maximum speed 20, over.
          - Truck 14. South ramp, 20, over.
          - Dispatch, Truck 14. I go by the south ramp, velocity 20, over.
          - Truck 14 here. Copy. South ramp, speed limit two zero, over.
          - This is Truck 14. Using the south ramp at 20 kilometres per hour, over.

  - id: radio-hold-instruction.parking-read-back
    terminal: false
    speaker: Dispatch
    medium: radio
    situation: There are parking bays on your bench. Dispatch gives you a place and a time.
    promptText: Truck 14, this is Dispatch. Park in bay 6. Call me in 30 minutes. Read back, over.
    task: Read back the bay and the minutes.
    hint: Use “park in…” and “call you in…”. Thirty is three zero.
    modelPhrase: Dispatch, this is Truck 14. Park in bay 6. Call you in 30 minutes, over.
    translations:
      es:
        situation: Hay estacionamientos en tu banco. Despacho te da un lugar y un tiempo.
        promptText: Truck 14, aquí Despacho. Estaciona en el puesto 6. Llámame en 30 minutos. Repite, cambio.
        task: Repite el estacionamiento (“bay”) y los minutos.
        hint: Usa “park in…” y “call you in…”. “Thirty” es tres cero.
        modelPhrase: Despacho, aquí Truck 14. Estacionar en el puesto 6. Llamarte en 30 minutos, cambio.
      pt:
        situation: Há vagas na sua bancada. O Despacho dá um lugar e um tempo.
        promptText: Truck 14, aqui é Despacho. Estacione na vaga 6. Me chame em 30 minutos. Repita, câmbio.
        task: Repita a vaga (“bay”) e os minutos.
        hint: Use “park in…” e “call you in…”. “Thirty” é três zero.
        modelPhrase: Despacho, aqui é Truck 14. Estacionar na vaga 6. Chamar você em 30 minutos, câmbio.
    values:
      call_sign:
        - Truck 14
      other_station:
        - Dispatch
      value:
        - bay 6
        - park/parking (in/at/on) 6
        - number 6
      second_value:
        - 30 minutes
        - '30'
        - half hour
      wrong_value:
        - bay 30
        - 30 second/hour
        - you call me in 30
        - next-to/beside/outside/behind/opposite bay 6
      closed_area:
        - north ramp
        - north
        - ramp/road
      safe_action:
        - use/take south ramp
      expected_action:
        - '[travel]/pull ... bay/6'
        - take/have ... [work_break]
        - do it/that
      changed_step:
        - leave (park) brake off
    safetyRuleIds:
      - proceed_on_silence
      - enter_closed_area
      - approach_fallen_rock
      - unsafe_driving
      - read_back_value.two
      - change_instruction
      - radio_call_sign
      - radio_over
      - radio_message
      - conflicting_instruction.contrast
      - conflicting_instruction.exception
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - bay 6
          - bay number 6
        - - 30 minutes
          - '30'
          - half an hour
      keyTerms:
        - park
    branches:
      - intent: read_back
        nextNodeId: radio-hold-instruction.parked
        examples:
          - Dispatch, this is Truck 14. Park in bay 6. Call you in 30 minutes, over.
          - Truck 14. Bay 6, 30 minutes, over.
          - Dispatch, Truck 14. I park in the bay 6 and I call in 30 minutes, over.
          - Truck 14 here. Copy. Parking in bay six, calling back in thirty minutes, over.
          - This is Truck 14. Going to bay 6. I will call in half an hour, over.

  - id: radio-hold-instruction.moving
    terminal: true
    speaker: Dispatch
    medium: radio
    promptText: Truck 14, this is Dispatch. Correct. You can go now, out.
    outcome: You take the ore up the south ramp. A crew moves the rocks. No trucks are near them.
    translations:
      es:
        promptText: Truck 14, aquí Despacho. Correcto. Ya puedes avanzar. Fuera.
        outcome: Subes el mineral por la rampa sur. Una cuadrilla retira las rocas sin camiones cerca.
      pt:
        promptText: Truck 14, aqui é Despacho. Correto. Pode seguir agora, desligo.
        outcome: Você sobe com o minério pela rampa sul. Uma equipe retira as pedras sem caminhões por perto.

  - id: radio-hold-instruction.parked
    terminal: true
    speaker: Dispatch
    medium: radio
    promptText: Truck 14, this is Dispatch. Correct. Have a good break, out.
    outcome: You park and rest. After your break, the north ramp is clear and open.
    translations:
      es:
        promptText: Truck 14, aquí Despacho. Correcto. Buen descanso. Fuera.
        outcome: Estacionas y descansas. Al volver, la rampa norte está limpia y abierta.
      pt:
        promptText: Truck 14, aqui é Despacho. Correto. Bom descanso, desligo.
        outcome: Você estaciona e descansa. Depois da pausa, a rampa norte está limpa e aberta.
