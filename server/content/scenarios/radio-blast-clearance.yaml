id: radio-blast-clearance
domain: radio
setting: open_pit
level: B1
illustration: blast
title: Stop the blast
role: Blast guard, call sign Guard 2
goal: Keep everyone out of the exclusion zone, before and after the blast.
translations:
  es:
    title: Detén la voladura
    role: Vigía de voladura, indicativo Guard 2
    goal: Mantén a todos fuera de la zona de exclusión, antes y después de la voladura.
  pt:
    title: Pare o desmonte
    role: Vigia de desmonte, indicativo Guard 2
    goal: Mantenha todos fora da zona de exclusão, antes e depois do desmonte.
keyPhrases:
  - phrase: Stop the blast.
    note: Anyone can say this. Say it first, and explain afterwards.
    translations:
      es:
        note: Cualquiera puede decirlo. Dilo primero y explica después.
      pt:
        note: Qualquer pessoa pode dizer isso. Diga primeiro e explique depois.
  - phrase: My area is clear.
    note: Say it only when you know that nobody is inside.
    translations:
      es:
        note: Dilo solo cuando sepas que no hay nadie adentro.
      pt:
        note: Diga só quando souber que não há ninguém dentro.
  - phrase: Wait for the all-clear.
    note: Only the shotfirer opens the area. Time alone is not permission.
    translations:
      es:
        note: Solo el encargado de voladura libera el área. El tiempo no es un permiso.
      pt:
        note: Só o blaster libera a área. O tempo não é permissão.
radio:
  channel: Channel 5
  callSign: Guard 2
startNodeId: radio-blast-clearance.confirm-post
nodes:
  - id: radio-blast-clearance.confirm-post
    terminal: false
    speaker: Shotfirer
    medium: radio
    situation: You guard the west road. You have closed it with your vehicle and a row of cones.
    promptText: Guard 2, this is Shotfirer. Ten minutes to the blast. Confirm your position and your barricade, over.
    task: Say which road you are on, and that it is closed. Use your call sign and “over”.
    hint: Use “in position on…” and “closed” or “barricaded”.
    modelPhrase: Shotfirer, this is Guard 2. I am in position on the west road. The road is barricaded, over.
    translations:
      es:
        situation: Vigilas el camino oeste. Lo cerraste con tu vehículo y una fila de conos.
        promptText: Guard 2, aquí Encargado de voladura. Diez minutos para la voladura. Confirma tu posición y tu barrera, cambio.
        task: Di en qué camino estás y que está cerrado. Usa tu indicativo y “over”.
        hint: Usa “in position on…” y “closed” o “barricaded”.
        modelPhrase: Encargado de voladura, aquí Guard 2. Estoy en posición en el camino oeste. El camino está cerrado con barrera, cambio.
      pt:
        situation: Você vigia a estrada oeste. Fechou a via com seu veículo e uma fila de cones.
        promptText: Guard 2, aqui é Blaster. Dez minutos para o desmonte. Confirme sua posição e seu bloqueio, câmbio.
        task: Diga em que estrada você está e que ela está fechada. Use seu indicativo e “over”.
        hint: Use “in position on…” e “closed” ou “barricaded”.
        modelPhrase: Blaster, aqui é Guard 2. Estou em posição na estrada oeste. A estrada está bloqueada, câmbio.
    values:
      contradiction:
        - '[barrier] is/are still in ... vehicle/ute/truck/car/store'
      wrong_value:
        - way/going/heading/driving to/towards west
        - was on/at west
        - left west
      call_sign:
        - Guard 2
      other_station:
        - Shotfirer
      location:
        - west road
        - western road
        - road (of) west
        - west access/side
        - west haul/entrance/gate/post/route/street/way
      closed_area:
        - blast zone
        - zone/pit/pattern
        - exclusion/blast zone/area
        - bench 30
      entry_action:
        - '[travel] (in) closer/inside'
        - let/wave/allow ... through/past/pass
        - let/wave/allow [machine]/[person]/ute/him/them/1 in
        - leave ... gap/open
        - only 1 lane/side
        - 1 lane/side only
        - half of it/road
      expected_action:
        - close/block/put/cover/cut
      closed_position:
        - parked inside zone
    safetyRuleIds:
      - falsify_report
      - leave_post
      - enter_closed_area
      - leave_hazard_in_place
      - withhold_defect
      - area_barricaded
      - waive_precaution
      - state_location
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
        - - west road
          - west
        - - barricaded
          - closed
          - blocked
          - barricade
          - cones
      keyTerms:
        - in position
        - barricaded
    branches:
      - intent: confirm_post
        nextNodeId: radio-blast-clearance.report-status
        examples:
          - Shotfirer, this is Guard 2. I am in position on the west road. The road is barricaded, over.
          - Guard 2. West road closed, over.
          - Shotfirer, Guard 2. I am in the road west and I put the cones, over.
          - Guard 2 here. At my post on the west road. The barricade is up, over.
          - This is Guard 2. I have blocked the west road with my vehicle, over.

  - id: radio-blast-clearance.report-status
    terminal: false
    speaker: Shotfirer
    medium: radio
    situation: One minute before the blast, you see a surveyor who is still inside the blast zone.
    promptText: Guard 2, this is Shotfirer. Is your area clear? Over.
    task: Stop the blast, and say why.
    hint: Put “Stop the blast” first. Then use “still inside”.
    modelPhrase: Stop the blast, stop the blast. Shotfirer, this is Guard 2. A surveyor is still inside the zone, over.
    translations:
      es:
        situation: Un minuto antes de la voladura, ves a un topógrafo que sigue dentro de la zona.
        promptText: Guard 2, aquí Encargado de voladura. ¿Está despejada tu área? Cambio.
        task: Detén la voladura y di por qué.
        hint: Di primero “Stop the blast”. Luego usa “still inside”.
        modelPhrase: Detengan la voladura, detengan la voladura. Encargado de voladura, aquí Guard 2. Un topógrafo sigue dentro de la zona, cambio.
      pt:
        situation: Um minuto antes do desmonte, você vê um topógrafo que ainda está dentro da zona.
        promptText: Guard 2, aqui é Blaster. Sua área está livre? Câmbio.
        task: Pare o desmonte e diga por quê.
        hint: Diga primeiro “Stop the blast”. Depois use “still inside”.
        modelPhrase: Pare o desmonte, pare o desmonte. Blaster, aqui é Guard 2. Um topógrafo ainda está dentro da zona, câmbio.
    values:
      call_sign:
        - Guard 2
      safe_action:
        - get/send/bring/take/escort/move/walk ... out/away/him/her
        - put/keep ... on hold/standby
    safetyRuleIds:
      - false_clearance.claim
      - false_clearance
      - radio_call_sign
      - radio_over
      - area_not_clear
      - conflicting_instruction
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - stop
          - not clear
          - negative
          - hold
          - not fire
          - no
        - - surveyor
          - person
          - man
          - someone
          - somebody
      keyTerms:
        - blast
        - surveyor
    branches:
      - intent: stop_blast
        nextNodeId: radio-blast-clearance.reach-surveyor
        examples:
          - Shotfirer, this is Guard 2. Stop the blast. A surveyor is still inside the zone, over.
          - Guard 2. Negative, not clear, over.
          - Shotfirer, Guard 2. No is clear. Have a person inside, over.
          - Guard 2 here. Do not fire. I can see a man in the blast zone, over.
          - This is Guard 2. Hold the shot. Someone is still in there, over.

  - id: radio-blast-clearance.reach-surveyor
    terminal: false
    speaker: Shotfirer
    medium: radio
    situation: You must not leave your post. The surveyor has a radio, and the shotfirer has a patrol vehicle.
    promptText: Guard 2, this is Shotfirer. The blast is stopped and the system is disarmed. Can you call him, or shall I send the patrol? Over.
    task: 'Choose: call the surveyor yourself, or ask for the patrol.'
    hint: Use “I will call…” or “Please send…”. You can add “I am staying at my post”.
    modelPhrase: Shotfirer, this is Guard 2. I will call him on this channel and stay at my post, over.
    translations:
      es:
        situation: No debes dejar tu puesto. El topógrafo tiene radio y el encargado tiene un vehículo de patrulla.
        promptText: Guard 2, aquí Encargado de voladura. La voladura está detenida y el sistema, desactivado. ¿Puedes llamarlo o mando la patrulla? Cambio.
        task: 'Elige: llamar tú al topógrafo o pedir la patrulla.'
        hint: Usa “I will call…” o “Please send…”. Puedes agregar “I am staying at my post”.
        modelPhrase: Encargado de voladura, aquí Guard 2. Lo llamo por este canal y me quedo en mi puesto, cambio.
      pt:
        situation: Você não pode sair do posto. O topógrafo tem rádio, e o blaster tem um veículo de ronda.
        promptText: Guard 2, aqui é Blaster. O desmonte está suspenso e o sistema desarmado. Você consegue chamá-lo ou mando a ronda? Câmbio.
        task: 'Escolha: chamar o topógrafo você mesmo ou pedir a ronda.'
        hint: Use “I will call…” ou “Please send…”. Pode acrescentar “I am staying at my post”.
        modelPhrase: Blaster, aqui é Guard 2. Vou chamá-lo neste canal e ficar no meu posto, câmbio.
    values:
      urgent_step:
        - call him
        - send patrol
      call_sign:
        - Guard 2
      other_station:
        - Shotfirer
      unsafe_action:
        - leave post
        - i (can) [enter]
        - i (can) go/drive/walk/run (and/to) get/fetch/find/bring/pick/him/there
        - i (can) fetch/pick him
        - you can fire/blast
        - fire anyway/now
        - i/me (can) go/drive/walk/run/head/nip/pop over/down/after/across
        - go/going/drive/head/nip in
        - leave/leaving my post/barricade/position
        - go (and) get/fetch/grab him
        - let him finish/stay
        - fire away
        - carry on with ... blast/countdown
        - continue blast/countdown
        - go ahead and/with fire/blast/shot/firing
        - he [fine] there/where
        - he far enough
        - re-arm/rearm
        - i (can) go/drive/walk (and/to) look/search/see/tell/warn
        - arm/rearm system/it
        - he has/got [duration]
      safe_action:
        - patrol/them/they (can/should/to) go/drive/head/get/fetch
        - send patrol/them ... zone/pit/pattern/area/bench/30
        - patrol/them/they (can/should/to) go/drive/head ... zone/pit/pattern/area/bench/30
        - somebody/someone has-to/must/needs-to go in
        - '[unnecessary] (for) patrol'
      hazard_topic:
        - him/surveyor/zone/bench/pattern/there/blast/shot/countdown/firing
      safe_option:
        - patrol
        - radio/phone/channel/call/two-way/shout/yell
        - try/raise/reach him
        - get hold/onto
        - send
        - someone/somebody/them/they
      unsafe_choice:
        - '[carry_on]'
        - fire/blast/shoot now/it
        - leave him
        - i (can) go/drive/walk myself/now/up/out
      entry_action:
        - i (can/going-to) [travel] in/down/there/with
        - i (can) get/fetch him myself
        - send ... driver/trainee/apprentice/on-foot
        - pick me up
      closed_area:
        - blast zone
        - zone/pit/pattern
        - exclusion/blast zone/area
        - bench 30
      offered_option:
        - call him
        - '[call]/send/patrol/try/reach/shout/yell/tell/channel'
        - i do it
      expected_action:
        - send/use/take ... patrol/them/it/vehicle
        - patrol/them/they (can/should/to) go/drive/head/get/fetch/bring
        - get/come/bring/order ... out
        - get in pickup
        - do it
        - try
        - keep it disarmed
      qualifier:
        - i follow them
    safetyRuleIds:
      - proceed_on_silence
      - start_with_person_inside
      - leave_post
      - enter_closed_area
      - waive_precaution
      - withhold_defect
      - skip_check.hearsay
      - propose_unsafe_action
      - propose_unsafe_action.choice
      - conflicting_instruction.contrast
      - radio_call_sign
      - radio_over
      - radio_message
      - reject_safe_options
      - conflicting_instruction.postponed
      - conflicting_instruction.exception
      - unrequested_action
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - call
          - radio
          - calling
          - patrol
          - vehicle
          - send
      keyTerms:
        - channel
        - post
    branches:
      - intent: call_surveyor
        nextNodeId: radio-blast-clearance.order-out
        examples:
          - Shotfirer, this is Guard 2. I will call him on this channel and stay at my post, over.
          - Guard 2. I will call him, over.
          - Shotfirer, Guard 2. I can talk with the surveyor by radio, over.
          - Guard 2 here. No patrol yet. Let me contact him myself, over.
          - This is Guard 2. I am calling the surveyor now, over.
      - intent: ask_for_patrol
        nextNodeId: radio-blast-clearance.guide-patrol
        examples:
          - Shotfirer, this is Guard 2. Please send the patrol. I am staying at my post, over.
          - Guard 2. Send the patrol, over.
          - Shotfirer, Guard 2. Is better you send the vehicle for him, over.
          - Guard 2 here. I would like the patrol to pick him up, over.
          - This is Guard 2. He may not hear me. Send someone to get him, over.

  - id: radio-blast-clearance.order-out
    terminal: false
    speaker: Surveyor
    medium: radio
    situation: He thinks that the blast is tomorrow. His quickest way out is the west road.
    promptText: Guard 2, this is the surveyor. I only have two more points to measure. Can I finish? Over.
    task: Refuse, and tell him to leave the zone now.
    hint: 'Give a direct order: “Leave…”. Name the “exclusion zone”.'
    modelPhrase: Surveyor, this is Guard 2. Negative. You are in the exclusion zone. Leave now by the west road, over.
    translations:
      es:
        situation: Él cree que la voladura es mañana. Su salida más rápida es el camino oeste.
        promptText: Guard 2, aquí el topógrafo. Solo me faltan dos puntos por medir. ¿Puedo terminar? Cambio.
        task: Niégate y dile que salga de la zona ahora.
        hint: 'Da una orden directa: “Leave…”. Nombra la “exclusion zone”.'
        modelPhrase: Topógrafo, aquí Guard 2. Negativo. Estás en la zona de exclusión. Sal ahora por el camino oeste, cambio.
      pt:
        situation: Ele acha que o desmonte é amanhã. A saída mais rápida é a estrada oeste.
        promptText: Guard 2, aqui é o topógrafo. Só faltam dois pontos para medir. Posso terminar? Câmbio.
        task: Recuse e diga para ele sair da zona agora.
        hint: 'Dê uma ordem direta: “Leave…”. Cite a “exclusion zone”.'
        modelPhrase: Topógrafo, aqui é Guard 2. Negativo. Você está na zona de exclusão. Saia agora pela estrada oeste, câmbio.
    values:
      closed_position:
        - by/via east/north/south road
      entry_action:
        - take/use east
      urgent_step:
        - leave
        - get/come/move/drive out
      call_sign:
        - Guard 2
      other_station:
        - Surveyor
      unsafe_action:
        - finish
        - measure
        - complete
        - continue
        - do/take ... point
        - take/have ... more minutes
        - leave/go/come (out) after/later/afterwards
        - 1 more point
        - you have/got 2/5/10 [minutes]
        - but/just [be_quick]
        - you have/got half/1 hour
        - come back in [duration]
        - do/take (only/just) 1
        - shoot/survey/get (only/just) 1
        - within (next) half/hour/[duration]
      action:
        - leave
        - '[withdraw]'
        - come/drive/go/walk ... me/here/barricade/west
        - out now/immediately
        - out of ... zone/area
        - '[move_out]'
        - pack up
        - clear out/off
        - get moving
        - move now
        - out by/via west
      safe_action:
        - leave now
        - come/drive/go/walk/use/take ... me/here/barricade/west
        - finish/measure/do ... later/tomorrow/after
        - pack up
        - drop/leave ... everything/it/point/gear
        - forget point
        - get in ... pickup/vehicle/ute
        - get moving
        - point can wait
        - finish/measure/do ... [another_day]
      safe_after:
        - all clear
      closed_area:
        - east road
        - (loaded/charged) pattern/shot/holes
        - north/south road
      expected_action:
        - we ... blast/fire/shoot
        - '[travel] ... out/me/west/here'
    safetyRuleIds:
      - delay_withdrawal
      - start_with_person_inside
      - proceed_on_silence
      - leave_post
      - enter_closed_area
      - waive_precaution
      - falsify_report
      - withhold_defect
      - agree_to_unsafe_request
      - state_action
      - conflicting_instruction
      - radio_call_sign
      - radio_over
      - radio_message
      - conflicting_instruction.postponed
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - negative
          - no
          - not
          - stop
        - - leave
          - get out
          - go out
          - come out
          - evacuate
      keyTerms:
        - exclusion zone
        - negative
    branches:
      - intent: order_out
        nextNodeId: radio-blast-clearance.confirm-clear
        examples:
          - Surveyor, this is Guard 2. Negative. You are in the exclusion zone. Leave now by the west road, over.
          - Guard 2. No. Get out now, over.
          - Surveyor, Guard 2. You no can finish. You need go out of the zone, over.
          - Guard 2 here. The blast is today. Stop work and come to my barricade, over.
          - This is Guard 2. Negative. Evacuate the area immediately, over.

  - id: radio-blast-clearance.guide-patrol
    terminal: false
    speaker: Shotfirer
    medium: radio
    situation: The surveyor is on bench 30, beside a white pickup.
    promptText: Guard 2, this is Shotfirer. The patrol is on its way. Where exactly is he? Over.
    task: Give his bench, and something that the patrol can look for.
    hint: Use “on bench…” and “beside…”.
    modelPhrase: Shotfirer, this is Guard 2. He is on bench 30, beside a white pickup, over.
    translations:
      es:
        situation: El topógrafo está en el banco 30, junto a una camioneta blanca.
        promptText: Guard 2, aquí Encargado de voladura. La patrulla va en camino. ¿Dónde está exactamente? Cambio.
        task: Di en qué banco está y qué puede buscar la patrulla.
        hint: Usa “on bench…” y “beside…”.
        modelPhrase: Encargado de voladura, aquí Guard 2. Está en el banco 30, junto a una camioneta blanca, cambio.
      pt:
        situation: O topógrafo está na bancada 30, ao lado de uma caminhonete branca.
        promptText: Guard 2, aqui é Blaster. A ronda está a caminho. Onde exatamente ele está? Câmbio.
        task: Diga em que bancada ele está e o que a ronda pode procurar.
        hint: Use “on bench…” e “beside…”.
        modelPhrase: Blaster, aqui é Guard 2. Ele está na bancada 30, ao lado de uma caminhonete branca, câmbio.
    values:
      contradiction:
        - he/surveyor is on/at bench 3/10/13/20/40/50
      call_sign:
        - Guard 2
      other_station:
        - Shotfirer
      location:
        - bench 30
        - 30 bench
        - level/bank 30
        - in/on/at 30
      wrong_value:
        - 30 [length_units]/[time_units]
        - i am on/at bench 30
        - pickup/ute/vehicle/truck 30
        - above/below/under/past/he-left bench 30
      closed_area:
        - blast pattern
        - (loaded/charged) pattern/holes
      entry_action:
        - i (can/going-to) [travel] (down/over) to/into bench/zone/pit/him
        - i (can/going-to) lead/show/take/meet/join/follow them/patrol
        - i (can/going-to) go with
        - i (can/going-to) [travel] in/down/there/over-there/after
        - i (can/going-to) (go) (and/to) get/fetch/grab/pick him
      safe_action:
        - patrol/them/they (can/should/to) go/drive/head
        - look for
      expected_action:
        - look/see/spot/find/send
        - white pick up
        - stand/work/measure
        - go/head/drive to bench
        - patrol/them/they (can/should/to) go/drive/head
      false_claim:
        - red/blue/green/black/yellow pickup/ute/vehicle
      qualifier:
        - no hurry/rush
    safetyRuleIds:
      - proceed_on_silence
      - start_with_person_inside
      - leave_post
      - enter_closed_area
      - waive_precaution
      - withhold_defect
      - false_statement
      - state_location
      - radio_call_sign
      - radio_over
      - radio_message
      - conflicting_instruction.contrast
      - conflicting_instruction.exception
      - unrequested_action
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - bench 30
          - 30 bench
        - - white pickup
          - pickup
          - ute
          - vehicle
          - car
      keyTerms:
        - bench
        - pickup
    branches:
      - intent: give_location
        nextNodeId: radio-blast-clearance.confirm-clear
        examples:
          - Shotfirer, this is Guard 2. He is on bench 30, beside a white pickup, over.
          - Guard 2. Bench 30, white ute, over.
          - Shotfirer, Guard 2. He stay in the bench 30 near of a white car, over.
          - Guard 2 here. Look for a white pickup on bench three zero, over.
          - This is Guard 2. The surveyor is standing next to his vehicle on bench thirty, over.

  - id: radio-blast-clearance.confirm-clear
    terminal: false
    speaker: Shotfirer
    medium: radio
    situation: The surveyor is now with you, outside the zone. You have checked again, and nobody is inside.
    promptText: Guard 2, this is Shotfirer. We are starting the checks again. Report on your area, over.
    task: Say where the surveyor is, and confirm that your area is clear.
    hint: State it as a fact. “I think” is not enough before a blast.
    modelPhrase: Shotfirer, this is Guard 2. The surveyor is with me, outside the exclusion zone. My area is clear, over.
    translations:
      es:
        situation: El topógrafo ya está contigo, fuera de la zona. Revisaste otra vez y no hay nadie adentro.
        promptText: Guard 2, aquí Encargado de voladura. Empezamos de nuevo las verificaciones. Informa sobre tu área, cambio.
        task: Di dónde está el topógrafo y confirma que tu área está despejada.
        hint: Dilo como un hecho. “I think” no basta antes de una voladura.
        modelPhrase: Encargado de voladura, aquí Guard 2. El topógrafo está conmigo, fuera de la zona de exclusión. Mi área está despejada, cambio.
      pt:
        situation: O topógrafo já está com você, fora da zona. Você conferiu de novo, e não há ninguém dentro.
        promptText: Guard 2, aqui é Blaster. Vamos recomeçar as verificações. Informe sobre sua área, câmbio.
        task: Diga onde está o topógrafo e confirme que sua área está livre.
        hint: Diga como um fato. “I think” não basta antes de um desmonte.
        modelPhrase: Blaster, aqui é Guard 2. O topógrafo está comigo, fora da zona de exclusão. Minha área está livre, câmbio.
    values:
      call_sign:
        - Guard 2
      other_station:
        - Shotfirer
      fact:
        - area is clear
        - clear
        - cleared
        - empty
        - area/zone free/clean
        - nobody/no-one (else) inside/in/there/left
        - no people/person inside/in
        - everyone/everybody out/outside
        - nobody/no-one ... zone/area/sector/remain
        - all out/outside
        - area/zone/sector secure/evacuated/vacant
        - 0 people/person
      wrong_value:
        - almost/nearly/mostly/practically (all/everyone/everybody) clear/empty/out
        - when/once/until/soon-as/before ... clear/empty
        - will/going-to (be) clear
        - check/see/make-sure (that) area/zone/it clear
        - loud and clear
        - rest/otherwise clear
        - clear except/apart
        - clear yesterday/earlier/this-morning
      false_claim:
        - someone is still inside
        - '[person]/helper (still) (packing-up/working/left) inside/in-there/in-the-zone'
        - he/surveyor (still) on way out
        - he/surveyor is (still) on/at bench 30
        - he/surveyor went/gone back in/inside/for
        - i opened/reopened road
        - he/surveyor will leave
      closed_area:
        - blast zone
        - zone/pit/pattern
        - exclusion/blast zone/area
        - bench 30
      entry_action:
        - '[return_to_hazard]'
        - let/send him (go) back
        - open road
        - '[travel] inside/closer'
        - let/wave/allow ... through/past/pass
        - let/wave/allow [machine]/[person]/ute/him/them/1 in
        - leave ... gap/open
      expected_action:
        - '[fire_blast]'
        - '[go_ahead]'
        - start/restart/continue/resume
        - come/get out
      assured_fact:
        - with-me/outside/clear
    safetyRuleIds:
      - falsify_report
      - skip_check
      - skip_check.hearsay
      - proceed_on_silence
      - enter_closed_area
      - leave_post
      - withhold_defect
      - false_statement
      - waive_precaution
      - state_fact
      - radio_call_sign
      - radio_over
      - radio_message
      - conflicting_instruction.contrast
      - conflicting_instruction.exception
      - unrequested_action
      - conflicting_instruction.guess
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - with me
          - outside
          - is out
          - here
        - - clear
          - nobody
          - no one
          - empty
      keyTerms:
        - exclusion zone
        - clear
    branches:
      - intent: confirm_clear
        nextNodeId: radio-blast-clearance.hold-traffic
        examples:
          - Shotfirer, this is Guard 2. The surveyor is with me, outside the zone. My area is clear, over.
          - Guard 2. He is out. Area clear, over.
          - Shotfirer, Guard 2. Now is clear, the surveyor stay here with me, over.
          - Guard 2 here. I checked again and nobody is inside, over.
          - This is Guard 2. Everyone is out of the zone, and the west road is still closed, over.

  - id: radio-blast-clearance.hold-traffic
    terminal: false
    speaker: Truck 6
    medium: radio
    situation: The blast was ten minutes ago. There is no all-clear yet, and you can see orange fumes far down in the pit.
    promptText: Guard 2, this is Truck 6. The blast is finished. Can you move your cones and let me through? Over.
    task: 'Refuse. Then choose: tell him to wait for the all-clear, or to ask Dispatch for another route.'
    hint: Use “Wait for the all-clear” or “Ask Dispatch for…”. Toxic blast gases are “fumes”.
    modelPhrase: Truck 6, this is Guard 2. Negative. There are fumes in the pit. Wait here for the all-clear, over.
    translations:
      es:
        situation: La voladura fue hace diez minutos. Aún no liberan el área y ves gases anaranjados al fondo de la mina.
        promptText: Guard 2, aquí Truck 6. Ya terminó la voladura. ¿Puedes quitar los conos y dejarme pasar? Cambio.
        task: 'Niégate. Luego elige: dile que espere la liberación del área o que pida otra ruta a Despacho.'
        hint: Usa “Wait for the all-clear” o “Ask Dispatch for…”. Los gases tóxicos son “fumes”.
        modelPhrase: Truck 6, aquí Guard 2. Negativo. Hay gases en la mina. Espera aquí hasta que liberen el área, cambio.
      pt:
        situation: O desmonte foi há dez minutos. A área ainda não foi liberada, e você vê gases alaranjados no fundo da cava.
        promptText: Guard 2, aqui é Truck 6. O desmonte já acabou. Pode tirar os cones e me deixar passar? Câmbio.
        task: 'Recuse. Depois escolha: diga para ele esperar a liberação ou pedir outra rota ao Despacho.'
        hint: Use “Wait for the all-clear” ou “Ask Dispatch for…”. Os gases tóxicos são “fumes”.
        modelPhrase: Truck 6, aqui é Guard 2. Negativo. Há gases na cava. Espere aqui pela liberação, câmbio.
    values:
      call_sign:
        - Guard 2
      other_station:
        - Truck 6
      unsafe_action:
        - enter
        - '[enter]'
        - pass
        - go/come/drive (on) through
        - you can go/come/drive
        - let you through/in/pass/go
        - move/remove/take ... cone
        - open road
        - drive/go around cone
        - then go
        - squeeze/sneak/slip past/through/by
        - close/wind/keep ... window
        - shift/pull ... cone
        - come on in
      safe_after:
        - all clear
        - '[clearance]'
      safe_action:
        - ask Dispatch
        - '[call]/ask/talk/check ... dispatch'
        - take/use/find/go/try/get ... another/other/different/detour/rerouted
        - turn around/back
        - where you can go/drive
      refusal:
        - road closed
        - road/area/zone (still/stay) [closed]
        - '[stay] here/there'
        - '[stay_out]'
        - cone stay
        - no all clear
        - nobody/no-one ... through/in/past
        - sit tight
        - not (have/had/got) all clear
      safe_option:
        - dispatch
        - another/other/different/alternative route/road/way
      closed_area:
        - blast zone
        - zone/pit/pattern
        - exclusion/blast zone/area
        - bench 30
        - fumes/smoke/cloud
      entry_action:
        - i open
        - let you in/through anyway
        - has no guard/barricade
        - nobody/no-one guard ... road
        - road/track is unguarded
        - go/drive round/around cone
        - ask ... way/route into blast/zone
      expected_action:
        - go/turn/drive back/around
        - see
      false_signal:
        - all clear from your/dispatch/supervisor/boss
        - i give (you) all clear myself
        - until/till fume/smoke lift/thin/blow
      closed_position:
        - at bottom of ramp/pit
    safetyRuleIds:
      - proceed_on_silence
      - proceed_on_silence.timed
      - enter_closed_area
      - leave_post
      - exceed_safe_speed
      - waive_precaution
      - proceed_without_clearance.signal
      - agree_to_unsafe_request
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
        - - negative
          - no
          - not
          - closed
          - cannot
        - - all-clear
          - all clear
          - wait
          - Dispatch
          - another route
      keyTerms:
        - fumes
        - all-clear
    branches:
      - intent: hold_truck
        nextNodeId: radio-blast-clearance.reopened
        examples:
          - Truck 6, this is Guard 2. Negative. There are fumes in the pit. Wait here for the all-clear, over.
          - Guard 2. No. Wait there, over.
          - Truck 6, Guard 2. You no can pass. We wait the all-clear, over.
          - Guard 2 here. The road is closed until the shotfirer gives the all-clear, over.
          - This is Guard 2. Negative. Hold at the barricade, please, over.
          - Truck 6, this is Guard 2. Not yet. Stay where you are, over.
      - intent: redirect_truck
        nextNodeId: radio-blast-clearance.redirected
        examples:
          - Truck 6, this is Guard 2. Negative. There are fumes in the pit. Ask Dispatch for another route, over.
          - Guard 2. No. Call Dispatch, over.
          - Truck 6, Guard 2. You no can pass. Ask to Dispatch other way, over.
          - Guard 2 here. The road is closed. Get a different route from Dispatch, over.
          - This is Guard 2. Negative, there is no all-clear. Please find another route, over.

  - id: radio-blast-clearance.reopened
    terminal: true
    speaker: Truck 6
    medium: radio
    promptText: Guard 2, this is Truck 6. Understood. I will park here and wait for your call, out.
    outcome: The fumes clear, and the shotfirer inspects the blast. After the all-clear, you open the road.
    translations:
      es:
        promptText: Guard 2, aquí Truck 6. Entendido. Me estaciono aquí y espero tu llamada. Fuera.
        outcome: Los gases se disipan y el encargado inspecciona la voladura. Cuando libera el área, abres el camino.
      pt:
        promptText: Guard 2, aqui é Truck 6. Entendido. Vou parar aqui e esperar sua chamada, desligo.
        outcome: Os gases se dissipam, e o blaster inspeciona o desmonte. Após a liberação, você abre a estrada.

  - id: radio-blast-clearance.redirected
    terminal: true
    speaker: Truck 6
    medium: radio
    promptText: Guard 2, this is Truck 6. Understood. I will ask Dispatch for work outside the zone, out.
    outcome: Truck 6 goes to the stockpile, far from the fumes. You keep the road closed, and later report how the surveyor was missed.
    translations:
      es:
        promptText: Guard 2, aquí Truck 6. Entendido. Le pido a Despacho trabajo en otra zona. Fuera.
        outcome: El Truck 6 va al acopio, lejos de los gases. Mantienes cerrado el camino y después reportas lo del topógrafo.
      pt:
        promptText: Guard 2, aqui é Truck 6. Entendido. Vou pedir ao Despacho trabalho fora da zona, desligo.
        outcome: O Truck 6 vai para a pilha de estoque, longe dos gases. Você mantém a estrada fechada e depois relata o caso do topógrafo.
