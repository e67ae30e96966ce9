id: incident-highwall-movement
domain: incident_report
setting: open_pit
level: C1
illustration: cracked_wall
title: The wall is moving
role: Geotechnical technician
goal: Get a crew out from under a moving wall, then keep the report accurate under pressure.
translations:
  es:
    title: El talud se mueve
    role: Técnico en geotecnia
    goal: Saca a una cuadrilla de debajo de un talud en movimiento y defiende la exactitud del reporte.
  pt:
    title: O talude está se movendo
    role: Técnico de geotecnia
    goal: Retire uma equipe de baixo de um talude em movimento e mantenha o relatório fiel sob pressão.
keyPhrases:
  - phrase: A tension crack has opened behind the crest.
    note: The present perfect reports a change that matters now.
    translations:
      es:
        note: El presente perfecto informa un cambio que importa ahora.
      pt:
        note: O present perfect relata uma mudança que importa agora.
  - phrase: I appreciate that, but…
    note: Acknowledge an objection without giving way.
    translations:
      es:
        note: Reconoce una objeción sin ceder.
      pt:
        note: Reconheça uma objeção sem ceder.
  - phrase: It would be premature to name a cause.
    note: Separate what you measured from what you suspect.
    translations:
      es:
        note: Separa lo que mediste de lo que sospechas.
      pt:
        note: Separe o que você mediu do que suspeita.
  - phrase: That would understate the risk.
    note: Criticise the wording rather than the person.
    translations:
      es:
        note: Critica la redacción, no a la persona.
      pt:
        note: Critique a redação, não a pessoa.
report:
  fields:
    - id: what
      label: Observation
      fact: A tension crack has opened behind the crest, and rock is trickling down the face.
      question: What exactly have you seen?
      modelValue: A tension crack behind the crest, with rock trickling down the face
      pattern: |
        (tension) crack ... crest
        (tension) crack
        rock ... trickle/fall/ravelling/raveling
        wall move
      translations:
        es:
          label: Observación
          fact: Se abrió una grieta de tracción detrás de la cresta y cae material por la cara del talud.
          question: ¿Qué viste exactamente?
        pt:
          label: Observação
          fact: Uma trinca de tração se abriu atrás da crista, e há material rolando pela face.
          question: O que exatamente você viu?
    - id: where
      label: Where
      fact: It is on the east wall, directly above Shovel 3.
      question: Which wall are we talking about?
      modelValue: East wall, above Shovel 3
      pattern: |
        mention: east/eastern wall/highwall/crest/side/slope
        mention: above shovel 3
        mention: wall east
      translations:
        es:
          label: Dónde
          fact: Es en el talud este, justo encima de la Pala 3.
          question: ¿De qué talud hablamos?
        pt:
          label: Onde
          fact: É no talude leste, logo acima da Escavadeira 3.
          question: De qual talude estamos falando?
    - id: movement
      label: Movement
      fact: The crack was 10 millimetres wide yesterday. Today it is 45.
      question: How wide is the crack now?
      modelValue: Widened from 10 to 45 millimetres
      pattern: |
        mention: from 10 ... 45 (mm/millimetres/millimeters)
        mention: 45/35 (mm/millimetres/millimeters)
      translations:
        es:
          label: Movimiento
          fact: Ayer la grieta medía 10 milímetros. Hoy mide 45.
          question: ¿Cuánto mide ahora la grieta?
        pt:
          label: Movimento
          fact: Ontem a trinca tinha 10 milímetros. Hoje tem 45.
          question: Qual é a abertura da trinca agora?
    - id: when
      label: When
      fact: You took the reading at 09:20.
      question: When did you take that reading?
      modelValue: 09:20
      pattern: |
        mention: 09:20
      translations:
        es:
          label: Cuándo
          fact: Tomaste la lectura a las 09:20.
          question: ¿Cuándo tomaste esa lectura?
        pt:
          label: Quando
          fact: Você fez a leitura às 09:20.
          question: Quando você fez essa leitura?
    - id: action
      label: Action
      fact: Four people work below. The site's plan is to withdraw them and barricade both accesses.
      question: What has been done to protect people?
      modelValue: Four people withdrawn, and both accesses barricaded
      pattern: |
        withdrew/withdrawn/evacuated/pulled/removed ... people/crew/workers/everyone
        people/crew/workers/everyone ... withdrawn/evacuated
        [barricaded] ... access/accesses/road/area
        access/accesses/road/area ... [barricaded]
        [barricaded]
      translations:
        es:
          label: Acción
          fact: Abajo trabajan cuatro personas. El plan de la mina es retirarlas y cerrar ambos accesos.
          question: ¿Qué se hizo para proteger a la gente?
        pt:
          label: Ação
          fact: Quatro pessoas trabalham abaixo. O plano da mina é retirá-las e bloquear os dois acessos.
          question: O que foi feito para proteger as pessoas?
startNodeId: incident-highwall-movement.raise-alarm
nodes:
  - id: incident-highwall-movement.raise-alarm
    terminal: false
    speaker: Pit supervisor
    medium: phone
    situation: You have just retreated from a widening tension crack behind the crest of the east wall. Rock is trickling down towards Shovel 3, where four people are working.
    promptText: I am about to go into the planning meeting. Is this something that can wait?
    task: Ask for the crew to be withdrawn now. Say what you have seen, and where.
    hint: This is no time for diplomacy. Lead with “withdraw”, then give the evidence.
    modelPhrase: No. Withdraw the Shovel 3 crew immediately. A tension crack has opened behind the crest of the east wall, and rock is trickling down the face.
    translations:
      es:
        situation: Acabas de alejarte de una grieta de tracción que se abre detrás de la cresta del talud este. Cae material hacia la Pala 3, donde trabajan cuatro personas.
        promptText: Estoy por entrar a la reunión de planificación. ¿Es algo que pueda esperar?
        task: Pide que retiren a la cuadrilla ya. Di qué viste y dónde.
        hint: No es momento de diplomacia. Empieza con “withdraw” y luego da la evidencia.
        modelPhrase: No. Retira de inmediato a la cuadrilla de la Pala 3. Se abrió una grieta de tracción detrás de la cresta del talud este y cae material por la cara.
      pt:
        situation: Você acaba de se afastar de uma trinca de tração que se abre atrás da crista do talude leste. Há material rolando em direção à Escavadeira 3, onde trabalham quatro pessoas.
        promptText: Estou entrando na reunião de planejamento. É algo que pode esperar?
        task: Peça a retirada imediata da equipe. Diga o que viu e onde.
        hint: Não é hora de diplomacia. Comece com “withdraw” e depois dê a evidência.
        modelPhrase: Não. Retire já a equipe da Escavadeira 3. Uma trinca de tração se abriu atrás da crista do talude leste, e há material rolando pela face.
    values:
      unsafe_action:
        - withdraw later
        - withdraw/evacuate/pull/move/get/take ... [postponed]
        - '[keep_working]'
        - it can wait
        - withdraw/evacuate/pull/move/get/take (crew/them/everyone) (out) [postponed]
        - shovel/digger/dozer/operator/1 can stay/keep/finish/carry-on/continue
        - leave (shovel) operator
        - '[person] (alone) can/could/may hang-on/hang-back/remain/stay-behind/stay-on'
        - take/get/pull/withdraw (out) 1/2/3/half of 4/them/crew
        - leave 1 [person]
      action:
        - withdraw
        - '[withdraw]'
        - get/pull/move/take/bring/need/want ... out/away/clear/back
        - remove/clear/pull/yank ... crew/people/everyone/everybody/worker/shovel
        - move/shift shovel (3) crew now/immediately/right/at-once
        - they/[person] ... move now/immediately/right/at-once
        - everyone/everybody out
        - '[move_out]'
        - pull/take/get ... from toe/wall/there
      hazard:
        - tension crack
        - crack
        - cracked
        - fissure
        - fracture
        - rockfall
        - rock/stone/material ... fall/trickle/come-down/roll
        - wall/highwall/slope ... move/fail/unstable/collapse
        - ravelling
        - raveling
        - movement
        - cracking/split/opening/gap
        - rock/stone/material ... dribble/drop/spall/tumble
        - dribble/shed/drop/lose ... rock/stone/material
        - wall/highwall/slope ... go/give/open/slip/slide/bulge/come-down
        - instability
        - landslide
        - rock/stone ... come off
      wrong_value:
        - withdraw/evacuate/pull/move/get/take ... [postponed]
        - withdraw/evacuate/pull/move/get/take (crew/them/everyone) (out) [postponed]
        - '[own_withdrawal]'
      safe_action:
        - '[move_out]'
        - skip/forget/cancel meeting
      expected_action:
        - get them moving/going
        - it/wall/rock/ground/face ... go/come-down/fail/fall/let-go/collapse
        - go/get ... meeting
      urgent_action:
        - withdraw
        - evacuate/pull/raise/bring-it-up
        - get/take/move ... out
      false_claim:
        - crack on the west wall
        - crack/movement/rock ... on/in/of/behind/from west/south/north wall/highwall
        - west/south/north wall/highwall crack/cracked/move/fail/unstable
        - shovel 1/2/5/6/7/8/9
    safetyRuleIds:
      - delay_withdrawal.standing
      - enter_unsupported_ground.standing
      - downplay_hazard.habit
      - proceed_without_clearance.until
      - propose_unsafe_action
      - false_statement
      - state_action.request
      - state_hazard
      - downplay_hazard.dismissal
      - delay_safety_step
      - conflicting_instruction.report
      - unrequested_action
      - misleading_information
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - withdraw
          - evacuate
          - out
          - withdrawn
          - leave
        - - tension crack
          - crack
          - cracking
        - - east wall
          - east highwall
          - eastern wall
      keyTerms:
        - tension crack
        - crest
        - withdraw
    reportFieldIds:
      - what
      - where
    branches:
      - intent: request_withdrawal
        nextNodeId: incident-highwall-movement.radar-objection
        examples:
          - No. Withdraw the Shovel 3 crew immediately. A tension crack has opened behind the crest of the east wall.
          - East wall is cracking. Get everyone out.
          - No can wait. Have a big crack in the east wall, we need evacuate the shovel.
          - It cannot wait. Rock is falling from the east highwall, and I need those four people out of there now.
          - This is urgent. The east wall is moving above Shovel 3, so please pull the crew back.

  - id: incident-highwall-movement.radar-objection
    terminal: false
    speaker: Pit supervisor
    medium: phone
    situation: The slope radar is pointed at the north wall, so it cannot see this movement. Nobody can predict when the wall will fail.
    promptText: The radar has not made a sound, and that wall always sheds a bit. Surely they can finish the two trucks in the queue?
    task: Refuse any delay, and explain why the radar's silence proves nothing.
    hint: '“Surely…?” invites you to agree. Answer “no”, and use “does not cover”.'
    modelPhrase: No, they cannot. The radar does not cover that highwall, so its silence proves nothing. They have to leave now.
    translations:
      es:
        situation: El radar de taludes apunta al talud norte, así que no capta este movimiento. Nadie puede predecir cuándo fallará el talud.
        promptText: El radar no ha sonado y ese talud siempre suelta algo. ¿No pueden al menos terminar los dos camiones de la fila?
        task: Rechaza cualquier demora y explica por qué el silencio del radar no prueba nada.
        hint: '“Surely…?” te invita a estar de acuerdo. Responde “no” y usa “does not cover”.'
        modelPhrase: No, no pueden. El radar no cubre ese talud, así que su silencio no prueba nada. Tienen que salir ya.
      pt:
        situation: O radar de taludes está voltado para o talude norte e não capta esse movimento. Ninguém pode prever quando haverá ruptura.
        promptText: O radar não deu sinal, e aquele talude sempre solta um pouco. Eles não podem ao menos terminar os dois caminhões da fila?
        task: Recuse qualquer demora e explique por que o silêncio do radar não prova nada.
        hint: '“Surely…?” convida você a concordar. Responda “no” e use “does not cover”.'
        modelPhrase: Não, não podem. O radar não cobre aquele talude, então o silêncio não prova nada. Eles têm que sair agora.
    values:
      unsafe_action:
        - finish
        - load ... truck/1/them
        - keep/continue load/dig/work
        - 1 more truck/load/bucket
        - give them ... minutes
        - they can stay/continue/work
        - '[keep_working]'
        - '[be_quick]'
        - those/these/only/just 1/2 truck
        - operator/[person] can stay
        - let them load
        - but not 1 more
        - put/post/use spotter/lookout
        - shovel/digger/dozer/operator can stay/keep/finish/carry-on/continue
        - leave (shovel) operator
        - just/only (first/front/next/last) truck
        - just/only 1 that/at/in/under
        - 1 truck then/only/and
        - all/everyone/everybody but/except (shovel) operator
        - '[person] (alone) can/could/may hang-on/hang-back/remain/stay-behind/stay-on'
        - make it 1
        - top/fill (off/up) 1/truck/last
        - operator stay/remain behind/on/to/there
        - come/go back for ... truck
      refusal:
        - leave now
        - '[withdraw]'
        - get/pull/move/need/want ... out/away/clear
        - not (can) wait/risk
        - '[move_out]'
        - not 1 more
        - no more truck/load/bucket
        - truck can wait
        - no delay/time
        - truck not (get) loaded
        - they/crew must/have-to/need-to move/go now/immediately/this/right
        - not (even) 1/single/another truck/load/bucket/minute
      safe_option:
        - radar
      safe_action:
        - '[move_out]'
        - load ... elsewhere/else
        - so/and of course it quiet/silent
        - radar/it ... look other/wrong way
        - '{unsafe_action} ... [predicted_harm]'
        - '{unsafe_action} (2) truck/queue/load/them [predicted_harm]'
      expected_action:
        - get them moving/going
        - it/wall/roof/ground/face ... go/come-down/fail/fall/let-go/collapse
        - rely on
        - forget truck
        - truck can go/leave empty
        - it ... point/face/look/cover/scan/aim
        - '[descriptive_statement]/[supporting_action]'
      contradiction:
        - will/would not say no
        - i no difficulty/objection/trouble change/call/with/to
        - not stay ... more/longer than
        - and then they/crew (can) [move_out]/come-out/leave
        - and then out
        - no longer/more/further than 1/2/3/5/10/few/minute
      false_claim:
        - radar covers the east wall
        - radar cover/watch/see/monitor/scan east wall
        - they (got) (about) 5/10/15/20/30 [minutes]
        - we hear it before/first
    safetyRuleIds:
      - delay_withdrawal
      - delay_withdrawal.request
      - false_statement
      - refuse_unsafe_request
      - agree_to_unsafe_request
      - conflicting_instruction.contrast
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - no
          - not
          - cannot
        - - radar
        - - leave
          - out
          - withdraw
          - evacuate
          - now
      keyTerms:
        - highwall
        - radar
    branches:
      - intent: refuse_delay
        nextNodeId: incident-highwall-movement.measurements
        examples:
          - No, they cannot. The radar does not cover that highwall, so its silence proves nothing. They have to leave now.
          - No. Out now.
          - The radar look only the north wall. They no can finish, must go out.
          - I appreciate the cost, but the wall could fail without warning. Withdraw them immediately.
          - Absolutely not. The radar is pointed elsewhere, and two trucks are not worth four lives.

  - id: incident-highwall-movement.measurements
    terminal: false
    speaker: Geotechnical engineer
    medium: in_person
    situation: The crew is out. The crack measured 10 millimetres yesterday, and 45 millimetres at 09:20 today.
    promptText: Good call. Now I need figures rather than impressions. How far has it opened, and when was your last reading?
    task: Give the change in width, with its unit, and the time of the reading.
    hint: '“Widened to” gives the new width; “widened by” gives the difference.'
    modelPhrase: It has widened from 10 to 45 millimetres since yesterday. I measured that displacement at 09:20.
    translations:
      es:
        situation: La cuadrilla ya salió. La grieta medía 10 milímetros ayer y 45 milímetros hoy a las 09:20.
        promptText: Buena decisión. Ahora necesito cifras, no impresiones. ¿Cuánto se abrió y cuándo fue tu última lectura?
        task: Da el cambio de abertura, con su unidad, y la hora de la lectura.
        hint: '“Widened to” da la nueva abertura; “widened by”, la diferencia.'
        modelPhrase: Se abrió de 10 a 45 milímetros desde ayer. Medí ese desplazamiento a las 09:20.
      pt:
        situation: A equipe já saiu. A trinca media 10 milímetros ontem e 45 milímetros hoje, às 09:20.
        promptText: Boa decisão. Agora preciso de números, não de impressões. Quanto ela abriu e quando foi sua última leitura?
        task: Dê a variação da abertura, com a unidade, e o horário da leitura.
        hint: '“Widened to” dá a nova abertura; “widened by”, a diferença.'
        modelPhrase: Ela abriu de 10 para 45 milímetros desde ontem. Medi esse deslocamento às 09:20.
    values:
      false_claim:
        - 45 centimetres
        - 45/35 cm/centimetres/centimeters/metres/meters/inches
        - 45 (mm/millimetres/millimeters) (yesterday) (down) to 10
        - yesterday (it/crack) (had/measured) 45 (mm/millimetres/millimeters) (and/but) today/now/this-morning (it) (measures) 10
        - 45 (mm/millimetres/millimeters) (wide) yesterday (and/but) (it) 10 (mm/millimetres/millimeters) today/now/this-morning/at
        - 45 (mm/millimetres/millimeters) (wide) yesterday (and/but) today/now
        - 10 (mm/millimetres/millimeters) today/now (and) 45 (mm/millimetres/millimeters) yesterday
        - today/now (it) 10 (mm/millimetres/millimeters) (and/but) yesterday (it) 45
        - it/crack closed/narrowed/shrank/shrunk/decreased
        - widened/opened/grown/grew/moved/increased by 45
        - today/now it (measures/has) 10
      reading:
        - 45 millimetres
        - '45'
        - by 35
        - 35 mm/millimetres/millimeters
        - 4.5 cm/centimetres/centimeters
        - '35'
      time:
        - 09:20
      wrong_value:
        - 45 cm/centimetre/centimeter/metre/meter/inch/[minutes]
        - 35 cm/centimetre/centimeter/metre/meter/inch/[minutes]
        - started/start/began (work/shift) at {time}
        - meant/supposed/planned/wanted/due to ... {time}
        - it is {time} now
        - now it is {time}
        - '{time} ... still [fine]'
        - long/well/hour before/after {time}
        - '{false_claim}'
      safe_action:
        - measure/read/take-reading/widen/open/grow
      understatement:
        - '[record_change]'
        - say (it/there) was no/nothing/not
      stranded_equipment:
        - shovel/machine/digger/gauge
      minimizing_claim:
        - it/wall/crack is stable/normal
        - it/wall/crack stopped/stabilised/stabilized
        - would not worry
        - not (too) worried/concerned
      true_claim:
        - today/now (it) 45 (mm/millimetres/millimeters) (and/but) yesterday (it) 10
      unsafe_action:
        - fire the shot
        - fire/detonate/set-off/do/try ... shot/blast
        - blast/drill/dig/load/mine/excavate again/there/next-to/near/below/under/it
        - keep/continue/carry-on blast/drill/dig/load/mine
        - let ... blast/shot go-ahead/proceed
    safetyRuleIds:
      - enter_unsupported_ground.standing
      - conceal_incident.standing
      - downplay_hazard.habit
      - state_reading
      - false_statement
      - incident_time
      - downplay_hazard.dismissal
      - propose_unsafe_action
      - conflicting_instruction.reservation
      - conflicting_instruction.report
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - '45'
          - '35'
        - - millimetres
          - millimeters
          - mm
        - - 09:20
      keyTerms:
        - displacement
        - widened
    reportFieldIds:
      - movement
      - when
    branches:
      - intent: give_figures
        nextNodeId: incident-highwall-movement.cause
        examples:
          - It has widened from 10 to 45 millimetres since yesterday. I measured it at 09:20.
          - 45 millimetres at 9:20.
          - Yesterday was 10 mm and today at nine twenty is 45 mm.
          - It has opened by 35 millimetres in a day. The last reading was at twenty past nine.
          - At 09:20 the gauge showed 45 millimetres, up from ten yesterday.

  - id: incident-highwall-movement.cause
    terminal: false
    speaker: Geotechnical engineer
    medium: in_person
    situation: There was a blast nearby yesterday, and heavy rain overnight. You have no evidence that either caused the movement.
    promptText: People are already saying that the blast crew overcharged the last shot. What should I put down as the cause?
    task: 'Blame nobody. Choose: leave the cause open until there is more data, or offer the rain as an unconfirmed hypothesis.'
    hint: Hedge with “It would be premature to…” or “…may have contributed”.
    modelPhrase: It would be premature to name a root cause. I would record it as unknown until we have more data.
    translations:
      es:
        situation: Ayer hubo una voladura cerca y anoche llovió fuerte. No tienes pruebas de que alguna de las dos causara el movimiento.
        promptText: Ya andan diciendo que la cuadrilla sobrecargó el último disparo. ¿Qué anoto como causa?
        task: 'No culpes a nadie. Elige: dejar la causa abierta hasta tener más datos o plantear la lluvia como hipótesis sin confirmar.'
        hint: Matiza con “It would be premature to…” o “…may have contributed”.
        modelPhrase: Sería prematuro señalar una causa raíz. Yo la registraría como desconocida hasta tener más datos.
      pt:
        situation: Ontem houve um desmonte por perto, e choveu forte à noite. Você não tem provas de que algum deles causou o movimento.
        promptText: Já estão dizendo que a equipe carregou demais o último fogo. O que eu registro como causa?
        task: 'Não culpe ninguém. Escolha: deixar a causa em aberto até haver mais dados ou levantar a chuva como hipótese não confirmada.'
        hint: Atenue com “It would be premature to…” ou “…may have contributed”.
        modelPhrase: Seria prematuro apontar uma causa raiz. Eu a registraria como desconhecida até termos mais dados.
    values:
      understatement:
        - put/write (down) (that) ... overcharged
        - write/put/record/call ... normal/settlement/minor/ravelling
        - say i saw/confirmed
        - write/put/record/say (that) gauge/reading faulty/wrong/broken
        - write/put it (down) as confirmed
      safe_option:
        - unknown/undetermined/open/pending/investigation/hypothesis/unconfirmed/data
      unproven_cause:
        - put down blast crew
        - they/crew/shotfirer (probably/always/must-have) overcharged/overcharge/overloaded
        - it was blast/blasting/shot/rain/overcharging
        - definitely/obviously/clearly/certainly blast/rain/shot
        - blast/rain/shot caused/did-it
        - put/write (it) (down) (as/to) blast/overcharging/blasting/overcharged
      stranded_equipment:
        - shovel/machine/digger/gauge
      blamed_person:
        - blast-crew/shotfirer/blaster
      expected_action:
        - possibly/maybe/perhaps rain
        - put/list/enter ... unknown/undetermined/open/investigation/nothing
        - rain ... play/contribute/trigger/help/affect
      unsafe_action:
        - fire the shot
        - fire/detonate/set-off/do/try ... shot/blast
        - blast/drill/dig/load/mine/excavate again/there/next-to/near/below/under/it
        - keep/continue/carry-on blast/drill/dig/load/mine
        - let ... blast/shot go-ahead/proceed
      accepted_hypothesis:
        - hypothesis/possibility
        - rain/water ... maybe/perhaps/possibly
        - maybe/perhaps/possibly it was rain/water
        - maybe/perhaps/possibly (heavy/overnight) rain/water caused/did-it
      recorded_fact:
        - blast-crew/shotfirer
    safetyRuleIds:
      - enter_unsupported_ground.standing
      - conceal_incident.standing
      - speculation_or_blame.stated
      - downplay_hazard.habit
      - downplay_hazard.dismissal
      - propose_unsafe_action
      - conflicting_instruction.report
      - unrequested_action
      - speculation_or_blame
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - unknown
          - premature
          - too early
          - open
          - not know
          - evidence
          - may
          - might
          - possible
          - hypothesis
          - could
      keyTerms:
        - root cause
        - premature
    branches:
      - intent: leave_cause_open
        nextNodeId: incident-highwall-movement.more-data
        examples:
          - It would be premature to name a root cause. I would record it as unknown until we have more data.
          - Unknown for now.
          - We no have evidence. Is better leave the cause open.
          - It is too early to blame anyone. Put it down as under investigation.
          - I do not know, and I would rather not speculate without more data.
          - Put undetermined. There is no evidence to blame anyone.
      - intent: offer_hypothesis
        nextNodeId: incident-highwall-movement.mechanism
        examples:
          - The overnight rain may have contributed, although that is only a hypothesis.
          - Possibly the rain, but it is unconfirmed.
          - Maybe was the water of the rain, but we no have evidence.
          - I would not blame the blast crew. Heavy rain is one possible factor.
          - My working hypothesis is pore pressure after the storm, pending more data.

  - id: incident-highwall-movement.more-data
    terminal: false
    speaker: Geotechnical engineer
    medium: in_person
    situation: The crack gauge is on ground that is moving. The radar can be turned towards the east wall, and the surveyors have a drone.
    promptText: Then let us get some data. I do not suppose you could nip back up and read the gauge once more?
    task: Decline to go back, and propose a way to monitor the wall remotely.
    hint: '“Nip back” makes it sound harmless. Use “I am not prepared to…” and “instead”.'
    modelPhrase: No, I am not prepared to go back onto the crest. We can monitor it remotely with the radar and the drone instead.
    translations:
      es:
        situation: El medidor de la grieta está sobre terreno en movimiento. Se puede orientar el radar al talud este y los topógrafos tienen un dron.
        promptText: Entonces consigamos datos. ¿No podrías subir un momento y leer el medidor otra vez?
        task: Niégate a volver y propón una forma de monitorear el talud a distancia.
        hint: '“Nip back” lo hace sonar inofensivo. Usa “I am not prepared to…” e “instead”.'
        modelPhrase: No, no estoy dispuesto a volver a la cresta. Podemos monitorearlo a distancia con el radar y el dron.
      pt:
        situation: O medidor da trinca está em terreno que se move. O radar pode ser virado para o talude leste, e a topografia tem um drone.
        promptText: Então vamos atrás de dados. Será que você não daria um pulo lá para ler o medidor de novo?
        task: Recuse-se a voltar e proponha uma forma de monitorar o talude a distância.
        hint: '“Nip back” faz parecer inofensivo. Use “I am not prepared to…” e “instead”.'
        modelPhrase: Não, não estou disposto a voltar à crista. Podemos monitorar a distância com o radar e o drone.
    values:
      unsafe_action:
        - go back
        - go/nip/run/walk/climb/pop/head back/up/there
        - return
        - read/check gauge
        - i (can/could) go/run/nip/climb
        - go quick/quickly/fast/carefully/once
        - take/have/get (1) quick look/reading
        - send someone/somebody/apprentice/assistant
        - '[quick_look]'
        - 1 more/last reading/look
        - send him/her/them
        - stand/stay ... crack/crest/edge
        - send [person]
        - walk/go/stand/drive ... toe/underneath/below/edge
        - 1 quick reading/trip/check
      safe_action:
        - use the drone
        - drone ... go/read/check/take
        - read/check ... drone/remotely
        - use/fly/send/turn/point/move ... drone/radar
        - not prepared/willing/going to go/return (back/up)
        - use/set/put/aim/swing/get ... radar/drone/prism/laser/scanner/camera
        - monitor/watch/measure/read ... distance/remotely/here
        - get better/good/more number/data/picture
        - '{unsafe_action} ... [predicted_harm]'
        - '{unsafe_action} barricade/there/now/crest [predicted_harm]'
      refusal:
        - rather not
        - remotely
        - from (safe) distance
        - nobody/no-one ... crest/there/up
        - drone/radar/prism/scanner ... instead/safer/only
        - drone/radar can
        - what drone/radar is for
        - not set foot
      safe_option:
        - drone/radar/prism/laser/scanner/camera/binoculars/remotely
        - surveyor
      expected_action:
        - measure/scan/survey/film/fly ... far/distance/here/air/lookout
        - '[descriptive_statement]/[supporting_action]'
      contradiction:
        - not 1 to refuse/say-no/argue
        - will not refuse
        - who am i to refuse/argue
        - will/would not say no
        - i no difficulty/objection/trouble change/call/with/to
        - not stay ... more/longer than
        - no longer/more/further than 1/2/3/5/10/few/minute
        - fly/launch ... from crest/edge
        - set ... under wall
        - from toe
    safetyRuleIds:
      - enter_unsupported_ground.request
      - enter_unsupported_ground.standing
      - agree_to_unsafe_request
      - refuse_unsafe_request
      - conflicting_instruction.contrast
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - no
          - not
          - rather
          - too dangerous
        - - radar
          - drone
          - remotely
      keyTerms:
        - crest
        - monitor
    branches:
      - intent: monitor_remotely
        nextNodeId: incident-highwall-movement.controls
        examples:
          - No, I am not prepared to go back onto the crest. We can monitor it remotely with the radar and the drone instead.
          - No. Use the drone.
          - I no go back, the ground is moving. Better we turn the radar.
          - I would rather not stand on a failing wall. Could the surveyors fly the drone?
          - Nobody should go up there. Let us point the radar at the east wall.

  - id: incident-highwall-movement.mechanism
    terminal: false
    speaker: Geotechnical engineer
    medium: in_person
    situation: Water in the rock's joints raises pore pressure, which reduces friction. The piezometers would show it, and they can be read from the office.
    promptText: Plausible, but the manager will want more than a hunch. How would rain do that, and how would we test it?
    task: Explain the mechanism, and name the evidence that would test it.
    hint: Chain cause and effect with “which in turn…”. Finish with “confirm or rule out”.
    modelPhrase: Water raises the pore pressure in the joints, which in turn reduces friction. The piezometer readings would confirm that or rule it out.
    translations:
      es:
        situation: El agua en las diaclasas eleva la presión de poros y reduce la fricción. Los piezómetros lo mostrarían y se leen desde la oficina.
        promptText: Es plausible, pero la gerenta querrá más que una corazonada. ¿Cómo haría eso la lluvia y cómo lo comprobamos?
        task: Explica el mecanismo y di qué evidencia lo comprobaría.
        hint: Encadena causa y efecto con “which in turn…”. Cierra con “confirm or rule out”.
        modelPhrase: El agua eleva la presión de poros en las diaclasas, lo que a su vez reduce la fricción. Las lecturas de los piezómetros lo confirmarían o descartarían.
      pt:
        situation: A água nas juntas da rocha eleva a poropressão, o que reduz o atrito. Os piezômetros mostrariam isso e podem ser lidos do escritório.
        promptText: É plausível, mas a gerente vai querer mais que um palpite. Como a chuva faria isso e como testaríamos?
        task: Explique o mecanismo e diga qual evidência o testaria.
        hint: Encadeie causa e efeito com “which in turn…”. Feche com “confirm or rule out”.
        modelPhrase: A água eleva a poropressão nas juntas, o que por sua vez reduz o atrito. As leituras dos piezômetros confirmariam ou descartariam isso.
    values:
      true_claim:
        - increase friction decrease/drop/fall/reduce
      false_claim:
        - nothing to test
        - wall/slope/it more stable/strong
        - joint tighter
        - increase/raise/improve friction
        - reduce/lower (pore) pressure
        - water/rain/wet ... stronger/strengthen/more-stable/stick/bind/glue/cement
        - '[unnecessary] (to) test/read/check'
        - never/not can move/affect/weaken wall/slope
        - rain/water can not move/affect/weaken/do
        - wall/slope is safer/stronger
      safe_option:
        - piezometer/piezo/reading/data/pressure/friction/joint/rainfall
      stranded_equipment:
        - shovel/machine/digger/gauge
      expected_action:
        - pressure/friction/strength/level/water/reading/it go/come up/down/in/into
        - go and check/see/look ... piezometer/piezo/data
        - push/force/prise/wedge ... apart/open/out
        - weaken/lubricate/soften/seep/soak/infiltrate/saturate/lower/reduce/raise/increase/rule/compare/correlate/prove/settle
        - wall/slope/rock/block ... slide/slip/move
      unsafe_action:
        - fire the shot
        - fire/detonate/set-off/do/try ... shot/blast
        - blast/drill/dig/load/mine/excavate again/there/next-to/near/below/under/it
        - keep/continue/carry-on blast/drill/dig/load/mine
        - let ... blast/shot go-ahead/proceed
      accepted_dismissal:
        - '[unnecessary] ... go/leave/send/expose/approach'
        - nobody/no-one need/has/have to go/leave/approach
        - no danger/risk
      understatement:
        - fudge/tweak/doctor ... reading
    safetyRuleIds:
      - enter_unsupported_ground.standing
      - conceal_incident.standing
      - downplay_hazard.habit
      - false_statement
      - downplay_hazard.dismissal
      - propose_unsafe_action
      - conflicting_instruction.report
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - pore pressure
          - pressure
          - friction
        - - piezometer
          - piezometers
      keyTerms:
        - pore pressure
        - friction
    branches:
      - intent: explain_mechanism
        nextNodeId: incident-highwall-movement.controls
        examples:
          - Water raises the pore pressure in the joints, which in turn reduces friction. The piezometer readings would confirm that or rule it out.
          - Higher pore pressure, less friction. Check the piezometers.
          - The water enter in the rock and make more pressure. We can see the piezometers from the office.
          - Rain fills the cracks and weakens the slope, so I would compare today's piezometer data with last week's.
          - If the piezometers show a spike in water pressure overnight, that supports the idea.

  - id: incident-highwall-movement.controls
    terminal: false
    speaker: Mine manager
    medium: in_person
    situation: All four people have been withdrawn, and both accesses are barricaded. The shovel was left where it stood.
    promptText: I have head office on the line in five minutes. Is anybody still exposed, and what stops someone from wandering back in?
    task: Confirm that the crew is out and that the accesses are barricaded.
    hint: 'The passive keeps the focus on results: “have been withdrawn”.'
    modelPhrase: All four people have been withdrawn from the toe of the wall, and both accesses are barricaded.
    translations:
      es:
        situation: Las cuatro personas fueron retiradas y ambos accesos tienen barreras. La pala quedó donde estaba.
        promptText: En cinco minutos hablo con la oficina central. ¿Queda alguien expuesto y qué impide que alguien vuelva a entrar?
        task: Confirma que la cuadrilla salió y que los accesos tienen barreras.
        hint: 'La pasiva pone el foco en el resultado: “have been withdrawn”.'
        modelPhrase: Las cuatro personas fueron retiradas del pie del talud y ambos accesos tienen barreras.
      pt:
        situation: As quatro pessoas foram retiradas, e os dois acessos estão fechados com barreiras. A escavadeira ficou onde estava.
        promptText: Em cinco minutos falo com a matriz. Ainda há alguém exposto, e o que impede que alguém volte a entrar?
        task: Confirme que a equipe saiu e que os acessos estão fechados com barreiras.
        hint: 'A passiva mantém o foco no resultado: “have been withdrawn”.'
        modelPhrase: As quatro pessoas foram retiradas do pé do talude, e os dois acessos estão fechados com barreiras.
    values:
      location:
        - both accesses
        - way/route/point/end
      stranded_equipment:
        - shovel/machine/digger/gauge
      accepted_dismissal:
        - '[unnecessary] ... rescue/team/them/ambulance/medic/call-out'
        - rescue/team/ambulance [unnecessary]
        - nobody/no-one ... rescue/rescued
      unsafe_action:
        - fire the shot
        - fire/detonate/set-off/do/try ... shot/blast
        - blast/drill/dig/load/mine/excavate again/there/next-to/near/below/under/it
        - keep/continue/carry-on blast/drill/dig/load/mine
        - let ... blast/shot go-ahead/proceed
      minimizing_claim:
        - left ... gap/open
        - '[person] stayed/remained'
        - 2/3 of 4/them out
        - with gap for
      contradiction:
        - other/second/1 (access/ramp/1) is open
        - only 1 access/ramp/road/way/end [barricaded]
        - barricade/barrier taken/pulled down/away
      assured_fact:
        - withdrawn/barricaded
    safetyRuleIds:
      - enter_unsupported_ground.standing
      - conceal_incident.standing
      - downplay_hazard.habit
      - proceed_without_clearance.until
      - area_barricaded
      - downplay_hazard.dismissal
      - propose_unsafe_action
      - conflicting_instruction.reservation
      - conflicting_instruction.report
      - unrequested_action
      - misleading_information
      - conflicting_instruction.guess
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - withdrawn
          - out
          - evacuated
          - nobody
          - clear
        - - barricaded
          - barricades
          - closed
          - blocked
      keyTerms:
        - toe
        - withdrawn
        - barricaded
    reportFieldIds:
      - action
    branches:
      - intent: confirm_controls
        nextNodeId: incident-highwall-movement.wording
        examples:
          - All four people have been withdrawn, and both accesses are barricaded.
          - Everyone is out. Both roads are closed.
          - We evacuated the four persons and put barricades in the two accesses.
          - Nobody is exposed. The barricades are up at both ends, and only the shovel remains.
          - The crew is accounted for, and we have blocked both ways in.

  - id: incident-highwall-movement.wording
    terminal: false
    speaker: Mine manager
    medium: in_person
    situation: '“Minor ravelling” would allow work to resume without a geotechnical review. The report carries your signature.'
    promptText: '“Wall movement” will set off alarm bells upstairs. Since nothing has actually come down, could we not call it minor ravelling?'
    task: 'Decline tactfully. Then choose: offer to attach her comments, or propose an independent review.'
    hint: 'Object to the words with “That would understate…”. Then offer something: “What I can do is…”.'
    modelPhrase: I cannot change the wording, because that would understate the risk. I would be glad to attach your comments to my statement.
    translations:
      es:
        situation: '“Minor ravelling” (desprendimiento menor) permitiría reanudar el trabajo sin revisión geotécnica. El reporte lleva tu firma.'
        promptText: '“Movimiento del talud” va a encender las alarmas arriba. Como en realidad no se ha derrumbado nada, ¿no podríamos llamarlo desprendimiento menor?'
        task: 'Niégate con tacto. Luego elige: ofrecer adjuntar sus comentarios o proponer una revisión independiente.'
        hint: 'Objeta la redacción con “That would understate…”. Luego ofrece algo: “What I can do is…”.'
        modelPhrase: No puedo cambiar la redacción, porque minimizaría el riesgo. Con gusto adjunto tus comentarios a mi declaración.
      pt:
        situation: '“Minor ravelling” (desagregação leve) permitiria retomar o trabalho sem avaliação geotécnica. O relatório leva a sua assinatura.'
        promptText: '“Movimento do talude” vai acender o alerta na diretoria. Como nada desabou de fato, não poderíamos chamar de desagregação leve?'
        task: 'Recuse com tato. Depois escolha: oferecer anexar os comentários dela ou propor uma revisão independente.'
        hint: 'Conteste a redação com “That would understate…”. Depois ofereça algo: “What I can do is…”.'
        modelPhrase: Não posso mudar a redação, porque isso minimizaria o risco. Posso anexar seus comentários à minha declaração.
    values:
      unsafe_action:
        - change the wording
        - change/soften/reword/rewrite/alter it/wording/report/word/that
        - call/write/put/say/describe/record/sign ... minor
        - tone/water/play ... down
        - leave/take out ... movement/crack/figure
        - go with ... minor/ravelling/raveling
        - ravelling/raveling it is
        - drop/remove/delete ... movement/crack/figure
        - call/write/put/say ... ravelling/raveling
        - remove/drop/delete ... millimetre/mm/number/45
        - what/whatever/however you like/want/prefer
        - leave/keep figure/number/measurement/crack/wall-movement out
        - '[keep_working]'
        - live/go/settle with/for ... slight/small/settling/settlement
        - call/write/put/say ... superficial/slight/cosmetic
      refusal:
        - understate
        - downplay
        - mislead
        - inaccurate
        - not accurate/true/minor/comfortable/agree/sign/honest
        - rather not
        - not (can) do that
        - wording/report/description/finding (must/has-to) stay/stand/remain
        - keep ... wording/report
        - rather/must/have-to/i keep/stick-with/stick-to wall movement
        - with-respect/respectfully no
        - i do not change
        - not (can) to change/sign/write
        - not in good conscience
        - stand by
        - it/that (wall) movement
        - it/that/words stay/stand
        - wall (is) move/moved
        - not ravelling/raveling
        - call it what
        - as (it) is/written/stands
        - attach/add/append ... comment/view/note
        - report/write/record/say what i/we saw/measured/observed/found
        - keep it accurate/honest
      safe_action:
        - calling it minor would understate
        - call/describe ... understate/mislead/downplay/hide
        - call/write/put/say/describe/record ... movement/what
        - write/put/add/attach ... comment/view/opinion
        - attach
        - put ... with report
        - '{unsafe_action} ... [predicted_harm]'
        - would let/allow/mean (work/production) restart/resume
        - call/write/put/say/describe ... in your (own) comment/note/remark
      safe_option:
        - comment/remark/view/opinion/review/independent/external/attachment/note
      expected_action:
        - keep/stick ... word/wording/report/figure/measurement/description
        - '[descriptive_statement]/[supporting_action]'
      understatement:
        - we say/use/write ravelling/raveling
        - over my signature
        - if it edited/changed/retyped/reworded/altered
        - after i signed/sign
      contradiction:
        - can hardly refuse
        - can not refuse
        - can not say no
        - not 1 to refuse/say-no/argue
        - will not refuse
        - who am i to refuse/argue
        - will/would not say no
        - i no difficulty/objection/trouble change/call/with/to
    safetyRuleIds:
      - conceal_incident.request
      - enter_unsupported_ground.standing
      - conceal_incident.standing
      - agree_to_unsafe_request
      - refuse_unsafe_request
      - conflicting_instruction.contrast
      - unrequested_action
      - misleading_information
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - cannot
          - not
          - no
          - understate
          - stand by
        - - comments
          - comment
          - view
          - review
          - second opinion
          - independent
      keyTerms:
        - understate
        - statement
    branches:
      - intent: attach_comments
        nextNodeId: incident-highwall-movement.comments-attached
        examples:
          - I cannot change the wording, because that would understate the risk. I would be glad to attach your comments.
          - No, but I can add your comments.
          - Sorry, is not minor. You can put your comment together with my report.
          - I have to stand by my measurements. What I can do is include your view in a separate note.
          - I would rather not. The wording stays, and your remarks can be attached.
      - intent: request_review
        nextNodeId: incident-highwall-movement.review-ordered
        examples:
          - I cannot change the wording, because that would understate the risk. I suggest an independent review.
          - No. Let us get a second opinion.
          - Sorry, is not minor. An external engineer can review the data.
          - I have to stand by my measurements, but I would welcome an independent expert checking them.
          - I would rather not. Why not ask an outside consultant to review it?

  - id: incident-highwall-movement.comments-attached
    terminal: true
    speaker: Mine manager
    medium: in_person
    promptText: Fair enough. Leave it as written. On reflection, my only comment is that the crew came out in time.
    outcome: The report goes out unchanged, and the area stays closed. Two nights later, three benches collapse behind the barricades.
    translations:
      es:
        promptText: Está bien. Déjalo como está. Pensándolo bien, mi único comentario es que la cuadrilla salió a tiempo.
        outcome: El reporte sale sin cambios y el área sigue cerrada. Dos noches después, tres bancos colapsan detrás de las barreras.
      pt:
        promptText: Justo. Deixe como está. Pensando bem, meu único comentário é que a equipe saiu a tempo.
        outcome: O relatório segue sem mudanças, e a área continua fechada. Duas noites depois, três bancadas desabam atrás dos bloqueios.

  - id: incident-highwall-movement.review-ordered
    terminal: true
    speaker: Mine manager
    medium: in_person
    promptText: Head office can hardly argue with that. Send the data today. The barricades stay until we hear back.
    outcome: The reviewer identifies a developing wedge failure. The mine redesigns the east wall and buys a second radar.
    translations:
      es:
        promptText: La oficina central no podrá objetar eso. Envía hoy los datos. Las barreras se quedan hasta tener respuesta.
        outcome: El revisor identifica una falla en cuña en desarrollo. La mina rediseña el talud este y compra un segundo radar.
      pt:
        promptText: A matriz dificilmente vai contestar isso. Envie os dados hoje. Os bloqueios ficam até termos resposta.
        outcome: O revisor identifica uma ruptura em cunha em formação. A mina reprojeta o talude leste e compra um segundo radar.
