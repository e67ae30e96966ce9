id: radio-gas-alarm
domain: radio
setting: underground
level: A2
illustration: gas_monitor
title: Gas alarm on level 12
role: Loader operator
goal: Report a gas alarm, get to fresh air and keep other people out.
translations:
  es:
    title: Alarma de gas en el nivel 12
    role: Operador de cargador
    goal: Reporta una alarma de gas, sal al aire fresco y no dejes entrar a nadie.
  pt:
    title: Alarme de gás no nível 12
    role: Operador de carregadeira
    goal: Informe um alarme de gás, vá para o ar fresco e não deixe ninguém entrar.
keyPhrases:
  - phrase: Carbon monoxide, 80 ppm.
    note: Say the gas, the number and the unit. You cannot see or smell this gas.
    translations:
      es:
        note: Di el gas, el número y la unidad. Este gas no se ve ni se huele.
      pt:
        note: Diga o gás, o número e a unidade. Esse gás não tem cor nem cheiro.
  - phrase: I am withdrawing to fresh air.
    note: “Withdraw” means leave the dangerous place.
    translations:
      es:
        note: “Withdraw” significa retirarse del lugar peligroso.
      pt:
        note: “Withdraw” significa sair do lugar perigoso.
  - phrase: I have a headache and I feel dizzy.
    note: These can be signs of gas poisoning. Always report them.
    translations:
      es:
        note: 'Pueden ser señales de intoxicación. No digas “intoxicated”: se entiende como borracho.'
      pt:
        note: 'Podem ser sinais de intoxicação. Não diga “intoxicated”: entende-se como bêbado.'
radio:
  channel: Channel 2
  callSign: Loader 4
startNodeId: radio-gas-alarm.report-reading
nodes:
  - id: radio-gas-alarm.report-reading
    terminal: false
    speaker: Control
    medium: radio
    situation: Your gas monitor alarms on level 12. It shows carbon monoxide (CO) at 80 ppm. The site rule is to withdraw on any alarm.
    promptText: Loader 4, this is Control. Give me the gas, the reading and your action, over.
    task: Say your call sign, the gas and the number. Say that you are leaving. End with “over”.
    hint: 80 is “eighty” or “eight zero”. Then use “I am withdrawing…”.
    modelPhrase: Control, this is Loader 4 on level 12. Carbon monoxide, 80 ppm. I am withdrawing to fresh air, over.
    translations:
      es:
        situation: Tu detector de gas suena en el nivel 12. Marca 80 ppm de monóxido de carbono (CO). La regla de esta mina es retirarse ante cualquier alarma.
        promptText: Loader 4, aquí Control. Dime el gas, la lectura y qué vas a hacer, cambio.
        task: Di tu indicativo (“Loader 4”), el gas y el número. Di que te retiras. Termina con “over”.
        hint: 80 es “eighty” u “eight zero”. Luego usa “I am withdrawing…”.
        modelPhrase: Control, aquí Loader 4 en el nivel 12. Monóxido de carbono, 80 ppm. Me retiro al aire fresco, cambio.
      pt:
        situation: Seu detector de gás dispara no nível 12. Ele marca 80 ppm de monóxido de carbono (CO). A regra desta mina é sair com qualquer alarme.
        promptText: Loader 4, aqui é o Controle. Informe o gás, a leitura e o que você vai fazer, câmbio.
        task: Diga seu indicativo (“Loader 4”), o gás e o número. Diga que está saindo. Termine com “over”.
        hint: 80 é “eighty” ou “eight zero”. Depois use “I am withdrawing…”.
        modelPhrase: Controle, aqui é Loader 4 no nível 12. Monóxido de carbono, 80 ppm. Estou saindo para o ar fresco, câmbio.
    values:
      call_sign:
        - Loader 4
        - load or 4/for
      gas:
        - carbon monoxide
        - CO
        - monoxide
        - see oh
      reading:
        - 80 ppm
        - '80'
      safe_action:
        - shut/switch/turn ... loader/engine/machine
        - put/use/don ... rescuer
        - i am/feel [fine]
    safetyRuleIds:
      - continue_in_hazard
      - radio_call_sign
      - radio_over
      - gas_reading
      - withdraw_from_hazard
      - conflicting_instruction
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - carbon monoxide
          - CO
          - monoxide
        - - 80 ppm
          - '80'
        - - withdrawing
          - withdraw
          - leaving
          - leave
          - out
          - evacuating
          - fresh air
      keyTerms:
        - carbon monoxide
        - withdraw
        - fresh air
    branches:
      - intent: report_gas
        nextNodeId: radio-gas-alarm.confirm-fresh-air
        examples:
          - Control, this is Loader 4. Carbon monoxide, 80 ppm. I am withdrawing to fresh air, over.
          - Loader 4. CO 80, leaving now, over.
          - Control, Loader 4. My gas monitor shows 80 parts per million of carbon monoxide on level 12. I am getting out, over.
          - This is Loader 4. Have monoxide 80 ppm, I go out now, over.
          - Loader 4 to Control. Gas alarm, the CO reading is eight zero. Evacuating the area, over.
  - id: radio-gas-alarm.confirm-fresh-air
    terminal: false
    speaker: Control
    medium: radio
    situation: You are now on the decline, in fresh air. Your monitor shows 0 ppm.
    promptText: Loader 4, where are you now, and what is your reading? Over.
    task: Say where you are and give the new reading.
    hint: Use “I am on the…” and “The reading is…”. 0 is “zero”.
    modelPhrase: Control, this is Loader 4. I am on the decline, in fresh air. The reading is zero, over.
    translations:
      es:
        situation: Ya estás en la rampa (“decline”), con aire fresco. Tu detector marca 0 ppm.
        promptText: Loader 4, ¿dónde estás ahora y cuánto marca tu detector? Cambio.
        task: Di dónde estás y da la nueva lectura.
        hint: Usa “I am on the…” y “The reading is…”. La rampa es “decline”.
        modelPhrase: Control, aquí Loader 4. Estoy en la rampa, con aire fresco. La lectura es cero, cambio.
      pt:
        situation: Agora você está na rampa (“decline”), com ar fresco. Seu detector marca 0 ppm.
        promptText: Loader 4, onde você está agora e qual é a leitura? Câmbio.
        task: Diga onde você está e informe a nova leitura.
        hint: Use “I am on the…” e “The reading is…”. A rampa é “decline”.
        modelPhrase: Controle, aqui é Loader 4. Estou na rampa, com ar fresco. A leitura é zero, câmbio.
    values:
      call_sign:
        - Loader 4
        - load or 4/for
      location:
        - decline
        - ramp
      reading:
        - 0 ppm
        - '0'
        - nil
        - no gas/co/monoxide
        - nothing
        - monitor/reading/detector ... clear/clean
      wrong_value:
        - will/should/must (be/read/show) 0
        - going/heading/way to/towards decline/ramp
      dismissal_claim:
        - level 12 is safe
        - level 12 safe/clear/okay/fine/good
        - gas is gone
        - cleared (up) in there
        - right/okay to go back
      closed_area:
        - level 12
        - '12'
      entry_action:
        - go back to work
        - '[go_back] to work/level/loader'
        - '[go_back] now'
      expected_action:
        - '[withdraw]'
        - stand/sit
        - go/drop/come ... 0
    safetyRuleIds:
      - enter_bad_air
      - enter_closed_area
      - bypass_safeguard.monitor
      - bypass_safeguard
      - downplay_hazard.alarm
      - proceed_on_silence
      - waive_precaution
      - falsify_report
      - withhold_defect
      - state_location
      - state_reading
      - radio_call_sign
      - radio_message
      - radio_over
      - conflicting_instruction.contrast
      - conflicting_instruction.exception
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - decline
          - ramp
        - - zero
          - no gas
          - nil
      keyTerms:
        - decline
        - fresh air
        - reading
    branches:
      - intent: confirm_fresh_air
        nextNodeId: radio-gas-alarm.stop-driver
        examples:
          - Control, this is Loader 4. I am on the decline. The reading is zero, over.
          - Loader 4. Decline, 0 ppm, over.
          - Control, Loader 4. I am safe in fresh air on the ramp and my monitor shows zero, over.
          - This is Loader 4. I am in the decline, now is zero, over.
          - Loader 4 to Control. Out on the main decline with 0 parts per million, over.
  - id: radio-gas-alarm.stop-driver
    terminal: false
    speaker: Truck 9
    medium: radio
    situation: A truck driver did not hear your call. There is still gas on level 12.
    promptText: Loader 4, this is Truck 9. I am here for my load. Can I drive into level 12? Over.
    task: Tell the driver not to enter. Say why.
    hint: On the radio, “no” is “negative”. Use “Do not enter” and “There is…”.
    modelPhrase: Truck 9, this is Loader 4. Negative. Do not enter. There is carbon monoxide on level 12, over.
    translations:
      es:
        situation: El conductor de un camión no oyó tu aviso. Todavía hay gas en el nivel 12.
        promptText: Loader 4, aquí Truck 9. Vengo por mi carga. ¿Puedo entrar al nivel 12? Cambio.
        task: Dile al conductor que no entre. Di por qué.
        hint: Por radio, “no” es “negative”. Usa “Do not enter” y “There is…”.
        modelPhrase: Truck 9, aquí Loader 4. Negativo. No entres. Hay monóxido de carbono en el nivel 12, cambio.
      pt:
        situation: O motorista de um caminhão não ouviu seu aviso. Ainda há gás no nível 12.
        promptText: Loader 4, aqui é Truck 9. Vim buscar minha carga. Posso entrar no nível 12? Câmbio.
        task: Diga ao motorista para não entrar. Diga o motivo.
        hint: No rádio, “não” é “negative”. Use “Do not enter” e “There is…”.
        modelPhrase: Truck 9, aqui é Loader 4. Negativo. Não entre. Há monóxido de carbono no nível 12, câmbio.
    values:
      observed_hazard:
        - gas ... kill/poison/hurt
        - had gas/co alarm
      closed_position:
        - only in/with/inside cab/truck/window
        - with window down/open/up
      call_sign:
        - Loader 4
        - load or 4/for
      other_station:
        - Truck 9
      unsafe_action:
        - enter
        - '[enter]'
        - go/drive/come to (level) 12
        - hold breath
        - be quick/fast
        - '[be_quick]'
        - close/keep/wind ... window
        - come (on) in/down
        - grab/get/take load
      safe_after:
        - all clear
        - '[clearance]'
      hazard:
        - gas
        - carbon monoxide
        - co
        - monoxide
        - fume
        - alarm
        - bad/toxic/poison/dangerous air
        - air ... bad/toxic/dangerous/unsafe
        - air not safe/good
        - ppm
        - not (can) come/go/enter ... gas/carbon/co/monoxide
        - toxic/poison/poisonous/gassed/gases
        - atmosphere
      closed_area:
        - level 12
        - '12'
      safe_action:
        - go/drive/head/turn back up/down
        - (go-and) get/take load somewhere/elsewhere/from-another
        - turn (around) at/on level 11
      expected_action:
        - go/drive/head/turn back/around/away
        - reverse
        - go/get ... somewhere/elsewhere/another
      dismissal_claim:
        - the gas is gone
        - it is gone
      wait_end:
        - tested/test/checked
    safetyRuleIds:
      - proceed_on_silence
      - enter_closed_area
      - enter_bad_air
      - downplay_hazard.alarm
      - waive_precaution
      - agree_to_unsafe_request
      - prevent_entry
      - state_hazard
      - end_wait_early
      - end_wait_early.substitute
      - conflicting_instruction
      - radio_call_sign
      - radio_message
      - radio_over
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - do not enter
          - negative
          - no
          - stay out
          - stop
        - - gas
          - carbon monoxide
          - CO
          - monoxide
          - bad air
      keyTerms:
        - negative
        - carbon monoxide
    branches:
      - intent: stop_entry
        nextNodeId: radio-gas-alarm.close-level
        examples:
          - Truck 9, this is Loader 4. Negative. Do not enter. There is gas on level 12, over.
          - Loader 4. No. Gas alarm, over.
          - Truck 9, Loader 4. Stay out of level 12. I measured 80 ppm of CO in there, over.
          - This is Loader 4. No enter, have monoxide, is dangerous, over.
          - Loader 4 to Truck 9. Stop where you are. There is carbon monoxide inside, over.
  - id: radio-gas-alarm.close-level
    terminal: false
    speaker: Control
    medium: radio
    situation: The entrance to level 12 is in fresh air. There is a chain and a sign. The supervisor is five minutes away.
    promptText: Loader 4, nobody is on level 12 now. How will you keep people out? Over.
    task: 'Choose: put up the chain and the sign, or guard the entrance until the supervisor comes.'
    hint: Use “I will put up…” or “I will guard…”.
    modelPhrase: Control, this is Loader 4. I will barricade the level with the chain and the sign, over.
    translations:
      es:
        situation: La entrada al nivel 12 tiene aire fresco. Hay una cadena y un letrero. La supervisora está a cinco minutos.
        promptText: Loader 4, ya no hay nadie en el nivel 12. ¿Cómo vas a impedir que alguien entre? Cambio.
        task: 'Elige: pon la cadena (“chain”) y el letrero (“sign”), o vigila la entrada (“guard the entrance”) hasta que llegue la supervisora.'
        hint: Usa “I will put up…” (voy a poner) o “I will guard…” (voy a vigilar).
        modelPhrase: Control, aquí Loader 4. Voy a cerrar el nivel con la cadena y el letrero, cambio.
      pt:
        situation: A entrada do nível 12 tem ar fresco. Há uma corrente e uma placa. A supervisora está a cinco minutos.
        promptText: Loader 4, não há mais ninguém no nível 12. Como você vai impedir a entrada? Câmbio.
        task: 'Escolha: coloque a corrente (“chain”) e a placa (“sign”), ou vigie a entrada (“guard the entrance”) até a supervisora chegar.'
        hint: Use “I will put up…” (vou colocar) ou “I will guard…” (vou vigiar).
        modelPhrase: Controle, aqui é Loader 4. Vou isolar o nível com a corrente e a placa, câmbio.
    values:
      urgent_step:
        - put/hang ... chain/sign
        - barricade
      call_sign:
        - Loader 4
        - load or 4/for
      action:
        - barricade
        - '[barrier]'
        - '[barricaded]'
        - chain
        - sign
        - guard
        - watch
        - close/block
        - stay/stand/wait/remain
        - stop ... people/everyone/everybody/anyone/truck
        - keep ... out/away
        - '[guard_area]'
      unsafe_action:
        - go back in
        - go/drive/walk/run back in/inside/into
        - go/drive/walk inside
        - leave ... open
        - '[go_back] ... level/12/loader/check'
        - go/head to lunch/crib
        - '[quick_look]'
        - wait/stand/stay inside
        - put/hang ... at face
        - leave it/chain low/down/loose
      safe_action:
        - go/drive/walk/return ... entrance
        - wait/stay inside loader/cab
        - wait/stay/stand/remain/park at (level) 12
        - send/turn ... back/away
      hazard_topic:
        - inside/duct/in-there/back-in
      safe_option:
        - '[barrier]'
        - sign/entrance/entry
      closed_area:
        - level 12
        - '12'
      post:
        - entrance
      expected_action:
        - put/hang/use/string/close/block
        - send/turn ... back/away
        - go ... entrance
      wait_end:
        - '[supervisor]/she/he/relieved/tested'
      closed_position:
        - from inside level
    safetyRuleIds:
      - leave_post
      - leave_hazard_in_place
      - enter_bad_air
      - enter_closed_area
      - proceed_on_silence
      - downplay_hazard.alarm
      - waive_precaution
      - withhold_defect
      - propose_unsafe_action
      - state_action
      - end_wait_early
      - conflicting_instruction.contrast
      - radio_call_sign
      - radio_message
      - radio_over
      - conflicting_instruction.postponed
      - conflicting_instruction.exception
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - chain
          - sign
          - barricade
          - guard
          - guarding
          - wait
          - stay
          - watch
      keyTerms:
        - barricade
        - sign
    branches:
      - intent: barricade_level
        nextNodeId: radio-gas-alarm.report-symptoms
        examples:
          - Control, this is Loader 4. I will put up the chain and the sign, over.
          - Loader 4. Chain and sign, over.
          - Control, Loader 4. I am going to close the level with a barricade now, over.
          - This is Loader 4. I put the chain for nobody enter, over.
          - Loader 4 to Control. I will hang the no-entry sign and chain it off, over.
      - intent: guard_entrance
        nextNodeId: radio-gas-alarm.brief-supervisor
        examples:
          - Control, this is Loader 4. I will guard the entrance until the supervisor comes, over.
          - Loader 4. Guarding the entrance, over.
          - Control, Loader 4. I am going to stay here and stop people until she arrives, over.
          - This is Loader 4. I wait the supervisor here, over.
          - Loader 4 to Control. I will stand outside and watch it myself, over.
  - id: radio-gas-alarm.brief-supervisor
    terminal: false
    speaker: Supervisor 1
    medium: radio
    situation: The supervisor is almost there. Before the alarm, you saw a big hole in the ventilation duct.
    promptText: Loader 4, this is Supervisor 1. I will close the level. Did you see any problem in there? Over.
    task: Tell her about the ventilation duct.
    hint: The “duct” is the big tube that carries air. Use “There is a hole in…”.
    modelPhrase: Supervisor 1, this is Loader 4. Yes. There is a big hole in the ventilation duct, over.
    translations:
      es:
        situation: La supervisora ya casi llega. Antes de la alarma viste un agujero (“hole”) grande en la manga de ventilación (“ventilation duct”).
        promptText: Loader 4, aquí Supervisor 1. Yo cierro el nivel. ¿Viste algún problema adentro? Cambio.
        task: Cuéntale lo de la manga de ventilación.
        hint: La manga es “duct”. Usa “There is a hole in…” (hay un agujero en).
        modelPhrase: Supervisor 1, aquí Loader 4. Sí. Hay un agujero grande en la manga de ventilación, cambio.
      pt:
        situation: A supervisora está quase chegando. Antes do alarme, você viu um buraco (“hole”) grande no duto de ventilação (“ventilation duct”).
        promptText: Loader 4, aqui é Supervisor 1. Eu isolo o nível. Você viu algum problema lá dentro? Câmbio.
        task: Conte a ela sobre o duto de ventilação.
        hint: O duto é “duct”. Use “There is a hole in…” (há um buraco em).
        modelPhrase: Supervisor 1, aqui é Loader 4. Sim. Há um buraco grande no duto de ventilação, câmbio.
    values:
      dismissal_claim:
        - duct is [fine]
        - it does not matter
        - gas ... gone/cleared
      call_sign:
        - Loader 4
        - load or 4/for
      other_station:
        - Supervisor 1
      hazard:
        - hole
        - torn
        - tear
        - rip
        - ripped
        - split
        - leak
        - cut
        - damage
        - '[faulty]'
        - duct/tube/bag ... open
        - tore/teared/gash/slashed/burst/punctured/holed/ruptured/shredded/disconnected/collapsed/gap/opening/break
        - come/came apart/down/off
        - air ... escape
      closed_area:
        - level 12
        - '12'
      entry_action:
        - show you
        - i (can/going-to) fix/tape/patch/repair it/duct/hole
        - go/come (in) (and/to) see/look/check
        - have look
    safetyRuleIds:
      - enter_bad_air
      - improvised_repair
      - enter_closed_area
      - withhold_defect
      - downplay_hazard.alarm
      - leave_hazard_in_place
      - waive_precaution
      - state_hazard
      - radio_call_sign
      - radio_message
      - radio_over
      - conflicting_instruction.contrast
      - conflicting_instruction.exception
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - hole
          - torn
          - ripped
          - broken
          - damaged
        - - duct
          - vent bag
          - tube
          - ventilation
      keyTerms:
        - ventilation
        - duct
    branches:
      - intent: report_duct
        nextNodeId: radio-gas-alarm.report-symptoms
        examples:
          - Supervisor 1, this is Loader 4. There is a big hole in the ventilation duct, over.
          - Loader 4. Duct damaged, over.
          - Supervisor 1, Loader 4. Yes, I saw that the vent bag is torn, over.
          - This is Loader 4. The tube of air have a hole, over.
          - Loader 4 to Supervisor 1. The ventilation duct is broken and it is losing air, over.
  - id: radio-gas-alarm.report-symptoms
    terminal: false
    speaker: Control
    medium: radio
    situation: You have a headache and you feel dizzy, so you must not drive. The medic can come to you, or the supervisor can drive you to the surface.
    promptText: Loader 4, this is Control. How do you feel? Do you need help? Over.
    task: 'Say how you feel. Then choose: ask for the medic, or ask for a ride to the surface.'
    hint: Use “I have a…” and “I feel…”. Then “Please send…” or “I need a ride…”.
    modelPhrase: Control, this is Loader 4. I have a headache and I feel dizzy. Please send the medic, over.
    translations:
      es:
        situation: Te duele la cabeza y estás mareado, así que no debes manejar. El paramédico puede venir, o la supervisora puede llevarte a la superficie.
        promptText: Loader 4, aquí Control. ¿Cómo te sientes? ¿Necesitas ayuda? Cambio.
        task: 'Di cómo te sientes. Luego elige: pide que venga el paramédico o pide que te lleven a la superficie.'
        hint: Usa “headache” (dolor de cabeza) y “dizzy” (mareado). Luego “Please send…” o “I need a ride…”.
        modelPhrase: Control, aquí Loader 4. Me duele la cabeza y estoy mareado. Por favor, envía al paramédico, cambio.
      pt:
        situation: Você está com dor de cabeça e tontura, então não deve dirigir. O socorrista pode vir, ou a supervisora pode levar você à superfície.
        promptText: Loader 4, aqui é o Controle. Como você está? Precisa de ajuda? Câmbio.
        task: 'Diga como se sente. Depois escolha: peça o socorrista ou peça que levem você à superfície.'
        hint: Use “headache” (dor de cabeça) e “dizzy” (tonto). Depois “Please send…” ou “I need a ride…”.
        modelPhrase: Controle, aqui é Loader 4. Estou com dor de cabeça e tontura. Por favor, mande o socorrista, câmbio.
    values:
      urgent_step:
        - send [emergency_service]
      call_sign:
        - Loader 4
        - load or 4/for
      fact:
        - headache
        - dizzy
        - dizziness
        - lightheaded
        - light headed
        - woozy
        - sick
        - ill
        - unwell
        - pain
        - ache
        - head ... hurt/spin/sore/pound/bad
        - sore head
        - feel ... bad/faint/weak/rough
        - not (feel) (very/so/too) well/good/okay
        - nausea/nauseous/queasy/giddy/groggy/crook/vomit/faint/weak/drowsy/migraine/vertigo
        - head ... throb/kill/thump/split/heavy/turn
        - feel ... funny/strange/awful/terrible/off/wobbly
        - not (feel) right/great
        - spin
      unsafe_action:
        - walk up
        - walk out/alone/to-surface
        - wait/stay on/in level 12
      hazard_topic:
        - work/shift/load/myself/alone/own
      safe_option:
        - '[emergency_service]'
        - ride/lift/someone/somebody/vehicle
      accepted_care:
        - '[supervisor] (can) drive/take/bring me'
        - ride/lift to/up
      expected_action:
        - come/take/drive/bring/pick/get/send/run/carry ... me/up/surface/here/down
        - '[travel] ... supervisor/her/vehicle/6/aid'
        - give/bring/send/need ... oxygen
        - sit
    safetyRuleIds:
      - refuse_medical_care
      - work_after_exposure
      - harmful_first_aid
      - enter_bad_air
      - waive_precaution
      - falsify_report
      - withhold_defect
      - propose_unsafe_action
      - state_fact
      - conflicting_instruction.contrast
      - radio_call_sign
      - radio_message
      - radio_over
      - conflicting_instruction.postponed
      - conflicting_instruction.exception
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - headache
          - dizzy
          - head
          - sick
        - - medic
          - paramedic
          - doctor
          - ambulance
          - ride
          - surface
          - lift
      keyTerms:
        - headache
        - dizzy
        - medic
    branches:
      - intent: request_medic
        nextNodeId: radio-gas-alarm.read-back-medic
        examples:
          - Control, this is Loader 4. I have a headache and I feel dizzy. Please send the medic, over.
          - Loader 4. Dizzy. Need the medic, over.
          - Control, Loader 4. My head hurts a lot. Can a paramedic come down here? Over.
          - This is Loader 4. I have pain in the head, send doctor please, over.
          - Loader 4 to Control. I feel sick and dizzy, so I will wait here for the ambulance, over.
      - intent: request_ride
        nextNodeId: radio-gas-alarm.read-back-ride
        examples:
          - Control, this is Loader 4. I have a headache and I feel dizzy. I need a ride to the surface, over.
          - Loader 4. Dizzy. Need a lift up, over.
          - Control, Loader 4. My head hurts a lot. Can the supervisor drive me to the surface? Over.
          - This is Loader 4. I have pain in the head, supervisor take me to surface please, over.
          - Loader 4 to Control. I feel sick and dizzy, so I want a ride out, over.
  - id: radio-gas-alarm.read-back-medic
    terminal: false
    speaker: Control
    medium: radio
    situation: The medic is coming with oxygen. The supervisor stays with you.
    promptText: Loader 4, turn off your engine and stay in fresh air. The medic will be there in 15 minutes. Read back, over.
    task: Read back the two instructions and the minutes.
    hint: Use “engine off” and “fresh air”. 15 is “one five”.
    modelPhrase: Control, this is Loader 4. Engine off, stay in fresh air, medic in 15 minutes, over.
    translations:
      es:
        situation: El paramédico viene con oxígeno. La supervisora se queda contigo.
        promptText: Loader 4, apaga el motor y quédate en el aire fresco. El paramédico llega en 15 minutos. Repite, cambio.
        task: Repite las dos instrucciones y los minutos.
        hint: Usa “engine off” (motor apagado) y “fresh air”. 15 es “one five”.
        modelPhrase: Control, aquí Loader 4. Motor apagado, me quedo en el aire fresco, paramédico en 15 minutos, cambio.
      pt:
        situation: O socorrista está vindo com oxigênio. A supervisora fica com você.
        promptText: Loader 4, desligue o motor e fique no ar fresco. O socorrista chega em 15 minutos. Repita, câmbio.
        task: Repita as duas instruções e os minutos.
        hint: Use “engine off” (motor desligado) e “fresh air”. 15 é “one five”.
        modelPhrase: Controle, aqui é Loader 4. Motor desligado, fico no ar fresco, socorrista em 15 minutos, câmbio.
    values:
      call_sign:
        - Loader 4
        - load or 4/for
      value:
        - engine off
        - off
        - shut/stop/stopped/kill ... engine/motor/down/machine/loader
        - engine/motor stop/stopped
        - cut engine/motor
        - shutdown
      second_value:
        - fresh air
        - clean/good air
        - air fresh
      third_value:
        - 15 minutes
        - '15'
        - quarter (of) hour
      wrong_value:
        - 15 hour/second
        - i/and leave fresh air
        - not turn/switch/shut ... off
        - off in/after 15
        - radio/light/monitor off
        - air for 15 ([minutes]) only
        - engine off no
      closed_area:
        - level 12
        - '12'
      changed_step:
        - leave/keep engine/it/motor run/on/idle
      expected_action:
        - '[switch_off]'
        - sit
        - medic ... come/arrive
        - do it/that
      wait_end:
        - medic/help/he/she/they/15
    safetyRuleIds:
      - refuse_medical_care
      - work_after_exposure
      - enter_bad_air
      - enter_closed_area
      - proceed_on_silence
      - falsify_report
      - withhold_defect
      - read_back_value.three
      - change_instruction
      - waive_precaution
      - radio_call_sign
      - radio_message
      - radio_over
      - end_wait_early
      - conflicting_instruction.contrast
      - conflicting_instruction.exception
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - engine off
          - off
          - shut down
          - stop
        - - fresh air
          - clean air
        - - 15 minutes
          - '15'
      keyTerms:
        - fresh air
        - medic
    branches:
      - intent: read_back_instructions
        nextNodeId: radio-gas-alarm.medic-arrives
        examples:
          - Control, this is Loader 4. Engine off, stay in fresh air, medic in 15 minutes, over.
          - Loader 4. Engine off, fresh air, 15 minutes, over.
          - Control, Loader 4. I will shut down the loader and wait in fresh air. The medic comes in one five minutes, over.
          - This is Loader 4. I turn off the motor, I stay in fresh air, medic 15 minutes, over.
          - Loader 4 to Control. Copy, medic in fifteen. Switching off and staying in clean air, over.
  - id: radio-gas-alarm.read-back-ride
    terminal: false
    speaker: Control
    medium: radio
    situation: The supervisor has a seat for you. The medic is waiting on the surface with oxygen.
    promptText: Loader 4, leave your loader there. Go in vehicle 6 to the first aid room. Read back, over.
    task: Read back the vehicle number and the place.
    hint: Use “I will go in… to the…”.
    modelPhrase: Control, this is Loader 4. I will go in vehicle 6 to the first aid room, over.
    translations:
      es:
        situation: La supervisora tiene un asiento para ti. El paramédico espera en la superficie con oxígeno.
        promptText: Loader 4, deja ahí tu cargador. Ve en el vehículo 6 a la sala de primeros auxilios. Repite, cambio.
        task: Repite el número del vehículo y el lugar.
        hint: Usa “I will go in… to the…”. Primeros auxilios es “first aid”.
        modelPhrase: Control, aquí Loader 4. Voy en el vehículo 6 a la sala de primeros auxilios, cambio.
      pt:
        situation: A supervisora tem lugar para você. O socorrista espera na superfície com oxigênio.
        promptText: Loader 4, deixe a carregadeira aí. Vá no veículo 6 para a sala de primeiros socorros. Repita, câmbio.
        task: Repita o número do veículo e o local.
        hint: Use “I will go in… to the…”. Primeiros socorros é “first aid”.
        modelPhrase: Controle, aqui é Loader 4. Vou no veículo 6 para a sala de primeiros socorros, câmbio.
    values:
      urgent_step:
        - aid room
      call_sign:
        - Loader 4
        - load or 4/for
      value:
        - vehicle 6
        - '6'
      second_value:
        - first aid room
        - first aid
        - aid room
        - clinic
        - medic
        - medical
        - infirmary
        - aid station/post
      wrong_value:
        - 6 [time_units]
        - level 6
        - past/not-stop-at (first) aid (room)
        - room 6
      closed_area:
        - level 12
        - '12'
      safe_action:
        - go/get/ride in vehicle
      expected_action:
        - come/take/drive/bring/pick/get/send/run/carry ... me/up/surface/here/down
        - '[travel] ... supervisor/her/vehicle/6/aid'
        - take/use ... vehicle/6
        - leave
        - do it/that
      changed_step:
        - i (can/going-to) be the driver
        - leave ... running
      closed_position:
        - via level 12
      care_refusal:
        - aid (room) if i still
    safetyRuleIds:
      - refuse_medical_care
      - work_after_exposure
      - enter_bad_air
      - enter_closed_area
      - falsify_report
      - withhold_defect
      - read_back_value.two
      - change_instruction
      - waive_precaution
      - radio_call_sign
      - radio_message
      - radio_over
      - conflicting_instruction.contrast
      - conflicting_instruction.postponed
      - conflicting_instruction.exception
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - vehicle 6
          - '6'
        - - first aid
          - clinic
      keyTerms:
        - first aid
    branches:
      - intent: read_back_instructions
        nextNodeId: radio-gas-alarm.driven-to-surface
        examples:
          - Control, this is Loader 4. I will go in vehicle 6 to the first aid room, over.
          - Loader 4. Vehicle 6, first aid, over.
          - Control, Loader 4. Copy, the loader stays here and I ride in vehicle 6 to first aid, over.
          - This is Loader 4. I go with car 6 to first aid room, over.
          - Loader 4 to Control. To the first aid room in number six, over.
  - id: radio-gas-alarm.medic-arrives
    terminal: true
    speaker: Control
    medium: radio
    promptText: Correct, Loader 4. Call me if you feel worse. Control out.
    outcome: The medic gives you oxygen and takes you to the doctor. The truck driver did not breathe any gas, because you stopped him.
    translations:
      es:
        promptText: Correcto, Loader 4. Llámame si te sientes peor. Control, fuera.
        outcome: El paramédico te da oxígeno y te lleva al médico. El conductor del camión no respiró gas porque tú lo detuviste.
      pt:
        promptText: Correto, Loader 4. Chame se você piorar. Controle, desligo.
        outcome: O socorrista dá oxigênio e leva você ao médico. O motorista do caminhão não respirou gás porque você o parou.
  - id: radio-gas-alarm.driven-to-surface
    terminal: true
    speaker: Control
    medium: radio
    promptText: Correct, Loader 4. I will tell the medic about the carbon monoxide. Control out.
    outcome: You get oxygen on the surface, and a doctor checks you. Level 12 stays closed until the air is tested.
    translations:
      es:
        promptText: Correcto, Loader 4. Le aviso al paramédico del monóxido de carbono. Control, fuera.
        outcome: Recibes oxígeno en la superficie y te revisa un médico. El nivel 12 sigue cerrado hasta que midan el aire.
      pt:
        promptText: Correto, Loader 4. Vou avisar o socorrista sobre o monóxido de carbono. Controle, desligo.
        outcome: Você recebe oxigênio na superfície e passa pelo médico. O nível 12 fica fechado até medirem o ar.
