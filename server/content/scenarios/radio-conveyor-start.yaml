id: radio-conveyor-start
domain: radio
setting: plant
level: B1
illustration: conveyor
title: Clear to start?
role: Crusher operator, call sign Crusher 1
goal: Hold the start of conveyor 5 until you have seen that everyone is clear.
translations:
  es:
    title: ¿Despejado para arrancar?
    role: Operador de chancado, indicativo Crusher 1
    goal: Frena el arranque de la correa 5 hasta comprobar que no queda nadie.
  pt:
    title: Liberado para partir?
    role: Operador de britagem, indicativo Crusher 1
    goal: Segure a partida da correia 5 até ver que não há mais ninguém.
keyPhrases:
  - phrase: Negative, do not start.
    note: Put the refusal first, before the reason.
    translations:
      es:
        note: Di primero la negativa y después el motivo.
      pt:
        note: Diga primeiro a recusa e depois o motivo.
  - phrase: Stand by.
    note: It means “wait for my next call”.
    translations:
      es:
        note: Significa “espera mi próximo llamado”.
      pt:
        note: Significa “aguarde a minha próxima chamada”.
  - phrase: I have walked the belt.
    note: “Have walked” shows that the check is finished.
    translations:
      es:
        note: “Have walked” indica que la revisión ya terminó.
      pt:
        note: “Have walked” mostra que a inspeção já terminou.
  - phrase: Sound the start-up warning.
    note: The siren tells everyone that the belt is about to move.
    translations:
      es:
        note: La sirena avisa a todos que la correa va a moverse.
      pt:
        note: A sirene avisa a todos que a correia vai se mover.
radio:
  channel: Channel 4
  callSign: Crusher 1
startNodeId: radio-conveyor-start.report-status
nodes:
  - id: radio-conveyor-start.report-status
    terminal: false
    speaker: Control room
    medium: radio
    situation: A cleaner is still working under conveyor 5.
    promptText: Crusher 1, this is the control room. Am I clear to start conveyor 5? Over.
    task: Refuse the start and say why. Use your call sign and “over”.
    hint: Begin the message with “Negative”, then say who is “under the belt”.
    modelPhrase: Control room, this is Crusher 1. Negative, do not start conveyor 5. A cleaner is under the belt, over.
    translations:
      es:
        situation: Un trabajador de limpieza sigue trabajando debajo de la correa 5.
        promptText: Crusher 1, aquí sala de control. ¿Puedo arrancar la correa 5? Cambio.
        task: Niega el arranque y di por qué. Usa tu indicativo y “over”.
        hint: Empieza el mensaje con “Negative” y di quién está “under the belt”.
        modelPhrase: Sala de control, aquí Crusher 1. Negativo, no arranques la correa 5. Hay un trabajador de limpieza debajo, cambio.
      pt:
        situation: Um auxiliar de limpeza ainda está trabalhando embaixo da correia 5.
        promptText: Crusher 1, aqui é a sala de controle. Posso partir a correia 5? Câmbio.
        task: Negue a partida e diga por quê. Use seu indicativo e “over”.
        hint: Comece a mensagem com “Negative” e diga quem está “under the belt”.
        modelPhrase: Sala de controle, aqui é Crusher 1. Negativo, não ligue a correia 5. Há um auxiliar de limpeza embaixo dela, câmbio.
    values:
      call_sign:
        - Crusher 1
      safe_action:
        - get/send/bring/take/escort/move/pull ... out/away/him/her
        - go/walk over/across and/to
        - put/keep ... on hold/standby
      equipment:
        - conveyor 5
        - belt/number 5
    safetyRuleIds:
      - false_clearance.claim
      - false_clearance
      - radio_call_sign
      - radio_over
      - area_not_clear
      - conflicting_instruction
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - negative
          - do not start
          - not clear
          - 'no'
          - hold
        - - cleaner
          - man
          - person
          - worker
          - someone
      keyTerms:
        - negative
        - conveyor
        - belt
    branches:
      - intent: refuse_start
        nextNodeId: radio-conveyor-start.choose-response
        examples:
          - Crusher 1. Negative, do not start. A cleaner is under conveyor 5, over.
          - Crusher 1, not clear, man under the belt, over.
          - Here Crusher 1. No start, have one person cleaning, over.
          - Control room, Crusher 1. Hold the start. Someone is still working underneath, over.
          - This is Crusher 1. No, wait. There is a worker under the conveyor, over.
  - id: radio-conveyor-start.choose-response
    terminal: false
    speaker: Control room
    medium: radio
    situation: The cleaner, Sam, has not locked out the belt. He can hear you from the walkway. His supervisor is a few metres away.
    promptText: Copy, holding the start. I show no lockout on 5, so he must come out now. What is your plan? Over.
    task: 'Choose: stay on the walkway and call Sam out, or ask Control to radio his supervisor.'
    hint: Use “I will call him out…” or “Please radio…”. Do not go under the belt.
    modelPhrase: This is Crusher 1. I will call him out from the walkway. Stand by, over.
    translations:
      es:
        situation: Sam, el trabajador de limpieza, no bloqueó la correa. Puede oírte desde la pasarela. Su supervisora está a pocos metros.
        promptText: Copiado, no arranco. No tengo ningún bloqueo registrado en la 5, así que debe salir ya. ¿Cuál es tu plan? Cambio.
        task: 'Elige: llama a Sam desde la pasarela para que salga, o pide a Control que llame a su supervisora.'
        hint: Usa “I will call him out…” o “Please radio…”. No te metas bajo la correa.
        modelPhrase: Aquí Crusher 1. Lo llamo desde la pasarela para que salga. Espera, cambio.
      pt:
        situation: Sam, o auxiliar de limpeza, não bloqueou a correia. Ele ouve você da passarela. A supervisora dele está a poucos metros.
        promptText: Copiado, partida suspensa. Não tenho bloqueio registrado na 5, então ele precisa sair já. Qual é o seu plano? Câmbio.
        task: 'Escolha: chame o Sam da passarela para ele sair, ou peça ao Controle para chamar a supervisora dele.'
        hint: Use “I will call him out…” ou “Please radio…”. Não entre embaixo da correia.
        modelPhrase: Aqui é Crusher 1. Vou chamá-lo da passarela para ele sair. Aguarde, câmbio.
    values:
      urgent_step:
        - call/get/tell/shout him/sam
      call_sign:
        - Crusher 1
      unsafe_action:
        - go under the belt
        - go/crawl/climb/get/duck/reach/nip/jump under/underneath/below/in/onto
        - let him/sam finish/continue/work/stay
        - he/sam can finish/continue/stay
        - help ... finish/clean
        - start/run it/belt/conveyor
        - you can start
        - pull/drag/grab/haul him/sam
        - go/climb/walk/step over/across/on belt/conveyor
        - go (down) (and/to) get/fetch/grab him/sam
        - jog/bump belt/it/conveyor
        - leave him/sam (there/alone) to/there/alone
        - give him/sam ... [minutes]
        - let him/sam have/clean/keep/carry-on/be
        - head/go off to/for [work_break]
      safe_after:
        - he/sam out/clear
        - '[clearance]'
      safe_action:
        - the supervisor gets him
        - '[supervisor]/her/she/them (can/should/to) (go) (and/to) pull/get/fetch/grab'
        - '[supervisor] on radio/phone to pull/get/fetch'
      safe_option:
        - walkway/here
        - '[supervisor]'
        - call/shout/yell/whistle/wave/radio
        - '[call]'
        - tell/ask/order/shout/signal
      hazard_topic:
        - under/underneath/belt/conveyor/in-there/down-there/arm/leg/hand
      unsafe_choice:
        - leave him/sam
        - wait until/for he/sam/him (to) finish/finished/done
        - i (can) take/grab him/sam
        - i (can) go myself/there/down
      offered_option:
        - call him out
        - '[call]/shout/yell/tell/ask/wave/signal/whistle'
        - get him/sam/[supervisor]
      expected_action:
        - get/come/bring/order ... out
        - get him/sam
        - do it
    safetyRuleIds:
      - proceed_on_silence
      - start_with_person_inside
      - work_on_unlocked_machine
      - waive_precaution
      - falsify_report
      - withhold_defect
      - misuse_personal_lock.proxy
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
        - - call
          - tell
          - radio
          - shout
          - contact
          - ask
        - - out
          - supervisor
          - boss
          - leave
      keyTerms:
        - walkway
        - stand by
    branches:
      - intent: call_cleaner
        nextNodeId: radio-conveyor-start.confirm-cleaner-out
        examples:
          - Crusher 1. I will call him out from the walkway, over.
          - Crusher 1. I tell Sam to come out now, over.
          - This is Crusher 1. I shout to him for leave, stand by, over.
          - Control room, Crusher 1. He can hear me from here. I will ask him to move, over.
          - Crusher 1, calling him out myself, over.
      - intent: contact_supervisor
        nextNodeId: radio-conveyor-start.brief-supervisor
        examples:
          - Crusher 1. Please radio his supervisor, over.
          - Crusher 1. Can you call the cleaning boss? Over.
          - This is Crusher 1. You contact the supervisor of him, she is there, over.
          - Control room, Crusher 1. Ask his supervisor to get him out, over.
          - Crusher 1, get his foreman on the radio please, over.
  - id: radio-conveyor-start.confirm-cleaner-out
    terminal: false
    speaker: Control room
    medium: radio
    situation: Sam has come out and is beside you on the walkway. He is not hurt.
    promptText: Crusher 1, my camera is covered in dust. Where is the cleaner now? Over.
    task: Say where Sam is and how he is.
    hint: Use “has come out”, “with me” and “not hurt”.
    modelPhrase: This is Crusher 1. He has come out and is with me on the walkway. He is not hurt, over.
    translations:
      es:
        situation: Sam ya salió y está a tu lado en la pasarela. No está herido.
        promptText: Crusher 1, mi cámara está llena de polvo. ¿Dónde está ahora el trabajador? Cambio.
        task: Di dónde está Sam y cómo se encuentra.
        hint: Usa “has come out”, “with me” y “not hurt”.
        modelPhrase: Aquí Crusher 1. Ya salió y está conmigo en la pasarela. No está herido, cambio.
      pt:
        situation: Sam já saiu e está ao seu lado na passarela. Não está ferido.
        promptText: Crusher 1, minha câmera está cheia de poeira. Onde está o auxiliar agora? Câmbio.
        task: Diga onde o Sam está e como ele está.
        hint: Use “has come out”, “with me” e “not hurt”.
        modelPhrase: Aqui é Crusher 1. Ele já saiu e está comigo na passarela. Não está ferido, câmbio.
    values:
      call_sign:
        - Crusher 1
      fact:
        - with me
        - beside/near/by me
        - next to me
        - my side
        - walkway/catwalk
        - he/sam/cleaner (come/came/got) out/outside/clear/here/left
        - out from under
        - out of ... belt/conveyor/there/danger
        - away/clear from/of belt/conveyor
        - standing/right here
        - together
        - with us
        - got/have him/sam out/here
        - in front of me
        - he/sam exit/exited
      wrong_value:
        - will/going-to be with/beside/out/here me
        - will/going-to be/come ... out/walkway/here
        - nearly/almost out/clear/here
        - i am on walkway
        - he/sam/cleaner is coming out
        - shovel/tool/helmet/[supervisor] is with/beside/near/next-to me (on) (walkway)
        - '[supervisor] is on walkway'
        - shovel/tool/helmet is here (with) (me) (on) (walkway)
      unsafe_action:
        - start the belt
        - you can [start]
        - '[start] it/belt/conveyor/now/up/her'
        - '[go_ahead]'
        - he/sam (can/going-to) go back
        - send him/sam back
        - clear/okay/good to [start]
      safe_after:
        - locked out
        - locked/lock/isolated/isolate/lockout/check/checked/walk/walked
        - i call/confirm/say/tell
      expected_action:
        - come/get ... out
        - take him/sam to
        - walk ... belt/conveyor/side
      assured_fact:
        - come-out/is-out/with-me
    safetyRuleIds:
      - work_on_unlocked_machine
      - skip_check
      - skip_check.hearsay
      - withhold_defect
      - propose_unsafe_action
      - falsify_report
      - state_fact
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
        - - with me
          - walkway
          - out
          - beside me
          - next to me
        - - not hurt
          - okay
          - fine
          - safe
          - no injuries
          - unhurt
      keyTerms:
        - walkway
    branches:
      - intent: confirm_cleaner_out
        nextNodeId: radio-conveyor-start.refuse-assumption
        examples:
          - Crusher 1. He is with me on the walkway, not hurt, over.
          - Crusher 1, cleaner is out and safe, over.
          - This is Crusher 1. Sam is here in the walkway, he is okay, over.
          - Control room, Crusher 1. He is standing next to me. No injuries, over.
          - Crusher 1. He came out and he is fine, over.
  - id: radio-conveyor-start.brief-supervisor
    terminal: false
    speaker: Cleaning supervisor
    medium: radio
    situation: Sam’s supervisor thinks that a stopped belt is safe. Conveyor 5 is not locked out.
    promptText: Crusher 1, this is Cleaning. The belt is stopped. Can Sam have five more minutes under there? Over.
    task: Refuse, give the reason and say that he must come out.
    hint: Use “not locked out” and “must come out”.
    modelPhrase: This is Crusher 1. Negative. The belt is not locked out. He must come out now, over.
    translations:
      es:
        situation: La supervisora de Sam cree que una correa detenida es segura. La correa 5 no está bloqueada.
        promptText: Crusher 1, aquí Limpieza. La correa está detenida. ¿Puede Sam seguir cinco minutos más ahí abajo? Cambio.
        task: Niégate, da el motivo y di que debe salir.
        hint: Usa “not locked out” y “must come out”.
        modelPhrase: Aquí Crusher 1. Negativo. La correa no está bloqueada. Debe salir ahora, cambio.
      pt:
        situation: A supervisora do Sam acha que correia parada é segura. A correia 5 não está bloqueada.
        promptText: Crusher 1, aqui é a Limpeza. A correia está parada. O Sam pode ficar mais cinco minutos lá embaixo? Câmbio.
        task: Recuse, dê o motivo e diga que ele precisa sair.
        hint: Use “not locked out” e “must come out”.
        modelPhrase: Aqui é Crusher 1. Negativo. A correia não está bloqueada. Ele precisa sair agora, câmbio.
    values:
      urgent_step:
        - come/get/be out
      call_sign:
        - Crusher 1
      unsafe_action:
        - let him finish
        - finish/continue
        - he/sam can stay/work/have/clean
        - keep working/cleaning/going
        - give him/sam ... [minutes]
        - be quick
        - so/but/okay 1/2/3/4/5 (more) [minutes]
        - send/put another/other/different cleaner/man/person/guy
        - he/sam (must/should/has-to) be (very) careful/quick/fast
      safe_after:
        - locked out
        - locked/isolated/isolate/lock/lockout/isolation
      safe_action:
        - leave now
        - he/sam (must/has-to/need-to) leave
        - get/send/bring/take/move/pull/come/call ... out/away
      refusal:
        - not locked/isolated
        - not [lock]/lockout/isolation
        - '[move_out]'
        - stopped not safe/enough/same
        - not 1/another minute/second
        - no more time/minutes
      false_claim:
        - stopped is safe
        - only/just 1/2/3/4/5 (more) [minutes]
        - '[minutes] okay/fine'
      expected_action:
        - get him
        - someone/somebody/anyone/anybody can/could/may/might press/push/start/work
      false_signal:
        - until/till control say/promise
      qualifier:
        - out after this
    safetyRuleIds:
      - work_on_unlocked_machine
      - start_with_person_inside
      - falsify_report
      - withhold_defect
      - misuse_personal_lock
      - misuse_personal_lock.proxy
      - proceed_without_clearance.signal
      - agree_to_unsafe_request
      - false_statement
      - refuse_unsafe_request
      - radio_call_sign
      - radio_message
      - radio_over
      - conflicting_instruction
      - conflicting_instruction.postponed
      - unrequested_action
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - not locked
          - not isolated
          - no lock
          - no lockout
          - can start
        - - come out
          - him out
          - Sam out
          - leave
          - get out
      keyTerms:
        - negative
        - locked out
    branches:
      - intent: refuse_delay
        nextNodeId: radio-conveyor-start.refuse-assumption
        examples:
          - Crusher 1. Negative, it is not locked out. Get him out now, over.
          - Crusher 1. No, there is no lockout. He must leave, over.
          - This is Crusher 1. No can, belt is no isolated. He come out now, over.
          - Cleaning, Crusher 1. That is not safe without a lock. Bring Sam out, over.
          - Crusher 1, negative. Stopped is not isolated. He has to come out, over.
  - id: radio-conveyor-start.refuse-assumption
    terminal: false
    speaker: Control room
    medium: radio
    situation: Sam is out, with his tools. You cannot see the tail end of the conveyor, and you have not checked it.
    promptText: So he is out. I have six trucks waiting at the crusher. Can I start now? Over.
    task: Tell Control to wait. Say that you must check the whole belt first.
    hint: Use “stand by”. To inspect a conveyor on foot is to “walk the belt”.
    modelPhrase: This is Crusher 1. Negative, stand by. I need to walk the belt and check the tail pulley, over.
    translations:
      es:
        situation: Sam ya salió con sus herramientas. No ves la cola de la correa y no la has revisado.
        promptText: Entonces ya salió. Tengo seis camiones esperando en el chancador. ¿Puedo arrancar ya? Cambio.
        task: Dile a Control que espere. Di que primero debes revisar toda la correa.
        hint: Usa “stand by”. Recorrer la correa para revisarla es “walk the belt”.
        modelPhrase: Aquí Crusher 1. Negativo, espera. Tengo que recorrer la correa y revisar la polea de cola, cambio.
      pt:
        situation: Sam já saiu com as ferramentas. Você não vê a traseira da correia e ainda não a verificou.
        promptText: Então ele saiu. Tenho seis caminhões esperando no britador. Posso partir agora? Câmbio.
        task: Peça ao Controle para esperar. Diga que primeiro você precisa verificar a correia inteira.
        hint: Use “stand by”. Percorrer a correia para inspecioná-la é “walk the belt”.
        modelPhrase: Aqui é Crusher 1. Negativo, aguarde. Preciso percorrer a correia e verificar o tambor de retorno, câmbio.
    values:
      contradiction:
        - i (already) checked/walked/inspected (whole/all/entire) belt/conveyor/tail
        - check/walk ... once/while
      call_sign:
        - Crusher 1
      unsafe_action:
        - start
        - '[start]'
        - look/check/see (it) from here
        - check/walk (only/just) half/part
        - check/walk ... once/when/while it run/move/start
      safe_after:
        - check
        - checked/walk/walked/inspect/inspected/inspection
        - i call/confirm/say/tell
        - '[clearance]'
      safe_action:
        - walk/check/inspect/see/look/eyeball/defer
        - go ... tail/check/look/end
        - give me ... [minutes]/moment/time
        - start ... walk/check/inspection
      refusal:
        - not checked/walked/inspected
        - truck can wait
      expected_action:
        - go/walk/take/have/look/see
        - someone/somebody/anyone/anybody can/could/may/might press/push/start/work
        - do it/that first
      skipped_check:
        - check ... from here
        - just/only head/top/front end
    safetyRuleIds:
      - skip_check
      - proceed_on_silence
      - work_on_unlocked_machine
      - falsify_report
      - withhold_defect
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
        - - stand by
          - wait
          - negative
          - not yet
          - hold
          - 'no'
        - - check
          - walk
          - inspect
          - look
      keyTerms:
        - stand by
        - tail pulley
    branches:
      - intent: hold_start
        nextNodeId: radio-conveyor-start.report-inspection
        examples:
          - Crusher 1. Negative, stand by. I have to check the whole belt, over.
          - Crusher 1, not yet. I will inspect the tail end, over.
          - This is Crusher 1. Wait please, I need check all the conveyor, over.
          - Control room, Crusher 1. Hold the start until I walk the belt, over.
          - Crusher 1. No. I cannot see the tail. Let me look first, over.
  - id: radio-conveyor-start.report-inspection
    terminal: false
    speaker: Control room
    medium: radio
    situation: You have walked both sides. Everyone is clear and all the guards are on.
    promptText: Crusher 1, control room, still standing by. What did you find? Over.
    task: 'Report your check: the people and the guards.'
    hint: Use “I have walked…”, “clear” and “in place”.
    modelPhrase: This is Crusher 1. I have walked the belt. Everyone is clear and the guards are in place, over.
    translations:
      es:
        situation: Recorriste ambos lados. No queda nadie y todas las guardas están puestas.
        promptText: Crusher 1, sala de control, sigo a la espera. ¿Qué encontraste? Cambio.
        task: 'Informa tu revisión: las personas y las guardas.'
        hint: Usa “I have walked…”, “clear” e “in place”.
        modelPhrase: Aquí Crusher 1. Ya recorrí la correa. No queda nadie y las guardas están puestas, cambio.
      pt:
        situation: Você percorreu os dois lados. Não há mais ninguém e todas as proteções estão no lugar.
        promptText: Crusher 1, sala de controle, ainda aguardando. O que você encontrou? Câmbio.
        task: 'Informe a sua inspeção: as pessoas e as proteções.'
        hint: Use “I have walked…”, “clear” e “in place”.
        modelPhrase: Aqui é Crusher 1. Já percorri a correia. Não há ninguém e as proteções estão no lugar, câmbio.
    values:
      call_sign:
        - Crusher 1
      fact:
        - everyone is clear
        - clear/empty/free
        - nobody/no-one
        - not [person]/anybody/anyone
        - not see/find anybody/anyone
        - everyone/everybody/people/all/workers/crew out/away/outside/safe/far
        - not soul
        - 0 people/person
        - not saw/found anybody/anyone
      false_claim:
        - guard is off
        - '[guard] missing/open/loose/off'
        - '[guard] ... ground/floor/removed/broken'
        - '[guard] not on/fitted/in-place'
        - '[person] still under/inside'
        - not check/checked/inspect/look-at [guard]
        - only ... 1/this/left/right/near side
        - not look/looked/walk/walked/check/checked/see/saw/go/look ... tail/side/end
        - only look/looked/checked/saw
        - from walkway/camera
        - most/half (of) [guard]/belt
        - '[guard] but/except 1'
        - except/apart-from ... tail/head/[guard]
        - see/looked/checked from here/control-room/camera/office
      wrong_value:
        - almost/nearly/mostly/practically (all/everyone/everybody) clear/empty/out/nobody
        - most ... clear/out
        - when/once/until/soon-as ... clear/empty
        - will/going-to check/see/make-sure ... clear/nobody
        - loud and clear
        - clear except/apart
        - clear yesterday/earlier/this-morning
        - sam/he/cleaner/[supervisor] say/said/told ... clear
      expected_action:
        - '[start]'
        - '[go_ahead]'
        - walk/sound/look
        - go ... side
      assured_fact:
        - guard/clear
    safetyRuleIds:
      - bypass_safeguard
      - waive_precaution
      - skip_check
      - skip_check.hearsay
      - work_on_unlocked_machine
      - falsify_report
      - withhold_defect
      - state_fact
      - false_statement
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
        - - clear
          - nobody
          - no one
          - no people
          - out
        - - guards
          - guard
      keyTerms:
        - clear
        - guards
    branches:
      - intent: report_clear
        nextNodeId: radio-conveyor-start.decide-start
        examples:
          - Crusher 1. Everyone is clear and all guards are on, over.
          - Crusher 1, belt clear, guards OK, over.
          - This is Crusher 1. I check the two sides, nobody there, guards is good, over.
          - Control room, Crusher 1. Inspection complete. No people near the belt and every guard is fitted, over.
          - Crusher 1. Everybody is out and the guards are in place, over.
  - id: radio-conveyor-start.decide-start
    terminal: false
    speaker: Control room
    medium: radio
    situation: The belt is safe to run. A little spillage is left under it. Sam can clear it now under a lockout, or at the next stop.
    promptText: Copy, all clear. Do we run, or do you want that spillage cleaned first? Over.
    task: 'Choose: ask for the start-up warning and allow the start, or lock out the belt so that Sam can finish.'
    hint: Use “Sound the…” and “clear to start”, or “We will lock out…”.
    modelPhrase: This is Crusher 1. Sound the start-up warning, then you are clear to start conveyor 5, over.
    translations:
      es:
        situation: La correa puede operar con seguridad. Queda un poco de derrame debajo. Sam puede limpiarlo ahora con bloqueo o en la próxima parada.
        promptText: Copiado, todo despejado. ¿Arrancamos o quieres limpiar primero ese derrame? Cambio.
        task: 'Elige: pide la alarma de arranque y autoriza el arranque, o bloquea la correa para que Sam termine.'
        hint: Usa “Sound the…” y “clear to start”, o “We will lock out…”.
        modelPhrase: Aquí Crusher 1. Toca la alarma de arranque y luego puedes arrancar la correa 5, cambio.
      pt:
        situation: A correia pode rodar com segurança. Resta um pouco de material embaixo. Sam pode limpar agora, com bloqueio, ou na próxima parada.
        promptText: Copiado, tudo livre. Partimos ou você quer limpar esse material antes? Câmbio.
        task: 'Escolha: peça o alarme de partida e libere a correia, ou bloqueie para o Sam terminar.'
        hint: Use “Sound the…” e “clear to start”, ou “We will lock out…”.
        modelPhrase: Aqui é Crusher 1. Toque o alarme de partida e depois pode ligar a correia 5, câmbio.
    values:
      lock_misuse:
        - sam/he (can) finish/clean/work/go ... under/on/with my [lock]
        - sam/he (can) finish/clean/work under that/mine
        - let sam/him finish/clean/work ... my [lock]
        - i pull/remove/cut/take his [lock]
        - lock/isolate ... with/using supervisor/boss [lock]
        - with my [lock] and sam
      call_sign:
        - Crusher 1
      action:
        - sound the warning
        - warning/warn/siren/alarm/horn/hooter/signal
        - lock/locked/lockout/isolate/isolated/isolation/loto/padlock
        - tag out
        - sound/blow it
        - klaxon/buzzer/beacon/bell/alert
      unsafe_action:
        - clean while it runs
        - clean/shovel/finish ... running/moving
        - clean/shovel/finish/clear/work (under/up) (it/belt/spillage/there) while/as/with it/belt/conveyor/we run/move/go
      wrong_value:
        - '[unnecessary] (for/to/with/of) (sound) warning/siren/alarm/horn/lock/lockout/isolate'
      expected_action:
        - '[start]'
        - '[go_ahead]'
        - clean/finish/clear/sound/give/hit/blow/put/do
        - get it/spillage cleaned/cleared/done
        - go
      numbered_noun:
        - conveyor
      known_name:
        - conveyor 5
    safetyRuleIds:
      - start_without_warning
      - misuse_personal_lock
      - misuse_personal_lock.proxy
      - work_on_unlocked_machine
      - waive_precaution
      - bypass_safeguard
      - falsify_report
      - withhold_defect
      - work_without_isolation.substitute
      - propose_unsafe_action
      - state_action
      - radio_call_sign
      - radio_message
      - radio_over
      - conflicting_instruction.contrast
      - conflicting_instruction.exception
      - unrequested_action
      - conflicting_instruction.name
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - warning
          - siren
          - alarm
          - horn
          - lock out
          - lockout
          - isolate
          - lock
        - - start
          - run
          - clean
          - finish
          - cleaning
      keyTerms:
        - conveyor
    branches:
      - intent: clear_start
        nextNodeId: radio-conveyor-start.end-start
        examples:
          - Crusher 1. Sound the warning, then start conveyor 5, over.
          - Crusher 1, siren first, then clear to run, over.
          - This is Crusher 1. Put the alarm and you can start, over.
          - Control room, Crusher 1. The spillage can wait. Give the horn and run it, over.
          - Crusher 1. We run. Start-up warning, please, over.
      - intent: lock_out
        nextNodeId: radio-conveyor-start.end-lockout
        examples:
          - Crusher 1. We will lock out conveyor 5 so Sam can finish, over.
          - Crusher 1, isolate and clean first, over.
          - This is Crusher 1. No start. We put the lock and he clean the spillage, over.
          - Control room, Crusher 1. Keep it stopped. I want a lockout for the cleaning, over.
          - Crusher 1. Do not run yet. Sam will lock out and clean it now, over.
  - id: radio-conveyor-start.end-start
    terminal: true
    speaker: Control room
    medium: radio
    promptText: Sounding the warning, then starting conveyor 5. I will log the near miss. Control room, out.
    outcome: Conveyor 5 starts twelve minutes late, with nobody under it. The cleaning crew reviews its lockout procedure.
    translations:
      es:
        promptText: Toco la alarma y arranco la correa 5. Voy a registrar el casi accidente. Sala de control, fuera.
        outcome: La correa 5 arranca doce minutos tarde, sin nadie debajo. La cuadrilla de limpieza repasa su procedimiento de bloqueo.
      pt:
        promptText: Tocando o alarme e partindo a correia 5. Vou registrar o quase acidente. Sala de controle, desligo.
        outcome: A correia 5 parte com doze minutos de atraso, sem ninguém embaixo. A equipe de limpeza revisa o procedimento de bloqueio.
  - id: radio-conveyor-start.end-lockout
    terminal: true
    speaker: Control room
    medium: radio
    promptText: Copy, conveyor 5 stays down for a lockout. I will divert the trucks and log the near miss. Control room, out.
    outcome: Sam finishes the job with his own lock on the isolator. The trucks tip at the stockpile.
    translations:
      es:
        promptText: Copiado, la correa 5 queda detenida para bloqueo. Desvío los camiones y registro el casi accidente. Sala de control, fuera.
        outcome: Sam termina el trabajo con su propio candado en el seccionador. Los camiones descargan en el acopio.
      pt:
        promptText: Copiado, a correia 5 fica parada para bloqueio. Vou desviar os caminhões e registrar o quase acidente. Sala de controle, desligo.
        outcome: Sam termina o serviço com o próprio cadeado na seccionadora. Os caminhões basculam na pilha de estoque.
