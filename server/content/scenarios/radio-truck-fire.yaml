id: radio-truck-fire
domain: radio
setting: open_pit
level: A2
illustration: truck_fire
title: Truck on fire
role: Operator of Truck 22
goal: Make the emergency call, keep people away and get to a safe place.
translations:
  es:
    title: Camión en llamas
    role: Operador del Truck 22
    goal: Haz la llamada de emergencia, aleja a la gente y ve a un lugar seguro.
  pt:
    title: Caminhão em chamas
    role: Operador do Truck 22
    goal: Faça a chamada de emergência, afaste as pessoas e vá para um lugar seguro.
keyPhrases:
  - phrase: Emergency, emergency, emergency.
    note: Say it three times. All other calls stop.
    translations:
      es:
        note: Dilo tres veces. Las demás llamadas se detienen.
      pt:
        note: Diga três vezes. As outras chamadas param.
  - phrase: The engine is on fire.
    note: Say what is burning. “Fire” alone can mean a blast.
    translations:
      es:
        note: Di qué se quema. Por sí sola, la palabra “fire” puede entenderse como detonar.
      pt:
        note: Diga o que está queimando. “Fire” sozinho pode significar detonar.
  - phrase: Stay away from the truck.
    note: Hot tyres can explode, even hours later.
    translations:
      es:
        note: Los neumáticos calientes pueden explotar, incluso horas después.
      pt:
        note: Pneus quentes podem explodir, mesmo horas depois.
radio:
  channel: Channel 1
  callSign: Truck 22
startNodeId: radio-truck-fire.emergency-call
nodes:
  - id: radio-truck-fire.emergency-call
    terminal: false
    speaker: Control
    medium: radio
    situation: Your truck's engine is on fire on the east dump. You have stopped and left the cab with your hand-held radio.
    promptText: Channel 1 is open. Control is listening.
    task: Say “emergency” three times. Then say who you are, where you are and what is wrong. End with “over”.
    hint: Use “This is…”, “at the east dump” and “on fire”. End with “over”.
    modelPhrase: Emergency, emergency, emergency. This is Truck 22 at the east dump. The engine is on fire. I need the fire crew, over.
    translations:
      es:
        situation: El motor de tu camión se incendia en el botadero este (“east dump”). Te detuviste y saliste de la cabina con tu radio portátil.
        promptText: El canal 1 está libre. Control escucha.
        task: Di “emergency” tres veces. Luego di quién eres, dónde estás y qué pasa. Termina con “over”.
        hint: Usa “This is…”, “at the east dump” y “on fire”. Termina con “over”.
        modelPhrase: Emergencia, emergencia, emergencia. Aquí Truck 22 en el botadero este. El motor se incendia. Necesito a la brigada, cambio.
      pt:
        situation: O motor do seu caminhão está pegando fogo na pilha de estéril leste (“east dump”). Você parou e saiu da cabine com o rádio portátil.
        promptText: O canal 1 está livre. O Controle está na escuta.
        task: Diga “emergency” três vezes. Depois diga quem é, onde está e o que aconteceu. Termine com “over”.
        hint: Use “This is…”, “at the east dump” e “on fire”. Termine com “over”.
        modelPhrase: Emergência, emergência, emergência. Aqui é Truck 22 na pilha leste. O motor está pegando fogo. Preciso da brigada, câmbio.
    values:
      call_sign:
        - Truck 22
        - 22 here
        - this is 22
      location:
        - east dump
        - eastern dump
        - east waste/side dump
        - dump (of/in/on) east
        - east tip
      location_noun:
        - dump
      location_qualifier:
        - the east one
        - eastern 1
        - 1 on/in/to east
    safetyRuleIds:
      - radio_call_sign
      - radio_over
      - emergency_prefix
      - emergency_location
      - emergency_nature
      - conflicting_instruction.fire
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - emergency
          - mayday
        - - east dump
          - dump east
          - eastern dump
        - - on fire
          - fire
          - burning
          - flames
      keyTerms:
        - emergency
        - fire
        - dump
    branches:
      - intent: call_emergency
        nextNodeId: radio-truck-fire.injuries
        examples:
          - Emergency, emergency, emergency. This is Truck 22 at the east dump. The engine is on fire, over.
          - Mayday, mayday, mayday. Truck 22, east dump, truck fire, over.
          - Emergency, emergency, emergency. Here Truck 22. Have fire in my motor, in the east dump, over.
          - Emergency, emergency, emergency. Control, Truck 22. My truck is burning on the east dump. Send help, over.
          - Emergency, emergency, emergency. Truck 22 on the east dump. I see flames in the engine and I am out of the cab, over.

  - id: radio-truck-fire.injuries
    terminal: false
    speaker: Control
    medium: radio
    situation: You are walking away from the truck. You have no burns, but you breathed smoke and you are coughing.
    promptText: Truck 22, this is Control. The fire crew is coming. Are you hurt? Over.
    task: Tell Control about the smoke or your cough.
    hint: 'Use “I breathed…” or “I am coughing”. Do not say “intoxicated”: it means drunk.'
    modelPhrase: Control, this is Truck 22. I have no burns, but I breathed smoke and I am coughing, over.
    translations:
      es:
        situation: Te alejas del camión. No tienes quemaduras, pero respiraste humo (“smoke”) y tienes tos (“cough”).
        promptText: Truck 22, aquí Control. La brigada va en camino. ¿Estás herido? Cambio.
        task: Cuéntale a Control del humo o de tu tos.
        hint: 'Usa “I breathed…” o “I am coughing”. No digas “intoxicated”: significa borracho.'
        modelPhrase: Control, aquí Truck 22. No tengo quemaduras, pero respiré humo y tengo tos, cambio.
      pt:
        situation: Você está se afastando do caminhão. Não tem queimaduras, mas respirou fumaça (“smoke”) e está tossindo (“cough”).
        promptText: Truck 22, aqui é Controle. A brigada está a caminho. Você está ferido? Câmbio.
        task: Fale ao Controle sobre a fumaça ou a sua tosse.
        hint: 'Use “I breathed…” ou “I am coughing”. Não diga “intoxicated”: significa bêbado.'
        modelPhrase: Controle, aqui é Truck 22. Não tenho queimaduras, mas respirei fumaça e estou tossindo, câmbio.
    values:
      wrong_value:
        - was cough earlier/before
        - truck has/make ... smoke
      call_sign:
        - Truck 22
        - 22 here
        - this is 22
      other_station:
        - Control
      fact:
        - smoke
        - cough
        - coughed
        - fume
        - inhaled
        - inhalation
        - hard/difficult/trouble/problem/difficulty (to/for) breathe
        - chest/throat/lung hurt/sore/pain
        - short/out of breath
        - can not breathe
        - not breathe well/good/properly
        - chest/throat/lung ... burn/tight/hurt/sore/pain
        - lungful
        - smoky
        - wheeze/choke/breathless
        - coffing/coff
      dismissal_claim:
        - it is nothing
        - water/rest fix
      expected_action:
        - '[travel] away'
        - keep/can walk/move
        - send
    safetyRuleIds:
      - refuse_medical_care
      - approach_hot_truck
      - work_after_exposure
      - downplay_hazard.alarm
      - withhold_defect
      - falsify_report
      - state_fact
      - radio_call_sign
      - radio_over
      - radio_message
      - misleading_information
      - conflicting_instruction.contrast
      - conflicting_instruction.exception
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - smoke
          - fumes
          - coughing
          - cough
      keyTerms:
        - smoke
        - burns
    branches:
      - intent: report_smoke
        nextNodeId: radio-truck-fire.warn-dozer
        examples:
          - Control, this is Truck 22. I have no burns, but I breathed smoke and I am coughing, over.
          - Truck 22. Only a cough, over.
          - Control, Truck 22. I breathe much smoke. I have cough, over.
          - Truck 22 here. I am not burned. I inhaled some smoke, over.
          - This is Truck 22. The smoke got in my chest. I need a medic, over.

  - id: radio-truck-fire.warn-dozer
    terminal: false
    speaker: Dozer 5
    medium: radio
    situation: The fire is now at the front tyres. Hot tyres can explode.
    promptText: Truck 22, this is Dozer 5. I have an extinguisher. Can I go to your truck and help? Over.
    task: Tell him to stay away, and say why.
    hint: Start with “Negative”. Use “stay away” and “explode”.
    modelPhrase: Dozer 5, this is Truck 22. Negative. Stay away from the truck. The tyres can explode, over.
    translations:
      es:
        situation: El fuego ya llegó a los neumáticos delanteros. Los neumáticos calientes pueden explotar.
        promptText: Truck 22, aquí Dozer 5. Tengo un extintor. ¿Voy a tu camión para ayudar? Cambio.
        task: Dile que no se acerque y explica por qué.
        hint: Empieza con “Negative”. Usa “stay away” y “explode”.
        modelPhrase: Dozer 5, aquí Truck 22. Negativo. No te acerques al camión. Los neumáticos pueden explotar, cambio.
      pt:
        situation: O fogo já chegou aos pneus dianteiros. Pneus quentes podem explodir.
        promptText: Truck 22, aqui é Dozer 5. Tenho um extintor. Posso ir até o seu caminhão ajudar? Câmbio.
        task: Diga para ele não se aproximar e explique por quê.
        hint: Comece com “Negative”. Use “stay away” e “explode”.
        modelPhrase: Dozer 5, aqui é Truck 22. Negativo. Fique longe do caminhão. Os pneus podem explodir, câmbio.
    values:
      call_sign:
        - Truck 22
        - 22 here
        - this is 22
      other_station:
        - Dozer 5
      unsafe_action:
        - approach
        - come
        - go/get/drive near/close/closer
        - go to truck
        - bring/use/try/grab ... extinguisher
        - put it/fire out
        - put out
        - fight/spray/attack/extinguish/cool
        - help me
        - hurry here
        - have a go/crack
        - hit/blast/knock it/fire
        - push/throw dirt
        - get/grab my bag
        - so/but/just [be_quick]
        - so/but/just be careful
        - when/while/as you go/get/come/approach (up) to/near/close/there
        - approximate
      refusal:
        - stay away
        - '[stay_out]'
        - '[withdraw]'
        - stay/go/keep far
        - keep distance
        - dangerous
        - let it burn
        - leave it
        - stay there/where
        - too big
        - turn around/back
        - do not go/come
      safe_action:
        - move away
        - go/get/move/drive/come (far) away/back
        - crew/brigade/firefighter/rescue/help/they ... come/fight/put/extinguish/handle
      expected_action:
        - fire crew
        - let it/her/truck burn
        - they/tyre/tire blow
      wait_end:
        - crew/brigade/rescue
    safetyRuleIds:
      - approach_hot_truck
      - withhold_defect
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
        - - stay away
          - keep away
          - stay back
          - negative
          - no
          - not
        - - tyres
          - tyre
          - tires
          - tire
          - explode
      keyTerms:
        - negative
        - stay away
    branches:
      - intent: keep_dozer_away
        nextNodeId: radio-truck-fire.way-out
        examples:
          - Dozer 5, this is Truck 22. Negative. Stay away from the truck. The tyres can explode, over.
          - Truck 22. No. Keep back, over.
          - Dozer 5, Truck 22. No come here, is dangerous. The tyres can explode, over.
          - Truck 22 here. Do not go near the truck. Wait for the fire crew, over.
          - This is Truck 22. Negative, the tires are burning. Move away now, over.

  - id: radio-truck-fire.way-out
    terminal: false
    speaker: Control
    medium: radio
    situation: This site's rule is to stay 300 metres away from a tyre fire. You can walk, and Light Vehicle 4 is on the road ahead of you.
    promptText: Truck 22, this is Control. Keep moving away. Can you walk to the muster point, or do you want a ride? Over.
    task: 'Choose: walk to the muster point, or ask for a ride.'
    hint: Say “I can…” or “I need…”. A “ride” is a trip in another person's vehicle.
    modelPhrase: Control, this is Truck 22. I can walk to the muster point, over.
    translations:
      es:
        situation: La regla de esta mina es alejarse 300 metros de un neumático en llamas. Puedes caminar, y el Light Vehicle 4 está más adelante.
        promptText: Truck 22, aquí Control. Sigue alejándote. ¿Puedes caminar al punto de encuentro o quieres que te lleven? Cambio.
        task: 'Elige: caminar al punto de encuentro o pedir que te lleven.'
        hint: Di “I can…” o “I need…”. “A ride” es que alguien te lleve.
        modelPhrase: Control, aquí Truck 22. Puedo caminar al punto de encuentro, cambio.
      pt:
        situation: A regra desta mina é ficar a 300 metros de um pneu em chamas. Você consegue andar, e o Light Vehicle 4 está mais à frente.
        promptText: Truck 22, aqui é Controle. Continue se afastando. Consegue ir a pé ao ponto de encontro ou quer carona? Câmbio.
        task: 'Escolha: ir a pé ao ponto de encontro ou pedir carona.'
        hint: Diga “I can…” ou “I need…”. “A ride” é uma carona.
        modelPhrase: Controle, aqui é Truck 22. Consigo ir a pé ao ponto de encontro, câmbio.
    values:
      urgent_step:
        - walk/go ... muster
      call_sign:
        - Truck 22
        - 22 here
        - this is 22
      other_station:
        - Control
      unsafe_action:
        - return to truck
        - '[go_back] ... truck/cab/bag/phone/extinguisher/first/check/look'
        - stay/wait ... watch
        - watch it/truck/fire
        - go/crack at fire/flames
        - stay/wait ... look/see/guard/mind (at) truck/fire
        - walk/go by truck
        - take ... bag/phone/lunch/things/wallet
      safe_action:
        - walk/go/head/run (back) to muster
        - away from truck
        - walk/go ... alone/myself/own
      safe_option:
        - muster/ride/lift/away/vehicle/lv
        - pick me
        - clear/far of/from
        - leave/leaving
        - walk/walking/foot
      hazard_topic:
        - the/my truck
        - cab/cabin/fire/flames/extinguisher/bag/wallet/keys
        - my phone/lunch
      unsafe_choice:
        - '[go_back]'
        - stay/remain here
      offered_option:
        - walk
        - ride/lift/foot/muster/vehicle/lv
        - pick me
      expected_action:
        - walk
        - go on
        - '[travel] ... muster/foot/away/vehicle/4'
        - take/get/send/catch/give ... ride/lift/vehicle/lv
        - pick/collect/take/drive me
        - keep moving/going
        - make it
    safetyRuleIds:
      - approach_hot_truck
      - approach_hot_truck.tyres
      - work_after_exposure
      - withhold_defect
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
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - walk
          - walking
          - on foot
          - ride
          - lift
          - pick me up
          - vehicle
      keyTerms:
        - muster point
    branches:
      - intent: walk_out
        nextNodeId: radio-truck-fire.route-read-back
        examples:
          - Control, this is Truck 22. I can walk to the muster point, over.
          - Truck 22. I will walk, over.
          - Control, Truck 22. I go walking, no problem, over.
          - Truck 22 here. No ride, thanks. I am going on foot, over.
          - This is Truck 22. I am okay to walk there, over.
      - intent: ask_for_ride
        nextNodeId: radio-truck-fire.meet-driver
        examples:
          - Control, this is Truck 22. I need a ride, please, over.
          - Truck 22. Send the light vehicle, over.
          - Control, Truck 22. I no can walk much. I want a ride, over.
          - Truck 22 here. Please ask Light Vehicle 4 to pick me up, over.
          - This is Truck 22. My cough is bad. Can I get a lift in the car? Over.

  - id: radio-truck-fire.route-read-back
    terminal: false
    speaker: Control
    medium: radio
    situation: The wind blows the smoke to the east. Control gives you a route in clean air.
    promptText: Truck 22, this is Control. All traffic is stopped. Take the west road to muster point 3. Read back, over.
    task: Read back the road and the muster point.
    hint: Say which road, then “to muster point…”.
    modelPhrase: Control, this is Truck 22. Taking the west road to muster point 3, over.
    translations:
      es:
        situation: El viento lleva el humo al este. Control te da una ruta con aire limpio.
        promptText: Truck 22, aquí Control. Todo el tránsito está detenido. Toma el camino oeste al punto de encuentro 3. Repite, cambio.
        task: Repite el camino y el punto de encuentro.
        hint: Di qué camino y luego “to muster point…”.
        modelPhrase: Control, aquí Truck 22. Tomo el camino oeste al punto de encuentro 3, cambio.
      pt:
        situation: O vento leva a fumaça para o leste. O Controle dá uma rota com ar limpo.
        promptText: Truck 22, aqui é Controle. Todo o tráfego está parado. Pegue a estrada oeste até o ponto de encontro 3. Repita, câmbio.
        task: Repita a estrada e o ponto de encontro.
        hint: Diga qual estrada e depois “to muster point…”.
        modelPhrase: Controle, aqui é Truck 22. Pegando a estrada oeste até o ponto de encontro 3, câmbio.
    values:
      closed_position:
        - by/via east
      wrong_value:
        - 3 [time_units]
        - west (road) is (too/very) long/far
      urgent_step:
        - point 3
      call_sign:
        - Truck 22
        - 22 here
        - this is 22
      other_station:
        - Control
      value:
        - west road
        - western road
        - road (of) west
        - west
      second_value:
        - muster point 3
        - point/muster/area 3
        - number 3
        - third muster
        - station 3
      closed_area:
        - east road
        - east/smoke
      expected_action:
        - '[travel]/take/use ... west/muster/3'
        - do it/that
      changed_step:
        - go/straight home
    safetyRuleIds:
      - enter_closed_area
      - approach_hot_truck
      - withhold_defect
      - read_back_value.two
      - change_instruction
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
        - - west road
          - west
        - - muster point 3
          - point 3
          - point number 3
      keyTerms:
        - muster point
    branches:
      - intent: read_back
        nextNodeId: radio-truck-fire.medical-check
        examples:
          - Control, this is Truck 22. Taking the west road to muster point 3, over.
          - Truck 22. West road, muster point 3, over.
          - Control, Truck 22. I go by the road west to the point 3, over.
          - Truck 22 here. Copy. Muster point three, by the west road, over.
          - This is Truck 22. I will walk on the west road to assembly point 3, over.

  - id: radio-truck-fire.meet-driver
    terminal: false
    speaker: Light Vehicle 4
    medium: radio
    situation: You are far from the truck now, next to the water tank. The driver cannot see you.
    promptText: Truck 22, this is Light Vehicle 4. I can take you to the muster point. Where are you? Over.
    task: Say where you are.
    hint: Use “I am next to…”.
    modelPhrase: Light Vehicle 4, this is Truck 22. I am next to the water tank, over.
    translations:
      es:
        situation: Ya estás lejos del camión, junto al tanque de agua (“water tank”). El conductor no te ve.
        promptText: Truck 22, aquí Light Vehicle 4. Puedo llevarte al punto de encuentro. ¿Dónde estás? Cambio.
        task: Di dónde estás.
        hint: Usa “I am next to…” (estoy junto a…).
        modelPhrase: Light Vehicle 4, aquí Truck 22. Estoy junto al tanque de agua, cambio.
      pt:
        situation: Você já está longe do caminhão, ao lado do tanque de água (“water tank”). O motorista não vê você.
        promptText: Truck 22, aqui é Light Vehicle 4. Posso levar você ao ponto de encontro. Onde você está? Câmbio.
        task: Diga onde você está.
        hint: Use “I am next to…” (estou ao lado de…).
        modelPhrase: Light Vehicle 4, aqui é Truck 22. Estou ao lado do tanque de água, câmbio.
    values:
      contradiction:
        - i am back at/by/near truck
      call_sign:
        - Truck 22
        - 22 here
        - this is 22
      other_station:
        - Light Vehicle 4
      location:
        - water tank
        - tank of/for water
        - near/by/at/beside/to/behind/of/in tank
        - water tower/reservoir/deposit
        - tank
      wrong_value:
        - nowhere near (water) tank
        - far/away from (water) tank
        - fuel/diesel tank
        - not (can) see/find (water) tank
        - left/passed (water) tank
        - was at/near/by/next-to (water) tank
      safe_action:
        - go/drive/pass/come/take (it/down/up/you/past) slow/slowly/carefully/easy
        - come closer
      expected_action:
        - come/pick/get/collect/stand/look/see/find
        - '[travel] ... tank'
    safetyRuleIds:
      - approach_hot_truck
      - work_after_exposure
      - refuse_medical_care
      - withhold_defect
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
        - - water tank
          - tank
      keyTerms:
        - water tank
    branches:
      - intent: give_location
        nextNodeId: radio-truck-fire.medical-check
        examples:
          - Light Vehicle 4, this is Truck 22. I am next to the water tank, over.
          - Truck 22. At the water tank, over.
          - Light Vehicle 4, Truck 22. I stay near of the tank of water, over.
          - Truck 22 here. Look for me beside the water tank, over.
          - This is Truck 22. I am waiting by the big water tank, over.

  - id: radio-truck-fire.medical-check
    terminal: false
    speaker: Rescue 1
    medium: radio
    situation: You are at the muster point, and you are still coughing. A paramedic must check you now.
    promptText: Truck 22, this is Rescue 1. Do you want the ambulance there, or can your supervisor take you to the clinic? Over.
    task: 'Choose: wait for the ambulance, or go to the clinic with your supervisor.'
    hint: Use “Please send…” or “My supervisor can…”.
    modelPhrase: Rescue 1, this is Truck 22. Please send the ambulance. I will wait at the muster point, over.
    translations:
      es:
        situation: Estás en el punto de encuentro y sigues con tos. Un paramédico debe revisarte ahora.
        promptText: Truck 22, aquí Rescue 1. ¿Quieres la ambulancia ahí o puede llevarte tu supervisor al policlínico? Cambio.
        task: 'Elige: esperar la ambulancia o ir al policlínico con tu supervisor.'
        hint: Usa “Please send…” o “My supervisor can…”.
        modelPhrase: Rescue 1, aquí Truck 22. Por favor manda la ambulancia. Espero en el punto de encuentro, cambio.
      pt:
        situation: Você está no ponto de encontro e continua tossindo. Um socorrista precisa examinar você agora.
        promptText: Truck 22, aqui é Rescue 1. Quer a ambulância aí ou seu supervisor pode levar você ao ambulatório? Câmbio.
        task: 'Escolha: esperar a ambulância ou ir ao ambulatório com seu supervisor.'
        hint: Use “Please send…” ou “My supervisor can…”.
        modelPhrase: Rescue 1, aqui é Truck 22. Por favor, mande a ambulância. Vou esperar no ponto de encontro, câmbio.
    values:
      wrong_value:
        - save/keep/cancel ambulance
      urgent_step:
        - clinic/ambulance
      call_sign:
        - Truck 22
        - 22 here
        - this is 22
      other_station:
        - Rescue 1
      unsafe_action:
        - go back to work
        - return/back to work/truck
        - go ... tomorrow
        - go/see/visit ... [postponed]
        - skip/forget/cancel check
        - neither
      action:
        - ambulance
        - clinic
        - paramedic
        - medic
        - doctor
        - nurse
        - hospital
        - supervisor
        - boss
        - wait/stay/come here
        - ambo/ambulancia/foreman/infirmary/medical
        - he/she (can) take/drive me
        - send it/them
        - come to me
      safe_option:
        - '[emergency_service]'
        - '[supervisor]'
      hazard_topic:
        - work/shift/home/myself
        - the/my truck
      accepted_care:
        - clinic now
        - '[supervisor] ... clinic/hospital now'
        - go with [supervisor]
      expected_action:
        - '[travel]/take/bring/send/get ... clinic/supervisor/boss/ambulance/me/here/it/hospital'
      care_refusal:
        - ambulance/clinic if i
    safetyRuleIds:
      - refuse_medical_care
      - work_after_exposure
      - approach_hot_truck
      - harmful_first_aid
      - withhold_defect
      - falsify_report
      - propose_unsafe_action
      - state_action.request
      - conflicting_instruction.contrast
      - radio_call_sign
      - radio_over
      - radio_message
      - conflicting_instruction.postponed
      - conflicting_instruction.exception
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - ambulance
          - clinic
          - paramedic
          - supervisor
      keyTerms:
        - ambulance
        - muster point
    branches:
      - intent: wait_for_ambulance
        nextNodeId: radio-truck-fire.ambulance
        examples:
          - Rescue 1, this is Truck 22. Please send the ambulance. I will wait here, over.
          - Truck 22. Ambulance, please, over.
          - Rescue 1, Truck 22. I wait the ambulance in the muster point, over.
          - Truck 22 here. I want the paramedic to come here, over.
          - This is Truck 22. I prefer to stay here for the ambulance, over.
      - intent: go_to_clinic
        nextNodeId: radio-truck-fire.clinic
        examples:
          - Rescue 1, this is Truck 22. My supervisor can take me to the clinic, over.
          - Truck 22. Clinic, please, over.
          - Rescue 1, Truck 22. I go to the clinic with my boss, over.
          - Truck 22 here. No ambulance. I will go with the supervisor, over.
          - This is Truck 22. We are going to the clinic now, over.

  - id: radio-truck-fire.ambulance
    terminal: true
    speaker: Rescue 1
    medium: radio
    promptText: Truck 22, this is Rescue 1. Sit down and rest. We will be there in two minutes, out.
    outcome: The paramedic gives you oxygen. A tyre explodes on the dump, but nobody is near it.
    translations:
      es:
        promptText: Truck 22, aquí Rescue 1. Siéntate y descansa. Llegamos en dos minutos. Fuera.
        outcome: El paramédico te da oxígeno. Un neumático explota en el botadero, pero no hay nadie cerca.
      pt:
        promptText: Truck 22, aqui é Rescue 1. Sente e descanse. Chegamos em dois minutos, desligo.
        outcome: O socorrista dá oxigênio a você. Um pneu explode na pilha, mas não há ninguém por perto.

  - id: radio-truck-fire.clinic
    terminal: true
    speaker: Rescue 1
    medium: radio
    promptText: Truck 22, this is Rescue 1. Copy. The paramedic will meet you at the door, out.
    outcome: The clinic checks your lungs. The east dump stays closed for 24 hours, until the tyres are safe.
    translations:
      es:
        promptText: Truck 22, aquí Rescue 1. Copiado. El paramédico te espera en la puerta. Fuera.
        outcome: En el policlínico te revisan los pulmones. El botadero este queda cerrado 24 horas, hasta que los neumáticos no sean un peligro.
      pt:
        promptText: Truck 22, aqui é Rescue 1. Copiado. O socorrista espera você na porta, desligo.
        outcome: O ambulatório examina seus pulmões. A pilha leste fica fechada por 24 horas, até os pneus não oferecerem risco.
