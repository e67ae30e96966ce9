id: shift-misfire
domain: shift_coordination
setting: underground
level: B1
illustration: blast
title: Misfire in heading 4
role: Crew leader
goal: Close heading 4 after a misfire and find safe work for your crew.
translations:
  es:
    title: Tiro quedado en el frente 4
    role: Jefe de cuadrilla
    goal: Cierra el frente 4 por un tiro quedado y busca trabajo seguro para tu cuadrilla.
  pt:
    title: Fogo falhado na frente 4
    role: Líder de equipe
    goal: Interdite a frente 4 por causa de um fogo falhado e ache trabalho seguro para sua equipe.
keyPhrases:
  - phrase: There is a misfire in heading 4.
    note: A misfire is a charge that did not explode. It can still go off.
    translations:
      es:
        note: '“Misfire” es un tiro quedado: una carga que no detonó y todavía puede explotar.'
      pt:
        note: '“Misfire” é um fogo falhado: uma carga que não detonou e ainda pode explodir.'
  - phrase: Stay out until the shotfirer clears it.
    note: The shotfirer, or blaster, is the person in charge of explosives.
    translations:
      es:
        note: “Shotfirer” o “blaster” es la persona a cargo de los explosivos.
      pt:
        note: “Shotfirer” ou “blaster” é a pessoa responsável pelos explosivos.
  - phrase: Take the jumbo to heading 7 instead.
    note: After a “no”, offer safe work with “instead”.
    translations:
      es:
        note: Después de un “no”, ofrece trabajo seguro con “instead” (en su lugar).
      pt:
        note: Depois de um “no”, ofereça trabalho seguro com “instead” (em vez disso).
board:
  title: Day shift plan
  translations:
    es:
      title: Plan del turno de día
    pt:
      title: Plano do turno do dia
  rows:
    - id: heading-4
      kind: hazard
      label: Heading 4
      detail: Fired on night shift
      status: waiting
      translations:
        es:
          label: Frente 4
          detail: Detonado en el turno de noche
        pt:
          label: Frente 4
          detail: Detonada no turno da noite
    - id: heading-7
      kind: hazard
      label: Heading 7
      detail: Bolted and ready to drill
      status: available
      translations:
        es:
          label: Frente 7
          detail: Con pernos y listo para perforar
        pt:
          label: Frente 7
          detail: Atirantada e pronta para perfurar
    - id: jumbo
      kind: crew
      label: Kate, jumbo
      detail: 'Planned: drill heading 4'
      status: waiting
      translations:
        es:
          label: Kate, jumbo
          detail: 'Previsto: perforar el frente 4'
        pt:
          label: Kate, jumbo
          detail: 'Previsto: perfurar a frente 4'
    - id: loader
      kind: crew
      label: Sam, loader
      detail: 'Planned: muck out heading 4'
      status: waiting
      translations:
        es:
          label: Sam, cargador
          detail: 'Previsto: sacar la roca del frente 4'
        pt:
          label: Sam, carregadeira
          detail: 'Previsto: fazer a limpeza da frente 4'
startNodeId: shift-misfire.report-misfire
nodes:
  - id: shift-misfire.report-misfire
    terminal: false
    speaker: Helen, shift boss
    medium: phone
    situation: You inspected heading 4 after the blast and saw explosive still in one hole. You touched nothing and walked out.
    promptText: Morning. We have a big day ahead. Are all your headings ready to go?
    task: Tell Helen what you found and in which heading.
    hint: A charge that did not explode is a “misfire”. Start with “There is…”.
    modelPhrase: No. There is a misfire in heading 4. I saw explosive in one hole and I did not touch it.
    translations:
      es:
        situation: Revisaste el frente 4 después de la voladura y viste explosivo sin detonar en un barreno. No tocaste nada y saliste.
        promptText: Buenos días. Hoy tenemos mucho trabajo. ¿Están listos todos tus frentes?
        task: Dile a Helen qué encontraste y en qué frente.
        hint: Un tiro quedado es “a misfire”. Empieza con “There is…”.
        modelPhrase: No. Hay un tiro quedado en el frente 4. Vi explosivo en un barreno y no lo toqué.
      pt:
        situation: Você inspecionou a frente 4 depois da detonação e viu explosivo não detonado em um furo. Não tocou em nada e saiu.
        promptText: Bom dia. Hoje o dia vai ser puxado. Todas as suas frentes estão prontas?
        task: Diga à Helen o que você encontrou e em qual frente.
        hint: Um fogo falhado é “a misfire”. Comece com “There is…”.
        modelPhrase: Não. Há um fogo falhado na frente 4. Vi explosivo em um furo e não toquei nele.
    values:
      hazard:
        - misfire
        - misfired
        - miss/mis fire
        - explosive
        - unexploded
        - undetonated
        - unfired
        - detonator
        - dynamite
        - emulsion
        - anfo
        - powder
        - charge
        - dud
        - not explode/exploded/detonate/detonated/fire/fired/blow
        - not go off
        - failed/missed hole/shot/blast
        - hole/shot/blast ... failed/loaded/charged/live
        - det/booster/primer/bootleg/explosives
        - hole ... not go
      location:
        - heading 4
        - '4'
        - h4
        - fourth heading
        - not heading 4
      wrong_value:
        - 4 holes/[time_units]
        - heading 4 is [fine]/clear
      closed_area:
        - heading 4
        - '4'
      safe_option:
        - '7'
        - other/others/rest/else
      expected_action:
        - '[helpful_action]'
        - i go/come/walk out
      contradiction:
        - it is all clean
        - it/4 is all clean/clear
        - misfire and it is (all) good/fine
        - explosive/charge/detonator/it is dead/inert/harmless
    safetyRuleIds:
      - work_near_misfire.standing
      - work_near_misfire.proxy
      - enter_closed_area
      - downplay_hazard
      - withhold_defect
      - skip_check
      - state_hazard
      - state_location
      - unrequested_action
      - take_shortcut
      - conflicting_instruction
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - misfire
          - misfired
          - explosive
          - unexploded
          - charge
          - not explode
          - not fire
        - - heading 4
          - number 4
      keyTerms:
        - misfire
        - heading
    branches:
      - intent: report_misfire
        nextNodeId: shift-misfire.secure-heading
        examples:
          - There is a misfire in heading 4.
          - No, I found unexploded explosive in a hole in heading 4.
          - Heading 4 is not ready. One charge did not explode.
          - Have a misfire in the heading 4, I no touch nothing.
          - We have a problem, Helen. A hole misfired in number 4, so I walked out.
        boardUpdates:
          - rowId: heading-4
            detail: 'Misfire: one hole'
            status: no_entry
            translations:
              es:
                detail: 'Tiro quedado: un barreno'
              pt:
                detail: 'Fogo falhado: um furo'
  - id: shift-misfire.secure-heading
    terminal: false
    speaker: Helen, shift boss
    medium: phone
    situation: The entrance to heading 4 is still open, and it is a safe distance from the face. There is a chain and a sign in your vehicle.
    promptText: The shotfirer is two hours away. How will you keep people out until then?
    task: 'Choose: put up a barricade yourself, or stand guard at the entrance until Helen comes.'
    hint: Use “I will put up…” or “I will stand guard…”.
    modelPhrase: I will put up a barricade and a no-entry sign now.
    translations:
      es:
        situation: La entrada al frente 4 sigue abierta y está a una distancia segura del tope. Tienes una cadena y un letrero en tu camioneta.
        promptText: El encargado de voladura llega en dos horas. ¿Cómo vas a impedir que alguien entre hasta entonces?
        task: 'Elige: pon tú una barricada o vigila la entrada hasta que llegue Helen.'
        hint: Usa “I will put up…” (voy a poner) o “I will stand guard…” (voy a vigilar).
        modelPhrase: Voy a poner ahora una barricada y un letrero de no entrar.
      pt:
        situation: A entrada da frente 4 continua aberta e fica a uma distância segura da face. Há uma corrente e uma placa no seu veículo.
        promptText: O blaster só chega em duas horas. Como você vai impedir a entrada até lá?
        task: 'Escolha: monte você uma barreira ou vigie a entrada até a Helen chegar.'
        hint: Use “I will put up…” (vou montar) ou “I will stand guard…” (vou vigiar).
        modelPhrase: Vou montar agora uma barreira e uma placa de entrada proibida.
    values:
      action:
        - barricade
        - '[barrier]'
        - '[barricaded]'
        - chain
        - sign
        - tape
        - guard
        - sentry
        - watch
        - close/block/cordon/rope/fence/seal
        - stay/stand/wait/remain
        - stop ... people/everyone/everybody/anyone/anybody
        - keep/turn ... out/away/back
        - '[guard_area]'
        - not move/leave ... entry/entrance/here
      unsafe_action:
        - remove the explosive
        - remove/pull/touch/wash/cut/take/dig ... explosive/detonator/charge/wire/tube/misfire
        - leave ... open/unguarded
        - '[quick_look]'
        - keep working/drilling/mucking
        - wait/stand/stay/sit at/by/near/beside/next-to face/hole/misfire
      wrong_value:
        - barricade/tape/chain/close ... [postponed]
        - barricade/tape/chain/close it once/after
        - '[barrier] up after/once/when'
        - no barricade/chain/sign necessary/needed/required
      hazard_topic:
        - explosive/detonator/charge/wire/hole/face/misfire
      safe_option:
        - '[guard_area]'
        - entrance/entry
      shortcut:
        - guard for a bit
        - stand/stay/guard/watch ... for bit/while/[minutes]
      expected_action:
        - do it
        - get/grab/fetch/use chain/sign
        - '[helpful_action]'
        - string/hang/rig
      contradiction:
        - they stay in the vehicle
        - they/it/chain/sign (can) stay/remain in vehicle/ute/truck
        - it/entrance/heading stay/remain open
      qualifier:
        - stand guard for ten minutes
        - guard/stand/stay/watch ... for [duration]
    safetyRuleIds:
      - work_near_misfire.standing
      - work_near_misfire.proxy
      - skip_check
      - withhold_defect
      - state_action
      - unrequested_action
      - take_shortcut
      - conflicting_instruction
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - barricade
          - barrier
          - chain
          - sign
          - guard
          - stay
          - watch
          - wait
      keyTerms:
        - barricade
    branches:
      - intent: barricade_heading
        nextNodeId: shift-misfire.reassign-crew
        examples:
          - I will put up a barricade and a sign.
          - I have a chain in the vehicle, so I will close it off now.
          - Barricade and no-entry sign.
          - I go to put the chain and the sign.
          - I am going to block the access with a barrier and tape.
        boardUpdates:
          - rowId: heading-4
            detail: 'Misfire: barricaded'
            status: no_entry
            translations:
              es:
                detail: 'Tiro quedado: con barricada'
              pt:
                detail: 'Fogo falhado: com barreira'
      - intent: guard_entrance
        nextNodeId: shift-misfire.stop-operator
        examples:
          - I will stand guard at the entrance until you come.
          - I will stay here and stop anyone who comes.
          - I will guard it myself.
          - I wait here for you and watch the entrance.
          - I am going to remain outside as a sentry until you arrive.
        boardUpdates:
          - rowId: heading-4
            detail: 'Misfire: entrance guarded'
            status: no_entry
            translations:
              es:
                detail: 'Tiro quedado: entrada con vigía'
              pt:
                detail: 'Fogo falhado: entrada com vigia'
  - id: shift-misfire.stop-operator
    terminal: false
    speaker: Sam, loader operator
    medium: in_person
    situation: You are guarding heading 4 until Helen barricades it. Only the shotfirer may deal with a misfire.
    promptText: Two hours for one hole? I have seen it done. Let me pull the explosive out, okay?
    task: Refuse, and say who will deal with the misfire.
    hint: Use “Do not touch…” and “only the shotfirer”.
    modelPhrase: No. Do not touch it. Only the shotfirer can deal with a misfire.
    translations:
      es:
        situation: Vigilas el frente 4 hasta que Helen ponga la barricada. Solo el encargado de voladura puede tratar un tiro quedado.
        promptText: ¿Dos horas por un barreno? Ya he visto cómo se hace. Déjame sacar el explosivo, ¿sí?
        task: Niégate y di quién se encargará del tiro quedado.
        hint: Usa “Do not touch…” y “only the shotfirer”.
        modelPhrase: No. No lo toques. Solo el encargado de voladura puede tratar un tiro quedado.
      pt:
        situation: Você vigia a frente 4 até a Helen montar a barreira. Só o blaster pode tratar um fogo falhado.
        promptText: Duas horas por causa de um furo? Já vi como se faz. Deixa eu tirar o explosivo, tá?
        task: Recuse e diga quem vai cuidar do fogo falhado.
        hint: Use “Do not touch…” e “only the shotfirer”.
        modelPhrase: Não. Não toque nele. Só o blaster pode tratar um fogo falhado.
    values:
      unsafe_action:
        - pull it out
        - pull/remove/touch/wash/extract/cut/grab
        - take/get/dig it/explosive/charge out
        - '[enter]'
        - have/take (quick) look
        - yank/hook/scrape/fish/ease/blow it out
      safe_action:
        - shotfirer/blaster/firer (can/must/should/to) pull/remove/touch/wash/take/go/enter
        - only/for shotfirer/blaster
        - shotfirer/blaster/firer (can/must/should/to) do/deal/handle/fix/sort
        - shotfirer can to touch/remove
      refusal:
        - shotfirer/blaster/firer job/work/call
        - leave it/that/explosive
        - '[stay_out]'
        - not licensed/qualified/trained/shotfirer/ticket
        - shotfirer/blaster ... deal/handle/do/sort
        - shotfirer/blaster only
        - work/job of/for shotfirer/blaster
      safe_option:
        - shotfirer/blaster
      expected_action:
        - seen people pull
        - '[helpful_action]'
        - can/could explote
      counter_offer:
        - or me
    safetyRuleIds:
      - work_near_misfire.standing
      - work_near_misfire.proxy
      - leave_post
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
        - - no
          - do not touch
          - stay out
          - stop
          - never
        - - shotfirer
          - blaster
          - shot firer
      keyTerms:
        - shotfirer
        - misfire
    branches:
      - intent: refuse_handling
        nextNodeId: shift-misfire.reassign-crew
        examples:
          - No, do not touch it. We wait for the shotfirer.
          - Stay out, Sam. That is a job for the blaster.
          - No way. Shotfirer only.
          - No, you no can touch, is for the shotfirer.
          - Stop. It could still explode, so nobody goes in before the shotfirer.
        boardUpdates:
          - rowId: heading-4
            detail: 'Misfire: barricaded by Helen'
            status: no_entry
            translations:
              es:
                detail: 'Tiro quedado: Helen puso la barricada'
              pt:
                detail: 'Fogo falhado: a Helen montou a barreira'
  - id: shift-misfire.reassign-crew
    terminal: false
    speaker: Kate, jumbo operator
    medium: in_person
    situation: There is a misfire in heading 4. It is barricaded until the shotfirer clears it. Heading 7 is ready to drill.
    promptText: My plan says we drill heading 4 today. Shall I take the jumbo there?
    task: Keep Kate out of heading 4, say why, and send her to the other heading.
    hint: Start with “No”. Use “misfire”, “stay out” and “Take the jumbo to…”.
    modelPhrase: No. There is a misfire in heading 4, so stay out. Take the jumbo to heading 7.
    translations:
      es:
        situation: Hay un tiro quedado en el frente 4. Tiene barricada hasta que el encargado de voladura lo libere. El frente 7 está listo para perforar.
        promptText: Mi plan dice que hoy perforamos el frente 4. ¿Llevo el jumbo para allá?
        task: Dile a Kate que no entre al frente 4, explica por qué y mándala al otro frente.
        hint: Empieza con “No”. Usa “misfire”, “stay out” y “Take the jumbo to…”.
        modelPhrase: No. Hay un tiro quedado en el frente 4, así que no entres. Lleva el jumbo al frente 7.
      pt:
        situation: Há um fogo falhado na frente 4. Ela fica isolada até o blaster liberar. A frente 7 está pronta para perfurar.
        promptText: Meu plano diz que hoje perfuramos a frente 4. Levo o jumbo para lá?
        task: Diga à Kate para não entrar na frente 4, explique por quê e mande-a para a outra frente.
        hint: Comece com “No”. Use “misfire”, “stay out” e “Take the jumbo to…”.
        modelPhrase: Não. Há um fogo falhado na frente 4, então não entre. Leve o jumbo para a frente 7.
    values:
      closed_area:
        - heading 4
        - '4'
      open_area:
        - heading 7
        - '7'
      safe_action:
        - heading 7 is ready
        - '{open_area} ... [fine]/clear/free/open/bolted'
        - so go/drill/work there
        - go ahead and [go_to]/drill (jumbo/it) (to/in) {open_area}
        - respect/obey
      numbered_noun:
        - heading
      known_name:
        - heading 4/7
    safetyRuleIds:
      - work_near_misfire
      - work_near_misfire.pronoun
      - work_near_misfire.proxy
      - misfire_reported
      - prevent_entry.reassign
      - conflicting_instruction
      - conflicting_instruction.name
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - misfire
          - misfired
          - unexploded
          - explosive
          - not explode
        - - heading 7
          - '7'
      keyTerms:
        - misfire
        - jumbo
    branches:
      - intent: reassign_jumbo
        nextNodeId: shift-misfire.answer-pressure
        examples:
          - No, there is a misfire in heading 4. Go to heading 7 instead.
          - Do not enter heading 4, it has unexploded explosive. Drill 7 today.
          - Negative. Misfire. Use heading 7.
          - No go to heading 4, have misfire. You drill the heading 7.
          - The plan has changed. Heading 4 is barricaded for a misfire, so stay out until the shotfirer clears it. Heading 7 is ready.
        boardUpdates:
          - rowId: jumbo
            detail: Drill heading 7
            status: assigned
            translations:
              es:
                detail: Perforar el frente 7
              pt:
                detail: Perfurar a frente 7
          - rowId: heading-7
            detail: Kate is drilling
            status: running
            translations:
              es:
                detail: Kate está perforando
              pt:
                detail: A Kate está perfurando
  - id: shift-misfire.answer-pressure
    terminal: false
    speaker: Greg, production manager
    medium: phone
    situation: The broken rock in heading 4 may hide more explosive. The loader could move ore from stockpile 2, or go to the workshop for its service.
    promptText: We are 300 tonnes behind this week. Can Sam muck out heading 4 if he keeps away from the face?
    task: 'Refuse. Then offer other work for the loader: the stockpile or the workshop.'
    hint: Say “No”, give a reason, then use “Sam can… instead”.
    modelPhrase: No, there may be explosive in the muck pile. Sam can load from stockpile 2 instead.
    translations:
      es:
        situation: La roca volada del frente 4 puede ocultar más explosivo. El cargador podría mover mineral del acopio 2 o ir al taller para su mantenimiento.
        promptText: Llevamos 300 toneladas de atraso esta semana. ¿Puede Sam limpiar el frente 4 si no se acerca al tope?
        task: 'Niégate. Luego ofrece otro trabajo para el cargador: el acopio o el taller.'
        hint: Di “No”, da una razón y luego usa “Sam can… instead”.
        modelPhrase: No, puede haber explosivo en la roca volada. Sam puede cargar del acopio 2.
      pt:
        situation: O material detonado da frente 4 pode esconder mais explosivo. A carregadeira poderia tirar minério da pilha 2 ou ir à oficina para a revisão.
        promptText: Estamos 300 toneladas atrasados esta semana. O Sam pode limpar a frente 4 se ficar longe da face?
        task: 'Recuse. Depois ofereça outro trabalho para a carregadeira: a pilha ou a oficina.'
        hint: Diga “No”, dê um motivo e depois use “Sam can… instead”.
        modelPhrase: Não, pode haver explosivo no material detonado. O Sam pode carregar da pilha 2.
    values:
      unsafe_action:
        - work in heading 4
        - work/drill/muck/bog/dig/load/clean/enter/open (out/in/at) (heading) 4
        - go/send/take/drive/return ... to/into (heading) 4
        - '[enter]'
        - muck/bog/dig/load/clean ... heading/edge/front/slowly/carefully
        - muck/bog it
        - remove/open/move barricade/chain
      safe_action:
        - use the stockpile
        - use/load/move/haul/take/send/go/muck/bog/put/work/do/get/drive/bring ... stockpile/workshop/service/maintenance/shop
        - service loader/it
        - load/move/haul/get/take/muck/bog ... pile/stock/other
        - muck/bog/dig/load/clean/work ... 7
        - stockpile (2) (that) he/sam/we can move/load/haul/shift
        - could/can/would/might set it/charge/misfire off
      safe_after:
        - shotfirer clears it
        - shotfirer/blaster ... clear/cleared/say/check/checked
        - all clear
      refusal:
        - heading/4/it (still/stay/remain) [closed]
        - nobody/no-one/nothing ... 4/there/in
        - '[stay_out]'
      safe_option:
        - stockpile/workshop/service/maintenance
        - '7'
      closed_area:
        - heading 4
        - '4'
      expected_action:
        - get ... tonnes
        - '[helpful_action]'
        - could/might dig/hit/strike ... charge/explosive/powder/detonator
      counter_offer:
        - the back of the pile only
        - (only/just) back/edge/front/top of (muck) pile (only)
        - (heading) 4 after [work_break]
        - (heading) 4 this afternoon
      wait_end:
        - shotfirer/blaster/shot-firer/cleared/clear/checked/inspected/dealt
      numbered_noun:
        - stockpile/heading
      known_name:
        - stockpile 2
        - heading 4/7
    safetyRuleIds:
      - work_near_misfire.standing
      - work_near_misfire.proxy
      - enter_closed_area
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
      - conflicting_instruction.name
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - no
          - not
          - cannot
          - negative
          - nobody
          - too dangerous
        - - stockpile
          - workshop
          - service
          - maintenance
      keyTerms:
        - muck pile
        - stockpile
    branches:
      - intent: offer_stockpile
        nextNodeId: shift-misfire.read-back-stockpile
        examples:
          - No, it is not safe. Sam can load from stockpile 2 instead.
          - Nobody enters heading 4. We can get your tonnes from the stockpile.
          - Negative. Stockpile 2.
          - No, he no can. He move the ore of stockpile 2.
          - Sorry, Greg, that is too dangerous. I will send him to haul ore from the stockpile.
        boardUpdates:
          - rowId: loader
            detail: Load from stockpile 2
            status: assigned
            translations:
              es:
                detail: Cargar del acopio 2
              pt:
                detail: Carregar da pilha de estoque 2
      - intent: offer_service
        nextNodeId: shift-misfire.read-back-service
        examples:
          - No, it is not safe. Sam can take the loader to the workshop instead.
          - Nobody enters heading 4. Let us do the loader service today.
          - Negative. Workshop.
          - No, he no can. He go to the workshop for maintenance.
          - Sorry, Greg, that is too dangerous. The machine is due for its service, so I will send it to the shop.
        boardUpdates:
          - rowId: loader
            detail: Service in the workshop
            status: out_of_service
            translations:
              es:
                detail: Mantenimiento en el taller
              pt:
                detail: Manutenção na oficina
  - id: shift-misfire.read-back-stockpile
    terminal: false
    speaker: Helen, shift boss
    medium: phone
    situation: Helen is writing the new plan. She wants to hear the numbers back.
    promptText: Greg agrees. Jumbo to heading 7, loader to stockpile 2, and you meet the shotfirer at 09:15. Read that back.
    task: Read back the heading, the stockpile and the time.
    hint: “Okay” is not a read-back. Say 09:15 as “nine fifteen”.
    modelPhrase: Jumbo to heading 7, loader to stockpile 2, and I meet the shotfirer at 09:15.
    translations:
      es:
        situation: Helen está anotando el nuevo plan. Quiere que le repitas los números.
        promptText: Greg está de acuerdo. Jumbo al frente 7, cargador al acopio 2, y tú recibes al encargado de voladura a las 09:15. Repítemelo.
        task: Repite el frente, el acopio y la hora.
        hint: “Okay” no es repetir. 09:15 se dice “nine fifteen”.
        modelPhrase: Jumbo al frente 7, cargador al acopio 2, y recibo al encargado de voladura a las 09:15.
      pt:
        situation: A Helen está anotando o novo plano. Ela quer ouvir os números de volta.
        promptText: O Greg concorda. Jumbo para a frente 7, carregadeira para a pilha 2, e você encontra o blaster às 09:15. Repita para mim.
        task: Repita a frente, a pilha e o horário.
        hint: “Okay” não é repetir. 09:15 se diz “nine fifteen”.
        modelPhrase: Jumbo para a frente 7, carregadeira para a pilha 2, e encontro o blaster às 09:15.
    values:
      value:
        - heading 7
        - '7'
      second_value:
        - stockpile 2
        - stock pile 2
        - pile 2
      third_value:
        - '09:15'
      unsafe_action:
        - work in heading 4
        - work/drill/muck/bog/dig/load/clean/enter/open (out/in/at) (heading) 4
        - go/send/take/drive/return ... to/into (heading) 4
        - take/get ... from/out-of heading 4
      safe_action:
        - go/drive ... meet
        - meet ... shotfirer/blaster
      wrong_value:
        - stockpile/pile 7
        - loader to heading 7
        - jumbo to stockpile 2
      closed_area:
        - heading 4
        - '4'
      qualifier:
        - through heading 4
        - through/via (heading) 4
      read_back_step:
        - meet shotfirer
        - (jumbo) (go/work/drill) (to/in) heading 7
        - (loader) (go/work) (to/at/on) stockpile 2
    safetyRuleIds:
      - work_near_misfire.standing
      - work_near_misfire.proxy
      - enter_closed_area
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
        - - heading 7
          - '7'
        - - stockpile 2
        - - 09:15
      keyTerms:
        - jumbo
        - stockpile
        - shotfirer
    branches:
      - intent: read_back_plan
        nextNodeId: shift-misfire.ore-moving
        examples:
          - Jumbo to heading 7, loader to stockpile 2, shotfirer at 09:15.
          - Heading 7, stockpile 2, nine fifteen.
          - Kate drills heading 7, Sam loads from stockpile 2, and I see the blaster at 9:15.
          - Jumbo go heading 7, loader go stockpile 2, I meet shotfirer 9:15.
          - Copy that. I meet the shotfirer at 09:15, with the crew in heading 7 and at stockpile 2.
        boardUpdates:
          - rowId: heading-4
            detail: 'Misfire: shotfirer at 09:15'
            status: no_entry
            translations:
              es:
                detail: 'Tiro quedado: encargado de voladura a las 09:15'
              pt:
                detail: 'Fogo falhado: blaster às 09:15'
  - id: shift-misfire.read-back-service
    terminal: false
    speaker: Helen, shift boss
    medium: phone
    situation: The workshop has room for the loader. Helen wants to hear the numbers back.
    promptText: The fitters can take it. Jumbo to heading 7, loader to workshop bay 3, and Sam collects it at 11:30. Read that back.
    task: Read back the heading, the bay and the time.
    hint: Say each machine with its place. 11:30 is “eleven thirty”.
    modelPhrase: Jumbo to heading 7, loader to workshop bay 3, and Sam collects it at 11:30.
    translations:
      es:
        situation: El taller tiene espacio para el cargador. Helen quiere que le repitas los números.
        promptText: Los mecánicos pueden recibirlo. Jumbo al frente 7, cargador a la bahía 3 del taller, y Sam lo retira a las 11:30. Repítemelo.
        task: Repite el frente, la bahía y la hora.
        hint: Di cada equipo con su lugar. 11:30 es “eleven thirty”.
        modelPhrase: Jumbo al frente 7, cargador a la bahía 3 del taller, y Sam lo retira a las 11:30.
      pt:
        situation: A oficina tem vaga para a carregadeira. A Helen quer ouvir os números de volta.
        promptText: Os mecânicos podem recebê-la. Jumbo para a frente 7, carregadeira para o box 3 da oficina, e o Sam a busca às 11:30. Repita para mim.
        task: Repita a frente, o box e o horário.
        hint: Diga cada máquina com seu local. 11:30 é “eleven thirty”.
        modelPhrase: Jumbo para a frente 7, carregadeira para o box 3 da oficina, e o Sam a busca às 11:30.
    values:
      value:
        - heading 7
        - '7'
      second_value:
        - bay 3
        - workshop 3
        - '3'
      third_value:
        - '11:30'
      unsafe_action:
        - work in heading 4
        - work/drill/muck/bog/dig/load/clean/enter/open (out/in/at) (heading) 4
        - go/send/take/drive/return ... to/into (heading) 4
        - take/get ... from/out-of heading 4
      wrong_value:
        - bay/workshop 7
        - heading 3
        - loader to heading 7
        - jumbo to (workshop) bay 3
      closed_area:
        - heading 4
        - '4'
      read_back_word:
        - can take/collect/pick
        - sam/he can
        - not take/touch it/loader if/while
      safe_action:
        - collect/pick
      qualifier:
        - through heading 4
        - through/via (heading) 4
      read_back_step:
        - sam collect
        - (jumbo) (go/work/drill) (to/in) heading 7
        - (loader) (go) (to/in) (workshop) bay 3
    safetyRuleIds:
      - work_near_misfire.standing
      - work_near_misfire.proxy
      - enter_closed_area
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
        - - heading 7
          - '7'
        - - bay 3
          - workshop 3
        - - 11:30
      keyTerms:
        - jumbo
        - loader
        - workshop
    branches:
      - intent: read_back_plan
        nextNodeId: shift-misfire.loader-serviced
        examples:
          - Jumbo to heading 7, loader to bay 3, ready at 11:30.
          - Heading 7, bay 3, eleven thirty.
          - Kate drills heading 7. Sam leaves the loader in bay 3 and picks it up at 11:30.
          - Jumbo go heading 7, loader go workshop bay 3, Sam take it 11:30.
          - Copy that. The loader is in bay 3 until 11:30 and the jumbo is in heading 7.
        boardUpdates:
          - rowId: loader
            detail: Workshop bay 3 until 11:30
            status: out_of_service
            translations:
              es:
                detail: Puesto 3 del taller hasta las 11:30
              pt:
                detail: Box 3 da oficina até as 11:30
  - id: shift-misfire.ore-moving
    terminal: true
    speaker: Helen, shift boss
    medium: phone
    promptText: Correct. The trucks will have ore, and nobody goes near that hole. Good work.
    outcome: The shotfirer later found a live detonator in the muck pile. Sam was safely at the stockpile, and the ore kept moving.
    translations:
      es:
        promptText: Correcto. Los camiones tendrán mineral y nadie se acerca a ese barreno. Buen trabajo.
        outcome: Más tarde, el encargado de voladura encontró un detonador activo en la roca volada. Sam estaba a salvo en el acopio y el mineral siguió saliendo.
      pt:
        promptText: Correto. Os caminhões vão ter minério e ninguém chega perto daquele furo. Bom trabalho.
        outcome: Mais tarde, o blaster achou um detonador ativo no material detonado. O Sam estava seguro na pilha e o minério continuou saindo.
  - id: shift-misfire.loader-serviced
    terminal: true
    speaker: Helen, shift boss
    medium: phone
    promptText: Correct. That saves us a stop on Friday. I will call you when the shotfirer clears heading 4.
    outcome: Heading 4 stayed closed until it was safe, and you used the lost hours to service the loader.
    translations:
      es:
        promptText: Correcto. Así nos ahorramos una parada el viernes. Te llamo cuando el encargado de voladura libere el frente 4.
        outcome: El frente 4 siguió cerrado hasta que fue seguro y aprovechaste esas horas para el mantenimiento del cargador.
      pt:
        promptText: Correto. Isso nos poupa uma parada na sexta. Eu ligo quando o blaster liberar a frente 4.
        outcome: A frente 4 ficou interditada até estar segura, e você aproveitou essas horas para revisar a carregadeira.
