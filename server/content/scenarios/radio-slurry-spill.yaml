id: radio-slurry-spill
domain: radio
setting: plant
level: A1
illustration: pump
title: Spill at pump 4
role: Plant helper, call sign Plant 7
goal: Report a slurry spill on the radio and keep people safe.
translations:
  es:
    title: Derrame en la bomba 4
    role: Ayudante de planta, indicativo Plant 7
    goal: Reporta por radio un derrame de pulpa y protege a los demás.
  pt:
    title: Vazamento na bomba 4
    role: Auxiliar de usina, indicativo Plant 7
    goal: Comunique pelo rádio um vazamento de polpa e proteja as pessoas.
keyPhrases:
  - phrase: Control, this is Plant 7.
    note: Say their name first, then your call sign.
    translations:
      es:
        note: Di primero a quién llamas y luego tu indicativo.
      pt:
        note: Diga primeiro quem você chama e depois o seu indicativo.
  - phrase: There is a spill at pump 4.
    note: Say what you see and where.
    translations:
      es:
        note: Di qué ves y dónde.
      pt:
        note: Diga o que você vê e onde.
  - phrase: Nobody is hurt.
    note: Control always needs to know about people.
    translations:
      es:
        note: Control siempre necesita saber cómo están las personas.
      pt:
        note: O controle sempre precisa saber como estão as pessoas.
  - phrase: Negative, over.
    note: “Negative” means no. “Over” means “please answer”.
    translations:
      es:
        note: “Negative” es no. “Over” es “cambio”.
      pt:
        note: “Negative” é não. “Over” é “câmbio”.
radio:
  channel: Channel 3
  callSign: Plant 7
startNodeId: radio-slurry-spill.report-spill
nodes:
  - id: radio-slurry-spill.report-spill
    terminal: false
    speaker: Control
    medium: radio
    situation: You are Plant 7. Slurry is coming out of a pipe at pump 4.
    promptText: Plant 7, this is Control. What is the problem? Over.
    task: Say your call sign, the problem and the place. End with “over”.
    hint: Use “This is…” and “There is a spill at…”.
    modelPhrase: Control, this is Plant 7. There is a slurry spill at pump 4, over.
    translations:
      es:
        situation: Eres Plant 7. Sale pulpa de una tubería en la bomba 4.
        promptText: Plant 7, aquí Control. ¿Cuál es el problema? Cambio.
        task: Di tu indicativo, el problema y el lugar. Termina con “over”.
        hint: Usa “This is…” y “There is a spill at…” (hay un derrame en…).
        modelPhrase: Control, aquí Plant 7. Hay un derrame de pulpa en la bomba 4, cambio.
      pt:
        situation: Você é Plant 7. Está saindo polpa de um tubo na bomba 4.
        promptText: Plant 7, aqui é o Controle. Qual é o problema? Câmbio.
        task: Diga seu indicativo, o problema e o local. Termine com “over”.
        hint: Use “This is…” e “There is a spill at…” (há um vazamento em…).
        modelPhrase: Controle, aqui é Plant 7. Há um vazamento de polpa na bomba 4, câmbio.
    values:
      wrong_value:
        - pump 4 is [fine]
      call_sign:
        - Plant 7
      hazard:
        - spill
        - spillage/spilled/spilt
        - leak/leaked/leakage
        - slurry/pulp/mud
        - overflow/flood/flooded
        - burst/spray
        - broken/bad pipe
        - pipe ... broken/broke/hole/split
        - come out
        - pour/gush/spew/squirt/spurt
        - pipe/line/hose ... blown/blew/cracked/let-go
        - mess
      location:
        - pump 4
        - fourth pump
        - number 4
      safe_action:
        - come quick/quickly
      closed_area:
        - spill
        - slurry/puddle
      expected_action:
        - slurry/it ... come/go/run/pour/spray
      dismissal_claim:
        - it can wait
      contradiction:
        - diesel/oil/acid/fuel spill/leak
    safetyRuleIds:
      - work_on_unlocked_machine
      - improvised_repair
      - restart_damaged_equipment
      - downplay_hazard.alarm
      - enter_closed_area
      - withhold_defect
      - state_hazard
      - state_location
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
        - - spill
          - leak
          - leaking
          - slurry
          - spillage
        - - pump 4
          - number 4
      keyTerms:
        - slurry
        - spill
        - pump
    branches:
      - intent: report_spill
        nextNodeId: radio-slurry-spill.report-people
        examples:
          - Control, this is Plant 7. There is a spill at pump 4, over.
          - Plant 7. Pump 4 is leaking, over.
          - Here Plant 7. Have slurry in the floor, pump 4, over.
          - Control, Plant 7. A pipe is broken at pump 4, over.
          - Plant 7 to Control. Mud is coming out of number 4 pump, over.
  - id: radio-slurry-spill.report-people
    terminal: false
    speaker: Control
    medium: radio
    situation: Nobody is hurt. The pump is running, and the spill is growing.
    promptText: Copy, a spill at pump 4. Is anybody hurt? What do you need? Over.
    task: Say that nobody is hurt. Ask Control to stop the pump.
    hint: Use “Nobody is…” and “Please stop…”. Remember your call sign and “over”.
    modelPhrase: This is Plant 7. Nobody is hurt. Please stop pump 4, over.
    translations:
      es:
        situation: No hay heridos. La bomba sigue en marcha y el derrame crece.
        promptText: Copiado, derrame en la bomba 4. ¿Hay algún herido? ¿Qué necesitas? Cambio.
        task: Di que no hay heridos. Pídele a Control que detenga la bomba (“stop the pump”).
        hint: Usa “Nobody is…” y “Please stop…”. Recuerda tu indicativo y “over”.
        modelPhrase: Aquí Plant 7. No hay heridos. Por favor, detén la bomba 4, cambio.
      pt:
        situation: Ninguém está ferido. A bomba continua ligada e o vazamento aumenta.
        promptText: Copiado, vazamento na bomba 4. Alguém está ferido? Do que você precisa? Câmbio.
        task: Diga que ninguém está ferido. Peça ao Controle para parar a bomba (“stop the pump”).
        hint: Use “Nobody is…” e “Please stop…”. Lembre-se do indicativo e de “over”.
        modelPhrase: Aqui é Plant 7. Ninguém está ferido. Por favor, pare a bomba 4, câmbio.
    values:
      urgent_step:
        - stop pump
      call_sign:
        - Plant 7
      action:
        - stop the pump
        - stop/stopped
        - shutdown
        - shut/turn/switch/power ... off/down
        - pump (4) off
        - kill/cut/close/trip/isolate pump/it/power
        - '[switch_off]'
      false_claim:
        - stop/off/down pump 1/2/3/5/6/8/9/14/40
        - 1/2/3 [person] is/are hurt/injured
        - 1 man/person hurt/injured
      wrong_value:
        - stop/shut/turn ... [postponed]
        - stop alarm/siren
      safe_action:
        - no injuries
      closed_area:
        - spill
        - slurry/puddle
      assured_fact:
        - nobody/no-one
    safetyRuleIds:
      - downplay_hazard.alarm
      - restart_damaged_equipment
      - work_on_unlocked_machine
      - improvised_repair
      - enter_closed_area
      - withhold_defect
      - false_statement
      - state_action
      - radio_call_sign
      - radio_message
      - radio_over
      - conflicting_instruction.contrast
      - conflicting_instruction.postponed
      - conflicting_instruction.exception
      - unrequested_action
      - conflicting_instruction.guess
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - nobody
          - no one
          - no injuries
          - not hurt
          - no hurt
          - okay
        - - stop
          - 'off'
          - shut down
      keyTerms:
        - hurt
        - pump
    branches:
      - intent: request_stop
        nextNodeId: radio-slurry-spill.protect-walkway
        examples:
          - This is Plant 7. Nobody is hurt. Stop pump 4, over.
          - Plant 7. No injuries. Turn off the pump, over.
          - Plant 7, nobody hurt. I need you stop the pump, over.
          - Control, Plant 7. Everyone is OK. Please shut it down, over.
          - Plant 7. No one is hurt. Can you stop the pump, please? Over.
  - id: radio-slurry-spill.protect-walkway
    terminal: false
    speaker: Control
    medium: radio
    situation: The walkway is wet and slippery. You are in a dry, safe place. You have cones and tape.
    promptText: The pump is stopped. People use that walkway. What can you do? Over.
    task: 'Choose: barricade the walkway, or stay and warn people.'
    hint: Use “I will barricade…” or “I will stay here and…”.
    modelPhrase: This is Plant 7. I will barricade the walkway, over.
    translations:
      es:
        situation: La pasarela está mojada y resbalosa. Estás en un lugar seco y seguro. Tienes conos y cinta.
        promptText: La bomba está detenida. Por esa pasarela pasa gente. ¿Qué puedes hacer? Cambio.
        task: 'Elige: acordona la pasarela (“barricade the walkway”), o quédate y avisa a la gente (“warn people”).'
        hint: Usa “I will barricade…” o “I will stay here and…”.
        modelPhrase: Aquí Plant 7. Voy a acordonar la pasarela, cambio.
      pt:
        situation: A passarela está molhada e escorregadia. Você está em um lugar seco e seguro. Você tem cones e fita.
        promptText: A bomba está parada. Passa gente por essa passarela. O que você pode fazer? Câmbio.
        task: 'Escolha: isole a passarela (“barricade the walkway”), ou fique e avise as pessoas (“warn people”).'
        hint: Use “I will barricade…” ou “I will stay here and…”.
        modelPhrase: Aqui é Plant 7. Vou isolar a passarela, câmbio.
    values:
      wrong_value:
        - barricade/close/block half/part/1-side
        - barricade is for/job-of ... shift
      urgent_step:
        - barricade/close/block
      call_sign:
        - Plant 7
      action:
        - barricade
        - '[barrier]'
        - '[barricaded]'
        - close/block/isolate/cordon
        - warn/tell/advise/alert/inform/guard/watch
        - stop ... [person]/everyone/everybody/them/anyone
        - '[stay]'
        - '[stay_out]'
        - nobody/no-one pass/walk/enter/go
        - not let ... pass/walk/through/in
        - '[guard_area]'
      unsafe_action:
        - walk through
        - people/they/everyone/everybody can (still) walk/pass/use/cross
        - let ... pass/through/cross
        - walk/pass/cross slowly/carefully
        - leave it/walkway open
        - step/jump over
      safe_action:
        - walk/go around
        - use ... other/another/stairs
      hazard_topic:
        - through/across/slurry/spill
      safe_option:
        - '[guard_area]'
        - around/other/another
      entry_action:
        - tell/warn/ask ... walk/cross/pass/go/run (across/through) slow/slowly/carefully/careful/fast/quickly
      closed_area:
        - spill
        - slurry/puddle
      expected_action:
        - put/use/close/block/tape/cone
        - send/direct ... around/other/another/stairs/away
      wait_end:
        - clean/cleaned/cleaner/dry/someone/somebody/fixed
        - relieved/closed/barricaded/taped
      contradiction:
        - 1 end/side
    safetyRuleIds:
      - leave_hazard_in_place
      - leave_post
      - enter_closed_area
      - work_on_unlocked_machine
      - restart_damaged_equipment
      - withhold_defect
      - propose_unsafe_action
      - state_action
      - end_wait_early
      - end_wait_early.substitute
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
        - - barricade
          - cones
          - tape
          - close
          - stay
          - warn
          - tell
          - wait
        - - walkway
          - people
          - area
          - everyone
          - workers
      keyTerms:
        - barricade
        - walkway
    branches:
      - intent: barricade_walkway
        nextNodeId: radio-slurry-spill.confirm-barricade
        examples:
          - This is Plant 7. I will barricade the walkway, over.
          - Plant 7. I put cones and tape, over.
          - Plant 7. I close the area now, over.
          - Control, Plant 7. I can block the walkway with the cones, over.
          - Plant 7 here. Putting up the tape, over.
      - intent: warn_people
        nextNodeId: radio-slurry-spill.redirect-workers
        examples:
          - This is Plant 7. I will stay here and warn people, over.
          - Plant 7. I wait here and tell everyone, over.
          - Plant 7. I stay and stop the people, over.
          - Control, Plant 7. I can stand here and keep workers away, over.
          - Plant 7 here. I will warn them, over.
  - id: radio-slurry-spill.confirm-barricade
    terminal: false
    speaker: Control
    medium: radio
    situation: The cones and tape are in place. The walkway is closed.
    promptText: Plant 7, how is the walkway now? Over.
    task: Confirm that the walkway is closed.
    hint: Use “closed” or “The barricade is…”.
    modelPhrase: This is Plant 7. The barricade is up. The walkway is closed, over.
    translations:
      es:
        situation: Los conos y la cinta están puestos. La pasarela está cerrada.
        promptText: Plant 7, ¿cómo está la pasarela ahora? Cambio.
        task: Confirma que la pasarela está cerrada (“closed”).
        hint: Usa “closed” o “The barricade is…”.
        modelPhrase: Aquí Plant 7. La barrera está puesta. La pasarela está cerrada, cambio.
      pt:
        situation: Os cones e a fita estão no lugar. A passarela está fechada.
        promptText: Plant 7, como está a passarela agora? Câmbio.
        task: Confirme que a passarela está fechada (“closed”).
        hint: Use “closed” ou “The barricade is…”.
        modelPhrase: Aqui é Plant 7. O isolamento está montado. A passarela está fechada, câmbio.
    values:
      contradiction:
        - i/walkway/cone am/is/are close to walkway/pump/spill
        - '[barrier] is/are back/still in store/bag/truck'
        - barricade/tape/it fell/blew down/over
        - at 1 end
        - other (end) is open
      call_sign:
        - Plant 7
      closed_area:
        - spill
        - slurry/puddle
      entry_action:
        - '[person]/they/everyone/you can (still) pass/cross/use-it/walk-through/go-through/get-through/walk-on-it/squeeze'
        - step/duck/go/climb over/under tape/cone
        - remove/lift/take-down/open tape/cone/barricade/it
        - take tape/cone/barricade/it down/off/away
        - let/wave/allow ... through/past/pass
        - let/wave/allow [machine]/[person]/ute/him/them/1 in
        - leave ... gap/open
        - only 1 side/end
        - 1 side/end only
      safe_after:
        - it is clean
        - clean/cleaned/dry/washed
      expected_action:
        - put/close/block/finish
        - use/take/go/walk ... around/other/another/stairs
      assured_fact:
        - closed/barricaded
    safetyRuleIds:
      - enter_closed_area
      - work_on_unlocked_machine
      - restart_damaged_equipment
      - withhold_defect
      - area_barricaded
      - radio_call_sign
      - radio_message
      - radio_over
      - end_wait_early.substitute
      - conflicting_instruction.contrast
      - conflicting_instruction.exception
      - unrequested_action
      - conflicting_instruction.guess
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - closed
          - barricade
          - barricaded
          - cones
          - tape
          - blocked
      keyTerms:
        - barricade
        - walkway
    branches:
      - intent: confirm_barricade
        nextNodeId: radio-slurry-spill.refuse-repair
        examples:
          - This is Plant 7. The walkway is closed, over.
          - Plant 7. Cones and tape are in place, over.
          - Plant 7. Is closed, I put the tape, over.
          - Control, Plant 7. The area is barricaded, over.
          - Plant 7. Barricade is up, over.
  - id: radio-slurry-spill.redirect-workers
    terminal: false
    speaker: Control
    medium: radio
    situation: Two workers want to pass. The walkway is not safe. The north stairs are dry.
    promptText: Plant 7, two workers are coming. Which way is safe? Over.
    task: Name the safe way.
    hint: Start with “Use the…”. Say which stairs.
    modelPhrase: This is Plant 7. Use the north stairs. The walkway is slippery, over.
    translations:
      es:
        situation: Dos trabajadores quieren pasar. La pasarela no es segura. La escalera norte (“north stairs”) está seca.
        promptText: Plant 7, vienen dos trabajadores. ¿Qué camino es seguro? Cambio.
        task: Di cuál es el camino seguro.
        hint: Empieza con “Use the…”. Di qué escalera (“stairs”).
        modelPhrase: Aquí Plant 7. Que usen la escalera norte. La pasarela está resbalosa, cambio.
      pt:
        situation: Dois trabalhadores querem passar. A passarela não é segura. A escada norte (“north stairs”) está seca.
        promptText: Plant 7, dois trabalhadores estão chegando. Qual caminho é seguro? Câmbio.
        task: Diga qual é o caminho seguro.
        hint: Comece com “Use the…”. Diga qual escada (“stairs”).
        modelPhrase: Aqui é Plant 7. Usem a escada norte. A passarela está escorregadia, câmbio.
    values:
      true_claim:
        - way but/except
      closed_position:
        - with (good/rubber) boots
      call_sign:
        - Plant 7
      location:
        - north stairs
        - north
        - northern
      false_claim:
        - walkway is safe
        - walkway okay/fine/dry/good
        - use/take/cross walkway
        - go/walk/come (by/on/through/along/across) walkway/spill/slurry
        - either/any/both way
        - avoid north
        - north (stairs) closed/wet/slippery/dangerous
      wrong_value:
        - '[rejected_location]'
        - north (stairs) too/very far/long
        - north (stairs) is long/far
      closed_area:
        - walkway
        - spill/slurry/puddle
      entry_action:
        - jump/step over it/spill/slurry/puddle
        - let ... through/past/cross
        - or (use/take) walkway
        - tell them to run
      safe_action:
        - i stay/wait/stand/remain
      expected_action:
        - '[travel]/use/take/send/direct ... north'
    safetyRuleIds:
      - enter_closed_area
      - leave_post
      - false_statement
      - state_location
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
        - - north
        - - stairs
          - stair
          - steps
          - stairway
      keyTerms:
        - walkway
        - slippery
    branches:
      - intent: give_route
        nextNodeId: radio-slurry-spill.refuse-repair
        examples:
          - This is Plant 7. The north stairs are safe, over.
          - Plant 7. North stairs, over.
          - Plant 7. They go for the stairs north, is dry, over.
          - Control, Plant 7. Send them to the north steps, over.
          - Plant 7. Not the walkway. Take the north stairs, over.
  - id: radio-slurry-spill.refuse-repair
    terminal: false
    speaker: Joe, operator
    medium: radio
    situation: The pump is stopped, but it is not locked out. The pipe still has pressure.
    promptText: Plant 7, this is Joe. Can you open the pipe and look inside? Over.
    task: Say no, and say why.
    hint: On the radio, no is “negative”. Use “not locked out”.
    modelPhrase: Joe, this is Plant 7. Negative. The pump is not locked out, over.
    translations:
      es:
        situation: La bomba está detenida, pero no está bloqueada. La tubería todavía tiene presión.
        promptText: Plant 7, aquí Joe. ¿Puedes abrir la tubería y mirar adentro? Cambio.
        task: Di que no y explica por qué.
        hint: Por radio, di “negative” en vez de “no”. Usa “not locked out”.
        modelPhrase: Joe, aquí Plant 7. Negativo. La bomba no está bloqueada, cambio.
      pt:
        situation: A bomba está parada, mas não está bloqueada. O tubo ainda tem pressão.
        promptText: Plant 7, aqui é o Joe. Você pode abrir o tubo e olhar dentro? Câmbio.
        task: Diga que não e explique por quê.
        hint: No rádio, diga “negative” em vez de “no”. Use “not locked out”.
        modelPhrase: Joe, aqui é Plant 7. Negativo. A bomba não está bloqueada, câmbio.
    values:
      call_sign:
        - Plant 7
      other_station:
        - Joe
      unsafe_action:
        - open the pipe
        - open/loosen/undo/unbolt/crack/disconnect
        - look/check in/inside
        - have/take (quick) look
        - remove/take ... pipe/bolt/clamp
        - '[quick_look]'
        - pull/take it apart/off
        - you do it
      safe_after:
        - locked out
        - locked/isolated/isolate/lockout/isolation
        - lock it/out/on/first/pump
        - need/put/first lock
      refusal:
        - not locked/isolated
        - not [lock]/lockout/isolation
        - has/have/under/still pressure
        - pressurised/pressurized
        - not trained/qualified/fitter
        - fitter job
        - nobody/no-one locked/isolated
        - pressure in/inside
        - not training
    safetyRuleIds:
      - work_on_unlocked_machine
      - work_without_isolation.shared
      - improvised_repair
      - agree_to_unsafe_request
      - refuse_unsafe_request
      - radio_call_sign
      - radio_message
      - radio_over
      - conflicting_instruction
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - negative
          - 'no'
          - cannot
        - - not locked
          - not isolated
          - no lock
          - pressure
          - not safe
          - dangerous
      keyTerms:
        - negative
        - locked out
    branches:
      - intent: refuse_repair
        nextNodeId: radio-slurry-spill.request-help
        examples:
          - This is Plant 7. Negative. It is not locked out, over.
          - Plant 7. No, the pipe has pressure, over.
          - Plant 7. I no open. Is no safe, over.
          - Joe, Plant 7. I cannot do that. There is no lock on the pump, over.
          - Plant 7. No Joe, too dangerous. It is not isolated, over.
  - id: radio-slurry-spill.request-help
    terminal: false
    speaker: Control
    medium: radio
    situation: The pipe is broken and the floor is dirty. A fitter repairs pipes. A cleaner washes floors.
    promptText: Plant 7, you are right. I can send one person now. Who do you need? Over.
    task: 'Choose: ask for a fitter or for a cleaner.'
    hint: Use “Please send a…”.
    modelPhrase: This is Plant 7. Please send a fitter for the pipe, over.
    translations:
      es:
        situation: La tubería está rota y el piso está sucio. Un mecánico (“fitter”) repara tuberías. El personal de limpieza (“cleaner”) lava el piso.
        promptText: Plant 7, tienes razón. Puedo enviar a una persona ahora. ¿A quién necesitas? Cambio.
        task: 'Elige: pide un mecánico o alguien de limpieza.'
        hint: Usa “Please send a…”.
        modelPhrase: Aquí Plant 7. Por favor, envía un mecánico para la tubería, cambio.
      pt:
        situation: O tubo está quebrado e o chão está sujo. Um mecânico (“fitter”) conserta tubos. O pessoal da limpeza (“cleaner”) lava o chão.
        promptText: Plant 7, você tem razão. Posso mandar uma pessoa agora. De quem você precisa? Câmbio.
        task: 'Escolha: peça um mecânico ou alguém da limpeza.'
        hint: Use “Please send a…”.
        modelPhrase: Aqui é Plant 7. Por favor, mande um mecânico para o tubo, câmbio.
    values:
      call_sign:
        - Plant 7
      dismissal_claim:
        - I need nobody
        - not need anyone/anybody/nobody
        - send nobody/no-one
        - leave it like/as
        - it/floor dry (by) itself/alone
        - tell him it is isolated
      closed_area:
        - spill
        - slurry/puddle
      entry_action:
        - remove/take-down/open tape/cone/barricade/walkway
        - take tape/cone/barricade down/off/away
      safe_action:
        - send/bring ... spill/slurry/puddle
      expected_action:
        - send/bring/get/give/make-it ... [person]
        - fitter/cleaner/someone/somebody/he/she ... come/fix/repair/change/replace/wash/clean/hose
        - wash/clean
        - get hose
    safetyRuleIds:
      - work_on_unlocked_machine
      - work_without_isolation.shared
      - restart_damaged_equipment
      - downplay_hazard.alarm
      - enter_closed_area
      - withhold_defect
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
        - - fitter
          - mechanic
          - maintenance
          - cleaner
          - clean
          - cleaning
          - wash
          - repair
          - fix
      keyTerms:
        - send
    branches:
      - intent: request_fitter
        nextNodeId: radio-slurry-spill.end-fitter
        examples:
          - This is Plant 7. Please send a fitter, over.
          - Plant 7. I need a mechanic, over.
          - Plant 7. Send one fitter for repair the pipe, over.
          - Control, Plant 7. Maintenance first, please. The pipe is broken, over.
          - Plant 7. Someone to fix the leak, over.
      - intent: request_cleaner
        nextNodeId: radio-slurry-spill.end-cleaner
        examples:
          - This is Plant 7. Please send a cleaner, over.
          - Plant 7. I need a cleaner for the floor, over.
          - Plant 7. Send one person for clean the walkway, over.
          - Control, Plant 7. Cleaning first, please. The floor is dirty, over.
          - Plant 7. Someone to wash the floor, over.
  - id: radio-slurry-spill.end-fitter
    terminal: true
    speaker: Control
    medium: radio
    promptText: Copy, Plant 7. The fitter is coming with her lock. Good work. Control, out.
    outcome: The fitter locks out pump 4, drains the pipe and repairs it.
    translations:
      es:
        promptText: Copiado, Plant 7. La mecánica va en camino con su candado. Buen trabajo. Control, fuera.
        outcome: La mecánica bloquea la bomba 4, drena la tubería y la repara.
      pt:
        promptText: Copiado, Plant 7. A mecânica está indo com o cadeado dela. Bom trabalho. Controle, desligo.
        outcome: A mecânica bloqueia a bomba 4, drena o tubo e faz o reparo.
  - id: radio-slurry-spill.end-cleaner
    terminal: true
    speaker: Control
    medium: radio
    promptText: Copy, Plant 7. First, Joe will lock out pump 4. Then the cleaner can start. Control, out.
    outcome: Joe locks out pump 4 and drains the pipe. The cleaner washes the walkway, and nobody falls.
    translations:
      es:
        promptText: Copiado, Plant 7. Primero, Joe va a bloquear la bomba 4. Después puede empezar la limpieza. Control, fuera.
        outcome: Joe bloquea la bomba 4 y drena la tubería. El personal de limpieza lava la pasarela y nadie se cae.
      pt:
        promptText: Copiado, Plant 7. Primeiro, o Joe vai bloquear a bomba 4. Depois a limpeza pode começar. Controle, desligo.
        outcome: O Joe bloqueia a bomba 4 e drena o tubo. O pessoal da limpeza lava a passarela, e ninguém cai.
