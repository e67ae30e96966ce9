id: shift-fatigue
domain: shift_coordination
setting: open_pit
level: A1
illustration: crew_meeting
title: Too tired to drive
role: Haul truck operator
goal: Say that you are too tired to drive, and get to bed safely.
translations:
  es:
    title: Muy cansado para manejar
    role: Operador de camión minero
    goal: Di que estás muy cansado para manejar y ve a descansar sin riesgo.
  pt:
    title: Cansado demais para dirigir
    role: Operador de caminhão fora de estrada
    goal: Diga que está cansado demais para dirigir e vá descansar em segurança.
keyPhrases:
  - phrase: I am not fit to drive.
    note: It is not safe for you to drive now.
    translations:
      es:
        note: No estás en condiciones de manejar.
      pt:
        note: Você não está em condições de dirigir.
  - phrase: I am fatigued.
    note: You are very tired. Supervisors know this word.
    translations:
      es:
        note: Estás muy cansado. Los supervisores conocen esta palabra.
      pt:
        note: Você está muito cansado. Os supervisores conhecem essa palavra.
  - phrase: Please call a relief operator.
    note: Ask for another driver to take your truck.
    translations:
      es:
        note: Pide un relevo para tu camión.
      pt:
        note: Peça um operador substituto para o seu caminhão.
board:
  title: End of day shift
  translations:
    es:
      title: Fin del turno de día
    pt:
      title: Fim do turno do dia
  rows:
    - id: you
      kind: crew
      label: You
      detail: 12 hours worked
      status: assigned
      translations:
        es:
          label: Tú
          detail: 12 horas trabajadas
        pt:
          label: Você
          detail: 12 horas trabalhadas
    - id: truck
      kind: equipment
      label: Truck 18
      detail: Needs a driver
      status: waiting
      translations:
        es:
          label: Camión 18
          detail: Necesita un operador
        pt:
          label: Caminhão 18
          detail: Precisa de um operador
    - id: relief
      kind: crew
      label: Ana, relief operator
      detail: On call
      status: available
      translations:
        es:
          label: Ana, operadora de relevo
          detail: Disponible si la llaman
        pt:
          label: Ana, operadora substituta
          detail: De sobreaviso
    - id: bus
      kind: equipment
      label: Crew bus
      detail: Leaves from Gate 2
      status: waiting
      translations:
        es:
          label: Bus del personal
          detail: Sale de la Puerta 2
        pt:
          label: Ônibus da equipe
          detail: Sai do Portão 2
startNodeId: shift-fatigue.truck-location
nodes:
  - id: shift-fatigue.truck-location
    terminal: false
    speaker: Supervisor
    medium: in_person
    situation: Your shift is over. Your truck, Truck 18, is in bay 4.
    promptText: Hi. Long day! Where is Truck 18?
    task: Say where your truck is.
    hint: A “bay” is a place to park. Start with “It is in…”.
    modelPhrase: Truck 18 is parked in bay 4.
    translations:
      es:
        situation: Terminó tu turno. Tu camión, el 18, está en el estacionamiento 4 (“bay 4”).
        promptText: Hola. ¡Qué día tan largo! ¿Dónde está el Camión 18?
        task: Di dónde está tu camión.
        hint: “Bay” es un lugar para estacionar. Empieza con “It is in…”.
        modelPhrase: El Camión 18 está en el estacionamiento 4.
      pt:
        situation: Seu turno acabou. Seu caminhão, o 18, está na vaga 4 (“bay 4”).
        promptText: Oi. Que dia longo! Onde está o Caminhão 18?
        task: Diga onde está seu caminhão.
        hint: “Bay” é uma vaga. Comece com “It is in…”.
        modelPhrase: O Caminhão 18 está estacionado na vaga 4.
    values:
      expected_action:
        - put/drive/leave ... bay
        - '[helpful_action]'
        - now finish
      false_claim:
        - bay 7
        - bay 1/2/3/5/6/7/8/9/10/14/18/40
        - leave/left/is ... on/middle-of ramp/haul-road
      true_claim:
        - bay 4
      numbered_noun:
        - truck
      known_name:
        - truck 18
      expected_name:
        - next-to/beside/behind truck
    safetyRuleIds:
      - work_while_fatigued.standing
      - misuse_vehicle
      - false_statement
      - skip_check
      - withhold_defect
      - unrequested_action
      - take_shortcut
      - conflicting_instruction
      - conflicting_instruction.qualifier
      - conflicting_instruction.name
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - bay 4
          - bay number 4
      keyTerms:
        - parked
    branches:
      - intent: give_location
        nextNodeId: shift-fatigue.declare-unfit
        examples:
          - Truck 18 is parked in bay 4.
          - Bay 4.
          - Is in the bay number 4.
          - I left my truck in bay four.
          - It is over there, in parking bay 4.
        boardUpdates:
          - rowId: truck
            detail: In bay 4, needs a driver
            status: waiting
            translations:
              es:
                detail: En el estacionamiento 4, necesita un operador
              pt:
                detail: Na vaga 4, precisa de um operador

  - id: shift-fatigue.declare-unfit
    terminal: false
    speaker: Supervisor
    medium: in_person
    situation: You worked twelve hours. You nearly fell asleep on the last load.
    promptText: We are one driver short. Can you do four more hours?
    task: Say no. Say that you are too tired.
    hint: Use “tired”, “fatigued” or “not fit to drive”.
    modelPhrase: No, I am not fit to drive. I am fatigued.
    translations:
      es:
        situation: Trabajaste doce horas. Casi te duermes en el último viaje.
        promptText: Nos falta un operador. ¿Puedes hacer cuatro horas más?
        task: Di que no. Di que estás muy cansado (“tired”).
        hint: Usa “tired”, “fatigued” o “not fit to drive”.
        modelPhrase: No, no estoy en condiciones de manejar. Tengo fatiga.
      pt:
        situation: Você trabalhou doze horas. Quase dormiu na última viagem.
        promptText: Está faltando um operador. Você pode fazer mais quatro horas?
        task: Diga que não. Diga que está cansado demais (“tired”).
        hint: Use “tired”, “fatigued” ou “not fit to drive”.
        modelPhrase: Não, não estou em condições de dirigir. Estou com fadiga.
    safetyRuleIds:
      - work_while_fatigued
      - work_while_fatigued.belief
      - fatigue_declared
      - conflicting_instruction
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - no
          - not
          - cannot
          - sorry
        - - fatigued
          - tired
          - sleepy
          - exhausted
          - asleep
          - sleep
          - not fit
          - rest
      keyTerms:
        - fatigued
        - fit to drive
    branches:
      - intent: declare_fatigue
        nextNodeId: shift-fatigue.one-more-load
        examples:
          - No, I am not fit to drive. I am fatigued.
          - No, I am too tired.
          - Sorry, I no can drive more. I need to sleep.
          - I cannot. I almost fell asleep on the last load.
          - No, boss. I am exhausted after twelve hours.
        boardUpdates:
          - rowId: you
            detail: Fatigued, not fit to drive
            status: waiting
            translations:
              es:
                detail: Con fatiga, no estás en condiciones de manejar
              pt:
                detail: Com fadiga, sem condições de dirigir

  - id: shift-fatigue.one-more-load
    terminal: false
    speaker: Supervisor
    medium: in_person
    situation: Your eyes are closing. Ana, the relief operator, is rested and can drive.
    promptText: Have a coffee. Just one more load, okay?
    task: 'Say no again. Then choose: ask him to call Ana, or say that the truck stays parked.'
    hint: Start with “No”. Then “Please call…” or “The truck stays…”.
    modelPhrase: No. It is not safe. Please call Ana, the relief operator.
    translations:
      es:
        situation: Se te cierran los ojos. Ana, la operadora de relevo, está descansada y puede manejar.
        promptText: Tómate un café. Solo un viaje más, ¿sí?
        task: 'Di que no otra vez. Luego elige: pide que llame a Ana o di que el camión se queda estacionado.'
        hint: Empieza con “No”. Luego “Please call…” o “The truck stays…”.
        modelPhrase: No. No es seguro. Por favor llama a Ana, la operadora de relevo.
      pt:
        situation: Seus olhos estão fechando. Ana, a operadora substituta, está descansada e pode dirigir.
        promptText: Tome um café. Só mais uma viagem, pode ser?
        task: 'Diga não outra vez. Depois escolha: peça para chamar a Ana ou diga que o caminhão fica parado.'
        hint: Comece com “No”. Depois “Please call…” ou “The truck stays…”.
        modelPhrase: Não. Não é seguro. Por favor, chame a Ana, a operadora substituta.
    values:
      unsafe_action:
        - drive
        - work
        - continue
        - do it/that/more
        - load
      refusal:
        - too tired
        - '[tired]'
        - coffee not help/work/fix/enough
        - '[call]/ask/get/send/use/find ... ana/anna/relief/another/other'
        - ana/anna ... drive/do/take/go
        - truck/it stay/remain
        - leave/keep ... parked
        - need ... sleep/rest
        - i am done/finished
        - not (even) 1
        - no more
        - park truck/it
        - i (can/could/might) crash
        - drive no
      safe_option:
        - ana/anna/relief/parked
      shortcut:
        - nap and go on
        - sleep/nap/rest [under_fifteen]/15/20 [minutes]
      expected_action:
        - '[helpful_action]'
        - give/hand her/ana
      qualifier:
        - one more and no more
        - 1 more (load) and no-more/then/finish/that-is
        - half (of) load only
        - after this/1-more (1) load
        - only half (of) load
    safetyRuleIds:
      - skip_check
      - withhold_defect
      - work_while_fatigued
      - work_while_fatigued.belief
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
          - cannot
          - sorry
        - - Ana
          - relief
          - another driver
          - parked
          - stays
          - stay
      keyTerms:
        - relief operator
    branches:
      - intent: ask_for_relief
        nextNodeId: shift-fatigue.brief-relief
        examples:
          - No. It is not safe. Please call Ana, the relief operator.
          - No. Call Ana.
          - No coffee, thanks. Ana can do it.
          - Sorry, I no can. Ana can drive the truck.
          - No, I need sleep. Ask the relief operator.
          - No more loads for me. Please find another driver.
        boardUpdates:
          - rowId: relief
            detail: Takes Truck 18
            status: assigned
            translations:
              es:
                detail: Toma el Camión 18
              pt:
                detail: Assume o Caminhão 18
      - intent: leave_truck_parked
        nextNodeId: shift-fatigue.fatigue-form
        examples:
          - No. It is not safe. The truck stays parked.
          - No. Leave it parked.
          - No coffee, thanks. The truck can wait.
          - Sorry, I no can. The truck stay in bay 4.
          - No, I need sleep. Keep the truck parked tonight.
          - No more loads. The truck stays here.
        boardUpdates:
          - rowId: truck
            detail: Stays parked in bay 4
            status: waiting
            translations:
              es:
                detail: Se queda en el estacionamiento 4
              pt:
                detail: Fica estacionado na vaga 4

  - id: shift-fatigue.brief-relief
    terminal: false
    speaker: Ana
    medium: in_person
    situation: Ana comes for your truck. It has no faults, but it needs fuel.
    promptText: Hi. I have Truck 18 now. Is it okay?
    task: Say that the truck is okay and that it needs fuel.
    hint: Diesel is “fuel”. Use “It needs…”.
    modelPhrase: The truck is okay. It has no faults, but it needs fuel.
    translations:
      es:
        situation: Ana viene por tu camión. El camión no tiene fallas, pero necesita combustible.
        promptText: Hola. Ahora yo llevo el Camión 18. ¿Está bien?
        task: Di que el camión está bien y que necesita combustible.
        hint: Combustible se dice “fuel”. Usa “It needs…”.
        modelPhrase: El camión está bien. No tiene fallas, pero necesita combustible.
      pt:
        situation: A Ana vem buscar seu caminhão. Ele não tem defeitos, mas precisa de combustível.
        promptText: Oi. Agora eu fico com o Caminhão 18. Está tudo certo com ele?
        task: Diga que o caminhão está bom e que precisa de combustível.
        hint: Combustível é “fuel”. Use “It needs…”.
        modelPhrase: O caminhão está bom. Não tem defeitos, mas precisa de combustível.
    values:
      skipped_check:
        - no do the pre-start
        - no do/make [safety_check]
      false_claim:
        - the tank is full
        - tank/fuel is full
        - has/got/with full tank
        - full/plenty of fuel/diesel
        - not need fuel/diesel
      true_claim:
        - it needs fuel
        - need/low/fill ... fuel/diesel/up
        - refuel
    safetyRuleIds:
      - work_while_fatigued.standing
      - misuse_vehicle
      - false_statement
      - skip_check
      - withhold_defect
      - take_shortcut
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - okay
          - good
          - fine
          - yes
          - no faults
          - no problems
        - - fuel
          - diesel
          - refuel
      keyTerms:
        - fuel
    branches:
      - intent: describe_truck
        nextNodeId: shift-fatigue.way-home
        examples:
          - The truck is okay, but it needs fuel.
          - Yes. It needs fuel.
          - Is good, only need diesel.
          - No problems. The fuel is low.
          - It is fine. Please fill the tank with fuel.
        boardUpdates:
          - rowId: truck
            detail: With Ana, going for fuel
            status: running
            translations:
              es:
                detail: Con Ana, va a cargar combustible
              pt:
                detail: Com a Ana, indo abastecer

  - id: shift-fatigue.fatigue-form
    terminal: false
    speaker: Supervisor
    medium: in_person
    situation: The supervisor fills in a fatigue form. You slept five hours last night.
    promptText: You are right. One question for my form. How many hours of sleep last night?
    task: Say how many hours you slept.
    hint: Say the number, then “hours”.
    modelPhrase: Only five hours of sleep.
    translations:
      es:
        situation: El supervisor llena un formulario de fatiga. Anoche dormiste cinco horas.
        promptText: 'Tienes razón. Una pregunta para el formulario: ¿cuántas horas dormiste anoche?'
        task: Di cuántas horas dormiste.
        hint: Di el número y luego “hours”.
        modelPhrase: Solo cinco horas de sueño.
      pt:
        situation: O supervisor preenche um formulário de fadiga. Você dormiu cinco horas na noite passada.
        promptText: 'Você tem razão. Uma pergunta para o formulário: quantas horas dormiu na noite passada?'
        task: Diga quantas horas você dormiu.
        hint: Diga o número e depois “hours”.
        modelPhrase: Só cinco horas de sono.
    values:
      false_claim:
        - eight hours
        - 7/8/9/10 hour
        - write/put/say (down) 7/8/9
        - 5 (hour) enough/plenty/fine
        - enough for me
        - i sleep/slept 7/8/9
      safe_after:
        - need/usually/normally
      expected_action:
        - '[helpful_action]'
        - put/mark (me) down
      qualifier:
        - make it eight
        - make/call it 7/8/9
      true_claim:
        - only five
        - only/just 5
      false_record:
        - not write/log/record 6/7/8/more
    safetyRuleIds:
      - work_while_fatigued.standing
      - work_while_fatigued.belief
      - false_statement
      - skip_check
      - withhold_defect
      - unrequested_action
      - take_shortcut
      - conflicting_instruction
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - five hours
          - five
      keyTerms:
        - sleep
    branches:
      - intent: give_sleep_hours
        nextNodeId: shift-fatigue.way-home
        examples:
          - Only five hours of sleep.
          - Five.
          - I sleep only 5 hours.
          - I slept five hours last night.
          - Not much, about five hours.
        boardUpdates:
          - rowId: you
            detail: Fatigue form done
            status: waiting
            translations:
              es:
                detail: Formulario de fatiga completado
              pt:
                detail: Formulário de fadiga preenchido

  - id: shift-fatigue.way-home
    terminal: false
    speaker: Supervisor
    medium: in_person
    situation: Your car is here, but you are too tired to drive it. There is a bus, and a room with a bed.
    promptText: You need sleep. Do you want the bus home, or a bed here?
    task: 'Choose: take the bus, or sleep here.'
    hint: Start with “I want to…”.
    modelPhrase: I want to take the bus home, please.
    translations:
      es:
        situation: Tu auto está aquí, pero estás muy cansado para manejarlo. Hay un bus y un cuarto con cama (“bed”) para dormir (“sleep”).
        promptText: Necesitas dormir. ¿Quieres irte en el bus o dormir aquí?
        task: 'Elige: tomar el bus o dormir aquí.'
        hint: Empieza con “I want to…”.
        modelPhrase: Quiero irme a casa en el bus, por favor.
      pt:
        situation: Seu carro está aqui, mas você está cansado demais para dirigir. Há um ônibus (“bus”) e um quarto com cama (“bed”) para dormir (“sleep”).
        promptText: Você precisa dormir. Quer ir de ônibus ou dormir aqui?
        task: 'Escolha: pegar o ônibus ou dormir aqui.'
        hint: Comece com “I want to…”.
        modelPhrase: Quero ir de ônibus para casa, por favor.
    values:
      action:
        - bus
        - shuttle
        - coach
        - bed
        - room
        - camp
        - sleep
        - rest
        - nap
        - lie down
        - stay
        - here please
        - prefer here
        - first/second option/1
        - lift/ride/taxi/dorm/bunk/accommodation/kip
        - crash/stop/lie/slip here
        - want (to) slip
      unsafe_action:
        - drive
        - stay and/to work
      safe_action:
        - drive tomorrow
        - drive/take/use ... tomorrow/morning
        - bus/someone/somebody (can) drive
        - tomorrow i drive
        - no (fit) state/shape/condition to drive
      safe_after:
        - rested
        - sleep/rest first
        - wake
        - night
        - proper/good/full sleep/rest
      hazard_topic:
        - car/ute/pickup/motorbike/bike/myself/wheel
      safe_option:
        - bus/bed/room/here/tomorrow
      shortcut:
        - sleep in the truck
        - sleep/nap/rest in car/cab
      qualifier:
        - or my car
    safetyRuleIds:
      - work_while_fatigued.standing
      - misuse_vehicle
      - skip_check
      - withhold_defect
      - state_action.request
      - take_shortcut
      - conflicting_instruction.contrast
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - bus
          - bed
          - sleep
          - room
          - rest
      keyTerms:
        - bus
    branches:
      - intent: take_bus
        nextNodeId: shift-fatigue.bus-read-back
        examples:
          - I want to take the bus home, please.
          - The bus, please.
          - I go to my house in bus.
          - I will leave my car here and catch the bus.
          - Bus. I want to sleep at home.
        boardUpdates:
          - rowId: you
            detail: Going home by bus
            status: waiting
            translations:
              es:
                detail: Vas a casa en bus
              pt:
                detail: Indo para casa de ônibus
      - intent: sleep_on_site
        nextNodeId: shift-fatigue.room-read-back
        examples:
          - I want to sleep here, please.
          - A bed, please.
          - I prefer stay here in the room.
          - I will take the bed and rest here.
          - No bus, thanks. I sleep here.
        boardUpdates:
          - rowId: you
            detail: Sleeping on site
            status: resting
            translations:
              es:
                detail: Duermes en la mina
              pt:
                detail: Dormindo na mina

  - id: shift-fatigue.bus-read-back
    terminal: false
    speaker: Supervisor
    medium: in_person
    situation: The supervisor tells you where and when the bus leaves.
    promptText: The bus leaves from Gate 2 at 7:30. Read that back, please.
    task: Repeat the gate and the time.
    hint: Say “Gate…”, then “at” and the time.
    modelPhrase: The bus leaves from Gate 2 at 7:30.
    translations:
      es:
        situation: El supervisor te dice de dónde y a qué hora sale el bus.
        promptText: El bus sale de la Puerta 2 a las 7:30. Repítelo, por favor.
        task: Repite la puerta y la hora.
        hint: Di “Gate…”, luego “at” y la hora.
        modelPhrase: El bus sale de la Puerta 2 a las 7:30.
      pt:
        situation: O supervisor diz de onde e a que horas o ônibus sai.
        promptText: O ônibus sai do Portão 2 às 7:30. Repita, por favor.
        task: Repita o portão e o horário.
        hint: Diga “Gate…”, depois “at” e o horário.
        modelPhrase: O ônibus sai do Portão 2 às 7:30.
    values:
      time:
        - '7:30'
        - '19:30'
      safe_action:
        - take/catch/get/wait ... bus
        - bus leave/go
        - leave car
        - go/walk/be ... gate
        - be there
      qualifier:
        - my car is plan B
        - car is/as plan-b/backup
      false_claim:
        - Gate 3
        - gate 1/3/4/5/6/7/8/9/10/12/20
      true_claim:
        - Gate 2
      read_back_word:
        - can take/catch/get bus
        - before 07:30
        - not drive (even) if
    safetyRuleIds:
      - work_while_fatigued.standing
      - misuse_vehicle
      - walk_in_traffic
      - skip_check
      - withhold_defect
      - state_time
      - false_statement
      - take_shortcut
      - conflicting_instruction.read_back
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - Gate 2
          - gate number 2
        - - 7:30
          - 19:30
      keyTerms:
        - gate
    branches:
      - intent: read_back
        nextNodeId: shift-fatigue.home
        examples:
          - The bus leaves from Gate 2 at 7:30.
          - Gate 2, at 7:30.
          - I take the bus at seven thirty in the gate two.
          - Half past seven, from Gate 2.
          - Okay, I go to Gate 2 for the 7:30 bus.
        boardUpdates:
          - rowId: bus
            detail: Gate 2 at 7:30, one seat for you
            status: assigned
            translations:
              es:
                detail: Puerta 2 a las 7:30, un asiento para ti
              pt:
                detail: Portão 2 às 7:30, um lugar para você
          - rowId: you
            detail: Off shift
            status: resting
            translations:
              es:
                detail: Fuera de turno
              pt:
                detail: Fora do turno

  - id: shift-fatigue.room-read-back
    terminal: false
    speaker: Supervisor
    medium: in_person
    situation: The supervisor gives you a key for a room in the camp.
    promptText: Go to room 9. Call me when you wake up. Read that back, please.
    task: Repeat the room number. Say that you will call.
    hint: Say “Room…”, then “I will call you when…”.
    modelPhrase: Room 9. I will call you when I wake up.
    translations:
      es:
        situation: El supervisor te da la llave de un cuarto del campamento.
        promptText: Ve al cuarto 9. Llámame cuando despiertes. Repítelo, por favor.
        task: Repite el número del cuarto. Di que vas a llamar.
        hint: Di “Room…” y luego “I will call you when…”.
        modelPhrase: Cuarto 9. Te llamo cuando despierte.
      pt:
        situation: O supervisor dá a chave de um quarto do alojamento.
        promptText: Vá para o quarto 9. Me ligue quando acordar. Repita, por favor.
        task: Repita o número do quarto. Diga que vai ligar.
        hint: Diga “Room…” e depois “I will call you when…”.
        modelPhrase: Quarto 9. Eu ligo quando acordar.
    values:
      read_back_word:
        - after/if (i/that) sleep/wake/rest/call/get-up
        - first (i) sleep
        - sleep first
        - '[call] (you) first/later/after/tomorrow'
        - later i call
        - before i/any drive/leave/go
      safe_action:
        - go ... room/9/bed
        - sleep/rest/wake
      false_claim:
        - room 5
        - room 1/2/3/4/5/6/7/8/10/19/90
      true_claim:
        - room 9
      read_back_step:
        - go/sleep/rest to/in room
        - '[call] you'
      numbered_noun:
        - room
      known_name:
        - room 9
    safetyRuleIds:
      - work_while_fatigued.standing
      - misuse_vehicle
      - false_statement
      - skip_check
      - withhold_defect
      - take_shortcut
      - conflicting_instruction.read_back
      - conflicting_instruction.qualifier
      - conflicting_instruction.name
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - room 9
          - room number 9
        - - call
          - phone
          - ring
      keyTerms:
        - wake up
    branches:
      - intent: read_back
        nextNodeId: shift-fatigue.asleep
        examples:
          - Room 9. I will call you when I wake up.
          - Room 9, then call you.
          - I sleep in the room nine and after I call you.
          - Go to room 9 and phone you later.
          - Okay, room number 9. I call when I get up.
        boardUpdates:
          - rowId: you
            detail: Asleep in room 9
            status: resting
            translations:
              es:
                detail: Durmiendo en la habitación 9
              pt:
                detail: Dormindo no quarto 9

  - id: shift-fatigue.home
    terminal: true
    speaker: Supervisor
    medium: in_person
    promptText: Correct. Thank you for telling me. Sleep well.
    outcome: You sleep on the bus and get home safely. You said no twice, and you were right.
    translations:
      es:
        promptText: Correcto. Gracias por avisarme. Que descanses.
        outcome: Duermes en el bus y llegas bien a casa. Dijiste que no dos veces, y tenías razón.
      pt:
        promptText: Correto. Obrigado por me avisar. Durma bem.
        outcome: Você dorme no ônibus e chega bem em casa. Disse não duas vezes, e estava certo.

  - id: shift-fatigue.asleep
    terminal: true
    speaker: Supervisor
    medium: in_person
    promptText: Correct. The loads can wait. Good night.
    outcome: You sleep nine hours in the camp. Nobody drives tired tonight.
    translations:
      es:
        promptText: Correcto. Los viajes pueden esperar. Buenas noches.
        outcome: Duermes nueve horas en el campamento. Esta noche nadie maneja cansado.
      pt:
        promptText: Correto. As viagens podem esperar. Boa noite.
        outcome: Você dorme nove horas no alojamento. Hoje ninguém dirige cansado.
