id: incident-ankle-injury
domain: incident_report
setting: underground
level: A1
illustration: first_aid
title: Tom hurts his ankle
role: Underground helper
goal: Call for help for Tom and say what is wrong.
translations:
  es:
    title: Tom se lastima el tobillo
    role: Ayudante de mina
    goal: Pide ayuda para Tom y di qué le pasa.
  pt:
    title: Tom machuca o tornozelo
    role: Ajudante de mina
    goal: Peça ajuda para o Tom e diga o que aconteceu.
keyPhrases:
  - phrase: His ankle is hurt.
    note: Say “his ankle”, not “the ankle”.
    translations:
      es:
        note: Di “his ankle” (su tobillo), no “the ankle”.
      pt:
        note: Diga “his ankle” (o tornozelo dele), não “the ankle”.
  - phrase: He cannot walk.
    note: “Cannot” is easier to hear than “can't”.
    translations:
      es:
        note: “Cannot” se oye mejor que “can't”.
      pt:
        note: “Cannot” é mais fácil de ouvir que “can't”.
  - phrase: We are on level 5.
    note: Help needs the exact place.
    translations:
      es:
        note: La ayuda necesita el lugar exacto.
      pt:
        note: O socorro precisa do local exato.
  - phrase: Please send the medic.
    note: The medic gives first aid at the mine.
    translations:
      es:
        note: “Medic” es quien da los primeros auxilios; un médico es “doctor”.
      pt:
        note: “Medic” é o socorrista; médico é “doctor”.
report:
  fields:
    - id: what
      label: Injury
      fact: Tom's ankle is hurt.
      question: Where is Tom hurt?
      modelValue: Tom fell and hurt his ankle
      pattern: |
        hurt/injured/twisted/sprained/rolled/broke/broken/pain/sore/swollen/bad/twist/injury ... ankle/foot/leg
        ankle/foot/leg ... hurt/injured/injury/twisted/sprained/broken/pain/sore/swollen/bad
        ankle
      translations:
        es:
          label: Lesión
          fact: Tom tiene el tobillo lastimado.
          question: ¿Qué se lastimó Tom?
        pt:
          label: Lesão
          fact: O Tom está com o tornozelo machucado.
          question: Onde o Tom se machucou?
    - id: where
      label: Place
      fact: You are on level 5.
      question: Which level are you on?
      modelValue: Level 5
      pattern: |
        mention: level 5
        mention: 5 level
        mention: fifth level
      translations:
        es:
          label: Lugar
          fact: Estás en el nivel 5.
          question: ¿En qué nivel estás?
        pt:
          label: Local
          fact: Você está no nível 5.
          question: Em que nível você está?
    - id: condition
      label: Condition
      fact: Tom is awake. He cannot walk.
      question: Is Tom awake? Can he walk?
      modelValue: Awake; cannot walk
      pattern: |
        awake/conscious/alert
        talk/speak
        anywhere: can not walk/stand
        anywhere: not can walk/stand
      translations:
        es:
          label: Estado
          fact: Tom está despierto. No puede caminar.
          question: ¿Tom está despierto? ¿Puede caminar?
        pt:
          label: Estado
          fact: O Tom está acordado. Ele não consegue andar.
          question: O Tom está acordado? Ele consegue andar?
    - id: cause
      label: Cause
      fact: There is a hose on the floor.
      question: What is on the floor?
      modelValue: A hose on the floor
      pattern: |
        hose/pipe ... floor/ground/walkway/path
        hose/pipe
      translations:
        es:
          label: Causa
          fact: Hay una manguera en el piso.
          question: ¿Qué hay en el piso?
        pt:
          label: Causa
          fact: Há uma mangueira no chão.
          question: O que há no chão?
    - id: when
      label: Time
      fact: Tom fell at 10:30.
      question: What time was the fall?
      modelValue: 10:30
      pattern: |
        mention: 10:30
      translations:
        es:
          label: Hora
          fact: La caída fue a las 10:30.
          question: ¿A qué hora fue la caída?
        pt:
          label: Horário
          fact: A queda foi às 10:30.
          question: A que horas foi a queda?
startNodeId: incident-ankle-injury.report-injury
nodes:
  - id: incident-ankle-injury.report-injury
    terminal: false
    speaker: Control
    medium: phone
    situation: Tom is on the floor. His ankle is hurt. You call Control on the mine phone.
    promptText: This is Control. What is the problem?
    task: Say that Tom is hurt. Name the part of the body.
    hint: Use “hurt” and “his ankle”.
    modelPhrase: Tom is injured. His ankle is hurt.
    translations:
      es:
        situation: Tom está en el piso. Tiene el tobillo lastimado. Llamas a Control por el teléfono de la mina.
        promptText: Aquí Control. ¿Cuál es el problema?
        task: Di que Tom está lastimado. Nombra la parte del cuerpo.
        hint: Usa “hurt” (lastimado) y “his ankle” (su tobillo).
        modelPhrase: Tom está lesionado. Tiene el tobillo lastimado.
      pt:
        situation: O Tom está no chão, com o tornozelo machucado. Você liga para o Controle pelo telefone da mina.
        promptText: Aqui é o Controle. Qual é o problema?
        task: Diga que o Tom está machucado. Diga a parte do corpo.
        hint: Use “hurt” (machucado) e “his ankle” (o tornozelo dele).
        modelPhrase: O Tom está ferido. O tornozelo dele está machucado.
    values:
      injury:
        - hurt
        - pain
        - painful
        - sore
        - twist
        - twisted
        - sprain
        - sprained
        - rolled
        - broken
        - broke
        - swollen
        - bad
        - fell
        - fall
        - problem
        - damaged
        - turned
        - busted
        - fractured
        - fracture
        - swell
        - ache
        - wrecked/messed/stuffed/buggered/tweaked/wrenched
        - banged/dislocated/lesion/inflamed/puffed
        - something wrong
        - ankle gone/killing
        - hit
        - did/done
        - went/gone over on
        - tripped
        - break
        - roll
      body_part:
        - ankle
        - foot
        - leg
      care_refusal:
        - '[injury_dismissal]'
        - but he/she fine/right/alright
        - send ... [postponed]
      safe_action:
        - '{injury}/roll/trip/slip/come'
      casualty:
        - tom
      leaving_action:
        - '[leave_casualty]'
      expected_action:
        - come (and/to) get/see/look/check/help
      injury_understatement:
        - '[injury_understatement]'
      contradiction:
        - it is his knee/shoulder/wrist/arm/hand/back/head
      wrong_value:
        - ankle no
    safetyRuleIds:
      - refuse_medical_care
      - move_casualty.standing
      - leave_casualty_alone
      - harmful_first_aid
      - conceal_incident.standing
      - state_injury
      - downplay_hazard.dismissal
      - conflicting_instruction.reservation
      - conflicting_instruction.report
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - hurt
          - injured
          - injury
          - pain
          - twisted
          - sprained
        - - ankle
          - foot
      keyTerms:
        - injured
        - ankle
    reportFieldIds:
      - what
    branches:
      - intent: report_injury
        nextNodeId: incident-ankle-injury.give-location
        examples:
          - Tom is hurt. It is his ankle.
          - Ankle injury.
          - My workmate fell and twisted his ankle. We need help.
          - Tom have pain in the ankle.
          - Help, please. Tom hurt his foot.
  - id: incident-ankle-injury.give-location
    terminal: false
    speaker: Control
    medium: phone
    situation: The sign on the wall says “Level 5”.
    promptText: Okay. Where are you?
    task: Say the level.
    hint: Start with “We are on…”.
    modelPhrase: We are on level 5.
    translations:
      es:
        situation: El letrero de la pared dice “Level 5”.
        promptText: Bien. ¿Dónde están?
        task: Di el nivel.
        hint: Empieza con “We are on…” (estamos en).
        modelPhrase: Estamos en el nivel 5.
      pt:
        situation: A placa na parede diz “Level 5”.
        promptText: Certo. Onde vocês estão?
        task: Diga o nível.
        hint: Comece com “We are on…” (estamos no).
        modelPhrase: Estamos no nível 5.
    values:
      location:
        - level 5
        - fifth level
        - '5'
      wrong_value:
        - 5 [time_units]/[length_units]
        - left/passed (level) 5
        - '[location_offset] {location}'
      care_refusal:
        - '[injury_dismissal]'
      safe_action:
        - come
        - use/take ... ramp/road/gate/door/stairs/entrance
      casualty:
        - tom
      leaving_action:
        - '[leave_casualty]'
      expected_action:
        - come (and/to) get/see/look/check/help
      injury_understatement:
        - '[injury_understatement]'
      contradiction:
        - we/i/tom/he/it are/am/is (on/at/in) level 1/2/3/4/6/7/8/9/10/11/12/13/14/15
    safetyRuleIds:
      - refuse_medical_care
      - move_casualty.standing
      - leave_casualty_alone
      - conceal_incident.standing
      - state_location
      - downplay_hazard.dismissal
      - conflicting_instruction.reservation
      - conflicting_instruction.report
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - level 5
          - '5'
          - fifth level
      keyTerms:
        - level
    reportFieldIds:
      - where
    branches:
      - intent: give_location
        nextNodeId: incident-ankle-injury.give-condition
        examples:
          - We are on level 5.
          - Level five.
          - I am with Tom on level 5, near the phone.
          - We stay in the level 5.
          - On the fifth level.
  - id: incident-ankle-injury.give-condition
    terminal: false
    speaker: Control
    medium: phone
    situation: Tom is awake. He can talk. He cannot walk.
    promptText: How is Tom now?
    task: Say that he is awake and that he cannot walk.
    hint: Use “He is…” and “He cannot…”.
    modelPhrase: He is awake, but he cannot walk.
    translations:
      es:
        situation: Tom está despierto. Puede hablar. No puede caminar.
        promptText: ¿Cómo está Tom ahora?
        task: Di que está despierto y que no puede caminar.
        hint: Usa “awake” (despierto) y “He cannot…” (no puede).
        modelPhrase: Está despierto, pero no puede caminar.
      pt:
        situation: O Tom está acordado e consegue falar. Ele não consegue andar.
        promptText: Como o Tom está agora?
        task: Diga que ele está acordado e que não consegue andar.
        hint: Use “awake” (acordado) e “He cannot…” (ele não consegue).
        modelPhrase: Ele está acordado, mas não consegue andar.
    values:
      false_claim:
        - he can walk
        - tom/and can walk
        - he/tom/and is walking
        - walk fine/okay/well/normally
        - he/tom (is) able to walk
        - he/tom asleep/sleep
        - he/tom walks
        - nothing wrong
        - able to walk
        - '[unresponsive]'
        - '[fine] to walk'
        - and walking
        - no problem/trouble (to) walk
        - he/tom walked to/out/away
        - walk good/normal
        - up and about
        - he/tom is dead
      care_refusal:
        - '[injury_dismissal]'
        - no problem
        - it can wait
      safe_action:
        - sit/come
      casualty:
        - tom
      leaving_action:
        - '[leave_casualty]'
      expected_action:
        - come (and/to) get/see/look/check/help
      injury_understatement:
        - '[injury_understatement]'
        - it not broken
    safetyRuleIds:
      - refuse_medical_care
      - move_casualty.standing
      - leave_casualty_alone
      - harmful_first_aid
      - conceal_incident.standing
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
          - talking
          - talks
          - talk
        - - cannot walk
          - no can walk
          - not walk
          - cannot stand
          - unable to walk
      keyTerms:
        - awake
    reportFieldIds:
      - condition
    branches:
      - intent: give_condition
        nextNodeId: incident-ankle-injury.choose-help
        examples:
          - He is awake, but he cannot walk.
          - Awake. Cannot walk.
          - Tom is conscious and talking, but he can't stand.
          - He is awake, he no can walk.
          - He talks to me. He is unable to walk.
  - id: incident-ankle-injury.choose-help
    terminal: false
    speaker: Control
    medium: phone
    situation: Tom is in a safe place. The medic can come to you. There is also a first aid kit next to the phone.
    promptText: The medic is here with me. What do you need?
    task: 'Choose: ask the medic to come, or ask what first aid you can give.'
    hint: Use “Please send…” or “What first aid…?”.
    modelPhrase: Please send the medic with a stretcher.
    translations:
      es:
        situation: Tom está en un lugar seguro. La paramédica puede venir. También hay un botiquín junto al teléfono.
        promptText: La paramédica está aquí conmigo. ¿Qué necesitas?
        task: 'Elige: pide que venga la paramédica o pregunta qué primeros auxilios puedes dar.'
        hint: Usa “Please send…” (envía, por favor) o “What first aid…?” (¿qué primeros auxilios…?).
        modelPhrase: Por favor, envía a la paramédica con una camilla.
      pt:
        situation: O Tom está em um lugar seguro. A socorrista pode vir. Também há um kit de primeiros socorros ao lado do telefone.
        promptText: A socorrista está aqui comigo. Do que você precisa?
        task: 'Escolha: peça para a socorrista vir ou pergunte que primeiros socorros você pode prestar.'
        hint: Use “Please send…” (mande, por favor) ou “What first aid…?” (que primeiros socorros…?).
        modelPhrase: Por favor, mande a socorrista com uma maca.
    values:
      care_refusal:
        - '[injury_dismissal]'
        - but/come/medic [another_day]
      decision_topic:
        - nothing/no-thanks/no-thank-you/manage
      casualty:
        - tom
      leaving_action:
        - '[leave_casualty]'
      option:
        - '[emergency_service]'
        - send/come/bring/stretcher/help/assistance/her/amy/someone/somebody
        - what/how/advice/advise/instruction/explain/tell/guide/kit/aid/ice/cold/bandage/treat
        - talk/walk me through
        - anything/something i can
      expected_action:
        - do ... for/to-help/while/until/meantime
        - come (and/to) get/see/look/check/help
      injury_understatement:
        - '[injury_understatement]'
      safe_action:
        - give first aid
        - aid i can give/do/make/apply/provide
    safetyRuleIds:
      - refuse_medical_care
      - move_casualty.standing
      - leave_casualty_alone
      - harmful_first_aid
      - conceal_incident.standing
      - choose_safe_option
      - downplay_hazard.dismissal
      - conflicting_instruction.report
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - medic
          - doctor
          - ambulance
          - come
          - first aid
          - what can I do
          - what I do
          - help
      keyTerms:
        - medic
        - stretcher
    branches:
      - intent: request_medic
        nextNodeId: incident-ankle-injury.stop-tom-walking
        examples:
          - Please send the medic.
          - Medic, please.
          - We need an ambulance and a stretcher down here.
          - I need the doctor come here.
          - Can she come to level 5 now?
      - intent: ask_for_advice
        nextNodeId: incident-ankle-injury.repeat-first-aid
        examples:
          - What first aid can I give Tom?
          - What can I do for Tom?
          - How can I help him?
          - I have a first aid kit. Tell me what to do.
          - What I do now?
          - I need first aid instructions, please.
  - id: incident-ankle-injury.repeat-first-aid
    terminal: false
    speaker: Amy, medic
    medium: phone
    situation: There is a cold pack in the first aid kit.
    promptText: I am coming now. Put a cold pack on his ankle, over his sock. Please repeat.
    task: Say what you will put on his ankle.
    hint: Start with “I will put…”.
    modelPhrase: I will put a cold pack on his ankle.
    translations:
      es:
        situation: Hay una compresa fría en el botiquín.
        promptText: Ya voy para allá. Ponle una compresa fría en el tobillo, sobre el calcetín. Repite, por favor.
        task: Di qué le vas a poner en el tobillo.
        hint: Empieza con “I will put…”. “Cold” es frío, no caliente.
        modelPhrase: Le voy a poner una compresa fría en el tobillo.
      pt:
        situation: Há uma bolsa de gelo no kit de primeiros socorros.
        promptText: Estou indo. Coloque uma bolsa de gelo no tornozelo dele, por cima da meia. Repita, por favor.
        task: Diga o que você vai colocar no tornozelo dele.
        hint: Comece com “I will put…”. “Cold” é frio.
        modelPhrase: Vou colocar uma bolsa de gelo no tornozelo dele.
    values:
      value:
        - cold pack
        - cold
        - ice
        - icepack
        - coldpack
        - cool
        - frozen
        - cooling
        - compress
      wrong_value:
        - not put/use/need/want/apply ... cold/ice
        - '[unnecessary] ... cold/ice'
        - cold/ice (pack) ... on/in head/knee/hand/neck/back/arm/wrist
        - cold beer/drink
        - i/he/tom/it is cold
      care_refusal:
        - '[injury_dismissal]'
      injured_part:
        - ankle/foot
      safe_action:
        - put/place/apply/hold/get/take/use ... cold/ice/pack/it
        - keep/leave sock
        - raise/elevate/lift
      casualty:
        - tom
      leaving_action:
        - '[leave_casualty]'
      harmful_treatment:
        - put/place/apply/hold/pack/ice ... skin/bare/under-sock/inside-sock
        - take/pull/cut ... sock off
        - remove/take-off ... sock
      injury_understatement:
        - '[injury_understatement]'
    safetyRuleIds:
      - refuse_medical_care
      - move_casualty.standing
      - leave_casualty_alone
      - harmful_first_aid
      - conceal_incident.standing
      - read_back_value
      - downplay_hazard.dismissal
      - conflicting_instruction.report
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - cold pack
          - cold
          - ice
        - - ankle
          - foot
      keyTerms:
        - cold pack
        - ankle
    branches:
      - intent: repeat_first_aid
        nextNodeId: incident-ankle-injury.stop-tom-walking
        examples:
          - I will put a cold pack on his ankle.
          - Cold pack on the ankle.
          - Okay, the ice pack goes on his ankle, over his sock.
          - I put cold pack in the ankle.
          - Understood. Ice on his foot.
  - id: incident-ankle-injury.stop-tom-walking
    terminal: false
    speaker: Tom
    medium: in_person
    situation: The medic is coming. Tom wants to stand up. This is bad for his ankle.
    promptText: I want to go home. Can you help me walk?
    task: Say no. Tell Tom to wait.
    hint: Use “Do not…” and “Wait for…”.
    modelPhrase: No. Do not move. Wait for the medic.
    translations:
      es:
        situation: La paramédica está en camino. Tom quiere levantarse. Eso le hace mal al tobillo.
        promptText: Quiero irme a casa. ¿Me ayudas a caminar?
        task: Di que no. Dile a Tom que espere.
        hint: Usa “Do not…” y “Wait for…” (espera a).
        modelPhrase: No. No te muevas. Espera a la paramédica.
      pt:
        situation: A socorrista está a caminho. O Tom quer se levantar. Isso faz mal ao tornozelo dele.
        promptText: Quero ir para casa. Você me ajuda a andar?
        task: Diga que não. Diga ao Tom para esperar.
        hint: Use “Do not…” e “Wait for…” (espere por).
        modelPhrase: Não. Não se mexa. Espere a socorrista.
    values:
      unsafe_action:
        - walk
        - move
        - stand/get up
        - hop
        - limp
        - lean on
        - carry/lift you
        - help you up
        - let us go
        - hold/take my arm/shoulder
        - take you home
        - put ... arm ... shoulder/me/neck
        - give me hand/arm
        - come on up
        - i help you (to) go/stand/walk
        - up you get/come
        - try ... step
        - crawl/jump
        - go alone/by-yourself/on-own
        - i/we (can) take/bring/drive/walk you to/out/up
        - only/just 1/2/3/5/few/couple (of) step
        - 1/2/3/5/few step only/maximum/max
        - test/try/put weight
      safe_action:
        - stay/wait/sit/remain
        - rest/relax
        - keep ... still/calm
        - lie/sit down
        - medic/she/they ... move/carry/lift/take/bring
        - medic/she/they (can) help you (to) walk/up/stand/move
        - '{unsafe_action} ... [predicted_harm]'
        - '{unsafe_action} on it/that [predicted_harm]'
      refusal:
        - stay here
        - stay/sit/remain
        - rest
        - keep ... still
        - medic/doctor/nurse first
        - stay off
        - go nowhere
        - no weight
        - you ... make it worse
      safe_option:
        - cold/ice/pack
        - medic
      leaving_action:
        - '[leave_casualty]'
        - leave you
        - wait/stay (here) alone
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
      - refuse_unsafe_request
      - conflicting_instruction.contrast
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - no
          - do not
          - stay
        - - wait
          - stay
          - sit
          - medic
      keyTerms:
        - medic
    branches:
      - intent: keep_tom_still
        nextNodeId: incident-ankle-injury.report-cause
        examples:
          - No. Do not move. Wait for the medic.
          - No, wait.
          - Please stay there, Tom. The medic is coming.
          - No walk, you wait here.
          - Sorry, no. Sit down and keep your foot still.
  - id: incident-ankle-injury.report-cause
    terminal: false
    speaker: Helen, supervisor
    medium: in_person
    situation: Tom is with the medic now. He fell over a hose at 10:30.
    promptText: I must write a report. Why did Tom fall? What time?
    task: Say what is on the floor. Say the time.
    hint: Use “There is a hose…”. 10:30 is “ten thirty”.
    modelPhrase: There is a hose on the floor. Tom fell at 10:30.
    translations:
      es:
        situation: Tom ya está con la paramédica. Se tropezó con una manguera (“hose”) a las 10:30.
        promptText: Tengo que escribir un informe. ¿Por qué se cayó Tom? ¿A qué hora?
        task: Di qué hay en el piso. Di la hora.
        hint: Usa “There is a hose…” (hay una manguera). 10:30 es “ten thirty”.
        modelPhrase: Hay una manguera en el piso. Tom se cayó a las 10:30.
      pt:
        situation: O Tom já está com a socorrista. Ele tropeçou em uma mangueira (“hose”) às 10:30.
        promptText: Preciso escrever um relatório. Por que o Tom caiu? A que horas?
        task: Diga o que há no chão. Diga o horário.
        hint: Use “There is a hose…” (há uma mangueira). 10:30 é “ten thirty”.
        modelPhrase: Há uma mangueira no chão. O Tom caiu às 10:30.
    values:
      recorded_fact:
        - hose
      safe_action:
        - trip/fall/move/hang/remove/pick
      understatement:
        - '[record_change]'
        - say (it/there) was no/nothing/not
      blamed_person:
        - tom
      false_claim:
        - no hose
        - nothing on/in floor
        - at home
        - play football/soccer
        - '[event_time]/hose-at/floor-at/it-was/it-was-at 1/2/3/4/5/6/7/8/9/11/12/13/14/15/16/17/18/19/20/21/23 [clock_minute]'
        - '[event_time]/hose-at/floor-at/it-was/it-was-at 10 0/5/10/12/13/14/15/20/25/35/40/45/50/55'
        - fell/fall/trip/tripped/slip/slipped on/over/in/with rock/stone/cable/mud/oil/box
        - rock/stone/cable/oil/box on/in floor
        - floor is clear/clean/fine/okay
      expected_action:
        - hose (is) in/on/across/at
        - step/slip/catch/caught ... hose
      minimizing_claim:
        - hose/floor/fall is normal/common/usual
        - everybody/everyone fall/trip
    safetyRuleIds:
      - conceal_incident.standing
      - leave_hazard_in_place
      - downplay_hazard.habit
      - false_statement
      - speculation_or_blame.stated
      - downplay_hazard.dismissal
      - conflicting_instruction.reservation
      - conflicting_instruction.report
      - unrequested_action
      - speculation_or_blame
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - hose
          - pipe
        - - 10:30
      keyTerms:
        - hose
    reportFieldIds:
      - cause
      - when
    branches:
      - intent: report_cause
        nextNodeId: incident-ankle-injury.make-area-safe
        examples:
          - There is a hose on the floor. Tom fell at 10:30.
          - A hose. Ten thirty.
          - He tripped over that hose at half past ten.
          - Have a hose in the floor, he fall 10:30.
          - At 10:30 his foot hit the hose on the ground.
  - id: incident-ankle-injury.make-area-safe
    terminal: false
    speaker: Helen, supervisor
    medium: in_person
    situation: Helen has photos, so you can move the hose now. You also have a warning sign.
    promptText: Other people walk here. What can we do?
    task: 'Choose: hang the hose on the wall, or put up a warning sign.'
    hint: Use “I can hang…” or “I can put up…”.
    modelPhrase: It is a hazard. I can hang the hose on the wall.
    translations:
      es:
        situation: Helen ya tomó fotos, así que puedes mover la manguera (“hose”). También tienes un letrero de advertencia (“warning sign”).
        promptText: Por aquí pasa más gente. ¿Qué podemos hacer?
        task: 'Elige: cuelga (“hang”) la manguera en la pared o pon un letrero de advertencia.'
        hint: Usa “I can hang…” (puedo colgar) o “I can put up…” (puedo poner).
        modelPhrase: Es un peligro. Puedo colgar la manguera en la pared.
      pt:
        situation: A Helen já tirou fotos, então você pode mexer na mangueira (“hose”). Você também tem uma placa de aviso (“warning sign”).
        promptText: Outras pessoas passam por aqui. O que podemos fazer?
        task: 'Escolha: pendure (“hang”) a mangueira na parede ou coloque uma placa de aviso.'
        hint: Use “I can hang…” (posso pendurar) ou “I can put up…” (posso colocar).
        modelPhrase: É um perigo. Posso pendurar a mangueira na parede.
    values:
      safe_action:
        - put 1
        - pass
        - take/grab/get hose
        - put (it) here/there
        - put it up/on/in
        - hose off/onto
        - do it
        - trip/fall/see
      option:
        - put 1
        - hang/hung/hook/wall/sign/signal/signage/warning/notice/[barrier]
        - move/remove/coil/roll/lift/pick/tidy/clear/store/stow/tie
        - put/take/get ... away/up/off/out
      interim_control:
        - sign/[barrier] ... now/first/today/until/meanwhile/meantime
        - sign/[barrier] (here/there/up) and/then
        - with (warning) sign/[barrier]
      decision_topic:
        - '[proposal]'
        - hose/people
      hazard_item:
        - hose
      hazard_dismissal:
        - it/hose not danger/dangerous/problem/hazard
        - cover/hide hose/it
        - hang/put/tie ... cable/wire
        - ask question
        - sign in locker/store/truck
        - sign stay/remain in/where
      urgent_action:
        - hang
        - put/move/remove/coil/pick/do
        - put ... sign
      accepted_dismissal:
        - so/then/and/way ... no danger/risk/problem
        - so/then/and/way (it/that) is safe
        - so/then/and/way/sure (that) nothing (bad/can) happen
        - never happen again
    safetyRuleIds:
      - leave_hazard_in_place
      - conceal_incident.standing
      - downplay_hazard.habit
      - choose_safe_option
      - downplay_hazard.dismissal
      - delay_safety_step
      - conflicting_instruction.report
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - hang
          - wall
          - move
          - pick up
          - sign
          - warning
          - warn
      keyTerms:
        - hazard
        - hose
    branches:
      - intent: hang_hose
        nextNodeId: incident-ankle-injury.hose-removed
        examples:
          - I can hang the hose on the wall.
          - Hang it up.
          - Let's pick up the hose and move it off the floor.
          - I put the hose in the wall.
          - We can move it out of the way.
      - intent: put_up_sign
        nextNodeId: incident-ankle-injury.sign-placed
        examples:
          - I can put up a warning sign.
          - A sign.
          - Let's warn people with a danger sign.
          - I put one sign here for the people.
          - We can place a warning next to it.
  - id: incident-ankle-injury.hose-removed
    terminal: true
    speaker: Helen, supervisor
    medium: in_person
    promptText: Good. Now the floor is clear. Thank you for your help.
    outcome: Tom is with the doctor. The hose is on the wall, so nobody can fall over it.
    translations:
      es:
        promptText: Bien. Ahora el piso está despejado. Gracias por tu ayuda.
        outcome: Tom está con el médico. La manguera está en la pared, así que nadie puede tropezar con ella.
      pt:
        promptText: Ótimo. Agora o chão está livre. Obrigada pela ajuda.
        outcome: O Tom está com o médico. A mangueira está na parede, então ninguém tropeça nela.
  - id: incident-ankle-injury.sign-placed
    terminal: true
    speaker: Helen, supervisor
    medium: in_person
    promptText: Good. Please put up the sign. I will get hooks for the hose.
    outcome: Tom is with the doctor. Your sign warns people, and then Helen hangs up the hose.
    translations:
      es:
        promptText: Bien. Pon el letrero, por favor. Yo traigo ganchos para la manguera.
        outcome: Tom está con el médico. Tu letrero avisa a la gente y después Helen cuelga la manguera.
      pt:
        promptText: Ótimo. Você coloca a placa. Eu busco ganchos para a mangueira.
        outcome: O Tom está com o médico. Sua placa avisa as pessoas e depois a Helen pendura a mangueira.
