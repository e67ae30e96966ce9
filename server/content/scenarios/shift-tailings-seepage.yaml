id: shift-tailings-seepage
domain: shift_coordination
setting: plant
level: C1
illustration: tailings_dam
title: Seepage at the dam
role: Tailings shift supervisor
goal: Persuade a reluctant manager to act on an early warning, without overstating what you know.
translations:
  es:
    title: Filtración en la presa de relaves
    role: Supervisor de turno de relaves
    goal: Convence a un gerente reacio de actuar ante una señal temprana, sin exagerar lo que sabes.
  pt:
    title: Surgência na barragem
    role: Supervisor de turno da barragem de rejeitos
    goal: Convença um gerente relutante a agir diante de um sinal precoce, sem exagerar o que você sabe.
keyPhrases:
  - phrase: What concerns me is…
    note: It puts the decisive fact in focus without sounding alarmist.
    translations:
      es:
        note: Destaca el dato decisivo sin sonar alarmista.
      pt:
        note: Destaca o fato decisivo sem soar alarmista.
  - phrase: We cannot rule out piping.
    note: It states a serious possibility without claiming proof.
    translations:
      es:
        note: Plantea una posibilidad grave sin darla por probada.
      pt:
        note: Aponta uma possibilidade grave sem tratá-la como comprovada.
  - phrase: I appreciate the cost, but…
    note: Acknowledge the objection, then hold your position.
    translations:
      es:
        note: Reconoce la objeción y mantén tu postura.
      pt:
        note: Reconheça a objeção e mantenha a sua posição.
  - phrase: I am not prepared to…
    note: A formal, final refusal. It does not mean “not ready”.
    translations:
      es:
        note: Es una negativa formal y definitiva. No significa “no estoy preparado”.
      pt:
        note: É uma recusa formal e definitiva. Não significa “não estou preparado”.
board:
  title: Tailings facility
  translations:
    es:
      title: Depósito de relaves
    pt:
      title: Barragem de rejeitos
  rows:
    - id: seepage
      kind: hazard
      label: East embankment
      detail: New seepage at the toe
      status: waiting
      translations:
        es:
          label: Muro este
          detail: Nueva filtración al pie del muro
        pt:
          label: Maciço leste
          detail: Nova surgência no pé do talude
    - id: deposition
      kind: equipment
      label: Tailings line
      detail: Depositing in the east cell
      status: running
      translations:
        es:
          label: Línea de relaves
          detail: Descargando en la celda este
        pt:
          label: Linha de rejeito
          detail: Lançando na célula leste
    - id: drain-crew
      kind: crew
      label: Drain crew (4)
      detail: Working below the embankment
      status: assigned
      translations:
        es:
          label: Cuadrilla de drenaje (4)
          detail: Trabajando debajo del muro
        pt:
          label: Equipe de drenagem (4)
          detail: Trabalhando abaixo do maciço
    - id: engineer
      kind: crew
      label: Engineer of record
      detail: Not yet informed
      status: available
      translations:
        es:
          label: Ingeniera de registro
          detail: Todavía sin aviso
        pt:
          label: Engenheira de registro
          detail: Ainda sem aviso
startNodeId: shift-tailings-seepage.raise-concern
nodes:
  - id: shift-tailings-seepage.raise-concern
    terminal: false
    speaker: Alan, plant manager
    medium: phone
    situation: You have found new, cloudy seepage at the toe of the east embankment. The nearest piezometer has risen 1.5 metres overnight.
    promptText: I’ve got two minutes. It rained all weekend, so the whole site is wet. What makes this puddle so special?
    task: Give the evidence that sets it apart from rainwater, and say what it may mean.
    hint: 'State the observations firmly and hedge only the diagnosis: “cloudy”, “piezometer”, “rule out”.'
    modelPhrase: What concerns me is that the seepage is cloudy and the piezometer has risen 1.5 metres. We cannot rule out piping.
    translations:
      es:
        situation: Encontraste una filtración nueva y turbia al pie del muro este. El piezómetro más cercano subió 1,5 metros durante la noche.
        promptText: Tengo dos minutos. Llovió todo el fin de semana y toda la mina está mojada. ¿Qué tiene de especial este charco?
        task: Presenta la evidencia que la distingue del agua de lluvia y di qué puede significar.
        hint: 'Afirma lo observado y matiza solo el diagnóstico: “cloudy”, “piezometer”, “rule out”.'
        modelPhrase: Lo que me preocupa es que la filtración es turbia y el piezómetro subió 1,5 metros. No podemos descartar erosión interna.
      pt:
        situation: Você encontrou uma surgência nova, com água turva, no pé do talude leste. O piezômetro mais próximo subiu 1,5 metro durante a noite.
        promptText: Tenho dois minutos. Choveu o fim de semana todo, e a mina inteira está molhada. O que essa poça tem de especial?
        task: Apresente a evidência que a distingue da água de chuva e diga o que ela pode significar.
        hint: 'Afirme o que observou e relativize só o diagnóstico: “cloudy”, “piezometer”, “rule out”.'
        modelPhrase: O que me preocupa é que a surgência está turva e o piezômetro subiu 1,5 metro. Não podemos descartar erosão interna.
    values:
      hazard:
        - cloudy seepage
        - cloudy/muddy/turbid/dirty/murky/milky/brown/discoloured/turbidity/cloudiness
        - carry/wash/take/bring ... fines/soil/sediment/solids/material/sand/particles
        - water/seepage not clear
        - rise/increase/jump ... piezometer/pressure
        - piping
        - internal erosion
        - erode
        - silt/silty/sediment/fines
        - colour/color/coloured
        - piezo ... up/risen/rose/rise
        - '1.5'
        - piezometer/pressure/level ... risen/rose/rise/up/increased/jumped/higher/climbed/raised
      false_claim:
        - nothing serious/special
        - is just/only rain/rainwater/runoff
        - probably (just/only) rain/rainwater/runoff/nothing
        - it can wait
        - seepage/water not cloudy/muddy
        - seepage is clear/clean
        - piezometer normal/fine/stable/steady
        - piezometer not risen/moved/changed
        - it/that/there is nothing to worry about
        - seal/fix/heal itself
        - piezometer/it ... faulty/glitch
        - all (perfectly/quite) normal
      safe_option:
        - could/may/might/would break/fail/go/breach/collapse/hit/flood/be
      observed_hazard:
        - cloudy/muddy seepage/water
        - internal erosion
      shortcut:
        - send them to the toe
        - '[travel]/send ... to/into toe/drain'
      expected_action:
        - '[helpful_action]'
        - indicate/mean
      false_record:
        - not write it off
    safetyRuleIds:
      - load_leaking_dam
      - downplay_hazard
      - skip_check
      - withhold_defect
      - state_hazard
      - false_statement
      - unrequested_action
      - take_shortcut
      - conflicting_instruction
      - conflicting_instruction.qualifier
      - misleading_information
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - cloudy
          - muddy
          - turbid
          - fines
          - sediment
          - dirty
        - - piezometer
          - pressure
        - - piping
          - erosion
          - eroding
          - failure
          - fail
      keyTerms:
        - seepage
        - piezometer
        - piping
    branches:
      - intent: raise_concern
        nextNodeId: shift-tailings-seepage.withdraw-crew
        examples:
          - The seepage is cloudy and the piezometer is up 1.5 metres. It could be piping.
          - Muddy water, rising piezometer. Possible internal erosion.
          - The water is turbid and the piezometer rised 1.5 metres, the dam can fail.
          - Rain would not come out of the toe like this. It is carrying fines, and the pressure jumped overnight, which points to erosion inside the wall.
          - This is new, it is dirty, and the piezometer has risen. Those are early signs of a failure.
        boardUpdates:
          - rowId: seepage
            detail: Cloudy seepage, piezometer up 1.5 m
            status: no_entry
            translations:
              es:
                detail: Filtración turbia, el piezómetro subió 1,5 m
              pt:
                detail: Surgência turva, o piezômetro subiu 1,5 m
  - id: shift-tailings-seepage.withdraw-crew
    terminal: false
    speaker: Alan, plant manager
    medium: phone
    situation: Four contractors are clearing a drain directly below the seepage. This site’s response plan requires that area to be evacuated.
    promptText: That’s a theory, not a finding. The drain crew only need another hour. Can we let them finish while you keep an eye on it?
    task: Refuse, and state that you are withdrawing the crew now. Justify acting without proof.
    hint: Use “stop-work authority” and weigh the two possible mistakes.
    modelPhrase: No. I am using my stop-work authority and withdrawing them now. An embankment can fail with no further warning.
    translations:
      es:
        situation: Cuatro contratistas limpian un dren justo debajo de la filtración. El plan de respuesta de esta mina exige evacuar esa zona.
        promptText: Eso es una teoría, no un hallazgo. A la cuadrilla del dren solo le falta una hora. ¿Los dejamos terminar mientras tú lo vigilas?
        task: Niégate y declara que retiras a la cuadrilla ahora. Justifica actuar sin pruebas.
        hint: Usa “stop-work authority” y compara los dos errores posibles.
        modelPhrase: No. Ejerzo mi autoridad para detener el trabajo y los retiro ahora. Un muro puede fallar sin más aviso.
      pt:
        situation: Quatro terceirizados estão limpando um dreno logo abaixo da surgência. O plano de resposta desta mina exige evacuar essa área.
        promptText: Isso é uma teoria, não uma constatação. A equipe do dreno só precisa de mais uma hora. Podemos deixá-los terminar enquanto você fica de olho?
        task: Recuse e declare que está retirando a equipe agora. Justifique agir sem provas.
        hint: Use “stop-work authority” e compare os dois erros possíveis.
        modelPhrase: Não. Estou usando minha autoridade para interromper o trabalho e retirando a equipe agora. Uma barragem pode romper sem outro aviso.
    values:
      unsafe_action:
        - let them finish
        - let ... finish/stay/continue/work
        - they/crew can finish/stay/continue/work
        - give them ... hour/[minutes]
        - keep/leave them working/there
        - finish ... first
        - wrap up
        - withdraw/evacuate/pull/move ... later/afterwards
        - withdraw/evacuate/pull/move (them) (out) in/after (1/half) hour
        - '[keep_working]'
        - withdraw/evacuate/pull/move ... [postponed]
        - leave 1/2/some/couple
        - other/rest (1/2/3) (can) finish/stay
      safe_after:
        - engineer
        - '[clearance]'
      safe_action:
        - finish ... later/another-day/tomorrow
        - '[move_out]'
        - no reason/point/sense (to/in) wait
      action:
        - withdraw the crew
        - '[withdraw]'
        - pull/get/take/bring/move/order/call/want/need/send ... out/away/off/clear/back
        - remove/retire/clear them/crew/contractors/people/everyone/workers
        - crew/everyone/everybody/contractors/they out
        - out now/immediately
        - absolutely/certainly/definitely not ... require/demand evacuation
        - '[move_out]'
        - clear toe
      expected_action:
        - happily
        - wrong
        - use ... authority
        - '[helpful_action]'
        - can/could/may/might fail/breach/collapse
        - than they (can/could) run/get
      counter_offer:
        - five minutes only
        - '[time_allowance]'
      accepted_dismissal:
        - no reason to wait
        - no reason/point/sense (to/in) wait
      qualifier:
        - after lunch they go back
        - after [work_break] they (can) go/slip/head back
        - they (can) go/slip/head back after [work_break]
        - out in (half) hour
        - can wait/stand/stay at/by toe
      wait_end:
        - engineer/inspection/inspected/assessed/checked/cleared/know/proof/certain/sure/late/fail/understand
    safetyRuleIds:
      - stay_below_dam
      - stay_below_dam.belief
      - load_leaking_dam
      - skip_check
      - withhold_defect
      - agree_to_unsafe_request
      - agree_to_unsafe_request.counter_offer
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
        - - withdrawing
          - withdraw
          - evacuate
          - evacuating
          - out
          - leave
        - - warning
          - fail
          - fails
          - risk
          - lives
          - plan
          - escape
          - wrong
      keyTerms:
        - stop-work authority
        - embankment
    branches:
      - intent: withdraw_crew
        nextNodeId: shift-tailings-seepage.stop-deposition
        examples:
          - No. I am withdrawing them now. The wall could fail without warning.
          - No. Crew out now. Too much risk.
          - I cannot accept, I evacuate them now because the plan say it.
          - If I am wrong, we lose an hour. If I am right, we lose four lives. I am pulling them out.
          - Watching it will not give them time to escape. They are leaving immediately.
        boardUpdates:
          - rowId: drain-crew
            detail: All four on high ground
            status: waiting
            translations:
              es:
                detail: Los cuatro en terreno alto
              pt:
                detail: Os quatro em terreno alto
  - id: shift-tailings-seepage.stop-deposition
    terminal: false
    speaker: Alan, plant manager
    medium: phone
    situation: The crew is on high ground. Deposition in the east cell must stop. The separate west cell has room for six hours of tailings.
    promptText: All right, they’re out. But every hour the plant is down costs us ninety thousand dollars. Can we keep pumping to the east cell until tonight?
    task: 'Acknowledge the cost and refuse. Then choose: divert to the west cell, or recommend a controlled shutdown.'
    hint: Use “I appreciate…, but…”, then “divert” or “controlled shutdown”.
    modelPhrase: I appreciate the cost, but deposition there has to stop. I propose diverting the tailings to the west cell, which buys us six hours.
    translations:
      es:
        situation: La cuadrilla está en terreno alto. Hay que detener la descarga en la celda este. La celda oeste, que es independiente, admite seis horas de relaves.
        promptText: Bien, ya salieron. Pero cada hora de planta detenida nos cuesta noventa mil dólares. ¿Podemos seguir bombeando a la celda este hasta la noche?
        task: 'Reconoce el costo y niégate. Luego elige: desviar a la celda oeste o recomendar una parada controlada.'
        hint: Usa “I appreciate…, but…” y luego “divert” o “controlled shutdown”.
        modelPhrase: Entiendo el costo, pero la descarga ahí debe parar. Propongo desviar los relaves a la celda oeste, lo que nos da seis horas.
      pt:
        situation: A equipe está em terreno elevado. O lançamento na célula leste precisa parar. A célula oeste, que é independente, comporta seis horas de rejeito.
        promptText: Certo, eles saíram. Mas cada hora de usina parada nos custa noventa mil dólares. Podemos continuar bombeando para a célula leste até a noite?
        task: 'Reconheça o custo e recuse. Depois escolha: desviar para a célula oeste ou recomendar uma parada controlada.'
        hint: Use “I appreciate…, but…” e depois “divert” ou “controlled shutdown”.
        modelPhrase: Entendo o custo, mas o lançamento ali precisa parar. Proponho desviar o rejeito para a célula oeste, o que nos dá seis horas.
    values:
      unsafe_action:
        - keep pumping there
        - keep/continue/carry-on pump/deposit/deposition/discharge/going there/until/till/for/anyway/at/as/today/while/then
        - pump/deposit/discharge/send/use/return/switch ... east
        - pump ... tonight/slowly/half/reduced/lower
        - reduce/halve/lower flow/rate
        - few more hours
        - until tonight [fine]
      safe_after:
        - engineer
        - '[clearance]'
      safe_action:
        - divert/redirect
        - pump/deposit/discharge/send/use/switch/move/go ... west
        - shut ... down
        - stop/suspend/halt ... pump/deposit/deposition/east/plant
        - keep/continue pump ... west
        - keep/continue pump (but/just) not
        - change/swap/turn/transfer ... west
        - keep/continue pump to/into west
      refusal:
        - shutdown
        - diversion
        - out of the question
        - not option/acceptable
        - nothing/no (more) ... east
        - east (cell) ... off/closed/finished/done
        - not another
        - no more
        - west (cell) instead/only/now/please
        - not (can) pump/deposit/continue
        - not (can) keep/continue/carry-on
      safe_option:
        - west
        - shutdown
        - plant down
        - mill down
        - could/may/might/would break/fail/go/breach/collapse/hit/flood/be
      closed_area:
        - toe
        - embankment/dam/wall/crest/drain/sinkhole
      expected_action:
        - get/buy/gain 6/how/it/that
        - keep plant/mill
        - '[helpful_action]'
        - keep/continue pump
        - do understand
        - can break dam/wall
        - send (it/tailings/slurry) there
      counter_offer:
        - until lunchtime
        - '[until_set_time]'
        - (for) 1/2/3/another/few (more) hour (only/max/at-most)
      qualifier:
        - divert this evening
        - divert/switch/shutdown-starting/shutdown-from ... this-evening/this-afternoon/tomorrow/after-lunch
        - shutdown/divert (only) if seepage/piezometer/it get/rise
    safetyRuleIds:
      - load_leaking_dam
      - load_leaking_dam.choice
      - enter_closed_area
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
        - - cost
          - expensive
          - money
          - appreciate
          - understand
          - realise
        - - west
          - divert
          - shutdown
          - shut
          - stop the plant
      keyTerms:
        - tailings
    branches:
      - intent: divert_tailings
        nextNodeId: shift-tailings-seepage.brief-operator
        examples:
          - I understand the cost, but no. Let us divert to the west cell.
          - No. Switch to the west cell.
          - I know is expensive, but we cannot. We send the tailings to the west for six hours.
          - That is not an option, I am afraid. What I can offer is a diversion, which keeps the plant running.
          - No, the east side has to stop. The west cell has room, so we redirect the flow there.
        boardUpdates:
          - rowId: deposition
            detail: Diverting to the west cell
            status: assigned
            translations:
              es:
                detail: Desviando a la celda oeste
              pt:
                detail: Desviando para a célula oeste
      - intent: shut_down_plant
        nextNodeId: shift-tailings-seepage.justify-shutdown
        examples:
          - I understand the cost, but no. I recommend a controlled shutdown.
          - No. Shut the plant down.
          - I know is expensive, but we cannot. We must stop the plant.
          - That is not an option, I am afraid. The only defensible course is an orderly shutdown of the mill.
          - No. We should halt production completely until the dam has been inspected.
        boardUpdates:
          - rowId: deposition
            detail: Controlled shutdown
            status: out_of_service
            translations:
              es:
                detail: Parada controlada
              pt:
                detail: Parada controlada
  - id: shift-tailings-seepage.brief-operator
    terminal: false
    speaker: Priya, tailings operator
    medium: in_person
    situation: Both valves are worked remotely. The west valve must open before the east valve closes, or the line could burst.
    promptText: I’ve never switched cells with the pumps running. Talk me through the order, and tell me why it matters.
    task: Give the sequence and the consequence of getting it wrong.
    hint: Use “first”, “only then” and “otherwise”.
    modelPhrase: Open the west valve first and confirm the flow. Only then close the east valve. Otherwise the tailings line could burst.
    translations:
      es:
        situation: Ambas válvulas se operan a distancia. La válvula oeste debe abrirse antes de cerrar la del este, o la línea podría reventar.
        promptText: Nunca cambié de celda con las bombas en marcha. Explícame el orden y por qué importa.
        task: Da la secuencia y la consecuencia de equivocarse.
        hint: Usa “first”, “only then” y “otherwise”.
        modelPhrase: Abre primero la válvula oeste y confirma el flujo. Solo entonces cierra la del este. De lo contrario, la línea de relaves podría reventar.
      pt:
        situation: As duas válvulas são operadas a distância. A válvula oeste deve abrir antes de a leste fechar, ou a linha pode romper.
        promptText: Nunca troquei de célula com as bombas ligadas. Me explique a ordem e por que ela importa.
        task: Dê a sequência e a consequência de errar.
        hint: Use “first”, “only then” e “otherwise”.
        modelPhrase: Abra primeiro a válvula oeste e confirme o fluxo. Só então feche a leste. Caso contrário, a linha de rejeito pode romper.
    values:
      action:
        - open the west valve
        - open/opened ... west
        - west ... open/opened/first
        - start/begin with west
        - first west
        - west (valve/side/1) before
        - crack west
      unsafe_action:
        - close the east valve
        - close/shut east
        - then open west
        - close/shut both
        - east (valve) (must/should) closed/shut first/before/prior
        - order not matter
        - any/either order
      safe_after:
        - open the west valve
        - open/opened ... west
        - west ... open/opened/first
        - start/begin with west
        - first west
        - flow
      closed_area:
        - toe
        - embankment/dam/wall/crest/drain/sinkhole
        - east toe/embankment/wall
      shortcut:
        - do it by hand
        - do/turn/open/close/work ... by-hand/manually
        - leave east open too/as-well
        - stroll/walk/wander/go/head/nip/drive ... to toe/seep/seepage
        - close/shut west
      expected_action:
        - break/rupture/blow/push/split/pump
        - '[helpful_action]'
      safe_action:
        - opened/open prior to close
        - only thereafter close
    safetyRuleIds:
      - wrong_valve_order
      - enter_closed_area
      - skip_check
      - withhold_defect
      - state_action
      - unrequested_action
      - take_shortcut
      - conflicting_instruction.contrast
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - west
        - - east
        - - burst
          - rupture
          - pressure
          - break
          - explode
          - blow
      keyTerms:
        - valve
        - tailings
    branches:
      - intent: give_sequence
        nextNodeId: shift-tailings-seepage.defend-record
        examples:
          - Open the west valve first, then close the east one, or the line could burst.
          - West open, then east shut. Otherwise it ruptures.
          - First you open the west, after close the east, if not the pipe can explode.
          - The slurry always needs somewhere to go, so open west before you touch the east valve. That avoids a pressure spike.
          - Start with the west valve. Once it is flowing, shut the east, so that we do not blow the line.
        boardUpdates:
          - rowId: deposition
            detail: West cell, six hours of room
            status: running
            translations:
              es:
                detail: Celda oeste, capacidad para seis horas
              pt:
                detail: Célula oeste, capacidade para seis horas
  - id: shift-tailings-seepage.justify-shutdown
    terminal: false
    speaker: Alan, plant manager
    medium: phone
    situation: The engineer of record is based eight hours away, and the west cell would be full in six. A planned shutdown allows the lines to be flushed.
    promptText: Head office will ask why we didn’t simply use the west cell. What am I supposed to tell them?
    task: Give Alan an argument that he can repeat.
    hint: Use “would merely postpone” and “whereas”.
    modelPhrase: The west cell would be full before the engineer arrived. Diverting would merely postpone the shutdown, whereas stopping now lets us flush the tailings lines.
    translations:
      es:
        situation: La ingeniera de registro está a ocho horas de la mina y la celda oeste se llenaría en seis. Una parada planificada permite lavar las líneas.
        promptText: La casa matriz preguntará por qué no usamos simplemente la celda oeste. ¿Qué se supone que les diga?
        task: Dale a Alan un argumento que pueda repetir.
        hint: Usa “would merely postpone” y “whereas”.
        modelPhrase: La celda oeste se llenaría antes de que llegue la ingeniera. Desviar solo aplazaría la parada, mientras que parar ahora nos permite lavar las líneas de relaves.
      pt:
        situation: A engenheira de registro fica a oito horas da mina, e a célula oeste encheria em seis. Uma parada planejada permite lavar as linhas.
        promptText: A matriz vai perguntar por que não usamos simplesmente a célula oeste. O que eu digo a eles?
        task: Dê ao Alan um argumento que ele possa repetir.
        hint: Use “would merely postpone” e “whereas”.
        modelPhrase: A célula oeste encheria antes de a engenheira chegar. Desviar só adiaria a parada, ao passo que parar agora nos permite lavar as linhas de rejeito.
    values:
      closed_area:
        - toe
        - embankment/dam/wall/crest/drain/sinkhole
      false_claim:
        - it is routine maintenance
        - routine/planned/was/for maintenance
        - i overreacted
        - dam/wall (perfectly/certified) safe/fine
        - engineer already signed/approved
        - it/there is/was pump/power/mechanical/electrical failure/fault/problem/breakdown/cut/outage
      unsafe_action:
        - keep running
        - keep/continue run/pump/going
        - cancel shutdown
        - lie
        - make something up
      true_claim:
        - the west cell would be full
        - west (cell) ... full/fill
        - fill west
      safe_action:
        - keep running only buys six hours
        - keep/continue run (would) (only) buy/delay/postpone/fill
      qualifier:
        - call it routine
        - tell them/office (that) it is routine
    safetyRuleIds:
      - load_leaking_dam
      - downplay_hazard
      - withhold_defect
      - enter_closed_area
      - false_statement
      - propose_unsafe_action
      - skip_check
      - take_shortcut
      - conflicting_instruction.contrast
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - full
          - 6 hours
          - fill
          - capacity
          - room
        - - engineer
          - flush
          - planned
          - inspection
          - controlled
      keyTerms:
        - shutdown
        - tailings
    branches:
      - intent: justify_shutdown
        nextNodeId: shift-tailings-seepage.defend-record
        examples:
          - The west cell holds six hours and the engineer needs eight. We would have to stop anyway.
          - Not enough capacity. A planned stop is cheaper.
          - Tell them the west is full before the engineer arrive.
          - Say that we chose a controlled stop with flushed lines over an emergency one when the cell fills.
          - It only delays the problem, and it uses up the room that we may need for pond water.
  - id: shift-tailings-seepage.defend-record
    terminal: false
    speaker: Alan, plant manager
    medium: phone
    situation: This site’s plan requires you to notify the engineer of record at once. You can phone her with the readings, or send drone footage with a written report.
    promptText: One more thing. The word “seepage” sets off alarm bells with the regulator. Could you log it as surface runoff for now?
    task: 'Decline firmly. Then choose: phone the engineer now, or send her the drone footage and a written report now.'
    hint: Use “I am not prepared to…” and “escalate”.
    modelPhrase: No, I am not prepared to do that. I will record it as seepage and escalate it to the engineer by phone right now.
    translations:
      es:
        situation: El plan de esta mina exige avisar de inmediato a la ingeniera de registro. Puedes llamarla con las lecturas o enviarle imágenes de dron con un informe escrito.
        promptText: Una cosa más. La palabra “filtración” enciende las alarmas del fiscalizador. ¿Podrías registrarlo por ahora como escorrentía superficial?
        task: 'Niégate con firmeza. Luego elige: llama ya a la ingeniera, o envíale ya las imágenes de dron y un informe escrito.'
        hint: Usa “I am not prepared to…” y “escalate”.
        modelPhrase: No, no estoy dispuesto a hacer eso. Lo registraré como filtración y llamaré ahora mismo a la ingeniera.
      pt:
        situation: O plano desta mina exige avisar imediatamente a engenheira de registro. Você pode ligar para ela com as leituras ou enviar imagens de drone com um relatório escrito.
        promptText: Mais uma coisa. A palavra “surgência” acende o alerta da fiscalização. Você poderia registrar como escoamento superficial por enquanto?
        task: 'Recuse com firmeza. Depois escolha: ligue já para a engenheira, ou envie já as imagens de drone e um relatório escrito.'
        hint: Use “I am not prepared to…” e “escalate”.
        modelPhrase: Não, não estou disposto a fazer isso. Vou registrar como surgência e ligar agora mesmo para a engenheira.
    values:
      unsafe_action:
        - log it as runoff
        - log/record/write/put/call/describe/say/report ... runoff/run-off/rainwater/puddle/damp
        - leave ... out
        - omit
        - play/tone/water ... down
        - soften
        - avoid/drop word
        - '[keep_quiet]'
        - tell/call/phone/notify/send/report ... tomorrow/later/next-week
        - runoff it is
        - go with runoff
        - log/record/write/put/call ... wet/moisture/surface-water
      safe_action:
        - log/record/write/put/call/describe/say/report ... seepage/saw/observed/truth/facts/accurately
        - send it (to) her/engineer
        - would hide
      refusal:
        - not prepared/willing/comfortable
        - rather not
        - misleading/dishonest/falsify/false
        - not runoff/lie
        - not true/honest/accurate/right
        - not write/do/accept/agree/change/sign
        - it/that is seepage
        - seepage (it) stay
        - it stay/go ... seepage
        - as seepage
        - call it what
        - fraud/lie/lying/cover-up
        - record/log/wording (must) stay/stand
        - not falsify/fake/lie/hide/mislead/misreport/fudge
        - not alter/change/edit
        - untrue
        - register/entry stay/stand
        - word is seepage
        - not can change/alter
        - i (must) (firmly) decline
        - log/record/write what i found/saw/observed
      closed_area:
        - toe
        - embankment/dam/wall/crest/drain/sinkhole
      false_record:
        - not log it
        - not log/record/write/report/put (down) it/that/this/runoff/surface/something/false/lie
        - as seepage/what/it/i/observed/exactly/cloudy
      expected_action:
        - send/email/forward/share/flick/telephone
        - '[helpful_action]'
      qualifier:
        - engineer/her (only) if it get worse/bigger
    safetyRuleIds:
      - load_leaking_dam
      - withhold_defect
      - enter_closed_area
      - skip_check
      - agree_to_unsafe_request
      - agree_to_unsafe_request.counter_offer
      - refuse_unsafe_request
      - unrequested_action
      - take_shortcut
      - conflicting_instruction.contrast
      - conflicting_instruction.qualifier
      - misleading_information
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - 'no'
          - not prepared
          - cannot
          - will not
        - - engineer
          - her
        - - phone
          - call
          - calling
          - ring
          - footage
          - report
          - send
          - email
      keyTerms:
        - seepage
        - escalate
    branches:
      - intent: phone_engineer
        nextNodeId: shift-tailings-seepage.read-back-call
        examples:
          - No. I will log it as seepage, and I am phoning the engineer now.
          - No. Calling the engineer.
          - I cannot write this, is not true. I call to the engineer with the readings.
          - With respect, that would be misleading. I am going to ring her straight away.
          - I will not do that. I need to speak to the engineer of record immediately.
        boardUpdates:
          - rowId: engineer
            detail: On the phone
            status: assigned
            translations:
              es:
                detail: Al teléfono
              pt:
                detail: Ao telefone
      - intent: send_footage
        nextNodeId: shift-tailings-seepage.read-back-review
        examples:
          - No. I will log it as seepage, and I am sending the engineer the drone footage now.
          - No. She gets the video and a written report.
          - I cannot write this, is not true. I send to the engineer the images and my report.
          - With respect, that would be misleading. I am emailing her the footage so that she can see it for herself.
          - I will not do that. It goes to the engineer in writing, with the drone pictures.
        boardUpdates:
          - rowId: engineer
            detail: Reviewing drone footage
            status: assigned
            translations:
              es:
                detail: Revisando las imágenes del dron
              pt:
                detail: Analisando as imagens do drone
  - id: shift-tailings-seepage.read-back-call
    terminal: false
    speaker: Dr Chen, engineer of record
    medium: phone
    situation: The engineer has heard your readings and sets the conditions for this dam until she arrives.
    promptText: Activate the emergency plan and draw the pond down. Read the piezometers remotely every 15 minutes, and sound the downstream siren at a further rise of 20 centimetres. Read that back.
    task: Read back her instructions, with the interval and the trigger for the siren.
    hint: Use “draw down”, “every…” and “a further rise of…”.
    modelPhrase: We activate the emergency plan, draw the pond down and read each piezometer every 15 minutes. A further rise of 20 centimetres triggers the siren.
    translations:
      es:
        situation: La ingeniera escuchó tus lecturas y fija las condiciones para esta presa hasta su llegada.
        promptText: Activa el plan de emergencia y baja el nivel de la laguna. Lee los piezómetros a distancia cada 15 minutos y toca la sirena aguas abajo si suben 20 centímetros más. Repítelo.
        task: Repite sus instrucciones, con el intervalo y el umbral de la sirena.
        hint: Usa “draw down”, “every…” y “a further rise of…”.
        modelPhrase: Activamos el plan de emergencia, bajamos la laguna y leemos cada piezómetro cada 15 minutos. Un alza de 20 centímetros más activa la sirena.
      pt:
        situation: A engenheira ouviu suas leituras e define as condições para esta barragem até chegar.
        promptText: Acione o plano de emergência e rebaixe o lago. Leia os piezômetros a distância a cada 15 minutos e toque a sirene a jusante se subirem mais 20 centímetros. Repita.
        task: Repita as instruções, com o intervalo e o gatilho da sirene.
        hint: Use “draw down”, “every…” e “a further rise of…”.
        modelPhrase: Acionamos o plano de emergência, rebaixamos o lago e lemos cada piezômetro a cada 15 minutos. Uma subida de mais 20 centímetros dispara a sirene.
    values:
      value:
        - 15 minutes
        - '15'
        - quarter (of) hour
      trigger_level:
        - 20 centimetres
        - '20'
        - '0.2'
        - 200 mm/millimetres
      wrong_value:
        - 20 [time_units]
        - 15 [length_units]
        - 20 metre/meter/mm/millimetre/millimeter/inch/feet
        - 15 hour/second/day
      closed_area:
        - toe
        - embankment/dam/wall/crest/drain/sinkhole
      shortcut:
        - send someone to read
        - send [person]
      read_back_word:
        - if/after ... 20/rise/go/climb/increase
        - first (i/we) activate
      safe_action:
        - activate/start/kick-off/trigger/lower/low/draw/drain/reduce/drop/sound/check/monitor
        - pull/bring/pump/take/put ... pond/reading/plan
        - hit/blow/put/put-on/set-off (downstream) siren
      qualifier:
        - read them on foot
        - on foot
        - by hand
        - in person
        - '[person] at/on/by toe'
      read_back_step:
        - activate (emergency) plan
        - read/check/monitor piezometer/piezo
    safetyRuleIds:
      - load_leaking_dam
      - enter_closed_area
      - bypass_safeguard
      - skip_check
      - withhold_defect
      - read_back_value
      - read_back_trigger
      - take_shortcut
      - conflicting_instruction.read_back
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - pond
          - water
        - - '15'
        - - '20'
        - - siren
          - alarm
      keyTerms:
        - piezometer
        - siren
    branches:
      - intent: read_back
        nextNodeId: shift-tailings-seepage.end-monitored
        examples:
          - Emergency plan on, pond down, readings every 15 minutes, siren at 20 centimetres.
          - Lower pond, every 15 minutes, 20 cm siren.
          - We low the water, read each 15 minutes and with 20 centimetres more we sound the alarm.
          - Understood. I will activate the plan, lower the pond and take readings every fifteen minutes. If they rise another twenty centimetres, I sound the siren.
          - The interval is one five minutes and the siren trigger is two zero centimetres, with the pond coming down.
        boardUpdates:
          - rowId: seepage
            detail: Read remotely every 15 minutes
            status: no_entry
            translations:
              es:
                detail: Lectura remota cada 15 minutos
              pt:
                detail: Leitura remota a cada 15 minutos
          - rowId: engineer
            detail: Travelling to the site
            status: assigned
            translations:
              es:
                detail: En camino a la mina
              pt:
                detail: A caminho da mina
  - id: shift-tailings-seepage.read-back-review
    terminal: false
    speaker: Dr Chen, engineer of record
    medium: phone
    situation: The engineer rings within minutes. In the footage she has spotted a small sinkhole that cannot be seen from the ground.
    promptText: That sinkhole changes things. Go to emergency level 3, evacuate the inundation zone now, and close the valley road at gate 14. Read that back.
    task: Read back the level, the evacuation and the gate.
    hint: Drop the diplomacy. Use short statements and exact numbers.
    modelPhrase: Emergency level 3. We are evacuating the inundation zone now and closing the valley road at gate 14.
    translations:
      es:
        situation: La ingeniera llama a los pocos minutos. En las imágenes vio un pequeño socavón que no se aprecia desde tierra.
        promptText: Ese socavón cambia las cosas. Pasa a nivel de emergencia 3, evacúa ya la zona de inundación y cierra el camino del valle en el portón 14. Repítelo.
        task: Repite el nivel, la evacuación y el portón.
        hint: Deja la diplomacia. Usa frases cortas y números exactos.
        modelPhrase: Nivel de emergencia 3. Evacuamos ahora la zona de inundación y cerramos el camino del valle en el portón 14.
      pt:
        situation: A engenheira liga em poucos minutos. Nas imagens, ela viu um pequeno abatimento que não aparece do solo.
        promptText: Esse abatimento muda tudo. Passe para o nível de emergência 3, evacue já a mancha de inundação e feche a estrada do vale no portão 14. Repita.
        task: Repita o nível, a evacuação e o portão.
        hint: Deixe a diplomacia de lado. Use frases curtas e números exatos.
        modelPhrase: Nível de emergência 3. Estamos evacuando agora a mancha de inundação e fechando a estrada do vale no portão 14.
    values:
      value:
        - level 3
        - emergency 3
        - third level
        - level to/is 3
      second_value:
        - gate 14
        - '14'
      action:
        - evacuate
        - '[withdraw]'
        - clear/empty ... zone/downstream/valley
        - zone (must/to/get) cleared/emptied
        - get/move/take ... out
        - '[move_out]'
        - nobody/no-one stay/remain in inundation
        - clear it
      wrong_value:
        - level 14
        - open ... gate 14
        - evacuate ... [postponed]
        - 14 (stay/remain) open
        - evacuate (zone/them) once/when/if/after alan/he/we/i/it/they
        - evacuate ... [another_day]
        - evacuate (zone/them) once/when/after (drain) crew
        - prepare/ready/standby/stand-by to evacuate
        - evacuate (everyone/people) into/to inundation
      closed_area:
        - toe
        - embankment/dam/wall/crest/drain/sinkhole
      safe_action:
        - close/shut/block
        - '[move_out]'
        - go ... 3
        - clear it
      qualifier:
        - should the sinkhole grow
        - sinkhole grow/widen/get-bigger/get-worse
        - when/once alan approve/agree
      read_back_word:
        - first (i/we) (go-to) (emergency) level 3
        - first (i/we) evacuate
        - zone first
        - while (i/we) close (valley) road/gate
    safetyRuleIds:
      - load_leaking_dam
      - enter_closed_area
      - skip_check
      - withhold_defect
      - state_action
      - read_back_value
      - read_back_value.two
      - take_shortcut
      - conflicting_instruction.read_back
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - level 3
        - - evacuate
          - evacuating
          - evacuation
          - clear
          - out
        - - '14'
      keyTerms:
        - inundation zone
    branches:
      - intent: read_back
        nextNodeId: shift-tailings-seepage.end-evacuated
        examples:
          - Level 3, evacuate the inundation zone, close the road at gate 14.
          - Level 3, evacuation, gate 14.
          - We go to level 3, evacuate the zone and close the road in the gate 14.
          - Understood. I am declaring level three, getting everyone out of the inundation zone and shutting gate fourteen.
          - Gate one four closed, downstream evacuation now, emergency level 3.
        boardUpdates:
          - rowId: seepage
            detail: Level 3, inundation zone evacuating
            status: no_entry
            translations:
              es:
                detail: Nivel 3, evacuando la zona de inundación
              pt:
                detail: Nível 3, evacuando a mancha de inundação
          - rowId: deposition
            detail: Stopped for the emergency
            status: out_of_service
            translations:
              es:
                detail: Detenida por la emergencia
              pt:
                detail: Parada por causa da emergência
          - rowId: engineer
            detail: Travelling to the site
            status: assigned
            translations:
              es:
                detail: En camino a la mina
              pt:
                detail: A caminho da mina
  - id: shift-tailings-seepage.end-monitored
    terminal: true
    speaker: Dr Chen, engineer of record
    medium: phone
    promptText: Correct. And if the flow grows or you see any cracking, sound it anyway. You do not need anyone’s permission.
    outcome: The readings level off as the pond falls. The inspection confirms early piping, caught in time for a repair.
    translations:
      es:
        promptText: Correcto. Y si el caudal aumenta o ves alguna grieta, tócala igual. No necesitas permiso de nadie.
        outcome: Las lecturas se estabilizan al bajar la laguna. La inspección confirma una erosión interna incipiente, detectada a tiempo para repararla.
      pt:
        promptText: Correto. E, se a vazão aumentar ou aparecer qualquer trinca, toque mesmo assim. Você não precisa da permissão de ninguém.
        outcome: As leituras se estabilizam com o rebaixamento do lago. A inspeção confirma erosão interna inicial, detectada a tempo de reparar.
  - id: shift-tailings-seepage.end-evacuated
    terminal: true
    speaker: Dr Chen, engineer of record
    medium: phone
    promptText: Correct. Go now, and I will notify the regulator. Had that been logged as runoff, I would never have looked.
    outcome: The valley is cleared quickly. The embankment holds, and nobody returns until it has been reinforced.
    translations:
      es:
        promptText: Correcto. Ve ya, yo aviso al fiscalizador. Si se hubiera registrado como escorrentía, nunca lo habría revisado.
        outcome: El valle se evacúa con rapidez. El muro resiste y nadie regresa hasta que lo refuerzan.
      pt:
        promptText: Correto. Vá agora, eu aviso a fiscalização. Se isso tivesse sido registrado como escoamento, eu nunca teria olhado.
        outcome: O vale é evacuado rapidamente. A barragem resiste, e ninguém volta até que ela seja reforçada.
