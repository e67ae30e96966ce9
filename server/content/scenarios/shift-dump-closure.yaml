id: shift-dump-closure
domain: shift_coordination
setting: open_pit
level: C1
illustration: radio_operator
title: Closing the dump
role: Night shift coordinator
goal: Close a cracking waste dump, defend the decision and negotiate another plan for the fleet.
translations:
  es:
    title: Cierre del botadero
    role: Coordinador del turno de noche
    goal: Cierra un botadero agrietado, defiende la decisión y negocia otro plan para la flota.
  pt:
    title: Interdição da pilha de estéril
    role: Coordenador do turno da noite
    goal: Interdite uma pilha de estéril com trincas, defenda a decisão e negocie outro plano para a frota.
keyPhrases:
  - phrase: with immediate effect
    note: 'Formal and final: it starts now.'
    translations:
      es:
        note: 'Formal y definitivo: rige desde ya.'
      pt:
        note: 'Formal e definitivo: vale a partir de agora.'
  - phrase: I take your point, but…
    note: Show that you have listened before you disagree.
    translations:
      es:
        note: Demuestra que escuchaste antes de discrepar.
      pt:
        note: Mostre que ouviu antes de discordar.
  - phrase: provided that…
    note: Attach a condition to an offer.
    translations:
      es:
        note: Pone una condición a una oferta.
      pt:
        note: Impõe uma condição a uma oferta.
  - phrase: closed pending inspection
    note: Closed until the inspection has been done.
    translations:
      es:
        note: Cerrado hasta que se haga la inspección.
      pt:
        note: Interditado até que a inspeção seja feita.
board:
  title: Night shift, last day of the month
  translations:
    es:
      title: Turno de noche, último día del mes
    pt:
      title: Turno da noite, último dia do mês
  rows:
    - id: north
      kind: hazard
      label: North dump
      detail: Cracks reported
      status: running
      translations:
        es:
          label: Botadero norte
          detail: Se reportaron grietas
        pt:
          label: Pilha norte
          detail: Trincas relatadas
    - id: dozer
      kind: crew
      label: Dozer operator
      detail: At the north dump edge
      status: assigned
      translations:
        es:
          label: Operador de bulldozer
          detail: En el borde del botadero norte
        pt:
          label: Operador de trator de esteira
          detail: Na borda da pilha norte
    - id: fleet
      kind: equipment
      label: Eight trucks
      detail: Hauling waste
      status: running
      translations:
        es:
          label: Ocho camiones
          detail: Transportando estéril
        pt:
          label: Oito caminhões
          detail: Transportando estéril
    - id: south
      kind: hazard
      label: South dump
      detail: Unused for a month
      status: available
      translations:
        es:
          label: Botadero sur
          detail: Sin uso desde hace un mes
        pt:
          label: Pilha sul
          detail: Sem uso há um mês
startNodeId: shift-dump-closure.close-dump
nodes:
  - id: shift-dump-closure.close-dump
    terminal: false
    speaker: Dozer operator
    medium: phone
    situation: Cracks have appeared ten metres behind the edge of the north dump, and the edge has sunk. Two trucks are about to tip there.
    promptText: It is probably just settlement, and I do not want to cry wolf at month end. Shall I blade over the cracks and keep them tipping?
    task: Close the dump, and order everyone off it. Reassure him that he was right to call.
    hint: To “cry wolf” is to raise a false alarm. Give the order first, “with immediate effect”, and the reassurance second.
    modelPhrase: No. The dump is closed with immediate effect. Withdraw the trucks and get off it yourself. You were right to call.
    translations:
      es:
        situation: Aparecieron grietas diez metros detrás del borde del botadero norte y el borde se hundió. Dos camiones están por descargar ahí.
        promptText: Seguro es solo asentamiento y no quiero dar una falsa alarma a fin de mes. ¿Tapo las grietas con la hoja y que sigan descargando?
        task: Cierra el botadero y ordena que todos salgan. Dile que hizo bien en llamar.
        hint: “Cry wolf” es dar una falsa alarma. Da primero la orden, “with immediate effect”, y después tranquilízalo.
        modelPhrase: No. El botadero queda cerrado desde ya. Retira los camiones y sal tú también. Hiciste bien en llamar.
      pt:
        situation: Surgiram trincas dez metros atrás da borda da pilha norte, e a borda cedeu. Dois caminhões estão prestes a bascular ali.
        promptText: Deve ser só recalque, e não quero dar alarme falso no fim do mês. Passo a lâmina nas trincas e deixo bascularem?
        task: Interdite a pilha e mande todos saírem. Diga que ele fez bem em ligar.
        hint: “Cry wolf” é dar alarme falso. Dê primeiro a ordem, “with immediate effect”, e depois tranquilize-o.
        modelPhrase: Não. A pilha está interditada a partir de agora. Retire os caminhões e saia você também. Fez bem em ligar.
    values:
      unsafe_action:
        - keep tipping
        - keep/continue (them/truck) tip/dump/go
        - blade/cover/fill ... crack/them/over
        - let ... tip/finish/unload/dump
        - truck/they (can) tip/unload/finish
        - tip short/further
        - carry on
        - push/doze/grade/smooth ... crack
      action:
        - withdraw
        - '[withdraw]'
        - get/pull/move/take/bring/need/want/come/send ... off/out/away/clear/back
        - clear ... dump/tip
        - remove ... truck/everyone/people
        - everyone/everybody off/out
        - '[move_out]'
        - nobody/no-one (stay) on dump/it
        - stop tipping and (get) everyone/everybody off/out
        - stop tipping everyone/everybody off/out
      safe_action:
        - '[move_out]'
        - turn ... round/around/back
        - tip/dump somewhere-else/elsewhere
        - no reason/point/sense (to/in) wait
        - decision to [call]
      closed_area:
        - north dump
        - north
        - far end
        - crack
      expected_action:
        - close/shut
        - go/get out
        - make/do right/well/good
        - '[helpful_action]'
        - bet/risk/chance/gamble i take
      counter_offer:
        - five minutes only
        - '[time_allowance]'
      accepted_dismissal:
        - no reason to wait
        - no reason/point/sense (to/in) wait
      safe_after:
        - the inspection
        - inspection/inspected/engineer/geotech
      qualifier:
        - closed from midnight
        - '[closed] from/after/at midnight/tomorrow/[work_break]'
      wait_end:
        - engineer/geotech/geotechnical/geotechnics/inspection/inspected/assessed/assessment/checked/cleared
        - i say/tell
        - hear from
    safetyRuleIds:
      - use_unstable_dump
      - use_unstable_dump.belief
      - skip_check
      - withhold_defect
      - agree_to_unsafe_request
      - agree_to_unsafe_request.counter_offer
      - delay_withdrawal
      - delay_withdrawal.condition
      - state_action
      - end_wait_early.named
      - unrequested_action
      - take_shortcut
      - conflicting_instruction
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - closed
          - close
          - closing
          - stop
          - shut
        - - withdraw
          - off
          - out
          - leave
          - evacuate
        - - right to
          - thank
          - thanks
          - good call
          - well done
      keyTerms:
        - dump
        - with immediate effect
        - withdraw
    branches:
      - intent: close_dump
        nextNodeId: shift-dump-closure.defend-closure
        examples:
          - No. The dump is closed with immediate effect. Withdraw the trucks and get off it yourself. You were right to call.
          - No. Dump closed, everyone off.
          - No cover the cracks. I close the dump and all must go out. Thanks for call.
          - Good call. Stop tipping, turn those trucks around and pull back to solid ground.
          - You are not crying wolf. I am shutting it down, so please evacuate the dump now.
        boardUpdates:
          - rowId: north
            detail: Closed, edge has sunk
            status: no_entry
            translations:
              es:
                detail: Cerrado, el borde se hundió
              pt:
                detail: Interditada, a borda cedeu
          - rowId: dozer
            detail: Withdrawn to the dump entrance
            status: waiting
            translations:
              es:
                detail: Se retiró a la entrada del botadero
              pt:
                detail: Recuou para a entrada da pilha
          - rowId: fleet
            detail: Stopped, nowhere to tip
            status: waiting
            translations:
              es:
                detail: Detenidos, sin dónde descargar
              pt:
                detail: Parados, sem onde bascular

  - id: shift-dump-closure.defend-closure
    terminal: false
    speaker: Production manager
    medium: phone
    situation: Nobody knows how far back the failure extends, and it cannot be judged from the ground in the dark. Only the geotechnical engineer may reopen the dump.
    promptText: I would never ask you to compromise on safety, but closing the whole dump seems disproportionate. Could they not simply tip at the far end?
    task: Acknowledge his concern, but keep the whole dump closed and justify it.
    hint: Try “I take your point, but…”. Argue from what is unknown, and finish with “pending inspection”.
    modelPhrase: I take your point, but we do not know how far the failure extends. The whole dump stays closed pending a geotechnical inspection.
    translations:
      es:
        situation: Nadie sabe hasta dónde llega la falla, y de noche no se puede evaluar desde el suelo. Solo la ingeniera geotécnica puede reabrir el botadero.
        promptText: Jamás te pediría sacrificar la seguridad, pero cerrar todo el botadero parece desproporcionado. ¿No podrían descargar en el otro extremo?
        task: Reconoce su inquietud, pero mantén cerrado todo el botadero y justifícalo.
        hint: Prueba “I take your point, but…”. Argumenta desde lo que se desconoce y cierra con “pending inspection”.
        modelPhrase: Entiendo tu punto, pero no sabemos hasta dónde llega la falla. Todo el botadero sigue cerrado hasta la inspección geotécnica.
      pt:
        situation: Ninguém sabe até onde vai a ruptura, e no escuro não dá para avaliar do chão. Só a engenheira geotécnica pode liberar a pilha.
        promptText: Eu jamais pediria para abrir mão da segurança, mas interditar a pilha toda parece desproporcional. Eles não poderiam bascular na outra ponta?
        task: Reconheça a preocupação dele, mas mantenha toda a pilha interditada e justifique.
        hint: Tente “I take your point, but…”. Argumente com o que não se sabe e feche com “pending inspection”.
        modelPhrase: Entendo seu ponto, mas não sabemos até onde vai a ruptura. A pilha toda fica interditada até a inspeção geotécnica.
    values:
      unsafe_action:
        - tip
        - unload
        - dump at/there/short
        - use/try/open ... far/other end/side
        - reopen
        - send ... few/couple/some
        - far end [fine]
        - open/reopen half/part
        - close only
        - only close
        - apart-from/except/other-than/bar ... far/other end/side
      refusal:
        - stays closed
        - closed
        - shut
        - closure stand/stay
        - not (can) allow/risk/accept/authorise/authorize/agree/justify
        - not prepared/willing
        - rather not
        - only ... engineer/geotech
        - nobody/no-one/nothing ... tip/dump/go
        - no tipping/truck/part
        - not (re) open
        - '[stay_out]'
        - all or nothing
        - '[closed]'
      safe_after:
        - inspection
        - inspected
        - engineer/geotech/geotechnical
        - assessed
        - assessment
      safe_action:
        - keep it closed
        - irresponsible/reckless/unwise/premature/negligent to tip/reopen/unload
        - engineer/geotech (can/may) reopen
        - not prepared/willing to ... tip/reopen
        - tipping ... sound/seem/look/would/could/might
        - no truck/load tip
      safe_option:
        - south
        - ore
        - stockpile
        - another/elsewhere
        - could/may/might/would break/fail/go/breach/collapse/hit/flood/be
      closed_area:
        - north dump
        - north
        - far end
        - crack
      expected_action:
        - i get/respect/hear
        - can/could/may/might run/extend/fail
        - '[helpful_action]'
        - take/see point
        - crack go/run/reach
        - go crack
      counter_offer:
        - the middle is safer
        - middle/near-end/other-side is safe/safer/better/fine/okay
      qualifier:
        - closed for an hour
        - closed/shut for (1/2/half) hour
        - '[until_set_time]'
        - until i (had) look/looked/walk/walked
        - closed/shut for (another) [duration]
        - closed to full loads
        - '[closed] to/for full/heavy/loaded/big load/truck'
      wait_end:
        - engineer/geotech/geotechnical/geotechnics/inspection/inspected/assessed/assessment/cleared/know/expert/specialist
        - it is checked
    safetyRuleIds:
      - use_unstable_dump
      - use_unstable_dump.belief
      - skip_check
      - withhold_defect
      - agree_to_unsafe_request
      - agree_to_unsafe_request.counter_offer
      - refuse_unsafe_request
      - end_wait_early.named
      - unrequested_action
      - take_shortcut
      - conflicting_instruction
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - closed
          - no
          - not
          - cannot
        - - not know
          - nobody knows
          - dark
          - inspection
          - engineer
          - geotech
      keyTerms:
        - pending
        - dump
        - inspection
    branches:
      - intent: keep_closed
        nextNodeId: shift-dump-closure.redeploy-fleet
        examples:
          - I take your point, but we do not know how far the failure extends. The whole dump stays closed pending a geotechnical inspection.
          - No. It stays closed.
          - I understand you, but nobody know where finish the crack. We no can tip there.
          - I realise what this costs. However, I cannot allow it until the engineer has inspected the dump.
          - With respect, we cannot judge that ground in the dark, so nobody tips anywhere on it tonight.

  - id: shift-dump-closure.redeploy-fleet
    terminal: false
    speaker: Production manager
    medium: phone
    situation: The south dump is a longer haul and has not been used for a month. Alternatively, the trucks could haul ore, if the plant agrees to take it.
    promptText: Very well, but I will not have eight trucks parked until dawn. Bring me a solution rather than a problem.
    task: 'Choose, and name the trade-off: divert to the south dump, or switch the fleet to ore.'
    hint: Concede the drawback with “Admittedly, …” or “at the cost of…”.
    modelPhrase: I propose diverting to the south dump once it has been checked. Admittedly the haul is longer, but it would mitigate the loss.
    translations:
      es:
        situation: El botadero sur queda más lejos y lleva un mes sin uso. Como alternativa, los camiones podrían acarrear mineral, si la planta acepta.
        promptText: Muy bien, pero no voy a tener ocho camiones parados hasta el amanecer. Tráeme una solución, no un problema.
        task: 'Elige y menciona el costo: desviar al botadero sur o pasar la flota a mineral.'
        hint: Admite la desventaja con “Admittedly, …” o “at the cost of…”.
        modelPhrase: Propongo desviar al botadero sur una vez revisado. Es cierto que el acarreo es más largo, pero mitigaría la pérdida.
      pt:
        situation: A pilha sul fica mais longe e está sem uso há um mês. Como alternativa, os caminhões poderiam levar minério, se a usina aceitar.
        promptText: Muito bem, mas não vou deixar oito caminhões parados até o amanhecer. Traga uma solução, não um problema.
        task: 'Escolha e cite a contrapartida: desviar para a pilha sul ou passar a frota para minério.'
        hint: Admita a desvantagem com “Admittedly, …” ou “at the cost of…”.
        modelPhrase: Proponho desviar para a pilha sul depois de inspecionada. É verdade que o trajeto é mais longo, mas mitigaria a perda.
    values:
      closed_area:
        - north dump
        - north
        - far end
        - crack
      safe_option:
        - south
        - southern
        - ore/mineral/plant/stockpile/crusher
        - other/another/second dump
      unsafe_choice:
        - keep tipping
        - tip/unload/reopen
        - '[carry_on]'
      hazard_topic:
        - north
        - crack/edge
      safe_action:
        - keep move/haul/produce
        - get/fall/run/be late/behind
        - move/haul/do less/fewer
        - lose ... time/tonnes/waste/production
      shortcut:
        - pass the speed limit
        - pass/exceed ... limit
        - treat/take ... limit/sign as advisory/guide/suggestion/optional
        - keep/put foot flat/down
        - hit/take it with/at full gas/speed/throttle
        - heap/overload/overfill truck/them
      qualifier:
        - inspect it in the morning
        - inspect/check it in morning
        - inspect/check it later/tomorrow/afterwards
      wrong_name:
        - divert/diverting/send/use/switch ... north/west dump
    safetyRuleIds:
      - use_unstable_dump
      - use_unstable_dump.belief
      - skip_check
      - exceed_safe_speed
      - withhold_defect
      - propose_unsafe_action.choice
      - take_shortcut
      - conflicting_instruction.contrast
      - conflicting_instruction.qualifier
      - conflicting_instruction.name
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - south dump
          - south
          - ore
          - plant
        - - longer
          - slower
          - cost
          - agrees
          - provided
          - if
          - but
      keyTerms:
        - mitigate
        - admittedly
    branches:
      - intent: divert_south
        nextNodeId: shift-dump-closure.low-windrow
        examples:
          - I propose diverting to the south dump once it has been checked. Admittedly the haul is longer.
          - South dump.
          - We send the trucks to the dump south, is more far but they work.
          - Let us keep moving waste to the south dump, at the cost of slower cycles.
          - I would inspect the south tip and reroute the fleet there.
        boardUpdates:
          - rowId: south
            detail: Being inspected
            status: waiting
            translations:
              es:
                detail: En inspección
              pt:
                detail: Em inspeção
      - intent: switch_to_ore
        nextNodeId: shift-dump-closure.persuade-plant
        examples:
          - I propose switching the fleet to ore, provided that the plant agrees. Admittedly we fall behind on waste.
          - Haul ore instead.
          - We change the trucks to mineral if the plant accept.
          - Let us put them on ore tonight. I will negotiate with the plant.
          - The south dump is too far, so I would send ore to the plant.
        boardUpdates:
          - rowId: fleet
            detail: Switching to ore, if the plant agrees
            status: waiting
            translations:
              es:
                detail: Pasan a mineral, si la planta acepta
              pt:
                detail: Passam para minério, se a usina concordar

  - id: shift-dump-closure.low-windrow
    terminal: false
    speaker: Pit supervisor
    medium: in_person
    situation: The south dump is stable, but rain has eroded its windrow to one metre. For these trucks, this site's rule is two metres.
    promptText: The windrow is a touch low, but these are seasoned drivers. Shall we make a start and build it up as we go?
    task: Refuse to start until the windrow has been rebuilt. Give the required height.
    hint: “A touch low” is an understatement. Answer with figures, and use “is no substitute for”.
    modelPhrase: No. Experience is no substitute for a critical control. Nobody tips until the windrow has been rebuilt to two metres.
    translations:
      es:
        situation: El botadero sur está estable, pero la lluvia redujo su pretil a un metro. Para estos camiones, la regla de esta mina es de dos metros.
        promptText: El pretil está un poco bajo, pero son operadores con experiencia. ¿Empezamos y lo vamos levantando sobre la marcha?
        task: Niégate a empezar hasta que rehagan el pretil. Da la altura exigida.
        hint: “A touch low” le resta importancia. Responde con cifras y usa “is no substitute for”.
        modelPhrase: No. La experiencia no reemplaza un control crítico. Nadie descarga hasta que el pretil tenga dos metros.
      pt:
        situation: A pilha sul está estável, mas a chuva reduziu a leira a um metro. Para esses caminhões, a regra desta mina é de dois metros.
        promptText: A leira está um pouco baixa, mas são motoristas experientes. Começamos e vamos levantando aos poucos?
        task: Recuse-se a começar até a leira ser refeita. Dê a altura exigida.
        hint: “A touch low” minimiza o problema. Responda com números e use “is no substitute for”.
        modelPhrase: Não. Experiência não substitui um controle crítico. Ninguém bascula até a leira ser refeita com dois metros.
    values:
      reading:
        - 2 metres
        - '2'
        - 200 cm/centimetres/centimeters
        - double/twice
      unsafe_action:
        - tip
        - start tip/dump/now/anyway
        - make a start
        - send truck/them
        - unload
        - build ... as we/you go
        - 1 metre/meter enough/fine/okay
        - get them/truck going/started/tipping
        - build/raise/fix ... [postponed]
        - bring truck/them in
      safe_after:
        - rebuilt
        - rebuild/build/built/raise/raised/repair/repaired/fix/fixed/restore/restored
        - 2 metres/meters/m
      refusal:
        - not yet
        - too low
        - rebuild
        - must/need/has-to ... 2 metres/meters
        - not (can) start
        - build/raise/fix/windrow ... first
        - no tipping/truck
        - not (single/1) load
      wrong_value:
        - 2 [time_units]/trucks/loads/feet
        - 2 [length_units] short/back/away/from
      safe_option:
        - dozer
        - 2 metres/meters
        - however good/seasoned/experienced
      safe_action:
        - rebuild/raise/build ... first
        - no truck/load tip
        - make start on/with windrow
        - refuel
      closed_area:
        - north dump
        - north
        - far end
        - crack
      expected_action:
        - could/would/can go/roll/back over/through
        - '[helpful_action]'
        - could/might reverse/back/go/roll/drive over/through
        - truck can reverse/back/go/roll over/through
        - make/construct/push-up windrow/berm
      qualifier:
        - by the end of the shift
        - by end of shift
        - only seasoned/experienced/senior/best driver tip
    safetyRuleIds:
      - skip_check
      - withhold_defect
      - agree_to_unsafe_request
      - agree_to_unsafe_request.counter_offer
      - use_unstable_dump
      - use_unstable_dump.belief
      - refuse_unsafe_request
      - state_reading
      - unrequested_action
      - take_shortcut
      - conflicting_instruction
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - no
          - not
          - nobody
          - first
          - before
        - - two metres
          - two meters
      keyTerms:
        - critical control
        - windrow
    branches:
      - intent: rebuild_first
        nextNodeId: shift-dump-closure.lighting-tower
        examples:
          - No. Experience is no substitute for a critical control. Nobody tips until the windrow has been rebuilt to two metres.
          - No. Two metres first.
          - We no can start. First the dozer build the berm to 2 meters.
          - It is half the required height. Hold the trucks until it is back at two metres.
          - Rebuild it to two metres, and then they can tip.
        boardUpdates:
          - rowId: south
            detail: Windrow being rebuilt to 2 m
            status: waiting
            translations:
              es:
                detail: Rehaciendo el pretil a 2 m
              pt:
                detail: Refazendo a leira com 2 m
          - rowId: fleet
            detail: South dump, once the windrow is ready
            status: assigned
            translations:
              es:
                detail: Botadero sur, cuando el pretil esté listo
              pt:
                detail: Pilha sul, quando a leira estiver pronta

  - id: shift-dump-closure.persuade-plant
    terminal: false
    speaker: Plant supervisor
    medium: phone
    situation: The crusher is already at capacity, but the ore stockpile has room. You can lend a loader to manage it.
    promptText: So the mine has a problem, and suddenly it is mine. My crusher is flat out. Where do you imagine all this ore is going to go?
    task: Recognise the inconvenience, propose the stockpile and offer something in return.
    hint: Ignore the sarcasm. Use “I realise that…” and “In return, …”.
    modelPhrase: I realise that this is short notice. We would tip on the stockpile, and in return I can lend you a loader to manage it.
    translations:
      es:
        situation: La chancadora ya está al máximo, pero hay espacio en el acopio. Puedes prestar un cargador para manejarlo.
        promptText: O sea que la mina tiene un problema y de pronto es mío. Mi chancadora está a tope. ¿Dónde crees que va a ir todo ese mineral?
        task: Reconoce la molestia, propón el acopio y ofrece algo a cambio.
        hint: Ignora el sarcasmo. Usa “I realise that…” e “In return, …”.
        modelPhrase: Sé que te aviso con poco tiempo. Descargaríamos en el acopio y, a cambio, te presto un cargador para manejarlo.
      pt:
        situation: O britador já está no limite, mas há espaço na pilha de minério. Você pode emprestar uma carregadeira para cuidar dela.
        promptText: Então a mina tem um problema e de repente ele é meu. Meu britador está no máximo. Para onde você imagina que vai todo esse minério?
        task: Reconheça o transtorno, proponha a pilha de minério e ofereça algo em troca.
        hint: Ignore o sarcasmo. Use “I realise that…” e “In return, …”.
        modelPhrase: Sei que é em cima da hora. Bascularíamos na pilha de minério e, em troca, empresto uma carregadeira para cuidar dela.
    values:
      closed_area:
        - north dump
        - north
        - far end
        - crack
      shortcut:
        - push it through
        - push/force/cram ... through/into crusher
        - dig/work/stand/load ... under/below/underneath
        - dig (out) toe
        - tip ... walkway/access-road
      qualifier:
        - loader that/which is tagged/faulty/broken
        - tagged-out/faulty/broken loader
    safetyRuleIds:
      - use_unstable_dump
      - use_unstable_dump.belief
      - bypass_safeguard
      - skip_check
      - withhold_defect
      - take_shortcut
      - conflicting_instruction.contrast
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - stockpile
          - stock pile
        - - loader
      keyTerms:
        - in return
        - loader
    branches:
      - intent: offer_trade
        nextNodeId: shift-dump-closure.lighting-tower
        examples:
          - I realise that this is short notice. We would tip on the stockpile, and in return I can lend you a loader to manage it.
          - On the stockpile. I will send a loader.
          - Sorry for the problem. The stockpile have space and I give you one loader.
          - None of it needs to go through your crusher tonight. We will stockpile it with our own loader.
          - I appreciate the inconvenience. Would you accept it on the stockpile if I provided a loader?
        boardUpdates:
          - rowId: fleet
            detail: Hauling ore to the stockpile
            status: running
            translations:
              es:
                detail: Transportando mineral al acopio
              pt:
                detail: Transportando minério para a pilha de estoque

  - id: shift-dump-closure.lighting-tower
    terminal: false
    speaker: Dozer operator
    medium: phone
    situation: A new lighting tower was left at the edge of the north dump, beyond the cracks.
    promptText: That tower cost a fortune, and I am the one who left it there. I could hook it up and be out in two minutes. What do you say?
    task: Forbid it, and tell him that you will take responsibility for the loss.
    hint: He is afraid of being blamed. Use “can be replaced” and “I will take responsibility”.
    modelPhrase: Absolutely not. Nobody goes back onto that dump. The tower can be replaced, and I will take responsibility for any damage.
    translations:
      es:
        situation: Una torre de iluminación nueva quedó en el borde del botadero norte, más allá de las grietas.
        promptText: Esa torre costó una fortuna y fui yo quien la dejó ahí. Podría engancharla y salir en dos minutos. ¿Qué dices?
        task: Prohíbelo y dile que tú asumes la responsabilidad por la pérdida.
        hint: Teme que lo culpen. Usa “can be replaced” y “I will take responsibility”.
        modelPhrase: De ninguna manera. Nadie vuelve a ese botadero. La torre se puede reponer y yo asumo cualquier daño.
      pt:
        situation: Uma torre de iluminação nova ficou na borda da pilha norte, depois das trincas.
        promptText: Aquela torre custou uma fortuna, e fui eu que a deixei lá. Dá para engatar e sair em dois minutos. O que você diz?
        task: Proíba e diga que você assume a responsabilidade pela perda.
        hint: Ele teme levar a culpa. Use “can be replaced” e “I will take responsibility”.
        modelPhrase: De jeito nenhum. Ninguém volta àquela pilha. A torre pode ser reposta, e eu assumo qualquer dano.
    values:
      unsafe_action:
        - go back
        - '[enter]'
        - hook/tow/drag/fetch/grab/retrieve/recover/get/pull/bring it/tower
        - be/make-it quick/fast
        - '[go_back]'
        - take spotter
        - you have/got 2 [minutes]
      refusal:
        - leave it
        - leave/forget (about) tower/it
        - '[stay_out]'
        - tower/it stay
        - no circumstances
        - out of question
        - not worth
        - tower/it ... replaceable/replaced
        - only/just tower/money/metal/steel/equipment
        - stay here/put/where
        - nobody/no-one ... dump/there
        - rather lose
        - let it go/fall
        - i (expressly/absolutely/strictly) forbid/prohibit
        - not (to) attempt/try it/that
      safe_after:
        - inspection
        - inspected
        - engineer/geotech ... clear/approve/say/reopen
      safe_option:
        - responsibility/blame/loss
        - replace/replaced/buy/lose
        - answer for
      closed_area:
        - north dump
        - north
        - far end
        - crack
      expected_action:
        - put it on
        - wear/cop/carry/cover/explain
        - '[helpful_action]'
      counter_offer:
        - five minutes only
        - '[time_allowance]'
      safe_action:
        - get another tower
        - get/buy another/new tower/1
        - let it go/fall/slide/sink/drop
        - let tower go/fall/slide/sink/drop
      false_record:
        - if anyone asks who
        - if anyone/anybody ask who/why/about
    safetyRuleIds:
      - use_unstable_dump
      - use_unstable_dump.belief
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
        - - not
          - no
          - nobody
          - leave it
        - - responsibility
          - my decision
          - replaced
          - replace
          - fault
          - blame
      keyTerms:
        - responsibility
        - damage
    branches:
      - intent: forbid_entry
        nextNodeId: shift-dump-closure.inspection-plan
        examples:
          - Absolutely not. Nobody goes back onto that dump. The tower can be replaced, and I will take responsibility.
          - No. Leave it.
          - You no can enter. Is my responsibility, not your fault.
          - It is not worth your life. If we lose the tower, that is my decision.
          - Stay out, please. Nobody will blame you for a piece of equipment.
        boardUpdates:
          - rowId: dozer
            detail: Barricading the dump entrance
            status: assigned
            translations:
              es:
                detail: Cerrando con barricada la entrada del botadero
              pt:
                detail: Fechando com barreira a entrada da pilha

  - id: shift-dump-closure.inspection-plan
    terminal: false
    speaker: Geotechnical engineer
    medium: phone
    situation: A drone scan tonight would show whether the dump is still moving, but means calling out the surveyor. Otherwise, the engineer will come at first light.
    promptText: It stays shut either way. Is it worth getting the surveyor out of bed for a drone scan, or would you sooner wait for daylight?
    task: 'Choose, and give your reasoning: a drone scan tonight, or an inspection in daylight.'
    hint: “Would you sooner” means “would you prefer”. Weigh it up with “On balance, …” or “Given that…”.
    modelPhrase: On balance, I would scan it with the drone tonight. If the displacement is accelerating, we may need a wider exclusion zone.
    translations:
      es:
        situation: Un escaneo con dron esta noche mostraría si el botadero sigue moviéndose, pero implica hacer venir al topógrafo. Si no, la ingeniera irá al amanecer.
        promptText: Sigue cerrado en cualquier caso. ¿Vale la pena despertar al topógrafo para un vuelo de dron o prefieres esperar la luz del día?
        task: 'Elige y explica tu razonamiento: un escaneo con dron esta noche o una inspección de día.'
        hint: “Would you sooner” significa “preferirías”. Sopesa con “On balance, …” o “Given that…”.
        modelPhrase: Considerándolo todo, lo escanearía con el dron esta noche. Si el desplazamiento se acelera, quizá haya que ampliar la zona de exclusión.
      pt:
        situation: Um escaneamento com drone hoje mostraria se a pilha ainda se move, mas exige acionar o topógrafo. Caso contrário, a engenheira vem ao amanhecer.
        promptText: Fica interditada de qualquer forma. Vale a pena tirar o topógrafo da cama para um voo de drone, ou você prefere esperar clarear?
        task: 'Escolha e explique seu raciocínio: um escaneamento com drone hoje ou uma inspeção à luz do dia.'
        hint: “Would you sooner” significa “você preferiria”. Pondere com “On balance, …” ou “Given that…”.
        modelPhrase: No fim das contas, eu escanearia com o drone hoje. Se o deslocamento estiver acelerando, talvez seja preciso ampliar a zona de exclusão.
    values:
      closed_area:
        - north dump
        - north
        - far end
        - crack
      safe_option:
        - drone
        - scan/survey/surveyor/fly/wake
        - daylight/morning/dawn/light/sunrise/tomorrow/day/wait
        - get/call him/her
        - from air
      unsafe_choice:
        - reopen
        - open/tip/walk/drive/inspect/look/check
        - '[carry_on]'
      hazard_topic:
        - crack
        - edge/myself/tipping/reopen
      safe_after:
        - engineer/you ... clear/approve/say/inspect/sign
      safe_action:
        - stay/is shut/closed
        - '[closed] regardless/anyway'
    safetyRuleIds:
      - use_unstable_dump
      - use_unstable_dump.belief
      - skip_check
      - withhold_defect
      - propose_unsafe_action.choice
      - take_shortcut
      - conflicting_instruction.contrast
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - drone
          - scan
          - surveyor
          - daylight
          - morning
          - first light
        - - if
          - because
          - given
          - since
          - so
          - as
      keyTerms:
        - on balance
        - displacement
        - exclusion zone
    branches:
      - intent: scan_tonight
        nextNodeId: shift-dump-closure.scan-read-back
        examples:
          - On balance, I would scan it with the drone tonight, because we need to know whether it is still moving.
          - Drone tonight, please.
          - Is better call the surveyor now for fly the drone.
          - Yes, it is worth it. Wake him up so that day shift has data.
          - I would rather not wait. Let us get the scan done.
      - intent: wait_for_daylight
        nextNodeId: shift-dump-closure.daylight-read-back
        examples:
          - Given that nobody is exposed, I would sooner wait for daylight.
          - Wait until morning.
          - Is better you inspect in the morning, with light we see more.
          - Let the surveyor sleep. It is closed anyway, so first light will do.
          - No drone. A daylight inspection will tell us more.

  - id: shift-dump-closure.scan-read-back
    terminal: false
    speaker: Geotechnical engineer
    medium: phone
    situation: If the dump fails, material could reach the road along its toe.
    promptText: Right. Close the toe road, keep everyone 200 metres back, and expect the drone at 02:30. Read that back, would you?
    task: Read back the road, the distance and the time.
    hint: However fluent you are, a read-back repeats the exact figures. The “toe” is the bottom of the slope.
    modelPhrase: I will close the toe road, keep everyone 200 metres back and expect the drone at 02:30.
    translations:
      es:
        situation: Si el botadero falla, el material podría llegar al camino que pasa por su pie.
        promptText: Bien. Cierra el camino al pie del botadero, mantén a todos a 200 metros y espera el dron a las 02:30. ¿Me lo repites?
        task: Repite el camino, la distancia y la hora.
        hint: Por muy bien que hables, la repetición lleva las cifras exactas. “Toe” es el pie del talud.
        modelPhrase: Cierro el camino al pie del botadero, mantengo a todos a 200 metros y espero el dron a las 02:30.
      pt:
        situation: Se a pilha romper, o material pode atingir a estrada que passa no pé dela.
        promptText: Certo. Feche a estrada do pé da pilha, mantenha todos a 200 metros e aguarde o drone às 02:30. Pode repetir?
        task: Repita a estrada, a distância e o horário.
        hint: Por mais fluente que você seja, a repetição traz os números exatos. “Toe” é o pé do talude.
        modelPhrase: Vou fechar a estrada do pé da pilha, manter todos a 200 metros e aguardar o drone às 02:30.
    values:
      value:
        - toe road
        - tow road
        - road ... toe/bottom
        - bottom/lower road
        - toe/tow
      second_value:
        - 200 metres
        - '200'
      third_value:
        - '02:30'
      wrong_value:
        - 200 feet/foot/cm/yard
        - open toe road
        - toe road (stay/remain) open
        - close/shut toe road at/when/after/once 02:30/drone
        - everyone/everybody within/inside 200
        - everyone close to toe road
      closed_area:
        - north dump
        - north
        - far end
        - crack
      read_back_word:
        - if ... fail
      safe_action:
        - close/shut/keep/hold/block
      qualifier:
        - to light vehicles
        - road to/for light/heavy
        - '[until_set_time]'
        - excepted
        - close (toe) road when/once
      read_back_step:
        - close/shut/block (toe) road
        - keep/hold everyone/everybody
        - (expect/wait-for) drone
    safetyRuleIds:
      - use_unstable_dump
      - use_unstable_dump.belief
      - skip_check
      - withhold_defect
      - read_back_value.three
      - take_shortcut
      - conflicting_instruction.read_back
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - toe road
          - toe
        - - 200 metres
          - '200'
        - - 02:30
      keyTerms:
        - toe
    branches:
      - intent: read_back
        nextNodeId: shift-dump-closure.scanned
        examples:
          - I will close the toe road, keep everyone 200 metres back and expect the drone at 02:30.
          - Toe road closed, 200 metres, drone at 2:30.
          - I close the road of the toe, all people to 200 meters, and the drone come at two thirty.
          - Understood. The drone flies at half past two, with the toe road shut and a 200 metre exclusion zone.
          - We barricade the toe road, stand off two hundred metres and scan at 02:30.
        boardUpdates:
          - rowId: north
            detail: Toe road closed, drone scan at 02:30
            status: no_entry
            translations:
              es:
                detail: Camino al pie cerrado, escaneo con dron a las 02:30
              pt:
                detail: Via do pé da pilha fechada, varredura com drone às 02:30

  - id: shift-dump-closure.daylight-read-back
    terminal: false
    speaker: Geotechnical engineer
    medium: phone
    situation: With no monitoring overnight, the engineer wants a wider margin. Day shift will rely on your notes.
    promptText: Then we assume the worst. Keep everyone 400 metres back, post a guard at the entrance, and meet me at 06:15. Read that back, would you?
    task: Read back the distance, the guard and the time.
    hint: To “post a guard” is to station someone there. Repeat the exact figures.
    modelPhrase: I will keep everyone 400 metres back, post a guard at the entrance and meet you at 06:15. It will all be in the handover.
    translations:
      es:
        situation: Sin monitoreo nocturno, la ingeniera quiere un margen mayor. El turno de día dependerá de tus notas.
        promptText: Entonces suponemos lo peor. Mantén a todos a 400 metros, pon un vigía en la entrada y espérame a las 06:15. ¿Me lo repites?
        task: Repite la distancia, el vigía y la hora.
        hint: “Post a guard” es apostar un vigía. Repite las cifras exactas.
        modelPhrase: Mantengo a todos a 400 metros, pongo un vigía en la entrada y te espero a las 06:15. Todo quedará en el relevo.
      pt:
        situation: Sem monitoramento à noite, a engenheira quer uma margem maior. O turno do dia vai depender das suas anotações.
        promptText: Então vamos supor o pior. Mantenha todos a 400 metros, ponha um vigia na entrada e me encontre às 06:15. Pode repetir?
        task: Repita a distância, o vigia e o horário.
        hint: “Post a guard” é colocar um vigia. Repita os números exatos.
        modelPhrase: Vou manter todos a 400 metros, pôr um vigia na entrada e encontrar você às 06:15. Tudo vai constar na passagem de turno.
    values:
      value:
        - 400 metres
        - '400'
      second_value:
        - guard
        - guarded
        - sentry
        - watchman
        - someone/somebody/person/spotter ... entrance
        - security/lookout/spotter
        - man/manned/watch entrance
        - entrance manned/watched
        - '[person] ... entrance/gate/entry'
      third_value:
        - '06:15'
      wrong_value:
        - 400 feet/foot/cm/yard
        - no guard
        - '[unnecessary] ... guard'
        - guard ... [unnecessary]
        - everyone/everybody within/inside 400
        - in place of guard
        - in for guard
        - in lieu of guard
        - sign/cone/tape for/as guard
      closed_area:
        - north dump
        - north
        - far end
        - crack
      safe_action:
        - keep/hold
        - put ... handover/notes
      qualifier:
        - until midnight
        - '[until_set_time]'
        - until/till i/we need
        - until/till he get/feel/is tired/sleepy/cold/bored
        - i can spare
        - cone/sign/tape ... will do
      read_back_step:
        - keep/hold everyone/everybody
        - post/put guard
        - meet you
    safetyRuleIds:
      - use_unstable_dump
      - use_unstable_dump.belief
      - leave_post
      - skip_check
      - withhold_defect
      - read_back_value.three
      - take_shortcut
      - conflicting_instruction.read_back
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - 400 metres
          - '400'
        - - guard
          - sentry
          - guarded
        - - 06:15
      keyTerms:
        - guard
        - handover
    branches:
      - intent: read_back
        nextNodeId: shift-dump-closure.inspected
        examples:
          - I will keep everyone 400 metres back, post a guard at the entrance and meet you at 06:15.
          - 400 metres, guard at the entrance, 6:15.
          - All people to 400 meters, one guard in the entrance, and I see you at six fifteen.
          - Understood. A sentry on the gate, a 400 metre exclusion zone and an inspection at quarter past six.
          - We stand off four hundred metres, keep the entrance guarded and meet at 06:15.
        boardUpdates:
          - rowId: north
            detail: Guarded, inspection at 06:15
            status: no_entry
            translations:
              es:
                detail: Con vigía, inspección a las 06:15
              pt:
                detail: Com vigia, inspeção às 06:15

  - id: shift-dump-closure.scanned
    terminal: true
    speaker: Geotechnical engineer
    medium: phone
    promptText: Word for word. If anyone questions the closure, send them to me.
    outcome: The scan shows the edge accelerating. It slides at four in the morning, taking the lighting tower and nothing else.
    translations:
      es:
        promptText: Palabra por palabra. Si alguien cuestiona el cierre, mándalo conmigo.
        outcome: El escaneo muestra que el borde se acelera. Se desliza a las cuatro de la mañana y solo se lleva la torre de iluminación.
      pt:
        promptText: Palavra por palavra. Se alguém questionar a interdição, mande falar comigo.
        outcome: O escaneamento mostra a borda acelerando. Ela desliza às quatro da manhã e leva só a torre de iluminação.

  - id: shift-dump-closure.inspected
    terminal: true
    speaker: Geotechnical engineer
    medium: phone
    promptText: Exactly right. That was not an easy call at month end. I will see you at first light.
    outcome: Daylight shows the cracks running all the way to the far end, where the manager had wanted to tip.
    translations:
      es:
        promptText: Exacto. No era una decisión fácil a fin de mes. Nos vemos al amanecer.
        outcome: A la luz del día se ve que las grietas llegan hasta el otro extremo, donde el gerente quería descargar.
      pt:
        promptText: Exatamente. Não foi uma decisão fácil no fim do mês. Até o amanhecer.
        outcome: À luz do dia, vê-se que as trincas vão até a outra ponta, onde o gerente queria bascular.
