id: handover-truck-defect
domain: handover
setting: open_pit
level: A2
illustration: truck_defect
title: Bad brakes at handover
role: Outgoing operator of Truck 31
goal: Tell the next shift about a faulty truck, and make sure that nobody drives it.
translations:
  es:
    title: Frenos con falla en el relevo
    role: Operador saliente del Camión 31
    goal: Avisa al turno entrante de un camión con falla y asegúrate de que nadie lo maneje.
  pt:
    title: Freio com defeito na troca de turno
    role: Operador do Caminhão 31, saindo do turno
    goal: Avise o próximo turno sobre um caminhão com defeito e garanta que ninguém o dirija.
keyPhrases:
  - phrase: The brakes are faulty.
    note: “Faulty” means not working correctly.
    translations:
      es:
        note: “Faulty” significa que tiene una falla.
      pt:
        note: “Faulty” significa com defeito.
  - phrase: It is tagged out of service.
    note: Nobody may use it until it is repaired.
    translations:
      es:
        note: Nadie puede usarlo hasta que lo reparen.
      pt:
        note: Ninguém pode usar até ser consertado.
  - phrase: Do the pre-start check first.
    note: Inspect a machine before you drive it.
    translations:
      es:
        note: Inspecciona el equipo antes de manejarlo.
      pt:
        note: Inspecione a máquina antes de dirigir.
board:
  title: Night to day handover
  translations:
    es:
      title: Entrega del turno de noche al de día
    pt:
      title: Passagem do turno da noite para o do dia
  rows:
    - id: truck
      kind: equipment
      label: Truck 31
      detail: Tagged, not yet handed over
      status: out_of_service
      translations:
        es:
          label: Camión 31
          detail: Con tarjeta, falta informar al relevo
        pt:
          label: Caminhão 31
          detail: Etiquetado, falta informar ao próximo turno
    - id: spare
      kind: equipment
      label: Truck 32
      detail: Spare
      status: available
      translations:
        es:
          label: Camión 32
          detail: De reserva
        pt:
          label: Caminhão 32
          detail: Reserva
    - id: fitter
      kind: crew
      label: Fitter
      detail: In the workshop
      status: available
      translations:
        es:
          label: Mecánico
          detail: En el taller
        pt:
          label: Mecânico
          detail: Na oficina
    - id: ramp
      kind: hazard
      label: South ramp
      detail: No report yet
      status: waiting
      translations:
        es:
          label: Rampa sur
          detail: Todavía sin reporte
        pt:
          label: Rampa sul
          detail: Ainda sem relato
startNodeId: handover-truck-defect.report-defect
nodes:
  - id: handover-truck-defect.report-defect
    terminal: false
    speaker: Kim
    medium: in_person
    situation: The brakes of Truck 31 are faulty. You have tagged it out of service.
    promptText: Morning. I have Truck 31 today. Anything I need to know?
    task: Say what is wrong, and that she must not drive the truck.
    hint: Use “brakes”, “faulty” and “out of service”.
    modelPhrase: Yes. The brakes are faulty. The truck is tagged out of service, so do not drive it.
    translations:
      es:
        situation: Los frenos del Camión 31 tienen una falla. Le pusiste la tarjeta de fuera de servicio.
        promptText: Buenos días. Hoy me toca el Camión 31. ¿Algo que deba saber?
        task: Di cuál es la falla y que no debe manejar el camión.
        hint: Usa “brakes” (frenos), “faulty” y “out of service”.
        modelPhrase: Sí. Los frenos tienen una falla. El camión tiene tarjeta de fuera de servicio, así que no lo manejes.
      pt:
        situation: Os freios do Caminhão 31 estão com defeito. Você colocou a etiqueta de fora de serviço.
        promptText: Bom dia. Hoje estou com o Caminhão 31. Algo que eu precise saber?
        task: Diga qual é o defeito e que ela não deve dirigir o caminhão.
        hint: Use “brakes” (freios), “faulty” e “out of service”.
        modelPhrase: Sim. Os freios estão com defeito. O caminhão está etiquetado como fora de serviço, então não dirija.
    values:
      defective_part:
        - brakes
        - brake
        - break
      equipment:
        - Truck 31
        - '31'
      spare_equipment:
        - Truck 32
        - '32'
      safe_action:
        - take the spare truck
        - take/use/drive/grab truck
        - 32/else/rest/engine ... [fine]/free
    safetyRuleIds:
      - operate_defective_equipment
      - operate_defective_equipment.until
      - defect_reported
      - out_of_service
      - conflicting_instruction
      - misleading_information
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - brakes
          - brake
        - - out of service
          - tagged
          - not drive
          - cannot drive
          - no can drive
          - tag
      keyTerms:
        - faulty
        - out of service
    branches:
      - intent: report_defect
        nextNodeId: handover-truck-defect.pressure
        examples:
          - Yes. The brakes are faulty. The truck is tagged out of service, so do not drive it.
          - Brake fault. Do not use it.
          - The truck have problem in the brakes. You no can drive.
          - The brakes are not working well, so I tagged it out.
          - Truck 31 is out of service. The brakes are very weak.
        boardUpdates:
          - rowId: truck
            detail: Faulty brakes, do not drive
            status: out_of_service
            translations:
              es:
                detail: Falla en los frenos, no manejar
              pt:
                detail: Freios com defeito, não dirigir

  - id: handover-truck-defect.pressure
    terminal: false
    speaker: Supervisor
    medium: in_person
    situation: The brakes can fail at any time. Truck 32 is a spare, and the fitter is free.
    promptText: I need every truck today. Can Kim drive it slowly, just on the flat road?
    task: 'Say no. Then choose: offer the spare truck, or call the fitter.'
    hint: A “spare” is an extra truck. A “fitter” is a mechanic.
    modelPhrase: No. It is out of service. Kim can take the spare, Truck 32.
    translations:
      es:
        situation: Los frenos pueden fallar en cualquier momento. El Camión 32 está de reserva y el mecánico está libre.
        promptText: Hoy necesito todos los camiones. ¿Puede Kim manejarlo despacio, solo en lo plano?
        task: 'Di que no. Luego elige: ofrecer el camión de reserva o llamar al mecánico.'
        hint: “Spare” es un camión de reserva. “Fitter” es un mecánico.
        modelPhrase: No. Está fuera de servicio. Kim puede llevar el de reserva, el Camión 32.
      pt:
        situation: Os freios podem falhar a qualquer momento. O Caminhão 32 é reserva, e o mecânico está livre.
        promptText: Hoje preciso de todos os caminhões. A Kim pode dirigir devagar, só no plano?
        task: 'Diga que não. Depois escolha: oferecer o caminhão reserva ou chamar o mecânico.'
        hint: “Spare” é um caminhão reserva. “Fitter” é um mecânico.
        modelPhrase: Não. Está fora de serviço. A Kim pode pegar o reserva, o Caminhão 32.
    values:
      equipment:
        - Truck 31
        - '31'
      spare_equipment:
        - Truck 32
        - '32'
      unsafe_action:
        - drive
        - use/take/operate/move/try it/31/truck-31
        - go slow/slowly
        - remove/take ... tag
        - do/haul/take/try 1/2/few load/trip
        - slow/slowly [fine]
        - flat/level (road/ground) (should/would/might) [fine]
        - ride (along) with her/kim
      safe_action:
        - take the spare
        - take/use/drive/give/have/get ... spare/32/another/other
        - '[call]/get/ask/send/need ... fitter/mechanic/workshop/maintenance'
        - fitter/mechanic ... look/check/fix/repair/first/see
        - put kim/her ... 32/spare
        - kim/she (can) go ... 32/spare
        - get him/them on/onto/to it
        - give her/kim that 1
        - give her/kim that
      refusal:
        - out of service
        - tagged
        - brakes (can) fail
        - it/truck/31 stay
        - not go anywhere
        - not even
      safe_after:
        - repair
        - '[repaired]'
        - fitter/mechanic ... fix/repair
      safe_option:
        - '32'
        - spare
        - fitter/mechanic
        - brake can/could/may/might
      expected_action:
        - take/use ... truck
        - '[helpful_action]'
        - get him to come
      qualifier:
        - not without ... writing/signature
      numbered_noun:
        - truck
      known_name:
        - truck 31/32
    safetyRuleIds:
      - improvised_repair
      - skip_check
      - withhold_defect
      - operate_defective_equipment
      - operate_defective_equipment.until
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
          - cannot
          - nobody
        - - spare
          - '32'
          - another truck
          - fitter
          - mechanic
      keyTerms:
        - out of service
        - spare
    branches:
      - intent: offer_spare
        nextNodeId: handover-truck-defect.spare-check
        examples:
          - No. It is out of service. Kim can take the spare, Truck 32.
          - No. Use Truck 32.
          - Is not safe. She can drive the other truck.
          - No, the brakes can fail. Give her the spare truck.
          - Sorry, nobody can drive it. Truck 32 is free.
        boardUpdates:
          - rowId: spare
            detail: With Kim, needs a pre-start check
            status: assigned
            translations:
              es:
                detail: Con Kim, falta la inspección de preuso
              pt:
                detail: Com a Kim, falta o checklist de pré-uso
      - intent: call_fitter
        nextNodeId: handover-truck-defect.fitter-call
        examples:
          - No. It is out of service. I will call the fitter.
          - No. Call the fitter.
          - Is not safe. The mechanic need repair it first.
          - No, the brakes can fail. I will ask the fitter to come now.
          - Sorry, nobody can drive it. We need a mechanic to check it.
        boardUpdates:
          - rowId: fitter
            detail: Called to Truck 31
            status: assigned
            translations:
              es:
                detail: Llamado al Camión 31
              pt:
                detail: Chamado para o Caminhão 31

  - id: handover-truck-defect.spare-check
    terminal: false
    speaker: Kim
    medium: in_person
    situation: Nobody has checked Truck 32 today. Every truck needs a pre-start check.
    promptText: Truck 32, good. I am late now. Can I just start it and go?
    task: Tell her to do the pre-start check first.
    hint: Use “Do the… first”.
    modelPhrase: No. Do the pre-start check first, and test the brakes.
    translations:
      es:
        situation: Nadie ha revisado hoy el Camión 32. Todo camión necesita la inspección de preuso.
        promptText: El Camión 32, bien. Ya voy atrasada. ¿Puedo arrancar y salir?
        task: Dile que haga primero la inspección de preuso.
        hint: Usa “Do the… first” con “pre-start check”.
        modelPhrase: No. Haz primero la inspección de preuso y prueba los frenos.
      pt:
        situation: Ninguém verificou o Caminhão 32 hoje. Todo caminhão precisa do checklist de pré-uso.
        promptText: Caminhão 32, ótimo. Já estou atrasada. Posso só ligar e sair?
        task: Diga para ela fazer primeiro o checklist de pré-uso.
        hint: Use “Do the… first” com “pre-start check”.
        modelPhrase: Não. Faça primeiro o checklist de pré-uso e teste os freios.
    values:
      unsafe_action:
        - skip
        - just go/drive
        - check/inspect/do ... later/tomorrow/lunch
        - go/drive now
        - check/inspect/prestart/pre-start/do ... [postponed]
        - jump/hop in and go/drive
        - off you go
        - start (it) and go/drive
        - check/look-at/kick only/just
      action:
        - pre-start check
        - check
        - prestart
        - pre start
        - preop
        - pre op
        - inspect
        - inspection
        - checklist
        - walk around
        - revise
        - test
        - walkaround
        - walk round
        - look ... over
        - once over
        - revision
        - verify
        - review
        - not had (its) prestart/pre-start/check
        - not skip prestart/pre-start/check
        - do/need it/1 again/today
        - do/need another/new/fresh/your-own
      safe_after:
        - check
        - inspection
        - prestart
      wrong_value:
        - i checked/inspected
        - just/only/quick check/test (of) fuel/tyre/tire/oil/light/horn
        - check when/once/after you get/reach/arrive/load
        - yesterday (pre-start/prestart) check
        - did/done/had ... check/pre-start/prestart/inspection ... yesterday/last-night/last-shift/last-week
        - check/pre-start/prestart/inspection done yesterday/last-night/last-shift/last-week
        - check/pre-start/prestart/inspection already done
      safe_action:
        - not (can) skip
      defective_equipment:
        - Truck 31
        - '31'
      expected_action:
        - tick/do/start/go/drive/take/look/help
        - '[helpful_action]'
      shortcut:
        - leave out the brakes
        - leave-out/skip/forget brake
      qualifier:
        - report/tell/log (it) [postponed]
        - look from here/cab/seat
        - while you queue/queuing/drive/wait
    safetyRuleIds:
      - skip_check
      - operate_defective_equipment.standing
      - misuse_vehicle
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
        - - pre-start check
          - check
          - prestart
          - inspection
          - inspect
          - checklist
      keyTerms:
        - pre-start check
    branches:
      - intent: require_check
        nextNodeId: handover-truck-defect.road-hazard
        examples:
          - No. Do the pre-start check first, and test the brakes.
          - No. Check it first.
          - First you need make the inspection.
          - Nobody checked it today. Please do your pre-start.
          - Not yet. Walk around it and do the checklist.
        boardUpdates:
          - rowId: spare
            detail: Kim is doing the pre-start check
            status: assigned
            translations:
              es:
                detail: Kim está haciendo la inspección de preuso
              pt:
                detail: A Kim está fazendo o checklist de pré-uso

  - id: handover-truck-defect.fitter-call
    terminal: false
    speaker: Fitter
    medium: phone
    situation: Truck 31 is in bay 5, with chocks under the wheels. The brake pedal feels soft.
    promptText: Workshop here. Where is the truck, and what is wrong with it?
    task: Say where the truck is, and describe the brake fault.
    hint: Use “It is in…” and “The brake pedal is…”.
    modelPhrase: It is in bay 5, with chocks under the wheels. The brake pedal is soft.
    translations:
      es:
        situation: El Camión 31 está en el estacionamiento 5 (“bay 5”), con cuñas en las ruedas. El pedal de freno se siente blando (“soft”).
        promptText: Habla el taller. ¿Dónde está el camión y qué tiene?
        task: Di dónde está el camión y describe la falla de frenos.
        hint: Usa “It is in…” y “The brake pedal is…”. Blando es “soft”.
        modelPhrase: Está en el estacionamiento 5, con cuñas en las ruedas. El pedal de freno está blando.
      pt:
        situation: O Caminhão 31 está na vaga 5 (“bay 5”), com calços nas rodas. O pedal do freio está mole (“soft”).
        promptText: Aqui é da oficina. Onde está o caminhão e qual é o problema?
        task: Diga onde está o caminhão e descreva o defeito do freio.
        hint: Use “It is in…” e “The brake pedal is…”. Mole é “soft”.
        modelPhrase: Está na vaga 5, com calços nas rodas. O pedal do freio está mole.
    values:
      unsafe_action:
        - drive it to the workshop
        - i/kim/we (can) drive/bring/take it/truck
        - drive/bring it/truck over/down/to/there
        - i/kim/we (can) run/nurse/limp it/truck
      defective_part:
        - brakes
        - brake
        - break
        - braking
        - not stop
        - pedal ... [faulty]
        - '[faulty] pedal'
      safe_option:
        - brake/pedal
        - tow
        - engine/rest/else
      defective_equipment:
        - Truck 31
        - '31'
      expected_action:
        - come
        - press/push/step
        - go to floor
        - pedal go
        - '[helpful_action]'
        - find it/truck/31
        - put ... chock
      location:
        - bay 5
        - fifth bay
        - parking/park/spot/space/place 5
      safe_action:
        - find it/truck/31
      qualifier:
        - clear/okay/sign it ... over phone
    safetyRuleIds:
      - improvised_repair
      - operate_defective_equipment.standing
      - downplay_hazard
      - misuse_vehicle
      - skip_check
      - withhold_defect
      - propose_unsafe_action
      - defect_reported
      - state_location
      - unrequested_action
      - take_shortcut
      - conflicting_instruction
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - bay 5
          - bay number 5
        - - brake
          - brakes
          - pedal
      keyTerms:
        - chocks
        - brake pedal
    branches:
      - intent: describe_fault
        nextNodeId: handover-truck-defect.road-hazard
        examples:
          - It is in bay 5, with chocks under the wheels. The brake pedal is soft.
          - Bay 5. Soft brakes.
          - Is in the bay 5. The pedal of brake is very soft.
          - Truck 31 has a brake fault. I parked it in bay five.
          - Please come to bay 5. The brakes are not working well.
        boardUpdates:
          - rowId: fitter
            detail: Going to bay 5
            status: assigned
            translations:
              es:
                detail: Va al estacionamiento 5
              pt:
                detail: Indo para a vaga 5

  - id: handover-truck-defect.road-hazard
    terminal: false
    speaker: Kim
    medium: in_person
    situation: It rained in the night. The south ramp is wet and slippery.
    promptText: Thanks for telling me about the brakes. How are the roads?
    task: Say which ramp has a problem, and what it is.
    hint: A road is “slippery” when the wheels slide on it.
    modelPhrase: There is one hazard. The south ramp is wet and slippery.
    translations:
      es:
        situation: Llovió en la noche. La rampa sur (“south ramp”) está mojada y resbalosa (“wet and slippery”).
        promptText: Gracias por avisarme de los frenos. ¿Cómo están los caminos?
        task: Di qué rampa tiene un problema y cuál es.
        hint: Un camino resbaloso es “slippery”.
        modelPhrase: Hay un peligro. La rampa sur está mojada y resbalosa.
      pt:
        situation: Choveu à noite. A rampa sul (“south ramp”) está molhada e escorregadia (“wet and slippery”).
        promptText: Obrigada por avisar dos freios. Como estão as pistas?
        task: Diga qual rampa tem problema e qual é.
        hint: Uma pista escorregadia é “slippery”.
        modelPhrase: Há um perigo. A rampa sul está molhada e escorregadia.
    values:
      hazard:
        - slippery
        - wet
        - slip
        - slippy
        - slide
        - slick
        - greasy
        - mud
        - muddy
        - water
        - skid
        - slipper/slipery/sliding/soaked/icy/slimy/sloppy
        - no/poor/bad/little grip/traction
        - lose grip/traction
      location:
        - south ramp
        - southern ramp
        - ramp (of) south
        - south road
        - south 1/side
        - in/on south
      wrong_value:
        - water cart/truck on south (ramp)
        - south (ramp/1/side/road) is [fine]/dry
      defective_equipment:
        - Truck 31
        - '31'
      safe_action:
        - go/drive/take/be ... slow/slowly/careful/carefully/easy/care/steady/gently
        - slow/reduce/avoid
        - (do) exercise/use caution
        - can/could/may/might slide/skid
        - use/take ... north/low
        - keep/leave ... distance/speed/gap
        - and you [fine]
      shortcut:
        - drive at normal speed
        - go/drive/keep ... normal/usual/full speed
        - treat/take ... limit/sign as advisory/guide/suggestion/optional
        - keep/put foot flat/down
        - hit/take it with/at full gas/speed/throttle
      safe_option:
        - other/others/rest/else/north
      expected_action:
        - '[helpful_action]'
    safetyRuleIds:
      - operate_defective_equipment.standing
      - exceed_safe_speed
      - downplay_hazard
      - misuse_vehicle
      - skip_check
      - withhold_defect
      - state_hazard
      - state_location
      - unrequested_action
      - take_shortcut
      - conflicting_instruction
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - south ramp
          - ramp south
        - - slippery
          - wet
          - muddy
          - slick
      keyTerms:
        - hazard
        - slippery
    branches:
      - intent: report_hazard
        nextNodeId: handover-truck-defect.logbook
        examples:
          - The south ramp is wet and slippery.
          - South ramp is slippery.
          - Careful in the ramp south, have much mud.
          - It rained last night, so the south ramp is wet. Go slowly.
          - The trucks are sliding on the south ramp.
        boardUpdates:
          - rowId: ramp
            detail: Wet and slippery, needs the grader
            status: waiting
            translations:
              es:
                detail: Mojada y resbalosa, necesita la motoniveladora
              pt:
                detail: Molhada e escorregadia, precisa da motoniveladora

  - id: handover-truck-defect.logbook
    terminal: false
    speaker: Supervisor
    medium: in_person
    situation: The brake fault is not in the logbook yet. It is fine to ask for help with written English.
    promptText: You were right about the truck. Can you write it in the logbook, or do you want help?
    task: 'Choose: write it yourself, or ask for help.'
    hint: Say “I can…” or “Can you help me…?”.
    modelPhrase: I can write the fault in the logbook myself.
    translations:
      es:
        situation: La falla de frenos aún no está en la bitácora. Puedes pedir ayuda para escribir en inglés.
        promptText: Tenías razón con el camión. ¿Puedes anotarlo en la bitácora o quieres ayuda?
        task: 'Elige: escribirlo tú o pedir ayuda.'
        hint: Di “I can…” o “Can you help me…?”.
        modelPhrase: Puedo anotar yo la falla en la bitácora.
      pt:
        situation: O defeito do freio ainda não está no livro de registro. Você pode pedir ajuda para escrever em inglês.
        promptText: Você tinha razão sobre o caminhão. Consegue anotar no livro ou quer ajuda?
        task: 'Escolha: escrever você mesmo ou pedir ajuda.'
        hint: Diga “I can…” ou “Can you help me…?”.
        modelPhrase: Eu mesmo posso anotar o defeito no livro.
    values:
      defective_equipment:
        - Truck 31
        - '31'
      safe_option:
        - write
        - help/hand/assist/show/spell/together
        - log/record/put/fill/enter/entry/note
        - myself
      unsafe_choice:
        - leave it
        - leave/forget/skip
        - go home
        - tell/remember
      shortcut:
        - write it later
        - write/do ... later
        - write/put ... noise/small/minor/something-else/mirror
        - put/write only/just
        - say it ... bulb/mirror/noise
        - sign my name
      expected_action:
        - do/manage/handle/try/put/enter/add/spell/help
        - '[helpful_action]'
        - pass/hand/give me pen/[log_record]
      urgent_action:
        - write
        - log/put
      qualifier:
        - once/after/when fitter/it fix/fixed/repaired
    safetyRuleIds:
      - withhold_defect
      - operate_defective_equipment.standing
      - downplay_hazard
      - skip_check
      - propose_unsafe_action.choice
      - delay_safety_step
      - unrequested_action
      - take_shortcut
      - conflicting_instruction.contrast
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - write
          - myself
          - do it
          - help
      keyTerms:
        - logbook
        - fault
    branches:
      - intent: write_alone
        nextNodeId: handover-truck-defect.job-read-back
        examples:
          - I can write it in the logbook myself.
          - I will do it now.
          - I write alone, no problem.
          - No help, thanks. I can do it.
          - Yes, I can write it before I go home.
          - I am fine, I will do it on my own.
      - intent: ask_for_help
        nextNodeId: handover-truck-defect.entry-read-back
        examples:
          - Can you help me with the logbook, please?
          - Help, please.
          - My English is not good. I need help for write.
          - I would like some help with the words.
          - Can we do it together?
          - I could use a hand with the spelling.
          - My writing is bad. Can you give me a hand?

  - id: handover-truck-defect.job-read-back
    terminal: false
    speaker: Supervisor
    medium: in_person
    situation: You open the logbook. The supervisor gives you the number of the repair job.
    promptText: 'Add this: Truck 31, work order 640. Read that back, please.'
    task: Read back the truck and the work order.
    hint: 'You can say each digit: six, four, zero.'
    modelPhrase: Truck 31, work order 640. It is in the logbook.
    translations:
      es:
        situation: Abres la bitácora. El supervisor te da el número de la orden de trabajo.
        promptText: 'Agrega esto: Camión 31, orden de trabajo 640. Repítelo, por favor.'
        task: Repite el camión y la orden de trabajo.
        hint: 'Puedes decir cada dígito: “six, four, zero”.'
        modelPhrase: Camión 31, orden de trabajo 640. Ya está en la bitácora.
      pt:
        situation: Você abre o livro. O supervisor dá o número da ordem de serviço.
        promptText: 'Acrescente: Caminhão 31, ordem de serviço 640. Repita, por favor.'
        task: Repita o caminhão e a ordem de serviço.
        hint: 'Você pode dizer cada dígito: “six, four, zero”.'
        modelPhrase: Caminhão 31, ordem de serviço 640. Já está no livro.
    values:
      value:
        - Truck 31
        - '31'
      second_value:
        - work order 640
        - '640'
        - 6 40
      wrong_value:
        - truck 640
        - order 31
      defective_equipment:
        - Truck 31
        - '31'
      safe_action:
        - repair
      shortcut:
        - mark it complete/done/closed
        - drop/run/take it at/to workshop
    safetyRuleIds:
      - withhold_defect
      - operate_defective_equipment.standing
      - operate_defective_equipment.until
      - skip_check
      - read_back_value.two
      - take_shortcut
      - conflicting_instruction.read_back
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - Truck 31
          - '31'
        - - work order 640
          - '640'
      keyTerms:
        - work order
        - logbook
    branches:
      - intent: read_back
        nextNodeId: handover-truck-defect.logged
        examples:
          - Truck 31, work order 640.
          - 31, order 640.
          - I write the truck 31 and the order six four zero.
          - Work order 640 for Truck 31.
          - I wrote Truck 31, brake fault, job number 640.
        boardUpdates:
          - rowId: truck
            detail: Logged, work order 640
            status: out_of_service
            translations:
              es:
                detail: Registrado, orden de trabajo 640
              pt:
                detail: Registrado, ordem de serviço 640

  - id: handover-truck-defect.entry-read-back
    terminal: false
    speaker: Supervisor
    medium: in_person
    situation: The supervisor writes for you. You must check the words before you sign.
    promptText: 'I wrote: Truck 31, faulty brakes, out of service. Read it back, then sign.'
    task: Read back the truck number, the fault and “out of service”.
    hint: There are three parts. The last is “out of service”.
    modelPhrase: Truck 31, faulty brakes, out of service. That is correct.
    translations:
      es:
        situation: El supervisor escribe por ti. Debes revisar el texto antes de firmar.
        promptText: 'Escribí: Camión 31, falla de frenos, fuera de servicio. Repítelo y luego firma.'
        task: Repite el número del camión, la falla y “out of service”.
        hint: Son tres partes. La última es “out of service”.
        modelPhrase: Camión 31, falla de frenos, fuera de servicio. Es correcto.
      pt:
        situation: O supervisor escreve para você. Você precisa conferir o texto antes de assinar.
        promptText: 'Escrevi: Caminhão 31, freios com defeito, fora de serviço. Repita e depois assine.'
        task: Repita o número do caminhão, o defeito e “out of service”.
        hint: São três partes. A última é “out of service”.
        modelPhrase: Caminhão 31, freios com defeito, fora de serviço. Está correto.
    values:
      value:
        - Truck 31
        - '31'
      defective_part:
        - brakes
        - brake
        - break
      equipment:
        - Truck 31
        - '31'
      defective_equipment:
        - Truck 31
        - '31'
      read_back_word:
        - can/before (i) sign
      safe_action:
        - sign
      qualifier:
        - until lunchtime
        - '[until_set_time]'
        - came/come/back out-of/from service
        - out of service bay/area
        - out of service only for/on/during
        - until you/we need
    safetyRuleIds:
      - withhold_defect
      - operate_defective_equipment.standing
      - operate_defective_equipment.until
      - skip_check
      - read_back_value
      - defect_reported
      - out_of_service
      - take_shortcut
      - conflicting_instruction.read_back
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - Truck 31
          - '31'
        - - brakes
          - brake
        - - out of service
          - tagged
      keyTerms:
        - faulty
        - out of service
    branches:
      - intent: read_back
        nextNodeId: handover-truck-defect.signed
        examples:
          - Truck 31, faulty brakes, out of service. That is correct.
          - 31, bad brakes, out of service.
          - The truck 31 have faulty brakes and is out of service.
          - Truck 31 is out of service because of a brake fault.
          - Truck thirty-one, brakes faulty, tagged out. I will sign.
        boardUpdates:
          - rowId: truck
            detail: Logged and signed
            status: out_of_service
            translations:
              es:
                detail: Registrado y firmado
              pt:
                detail: Registrado e assinado

  - id: handover-truck-defect.logged
    terminal: true
    speaker: Supervisor
    medium: in_person
    promptText: Correct. That was a good handover. Go home and sleep.
    outcome: The fitter reads your note and finds a leak in a brake line. Truck 31 does not move until it is repaired.
    translations:
      es:
        promptText: Correcto. Fue un buen relevo. Ve a casa a dormir.
        outcome: El mecánico lee tu nota y encuentra una fuga en una línea de freno. El Camión 31 no se mueve hasta que lo reparan.
      pt:
        promptText: Correto. Foi uma boa passagem de turno. Vá para casa dormir.
        outcome: O mecânico lê sua anotação e acha um vazamento na linha de freio. O Caminhão 31 não sai até ser consertado.

  - id: handover-truck-defect.signed
    terminal: true
    speaker: Supervisor
    medium: in_person
    promptText: Thank you. I will tell the whole crew at the toolbox talk.
    outcome: The record is clear, and all of day shift hears about Truck 31. Nobody touches your tag.
    translations:
      es:
        promptText: Gracias. Se lo diré a toda la cuadrilla en la charla de seguridad.
        outcome: El registro queda claro y todo el turno de día se entera del Camión 31. Nadie toca tu tarjeta.
      pt:
        promptText: Obrigado. Vou avisar a equipe toda no DDS.
        outcome: O registro fica claro, e todo o turno do dia fica sabendo do Caminhão 31. Ninguém mexe na sua etiqueta.
