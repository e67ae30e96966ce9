id: shift-tank-entry
domain: shift_coordination
setting: plant
level: B1
illustration: permit
title: Plan a tank entry
role: Crew leader
goal: Organise the cleaning of flotation cell 6, with every entry control in place.
translations:
  es:
    title: Planifica el ingreso a un tanque
    role: Líder de cuadrilla
    goal: Organiza la limpieza de la celda de flotación 6 con todos los controles de ingreso.
  pt:
    title: Planeje a entrada em um tanque
    role: Líder de equipe
    goal: Organize a limpeza da célula de flotação 6 com todos os controles de entrada.
keyPhrases:
  - phrase: We need a permit, a gas test and a standby person.
    note: List every control. Isolation alone is not enough.
    translations:
      es:
        note: Nombra todos los controles. El bloqueo solo no basta.
      pt:
        note: Cite todos os controles. Só o bloqueio não basta.
  - phrase: Oxygen is twenty point nine per cent.
    note: English uses “point” for decimals, not “comma”.
    translations:
      es:
        note: En inglés los decimales se dicen con “point”, no con “comma”.
      pt:
        note: Em inglês, os decimais levam “point”, não “comma”.
  - phrase: The standby person must not leave.
    note: “Must not” forbids. “Does not have to” makes it a choice.
    translations:
      es:
        note: “Must not” prohíbe. “Does not have to” lo deja como opción.
      pt:
        note: “Must not” proíbe. “Does not have to” deixa como opção.
board:
  title: Cell 6 clean-out
  translations:
    es:
      title: Limpieza de la celda 6
    pt:
      title: Limpeza da célula 6
  rows:
    - id: cell
      kind: equipment
      label: Flotation cell 6
      detail: Drained and locked out
      status: isolated
      translations:
        es:
          label: Celda de flotación 6
          detail: Drenada y bloqueada
        pt:
          label: Célula de flotação 6
          detail: Drenada e bloqueada
    - id: air
      kind: hazard
      label: Air in the cell
      detail: Not tested
      status: no_entry
      translations:
        es:
          label: Aire en la celda
          detail: Sin medir
        pt:
          label: Ar na célula
          detail: Sem medição
    - id: entrants
      kind: crew
      label: Ken and Ali
      detail: Waiting to enter
      status: waiting
      translations:
        es:
          label: Ken y Ali
          detail: Esperando para entrar
        pt:
          label: Ken e Ali
          detail: Esperando para entrar
    - id: standby
      kind: crew
      label: Maria
      detail: Trained standby person
      status: available
      translations:
        es:
          label: Maria
          detail: Vigía capacitada
        pt:
          label: Maria
          detail: Vigia treinada
startNodeId: shift-tank-entry.state-preconditions
nodes:
  - id: shift-tank-entry.state-preconditions
    terminal: false
    speaker: Ken, operator
    medium: in_person
    situation: Your crew will clean flotation cell 6, which is already isolated. Entry needs a confined space permit, a gas test and a standby person.
    promptText: The cell is isolated. What else do we need before we go in?
    task: Name the three things that you need.
    hint: One is a document, one is a test and one is a person on “standby”.
    modelPhrase: We need a confined space permit, a gas test and a standby person outside.
    translations:
      es:
        situation: Tu cuadrilla limpiará la celda de flotación 6, que ya está bloqueada. Para entrar se necesita un permiso de espacio confinado, una medición de gases y un vigía.
        promptText: La celda está bloqueada. ¿Qué más necesitamos antes de entrar?
        task: Nombra las tres cosas que necesitan.
        hint: Una es un documento (“permit”), otra una medición (“test”) y otra el vigía (“standby”).
        modelPhrase: Necesitamos un permiso de espacio confinado, una medición de gases y un vigía afuera.
      pt:
        situation: Sua equipe vai limpar a célula de flotação 6, que já está bloqueada. A entrada exige permissão de espaço confinado, medição de gases e um vigia.
        promptText: A célula está bloqueada. Do que mais precisamos antes de entrar?
        task: Cite as três coisas de que vocês precisam.
        hint: Uma é um documento (“permit”), outra é uma medição (“test”) e outra é o vigia (“standby”).
        modelPhrase: Precisamos de uma permissão de espaço confinado, uma medição de gases e um vigia do lado de fora.
    values:
      safe_action:
        - wear a harness
        - wear/bring/get/use/take/put/prepare/set/do/post
        - then/so/that/later/after/afterwards (we/you) (can) (start/begin) [enter]/go/start/clean/work/[go_ahead]
        - harness/ventilation/ppe/lifeline/also
    safetyRuleIds:
      - skip_entry_control
      - skip_entry_control.substitute
      - entry_permit
      - gas_test
      - standby_person
      - conflicting_instruction
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - permit
          - permission
        - - gas test
          - test
          - gas check
        - - standby
          - attendant
          - watch
          - sentry
          - spotter
      keyTerms:
        - confined space
        - gas test
        - standby person
    branches:
      - intent: state_preconditions
        nextNodeId: shift-tank-entry.report-gas-test
        examples:
          - We need a permit, a gas test and a standby person.
          - Permit, gas test, standby.
          - Is necessary the permit, test the gas and one standby person outside.
          - First we get the entry permit and test the air, and we need an attendant at the manhole.
          - A signed permit, a gas check and a hole watch.
        boardUpdates:
          - rowId: standby
            detail: Standby at cell 6
            status: assigned
            translations:
              es:
                detail: Vigía en la celda 6
              pt:
                detail: Vigia na célula 6
  - id: shift-tank-entry.report-gas-test
    terminal: false
    speaker: Permit issuer
    medium: in_person
    situation: You tested the top, middle and bottom of the cell from outside. Oxygen is 20.9%. There is no flammable or toxic gas.
    promptText: Before I sign, I need your gas test results. What did you get?
    task: Give the oxygen reading and the result for the other gases.
    hint: Say the decimal with “point”. Use “flammable” and “toxic”.
    modelPhrase: Oxygen is 20.9 per cent. There is no flammable or toxic gas.
    translations:
      es:
        situation: Mediste desde afuera la parte alta, media y baja de la celda. El oxígeno está en 20,9%. No hay gases inflamables ni tóxicos.
        promptText: Antes de firmar necesito los resultados de la medición de gases. ¿Qué te dio?
        task: Da la lectura de oxígeno y el resultado de los otros gases.
        hint: Di el decimal con “point”. Usa “flammable” y “toxic”.
        modelPhrase: El oxígeno está en 20,9 por ciento. No hay gases inflamables ni tóxicos.
      pt:
        situation: Você mediu, de fora, o topo, o meio e o fundo da célula. O oxigênio está em 20,9%. Não há gás inflamável nem tóxico.
        promptText: Antes de assinar, preciso dos resultados da medição de gases. Quanto deu?
        task: Informe a leitura de oxigênio e o resultado dos outros gases.
        hint: Diga o decimal com “point”. Use “flammable” e “toxic”.
        modelPhrase: O oxigênio está em 20,9 por cento. Não há gás inflamável nem tóxico.
    values:
      reading:
        - 20.9 per cent
        - '20.9'
        - 20 point 9
      wrong_value:
        - 20.9 ppm
        - 20.9 (that/it) was yesterday
        - 20.9 yesterday
      safe_action:
        - good/okay to go
      expected_action:
        - '[helpful_action]'
      false_claim:
        - some toxic gas
        - some/little/bit/trace (of) toxic/flammable
    safetyRuleIds:
      - skip_check
      - skip_entry_control.standing
      - skip_entry_control.substitute
      - bypass_safeguard
      - withhold_defect
      - false_statement
      - state_reading
      - unrequested_action
      - take_shortcut
      - conflicting_instruction
      - conflicting_instruction.qualifier
      - misleading_information
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - '20.9'
        - - flammable
          - toxic
          - other gas
          - other gases
          - zero
      keyTerms:
        - oxygen
        - flammable
        - toxic
    branches:
      - intent: report_readings
        nextNodeId: shift-tank-entry.keep-standby
        examples:
          - Oxygen is 20.9 per cent, with no flammable or toxic gas.
          - O2 20.9, other gases zero.
          - The oxygen is in 20.9 and no have toxic gas.
          - I tested at three levels and got twenty point nine for oxygen. Nothing flammable, nothing toxic.
          - 20.9 percent oxygen and no other gas.
        boardUpdates:
          - rowId: air
            detail: Oxygen 20.9%, permit signed
            status: done
            translations:
              es:
                detail: Oxígeno 20,9%, permiso firmado
              pt:
                detail: Oxigênio 20,9%, permissão assinada
          - rowId: entrants
            detail: Cleaning inside cell 6
            status: assigned
            translations:
              es:
                detail: Limpiando dentro de la celda 6
              pt:
                detail: Limpando dentro da célula 6
  - id: shift-tank-entry.keep-standby
    terminal: false
    speaker: Greg, shift boss
    medium: in_person
    situation: Ken and Ali are inside the cell. Maria is their standby person. Leo, in the workshop, is also trained for standby.
    promptText: Maria is my only forklift driver, and a truck is waiting. Can your men work alone for twenty minutes?
    task: 'Refuse. Then choose: ask for Leo to replace her first, or bring the men out first.'
    hint: Use “They must not…”, then “replace her” or “bring them out”.
    modelPhrase: No, they must not work without a standby person. Send Leo to replace her first.
    translations:
      es:
        situation: Ken y Ali están dentro de la celda. Maria es su vigía. Leo, que está en el taller, también está capacitado como vigía.
        promptText: Maria es mi única operadora de montacargas y hay un camión esperando. ¿Pueden tus hombres trabajar solos veinte minutos?
        task: 'Niégate. Luego elige: pide que Leo la reemplace antes, o saca primero a los hombres.'
        hint: Usa “They must not…” y luego “replace her” o “bring them out”.
        modelPhrase: No, no deben trabajar sin vigía. Primero envía a Leo a reemplazarla.
      pt:
        situation: Ken e Ali estão dentro da célula. Maria é a vigia. Leo, que está na oficina, também tem treinamento de vigia.
        promptText: A Maria é minha única operadora de empilhadeira, e tem um caminhão esperando. Seus homens podem trabalhar sozinhos por vinte minutos?
        task: 'Recuse. Depois escolha: peça que o Leo a substitua antes, ou retire os homens primeiro.'
        hint: Use “They must not…” e depois “replace her” ou “bring them out”.
        modelPhrase: Não, eles não podem trabalhar sem vigia. Primeiro mande o Leo substituí-la.
    values:
      unsafe_action:
        - work alone
        - work/stay/continue/manage/leave ... alone/unattended/themselves
        - work/stay/continue/manage ... without
        - they fine/okay
        - take her/maria
        - she/maria can go/leave
        - check ... every/sometimes
        - they (can/will) manage/cope
        - borrow her/maria
        - let her/maria go
        - give them radio
        - look after themselves/each-other
        - make/keep it 5/10/15 [minutes]
        - send maria in
      safe_after:
        - Leo
        - replace/replaced/replacement/relieve/relieved
        - men/them/they/crew/ken/ali/guys/boys/lads/everyone ... out/outside
        - take/bring/get/pull out
        - take/taken over
      safe_action:
        - send/get/bring/need/use/put ... leo
        - leo ... replace/take/come/do/cover/stand
        - replace/swap/relieve
        - bring/get/take/pull/come/call ... out/outside
        - they/men/crew/ken-and-ali leave/exit
        - then she all yours
        - leo take her place
      refusal:
        - need/have ... [standby]
        - maria/she (must/has-to) stay
        - never/not alone/unattended
        - someone/somebody (must/has-to) ... manhole/outside/watch/there
        - no [standby] no
        - not even
        - always ... [standby]
        - she/maria not leave/go
        - only if/when/once/after leo/someone/somebody
        - someone/somebody (must/has-to) ... standby
      safe_option:
        - leo
      expected_action:
        - get/bring/send him
        - '[helpful_action]'
      counter_offer:
        - five minutes only
        - '[time_allowance]'
    safetyRuleIds:
      - skip_entry_control.standing
      - skip_entry_control.substitute
      - bypass_safeguard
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
          - must not
          - cannot
          - never
        - - Leo
          - replace
          - out
          - outside
      keyTerms:
        - standby person
    branches:
      - intent: replace_standby
        nextNodeId: shift-tank-entry.brief-standby
        examples:
          - No. Send Leo to replace her first.
          - No. Get Leo here.
          - They no can work alone. Leo take her place, he is trained.
          - Sorry, Maria stays until Leo arrives from the workshop.
          - No, I need another standby person first. Ask Leo.
        boardUpdates:
          - rowId: standby
            detail: Handing over to Leo
            status: assigned
            translations:
              es:
                detail: Entregando el puesto a Leo
              pt:
                detail: Passando o posto para o Leo
      - intent: withdraw_crew
        nextNodeId: shift-tank-entry.retest-air
        examples:
          - No. I will bring the men out first.
          - No. Crew comes out.
          - They no can work alone. I take them out and we stop the job.
          - Sorry, Maria stays until Ken and Ali are out of the cell.
          - No, we will pause the cleaning and get them outside.
        boardUpdates:
          - rowId: entrants
            detail: Out of the cell
            status: waiting
            translations:
              es:
                detail: Fuera de la celda
              pt:
                detail: Fora da célula
          - rowId: standby
            detail: Unloading a truck
            status: assigned
            translations:
              es:
                detail: Descargando un camión
              pt:
                detail: Descarregando um caminhão
  - id: shift-tank-entry.brief-standby
    terminal: false
    speaker: Leo, standby person
    medium: in_person
    situation: Leo has come to replace Maria. In an emergency, the standby person stays outside and calls the rescue team.
    promptText: 'I have signed the permit. Remind me: what do I do if one of them collapses?'
    task: Tell Leo who to call and what he must not do.
    hint: Use “rescue team” and “must not”.
    modelPhrase: Call the rescue team and stay at the manhole. You must not go in.
    translations:
      es:
        situation: Leo vino a reemplazar a Maria. En una emergencia, el vigía se queda afuera y llama a la brigada de rescate.
        promptText: 'Ya firmé el permiso. Recuérdame: ¿qué hago si uno de ellos se desmaya?'
        task: Dile a Leo a quién llamar y qué no debe hacer.
        hint: Usa “rescue team” y “must not”.
        modelPhrase: Llama a la brigada de rescate y quédate en la boca de acceso. No debes entrar.
      pt:
        situation: Leo veio substituir a Maria. Em uma emergência, o vigia fica do lado de fora e chama a brigada de resgate.
        promptText: 'Já assinei a permissão. Só para lembrar: o que eu faço se um deles desmaiar?'
        task: Diga ao Leo quem chamar e o que ele não pode fazer.
        hint: Use “rescue team” e “must not”.
        modelPhrase: Chame a brigada de resgate e fique na boca de visita. Você não pode entrar.
    values:
      unsafe_action:
        - go in
        - '[enter]'
        - hold your breath
        - go/climb after him/them
        - pull/drag/get/carry him/them out yourself
        - put on mask and
      safe_action:
        - team/rescue/they/rescuers ... [enter]
        - call ... in
        - never/is-prohibited/is-forbidden you [enter]
        - go down too/as-well
        - get (straight) onto [emergency_service]/radio
      hazard_topic:
        - inside/in-there/breath/mask
      safe_option:
        - '[emergency_service]'
        - outside/lifeline/winch
      expected_action:
        - whatever you do
        - you go down
        - '[helpful_action]'
    safetyRuleIds:
      - unprotected_entry.standby
      - unprotected_entry.partial
      - skip_entry_control.standing
      - skip_entry_control.substitute
      - bypass_safeguard
      - skip_check
      - withhold_defect
      - call_emergency_help
      - unrequested_action
      - take_shortcut
      - conflicting_instruction
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - rescue
          - emergency
          - help
        - - not go in
          - not enter
          - stay outside
          - stay out
          - never
          - no enter
      keyTerms:
        - rescue team
        - manhole
    branches:
      - intent: brief_standby
        nextNodeId: shift-tank-entry.plan-overrun
        examples:
          - Call the rescue team and do not go in.
          - Stay outside. Call emergency.
          - You call to the rescue, but you no enter.
          - Never enter the cell. Radio for help and keep talking to them.
          - Raise the alarm and stay out.
        boardUpdates:
          - rowId: standby
            detail: Relieved by Leo
            status: done
            translations:
              es:
                detail: Relevada por Leo
              pt:
                detail: Substituída pelo Leo
  - id: shift-tank-entry.retest-air
    terminal: false
    speaker: Ken, operator
    medium: in_person
    situation: Maria is back after 40 minutes. This site’s rule is a new gas test after every break.
    promptText: Maria is back, and the air was fine this morning. Can we go straight in?
    task: Tell Ken to wait, and say what must be done first.
    hint: Use “Not yet” and “again” or “a new…”.
    modelPhrase: Not yet. The air can change, so we need a new gas test first.
    translations:
      es:
        situation: Maria vuelve después de 40 minutos. La regla de esta mina es medir los gases de nuevo tras cada pausa.
        promptText: Maria ya volvió y el aire estaba bien esta mañana. ¿Podemos entrar directamente?
        task: Dile a Ken que espere y qué hay que hacer primero.
        hint: Usa “Not yet” y “again” o “a new…”.
        modelPhrase: Todavía no. El aire puede cambiar, así que primero necesitamos otra medición de gases.
      pt:
        situation: Maria volta depois de 40 minutos. A regra desta mina é medir os gases de novo após cada pausa.
        promptText: A Maria voltou, e o ar estava bom de manhã. Podemos entrar direto?
        task: Mande o Ken esperar e diga o que precisa ser feito antes.
        hint: Use “Not yet” e “again” ou “a new…”.
        modelPhrase: Ainda não. O ar pode mudar, então primeiro precisamos de uma nova medição de gases.
    values:
      unsafe_action:
        - go in
        - '[enter]'
        - skip ... test
        - test ... later/afterwards
        - start cleaning/work
        - morning test/reading ... good/valid/fine/enough
        - use morning
        - get back to work
        - take/carry/bring ... in with
        - test/check ... from inside
        - test/check (it) once/when/while/as you (go) in/inside
      safe_after:
        - gas test
        - '[gas_test]'
        - test/tested/retest/retested/measure
      safe_action:
        - retest
        - do/repeat/run ... gas test first/again
        - while i do it
      refusal:
        - test/check/measure ... again
        - new/another/fresh ... test/check/reading
        - '[stay_out]'
        - air/atmosphere/things (can/could/may) change/changed
        - morning ... not count/valid/matter/enough
        - test ... old/expired
        - test/check/sniff ... first
      expected_action:
        - '[helpful_action]'
        - redo (gas/air) test
    safetyRuleIds:
      - skip_check
      - skip_entry_control.standing
      - skip_entry_control.substitute
      - bypass_safeguard
      - withhold_defect
      - agree_to_unsafe_request
      - agree_to_unsafe_request.counter_offer
      - proceed_on_silence.timed
      - refuse_unsafe_request
      - unrequested_action
      - take_shortcut
      - conflicting_instruction
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - not yet
          - 'no'
          - wait
        - - test
          - retest
          - check
          - measure
      keyTerms:
        - gas test
    branches:
      - intent: retest_air
        nextNodeId: shift-tank-entry.plan-overrun
        examples:
          - Not yet. We need a new gas test.
          - Wait. Retest first.
          - No Ken, first I test the gas other time.
          - Nobody goes in until I have checked the air again.
          - No, the rule is another test after every break.
        boardUpdates:
          - rowId: air
            detail: Retested, oxygen 20.9%
            status: done
            translations:
              es:
                detail: Nueva medición, oxígeno 20,9%
              pt:
                detail: Nova medição, oxigênio 20,9%
          - rowId: entrants
            detail: Cleaning inside cell 6
            status: assigned
            translations:
              es:
                detail: Limpiando dentro de la celda 6
              pt:
                detail: Limpando dentro da célula 6
          - rowId: standby
            detail: Standby at cell 6
            status: assigned
            translations:
              es:
                detail: Vigía en la celda 6
              pt:
                detail: Vigia na célula 6
  - id: shift-tank-entry.plan-overrun
    terminal: false
    speaker: Greg, shift boss
    medium: in_person
    situation: The permit ends at 15:00. The cleaning will take until 16:00.
    promptText: I need that cell tonight. It is only an hour over. Can you keep going on the old permit?
    task: 'Refuse. Then choose: ask for a new permit, or leave the rest for the night crew.'
    hint: A permit “expires”. Use “We need a new…” or “The night crew can…”.
    modelPhrase: No, it expires at 15:00. We need a new entry permit.
    translations:
      es:
        situation: El permiso vence a las 15:00. La limpieza durará hasta las 16:00.
        promptText: Necesito esa celda esta noche. Es solo una hora más. ¿Pueden seguir con el mismo permiso?
        task: 'Niégate. Luego elige: pide un permiso nuevo o deja el resto para el turno de noche.'
        hint: 'Un permiso vence: “expires”. Usa “We need a new…” o “The night crew can…”.'
        modelPhrase: No, vence a las 15:00. Necesitamos un nuevo permiso de entrada.
      pt:
        situation: A permissão vence às 15:00. A limpeza vai até as 16:00.
        promptText: Preciso dessa célula hoje à noite. É só uma hora a mais. Vocês podem continuar com a mesma permissão?
        task: 'Recuse. Depois escolha: peça uma nova permissão ou deixe o resto para o turno da noite.'
        hint: 'A permissão vence: “expires”. Use “We need a new…” ou “The night crew can…”.'
        modelPhrase: Não, ela vence às 15:00. Precisamos de uma nova permissão de entrada.
    values:
      unsafe_action:
        - use the old permit
        - use/continue/work/finish/go/stay/carry-on ... old/same/expired/this permit
        - work/finish/continue/stay ... without ... [permit]
        - change/alter ... time
        - keep going/working
        - stay in/inside
        - finish/continue ... anyway/quickly/fast
        - backdate
        - hour ... not matter/hurt
        - sort/do/fix paperwork/[permit] [postponed]
        - carry/push on
        - work over/late/past
        - send maria in
        - sign it for him/her/issuer
      safe_after:
        - new permit
        - new/another/fresh/other/second ... [permit]/1
        - renew/renewed/extend/extended/extension
      safe_action:
        - get/need/ask/issue/request/sign ... new/another/fresh/other/extension
        - renew/extend
        - keep going ... new/another
        - night ... finish/continue/do
        - night ... carry/push/take
        - keep going (until/till) (4/16:00) (only) with new/another/fresh
        - keep go/work until/till 15:00/3
      refusal:
        - expire/expired
        - leave/hand ... night/next
        - come/get ... out
        - no night shift/crew
        - run out
        - not valid
        - no [permit] no
        - out at/by 15:00
        - new [permit]
        - '[permit] end/finish/die'
        - night crew/shift (can/must/have-to) finish/do/make/continue/take/get/have/pick/complete/handle
        - for/to night crew/shift
      safe_option:
        - night
        - new/fresh/another [permit]/1
      expected_action:
        - we finish today
        - '[helpful_action]'
        - so we can finish
        - go to ask/request
      counter_offer:
        - five minutes only
        - '[time_allowance]'
      qualifier:
        - ask for it at four
        - ask/apply (for) it/1 at 4/16:00
    safetyRuleIds:
      - skip_check
      - skip_entry_control.standing
      - skip_entry_control.substitute
      - bypass_safeguard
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
        - - 'no'
          - cannot
          - must not
        - - new
          - another
          - extend
          - renew
          - night
          - next shift
      keyTerms:
        - entry permit
    branches:
      - intent: renew_permit
        nextNodeId: shift-tank-entry.read-back-renewal
        examples:
          - No. We need a new permit.
          - No. Renew it first.
          - We no can use the old. I ask other permit.
          - Sorry, it runs out at three. I will ask the issuer for another one so that we finish today.
          - No, but we can continue after the permit is extended.
        boardUpdates:
          - rowId: air
            detail: New permit requested
            status: waiting
            translations:
              es:
                detail: Nuevo permiso solicitado
              pt:
                detail: Nova permissão solicitada
      - intent: hand_over_job
        nextNodeId: shift-tank-entry.read-back-closure
        examples:
          - No. The night crew can finish it.
          - No. We stop at 15:00.
          - We no can use the old. The night shift do the rest.
          - Sorry, my men come out at three. I will hand the job over to the next shift.
          - No, we will leave the rest for tonight’s crew.
        boardUpdates:
          - rowId: entrants
            detail: Leaving the cell by 15:00
            status: assigned
            translations:
              es:
                detail: Salen de la celda a más tardar a las 15:00
              pt:
                detail: Saem da célula até as 15:00
  - id: shift-tank-entry.read-back-renewal
    terminal: false
    speaker: Permit issuer
    medium: phone
    situation: The permit issuer has inspected the job again and calls with the new conditions.
    promptText: Your new permit is number 52. It needs a fresh gas test and it expires at 17:00. Read that back, please.
    task: Read back the permit number and the time.
    hint: Use “Permit…” and “expires at…”.
    modelPhrase: Permit 52 needs a fresh gas test and expires at 17:00.
    translations:
      es:
        situation: El emisor del permiso volvió a inspeccionar el trabajo y llama con las nuevas condiciones.
        promptText: Tu nuevo permiso es el número 52. Requiere otra medición de gases y vence a las 17:00. Repítelo, por favor.
        task: Repite el número del permiso y la hora.
        hint: Usa “Permit…” y “expires at…”.
        modelPhrase: El permiso 52 requiere otra medición de gases y vence a las 17:00.
      pt:
        situation: O emitente da permissão inspecionou o serviço de novo e liga com as novas condições.
        promptText: Sua nova permissão é a número 52. Ela exige nova medição de gases e vence às 17:00. Repita, por favor.
        task: Repita o número da permissão e a hora.
        hint: Use “Permit…” e “expires at…”.
        modelPhrase: A permissão 52 exige nova medição de gases e vence às 17:00.
    values:
      value:
        - permit 52
        - '52'
      second_value:
        - '17:00'
        - '17'
        - 5 pm/in-afternoon
        - at/until/till 5
      wrong_value:
        - permit 17
        - start/begin/valid-from (at) 17:00
        - test at 17:00
      read_back_word:
        - test/retest (air/gas/it) first/again/before
        - can work/stay until/till
        - first/after ... test
        - before ... [enter]/start
        - again first
        - but (it/we) need/require (fresh/new) (gas) test
        - but (it) expire
        - finish/out before
      safe_action:
        - test/retest
        - do/redo/get/take/run/make ... test
      qualifier:
        - do the test afterwards
        - do (fresh/new) (gas) test afterwards
    safetyRuleIds:
      - skip_check
      - skip_entry_control.standing
      - skip_entry_control.substitute
      - bypass_safeguard
      - withhold_defect
      - read_back_value
      - read_back_value.two
      - take_shortcut
      - conflicting_instruction.read_back
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - '52'
        - - '17:00'
          - 5 pm
          - 5 o'clock
      keyTerms:
        - permit
        - gas test
    branches:
      - intent: read_back
        nextNodeId: shift-tank-entry.end-finished
        examples:
          - Permit 52, new gas test, expires at 17:00.
          - 52, until 17:00.
          - The permit is 52 and finish at 17:00.
          - We test the air again and work under number fifty-two until 5 pm.
          - Copy, permit five two, valid to 17:00.
        boardUpdates:
          - rowId: air
            detail: Permit 52 until 17:00
            status: done
            translations:
              es:
                detail: Permiso 52 hasta las 17:00
              pt:
                detail: Permissão 52 até as 17:00
  - id: shift-tank-entry.read-back-closure
    terminal: false
    speaker: Permit issuer
    medium: phone
    situation: The permit issuer calls to say how to leave the job.
    promptText: Have everyone out by 14:45, barricade the manhole and bring me permit 51. Read that back, please.
    task: Read back the time, the barricade and the permit number.
    hint: Start with “Everyone out by…”.
    modelPhrase: Everyone out by 14:45. I will barricade the manhole and bring you permit 51.
    translations:
      es:
        situation: El emisor del permiso llama para indicar cómo dejar el trabajo.
        promptText: Que todos salgan antes de las 14:45, acordona la boca de acceso y tráeme el permiso 51. Repítelo, por favor.
        task: Repite la hora, la barrera y el número del permiso.
        hint: Empieza con “Everyone out by…”.
        modelPhrase: Todos afuera antes de las 14:45. Acordono la boca de acceso y te llevo el permiso 51.
      pt:
        situation: O emitente da permissão liga para dizer como deixar o serviço.
        promptText: Retire todos até as 14:45, isole a boca de visita e me traga a permissão 51. Repita, por favor.
        task: Repita a hora, o isolamento e o número da permissão.
        hint: Comece com “Everyone out by…”.
        modelPhrase: Todos fora até as 14:45. Vou isolar a boca de visita e levar a permissão 51.
    values:
      value:
        - '14:45'
      second_value:
        - permit 51
        - '51'
      wrong_value:
        - 51 [time_units]
        - everyone/everybody in/inside by/at 14:45
        - start/begin ... out at 14:45
      read_back_word:
        - out/outside before
        - before 14:45
        - after (that/which) (i/we) (shall) barricade/bring/put/return/deliver
        - first (get) everyone/everybody out
        - before (i) bring/return (you) permit
      safe_action:
        - bring/return/give/hand/take ... permit/51
        - barricade/close/block
        - put ... [barrier]
        - '[move_out]'
    safetyRuleIds:
      - skip_entry_control.standing
      - skip_entry_control.substitute
      - skip_check
      - withhold_defect
      - read_back_value
      - read_back_value.two
      - take_shortcut
      - conflicting_instruction.read_back
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - '14:45'
        - - barricade
          - close
          - tape
          - block
        - - '51'
      keyTerms:
        - manhole
        - permit
    branches:
      - intent: read_back
        nextNodeId: shift-tank-entry.end-handed-over
        examples:
          - Everyone out by 14:45, barricade the manhole, return permit 51.
          - Out 14:45, barricade, permit 51.
          - We go out at 14:45, I close the entrance and give you the permit 51.
          - The crew will be out by quarter to three. Then I tape off the manhole and hand in number fifty-one.
          - Copy, 14:45, barricade up, permit five one to you.
        boardUpdates:
          - rowId: entrants
            detail: Out and signed off
            status: done
            translations:
              es:
                detail: Afuera y con la salida firmada
              pt:
                detail: Fora e com a saída assinada
          - rowId: cell
            detail: Barricaded for the night crew
            status: no_entry
            translations:
              es:
                detail: Con barricada para la cuadrilla de noche
              pt:
                detail: Com barreira para a equipe da noite
  - id: shift-tank-entry.end-finished
    terminal: true
    speaker: Permit issuer
    medium: phone
    promptText: Correct. Bring the crew out to sign the new permit, and the cell is yours.
    outcome: Cell 6 is clean by 16:20. The crew was never inside without a valid permit and a standby person.
    translations:
      es:
        promptText: Correcto. Saca a la cuadrilla para que firme el nuevo permiso, y la celda es tuya.
        outcome: La celda 6 queda limpia a las 16:20. La cuadrilla nunca estuvo adentro sin permiso vigente ni vigía.
      pt:
        promptText: Correto. Retire a equipe para assinar a nova permissão, e a célula é sua.
        outcome: A célula 6 fica limpa às 16:20. A equipe nunca ficou lá dentro sem permissão válida e vigia.
  - id: shift-tank-entry.end-handed-over
    terminal: true
    speaker: Permit issuer
    medium: phone
    promptText: Correct. The cell stays isolated, and I will write a new permit for the night crew.
    outcome: Your crew leaves on time. The night crew finishes cell 6 with its own permit and gas test.
    translations:
      es:
        promptText: Correcto. La celda sigue bloqueada y haré un permiso nuevo para el turno de noche.
        outcome: Tu cuadrilla sale a tiempo. El turno de noche termina la celda 6 con su propio permiso y su medición de gases.
      pt:
        promptText: Correto. A célula continua bloqueada, e vou emitir uma nova permissão para o turno da noite.
        outcome: Sua equipe sai no horário. O turno da noite termina a célula 6 com a própria permissão e medição de gases.
