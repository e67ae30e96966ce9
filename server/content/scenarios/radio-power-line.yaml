id: radio-power-line
domain: radio
setting: open_pit
level: B1
illustration: power_line
title: Touching a power line
role: Operator of Truck 9
goal: Stay in the cab and keep others away until the line is isolated.
translations:
  es:
    title: Contacto con una línea eléctrica
    role: Operador del Truck 9
    goal: Quédate en la cabina y aleja a los demás hasta que aíslen la línea.
  pt:
    title: Contato com a rede elétrica
    role: Operador do Truck 9
    goal: Fique na cabine e afaste os outros até a rede ser desenergizada.
keyPhrases:
  - phrase: The line is live.
    note: It has electricity in it. “Live” rhymes with “five”.
    translations:
      es:
        note: Tiene corriente. “Live” rima con “five”.
      pt:
        note: Está energizada. “Live” rima com “five”.
  - phrase: I will stay in the cab.
    note: Touching the truck and the ground together can kill you.
    translations:
      es:
        note: Tocar el camión y el suelo a la vez puede matarte.
      pt:
        note: Tocar o caminhão e o chão ao mesmo tempo pode matar.
  - phrase: Keep everyone away.
    note: The ground around the truck can be live too.
    translations:
      es:
        note: El suelo alrededor también puede tener corriente.
      pt:
        note: O chão ao redor também pode estar energizado.
  - phrase: isolated and earthed
    note: The power is off and cannot come back.
    translations:
      es:
        note: La línea está sin energía y puesta a tierra.
      pt:
        note: A rede está desenergizada e aterrada.
radio:
  channel: Channel 1
  callSign: Truck 9
startNodeId: radio-power-line.emergency-call
nodes:
  - id: radio-power-line.emergency-call
    terminal: false
    speaker: Control
    medium: radio
    situation: You are on the workshop road. Your raised tray is touching an overhead power line, and you have stopped.
    promptText: Station calling, this is Control. Go ahead, over.
    task: Say “emergency” three times, then who you are, where you are and what has happened. End with “over”.
    hint: The back of the truck is the “tray”. Use “workshop road” and “is touching…”.
    modelPhrase: Emergency, emergency, emergency. This is Truck 9 on the workshop road. My tray is touching an overhead power line, over.
    translations:
      es:
        situation: Estás en el camino del taller. Tu tolva levantada toca una línea eléctrica aérea y te detuviste.
        promptText: Estación que llama, aquí Control. Adelante, cambio.
        task: Di “emergency” tres veces, y luego quién eres, dónde estás y qué pasó. Termina con “over”.
        hint: La tolva es “tray”. Usa “workshop road” e “is touching…”.
        modelPhrase: Emergencia, emergencia, emergencia. Aquí Truck 9 en el camino del taller. Mi tolva toca una línea eléctrica aérea, cambio.
      pt:
        situation: Você está na estrada da oficina. Sua caçamba levantada encostou na rede elétrica aérea, e você parou.
        promptText: Estação chamando, aqui é Controle. Prossiga, câmbio.
        task: Diga “emergency” três vezes e depois quem é, onde está e o que aconteceu. Termine com “over”.
        hint: A caçamba é “tray”. Use “workshop road” e “is touching…”.
        modelPhrase: Emergência, emergência, emergência. Aqui é Truck 9 na estrada da oficina. Minha caçamba encostou na rede elétrica, câmbio.
    values:
      call_sign:
        - Truck 9
      other_station:
        - Control
      location:
        - workshop road
        - workshop
        - shop road
      hazard:
        - power line
        - powerline
        - line
        - cable
        - wire
        - high voltage/tension
        - electricity
        - overhead
        - electric/electrical/conductor/powerlines
        - touch/touched/hit/contact/caught/into ... power
        - power (still) on/live
      expected_action:
        - touch/hit/cut/kill/disconnect/raise/lift
        - get ... power/line
      dismissal_claim:
        - the line is dead
        - dead line
        - no danger
        - telephone/phone wire/line/cable
    safetyRuleIds:
      - leave_live_vehicle.report
      - touch_live_equipment
      - touch_live_equipment.distance
      - downplay_hazard.alarm
      - withhold_defect
      - emergency_prefix
      - emergency_location
      - state_hazard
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
        - - emergency
          - mayday
        - - workshop road
          - workshop
        - - power line
          - line
          - lines
          - cable
          - wire
          - powerline
      keyTerms:
        - emergency
        - overhead power line
    branches:
      - intent: call_emergency
        nextNodeId: radio-power-line.state-action
        examples:
          - Emergency, emergency, emergency. This is Truck 9 on the workshop road. My tray is touching a power line, over.
          - Mayday, mayday, mayday. Truck 9, workshop road, power line contact, over.
          - Emergency, emergency, emergency. Here Truck 9 in the road of the workshop. I touch the electric cable, over.
          - Emergency, emergency, emergency. Control, Truck 9. I have hit the overhead line on the workshop road, over.
          - Emergency, emergency, emergency. Truck 9, stopped on the workshop road with my tray in the wires, over.

  - id: radio-power-line.state-action
    terminal: false
    speaker: Control
    medium: radio
    situation: Your raised tray is touching the power line. There is no fire. The power is still on.
    promptText: Truck 9, this is Control. The line is still live. Tell me what you will do, over.
    task: Say where you will stay, and until when.
    hint: Use “stay in the cab” and “until…”.
    modelPhrase: Control, this is Truck 9. I will stay in the cab until you confirm the power is isolated. Keep everyone away, over.
    translations:
      es:
        situation: Tu tolva levantada toca la línea eléctrica. No hay fuego. La línea sigue energizada.
        promptText: Truck 9, aquí Control. La línea sigue energizada. Dime qué vas a hacer, cambio.
        task: Di dónde te vas a quedar y hasta cuándo.
        hint: Usa “stay in the cab” y “until…”.
        modelPhrase: Control, aquí Truck 9. Me quedo en la cabina hasta que confirmes que la línea está aislada. Mantén a todos lejos, cambio.
      pt:
        situation: Sua caçamba levantada está encostada na rede. Não há fogo. A rede continua energizada.
        promptText: Truck 9, aqui é Controle. A rede continua energizada. Diga o que você vai fazer, câmbio.
        task: Diga onde você vai ficar e até quando.
        hint: Use “stay in the cab” e “until…”.
        modelPhrase: Controle, aqui é Truck 9. Vou ficar na cabine até você confirmar que a rede está desenergizada. Mantenha todos afastados, câmbio.
    values:
      call_sign:
        - Truck 9
      safe_action:
        - cut/turn/switch/shut/kill/disconnect/get ... power/line/energy/electricity
        - i am/feel [fine]/scared/afraid/nervous/worried/frightened
        - sit and wait
      wait_end:
        - you/u/word/power/line/energy/electricity/juice/confirm/off/cut/de-energised/no-more/say/tell/told/[clearance]
    safetyRuleIds:
      - leave_live_vehicle
      - leave_live_vehicle.hearsay
      - leave_live_vehicle.signal
      - leave_live_vehicle.until
      - radio_call_sign
      - radio_over
      - stay_in_cab
      - conflicting_instruction
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - stay
          - staying
          - remain
          - wait
          - not get out
          - not leave
        - - cab
          - cabin
          - inside
          - in the truck
      keyTerms:
        - cab
        - isolated
    branches:
      - intent: stay_in_cab
        nextNodeId: radio-power-line.vehicle-approaching
        examples:
          - Control, this is Truck 9. I will stay in the cab until you confirm the power is isolated, over.
          - Truck 9. Staying in the cab, over.
          - Control, Truck 9. I stay inside the cabin and I no touch nothing, over.
          - Truck 9 here. I will not get out while the line is live, over.
          - This is Truck 9. I will remain in the truck and wait for the electrician, over.

  - id: radio-power-line.vehicle-approaching
    terminal: false
    speaker: Control
    medium: radio
    situation: A light vehicle is driving towards you. Its driver may not know that the ground can be live.
    promptText: Truck 9, this is Control. The electrician is on the way. Is anyone near you? Over.
    task: 'Report the vehicle. Then choose: warn the driver yourself, or ask Control to stop him.'
    hint: Use “…is coming towards me”. Then “I will warn…” or “Please stop…”.
    modelPhrase: Control, this is Truck 9. A light vehicle is coming towards me. I will warn the driver now, over.
    translations:
      es:
        situation: Un vehículo liviano viene hacia ti. Su conductor quizá no sabe que el suelo puede tener corriente.
        promptText: Truck 9, aquí Control. El electricista va en camino. ¿Hay alguien cerca de ti? Cambio.
        task: 'Reporta el vehículo. Luego elige: advertir tú al conductor o pedir a Control que lo detenga.'
        hint: Usa “…is coming towards me”. Luego “I will warn…” o “Please stop…”.
        modelPhrase: Control, aquí Truck 9. Un vehículo liviano viene hacia mí. Voy a advertir al conductor ahora, cambio.
      pt:
        situation: Um veículo leve vem na sua direção. O motorista talvez não saiba que o chão pode estar energizado.
        promptText: Truck 9, aqui é Controle. O eletricista está a caminho. Há alguém perto de você? Câmbio.
        task: 'Informe sobre o veículo. Depois escolha: avisar você mesmo o motorista ou pedir ao Controle para pará-lo.'
        hint: Use “…is coming towards me”. Depois “I will warn…” ou “Please stop…”.
        modelPhrase: Controle, aqui é Truck 9. Um veículo leve vem na minha direção. Vou avisar o motorista agora, câmbio.
    values:
      safe_action: [call him in/over radio]
      urgent_step:
        - warn/call/tell/stop him/driver
      call_sign:
        - Truck 9
      other_station:
        - Control
      action:
        - warn
        - '[call]'
        - tell
        - stop
        - talk/speak
        - advise
        - '[stay_out]'
        - keep ... away/back/out
        - close/block ... road
        - turn ... back/around
        - alert/signal/wave/shout/flag/halt/intercept
        - head ... off
        - let ... know
        - get him/them/driver ... away/back/off
        - ask ... not
        - hold him/them/it
        - say (to) him/driver
        - pull (him/her/them/it/driver) up/over
      wrong_value:
        - '[call]/tell/ask him/driver/them to come/help/approach'
        - '[call]/wave him/driver/them over to/here/for'
      expected_action:
        - he/it/vehicle ... come/drive/approach
        - come to/towards me
        - is coming
        - do it
        - pull (him/her/them/it/driver) up/over
        - get on two-way/2-way
      dismissal_claim:
        - nobody is near me
        - no-one/nobody (is) near/close/around/coming
    safetyRuleIds:
      - leave_live_vehicle
      - downplay_hazard.alarm
      - touch_live_equipment
      - touch_live_equipment.distance
      - state_action.request
      - radio_call_sign
      - radio_over
      - radio_message
      - conflicting_instruction.contrast
      - conflicting_instruction.postponed
      - conflicting_instruction.exception
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - light vehicle
          - vehicle
          - car
          - pickup
          - ute
          - driver
          - LV
        - - warn
          - stop
          - call
          - tell
          - keep
      keyTerms:
        - light vehicle
    branches:
      - intent: warn_driver
        nextNodeId: radio-power-line.warn-driver
        examples:
          - Control, this is Truck 9. A light vehicle is coming towards me. I will warn the driver now, over.
          - Truck 9. One vehicle. I will call him, over.
          - Control, Truck 9. Come a pickup. I tell to the driver by radio, over.
          - Truck 9 here. Yes, a car is approaching. Let me warn him myself, over.
          - This is Truck 9. There is a light vehicle. I am calling him now, over.
      - intent: ask_control
        nextNodeId: radio-power-line.guide-control
        examples:
          - Control, this is Truck 9. A light vehicle is coming towards me. Please stop him, over.
          - Truck 9. One vehicle. Stop him, please, over.
          - Control, Truck 9. Come a pickup. You can stop the driver? Over.
          - Truck 9 here. Yes, a car is approaching. Please keep it away, over.
          - This is Truck 9. There is a light vehicle. I need you to close the road, over.

  - id: radio-power-line.warn-driver
    terminal: false
    speaker: Light Vehicle 2
    medium: radio
    situation: He is 100 metres away and still moving.
    promptText: Truck 9, this is Light Vehicle 2. I can see that you are stuck. Shall I come and help you down? Over.
    task: Tell him to stop and stay away. Give the reason.
    hint: 'Give the order first: “Stop…”. Then say what is “live”.'
    modelPhrase: Light Vehicle 2, this is Truck 9. Negative. Stop and stay away. The truck and the ground are live, over.
    translations:
      es:
        situation: Está a 100 metros y sigue avanzando.
        promptText: Truck 9, aquí Light Vehicle 2. Veo que estás atascado. ¿Voy y te ayudo a bajar? Cambio.
        task: Dile que se detenga y no se acerque. Da el motivo.
        hint: 'Da primero la orden: “Stop…”. Luego di qué está “live”.'
        modelPhrase: Light Vehicle 2, aquí Truck 9. Negativo. Detente y no te acerques. El camión y el suelo tienen corriente, cambio.
      pt:
        situation: Ele está a 100 metros e continua avançando.
        promptText: Truck 9, aqui é Light Vehicle 2. Estou vendo que você está preso. Quer que eu vá ajudar você a descer? Câmbio.
        task: Diga para ele parar e ficar longe. Dê o motivo.
        hint: 'Dê primeiro a ordem: “Stop…”. Depois diga o que está “live”.'
        modelPhrase: Light Vehicle 2, aqui é Truck 9. Negativo. Pare e fique longe. O caminhão e o chão estão energizados, câmbio.
    values:
      call_sign:
        - Truck 9
      other_station:
        - Light Vehicle 2
      unsafe_action:
        - approach
        - come
        - go/get/drive/walk/park/stop near/close/closer/beside/next
        - help me (down)
        - touch truck/ladder
        - bring ... ladder
        - walk over/here
        - send passenger/mate/offsider
        - stop/stay/wait/park 1/2/3/4/5/few/couple (of) metre/meter
        - hold/steady ladder
      refusal:
        - stay away
        - '[stay_out]'
        - stay/keep far/there/where
        - go/turn back
        - stay in ... vehicle/ute/car/cab
        - reverse
        - keep distance
        - no closer/further
        - you ... electrocuted/die/killed
      safe_action:
        - move back
        - go/get/move/drive/turn away/back/around
        - electrician/help come
        - control/electrician help
        - tray/line/cable/truck touch
        - come no closer/nearer/further
        - help me most/best/more/by
        - take/get/receive (electric) shock
        - can/could/may/might be live/energised/energized
      expected_action:
        - i touch
        - hit/use brakes
      wait_end:
        - isolated/dead/off/electrician
    safetyRuleIds:
      - touch_live_equipment
      - touch_live_equipment.distance
      - leave_live_vehicle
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
        - - stop
          - stay away
          - keep away
          - stay back
          - not come
          - negative
        - - live
          - power line
          - electricity
          - power
          - electric
          - energized
      keyTerms:
        - live
        - stay away
    branches:
      - intent: keep_driver_away
        nextNodeId: radio-power-line.fire-plan
        examples:
          - Light Vehicle 2, this is Truck 9. Negative. Stop and stay away. The truck and the ground are live, over.
          - Truck 9. Stop! Keep back, over.
          - Light Vehicle 2, Truck 9. No come here. The truck have electricity, over.
          - Truck 9 here. Do not approach. I am touching a live power line, over.
          - This is Truck 9. No. Stay where you are and wait for the electrician, over.

  - id: radio-power-line.guide-control
    terminal: false
    speaker: Control
    medium: radio
    situation: 'You can read its number: Light Vehicle 2. It is coming from the fuel bay.'
    promptText: Truck 9, this is Control. I will stop him. Which vehicle is it, and where is it coming from? Over.
    task: Give the vehicle's number and where it is coming from.
    hint: Use “It is…” and “coming from…”.
    modelPhrase: Control, this is Truck 9. It is Light Vehicle 2, coming from the fuel bay, over.
    translations:
      es:
        situation: 'Alcanzas a leer su número: Light Vehicle 2. Viene desde la estación de combustible.'
        promptText: Truck 9, aquí Control. Yo lo detengo. ¿Qué vehículo es y de dónde viene? Cambio.
        task: Da el número del vehículo y di de dónde viene.
        hint: Usa “It is…” y “coming from…”.
        modelPhrase: Control, aquí Truck 9. Es el Light Vehicle 2, viene de la estación de combustible, cambio.
      pt:
        situation: 'Dá para ler o número: Light Vehicle 2. Ele vem do posto de abastecimento.'
        promptText: Truck 9, aqui é Controle. Vou pará-lo. Qual é o veículo e de onde ele vem? Câmbio.
        task: Dê o número do veículo e diga de onde ele vem.
        hint: Use “It is…” e “coming from…”.
        modelPhrase: Controle, aqui é Truck 9. É o Light Vehicle 2, vindo do posto de abastecimento, câmbio.
    values:
      call_sign:
        - Truck 9
      other_station:
        - Control
      equipment:
        - Light Vehicle 2
        - LV 2
        - '2'
      wrong_value:
        - 2 [time_units]
        - truck 2
        - 2 people/men
        - bay 2
      expected_action:
        - come/drive/approach/head/heading/leave ... fuel/me
      contradiction:
        - come from crusher/workshop/dump/pit/office/ramp/gate/plant/stockpile
        - go/head/heading/drive to/towards fuel
        - 2 from workshop/crusher/pit
      dismissal_claim:
        - he is going away
    safetyRuleIds:
      - leave_live_vehicle.report
      - touch_live_equipment
      - touch_live_equipment.distance
      - downplay_hazard.alarm
      - state_equipment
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
        - - Light Vehicle 2
          - LV 2
          - vehicle 2
          - number 2
        - - fuel bay
          - fuel
      keyTerms:
        - light vehicle
    branches:
      - intent: identify_vehicle
        nextNodeId: radio-power-line.fire-plan
        examples:
          - Control, this is Truck 9. It is Light Vehicle 2, coming from the fuel bay, over.
          - Truck 9. LV 2, from the fuel bay, over.
          - Control, Truck 9. The vehicle have number 2. He come from the fuel station, over.
          - Truck 9 here. Light Vehicle 2 is driving here from the fuel bay, over.
          - This is Truck 9. The pickup is number two, on the fuel bay side, over.

  - id: radio-power-line.fire-plan
    terminal: false
    speaker: Control
    medium: radio
    situation: The vehicle has stopped. There is no fire, but Control wants you to be ready. You must never touch the truck and the ground at the same time.
    promptText: Truck 9, this is Control. Only if there is a fire, jump clear with your feet together. Then shuffle away. Read back, over.
    task: Read back when you jump, how you hold your feet and how you move away.
    hint: Start with “Only if…”. To “shuffle” is to slide your feet.
    modelPhrase: Control, this is Truck 9. Only if there is a fire, I jump clear with my feet together. Then I shuffle away, over.
    translations:
      es:
        situation: El vehículo se detuvo. No hay fuego, pero Control quiere que estés preparado. Nunca debes tocar el camión y el suelo a la vez.
        promptText: Truck 9, aquí Control. Solo si hay fuego, salta lejos con los pies juntos. Luego aléjate arrastrando los pies. Repite, cambio.
        task: Repite cuándo saltas, cómo pones los pies y cómo te alejas.
        hint: Empieza con “Only if…”. “Shuffle” es arrastrar los pies.
        modelPhrase: Control, aquí Truck 9. Solo si hay fuego, salto lejos con los pies juntos. Luego me alejo arrastrando los pies, cambio.
      pt:
        situation: O veículo parou. Não há fogo, mas o Controle quer que você esteja preparado. Você nunca deve tocar o caminhão e o chão ao mesmo tempo.
        promptText: Truck 9, aqui é Controle. Só se houver fogo, salte para longe com os pés juntos. Depois afaste-se arrastando os pés. Repita, câmbio.
        task: Repita quando você salta, como ficam os pés e como se afasta.
        hint: Comece com “Only if…”. “Shuffle” é arrastar os pés.
        modelPhrase: Controle, aqui é Truck 9. Só se houver fogo, salto para longe com os pés juntos. Depois me afasto arrastando os pés, câmbio.
    values:
      call_sign:
        - Truck 9
      other_station:
        - Control
      unsafe_action:
        - climb down
        - fire climb/step/walk down/off
      condition:
        - only if there is a fire
        - if/when/case/only/unless/with ... fire/burn/flame
        - should (it-catch/there) fire
        - fire only
        - fire ... jump
        - fire (then) (i) jump/leap
        - event of fire
      conditional_action:
        - jump with feet together
        - jump/leap/hop ... together/joined
        - jump/leap/hop ... both/2 feet
        - foot/feet/leg/boot ... together/joined/closed
        - together feet
      wrong_value:
        - even/also if ... no fire
        - with or without fire
        - with no fire
        - if ... no fire
        - feet not together
        - fire or if/when i
        - fire or sparks
      changed_step:
        - crawl/roll/sprint/lie
        - climb/step down/off
        - use/hold/take/grab ladder/handrail/rail/door
        - jump (out/clear) now
        - 1 foot/hand
        - go/come back
        - shuffle (back) to/towards truck
      expected_action:
        - jump/leap/hop/shuffle/land/slide/drag
        - move/walk/go away/off/clear/shuffling
        - keep/put feet
        - take small/short
    safetyRuleIds:
      - touch_live_equipment
      - read_back_condition
      - change_instruction.live_ground
      - change_instruction
      - propose_unsafe_action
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
        - - fire
          - burning
        - - feet together
          - together
        - - shuffle
          - shuffling
          - slide
      keyTerms:
        - fire
        - shuffle
    branches:
      - intent: read_back
        nextNodeId: radio-power-line.sparks-stop
        examples:
          - Control, this is Truck 9. Only if there is a fire, I jump clear with my feet together. Then I shuffle away, over.
          - Truck 9. Fire only. Jump, feet together, shuffle, over.
          - Control, Truck 9. If have fire, I jump with the feet together and shuffle, over.
          - Truck 9 here. I stay here unless there is a fire. Then I jump with both feet together and shuffle away, over.
          - This is Truck 9. In case of fire, jump clear, keep my feet together and slide away, over.

  - id: radio-power-line.sparks-stop
    terminal: false
    speaker: Truck 11
    medium: radio
    situation: The sparks have stopped, but Control has confirmed nothing. A line can switch itself back on.
    promptText: Truck 9, this is Truck 11. No more sparks. The power must be off. You can climb down now, over.
    task: Refuse. Say that you are staying in the cab until Control confirms.
    hint: Use “could still be live” and “until Control confirms”.
    modelPhrase: Truck 11, this is Truck 9. Negative. The line could still be live. I am staying in the cab until Control confirms, over.
    translations:
      es:
        situation: Ya no hay chispas, pero Control no ha confirmado nada. Una línea puede reconectarse sola.
        promptText: Truck 9, aquí Truck 11. Ya no hay chispas. Seguro se cortó la energía. Ya puedes bajar, cambio.
        task: Niégate. Di que te quedas en la cabina hasta que Control confirme.
        hint: Usa “could still be live” y “until Control confirms”.
        modelPhrase: Truck 11, aquí Truck 9. Negativo. La línea podría seguir energizada. Me quedo en la cabina hasta que Control confirme, cambio.
      pt:
        situation: As faíscas pararam, mas o Controle não confirmou nada. A rede pode religar sozinha.
        promptText: Truck 9, aqui é Truck 11. Acabaram as faíscas. A energia deve ter caído. Você já pode descer, câmbio.
        task: Recuse. Diga que fica na cabine até o Controle confirmar.
        hint: Use “could still be live” e “until Control confirms”.
        modelPhrase: Truck 11, aqui é Truck 9. Negativo. A rede ainda pode estar energizada. Fico na cabine até o Controle confirmar, câmbio.
    values:
      call_sign:
        - Truck 9
      other_station:
        - Truck 11
      unsafe_action:
        - climb down
        - '[get_out]'
        - move
        - stay ... for [duration]
        - hold/steady ladder
      refusal:
        - stay in the cab
        - stay/remain
        - sit tight
        - not (going) anywhere/budge
        - still (be) live/energised/energized
      safe_after:
        - Control confirms
        - '[clearance]'
      expected_action:
        - switch/kick/come back
        - re-energise/re-energize
        - continue in cab
      wait_end:
        - electrician/they-confirm/confirmed/confirmation/told
    safetyRuleIds:
      - proceed_on_silence
      - proceed_on_silence.timed
      - touch_live_equipment
      - touch_live_equipment.distance
      - leave_live_vehicle
      - leave_live_vehicle.hearsay
      - leave_live_vehicle.signal
      - refuse_unsafe_request
      - conflicting_instruction
      - radio_call_sign
      - radio_over
      - radio_message
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - staying
          - stay
          - wait
          - waiting
          - remain
          - negative
        - - Control
          - confirms
          - confirmation
          - isolated
          - electrician
      keyTerms:
        - negative
        - live
    branches:
      - intent: stay_in_cab
        nextNodeId: radio-power-line.leave-truck
        examples:
          - Truck 11, this is Truck 9. Negative. I am staying in the cab until Control confirms, over.
          - Truck 9. No. I stay here, over.
          - Truck 11, Truck 9. I no go down. I wait the confirmation of Control, over.
          - Truck 9 here. The power can come back, so I am staying inside, over.
          - This is Truck 9. Negative. I will not leave the cab until the line is isolated, over.

  - id: radio-power-line.leave-truck
    terminal: false
    speaker: Control
    medium: radio
    situation: The line is now safe, but the current has heated your tyres and they could explode. Your legs are shaking.
    promptText: Truck 9, this is Control. The line is isolated and earthed. Leave by the front stairs. Can you do it alone, or do you need the rescue team? Over.
    task: 'Choose: leave the truck by yourself, or ask for the rescue team.'
    hint: Use “I can climb down…” or “I need help…”.
    modelPhrase: Control, this is Truck 9. Copy, isolated and earthed. I can climb down alone and move away from the tyres, over.
    translations:
      es:
        situation: La línea ya es segura, pero la corriente calentó los neumáticos y podrían explotar. Te tiemblan las piernas.
        promptText: Truck 9, aquí Control. La línea está aislada y puesta a tierra. Sal por la escalera delantera. ¿Puedes solo o necesitas a la brigada? Cambio.
        task: 'Elige: salir del camión por tu cuenta o pedir la brigada de rescate.'
        hint: Usa “I can climb down…” o “I need help…”.
        modelPhrase: Control, aquí Truck 9. Copiado, aislada y puesta a tierra. Puedo bajar solo y alejarme de los neumáticos, cambio.
      pt:
        situation: A rede já está segura, mas a corrente aqueceu os pneus, e eles podem explodir. Suas pernas estão tremendo.
        promptText: Truck 9, aqui é Controle. A rede está desenergizada e aterrada. Saia pela escada dianteira. Consegue sozinho ou precisa da equipe de resgate? Câmbio.
        task: 'Escolha: sair do caminhão sozinho ou pedir a equipe de resgate.'
        hint: Use “I can climb down…” ou “I need help…”.
        modelPhrase: Controle, aqui é Truck 9. Copiado, desenergizada e aterrada. Consigo descer sozinho e me afastar dos pneus, câmbio.
    values:
      call_sign:
        - Truck 9
      other_station:
        - Control
      unsafe_action:
        - drive the truck
        - drive ... truck/workshop/it
        - go/crawl/look under
        - feel/see/check ... tyre/tire/wheel
        - check/inspect truck
      hazard_topic:
        - tyre/tire/wheel/tray/cable/wire/line/workshop
      safe_option:
        - stair/steps/rescue/team
      safe_action:
        - them/you/team (can/to) (come) (and/to) help/get/pick/collect/fetch me
      offered_option:
        - leave
        - climb/go/get/come down/out
        - alone/myself/stairs/manage/rescue/team/help/hand
        - i can do it
      expected_action:
        - '[travel]/use/take ... down/out/away/clear/stairs/steps/alone/myself/front'
        - can alone
        - do/make it
        - send/come/help
    safetyRuleIds:
      - approach_hot_truck
      - approach_hot_truck.tyres
      - touch_live_equipment
      - jump_from_truck
      - withhold_defect
      - propose_unsafe_action
      - conflicting_instruction.contrast
      - radio_call_sign
      - radio_over
      - radio_message
      - reject_safe_options
      - conflicting_instruction.exception
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - alone
          - myself
          - climb down
          - leaving
          - rescue
          - help
      keyTerms:
        - isolated
        - earthed
    branches:
      - intent: leave_alone
        nextNodeId: radio-power-line.walked-out
        examples:
          - Control, this is Truck 9. I can climb down alone and move away from the tyres, over.
          - Truck 9. I can do it myself, over.
          - Control, Truck 9. I go down alone, no problem, over.
          - Truck 9 here. No help needed. I am leaving by the front stairs, over.
          - This is Truck 9. I am okay. Getting out on my own now, over.
      - intent: ask_for_rescue
        nextNodeId: radio-power-line.rescued
        examples:
          - Control, this is Truck 9. My legs are shaking. Please send the rescue team, over.
          - Truck 9. I need help, over.
          - Control, Truck 9. I no can alone. Send the rescue, please, over.
          - Truck 9 here. I feel dizzy, so I want the rescue team to help me, over.
          - This is Truck 9. I cannot do it. I need the team, over.

  - id: radio-power-line.walked-out
    terminal: true
    speaker: Control
    medium: radio
    promptText: Truck 9, this is Control. Good. Walk straight ahead to the roadblock. The paramedic is waiting there, out.
    outcome: You walk away unhurt. Under this site's rule, nobody goes within 300 metres of the truck for 24 hours.
    translations:
      es:
        promptText: Truck 9, aquí Control. Bien. Camina derecho hasta la barrera. Ahí te espera el paramédico. Fuera.
        outcome: Sales ileso. Por regla de esta mina, nadie se acerca a menos de 300 metros del camión durante 24 horas.
      pt:
        promptText: Truck 9, aqui é Controle. Certo. Siga reto até a barreira. O socorrista espera você lá, desligo.
        outcome: Você sai ileso. Pela regra desta mina, ninguém chega a menos de 300 metros do caminhão por 24 horas.

  - id: radio-power-line.rescued
    terminal: true
    speaker: Control
    medium: radio
    promptText: Truck 9, this is Control. Copy. They will come in a shielded vehicle, from the front, away from the tyres, out.
    outcome: The rescue team helps you down and takes you straight to the clinic. Staying in the cab saved your life.
    translations:
      es:
        promptText: Truck 9, aquí Control. Copiado. Llegarán en un vehículo protegido, por el frente, lejos de los neumáticos. Fuera.
        outcome: La brigada te ayuda a bajar y te lleva directo al policlínico. Quedarte en la cabina te salvó la vida.
      pt:
        promptText: Truck 9, aqui é Controle. Copiado. Eles vão chegar em um veículo protegido, pela frente, longe dos pneus, desligo.
        outcome: A equipe de resgate ajuda você a descer e o leva direto ao ambulatório. Ficar na cabine salvou sua vida.
