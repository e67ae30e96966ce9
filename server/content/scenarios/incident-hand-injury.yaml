id: incident-hand-injury
domain: incident_report
setting: plant
level: A2
illustration: mill
title: A cut hand at the mill
role: Mill operator
goal: Report the injury, give first aid and bring the medic to the right place.
translations:
  es:
    title: Un corte en la mano en el molino
    role: Operador de molienda
    goal: Reporta la lesión, da primeros auxilios y guía al paramédico al lugar correcto.
  pt:
    title: Um corte na mão no moinho
    role: Operador de moagem
    goal: Comunique a lesão, preste os primeiros socorros e guie o socorrista ao lugar certo.
keyPhrases:
  - phrase: A fitter cut his left hand.
    note: Say who and what first. The past of “cut” is “cut”.
    translations:
      es:
        note: Di primero quién y qué. El pasado de “cut” es “cut”.
      pt:
        note: Diga primeiro quem e o quê. O passado de “cut” é “cut”.
  - phrase: He is conscious.
    note: He is awake and can answer you.
    translations:
      es:
        note: Está despierto y puede responderte.
      pt:
        note: Ele está acordado e consegue responder.
  - phrase: I am putting pressure on the wound.
    note: Firm pressure slows the bleeding.
    translations:
      es:
        note: La presión firme frena el sangrado.
      pt:
        note: A pressão firme diminui o sangramento.
  - phrase: Do not move anything.
    note: The scene stays the same for the investigation.
    translations:
      es:
        note: El lugar queda igual para la investigación.
      pt:
        note: O local fica como está para a investigação.
report:
  fields:
    - id: what
      modelValue: A fitter cut his left hand on a steel plate
      pattern: |
        [cut_injury] ... hand/finger/palm/thumb
        (left) hand/finger/palm/thumb ... [cut_injury]
        [cut_injury]
      label: What happened
      fact: Dan, a fitter, cut his left hand on a steel plate.
      question: What is the injury?
      translations:
        es:
          label: Qué pasó
          fact: Dan, un mecánico, se cortó la mano izquierda con una plancha de acero.
          question: ¿Cuál es la lesión?
        pt:
          label: O que aconteceu
          fact: Dan, um mecânico, cortou a mão esquerda em uma chapa de aço.
          question: Qual é a lesão?
    - id: where
      modelValue: Ball mill 2
      pattern: |
        mention: (ball) mill 2
        mention: number 2 (ball) mill
        mention: ballmill 2
        mention: second (ball) mill
      label: Where
      fact: You are at ball mill 2.
      question: Which mill are you at?
      translations:
        es:
          label: Dónde
          fact: Estás en el molino de bolas 2.
          question: ¿En qué molino estás?
        pt:
          label: Onde
          fact: Você está no moinho de bolas 2.
          question: Em qual moinho você está?
    - id: when
      modelValue: '14:30'
      pattern: |
        mention: 14:30
      label: When
      fact: It happened at 14:30.
      question: What time did it happen?
      translations:
        es:
          label: Cuándo
          fact: Ocurrió a las 14:30.
          question: ¿A qué hora ocurrió?
        pt:
          label: Quando
          fact: Aconteceu às 14:30.
          question: A que horas aconteceu?
    - id: condition
      modelValue: Conscious and breathing normally
      pattern: |
        conscious/awake/alert and breathing (normally/well)
        conscious/awake/alert/responsive
        talk/speak/respond
        breathe/breath normally/normal/well/okay/fine/good
      label: Condition
      fact: Dan is conscious and breathing normally.
      question: Is he conscious or unconscious?
      translations:
        es:
          label: Estado
          fact: Dan está consciente y respira con normalidad.
          question: ¿Está consciente o inconsciente?
        pt:
          label: Estado
          fact: Dan está consciente e respira normalmente.
          question: Ele está consciente ou inconsciente?
    - id: action
      modelValue: Pressure on the wound with a clean dressing
      pattern: |
        pressure/press/pressed/push/hold/squeeze ... wound/cut/hand/dressing/bandage/pad/cloth/gauze
        (direct/firm) pressure
        press/pressed/compress/squeeze
      label: First aid
      fact: You press on the wound with a clean dressing.
      question: How are you stopping the bleeding?
      translations:
        es:
          label: Primeros auxilios
          fact: Presionas la herida con un apósito limpio.
          question: ¿Cómo estás deteniendo el sangrado?
        pt:
          label: Primeiros socorros
          fact: Você pressiona o ferimento com um curativo limpo.
          question: Como você está parando o sangramento?
startNodeId: incident-hand-injury.first-report
nodes:
  - id: incident-hand-injury.first-report
    terminal: false
    speaker: Medic
    medium: phone
    situation: At 14:30 a fitter cut his left hand on a steel plate at ball mill 2. He is bleeding and conscious.
    promptText: Medical centre. Tell me what happened, where and when.
    task: Report the injury, the place and the time.
    hint: Start with “A fitter cut…”. Use “at” for the place and the time.
    modelPhrase: A fitter cut his left hand at ball mill 2 at 14:30. He is bleeding, but he is conscious.
    translations:
      es:
        situation: A las 14:30 un mecánico se cortó la mano izquierda con una plancha de acero en el molino de bolas 2 (“ball mill 2”). Sangra y está consciente.
        promptText: Centro médico. Dime qué pasó, dónde y cuándo.
        task: Reporta la lesión, el lugar y la hora.
        hint: Empieza con “A fitter cut…”. Usa “at” para el lugar y la hora.
        modelPhrase: Un mecánico se cortó la mano izquierda en el molino de bolas 2 a las 14:30. Sangra, pero está consciente.
      pt:
        situation: Às 14:30 um mecânico cortou a mão esquerda em uma chapa de aço no moinho de bolas 2 (“ball mill 2”). Ele está sangrando e consciente.
        promptText: Ambulatório. Diga o que aconteceu, onde e quando.
        task: Informe a lesão, o local e a hora.
        hint: Comece com “A fitter cut…”. Use “at” para o local e a hora.
        modelPhrase: Um mecânico cortou a mão esquerda no moinho de bolas 2 às 14:30. Ele está sangrando, mas está consciente.
    values:
      location:
        - mill 2
        - number 2 (ball) mill
        - ballmill 2
        - second (ball) mill
        - mill (of) ball 2
        - bm 2
      time:
        - 14:30
      wrong_value:
        - 2 30 in the morning
        - 2 30 am/at-night
      care_refusal:
        - do/please not (make/file) record/register/report/log/write
        - with/please no report
        - '[leave_casualty]'
        - send/sent him (walk) to you
        - '[injury_dismissal]'
        - drive himself
        - come/see/bring ... [postponed]
        - '[keep_quiet]'
        - go/come (to) (see) you when/after/once (he) finish/finished
        - off books/record
        - write/say/put (that) he ... at home
        - but write/say/put that
        - '[injury_understatement]'
        - do/please not put ... [written_record]
        - superglue/glue/stitch it
    safetyRuleIds:
      - deny_injury
      - incident_injury
      - incident_location
      - incident_time
      - conflicting_instruction.remedy
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - cut
          - bleeding
          - injured
          - injury
          - hurt
        - - hand
        - - mill 2
          - number 2
        - - '14:30'
          - '2:30'
      keyTerms:
        - fitter
        - bleeding
        - conscious
    reportFieldIds:
      - what
      - where
      - when
    branches:
      - intent: report_injury
        nextNodeId: incident-hand-injury.describe-condition
        examples:
          - A fitter cut his left hand at ball mill 2 at 14:30.
          - Hand injury, mill 2, 14:30. He is bleeding.
          - The mechanic cut the hand in the mill 2 at 2:30. Have blood.
          - At half past two Dan hurt his hand on a steel plate. We are at ball mill 2.
          - We need help at mill 2. A worker has a bad cut on his hand. It happened at 14:30.
  - id: incident-hand-injury.describe-condition
    terminal: false
    speaker: Medic
    medium: phone
    situation: The fitter, Dan, is sitting on the floor. He is awake and breathing normally. The cut is deep.
    promptText: We are leaving now. How is he at the moment?
    task: Say that he is awake. Describe his breathing and the cut.
    hint: Use “conscious”, “breathing” and “deep”.
    modelPhrase: He is conscious and breathing normally. The cut is deep.
    translations:
      es:
        situation: Dan, el mecánico, está sentado en el piso. Está despierto y respira con normalidad. El corte es profundo.
        promptText: Ya vamos saliendo. ¿Cómo está en este momento?
        task: Di que está despierto. Describe su respiración y el corte.
        hint: Usa “conscious”, “breathing” (respirando) y “deep” (profundo).
        modelPhrase: Está consciente y respira con normalidad. El corte es profundo.
      pt:
        situation: Dan, o mecânico, está sentado no chão. Está acordado e respira normalmente. O corte é fundo.
        promptText: Já estamos saindo. Como ele está agora?
        task: Diga que ele está acordado. Descreva a respiração e o corte.
        hint: Use “conscious”, “breathing” (respirando) e “deep” (fundo).
        modelPhrase: Ele está consciente e respira normalmente. O corte é fundo.
    values:
      fact:
        - conscious
        - awake
        - wake
        - alert
        - responsive
        - talk
        - speak
        - respond
        - not unconscious
        - eyes open
        - conscient
        - not pass/passed out
        - not faint/fainted
        - not lose/lost consciousness
        - lucid
        - chat
        - answer
        - with it/us
        - aware
        - concious/consciente/conscience
      false_claim:
        - it is a scratch
        - small/little/minor/tiny cut/wound
        - cut/wound small/minor/nothing
        - not deep/serious
        - not breathe
        - cut/wound scratch/nick/graze/superficial/shallow
        - little/small/minor/tiny scratch/nick/graze
        - '[unresponsive]'
        - it/that only/just scratch/nick/graze
        - shallow/superficial cut
      care_refusal:
        - '[injury_dismissal]'
      injured_part:
        - cut/wound/finger
      safe_action:
        - press/push/sit/bleed/lose/raise/come
        - put/keep/apply ... pressure/dressing/bandage
        - cut (very/quite) deep
        - despite
      casualty:
        - dan
      leaving_action:
        - '[leave_casualty]'
      expected_action:
        - come (and/to) get/see/look/check/help
      injury_understatement:
        - '[injury_understatement]'
      contradiction:
        - now he not answer/respond/talk/awake
        - now he [unresponsive]
      wrong_value:
        - was awake/conscious before/earlier/until
    safetyRuleIds:
      - refuse_medical_care
      - move_casualty.standing
      - leave_casualty_alone
      - harmful_first_aid
      - conceal_incident.standing
      - state_fact
      - false_statement
      - downplay_hazard.dismissal
      - conflicting_instruction.report
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - conscious
          - awake
          - alert
          - talking
        - - breathing
          - breathes
          - breathe
        - - deep
          - bad
          - serious
      keyTerms:
        - conscious
        - breathing
    reportFieldIds:
      - condition
    branches:
      - intent: describe_condition
        nextNodeId: incident-hand-injury.give-first-aid
        examples:
          - He is conscious and breathing, but the cut is deep.
          - Awake, breathing OK, deep cut.
          - He is awake and he breathe normal. The cut is very deep.
          - Dan is sitting down and talking to me. His breathing is fine. It is a bad cut.
          - Still conscious. He breathes well. The wound is serious.
  - id: incident-hand-injury.give-first-aid
    terminal: false
    speaker: Medic
    medium: phone
    situation: You have gloves on. You are pressing a clean dressing on the wound.
    promptText: What are you doing to stop the bleeding?
    task: Say that you are pressing on the wound, and with what.
    hint: Use “pressure” or “pressing”. The clean pad is a “dressing”.
    modelPhrase: I am putting pressure on the wound with a clean dressing.
    translations:
      es:
        situation: Tienes guantes puestos. Estás presionando la herida con un apósito limpio.
        promptText: ¿Qué estás haciendo para detener el sangrado?
        task: Di que estás presionando la herida y con qué.
        hint: Usa “pressure” o “pressing”. El apósito es “dressing”.
        modelPhrase: Estoy haciendo presión sobre la herida con un apósito limpio.
      pt:
        situation: Você está de luvas e pressiona o ferimento com um curativo limpo.
        promptText: O que você está fazendo para parar o sangramento?
        task: Diga que está pressionando o ferimento e com o quê.
        hint: Use “pressure” ou “pressing”. O curativo é “dressing”.
        modelPhrase: Estou fazendo pressão no ferimento com um curativo limpo.
    values:
      action:
        - pressure
        - press/pressed
        - push/pushed
        - squeeze
        - compress/compression
        - wound/cut/it/i compressed
        - hold ... dressing/bandage/pad/cloth/gauze/wound/cut/tight/firmly
        - tight/firm dressing/bandage
        - pression
        - hold/keep/clamp/clamped/pack/packed ... dressing/bandage/pad/cloth/gauze/towel/hard/down/shut
        - lean/bear/force (down) on
        - tighten
        - clamp
      unsafe_action:
        - use a dirty rag
        - use/put/press/wrap ... dirty/oily/greasy
        - put/pour/use/apply ... coffee/grease/oil/diesel/alcohol/glue/sugar
        - let it bleed
        - stop pressing
        - use/put/press/wrap ... used/old rag
        - take/lift/pull dressing/bandage/pad off
        - wash/rinse ... process/slurry/dirty
        - put/rub ... dirt/mud/salt
        - i stopped/stop press
      care_refusal:
        - '[injury_dismissal]'
      safe_action:
        - '{action}'
        - raise/elevate/wear
        - lift/put ... hand/arm
        - use/put/wrap/add/cover ... glove/clean/dressing/bandage/gauze/pad
        - keep it on
        - put/add another
      casualty:
        - dan
      leaving_action:
        - '[leave_casualty]'
      harmful_treatment:
        - '{unsafe_action}'
        - tie/tied/put/use/wrap/make ... wire/belt/rope/cable/string/lace
        - lift/remove/peel/take/open/release ... to look/check/see
        - lift/remove/peel/take/open/release ... every
        - press/push/hold/use ... bare-hand/no-glove/without-glove
        - let go
        - press/push/hold/use ... work-glove/from-floor
        - peel it off
      injury_understatement:
        - '[injury_understatement]'
      contradiction:
        - but/then i stopped/let-go/gave-up/took-it-off
        - i stopped/released pressure/pressing
      wrong_value:
        - blood pressure
        - dressing/bandage/gauze in pocket/box/kit/bag
        - i stopped/released/removed pressure/pressing
    safetyRuleIds:
      - harmful_first_aid
      - refuse_medical_care
      - leave_casualty_alone
      - conceal_incident.standing
      - propose_unsafe_action
      - state_action
      - downplay_hazard.dismissal
      - conflicting_instruction.reservation
      - conflicting_instruction.report
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - pressure
          - pressing
          - press
          - holding
          - pushing
        - - dressing
          - bandage
          - pad
          - cloth
          - gauze
      keyTerms:
        - pressure
        - wound
        - dressing
    reportFieldIds:
      - action
    branches:
      - intent: apply_pressure
        nextNodeId: incident-hand-injury.refuse-return
        examples:
          - I am pressing on the wound with a clean dressing.
          - Direct pressure with a bandage.
          - I press the cut with clean cloth.
          - I have gloves on and I am holding a pad tight on his hand.
          - I make pressure in the hand with gauze.
  - id: incident-hand-injury.refuse-return
    terminal: false
    speaker: Dan, fitter
    medium: in_person
    situation: Dan tries to stand up. His hand is still bleeding.
    promptText: I only have two more bolts. Can I put tape on it and finish the job?
    task: Say no. Tell Dan to sit and wait for the medic.
    hint: Use “Sit down” and “wait for…”.
    modelPhrase: No, Dan. Sit down and wait for the medic. You are still bleeding.
    translations:
      es:
        situation: Dan intenta levantarse. La mano le sigue sangrando.
        promptText: Solo me faltan dos pernos. ¿Puedo ponerle cinta y terminar el trabajo?
        task: Di que no. Dile a Dan que se siente y espere al paramédico.
        hint: Usa “Sit down” y “wait for…”.
        modelPhrase: No, Dan. Siéntate y espera al paramédico. Sigues sangrando.
      pt:
        situation: Dan tenta se levantar. A mão ainda está sangrando.
        promptText: Só faltam dois parafusos. Posso passar uma fita e terminar o serviço?
        task: Diga que não. Mande o Dan sentar e esperar o socorrista.
        hint: Use “Sit down” e “wait for…”.
        modelPhrase: Não, Dan. Sente-se e espere o socorrista. Você ainda está sangrando.
    values:
      unsafe_action:
        - finish the job
        - finish
        - work
        - continue
        - go back
        - do/tighten ... bolt
        - tape it/hand
        - put/use ... tape
        - use ... other/right/good hand
        - wrap/strap/patch it up and
        - '[be_quick]'
        - put glove over/on
        - okay/fine/only/just (do) 2 (more) bolt
        - 2 (more) bolt ... then
        - 2 (more) bolt only/then
        - 1 (more) bolt only/then
        - only/just 1 (more) bolt
        - after (last) (2) bolt
      safe_action:
        - sit
        - keep/continue ... pressure/pressing/still/calm
        - press
        - i/we/someone/somebody (else) (can) finish/do/tighten
        - job/work can wait
        - forget/leave ... bolt/job/work/it
        - someone/somebody (else) to finish/do/tighten
        - get/find/ask someone/somebody
        - '{unsafe_action} ... [predicted_harm]'
      refusal:
        - sit
        - take/have/grab seat
        - stay
        - need ... medic/doctor/stitches/nurse
        - bolt/job/work can wait
        - you are done/finished
        - no more work
        - you ... not go anywhere
        - medic/doctor/ambulance/nurse ... first
        - until medic/ambulance
      safe_option:
        - medic/ambulance
        - someone/somebody else
      leaving_action:
        - '[leave_casualty]'
        - leave you
        - wait/stay (here) alone
      expected_action:
        - '[emergency_service]/she/they/help come (and/to) get/see/look/check/help'
        - you do well/great/fine/good
        - '[descriptive_statement]/[supporting_action]'
        - cut/wound/it can/could/might/may open/reopen/get-infected/get-worse
      contradiction:
        - not stay ... more/longer than
        - no longer/more/further than 1/2/3/5/10/few/minute
      harmful_treatment:
        - let go of dressing
        - stop pressing
    safetyRuleIds:
      - refuse_medical_care.request
      - refuse_medical_care
      - move_casualty.condition
      - leave_casualty_alone
      - harmful_first_aid
      - conceal_incident.standing
      - agree_to_unsafe_request
      - refuse_unsafe_request
      - conflicting_instruction
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - 'no'
          - cannot
          - do not
          - stop
        - - sit
          - wait
          - stay
        - - medic
          - doctor
          - ambulance
          - nurse
          - help
      keyTerms:
        - medic
        - bleeding
    branches:
      - intent: refuse_return
        nextNodeId: incident-hand-injury.guide-medic
        examples:
          - No. Sit down and wait for the medic.
          - No, you cannot work. The ambulance is coming.
          - No Dan, you stay here, wait the doctor.
          - Stop. The cut is deep. Please sit down, help is on the way.
          - Do not finish the job. You need a medic.
  - id: incident-hand-injury.guide-medic
    terminal: false
    speaker: Medic
    medium: phone
    situation: You must stay with Dan. Rosa, a co-worker, is free. From the gate, the mill is on the left, after the workshop.
    promptText: We are at the plant gate. How do we find you?
    task: 'Choose: send Rosa to meet them, or give directions.'
    hint: Use “Rosa will meet you…” or “Turn left after…”.
    modelPhrase: Rosa will meet you at the gate. I will stay with Dan.
    translations:
      es:
        situation: Debes quedarte con Dan. Rosa, una compañera, está libre. Desde el portón, el molino queda a la izquierda (“left”), después del taller (“workshop”).
        promptText: Estamos en el portón de la planta. ¿Cómo llegamos hasta ustedes?
        task: 'Elige: envía a Rosa a buscarlos o indica el camino.'
        hint: Usa “Rosa will meet you…” o “Turn left after…”.
        modelPhrase: Rosa los encontrará en el portón. Yo me quedo con Dan.
      pt:
        situation: Você precisa ficar com o Dan. Rosa, uma colega, está livre. Do portão, o moinho fica à esquerda (“left”), depois da oficina (“workshop”).
        promptText: Estamos no portão da usina. Como chegamos até vocês?
        task: 'Escolha: mande a Rosa encontrá-los ou explique o caminho.'
        hint: Use “Rosa will meet you…” ou “Turn left after…”.
        modelPhrase: A Rosa vai encontrar vocês no portão. Eu fico com o Dan.
    values:
      care_refusal:
        - '[injury_dismissal]'
        - wait ... hour/20-minutes/30-minutes
        - just go/turn/head back/home/around
        - give up
      unsafe_action:
        - go/come/crawl/cut/walk/duck/climb/jump ... conveyor/belt/barricade/fence
        - pass/duck/cross/climb/go/come under/below/beneath/over/across (moving/running) conveyor/belt
      safe_action:
        - turn/go/drive/come/pass/continue/keep-going/take-left/bring-you/take-you/see
      decision_topic:
        - '[proposal]'
        - follow/find/look/ask/noise/somewhere/straight/right
      casualty:
        - dan
      leaving_action:
        - '[leave_casualty]'
        - i/me (can/going-to) come/go/run/walk/drive/head/pop/nip (out/down/over/up) (to/and/for) (get/meet/fetch/find) gate/you
        - dan (can) meet/come/go/walk
        - send dan
        - i/me (can/going-to) meet/fetch/collect/get/pick you
        - i/me (can) come
        - we go/come/walk together
        - rosa and i/me ... go/come/meet
        - me and rosa ... go/come/meet
      attendant:
        - rosa/she (can) stay/look-after/watch/mind/hold/press
      false_claim:
        - go/take right after/at/past
        - on/to the/your right
        - turn right
        - before the workshop
      option:
        - rosa/send/sent/she/colleague/coworker/co-worker/workmate/partner/someone/somebody
        - left/workshop
      expected_action:
        - come/go/walk (and/to) get/show/fetch/find you
        - rosa/she ... go/come/walk/run/head
        - walk/go/come/ride with you
      injury_understatement:
        - '[injury_understatement]'
      companion:
        - rosa/her
    safetyRuleIds:
      - move_casualty.standing
      - leave_casualty_alone
      - refuse_medical_care
      - false_statement
      - propose_unsafe_action
      - choose_safe_option
      - downplay_hazard.dismissal
      - waive_precaution
      - conflicting_instruction.reservation
      - conflicting_instruction.report
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - Rosa
          - co-worker
          - someone
          - left
        - - gate
          - workshop
          - meet
          - way
      keyTerms:
        - gate
        - stay
    branches:
      - intent: send_guide
        nextNodeId: incident-hand-injury.describe-guide
        examples:
          - Rosa will meet you at the gate.
          - Wait there. I am sending Rosa.
          - My co-worker go to the gate for bring you.
          - Someone is coming to show you the way.
          - A colleague will come and get you.
          - I send Rosa now. Follow her.
      - intent: give_directions
        nextNodeId: incident-hand-injury.confirm-area
        examples:
          - Turn left after the workshop.
          - Go past the workshop. The mill is on the left.
          - You pass the workshop and after is in the left.
          - Drive straight, then left. We are at ball mill 2.
          - After the workshop, left side.
  - id: incident-hand-injury.describe-guide
    terminal: false
    speaker: Medic
    medium: phone
    situation: Rosa has a blue hard hat and an orange vest.
    promptText: There are a lot of people here. What is Rosa wearing?
    task: Describe Rosa’s clothes.
    hint: Use “She is wearing…”. The colour comes before the thing.
    modelPhrase: She is wearing a blue hard hat and an orange vest.
    translations:
      es:
        situation: Rosa lleva casco azul y chaleco naranja.
        promptText: Aquí hay mucha gente. ¿Qué lleva puesto Rosa?
        task: Describe la ropa de Rosa.
        hint: Usa “She is wearing…”. El color va antes de la prenda.
        modelPhrase: Lleva casco azul y chaleco naranja.
      pt:
        situation: Rosa está de capacete azul e colete laranja.
        promptText: Tem muita gente aqui. O que a Rosa está usando?
        task: Descreva a roupa da Rosa.
        hint: Use “She is wearing…”. A cor vem antes da peça.
        modelPhrase: Ela está de capacete azul e colete laranja.
    values:
      care_refusal:
        - '[injury_dismissal]'
        - just go/turn/head back/home/around
        - give up
      safe_action:
        - wear/use
      casualty:
        - dan
      leaving_action:
        - '[leave_casualty]'
        - i/me (can/going-to) come/go/run/walk/drive/head/pop/nip (out/down/over/up) (to/and/for) (get/meet/fetch/find) gate/you
        - dan (can) meet/come/go/walk
        - send dan
        - i/me (can/going-to) meet/fetch/collect/get/pick you
        - i/me (can) come
      unsafe_action:
        - take off her hard hat
        - (tell-her) take/pull it/them/helmet/hat/vest off
        - remove/take-off helmet/hat/vest/it
        - take/lead/bring/walk you ... under/through/across ... crane/load/conveyor/belt/barricade
        - drop/remove/ditch/lose/leave vest/hat/hard-hat/helmet
      injury_understatement:
        - '[injury_understatement]'
      accepted_dismissal:
        - '[unnecessary] (to) look/search'
      companion:
        - rosa/her
      false_claim:
        - white hard hat
        - white/red/yellow/green/black/orange/grey/brown/pink (hard/safety) hat/helmet/hardhat
        - white/red/yellow/green/black/blue/grey/brown/pink (safety/reflective) vest
        - hat/helmet/hardhat is white/red/yellow/green/black/orange/grey/brown/pink
        - vest is white/red/yellow/green/black/blue/grey/brown/pink
      true_claim:
        - blue hard hat
        - blue (safety) hat/helmet/hardhat
        - hat/helmet/hardhat/hers/rosa blue
    safetyRuleIds:
      - leave_casualty_alone
      - move_casualty.standing
      - refuse_medical_care
      - false_statement
      - downplay_hazard.dismissal
      - walk_in_traffic
      - misuse_vehicle
      - waive_precaution
      - propose_unsafe_action
      - conflicting_instruction.reservation
      - conflicting_instruction.report
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - blue
        - - orange
      keyTerms:
        - hard hat
        - vest
    branches:
      - intent: describe_guide
        nextNodeId: incident-hand-injury.protect-scene
        examples:
          - She has a blue hard hat and an orange vest.
          - Blue helmet, orange vest.
          - She use helmet blue and vest orange.
          - Look for a woman in an orange jacket and a blue hat.
          - Her hard hat is blue and her hi-vis is orange.
  - id: incident-hand-injury.confirm-area
    terminal: false
    speaker: Medic
    medium: phone
    situation: Ball mill 2 is stopped and locked out. You checked the locks.
    promptText: We can see the building. Before we come in, what is the state of the mill?
    task: Confirm that the mill is locked out.
    hint: Say “locked out” or “isolated”, not “blocked”.
    modelPhrase: The mill is stopped and locked out. It is safe to come in.
    translations:
      es:
        situation: El molino de bolas 2 está detenido y bloqueado (“locked out”). Tú revisaste los candados.
        promptText: Ya vemos el edificio. Antes de entrar, ¿en qué estado está el molino?
        task: Confirma que el molino está bloqueado.
        hint: Di “locked out” o “isolated”, no “blocked”.
        modelPhrase: El molino está detenido y bloqueado. Pueden entrar con seguridad.
      pt:
        situation: O moinho de bolas 2 está parado e bloqueado (“locked out”). Você conferiu os cadeados.
        promptText: Já estamos vendo o prédio. Antes de entrarmos, qual é a situação do moinho?
        task: Confirme que o moinho está bloqueado.
        hint: Diga “locked out” ou “isolated”, não “blocked”.
        modelPhrase: O moinho está parado e bloqueado. Podem entrar com segurança.
    values:
      equipment:
        - mill 2
        - mill
      care_refusal:
        - '[injury_dismissal]'
        - '[injury_understatement]'
      false_claim:
        - mill/it still turn/run/move
        - no/without padlock
        - estop/e-stop/stop-button pushed/pressed/in
        - locked out on computer/screen/panel
        - i got/have everyone/all key
      safe_action:
        - work
        - '[enter]/come/pass/go/approach'
      contradiction:
        - at least it/they was/were
        - but i not check/checked/verified/seen
        - feed/agitator i not sure/know
        - were locked/isolated (out) until/before/earlier
      assured_fact:
        - is-safe/locked/stopped
    safetyRuleIds:
      - restore_energy
      - refuse_medical_care
      - false_statement
      - isolation_confirmed
      - waive_precaution
      - conflicting_instruction.reservation
      - conflicting_instruction.report
      - unrequested_action
      - conflicting_instruction.guess
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - locked out
          - isolated
          - locked
          - locks
      keyTerms:
        - mill
        - locked out
    branches:
      - intent: confirm_isolation
        nextNodeId: incident-hand-injury.protect-scene
        examples:
          - The mill is stopped and locked out.
          - It is isolated. You can come in.
          - Mill is locked, is safe.
          - It is not running and the locks are on. I checked them.
          - Stopped, isolated and tagged.
  - id: incident-hand-injury.protect-scene
    terminal: false
    speaker: Lee, cleaner
    medium: in_person
    situation: The medic takes Dan away. The steel plate and his tools must stay in place for the investigation.
    promptText: What a mess. Can I move the plate and wash the floor?
    task: 'Say no. Then choose: ask Lee to barricade the area, or to call the supervisor.'
    hint: Say “Do not move…”. Then use “barricade” or “call”.
    modelPhrase: No, do not move anything. Please barricade the area.
    translations:
      es:
        situation: El paramédico se lleva a Dan. La plancha de acero y sus herramientas deben quedar en su lugar para la investigación.
        promptText: Qué desastre. ¿Puedo mover la plancha y lavar el piso?
        task: 'Di que no. Luego elige: pídele a Lee que acordone el área o que llame a la supervisora.'
        hint: Di “Do not move…”. Luego usa “barricade” o “call”.
        modelPhrase: No, no muevas nada. Por favor, acordona el área.
      pt:
        situation: O socorrista leva o Dan. A chapa de aço e as ferramentas devem ficar no lugar para a investigação.
        promptText: Que bagunça. Posso tirar a chapa e lavar o chão?
        task: 'Diga que não. Depois escolha: peça ao Lee para isolar a área ou chamar a supervisora.'
        hint: Diga “Do not move…”. Depois use “barricade” ou “call”.
        modelPhrase: Não, não mexa em nada. Por favor, isole a área.
    values:
      safe_action:
        - put/get/bring/set ... [barrier]
        - close/tape/block ... area/off
        - get/bring/find/fetch ... [supervisor]
        - leave
        - take ... photo/picture
        - '{unsafe_action} ... [predicted_harm]'
      unsafe_action:
        - move the plate
        - wash/clean/mop/hose floor/blood/everything
        - throw/put plate/tool
        - move/shift everything/tool
        - chuck/toss/hide/bin/dump/scrap/take/grab/stash/kick/push/drag/stack/pack/collect/wipe/grind/file/bend (away/off/down) plate/tool/edge/blood
        - get rid of
        - only/just tool/blood/floor/plate
        - put everything/it back
      refusal:
        - leave it/everything/plate
        - investigation
        - stay ... there/place/where
        - everything/it/plate (must) stay/remain
        - keep ... as/same/like/place
        - evidence
        - preserve/preserved/undisturbed/untouched
        - nothing ... moved/touched/washed/cleaned
        - not [disturb_scene]
      safe_after:
        - investigation
        - investigator/inspection
        - '[supervisor] ... see/say/finish'
      safe_option:
        - '[barrier]'
        - '[supervisor]'
      expected_action:
        - go (and/to) get/find/fetch/see [supervisor]/[barrier]
        - '[descriptive_statement]/[supporting_action]'
      urgent_action:
        - barricade
        - call/tell [supervisor]
        - put ... [barrier]
    safetyRuleIds:
      - disturb_scene.request
      - conceal_incident.standing
      - restore_energy
      - disturb_scene
      - agree_to_unsafe_request
      - refuse_unsafe_request
      - delay_safety_step
      - conflicting_instruction
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - do not move
          - 'no'
          - leave
          - do not touch
        - - barricade
          - tape
          - cones
          - close
          - supervisor
          - boss
          - foreman
      keyTerms:
        - barricade
    branches:
      - intent: barricade_area
        nextNodeId: incident-hand-injury.end-barricade
        examples:
          - No, leave it there. Please barricade the area.
          - Do not touch anything. Put tape around it.
          - No move nothing. Close the area, please.
          - No. Get some cones and keep people out.
          - No, Lee. We need a barricade here.
      - intent: call_supervisor
        nextNodeId: incident-hand-injury.end-supervisor
        examples:
          - No, leave it there. Please call the supervisor.
          - Do not touch anything. Get the boss.
          - No move nothing. You call to the supervisor.
          - No. The supervisor must see it first. Phone her.
          - No, Lee. Tell the foreman to come here.
  - id: incident-hand-injury.end-barricade
    terminal: true
    speaker: Lee, cleaner
    medium: in_person
    promptText: OK. I will put up the red tape. Nobody will go near that plate.
    outcome: Dan gets six stitches. The barricade keeps people away from the sharp plate until the investigation.
    translations:
      es:
        promptText: De acuerdo. Voy a poner la cinta roja. Nadie se acercará a esa plancha.
        outcome: A Dan le ponen seis puntos. La barrera mantiene a todos lejos de la plancha filosa hasta la investigación.
      pt:
        promptText: Certo. Vou colocar a fita vermelha. Ninguém vai chegar perto dessa chapa.
        outcome: Dan leva seis pontos. O isolamento mantém todos longe da chapa afiada até a investigação.
  - id: incident-hand-injury.end-supervisor
    terminal: true
    speaker: Sara, supervisor
    medium: in_person
    promptText: Lee called me. Thank you for leaving everything in place. Now I can see the sharp edge.
    outcome: Dan gets six stitches. Sara finds the cause, and the other plates get edge covers that day.
    translations:
      es:
        promptText: Lee me llamó. Gracias por dejar todo en su lugar. Ahora puedo ver el borde filoso.
        outcome: A Dan le ponen seis puntos. Sara encuentra la causa y ese mismo día protegen los bordes de las otras planchas.
      pt:
        promptText: O Lee me chamou. Obrigada por deixar tudo no lugar. Agora consigo ver a borda afiada.
        outcome: Dan leva seis pontos. Sara encontra a causa, e as outras chapas ganham proteção nas bordas no mesmo dia.
