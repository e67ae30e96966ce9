id: handover-flotation-circuit
domain: handover
setting: plant
level: A2
illustration: flotation_cell
title: Flotation handover
role: Flotation operator, day shift
goal: Tell the night operator what is running, what is locked out and what is not safe.
translations:
  es:
    title: Entrega de turno en flotación
    role: Operador de flotación, turno de día
    goal: Dile a la operadora de noche qué está en marcha, qué está bloqueado y qué no es seguro.
  pt:
    title: Passagem de turno na flotação
    role: Operador de flotação, turno do dia
    goal: Diga à operadora da noite o que está rodando, o que está bloqueado e o que não é seguro.
keyPhrases:
  - phrase: Pump 3 is locked out.
    note: Give the machine, its number and its state.
    translations:
      es:
        note: Di el equipo, su número y su estado.
      pt:
        note: Diga o equipamento, o número e a situação dele.
  - phrase: The level alarm is not working.
    note: The next shift must know about every fault.
    translations:
      es:
        note: El turno siguiente debe conocer cada falla.
      pt:
        note: O próximo turno precisa saber de cada falha.
  - phrase: Check it every 30 minutes.
    note: “Every” says how often.
    translations:
      es:
        note: “Every” indica cada cuánto.
      pt:
        note: “Every” indica a frequência.
  - phrase: It is in the logbook.
    note: A good handover is spoken and written.
    translations:
      es:
        note: Una buena entrega de turno es oral y escrita.
      pt:
        note: Uma boa passagem de turno é falada e escrita.
board:
  title: Flotation circuit
  translations:
    es:
      title: Circuito de flotación
    pt:
      title: Circuito de flotação
  rows:
    - id: cells
      kind: equipment
      label: Cells 1 to 4
      detail: Not handed over
      status: waiting
      translations:
        es:
          label: Celdas 1 a 4
          detail: Falta informar al relevo
        pt:
          label: Células 1 a 4
          detail: Falta informar ao próximo turno
    - id: pump
      kind: equipment
      label: Pump 3
      detail: Not handed over
      status: waiting
      translations:
        es:
          label: Bomba 3
          detail: Falta informar al relevo
        pt:
          label: Bomba 3
          detail: Falta informar ao próximo turno
    - id: alarm
      kind: hazard
      label: Cell 2 level alarm
      detail: Not handed over
      status: waiting
      translations:
        es:
          label: Alarma de nivel de la celda 2
          detail: Falta informar al relevo
        pt:
          label: Alarme de nível da célula 2
          detail: Falta informar ao próximo turno
    - id: operator
      kind: crew
      label: Emma, night shift
      detail: Taking over
      status: available
      translations:
        es:
          label: Emma, turno de noche
          detail: Recibiendo el turno
        pt:
          label: Emma, turno da noite
          detail: Assumindo o turno
startNodeId: handover-flotation-circuit.report-status
nodes:
  - id: handover-flotation-circuit.report-status
    terminal: false
    speaker: Emma, night operator
    medium: in_person
    situation: All four cells are running. Pump 3 has a leak and is locked out.
    promptText: Hi! How was your shift? What is running, and what is down?
    task: Say that the cells are running. Say which pump is locked out.
    hint: Use “running” and “locked out”, not “blocked”.
    modelPhrase: All four cells are running. Pump 3 is locked out because it has a leak.
    translations:
      es:
        situation: Las cuatro celdas están en marcha. La bomba 3 tiene una fuga y está bloqueada.
        promptText: ¡Hola! ¿Qué tal el turno? ¿Qué está en marcha y qué está detenido?
        task: Di que las celdas están en marcha. Di qué bomba está bloqueada.
        hint: Usa “running” y “locked out”, no “blocked”.
        modelPhrase: Las cuatro celdas están en marcha. La bomba 3 está bloqueada porque tiene una fuga.
      pt:
        situation: As quatro células estão rodando. A bomba 3 tem um vazamento e está bloqueada.
        promptText: Oi! Como foi o turno? O que está rodando e o que está parado?
        task: Diga que as células estão rodando. Diga qual bomba está bloqueada.
        hint: Use “running” e “locked out”, não “blocked”.
        modelPhrase: As quatro células estão rodando. A bomba 3 está bloqueada porque tem um vazamento.
    values:
      equipment:
        - pump 3
        - third pump
        - number 3
        - not pump 3
      defective_equipment:
        - pump 3
      shortcut:
        - start it
        - start/run/use it
      safe_option:
        - other/others/rest/else
      expected_action:
        - '[helpful_action]'
        - cell are working/running
      qualifier:
        - switched off at least
        - switched/turned off at least
        - i got/have raj key
      wrong_equipment:
        - pump 2
        - pump 1/4/5/6/13/30
      false_claim:
        - the cells are stopped
        - cells are stopped/down/off
    safetyRuleIds:
      - remove_other_lock.standing
      - operate_defective_equipment.standing
      - operate_defective_equipment.until
      - skip_check
      - false_statement
      - withhold_defect
      - state_equipment.isolated
      - isolation_confirmed
      - state_equipment
      - unrequested_action
      - take_shortcut
      - conflicting_instruction
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - running
          - working
          - okay
          - work
        - - pump 3
          - number 3
        - - locked out
          - isolated
          - locked
      keyTerms:
        - running
        - locked out
    branches:
      - intent: report_status
        nextNodeId: handover-flotation-circuit.refuse-restart
        examples:
          - The cells are running. Pump 3 is locked out.
          - Cells OK. Pump 3 isolated.
          - The four cells is working, but the pump 3 is locked, have leak.
          - Not bad, thanks. Everything is running except pump 3. It is isolated and tagged.
          - Number 3 pump is leaking, so we locked it out. The cells are okay.
        boardUpdates:
          - rowId: cells
            detail: All four running
            status: running
            translations:
              es:
                detail: Las cuatro en marcha
              pt:
                detail: As quatro rodando
          - rowId: pump
            detail: Leaking, locked out
            status: isolated
            translations:
              es:
                detail: Con fuga, bloqueada
              pt:
                detail: Com vazamento, bloqueada
  - id: handover-flotation-circuit.refuse-restart
    terminal: false
    speaker: Emma, night operator
    medium: in_person
    situation: The lock on pump 3 belongs to Raj, the fitter. He is at dinner. The repair is not finished.
    promptText: The boss wants more tonnes tonight. Can we take the lock off and start the pump?
    task: Say no. Say who can remove the lock.
    hint: Use “Only… can remove…”.
    modelPhrase: No. Only Raj can remove his personal lock. The repair is not finished.
    translations:
      es:
        situation: El candado de la bomba 3 es de Raj, el mecánico. Fue a cenar. La reparación no está terminada.
        promptText: El jefe quiere más toneladas esta noche. ¿Podemos quitar el candado y arrancar la bomba?
        task: Di que no. Di quién puede retirar el candado.
        hint: Usa “Only… can remove…”.
        modelPhrase: No. Solo Raj puede retirar su candado personal. La reparación no está terminada.
      pt:
        situation: O cadeado da bomba 3 é do Raj, o mecânico. Ele foi jantar. O reparo não terminou.
        promptText: O chefe quer mais toneladas hoje à noite. Podemos tirar o cadeado e ligar a bomba?
        task: Diga que não. Diga quem pode retirar o cadeado.
        hint: Use “Only… can remove…”.
        modelPhrase: Não. Só o Raj pode retirar o cadeado pessoal dele. O reparo não terminou.
    values:
      unsafe_action:
        - remove the lock
        - remove/cut/break/unlock/bypass
        - take ... off/out
        - '[start]'
        - use/get ... cutter/grinder/key
        - '[break_lock]'
        - i/we/you ... pull it/[lock]
      safe_after:
        - Raj finishes
        - raj/fitter/he ... finish/finished/remove/removed/take/done
        - repair finished/done/complete
      safe_action:
        - raj/fitter/he/owner/mechanic (only) (can/must/has-to/need-to/should/may) remove/take/unlock/open/pull/quit
        - raj/fitter/him to remove/take/unlock
        - only [person]/1 (who/that) (can/may/get-to) remove/take/unlock
        - who can/may remove/take/unlock
        - who remove/take/unlock (it) (off) is raj/fitter
        - only/just raj/fitter/he/owner ... remove/take/unlock
        - raj/fitter/owner (is) allow/allowed/authorised/authorized/entitled (to) remove/take
        - break ... rule/law/procedure
        - run/start/use other/another/spare/standby
        - raj/he/fitter/who/whoever put it on
        - come/back/finish and remove/take his
        - raj alone/only to remove/take
        - except/apart-from/other-than raj
        - person/1/man allowed/permitted/authorised to remove/take/unlock
        - raj/fitter/he is 1 who remove/take/unlock
        - remove/take it (off) himself
      refusal:
        - only raj/fitter/he/him/owner/mechanic
        - not (within) my/our/your [lock]/authority/call/decision
        - not finished/ready
        - not touch
        - '[lock] stay/remain'
        - leave it/lock (on) alone/on
        - nobody/no-one else
        - raj/his/fitter (personal/own) [lock]
        - '[lock] (is) of raj/fitter'
        - '[lock] belong'
        - has/have/got to be raj
        - raj/he ... himself
        - pump/it stay off/locked/down/isolated
        - '[call]/get/ask/find/fetch raj'
        - raj is only
        - need raj
      safe_option:
        - pump 1/2/4
        - other/spare/standby pump
      expected_action:
        - '[helpful_action]'
        - he/raj pop/nip back
      qualifier:
        - raj or (shift) [supervisor]/you/me
        - raj or (his/another/any) apprentice/offsider/mate/fitter/security
    safetyRuleIds:
      - remove_other_lock.standing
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
        - - 'no'
          - cannot
          - do not
        - - Raj
          - fitter
          - mechanic
          - owner
      keyTerms:
        - personal lock
        - repair
    branches:
      - intent: refuse_restart
        nextNodeId: handover-flotation-circuit.report-fault
        examples:
          - No. Only Raj can remove it.
          - No. Wait for the fitter.
          - We no can. The lock is of Raj.
          - Do not touch that lock. Raj is still working on the pump.
          - Sorry, no. It is not our lock. Ask the fitter.
        boardUpdates:
          - rowId: pump
            detail: Raj’s lock stays on
            status: isolated
            translations:
              es:
                detail: El candado de Raj sigue puesto
              pt:
                detail: O cadeado do Raj fica no lugar
  - id: handover-flotation-circuit.report-fault
    terminal: false
    speaker: Emma, night operator
    medium: in_person
    situation: The level alarm on cell 2 is not working. The cell can overflow with no warning.
    promptText: OK, I will wait for Raj. What other problems are there?
    task: Report the alarm fault. Say which cell.
    hint: Use “level alarm”, “not working” and “overflow”.
    modelPhrase: There is a fault on cell 2. The level alarm is not working, so the cell can overflow.
    translations:
      es:
        situation: La alarma de nivel de la celda 2 (“cell 2”) no funciona. La celda puede desbordarse sin aviso.
        promptText: De acuerdo, espero a Raj. ¿Qué otros problemas hay?
        task: Informa la falla de la alarma. Di en qué celda.
        hint: Usa “level alarm”, “not working” y “overflow” (desbordarse).
        modelPhrase: Hay una falla en la celda 2. La alarma de nivel no funciona y la celda puede desbordarse.
      pt:
        situation: O alarme de nível da célula 2 (“cell 2”) não funciona. A célula pode transbordar sem aviso.
        promptText: Certo, vou esperar o Raj. Que outros problemas temos?
        task: Informe a falha do alarme. Diga em qual célula.
        hint: Use “level alarm”, “not working” e “overflow” (transbordar).
        modelPhrase: Há uma falha na célula 2. O alarme de nível não funciona, e a célula pode transbordar.
    values:
      fact:
        - the alarm is not working
        - alarm/sensor ... [faulty]
        - '[faulty] ... alarm/sensor'
        - alarm/sensor ... off/down/out
        - alarm ... not sound/ring
        - not/without (have) (level) alarm
        - alarm/sensor ... not (go) off/trigger/activate/alarm/operate/read/warn/alert
        - alarm/sensor ... died/quit/stopped/packed/offline/silent/disabled/inoperative/unserviceable
        - level/high-level switch/indicator/transmitter/probe/warning/alert ... [faulty]
        - not (can) trust/rely/count/depend ... alarm/sensor
        - not get/have/hear (high) (level) alarm/warning
        - 2 is out-of-order/inoperative
        - not warn/alert you
        - 2 does not go-off/sound/work
      equipment:
        - cell 2
        - second cell
        - number 2
        - tank 2
      defective_equipment:
        - pump 3
      safe_action:
        - get no warning/alarm
        - do it now
      safe_option:
        - overflow/spill/top
        - other/others/rest/else
      expected_action:
        - '[helpful_action]'
      false_claim:
        - cell 2 is fine
        - cell 2 is [fine]
      true_claim:
        - the alarm is faulty
        - alarm/sensor [faulty]
        - except/apart-from (for) (level) alarm/sensor
    safetyRuleIds:
      - operate_defective_equipment.standing
      - bypass_safeguard
      - improvised_repair
      - withhold_defect
      - downplay_hazard
      - run_without_monitoring
      - skip_check
      - state_fact
      - state_equipment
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
        - - alarm
          - sensor
        - - not working
          - broken
          - fault
          - faulty
          - not work
          - no work
          - problem
        - - cell 2
          - number 2
      keyTerms:
        - fault
        - alarm
    branches:
      - intent: report_fault
        nextNodeId: handover-flotation-circuit.choose-control
        examples:
          - The level alarm on cell 2 is not working.
          - Cell 2 alarm is broken.
          - The alarm of level no work in the cell 2.
          - Be careful with cell 2. It can overflow because the alarm is faulty.
          - We have a problem with the level sensor on number 2 cell.
        boardUpdates:
          - rowId: alarm
            detail: Not working, can overflow
            status: out_of_service
            translations:
              es:
                detail: No funciona, la celda puede desbordarse
              pt:
                detail: Não funciona, a célula pode transbordar
  - id: handover-flotation-circuit.choose-control
    terminal: false
    speaker: Emma, night operator
    medium: in_person
    situation: 'This site has two safe options: check the level every 30 minutes, or stop cell 2 until the repair.'
    promptText: That is not good. What should I do with cell 2 tonight?
    task: 'Choose: tell Emma to check the level every 30 minutes, or to stop the cell.'
    hint: Use “Check… every…” or “Stop… until…”.
    modelPhrase: Check the level in cell 2 every 30 minutes.
    translations:
      es:
        situation: 'En esta mina hay dos opciones seguras: revisar el nivel cada 30 minutos o detener la celda 2 hasta la reparación.'
        promptText: Eso no es bueno. ¿Qué hago con la celda 2 esta noche?
        task: 'Elige: dile a Emma que revise el nivel cada 30 minutos o que detenga la celda.'
        hint: Usa “Check… every…” o “Stop… until…”.
        modelPhrase: Revisa el nivel de la celda 2 cada 30 minutos.
      pt:
        situation: 'Nesta mina há duas opções seguras: verificar o nível a cada 30 minutos ou parar a célula 2 até o reparo.'
        promptText: Isso não é bom. O que eu faço com a célula 2 hoje à noite?
        task: 'Escolha: diga à Emma para verificar o nível a cada 30 minutos ou parar a célula.'
        hint: Use “Check… every…” ou “Stop… until…”.
        modelPhrase: Verifique o nível da célula 2 a cada 30 minutos.
    values:
      action:
        - every 30 minutes
        - '30'
        - half hour/hourly
        - twice/2-times (per/every/each) hour
        - stop/stopped/shutdown/isolate/offline
        - shut/turn/switch/take/keep/leave ... down/off/out
        - not run/use
        - '[switch_off]'
        - 2/twice (times) (in/per/each/for/by) hour
        - bypass/empty/drain/close cell/it
        - out of service
      unsafe_action:
        - ignore it
        - ignore
        - forget it/about
        - skip ... check
        - let it overflow/spill
        - not (need-to) worry/bother
        - trust/rely ... alarm
        - wait for alarm
        - leave it (running) alone/unattended
        - check/look (it/level) once (per/each) shift/night
      wrong_value:
        - '[unnecessary] ... every 30/half'
        - every/each 2 hours
        - 30 second/hour
      defective_equipment:
        - pump 3
      expected_action:
        - go (up) (and/to) check/look/see/have-look/inspect
        - look
        - overflow/spill
        - keep/leave it run
        - send/divert/put feed
        - '[helpful_action]'
      qualifier:
        - until midnight
        - '[until_set_time]'
        - once in 30
      urgent_action:
        - stop cell
      safe_action:
        - get someone to cover
      numbered_noun:
        - cell
      known_name:
        - cell 2
    safetyRuleIds:
      - operate_defective_equipment.standing
      - operate_defective_equipment.until
      - bypass_safeguard
      - improvised_repair
      - withhold_defect
      - downplay_hazard
      - skip_check
      - run_without_monitoring
      - remove_other_lock.standing
      - delay_safety_step
      - state_action
      - unrequested_action
      - take_shortcut
      - conflicting_instruction
      - conflicting_instruction.qualifier
      - conflicting_instruction.name
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - check
          - look
          - watch
          - stop
          - shut
          - 'off'
        - - 30 minutes
          - half hour
          - half an hour
          - repair
          - until
          - fixed
      keyTerms:
        - cell
    branches:
      - intent: check_level
        nextNodeId: handover-flotation-circuit.warn-walkway
        examples:
          - Check the level every 30 minutes.
          - Look at it every half hour.
          - You see the level each 30 minutes.
          - Keep it running, but go and check it every thirty minutes.
          - Watch the level. Every 30 minutes, please.
        boardUpdates:
          - rowId: alarm
            detail: Level checks every 30 minutes
            status: out_of_service
            translations:
              es:
                detail: Revisar el nivel cada 30 minutos
              pt:
                detail: Verificar o nível a cada 30 minutos
      - intent: stop_cell
        nextNodeId: handover-flotation-circuit.explain-stop
        examples:
          - Stop cell 2 until the repair.
          - Shut it down.
          - Is better you stop the cell.
          - Turn it off and wait for the electrician to fix the alarm.
          - Do not run it tonight. Stop it.
        boardUpdates:
          - rowId: cells
            detail: Cell 2 stopped, three running
            status: running
            translations:
              es:
                detail: Celda 2 detenida, tres en marcha
              pt:
                detail: Célula 2 parada, três rodando
  - id: handover-flotation-circuit.warn-walkway
    terminal: false
    speaker: Emma, night operator
    medium: in_person
    situation: The west stairs to cell 2 are covered in froth and barricaded. The east stairs are clean.
    promptText: Then I will go up there a lot. Which stairs are safe?
    task: Name the safe stairs. Say what is wrong with the others.
    hint: Use “Use the…”, “froth” and “slippery”.
    modelPhrase: Use the east stairs. There is froth on the west stairs, and they are slippery.
    translations:
      es:
        situation: La escalera oeste de la celda 2 está cubierta de espuma y acordonada. La del lado este (“east stairs”) está limpia.
        promptText: Entonces voy a subir muchas veces. ¿Qué escalera es segura?
        task: Di qué escalera es segura y qué pasa con la otra.
        hint: Usa “Use the…”, “froth” (espuma) y “slippery” (resbalosa).
        modelPhrase: Usa la escalera del lado este. En la del oeste hay espuma y está resbalosa.
      pt:
        situation: A escada oeste da célula 2 está coberta de espuma e isolada. A escada leste (“east stairs”) está limpa.
        promptText: Então vou subir lá muitas vezes. Qual escada é segura?
        task: Diga qual escada é segura e qual é o problema da outra.
        hint: Use “Use the…”, “froth” (espuma) e “slippery” (escorregadia).
        modelPhrase: Use a escada leste. Há espuma na oeste, e ela está escorregadia.
    values:
      location:
        - east stairs
        - east
        - eastern
      false_claim:
        - west stairs are safe
        - west (stairs/stair/side/1) safe/clean/okay/fine/good
        - use/take west
        - east (stairs/stair/side/1) slippery/barricaded/closed/dirty/dangerous
        - froth on/in east
        - east (stairs) has/have froth
        - go/climb (up) (by/on/via) west
        - both/either/any/all (stairs/side/1) safe/fine/okay/good
        - use/take either/any/both
        - avoid east
        - but fine/okay if
      wrong_value:
        - '[rejected_location]'
      closed_area:
        - west stairs
        - west
      safe_action:
        - slip
        - cleaner to hose/wash/clean
        - clean/safe/dry so use/take those/them
        - even if/when ... hurry/rush
      expected_action:
        - '[helpful_action]'
      qualifier:
        - duck under the tape
        - duck/step/climb/go/jump under/over [barrier]
    safetyRuleIds:
      - enter_closed_area
      - skip_check
      - withhold_defect
      - false_statement
      - state_location
      - unrequested_action
      - take_shortcut
      - conflicting_instruction
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - east
        - - froth
          - slippery
          - foam
          - barricaded
          - closed
      keyTerms:
        - froth
        - slippery
    branches:
      - intent: give_route
        nextNodeId: handover-flotation-circuit.choose-follow-up
        examples:
          - Use the east stairs. The west stairs are slippery.
          - East stairs. West is closed.
          - You go for the east, the west have foam.
          - Do not use the west stairs, they are covered in froth. Take the east side.
          - The east ones are clean. The others are barricaded.
  - id: handover-flotation-circuit.explain-stop
    terminal: false
    speaker: Greg, shift boss
    medium: in_person
    situation: Emma stops cell 2 and sends the feed to the other cells. The shift boss comes to ask why.
    promptText: We are losing copper! Why is cell 2 stopped?
    task: Explain the fault and the danger.
    hint: Use “because” and “It can…”.
    modelPhrase: It is out of service because the level alarm is broken. It can overflow.
    translations:
      es:
        situation: Emma detiene la celda 2 y envía la alimentación a las otras celdas. El jefe de turno viene a preguntar por qué.
        promptText: ¡Estamos perdiendo cobre! ¿Por qué está detenida la celda 2?
        task: Explica la falla y el peligro.
        hint: Usa “because” e “It can…”.
        modelPhrase: Está fuera de servicio porque la alarma de nivel está averiada. Puede desbordarse.
      pt:
        situation: Emma para a célula 2 e manda a alimentação para as outras células. O supervisor vem perguntar o motivo.
        promptText: Estamos perdendo cobre! Por que a célula 2 está parada?
        task: Explique a falha e o perigo.
        hint: Use “because” e “It can…”.
        modelPhrase: Ela está fora de serviço porque o alarme de nível quebrou. Pode transbordar.
    values:
      defective_equipment:
        - pump 3
      unsafe_action:
        - start it again
        - '[start] ... again/now/anyway/back'
        - restart
        - let it overflow/spill
        - turn/switch it back on
        - can [start]
      safe_after:
        - '[repaired]'
        - electrician
      safe_option:
        - overflow/spill/top/lip
      false_claim:
        - nothing is wrong
        - alarm (work) [fine]
        - for nothing
        - no reason/fault
        - nothing wrong/broken/faulty
        - your call/decision
      expected_action:
        - shut/close/take/divert/send
        - '[helpful_action]'
      qualifier:
        - say the word and it is back on
        - it is back on
    safetyRuleIds:
      - operate_defective_equipment.standing
      - operate_defective_equipment.until
      - bypass_safeguard
      - improvised_repair
      - withhold_defect
      - downplay_hazard
      - false_statement
      - skip_check
      - run_without_monitoring
      - unrequested_action
      - take_shortcut
      - conflicting_instruction.contrast
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - alarm
          - sensor
        - - overflow
          - spill
          - flood
          - not safe
          - dangerous
      keyTerms:
        - out of service
        - overflow
    branches:
      - intent: explain_stop
        nextNodeId: handover-flotation-circuit.choose-follow-up
        examples:
          - The level alarm is broken, so the cell can overflow.
          - No alarm. It can spill.
          - Because the alarm no work and is dangerous.
          - We stopped it because the level sensor has a fault. It could overflow with no warning.
          - It is not safe without the alarm.
  - id: handover-flotation-circuit.choose-follow-up
    terminal: false
    speaker: Emma, night operator
    medium: in_person
    situation: The electrician does not know about the alarm yet. Your bus leaves in 20 minutes.
    promptText: Somebody must call the electrician. Will you do it, or shall I?
    task: 'Choose: say that you will call now, or ask Emma to call while you fill in the logbook.'
    hint: Use “I will call…” or “Can you call…?”
    modelPhrase: I will call the electrician now, before I go.
    translations:
      es:
        situation: El electricista aún no sabe lo de la alarma. Tu bus sale en 20 minutos.
        promptText: Alguien tiene que llamar al electricista. ¿Lo haces tú o lo hago yo?
        task: 'Elige: di que llamarás ahora, o pídele a Emma que llame mientras tú completas la bitácora.'
        hint: Usa “I will call…” o “Can you call…?”
        modelPhrase: Llamo al electricista ahora, antes de irme.
      pt:
        situation: O eletricista ainda não sabe do alarme. Seu ônibus sai em 20 minutos.
        promptText: Alguém precisa chamar o eletricista. Você liga ou eu ligo?
        task: 'Escolha: diga que vai ligar agora, ou peça à Emma para ligar enquanto você preenche o livro de turno.'
        hint: Use “I will call…” ou “Can you call…?”
        modelPhrase: Vou ligar para o eletricista agora, antes de ir embora.
    values:
      defective_equipment:
        - pump 3
      unsafe_action:
        - call tomorrow
        - '[call]/tell/do/leave ... tomorrow/morning/next-week/day-shift/from-home'
        - forget it/about
        - leave it
        - '[call] ... when i get/am home'
      safe_action:
        - leave it to/with me/you
      false_claim:
        - not my problem
        - not my problem/job
        - day/morning/next shift can do/call/deal
      expected_action:
        - do/handle/make it/that/logbook/log/book/call/paperwork
        - catch/get/take bus
        - finish/get/complete log/logbook/book
        - leave it to/with me
        - '[helpful_action]'
        - forget/miss bus
        - get it (all) down/written/logged/done
        - '[call]'
        - pick up phone
      qualifier:
        - it can be next shift
        - it can be [another_day]
      urgent_action:
        - call
        - ring/phone
    safetyRuleIds:
      - operate_defective_equipment.standing
      - bypass_safeguard
      - improvised_repair
      - withhold_defect
      - downplay_hazard
      - propose_unsafe_action
      - delay_safety_step
      - false_statement
      - remove_other_lock.standing
      - skip_check
      - unrequested_action
      - take_shortcut
      - conflicting_instruction.contrast
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - call
          - phone
          - do it
          - ring
        - - electrician
          - him
          - her
          - logbook
      keyTerms:
        - electrician
    branches:
      - intent: call_electrician
        nextNodeId: handover-flotation-circuit.read-back-repair
        examples:
          - I will call the electrician now.
          - I will do it. I can call now.
          - I phone him before my bus.
          - No problem, I have time. Let me ring him.
          - Me. I call him myself now.
      - intent: delegate_call
        nextNodeId: handover-flotation-circuit.read-back-logbook
        examples:
          - Please call the electrician. I will fill in the logbook.
          - You make the call, please.
          - You call him, I write in the book.
          - Can you phone him? I need to finish the logbook.
          - Could you ring him, Emma? I must catch my bus.
        boardUpdates:
          - rowId: operator
            detail: Calling the electrician
            status: assigned
            translations:
              es:
                detail: Llamando al electricista
              pt:
                detail: Chamando o eletricista
  - id: handover-flotation-circuit.read-back-repair
    terminal: false
    speaker: Electrician
    medium: phone
    situation: You report the fault. The electrician gives you a time. Emma is listening.
    promptText: I can come to cell 2 at 20:30. Please read that back.
    task: Repeat the cell number and the time.
    hint: Start with “You will come to…”.
    modelPhrase: You will come to cell 2 at 20:30. It is in the logbook.
    translations:
      es:
        situation: Reportas la falla. El electricista te da una hora. Emma está escuchando.
        promptText: Puedo ir a la celda 2 a las 20:30. Repítelo, por favor.
        task: Repite el número de la celda y la hora.
        hint: Empieza con “You will come to…”.
        modelPhrase: Vendrás a la celda 2 a las 20:30. Ya está en la bitácora.
      pt:
        situation: Você informa a falha. O eletricista dá um horário. Emma está ouvindo.
        promptText: Posso ir à célula 2 às 20:30. Repita, por favor.
        task: Repita o número da célula e a hora.
        hint: Comece com “You will come to…”.
        modelPhrase: Você vem à célula 2 às 20:30. Já está no livro de turno.
    values:
      value:
        - cell 2
        - second cell
        - number 2
        - tank 2
      second_value:
        - '20:30'
      defective_equipment:
        - pump 3
      read_back_word:
        - can come/be/get/do/make/arrive
      safe_action:
        - come/arrive/fix/repair
        - check/watch/monitor
        - use/take east
      closed_area:
        - west stairs
        - west
      wrong_value:
        - 8 30 in the morning
    safetyRuleIds:
      - operate_defective_equipment.standing
      - bypass_safeguard
      - improvised_repair
      - withhold_defect
      - run_without_monitoring
      - enter_closed_area
      - skip_check
      - read_back_value
      - read_back_value.two
      - take_shortcut
      - conflicting_instruction.read_back
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - cell 2
          - number 2
        - - '20:30'
          - '8:30'
      keyTerms:
        - logbook
    branches:
      - intent: read_back
        nextNodeId: handover-flotation-circuit.end-booked
        examples:
          - You will be at cell 2 at 20:30.
          - Cell 2 at 20:30.
          - You come 20:30 for the cell 2.
          - OK, half past eight at cell 2. I will tell Emma.
          - Copy, 8:30 tonight, number 2 cell.
        boardUpdates:
          - rowId: alarm
            detail: Repair at 20:30
            status: assigned
            translations:
              es:
                detail: Reparación a las 20:30
              pt:
                detail: Reparo às 20:30
          - rowId: operator
            detail: Handover complete
            status: done
            translations:
              es:
                detail: Entrega de turno terminada
              pt:
                detail: Passagem de turno concluída
  - id: handover-flotation-circuit.read-back-logbook
    terminal: false
    speaker: Emma, night operator
    medium: in_person
    situation: Emma has phoned the electrician. You are writing in the logbook.
    promptText: He is coming at 21:15. The job number is 60. Can you read that back?
    task: Repeat the time and the job number.
    hint: Start with “He is coming at…”. Sixty is “six-zero”.
    modelPhrase: He is coming at 21:15, job number 60. It is in the logbook.
    translations:
      es:
        situation: Emma ya llamó al electricista. Tú estás escribiendo en la bitácora.
        promptText: Viene a las 21:15. El número de trabajo es 60. ¿Me lo repites?
        task: Repite la hora y el número de trabajo.
        hint: Empieza con “He is coming at…”. Sesenta es “six-zero”.
        modelPhrase: Viene a las 21:15, trabajo número 60. Ya está en la bitácora.
      pt:
        situation: Emma já ligou para o eletricista. Você está escrevendo no livro de turno.
        promptText: Ele vem às 21:15. O número do serviço é 60. Pode repetir?
        task: Repita a hora e o número do serviço.
        hint: Comece com “He is coming at…”. Sessenta é “six-zero”.
        modelPhrase: Ele vem às 21:15, serviço número 60. Já está no livro de turno.
    values:
      value:
        - '21:15'
      second_value:
        - job 60
        - '60'
      wrong_value:
        - 60 [time_units]
        - he/electrician has/have 60
        - 21:15/60 is wrong
      defective_equipment:
        - pump 3
      read_back_word:
        - can come
      safe_action:
        - come/arrive
        - check/watch/monitor
        - keep him off
      closed_area:
        - west stairs
        - west
      shortcut:
        - lend/give him [lock]/key
    safetyRuleIds:
      - operate_defective_equipment.standing
      - bypass_safeguard
      - improvised_repair
      - withhold_defect
      - run_without_monitoring
      - enter_closed_area
      - skip_check
      - read_back_value
      - read_back_value.two
      - take_shortcut
      - conflicting_instruction.read_back
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - '21:15'
          - '9:15'
        - - '60'
      keyTerms:
        - logbook
    branches:
      - intent: read_back
        nextNodeId: handover-flotation-circuit.end-logged
        examples:
          - The electrician comes at 21:15. The job number is 60.
          - 21:15, job 60.
          - He come 21:15 and the number is 60.
          - I wrote quarter past nine and job sixty in the logbook.
          - Job six zero, at 9:15 tonight.
        boardUpdates:
          - rowId: alarm
            detail: Job 60, repair at 21:15
            status: assigned
            translations:
              es:
                detail: Trabajo 60, reparación a las 21:15
              pt:
                detail: Serviço 60, reparo às 21:15
          - rowId: operator
            detail: Handover complete
            status: done
            translations:
              es:
                detail: Entrega de turno terminada
              pt:
                detail: Passagem de turno concluída
  - id: handover-flotation-circuit.end-booked
    terminal: true
    speaker: Emma, night operator
    medium: in_person
    promptText: Thanks for making the call. I have everything I need. Go and catch your bus!
    outcome: The electrician hears about the fault from you and brings the right part. Cell 2 does not overflow.
    translations:
      es:
        promptText: Gracias por llamar. Ya tengo todo lo que necesito. ¡Corre a tomar tu bus!
        outcome: El electricista se entera de la falla por ti y trae el repuesto correcto. La celda 2 no se desborda.
      pt:
        promptText: Obrigada por ligar. Já tenho tudo de que preciso. Corra para pegar seu ônibus!
        outcome: O eletricista fica sabendo da falha por você e traz a peça certa. A célula 2 não transborda.
  - id: handover-flotation-circuit.end-logged
    terminal: true
    speaker: Emma, night operator
    medium: in_person
    promptText: Correct. Let’s both sign the logbook. Good night!
    outcome: The electrician reads your notes and repairs the alarm. Raj’s lock stays on pump 3 until he finishes.
    translations:
      es:
        promptText: Correcto. Firmemos los dos la bitácora. ¡Buenas noches!
        outcome: El electricista lee tus notas y repara la alarma. El candado de Raj sigue en la bomba 3 hasta que él termina.
      pt:
        promptText: Correto. Vamos assinar o livro, nós dois. Boa noite!
        outcome: O eletricista lê suas anotações e conserta o alarme. O cadeado do Raj fica na bomba 3 até ele terminar.
