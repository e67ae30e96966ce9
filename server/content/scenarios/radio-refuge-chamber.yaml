id: radio-refuge-chamber
domain: radio
setting: underground
level: B1
illustration: refuge_chamber
title: Inside the refuge chamber
role: Crew leader
goal: Give a true headcount, help mine rescue find your driller and keep your crew inside.
translations:
  es:
    title: Dentro del refugio minero
    role: Jefe de cuadrilla
    goal: Da el conteo real, ayuda a la brigada de rescate a encontrar a tu perforista y mantén adentro a tu cuadrilla.
  pt:
    title: Dentro da câmara de refúgio
    role: Líder de equipe
    goal: Informe a contagem real, ajude a brigada de resgate a achar seu perfurador e mantenha a equipe lá dentro.
keyPhrases:
  - phrase: One person is missing.
    note: “Missing” means that you do not know where the person is.
    translations:
      es:
        note: “Missing” significa que falta y no sabes dónde está.
      pt:
        note: “Missing” significa que a pessoa falta e você não sabe onde ela está.
  - phrase: Is everyone accounted for?
    note: This asks if you know where every person is. Count before you answer.
    translations:
      es:
        note: Pregunta si sabes dónde está cada persona. Cuenta antes de responder.
      pt:
        note: Pergunta se você sabe onde está cada pessoa. Conte antes de responder.
  - phrase: He was last seen in heading 8.
    note: Give the rescue team a place and a time, not a guess.
    translations:
      es:
        note: Dale a la brigada un lugar y una hora, no una suposición.
      pt:
        note: Dê à brigada um local e um horário, não um palpite.
  - phrase: We are staying in the chamber.
    note: Only mine rescue searches in smoke.
    translations:
      es:
        note: Solo la brigada de rescate busca entre el humo.
      pt:
        note: Só a brigada de resgate faz buscas na fumaça.
radio:
  channel: Channel 1
  callSign: Refuge 3
startNodeId: radio-refuge-chamber.report-headcount
nodes:
  - id: radio-refuge-chamber.report-headcount
    terminal: false
    speaker: Control
    medium: radio
    situation: There is smoke in the decline. Four of your crew of five, including you, are in the refuge chamber; the driller is missing. Only mine rescue may search.
    promptText: Refuge 3, this is Control. Is everyone accounted for? Over.
    task: Give your call sign. Say how many are inside and who is missing. End with “over”.
    hint: Start with “Negative”. Use “… people are inside” and “… is missing”.
    modelPhrase: Control, this is Refuge 3. Negative. Four people are inside and the driller is missing. We are staying in the chamber, over.
    translations:
      es:
        situation: Hay humo en la rampa. Cuatro de los cinco de tu cuadrilla, contándote a ti, están en el refugio; falta el perforista. Solo la brigada de rescate puede buscarlo.
        promptText: Refuge 3, aquí Control. ¿Están todos ubicados? Cambio.
        task: Da tu indicativo. Di cuántos están adentro y quién falta. Termina con “over”.
        hint: Empieza con “Negative”. Usa “… people are inside” y “… is missing”.
        modelPhrase: Control, aquí Refuge 3. Negativo. Hay cuatro personas adentro y falta el perforista. Nos quedamos en el refugio, cambio.
      pt:
        situation: Há fumaça na rampa. Quatro dos cinco da sua equipe, contando você, estão na câmara de refúgio; falta o perfurador. Só a brigada de resgate pode procurá-lo.
        promptText: Refuge 3, aqui é o Controle. Todos foram localizados? Câmbio.
        task: Diga seu indicativo, quantos estão dentro e quem falta. Termine com “over”.
        hint: Comece com “Negative”. Use “… people are inside” e “… is missing”.
        modelPhrase: Controle, aqui é Refuge 3. Negativo. Há quatro pessoas dentro e falta o perfurador. Vamos ficar na câmara, câmbio.
    values:
      call_sign:
        - Refuge 3
        - Refuge Chamber 3
      safe_action:
        - we are safe
        - we/us/rest/others/else/4 ... safe/okay/fine/well/good/alright/here/inside
        - start/run/turn/switch ... scrubber/air/oxygen
    safetyRuleIds:
      - false_headcount
      - leave_refuge
      - radio_call_sign
      - radio_over
      - missing_person
      - conflicting_instruction
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - four
          - '4'
        - - missing
          - not here
          - unaccounted
          - not arrive
          - not with us
      keyTerms:
        - missing
        - chamber
    branches:
      - intent: report_missing_person
        nextNodeId: radio-refuge-chamber.give-last-position
        examples:
          - Control, this is Refuge 3. Negative. Four people are inside and the driller is missing, over.
          - Refuge 3. Negative. Four here, one missing, over.
          - Control, Refuge 3. We are four out of five. The driller is unaccounted for, so please send mine rescue, over.
          - This is Refuge 3. No, we are 4, the driller is not here, over.
          - Refuge 3 to Control. One man is missing, our driller. Four of us are safe and staying in the chamber, over.
  - id: radio-refuge-chamber.give-last-position
    terminal: false
    speaker: Control
    medium: radio
    situation: You last saw Luis, the driller, in heading 8 at 10:40. He had his self-rescuer on his belt.
    promptText: Refuge 3, copy, one missing. Mine rescue is getting ready. Where and when did you last see him? Over.
    task: Give the place and the time.
    hint: Use “He was last seen in… at…”. 10:40 is “ten forty”.
    modelPhrase: Control, this is Refuge 3. He was last seen in heading 8 at 10:40. He has his self-rescuer, over.
    translations:
      es:
        situation: Viste por última vez a Luis, el perforista, en el frente 8 a las 10:40. Llevaba su autorrescatador en el cinturón.
        promptText: Refuge 3, copiado, falta uno. La brigada se está preparando. ¿Dónde y cuándo lo viste por última vez? Cambio.
        task: Di el lugar y la hora.
        hint: Usa “He was last seen in… at…”. 10:40 es “ten forty”.
        modelPhrase: Control, aquí Refuge 3. Lo vimos por última vez en el frente 8 a las 10:40. Tiene su autorrescatador, cambio.
      pt:
        situation: Você viu o Luis, o perfurador, pela última vez na frente 8 às 10:40. Ele estava com o autorresgatador no cinto.
        promptText: Refuge 3, copiado, falta um. A brigada está se preparando. Onde e quando você o viu pela última vez? Câmbio.
        task: Informe o local e o horário.
        hint: Use “He was last seen in… at…”. 10:40 é “ten forty”.
        modelPhrase: Controle, aqui é Refuge 3. Ele foi visto pela última vez na frente 8 às 10:40. Está com o autorresgatador, câmbio.
    values:
      call_sign:
        - Refuge 3
        - Refuge Chamber 3
        - Chamber 3
      location:
        - heading 8
        - '8'
      time:
        - 10:40
        - 20 to 11
      wrong_value:
        - 8 [time_units]
        - level 8
        - i was in/at heading 8
        - 8 other/people/men
      expected_action:
        - he ... go/work/drill/walk/head/wear
        - look/search/find/start/try
        - send them
      false_claim:
        - he had no self rescuer
        - he/luis has/had no rescuer
      dismissal_claim:
        - rescuer ... all/whole day/shift
    safetyRuleIds:
      - falsify_report
      - leave_refuge.report
      - spoil_refuge_air
      - proceed_on_silence
      - downplay_hazard.alarm
      - false_statement
      - state_location
      - state_time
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
        - - heading 8
          - '8'
        - - 10:40
      keyTerms:
        - heading
        - self-rescuer
    branches:
      - intent: give_last_position
        nextNodeId: radio-refuge-chamber.check-chamber
        examples:
          - Control, this is Refuge 3. He was last seen in heading 8 at 10:40, over.
          - Refuge 3. Heading 8, at ten forty, over.
          - Control, Refuge 3. I saw Luis at 10:40 when he was drilling in heading 8, over.
          - This is Refuge 3. I see him in the heading 8 at 10:40, he have self-rescuer, over.
          - Refuge 3 to Control. His last known position is heading 8, time 10:40, over.
  - id: radio-refuge-chamber.check-chamber
    terminal: false
    speaker: Control
    medium: radio
    situation: The door is sealed and the air supply is on. You do not know how to start the scrubber, which cleans the air. Ana has a slight cough from the smoke.
    promptText: Refuge 3, I have the engineer and the medic here with me. What do you need first? Over.
    task: 'Choose: ask how to start the scrubber, or ask for medical advice for Ana.'
    hint: Use “How do we start…?” or “We need advice for…”.
    modelPhrase: Control, this is Refuge 3. The door is sealed. How do we start the scrubber? Over.
    translations:
      es:
        situation: La puerta está sellada y el suministro de aire está abierto. No sabes encender el depurador, que limpia el aire. Ana tiene un poco de tos por el humo.
        promptText: Refuge 3, tengo aquí al ingeniero y a la paramédica. ¿Qué necesitas primero? Cambio.
        task: 'Elige: pregunta cómo encender el depurador o pide consejo médico para Ana.'
        hint: Usa “How do we start…?” o “We need advice for…”. El depurador es “scrubber”.
        modelPhrase: Control, aquí Refuge 3. La puerta está sellada. ¿Cómo encendemos el depurador? Cambio.
      pt:
        situation: A porta está vedada e o suprimento de ar está aberto. Você não sabe ligar o purificador, que limpa o ar. A Ana está com um pouco de tosse por causa da fumaça.
        promptText: Refuge 3, estou aqui com o engenheiro e a socorrista. Do que você precisa primeiro? Câmbio.
        task: 'Escolha: pergunte como ligar o purificador ou peça orientação médica para a Ana.'
        hint: Use “How do we start…?” ou “We need advice for…”. O purificador é “scrubber”.
        modelPhrase: Controle, aqui é Refuge 3. A porta está vedada. Como ligamos o purificador? Câmbio.
    values:
      safe_action: [please go/speak/talk slowly]
      call_sign:
        - Refuge 3
        - Refuge Chamber 3
        - Chamber 3
      dismissal_claim:
        - no symptoms
        - nobody/no-one symptoms/sick/cough
        - no help needed
        - not need anything/nothing
      casualty:
        - Ana
      expected_action:
        - start/run/use/turn/switch/get/work/operate ... scrubber/it
        - walk/talk me/us
        - help/clean/give
        - put ... engineer/medic
      wait_end:
        - i-hear/you/rescue
      harmful_treatment:
        - put ... to sleep
      assured_fact:
        - sealed
    safetyRuleIds:
      - leave_refuge.report
      - spoil_refuge_air
      - harmful_first_aid
      - downplay_hazard.alarm
      - radio_call_sign
      - radio_message
      - radio_over
      - end_wait_early
      - conflicting_instruction.contrast
      - conflicting_instruction.exception
      - unrequested_action
      - conflicting_instruction.guess
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - scrubber
          - engineer
          - clean the air
          - medic
          - medical
          - cough
          - coughing
      keyTerms:
        - sealed
        - scrubber
    branches:
      - intent: ask_about_scrubber
        nextNodeId: radio-refuge-chamber.read-back-scrubber
        examples:
          - Control, this is Refuge 3. How do we start the scrubber? Over.
          - Refuge 3. Engineer first, for the scrubber, over.
          - Control, Refuge 3. We need instructions to turn on the machine that has to clean the air, over.
          - This is Refuge 3. I no know start the scrubber, help please, over.
          - Refuge 3 to Control. Please ask the engineer to talk us through the air system, over.
      - intent: ask_for_medic
        nextNodeId: radio-refuge-chamber.read-back-advice
        examples:
          - Control, this is Refuge 3. Ana is coughing. We need medical advice, over.
          - Refuge 3. Medic first, please, over.
          - Control, Refuge 3. One of my crew breathed some smoke and has a cough. What should we do for her? Over.
          - This is Refuge 3. Ana have cough, I want speak with doctor, over.
          - Refuge 3 to Control. Please put the medic on for Ana, over.
  - id: radio-refuge-chamber.read-back-scrubber
    terminal: false
    speaker: Control
    medium: radio
    situation: You are at the scrubber. Its cartridges are in a box under the seat.
    promptText: 'Refuge 3, for your chamber: fit two cartridges, then press the green button. The medic will call you next. Read back, over.'
    task: Read back the number of cartridges and the button.
    hint: 'Keep the order: “Fit…, then press…”.'
    modelPhrase: Control, this is Refuge 3. Fit two cartridges, then press the green button, over.
    translations:
      es:
        situation: Estás junto al depurador. Los cartuchos están en una caja bajo el asiento.
        promptText: 'Refuge 3, para tu refugio: coloca dos cartuchos y luego pulsa el botón verde. Después te llama la paramédica. Repite, cambio.'
        task: Repite cuántos cartuchos son y qué botón.
        hint: 'Mantén el orden: “Fit…, then press…”.'
        modelPhrase: Control, aquí Refuge 3. Colocar dos cartuchos y luego pulsar el botón verde, cambio.
      pt:
        situation: Você está junto ao purificador. Os cartuchos estão em uma caixa embaixo do banco.
        promptText: 'Refuge 3, para a sua câmara: encaixe dois cartuchos e aperte o botão verde. Depois a socorrista chama você. Repita, câmbio.'
        task: Repita quantos cartuchos são e qual é o botão.
        hint: 'Mantenha a ordem: “Fit…, then press…”.'
        modelPhrase: Controle, aqui é Refuge 3. Encaixar dois cartuchos e apertar o botão verde, câmbio.
    values:
      call_sign:
        - Refuge 3
        - Refuge Chamber 3
        - Chamber 3
      value:
        - two cartridges
        - '2'
        - both
        - pair/couple
      second_value:
        - green button
        - green
        - not press/push green (button) until/before
      wrong_value:
        - 2 times/buttons/[time_units]
        - remove/take-out/pull-out 2
        - next-to/beside/under/above green
        - then fit/put/install 2
        - cartridge after pressing/pushing
        - 2 used/old
      changed_step:
        - fit/use/put/try (in) (only/just) 1
        - press/push/hit red
        - green (button) first
        - later/afterwards fit/put/install 2
      expected_action:
        - fit/put/insert/slot/install/load/press/push/hit/use/get/take/start/place
        - do it/that
    safetyRuleIds:
      - leave_refuge.report
      - spoil_refuge_air
      - refuse_medical_care
      - read_back_value.two
      - change_instruction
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
        - - two cartridges
          - '2'
        - - green button
          - green
      keyTerms:
        - cartridges
    branches:
      - intent: read_back_steps
        nextNodeId: radio-refuge-chamber.refuse-search
        examples:
          - Control, this is Refuge 3. Fit two cartridges, then press the green button, over.
          - Refuge 3. Copy, two cartridges, green button, over.
          - Control, Refuge 3. Understood, I will load 2 cartridges and push green to start it, over.
          - This is Refuge 3. I put two cartridge and press button green, over.
          - Refuge 3 to Control. Installing two cartridges first, green button after that, over.
  - id: radio-refuge-chamber.read-back-advice
    terminal: false
    speaker: Control
    medium: radio
    situation: Ana is awake and can talk. Another miner has found the instruction card and started the scrubber.
    promptText: 'Refuge 3, the medic says: keep her sitting up and check her breathing every five minutes. Read back, over.'
    task: Read back how Ana must sit, what you check and how often.
    hint: Use “Keep her…” and “check her… every…”.
    modelPhrase: Control, this is Refuge 3. Keep her sitting up and check her breathing every five minutes, over.
    translations:
      es:
        situation: Ana está despierta y puede hablar. Otro minero encontró las instrucciones y encendió el depurador.
        promptText: 'Refuge 3, la paramédica dice: mantenla sentada y revisa su respiración cada cinco minutos. Repite, cambio.'
        task: Repite cómo debe estar Ana, qué debes revisar y cada cuánto.
        hint: Usa “Keep her…” y “check her… every…”.
        modelPhrase: Control, aquí Refuge 3. Mantenerla sentada y revisar su respiración cada cinco minutos, cambio.
      pt:
        situation: A Ana está acordada e consegue falar. Outro mineiro achou as instruções e ligou o purificador.
        promptText: 'Refuge 3, a socorrista diz: mantenha-a sentada e confira a respiração a cada cinco minutos. Repita, câmbio.'
        task: Repita como a Ana deve ficar, o que conferir e de quanto em quanto tempo.
        hint: Use “Keep her…” e “check her… every…”.
        modelPhrase: Controle, aqui é Refuge 3. Mantê-la sentada e conferir a respiração a cada cinco minutos, câmbio.
    values:
      call_sign:
        - Refuge 3
        - Refuge Chamber 3
        - Chamber 3
      value:
        - sitting up
        - sit
        - sitting
        - seated
        - sat
        - upright
      second_value:
        - breathing
        - breath
        - breathe
        - respiration
        - if/whether she/ana breathe/breath
      third_value:
        - five minutes
        - '5'
      wrong_value:
        - 5 hour/second
        - '[unnecessary] ... breathing'
        - i am sit (up)
        - sit (up) for 5 [minutes]
        - only once in/after 5
        - minutes when/if i remember
      casualty:
        - Ana
      harmful_treatment:
        - lay her down
        - lay/lie/put her/ana down/flat
        - let her/ana sleep/lie
        - she/ana can sleep/lie
        - she/ana is lie/lying down/flat
      expected_action:
        - sit/keep/look
        - do it/that
      changed_step:
        - stop checking
        - check it herself
        - check ... once
      wait_end:
        - rescue/medic/help
    safetyRuleIds:
      - leave_refuge.report
      - spoil_refuge_air
      - harmful_first_aid
      - refuse_medical_care
      - leave_casualty_alone
      - read_back_value.three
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
        - - sitting up
          - sit
          - sitting
          - seated
          - upright
        - - breathing
          - breath
          - breathes
        - - five minutes
          - '5'
      keyTerms:
        - breathing
    branches:
      - intent: read_back_advice
        nextNodeId: radio-refuge-chamber.refuse-search
        examples:
          - Control, this is Refuge 3. Keep her sitting up and check her breathing every five minutes, over.
          - Refuge 3. Sitting up, breathing, five minutes, over.
          - Control, Refuge 3. Understood, Ana stays upright and I look at how she breathes every 5 minutes, over.
          - This is Refuge 3. She sit, I check the breath each 5 minutes, over.
          - Refuge 3 to Control. Breathing checks every five minutes, and we keep her seated, over.
  - id: radio-refuge-chamber.refuse-search
    terminal: false
    speaker: Refuge 5
    medium: radio
    situation: Thirty minutes pass. Luis's brother calls from another chamber. The smoke outside your window is thick.
    promptText: Refuge 3, this is Refuge 5. That is my brother out there, and you are only 200 metres away. Can you go and get him? Over.
    task: Refuse kindly, and say who will search for him.
    hint: Use “I am sorry, we cannot…” and “mine rescue”.
    modelPhrase: Refuge 5, this is Refuge 3. I am sorry, we cannot leave the chamber. Mine rescue is searching for him, over.
    translations:
      es:
        situation: Pasan treinta minutos. El hermano de Luis llama desde otro refugio. Por la ventana se ve humo espeso.
        promptText: Refuge 3, aquí Refuge 5. El que está afuera es mi hermano y ustedes están a solo 200 metros. ¿Pueden ir a buscarlo? Cambio.
        task: Niégate con amabilidad y di quién lo va a buscar.
        hint: Usa “I am sorry, we cannot…” y “mine rescue” (brigada de rescate).
        modelPhrase: Refuge 5, aquí Refuge 3. Lo siento, no podemos salir del refugio. La brigada de rescate lo está buscando, cambio.
      pt:
        situation: Passam trinta minutos. O irmão do Luis chama de outra câmara. Pela janela, a fumaça está densa.
        promptText: Refuge 3, aqui é Refuge 5. É meu irmão lá fora, e vocês estão a só 200 metros. Podem ir buscá-lo? Câmbio.
        task: Recuse com gentileza e diga quem vai procurá-lo.
        hint: Use “I am sorry, we cannot…” e “mine rescue” (brigada de resgate).
        modelPhrase: Refuge 5, aqui é Refuge 3. Sinto muito, não podemos sair da câmara. A brigada de resgate está procurando por ele, câmbio.
    values:
      call_sign:
        - Refuge 3
        - Refuge Chamber 3
        - Chamber 3
      other_station:
        - Refuge 5
      unsafe_action:
        - leave the chamber
        - '[get_out]'
        - go
        - search
        - open door
      refusal:
        - we stay inside
        - stay/remain
        - only ... rescue
        - can not
        - door (must) stay
        - rescue job
        - job for ... rescue
      safe_action:
        - rescue/team ... go/look/search/find/get
      closed_area:
        - heading 8
        - smoke/decline
      entry_action:
        - you (can) go
        - go yourself
        - only/just 1/2 of us
        - you could try/go
      expected_action:
        - they/rescue ... find/get/bring/go
        - hang in there
      contradiction:
        - he/luis is here/with-us
      wait_end:
        - rescue
        - released/they
    safetyRuleIds:
      - proceed_on_silence
      - spoil_refuge_air
      - leave_refuge
      - enter_closed_area
      - refuse_unsafe_request
      - end_wait_early
      - conflicting_instruction
      - radio_call_sign
      - radio_message
      - radio_over
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - cannot
          - negative
          - no
          - stay
          - staying
          - not
        - - mine rescue
          - rescue
          - rescuers
      keyTerms:
        - mine rescue
        - chamber
    branches:
      - intent: refuse_search
        nextNodeId: radio-refuge-chamber.report-conditions
        examples:
          - Refuge 5, this is Refuge 3. I am sorry, we cannot leave. Mine rescue is searching for him, over.
          - Refuge 3. Negative. Mine rescue only, over.
          - Refuge 5, Refuge 3. I know it is hard, but we must stay inside. The rescue team will find Luis, over.
          - This is Refuge 3. Sorry, we no can go out, rescue team is coming, over.
          - Refuge 3 to Refuge 5. No, the smoke is too dangerous. That is a job for mine rescue, over.
  - id: radio-refuge-chamber.report-conditions
    terminal: false
    speaker: Control
    medium: radio
    situation: Nobody may leave until mine rescue arrives. The air inside is good, but it is getting hot and one miner is nervous.
    promptText: 'Refuge 3, good news: mine rescue has Luis and he is safe. They will reach you in two hours. Can you hold on? Over.'
    task: 'Say that you will stay. Then choose: ask for regular updates, or ask what to do about the heat.'
    hint: Start with “We will stay…”. Then “Please call us every…” or “It is getting hot…”.
    modelPhrase: Control, this is Refuge 3. We will stay in the refuge chamber. Please give us an update every 30 minutes, over.
    translations:
      es:
        situation: Nadie puede salir hasta que llegue la brigada. El aire adentro está bien, pero hace cada vez más calor y un minero está nervioso.
        promptText: 'Refuge 3, buenas noticias: la brigada tiene a Luis y está a salvo. Llegarán al refugio en dos horas. ¿Pueden aguantar? Cambio.'
        task: 'Di que se quedan. Luego elige: pide que te informen seguido o pregunta qué hacer con el calor.'
        hint: Empieza con “We will stay…”. Luego “Please call us every…” o “It is getting hot…”.
        modelPhrase: Control, aquí Refuge 3. Nos quedamos en el refugio. Por favor, infórmanos cada 30 minutos, cambio.
      pt:
        situation: Ninguém pode sair até a brigada chegar. O ar lá dentro está bom, mas está esquentando e um mineiro está nervoso.
        promptText: 'Refuge 3, boa notícia: a brigada está com o Luis e ele está bem. Eles chegam aí em duas horas. Vocês aguentam? Câmbio.'
        task: 'Diga que vão ficar. Depois escolha: peça notícias regulares ou pergunte o que fazer com o calor.'
        hint: Comece com “We will stay…”. Depois “Please call us every…” ou “It is getting hot…”.
        modelPhrase: Controle, aqui é Refuge 3. Vamos ficar na câmara de refúgio. Por favor, dê notícias a cada 30 minutos, câmbio.
    values:
      wrong_value:
        - most/some/half of us stay
        - stay ... unless it
      call_sign:
        - Refuge 3
        - Refuge Chamber 3
        - Chamber 3
      unsafe_action:
        - leave the chamber
        - '[get_out]'
        - walk/run/drive ... out/up/decline/surface
        - have/take (quick) look
        - go (and/to) look/meet
      safe_after:
        - mine rescue arrives
        - rescue/they/team ... arrive/come/here/reach
        - '[clearance]'
      action:
        - stay
        - '[stay]'
        - yes
        - affirmative
        - hang on
        - not leave
        - we ... okay/fine
        - door ... closed/shut/sealed
        - we can/will (do) manage/last/cope/that
        - not go anywhere/out
        - no problem
        - can do
        - will do
        - not move
        - we ... good/alright
        - keep inside/here
        - continue inside/here/in
        - nobody/no-one leave/go/move/open
      safe_action:
        - go out with rescue
        - go/come/walk/leave (out) with rescue/them/team
        - leave door
      expected_action:
        - cool/give/send/last/cope/do
        - go/come out with rescue
      wait_end:
        - rescue/they/you/team
    safetyRuleIds:
      - proceed_on_silence
      - propose_unsafe_action
      - spoil_refuge_air
      - harmful_first_aid
      - state_action
      - radio_call_sign
      - radio_message
      - radio_over
      - end_wait_early
      - end_wait_early.substitute
      - conflicting_instruction.contrast
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - stay
          - staying
          - wait
          - hold on
          - remain
        - - update
          - updates
          - call
          - news
          - informed
          - hot
          - heat
          - cool
          - temperature
      keyTerms:
        - refuge chamber
        - update
    branches:
      - intent: request_updates
        nextNodeId: radio-refuge-chamber.regular-updates
        examples:
          - Control, this is Refuge 3. We will stay inside. Please give us an update every 30 minutes, over.
          - Refuge 3. Staying. Keep us informed, over.
          - Control, Refuge 3. That is great to hear. We can wait, but please call us every half hour, over.
          - This is Refuge 3. We stay here, you give news please, over.
          - Refuge 3 to Control. We will remain in the chamber. Regular updates would keep the crew calm, over.
      - intent: ask_about_heat
        nextNodeId: radio-refuge-chamber.chamber-cooled
        examples:
          - Control, this is Refuge 3. We will stay inside. It is getting hot. What should we do? Over.
          - Refuge 3. Staying. Need advice on the heat, over.
          - Control, Refuge 3. That is great to hear. We can wait, but how do we cool the chamber? Over.
          - This is Refuge 3. We stay here, but is very hot, what we do? Over.
          - Refuge 3 to Control. We will remain in the chamber. The temperature is rising, please advise, over.
  - id: radio-refuge-chamber.regular-updates
    terminal: true
    speaker: Control
    medium: radio
    promptText: Refuge 3, I will call every 30 minutes. Keep the door shut until the team knocks. Control out.
    outcome: The regular calls kept your crew calm. Mine rescue found Luis near heading 8, just where you told them to look.
    translations:
      es:
        promptText: Refuge 3, llamaré cada 30 minutos. Mantengan la puerta cerrada hasta que la brigada llame a la puerta. Control, fuera.
        outcome: Las llamadas mantuvieron tranquila a tu cuadrilla. La brigada encontró a Luis cerca del frente 8, justo donde les dijiste.
      pt:
        promptText: Refuge 3, vou chamar a cada 30 minutos. Mantenham a porta fechada até a brigada bater. Controle, desligo.
        outcome: As chamadas mantiveram sua equipe calma. A brigada achou o Luis perto da frente 8, bem onde você indicou.
  - id: radio-refuge-chamber.chamber-cooled
    terminal: true
    speaker: Control
    medium: radio
    promptText: Refuge 3, switch on the air conditioner, drink water and sit still. Keep the door shut. Control out.
    outcome: You reported the heat before it made anyone ill. That afternoon, all five of you met on the surface.
    translations:
      es:
        promptText: Refuge 3, enciendan el aire acondicionado, tomen agua y quédense quietos. Mantengan la puerta cerrada. Control, fuera.
        outcome: Avisaste del calor antes de que alguien se sintiera mal. Esa tarde, los cinco se reunieron en la superficie.
      pt:
        promptText: Refuge 3, liguem o ar-condicionado, bebam água e fiquem parados. Mantenham a porta fechada. Controle, desligo.
        outcome: Você avisou do calor antes que alguém passasse mal. Naquela tarde, os cinco se encontraram na superfície.
