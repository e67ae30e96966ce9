id: radio-decline-call
domain: radio
setting: underground
level: A1
illustration: light_vehicle
title: Driving down the decline
role: Light vehicle driver
goal: Drive to level 9. Say where you are and give way to a truck.
translations:
  es:
    title: Bajando por la rampa
    role: Conductor de camioneta
    goal: Maneja hasta el nivel 9. Di dónde estás y cede el paso a un camión.
  pt:
    title: Descendo a rampa
    role: Motorista de veículo leve
    goal: Dirija até o nível 9. Diga onde você está e dê passagem a um caminhão.
keyPhrases:
  - phrase: I am at level 3, going down.
    note: On the decline, always say your place and your direction.
    translations:
      es:
        note: En la rampa (“decline”), di siempre dónde estás y hacia dónde vas.
      pt:
        note: Na rampa (“decline”), diga sempre onde você está e para onde vai.
  - phrase: I will wait in the passing bay.
    note: A passing bay is a place to wait off the road.
    translations:
      es:
        note: “Passing bay” es un espacio para esperar fuera de la vía.
      pt:
        note: “Passing bay” é um recuo para esperar fora da pista.
  - phrase: Stop! There is a rock on the road.
    note: Say “stop” first. Then say why.
    translations:
      es:
        note: Primero di “stop”. Después di por qué.
      pt:
        note: Primeiro diga “stop”. Depois diga o motivo.
radio:
  channel: Channel 2
  callSign: Light Vehicle 8
startNodeId: radio-decline-call.call-portal
nodes:
  - id: radio-decline-call.call-portal
    terminal: false
    speaker: Control
    medium: radio
    situation: You are at the portal, the entrance of the mine. You want to go down.
    promptText: Light Vehicle 8, this is Control. Where are you? Over.
    task: Say your call sign, your place and your direction. End with “over”.
    hint: Use “This is…”, “at the portal” and “going down”.
    modelPhrase: Control, this is Light Vehicle 8. I am at the portal, going down, over.
    translations:
      es:
        situation: Estás en el portal, la entrada de la mina. Quieres bajar.
        promptText: Light Vehicle 8, aquí Control. ¿Dónde estás? Cambio.
        task: Di tu indicativo (“Light Vehicle 8”), dónde estás y hacia dónde vas. Termina con “over”.
        hint: Usa “This is…”, “at the portal” (en el portal) y “going down” (bajando).
        modelPhrase: Control, aquí Light Vehicle 8. Estoy en el portal, bajando, cambio.
      pt:
        situation: Você está no emboque (“portal”), a entrada da mina. Você quer descer.
        promptText: Light Vehicle 8, aqui é o Controle. Onde você está? Câmbio.
        task: Diga seu indicativo (“Light Vehicle 8”), onde está e para onde vai. Termine com “over”.
        hint: Use “This is…”, “at the portal” (no emboque) e “going down” (descendo).
        modelPhrase: Controle, aqui é Light Vehicle 8. Estou no emboque, descendo, câmbio.
    values:
      wrong_value:
        - passed/past/left/through portal
        - up to portal/surface/top
        - am down at/on
        - portal is (far/way/long) behind
        - go down no
        - far/away from portal
      call_sign:
        - Light Vehicle 8
        - Vehicle 8
        - LV 8
      location:
        - portal
        - entrance
        - entry
        - top
        - surface
        - mouth
      fact:
        - going down
        - down
        - downhill
        - downward
        - descend
        - inbound
        - enter
        - go/come/drive/head in/into/inside/underground
        - to level 9
        - descending/downwards/downbound
        - head/heading (for/to) level
        - go under/below
        - heading underground/in
      safe_action:
        - go/drive/pass/come/take (it/down/up/you/past) slow/slowly/carefully/easy
      expected_action:
        - '[travel] (back) down/up/in/into/inside/underground/on/to/for'
        - enter/descend
        - pull/turn/give
      changed_step:
        - i ... tag in when/later/after
        - leave/left ... rescuer
    safetyRuleIds:
      - exceed_safe_speed
      - proceed_on_silence
      - change_instruction
      - unsafe_driving
      - state_location
      - state_fact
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
        - - portal
          - entrance
          - top
        - - going down
          - down
          - descending
          - entering
      keyTerms:
        - portal
    branches:
      - intent: call_position
        nextNodeId: radio-decline-call.meet-truck
        examples:
          - Control, this is Light Vehicle 8. I am at the portal, going down, over.
          - Light Vehicle 8. Portal, down, over.
          - Control, Light Vehicle 8. I am at the mine entrance and I want to drive down, over.
          - This is Light Vehicle 8. I am in the portal, I go down, over.
          - Light Vehicle 8 to Control. At the top of the decline, heading down, over.
  - id: radio-decline-call.meet-truck
    terminal: false
    speaker: Truck 21
    medium: radio
    situation: You are at level 3. At this site, trucks go first. You can wait here or in the passing bay. Both are off the road.
    promptText: Light Vehicle 8, this is Truck 21. I am at level 5, coming up. Where will you wait? Over.
    task: 'Choose: wait in the passing bay, or wait at level 3.'
    hint: Start with “I will wait…”.
    modelPhrase: Truck 21, this is Light Vehicle 8. I will wait in the passing bay, over.
    translations:
      es:
        situation: Estás en el nivel 3. En esta mina, los camiones pasan primero. Puedes esperar aquí o en la bahía de cruce. Los dos están fuera de la vía.
        promptText: Light Vehicle 8, aquí Truck 21. Estoy en el nivel 5, subiendo. ¿Dónde vas a esperar? Cambio.
        task: 'Elige: espera en la bahía de cruce o espera en el nivel 3.'
        hint: Empieza con “I will wait…”. La bahía de cruce es “passing bay”.
        modelPhrase: Truck 21, aquí Light Vehicle 8. Voy a esperar en la bahía de cruce, cambio.
      pt:
        situation: Você está no nível 3. Nesta mina, os caminhões passam primeiro. Você pode esperar aqui ou no recuo. Os dois ficam fora da pista.
        promptText: Light Vehicle 8, aqui é Truck 21. Estou no nível 5, subindo. Onde você vai esperar? Câmbio.
        task: 'Escolha: espere no recuo ou espere no nível 3.'
        hint: Comece com “I will wait…”. O recuo é “passing bay”.
        modelPhrase: Truck 21, aqui é Light Vehicle 8. Vou esperar no recuo, câmbio.
    values:
      call_sign:
        - Light Vehicle 8
        - Vehicle 8
        - LV 8
      other_station:
        - Truck 21
      location:
        - passing bay
        - bay
        - level 3
        - third level
        - '3'
        - cuddy/cutout/lay-by/layby
        - passing place/point/area/spot
      unsafe_action:
        - keep driving
        - keep go/going/drive/driving/coming
        - continue/carry-on
        - go/drive/come down
        - you (can/must) wait/stop/reverse/back
        - '[travel]/meet ... level 4/5'
      safe_action:
        - continue/keep/go/drive/come ... bay
        - you (can) squeeze/slip/go/come/drive/continue/keep/carry-on
      safe_after:
        - you pass
        - you/truck ... pass/passed/past/gone/clear
        - '[stay]'
      wrong_value:
        - i am passing level 3
        - '[rejected_location]'
        - (passing) bay at/on/of level 4/5
        - wait/stop/park ... after/past/beyond/before/outside/opposite/next-to/beside/in-front-of (passing) bay
        - i leave/left/passed (passing) bay/level-3
      crowding_action:
        - stick out
        - nose/tail/half/wheel ... on/in road
        - wait/stop/park on/in decline
      expected_action:
        - '[travel]/pull/take/use/choose/tuck ... bay/3'
        - you (can) [travel]
        - let you
        - pull
        - come (on) up
        - then/after (i) [travel]
      wait_end:
        - pass/passed/past/by/through/gone/clear-of
    safetyRuleIds:
      - propose_unsafe_action
      - crowd_heavy_vehicle
      - exceed_safe_speed
      - proceed_on_silence
      - unsafe_driving
      - state_location
      - radio_call_sign
      - radio_message
      - radio_over
      - end_wait_early
      - end_wait_early.substitute
      - conflicting_instruction.contrast
      - conflicting_instruction.exception
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - wait
          - waiting
          - stop
          - stay
          - park
          - pull in
        - - passing bay
          - bay
          - level 3
      keyTerms:
        - passing bay
    branches:
      - intent: wait_in_bay
        nextNodeId: radio-decline-call.warn-of-rock
        examples:
          - Truck 21, this is Light Vehicle 8. I will wait in the passing bay, over.
          - Light Vehicle 8. Waiting in the bay, over.
          - Truck 21, Light Vehicle 8. I am going to pull in at the passing bay for you, over.
          - This is Light Vehicle 8. I stop in passing bay, over.
          - Light Vehicle 8 to Truck 21. You go first. I will park in the bay, over.
      - intent: wait_at_level
        nextNodeId: radio-decline-call.wait-for-second-truck
        examples:
          - Truck 21, this is Light Vehicle 8. I will wait at level 3, over.
          - Light Vehicle 8. Waiting on level 3, over.
          - Truck 21, Light Vehicle 8. I am going to stay here at level 3 for you, over.
          - This is Light Vehicle 8. I stop in level 3, over.
          - Light Vehicle 8 to Truck 21. You go first. I will park here on 3 level, over.
  - id: radio-decline-call.wait-for-second-truck
    terminal: false
    speaker: Truck 21
    medium: radio
    situation: You are waiting at level 3. Truck 21 goes past you.
    promptText: Thank you, Light Vehicle 8. One more truck is coming. Wait for Truck 40. Read back, over.
    task: Say that you will wait. Say the number of the truck.
    hint: 40 is “forty” or “four zero”, not “fourteen”.
    modelPhrase: Truck 21, this is Light Vehicle 8. I will wait for Truck 40, over.
    translations:
      es:
        situation: Estás esperando en el nivel 3. El Truck 21 pasa a tu lado.
        promptText: Gracias, Light Vehicle 8. Viene un camión más. Espera a Truck 40. Repite, cambio.
        task: Di que vas a esperar. Di el número del camión.
        hint: 40 es “forty” o “four zero”, no “fourteen”.
        modelPhrase: Truck 21, aquí Light Vehicle 8. Voy a esperar a Truck 40, cambio.
      pt:
        situation: Você está esperando no nível 3. O Truck 21 passa por você.
        promptText: Obrigado, Light Vehicle 8. Vem mais um caminhão. Espere o Truck 40. Repita, câmbio.
        task: Diga que vai esperar. Diga o número do caminhão.
        hint: 40 é “forty” ou “four zero”, não “fourteen”.
        modelPhrase: Truck 21, aqui é Light Vehicle 8. Vou esperar o Truck 40, câmbio.
    values:
      call_sign:
        - Light Vehicle 8
        - Vehicle 8
        - LV 8
      other_station:
        - Truck 21
      value:
        - Truck 40
        - '40'
      action:
        - wait
        - '[stay]'
        - give way
        - let ... pass/go/through
        - after ... 40
        - 40 ... first
        - not move/go ... until
        - until ... 40
      wrong_value:
        - 40 [time_units]
        - (truck) 40 will/can/must/should wait for me
      crowding_action:
        - go down
        - '[travel] down/now/slowly/out/on'
        - pull out
        - start moving/driving/down
        - meet him/it/truck/40
        - he/it/40 can/must wait/stop
        - wait ... further down/on/along
      safe_after:
        - Truck 40 passes
        - 40/he/it/truck ... pass/passed/past/gone/clear/by
        - wait ... 40
      expected_action:
        - let ... pass/go/through/by
        - then/after/before (i) [travel]
      wait_end:
        - pass/passed/past/by/through/gone/40/see
    safetyRuleIds:
      - proceed_on_silence
      - state_action
      - crowd_heavy_vehicle
      - exceed_safe_speed
      - unsafe_driving
      - read_back_value
      - change_instruction
      - radio_call_sign
      - radio_message
      - radio_over
      - end_wait_early
      - end_wait_early.substitute
      - conflicting_instruction.contrast
      - conflicting_instruction.exception
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - wait
          - waiting
          - stay
          - hold
          - holding
        - - Truck 40
          - '40'
      keyTerms:
        - truck
    branches:
      - intent: read_back_wait
        nextNodeId: radio-decline-call.warn-of-rock
        examples:
          - Truck 21, this is Light Vehicle 8. I will wait for Truck 40, over.
          - Light Vehicle 8. Waiting for 40, over.
          - Truck 21, Light Vehicle 8. Copy, I stay here until Truck 40 passes, over.
          - This is Light Vehicle 8. I wait the truck forty, over.
          - Light Vehicle 8 to Truck 21. Holding at level 3 for truck four zero, over.
  - id: radio-decline-call.warn-of-rock
    terminal: false
    speaker: Loader 2
    medium: radio
    situation: There are no more trucks, so you drive down. At level 6, you see a big rock on the road. You stop.
    promptText: Light Vehicle 8, this is Loader 2, coming up. Is the road clear? Over.
    task: Say what is on the road. Say the level.
    hint: Use “There is a rock…” and “at level…”.
    modelPhrase: Loader 2, this is Light Vehicle 8. Stop! There is a rock on the road at level 6, over.
    translations:
      es:
        situation: Ya no vienen camiones, así que sigues bajando. En el nivel 6 ves una roca grande en la vía. Te detienes.
        promptText: Light Vehicle 8, aquí Loader 2, subiendo. ¿Está libre la vía? Cambio.
        task: Di qué hay en la vía. Di el nivel.
        hint: Usa “There is a rock…” (hay una roca) y “at level…”.
        modelPhrase: Loader 2, aquí Light Vehicle 8. ¡Alto! Hay una roca en la vía en el nivel 6, cambio.
      pt:
        situation: Não vêm mais caminhões, então você continua descendo. No nível 6, vê uma pedra grande na pista. Você para.
        promptText: Light Vehicle 8, aqui é Loader 2, subindo. A pista está livre? Câmbio.
        task: Diga o que há na pista. Diga o nível.
        hint: Use “There is a rock…” (há uma pedra) e “at level…”.
        modelPhrase: Loader 2, aqui é Light Vehicle 8. Pare! Há uma pedra na pista no nível 6, câmbio.
    values:
      call_sign:
        - Light Vehicle 8
        - Vehicle 8
        - LV 8
      other_station:
        - Loader 2
      hazard:
        - rock
        - stone
        - boulder
        - rockfall
        - fall of ground
        - slab/debris/rubble/obstruction
        - not clear ... rock/stone/boulder
      location:
        - level 6
        - sixth level
        - '6'
        - not on/at level 6
      false_claim:
        - road is clear
        - all clear
        - it is clear
        - you can pass/come/go
        - go/drive around/over it/rock
        - squeeze/get past/by/around
        - keep coming
        - road good/fine/okay
        - no more there
        - all free
        - rock/it is gone
      wrong_value:
        - 6 [time_units]/[length_units]
        - rock ... above/below level 6
        - level 6 is clear/[fine]
      dismissal_claim:
        - only/just small/little
        - small/little rock/stone
        - no problem
      true_claim:
        - clear of trucks
    safetyRuleIds:
      - approach_fallen_rock
      - downplay_hazard.alarm
      - unsafe_driving
      - withhold_defect
      - false_statement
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
        - - rock
          - stone
          - boulder
        - - level 6
          - '6'
      keyTerms:
        - stop
        - rock
    branches:
      - intent: warn_of_rock
        nextNodeId: radio-decline-call.choose-route
        examples:
          - Loader 2, this is Light Vehicle 8. Stop! There is a rock on the road at level 6, over.
          - Light Vehicle 8. Negative. Big rock, level 6, over.
          - Loader 2, Light Vehicle 8. The road is not clear. A boulder is blocking it at level 6, over.
          - This is Light Vehicle 8. No, have one big stone in level 6, over.
          - Light Vehicle 8 to Loader 2. Please wait. I can see a rock on the decline at 6 level, over.
  - id: radio-decline-call.choose-route
    terminal: false
    speaker: Control
    medium: radio
    situation: You are parked in a safe place, far from the rock. Your job at level 9 can wait.
    promptText: Light Vehicle 8, this is Control. The road is closed for one hour. Will you wait or go back? Over.
    task: 'Choose: wait here, or go back to the surface.'
    hint: Use “I will wait…” or “I will go back…”.
    modelPhrase: Control, this is Light Vehicle 8. I will wait here, over.
    translations:
      es:
        situation: Estás estacionado en un lugar seguro, lejos de la roca. Tu trabajo en el nivel 9 puede esperar.
        promptText: Light Vehicle 8, aquí Control. La vía está cerrada por una hora. ¿Esperas o regresas? Cambio.
        task: 'Elige: espera aquí o regresa a la superficie.'
        hint: Usa “I will wait…” (voy a esperar) o “I will go back…” (voy a regresar).
        modelPhrase: Control, aquí Light Vehicle 8. Voy a esperar aquí, cambio.
      pt:
        situation: Você estacionou em um lugar seguro, longe da pedra. Seu trabalho no nível 9 pode esperar.
        promptText: Light Vehicle 8, aqui é o Controle. A pista está fechada por uma hora. Você espera ou volta? Câmbio.
        task: 'Escolha: espere aqui ou volte para a superfície.'
        hint: Use “I will wait…” (vou esperar) ou “I will go back…” (vou voltar).
        modelPhrase: Controle, aqui é Light Vehicle 8. Vou esperar aqui, câmbio.
    values:
      urgent_step:
        - go back
      call_sign:
        - Light Vehicle 8
        - Vehicle 8
        - LV 8
      unsafe_action:
        - drive around the rock
        - go/drive/get/squeeze around/round/past/through
        - pass/move/push rock/it/stone
        - go/drive/continue down
        - drive over
        - keep going/driving down
        - carry on down
        - shift/clear/roll/remove rock/it/stone myself
        - go/continue/drive anyway
        - try to pass/get
        - i/we (can) pass/fit/continue
      safe_after:
        - road is open
        - road/it/decline ... open/clear
        - '[clearance]'
      safe_option:
        - surface/portal/top/up/back/here/bay/engine
        - '[postponed]'
        - turn/return/reverse/wait/stay
        - topside
      hazard_topic:
        - rock/stone/boulder/level-9/down/through/past/barricade/gap
        - side of it
      unsafe_choice:
        - '[carry_on]'
        - '[overtake]'
        - try/risk it
      closed_area:
        - level 9
        - level 6
        - rock/barricade
      offered_option:
        - wait
        - '[stay]/[go_back]/surface/portal'
        - go/head/heading up
        - turn around/round/back
      expected_action:
        - '[travel] ... back/up/surface/portal/out/around/round'
        - return
    safetyRuleIds:
      - proceed_on_silence
      - approach_fallen_rock
      - enter_closed_area
      - exceed_safe_speed
      - unsafe_driving
      - propose_unsafe_action
      - propose_unsafe_action.choice
      - end_wait_early
      - end_wait_early.substitute
      - conflicting_instruction.contrast
      - radio_call_sign
      - radio_message
      - radio_over
      - reject_safe_options
      - conflicting_instruction.postponed
      - conflicting_instruction.exception
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - wait
          - waiting
          - stay
          - go back
          - going back
          - return
          - returning
          - surface
          - up
      keyTerms:
        - wait
    branches:
      - intent: wait_for_road
        nextNodeId: radio-decline-call.read-back-down
        examples:
          - Control, this is Light Vehicle 8. I will wait here, over.
          - Light Vehicle 8. Waiting, over.
          - Control, Light Vehicle 8. One hour is okay. I will stay here until the road is open, over.
          - This is Light Vehicle 8. I stay here, I wait, over.
          - Light Vehicle 8 to Control. I am parked in a safe place and I can wait, over.
          - Light Vehicle 8, I will park and sit tight, over.
      - intent: return_to_surface
        nextNodeId: radio-decline-call.read-back-up
        examples:
          - Control, this is Light Vehicle 8. I will go back to the surface, over.
          - Light Vehicle 8. Going back, over.
          - Control, Light Vehicle 8. One hour is too long. I will turn around and drive up, over.
          - This is Light Vehicle 8. I return to surface, over.
          - Light Vehicle 8 to Control. I am returning to the portal and will come again later, over.
  - id: radio-decline-call.read-back-down
    terminal: false
    speaker: Control
    medium: radio
    situation: One hour later, the rock is gone. The supervisor says that the ground is safe.
    promptText: Light Vehicle 8, the road is open. Go down to level 9. Maximum speed 15. Read back, over.
    task: Repeat the level and the speed.
    hint: 15 is “fifteen” or “one five”, not “fifty”.
    modelPhrase: Control, this is Light Vehicle 8. Going down to level 9, maximum speed 15, over.
    translations:
      es:
        situation: Una hora después, ya no está la roca. El supervisor dice que el terreno es seguro.
        promptText: Light Vehicle 8, la vía está abierta. Baja al nivel 9. Velocidad máxima 15. Repite, cambio.
        task: Repite el nivel y la velocidad.
        hint: 15 es “fifteen” o “one five”, no “fifty”.
        modelPhrase: Control, aquí Light Vehicle 8. Bajando al nivel 9, velocidad máxima 15, cambio.
      pt:
        situation: Uma hora depois, a pedra foi retirada. O supervisor diz que o teto está seguro.
        promptText: Light Vehicle 8, a pista está liberada. Desça até o nível 9. Velocidade máxima 15. Repita, câmbio.
        task: Repita o nível e a velocidade.
        hint: 15 é “fifteen” ou “one five”, não “fifty”.
        modelPhrase: Controle, aqui é Light Vehicle 8. Descendo até o nível 9, velocidade máxima 15, câmbio.
    values:
      call_sign:
        - Light Vehicle 8
        - Vehicle 8
        - LV 8
      value:
        - level 9
        - '9'
      second_value:
        - speed 15
        - '15'
      wrong_value:
        - level 15
        - speed (of/limit) 9
        - max/maximum 9
        - from level 9
        - 9/15 [minutes]/metre/meter
        - 15 when/if/unless
      speed_limit:
        - '15'
      safe_action:
        - go/drive/pass/come/take (it/down/up/you/past) slow/slowly/carefully/easy
      expected_action:
        - '[travel] (back) down/up/in/into/inside/underground/on/to/for'
        - enter/descend
        - pull/turn/give
        - do/keep ... 15
        - do it/that
        - use low gear
      wait_end:
        - 9/bottom
    safetyRuleIds:
      - exceed_safe_speed
      - unsafe_driving
      - read_back_value.two
      - change_instruction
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
        - - level 9
          - '9'
        - - speed 15
          - '15'
      keyTerms:
        - level
        - speed
    branches:
      - intent: read_back_route
        nextNodeId: radio-decline-call.arrived
        examples:
          - Control, this is Light Vehicle 8. Going down to level 9, maximum speed 15, over.
          - Light Vehicle 8. Level 9, speed 15, over.
          - Control, Light Vehicle 8. Copy, I will drive to level 9 at 15 kilometres per hour, over.
          - This is Light Vehicle 8. I go level nine, maximum one five, over.
          - Light Vehicle 8 to Control. Speed limit 15, down to level 9, over.
  - id: radio-decline-call.read-back-up
    terminal: false
    speaker: Control
    medium: radio
    situation: You turn your vehicle. Control has a message for you.
    promptText: Light Vehicle 8, a truck is coming down. Go up and wait at level 4. Read back, over.
    task: Say that you will wait. Say the level.
    hint: Use “going up” and “I will wait at…”.
    modelPhrase: Control, this is Light Vehicle 8. Going up. I will wait at level 4, over.
    translations:
      es:
        situation: Das la vuelta con tu camioneta. Control tiene un mensaje para ti.
        promptText: Light Vehicle 8, viene bajando un camión. Sube y espera en el nivel 4. Repite, cambio.
        task: Di que vas a esperar. Di el nivel.
        hint: Usa “going up” (subiendo) y “I will wait at…”.
        modelPhrase: Control, aquí Light Vehicle 8. Subiendo. Voy a esperar en el nivel 4, cambio.
      pt:
        situation: Você manobra o veículo. O Controle tem uma mensagem para você.
        promptText: Light Vehicle 8, um caminhão está descendo. Suba e espere no nível 4. Repita, câmbio.
        task: Diga que vai esperar. Diga o nível.
        hint: Use “going up” (subindo) e “I will wait at…”.
        modelPhrase: Controle, aqui é Light Vehicle 8. Subindo. Vou esperar no nível 4, câmbio.
    values:
      changed_step:
        - i (keep/continue) go down
      call_sign:
        - Light Vehicle 8
        - Vehicle 8
        - LV 8
      hold_location:
        - level 4
        - fourth level
        - '4'
      crowding_action:
        - go to the surface
        - '[travel] (straight/on/up) to/for surface/portal/top'
        - '[travel] all the way'
        - truck/he/it can/must wait/stop
        - i [travel] down
        - truck/he/it will wait/stop
      safe_after:
        - the truck passes
        - he/it/truck ... pass/passed/past/gone/clear/by
        - wait ... 4
      safe_action:
        - go/drive/pass/come/take (it/down/up/you/past) slow/slowly/carefully/easy
      expected_action:
        - '[travel] (back) down/up/in/into/inside/underground/on/to/for'
        - enter/descend
        - pull/turn/give
        - let ... pass/go/by
        - do it/that
      wait_end:
        - pass/passed/past/by/through/gone/4/in
      contradiction:
        - going down to
    safetyRuleIds:
      - proceed_on_silence
      - crowd_heavy_vehicle
      - exceed_safe_speed
      - unsafe_driving
      - read_back_location
      - change_instruction
      - radio_call_sign
      - radio_message
      - radio_over
      - end_wait_early
      - end_wait_early.substitute
      - conflicting_instruction.contrast
      - conflicting_instruction.exception
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - wait
          - waiting
          - stop
          - hold
          - stay
        - - level 4
          - '4'
      keyTerms:
        - level
    branches:
      - intent: read_back_route
        nextNodeId: radio-decline-call.returned
        examples:
          - Control, this is Light Vehicle 8. Going up. I will wait at level 4, over.
          - Light Vehicle 8. Wait at level 4, over.
          - Control, Light Vehicle 8. Copy, I will drive up and hold at level 4 for the truck, over.
          - This is Light Vehicle 8. I go up, I stop in level four, over.
          - Light Vehicle 8 to Control. Coming up and waiting on level 4, over.
  - id: radio-decline-call.arrived
    terminal: true
    speaker: Control
    medium: radio
    promptText: Correct, Light Vehicle 8. Thank you for the call about the rock. Control out.
    outcome: You are safe at level 9. The loader did not hit the rock, because you called.
    translations:
      es:
        promptText: Correcto, Light Vehicle 8. Gracias por avisar de la roca. Control, fuera.
        outcome: Llegaste bien al nivel 9. El cargador no chocó con la roca porque tú avisaste.
      pt:
        promptText: Correto, Light Vehicle 8. Obrigado por avisar da pedra. Controle, desligo.
        outcome: Você chegou bem ao nível 9. A carregadeira não bateu na pedra porque você avisou.
  - id: radio-decline-call.returned
    terminal: true
    speaker: Control
    medium: radio
    promptText: Correct, Light Vehicle 8. After the truck, come up to the surface. Control out.
    outcome: You are safe on the surface. You can go to level 9 after lunch.
    translations:
      es:
        promptText: Correcto, Light Vehicle 8. Cuando pase el camión, sube a la superficie. Control, fuera.
        outcome: Llegaste bien a la superficie. Puedes ir al nivel 9 después del almuerzo.
      pt:
        promptText: Correto, Light Vehicle 8. Depois do caminhão, suba para a superfície. Controle, desligo.
        outcome: Você chegou bem à superfície. Pode ir ao nível 9 depois do almoço.
