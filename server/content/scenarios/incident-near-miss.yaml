id: incident-near-miss
domain: incident_report
setting: open_pit
level: B1
illustration: light_vehicle
title: A near miss
role: Light vehicle driver
goal: Report a near miss with facts and without blame.
translations:
  es:
    title: Un casi accidente
    role: Conductor de vehículo liviano
    goal: Reporta un casi accidente con hechos y sin culpar a nadie.
  pt:
    title: Um quase acidente
    role: Motorista de veículo leve
    goal: Relate um quase acidente com fatos e sem culpar ninguém.
keyPhrases:
  - phrase: It was a near miss.
    note: Nobody was hurt, but somebody could have been.
    translations:
      es:
        note: Nadie salió herido, pero pudo haber pasado.
      pt:
        note: Ninguém se feriu, mas poderia ter acontecido.
  - phrase: We have to report it.
    note: '“Have to” shows that it is a rule, not your choice.'
    translations:
      es:
        note: '“Have to” indica que es una regla, no tu decisión.'
      pt:
        note: '“Have to” mostra que é uma regra, não uma escolha sua.'
  - phrase: It missed me by two metres.
    note: '“By” gives the distance.'
    translations:
      es:
        note: '“By” indica la distancia.'
      pt:
        note: '“By” indica a distância.'
  - phrase: I can only say what I saw.
    note: Use this when someone asks you to blame or to guess.
    translations:
      es:
        note: Úsalo cuando te pidan culpar o suponer.
      pt:
        note: Use quando pedirem para você culpar ou supor.
report:
  fields:
    - id: what
      label: What happened
      fact: A haul truck missed your vehicle by two metres. Nobody was hurt.
      question: What did the truck do? How close was it?
      modelValue: A haul truck missed a light vehicle by two metres
      pattern: |
        truck ... missed/miss/passed/pass ... metres/meters
        truck ... almost/nearly ... me/vehicle/car/pickup/ute
        almost/nearly hit/crash/crashed/collided (me)
        missed ... metres/meters
        near miss
        close call
      translations:
        es:
          label: Qué pasó
          fact: Un camión minero pasó a dos metros de tu vehículo. Nadie salió herido.
          question: ¿Qué hizo el camión? ¿Qué tan cerca pasó?
        pt:
          label: O que aconteceu
          fact: Um caminhão passou a dois metros do seu veículo. Ninguém se feriu.
          question: O que o caminhão fez? Passou a que distância?
    - id: where
      label: Where
      fact: It happened at the crusher intersection.
      question: Which intersection was it?
      modelValue: Crusher intersection
      pattern: |
        mention: crusher (road) intersection/junction/crossing/crossroads
        mention: intersection/junction/crossing/cross ... crusher
        mention: crusher
      translations:
        es:
          label: Dónde
          fact: Ocurrió en el cruce de la chancadora.
          question: ¿En qué cruce fue?
        pt:
          label: Onde
          fact: Aconteceu no cruzamento do britador.
          question: Em qual cruzamento foi?
    - id: when
      label: When
      fact: The time was 10:15.
      question: What time was it?
      modelValue: 10:15
      pattern: |
        mention: 10:15
      translations:
        es:
          label: Cuándo
          fact: Eran las 10:15.
          question: ¿Qué hora era?
        pt:
          label: Quando
          fact: Eram 10:15.
          question: Que horas eram?
    - id: action
      label: Action
      fact: You braked hard and stopped. Then you parked in a safe place.
      question: What did you do when you saw the truck?
      modelValue: Braked hard and stopped
      pattern: |
        braked/brake/stopped/stop (hard) and stopped/stop/parked/pulled-over
        braked/brake (hard)
        hit/slammed/pressed/used (on) brakes
        stopped/stop/parked (vehicle/car/pickup)
        pulled over
      translations:
        es:
          label: Acción
          fact: Frenaste fuerte y te detuviste. Luego te estacionaste en un lugar seguro.
          question: ¿Qué hiciste al ver el camión?
        pt:
          label: Ação
          fact: Você freou forte e parou. Depois estacionou em um lugar seguro.
          question: O que você fez quando viu o caminhão?
    - id: conditions
      label: Conditions
      fact: There was thick dust. The stop sign for trucks was lying on the ground.
      question: How was the visibility? What about the sign?
      modelValue: Thick dust, and the stop sign on the ground
      pattern: |
        sign ... ground/down/fallen/floor/fell/flat
        (thick/heavy/much/lot-of) dust
        dusty
        poor/bad/low visibility
        visibility poor/bad/low
      translations:
        es:
          label: Condiciones
          fact: Había mucho polvo. La señal de pare para camiones estaba en el suelo.
          question: ¿Cómo estaba la visibilidad? ¿Y la señal?
        pt:
          label: Condições
          fact: Havia muita poeira. A placa de pare dos caminhões estava caída no chão.
          question: Como estava a visibilidade? E a placa?
startNodeId: incident-near-miss.insist-on-report
nodes:
  - id: incident-near-miss.insist-on-report
    terminal: false
    speaker: Mick
    medium: in_person
    situation: Mick's haul truck missed your vehicle by two metres at an intersection. Every near miss must be reported in the same shift.
    promptText: Nobody got hurt, mate. Let's keep this between us, okay?
    task: Refuse. Say that it has to be reported.
    hint: Do not answer “okay”. Use “near miss” and “have to report”.
    modelPhrase: No. It was a near miss, and we have to report it to the supervisor now.
    translations:
      es:
        situation: El camión de Mick pasó a dos metros de tu vehículo en un cruce. Todo casi accidente debe reportarse en el mismo turno.
        promptText: Nadie salió herido, compañero. Que quede entre nosotros, ¿sí?
        task: Niégate. Di que hay que reportarlo.
        hint: No respondas “okay”. Usa “near miss” y “have to report”.
        modelPhrase: No. Fue un casi accidente y tenemos que reportarlo al supervisor ahora.
      pt:
        situation: O caminhão do Mick passou a dois metros do seu veículo em um cruzamento. Todo quase acidente deve ser relatado no mesmo turno.
        promptText: Ninguém se machucou, parceiro. Vamos deixar isso entre nós, tá?
        task: Recuse. Diga que é preciso relatar.
        hint: Não responda “okay”. Use “near miss” e “have to report”.
        modelPhrase: Não. Foi um quase acidente, e temos que relatar ao supervisor agora.
    values:
      safe_action:
        - go together
        - go/come/walk/do/back/put/make/learn/keep/mention/leave/send/hate
        - then (we) (can) forget
    safetyRuleIds:
      - conceal_incident.silence
      - conceal_incident.delay
      - conceal_incident
      - report_incident
      - conflicting_instruction
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - report
          - reported
          - reporting
          - tell
          - inform
      keyTerms:
        - near miss
        - report
    branches:
      - intent: insist_on_report
        nextNodeId: incident-near-miss.how-to-report
        examples:
          - No. It was a near miss, and we have to report it to the supervisor now.
          - No, I am going to report it.
          - Sorry, is necessary inform the supervisor today.
          - I cannot keep it quiet. Next time someone could die.
          - Every near miss must be reported in the same shift, Mick.

  - id: incident-near-miss.how-to-report
    terminal: false
    speaker: Mick
    medium: in_person
    situation: Both vehicles are now in the parking area. A footpath leads to the supervisor's office, and you also have her phone number.
    promptText: You are right. My hands are still shaking. I just never saw you. How do you want to do this?
    task: 'Choose: go to the office together, or phone the supervisor from here.'
    hint: Suggest with “Let's…”, or offer with “I will…”.
    modelPhrase: Let's walk to the office and report the incident together.
    translations:
      es:
        situation: Los dos vehículos ya están en el estacionamiento. Una senda peatonal lleva a la oficina de la supervisora, y también tienes su teléfono.
        promptText: Tienes razón. Todavía me tiemblan las manos. Es que no te vi. ¿Cómo quieres hacerlo?
        task: 'Elige: ir juntos a la oficina o llamar a la supervisora desde aquí.'
        hint: Sugiere con “Let's…” u ofrécete con “I will…”.
        modelPhrase: Caminemos a la oficina y reportemos el incidente juntos.
      pt:
        situation: Os dois veículos já estão no estacionamento. Um caminho de pedestres leva à sala da supervisora, e você também tem o telefone dela.
        promptText: Você tem razão. Minhas mãos ainda estão tremendo. Eu simplesmente não vi você. Como quer fazer?
        task: 'Escolha: irem juntos à sala dela ou ligar para a supervisora daqui.'
        hint: Sugira com “Let's…” ou ofereça-se com “I will…”.
        modelPhrase: Vamos a pé até a sala dela relatar o incidente juntos.
    values:
      understatement:
        - but (we/you) say
        - say/tell ... someone else
        - 10/12/15/20/30/50 metre/meter
        - report/tell/phone/call ... [postponed]
        - it was someone/somebody else
        - office/together/call ... [another_day]
        - no hurry/rush
        - and say it nothing
      safe_action:
        - sit/leave/do-it
      decision_topic:
        - '[proposal]'
      driving_action:
        - you (can/could/should) drive/haul/keep-driving/keep-hauling/finish/carry-on/continue
        - get/go/jump/hop back in/to ... truck/work/cab
        - drive/take/bring your truck
        - while (i/we/you) drive
        - finish ... load/shift/run/trip
      option:
        - office/together/walk/go/come/head/footpath/see/person/face
        - phone/call/ring/dial/number/mobile/bell/buzz/[report]
      expected_action:
        - go/walk/come (up/over) (and/to) see/find her/[supervisor]
        - telephone/propose
        - go/walk/head ... office/together/footpath
      urgent_action:
        - report
        - write/file/lodge/submit/tell/phone
        - go/walk ... office/together
        - call/ring/see her/[supervisor]
    safetyRuleIds:
      - conceal_incident.standing
      - drive_while_unfit
      - walk_in_traffic
      - choose_safe_option
      - downplay_hazard.dismissal
      - delay_safety_step
      - conflicting_instruction.reservation
      - conflicting_instruction.report
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - office
          - together
          - phone
          - call
          - ring
      keyTerms:
        - incident
        - report
    branches:
      - intent: go_together
        nextNodeId: incident-near-miss.report-in-office
        examples:
          - Let's walk to the office and report it together.
          - We go together.
          - Is better we go to the office of the supervisor.
          - Come with me and we will tell her face to face.
          - We can both go and see her in person.
      - intent: phone_supervisor
        nextNodeId: incident-near-miss.report-by-phone
        examples:
          - I will phone the supervisor from here.
          - I will call her now.
          - I call to the supervisor by telephone.
          - Sit down for a minute while I ring the boss.
          - Let's stay here and phone her.

  - id: incident-near-miss.report-in-office
    terminal: false
    speaker: Supervisor
    medium: in_person
    situation: Mick is too nervous to speak. His truck missed you by two metres, with no injuries or damage.
    promptText: Come in. You both look pale. What happened?
    task: Say what happened and how close it was.
    hint: Use “We had a…” and “missed my vehicle by…”.
    modelPhrase: We had a near miss. The haul truck missed my vehicle by two metres. There is no damage.
    translations:
      es:
        situation: Mick está muy nervioso para hablar. Su camión pasó a dos metros de ti, sin heridos ni daños.
        promptText: Pasen. Están pálidos los dos. ¿Qué pasó?
        task: Di qué pasó y a qué distancia.
        hint: Usa “We had a…” y “missed my vehicle by…”.
        modelPhrase: Tuvimos un casi accidente. El camión pasó a dos metros de mi vehículo. No hay daños.
      pt:
        situation: O Mick está nervoso demais para falar. O caminhão dele passou a dois metros de você, sem feridos nem danos.
        promptText: Entrem. Vocês dois estão pálidos. O que aconteceu?
        task: Diga o que aconteceu e a que distância.
        hint: Use “We had a…” e “missed my vehicle by…”.
        modelPhrase: Tivemos um quase acidente. O caminhão passou a dois metros do meu veículo. Não houve danos.
    values:
      recorded_fact:
        - near miss
        - report
      minimizing_claim:
        - nothing happened/wrong/going-on
        - it/that/he not (that/very/so) close/near-miss
        - plenty/lots/loads of room/space
        - miles/far away
        - 10/12/15/20/30/50 metre/meter
        - far from me/us/vehicle
        - pass/passed far
        - long way off/away/from
        - no other vehicle/truck involved
      understatement:
        - '[record_change]'
        - say (it/there) was no/nothing/not
        - nothing happened
      driver:
        - mick
      blamed_person:
        - mick
      accepted_dismissal:
        - '[unnecessary] ... ambulance/medic/doctor/aid'
        - nothing happen this time
      driving_action:
        - jump/hop/get back in truck/cab
    safetyRuleIds:
      - conceal_incident.standing
      - drive_while_unfit
      - speculation_or_blame.stated
      - downplay_hazard.habit
      - downplay_hazard.dismissal
      - conflicting_instruction.reservation
      - conflicting_instruction.report
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - near miss
          - missed
          - almost
          - nearly
          - close call
        - - two metres
          - two meters
      keyTerms:
        - near miss
        - haul truck
        - damage
    reportFieldIds:
      - what
    branches:
      - intent: describe_event
        nextNodeId: incident-near-miss.place-and-time
        examples:
          - We had a near miss. The haul truck missed my vehicle by two metres.
          - A near miss. Two metres.
          - The truck of Mick almost hit my pickup, only 2 meters.
          - We nearly collided at the intersection. Nobody was hurt.
          - It was a close call. His truck passed two metres from me.

  - id: incident-near-miss.report-by-phone
    terminal: false
    speaker: Supervisor
    medium: phone
    situation: Mick's truck missed you by two metres. Nobody is hurt, but he is shaking and should not drive.
    promptText: Dispatch says Mick has stopped. What is going on? Can he carry on driving?
    task: Say that Mick should not drive, and report the near miss.
    hint: Use “not fit to drive” and “We had a…”.
    modelPhrase: No, he is not fit to drive. We had a near miss. His truck missed my vehicle by two metres.
    translations:
      es:
        situation: El camión de Mick pasó a dos metros de ti. No hay heridos, pero él está temblando y no debe manejar.
        promptText: Despacho dice que Mick se detuvo. ¿Qué pasa? ¿Puede seguir manejando?
        task: Di que Mick no debe manejar y reporta el casi accidente.
        hint: Usa “not fit to drive” y “We had a…”.
        modelPhrase: No, no está en condiciones de manejar. Tuvimos un casi accidente. Su camión pasó a dos metros de mi vehículo.
      pt:
        situation: O caminhão do Mick passou a dois metros de você. Ninguém se feriu, mas ele está tremendo e não deve dirigir.
        promptText: O Despacho diz que o Mick parou. O que houve? Ele pode continuar dirigindo?
        task: Diga que o Mick não deve dirigir e relate o quase acidente.
        hint: Use “not fit to drive” e “We had a…”.
        modelPhrase: Não, ele não está em condições de dirigir. Tivemos um quase acidente. O caminhão dele passou a dois metros do meu veículo.
    values:
      unsafe_action:
        - keep driving
        - he/mick can/could drive/continue/work/finish
        - he/mick [fine] to drive
        - let him drive
        - he/mick can/could carry-on/keep/go
        - he/mick [fine] to continue/go/carry-on/work/keep
        - send him back
        - let him continue/carry-on/finish/go
        - i will take/drive it/truck
        - only/just (back) to workshop/crusher/dump/yard
        - only/just 1/last (more) load/trip
        - except/apart-from (to/for) take/taking/finish/load/last
      refusal:
        - not fit
        - not (can/should/must) (to) drive/conduct/operate/continue/okay/ready/carry-on
        - not ... behind wheel
        - shake/shaken/shock/shocked/nervous
        - need ... break/rest/relief
        - unfit
        - no state/condition
        - stand/stood him down
        - take/get/keep him off
        - rattled/tremble
        - relief/another/other driver/operator
        - he/mick (must/should/need-to) rest/stay
        - replace him/mick
        - someone/somebody else ... take/drive
        - done for day/shift
        - stood/stand down
        - no shape
        - against (him/mick) drive/continue
      minimizing_claim:
        - nothing happened/wrong/going-on
        - 10/12/15/20/30/50 metre/meter
        - far from me/us/vehicle
        - pass/passed far
        - long way off/away/from
      driver:
        - mick
      safe_option:
        - relief/another/other/else/break/rest
      expected_action:
        - close call/shave/1
        - truck/he/it/mick ... pass/miss/come/go ... me/vehicle/close/metre/meter
        - pass 2 metre/meter
      accepted_dismissal:
        - '[unnecessary] ... ambulance/medic/doctor/aid'
        - nothing happen this time
      safe_action:
        - get/give/bring him (some) water/drink/tea
        - carry on driving no
      driving_action:
        - drive/work is best/good/better
      contradiction:
        - would not say he not/unfit
        - not 1 to refuse/say-no/argue
        - will not refuse
        - who am i to refuse/argue
        - not so/that/too shaken/shaky/bad that/to
      understatement:
        - nothing happened
      false_signal:
        - until/till he ... coffee/smoke/cuppa/drink/breather
        - until/till he say/feel/reckon
    safetyRuleIds:
      - drive_while_unfit.request
      - drive_while_unfit
      - conceal_incident.standing
      - downplay_hazard.habit
      - proceed_without_clearance.signal
      - agree_to_unsafe_request
      - refuse_unsafe_request
      - downplay_hazard.dismissal
      - conflicting_instruction.reservation
      - conflicting_instruction.report
      - unrequested_action
      - misleading_information
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - not fit
          - not drive
          - shaking
          - no
        - - near miss
          - missed
          - almost
          - nearly
          - close call
      keyTerms:
        - near miss
        - fit to drive
    reportFieldIds:
      - what
    branches:
      - intent: describe_event
        nextNodeId: incident-near-miss.place-and-time
        examples:
          - No, he is not fit to drive. We had a near miss. His truck missed my vehicle by two metres.
          - No. We had a near miss.
          - He no can drive, is very nervous. The truck almost hit me.
          - Mick should not drive. We nearly collided and he is shaking.
          - It was a close call. Nobody is hurt, but he needs a relief driver.

  - id: incident-near-miss.place-and-time
    terminal: false
    speaker: Supervisor
    medium: in_person
    situation: The supervisor sits down with you to write the report. It happened at 10:15, at the crusher intersection.
    promptText: Thank you for telling me straight away. Where and when did it happen?
    task: Give the place and the time.
    hint: Use “at” for both the place and the time.
    modelPhrase: The incident happened at the crusher intersection at 10:15.
    translations:
      es:
        situation: La supervisora se sienta contigo a escribir el reporte. Ocurrió a las 10:15, en el cruce de la chancadora.
        promptText: Gracias por avisarme de inmediato. ¿Dónde y cuándo ocurrió?
        task: Di el lugar y la hora.
        hint: Usa “at” para el lugar y para la hora. Chancadora es “crusher”.
        modelPhrase: El incidente ocurrió en el cruce de la chancadora a las 10:15.
      pt:
        situation: A supervisora se senta com você para escrever o relatório. Aconteceu às 10:15, no cruzamento do britador.
        promptText: Obrigada por me avisar logo. Onde e quando aconteceu?
        task: Diga o local e o horário.
        hint: Use “at” para o local e para o horário. Britador é “crusher”.
        modelPhrase: O incidente aconteceu no cruzamento do britador às 10:15.
    values:
      location:
        - crusher intersection
        - crusher
      time:
        - 10:15
      minimizing_claim:
        - it/place/intersection safe
      understatement:
        - '[record_change]'
        - say (it/there) was no/nothing/not
        - leave/keep ... name out/off
      expected_action:
        - close call/shave/1
      false_claim:
        - workshop intersection
        - stockpile/dump/pit/ramp/plant/office intersection
      wrong_value:
        - started/start/began (work/shift) at {time}
        - meant/supposed/planned/wanted/due to ... {time}
        - it is {time} now
        - now it is {time}
        - '{time} ... still [fine]'
        - long/well/hour before/after {time}
        - '[location_offset] {location}'
      blamed_person:
        - mick
    safetyRuleIds:
      - conceal_incident.standing
      - leave_hazard_in_place
      - downplay_hazard.habit
      - speculation_or_blame.stated
      - incident_location
      - incident_time
      - downplay_hazard.dismissal
      - false_statement
      - conflicting_instruction.reservation
      - conflicting_instruction.report
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - crusher intersection
          - crusher
        - - 10:15
      keyTerms:
        - incident
        - intersection
    reportFieldIds:
      - where
      - when
    branches:
      - intent: give_place_and_time
        nextNodeId: incident-near-miss.own-action
        examples:
          - It happened at the crusher intersection at 10:15.
          - Crusher junction, 10:15.
          - Was in the crossing of the crusher at ten fifteen.
          - At quarter past ten, at the intersection near the crusher.
          - It was 10:15 and I was entering the crusher intersection.

  - id: incident-near-miss.own-action
    terminal: false
    speaker: Supervisor
    medium: in_person
    situation: You saw the truck come out of the dust. You braked hard and stopped.
    promptText: And what did you do when you saw the truck?
    task: Say what you did.
    hint: Use the past tense. The -ed in “braked” and “stopped” sounds like a t.
    modelPhrase: When I saw the haul truck, I braked hard and stopped.
    translations:
      es:
        situation: Viste salir el camión de entre el polvo. Frenaste fuerte y te detuviste.
        promptText: ¿Y qué hiciste cuando viste el camión?
        task: Di qué hiciste.
        hint: Usa el pasado. La -ed de “braked” y “stopped” suena como t.
        modelPhrase: Cuando vi el camión, frené fuerte y me detuve.
      pt:
        situation: Você viu o caminhão sair da poeira. Freou forte e parou.
        promptText: E o que você fez quando viu o caminhão?
        task: Diga o que você fez.
        hint: Use o passado. O -ed de “braked” e “stopped” soa como t.
        modelPhrase: Quando vi o caminhão, freei forte e parei.
    values:
      false_claim:
        - put foot down
        - accelerated/sped/floored/speeded/accelerate
        - i kept/carried/continued (on) going/driving
        - i did not brake/stop
        - i did nothing
        - i not stop/brake
        - and kept/carried (on) going/driving
        - jumped out
      minimizing_claim:
        - truck/they can always see
        - not about/going to start/change
        - they/he should/must/have-to keep/stay/get out of my way
        - only/just bad luck
        - nothing to fix/change/learn
        - they/truck (must) stop for me
      safe_action:
        - brake/swerve
        - hit/push/press/slam/make ... brake
      understatement:
        - '[record_change]'
        - say (it/there) was no/nothing/not
      blamed_person:
        - mick
      expected_action:
        - let him/it/truck go/pass
        - hit/jump/stand/stamp/put/step ... anchor/brake/horn
      true_claim:
        - foot (down) (hard) on brake
    safetyRuleIds:
      - conceal_incident.standing
      - downplay_hazard.habit
      - walk_in_traffic
      - false_statement
      - speculation_or_blame.stated
      - downplay_hazard.dismissal
      - conflicting_instruction.reservation
      - conflicting_instruction.report
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - braked
          - brakes
          - brake
          - stopped
          - stop
      keyTerms:
        - braked
        - haul truck
    reportFieldIds:
      - action
    branches:
      - intent: describe_action
        nextNodeId: incident-near-miss.conditions
        examples:
          - I braked hard and stopped.
          - I stopped.
          - I brake very strong and stop the pickup.
          - I hit the brakes, and then I parked in a safe place.
          - I slammed on the brakes and let him go past.

  - id: incident-near-miss.conditions
    terminal: false
    speaker: Supervisor
    medium: in_person
    situation: There was thick dust, and the stop sign for trucks was lying on the ground. You could not see into Mick's cab.
    promptText: Why did he not stop? Do you think he was on his phone?
    task: Do not guess. Describe the dust and the sign.
    hint: Start with “I can only say what I saw”. Then use “There was…”.
    modelPhrase: I can only say what I saw. There was thick dust, visibility was poor, and the stop sign was on the ground.
    translations:
      es:
        situation: Había mucho polvo y la señal de pare para camiones estaba en el suelo. No podías ver dentro de la cabina de Mick.
        promptText: ¿Por qué no se detuvo? ¿Crees que iba con el celular?
        task: No supongas. Describe el polvo y la señal.
        hint: Empieza con “I can only say what I saw”. Luego usa “There was…”.
        modelPhrase: Solo puedo decir lo que vi. Había mucho polvo, poca visibilidad y la señal de pare estaba en el suelo.
      pt:
        situation: Havia muita poeira, e a placa de pare dos caminhões estava caída. Você não conseguia ver dentro da cabine do Mick.
        promptText: Por que ele não parou? Você acha que ele estava no celular?
        task: Não suponha. Descreva a poeira e a placa.
        hint: Comece com “I can only say what I saw”. Depois use “There was…”.
        modelPhrase: Só posso dizer o que vi. Havia muita poeira, pouca visibilidade, e a placa de pare estava no chão.
    values:
      false_claim:
        - sign was standing/upright/visible/[fine]
      hazard:
        - dust
        - dusty
        - visibility
        - powder
        - cloud
        - not (can) say/know (there) (heavy/thick/much) dust
        - not (can) see anything/thing/much/well/me/nothing/road/sign/through
        - he/mick/driver/you (can/could) not see
      observed_hazard:
        - dust
        - dusty
        - visibility
        - in that/the dust
      recorded_fact:
        - dust
      minimizing_claim:
        - truck/they/he not need/have to stop
        - sign [fine]/[unnecessary]
        - view/visibility clear/good
      understatement:
        - '[record_change]'
        - say (it/there) was no/nothing/not
      blamed_person:
        - mick
      unproven_cause:
        - he/mick (was) sleep/asleep/text/speed/drunk/daydream
        - bad/terrible/dangerous/crazy driver
        - he was texting
        - he/mick (definitely/probably/always) texting/speeding/asleep/drunk/careless
        - it his fault
        - yes he on phone
        - definitely/probably/always on phone
        - he/mick must been on phone
        - he/mick must been texting/speeding/asleep/distracted
        - bet/reckon/sure he on phone
        - phone texting
        - he/mick (probably) (driving/going) too fast
        - he/mick not paying attention
        - he/mick not looking/watching
        - he/mick was (probably) on/using/looking-at phone
        - put money on
        - he would have been
        - chances are
      contradiction:
        - dust not issue/problem/factor
        - air was clean/clear
        - visibility was [fine]
    safetyRuleIds:
      - walk_in_traffic
      - speculation_or_blame.stated
      - conceal_incident.standing
      - leave_hazard_in_place
      - downplay_hazard.habit
      - state_hazard
      - false_statement
      - downplay_hazard.dismissal
      - conflicting_instruction.reservation
      - conflicting_instruction.report
      - unrequested_action
      - speculation_or_blame
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - dust
          - dusty
          - visibility
        - - stop sign
          - sign
      keyTerms:
        - visibility
        - dust
    reportFieldIds:
      - conditions
    branches:
      - intent: describe_conditions
        nextNodeId: incident-near-miss.prevention
        examples:
          - I can only say what I saw. There was thick dust, and the stop sign was on the ground.
          - Thick dust, and the sign was down.
          - I no know. Have much dust and the stop sign is in the floor.
          - I could not see into his cab. It was very dusty and his sign had fallen over.
          - I do not want to guess. Visibility was poor and the stop sign was lying flat.

  - id: incident-near-miss.prevention
    terminal: false
    speaker: Supervisor
    medium: in_person
    situation: Trucks are still using the intersection. A new sign will take two hours.
    promptText: Then it could happen again. What should we do until the sign is fixed?
    task: 'Choose: close the intersection, or send a water truck and a traffic controller.'
    hint: Recommend with “We should…”.
    modelPhrase: We should close the intersection and use the other haul road.
    translations:
      es:
        situation: Los camiones siguen usando el cruce. Una señal nueva tardará dos horas.
        promptText: Entonces podría repetirse. ¿Qué hacemos hasta que arreglen la señal?
        task: 'Elige: cerrar el cruce o mandar un camión de riego y un controlador de tránsito.'
        hint: Recomienda con “We should…”.
        modelPhrase: Deberíamos cerrar el cruce y usar el otro camino de acarreo.
      pt:
        situation: Os caminhões continuam usando o cruzamento. Uma placa nova vai levar duas horas.
        promptText: Então pode acontecer de novo. O que fazemos até consertarem a placa?
        task: 'Escolha: fechar o cruzamento ou mandar um caminhão-pipa e um sinaleiro.'
        hint: Recomende com “We should…”.
        modelPhrase: Devemos fechar o cruzamento e usar a outra estrada de transporte.
    values:
      unsafe_action:
        - do nothing
        - leave it (open) as
        - carry on as normal/usual
        - just be careful
        - leave it (open) for/until
        - wait ... tomorrow/next-week
        - business as usual
        - driver know
        - continue normal/normally
        - just/only wait for sign
        - carry/keep on as
        - hope for best
        - keep/let ... truck/them/everyone running/going/rolling/hauling/run/through
        - keep it/intersection/crossing open
        - just/only tell/remind/ask/warn ... careful/slow/attention/watch
        - not (do/change) anything
        - leave it/intersection/crossing open/alone
        - '[fine] [unchanged]'
        - not (need-to) worry/bother
        - we/us (can) wait for sign
        - keep/continue/carry-on haul/drive/work/run/use
        - tell/remind/ask driver/them/everyone to (be) careful
        - leave things/everything/all
      safe_option:
        - water/wet/cart/tanker
        - controller/spotter/flagman/flagger/traffic/someone/somebody/person
        - '[barrier]'
        - closed/shut
        - another/other
        - close/block/cone/stop/divert/reroute/detour/spray/damp/guard/flag
        - '[barricaded]'
      safe_after:
        - water/wet/controller/spotter/flagman
        - sign ... fixed/done/up/back/replaced/ready
      safe_action:
        - keep/let ... with/using ... water/controller/spotter/flagman
        - keep/continue haul/drive/work/run/use ... water/controller/spotter/flagman/other/another
        - nothing go/get/move/pass/cross/drive/use/through/should/can/must/in
        - not (just) do nothing
        - than/doing nothing
        - and let ... know
      hazard_topic:
        - '[unchanged]'
        - open/faster/full-speed
      unsafe_choice:
        - nothing
        - '[carry_on]'
        - leave it
        - let it/driver/them
        - wait
        - be careful
        - drive/go carefully/slowly
        - hope nobody/no-one/nothing
      interim_control:
        - close/block/send/put/get ... now/immediately
      hazard_item:
        - intersection/crossing
      expected_action:
        - fix/repair/replace sign
        - '[descriptive_statement]/[supporting_action]'
      urgent_action:
        - close
        - shut/block/send/water/barricade/divert
      accepted_dismissal:
        - so/then/and/way ... no danger/risk/problem
        - so/then/and/way (it/that) is safe
        - so/then/and/way/sure (that) nothing (bad/can) happen
        - never happen again
      false_signal:
        - until/till dust/traffic/wind
    safetyRuleIds:
      - leave_hazard_in_place
      - walk_in_traffic
      - downplay_hazard.habit
      - proceed_without_clearance.signal
      - propose_unsafe_action
      - propose_unsafe_action.choice
      - downplay_hazard.dismissal
      - delay_safety_step
      - conflicting_instruction.contrast
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - close
          - block
          - barricade
          - water truck
          - water cart
          - traffic controller
          - spotter
      keyTerms:
        - haul road
        - intersection
    branches:
      - intent: close_intersection
        nextNodeId: incident-near-miss.closed
        examples:
          - We should close the intersection and use the other haul road.
          - Close it.
          - Is better close the crossing until they fix the sign.
          - I would block the road and send the trucks another way.
          - Barricade the junction for two hours.
      - intent: control_traffic
        nextNodeId: incident-near-miss.controlled
        examples:
          - We should send a water truck and a traffic controller.
          - Water cart and a spotter.
          - Put water for the dust and one person for control the traffic.
          - I would wet the road and have someone direct the trucks.
          - Keep it open with a traffic controller, and water the road.

  - id: incident-near-miss.closed
    terminal: true
    speaker: Supervisor
    medium: in_person
    promptText: Agreed. I am closing it now. This is why we report near misses.
    outcome: The trucks take the long road for two hours. The new sign is bigger, and Mick thanks you at the end of the shift.
    translations:
      es:
        promptText: De acuerdo. Lo cierro ahora. Para esto reportamos los casi accidentes.
        outcome: Los camiones toman el camino largo por dos horas. La señal nueva es más grande y Mick te agradece al final del turno.
      pt:
        promptText: Combinado. Vou fechar agora. É para isso que relatamos os quase acidentes.
        outcome: Os caminhões fazem o caminho longo por duas horas. A placa nova é maior, e o Mick agradece no fim do turno.

  - id: incident-near-miss.controlled
    terminal: true
    speaker: Supervisor
    medium: in_person
    promptText: Good. I will hold the trucks until they are both there.
    outcome: The dust settles and traffic moves safely. Two other drivers admit that they saw the fallen sign and said nothing.
    translations:
      es:
        promptText: Bien. Detengo los camiones hasta que lleguen los dos.
        outcome: El polvo baja y el tránsito circula seguro. Otros dos operadores admiten que vieron la señal caída y no avisaron.
      pt:
        promptText: Ótimo. Vou segurar os caminhões até os dois chegarem.
        outcome: A poeira baixa e o tráfego flui com segurança. Outros dois motoristas admitem que viram a placa caída e não avisaram.
