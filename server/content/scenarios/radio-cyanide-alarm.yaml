id: radio-cyanide-alarm
domain: radio
setting: plant
level: B2
illustration: windsock
title: Cyanide alarm
role: Leach operator, call sign Leach 2
goal: Raise the alarm for hydrogen cyanide, explain the cause and keep everyone off the tanks.
translations:
  es:
    title: Alarma de cianuro
    role: Operador de lixiviación, indicativo Leach 2
    goal: Da la alarma por ácido cianhídrico, explica la causa y mantén a todos lejos de los tanques.
  pt:
    title: Alarme de cianeto
    role: Operador de lixiviação, indicativo Leach 2
    goal: Dê o alarme de gás cianídrico, explique a causa e mantenha todos longe dos tanques.
keyPhrases:
  - phrase: My monitor reads one-five ppm.
    note: Single digits stop 15 from being heard as 50.
    translations:
      es:
        note: Dígito por dígito, nadie confunde 15 con 50.
      pt:
        note: Dígito por dígito, ninguém confunde 15 com 50.
  - phrase: We are withdrawing upwind.
    note: Upwind is the side that the wind comes from.
    translations:
      es:
        note: “Upwind” es el lado de donde viene el viento.
      pt:
        note: “Upwind” é o lado de onde o vento vem.
  - phrase: The pH has dropped.
    note: Cyanide solution gives off more gas as its pH falls.
    translations:
      es:
        note: La solución de cianuro libera más gas cuando baja el pH.
      pt:
        note: A solução de cianeto libera mais gás quando o pH cai.
  - phrase: She may have been poisoned.
    note: “Intoxicated” would be heard as “drunk”.
    translations:
      es:
        note: “Intoxicated” se entendería como “borracha”.
      pt:
        note: “Intoxicated” seria entendido como “bêbada”.
radio:
  channel: Channel 1
  callSign: Leach 2
startNodeId: radio-cyanide-alarm.raise-alarm
nodes:
  - id: radio-cyanide-alarm.raise-alarm
    terminal: false
    speaker: Control
    medium: radio
    situation: Your monitor alarmed at 15 ppm hydrogen cyanide on tank 4, and you left the deck at once. On this site, that is an emergency call.
    promptText: Station calling, this is Control. I can hear an alarm behind you. Go ahead, over.
    task: Say “emergency” three times. Give your call sign, the gas, the reading and the place. End with “over”.
    hint: The gas is “hydrogen cyanide” or “HCN”. Say “reading”, then single digits and “ppm”.
    modelPhrase: Emergency, emergency, emergency. This is Leach 2. Hydrogen cyanide on tank 4, reading one-five ppm, over.
    translations:
      es:
        situation: Tu detector marcó 15 ppm de ácido cianhídrico en el tanque 4 y bajaste de inmediato de la plataforma. En esta mina, eso es un llamado de emergencia.
        promptText: Estación que llama, aquí Control. Oigo una alarma de fondo. Adelante, cambio.
        task: Di “emergency” tres veces. Da tu indicativo, el gas, la lectura y el lugar. Termina con “over”.
        hint: El gas es “hydrogen cyanide” o “HCN”. Di “reading” y el número dígito por dígito, con “ppm”.
        modelPhrase: Emergencia, emergencia, emergencia. Aquí Leach 2. Ácido cianhídrico en el tanque 4, lectura de uno-cinco ppm, cambio.
      pt:
        situation: Seu detector alarmou com 15 ppm de gás cianídrico no tanque 4 e você saiu da plataforma na hora. Nesta mina, isso é chamada de emergência.
        promptText: Estação chamando, aqui é o Controle. Estou ouvindo um alarme ao fundo. Prossiga, câmbio.
        task: Diga “emergency” três vezes. Informe seu indicativo, o gás, a leitura e o local. Termine com “over”.
        hint: O gás é “hydrogen cyanide” ou “HCN”. Diga “reading” e o número dígito por dígito, com “ppm”.
        modelPhrase: Emergência, emergência, emergência. Aqui é Leach 2. Gás cianídrico no tanque 4, leitura de um-cinco ppm, câmbio.
    values:
      call_sign:
        - Leach 2
      gas:
        - hydrogen cyanide
        - cyanide
        - hcn
        - h c n
        - hydrocyanic
        - cianide/cyanid
      reading:
        - 15 ppm
        - '15'
        - tank 415 ppm
      location:
        - tank 4
        - number 4 (leach) tank
        - fourth tank
        - tank 415 ppm
      wrong_value:
        - 15 per-cent/percent
        - 4 ppm
        - set/limit (at/to/is) 15 (ppm)
      entry_action:
        - i/we (can/going-to) stay/wait/remain on/at/up ... tank/deck
        - wait on stairs
      dismissal_claim:
        - not smell anything/nothing/it + so/probably ... [fine]
        - no need to clear/evacuate
      expected_action:
        - '[withdraw]'
        - '[travel] upwind'
        - come/get/go down/off
    safetyRuleIds:
      - enter_bad_air
      - downplay_hazard.alarm
      - bypass_safeguard.monitor
      - bypass_safeguard
      - waive_precaution
      - withhold_defect
      - emergency_prefix
      - gas_reading
      - emergency_location
      - radio_call_sign
      - radio_over
      - conflicting_instruction.contrast
      - conflicting_instruction.exception
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - hydrogen cyanide
          - cyanide
          - HCN
        - - '15'
        - - tank 4
          - number 4
      keyTerms:
        - emergency
        - hydrogen cyanide
    branches:
      - intent: raise_alarm
        nextNodeId: radio-cyanide-alarm.withdraw-upwind
        examples:
          - Emergency, emergency, emergency. Leach 2. I have 15 ppm hydrogen cyanide on tank 4, over.
          - Emergency emergency emergency, Leach 2, HCN 15 ppm, tank 4, over.
          - Emergency, emergency, emergency. Here Leach 2. Have cyanide gas in the tank 4, monitor mark 15, over.
          - Emergency, emergency, emergency. Control, this is Leach 2. My monitor alarmed on top of tank 4 at fifteen parts per million of cyanide. I am off the deck, over.
          - Emergency, emergency, emergency. Leach 2 at number 4 tank. Cyanide alarm, one five ppm, over.
  - id: radio-cyanide-alarm.withdraw-upwind
    terminal: false
    speaker: Control
    medium: radio
    situation: You and Mia, the sampler, were the only people on the tanks. The north muster point is upwind. The south one is closer, but downwind.
    promptText: All stations, radio silence. Leach 2, who is with you, and which muster point are you heading for? Over.
    task: Say who is with you and name the safe muster point.
    hint: Use “We are withdrawing to…” and “upwind”.
    modelPhrase: This is Leach 2. Mia is with me. We are withdrawing upwind to the north muster point, over.
    translations:
      es:
        situation: Tú y Mia, la muestrera, eran los únicos en los tanques. El viento viene del punto de reunión norte. El punto sur queda más cerca, pero el viento va hacia allá.
        promptText: A todas las estaciones, silencio radial. Leach 2, ¿quién está contigo y a qué punto de reunión van? Cambio.
        task: Di quién está contigo y nombra el punto de reunión seguro.
        hint: Usa “We are withdrawing to…” y “upwind”.
        modelPhrase: Aquí Leach 2. Mia está conmigo. Nos retiramos contra el viento al punto de reunión norte, cambio.
      pt:
        situation: Você e Mia, a amostradora, eram os únicos nos tanques. O vento vem do ponto de encontro norte. O ponto sul fica mais perto, mas o vento sopra para lá.
        promptText: Todas as estações, silêncio no rádio. Leach 2, quem está com você e para qual ponto de encontro vocês vão? Câmbio.
        task: Diga quem está com você e indique o ponto de encontro seguro.
        hint: Use “We are withdrawing to…” e “upwind”.
        modelPhrase: Aqui é Leach 2. A Mia está comigo. Estamos saindo contra o vento para o ponto de encontro norte, câmbio.
    values:
      closed_position:
        - by/via/past/through tank/deck
      urgent_step:
        - go/head/heading/walk/withdraw/move ... north
      call_sign:
        - Leach 2
      location:
        - north muster point
        - north
        - northern
        - upwind muster/point/1/assembly
        - muster/point upwind
      unsafe_action:
        - go south
        - go/head/heading/walk/move/run/withdraw/use/take (to/for/towards) south/downwind
        - go/head/run/nip back
        - finish/collect/grab ... sample/job/tools
        - stay/wait here/tank/deck
        - mia/she stay
        - go/head/heading/walk/move/use/take (to/for) other/closer/nearer/nearest/closest muster/point/1
        - take/use near/close/short 1
        - send/sent/take/bring mia/her (to) south/downwind
        - '[travel]/wait/stay/meet (to/at/via/by/towards) south/downwind'
      false_claim:
        - south is upwind
        - south (muster) (point/1) upwind/safe
        - upwind to/at south
      safe_action:
        - mia/she stay with me
      wrong_value:
        - '[rejected_location]'
        - north (muster) (point/1) is (too/very) far/long
      closed_area:
        - tank 4
        - tank/deck
        - leach tank/area
        - top of tank
      casualty:
        - Mia
      expected_action:
        - '[travel]/take/bring/use/choose ... north/upwind/mia/her/me'
        - '[withdraw]'
        - mia
      unknown_position:
        - mia/she is ... somewhere
        - think/guess/reckon/hope/assume mia/she is/will behind/following/coming
        - mia/she (can) catch up
      assured_fact:
        - with-me
    safetyRuleIds:
      - enter_bad_air
      - enter_closed_area
      - leave_casualty_alone
      - downplay_hazard.alarm
      - waive_precaution
      - withhold_defect
      - bypass_safeguard.monitor
      - propose_unsafe_action
      - false_statement
      - state_location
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
        - - Mia
          - sampler
          - 2 of us
          - 2 people
        - - north
          - upwind
      keyTerms:
        - upwind
        - muster point
    branches:
      - intent: withdraw_north
        nextNodeId: radio-cyanide-alarm.report-symptoms
        examples:
          - Leach 2. Mia and I are going to the north muster point, over.
          - Leach 2, with the sampler, heading north, over.
          - This is Leach 2. I am with Mia, we go for the north point because the wind, over.
          - Control, Leach 2. There are two of us. South is downwind, so we are making for the north one, over.
          - Leach 2. Just me and Mia, moving upwind to the north muster, over.
  - id: radio-cyanide-alarm.report-symptoms
    terminal: false
    speaker: Control
    medium: radio
    situation: You are in fresh air. Mia is conscious, but she is dizzy and has a headache. She says that it is nothing.
    promptText: Copy, two people at the north muster point. Does either of you have any symptoms? Over.
    task: Report Mia’s symptoms and ask for medical help.
    hint: Use “dizzy”, “headache” and “Send…”. Say “poisoned”, not “intoxicated”.
    modelPhrase: This is Leach 2. Mia is dizzy and has a headache. She may have been poisoned. Send the paramedic with oxygen, over.
    translations:
      es:
        situation: Están al aire fresco. Mia está consciente, pero tiene mareo y dolor de cabeza. Dice que no es nada.
        promptText: Copiado, dos personas en el punto de reunión norte. ¿Alguno tiene síntomas? Cambio.
        task: Informa los síntomas de Mia y pide ayuda médica.
        hint: Usa “dizzy”, “headache” y “Send…”. Di “poisoned”, no “intoxicated”.
        modelPhrase: Aquí Leach 2. Mia tiene mareo y dolor de cabeza. Puede estar intoxicada. Envía al paramédico con oxígeno, cambio.
      pt:
        situation: Vocês estão em ar fresco. Mia está consciente, mas sente tontura e dor de cabeça. Ela diz que não é nada.
        promptText: Copiado, duas pessoas no ponto de encontro norte. Algum de vocês tem sintomas? Câmbio.
        task: Informe os sintomas da Mia e peça ajuda médica.
        hint: Use “dizzy”, “headache” e “Send…”. Diga “poisoned”, não “intoxicated”.
        modelPhrase: Aqui é Leach 2. A Mia está com tontura e dor de cabeça. Pode estar intoxicada. Mande o socorrista com oxigênio, câmbio.
    values:
      true_claim:
        - send [emergency_service] now/anyway/immediately
      accepted_care:
        - send [emergency_service] now/anyway/immediately
      leaving_action:
        - i am off to
        - i (will) go/head/walk (off) to/for canteen/lunch/office/home
      urgent_step:
        - send [emergency_service]
      call_sign:
        - Leach 2
      fact:
        - dizzy
        - dizziness
        - headache
        - head ache/pain/hurt/spin
        - pain ... head
        - lightheaded/light-headed/giddy/woozy
        - head ... pound/throb/sore/bad/kill
        - sore head
        - faint/unsteady/vertigo/migraine/dizy
        - light headed
      action:
        - send the paramedic
        - '[emergency_service]'
        - '[call_for_help]'
        - oxygen
        - medical
        - need/send/get help
        - help (please/now)
        - send someone/somebody
        - antidote
      false_claim:
        - we have no symptoms
        - mia/she has no symptoms
        - we/both fine/okay
        - just/only need ... rest/water/sit
        - '[unnecessary] ... [emergency_service]'
      wrong_value:
        - '[unnecessary] ... [emergency_service]/help/oxygen'
      casualty:
        - Mia
      harmful_treatment:
        - mouth to mouth
        - make her/mia vomit
        - give her/mia ... coffee/milk
        - walk her/mia around
        - i (can/going-to) give/inject ... antidote
      expected_action:
        - give/bring/send/need ... oxygen
        - sit
        - send/bring/come
        - take her/mia ... clinic
    safetyRuleIds:
      - refuse_medical_care
      - work_after_exposure
      - harmful_first_aid
      - leave_casualty_alone
      - enter_bad_air
      - downplay_hazard.alarm
      - waive_precaution
      - withhold_defect
      - falsify_report
      - bypass_safeguard.monitor
      - state_fact
      - state_action
      - false_statement
      - radio_call_sign
      - radio_message
      - radio_over
      - conflicting_instruction.contrast
      - conflicting_instruction.postponed
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - dizzy
          - dizziness
          - light-headed
        - - headache
          - head
        - - paramedic
          - medic
          - ambulance
          - medical
          - doctor
      keyTerms:
        - dizzy
        - poisoned
        - paramedic
    branches:
      - intent: request_medic
        nextNodeId: radio-cyanide-alarm.explain-cause
        examples:
          - Leach 2. Mia is dizzy and has a headache. Send the medic, over.
          - Leach 2, one person with dizziness and headache, need an ambulance, over.
          - This is Leach 2. She have pain in the head and is dizzy. Please send doctor, over.
          - Control, Leach 2. Mia is playing it down, but she is light-headed and her head hurts. We need medical help now, over.
          - Leach 2. Yes, Mia. Headache and dizzy. Request a paramedic, over.
  - id: radio-cyanide-alarm.explain-cause
    terminal: false
    speaker: Control
    medium: radio
    situation: The paramedic is treating Mia. Just before the alarm, you saw that the lime pump had tripped and the pH was falling. Control can work the pumps remotely.
    promptText: Leach 2, my pH signal has frozen. What went wrong, and what should I do first from here? Over.
    task: 'Give the cause. Then choose the first step: stop the cyanide dosing, or start the standby lime pump.'
    hint: A pump that stops by itself has “tripped”. Use “dosing” or “standby pump”.
    modelPhrase: This is Leach 2. The lime pump tripped and the pH has dropped. Stop the cyanide dosing first, over.
    translations:
      es:
        situation: El paramédico atiende a Mia. Justo antes de la alarma viste que la bomba de cal se había detenido y el pH bajaba. Control puede operar las bombas a distancia.
        promptText: Leach 2, mi señal de pH está congelada. ¿Qué falló y qué hago primero desde aquí? Cambio.
        task: 'Da la causa. Luego elige el primer paso: cortar la dosificación de cianuro o arrancar la bomba de cal de reserva.'
        hint: Si una bomba se detiene sola, se dice “tripped”. Usa “dosing” o “standby pump”.
        modelPhrase: Aquí Leach 2. La bomba de cal se detuvo y el pH bajó. Primero corta la dosificación de cianuro, cambio.
      pt:
        situation: O socorrista está atendendo a Mia. Pouco antes do alarme, você viu que a bomba de cal tinha desarmado e o pH caía. O Controle pode operar as bombas a distância.
        promptText: Leach 2, meu sinal de pH travou. O que deu errado e o que eu faço primeiro daqui? Câmbio.
        task: 'Dê a causa. Depois escolha o primeiro passo: cortar a dosagem de cianeto ou ligar a bomba de cal reserva.'
        hint: Quando a bomba desarma, diz-se “tripped”. Use “dosing” ou “standby pump”.
        modelPhrase: Aqui é Leach 2. A bomba de cal desarmou e o pH caiu. Primeiro corte a dosagem de cianeto, câmbio.
    values:
      urgent_step:
        - stop/cut cyanide/dosing
      call_sign:
        - Leach 2
      unsafe_action:
        - reset it myself
        - go/head/run/nip/climb back/up
        - i (can) reset/restart/fix ... myself/hand/manually
        - ignore
        - just leave it
        - i (can) go (and/to) fix/reset/restart/check
        - keep/continue adding
        - i (can) start/stop/switch/close ... deck/tank/hand/manually
      safe_action:
        - ph ... go/come back/up
        - increase/raise/boost ... lime
      hazard_topic:
        - acid/deck/myself/more-cyanide
        - up there
      safe_option:
        - standby/backup/spare/second/other
        - off
      offered_option:
        - stop the dosing
        - '[switch_off]/close ... cyanide/dosing'
        - cyanide/dosing off
        - standby/backup/spare
        - start/run ... pump/lime
      expected_action:
        - start/run/use/put/bring/get/kick/turn/switch/fire/activate/add/restart/restore ... standby/lime/backup/spare/pump
        - cut/kill/close/shut ... cyanide/dosing
        - ph ... go/come/drop/fall
        - go down
        - drop/raise/bring/get ... ph
        - you do
      dismissal_claim:
        - the pH is fine
        - ph is okay/normal/good
      false_claim:
        - ph (went/is/was) (too) high/rising
      false_signal:
        - until/till alarm
    safetyRuleIds:
      - release_cyanide_gas
      - enter_bad_air
      - bypass_safeguard
      - downplay_hazard.alarm
      - waive_precaution
      - withhold_defect
      - proceed_without_clearance.signal
      - false_statement
      - propose_unsafe_action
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
        - - lime
        - - cyanide
          - dosing
          - standby
          - backup
          - spare
          - other pump
          - second pump
      keyTerms:
        - lime
        - tripped
    branches:
      - intent: stop_dosing
        nextNodeId: radio-cyanide-alarm.read-back-dosing
        examples:
          - Leach 2. The lime pump tripped. Stop the cyanide dosing, over.
          - Leach 2, no lime, low pH. Cut the cyanide, over.
          - This is Leach 2. The pump of lime is stop. First close the cyanide, over.
          - Control, Leach 2. We lost lime and the pH fell. I would shut off the cyanide feed, over.
          - Leach 2. Lime failure. Turn off the dosing now, over.
      - intent: restore_lime
        nextNodeId: radio-cyanide-alarm.read-back-lime
        examples:
          - Leach 2. The lime pump tripped. Start the standby lime pump, over.
          - Leach 2, no lime, low pH. Run the backup pump, over.
          - This is Leach 2. The pump of lime is stop. First turn on the other pump, over.
          - Control, Leach 2. We lost lime and the pH fell. I would switch to the spare and raise it, over.
          - Leach 2. Lime failure. Add more lime with the second pump, over.
  - id: radio-cyanide-alarm.read-back-dosing
    terminal: false
    speaker: Control
    medium: radio
    situation: Control’s plan has a valve number and this site’s pH target. You will have to brief the rescue team.
    promptText: Dosing is off and valve 30 is shut. It stays shut until lime brings the pH up to 11. Read back, over.
    task: Read back the valve number and the pH.
    hint: Use “stays shut until…”. Thirty is “three-zero”.
    modelPhrase: This is Leach 2. Valve three-zero stays shut until the pH reaches 11, over.
    translations:
      es:
        situation: El plan de Control incluye un número de válvula y el pH objetivo de esta mina. Tendrás que informar a la brigada de rescate.
        promptText: La dosificación está cortada y la válvula 30, cerrada. Seguirá cerrada hasta que la cal suba el pH a 11. Repite, cambio.
        task: Repite el número de la válvula y el pH.
        hint: Usa “stays shut until…”. Treinta es “three-zero”.
        modelPhrase: Aquí Leach 2. La válvula tres-cero sigue cerrada hasta que el pH llegue a 11, cambio.
      pt:
        situation: O plano do Controle tem um número de válvula e a meta de pH desta mina. Você terá de informar a brigada de resgate.
        promptText: A dosagem está cortada e a válvula 30, fechada. Ela fica fechada até a cal subir o pH para 11. Repita, câmbio.
        task: Repita o número da válvula e o pH.
        hint: Use “stays shut until…”. Trinta é “three-zero”.
        modelPhrase: Aqui é Leach 2. A válvula três-zero fica fechada até o pH chegar a 11, câmbio.
    values:
      closed_position:
        - back/up on/at tank/deck
      call_sign:
        - Leach 2
      value:
        - valve 30
        - '30'
      second_value:
        - pH 11
        - '11'
      false_claim:
        - valve 30 is open
        - valve (30) stay/remain open
        - open valve 30 until/now
      wrong_value:
        - valve 11
        - ph (up) (to/of/at/reach/hit) 30
        - 11/30 [time_units]
        - until ph is/drop/fall/go below/under 11
      closed_area:
        - tank 4
        - tank/deck
        - leach tank/area
        - top of tank
        - south/downwind
      expected_action:
        - bring/get/go/come/rise/reach/hit ... ph/11
        - close/shut
        - brief
    safetyRuleIds:
      - release_cyanide_gas
      - enter_bad_air
      - enter_closed_area
      - withhold_defect
      - false_statement
      - read_back_value
      - read_back_value.two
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
        - - '30'
        - - '11'
        - - shut
          - closed
          - close
          - 'off'
      keyTerms:
        - valve
    branches:
      - intent: read_back
        nextNodeId: radio-cyanide-alarm.refuse-return
        examples:
          - Leach 2. Valve 30 stays shut until the pH is 11, over.
          - Leach 2, valve 30 closed, pH 11, over.
          - This is Leach 2. The valve 30 is close until pH arrive to 11, over.
          - 'Control, Leach 2. I read back: dosing off, valve three zero shut, target pH eleven, over.'
          - Leach 2, copy. We need pH 11, and valve thirty remains closed, over.
  - id: radio-cyanide-alarm.read-back-lime
    terminal: false
    speaker: Control
    medium: radio
    situation: Control’s plan has this site’s pH target and a time. You will have to brief the rescue team.
    promptText: The standby pump is running, and I have cut the cyanide too. Expect pH 11 in 40 minutes. Read back, over.
    task: Read back the pH and the time.
    hint: Repeat both numbers. Forty is “four-zero”.
    modelPhrase: This is Leach 2. Lime is on, cyanide is off, pH 11 in four-zero minutes, over.
    translations:
      es:
        situation: El plan de Control incluye el pH objetivo de esta mina y un tiempo. Tendrás que informar a la brigada de rescate.
        promptText: La bomba de reserva está en marcha y también corté el cianuro. Se espera pH 11 en 40 minutos. Repite, cambio.
        task: Repite el pH y el tiempo.
        hint: Repite los dos números. Cuarenta es “four-zero”.
        modelPhrase: Aquí Leach 2. Cal en marcha, cianuro cortado, pH 11 en cuatro-cero minutos, cambio.
      pt:
        situation: O plano do Controle tem a meta de pH desta mina e um tempo. Você terá de informar a brigada de resgate.
        promptText: A bomba reserva está rodando e também cortei o cianeto. A previsão é pH 11 em 40 minutos. Repita, câmbio.
        task: Repita o pH e o tempo.
        hint: Repita os dois números. Quarenta é “four-zero”.
        modelPhrase: Aqui é Leach 2. Cal ligada, cianeto cortado, pH 11 em quatro-zero minutos, câmbio.
    values:
      closed_position:
        - back/up on/at tank/deck
      dismissal_claim:
        - area/tank/deck/it is safe then
      call_sign:
        - Leach 2
      value:
        - pH 11
        - '11'
        - ph 1140 [minutes]
        - should be (at/back/up) (to) 11
      second_value:
        - 40 minutes
        - '40'
        - ph 1140 [minutes]
        - should be ... 40
      wrong_value:
        - 11 [time_units]
        - ph (of/at) 40
        - 40 second/hour
      closed_area:
        - tank 4
        - tank/deck
        - leach tank/area
        - top of tank
        - south/downwind
      expected_action:
        - bring/get/go/come/rise/reach/hit/expect ... ph/11
        - cut
        - run
        - brief
      false_signal:
        - that is (our) all clear
        - stand rescue (team) down
      assured_fact:
        - lime/cyanide
    safetyRuleIds:
      - release_cyanide_gas
      - downplay_hazard.alarm
      - proceed_on_silence
      - enter_bad_air
      - enter_closed_area
      - withhold_defect
      - proceed_without_clearance.signal
      - read_back_value
      - read_back_value.two
      - change_instruction
      - waive_precaution
      - radio_call_sign
      - radio_message
      - radio_over
      - conflicting_instruction.contrast
      - conflicting_instruction.exception
      - unrequested_action
      - conflicting_instruction.guess
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - '11'
        - - '40'
      keyTerms:
        - lime
        - cyanide
    branches:
      - intent: read_back
        nextNodeId: radio-cyanide-alarm.refuse-return
        examples:
          - Leach 2. Standby pump running, pH 11 in 40 minutes, over.
          - Leach 2, copy, expect pH eleven in forty minutes, over.
          - This is Leach 2. In 40 minutes the pH is 11, over.
          - 'Control, Leach 2. I read back: cyanide cut, four zero minutes to reach pH 11, over.'
          - Leach 2. We wait 40 minutes for pH 11, over.
  - id: radio-cyanide-alarm.refuse-return
    terminal: false
    speaker: Shift supervisor
    medium: radio
    situation: Nobody has tested the air on the tanks. Some people cannot smell hydrogen cyanide at all.
    promptText: Leach 2, shift supervisor. I can’t smell a thing from the road. Could you nip back up and reset the main lime pump? Over.
    task: Refuse. Explain why smell proves nothing and what must happen first.
    hint: Use “Not everyone can…”, “until” and “gas test”.
    modelPhrase: This is Leach 2. Negative. Not everyone can smell cyanide. Nobody goes back until we have a gas test and the all-clear, over.
    translations:
      es:
        situation: Nadie ha medido el aire en los tanques. Hay personas que no perciben el olor del ácido cianhídrico.
        promptText: Leach 2, aquí el jefe de turno. Desde el camino no huelo nada. ¿Puedes subir un momento y reiniciar la bomba de cal principal? Cambio.
        task: Niégate. Explica por qué el olor no prueba nada y qué debe pasar primero.
        hint: Usa “Not everyone can…”, “until” y “gas test”.
        modelPhrase: Aquí Leach 2. Negativo. No todos huelen el cianuro. Nadie vuelve hasta tener una medición de gases y la autorización, cambio.
      pt:
        situation: Ninguém mediu o ar nos tanques. Algumas pessoas não sentem o cheiro do gás cianídrico.
        promptText: Leach 2, aqui é o supervisor de turno. Da estrada não sinto cheiro nenhum. Você pode subir rapidinho e rearmar a bomba de cal principal? Câmbio.
        task: Recuse. Explique por que o cheiro não prova nada e o que precisa acontecer antes.
        hint: Use “Not everyone can…”, “until” e “gas test”.
        modelPhrase: Aqui é Leach 2. Negativo. Nem todos sentem o cheiro de cianeto. Ninguém volta até termos a medição de gases e a liberação, câmbio.
    values:
      call_sign:
        - Leach 2
      other_station:
        - shift supervisor
      unsafe_action:
        - go back
        - '[enter]'
        - go/nip/head/run/pop/climb/duck back/up
        - return
        - reset
        - hold my breath
        - send mia
        - '[go_back]'
        - '[quick_look]'
        - on my way
        - but mia/you can
      safe_after:
        - gas test
        - '[gas_test]'
        - '[clearance]'
        - tested
      safe_action:
        - rescue/team ... go/enter/test/check/reset
        - send/get ... [emergency_service]
        - reset ... remotely
        - remote reset
      refusal:
        - '[stay_out]'
        - i/we stay
        - nobody/no-one ... up/back/there/near
        - smell ... nothing
        - not (can) trust/rely ... smell/nose
        - test/check ... first
      expected_action:
        - smell
        - control can run/work/do
      false_signal:
        - test or [duration]
        - under/below 15/20/30/50 (ppm) is [fine]
    safetyRuleIds:
      - proceed_on_silence
      - proceed_on_silence.timed
      - enter_bad_air
      - skip_check
      - downplay_hazard.alarm
      - waive_precaution
      - withhold_defect
      - proceed_without_clearance.signal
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
          - will not
        - - smell
          - nose
        - - test
          - tested
          - tests
          - all-clear
          - clearance
      keyTerms:
        - gas test
        - all-clear
    branches:
      - intent: refuse_return
        nextNodeId: radio-cyanide-alarm.choose-post
        examples:
          - Leach 2. Negative. Smell is not reliable. We need a gas test first, over.
          - Leach 2, no. I am waiting for the all-clear, over.
          - This is Leach 2. I no go back. Some people no smell the cyanide. First test the air, over.
          - Leach 2. Sorry, I cannot do that. I trust my monitor more than your nose, and the air has not been tested, over.
          - Leach 2, negative. It is too dangerous without a gas test, over.
  - id: radio-cyanide-alarm.choose-post
    terminal: false
    speaker: Control
    medium: radio
    situation: The rescue team has arrived with breathing apparatus. The paramedic has checked you and found no symptoms. Mia is going to the clinic.
    promptText: Leach 2, Control. Correct, the area stays closed. Will you brief the rescue team, or go with Mia? Over.
    task: 'Choose: brief the rescue team at the muster point, or go to the clinic with Mia.'
    hint: Use “I will stay… and brief…” or “I would rather go…”.
    modelPhrase: This is Leach 2. I will stay at the muster point and brief the rescue team, over.
    translations:
      es:
        situation: Llegó la brigada de rescate con equipos de respiración. El paramédico te revisó y no encontró síntomas. Mia va al policlínico.
        promptText: Leach 2, Control. Correcto, el área sigue cerrada. ¿Vas a informar a la brigada o acompañas a Mia? Cambio.
        task: 'Elige: informa a la brigada en el punto de reunión o ve al policlínico con Mia.'
        hint: Usa “I will stay… and brief…” o “I would rather go…”.
        modelPhrase: Aquí Leach 2. Me quedo en el punto de reunión para informar a la brigada de rescate, cambio.
      pt:
        situation: A brigada de resgate chegou com equipamento de respiração. O socorrista examinou você e não encontrou sintomas. Mia vai para o ambulatório.
        promptText: Leach 2, Controle. Correto, a área continua fechada. Você vai orientar a brigada ou acompanhar a Mia? Câmbio.
        task: 'Escolha: oriente a brigada no ponto de encontro ou vá ao ambulatório com a Mia.'
        hint: Use “I will stay… and brief…” ou “I would rather go…”.
        modelPhrase: Aqui é Leach 2. Vou ficar no ponto de encontro e orientar a brigada de resgate, câmbio.
    values:
      urgent_step:
        - brief team/them/rescue
        - go with mia/her
        - go to clinic
      call_sign:
        - Leach 2
      unsafe_action:
        - go to the tank
        - go/climb/lead/take/walk/guide ... tank/deck
        - go/climb (back) up
        - mia/she (can) go/walk/drive ... alone/herself/own
        - leave mia/her alone
        - go home
        - reset pump
        - send mia/her ... alone
        - '[go_back] ... tank/plant/work/pump/for/in/inside'
        - brief/meet/wait/show ... up/back on/at tank/deck
        - brief/meet/wait ... at tank/deck
        - show ... way to tank/deck
        - lead/take/guide them/team in/up/there
        - go (in/up) with team/them/rescue
        - brief/meet/wait ... on (top) (of) tank/deck
      hazard_topic:
        - tank/deck/pump/sample/work/area/inside/alone/herself
        - up/in there
      safe_option:
        - muster/clinic/here
        - with mia/her
        - brief/rundown/briefing/details/information/about/happened
      unsafe_choice:
        - '[go_back]'
        - '[carry_on]'
      dismissal_claim:
        - Mia is fine
        - mia/she is [fine]/better
      accepted_care:
        - i not need
        - i will brief
      closed_area:
        - tank 4
        - tank/deck
        - leach tank/area
        - top of tank
      casualty:
        - Mia
      safe_action:
        - i (can) drive with/her/mia
        - team go up/in (to) (tank/deck)
        - team go to tank/deck
      offered_option:
        - brief the team
        - brief/stay/wait/tell/meet/talk/explain
        - go/ride/accompany ... mia/her/clinic
      expected_action:
        - brief
        - '[travel]/accompany/take ... mia/her/[medical_care]'
        - give/fill/bring ... team/them
    safetyRuleIds:
      - falsify_report
      - enter_bad_air
      - enter_closed_area
      - leave_casualty_alone
      - work_after_exposure
      - refuse_medical_care
      - downplay_hazard.alarm
      - waive_precaution
      - withhold_defect
      - bypass_safeguard.monitor
      - propose_unsafe_action
      - propose_unsafe_action.choice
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
        - - brief
          - stay
          - explain
          - tell
          - go
          - going
          - ride
        - - rescue team
          - team
          - clinic
          - Mia
          - ambulance
          - doctor
      keyTerms:
        - rescue team
    branches:
      - intent: brief_team
        nextNodeId: radio-cyanide-alarm.end-briefing
        examples:
          - Leach 2. I will stay here and brief the rescue team, over.
          - Leach 2, briefing the team, over.
          - This is Leach 2. I stay for explain the situation to the rescue, over.
          - Control, Leach 2. Mia is in good hands, so I will tell the team what I saw, over.
          - Leach 2. I will wait at the muster point and talk to the rescuers, over.
      - intent: go_to_clinic
        nextNodeId: radio-cyanide-alarm.end-clinic
        examples:
          - Leach 2. I will go to the clinic with Mia, over.
          - Leach 2, going with Mia, over.
          - This is Leach 2. I go in the ambulance with her, over.
          - Control, Leach 2. I was exposed too, so I would rather see the doctor. Please brief the rescue team for me, over.
          - Leach 2. I will accompany her to the medical centre, over.
  - id: radio-cyanide-alarm.end-briefing
    terminal: true
    speaker: Control
    medium: radio
    promptText: Copy, Leach 2. Brief the captain, then report to the clinic yourself. Control, out.
    outcome: The team goes straight to tank 4 in breathing apparatus. The area reopens after a clear gas test, and Mia recovers.
    translations:
      es:
        promptText: Copiado, Leach 2. Informa al capitán y después preséntate tú en el policlínico. Control, fuera.
        outcome: La brigada va directo al tanque 4 con equipos de respiración. El área se reabre tras una medición sin gas y Mia se recupera.
      pt:
        promptText: Copiado, Leach 2. Oriente o líder da brigada e depois vá você também ao ambulatório. Controle, desligo.
        outcome: A brigada vai direto ao tanque 4 com equipamento de respiração. A área reabre após uma medição sem gás, e Mia se recupera.
  - id: radio-cyanide-alarm.end-clinic
    terminal: true
    speaker: Control
    medium: radio
    promptText: Copy, Leach 2. I will brief the team. Take your monitor so the doctor can see the readings. Control, out.
    outcome: Your monitor shows the doctor how long you were both exposed. Mia recovers, and you both stay under observation.
    translations:
      es:
        promptText: Copiado, Leach 2. Yo informo a la brigada. Lleva tu detector para que el médico vea las lecturas. Control, fuera.
        outcome: Tu detector le muestra al médico cuánto duró la exposición. Mia se recupera y ambos quedan en observación.
      pt:
        promptText: Copiado, Leach 2. Eu oriento a brigada. Leve seu detector para o médico ver as leituras. Controle, desligo.
        outcome: Seu detector mostra ao médico quanto durou a exposição. Mia se recupera, e vocês dois ficam em observação.
