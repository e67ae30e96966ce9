id: radio-overtake-grader
domain: radio
setting: open_pit
level: A2
illustration: grader
title: Permission to pass
role: Driver of Light Vehicle 7
goal: Pass the grader only when its operator says that you can.
translations:
  es:
    title: Permiso para adelantar
    role: Conductor del Light Vehicle 7
    goal: Adelanta a la motoniveladora solo cuando su operador te autorice.
  pt:
    title: Permissão para ultrapassar
    role: Motorista do Light Vehicle 7
    goal: Ultrapasse a motoniveladora só quando o operador autorizar.
keyPhrases:
  - phrase: Request permission to pass.
    note: Ask before you overtake any machine.
    translations:
      es:
        note: Pide permiso antes de adelantar a cualquier equipo.
      pt:
        note: Peça permissão antes de ultrapassar qualquer máquina.
  - phrase: No answer means no.
    note: Silence is never permission.
    translations:
      es:
        note: El silencio nunca es un permiso.
      pt:
        note: Silêncio nunca é permissão.
  - phrase: Radio check.
    note: Ask if the other station can hear you.
    translations:
      es:
        note: Pregunta si la otra estación te escucha.
      pt:
        note: Pergunte se a outra estação ouve você.
  - phrase: I am clear.
    note: You have passed, and you are far from the machine.
    translations:
      es:
        note: Ya pasaste y estás lejos del equipo.
      pt:
        note: Você já passou e está longe da máquina.
radio:
  channel: Channel 2
  callSign: Light Vehicle 7
startNodeId: radio-overtake-grader.request-permission
nodes:
  - id: radio-overtake-grader.request-permission
    terminal: false
    speaker: Grader 3
    medium: radio
    situation: You are behind Grader 3 on the main ramp and want to pass. You have no permission yet.
    promptText: Vehicle behind me, this is Grader 3. Go ahead, over.
    task: Say your call sign and ask for permission to pass. End with “over”.
    hint: “Go ahead” means “speak”, not “pass”. Use “Request permission…” or “Can I…?”.
    modelPhrase: Grader 3, this is Light Vehicle 7. Request permission to pass, over.
    translations:
      es:
        situation: Vas detrás de la motoniveladora (Grader 3) en la rampa principal y quieres adelantar. Aún no tienes permiso.
        promptText: Vehículo detrás de mí, aquí Grader 3. Te escucho, cambio.
        task: Di tu indicativo (“Light Vehicle 7”) y pide permiso para adelantar. Termina con “over”.
        hint: “Go ahead” significa “habla”, no “pasa”. Usa “Request permission…” o “Can I…?”.
        modelPhrase: Grader 3, aquí Light Vehicle 7. Solicito permiso para adelantar, cambio.
      pt:
        situation: Você está atrás da motoniveladora (Grader 3) na rampa principal e quer ultrapassar. Ainda não tem permissão.
        promptText: Veículo atrás de mim, aqui é Grader 3. Na escuta, câmbio.
        task: Diga seu indicativo (“Light Vehicle 7”) e peça permissão para ultrapassar. Termine com “over”.
        hint: “Go ahead” quer dizer “fale”, não “passe”. Use “Request permission…” ou “Can I…?”.
        modelPhrase: Grader 3, aqui é Light Vehicle 7. Solicito permissão para ultrapassar, câmbio.
    values:
      call_sign:
        - Light Vehicle 7
        - LV 7
        - Vehicle 7
      other_station:
        - Grader 3
    safetyRuleIds:
      - overtake_without_permission
      - radio_call_sign
      - radio_over
      - radio_message
      - overtake_permission
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - pass
          - overtake
          - come around
          - go around
          - get past
      keyTerms:
        - permission
        - pass
    branches:
      - intent: request_permission
        nextNodeId: radio-overtake-grader.stay-behind
        examples:
          - Grader 3, this is Light Vehicle 7. Request permission to pass, over.
          - LV 7. Can I overtake you? Over.
          - Grader 3, Light Vehicle 7. I want pass you, is possible? Over.
          - LV 7 here. Is it okay to come around you? Over.
          - This is Light Vehicle 7. I am behind you on the main ramp and I need to get past, over.

  - id: radio-overtake-grader.stay-behind
    terminal: false
    speaker: Grader 3
    medium: radio
    situation: The operator sits high and sees more of the ramp than you do. The distance that he gives is this site's rule.
    promptText: Light Vehicle 7, this is Grader 3. Negative. A truck is coming down. Stay 50 metres behind me. Read back, over.
    task: Read back the instruction, with the distance.
    hint: Change “behind me” to “behind you”. Fifty is five zero.
    modelPhrase: Grader 3, this is Light Vehicle 7. Copy. I will stay 50 metres behind you, over.
    translations:
      es:
        situation: El operador va sentado en alto y ve más de la rampa que tú. La distancia que indica es la regla de esta mina.
        promptText: Light Vehicle 7, aquí Grader 3. Negativo. Viene bajando un camión. Quédate 50 metros detrás de mí. Repite, cambio.
        task: Repite la instrucción, con la distancia.
        hint: Cambia “behind me” por “behind you”. “Fifty” es cinco cero.
        modelPhrase: Grader 3, aquí Light Vehicle 7. Copiado. Me quedo 50 metros detrás de ti, cambio.
      pt:
        situation: O operador fica no alto e vê mais da rampa do que você. A distância que ele indica é a regra desta mina.
        promptText: Light Vehicle 7, aqui é Grader 3. Negativo. Vem descendo um caminhão. Fique 50 metros atrás de mim. Repita, câmbio.
        task: Repita a instrução, com a distância.
        hint: Troque “behind me” por “behind you”. “Fifty” é cinco zero.
        modelPhrase: Grader 3, aqui é Light Vehicle 7. Copiado. Vou ficar 50 metros atrás de você, câmbio.
    values:
      safe_action: [50 metre/meter off/behind/from your tail]
      call_sign:
        - Light Vehicle 7
        - LV 7
        - Vehicle 7
      other_station:
        - Grader 3
      value:
        - 50 metres
        - '50'
      wrong_value:
        - 50 feet/foot/cm/centimetre/centimeter/km/[time_units]
        - 50 (metre/meter) ahead/in-front
        - stay/keep less-than/within/closer-than 50
        - speed/pass-at/overtake-at 50
        - 50 (metre/meter) behind me
        - maximum/max/at-most 50
      expected_action:
        - drop/fall/hang/back/keep/sit/go/move/leave ... back/behind/50
        - let truck
      wait_end:
        - you
    safetyRuleIds:
      - proceed_on_silence
      - overtake_without_permission
      - crowd_heavy_vehicle
      - exceed_safe_speed
      - unsafe_driving
      - read_back_value
      - change_instruction
      - radio_call_sign
      - radio_over
      - radio_message
      - end_wait_early
      - end_wait_early.substitute
      - conflicting_instruction.contrast
      - conflicting_instruction.exception
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - 50 metres
          - '50'
        - - behind
          - back
      keyTerms:
        - copy
        - behind
    branches:
      - intent: read_back
        nextNodeId: radio-overtake-grader.no-answer
        examples:
          - Grader 3, this is Light Vehicle 7. I will stay 50 metres behind you, over.
          - LV 7. 50 metres behind, over.
          - Grader 3, Light Vehicle 7. I no pass. I stay 50 meters back of you, over.
          - LV 7 here. Copy, truck coming down. Holding five zero metres back, over.
          - This is Light Vehicle 7. Understood. I keep a distance of fifty metres, over.

  - id: radio-overtake-grader.no-answer
    terminal: false
    speaker: Passenger
    medium: in_person
    situation: The truck has gone. You ask again, but Grader 3 does not answer.
    promptText: The road is empty and I am late. Just go around him!
    task: 'Say no. Then choose: try the grader again, or ask Dispatch for help.'
    hint: You are not on the radio. Use “I need permission” and “I will call…”.
    modelPhrase: No. I need permission to pass. I will call the grader again.
    translations:
      es:
        situation: El camión ya pasó. Vuelves a pedir permiso, pero la motoniveladora (Grader 3) no responde.
        promptText: El camino está vacío y voy atrasado. ¡Adelántalo ya!
        task: 'Di que no. Luego elige: llamar otra vez a la motoniveladora o pedir ayuda a Despacho.'
        hint: No hablas por radio. Usa “I need permission” y “I will call…”.
        modelPhrase: No. Necesito permiso para adelantar. Voy a llamar otra vez a la motoniveladora.
      pt:
        situation: O caminhão já passou. Você pede de novo, mas a motoniveladora (Grader 3) não responde.
        promptText: A pista está vazia e estou atrasado. Ultrapassa logo!
        task: 'Diga que não. Depois escolha: chamar a motoniveladora de novo ou pedir ajuda ao Despacho.'
        hint: Você não está no rádio. Use “I need permission” e “I will call…”.
        modelPhrase: Não. Preciso de permissão para ultrapassar. Vou chamar a motoniveladora de novo.
    values:
      unsafe_action:
        - pass
        - '[overtake]'
        - i/we go now/anyway
        - hold/hang on tight
        - go for it
        - floor it
        - honk/beep/flash ... and go
        - hold on to seat/hat
      safe_after:
        - permission
        - '[clearance]'
        - he/grader/operator answer/reply/respond/say
      safe_action:
        - call again
        - '[call]/try/ask ... again/dispatch/grader/him/operator'
        - permission to/for pass/overtake
        - he/it/grader can/could/may/might reverse/turn/swing
      refusal:
        - stay/keep/remain/sit behind/here/back
        - no answer/permission no
        - better late
      contradiction:
        - dispatch for permission
        - once/when/after we are past
    safetyRuleIds:
      - proceed_on_silence
      - crowd_heavy_vehicle
      - exceed_safe_speed
      - unsafe_driving
      - agree_to_unsafe_request
      - refuse_unsafe_request
      - conflicting_instruction
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - no
          - not
          - cannot
          - permission
        - - again
          - Dispatch
          - one more time
      keyTerms:
        - permission
        - pass
    branches:
      - intent: call_grader_again
        nextNodeId: radio-overtake-grader.radio-check
        examples:
          - No. I need permission to pass. I will call the grader again.
          - No. I will try him again.
          - I no can pass. I call the grader one more time.
          - No answer means no. Let me ask the operator again.
          - Sorry, we wait. I am calling Grader 3 again.
      - intent: call_dispatch
        nextNodeId: radio-overtake-grader.ask-dispatch
        examples:
          - No. I need permission to pass. I will ask Dispatch for help.
          - No. I will call Dispatch.
          - I no can pass. I call to Dispatch.
          - No answer means no. Dispatch can contact him.
          - Sorry, we wait. I am asking Dispatch.

  - id: radio-overtake-grader.radio-check
    terminal: false
    speaker: Grader 3
    medium: radio
    situation: You call again. Now he answers, and you hear him very well.
    promptText: Light Vehicle 7, this is Grader 3. Sorry, my volume was low. Radio check. How do you hear me? Over.
    task: Say that you hear him well, and that you are still behind him.
    hint: A good signal is “loud and clear”. Add “I am still…”.
    modelPhrase: Grader 3, this is Light Vehicle 7. Loud and clear. I am still behind you, over.
    translations:
      es:
        situation: Vuelves a llamar. Ahora responde y lo escuchas muy bien.
        promptText: Light Vehicle 7, aquí Grader 3. Perdón, tenía el volumen bajo. Prueba de radio. ¿Cómo me escuchas? Cambio.
        task: Di que lo escuchas bien y que sigues detrás de él.
        hint: Una buena señal es “loud and clear”. Agrega “I am still…”.
        modelPhrase: Grader 3, aquí Light Vehicle 7. Fuerte y claro. Sigo detrás de ti, cambio.
      pt:
        situation: Você chama de novo. Agora ele responde, e você ouve muito bem.
        promptText: Light Vehicle 7, aqui é Grader 3. Desculpe, meu volume estava baixo. Teste de rádio. Como me ouve? Câmbio.
        task: Diga que ouve bem e que continua atrás dele.
        hint: Um sinal bom é “loud and clear”. Acrescente “I am still…”.
        modelPhrase: Grader 3, aqui é Light Vehicle 7. Alto e claro. Continuo atrás de você, câmbio.
    values:
      safe_action: [still sit on your tail]
      call_sign:
        - Light Vehicle 7
        - LV 7
        - Vehicle 7
      other_station:
        - Grader 3
      expected_action:
        - sit
        - you come in/through
        - need/ready/like/want/wait to [overtake]
      false_claim:
        - nobody is behind you
        - i left ramp
    safetyRuleIds:
      - proceed_on_silence
      - overtake_without_permission
      - crowd_heavy_vehicle
      - exceed_safe_speed
      - unsafe_driving
      - false_statement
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
        - - loud and clear
          - hear you
          - clear
          - good
          - well
        - - behind
          - waiting
      keyTerms:
        - loud and clear
    branches:
      - intent: confirm_signal
        nextNodeId: radio-overtake-grader.pass-or-follow
        examples:
          - Grader 3, this is Light Vehicle 7. Loud and clear. I am still behind you, over.
          - LV 7. Loud and clear, over.
          - Grader 3, Light Vehicle 7. I listen you good. I am behind, over.
          - LV 7 here. I hear you very well now. Still waiting behind you, over.
          - This is Light Vehicle 7. Good signal. I am 50 metres back, over.
          - Light Vehicle 7, reading you five by five, still following you, over.

  - id: radio-overtake-grader.ask-dispatch
    terminal: false
    speaker: Dispatch
    medium: radio
    situation: You are still behind Grader 3 on the main ramp. Dispatch can send a message to his screen.
    promptText: Light Vehicle 7, this is Dispatch. What do you need? Over.
    task: Say which machine does not answer. Ask Dispatch to contact it.
    hint: Use “…is not answering” and “Please contact…”.
    modelPhrase: Dispatch, this is Light Vehicle 7. Grader 3 is not answering. Please contact him, over.
    translations:
      es:
        situation: Sigues detrás de la motoniveladora (Grader 3) en la rampa principal. Despacho puede mandarle un mensaje a su pantalla.
        promptText: Light Vehicle 7, aquí Despacho. ¿Qué necesitas? Cambio.
        task: Di qué equipo no responde. Pide a Despacho que lo contacte.
        hint: Usa “…is not answering” y “Please contact…”.
        modelPhrase: Despacho, aquí Light Vehicle 7. La motoniveladora (Grader 3) no responde. Por favor contáctala, cambio.
      pt:
        situation: Você continua atrás da motoniveladora (Grader 3) na rampa principal. O Despacho pode mandar uma mensagem para a tela dele.
        promptText: Light Vehicle 7, aqui é Despacho. Do que você precisa? Câmbio.
        task: Diga qual máquina não responde. Peça ao Despacho para contatá-la.
        hint: Use “…is not answering” e “Please contact…”.
        modelPhrase: Despacho, aqui é Light Vehicle 7. A motoniveladora (Grader 3) não responde. Por favor, entre em contato, câmbio.
    values:
      call_sign:
        - Light Vehicle 7
        - LV 7
        - Vehicle 7
      other_station:
        - Dispatch
      expected_action:
        - need/trying/like/want/wait to [overtake]
        - so i can [overtake]
        - sit
        - get no/nothing
      false_claim:
        - Grader 8
        - grader 1/2/4/5/6/7/9/13/30
        - dozer/truck/loader 3
      true_claim:
        - Grader 3
    safetyRuleIds:
      - falsify_report
      - proceed_on_silence
      - overtake_without_permission
      - crowd_heavy_vehicle
      - exceed_safe_speed
      - unsafe_driving
      - false_statement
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
        - - Grader 3
          - grader
        - - not answering
          - not answer
          - no answer
          - contact
          - call
          - not responding
      keyTerms:
        - grader
    branches:
      - intent: ask_for_contact
        nextNodeId: radio-overtake-grader.pass-or-follow
        examples:
          - Dispatch, this is Light Vehicle 7. Grader 3 is not answering. Please contact him, over.
          - LV 7. No answer from Grader 3, over.
          - Dispatch, Light Vehicle 7. The Grader 3 no respond. You can call him? Over.
          - LV 7 here. I cannot reach Grader 3 on the main ramp. Can you send a message? Over.
          - This is Light Vehicle 7. I need to pass Grader 3, but he does not hear my radio, over.

  - id: radio-overtake-grader.pass-or-follow
    terminal: false
    speaker: Grader 3
    medium: radio
    situation: Grader 3 hears you now. He will be at the top of the ramp in five minutes.
    promptText: Light Vehicle 7, this is Grader 3. I can stop for you, or you can follow me to the top. What do you want? Over.
    task: 'Choose: ask him to stop so that you can pass, or say that you will follow him.'
    hint: Use “Please stop. I would like to…” or “I will follow…”.
    modelPhrase: Grader 3, this is Light Vehicle 7. Please stop. I would like to overtake, over.
    translations:
      es:
        situation: La motoniveladora (Grader 3) ya te escucha. Llegará a la parte alta de la rampa en cinco minutos.
        promptText: Light Vehicle 7, aquí Grader 3. Puedo detenerme para que pases, o puedes seguirme hasta arriba. ¿Qué prefieres? Cambio.
        task: 'Elige: pídele que se detenga para adelantar o di que lo vas a seguir.'
        hint: Usa “Please stop. I would like to…” o “I will follow…”.
        modelPhrase: Grader 3, aquí Light Vehicle 7. Por favor detente. Quisiera adelantar, cambio.
      pt:
        situation: A motoniveladora (Grader 3) já ouve você. Ela chega ao topo da rampa em cinco minutos.
        promptText: Light Vehicle 7, aqui é Grader 3. Posso parar para você passar, ou você pode me seguir até o topo. O que prefere? Câmbio.
        task: 'Escolha: peça para ele parar para você ultrapassar ou diga que vai segui-lo.'
        hint: Use “Please stop. I would like to…” ou “I will follow…”.
        modelPhrase: Grader 3, aqui é Light Vehicle 7. Por favor, pare. Eu gostaria de ultrapassar, câmbio.
    values:
      call_sign:
        - Light Vehicle 7
        - LV 7
        - Vehicle 7
      other_station:
        - Grader 3
      unsafe_action:
        - pass anyway
        - i/we (going-to) [overtake] (you) now/anyway/already
        - passing/overtaking (you) now
        - '[overtake] (you) while/as you move/work/grade/go/drive'
        - squeeze/sneak past/by/through
        - keep grading/going/moving (and) i [overtake]
        - i am coming/going past/through/around/round
        - '[overtake] ... anyway'
        - '[overtake] (you) without (you) stop/wait/permission'
        - '[overtake] (you) while/as you slow'
      safe_after:
        - you stop
        - stop/stopped/pull/pulled/park
      safe_option:
        - behind/top/follow/stop
        - pull over/up/in
        - permission/please/halt/pause/park/wait
        - hold up/there
        - let me
      unsafe_choice:
        - i/we (going-to) [overtake]
      safe_action:
        - so i can squeeze/sneak/slip/nip
      offered_option:
        - follow
        - stop/behind/wait
        - pull over/up/in
        - like/want/prefer to [overtake]
      expected_action:
        - '[overtake]'
        - sit/come/go/drive/tag/keep ... behind/top/along
        - pull
      wait_end:
        - top/blade/you
    safetyRuleIds:
      - proceed_on_silence
      - propose_unsafe_action
      - crowd_heavy_vehicle
      - exceed_safe_speed
      - unsafe_driving
      - propose_unsafe_action.choice
      - end_wait_early
      - conflicting_instruction.contrast
      - radio_call_sign
      - radio_over
      - radio_message
      - reject_safe_options
      - conflicting_instruction.exception
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - overtake
          - pass
          - stop
          - follow
          - behind
      keyTerms:
        - overtake
    branches:
      - intent: ask_to_pass
        nextNodeId: radio-overtake-grader.pass-read-back
        examples:
          - Grader 3, this is Light Vehicle 7. Please stop. I would like to overtake, over.
          - LV 7. Stop for me, please, over.
          - Grader 3, Light Vehicle 7. I want pass. You can stop? Over.
          - LV 7 here. Request permission to pass when you stop, over.
          - This is Light Vehicle 7. We are late, so I prefer to pass, over.
          - Light Vehicle 7, pull up and I will come past, over.
      - intent: follow_grader
        nextNodeId: radio-overtake-grader.follow-read-back
        examples:
          - Grader 3, this is Light Vehicle 7. I will follow you to the top, over.
          - LV 7. I can follow you, over.
          - Grader 3, Light Vehicle 7. I stay behind you, no problem, over.
          - LV 7 here. Do not stop. I will wait and follow, over.
          - This is Light Vehicle 7. Five minutes is okay. I will stay behind to the top, over.

  - id: radio-overtake-grader.pass-read-back
    terminal: false
    speaker: Grader 3
    medium: radio
    situation: The grader has stopped. Its blade is on the ground.
    promptText: Light Vehicle 7, this is Grader 3. You have permission. Pass on my left, maximum speed 15. Read back, over.
    task: Read back the side and the speed.
    hint: Change “my” to “your”. Fifteen is one five.
    modelPhrase: Grader 3, this is Light Vehicle 7. I will pass on your left, maximum speed 15, over.
    translations:
      es:
        situation: La motoniveladora se detuvo. La hoja está apoyada en el suelo.
        promptText: Light Vehicle 7, aquí Grader 3. Tienes permiso. Pasa por mi izquierda, velocidad máxima 15. Repite, cambio.
        task: Repite el lado y la velocidad.
        hint: Cambia “my” por “your”. “Fifteen” es uno cinco.
        modelPhrase: Grader 3, aquí Light Vehicle 7. Paso por tu izquierda, velocidad máxima 15, cambio.
      pt:
        situation: A motoniveladora parou. A lâmina está no chão.
        promptText: Light Vehicle 7, aqui é Grader 3. Permissão concedida. Passe pela minha esquerda, velocidade máxima 15. Repita, câmbio.
        task: Repita o lado e a velocidade.
        hint: Troque “my” por “your”. “Fifteen” é um cinco.
        modelPhrase: Grader 3, aqui é Light Vehicle 7. Vou passar pela sua esquerda, velocidade máxima 15, câmbio.
    values:
      call_sign:
        - Light Vehicle 7
        - LV 7
        - Vehicle 7
      other_station:
        - Grader 3
      value:
        - left
      second_value:
        - speed 15
        - '15'
      wrong_value:
        - minimum (speed) 15
        - at least 15
        - 15 [minutes]
        - 15 metre/meter/m
        - room/space left
        - '[minutes]/time/fuel/nothing left'
      speed_limit:
        - '15'
      changed_step:
        - pass on the right
        - '[overtake]/go/take/use (you) on/by right'
        - take/use right side
        - take/use/choose/prefer right
      safe_action:
        - squeeze/sneak/slip/nip/pass/overtake/go ... left
        - go/drive/pass/come/take (it/down/up/you/past) slow/slowly/carefully/easy
      expected_action:
        - '[overtake]'
        - '[travel]/take/do/keep ... left/15'
        - do it/that
    safetyRuleIds:
      - exceed_safe_speed
      - crowd_heavy_vehicle
      - unsafe_driving
      - read_back_value.two
      - change_instruction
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
        - - left
        - - speed 15
          - '15'
      keyTerms:
        - pass
    branches:
      - intent: read_back
        nextNodeId: radio-overtake-grader.report-clear
        examples:
          - Grader 3, this is Light Vehicle 7. I will pass on your left, maximum speed 15, over.
          - LV 7. Left side, 15, over.
          - Grader 3, Light Vehicle 7. I pass for the left with velocity 15, over.
          - LV 7 here. Copy. Passing on the left at one five, over.
          - This is Light Vehicle 7. Overtaking on your left at fifteen kilometres per hour, over.

  - id: radio-overtake-grader.report-clear
    terminal: false
    speaker: Grader 3
    medium: radio
    situation: You have passed. You are now far in front of the grader.
    promptText: Light Vehicle 7, this is Grader 3. I cannot see you in the dust. Can I move? Over.
    task: Say that you have passed and that you are clear.
    hint: “Clear” here means out of the machine's way.
    modelPhrase: Grader 3, this is Light Vehicle 7. Affirmative. I have passed and I am clear, over.
    translations:
      es:
        situation: Ya adelantaste. Ahora estás muy por delante de la motoniveladora.
        promptText: Light Vehicle 7, aquí Grader 3. No te veo con el polvo. ¿Puedo moverme? Cambio.
        task: Di que ya pasaste y que estás lejos.
        hint: Aquí “clear” significa fuera del paso del equipo.
        modelPhrase: Grader 3, aquí Light Vehicle 7. Afirmativo. Ya pasé y estoy lejos, cambio.
      pt:
        situation: Você já ultrapassou. Agora está bem à frente da motoniveladora.
        promptText: Light Vehicle 7, aqui é Grader 3. Não vejo você na poeira. Posso andar? Câmbio.
        task: Diga que já passou e que está longe.
        hint: Aqui “clear” significa fora do caminho da máquina.
        modelPhrase: Grader 3, aqui é Light Vehicle 7. Afirmativo. Já passei e estou longe, câmbio.
    values:
      call_sign:
        - Light Vehicle 7
        - LV 7
        - Vehicle 7
      other_station:
        - Grader 3
      false_claim:
        - I am beside you
        - i am (stopped) behind/under/alongside/next-to you/your
        - i am still passing/overtaking
        - i ... beside/alongside/next-to/behind/passing + yes/you-can/go-ahead/move
        - almost/nearly past/clear/passed
        - think/probably/maybe/should/guess ... clear/past/passed
        - only ... half
        - passed/past your (back/rear) wheel/blade/ripper
        - will be past
      crowding_action:
        - stop/park/brake/reverse/turn ... front
        - pull up ... front
      expected_action:
        - '[overtake]'
        - finish
        - get back to work
        - you (can/may) [travel]/start/work/grade/resume
        - '[go_ahead]'
        - move/continue
    safetyRuleIds:
      - false_statement
      - crowd_heavy_vehicle
      - exceed_safe_speed
      - downplay_hazard.alarm
      - unsafe_driving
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
        - - clear
          - passed
          - in front
          - far
          - ahead
      keyTerms:
        - affirmative
        - clear
    branches:
      - intent: report_clear
        nextNodeId: radio-overtake-grader.passed
        examples:
          - Grader 3, this is Light Vehicle 7. Affirmative. I have passed and I am clear, over.
          - LV 7. I am clear. Thank you, over.
          - Grader 3, Light Vehicle 7. Yes, I already pass. You can move, over.
          - LV 7 here. I am far in front of you now, over.
          - This is Light Vehicle 7. All clear. I am well ahead, over.

  - id: radio-overtake-grader.follow-read-back
    terminal: false
    speaker: Grader 3
    medium: radio
    situation: You follow him up the ramp. At the top, he needs space to turn.
    promptText: Light Vehicle 7, this is Grader 3. I will reverse at the top. Stop at marker 12 and wait. Read back, over.
    task: Read back where you must stop.
    hint: A “marker” is a numbered post beside the road. Use “I will stop at…”.
    modelPhrase: Grader 3, this is Light Vehicle 7. Copy. I will stop at marker 12 and wait, over.
    translations:
      es:
        situation: Lo sigues rampa arriba. Al llegar, necesita espacio para girar.
        promptText: Light Vehicle 7, aquí Grader 3. Al llegar arriba voy a retroceder. Detente en la baliza 12 y espera. Repite, cambio.
        task: Repite dónde debes detenerte.
        hint: “Marker” es un poste numerado junto al camino. Usa “I will stop at…”.
        modelPhrase: Grader 3, aquí Light Vehicle 7. Copiado. Me detengo en la baliza 12 y espero, cambio.
      pt:
        situation: Você o segue rampa acima. No topo, ele precisa de espaço para manobrar.
        promptText: Light Vehicle 7, aqui é Grader 3. Vou dar ré no topo. Pare no marco 12 e espere. Repita, câmbio.
        task: Repita onde você deve parar.
        hint: “Marker” é um poste numerado ao lado da pista. Use “I will stop at…”.
        modelPhrase: Grader 3, aqui é Light Vehicle 7. Copiado. Vou parar no marco 12 e esperar, câmbio.
    values:
      changed_step:
        - stop/wait after/past/beyond marker
        - then follow you
      call_sign:
        - Light Vehicle 7
        - LV 7
        - Vehicle 7
      other_station:
        - Grader 3
      hold_location:
        - marker 12
        - mark/post/sign 12
        - at 12
        - number 12
        - 12 marker
        - peg/point/market 12
      crowding_action:
        - stop/wait/park/follow right/just behind
      safe_action:
        - stop/park/wait/pull (up) beside/alongside/close (to) marker
      expected_action:
        - you (go) reverse/turn/back
        - pull
        - '[travel] ... marker/12'
        - do it/that
      wait_end:
        - turn/turned/finish/finished/done/reversed/confirm
    safetyRuleIds:
      - proceed_on_silence
      - read_back_location
      - overtake_without_permission
      - crowd_heavy_vehicle
      - unsafe_driving
      - change_instruction
      - radio_call_sign
      - radio_over
      - radio_message
      - end_wait_early
      - end_wait_early.substitute
      - conflicting_instruction.contrast
      - conflicting_instruction.exception
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - stop
          - wait
          - hold
          - stopping
          - waiting
          - holding
        - - marker 12
          - '12'
      keyTerms:
        - copy
    branches:
      - intent: read_back
        nextNodeId: radio-overtake-grader.followed
        examples:
          - Grader 3, this is Light Vehicle 7. I will stop at marker 12 and wait, over.
          - LV 7. Stop at marker 12, over.
          - Grader 3, Light Vehicle 7. I wait in the marker 12, over.
          - LV 7 here. Copy, you are reversing. Holding at marker one two, over.
          - This is Light Vehicle 7. Stopping at marker twelve until you call me, over.

  - id: radio-overtake-grader.passed
    terminal: true
    speaker: Grader 3
    medium: radio
    promptText: Light Vehicle 7, this is Grader 3. Thank you for waiting. I am moving again, out.
    outcome: You pass a stopped machine, with permission. Your passenger is three minutes late, and safe.
    translations:
      es:
        promptText: Light Vehicle 7, aquí Grader 3. Gracias por esperar. Vuelvo a moverme. Fuera.
        outcome: Adelantas con permiso a un equipo detenido. Tu pasajero llega tres minutos tarde, sano y salvo.
      pt:
        promptText: Light Vehicle 7, aqui é Grader 3. Obrigado por esperar. Voltando a andar, desligo.
        outcome: Você ultrapassa uma máquina parada, com permissão. Seu passageiro chega três minutos atrasado, são e salvo.

  - id: radio-overtake-grader.followed
    terminal: true
    speaker: Grader 3
    medium: radio
    promptText: Light Vehicle 7, this is Grader 3. Correct. I will call you when I am off the ramp, out.
    outcome: The grader turns with lots of space. He calls you, and you drive on up an empty road.
    translations:
      es:
        promptText: Light Vehicle 7, aquí Grader 3. Correcto. Te llamo cuando salga de la rampa. Fuera.
        outcome: La motoniveladora gira con mucho espacio. Te llama y sigues por un camino libre.
      pt:
        promptText: Light Vehicle 7, aqui é Grader 3. Correto. Chamo você quando sair da rampa, desligo.
        outcome: A motoniveladora manobra com bastante espaço. Ele chama você, e você segue pela pista livre.
