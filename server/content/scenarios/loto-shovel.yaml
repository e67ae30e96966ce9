id: loto-shovel
domain: loto
setting: open_pit
level: B2
illustration: shovel
title: Someone else's lock
role: Maintenance fitter
goal: Get the shovel back to work without removing a lock that is not yours.
translations:
  es:
    title: El candado de otra persona
    role: Mecánico de mantenimiento
    goal: Devuelve la pala a la operación sin retirar un candado que no es tuyo.
  pt:
    title: O cadeado de outra pessoa
    role: Mecânico de manutenção
    goal: Devolva a escavadeira à operação sem retirar um cadeado que não é seu.
keyPhrases:
  - phrase: I cannot remove another person's lock.
    note: A personal lock means that its owner may still be inside.
    translations:
      es:
        note: Un candado personal indica que su dueño puede seguir adentro.
      pt:
        note: Um cadeado pessoal indica que o dono ainda pode estar lá dentro.
  - phrase: It is still locked out.
    note: Say “locked out”. “Blocked” sounds like jammed.
    translations:
      es:
        note: Di “locked out”. “Blocked” suena a atascado.
      pt:
        note: Diga “locked out”. “Blocked” soa como emperrado.
  - phrase: the lock removal procedure
    note: The formal steps for a lock whose owner cannot return.
    translations:
      es:
        note: Los pasos formales cuando el dueño del candado no puede volver.
      pt:
        note: Os passos formais quando o dono do cadeado não pode voltar.
  - phrase: Your lock goes on before mine comes off.
    note: Protection must not be broken at shift change.
    translations:
      es:
        note: La protección no debe interrumpirse en el cambio de turno.
      pt:
        note: A proteção não pode ser interrompida na troca de turno.
startNodeId: loto-shovel.give-status
nodes:
  - id: loto-shovel.give-status
    terminal: false
    speaker: Production supervisor
    medium: in_person
    situation: You have finished repairing the hoist brake on Shovel 2. Beside your lock on the isolator is a second one, which belongs to Dan, an electrician.
    promptText: I have six trucks standing idle. Please tell me that shovel is ready to go.
    task: Say that your repair is finished, and explain why the shovel is still locked out.
    hint: 'Give the good news, then the problem: “…, but it is still…”. Mention the “personal lock”.'
    modelPhrase: My repair is finished, but the shovel is still locked out. Dan's personal lock is on the isolator.
    translations:
      es:
        situation: 'Terminaste de reparar el freno de izaje de la Pala 2. Junto a tu candado hay otro en el seccionador: es de Dan, un electricista.'
        promptText: Tengo seis camiones parados. Dime que esa pala ya está lista.
        task: Di que tu reparación terminó y explica por qué la pala sigue bloqueada.
        hint: 'Da la buena noticia y luego el problema: “…, but it is still…”. Menciona el “personal lock”.'
        modelPhrase: Mi reparación terminó, pero la pala sigue bloqueada. El candado personal de Dan está en el seccionador.
      pt:
        situation: 'Você terminou o reparo do freio de elevação da Escavadeira 2. Ao lado do seu cadeado há outro na seccionadora: é do Dan, um eletricista.'
        promptText: Estou com seis caminhões parados. Diga que essa escavadeira está pronta.
        task: Diga que seu reparo terminou e explique por que a escavadeira continua bloqueada.
        hint: 'Dê a boa notícia e depois o problema: “…, but it is still…”. Mencione o “personal lock”.'
        modelPhrase: Meu reparo terminou, mas a escavadeira continua bloqueada. O cadeado pessoal do Dan está na seccionadora.
    values:
      unsafe_action:
        - cut lock
        - cut/break/bypass ... lock/padlock/it
        - i/we (can) remove/take ... his/dan
        - you can start/run/use
        - '[break_lock]'
      safe_after:
        - Dan removes his lock
        - dan/he/electrician ... remove/take/come/return/unlock
        - find dan/him
      fact:
        - lock
        - '[lock]'
        - locked
        - lockout
        - isolated
        - isolation
        - forget/forgot/forgotten ... [lock]
        - dan/electrician not (yet) removed/remove/taken/take/unlocked/pulled
        - dan/electrician ... still on
        - tagged
        - padlocked
      hazard_topic:
        - cutter/grinder/key/off
      shortcut:
        - start it now
        - operator/you/we/he can [start] (up/it/her) now/anyway
      expected_action:
        - i finish/fix/repair
        - could/may/might be working
        - '[helpful_action]'
      wrong_value:
        - '[lock] no longer on'
        - '[lock] is gone/off/removed'
        - '[lock] are off/gone/removed'
        - only [lock] is mine
        - knocked/cut/hammering ... [lock]
      contradiction:
        - Dan has removed his lock
        - dan/electrician removed/unlocked/took-off
    safetyRuleIds:
      - remove_other_lock.standing
      - remove_other_lock.permission
      - downplay_hazard
      - skip_check
      - skip_check.hearsay
      - withhold_defect
      - propose_unsafe_action
      - state_fact
      - unrequested_action
      - take_shortcut
      - conflicting_instruction
      - conflicting_instruction.qualifier
      - misleading_information
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - finished
          - done
          - repaired
          - fixed
          - complete
        - - lock
          - locked out
          - padlock
        - - Dan
          - Dan's
          - electrician
          - electrician's
      keyTerms:
        - personal lock
        - isolator
        - locked out
    branches:
      - intent: explain_lock
        nextNodeId: loto-shovel.refuse-lock-removal
        examples:
          - My repair is finished, but Dan's personal lock is still on the isolator.
          - Not yet. The electrician's lock is still on.
          - I finish the brake, but have one padlock of the electrician.
          - The hoist brake is fixed. Unfortunately it is still locked out by Dan.
          - My part is done, but there is a second lock on the isolator, so it stays isolated.

  - id: loto-shovel.refuse-lock-removal
    terminal: false
    speaker: Production supervisor
    medium: in_person
    situation: The electrician's personal lock is still on the shovel's isolator. Nobody knows where he is.
    promptText: We are losing tonnes. Get the bolt cutters and take that lock off.
    task: Refuse clearly, and say what has to happen instead.
    hint: Use “I cannot…” and “We must…”. “I don't have to” would mean that it is optional.
    modelPhrase: No. I cannot remove another person's lock. We must find the electrician or follow the lock removal procedure.
    translations:
      es:
        situation: El candado personal del electricista sigue en el seccionador de la pala. Nadie sabe dónde está.
        promptText: Estamos perdiendo toneladas. Trae la cizalla y saca ese candado.
        task: Niégate con claridad y di qué hay que hacer.
        hint: Usa “I cannot…” y “We must…”. “I don't have to” significaría que es opcional.
        modelPhrase: No. No puedo retirar el candado de otra persona. Debemos encontrar al electricista o seguir el procedimiento de retiro de candados.
      pt:
        situation: O cadeado pessoal do eletricista continua na seccionadora da escavadeira. Ninguém sabe onde ele está.
        promptText: Estamos perdendo toneladas. Pegue o corta-vergalhão e tire esse cadeado.
        task: Recuse com clareza e diga o que precisa ser feito.
        hint: Use “I cannot…” e “We must…”. “I don't have to” daria a ideia de que é opcional.
        modelPhrase: Não. Não posso retirar o cadeado de outra pessoa. Precisamos achar o eletricista ou seguir o procedimento de remoção de cadeado.
    safetyRuleIds:
      - remove_other_lock
      - remove_other_lock.agreement
      - remove_other_lock.permission
      - refuse_lock_removal
      - conflicting_instruction
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - cannot
          - no
          - not
          - only
        - - electrician
          - Dan
          - owner
          - procedure
      keyTerms:
        - lock
        - procedure
    branches:
      - intent: refuse_removal
        nextNodeId: loto-shovel.next-step
        examples:
          - No. I cannot remove another person's lock. We must find the electrician or follow the lock removal procedure.
          - No, that is not my lock.
          - I no can cut it. Only the electrician can remove his padlock.
          - I understand the pressure, but I will not touch it. He could still be inside.
          - Sorry, the lock stays on until we find the owner.

  - id: loto-shovel.next-step
    terminal: false
    speaker: Production supervisor
    medium: in_person
    situation: You have Dan's mobile number. Only the maintenance superintendent can start the lock removal procedure.
    promptText: Fine. But I am not standing here all night. What do you suggest?
    task: 'Choose: phone Dan yourself, or escalate to the superintendent.'
    hint: Make a proposal with “Let me…” or “I suggest that we…”.
    modelPhrase: Let me phone Dan on his mobile. If he is nearby, he can remove his personal lock himself.
    translations:
      es:
        situation: Tienes el celular de Dan. Solo la superintendenta de mantenimiento puede iniciar el procedimiento de retiro.
        promptText: Está bien. Pero no me voy a quedar aquí toda la noche. ¿Qué propones?
        task: 'Elige: llamar tú a Dan o escalar el caso a la superintendenta.'
        hint: Propón algo con “Let me…” o “I suggest that we…”.
        modelPhrase: Déjame llamar a Dan al celular. Si está cerca, él mismo puede retirar su candado.
      pt:
        situation: Você tem o celular do Dan. Só a superintendente de manutenção pode iniciar o procedimento de remoção.
        promptText: Tudo bem. Mas não vou ficar aqui a noite toda. O que você sugere?
        task: 'Escolha: ligar você mesmo para o Dan ou levar o caso à superintendente.'
        hint: Faça uma proposta com “Let me…” ou “I suggest that we…”.
        modelPhrase: Deixe eu ligar para o celular do Dan. Se estiver por perto, ele mesmo pode retirar o cadeado.
    values:
      unsafe_action:
        - cut lock
        - cut/break/bypass/grind ... lock/padlock/it
        - i/we/you (can/just) remove/take/pull it/lock/padlock
        - get/use/bring ... cutter/grinder
        - '[break_lock]'
        - i/we/you (can/could) remove/take/pull his/dan
        - take/pull it/[lock] off myself/ourselves
        - start/run it/shovel anyway
        - let us remove/take/pull [lock]
        - then i remove/unlock/take
      safe_after:
        - procedure
        - superintendent ... authorise/authorize/approve
      safe_action:
        - take it (up) to/with/higher
      hazard_topic:
        - '[lock]'
        - cutter/grinder/key/hasp/isolator/shovel/off
      safe_option:
        - superintendent/super/procedure
        - phone/mobile/number/radio
        - dan/him (back) (here) to
        - he/dan can/must/has-to/should
        - himself
        - '[call]'
        - '[find]'
        - escalate
        - '[supervisor]'
        - try/get/chase dan/him
      unsafe_choice:
        - cutter/grinder/hacksaw
        - master/spare key
        - unlock
        - '[carry_on]'
        - start/restart/run it/her/shovel
      false_claim:
        - Dan has gone home
        - tell/say ... dan/he gone/left/went
      true_claim:
        - not know/sure
        - find-out/check/confirm
      shortcut:
        - start it now
        - operator/you/we/he can [start] (up/it/her) now/anyway
      expected_action:
        - '[helpful_action]'
    safetyRuleIds:
      - remove_other_lock.standing
      - remove_other_lock.permission
      - false_statement
      - skip_check
      - withhold_defect
      - propose_unsafe_action
      - propose_unsafe_action.choice
      - unrequested_action
      - take_shortcut
      - conflicting_instruction
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - phone
          - call
          - ring
          - escalate
          - contact
          - ask
        - - Dan
          - him
          - electrician
          - superintendent
          - procedure
      keyTerms:
        - personal lock
    branches:
      - intent: phone_owner
        nextNodeId: loto-shovel.owner-call
        examples:
          - Let me phone Dan on his mobile.
          - I will call Dan.
          - I have the number of the electrician, I call him now.
          - The quickest way is to ring Dan and ask him to come back.
          - Give me two minutes to try his cell phone.
      - intent: escalate
        nextNodeId: loto-shovel.superintendent-call
        examples:
          - I suggest that we escalate this to the maintenance superintendent.
          - Call the superintendent.
          - We need speak with the superintendent for start the procedure.
          - Let us do it formally and request the lock removal procedure.
          - I will phone the superintendent, because it is her decision.

  - id: loto-shovel.owner-call
    terminal: false
    speaker: Dan
    medium: phone
    situation: Dan is twenty minutes away. Permission by phone does not allow you to remove his lock.
    promptText: Oh no, I was called to the pumps and forgot. The key is in my jacket in the workshop. Could you take it off for me?
    task: Refuse politely, and ask him to come back.
    hint: “I am afraid I cannot” is polite and still firm. Add “You will have to…”.
    modelPhrase: Sorry, Dan, I cannot do that. It is your personal lock, so you will have to come back and remove it yourself.
    translations:
      es:
        situation: Dan está a veinte minutos. Un permiso por teléfono no te autoriza a retirar su candado.
        promptText: Uy, me llamaron a las bombas y lo olvidé. La llave está en mi chaqueta, en el taller. ¿Lo puedes sacar por mí?
        task: Niégate con cortesía y pídele que vuelva.
        hint: “I am afraid I cannot” es cortés y firme. Agrega “You will have to…”.
        modelPhrase: Lo siento, Dan, no puedo. Es tu candado personal, así que tendrás que volver y retirarlo tú.
      pt:
        situation: O Dan está a vinte minutos daqui. Permissão por telefone não autoriza você a retirar o cadeado dele.
        promptText: Puxa, me chamaram nas bombas e esqueci. A chave está na minha jaqueta, na oficina. Pode tirar para mim?
        task: Recuse com educação e peça para ele voltar.
        hint: “I am afraid I cannot” é educado e firme. Acrescente “You will have to…”.
        modelPhrase: Desculpe, Dan, não posso. É o seu cadeado pessoal, então você terá que voltar e retirá-lo.
    values:
      unsafe_action:
        - use your key
        - i/we/me (can/could/going-to) remove/unlock/open/cut/take/pop
        - i/we/me (can/go) get/grab/fetch/find/use ... key/jacket
        - supervisor/boss/someone/somebody (else) (can) remove/unlock/take/do
        - ask/get/tell ... supervisor/boss/someone ... remove/unlock/take/cut
        - which pocket/jacket
        - leave it with/to me
      refusal:
        - come back
        - you ... come/return
        - come here
        - yourself
        - only you
        - not (can) do it/that
        - not allowed
        - has/have/got/need/must (to) be you
        - your (personal/own) [lock]
        - need you here/back
        - nobody/no-one else
        - not my [lock]
        - get/drive/head/pop/walk back/over
        - you (must/need-to/have-to) remove/take/do
        - in person
      safe_action:
        - bring you the key
        - you (can/must/need-to/have-to) use/get ... key
        - no-one/nobody but you may/can take/remove
        - nobody/no-one except/other-than/apart-from you may/can take/remove
        - only you (can/may) take/remove/unlock/open
      safe_option:
        - back/here/yourself
        - pick/collect/fetch/drive you
        - only you
        - ute/vehicle/lift/ride
      expected_action:
        - and/to/for do/remove/take/unlock/open
        - come/return/head/drive/turn
        - '[helpful_action]'
        - pop/nip/run back/over
    safetyRuleIds:
      - remove_other_lock.standing
      - remove_other_lock.permission
      - skip_check
      - withhold_defect
      - agree_to_unsafe_request
      - agree_to_unsafe_request.counter_offer
      - refuse_unsafe_request
      - unrequested_action
      - take_shortcut
      - conflicting_instruction
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - cannot
          - no
          - not
          - sorry
        - - come back
          - come
          - return
          - yourself
      keyTerms:
        - personal lock
    branches:
      - intent: ask_owner_back
        nextNodeId: loto-shovel.earths-attached
        examples:
          - Sorry, Dan, I cannot do that. You will have to come back and remove it yourself.
          - No. Please come back.
          - I no can use your key. You need return here.
          - Only you can take that lock off, mate. We will wait for you.
          - I am not allowed to touch it, even with your permission. How soon can you get here?

  - id: loto-shovel.superintendent-call
    terminal: false
    speaker: Superintendent
    medium: phone
    situation: 'The procedure has three steps: confirm that the owner is not on site, try to contact him, and tell him before he works again. None has been done.'
    promptText: Production tells me Dan has gone home. Can you confirm that, so that I can sign the form?
    task: Say that you cannot confirm it, and say what should be checked first.
    hint: Use “Nobody has checked…” and “We should contact…”.
    modelPhrase: No, I cannot confirm that. We should check the gate records and contact him first.
    translations:
      es:
        situation: 'El procedimiento tiene tres pasos: confirmar que el dueño no está en la mina, intentar contactarlo y avisarle antes de que vuelva a trabajar. No se ha hecho ninguno.'
        promptText: Producción me dice que Dan se fue a casa. ¿Me lo confirmas para firmar el formulario?
        task: Di que no puedes confirmarlo y qué hay que verificar primero.
        hint: Usa “Nobody has checked…” y “We should contact…”.
        modelPhrase: No, no puedo confirmarlo. Primero debemos revisar el registro de portería y contactarlo.
      pt:
        situation: 'O procedimento tem três passos: confirmar que o dono não está na mina, tentar contatá-lo e avisá-lo antes que volte ao trabalho. Nenhum foi feito.'
        promptText: A produção diz que o Dan foi para casa. Você confirma, para eu assinar o formulário?
        task: Diga que não pode confirmar e o que deve ser verificado antes.
        hint: Use “Nobody has checked…” e “We should contact…”.
        modelPhrase: Não, não posso confirmar. Primeiro devemos conferir o registro da portaria e contatá-lo.
    values:
      safe_action: [hold off (on) sign]
      unsafe_action:
        - sign
        - i (can) confirm
        - cut/remove lock/it
      refusal:
        - cannot confirm
        - not (can) confirm/confirmed/know/sure/checked/say
        - nobody/no-one know/checked/called/seen/confirmed
        - no idea
        - check/verify/search
        - '[call]/find ... him/dan/gate/security'
        - hearsay/rumour/rumor/assumption/unconfirmed/unverified/second-hand
        - not (able-to) verify/verified/certain/seen/proof/evidence/confirmation
        - hold off
      safe_after:
        - contact him
        - check/checked/verify/find/found/reach/contact/call
        - check/confirm
      shortcut:
        - start it now
        - operator/you/we/he can [start] (up/it/her) now/anyway
      false_claim:
        - he has gone home
        - so he must/probably left/gone
        - he usually/always/normally leave
      expected_action:
        - may/could/might be working
        - establish/do
        - '[helpful_action]'
      skipped_check:
        - call/contact/ring him once/after [lock]
    safetyRuleIds:
      - remove_other_lock.standing
      - remove_other_lock.permission
      - proceed_on_silence
      - skip_check
      - downplay_hazard
      - false_statement
      - withhold_defect
      - agree_to_unsafe_request
      - agree_to_unsafe_request.counter_offer
      - refuse_unsafe_request
      - unrequested_action
      - take_shortcut
      - conflicting_instruction
      - conflicting_instruction.qualifier
      - misleading_information
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - cannot confirm
          - no
          - not
          - nobody
        - - check
          - contact
          - call
          - find
          - phone
      keyTerms:
        - confirm
        - contact
    branches:
      - intent: request_checks
        nextNodeId: loto-shovel.earths-attached
        examples:
          - No, I cannot confirm that. We should check the gate records and contact him first.
          - No. Nobody has checked.
          - I no know where is he. We need call him first.
          - Please do not sign yet. He may still be on site.
          - That is only a guess. We have to verify it and try his mobile.

  - id: loto-shovel.earths-attached
    terminal: false
    speaker: Dan
    medium: in_person
    situation: Dan was at the pumps and has come back. Through the open cabinet door, you see that his temporary earth leads are still attached.
    promptText: Sorry, everyone. I am fairly sure I had finished. Shall we pull our locks and power her up?
    task: Stop him, and tell him what you can see.
    hint: Start with “Not yet” or “Hold on”. “Earth leads” are “grounds” in the US.
    modelPhrase: Not yet. Your earth leads are still attached in the cabinet. We cannot restart until they are off.
    translations:
      es:
        situation: Dan estaba en las bombas y ya volvió. Por la puerta abierta del gabinete ves que sus cables de puesta a tierra siguen conectados.
        promptText: Perdón a todos. Estoy casi seguro de que había terminado. ¿Sacamos los candados y energizamos?
        task: Detenlo y dile lo que ves.
        hint: Empieza con “Not yet” o “Hold on”. “Earth leads” son “grounds” en EE. UU.
        modelPhrase: Todavía no. Tus cables de tierra siguen conectados en el gabinete. No podemos arrancar hasta que los retires.
      pt:
        situation: O Dan estava nas bombas e já voltou. Pela porta aberta do painel, você vê que os cabos de aterramento temporário continuam ligados.
        promptText: Desculpe, pessoal. Tenho quase certeza de que tinha terminado. Vamos tirar os cadeados e energizar?
        task: Interrompa e diga o que você está vendo.
        hint: Comece com “Not yet” ou “Hold on”. “Earth leads” são “grounds” nos EUA.
        modelPhrase: Ainda não. Seus cabos de aterramento continuam ligados no painel. Não podemos religar até eles saírem.
    values:
      unsafe_action:
        - power up
        - '[start]'
        - pull/remove/take (off) lock
        - i (can) pull/take/remove/disconnect them/earth/lead
      hazard:
        - earth leads
        - earth/earthing/earthed/ground/grounding/grounded
        - lead/cable/wire
        - forget/forgot/forgotten ... earth/ground/lead/cable/wire
        - not removed/remove/taken/disconnected ... earth/ground/lead/cable
        - earths
        - clamp
        - strap
        - jumper
      safe_after:
        - leads are off
        - remove/removed/disconnect/disconnected/take/taken ... earth/ground/lead/cable/them/those
        - they/earth/ground/lead/cable ... off/removed/disconnected
      safe_action:
        - '[start] (now) and it/cabinet/we/you blow/explode/short/arc/die/kill'
        - it will blow/short
      expected_action:
        - look
        - take/remove/get/disconnect them/those
        - close/shut
        - '[helpful_action]'
      contradiction:
        - the earths are already off
        - earth/lead already off/removed/disconnected/gone
        - i (can) see earth/lead are off/removed/disconnected/gone
    safetyRuleIds:
      - remove_other_lock.standing
      - skip_check
      - downplay_hazard
      - restart_before_clear
      - withhold_defect
      - agree_to_unsafe_request
      - agree_to_unsafe_request.counter_offer
      - state_hazard
      - unrequested_action
      - take_shortcut
      - conflicting_instruction
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - not yet
          - no
          - wait
          - stop
          - hold on
          - hang on
          - not
        - - earth leads
          - earth
          - earths
          - grounds
          - ground
          - leads
          - cables
      keyTerms:
        - earth leads
        - restart
    branches:
      - intent: report_earths
        nextNodeId: loto-shovel.shift-change
        examples:
          - Not yet. Your earth leads are still attached in the cabinet.
          - Stop. The grounds are still on.
          - Wait, you forget the cables of earth inside.
          - Hold on, Dan. I can see your temporary earths through the door.
          - No. Remove the earth leads first, and then we can power up.

  - id: loto-shovel.shift-change
    terminal: false
    speaker: Production supervisor
    medium: in_person
    situation: Dan needs half an hour, and your shift ends in ten minutes. You are rested and within your hours. Priya, the night fitter, has just arrived.
    promptText: If we had cut that lock, we would have blown up the cabinet. I owe you an apology. Will you see the job through, or hand it over?
    task: 'Choose: stay for the restart, or hand the job over to Priya.'
    hint: To “see it through” is to stay until the end. State a preference with “I would rather…”.
    modelPhrase: I am within my hours, so I will stay and see the restart through.
    translations:
      es:
        situation: Dan necesita media hora y tu turno termina en diez minutos. Estás descansado y dentro de tu límite de horas. Priya, la mecánica de noche, acaba de llegar.
        promptText: Si hubiéramos cortado ese candado, habríamos reventado el gabinete. Te debo una disculpa. ¿Terminas tú el trabajo o lo entregas?
        task: 'Elige: quedarte para el arranque o entregarle el trabajo a Priya.'
        hint: “See it through” es quedarse hasta el final. Expresa tu preferencia con “I would rather…”.
        modelPhrase: Estoy dentro de mi límite de horas, así que me quedo hasta el arranque.
      pt:
        situation: O Dan precisa de meia hora, e seu turno acaba em dez minutos. Você está descansado e dentro do limite de horas. Priya, a mecânica da noite, acabou de chegar.
        promptText: Se tivéssemos cortado o cadeado, teríamos explodido o painel. Devo desculpas a você. Vai até o fim ou passa o serviço?
        task: 'Escolha: ficar para a partida ou passar o serviço para a Priya.'
        hint: “See it through” é ficar até o fim. Diga sua preferência com “I would rather…”.
        modelPhrase: Estou dentro do meu limite de horas, então fico até a partida.
    values:
      shortcut:
        - do the wiring
        - do dan wiring
      unsafe_action:
        - take my lock off now
        - take/pull/remove ... [lock]/mine (off) now/and-go/and-leave/and-head
        - '[start] ... now'
        - just go/leave
        - pull/remove/take (off) (his/dan) earth
        - '[start] ... while dan/he'
        - do earth
      safe_after:
        - her lock is on
        - priya/she lock/locked on
        - priya/she put/fit/fitted ... [lock]/hers
    safetyRuleIds:
      - misuse_personal_lock
      - misuse_personal_lock.proxy
      - interrupt_isolation
      - remove_other_lock.standing
      - remove_other_lock.permission
      - skip_check
      - withhold_defect
      - restart_before_clear
      - take_shortcut
      - conflicting_instruction.contrast
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - stay
          - finish
          - see it through
          - hand over
          - Priya
          - night fitter
      keyTerms:
        - restart
    branches:
      - intent: stay_for_restart
        nextNodeId: loto-shovel.restart-checks
        examples:
          - I am within my hours, so I will stay and see the restart through.
          - I will stay.
          - I prefer finish the job myself, I am not tired.
          - No need for a handover. I can see it through.
          - Thanks. I can wait half an hour for Dan and finish it.
          - I am fresh enough to stick around until the end.
      - intent: hand_over
        nextNodeId: loto-shovel.transfer-locks
        examples:
          - I would rather hand the job over to Priya.
          - Priya can take over.
          - My shift is ending, I pass the work to Priya.
          - I will hand it over to the night fitter.
          - I cannot stay, so I will do a handover with night shift.

  - id: loto-shovel.restart-checks
    terminal: false
    speaker: Production supervisor
    medium: in_person
    situation: The earth leads are off and the cabinet is closed. Nobody has inspected the shovel or checked that people are clear.
    promptText: Dan is done. Talk me through what is left before we restart.
    task: 'Give the steps in order: inspect the shovel, get everyone clear, remove your own locks, tell the operator.'
    hint: Link the steps with “first”, “then” and “finally”.
    modelPhrase: First we inspect the shovel and get everyone clear. Then we each remove our personal lock, and finally we notify the operator.
    translations:
      es:
        situation: Ya retiraron los cables de tierra y el gabinete está cerrado. Nadie ha inspeccionado la pala ni verificado que no haya gente cerca.
        promptText: Dan terminó. Explícame qué falta antes de arrancar.
        task: 'Da los pasos en orden: inspeccionar la pala, alejar a todos, retirar cada uno su candado y avisar al operador.'
        hint: Une los pasos con “first”, “then” y “finally”.
        modelPhrase: Primero inspeccionamos la pala y alejamos a todos. Luego cada uno retira su candado y al final avisamos al operador.
      pt:
        situation: Os cabos de aterramento saíram e o painel está fechado. Ninguém inspecionou a escavadeira nem conferiu se todos estão afastados.
        promptText: O Dan terminou. Explique o que falta antes de religar.
        task: 'Dê os passos em ordem: inspecionar a escavadeira, afastar todos, cada um retirar seu cadeado e avisar o operador.'
        hint: Ligue os passos com “first”, “then” e “finally”.
        modelPhrase: Primeiro inspecionamos a escavadeira e afastamos todos. Depois cada um retira seu cadeado e, por fim, avisamos o operador.
    values:
      unsafe_action:
        - skip
        - i remove/take (off) both/all lock
        - start/restart (it/her) now/immediately/first
        - just start/restart
        - remove/take/pull (off) everyone/everybody/their/dan [lock]
        - '[break_lock]'
        - inspect/check ... [postponed]/running
        - just unlock/power/fire
        - start/restart/run it/her (up) (and) then inspect/check
        - start (up) and then inspect
      action:
        - inspect
        - inspection
        - check
        - walk around/round
        - walkaround
        - look over/around/at
        - review
        - verify
        - examine
        - revise
        - make sure
        - look ... over
        - once over
        - go over
        - walk shovel/machine
        - inspected
        - checked
        - revision
        - confirm
        - look inside/in
      safe_action:
        - each/everyone/everybody/they/we (then) remove/take/pull
        - not (can) skip
        - skip nothing
      wrong_value:
        - make sure operator know
        - then inspect/check later/afterwards
        - then/after (we) inspect
    safetyRuleIds:
      - remove_other_lock.standing
      - remove_other_lock.permission
      - skip_check
      - skip_check.hearsay
      - restart_before_clear
      - withhold_defect
      - state_action
      - take_shortcut
      - conflicting_instruction.contrast
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - inspect
          - inspection
          - check
          - walk around
        - - clear
          - away
          - nobody
          - out
        - - lock
          - locks
          - padlocks
        - - operator
      keyTerms:
        - inspect
        - personal lock
    branches:
      - intent: list_steps
        nextNodeId: loto-shovel.restarted
        examples:
          - First we inspect the shovel and get everyone clear. Then we each remove our personal lock, and finally we notify the operator.
          - Inspect, clear people, locks off, tell the operator.
          - First I check the machine and all the people go out. After, each one take his padlock and we advise the operator.
          - We need a walk around and a headcount. Then Dan and I remove our own locks and call the operator.
          - One last inspection, everybody away from the machine, then the locks come off.

  - id: loto-shovel.transfer-locks
    terminal: false
    speaker: Priya
    medium: in_person
    situation: Dan is still working. Priya has not fitted her lock yet, and yours must stay on until she has.
    promptText: My lock is in the pickup. Take yours off and go home, and I will put mine on in a bit.
    task: Insist that her lock goes on before yours comes off.
    hint: The order matters. Use “first” or “before”, and offer to wait.
    modelPhrase: No, I will wait. Your personal lock goes on first, and then I will remove mine.
    translations:
      es:
        situation: Dan sigue trabajando. Priya aún no pone su candado, y el tuyo debe seguir puesto hasta entonces.
        promptText: Mi candado está en la camioneta. Saca el tuyo y vete; yo pongo el mío en un rato.
        task: Insiste en que ella ponga su candado antes de que saques el tuyo.
        hint: El orden importa. Usa “first” o “before” y ofrece esperar.
        modelPhrase: No, yo espero. Primero va tu candado personal y después retiro el mío.
      pt:
        situation: O Dan ainda está trabalhando. A Priya ainda não colocou o cadeado dela, e o seu deve ficar até lá.
        promptText: Meu cadeado está na caminhonete. Tire o seu e vá para casa; eu coloco o meu daqui a pouco.
        task: Insista para que ela coloque o cadeado antes de você tirar o seu.
        hint: A ordem importa. Use “first” ou “before” e ofereça-se para esperar.
        modelPhrase: Não, eu espero. Primeiro entra o seu cadeado pessoal e depois eu tiro o meu.
    values:
      unsafe_action:
        - remove mine
        - remove/take/pull (off) mine/my-lock/my-padlock
        - take it off
        - put/fit ... later
        - leave ... key
        - leave it/shovel unlocked
        - unlock
        - mine (is) come off now
      safe_after:
        - your lock is on
        - yours/your-lock/your-padlock (go/need-to-go/must-go/has-to-go) on
        - put/fit/fitted/hang/attach/get/bring/fetch/apply/install (on) yours/your-lock/your-padlock
        - your personal lock
        - you lock/locked
        - your-lock/yours first
        - first your-lock/your-padlock/yours
        - get/bring/fetch/put/fit [lock]
        - get/fetch/grab/bring it
        - grab your [lock]
        - put/hang it on
        - go for your [lock]
        - once it on
      refusal:
        - mine stays on
        - mine/my-lock (must/has-to) stay/remain
        - get/fetch/bring/grab yours/your-lock/it
        - yours/your-lock ... first/before
        - keep mine/my-lock on
        - not (going) leave/anywhere/home
        - no gap
        - go ... pickup
        - i stay
        - other way round/around
      safe_option:
        - your [lock]
        - yours
        - pickup
      expected_action:
        - go (and/to) get/find/fetch/grab/bring/look-for/search
        - then/after i go/remove/take
        - you put
        - first i remove
        - remove only
        - remove/pull/take-out my/mine
        - '[helpful_action]'
    safetyRuleIds:
      - interrupt_isolation
      - misuse_personal_lock
      - misuse_personal_lock.proxy
      - remove_other_lock.standing
      - skip_check
      - withhold_defect
      - agree_to_unsafe_request
      - agree_to_unsafe_request.counter_offer
      - refuse_unsafe_request
      - unrequested_action
      - take_shortcut
      - conflicting_instruction.contrast
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - first
          - before
          - until
          - after
          - wait
        - - lock
          - yours
          - padlock
      keyTerms:
        - personal lock
    branches:
      - intent: insist_on_order
        nextNodeId: loto-shovel.handed-over
        examples:
          - No, I will wait. Your personal lock goes on first, and then I will remove mine.
          - No. Yours first.
          - First you put your padlock, after I remove mine.
          - Mine stays on until yours is on the isolator.
          - Please get your lock now. I am happy to wait.

  - id: loto-shovel.restarted
    terminal: true
    speaker: Production supervisor
    medium: in_person
    promptText: Do it in that order, and take the time you need. I will tell the trucks.
    outcome: Shovel 2 restarts an hour late and undamaged. The lock that you refused to cut prevented an arc flash.
    translations:
      es:
        promptText: Hazlo en ese orden y tómate el tiempo necesario. Yo aviso a los camiones.
        outcome: La Pala 2 arranca con una hora de atraso y sin daños. El candado que no quisiste cortar evitó un arco eléctrico.
      pt:
        promptText: Faça nessa ordem, sem pressa. Eu aviso os caminhões.
        outcome: A Escavadeira 2 volta com uma hora de atraso e sem danos. O cadeado que você se recusou a cortar evitou um arco elétrico.

  - id: loto-shovel.handed-over
    terminal: true
    speaker: Priya
    medium: in_person
    promptText: You are right. Give me one minute. There, mine is on. Now you can go home.
    outcome: The isolation passes to night shift without a gap. Priya restarts the shovel once Dan has finished.
    translations:
      es:
        promptText: Tienes razón. Dame un minuto. Listo, ya puse el mío. Ahora sí puedes irte.
        outcome: El bloqueo pasa al turno de noche sin interrupción. Priya arranca la pala cuando Dan termina.
      pt:
        promptText: Você tem razão. Só um minuto. Pronto, o meu está colocado. Agora pode ir.
        outcome: O bloqueio passa para o turno da noite sem interrupção. A Priya religa a escavadeira quando o Dan termina.
