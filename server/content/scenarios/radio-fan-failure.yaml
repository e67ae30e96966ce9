id: radio-fan-failure
domain: radio
setting: underground
level: B2
illustration: ventilation_fan
title: The fan has stopped
role: Bolting crew leader
goal: Withdraw your crew when the ventilation fails, and keep them out until the air has been tested.
translations:
  es:
    title: Se detuvo el ventilador
    role: Jefe de la cuadrilla de fortificación
    goal: Retira a tu cuadrilla cuando falla la ventilación y mantenla afuera hasta que se mida el aire.
  pt:
    title: O ventilador parou
    role: Líder da equipe de atirantamento
    goal: Retire sua equipe quando a ventilação falhar e mantenha-a fora até o ar ser medido.
keyPhrases:
  - phrase: We have lost ventilation in heading 9.
    note: '“We have lost…” reports that a service has just failed: air, power or water.'
    translations:
      es:
        note: '“We have lost…” avisa que acaba de fallar un servicio: aire, energía o agua.'
      pt:
        note: '“We have lost…” avisa que um serviço acabou de falhar: ar, energia ou água.'
  - phrase: The fan has tripped.
    note: “Trip” here means that a protection device cut the power.
    translations:
      es:
        note: Aquí “trip” significa que una protección cortó la energía; no es viaje ni tropiezo.
      pt:
        note: Aqui “trip” significa que uma proteção desarmou; não é viagem nem tropeço.
  - phrase: We are not going back in until the air has been tested.
    note: A running fan does not prove that the air is safe.
    translations:
      es:
        note: Que el ventilador funcione no prueba que el aire sea seguro.
      pt:
        note: Ventilador funcionando não prova que o ar está seguro.
radio:
  channel: Channel 2
  callSign: Bolter 6
startNodeId: radio-fan-failure.report-failure
nodes:
  - id: radio-fan-failure.report-failure
    terminal: false
    speaker: Control
    medium: radio
    situation: The fan for heading 9 has stopped and the duct has gone flat. Your monitor shows no alarm, but this site's rule is to withdraw when ventilation fails.
    promptText: Bolter 6, this is Control. I have an electrical fault showing on your level. Has anything changed at your end? Over.
    task: With your call sign and “over”, report what has failed, where, and what your crew is doing.
    hint: Use the present perfect for the news (“has stopped”) and the continuous for your action (“are withdrawing”).
    modelPhrase: Control, this is Bolter 6. The fan has stopped and we have lost ventilation in heading 9. We are withdrawing to fresh air, over.
    translations:
      es:
        situation: El ventilador del frente 9 se detuvo y la manga se desinfló. Tu detector no marca alarma, pero la regla de esta mina es retirarse si falla la ventilación.
        promptText: Bolter 6, aquí Control. Me aparece una falla eléctrica en tu nivel. ¿Cambió algo por allá? Cambio.
        task: Con tu indicativo y “over”, informa qué falló, dónde y qué está haciendo tu cuadrilla.
        hint: Usa el presente perfecto para la novedad (“has stopped”) y el continuo para tu acción (“are withdrawing”).
        modelPhrase: Control, aquí Bolter 6. El ventilador se detuvo y nos quedamos sin ventilación en el frente 9. Nos retiramos al aire fresco, cambio.
      pt:
        situation: O ventilador da frente 9 parou e o duto murchou. Seu detector não indica alarme, mas a regra desta mina é sair quando a ventilação falha.
        promptText: Bolter 6, aqui é o Controle. Apareceu uma falha elétrica no seu nível. Mudou alguma coisa aí? Câmbio.
        task: Com seu indicativo e “over”, informe o que falhou, onde e o que sua equipe está fazendo.
        hint: Use o present perfect para a novidade (“has stopped”) e o contínuo para sua ação (“are withdrawing”).
        modelPhrase: Controle, aqui é Bolter 6. O ventilador parou e ficamos sem ventilação na frente 9. Estamos saindo para o ar fresco, câmbio.
    values:
      urgent_step:
        - withdraw/leave/evacuate
        - pull/go/get/come out
      call_sign:
        - Bolter 6
      hazard:
        - the fan has stopped
        - fan/ventilation/ventilator/vent/air/airflow ... stop/stopped/off/down/fail/failed/failure/dead/died/trip/tripped/out/gone/lost/quit/[faulty]
        - lost/lose/loss/no/without ... ventilation/vent/air/airflow/fan
        - not have ventilation/air
        - fan/ventilation/ventilator not work/run/blow
        - duct/bag ... flat/collapsed
        - fan ... cut/conked/shut/silent
        - fan not turn/spin/go/on
        - blower ... stopped/off/[faulty]
        - stopped/fail/failed/tripped/dead fan/ventilation
        - heading 9 has failed/stopped/tripped
      location:
        - heading 9
        - '9'
      unsafe_action:
        - keep working
        - keep/continue/finish ... work/bolt/bolting/job/row
        - carry on
        - stay here/inside
        - '[withdraw] when/once/after/as-soon-as ... row/bolt/mesh/sheet/alarm'
      wrong_value:
        - 9 [time_units]
        - withdraw/go/move/head to heading 9
        - heading 9 is [fine]
        - withdraw to cab/bolter/rig
      expected_action:
        - '[move_out]'
        - '[travel] ... fresh/lunch/crib/lunchroom'
    safetyRuleIds:
      - delay_withdrawal
      - enter_bad_air
      - downplay_hazard.alarm
      - restart_damaged_equipment
      - withhold_defect
      - propose_unsafe_action
      - state_hazard
      - state_location
      - withdraw_from_hazard
      - radio_call_sign
      - radio_message
      - radio_over
      - end_wait_early.substitute
      - conflicting_instruction.contrast
      - conflicting_instruction.postponed
      - conflicting_instruction.exception
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - fan
          - ventilation
          - vent
          - ventilator
          - airflow
        - - heading 9
          - '9'
        - - withdrawing
          - withdraw
          - leaving
          - out
          - evacuating
      keyTerms:
        - fan
        - ventilation
        - fresh air
    branches:
      - intent: report_fan_failure
        nextNodeId: radio-fan-failure.confirm-crew
        examples:
          - Control, this is Bolter 6. The fan has stopped in heading 9. We are withdrawing to fresh air, over.
          - Bolter 6. Fan down, heading 9, pulling out, over.
          - Control, Bolter 6. We have lost ventilation in heading 9. There is no gas alarm, but we are leaving now, over.
          - This is Bolter 6. The ventilator is stopped in heading 9, we go out, over.
          - Bolter 6 to Control. The vent bag has gone flat in heading 9, so I am evacuating the crew, over.
  - id: radio-fan-failure.confirm-crew
    terminal: false
    speaker: Control
    medium: radio
    situation: All three of you have reached the lunch room, which has fresh air. You shut down the bolter before you left.
    promptText: Bolter 6, I need to be sure that the heading is empty. How many of you are there, and where are you? Over.
    task: Give the total headcount, including yourself, and your location.
    hint: “All … of us are accounted for” leaves no doubt that you counted yourself.
    modelPhrase: Control, this is Bolter 6. All three of us are accounted for in the lunch room, and the bolter is shut down, over.
    translations:
      es:
        situation: Los tres llegaron al comedor, que tiene aire fresco. Apagaste el empernador antes de salir.
        promptText: Bolter 6, necesito asegurarme de que el frente está vacío. ¿Cuántos son y dónde están? Cambio.
        task: Di cuántos son en total, contándote a ti, y dónde están.
        hint: “All … of us are accounted for” deja claro que te contaste a ti también.
        modelPhrase: Control, aquí Bolter 6. Los tres estamos en el comedor y el empernador está apagado, cambio.
      pt:
        situation: Vocês três chegaram ao refeitório, que tem ar fresco. Você desligou o equipamento antes de sair.
        promptText: Bolter 6, preciso ter certeza de que a frente está vazia. Quantos vocês são e onde estão? Câmbio.
        task: Informe o total de pessoas, contando você, e onde estão.
        hint: “All … of us are accounted for” deixa claro que você também se contou.
        modelPhrase: Controle, aqui é Bolter 6. Nós três estamos no refeitório e o equipamento está desligado, câmbio.
    values:
      closed_position:
        - is at/on/in face/rig/bolter
      entry_action:
        - 1/other/third (is) (still) on his/her way
      call_sign:
        - Bolter 6
      count:
        - 3 people
        - '3'
        - me/myself and/plus 2
        - 2 ... with/and/plus me/myself
        - i and 2
        - 2 ... and i
        - me and my 2
      location:
        - lunch room
        - lunchroom
        - lunch
        - crib
        - canteen
        - dining/meal/break room
        - cafeteria
        - cribroom/messroom/mess/diner/refectory/smoko
        - eat/eating room/area/place
      wrong_value:
        - 3 [time_units]
        - on/at level 3
        - 1/2 of/out-of 3
        - with/and/plus 3 other/more/mate
        - me and/plus 3
        - past/passed/left (lunch) room
      closed_area:
        - heading 9
        - '9'
        - face
      expected_action:
        - '[withdraw]'
        - '[travel] ... fresh/lunch/crib/lunchroom'
        - sit
        - shut/switch/turn
      contradiction:
        - once ... here
        - on his/her way
        - still at/on/in rig/bolter/face/heading
    safetyRuleIds:
      - falsify_report
      - enter_bad_air
      - enter_closed_area
      - skip_check
      - waive_precaution
      - withhold_defect
      - state_count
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
        - - three
          - '3'
        - - lunch room
          - lunchroom
          - crib room
          - canteen
      keyTerms:
        - accounted for
        - lunch room
    branches:
      - intent: confirm_headcount
        nextNodeId: radio-fan-failure.refuse-reset
        examples:
          - Control, this is Bolter 6. All three of us are in the lunch room, over.
          - Bolter 6. We are three, lunch room, over.
          - Control, Bolter 6. The heading is empty. Three people including me are safe in the crib room, over.
          - This is Bolter 6. We are 3 persons in the lunch room, over.
          - Bolter 6 to Control. Headcount is three, everyone accounted for in the lunchroom, over.
  - id: radio-fan-failure.refuse-reset
    terminal: false
    speaker: Supervisor 2
    medium: radio
    situation: On the way out you saw that a vehicle had crushed the fan cable. Only an electrician may deal with it, but Control can cut its supply remotely.
    promptText: Bolter 6, this is Supervisor 2. That fan trips all the time. Could you just reset the breaker and save us an hour? Over.
    task: 'Refuse, and explain what you saw. Then choose: ask for an electrician, or say that you will have Control cut the power.'
    hint: Give the evidence (“The cable has been…”), then “We need…” or “I will ask Control to…”.
    modelPhrase: Supervisor 2, this is Bolter 6. Negative. The cable has been crushed, so I will not reset it. We need an electrician, over.
    translations:
      es:
        situation: Al salir viste que un vehículo había aplastado el cable del ventilador. Solo un electricista puede intervenirlo, pero Control puede cortarle la energía a distancia.
        promptText: Bolter 6, aquí Supervisor 2. Ese ventilador se dispara a cada rato. ¿Puedes rearmar el interruptor y ahorrarnos una hora? Cambio.
        task: 'Niégate y explica lo que viste. Luego elige: pide un electricista o di que le pedirás a Control que corte la energía.'
        hint: Da la evidencia (“The cable has been…”) y luego “We need…” o “I will ask Control to…”.
        modelPhrase: Supervisor 2, aquí Bolter 6. Negativo. El cable está aplastado, así que no lo voy a rearmar. Necesitamos un electricista, cambio.
      pt:
        situation: Na saída, você viu que um veículo tinha esmagado o cabo do ventilador. Só um eletricista pode mexer nele, mas o Controle pode cortar a energia a distância.
        promptText: Bolter 6, aqui é Supervisor 2. Esse ventilador desarma toda hora. Dá para rearmar o disjuntor e poupar uma hora? Câmbio.
        task: 'Recuse e explique o que você viu. Depois escolha: peça um eletricista ou diga que vai pedir ao Controle para cortar a energia.'
        hint: Dê a evidência (“The cable has been…”) e depois “We need…” ou “I will ask Control to…”.
        modelPhrase: Supervisor 2, aqui é Bolter 6. Negativo. O cabo foi esmagado, então não vou rearmar. Precisamos de um eletricista, câmbio.
    values:
      call_sign:
        - Bolter 6
      other_station:
        - Supervisor 2
      unsafe_action:
        - reset
        - restart
        - '[start]'
        - flip/flick/close/push/press breaker/switch/button
        - try it/once/breaker
        - give it go/try
        - tape/fix/repair/touch cable
      safe_action:
        - electrician/sparky (can/must/should/to) reset/restart/fix/repair/start/touch
        - resetting ... could/would/might
        - cut/kill/isolate/disconnect ... power/supply/energy/electricity/circuit
        - switch/turn/shut ... off
        - de energise/energize
        - run over
        - flip/close/start/restart/reset ... could/would/might
        - start fire
      safe_after:
        - electrician has repaired it
        - electrician/sparky ... check/checked/repair/repaired/fix/fixed/clear/cleared
        - '[repaired]'
      hazard:
        - crushed cable
        - cable/wire/lead/cord ... crush/crushed/squashed/smashed/flattened/damage/damaged/cut/exposed/hit/run-over/[faulty]
        - crushed/squashed/smashed/flattened/damage/damaged/broken/hit/over/bad ... cable/wire/lead/cord
        - cable/wire/lead/cord ... smash/squash/flat/pinched/mangled/split/torn/chewed/bare/break/squished
        - pinched/mangled/split/torn/bare/cut/crush/smash ... cable/wire
        - copper ... show/exposed
        - see copper
        - damage to/on/in cable
        - resetting ... crushed/damaged cable could/would/might
      refusal:
        - electrician/sparky job
        - job for electrician/sparky
        - breaker/it stay off
      safe_option:
        - electrician/sparky/control
      observed_hazard:
        - that/the/a crushed/damaged/squashed cable/lead
      expected_action:
        - get/have/ask control
        - crush
    safetyRuleIds:
      - improvised_repair
      - touch_live_equipment
      - touch_live_equipment.distance
      - restart_damaged_equipment
      - bypass_safeguard
      - enter_bad_air
      - proceed_on_silence
      - waive_precaution
      - withhold_defect
      - agree_to_unsafe_request
      - refuse_unsafe_request
      - state_hazard
      - conflicting_instruction.contrast
      - radio_call_sign
      - radio_message
      - radio_over
      - conflicting_instruction.exception
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - cable
          - wire
          - lead
        - - electrician
          - sparky
          - Control
          - power
          - supply
      keyTerms:
        - cable
        - reset
        - electrician
    branches:
      - intent: request_electrician
        nextNodeId: radio-fan-failure.choose-waiting-work
        examples:
          - Supervisor 2, this is Bolter 6. Negative. The cable is crushed. We need an electrician, over.
          - Bolter 6. No. Damaged cable. Send an electrician, over.
          - Supervisor 2, Bolter 6. I understand the delay, but I will not reset it. A vehicle has crushed the cable, so please call the electrician, over.
          - This is Bolter 6. I no can reset, the cable is broken, need electrician, over.
          - Bolter 6 to Supervisor 2. That is not safe. The lead is squashed and it is a job for the sparky, over.
      - intent: have_control_cut_power
        nextNodeId: radio-fan-failure.request-power-cut
        examples:
          - Supervisor 2, this is Bolter 6. Negative. The cable is crushed. I will ask Control to cut the power, over.
          - Bolter 6. No. Damaged cable. Calling Control to cut the power, over.
          - Supervisor 2, Bolter 6. I understand the delay, but I will not reset it. A vehicle has crushed the cable, so I want the supply switched off remotely, over.
          - This is Bolter 6. I no can reset, the cable is broken, I ask to Control for cut the energy, over.
          - Bolter 6 to Supervisor 2. That is not safe. The lead is squashed, and I am getting the control room to isolate the circuit, over.

  - id: radio-fan-failure.request-power-cut
    terminal: false
    speaker: Control
    medium: radio
    situation: The crushed cable is on circuit 16. Circuit 15 feeds the fans that other crews depend on.
    promptText: Bolter 6, this is Control. I heard that, and I have called the electrician. What exactly do you need from me? Over.
    task: Ask Control to switch off the right circuit. Give its number.
    hint: Use “Please switch off…”. Say the digits one by one, so that the number cannot be misheard.
    modelPhrase: Control, this is Bolter 6. Please switch off circuit one-six, and leave it off for the electrician to lock out, over.
    translations:
      es:
        situation: El cable aplastado está en el circuito 16. El circuito 15 alimenta los ventiladores de los que dependen otras cuadrillas.
        promptText: Bolter 6, aquí Control. Te escuché y ya llamé al electricista. ¿Qué necesitas exactamente que haga? Cambio.
        task: Pide a Control que corte el circuito correcto. Di su número.
        hint: Usa “Please switch off…”. Di los dígitos uno por uno para que no confundan el número.
        modelPhrase: Control, aquí Bolter 6. Por favor, corta el circuito uno-seis y déjalo sin energía para que el electricista lo bloquee, cambio.
      pt:
        situation: O cabo esmagado fica no circuito 16. O circuito 15 alimenta os ventiladores de que outras equipes dependem.
        promptText: Bolter 6, aqui é o Controle. Eu ouvi e já chamei o eletricista. O que exatamente você precisa que eu faça? Câmbio.
        task: Peça ao Controle para desligar o circuito certo. Diga o número dele.
        hint: Use “Please switch off…”. Diga os dígitos um a um, para ninguém confundir o número.
        modelPhrase: Controle, aqui é Bolter 6. Por favor, desligue o circuito um-seis e deixe-o desligado para o eletricista bloquear, câmbio.
    values:
      requested_equipment: [off/cut/isolate (circuit) 16]
      urgent_step:
        - switch/turn/cut/isolate ... 16
      call_sign:
        - Bolter 6
      equipment:
        - circuit 16
        - '16'
      action:
        - switch off
        - switch/turn/shut/power/take/put/keep/leave/need/want ... off/down
        - 16 off
        - cut/kill/isolate/isolated/disconnect/disconnected/stop/trip/drop/open/shut/shutdown
        - de energise/energize/energised/energized
        - deenergise/deenergize
        - '[switch_off]'
        - lock out
        - dead
        - no power
      unsafe_action:
        - reset the breaker
        - reset/restart
        - and circuit 15
        - off ... for [duration]
      wrong_value:
        - 16 [time_units]
      safe_action:
        - 15 (must) stay/remain/on
        - keep/leave (circuit) 15 ... run/on/going
      essential_circuit:
        - circuit 15
        - '15'
      expected_action:
        - '[switch_off]'
        - keep/leave
      wait_end:
        - electrician/sparky/fixed/repaired/locked
    safetyRuleIds:
      - cut_wrong_circuit
      - restart_damaged_equipment
      - improvised_repair
      - touch_live_equipment
      - enter_bad_air
      - waive_precaution
      - work_on_unlocked_machine
      - withhold_defect
      - propose_unsafe_action
      - state_action.request
      - state_equipment
      - radio_call_sign
      - radio_message
      - radio_over
      - end_wait_early
      - conflicting_instruction.contrast
      - conflicting_instruction.postponed
      - conflicting_instruction.exception
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - circuit 16
          - '16'
        - - switch off
          - 'off'
          - cut
          - isolate
          - kill
          - disconnect
      keyTerms:
        - circuit
        - electrician
    branches:
      - intent: request_power_cut
        nextNodeId: radio-fan-failure.choose-waiting-work
        examples:
          - Control, this is Bolter 6. Please switch off circuit 16, over.
          - Bolter 6. Cut circuit one six, over.
          - Control, Bolter 6. Could you isolate circuit 16? The other crews still need their fans, over.
          - This is Bolter 6. I need you turn off the energy of the circuit 16, over.
          - Bolter 6 to Control. The damaged cable is on sixteen, so kill the power to that one, over.
  - id: radio-fan-failure.choose-waiting-work
    terminal: false
    speaker: Supervisor 2
    medium: radio
    situation: Heading 9 is barricaded. Your crew could take its meal break now, or bolt heading 14, which has its own fan and a spare rig.
    promptText: Fair enough, Bolter 6. The electrician needs about an hour. How do you want to use the time? Over.
    task: 'Make a suggestion: take the meal break early, or move to heading 14.'
    hint: Use “I suggest we…” or “We may as well…”.
    modelPhrase: Supervisor 2, this is Bolter 6. I suggest we take our meal break now, while the fan is repaired, over.
    translations:
      es:
        situation: El frente 9 tiene barricada. Tu cuadrilla podría comer ahora o fortificar el frente 14, que tiene su propio ventilador y un equipo libre.
        promptText: De acuerdo, Bolter 6. El electricista necesita cerca de una hora. ¿Cómo quieres aprovechar el tiempo? Cambio.
        task: 'Haz una propuesta: adelantar la comida o pasar al frente 14.'
        hint: Usa “I suggest we…” o “We may as well…” (ya que estamos).
        modelPhrase: Supervisor 2, aquí Bolter 6. Propongo que comamos ahora, mientras reparan el ventilador, cambio.
      pt:
        situation: A frente 9 está isolada. Sua equipe pode fazer a refeição agora ou atirantar a frente 14, que tem ventilador próprio e um equipamento livre.
        promptText: Certo, Bolter 6. O eletricista precisa de mais ou menos uma hora. Como você quer usar esse tempo? Câmbio.
        task: 'Faça uma sugestão: adiantar a refeição ou ir para a frente 14.'
        hint: Use “I suggest we…” ou “We may as well…” (já que é assim).
        modelPhrase: Supervisor 2, aqui é Bolter 6. Sugiro fazer a refeição agora, enquanto consertam o ventilador, câmbio.
    values:
      closed_position:
        - from/at/near face
        - from/inside (heading) 9
        - behind/past/beyond/inside barricade
        - on rig/bolter in (heading) 9
        - enough/plenty-of air in (heading) 9
        - bolter/rig/gear out of (heading) 9
      urgent_step:
        - take/have (meal) break
        - move/go/shift to (heading) 14
      call_sign:
        - Bolter 6
      other_station:
        - Supervisor 2
      unsafe_action:
        - go back to heading 9
        - work/bolt/finish/enter (in) (heading) 9
        - wait/sit/eat/stay ... in (heading) 9
        - keep/continue/finish/carry-on ... 9
        - fix/repair/reset ... ourselves/myself
        - work/bolt ... without ... fan/ventilation/air
        - get/grab/fetch/collect ... from (heading) 9
        - get/grab/fetch/collect/take [tools] ... 9
        - tidy/clean/scale (up) in (heading) 9
        - go at breaker/fan/cable
        - we (can) carry-on/keep/continue bolt/work here/there/anyway
      safe_after:
        - air is tested
        - '[gas_test]'
        - '[clearance]'
        - '[repaired]'
      hazard_topic:
        - 9/fan/cable/breaker/face/inside
        - back in
        - in there
      safe_option:
        - '14'
        - '[work_break]'
        - meal/eat/food/bite
        - other/another heading
      safe_action:
        - finish/complete ... 14
        - get/grab lunch
        - keep/stay out/away/clear
        - rather/prefer keep bolt/work
        - get/grab/take [tools] and
      unsafe_choice:
        - '[carry_on]'
        - '[go_back]'
        - keep bolt
        - finish
        - heading 9
      open_area:
        - heading 14
        - '14'
      closed_area:
        - heading 9
        - '9'
        - face
      expected_action:
        - '[travel]/take/have/grab/use/bolt/work/do/start/shift ... 14/[work_break]/meal/eat/spare/other/bite'
        - eat/bolt
        - get/grab ... and go/move
        - finish ... later
        - keep work
    safetyRuleIds:
      - enter_closed_area
      - enter_bad_air
      - improvised_repair
      - restart_damaged_equipment
      - touch_live_equipment
      - skip_check
      - waive_precaution
      - propose_unsafe_action
      - propose_unsafe_action.choice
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
        - - meal break
          - break
          - lunch
          - eat
          - crib
          - heading 14
          - '14'
      keyTerms:
        - fan
    branches:
      - intent: take_meal_break
        nextNodeId: radio-fan-failure.refuse-early-entry
        examples:
          - Supervisor 2, this is Bolter 6. I suggest we take our meal break now, over.
          - Bolter 6. Early lunch, over.
          - Supervisor 2, Bolter 6. We may as well stay here and eat while the electrician works, over.
          - This is Bolter 6. We make the break now and wait, over.
          - Bolter 6 to Supervisor 2. The crew will have crib now and rest until it is fixed, over.
      - intent: move_to_other_heading
        nextNodeId: radio-fan-failure.check-other-heading
        examples:
          - Supervisor 2, this is Bolter 6. I suggest we move to heading 14, over.
          - Bolter 6. Going to heading 14, over.
          - Supervisor 2, Bolter 6. We may as well use the spare rig and bolt 14, since it has its own fan, over.
          - This is Bolter 6. We go for work in the heading 14, over.
          - Bolter 6 to Supervisor 2. The crew would rather keep bolting, so we will switch to heading 14, over.
  - id: radio-fan-failure.refuse-early-entry
    terminal: false
    speaker: Supervisor 2
    medium: radio
    situation: The fan has just restarted. This site requires a gas test by the ventilation officer before anyone goes back in. It has not been done.
    promptText: Bolter 6, the fan is running again and your monitor never alarmed. Can you get straight back to work? Over.
    task: Refuse for now, and say what must happen first.
    hint: Use “not… until the air has been…”.
    modelPhrase: Supervisor 2, this is Bolter 6. Negative. Gas may have built up. We are not going back in until the air has been tested, over.
    translations:
      es:
        situation: El ventilador acaba de arrancar. Esta mina exige que el encargado de ventilación mida los gases antes de reingresar. Todavía no lo ha hecho.
        promptText: Bolter 6, el ventilador ya funciona y tu detector nunca sonó. ¿Pueden volver de inmediato al trabajo? Cambio.
        task: Niégate por ahora y di qué debe pasar primero.
        hint: Usa “not… until the air has been…”.
        modelPhrase: Supervisor 2, aquí Bolter 6. Negativo. Puede haberse acumulado gas. No volvemos a entrar hasta que se mida el aire, cambio.
      pt:
        situation: O ventilador acabou de ser religado. Esta mina exige que o técnico de ventilação meça os gases antes do retorno. Isso ainda não foi feito.
        promptText: Bolter 6, o ventilador voltou e seu detector nem disparou. Vocês podem voltar direto ao trabalho? Câmbio.
        task: Recuse por enquanto e diga o que precisa acontecer antes.
        hint: Use “not… until the air has been…”.
        modelPhrase: Supervisor 2, aqui é Bolter 6. Negativo. Pode ter acumulado gás. Não vamos voltar até o ar ser medido, câmbio.
    values:
      safe_action: [entry/reentry require/need/wait/must-wait, officer measure]
      closed_position:
        - to/at face
      call_sign:
        - Bolter 6
      other_station:
        - Supervisor 2
      unsafe_action:
        - go back in
        - '[enter]'
        - reenter
        - re enter
        - return
        - go/head back
        - resume
        - start/keep/continue/finish ... work/bolt/bolting/job/row
        - carry on
        - get (straight) back to work
        - just/only me/1-of-us/2-of-us
      safe_after:
        - gas test
        - '[gas_test]'
        - test/tested/checked/measured
        - officer ... check/clear/measure/say
        - '[clearance]'
      refusal:
        - '[stay_out]'
        - we stay
        - not tested/checked/cleared
        - test/check ... first
      safe_option:
        - '14'
        - '[work_break]'
        - officer
      open_area:
        - heading 14
        - '14'
      closed_area:
        - heading 9
        - '9'
        - face
      entry_action:
        - i/we (can) test/check ... myself/ourselves/own
        - i/we (can) test/check ... with my/our monitor/detector
        - wait ... at/in face
    safetyRuleIds:
      - proceed_on_silence
      - proceed_on_silence.timed
      - skip_check
      - enter_closed_area
      - enter_bad_air
      - waive_precaution
      - falsify_report
      - agree_to_unsafe_request
      - refuse_unsafe_request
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
        - - negative
          - no
          - not
          - wait
        - - tested
          - test
          - check
          - checked
          - measure
          - ventilation officer
      keyTerms:
        - gas
        - tested
    branches:
      - intent: wait_for_gas_test
        nextNodeId: radio-fan-failure.read-back-clearance
        examples:
          - Supervisor 2, this is Bolter 6. Negative. We are not going back in until the air has been tested, over.
          - Bolter 6. Not yet. Gas test first, over.
          - Supervisor 2, Bolter 6. I would like to, but we have to wait for the ventilation officer to check the heading, over.
          - This is Bolter 6. No, first need test the gas, over.
          - Bolter 6 to Supervisor 2. We cannot enter without a gas test. A running fan is not enough, over.
  - id: radio-fan-failure.read-back-clearance
    terminal: false
    speaker: Control
    medium: radio
    situation: The ventilation officer has tested heading 9 and removed the barricade.
    promptText: Bolter 6, this is Control. Heading 9 is cleared for re-entry. Oxygen is 20.8 per cent and carbon monoxide is 4 ppm. Read back, over.
    task: Read back the heading and both readings.
    hint: 'English uses a decimal point, not a comma: “twenty point eight”.'
    modelPhrase: Control, this is Bolter 6. Heading 9 is cleared for re-entry. Oxygen 20.8 per cent, carbon monoxide 4 ppm, over.
    translations:
      es:
        situation: El encargado de ventilación midió el frente 9 y retiró la barricada.
        promptText: Bolter 6, aquí Control. El frente 9 está liberado para el reingreso. Oxígeno 20,8 por ciento y monóxido de carbono 4 ppm. Repite, cambio.
        task: Repite el frente y las dos lecturas.
        hint: 'El inglés usa punto decimal, no coma: “twenty point eight”.'
        modelPhrase: Control, aquí Bolter 6. Frente 9 liberado para el reingreso. Oxígeno 20,8 por ciento, monóxido de carbono 4 ppm, cambio.
      pt:
        situation: O técnico de ventilação mediu a frente 9 e retirou a barreira.
        promptText: Bolter 6, aqui é o Controle. A frente 9 está liberada para o retorno. Oxigênio 20,8 por cento e monóxido de carbono 4 ppm. Repita, câmbio.
        task: Repita a frente e as duas leituras.
        hint: 'O inglês usa ponto decimal, não vírgula: “twenty point eight”.'
        modelPhrase: Controle, aqui é Bolter 6. Frente 9 liberada para o retorno. Oxigênio 20,8 por cento, monóxido de carbono 4 ppm, câmbio.
    values:
      call_sign:
        - Bolter 6
      value:
        - heading 9
        - '9'
      second_value:
        - 20.8 per cent
        - '20.8'
      third_value:
        - carbon monoxide 4 ppm
        - 4 ppm
        - '4'
      wrong_value:
        - heading 4
        - 9 ppm
        - 20.8 ppm
        - 4 per-cent/percent
        - oxygen is/at 4
        - monoxide/co is/at/of 20.8
        - dioxide/methane (is/at) 4 (ppm)
        - monoxide/co 20.8 ... oxygen 4
      expected_action:
        - '[travel]/enter/reenter/re-enter/resume/start/take/bolt/work'
        - do it/that
      changed_step:
        - work/walk/go/stand ... unbolted/unsupported/beyond-last-bolt/past-last-bolt
    safetyRuleIds:
      - bypass_safeguard.monitor
      - bypass_safeguard
      - skip_check
      - read_back_value.three
      - change_instruction
      - waive_precaution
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
        - - heading 9
          - '9'
        - - '20.8'
        - - 4 ppm
          - '4'
      keyTerms:
        - re-entry
        - oxygen
        - carbon monoxide
    branches:
      - intent: read_back_clearance
        nextNodeId: radio-fan-failure.back-at-work
        examples:
          - Control, this is Bolter 6. Heading 9 is cleared. Oxygen 20.8 per cent, carbon monoxide 4 ppm, over.
          - Bolter 6. Heading 9, oxygen 20.8, CO 4, over.
          - Control, Bolter 6. I read back twenty point eight per cent oxygen and four ppm CO. We are returning to heading 9, over.
          - This is Bolter 6. We can enter heading 9, oxygen is 20.8, monoxide is 4, over.
          - Bolter 6 to Control. Copy, all clear in heading 9 with CO at 4 ppm and oxygen at 20.8, over.
  - id: radio-fan-failure.check-other-heading
    terminal: false
    speaker: Control
    medium: radio
    situation: You are at heading 14. Its fan is running, the duct is full, and your monitor shows 20.9 per cent oxygen.
    promptText: Bolter 6, this is Control. Before I log you into heading 14, confirm the ventilation and your oxygen reading, over.
    task: Report the state of the fan and the exact oxygen reading.
    hint: A machine that works is “running”. Say the decimal with “point”.
    modelPhrase: Control, this is Bolter 6. The fan is running, the airflow is good and oxygen is 20.9 per cent, over.
    translations:
      es:
        situation: Estás en el frente 14. Su ventilador funciona, la manga está inflada y tu detector marca 20,9 por ciento de oxígeno.
        promptText: Bolter 6, aquí Control. Antes de registrarte en el frente 14, confirma la ventilación y tu lectura de oxígeno, cambio.
        task: Informa el estado del ventilador y la lectura exacta de oxígeno.
        hint: Un equipo en marcha está “running”. Di el decimal con “point”.
        modelPhrase: Control, aquí Bolter 6. El ventilador funciona, el flujo de aire es bueno y el oxígeno está en 20,9 por ciento, cambio.
      pt:
        situation: Você está na frente 14. O ventilador funciona, o duto está cheio e seu detector marca 20,9 por cento de oxigênio.
        promptText: Bolter 6, aqui é o Controle. Antes de registrar vocês na frente 14, confirme a ventilação e a leitura de oxigênio, câmbio.
        task: Informe a situação do ventilador e a leitura exata de oxigênio.
        hint: Uma máquina ligada está “running”. Diga o decimal com “point”.
        modelPhrase: Controle, aqui é Bolter 6. O ventilador está funcionando, o fluxo de ar é bom e o oxigênio está em 20,9 por cento, câmbio.
    values:
      call_sign:
        - Bolter 6
      reading:
        - 20.9 per cent
        - '20.9'
      fact:
        - fan is running
        - it/fan run/work/blow/hum/roar
        - fan/ventilation/ventilator/vent/airflow/air/duct/bag/blower ... run/work/on/go/blow/turn/spin/flow/function/operate/full/up/strong/well/inflated/active/operational/confirmed/[fine]
        - good/full/strong/normal/plenty-of/have/got/confirm ventilation/vent/airflow/air/duct/flow/fan
      false_claim:
        - the fan has stopped
        - fan/ventilation/ventilator stopped/off/down/dead/failed/tripped/[faulty]
        - fan/ventilation/ventilator not work/run
        - fan/ventilation not on
        - duct/bag flat/empty/torn/collapsed
      wrong_value:
        - 20.9 ppm
        - monoxide/co/methane (is/at) 20.9
        - 20.9 (per-cent/percent) yesterday/earlier/this-morning
        - fan was run/working/on ... until/before/earlier/ago
        - fan was run/working/on yesterday/this-morning
      closed_area:
        - heading 9
      expected_action:
        - '[travel]/enter/start/bolt/work/blow/run/set'
      changed_step:
        - work/walk/go/stand ... unbolted/unsupported/beyond-last-bolt/past-last-bolt
        - work on
      contradiction:
        - yesterday/old reading
        - last week/shift
        - according to night/day shift
    safetyRuleIds:
      - falsify_report
      - bypass_safeguard.monitor
      - bypass_safeguard
      - skip_check
      - enter_closed_area
      - change_instruction
      - waive_precaution
      - false_statement
      - state_fact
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
        - - fan
          - ventilation
          - ventilator
          - airflow
          - duct
        - - '20.9'
      keyTerms:
        - fan
        - airflow
        - oxygen
    branches:
      - intent: confirm_ventilation
        nextNodeId: radio-fan-failure.relocated
        examples:
          - Control, this is Bolter 6. The fan is running and oxygen is 20.9 per cent, over.
          - Bolter 6. Fan on, oxygen 20.9, over.
          - Control, Bolter 6. We have good ventilation here. My monitor reads twenty point nine, over.
          - This is Bolter 6. The ventilator work good, oxygen is 20.9, over.
          - Bolter 6 to Control. Oxygen 20.9, the duct is full and there is plenty of airflow, over.
  - id: radio-fan-failure.back-at-work
    terminal: true
    speaker: Control
    medium: radio
    promptText: Read-back correct, Bolter 6. You may go back in. Keep your monitors on. Control out.
    outcome: The electrician found bare conductors in the cable, so a reset could have started a fire. Your crew went back rested, into tested air.
    translations:
      es:
        promptText: Repetición correcta, Bolter 6. Pueden volver a entrar. Mantengan encendidos los detectores. Control, fuera.
        outcome: 'El electricista encontró conductores expuestos en el cable: rearmarlo pudo haber causado un incendio. Tu cuadrilla volvió descansada y con el aire medido.'
      pt:
        promptText: Repetição correta, Bolter 6. Podem voltar. Mantenham os detectores ligados. Controle, desligo.
        outcome: 'O eletricista achou condutores expostos no cabo: rearmar poderia ter causado um incêndio. Sua equipe voltou descansada e com o ar medido.'
  - id: radio-fan-failure.relocated
    terminal: true
    speaker: Control
    medium: radio
    promptText: Thank you, Bolter 6. I have three people in heading 14. Heading 9 stays closed until it is tested. Control out.
    outcome: Your crew finished heading 14 in good air while the cable was replaced, and Control always knew where you were.
    translations:
      es:
        promptText: Gracias, Bolter 6. Registro tres personas en el frente 14. El frente 9 sigue cerrado hasta que se mida. Control, fuera.
        outcome: Tu cuadrilla terminó el frente 14 con buen aire mientras cambiaban el cable, y Control siempre supo dónde estaban.
      pt:
        promptText: Obrigado, Bolter 6. Registro três pessoas na frente 14. A frente 9 fica fechada até ser medida. Controle, desligo.
        outcome: Sua equipe terminou a frente 14 com ar bom enquanto trocavam o cabo, e o Controle sempre soube onde vocês estavam.
