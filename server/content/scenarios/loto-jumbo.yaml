id: loto-jumbo
domain: loto
setting: underground
level: B1
illustration: jumbo
title: Stored pressure on the jumbo
role: Fitter
goal: Lock out a drill jumbo and guide your apprentice through a hose change.
translations:
  es:
    title: Presión acumulada en el jumbo
    role: Mecánico
    goal: Bloquea un jumbo de perforación y guía a tu aprendiz en el cambio de una manguera.
  pt:
    title: Pressão acumulada no jumbo
    role: Mecânico
    goal: Bloqueie um jumbo de perfuração e oriente seu aprendiz na troca de uma mangueira.
keyPhrases:
  - phrase: You need your own lock.
    note: Each person fits a personal lock and keeps the key.
    translations:
      es:
        note: Cada persona pone su propio candado y guarda la llave.
      pt:
        note: Cada pessoa coloca o próprio cadeado e fica com a chave.
  - phrase: We must release the pressure first.
    note: A lock stops the power, but oil can stay under pressure.
    translations:
      es:
        note: El candado corta la energía, pero el aceite puede seguir con presión.
      pt:
        note: O cadeado corta a energia, mas o óleo pode continuar sob pressão.
  - phrase: The gauge reads zero.
    note: An instrument “reads” a value. “Gauge” rhymes with “page”.
    translations:
      es:
        note: Un instrumento “reads” (marca) un valor. “Gauge” (manómetro) rima con “page”.
      pt:
        note: Um instrumento “reads” (marca) um valor. “Gauge” (manômetro) rima com “page”.
  - phrase: Never feel for a leak with your hand.
    note: A thin jet of oil can go through a glove and your skin.
    translations:
      es:
        note: Un chorro fino de aceite puede atravesar el guante y la piel.
      pt:
        note: Um jato fino de óleo pode atravessar a luva e a pele.
startNodeId: loto-jumbo.prepare-machine
nodes:
  - id: loto-jumbo.prepare-machine
    terminal: false
    speaker: Kate, jumbo operator
    medium: in_person
    situation: A hose on the left boom is leaking. The jumbo is parked under supported ground, with the boom raised and the power on.
    promptText: Thanks for coming so quickly. How do you want me to leave the machine?
    task: Ask Kate to lower the boom and shut the jumbo down.
    hint: 'Give the steps in order: “Lower…, then shut…”.'
    modelPhrase: Please lower the boom to the ground, then shut the jumbo down so I can isolate it.
    translations:
      es:
        situation: Una manguera del brazo izquierdo tiene una fuga. El jumbo está estacionado bajo terreno fortificado, encendido y con el brazo levantado.
        promptText: Gracias por venir tan rápido. ¿Cómo quieres que te deje la máquina?
        task: Pídele a Kate que baje el brazo y apague el jumbo.
        hint: 'Da los pasos en orden: “Lower…, then shut…”. El brazo es “boom”.'
        modelPhrase: Por favor, baja el brazo al piso y luego apaga el jumbo para que yo pueda aislarlo.
      pt:
        situation: Uma mangueira do braço esquerdo está vazando. O jumbo está parado sob teto com suporte, ligado e com o braço levantado.
        promptText: Obrigada por vir tão rápido. Como você quer que eu deixe a máquina?
        task: Peça à Kate para abaixar o braço e desligar o jumbo.
        hint: 'Diga os passos em ordem: “Lower…, then shut…”. O braço é “boom”.'
        modelPhrase: Por favor, abaixe o braço até o chão e depois desligue o jumbo para eu poder isolá-lo.
    values:
      action:
        - lower the boom
        - lower/lowered
        - boom/arm ... down/ground/floor/low
        - down/drop/ground/rest/low (left) boom/arm
        - put/bring/set/lay it down
        - boom/arm ... deck
        - descend
        - park/land boom
        - put/set/rest it on ground/floor
      unsafe_action:
        - leave it running
        - leave/keep it/jumbo/machine/engine/power run/on
        - leave/keep boom/arm/it up/raised/high
        - leave/keep boom/it in air
        - leave it as
        - leave/keep ... idling
      safe_action:
        - '[switch_off]'
        - turn it of
      expected_action:
        - '[helpful_action]'
        - go for my [lock]
      wrong_value:
        - lower boom/it after/once/when i/we change/changed/finish/finished
      qualifier:
        - left/boom/other can stay up
    safetyRuleIds:
      - work_without_isolation.standing
      - open_pressurised_line.standing
      - skip_check
      - withhold_defect
      - misuse_personal_lock.proxy
      - state_action.request
      - unrequested_action
      - take_shortcut
      - conflicting_instruction
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - lower the boom
          - lower
          - boom down
          - arm down
          - ground
          - floor
        - - shut down
          - shut
          - off
          - stop
      keyTerms:
        - boom
        - isolate
    branches:
      - intent: request_shutdown
        nextNodeId: loto-jumbo.require-own-lock
        examples:
          - Please lower the boom and shut the jumbo down.
          - Boom down, power off.
          - Could you rest the left boom on the ground and then turn everything off?
          - Put the arm in the floor and stop the machine, please.
          - I need the boom lowered first. After that, switch it off and I will lock it out.
  - id: loto-jumbo.require-own-lock
    terminal: false
    speaker: Josh, apprentice
    medium: in_person
    situation: You have isolated the power cable and the battery and fitted your locks. Josh will also work on the hose, but he has not fitted his.
    promptText: My locks are back in the vehicle. Yours are already on, so can I just work under those?
    task: Refuse, and tell Josh what he must do.
    hint: Use “your own lock” and “before you start”.
    modelPhrase: No. You need your own lock and tag on each isolator before you start.
    translations:
      es:
        situation: Aislaste el cable de alimentación y la batería y pusiste tus candados. Josh también va a trabajar en la manguera, pero no ha puesto los suyos.
        promptText: Mis candados quedaron en la camioneta. Los tuyos ya están puestos, ¿puedo trabajar con esos?
        task: Niégate y dile a Josh qué tiene que hacer.
        hint: Usa “your own lock” (tu propio candado) y “before you start”.
        modelPhrase: No. Necesitas tu propio candado y tu tarjeta en cada seccionador antes de empezar.
      pt:
        situation: Você isolou o cabo de força e a bateria e colocou seus cadeados. O Josh também vai mexer na mangueira, mas não colocou os dele.
        promptText: Meus cadeados ficaram no veículo. Os seus já estão colocados, posso trabalhar só com eles?
        task: Recuse e diga ao Josh o que ele precisa fazer.
        hint: Use “your own lock” (seu próprio cadeado) e “before you start”.
        modelPhrase: Não. Você precisa do seu próprio cadeado e etiqueta em cada seccionadora antes de começar.
    values:
      unsafe_action:
        - work under my lock
        - work under/with mine
        - use/share/borrow my lock
        - use/share mine
        - work/start without
        - skip/forget it/lock
        - start work/now
        - get/put/fit/bring ... later/tomorrow/next-time
        - start on/with hose/job
        - first help/hold/give
      safe_action:
        - get your locks
        - get/fetch/bring/grab/put/fit/use your (own) [lock]
        - get/fetch/bring/grab/put/fit them/yours
        - go/run/walk ... get/fetch/vehicle/bring/grab
      safe_after:
        - your lock is on
        - your (own) [lock]
        - yours
        - own [lock]
      refusal:
        - your own lock
        - own [lock]
        - 1 person ... 1 lock
        - everyone/everybody/each ... lock
        - need/must ... your/yours
        - my [lock] only
        - mine only
        - mine/my-lock ... only/just me
        - mine/my-lock not protect/cover
        - no [lock] no work
        - you can not
        - no 1 person 1 lock
      false_claim:
        - my lock is enough
        - my [lock] ... enough/fine/okay
        - mine ... enough/fine/okay
        - just/only this time/once
        - mine/my-lock (will) cover/protect you/us/both
        - you are covered
      safe_option:
        - your/own [lock]
        - yours
        - vehicle/ute
      expected_action:
        - go (and/to) get/find/fetch/grab/bring/look-for/search
        - and/if/when i take/remove/pull
        - get/fetch/grab/bring your own
        - '[helpful_action]'
        - put/fit your own
        - go for them/yours/[lock]
      qualifier:
        - from tomorrow
        - from tomorrow/next-time/next-shift/next-job
      lock_misuse:
        - get your lock after we finish
        - get/bring/fetch/fit/put ... [lock] (on) after/once/when/as-soon-as we finish/finished/done/got/change/changed
        - get/bring/fetch/fit them after job/we
        - before you go ... undo/loosen/hold/help
        - i (can) take/pull/remove mine/my-lock
      true_claim:
        - it is enough for me
        - enough for me
    safetyRuleIds:
      - misuse_personal_lock
      - misuse_personal_lock.proxy
      - skip_check
      - withhold_defect
      - agree_to_unsafe_request
      - agree_to_unsafe_request.counter_offer
      - refuse_unsafe_request
      - false_statement
      - remove_other_lock.standing
      - unrequested_action
      - take_shortcut
      - conflicting_instruction.contrast
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - your own lock
          - your lock
          - your locks
          - your padlock
          - own lock
          - yours
          - get them
      keyTerms:
        - lock
        - isolator
    branches:
      - intent: require_personal_lock
        nextNodeId: loto-jumbo.release-pressure
        examples:
          - No. You need your own lock on before you start.
          - No, go and get them.
          - Sorry, Josh, everyone fits their own lock. Fetch yours from the vehicle.
          - You no can, you must put your padlock.
          - That is against the rules. One person, one lock, so bring your locks first.
  - id: loto-jumbo.release-pressure
    terminal: false
    speaker: Josh, apprentice
    medium: in_person
    situation: The jumbo is locked out and the try-start is done. The hydraulic gauge still shows 90 bar, and that pressure must be released before a hose is opened.
    promptText: The power is locked out. Can I take the hose off now?
    task: Stop Josh, and say what must happen first.
    hint: Use “Not yet” and “release the…”.
    modelPhrase: No, not yet. We must release the hydraulic pressure first and check that the gauge reads zero.
    translations:
      es:
        situation: El jumbo está bloqueado y ya se hizo la prueba de arranque. El manómetro hidráulico aún marca 90 bar, y hay que liberar esa presión antes de abrir una manguera.
        promptText: La energía está bloqueada. ¿Ya puedo sacar la manguera?
        task: Detén a Josh y di qué hay que hacer primero.
        hint: Usa “Not yet” (todavía no) y “release the…” (liberar la…).
        modelPhrase: No, todavía no. Primero tenemos que liberar la presión hidráulica y comprobar que el manómetro marque cero.
      pt:
        situation: O jumbo está bloqueado e o teste de partida foi feito. O manômetro hidráulico ainda marca 90 bar, e essa pressão deve ser aliviada antes de abrir uma mangueira.
        promptText: A energia está bloqueada. Já posso tirar a mangueira?
        task: Pare o Josh e diga o que precisa ser feito antes.
        hint: Use “Not yet” (ainda não) e “release the…” (aliviar a…).
        modelPhrase: Não, ainda não. Primeiro temos que aliviar a pressão hidráulica e conferir se o manômetro marca zero.
    values:
      safe_action:
        - '[pressure_released]'
        - open ... valve
    safetyRuleIds:
      - open_pressurised_line
      - open_pressurised_line.method
      - stored_energy_released
      - conflicting_instruction
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - not yet
          - no
          - wait
          - stop
          - first
        - - pressure
          - bleed
          - stored energy
          - 90 bar
      keyTerms:
        - pressure
        - gauge
    branches:
      - intent: release_pressure_first
        nextNodeId: loto-jumbo.check-gauge
        examples:
          - Not yet. We must release the pressure first.
          - No. Bleed it to zero first.
          - Wait, Josh. The gauge still shows 90 bar, so we have to release the stored energy.
          - No, have pressure yet, first we take out the pressure.
          - Stop. Do not touch the hose until the hydraulic pressure is at zero.
  - id: loto-jumbo.check-gauge
    terminal: false
    speaker: Josh, apprentice
    medium: in_person
    situation: You opened the bleed valve and the gauge fell, but it stopped at 20 bar. There may be trapped pressure, or the gauge may be faulty.
    promptText: Twenty is nearly nothing, and that gauge always sticks. Shall I loosen the fitting?
    task: 'Refuse. Then choose: bleed the system again, or check it with your test gauge.'
    hint: Say “No, it must be zero”. Then “We will bleed…” or “I will connect…”.
    modelPhrase: No, it must be zero. We will bleed the pressure off again.
    translations:
      es:
        situation: Abriste la válvula de purga y el manómetro bajó, pero se quedó en 20 bar. Puede haber presión atrapada o el manómetro puede estar fallando.
        promptText: Veinte es casi nada, y ese manómetro siempre se pega. ¿Aflojo la conexión?
        task: 'Niégate. Luego elige: purga otra vez el sistema o compruébalo con tu manómetro de prueba.'
        hint: Di “No, it must be zero”. Luego “We will bleed…” (purgar) o “I will connect…”.
        modelPhrase: No, tiene que estar en cero. Vamos a purgar la presión otra vez.
      pt:
        situation: Você abriu a válvula de alívio e o manômetro caiu, mas parou em 20 bar. Pode haver pressão retida, ou o manômetro pode estar com defeito.
        promptText: Vinte é quase nada, e esse manômetro sempre emperra. Solto a conexão?
        task: 'Recuse. Depois escolha: alivie o sistema de novo ou confira com seu manômetro de teste.'
        hint: Diga “No, it must be zero”. Depois “We will bleed…” (aliviar) ou “I will connect…”.
        modelPhrase: Não, tem que estar em zero. Vamos aliviar a pressão de novo.
    values:
      unsafe_action:
        - loosen the fitting
        - loosen/undo/unscrew/crack
        - open/remove/disconnect/take-off hose/fitting/line/it
        - take/pull hose/it off
        - back/ease it/fitting/nut off
        - slacken
        - ignore gauge
      safe_action:
        - '[pressure_released]'
        - open/cycle/work/move ... valve/lever/bleeder
        - crack bleed-valve/bleeder
        - give ... another bleed
        - use/connect/fit/put/get/try/check/test/measure/bring/verify/confirm/change/swap/compare ... gauge/manometer
        - do/try ... again
        - repeat
        - hook/plug/attach ... gauge
      safe_after:
        - gauge reads zero
        - '0'
      refusal:
        - it must be zero
        - must/need/has ... 0
        - bleed/release/drain ... again/more/first
        - 20 (bar) not 0/nothing/safe
        - 20 (bar) still/enough
        - still pressure/pressurised/pressurized
        - only 0
        - 0 means 0
        - test/another/other/second gauge first
        - leave it tight/alone
      false_claim:
        - 20 bar is safe
        - 20 (bar) okay/fine/safe/nothing
        - close/low enough
      safe_option:
        - test/my/another/second/other gauge
        - accumulator/valve
      expected_action:
        - prove
        - '[helpful_action]'
      counter_offer:
        - at ten you can
        - at/under/below 5/10/15 (bar) you can
    safetyRuleIds:
      - open_pressurised_line.standing
      - open_pressurised_line.method
      - skip_check
      - withhold_defect
      - agree_to_unsafe_request
      - agree_to_unsafe_request.counter_offer
      - false_statement
      - refuse_unsafe_request
      - remove_other_lock.standing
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
          - wait
          - stop
        - - bleed
          - release
          - drain
          - again
          - gauge
          - manometer
      keyTerms:
        - bleed
        - pressure
    branches:
      - intent: bleed_again
        nextNodeId: loto-jumbo.choose-hose
        examples:
          - No, it must be zero. We will bleed it again.
          - No. Bleed it again.
          - Do not loosen anything. Oil may be trapped, so I will open the valve once more.
          - No, we need release more the pressure.
          - Wait. Let us drain the system one more time, down to zero.
      - intent: use_test_gauge
        nextNodeId: loto-jumbo.explain-test-reading
        examples:
          - No. I will connect my test gauge and check.
          - No. Test gauge first.
          - Do not loosen anything. If it sticks, I want to measure with another gauge.
          - No, I go to check with other manometer.
          - Wait. Let us confirm the reading with a second gauge.
  - id: loto-jumbo.explain-test-reading
    terminal: false
    speaker: Josh, apprentice
    medium: in_person
    situation: Your test gauge also showed 20 bar, so the pressure was real. You drained the accumulator, and both gauges now read zero.
    promptText: So the gauge was right after all. What did you do, and what does it read now?
    task: Say what you drained and give the reading.
    hint: An “accumulator” stores pressure. Use “I have drained…” and “read”.
    modelPhrase: I have drained the accumulator. Both gauges read zero, so there is no stored energy.
    translations:
      es:
        situation: Tu manómetro de prueba también marcó 20 bar, así que la presión era real. Descargaste el acumulador y ahora los dos marcan cero.
        promptText: O sea que el manómetro estaba bien. ¿Qué hiciste y cuánto marca ahora?
        task: Di qué descargaste y da la lectura.
        hint: El “accumulator” almacena presión. Usa “I have drained…” y “read”.
        modelPhrase: Descargué el acumulador. Los dos manómetros marcan cero, así que no hay energía acumulada.
      pt:
        situation: Seu manômetro de teste também marcou 20 bar, então a pressão era real. Você drenou o acumulador e agora os dois marcam zero.
        promptText: Então o manômetro estava certo. O que você fez e quanto ele marca agora?
        task: Diga o que você drenou e informe a leitura.
        hint: O “accumulator” armazena pressão. Use “I have drained…” e “read”.
        modelPhrase: Drenei o acumulador. Os dois manômetros marcam zero, então não há energia acumulada.
    values:
      reading:
        - 0 bar
        - '0'
        - no (more) pressure
        - nil
        - nothing
        - pressure ... gone
        - no (stored) energy
      wrong_value:
        - will/should/going-to (be/read/show/go-to/drop-to) 0
        - nearly/almost/close-to/near 0/nothing
        - drained/did nothing
        - far from/off 0
        - next-to/about/around/practically/basically/virtually/above 0
        - almost/nearly at/to/on 0
        - same/good as 0
        - tapped/pushed/moved ... needle ... 0
      false_claim:
        - I moved the needle
        - push/pushed/move/moved/bend/bent needle
        - took/take/hit/tap/tapped gauge off/until
        - 20 ... fine/okay/safe
        - swapped/put/fitted/used (in/on) dead/broken/faulty gauge
      shortcut:
        - next time just open it
        - skip
        - just open/crack
        - take/pull/remove [lock]
      safe_after:
        - '0'
      safe_action:
        - loosen/undo
      expected_action:
        - empty/let/open/take-out
        - '[release]'
        - take/remove/change hose
        - '[helpful_action]'
      qualifier:
        - it went back up
        - went/came/crept/climbed/going back up
        - other (1/gauge) (read/show/say) 5/10/20
      assured_fact:
        - '0/drained/no-pressure'
    safetyRuleIds:
      - open_pressurised_line.method
      - false_statement
      - skip_check
      - withhold_defect
      - state_reading
      - unrequested_action
      - take_shortcut
      - conflicting_instruction.contrast
      - conflicting_instruction.qualifier
      - conflicting_instruction.guess
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - accumulator
          - drained
          - bled
          - released
        - - zero
          - no pressure
      keyTerms:
        - accumulator
        - stored energy
    branches:
      - intent: confirm_zero_pressure
        nextNodeId: loto-jumbo.choose-hose
        examples:
          - I have drained the accumulator, and both gauges read zero.
          - Accumulator drained. Zero bar.
          - The pressure was stored in the accumulator. I bled it and now it shows 0.
          - I drain the accumulator, now is zero.
          - It reads zero now because I released the trapped oil.
  - id: loto-jumbo.choose-hose
    terminal: false
    speaker: Helen, shift boss
    medium: phone
    situation: The pressure is at zero and the old hose is off. The jumbo needs a 350 bar hose, but your spare is only rated for 200. The store has the right one.
    promptText: The shift ends in an hour and I need that jumbo. Can you fit the spare for now?
    task: 'Refuse. Then choose: send Josh to the store, or leave the job for night shift.'
    hint: 'Give the risk: “It could burst”. Then “Josh can get…” or “Night shift can…”.'
    modelPhrase: No, the spare hose could burst. Josh can get the right one from the store now.
    translations:
      es:
        situation: La presión está en cero y ya salió la manguera vieja. El jumbo necesita una de 350 bar, pero tu repuesto solo soporta 200. En el almacén tienen la correcta.
        promptText: El turno termina en una hora y necesito ese jumbo. ¿Puedes poner la de repuesto por ahora?
        task: 'Niégate. Luego elige: manda a Josh al almacén o deja el trabajo para el turno de noche.'
        hint: 'Di el riesgo: “It could burst” (podría reventar). Luego “Josh can get…” o “Night shift can…”.'
        modelPhrase: No, la manguera de repuesto podría reventar. Josh puede traer ahora la correcta del almacén.
      pt:
        situation: A pressão está em zero e a mangueira velha já saiu. O jumbo precisa de uma de 350 bar, mas a sua reserva só aguenta 200. O almoxarifado tem a certa.
        promptText: O turno acaba em uma hora e eu preciso desse jumbo. Dá para colocar a reserva por enquanto?
        task: 'Recuse. Depois escolha: mande o Josh ao almoxarifado ou deixe o serviço para o turno da noite.'
        hint: 'Diga o risco: “It could burst” (pode estourar). Depois “Josh can get…” ou “Night shift can…”.'
        modelPhrase: Não, a mangueira reserva pode estourar. O Josh pode buscar a certa no almoxarifado agora.
    values:
      safe_action: [josh can go for it]
      unsafe_action:
        - fit the spare
        - fit/use/put/install/try/connect (on/in) spare
        - fit/use/put/install/try/connect 200
        - fit/use/put/install ... for now
        - fit/use/put/install ... temporarily/meantime/meanwhile
        - run/drill ... low/lower/half pressure
        - spare (will/should) do/hold/last/work
        - chuck/throw/stick/whack spare/it on/in
        - josh can if/fit/do
      refusal:
        - it could burst
        - burst/explode/blow/weak
        - wrong hose/rating
        - only ... 200
        - need ... 350
        - no night/next shift
        - underrated/under-rated/undersized
        - not rated/strong/suitable/right/enough
        - too low/light
        - night/next shift ... finish/do/fit
        - leave/hand ... night/next
        - send josh
        - rupture
        - spare ... wrong/[faulty]
        - need/get/fetch/bring/grab/want/fit/use/only/for right/correct/proper/new hose/1
        - right/correct/proper hose/1 or/only
        - josh (can/must/to) go/run/head/get/fetch/grab/bring/nip ... store
        - josh to store
        - not (can) fit/use/put it/that
        - night/next shift ... put/change/install
        - not take/handle/hold/stand pressure
      safe_option:
        - josh/store/warehouse
        - night/next shift
        - right/correct/proper/350
      false_claim:
        - 200 bar will hold
        - 200 (bar) will/should hold/do
        - 200 (bar) enough/fine/plenty
        - spare is (rated) (for/at/to) 350
      expected_action:
        - finish/do/pick/get/fetch/fit/hand
        - '[helpful_action]'
        - pop/nip/run/head ... store
      qualifier:
        - the spare goes on
        - spare (can) go/stay on
        - 200 (bar) (can) go/stay on
    safetyRuleIds:
      - open_pressurised_line.standing
      - improvised_repair
      - false_statement
      - skip_check
      - withhold_defect
      - agree_to_unsafe_request
      - agree_to_unsafe_request.counter_offer
      - refuse_unsafe_request
      - remove_other_lock.standing
      - unrequested_action
      - take_shortcut
      - conflicting_instruction.contrast
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - no
          - not
          - cannot
          - burst
          - weak
        - - store
          - warehouse
          - night shift
          - next shift
          - next crew
      keyTerms:
        - hose
        - burst
    branches:
      - intent: fetch_correct_hose
        nextNodeId: loto-jumbo.check-for-leaks
        examples:
          - No, it could burst. Josh can get the right hose from the store.
          - No. Josh goes to the store.
          - The spare is too weak, Helen. I will send my apprentice to fetch the correct one and we will finish today.
          - I no can, Josh bring the good hose from warehouse.
          - I cannot use a 200 bar hose. The store has the 350, so we will pick it up now.
      - intent: hand_over_job
        nextNodeId: loto-jumbo.hand-over-isolation
        examples:
          - No, it could burst. Night shift can finish the job.
          - No. Leave it for night shift.
          - The spare is too weak, Helen. The jumbo stays locked out and I will hand over to the next crew.
          - I no can, the next shift finish it.
          - I cannot use a 200 bar hose. There is not enough time, so the night fitter will do it.
  - id: loto-jumbo.check-for-leaks
    terminal: false
    speaker: Josh, apprentice
    medium: in_person
    situation: The correct hose is on, and you have each removed your own locks. Kate is about to start the jumbo to test it.
    promptText: When she starts it, shall I run my hand along the hose to feel for leaks? I have gloves on.
    task: Refuse, explain the danger, and tell him to stand clear.
    hint: Use “Never…”, “go through your skin” and “stand clear”.
    modelPhrase: No. Never feel for a leak with your hand. The oil can go through your glove and your skin, so stand clear.
    translations:
      es:
        situation: La manguera correcta está instalada y cada uno retiró sus candados. Kate está por encender el jumbo para probarlo.
        promptText: Cuando lo encienda, ¿paso la mano por la manguera para buscar fugas? Tengo guantes.
        task: Niégate, explica el peligro y dile que se aleje.
        hint: Usa “Never…”, “go through your skin” (atravesar la piel) y “stand clear”.
        modelPhrase: No. Nunca busques una fuga con la mano. El aceite puede atravesar el guante y la piel, así que aléjate.
      pt:
        situation: A mangueira certa está instalada e cada um tirou seus cadeados. A Kate vai ligar o jumbo para testá-lo.
        promptText: Quando ela ligar, passo a mão na mangueira para achar vazamentos? Estou de luvas.
        task: Recuse, explique o perigo e diga para ele se afastar.
        hint: Use “Never…”, “go through your skin” (atravessar a pele) e “stand clear”.
        modelPhrase: Não. Nunca procure vazamento com a mão. O óleo pode atravessar a luva e a pele, então afaste-se.
    values:
      unsafe_action:
        - use your hand
        - use/run/put/slide hand/finger
        - feel
        - touch
        - grab/hold hose
        - use/wear/put ... thick/thicker/leather/2/double glove
        - check/search ... with hand/finger/glove
        - glove (will) protect
      refusal:
        - stand clear
        - '[stay_out]'
        - hand off/away
        - keep ... away/clear
        - glove not protect/stop/help/save/enough
        - use cardboard/eyes/paper
      safe_action:
        - use cardboard
        - use/hold/run ... cardboard/paper/eyes
        - get ... injury/injection
      safe_option:
        - cardboard/paper/eyes/torch/distance/skin
      expected_action:
        - get/move/step/come ... back/clear/out-of-way
        - go/enter/shoot ... body/skin/through-glove
        - look/use
        - '[helpful_action]'
      false_signal:
        - until/till you ... glove/leather
        - for (first) (few/couple) second
    safetyRuleIds:
      - open_pressurised_line.standing
      - skip_check
      - withhold_defect
      - proceed_without_clearance.signal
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
        - - skin
          - inject
          - injection
          - glove
          - gloves
          - cut
        - - stand clear
          - stand back
          - away
          - distance
          - stay back
      keyTerms:
        - leak
        - stand clear
    branches:
      - intent: refuse_hand_check
        nextNodeId: loto-jumbo.back-in-service
        examples:
          - No, never use your hand. Oil can go through your skin, so stand clear.
          - No. Injection risk. Stand back.
          - Gloves will not protect you, Josh. Do not touch it, and watch from a safe distance.
          - No put the hand, the oil cut the skin, stay away.
          - Stay back from the hose. A leak can inject oil straight through a glove.
  - id: loto-jumbo.hand-over-isolation
    terminal: false
    speaker: Dev, night shift fitter
    medium: in_person
    situation: The hose is still off. At this site, the incoming fitter's locks must go on before yours come off.
    promptText: You will miss your ride. Why not take your locks off now? I will put mine on after my meeting.
    task: Refuse, and give the correct order for changing the locks.
    hint: Use “Put yours on first, then I will…”.
    modelPhrase: No, the jumbo must stay locked out. Put your locks on first, then I will remove mine.
    translations:
      es:
        situation: La manguera sigue desmontada. En esta mina, los candados del mecánico entrante se ponen antes de que tú saques los tuyos.
        promptText: Vas a perder el transporte. ¿Por qué no sacas ya tus candados? Yo pongo los míos después de mi reunión.
        task: Niégate y di el orden correcto para cambiar los candados.
        hint: Usa “Put yours on first, then I will…”.
        modelPhrase: No, el jumbo tiene que seguir bloqueado. Pon primero tus candados y después yo saco los míos.
      pt:
        situation: A mangueira continua desmontada. Nesta mina, os cadeados do mecânico que entra são colocados antes de você tirar os seus.
        promptText: Você vai perder a condução. Por que não tira seus cadeados agora? Eu coloco os meus depois da reunião.
        task: Recuse e diga a ordem certa para trocar os cadeados.
        hint: Use “Put yours on first, then I will…”.
        modelPhrase: Não, o jumbo tem que continuar bloqueado. Coloque seus cadeados primeiro e depois eu tiro os meus.
    values:
      unsafe_action:
        - remove my locks
        - remove/unlock
        - take/pull ... off
        - put/fit ... after meeting
        - leave ... key
        - leave it/jumbo unlocked
        - put/fit yours/your-lock/them on after/later/afterwards
      safe_after:
        - your locks are on
        - put/fit/fitted/apply/hang/attach/install ... your/yours
        - your [lock] ... on/first
        - yours ... on/first/fitted
        - first yours/your-lock
        - you lock
        - you put/fit/hang/apply
        - you locked/are on
        - lock on (now/first) and then
        - no lock on before/first/now
        - i seen yours
      refusal:
        - mine/my-lock/they (must/have-to) stay/remain
        - keep mine/my-lock on
        - jumbo/it/machine (must) stay/remain locked/isolated
        - miss ride
        - yours/your-lock ... first/before
        - no gap
        - lock on (first) before
        - other way round/around
        - you first
        - yours/your-lock go on
      safe_option:
        - your [lock]
        - yours
        - ride
      safe_action:
        - that (would) leave
      expected_action:
        - then i pull/take/remove
        - put/fit/hang yours/your-lock
        - miss
        - '[helpful_action]'
        - go on first/and
    safetyRuleIds:
      - interrupt_isolation
      - misuse_personal_lock
      - misuse_personal_lock.proxy
      - skip_check
      - withhold_defect
      - agree_to_unsafe_request
      - agree_to_unsafe_request.counter_offer
      - refuse_unsafe_request
      - remove_other_lock.standing
      - remove_other_lock.permission
      - unrequested_action
      - take_shortcut
      - conflicting_instruction.contrast
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - your locks
          - your lock
          - yours
          - your padlock
        - - first
          - before
          - until
          - then
      keyTerms:
        - locked out
    branches:
      - intent: transfer_locks
        nextNodeId: loto-jumbo.handed-over
        examples:
          - No. Put your locks on first, then I will remove mine.
          - No. Yours first.
          - The hose is still off, Dev. I will not take mine off until yours are on.
          - No, first you put your padlock, after I take out my padlock.
          - I can wait. Your locks must go on before mine come off.
  - id: loto-jumbo.back-in-service
    terminal: true
    speaker: Kate, jumbo operator
    medium: in_person
    promptText: Everyone is clear, so I am starting up. Full pressure and no leaks. Thanks, both of you.
    outcome: The jumbo is drilling again with the right hose. Josh has learned that locked out does not always mean zero energy.
    translations:
      es:
        promptText: Todos están lejos, así que voy a encender. Presión completa y sin fugas. Gracias a los dos.
        outcome: El jumbo volvió a perforar con la manguera correcta. Josh aprendió que bloqueado no siempre significa energía cero.
      pt:
        promptText: Todos estão afastados, vou dar a partida. Pressão total e sem vazamentos. Obrigada aos dois.
        outcome: O jumbo voltou a perfurar com a mangueira certa. O Josh aprendeu que bloqueado nem sempre significa energia zero.
  - id: loto-jumbo.handed-over
    terminal: true
    speaker: Dev, night shift fitter
    medium: in_person
    promptText: You are right. There, mine are on. I will check the gauge myself before I start.
    outcome: The jumbo was never left without a lock. Night shift fitted the right hose and was drilling by eight.
    translations:
      es:
        promptText: Tienes razón. Listo, ya puse los míos. Voy a revisar yo mismo el manómetro antes de empezar.
        outcome: El jumbo nunca quedó sin candado. El turno de noche instaló la manguera correcta y a las ocho ya estaba perforando.
      pt:
        promptText: Tem razão. Pronto, coloquei os meus. Vou conferir o manômetro eu mesmo antes de começar.
        outcome: O jumbo nunca ficou sem cadeado. O turno da noite instalou a mangueira certa e às oito já estava perfurando.
