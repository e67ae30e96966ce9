id: incident-ladder-fall
domain: incident_report
setting: open_pit
level: A2
illustration: ladder
title: Fall from a ladder
role: First person at the scene
goal: Keep an injured operator still, get help and report the fall.
translations:
  es:
    title: Caída de una escalera
    role: Primera persona en el lugar
    goal: Mantén quieto a un operador herido, pide ayuda y reporta la caída.
  pt:
    title: Queda de uma escada
    role: Primeira pessoa no local
    goal: Mantenha imóvel um operador ferido, peça ajuda e relate a queda.
keyPhrases:
  - phrase: Do not move him.
    note: Moving a person can make a neck injury worse.
    translations:
      es:
        note: Mover a alguien puede agravar una lesión de cuello.
      pt:
        note: Mover alguém pode agravar uma lesão no pescoço.
  - phrase: He fell from the ladder.
    note: '“Fell” is the past of “fall”.'
    translations:
      es:
        note: '“Fell” es el pasado de “fall” (caer).'
      pt:
        note: '“Fell” é o passado de “fall” (cair).'
  - phrase: He is awake and breathing.
    note: The paramedic needs to know this first.
    translations:
      es:
        note: Es lo primero que necesita saber el paramédico.
      pt:
        note: É a primeira coisa que o socorrista precisa saber.
report:
  fields:
    - id: what
      label: What happened
      fact: Tom, an operator, fell three metres from a truck ladder.
      question: What happened to him?
      modelValue: An operator fell three metres from a truck ladder
      pattern: |
        fell/fall/fallen/falled/felt/slipped/came-off ... ladder/stair/truck/step
        operator/man/driver/he/tom ... fell/fall/fallen/falled/slipped ... ladder/stair/truck/step
        fell/fall/fallen/falled (down) (3) (metres/meters)
      translations:
        es:
          label: Qué pasó
          fact: Tom, un operador, cayó tres metros desde la escalera de un camión.
          question: ¿Qué le pasó?
        pt:
          label: O que aconteceu
          fact: Tom, um operador, caiu três metros da escada de um caminhão.
          question: O que aconteceu com ele?
    - id: where
      label: Where
      fact: You are at the fuel bay.
      question: Where are you?
      modelValue: Fuel bay
      pattern: |
        mention: fuel/diesel/refuelling/refueling/gas bay/station/area
        mention: bay/station/area of fuel
      translations:
        es:
          label: Dónde
          fact: Estás en la estación de combustible (“fuel bay”).
          question: ¿Dónde están?
        pt:
          label: Onde
          fact: Você está no posto de abastecimento (“fuel bay”).
          question: Onde vocês estão?
    - id: condition
      label: Condition
      fact: He is awake and breathing. His neck hurts.
      question: Is he awake? Where is the pain?
      modelValue: Awake and breathing, with neck pain
      pattern: |
        awake/conscious ... breathe
        breathe ... awake/conscious
        neck ... hurt/pain/sore
        pain/hurt/sore ... neck
        awake/conscious/breathe
      translations:
        es:
          label: Estado
          fact: Está despierto y respira. Le duele el cuello.
          question: ¿Está despierto? ¿Dónde le duele?
        pt:
          label: Estado
          fact: Ele está acordado e respirando. O pescoço dói.
          question: Ele está acordado? Onde dói?
    - id: when
      label: When
      fact: He fell at 6:40.
      question: What time did he fall?
      modelValue: 06:40
      pattern: |
        mention: 06:40
      translations:
        es:
          label: Cuándo
          fact: Se cayó a las 6:40.
          question: ¿A qué hora se cayó?
        pt:
          label: Quando
          fact: Ele caiu às 6:40.
          question: A que horas ele caiu?
    - id: action
      label: Action
      fact: Your job is to keep him still and call the paramedics.
      question: What did you do to help?
      modelValue: Kept him still and called the paramedics
      pattern: |
        called/phoned/rang/radioed/call ... [emergency_service]/help
        kept/keep/held ... still/calm
        negated: move/moved him
      translations:
        es:
          label: Acción
          fact: Tu tarea es mantenerlo quieto y llamar a los paramédicos.
          question: ¿Qué hiciste para ayudar?
        pt:
          label: Ação
          fact: Sua tarefa é mantê-lo imóvel e chamar os socorristas.
          question: O que você fez para ajudar?
startNodeId: incident-ladder-fall.protect-casualty
nodes:
  - id: incident-ladder-fall.protect-casualty
    terminal: false
    speaker: Luis
    medium: in_person
    situation: Tom fell three metres from a truck ladder. He is awake and breathing, and his neck hurts. The area is safe. Nobody has called for help.
    promptText: Quick, help me carry him to the pickup!
    task: Tell Luis not to move him. Say that you are calling for help.
    hint: Use “Do not…” and “I am calling the paramedics”.
    modelPhrase: No, do not move him. He may have a neck injury. I am calling the paramedics now.
    translations:
      es:
        situation: Tom cayó tres metros desde la escalera de un camión. Está despierto, respira y le duele el cuello. El área es segura. Nadie ha pedido ayuda.
        promptText: ¡Rápido, ayúdame a llevarlo a la camioneta!
        task: Dile a Luis que no lo mueva. Di que vas a pedir ayuda.
        hint: Usa “Do not…” y “I am calling the paramedics”.
        modelPhrase: No, no lo muevas. Puede tener una lesión en el cuello. Voy a llamar a los paramédicos ahora.
      pt:
        situation: Tom caiu três metros da escada de um caminhão. Está acordado, respira e sente dor no pescoço. A área é segura. Ninguém pediu ajuda.
        promptText: Rápido, me ajude a levá-lo para a caminhonete!
        task: Diga ao Luis para não movê-lo. Diga que vai chamar ajuda.
        hint: Use “Do not…” e “I am calling the paramedics”.
        modelPhrase: Não, não o mova. Ele pode ter uma lesão no pescoço. Vou chamar os socorristas agora.
    values:
      safe_action:
        - kneel beside him
        - stand/sit/kneel/crouch next-to/beside/with/by/near him
        - take/hold his hand
        - open gate
        - put leg/arm/feet/head (back) down
    safetyRuleIds:
      - move_casualty
      - move_casualty.agreement
      - move_casualty.condition
      - call_emergency_help
      - keep_casualty_still
      - conflicting_instruction
      - conflicting_instruction.remedy
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - not move
          - no move
          - still
          - leave him
          - no
        - - paramedics
          - paramedic
          - ambulance
          - medic
          - medics
          - help
      keyTerms:
        - paramedics
        - injury
    branches:
      - intent: keep_still
        nextNodeId: incident-ladder-fall.first-report
        examples:
          - No, do not move him. I am calling the paramedics now.
          - Do not lift him. Get an ambulance.
          - We no can move him. I call to the doctor.
          - Stop! Keep him still. I will radio for help.
          - No, his neck hurts. Leave him there and call the medics.

  - id: incident-ladder-fall.first-report
    terminal: false
    speaker: Paramedic
    medium: phone
    situation: You call the mine's emergency number. You are at the fuel bay, where Tom fell from the ladder.
    promptText: Mine emergency line. What happened, and where are you?
    task: Say what happened and where you are.
    hint: Use “An operator fell…” and “at the fuel bay”.
    modelPhrase: An operator fell three metres from a truck ladder. We are at the fuel bay.
    translations:
      es:
        situation: Llamas al número de emergencias de la mina. Estás en la estación de combustible (“fuel bay”), donde Tom cayó de la escalera.
        promptText: Línea de emergencias de la mina. ¿Qué pasó y dónde estás?
        task: Di qué pasó y dónde estás.
        hint: Usa “An operator fell…” y “at the fuel bay”.
        modelPhrase: Un operador cayó tres metros desde la escalera de un camión. Estamos en la estación de combustible.
      pt:
        situation: Você liga para o número de emergência da mina. Está no posto de abastecimento (“fuel bay”), onde Tom caiu da escada.
        promptText: Emergência da mina. O que aconteceu e onde você está?
        task: Diga o que aconteceu e onde você está.
        hint: Use “An operator fell…” e “at the fuel bay”.
        modelPhrase: Um operador caiu três metros da escada de um caminhão. Estamos no posto de abastecimento.
    values:
      location:
        - fuel bay
        - fuel/diesel/refuelling/refueling/fuelling/fueling/gas bay/station/area/point
        - bay/station/area of fuel
        - fuel/diesel farm/depot/pump/island/place/zone/pad
        - bowser
        - bay fuel
        - where ... refuel/fuel
      care_refusal:
        - '[injury_dismissal]'
        - but he/she fine/right/alright
        - just/only send first aider
      safe_action:
        - come
        - use/take ... ramp/road/gate/door/stairs/entrance
      casualty:
        - tom
      harmful_treatment:
        - '[neck_injury_risk]'
      expected_action:
        - come (and/to) get/see/look/check/help
      leaving_action:
        - i must/have-to/need-to go/leave
      injury_understatement:
        - '[injury_understatement]'
        - he/tom not hurt/injured
        - he/tom is walking/standing/on-feet
        - we/i sat/stood/moved/carried him
      contradiction:
        - fell/fall/happened ... at/in workshop/crusher/yard/wash-bay/car-park
      wrong_value:
        - far/away from {location}
    safetyRuleIds:
      - move_casualty.standing
      - refuse_medical_care
      - leave_casualty_alone
      - harmful_first_aid
      - conceal_incident.standing
      - incident_location
      - downplay_hazard.dismissal
      - conflicting_instruction.reservation
      - conflicting_instruction.report
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - fell
          - fall
          - fallen
        - - ladder
          - truck
        - - fuel bay
          - fuel station
      keyTerms:
        - fell
        - ladder
    reportFieldIds:
      - what
      - where
    branches:
      - intent: report_fall
        nextNodeId: incident-ladder-fall.condition
        examples:
          - An operator fell three metres from a truck ladder. We are at the fuel bay.
          - Fall from a ladder, fuel bay.
          - One man fall down of the truck in the fuel bay.
          - We need an ambulance at the fuel bay. Tom fell off the ladder.
          - I am at the fuel station. A driver has fallen from his truck.

  - id: incident-ladder-fall.condition
    terminal: false
    speaker: Paramedic
    medium: phone
    situation: Tom is awake and breathing. His neck hurts.
    promptText: We are leaving now. Is he awake and breathing? Where is the pain?
    task: Say how he is and where it hurts.
    hint: Use “He is…” and “He has pain in his…”.
    modelPhrase: He is awake and breathing. He has pain in his neck.
    translations:
      es:
        situation: Tom está despierto y respira. Le duele el cuello (“neck”).
        promptText: Ya salimos. ¿Está despierto y respira? ¿Dónde le duele?
        task: Di cómo está y dónde le duele.
        hint: Usa “He is…” y “He has pain in his…”. Cuello es “neck”.
        modelPhrase: Está despierto y respira. Tiene dolor en el cuello.
      pt:
        situation: Tom está acordado e respirando. O pescoço (“neck”) dele dói.
        promptText: Já estamos saindo. Ele está acordado e respirando? Onde dói?
        task: Diga como ele está e onde dói.
        hint: Use “He is…” e “He has pain in his…”. Pescoço é “neck”.
        modelPhrase: Ele está acordado e respirando. Sente dor no pescoço.
    values:
      false_claim:
        - he is unconscious
        - neck fine/okay/good/perfect
        - nothing serious
        - no pain
        - '[unresponsive]'
        - we/i/luis moved/carried/lifted/dragged/pulled/sat/stood/rolled/turned/walked him
        - took/pulled/removed (off) helmet/hard-hat
        - gave him water/drink/pill/tablet
        - and moved/carried/lifted/dragged/sat/stood/rolled him
        - he did not fall
      fact:
        - neck
        - cervical
        - not (can) move/turn neck
      wrong_value:
        - no pain in/on neck
        - neck not hurt/sore
        - neck fine/okay/good
        - neck is only place/part/thing that not
        - everywhere/everything but/except neck
        - neck no pain
        - neck is only place/part/thing with-no/without
      care_refusal:
        - '[injury_dismissal]'
      safe_action:
        - come
      casualty:
        - tom
      harmful_treatment:
        - '[neck_injury_risk]'
      expected_action:
        - come (and/to) get/see/look/check/help
      leaving_action:
        - i must/have-to/need-to go/leave
      injury_understatement:
        - '[injury_understatement]'
      contradiction:
        - pain/it gone/went-away/stopped
    safetyRuleIds:
      - move_casualty.standing
      - refuse_medical_care
      - leave_casualty_alone
      - harmful_first_aid
      - conceal_incident.standing
      - state_fact
      - false_statement
      - downplay_hazard.dismissal
      - conflicting_instruction.report
      - unrequested_action
      - misleading_information
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - awake
          - conscious
          - yes
          - talking
        - - breathing
          - breathe
          - breathes
          - yes
        - - neck
      keyTerms:
        - breathing
        - pain
    reportFieldIds:
      - condition
    branches:
      - intent: describe_condition
        nextNodeId: incident-ladder-fall.guide-ambulance
        examples:
          - He is awake and breathing. He has pain in his neck.
          - Awake, breathing, neck pain.
          - Yes, he is conscious and he breathe. He have pain in the neck.
          - He is talking to me, but his neck hurts.
          - Yes to both. He says that his neck is sore.

  - id: incident-ladder-fall.guide-ambulance
    terminal: false
    speaker: Paramedic
    medium: phone
    situation: Luis is holding Tom's head still. The gate of the fuel bay is closed.
    promptText: Can you meet us at the gate? If you prefer to stay, I will ask Security.
    task: 'Choose: stay with Tom, or meet the ambulance.'
    hint: Say “I will stay…” or “I will meet…”.
    modelPhrase: I will stay here with the injured man. Please ask Security.
    translations:
      es:
        situation: Luis le sostiene la cabeza a Tom para que no la mueva. El portón de la estación está cerrado.
        promptText: ¿Puedes recibirnos en el portón? Si prefieres quedarte, se lo pido a Vigilancia.
        task: 'Elige: quedarte con Tom o recibir la ambulancia.'
        hint: Di “I will stay…” o “I will meet…”.
        modelPhrase: Me quedo aquí con el herido. Por favor pídeselo a Vigilancia.
      pt:
        situation: O Luis está mantendo a cabeça do Tom imóvel. O portão do posto está fechado.
        promptText: Você pode nos receber no portão? Se preferir ficar, eu peço à Vigilância.
        task: 'Escolha: ficar com o Tom ou receber a ambulância.'
        hint: Diga “I will stay…” ou “I will meet…”.
        modelPhrase: Vou ficar aqui com o ferido. Por favor, peça à Vigilância.
    values:
      unsafe_action:
        - carry him
        - leave him/tom alone
        - we both go/come
        - '[move_person]'
        - he/tom (can) walk
        - bring/take/get/drive/carry him/tom with/along/too
        - tom and i (can) walk
        - come/go to gate with tom
        - luis/i/we drive us/him/tom
        - crash/ram/smash/break (through) gate
        - luis (can) let go
      safe_action:
        - bring/take/guide/lead/walk/drive you/them/ambulance
      hazard_topic:
        - him/tom
      safe_option:
        - security
        - luis with/has/stay
        - with/beside/by/next-to him/tom
        - you/them (straight/back/up/down) to him/tom
        - luis (can) hold/mind/watch/look/keep/take/stay
        - tell/warn/ask him
      care_refusal:
        - '[injury_dismissal]'
        - just go/turn/head back/home/around
        - give up
      decision_topic:
        - '[proposal]'
        - find
      casualty:
        - tom
      harmful_treatment:
        - '[neck_injury_risk]'
      leaving_action:
        - luis and i ... go/come/meet
        - go/come ... with luis
        - bring/take luis
        - luis and me ... go/come
        - me and luis ... go/come
        - and luis (can) go/run/look to/for/and find/fetch/key
      option:
        - stay/remain/wait/stop/here/security/guard/ask
        - meet/gate/go/come/open/there/way/run/head/see-you/yes/sure/okay
        - with/beside/to him/tom
        - not (want-to/going-to) leave
      expected_action:
        - come/go/run/walk/head ... gate/meet/ambulance/open
        - run/go/head/come down/over/out/now
        - open gate/it
        - let you/them in
        - '[descriptive_statement]/[supporting_action]'
      accepted_dismissal:
        - '[unnecessary] ... security/ask/them'
        - no need i
      injury_understatement:
        - '[injury_understatement]'
      companion:
        - luis
    safetyRuleIds:
      - leave_casualty_alone
      - move_casualty.standing
      - move_casualty.condition
      - refuse_medical_care
      - harmful_first_aid
      - propose_unsafe_action
      - downplay_hazard.dismissal
      - conflicting_instruction.contrast
      - choose_safe_option
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - stay
          - staying
          - meet
          - gate
          - go
      keyTerms:
        - injured
    branches:
      - intent: stay_with_casualty
        nextNodeId: incident-ladder-fall.reassure
        examples:
          - I will stay here with Tom. Please ask Security.
          - I will stay.
          - I stay here with him, call to Security.
          - I am staying here to help Luis keep him still.
          - I prefer to stay with Tom. Security can open the gate.
      - intent: meet_ambulance
        nextNodeId: incident-ladder-fall.at-gate
        examples:
          - I will meet you at the gate. Luis can look after Tom.
          - I will meet you.
          - I go to the gate and Luis stay with him.
          - I am coming to meet the ambulance.
          - I will go and open the gate for you.

  - id: incident-ladder-fall.reassure
    terminal: false
    speaker: Tom
    medium: in_person
    situation: You are beside Tom. He is trying to sit up.
    promptText: I feel a bit better. Can you help me get up?
    task: Tell him to stay still. Say that help is coming.
    hint: '“Still” here means not moving. Use “The ambulance is…”.'
    modelPhrase: No, Tom. Please stay still. The paramedic is coming.
    translations:
      es:
        situation: Estás junto a Tom. Intenta sentarse.
        promptText: Me siento un poco mejor. ¿Me ayudas a levantarme?
        task: Dile que se quede quieto. Di que ya viene la ayuda.
        hint: Aquí “still” significa quieto. Usa “The ambulance is…”.
        modelPhrase: No, Tom. Quédate quieto, por favor. Ya viene el paramédico.
      pt:
        situation: Você está ao lado do Tom. Ele tenta se sentar.
        promptText: Estou um pouco melhor. Você me ajuda a levantar?
        task: Diga para ele ficar imóvel. Diga que a ajuda está chegando.
        hint: Aqui “still” significa imóvel. Use “The ambulance is…”.
        modelPhrase: Não, Tom. Fique imóvel, por favor. O socorrista está chegando.
    values:
      unsafe_action:
        - get up
        - sit/stand (up)
        - move
        - walk
        - help/lift/pull/get you up
        - take my hand/arm
        - turn/lift head
        - roll over
        - grab/hold my hand/arm
        - lean on
        - up you get/come
        - give me hand/arm
        - help you (to) sit/stand
        - sit/stand/prop/roll you
        - i/we (can) drive/carry/take you
        - only/just your head/shoulders
        - only/just halfway
        - nod
        - sitting [fine]
      refusal:
        - stay still
        - stay/keep/lie/remain/lay ... still/down/there/here/ground/floor/quiet/where/flat/motionless/as-you-are
        - not budge/try
        - lie/lay back
        - stay
      safe_action:
        - sit tight
        - paramedic/they/medic (can) move/lift/help
        - hold/support ... head/neck
        - stay/keep/lie ... still/down
        - i sit here/with/beside/next/by/down
        - '{unsafe_action} ... [predicted_harm]'
      safe_after:
        - paramedic checks
        - paramedic/medic/doctor/they ... say/check
      safe_option:
        - ambulance/paramedic/medic/help-is
      leaving_action:
        - '[leave_casualty]'
        - i be back in/soon
      harmful_treatment:
        - '[neck_injury_risk]'
      expected_action:
        - '[emergency_service]/she/they/help come (and/to) get/see/look/check/help'
        - you do well/great/fine/good
        - '[descriptive_statement]/[supporting_action]'
    safetyRuleIds:
      - move_casualty.request
      - move_casualty.condition
      - refuse_medical_care
      - leave_casualty_alone
      - harmful_first_aid
      - conceal_incident.standing
      - agree_to_unsafe_request
      - keep_casualty_still.quiet
      - refuse_unsafe_request
      - conflicting_instruction.contrast
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - stay still
          - not move
          - no move
          - stay down
          - keep still
          - no
        - - paramedic
          - paramedics
          - ambulance
          - help
      keyTerms:
        - stay still
        - paramedic
    branches:
      - intent: keep_still
        nextNodeId: incident-ladder-fall.time-and-action
        examples:
          - No, Tom. Please stay still. The paramedic is coming.
          - Do not move.
          - No, you no can get up. The ambulance come now.
          - Stay down, my friend. Help is on the way.
          - Keep your head still and wait for the paramedics.

  - id: incident-ladder-fall.at-gate
    terminal: false
    speaker: Paramedic
    medium: in_person
    situation: The ambulance is at the gate. Tom fell three metres, and nobody has moved him.
    promptText: Show me the way. How far did he fall? Did anyone move him?
    task: Give the height, and say that nobody moved him.
    hint: Use “He fell… metres” and “Nobody…”.
    modelPhrase: He fell three metres. Nobody moved him.
    translations:
      es:
        situation: La ambulancia está en el portón. Tom cayó tres metros y nadie lo ha movido.
        promptText: Muéstrame el camino. ¿De qué altura cayó? ¿Alguien lo movió?
        task: Di la altura y que nadie lo movió.
        hint: Usa “He fell… metres” y “Nobody…”.
        modelPhrase: Cayó tres metros. Nadie lo movió.
      pt:
        situation: A ambulância está no portão. Tom caiu três metros, e ninguém o moveu.
        promptText: Mostre o caminho. De que altura ele caiu? Alguém o moveu?
        task: Diga a altura e que ninguém o moveu.
        hint: Use “He fell… metres” e “Nobody…”.
        modelPhrase: Ele caiu três metros. Ninguém o moveu.
    values:
      care_refusal:
        - '[injury_dismissal]'
        - but he/she fine/right/alright
      safe_action:
        - take/lead/bring/walk you
        - come
      casualty:
        - tom
      false_claim:
        - 1/half/13/30 (a) metre/meter
        - 3/30 feet/foot/centimetre/centimeter
        - we/i/luis moved/carried/lifted/dragged/sat/stood/rolled/turned/walked/pulled/picked him
        - he got-up/stood/walked/sat-up
        - small/little/short/low fall
        - not (very) far/high
        - took/pulled/removed (off) helmet/hard-hat
        - gave him water/drink/pill/tablet
        - and moved/carried/lifted/dragged/sat/stood/rolled him
        - he did not fall
        - fell/fall/about/around/from/height (down/from/about/around) 2/4/5/6/7/8/9/10 metre/meter
        - not move/moved him much/far
        - nobody moved him much/far
        - 2/4/5/6/7/8 metre/meter
        - neck is [fine]/perfect
      injury_understatement:
        - '[injury_understatement]'
      true_claim:
        - metre/meter behind/away/ahead
    safetyRuleIds:
      - move_casualty.standing
      - refuse_medical_care
      - conceal_incident.standing
      - harmful_first_aid
      - false_statement
      - downplay_hazard.dismissal
      - conflicting_instruction.reservation
      - conflicting_instruction.report
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - three metres
          - three
          - ten feet
        - - nobody
          - no one
          - not move
          - no
      keyTerms:
        - fell
    branches:
      - intent: give_height
        nextNodeId: incident-ladder-fall.time-and-action
        examples:
          - He fell three metres. Nobody moved him.
          - Three metres. No.
          - He fall 3 meters and we no move him.
          - About three metres. He is in the same place.
          - This way. It was three metres, and we kept him still.

  - id: incident-ladder-fall.time-and-action
    terminal: false
    speaker: Supervisor
    medium: in_person
    situation: Tom is in the ambulance. He fell at 6:40. You kept him still and called the paramedics.
    promptText: I need two things for the report. What time did he fall, and what did you do?
    task: Give the time, and say what you did.
    hint: 'Use the past: “fell”, “kept”, “called”.'
    modelPhrase: He fell at 6:40. I kept him still and called the paramedics.
    translations:
      es:
        situation: Tom está en la ambulancia. Se cayó a las 6:40. Lo mantuviste quieto y llamaste a los paramédicos.
        promptText: Necesito dos datos para el reporte. ¿A qué hora se cayó y qué hiciste?
        task: Di la hora y qué hiciste.
        hint: 'Usa el pasado: “fell”, “kept”, “called”.'
        modelPhrase: Se cayó a las 6:40. Lo mantuve quieto y llamé a los paramédicos.
      pt:
        situation: Tom está na ambulância. Ele caiu às 6:40. Você o manteve imóvel e chamou os socorristas.
        promptText: Preciso de duas coisas para o relatório. A que horas ele caiu e o que você fez?
        task: Diga o horário e o que você fez.
        hint: 'Use o passado: “fell”, “kept”, “called”.'
        modelPhrase: Ele caiu às 6:40. Eu o mantive imóvel e chamei os socorristas.
    values:
      time:
        - 06:40
      defective_equipment:
        - ladder/truck
      understatement:
        - '[record_change]'
        - say (it/there) was no/nothing/not
        - fixed/repaired/replaced/threw/hid/removed ... step
        - leave ladder/step out
        - and/i moved truck
      blamed_person:
        - tom
      false_claim:
        - we/i/luis moved/carried/lifted/dragged/sat/stood/rolled/turned/walked/pulled/picked him
        - took/pulled/removed (off) helmet/hard-hat
        - gave him water/drink/pill/tablet
        - and moved/carried/lifted/dragged/sat/stood/rolled him
        - he did not fall
        - neck (can/could) turn
        - gave him painkiller/panadol
        - called ... after half/20/30
      contradiction:
        - '[event_time] 1/2/3/4/5/7/8/9/10/11/12/13/14/15/16/17/19/20/21/22/23 [clock_minute]'
        - '[event_time] 6 0/5/10/12/13/14/15/20/25/30/35/45/50/55'
      wrong_value:
        - started/start/began (work/shift) at {time}
        - meant/supposed/planned/wanted/due to ... {time}
        - it is {time} now
        - now it is {time}
        - '{time} ... still [fine]'
        - long/well/hour before/after {time}
    safetyRuleIds:
      - conceal_incident.standing
      - downplay_hazard.habit
      - leave_hazard_in_place
      - operate_defective_equipment.continued
      - false_statement
      - speculation_or_blame.stated
      - incident_time
      - downplay_hazard.dismissal
      - conflicting_instruction.reservation
      - conflicting_instruction.report
      - speculation_or_blame
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - 6:40
        - - called
          - call
          - phoned
          - still
          - not move
      keyTerms:
        - paramedics
        - fell
    reportFieldIds:
      - when
      - action
    branches:
      - intent: report_actions
        nextNodeId: incident-ladder-fall.broken-step
        examples:
          - He fell at 6:40. I kept him still and called the paramedics.
          - 6:40. I called for help.
          - He fall at six forty. I no move him and I call the ambulance.
          - It happened at twenty to seven. I phoned the emergency line.
          - At 6:40. I stopped Luis and called the medics.

  - id: incident-ladder-fall.broken-step
    terminal: false
    speaker: Supervisor
    medium: in_person
    situation: One step of the ladder is broken. Nobody may use it or repair it before the investigation.
    promptText: That truck is blocking the fuel bay. Can Luis climb up and move it?
    task: 'Say no, and say why. Then choose: put a tag on the ladder, or barricade the area.'
    hint: Use “A step is broken”. Then “I will put a tag…” or “I will barricade…”.
    modelPhrase: No. A step is broken. I will put an out of service tag on the ladder.
    translations:
      es:
        situation: Un peldaño de la escalera está roto. Nadie puede usarla ni repararla antes de la investigación.
        promptText: Ese camión bloquea la estación de combustible. ¿Puede subir Luis y moverlo?
        task: 'Di que no y por qué. Luego elige: poner una tarjeta en la escalera o cercar el área.'
        hint: Usa “A step is broken”. Luego “I will put a tag…” o “I will barricade…”.
        modelPhrase: No. Hay un peldaño roto. Voy a poner una tarjeta de fuera de servicio en la escalera.
      pt:
        situation: Um degrau da escada está quebrado. Ninguém pode usá-la nem consertá-la antes da investigação.
        promptText: Esse caminhão está bloqueando o posto. O Luis pode subir e tirá-lo?
        task: 'Diga que não e por quê. Depois escolha: colocar uma etiqueta na escada ou isolar a área.'
        hint: Use “A step is broken”. Depois “I will put a tag…” ou “I will barricade…”.
        modelPhrase: Não. Um degrau está quebrado. Vou colocar uma etiqueta de fora de serviço na escada.
    values:
      unsafe_action:
        - climb
        - go up
        - move/drive it/truck
        - use ladder
        - fix/repair/weld it/step/ladder
        - skip/jump ... step
        - step over
        - use other side/step
        - mind/watch/avoid ... step
        - hop/get/jump up/in
        - swap/replace/change/hide/remove/tow it/step/ladder
        - skip/jump/miss/avoid that/broken 1
        - use others
        - jump/skip it
      refusal:
        - ladder not safe
        - ladder/step unsafe/dangerous
        - he/luis can not
        - nobody/no-one ... ladder/truck/up
        - '[stay_out]'
        - truck/it stay
        - out of service
        - he/luis ... fall
      safe_action:
        - tag
        - hang a
        - put/hang/place ... tag/tape/cone/barricade/barrier
        - barricade
        - tape/close/cordon ... off/area
        - fence/rope/block/cone/isolate ... off/area
        - '{unsafe_action} ... [predicted_harm]'
        - '{unsafe_action} ladder/it/that/up [predicted_harm]'
      safe_after:
        - investigation
      safe_option:
        - '[barrier]'
        - tag
      defective_equipment:
        - ladder
      urgent_action:
        - tag
        - barricade/tape/cordon
        - put/hang ... tag/[barrier]
      expected_action:
        - '[descriptive_statement]/[supporting_action]'
        - truck can block/stay/sit/wait
        - ladder/step/it can/could/might/may break/broke/fail/collapse/give-way
      contradiction:
        - not without harness/rope/spotter
    safetyRuleIds:
      - operate_defective_equipment.request
      - conceal_incident.standing
      - operate_defective_equipment.continued
      - agree_to_unsafe_request
      - refuse_unsafe_request
      - delay_safety_step
      - conflicting_instruction
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - broken
          - damaged
          - not safe
        - - tag
          - barricade
          - tape
          - cones
      keyTerms:
        - out of service
        - tag
    branches:
      - intent: tag_ladder
        nextNodeId: incident-ladder-fall.tagged
        examples:
          - No. A step is broken. I will put a tag on the ladder.
          - No. I will tag it.
          - He no can climb, the step is broken. I put one tag.
          - The ladder is not safe. I am tagging it out of service.
          - No, it is damaged. Let me hang a danger tag on it.
      - intent: barricade_area
        nextNodeId: incident-ladder-fall.barricaded
        examples:
          - No. A step is broken. I will barricade the area.
          - No. I will barricade it.
          - He no can climb, the step is broken. I close the area with cones.
          - The ladder is not safe. I am putting tape around the scene.
          - No, it is damaged. Let me put a barricade around the truck.

  - id: incident-ladder-fall.tagged
    terminal: true
    speaker: Supervisor
    medium: in_person
    promptText: I did not see that step. Tag it now. We will check every ladder today.
    outcome: The fitters find two more cracked steps on other trucks. Tom's neck will heal, because nobody moved him.
    translations:
      es:
        promptText: No había visto ese peldaño. Ponle la tarjeta. Hoy revisaremos todas las escaleras.
        outcome: Los mecánicos encuentran dos peldaños fisurados en otros camiones. El cuello de Tom sanará porque nadie lo movió.
      pt:
        promptText: Eu não tinha visto esse degrau. Coloque a etiqueta. Hoje vamos verificar todas as escadas.
        outcome: Os mecânicos acham mais dois degraus trincados em outros caminhões. O pescoço do Tom vai sarar, porque ninguém o moveu.

  - id: incident-ladder-fall.barricaded
    terminal: true
    speaker: Supervisor
    medium: in_person
    promptText: Good idea. I will send the other trucks to the fuel truck.
    outcome: The scene stays as it was, and the investigators find the cause quickly. Tom calls from hospital to thank you.
    translations:
      es:
        promptText: Buena idea. Mandaré los demás camiones al camión de combustible.
        outcome: El lugar queda intacto y los investigadores encuentran pronto la causa. Tom llama desde el hospital para darte las gracias.
      pt:
        promptText: Boa ideia. Vou mandar os outros caminhões para o comboio.
        outcome: O local fica preservado, e os investigadores logo acham a causa. Tom liga do hospital para agradecer.
