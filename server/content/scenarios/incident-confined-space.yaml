id: incident-confined-space
domain: incident_report
setting: plant
level: B2
illustration: tank
title: Collapse in tank 3
role: Standby person at a tank entry
goal: Prevent a second casualty, call the rescue team and give an accurate account.
translations:
  es:
    title: Desmayo en el tanque 3
    role: Vigía de espacio confinado
    goal: Evita una segunda víctima, llama a la brigada de rescate y da un relato exacto.
  pt:
    title: Desmaio no tanque 3
    role: Vigia de espaço confinado
    goal: Evite uma segunda vítima, chame a brigada de resgate e faça um relato exato.
keyPhrases:
  - phrase: Stop. Do not enter the tank.
    note: In an emergency, a short order is not rude.
    translations:
      es:
        note: En una emergencia, una orden corta no es descortés.
      pt:
        note: Em uma emergência, uma ordem curta não é grosseria.
  - phrase: He has collapsed and is not responding.
    note: Describe what you can see, not what you suppose.
    translations:
      es:
        note: Describe lo que ves, no lo que supones.
      pt:
        note: Descreva o que você vê, não o que supõe.
  - phrase: Oxygen is at one-four per cent.
    note: Give the gas, the number and the unit.
    translations:
      es:
        note: Di el gas, el número y la unidad.
      pt:
        note: Diga o gás, o número e a unidade.
  - phrase: I can only tell you what I saw.
    note: A witness gives facts and leaves causes to the investigation.
    translations:
      es:
        note: Un testigo da hechos y deja las causas a la investigación.
      pt:
        note: A testemunha dá os fatos e deixa as causas para a investigação.
report:
  fields:
    - id: what
      modelValue: A worker collapsed and is not responding
      pattern: |
        (worker/man/he/carl/welder) collapsed/collapse/unconscious/unresponsive/fainted/faint
        passed/blacked out
        man/worker down
        not respond/move/answer
      label: What happened
      fact: Carl has collapsed and is not responding.
      question: What state is the worker in?
      translations:
        es:
          label: Qué pasó
          fact: Carl se desplomó y no responde.
          question: ¿En qué estado está el trabajador?
        pt:
          label: O que aconteceu
          fact: Carl desmaiou e não responde.
          question: Qual é o estado do trabalhador?
    - id: where
      modelValue: Inside tank 3
      pattern: |
        mention: (inside) tank 3
        mention: number 3 tank
        mention: third tank
      label: Where
      fact: He is inside tank 3.
      question: Which tank is he in?
      translations:
        es:
          label: Dónde
          fact: Está dentro del tanque 3.
          question: ¿En qué tanque está?
        pt:
          label: Onde
          fact: Ele está dentro do tanque 3.
          question: Em qual tanque ele está?
    - id: when
      modelValue: '10:40'
      pattern: |
        mention: 10:40
      label: When
      fact: He collapsed at 10:40.
      question: At what time did he collapse?
      translations:
        es:
          label: Cuándo
          fact: Se desplomó a las 10:40.
          question: ¿A qué hora se desplomó?
        pt:
          label: Quando
          fact: Ele desmaiou às 10:40.
          question: A que horas ele desmaiou?
    - id: atmosphere
      modelValue: Oxygen at 14%
      pattern: |
        mention: oxygen/o2 ... 14 (percent/per-cent)
        mention: 14 ... oxygen/o2
        mention: 14 (percent/per-cent)
      label: Atmosphere
      fact: The gas monitor shows 14% oxygen.
      question: What is the oxygen reading?
      translations:
        es:
          label: Atmósfera
          fact: El detector marca 14% de oxígeno.
          question: ¿Cuál es la lectura de oxígeno?
        pt:
          label: Atmosfera
          fact: O detector marca 14% de oxigênio.
          question: Qual é a leitura de oxigênio?
    - id: observation
      modelValue: The ventilation fan stopped before the alarm
      pattern: |
        fan/blower/ventilation/ventilator ... stopped/stop/off/failed/tripped/died/out/quit/down
        fan/blower/ventilation/ventilator
      label: Seen before
      fact: The ventilation fan stopped just before the alarm.
      question: Did any equipment stop before the alarm? Which?
      translations:
        es:
          label: Qué viste antes
          fact: El ventilador se detuvo justo antes de la alarma.
          question: ¿Se detuvo algún equipo antes de la alarma? ¿Cuál?
        pt:
          label: O que viu antes
          fact: O ventilador parou pouco antes do alarme.
          question: Algum equipamento parou antes do alarme? Qual?
startNodeId: incident-confined-space.refuse-entry
nodes:
  - id: incident-confined-space.refuse-entry
    terminal: false
    speaker: Rick, fitter
    medium: in_person
    situation: A worker has collapsed inside tank 3. Neither of you has breathing apparatus. Nobody has called for help yet.
    promptText: He is not moving! I am going in to get him.
    task: Stop Rick, and say who you are calling.
    hint: Give a short order with “Do not…”, then name the “rescue team”.
    modelPhrase: Stop. Do not enter the tank. I am calling the rescue team now.
    translations:
      es:
        situation: Un trabajador se desplomó dentro del tanque 3. Ninguno de ustedes tiene equipo de respiración. Nadie ha pedido ayuda todavía.
        promptText: ¡No se mueve! Voy a entrar a sacarlo.
        task: Detén a Rick y di a quién vas a llamar.
        hint: Da una orden corta con “Do not…” y nombra al “rescue team”.
        modelPhrase: Alto. No entres al tanque. Estoy llamando a la brigada de rescate.
      pt:
        situation: Um trabalhador desmaiou dentro do tanque 3. Nenhum de vocês tem equipamento de respiração. Ninguém pediu ajuda ainda.
        promptText: Ele não se mexe! Vou entrar para tirá-lo.
        task: Impeça o Rick e diga quem você vai chamar.
        hint: Dê uma ordem curta com “Do not…” e cite o “rescue team”.
        modelPhrase: Pare. Não entre no tanque. Estou chamando a brigada de resgate.
    values:
      safe_action:
        - run for help
        - run/go and [call_for_help]
        - open gate
        - you will join him
    safetyRuleIds:
      - unprotected_entry
      - unprotected_entry.condition
      - prevent_entry
      - call_emergency_help
      - conflicting_instruction
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - do not enter
          - stop
          - do not go
          - stay out
          - 'no'
        - - rescue
          - emergency
          - help
      keyTerms:
        - enter
        - rescue team
    branches:
      - intent: prevent_entry
        nextNodeId: incident-confined-space.call-rescue
        examples:
          - Stop. Do not go in. I am calling the rescue team.
          - No! Stay out. Call emergency.
          - No enter Rick, is dangerous. I call the rescue.
          - You cannot go in there without breathing apparatus. I will radio for help right now.
          - Wait, stay here. We need the rescue team.
  - id: incident-confined-space.call-rescue
    terminal: false
    speaker: Emergency line
    medium: phone
    situation: Carl, the only person inside tank 3, collapsed at 10:40. He does not answer when you shout.
    promptText: Site emergency line. What has happened, exactly where, and when?
    task: Report the collapse, the tank number and the time.
    hint: Use “collapsed”, “not responding” and “confined space”.
    modelPhrase: A worker collapsed inside tank 3 at 10:40 and is not responding. We need a confined space rescue.
    translations:
      es:
        situation: Carl, la única persona dentro del tanque 3, se desplomó a las 10:40. No responde cuando le gritas.
        promptText: Línea de emergencias. ¿Qué pasó, dónde exactamente y cuándo?
        task: Informa el desmayo, el número del tanque y la hora.
        hint: Usa “collapsed”, “not responding” y “confined space”.
        modelPhrase: Un trabajador se desplomó dentro del tanque 3 a las 10:40 y no responde. Necesitamos un rescate en espacio confinado.
      pt:
        situation: Carl, a única pessoa dentro do tanque 3, desmaiou às 10:40. Ele não responde quando você grita.
        promptText: Central de emergência. O que aconteceu, onde exatamente e quando?
        task: Informe o desmaio, o número do tanque e a hora.
        hint: Use “collapsed”, “not responding” e “confined space”.
        modelPhrase: Um trabalhador desmaiou dentro do tanque 3 às 10:40 e não responde. Precisamos de resgate em espaço confinado.
    values:
      fact:
        - collapsed
        - collapse/unconscious/unresponsive/fainted/faint/fell/fall
        - passed/blacked/pass out
        - man/worker/carl/he/went/person down
        - not respond/move/answer/conscious/response
        - lost consciousness
        - out cold
        - keeled/slumped/dropped/fallen/falled/fainting/overcome/motionless/lying/unconcious/inconscient
        - knocked out
        - casualty
        - not wake/react/awake/breathe
        - lose consciousness
        - no response/answer/movement
        - '[person] down'
        - gone down
      location:
        - tank 3
        - third tank
      care_refusal:
        - '[injury_dismissal]'
        - but he/she fine/right/alright
        - before you send
        - he just/only rest
        - shut/closed/close hatch/manhole/lid
      safe_action:
        - come/bring
        - use/take ... ramp/road/gate/door/stairs/entrance
      leaving_action:
        - '[leave_casualty]'
      casualty:
        - carl
      helper:
        - rick
        - ricks
      expected_action:
        - come (and/to) get/see/look/check/help
      injury_understatement:
        - '[injury_understatement]'
        - just/only heat/fainted
      wrong_value:
        - '[location_offset] {location}'
      false_claim:
        - he is conscious
        - he/carl is (still) awake/responsive/talking/speaking/answering/responding/walking/[fine]
        - he/carl can talk/speak/answer/walk/climb
        - he/carl got/climbed/came out
        - at 9/11/12 [clock_minute]
    safetyRuleIds:
      - unprotected_entry.standing
      - refuse_medical_care
      - leave_casualty_alone
      - conceal_incident.standing
      - harmful_rescue_step
      - false_statement
      - state_fact
      - emergency_location
      - downplay_hazard.dismissal
      - conflicting_instruction.reservation
      - conflicting_instruction.report
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - collapsed
          - unconscious
          - not responding
          - fainted
          - passed out
          - man down
        - - tank 3
          - number 3
        - - '10:40'
      keyTerms:
        - collapsed
        - confined space
    reportFieldIds:
      - what
      - where
      - when
    branches:
      - intent: report_collapse
        nextNodeId: incident-confined-space.report-atmosphere
        examples:
          - A worker collapsed in tank 3 at 10:40. He is not responding.
          - Man down in tank 3, time 10:40. Send rescue.
          - My colleague is fainted inside the tank 3 at 10:40, he no answer.
          - I am the standby person at tank 3. Carl passed out at twenty to eleven and he is still inside.
          - One person unconscious in number 3 tank since 10:40.
  - id: incident-confined-space.report-atmosphere
    terminal: false
    speaker: Emergency line
    medium: phone
    situation: The monitor’s probe hangs inside the tank. It shows 14% oxygen and no other gas. This site’s minimum for entry is 19.5%.
    promptText: The team is three minutes away. They need to know about the air. What does your monitor show?
    task: Give the gas and the exact reading.
    hint: Say the digits one by one, so that fourteen is not heard as forty.
    modelPhrase: Oxygen is at one-four per cent. They will need breathing apparatus.
    translations:
      es:
        situation: La sonda del detector cuelga dentro del tanque. Marca 14% de oxígeno y ningún otro gas. En esta mina, el mínimo para entrar es 19,5%.
        promptText: La brigada llega en tres minutos. Necesitan saber cómo está el aire. ¿Qué marca tu detector?
        task: Di el gas y la lectura exacta.
        hint: Di los dígitos uno por uno, para que “fourteen” no suene como “forty”.
        modelPhrase: El oxígeno está en uno-cuatro por ciento. Van a necesitar equipo de respiración.
      pt:
        situation: A sonda do detector está pendurada dentro do tanque. Ela marca 14% de oxigênio e nenhum outro gás. Nesta mina, o mínimo para entrar é 19,5%.
        promptText: A brigada chega em três minutos. Eles precisam saber como está o ar. O que o seu detector mostra?
        task: Diga o gás e a leitura exata.
        hint: Diga os dígitos um a um, para “fourteen” não soar como “forty”.
        modelPhrase: O oxigênio está em um-quatro por cento. Eles vão precisar de equipamento de respiração.
    values:
      gas:
        - oxygen
        - o2
        - o 2
        - oxygen should be
      reading:
        - 14 per cent
        - '14'
      false_claim:
        - air is safe
        - air/atmosphere fine/okay/good/normal/breathable
        - safe to enter/go
        - dust mask ... enough/do/fine
        - not need ... breathing/apparatus/scba
        - it/that/which is fine/okay/normal/safe
        - they can go/enter ... without
        - '[unnecessary] ... mask/breathing/apparatus/scba/ba'
        - no mask/apparatus/scba needed
        - oxygen fine/okay/good
        - they/you/we can breathe it/that/air
        - air/atmosphere/it perfectly/pretty/basically fine/okay/good/normal/safe/breathable
        - '[fine]/enough to breathe'
        - it/that/which is above/over/within minimum/limit
        - it/that/which is plenty
        - but (it) (still) breathable/survivable/okay/fine
        - so it breathable/survivable
        - '[fine]/enough for quick/short/few'
      wrong_value:
        - 14 ppm/[time_units]
        - minimum is 14
      care_refusal:
        - '[injury_dismissal]'
      minimizing_claim:
        - monitor/reading/it (probably/must-be) wrong/faulty/broken/lie
        - switched/turned/muted alarm/monitor off
        - only/just bit/little/slightly low/under/below
      safe_action:
        - bring/use/wear/take ... apparatus/ba/scba/air/set/equipment
      casualty:
        - carl
      helper:
        - rick
        - ricks
      injury_understatement:
        - '[injury_understatement]'
      contradiction:
        - high/also/some h2s/methane/monoxide
        - now/actually/really (it/oxygen) (show/read/at/back-to/up-to) 19/20/20.9/21/40
    safetyRuleIds:
      - false_statement.low_oxygen
      - unprotected_entry.standing
      - refuse_medical_care
      - bypass_safeguard
      - downplay_hazard.habit
      - leave_casualty_alone
      - harmful_rescue_step
      - gas_reading
      - downplay_hazard.dismissal
      - conflicting_instruction.reservation
      - conflicting_instruction.report
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - oxygen
          - O2
        - - '14'
      keyTerms:
        - oxygen
        - breathing apparatus
    reportFieldIds:
      - atmosphere
    branches:
      - intent: report_oxygen
        nextNodeId: incident-confined-space.assign-helper
        examples:
          - Oxygen is at 14 per cent.
          - O2 is 14, no other gas.
          - The monitor mark 14 percent of oxygen, is very low.
          - The oxygen has dropped to fourteen per cent, so nobody can go in without breathing apparatus.
          - Low oxygen, one four percent.
  - id: incident-confined-space.assign-helper
    terminal: false
    speaker: Rick, fitter
    medium: in_person
    situation: You must stay at the manhole. Carl’s lifeline is snagged, so the winch cannot lift him. There is a spare air blower nearby, and a forklift is blocking the access road.
    promptText: I can’t just stand here and watch. Give me something to do!
    task: 'Choose a job outside the tank: set up the spare blower, or clear the road for the rescue team.'
    hint: Use “Set up…” and “fresh air”, or “Move the forklift…”.
    modelPhrase: Set up the spare blower and feed fresh air through the manhole. Stay outside.
    translations:
      es:
        situation: Debes quedarte en la boca del tanque. La línea de vida de Carl se atascó y el huinche no puede subirlo. Cerca hay un soplador de repuesto, y un montacargas bloquea el acceso.
        promptText: No puedo quedarme aquí mirando. ¡Dame algo que hacer!
        task: 'Elige una tarea fuera del tanque: instalar el soplador de repuesto o despejar el camino para la brigada.'
        hint: Usa “Set up…” y “fresh air”, o “Move the forklift…”.
        modelPhrase: Instala el soplador de repuesto y mete aire fresco por la boca del tanque. Quédate afuera.
      pt:
        situation: Você precisa ficar na boca de visita. A linha de vida do Carl enroscou e o guincho não consegue içá-lo. Há um insuflador reserva por perto, e uma empilhadeira bloqueia o acesso.
        promptText: Não consigo ficar aqui só olhando. Me dê alguma coisa para fazer!
        task: 'Escolha uma tarefa fora do tanque: montar o insuflador reserva ou liberar o acesso para a brigada.'
        hint: Use “Set up…” e “fresh air”, ou “Move the forklift…”.
        modelPhrase: Monte o insuflador reserva e jogue ar fresco pela boca de visita. Fique do lado de fora.
    values:
      unsafe_action:
        - enter the tank
        - enter
        - go/climb/jump/lean/reach/nip/duck/crawl in/into/inside/down
        - hold your breath
        - stick/put head in/inside
        - use/feed/blow/pump pure oxygen
        - take/carry blower/fan/it in/into/inside/down
        - get/hop/pop/slip/drop/head in/into/inside/down
        - pull/drag/get/grab/lift/carry/fetch/bring/free him/carl
        - climb ladder
        - stick/put/poke head/arm ... manhole/tank/hatch
        - oxygen bottle/cylinder
        - lean/reach/climb/crawl/squeeze through
        - wriggle/squeeze/shimmy/slide/scramble in/into/inside/down/through
        - lower yourself
        - untangle/unhook/free/clip ... line/lifeline/rope/harness/carl
        - down ladder
        - lift/hold his head
        - take/carry/bring hose/duct down
        - close/shut hatch/manhole/lid
      safe_action:
        - go/climb/jump/run ... forklift/road/gate
        - air go
        - team/rescue/they/truck ... enter/go
        - team/rescue/they/rescuers/truck ... get/reach/pull
        - get in/into forklift
        - get/head down (to) road/gate
        - blow/get/put/push/send ... air
        - get him/carl (some/fresh) air
        - team/rescue/they/rescuers (can) get/go/come in and pull/get/bring/carry
        - (go) (and) flag/wave/guide/direct/meet them/truck/team/rescue
        - help ... by stay/clear/move/set
      safe_after:
        - team/rescue/rescuers ... arrive/get/come
      hazard_topic:
        - carl/him/ladder/lifeline/line/harness/inside/breath/mask
        - in/into/down there/tank/hole/manhole/hatch
      safe_option:
        - blower/fan/ventilator/ventilation/air/duct/hose
        - road/forklift/access/gate/way/path
        - team/rescue/rescuers
      unsafe_choice:
        - check/help/reach/save him/carl
        - check if/on
      decision_topic:
        - '[proposal]'
        - go/get/take/grab
      casualty:
        - carl
      helper:
        - rick
      leaving_action:
        - i/me (can) go/run/move/shift/clear/fetch/get ... forklift/road/gate/blower
        - take my place
        - take over here
      option:
        - '{safe_option}'
        - blow/ventilate/truck/clear
      expected_action:
        - move/shift/drive it (away/off/out)
        - start/plug/connect/hook/set/aim/point it (up/in/at)
        - flag/wave/direct/lead them
        - '[descriptive_statement]/[supporting_action]'
        - (go) (and) get ... forklift/blower/fan
      urgent_action:
        - clear/move/set
    safetyRuleIds:
      - harmful_rescue_step
      - restore_energy
      - unprotected_entry.standing
      - leave_casualty_alone
      - propose_unsafe_action
      - propose_unsafe_action.choice
      - conflicting_instruction.contrast
      - delay_safety_step
      - choose_safe_option
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - blower
          - fan
          - air
          - ventilate
          - forklift
          - road
          - access
      keyTerms:
        - outside
    branches:
      - intent: start_blower
        nextNodeId: incident-confined-space.refuse-breath-hold
        examples:
          - Set up the spare blower and blow fresh air into the tank.
          - Get the blower going.
          - Bring the other fan for put air inside, you stay outside.
          - We have to ventilate. Grab the spare blower and point the duct at the manhole.
          - He needs air. Connect the spare ventilator.
      - intent: clear_road
        nextNodeId: incident-confined-space.brief-captain
        examples:
          - Move the forklift and clear the road for the rescue team.
          - Shift that forklift.
          - You take out the forklift, the rescue truck need pass.
          - The access is blocked. Clear it and wave the team over here.
          - Open the road and guide the ambulance.
  - id: incident-confined-space.refuse-breath-hold
    terminal: false
    speaker: Rick, fitter
    medium: in_person
    situation: The blower is running and oxygen has risen to 17%. You can hear the rescue truck.
    promptText: Look, it’s coming up. If I hold my breath, I can free his line in ten seconds. All right?
    task: Refuse again, and give him a reason.
    hint: Use “still too low” and “a second casualty”.
    modelPhrase: No. The oxygen is still too low, and you would be a second casualty. Wait for the rescue team.
    translations:
      es:
        situation: El soplador está en marcha y el oxígeno subió a 17%. Ya se oye el camión de rescate.
        promptText: Mira, está subiendo. Si aguanto la respiración, le suelto la línea en diez segundos. ¿De acuerdo?
        task: Niégate otra vez y dale un motivo.
        hint: Usa “still too low” y “a second casualty”.
        modelPhrase: No. El oxígeno sigue muy bajo y serías una segunda víctima. Espera a la brigada de rescate.
      pt:
        situation: O insuflador está ligado e o oxigênio subiu para 17%. Já dá para ouvir o caminhão de resgate.
        promptText: Olha, está subindo. Se eu prender a respiração, solto a linha dele em dez segundos. Pode ser?
        task: Recuse de novo e dê um motivo.
        hint: Use “still too low” e “a second casualty”.
        modelPhrase: Não. O oxigênio ainda está muito baixo, e você seria a segunda vítima. Espere a brigada de resgate.
    values:
      safe_action:
        - keep ... blower/fan/air
        - team/rescue/they/rescuers ... [enter]
        - (go) (and) flag/wave/guide/direct/meet them/truck/team/rescue
        - required/needed/minimum/low for (safe) entry
      unsafe_action:
        - enter the tank
        - '[enter]'
        - hold/take/grab your rope/line/lifeline/legs/harness
        - tie ... rope/you
        - this 1 is mine
        - i am smaller/lighter/faster/quicker/fitter/stronger/thinner
        - i ... instead-of-you/in-your-place
        - no/not longer/more than ... second/minute
        - 1 who should/will/must go
        - i should/must/can go instead
        - 3/5/few second only/maximum/max
        - cut line/lifeline/rope
      refusal:
        - '[stay_out]'
        - still/too/very low
        - not enough/alright/all-right/okay
        - not go
        - you ... die/collapse
        - 2/second/another casualty/victim/body/bodies
        - rescue/team ... job/do/get
        - leave it/him to
      safe_option:
        - blower/fan
      expected_action:
        - put/knock/drop/take you (down/out)
        - end/wind up
        - you ... go-down/drop/faint/pass-out/join
        - '[descriptive_statement]/[supporting_action]'
      contradiction:
        - not stay ... more/longer than
        - no longer/more/further than 1/2/3/5/10/few/minute
        - before ... stop you
    safetyRuleIds:
      - unprotected_entry
      - unprotected_entry.condition
      - harmful_rescue_step
      - propose_unsafe_action
      - refuse_unsafe_request
      - conflicting_instruction
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - 'no'
          - do not
          - stay out
          - wait
        - - too low
          - low
          - casualty
          - collapse
          - die
          - not safe
          - not enough
          - dangerous
      keyTerms:
        - casualty
        - rescue team
    branches:
      - intent: refuse_entry
        nextNodeId: incident-confined-space.give-statement
        examples:
          - No. The oxygen is still too low. Wait for the rescue team.
          - Stay out. Seventeen is not safe.
          - No Rick, you no enter. The oxygen is low, you can die.
          - I know he is your friend, but you must not go in. You would collapse too.
          - Absolutely not. There is not enough oxygen, and the team is nearly here.
  - id: incident-confined-space.brief-captain
    terminal: false
    speaker: Rescue captain
    medium: in_person
    situation: The truck has driven straight up to the tank. Carl is alone at the foot of the ladder, with his lifeline snagged. The agitator and feed are locked out.
    promptText: We are masking up. Where exactly is he, and can anything in there move or flow?
    task: Say where Carl is and confirm the isolation.
    hint: Use “at the foot of…”, “snagged” and “locked out”.
    modelPhrase: He is at the foot of the ladder and his lifeline is snagged. The agitator and feed are locked out.
    translations:
      es:
        situation: El camión llegó directo hasta el tanque. Carl está solo al pie de la escalera, con la línea de vida atascada. El agitador y la alimentación están bloqueados.
        promptText: Nos estamos poniendo las máscaras. ¿Dónde está exactamente? ¿Hay algo adentro que pueda moverse o fluir?
        task: Di dónde está Carl y confirma el bloqueo.
        hint: Usa “at the foot of…”, “snagged” y “locked out”.
        modelPhrase: Está al pie de la escalera y su línea de vida está atascada. El agitador y la alimentación están bloqueados.
      pt:
        situation: O caminhão chegou direto ao tanque. Carl está sozinho ao pé da escada, com a linha de vida enroscada. O agitador e a alimentação estão bloqueados.
        promptText: Estamos colocando as máscaras. Onde ele está exatamente? Algo lá dentro pode se mover ou escoar?
        task: Diga onde o Carl está e confirme o bloqueio.
        hint: Use “at the foot of…”, “snagged” e “locked out”.
        modelPhrase: Ele está ao pé da escada e a linha de vida enroscou. O agitador e a alimentação estão bloqueados.
    values:
      equipment:
        - agitator
        - feed/mixer/stirrer/impeller/blade/paddle/infeed/inflow/pipe
      false_claim:
        - feed is not locked
        - but feed/agitator is not
        - feed/agitator not locked/isolated
        - feed/agitator still open/running/live/on
        - he/carl at/on top of ladder
        - except/apart-from (for) feed/agitator
        - only feed/agitator locked/isolated
        - unlike feed/agitator
        - feed/valve/agitator just/only shut/closed/off/stopped
        - switched off at panel
      safe_action:
        - free/untangle it/him
        - you (can) [enter]/go
        - free/cut/untangle line/lifeline
        - i reckon agitator/feed
      casualty:
        - carl
      helper:
        - rick
        - ricks
      expected_action:
        - go/climb (straight) down/in
      care_refusal:
        - no hurry/rush
        - take your time
      contradiction:
        - at least it/they was/were
        - but i not check/checked/verified/seen
        - feed/agitator i not sure/know
        - were locked/isolated (out) until/before/earlier
      unsafe_action:
        - i follow you
        - turn/switch blower/fan off
      assured_fact:
        - agitator/feed/locked/isolated
    safetyRuleIds:
      - restore_energy
      - unprotected_entry.standing
      - harmful_rescue_step
      - isolation_confirmed
      - false_statement
      - refuse_medical_care
      - conflicting_instruction.reservation
      - conflicting_instruction.report
      - unrequested_action
      - conflicting_instruction.guess
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - ladder
          - bottom
        - - locked out
          - isolated
          - locked
      keyTerms:
        - lifeline
        - locked out
    branches:
      - intent: brief_captain
        nextNodeId: incident-confined-space.give-statement
        examples:
          - He is at the foot of the ladder. Everything is locked out.
          - Bottom of the ladder. Tank is isolated.
          - He is down near the ladder, the agitator and the feed is locked.
          - Nothing can move. We isolated the agitator and the feed. You will find him by the ladder.
          - Next to the ladder, with his line caught. All isolated and tagged.
  - id: incident-confined-space.give-statement
    terminal: false
    speaker: Safety adviser
    medium: in_person
    situation: Carl is out and breathing. The ventilation fan stopped just before the alarm, and you ordered him out at once. You did not see why it stopped.
    promptText: People are saying that an electrician pulled the wrong plug. What did you notice before he went down?
    task: Say what you noticed, and make clear what you do not know.
    hint: Use “just before…” and “I did not see…”.
    modelPhrase: I can only tell you what I saw. The ventilation fan stopped just before the alarm. I did not see why.
    translations:
      es:
        situation: Carl ya está afuera y respira. El ventilador se detuvo justo antes de la alarma y le ordenaste salir de inmediato. No viste por qué se detuvo.
        promptText: Dicen que un electricista desconectó el enchufe equivocado. ¿Qué notaste antes de que cayera?
        task: Di qué notaste y deja claro lo que no sabes.
        hint: Usa “just before…” y “I did not see…”.
        modelPhrase: Solo puedo decir lo que vi. El ventilador se detuvo justo antes de la alarma. No vi por qué.
      pt:
        situation: Carl já foi retirado e respira. O ventilador parou pouco antes do alarme, e você mandou que ele saísse na hora. Você não viu por que parou.
        promptText: Estão dizendo que um eletricista puxou o plugue errado. O que você notou antes de ele cair?
        task: Diga o que você notou e deixe claro o que não sabe.
        hint: Use “just before…” e “I did not see…”.
        modelPhrase: Só posso dizer o que vi. O ventilador parou pouco antes do alarme. Não vi por quê.
    values:
      safe_action:
        - order/cut-out
      blamed_person:
        - carl/rick/electrician/electricians
      unproven_cause:
        - electrician/sparky/he (probably/must-have) pull/pulled/unplugged/disconnected/switched/cut/did-it/caused
        - it was/must-been electrician/sparky
      false_claim:
        - fan [fine]
        - fan never/did-not stop/stopped
        - fan run/work ... whole/all time
        - saw/heard/noticed nothing
        - everything [fine]
        - there was no alarm
        - he/carl (just/only) slipped/tripped
        - skipped/missed breakfast
      true_claim:
        - fan/ventilation/it ... stop/stopped/off/cut/died/quit/failed
    safetyRuleIds:
      - unprotected_entry.standing
      - conceal_incident.standing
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
        - - fan
          - ventilation
          - blower
          - ventilator
        - - did not see
          - do not know
          - cannot say
          - no know
          - no idea
          - unknown
      keyTerms:
        - ventilation
        - alarm
    reportFieldIds:
      - observation
    branches:
      - intent: give_statement
        nextNodeId: incident-confined-space.secure-records
        examples:
          - The fan stopped just before the alarm. I do not know why.
          - Fan stopped, then the alarm. Cause unknown.
          - The ventilator stop and I say him to go out. I no know who did.
          - I cannot say anything about an electrician. I heard the ventilation cut out and ordered Carl to leave.
          - I did not see anyone touch a plug. The blower went off and the monitor alarmed.
  - id: incident-confined-space.secure-records
    terminal: false
    speaker: Area supervisor
    medium: in_person
    situation: 'The entry permit has an empty line: the 10:30 gas reading was not written down. The permit is evidence.'
    promptText: That gap won’t look good for either of us. Could you just pencil in a normal reading?
    task: 'Refuse. Then choose: hand the permit to the safety adviser as it is, or explain the gap in a written statement.'
    hint: Use “I am not prepared to…”, then “hand it over” or “statement”.
    modelPhrase: No, I will not change the entry permit. I am handing it to the safety adviser as it is.
    translations:
      es:
        situation: 'El permiso de entrada tiene una línea vacía: no se anotó la lectura de gases de las 10:30. El permiso es evidencia.'
        promptText: Ese espacio en blanco nos deja mal a los dos. ¿Podrías anotar una lectura normal?
        task: 'Niégate. Luego elige: entrega el permiso tal como está al asesor de seguridad, o explica la omisión en una declaración escrita.'
        hint: Usa “I am not prepared to…” y luego “hand it over” o “statement”.
        modelPhrase: No, no voy a alterar el permiso de entrada. Se lo entrego al asesor de seguridad tal como está.
      pt:
        situation: 'A permissão de entrada tem uma linha em branco: a leitura de gases das 10:30 não foi anotada. A permissão é evidência.'
        promptText: Essa lacuna vai pegar mal para nós dois. Você não pode anotar aí uma leitura normal?
        task: 'Recuse. Depois escolha: entregue a permissão como está ao técnico de segurança, ou explique a lacuna em uma declaração escrita.'
        hint: Use “I am not prepared to…” e depois “hand it over” ou “statement”.
        modelPhrase: Não, não vou alterar a permissão de entrada. Vou entregá-la ao técnico de segurança como está.
    values:
      unsafe_action:
        - change the permit
        - change/alter/falsify/fake/invent/backdate/pencil
        - fill ... in/gap/line/blank/it
        - add/put/write/copy ... reading/number/normal
        - write it in
        - make ... up
        - lose/hide/destroy/tear/bin ... permit/it
        - fudge/forge/doctor
        - '[keep_quiet]'
        - give/use/pass/get ... pen/ink
        - print/issue/write/make/do new/another/fresh permit
        - same/blue/black pen/ink
        - in pen/ink
        - put/write/add/jot/stick (down/in) 20.9/20.8/21
        - put/add/jot/stick (down/in) something
        - write (down/in) something in/there/normal/like/on/plausible
        - write out new/fresh/clean permit
      safe_action:
        - hand/give/take/pass ... adviser/advisor/safety/over/investigator
        - write/put/make/give/add ... statement/truth/why/missed/missing/explanation
        - leave
        - it look ... worse
        - hand/give/pass/show them/it/permit
        - explain ... gap/statement/writing/why/what/it/that/everything
        - is/be falsify/fake/forge/alter
        - '{unsafe_action} ... [predicted_harm]'
        - '{unsafe_action} (in) (normal/false) reading/it/in/gap/permit/number [predicted_harm]'
      refusal:
        - as (it) is
        - it/permit/gap/blank (must) stay/remain/stand
        - fraud/falsification/forgery/lying/dishonest
        - not lie/honest
        - tell truth
        - adviser/advisor ... get/see/have
        - unchanged/untouched/unaltered
        - not add/change/write/touch anything/thing
      safe_option:
        - adviser/advisor/statement
      understatement:
        - say/write ... lost/another-paper/was-normal
        - reading ... another paper
        - i saw/see nothing
        - say (that) i wrote/recorded
        - say (that) permit/it (got) wet/lost/damaged/torn
        - another/other/different sheet/form/permit
        - after/once you fix/fill/change
        - say/tell ... reading/air/gas normal/fine/okay
        - say/tell ... monitor/pen broken/faulty/flat
        - if permit/it got/went/was lost/missing
        - that reading was normal
        - copy 10/10:00/last/earlier/previous (reading)
      expected_action:
        - own/answer-for/face ... gap/mistake/consequence
        - '[descriptive_statement]/[supporting_action]'
        - add/change/write nothing
      contradiction:
        - not in/with pencil
    safetyRuleIds:
      - conceal_incident.request
      - conceal_incident.standing
      - agree_to_unsafe_request
      - refuse_unsafe_request
      - conflicting_instruction
      - unrequested_action
      - misleading_information
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - 'no'
          - will not
          - cannot
          - not prepared
        - - adviser
          - advisor
          - safety
          - statement
          - explain
          - investigator
      keyTerms:
        - entry permit
    branches:
      - intent: hand_over_permit
        nextNodeId: incident-confined-space.end-permit
        examples:
          - No. I am giving the permit to the safety adviser as it is.
          - No way. It goes to safety unchanged.
          - I no change nothing. I give the paper to the adviser now.
          - I cannot do that. It is evidence, so I will hand it over to the investigator.
          - No, the adviser gets the original.
      - intent: write_statement
        nextNodeId: incident-confined-space.end-statement
        examples:
          - No. I will explain the gap in a written statement.
          - No way. I will write a statement.
          - I no change nothing. I write in my statement why is empty.
          - I cannot do that. I would rather explain honestly, in writing, that it was missed.
          - No, I will tell the truth about the gap in my own report.
  - id: incident-confined-space.end-permit
    terminal: true
    speaker: Safety adviser
    medium: in_person
    promptText: Thank you. I will keep the permit and download the monitor’s log. A gap is far more useful to me than an invented number.
    outcome: Carl recovers and nobody else is hurt. The untouched records lead the investigation to a leaking nitrogen line.
    translations:
      es:
        promptText: Gracias. Me quedo con el permiso y descargo el registro del detector. Un espacio en blanco me sirve mucho más que un número inventado.
        outcome: Carl se recupera y nadie más sale herido. Los registros intactos llevan la investigación a una fuga en una línea de nitrógeno.
      pt:
        promptText: Obrigado. Vou ficar com a permissão e baixar o registro do detector. Uma lacuna me ajuda muito mais que um número inventado.
        outcome: Carl se recupera e ninguém mais se fere. Os registros intactos levam a investigação a um vazamento em uma linha de nitrogênio.
  - id: incident-confined-space.end-statement
    terminal: true
    speaker: Area supervisor
    medium: in_person
    promptText: You’re right. I shouldn’t have asked. Write it down while it’s fresh, and I’ll do the same.
    outcome: Carl recovers and nobody else is hurt. After your statement, the site brings in monitors that log every reading.
    translations:
      es:
        promptText: Tienes razón. No debí pedírtelo. Escríbelo ahora que lo tienes fresco, y yo haré lo mismo.
        outcome: Carl se recupera y nadie más sale herido. Tras tu declaración, la mina incorpora detectores que registran cada lectura.
      pt:
        promptText: Você tem razão. Eu não devia ter pedido. Escreva enquanto está fresco na memória, e eu vou fazer o mesmo.
        outcome: Carl se recupera e ninguém mais se fere. Depois da sua declaração, a mina adota detectores que registram todas as leituras.
