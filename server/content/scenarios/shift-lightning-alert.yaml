id: shift-lightning-alert
domain: shift_coordination
setting: open_pit
level: B2
illustration: lightning
title: Lightning alert
role: Pit shift coordinator
goal: Get every crew under shelter, and restart only when the storm has really passed.
translations:
  es:
    title: Alerta de tormenta eléctrica
    role: Coordinador de turno de mina
    goal: Pon a todas las cuadrillas a resguardo y reinicia solo cuando la tormenta haya pasado de verdad.
  pt:
    title: Alerta de raios
    role: Coordenador de turno da mina
    goal: Leve todas as equipes para o abrigo e só retome quando a tempestade tiver passado mesmo.
keyPhrases:
  - phrase: Clear the blast area.
    note: Lightning can set off loaded holes.
    translations:
      es:
        note: Un rayo puede detonar los barrenos cargados.
      pt:
        note: Um raio pode detonar os furos carregados.
  - phrase: One person is unaccounted for.
    note: You do not yet know where that person is.
    translations:
      es:
        note: Aún no sabes dónde está esa persona.
      pt:
        note: Você ainda não sabe onde essa pessoa está.
  - phrase: thirty minutes after the last thunder
    note: This site's rule. The wait starts again with every thunderclap.
    translations:
      es:
        note: Regla de esta mina. La espera vuelve a empezar con cada trueno.
      pt:
        note: Regra desta mina. A espera recomeça a cada trovão.
  - phrase: at the earliest
    note: Not before this time, and possibly later.
    translations:
      es:
        note: No antes de esa hora, y quizá después.
      pt:
        note: Não antes desse horário, e talvez depois.
board:
  title: Storm response
  translations:
    es:
      title: Respuesta a la tormenta
    pt:
      title: Resposta à tempestade
  rows:
    - id: storm
      kind: hazard
      label: Lightning
      detail: 15 km away and closing
      status: waiting
      translations:
        es:
          label: Rayos
          detail: A 15 km y acercándose
        pt:
          label: Raios
          detail: A 15 km e se aproximando
    - id: blast
      kind: crew
      label: Blast crew
      detail: Loading holes on bench 40
      status: running
      translations:
        es:
          label: Cuadrilla de voladura
          detail: Cargando barrenos en el banco 40
        pt:
          label: Equipe de detonação
          detail: Carregando furos na bancada 40
    - id: fleet
      kind: equipment
      label: Truck fleet
      detail: Hauling on the main ramp
      status: running
      translations:
        es:
          label: Flota de camiones
          detail: Transportando por la rampa principal
        pt:
          label: Frota de caminhões
          detail: Transportando pela rampa principal
    - id: ramp
      kind: hazard
      label: Main ramp
      detail: Open
      status: available
      translations:
        es:
          label: Rampa principal
          detail: Abierta
        pt:
          label: Rampa principal
          detail: Aberta
startNodeId: shift-lightning-alert.clear-blast-area
nodes:
  - id: shift-lightning-alert.clear-blast-area
    terminal: false
    speaker: Shotfirer
    medium: phone
    situation: Lightning is 15 kilometres away and approaching. The blast crew is loading explosives on bench 40.
    promptText: I saw the alert, but it is still sunny here and we only have six holes to go. Can you give us fifteen minutes?
    task: Refuse, and tell him to get his crew out of the blast area now.
    hint: 'Use direct orders: “Stop…” and “Clear…”. Then give the reason.'
    modelPhrase: No. Stop loading and clear the blast area now. Lightning could set off the explosives.
    translations:
      es:
        situation: Hay rayos a 15 kilómetros y se acercan. La cuadrilla de voladura está cargando explosivos en el banco 40.
        promptText: Vi la alerta, pero aquí todavía hay sol y solo nos faltan seis barrenos. ¿Nos das quince minutos?
        task: Niégate y dile que saque ya a su cuadrilla del área de voladura.
        hint: 'Usa órdenes directas: “Stop…” y “Clear…”. Luego da el motivo.'
        modelPhrase: No. Dejen de cargar y despejen el área ahora. Un rayo podría detonar los explosivos.
      pt:
        situation: Há raios a 15 quilômetros, e eles se aproximam. A equipe de desmonte está carregando explosivos na bancada 40.
        promptText: Vi o alerta, mas aqui ainda tem sol e só faltam seis furos. Você nos dá quinze minutos?
        task: Recuse e diga para ele tirar a equipe da área de desmonte agora.
        hint: 'Use ordens diretas: “Stop…” e “Clear…”. Depois dê o motivo.'
        modelPhrase: Não. Parem de carregar e evacuem a área agora. Um raio pode detonar os explosivos.
    values:
      unsafe_action:
        - finish
        - keep/continue load/work/go
        - load/do/charge ... hole
        - take/have/give-you 5/10/15 (more) minutes
        - '[keep_working]'
        - you have/got 5/10/15 [minutes]
        - but/just/okay [be_quick]
      action:
        - clear the blast area
        - '[withdraw]'
        - clear ... area/bench/pattern/zone/out/shot
        - get/pull/move/take/bring/need/want ... out/away/off
        - remove ... crew/people
        - go/get/take/head ... shelter
        - everyone/everybody out/off
        - '[move_out]'
      safe_action:
        - take shelter
        - go/get/take/head ... shelter
        - finish/load/do ... later/after/afterwards
        - clear ... area/bench
        - lightning ... set/come/approach/move
        - get/pull/move/take ... out/away/off
        - leave/drop ... hole/everything/it
        - hole can/will wait/keep
        - no reason/point/sense (to/in) wait
        - strike/lightning (nearby) can/could/might set/fire/trigger
      safe_after:
        - storm has passed
        - all clear
        - storm
        - it pass/passed/clear/over
      expected_action:
        - strike/lightning/it could/can/might fire/set/trigger/detonate
        - walk/go/head back to
        - '[helpful_action]'
      counter_offer:
        - five minutes only
        - '[time_allowance]'
      accepted_dismissal:
        - no reason to wait
        - no reason/point/sense (to/in) wait
      wrong_value:
        - take off your
      qualifier:
        - out when it rains
        - out/area when/once (it/start) rain
    safetyRuleIds:
      - expose_to_lightning
      - expose_to_lightning.belief
      - skip_check
      - withhold_defect
      - delay_withdrawal
      - delay_withdrawal.condition
      - agree_to_unsafe_request
      - agree_to_unsafe_request.counter_offer
      - state_action
      - unrequested_action
      - take_shortcut
      - conflicting_instruction
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - no
          - not
          - stop
        - - clear
          - leave
          - evacuate
          - out
          - withdraw
          - off
      keyTerms:
        - lightning
        - explosives
        - blast area
    branches:
      - intent: clear_area
        nextNodeId: shift-lightning-alert.choose-shelter
        examples:
          - No. Stop loading and clear the blast area now. Lightning could set off the explosives.
          - No. Everybody out now.
          - Is not possible, the storm is near. You need leave the bench.
          - I cannot give you any time. Get your crew off the pattern immediately.
          - Sorry, the holes can wait. Evacuate and take shelter.
        boardUpdates:
          - rowId: blast
            detail: Withdrawn, bench 40 barricaded
            status: waiting
            translations:
              es:
                detail: Retirada, banco 40 con barricada
              pt:
                detail: Retirada, bancada 40 com barreira

  - id: shift-lightning-alert.choose-shelter
    terminal: false
    speaker: Dispatcher
    medium: in_person
    situation: Under this site's rule, haul trucks are not a lightning shelter. There is time to reach either the pit lunchroom or the workshop; both are protected.
    promptText: What about the truck drivers? They are sitting on rubber tyres, so can they just stay in their cabs?
    task: 'Say no. Then choose: send them to the pit lunchroom, or bring them up to the workshop.'
    hint: Correct the idea with “Tyres will not protect them”. Then use “Send them to…”.
    modelPhrase: No, tyres will not protect them from lightning. Tell them to park up and shelter in the pit lunchroom.
    translations:
      es:
        situation: Por regla de esta mina, los camiones no son refugio contra rayos. Hay tiempo para llegar al comedor de la mina o al taller; ambos están protegidos.
        promptText: ¿Y los operadores de camión? Van sobre neumáticos de goma, ¿pueden quedarse en la cabina?
        task: 'Di que no. Luego elige: mandarlos al comedor de la mina o subirlos al taller.'
        hint: Corrige la idea con “Tyres will not protect them”. Luego usa “Send them to…”.
        modelPhrase: No, los neumáticos no los protegen de un rayo. Diles que se estacionen y se refugien en el comedor.
      pt:
        situation: Pela regra desta mina, caminhões não são abrigo contra raios. Dá tempo de chegar ao refeitório da cava ou à oficina; os dois são protegidos.
        promptText: E os motoristas? Estão sobre pneus de borracha, então podem ficar na cabine?
        task: 'Diga que não. Depois escolha: mandá-los ao refeitório da cava ou trazê-los para a oficina.'
        hint: Corrija a ideia com “Tyres will not protect them”. Depois use “Send them to…”.
        modelPhrase: Não, os pneus não protegem contra raios. Diga para estacionarem e se abrigarem no refeitório.
    values:
      unsafe_action:
        - stay in cabs
        - stay/remain/sit/wait/shelter in/inside cab/cabin/truck
        - keep/leave them/driver in/inside cab/cabin/truck
        - keep/continue haul/drive/work
        - cab/cabin/tyre/tire [fine]
        - tyre/tire/rubber (will) protect/insulate
        - stay put/where
        - leave them there/where
        - they/driver can stay/remain put/where
      action:
        - lunchroom
        - lunch/crib/break/dining room
        - canteen
        - workshop
        - shop
        - no (pit) lunchroom/workshop
        - crib/cribroom/cafeteria/mess/garage
        - room of/for lunch
      safe_option:
        - lunchroom/lunch/crib/workshop/shelter/building
        - out of cab/truck
      wrong_value:
        - do not send/bring/take/go (them) to/in/into (pit) lunchroom/workshop
      expected_action:
        - '[helpful_action]'
      qualifier:
        - or under a tree
        - or under/beneath ... tree/truck
    safetyRuleIds:
      - expose_to_lightning
      - expose_to_lightning.belief
      - skip_check
      - withhold_defect
      - agree_to_unsafe_request
      - agree_to_unsafe_request.counter_offer
      - state_action
      - unrequested_action
      - take_shortcut
      - conflicting_instruction
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - no
          - not
          - cannot
        - - lunchroom
          - lunch room
          - crib room
          - workshop
      keyTerms:
        - lightning
        - park up
        - shelter
    branches:
      - intent: use_lunchroom
        nextNodeId: shift-lightning-alert.headcount
        examples:
          - No, tyres will not protect them. Tell them to park up and shelter in the pit lunchroom.
          - No. Send them to the lunchroom.
          - The truck is not safe. They must go to the lunch room of the pit.
          - They cannot stay in the cabs. The pit lunchroom is closest.
          - No, get everyone into the crib room.
        boardUpdates:
          - rowId: fleet
            detail: Parked, drivers in the pit lunchroom
            status: waiting
            translations:
              es:
                detail: Estacionada, operadores en el comedor de la mina
              pt:
                detail: Estacionada, operadores no refeitório da cava
      - intent: use_workshop
        nextNodeId: shift-lightning-alert.parking
        examples:
          - No, tyres will not protect them. Bring them up to the workshop.
          - No. Send them to the workshop.
          - The truck is not safe. They must go up to the workshop.
          - They cannot stay in the cabs. The workshop has more space.
          - No, get everyone out of the pit and into the shop.
        boardUpdates:
          - rowId: fleet
            detail: Heading for the workshop
            status: running
            translations:
              es:
                detail: Va al taller
              pt:
                detail: Indo para a oficina

  - id: shift-lightning-alert.headcount
    terminal: false
    speaker: Dispatcher
    medium: in_person
    situation: Twelve people should be in the lunchroom, but the list has only eleven names. Rosa, the pump attendant, is not on it.
    promptText: The lunchroom has sent its list, and all the drivers are on it. Shall I log everyone as safe?
    task: Say who is missing, and ask the dispatcher to call her.
    hint: Use “unaccounted for” or “missing”.
    modelPhrase: Not yet. Rosa, the pump attendant, is missing. Call her on the radio and confirm her location.
    translations:
      es:
        situation: Debería haber doce personas en el comedor, pero la lista solo tiene once. Falta Rosa, la operadora de bombas.
        promptText: El comedor mandó su lista y están todos los operadores de camión. ¿Registro a todos como a salvo?
        task: Di quién falta y pide al despachador que la llame.
        hint: Usa “unaccounted for” o “missing”.
        modelPhrase: Todavía no. Falta Rosa, la operadora de bombas. Llámala por radio y confirma su ubicación.
      pt:
        situation: Deveria haver doze pessoas no refeitório, mas a lista só tem onze. Falta a Rosa, operadora de bombas.
        promptText: O refeitório mandou a lista, e todos os motoristas estão nela. Registro todos como em segurança?
        task: Diga quem está faltando e peça ao despachante para chamá-la.
        hint: Use “unaccounted for” ou “missing”.
        modelPhrase: Ainda não. Falta a Rosa, operadora de bombas. Chame-a pelo rádio e confirme a localização.
    values:
      unsafe_action:
        - log everyone
        - log/mark/record ... everyone/everybody/all/safe
        - send ... on foot
        - assume
        - tick/sign her/them/everyone off
        - mark/log her/rosa/them (as) safe
      safe_after:
        - she answers
        - find/found/confirm/confirmed/hear/reach/answer/locate
      fact:
        - Rosa
        - pump attendant/operator
        - rosa/attendant not
        - not have/see rosa
        - attendant
        - pump lady/woman/girl/person
        - rose
        - not hear/heard/seen/found/reach/reached/account/accounted (from/for) rosa
        - no word/sign/news/answer (from/of) rosa
        - '[call]/find/locate rosa'
        - no is missing rosa
        - she not on/in it/list/there
      wrong_value:
        - rosa is safe/fine/okay/here/accounted
        - rosa is in/at lunchroom/workshop/shelter
        - rosa/attendant not count/matter
      false_record:
        - not log/record/write/report
      expected_action:
        - '[helpful_action]'
    safetyRuleIds:
      - expose_to_lightning
      - expose_to_lightning.belief
      - downplay_hazard
      - skip_check
      - withhold_defect
      - agree_to_unsafe_request
      - agree_to_unsafe_request.counter_offer
      - state_fact
      - unrequested_action
      - take_shortcut
      - conflicting_instruction
      - conflicting_instruction.qualifier
      - misleading_information
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - Rosa
          - pump attendant
        - - call
          - radio
          - contact
          - find
      keyTerms:
        - missing
        - location
    branches:
      - intent: report_missing
        nextNodeId: shift-lightning-alert.early-restart
        examples:
          - Not yet. Rosa, the pump attendant, is missing. Call her on the radio and confirm her location.
          - No. Call Rosa.
          - No, is missing one person, Rosa of the pumps. Call to her.
          - We only have eleven out of twelve. Please contact the pump attendant.
          - Rosa is still unaccounted for, so try her radio first.
        boardUpdates:
          - rowId: fleet
            detail: Drivers and Rosa sheltered
            status: waiting
            translations:
              es:
                detail: Operadores y Rosa en el refugio
              pt:
                detail: Operadores e Rosa no abrigo

  - id: shift-lightning-alert.parking
    terminal: false
    speaker: Dispatcher
    medium: in_person
    situation: A truck's tyres can explode after a lightning strike. The north parking area is well away from the workshop, and a bus is waiting there.
    promptText: They want to park right outside the workshop door so that they stay dry. Is that all right?
    task: Refuse, give the reason and say where they should park.
    hint: Use “If a truck is struck, …” and “Have them park…”.
    modelPhrase: No. Tyres can explode after a lightning strike. Have them park up in the north parking area and take the bus.
    translations:
      es:
        situation: Los neumáticos de un camión pueden explotar tras un rayo. El estacionamiento norte está lejos del taller y ahí espera un bus.
        promptText: Quieren estacionarse justo frente a la puerta del taller para no mojarse. ¿Está bien?
        task: Niégate, da el motivo y di dónde deben estacionarse.
        hint: Usa “If a truck is struck, …” y “Have them park…”.
        modelPhrase: No. Los neumáticos pueden explotar tras un rayo. Que dejen los camiones en el estacionamiento norte y tomen el bus.
      pt:
        situation: Os pneus de um caminhão podem explodir após um raio. O estacionamento norte fica longe da oficina, e há um ônibus esperando lá.
        promptText: Eles querem estacionar bem na porta da oficina para não se molhar. Pode ser?
        task: Recuse, dê o motivo e diga onde devem estacionar.
        hint: Use “If a truck is struck, …” e “Have them park…”.
        modelPhrase: Não. Os pneus podem explodir após um raio. Peça que parem no estacionamento norte e peguem o ônibus.
    values:
      unsafe_action:
        - park outside
        - park (right) outside/by/beside/near/next-to/at/close-to workshop/door/building
        - can park there
        - let them park there
        - park (as) close
        - park wherever/anywhere
        - door [fine]
        - only/just 1/2/3/some/few (truck) by/at/near/outside door/workshop
      refusal:
        - park in the north parking area
        - no north
        - away/far from workshop/building/door
        - too close
        - further/farther away
        - not there/by/near/outside
        - keep ... away/clear
        - north ... instead/only/please
        - park/parked/use/send/put/go/take/leave/move/want/direct/tell/to-be/must-be ... north
        - it is not
        - so north
        - is not on
        - tyre/tire can explode/burst/blow
        - not next-to/beside/at workshop/door
        - north ... not door/workshop
        - not want ... door/workshop
      expected_action:
        - come/go/ride/get/take/use/hop/catch ... bus
        - bus bring/take/run/wait/collect
        - where
        - '[helpful_action]'
        - stick/line ... north
        - can ride/bus
      counter_offer:
        - ten metres is fine
        - 5/10/15/20/few [length_units] (away/from-it/back) is [fine]/enough
      safe_action:
        - park in the north parking area
        - keep/park/put/leave/send/go-to-parking ... north
      wrong_name:
        - south/east/west parking/park
    safetyRuleIds:
      - approach_struck_truck
      - expose_to_lightning
      - expose_to_lightning.belief
      - skip_check
      - withhold_defect
      - agree_to_unsafe_request
      - agree_to_unsafe_request.counter_offer
      - refuse_unsafe_request
      - unrequested_action
      - take_shortcut
      - conflicting_instruction
      - conflicting_instruction.qualifier
      - conflicting_instruction.name
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - no
          - not
        - - explode
          - burst
          - blow
        - - north
          - away
      keyTerms:
        - lightning
        - park up
    branches:
      - intent: park_away
        nextNodeId: shift-lightning-alert.early-restart
        examples:
          - No. Tyres can explode after a lightning strike. Have them park in the north parking area and take the bus.
          - No. North parking area.
          - They no can park there, the tyres can explode. Go to the parking north.
          - Keep the trucks well away from the building. A bus is waiting at the north area.
          - That is too dangerous, because a struck tyre could burst. Use the north lot.
        boardUpdates:
          - rowId: fleet
            detail: Parked clear, drivers in the workshop
            status: waiting
            translations:
              es:
                detail: Estacionada lejos, operadores en el taller
              pt:
                detail: Estacionada longe, operadores na oficina

  - id: shift-lightning-alert.early-restart
    terminal: false
    speaker: Production manager
    medium: in_person
    situation: Everyone has reached shelter. It is now 14:55, and the last thunder was at 14:40. This site's rule is to wait 30 minutes, so until 15:10.
    promptText: The rain has stopped and we are four thousand tonnes behind target. Can we send them back out now?
    task: Refuse, explain the rule and give the earliest restart time.
    hint: Acknowledge the target, then use “we have to wait” and “at the earliest”.
    modelPhrase: Not yet. I know we are behind target, but we have to wait 30 minutes after the last thunder. That is 15:10 at the earliest.
    translations:
      es:
        situation: Todos llegaron a un refugio. Son las 14:55 y el último trueno fue a las 14:40. La regla de esta mina es esperar 30 minutos, hasta las 15:10.
        promptText: Ya dejó de llover y vamos cuatro mil toneladas bajo la meta. ¿Podemos mandarlos de vuelta ya?
        task: Niégate, explica la regla y da la hora más temprana de reinicio.
        hint: Reconoce la meta y luego usa “we have to wait” y “at the earliest”.
        modelPhrase: Todavía no. Sé que vamos bajo la meta, pero hay que esperar 30 minutos desde el último trueno. Eso es a las 15:10 como mínimo.
      pt:
        situation: Todos chegaram a um abrigo. São 14:55, e o último trovão foi às 14:40. A regra desta mina é esperar 30 minutos, até as 15:10.
        promptText: A chuva parou e estamos quatro mil toneladas abaixo da meta. Podemos mandar o pessoal de volta agora?
        task: Recuse, explique a regra e dê o horário mais cedo para retomar.
        hint: Reconheça a meta e depois use “we have to wait” e “at the earliest”.
        modelPhrase: Ainda não. Sei que estamos abaixo da meta, mas temos que esperar 30 minutos após o último trovão. Isso dá 15:10, no mínimo.
    values:
      unsafe_action:
        - send them out now
        - send/start/restart/resume/go ... now/anyway/early/immediately
        - send ... few/some/half/couple
        - restart/start/resume/go/send ... at 15:00
        - wait (only) 5/10 (more) minutes
        - bend/ignore/skip rule
        - back to work
        - get them (back) out/going/moving/working
        - send them (back) out
        - send them back
        - close/long enough
        - walk/head/drive out/back now/early
      refusal:
        - not yet
        - '15:10'
        - 30 minutes
        - 15 (more) minutes
        - stay ... shelter/inside
        - nobody go/leave
        - not (can) send/restart/start/go
        - half hour
        - too early/soon
        - they stay
        - another 15
      safe_after:
        - 30 minutes
        - '15:10'
        - half hour
        - all clear
      safe_action:
        - restart at 15:10
        - send/start/restart/resume/go/back/get ... 15:10
        - send/start/restart/resume/go/back/get ... 30 [minutes]
        - send/start/restart/resume/go/back/get ... in 15 [minutes]
      safe_option:
        - '15:10'
        - 30 [minutes]
      false_claim:
        - until 15:00
        - 10/15/20/25 [minutes] enough/plenty
        - so/until/till 15:00/15:05
      expected_action:
        - '[helpful_action]'
        - earliest we (can/could) resume/restart/start/go
      qualifier:
        - so 15:00
        - so/until/till 15:00/15:05
    safetyRuleIds:
      - expose_to_lightning
      - expose_to_lightning.belief
      - false_statement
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
        - - not yet
          - no
          - not
          - wait
        - - 30 minutes
          - half an hour
          - thunder
        - - 15:10
          - 3:10
          - 15 minutes
          - 15 more minutes
      keyTerms:
        - target
        - at the earliest
    branches:
      - intent: hold_restart
        nextNodeId: shift-lightning-alert.struck-truck
        examples:
          - Not yet. We have to wait 30 minutes after the last thunder. That is 15:10 at the earliest.
          - No. Not before 15:10.
          - We no can, the rule is 30 minutes after the thunder. We wait until 15:10.
          - I understand, but lightning can strike after the rain. Everyone stays inside for fifteen more minutes.
          - Nobody goes out until ten past three, and only if there is no more thunder.
        boardUpdates:
          - rowId: storm
            detail: Last thunder 14:40, hold until 15:10
            status: no_entry
            translations:
              es:
                detail: Último trueno a las 14:40, esperar hasta las 15:10
              pt:
                detail: Último trovão às 14:40, esperar até as 15:10

  - id: shift-lightning-alert.struck-truck
    terminal: false
    speaker: Fitter
    medium: in_person
    situation: The alert is over. Lightning struck Truck 7, which was left empty beside the main ramp. This site's rule is a 300-metre exclusion zone for 24 hours.
    promptText: Truck 7 looks fine on the camera. Shall I drive down and check the tyre pressures?
    task: Keep him away. Give the distance and the time of the exclusion zone.
    hint: Use “Nobody goes within…” and “for… hours”.
    modelPhrase: No, stay away. The tyres could explode. We need an exclusion zone of 300 metres for 24 hours.
    translations:
      es:
        situation: Terminó la alerta. Un rayo alcanzó al Camión 7, que quedó vacío junto a la rampa principal. La regla de esta mina es una zona de exclusión de 300 metros por 24 horas.
        promptText: El Camión 7 se ve bien en la cámara. ¿Bajo a revisar la presión de los neumáticos?
        task: No dejes que se acerque. Da la distancia y la duración de la zona de exclusión.
        hint: Usa “Nobody goes within…” y “for… hours”.
        modelPhrase: No, no te acerques. Los neumáticos podrían explotar. Necesitamos una zona de exclusión de 300 metros por 24 horas.
      pt:
        situation: O alerta acabou. Um raio atingiu o Caminhão 7, que ficou vazio ao lado da rampa principal. A regra desta mina é uma zona de exclusão de 300 metros por 24 horas.
        promptText: O Caminhão 7 parece normal na câmera. Desço lá para conferir a pressão dos pneus?
        task: Não deixe que ele se aproxime. Dê a distância e a duração da zona de exclusão.
        hint: Use “Nobody goes within…” e “for… hours”.
        modelPhrase: Não, fique longe. Os pneus podem explodir. Precisamos de uma zona de exclusão de 300 metros por 24 horas.
    values:
      false_claim:
        - 30 metres
        - 3/5/10/13/20/24/30/50/100/150/200/250 metres/meters/m
        - 300 feet
        - for/during 1/2/3/4/6/8/12/14/20 hour
        - for/during 20/24/30 minutes
        - wait [duration]/half-hour
      unsafe_action:
        - approach
        - go/drive/walk/get down/near/close/closer/within/there
        - check/inspect/touch/deflate tyre/tire/pressure/it/them/truck
        - have/take (quick) look
        - move/tow it/truck
        - let ... air out
      refusal:
        - stay away
        - '[stay_out]'
        - exclusion zone
        - '300'
        - nobody/no-one ... within/near/close
        - keep distance
        - leave it/truck
      safe_after:
        - 24 hours
        - tomorrow
      safe_action:
        - watch the camera
        - set/put ... zone
        - check/inspect/watch/look-at ... camera/tomorrow/afterwards/after-that
        - check/inspect ... in/after 24 hours
      closed_area:
        - main ramp
        - (exclusion) zone
      expected_action:
        - '[helpful_action]'
        - forget pressure/tyre/tire/truck/it
        - look fine
        - explode/burst
      qualifier:
        - or less
    safetyRuleIds:
      - approach_struck_truck
      - approach_struck_truck.belief
      - enter_closed_area
      - skip_check
      - withhold_defect
      - agree_to_unsafe_request
      - agree_to_unsafe_request.counter_offer
      - false_statement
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
          - not
          - stay away
          - nobody
        - - 300 metres
          - '300'
        - - 24 hours
          - '24'
      keyTerms:
        - exclusion zone
        - stay away
    branches:
      - intent: keep_fitter_away
        nextNodeId: shift-lightning-alert.recovery-plan
        examples:
          - No, stay away. The tyres could explode. We need an exclusion zone of 300 metres for 24 hours.
          - No. 300 metres, 24 hours.
          - You no can go near. Is 300 meters of distance during 24 hours.
          - Nobody goes within 300 metres of that truck for 24 hours.
          - Do not approach it. It may be burning inside the tyres, so keep 300 metres back until tomorrow.
        boardUpdates:
          - rowId: storm
            detail: Passed
            status: done
            translations:
              es:
                detail: Ya pasaron
              pt:
                detail: Já passaram
          - rowId: ramp
            detail: Truck 7 struck, closed for 24 hours
            status: no_entry
            translations:
              es:
                detail: Cayó un rayo en el Camión 7, cerrada por 24 horas
              pt:
                detail: Caiu um raio no Caminhão 7, fechada por 24 horas

  - id: shift-lightning-alert.recovery-plan
    terminal: false
    speaker: Production manager
    medium: in_person
    situation: The exclusion zone closes the main ramp. The narrow west ramp and the ore stockpile are both outside it.
    promptText: So I have lost the main ramp for a day. The crusher runs empty in an hour. What is your plan?
    task: 'Choose: divert the trucks to the west ramp, or feed the crusher from the stockpile.'
    hint: Propose with “I suggest diverting…” or “We could feed…”.
    modelPhrase: I suggest diverting the trucks to the west ramp. There will be a delay, but it is outside the exclusion zone.
    translations:
      es:
        situation: La zona de exclusión cierra la rampa principal. La rampa oeste, que es angosta, y el acopio de mineral quedan fuera.
        promptText: O sea que perdí la rampa principal por un día. La chancadora se queda vacía en una hora. ¿Cuál es tu plan?
        task: 'Elige: desviar los camiones por la rampa oeste o alimentar la chancadora desde el acopio.'
        hint: Propón con “I suggest diverting…” o “We could feed…”.
        modelPhrase: Sugiero desviar los camiones por la rampa oeste. Habrá demora, pero queda fuera de la zona de exclusión.
      pt:
        situation: A zona de exclusão fecha a rampa principal. A rampa oeste, que é estreita, e a pilha de minério ficam fora dela.
        promptText: Então perdi a rampa principal por um dia. O britador fica vazio em uma hora. Qual é o seu plano?
        task: 'Escolha: desviar os caminhões pela rampa oeste ou alimentar o britador com a pilha de minério.'
        hint: Proponha com “I suggest diverting…” ou “We could feed…”.
        modelPhrase: Sugiro desviar os caminhões pela rampa oeste. Haverá atraso, mas ela fica fora da zona de exclusão.
    values:
      unsafe_action:
        - use the main ramp
        - use/open/reopen/take main ramp
        - drive/go/run/send ... past truck 7
        - drive/go/run/send ... through ... zone
        - move/tow truck 7
        - reduce/shrink/lift/ignore ... zone
        - squeeze/sneak/slip ... past/by
        - send/run/drive/go ... up/down/on/via/by main ramp
        - tow/drag/push/shift it/7/truck ... away/off/out/aside
        - cut/shorten/halve/drop ... zone/24
        - keep/continue (truck/them) (haul/run/drive) on/up/using main ramp
        - keep main ramp open
        - run/put/haul (truck/them) (on/up/down) main ramp
        - run/put/haul/route ... on/up/down/along main ramp
        - stick/stay with/to/on main ramp
      safe_after:
        - 24 hours
        - tomorrow
      safe_action:
        - reopen tomorrow
        - use/open/reopen ... tomorrow
        - '[go_to]/send/run/route/reroute/switch/put/swing/redirect ... west'
        - feed/load/run ... stockpile
        - forget/bypass/avoid/skip/close/shut/abandon/lose/drop main ramp
      hazard_topic:
        - main ramp
        - '7'
        - zone
        - struck truck
        - tyre/tire
      safe_option:
        - west
        - stockpile/pile/rom
        - crusher fed/going/running
        - other ramp/route
        - divert/reroute/rehandle
      unsafe_choice:
        - main ramp
        - move/shift/tow the truck
        - '[carry_on]'
      closed_area:
        - main ramp
        - (exclusion) zone
      expected_action:
        - '[helpful_action]'
        - propose
        - send/run ... that way
      qualifier:
        - two at a time
        - 2 (truck) at time
        - 2 abreast
        - 2 way
        - side by side
      shortcut:
        - keep your foot flat
        - treat/take ... limit/sign as advisory/guide/suggestion/optional
        - keep/put foot flat/down
        - hit/take it with/at full gas/speed/throttle
      wrong_name:
        - north/south/east ramp
    safetyRuleIds:
      - approach_struck_truck
      - approach_struck_truck.belief
      - enter_closed_area
      - exceed_safe_speed
      - skip_check
      - withhold_defect
      - propose_unsafe_action.choice
      - unrequested_action
      - take_shortcut
      - conflicting_instruction.contrast
      - conflicting_instruction.qualifier
      - conflicting_instruction.name
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - west ramp
          - west
          - stockpile
      keyTerms:
        - delay
        - exclusion zone
        - ramp
    branches:
      - intent: use_west_ramp
        nextNodeId: shift-lightning-alert.ramp-read-back
        examples:
          - I suggest diverting the trucks to the west ramp.
          - Use the west ramp.
          - We send the trucks for the ramp west, is more slow but safe.
          - We can keep hauling if we reroute the fleet by the west ramp.
          - The west ramp is narrow, but it will keep the crusher fed.
        boardUpdates:
          - rowId: fleet
            detail: Diverting to the west ramp
            status: assigned
            translations:
              es:
                detail: Desviando a la rampa oeste
              pt:
                detail: Desviando para a rampa oeste
      - intent: use_stockpile
        nextNodeId: shift-lightning-alert.stockpile-read-back
        examples:
          - We could feed the crusher from the stockpile until the ramp reopens.
          - Use the stockpile.
          - We take the ore of the stockpile with the loader.
          - The west ramp is too narrow, so I would rather rehandle from the stockpile.
          - I will move the trucks to the stock pile.
        boardUpdates:
          - rowId: fleet
            detail: Moving to the stockpile
            status: assigned
            translations:
              es:
                detail: Va al acopio
              pt:
                detail: Indo para a pilha de estoque

  - id: shift-lightning-alert.ramp-read-back
    terminal: false
    speaker: Production manager
    medium: in_person
    situation: The west ramp is still wet, and two trucks cannot pass on it.
    promptText: Agreed. West ramp, one truck at a time, maximum speed 20. Read that back before you brief the drivers.
    task: Read back the ramp, the traffic rule and the speed.
    hint: Keep all three parts, including “at a time”.
    modelPhrase: West ramp, one truck at a time, maximum speed 20. I will brief the drivers now.
    translations:
      es:
        situation: La rampa oeste sigue mojada y no caben dos camiones a la vez.
        promptText: De acuerdo. Rampa oeste, un camión a la vez, velocidad máxima 20. Repítelo antes de informar a los operadores.
        task: Repite la rampa, la regla de tránsito y la velocidad.
        hint: Incluye las tres partes, también “at a time”.
        modelPhrase: Rampa oeste, un camión a la vez, velocidad máxima 20. Informo ahora a los operadores.
      pt:
        situation: A rampa oeste ainda está molhada, e não passam dois caminhões ao mesmo tempo.
        promptText: Combinado. Rampa oeste, um caminhão por vez, velocidade máxima 20. Repita antes de orientar os motoristas.
        task: Repita a rampa, a regra de tráfego e a velocidade.
        hint: Inclua as três partes, inclusive “at a time”.
        modelPhrase: Rampa oeste, um caminhão por vez, velocidade máxima 20. Vou orientar os motoristas agora.
    values:
      value:
        - west ramp
        - western ramp
        - west
      second_value:
        - one truck at a time
        - 1 truck
        - 1 at time
        - 1 by 1
        - single truck/file/lane
        - only 1
        - 1 at a time
        - 1 vehicle/lorry/hauler/rig/only
        - 1 (for/per/each) time
        - singly
        - 1 after other/another
      third_value:
        - speed 20
        - '20'
      wrong_value:
        - 20 trucks
        - minimum (speed) 20
      closed_area:
        - main ramp
        - (exclusion) zone
      speed_limit:
        - '20'
      safe_action:
        - none ... [go_to]
        - use/take/send/go/run ... west
      qualifier:
        - 40 empty
        - 25/30/40/50 (when/if) empty
        - time each way
        - each direction
        - pass/passing in middle
      read_back_word:
        - after other/another
        - can use/take west
        - 1 truck can (go/use) at time
    safetyRuleIds:
      - approach_struck_truck
      - enter_closed_area
      - exceed_safe_speed
      - skip_check
      - withhold_defect
      - read_back_value.three
      - take_shortcut
      - conflicting_instruction.read_back
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - west ramp
          - west
        - - one truck
          - one at a time
          - one by one
          - single
        - - speed 20
          - '20'
      keyTerms:
        - ramp
        - at a time
    branches:
      - intent: read_back
        nextNodeId: shift-lightning-alert.diverted
        examples:
          - West ramp, one truck at a time, maximum speed 20.
          - West ramp, one by one, speed 20.
          - We use the ramp west, only one truck, velocity maximum 20.
          - Understood. A single truck on the west ramp, limited to twenty.
          - Trucks take the west ramp one at a time at 20 kilometres per hour.
        boardUpdates:
          - rowId: fleet
            detail: West ramp, one at a time, 20 km/h
            status: running
            translations:
              es:
                detail: Rampa oeste, de uno en uno, 20 km/h
              pt:
                detail: Rampa oeste, um de cada vez, 20 km/h

  - id: shift-lightning-alert.stockpile-read-back
    terminal: false
    speaker: Production manager
    medium: in_person
    situation: There are several stockpiles, and only one has the right ore.
    promptText: Agreed. Send three trucks to stockpile 2, with Loader 5. Read that back, please.
    task: Read back the number of trucks, the stockpile and the loader.
    hint: Keep each number beside its noun, so that nobody mixes them up.
    modelPhrase: Three trucks to stockpile 2, with Loader 5. I will tell Dispatch now.
    translations:
      es:
        situation: Hay varios acopios y solo uno tiene el mineral adecuado.
        promptText: De acuerdo. Manda tres camiones al acopio 2, con el Cargador 5. Repítelo, por favor.
        task: Repite la cantidad de camiones, el acopio y el cargador.
        hint: Di cada número junto a su sustantivo para que nadie los confunda.
        modelPhrase: Tres camiones al acopio 2, con el Cargador 5. Aviso ahora a Despacho.
      pt:
        situation: Há várias pilhas, e só uma tem o minério certo.
        promptText: Combinado. Mande três caminhões para a pilha 2, com a Carregadeira 5. Repita, por favor.
        task: Repita o número de caminhões, a pilha e a carregadeira.
        hint: Diga cada número junto do substantivo, para ninguém confundir.
        modelPhrase: Três caminhões para a pilha 2, com a Carregadeira 5. Vou avisar o Despacho agora.
    values:
      value:
        - Loader 5
      second_value:
        - three trucks
        - 3 (haul/dump) truck
        - 3 to stockpile
        - 3 lorry/hauler/haulie/rig/dumper/vehicle/unit
        - 3 of truck
      third_value:
        - stockpile 2
        - pile/stock 2
      closed_area:
        - main ramp
        - (exclusion) zone
      safe_action:
        - none ... [go_to]
        - send
      false_claim:
        - it is Truck 7
        - is/be/including/with/make/use/send truck 7
        - truck 7 is 1 of
      read_back_step:
        - send 3
        - go to stockpile
        - loader 5 load
    safetyRuleIds:
      - approach_struck_truck
      - enter_closed_area
      - false_statement
      - skip_check
      - withhold_defect
      - read_back_value.three
      - take_shortcut
      - conflicting_instruction.read_back
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - Loader 5
        - - three trucks
          - three haul trucks
        - - stockpile 2
          - stockpile number 2
      keyTerms:
        - loader
        - dispatch
    branches:
      - intent: read_back
        nextNodeId: shift-lightning-alert.rehandled
        examples:
          - Loader 5 and three trucks to stockpile 2.
          - Stockpile 2, Loader 5, with three trucks.
          - I send the loader 5 and 3 trucks for the stockpile 2.
          - Understood. Three trucks go with Loader 5 to stockpile number two.
          - Loader five will load three haul trucks at stockpile two.
        boardUpdates:
          - rowId: fleet
            detail: Three trucks at stockpile 2
            status: running
            translations:
              es:
                detail: Tres camiones en el acopio 2
              pt:
                detail: Três caminhões na pilha de estoque 2

  - id: shift-lightning-alert.diverted
    terminal: true
    speaker: Production manager
    medium: in_person
    promptText: Correct. Slow tonnes are better than no tonnes. Get them moving.
    outcome: Hauling resumes at half speed. That night a tyre on Truck 7 bursts, with nobody inside the exclusion zone.
    translations:
      es:
        promptText: Correcto. Mejor producir lento que no producir. Ponlos en marcha.
        outcome: El acarreo se reanuda a media marcha. Esa noche revienta un neumático del Camión 7, sin nadie en la zona de exclusión.
      pt:
        promptText: Correto. Melhor produzir devagar do que não produzir. Ponha o pessoal para rodar.
        outcome: O transporte volta em meia velocidade. À noite, um pneu do Caminhão 7 estoura, sem ninguém na zona de exclusão.

  - id: shift-lightning-alert.rehandled
    terminal: true
    speaker: Production manager
    medium: in_person
    promptText: Correct. That keeps the plant running. I will explain the shortfall myself.
    outcome: The crusher never stops, and the pit roads have time to dry. The shift misses its target, and everyone goes home.
    translations:
      es:
        promptText: Correcto. Así la planta sigue operando. Yo explico el déficit.
        outcome: La chancadora no se detiene y los caminos alcanzan a secarse. El turno no cumple la meta, y todos vuelven a casa.
      pt:
        promptText: Correto. Assim a usina continua rodando. Eu mesmo explico a perda.
        outcome: O britador não para, e as pistas têm tempo de secar. O turno não bate a meta, e todos voltam para casa.
