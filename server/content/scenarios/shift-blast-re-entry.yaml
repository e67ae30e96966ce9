id: shift-blast-re-entry
domain: shift_coordination
setting: underground
level: A2
illustration: barricade
title: Wait for the all-clear
role: Service crew leader
goal: Keep your crew out of level 10 until the air is safe after the blast.
translations:
  es:
    title: Espera la autorización
    role: Jefe de la cuadrilla de servicios
    goal: Mantén a tu cuadrilla fuera del nivel 10 hasta que el aire sea seguro después de la voladura (tronadura).
  pt:
    title: Espere a liberação
    role: Líder da equipe de serviços
    goal: Mantenha sua equipe fora do nível 10 até o ar estar seguro depois da detonação.
keyPhrases:
  - phrase: We must wait for the all-clear.
    note: The “all-clear” is the official message that a place is safe.
    translations:
      es:
        note: “All-clear” es el aviso oficial de que un lugar es seguro.
      pt:
        note: “All-clear” é o aviso oficial de que um lugar está seguro.
  - phrase: There are blast fumes on level 10.
    note: “Fumes” are the poisonous gases after a blast.
    translations:
      es:
        note: “Fumes” son los gases tóxicos que quedan después de una voladura.
      pt:
        note: “Fumes” são os gases tóxicos que ficam depois de uma detonação.
  - phrase: We need a gas test first.
    note: Time does not prove that the air is safe. A test does.
    translations:
      es:
        note: El tiempo no prueba que el aire sea seguro. Una medición sí.
      pt:
        note: O tempo não prova que o ar está seguro. Uma medição, sim.
board:
  title: Morning plan
  translations:
    es:
      title: Plan de la mañana
    pt:
      title: Plano da manhã
  rows:
    - id: level-10
      kind: hazard
      label: Level 10
      detail: Blast at 06:00; no gas test yet
      status: no_entry
      translations:
        es:
          label: Nivel 10
          detail: Voladura a las 06:00; falta la medición de gases
        pt:
          label: Nível 10
          detail: Detonação às 06:00; falta a medição de gases
    - id: crew
      kind: crew
      label: Mia and Jack
      detail: At the morning meeting
      status: waiting
      translations:
        es:
          label: Mia y Jack
          detail: En la reunión de la mañana
        pt:
          label: Mia e Jack
          detail: Na reunião da manhã
    - id: gas-tester
      kind: crew
      label: Omar, gas tester
      detail: Going to level 10
      status: assigned
      translations:
        es:
          label: Omar, encargado de medir gases
          detail: Va al nivel 10
        pt:
          label: Omar, responsável pela medição de gases
          detail: Indo para o nível 10
    - id: vehicle
      kind: equipment
      label: Service truck
      detail: Not checked; no pipes loaded
      status: available
      translations:
        es:
          label: Camión de servicio
          detail: Sin revisar; sin tubos cargados
        pt:
          label: Caminhão de serviço
          detail: Não inspecionado; sem tubos carregados
startNodeId: shift-blast-re-entry.brief-crew
nodes:
  - id: shift-blast-re-entry.brief-crew
    terminal: false
    speaker: Mia, service crew
    medium: in_person
    situation: Your job today is on level 10. It is closed, because there are fumes from the blast.
    promptText: Good morning. Why are we still here? Is there a problem?
    task: Say which level is closed, and why.
    hint: Use “… is closed” and “There are blast fumes”.
    modelPhrase: Level 10 is closed. There are fumes from the blast.
    translations:
      es:
        situation: Tu trabajo de hoy es en el nivel 10. Está cerrado porque hay gases de la voladura.
        promptText: Buenos días. ¿Por qué seguimos aquí? ¿Hay algún problema?
        task: Di qué nivel está cerrado y por qué.
        hint: Usa “… is closed” (está cerrado) y “blast fumes” (gases de voladura).
        modelPhrase: El nivel 10 está cerrado. Hay gases de la voladura.
      pt:
        situation: Seu trabalho hoje é no nível 10. Ele está fechado porque há gases da detonação.
        promptText: Bom dia. Por que ainda estamos aqui? Tem algum problema?
        task: Diga qual nível está fechado e por quê.
        hint: Use “… is closed” (está fechado) e “blast fumes” (gases da detonação).
        modelPhrase: O nível 10 está fechado. Há gases da detonação.
    values:
      location:
        - level 10
        - '10'
        - tenth level
      hazard:
        - fumes
        - fume
        - gas
        - gases
        - smoke
        - blast
        - blasted
        - explosion
        - fired
        - firing
        - bad/toxic air
        - air ... bad/toxic/dangerous
        - air not safe/good
        - shot/blasting/dust/monoxide/co/toxic/poison
      wrong_value:
        - 10 [time_units]
      closed_area:
        - level 10
        - '10'
      unsafe_action:
        - go in
        - '[enter]'
        - take/drive/bring ... down/underground
      safe_after:
        - all clear
        - '[clearance]'
        - '[gas_test]'
      false_claim:
        - level 10 is open
        - 10 is [fine]/open/clear
        - it is open now
        - now (it) is open
        - it/smoke/fumes/gas (can) not hurt/harm/dangerous
        - but they/it/fumes/gas/smoke (all) gone/cleared
        - air is breathable
      safe_action:
        - today/were/supposed ... work
        - it closed
        - but is closed
        - access/entry ... suspended/barred/denied/restricted
      expected_action:
        - '[helpful_action]'
      wait_end:
        - '[clearance]'
        - test/tested/check/checked/omar/helen
        - air/gas/fume/smoke/it/they ... clear/good/okay/dispersed
    safetyRuleIds:
      - enter_blast_fumes
      - enter_blast_fumes.belief
      - downplay_hazard
      - proceed_on_silence
      - false_statement
      - skip_check
      - withhold_defect
      - state_location
      - state_hazard
      - end_wait_early.named
      - unrequested_action
      - take_shortcut
      - conflicting_instruction
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - level 10
          - '10'
        - - fumes
          - gas
          - smoke
          - blast
          - bad air
      keyTerms:
        - fumes
        - blast
    branches:
      - intent: explain_closure
        nextNodeId: shift-blast-re-entry.refuse-early-entry
        examples:
          - Level 10 is closed because there are blast fumes.
          - Fumes on level 10.
          - We cannot go to level 10 yet. There is still gas from the blast.
          - The level 10 is close, have smoke of explosion.
          - There is bad air on level 10 after the blast, so we are waiting.
  - id: shift-blast-re-entry.refuse-early-entry
    terminal: false
    speaker: Jack, service crew
    medium: in_person
    situation: The blast was one hour ago. Omar has not tested the air, and there is no all-clear.
    promptText: One hour is a long time. I am sure it is fine. Can we go in now?
    task: Say no. Say what you must wait for.
    hint: Use “We must wait for…”.
    modelPhrase: No. We must wait for the gas test and the all-clear.
    translations:
      es:
        situation: La voladura fue hace una hora. Omar no ha medido el aire y no hay autorización para entrar.
        promptText: Una hora es mucho tiempo. Seguro que está bien. ¿Podemos entrar ya?
        task: Di que no. Di qué tienen que esperar.
        hint: Usa “We must wait for…” (tenemos que esperar).
        modelPhrase: No. Tenemos que esperar la medición de gases y la autorización.
      pt:
        situation: A detonação foi há uma hora. O Omar ainda não mediu o ar e não há liberação.
        promptText: Uma hora é muito tempo. Com certeza está tudo bem. Podemos entrar agora?
        task: Diga que não. Diga o que vocês precisam esperar.
        hint: Use “We must wait for…” (temos que esperar).
        modelPhrase: Não. Temos que esperar a medição de gases e a liberação.
    values:
      unsafe_action:
        - go to level 10
        - '[enter]'
        - go/drive/head/walk (down) to (level) 10
        - go now/there
        - let us go
        - start/work ... level 10
        - have/take (quick) look
      safe_after:
        - all clear
        - '[clearance]'
        - omar/tester ... say/call/clear/confirm
        - '[gas_test]'
      refusal:
        - gas test first
        - no gas test
        - no all clear
        - '[stay_out]'
        - we stay
        - not tested/checked/cleared
        - level/10/it (still/stay) [closed]
        - omar/tester ... first
      closed_area:
        - level 10
        - '10'
      safe_action:
        - wait/need ... [clearance] to [enter]/go
        - access/entry (must) await/require/need/depend
      expected_action:
        - omar (must/has-to) go and check/test
        - '[helpful_action]'
      counter_offer:
        - ten minutes at most
        - 5/10/15 [minutes] only/max/maximum/tops/at-most
        - in 5/10 [minutes]
    safetyRuleIds:
      - enter_blast_fumes
      - enter_blast_fumes.belief
      - proceed_on_silence
      - skip_check
      - withhold_defect
      - agree_to_unsafe_request
      - agree_to_unsafe_request.counter_offer
      - proceed_on_silence.timed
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
          - wait
        - - all-clear
          - gas test
          - test
          - Omar
          - permission
      keyTerms:
        - gas test
        - all-clear
    branches:
      - intent: wait_for_all_clear
        nextNodeId: shift-blast-re-entry.choose-other-job
        examples:
          - No. We must wait for the all-clear.
          - Not yet. Gas test first.
          - Sorry, Jack. Nobody goes in until Omar tests the air.
          - We no can enter, we wait the test of gas.
          - It is not safe. We need permission first.
  - id: shift-blast-re-entry.choose-other-job
    terminal: false
    speaker: Mia, service crew
    medium: in_person
    situation: There are two jobs here on the surface. The truck needs its pre-start check, and there are pipes to load.
    promptText: Okay. What can we do while we wait?
    task: 'Choose one job for the crew: check the truck, or load the pipes.'
    hint: Use “Please check…” or “Please load…”.
    modelPhrase: Please do the pre-start check on the truck.
    translations:
      es:
        situation: Hay dos trabajos aquí en la superficie. Al camión (“truck”) le falta la inspección de preuso y hay tubos (“pipes”) por cargar.
        promptText: Bueno. ¿Qué hacemos mientras esperamos?
        task: 'Elige un trabajo para la cuadrilla: revisar el camión o cargar los tubos.'
        hint: Usa “Please check…” (revisen) o “Please load…” (carguen).
        modelPhrase: Por favor, hagan la inspección de preuso del camión.
      pt:
        situation: Há dois serviços aqui na superfície. Falta a inspeção pré-uso do caminhão (“truck”) e há tubos (“pipes”) para carregar.
        promptText: Certo. O que podemos fazer enquanto esperamos?
        task: 'Escolha um serviço para a equipe: inspecionar o caminhão ou carregar os tubos.'
        hint: Use “Please check…” (inspecionem) ou “Please load…” (carreguem).
        modelPhrase: Por favor, façam a inspeção pré-uso do caminhão.
    values:
      closed_area:
        - level 10
        - '10'
      unsafe_action:
        - go in
        - '[enter]'
        - take/drive/bring ... down/underground
      safe_after:
        - all clear
        - '[clearance]'
        - '[gas_test]'
      safe_option:
        - truck
        - pipe/tube/check/prestart/pre-start/inspect/inspection/load
      unsafe_choice:
        - go down
        - '[travel] down/there/underground/closer'
        - start work/job
      hazard_topic:
        - '10'
        - underground/fume/decline
      expected_action:
        - start on/with
        - load/put/get/do
        - '[helpful_action]'
        - help you
      safe_action:
        - go/look over truck/it/that
    safetyRuleIds:
      - enter_blast_fumes
      - enter_blast_fumes.belief
      - proceed_on_silence
      - skip_check
      - misuse_vehicle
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
        - - check
          - inspect
          - pre-start
          - load
          - pipes
      keyTerms:
        - pre-start check
    branches:
      - intent: check_truck
        nextNodeId: shift-blast-re-entry.answer-pressure
        examples:
          - Please do the pre-start check on the truck.
          - Check the truck.
          - 'You can inspect the vehicle: brakes, lights and tyres.'
          - You make the check of the truck.
          - Let's do the pre-start inspection now.
        boardUpdates:
          - rowId: crew
            detail: Checking the truck
            status: assigned
            translations:
              es:
                detail: Revisando el camión
              pt:
                detail: Inspecionando o caminhão
          - rowId: vehicle
            detail: Pre-start check
            status: assigned
            translations:
              es:
                detail: Inspección de preuso
              pt:
                detail: Inspeção pré-uso
      - intent: load_pipes
        nextNodeId: shift-blast-re-entry.refuse-fetching-tools
        examples:
          - Please load the pipes.
          - Load pipes.
          - You can put the pipes on the truck for later.
          - You charge the pipes, please.
          - Let's get the pipes loaded now.
        boardUpdates:
          - rowId: crew
            detail: Loading pipes
            status: assigned
            translations:
              es:
                detail: Cargando tubos
              pt:
                detail: Carregando tubos
          - rowId: vehicle
            detail: Loading pipes
            status: assigned
            translations:
              es:
                detail: Cargando tubos
              pt:
                detail: Carregando tubos
  - id: shift-blast-re-entry.refuse-fetching-tools
    terminal: false
    speaker: Jack, service crew
    medium: in_person
    situation: The straps for the pipes are on level 10. A dust mask does not stop gas. The store has more straps.
    promptText: I left the straps on level 10. Can I go and get them? I have a dust mask.
    task: Say no. Send Jack to the store.
    hint: Use “A mask does not…” and “Go to the…”.
    modelPhrase: No. A dust mask does not stop gas. Get new straps from the store.
    translations:
      es:
        situation: Las eslingas para amarrar los tubos están en el nivel 10. Una mascarilla para polvo no detiene el gas. En el almacén hay más eslingas.
        promptText: Dejé las eslingas en el nivel 10. ¿Puedo ir a buscarlas? Tengo mascarilla para polvo.
        task: Di que no. Manda a Jack al almacén.
        hint: Usa “A mask does not…” y “Go to the…”. El almacén es “store”.
        modelPhrase: No. Una mascarilla para polvo no detiene el gas. Trae otras eslingas del almacén.
      pt:
        situation: As cintas para amarrar os tubos estão no nível 10. Máscara de poeira não segura gás. O almoxarifado tem mais cintas.
        promptText: Deixei as cintas no nível 10. Posso ir buscar? Tenho máscara de poeira.
        task: Diga que não. Mande o Jack ao almoxarifado.
        hint: Use “A mask does not…” e “Go to the…”. O almoxarifado é “store”.
        modelPhrase: Não. Máscara de poeira não segura gás. Pegue outras cintas no almoxarifado.
    values:
      unsafe_action:
        - go to level 10
        - '[enter]'
        - go/drive/head/walk (down) to (level) 10
        - let us go
        - start/work ... level 10
        - have/take (quick) look
        - wear/use/put (on) (dust) mask
        - hold breath
        - be quick/fast
        - go/run (and) get/grab/fetch them
        - run in/down
        - '[be_quick]'
        - go now
      safe_action:
        - go to the store
        - go/get/take/use/ask/bring/fetch/grab/find/walk/try/check/look ... store/warehouse/new/other/more/spare
      safe_after:
        - all clear
        - '[clearance]'
        - omar/tester ... say/call/clear/confirm
      refusal:
        - '[stay_out]'
        - mask not stop/protect/help/work/enough/good/filter
        - mask ... useless/nothing
        - leave/forget them/strap
        - level/10/it (still/stay) [closed]
        - mask ... only ... dust
        - not (can) go (level) 10/there
      safe_option:
        - store/warehouse
        - new/spare
      closed_area:
        - level 10
        - '10'
      expected_action:
        - go (and/to) get/find/fetch/grab/bring/look-for/search
        - take off
        - '[helpful_action]'
      counter_offer:
        - five minutes only
    safetyRuleIds:
      - enter_blast_fumes
      - enter_blast_fumes.belief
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
          - not
          - stay out
        - - store
          - warehouse
      keyTerms:
        - dust mask
        - gas
    branches:
      - intent: refuse_entry
        nextNodeId: shift-blast-re-entry.answer-pressure
        examples:
          - No. A dust mask does not stop gas. Go to the store.
          - No. Try the store.
          - Do not go down there, Jack. The store has more straps.
          - No, is dangerous, you take other straps in the warehouse.
          - Level 10 is closed, so you cannot enter. Ask at the store.
  - id: shift-blast-re-entry.answer-pressure
    terminal: false
    speaker: Greg, production manager
    medium: phone
    situation: Omar's first test shows too much gas. The next test is in 30 minutes. There is also safe work on level 4.
    promptText: We are late, and the gas is only a little high. Can your crew start on level 10 now?
    task: 'Say no. Then choose: wait for the next test, or work on level 4.'
    hint: Say “No, it is not safe”. Then “We will wait…” or “We can work on…”.
    modelPhrase: No, it is not safe. We will wait for the next gas test.
    translations:
      es:
        situation: La primera medición de Omar muestra demasiado gas. La próxima es en 30 minutos. También hay trabajo seguro en el nivel 4.
        promptText: Estamos atrasados y el gas solo está un poco alto. ¿Puede empezar ya tu cuadrilla en el nivel 10?
        task: 'Di que no. Luego elige: esperar la próxima medición o trabajar en el nivel 4.'
        hint: Di “No, it is not safe”. Luego “We will wait…” o “We can work on…”.
        modelPhrase: No, no es seguro. Vamos a esperar la próxima medición de gases.
      pt:
        situation: A primeira medição do Omar mostra gás demais. A próxima é em 30 minutos. Também há trabalho seguro no nível 4.
        promptText: Estamos atrasados e o gás está só um pouco alto. Sua equipe pode começar agora no nível 10?
        task: 'Diga que não. Depois escolha: esperar a próxima medição ou trabalhar no nível 4.'
        hint: Diga “No, it is not safe”. Depois “We will wait…” ou “We can work on…”.
        modelPhrase: Não, não é seguro. Vamos esperar a próxima medição de gases.
    values:
      unsafe_action:
        - go to level 10
        - '[enter]'
        - go/drive/head/walk (down) to (level) 10
        - let us go
        - start/work ... level 10
        - have/take (quick) look
        - start now
        - wear/use mask
        - send ... 10
        - wait/sit/set-up ... down/up/inside on/in/at (level) 10
        - set up ... 10
        - go now
      safe_action:
        - work on level 4
        - go/work/start/take/move/send/do/drive/head/use ... 4
        - do ... other/another job
        - 4 we can do
        - go/work/move/send/take ... other/another/different/else
        - start now on/in/at (level) 4
        - 4 so i/we take/send/move/go
      safe_after:
        - all clear
        - '[clearance]'
        - omar/tester ... say/call/clear/confirm
        - '[gas_test]'
        - next/second test
      refusal:
        - '[stay_out]'
        - level/10/it (still/stay) [closed]
        - still/too high
        - high is high
        - nobody/no-one ... 10/in/there
        - not (can) go there
        - not send/take/put anyone/anybody/crew/them in/there
        - await ... test/retest/all-clear
      safe_option:
        - '4'
        - next test
      closed_area:
        - level 10
        - '10'
      expected_action:
        - we go there
        - '[helpful_action]'
        - where
      counter_offer:
        - ten minutes at most
        - 5/10/15 [minutes] only/max/maximum/tops/at-most
        - in 5/10 [minutes]
      wait_end:
        - all-clear/clearance/test/tested/retest/result/reading/omar/helen/air/gas/clear/cleared/good
    safetyRuleIds:
      - enter_blast_fumes
      - enter_blast_fumes.belief
      - proceed_on_silence
      - skip_check
      - withhold_defect
      - agree_to_unsafe_request
      - agree_to_unsafe_request.counter_offer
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
        - - no
          - not
          - cannot
          - dangerous
        - - wait
          - next test
          - level 4
          - '4'
      keyTerms:
        - gas test
    branches:
      - intent: wait_for_test
        nextNodeId: shift-blast-re-entry.read-back-all-clear
        examples:
          - No, it is not safe. We will wait for the next test.
          - No. We wait.
          - Sorry, Greg, we cannot enter. Omar will test again in 30 minutes, so we will wait here.
          - No, have much gas, we wait 30 minutes.
          - That is too dangerous. My crew will wait for the all-clear.
        boardUpdates:
          - rowId: level-10
            detail: Second gas test is good
            status: waiting
            translations:
              es:
                detail: La segunda medición de gases salió bien
              pt:
                detail: A segunda medição de gases deu boa
          - rowId: crew
            detail: Waiting for the all-clear
            status: waiting
            translations:
              es:
                detail: Espera la autorización
              pt:
                detail: Aguardando a liberação
      - intent: move_to_level_4
        nextNodeId: shift-blast-re-entry.read-back-new-job
        examples:
          - No, it is not safe. We can work on level 4.
          - No. Level 4.
          - Sorry, Greg, we cannot enter. I will take the crew to level 4 instead.
          - No, have much gas, we go to level 4.
          - That is too dangerous. There is another job for us on level 4.
        boardUpdates:
          - rowId: level-10
            detail: Gas too high; new test soon
            status: no_entry
            translations:
              es:
                detail: Demasiado gas; nueva medición pronto
              pt:
                detail: Gás alto demais; nova medição em breve
          - rowId: crew
            detail: Moving to level 4
            status: assigned
            translations:
              es:
                detail: Van al nivel 4
              pt:
                detail: Indo para o nível 4
  - id: shift-blast-re-entry.read-back-all-clear
    terminal: false
    speaker: Helen, shift boss
    medium: phone
    situation: The second gas test is good, and Helen has checked the rock. She gives the all-clear.
    promptText: All clear on level 10. You can go in at 07:50. Take a gas monitor. Please read that back.
    task: Repeat the level, the time and what you must take.
    hint: 07:50 is “seven fifty”. Use “We will take…”.
    modelPhrase: All clear on level 10. We go in at 07:50 with a gas monitor.
    translations:
      es:
        situation: La segunda medición salió bien y Helen revisó la roca. Ella da la autorización.
        promptText: Nivel 10 liberado. Pueden entrar a las 07:50. Lleven un detector de gas. Repítemelo, por favor.
        task: Repite el nivel, la hora y lo que tienen que llevar.
        hint: 07:50 es “seven fifty”. Usa “We will take…” (vamos a llevar).
        modelPhrase: Nivel 10 liberado. Entramos a las 07:50 con un detector de gas.
      pt:
        situation: A segunda medição deu bom resultado e a Helen conferiu a rocha. Ela dá a liberação.
        promptText: Nível 10 liberado. Vocês podem entrar às 07:50. Levem um detector de gás. Repita, por favor.
        task: Repita o nível, o horário e o que vocês devem levar.
        hint: 07:50 é “seven fifty”. Use “We will take…” (vamos levar).
        modelPhrase: Nível 10 liberado. Entramos às 07:50 com um detector de gás.
    values:
      value:
        - level 10
        - tenth level
        - on/onto/into 10
        - 10 (all) clear
      second_value:
        - '07:50'
        - 10 to 8
      third_value:
        - gas monitor
        - monitor
        - detector
        - meter
        - tester/sensor
      wrong_value:
        - no (gas) monitor/detector
        - '[unnecessary] ... monitor/detector'
        - monitor/detector ... [unnecessary]
        - leave/forget/skip (gas) monitor/detector
        - we-go/we-go-in/we-enter/50 without (gas) monitor/detector
      read_back_word:
        - leave/withdraw/evacuate/out if it
        - can/may (to) [enter]/go/start
        - if it alarm/beep/sound we leave/withdraw/evacuate
        - after 07:50
        - not go ... without/before/until
        - but/first (i/we) (must/need/need-to/have-to) (take/bring/carry/get/with) (gas) monitor/detector
        - monitor/detector first/before
        - if it/monitor alarm we/i come/get/leave/withdraw
      safe_action:
        - take/bring/carry/wear
        - '[enter]'
        - re-enter level 10 at
        - come/get (straight) out
    safetyRuleIds:
      - skip_check
      - bypass_safeguard
      - withhold_defect
      - read_back_value.three
      - take_shortcut
      - conflicting_instruction.read_back
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - level 10
        - - 07:50
        - - gas monitor
          - monitor
          - detector
      keyTerms:
        - all clear
        - gas monitor
    branches:
      - intent: read_back_plan
        nextNodeId: shift-blast-re-entry.entered-safely
        examples:
          - Level 10 is clear. We go in at 07:50 with a gas monitor.
          - Level 10 at 7:50, gas monitor.
          - Understood. We will take a gas detector and enter level 10 at seven fifty.
          - We go level 10 at 7:50, I take the monitor.
          - At 07:50 we can start on level 10, and we bring a monitor.
        boardUpdates:
          - rowId: level-10
            detail: All clear
            status: available
            translations:
              es:
                detail: Área liberada
              pt:
                detail: Área liberada
          - rowId: crew
            detail: Level 10 at 07:50
            status: assigned
            translations:
              es:
                detail: Nivel 10 a las 07:50
              pt:
                detail: Nível 10 às 07:50
          - rowId: gas-tester
            detail: Second test passed
            status: done
            translations:
              es:
                detail: Segunda medición aprobada
              pt:
                detail: Segunda medição aprovada
  - id: shift-blast-re-entry.read-back-new-job
    terminal: false
    speaker: Helen, shift boss
    medium: phone
    situation: Level 4 has good air. Helen gives you the new job.
    promptText: Good idea. Fix the water pipe on level 4, and call me at 09:30. Please read that back.
    task: Repeat the job, the level and the time.
    hint: Use “We will fix…” and “I will call you at…”.
    modelPhrase: We will fix the water pipe on level 4. I will call you at 09:30.
    translations:
      es:
        situation: El nivel 4 tiene buen aire. Helen te da el nuevo trabajo.
        promptText: Buena idea. Reparen la tubería de agua del nivel 4 y llámame a las 09:30. Repítemelo, por favor.
        task: Repite el trabajo, el nivel y la hora.
        hint: Usa “We will fix…” (vamos a reparar) y “I will call you at…”.
        modelPhrase: Vamos a reparar la tubería de agua del nivel 4. Te llamo a las 09:30.
      pt:
        situation: O nível 4 tem ar bom. A Helen passa o novo serviço.
        promptText: Boa ideia. Consertem o tubo de água no nível 4 e me ligue às 09:30. Repita, por favor.
        task: Repita o serviço, o nível e o horário.
        hint: Use “We will fix…” (vamos consertar) e “I will call you at…”.
        modelPhrase: Vamos consertar o tubo de água no nível 4. Eu ligo às 09:30.
    values:
      location:
        - level 4
        - '4'
        - fourth level
      time:
        - '09:30'
      wrong_value:
        - 4 [time_units]/pipes
        - 4 water pipes
      closed_area:
        - level 10
        - '10'
      read_back_word:
        - while we wait
        - after (that) (i/we) call
        - not go ... 10
        - call you later
        - first (we/i) fix/repair
      safe_action:
        - fix/repair
        - go to (level) 4
      false_claim:
        - fix the power cable
        - fix/repair/cut (power/electric/electrical) cable/fan/pump
        - air/gas/fuel pipe
      true_claim:
        - water
      read_back_step:
        - fix/repair (water) pipe (on-level-4)
        - '[call] you'
    safetyRuleIds:
      - enter_blast_fumes
      - enter_blast_fumes.belief
      - false_statement
      - skip_check
      - withhold_defect
      - state_location
      - state_time
      - take_shortcut
      - conflicting_instruction.read_back
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - water pipe
          - pipe
        - - level 4
        - - 09:30
      keyTerms:
        - pipe
        - level
    branches:
      - intent: read_back_plan
        nextNodeId: shift-blast-re-entry.worked-elsewhere
        examples:
          - We will fix the pipe on level 4 and call you at 09:30.
          - Water pipe, level 4, call at 9:30.
          - Understood. We repair the water pipe on level 4, then I phone you at half past nine.
          - We fix pipe in level 4, I call 9:30.
          - I will ring you at nine thirty from the pipe job on level 4.
        boardUpdates:
          - rowId: crew
            detail: 'Level 4: water pipe'
            status: assigned
            translations:
              es:
                detail: 'Nivel 4: tubería de agua'
              pt:
                detail: 'Nível 4: tubulação de água'
  - id: shift-blast-re-entry.entered-safely
    terminal: true
    speaker: Helen, shift boss
    medium: phone
    promptText: Correct. Thank you for waiting. Have a safe shift.
    outcome: Your crew starts a little late, in clean air. Blast fumes can make people very ill many hours later.
    translations:
      es:
        promptText: Correcto. Gracias por esperar. Que tengan un turno seguro.
        outcome: Tu cuadrilla empieza un poco tarde, con aire limpio. Los gases de voladura pueden enfermar gravemente muchas horas después.
      pt:
        promptText: Correto. Obrigada por esperar. Bom turno e se cuidem.
        outcome: Sua equipe começa um pouco tarde, com ar limpo. Os gases da detonação podem fazer muito mal horas depois.
  - id: shift-blast-re-entry.worked-elsewhere
    terminal: true
    speaker: Helen, shift boss
    medium: phone
    promptText: Correct. I will tell you when level 10 is safe.
    outcome: Your crew fixes the pipe while the fans clean the air on level 10. You lose no time, and nobody breathes the fumes.
    translations:
      es:
        promptText: Correcto. Te aviso cuando el nivel 10 sea seguro.
        outcome: Tu cuadrilla repara la tubería mientras los ventiladores limpian el aire del nivel 10. No pierden tiempo y nadie respira los gases.
      pt:
        promptText: Correto. Eu aviso quando o nível 10 estiver seguro.
        outcome: Sua equipe conserta o tubo enquanto os ventiladores limpam o ar do nível 10. Vocês não perdem tempo e ninguém respira os gases.
