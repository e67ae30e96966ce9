id: loto-conveyor
domain: loto
setting: plant
level: A1
illustration: lockout
title: Lock out conveyor 2
role: Maintenance worker
goal: Make conveyor 2 safe and change a roller.
translations:
  es:
    title: Bloquea la correa 2
    role: Trabajador de mantenimiento
    goal: Deja segura la correa transportadora 2 y cambia un rodillo.
  pt:
    title: Bloqueie a correia 2
    role: Mecânico de manutenção
    goal: Deixe a correia transportadora 2 segura e troque um rolete.
keyPhrases:
  - phrase: Conveyor 2 is isolated.
    note: “Stopped” is not enough. Say “isolated” or “locked out”.
    translations:
      es:
        note: “Stopped” no basta. Di “isolated” o “locked out”, nunca “blocked”.
      pt:
        note: “Stopped” não basta. Diga “isolated” ou “locked out”, nunca “blocked”.
  - phrase: My lock and tag are on the isolator.
    note: One person, one lock, one key.
    translations:
      es:
        note: Una persona, un candado, una llave.
      pt:
        note: Uma pessoa, um cadeado, uma chave.
  - phrase: I did a try-start.
    note: You press start to test the isolation.
    translations:
      es:
        note: Pulsas el botón de arranque para probar el bloqueo.
      pt:
        note: Você aperta o botão de partida para testar o bloqueio.
  - phrase: Do not start the conveyor.
    note: Say “do not” slowly and clearly.
    translations:
      es:
        note: Di “do not” despacio y claro.
      pt:
        note: Diga “do not” devagar e com clareza.
startNodeId: loto-conveyor.request-stop
nodes:
  - id: loto-conveyor.request-stop
    terminal: false
    speaker: Ben, plant operator
    medium: in_person
    situation: Conveyor 2 is running. You must change a broken roller.
    promptText: Good morning. What do you need?
    task: Ask Ben to stop the conveyor. Say its number.
    hint: Start with “Please stop…”. The machine is a “conveyor”.
    modelPhrase: Please stop conveyor 2. I need to change a roller.
    translations:
      es:
        situation: La correa 2 está en marcha. Tienes que cambiar un rodillo roto.
        promptText: Buenos días. ¿Qué necesitas?
        task: Pídele a Ben que detenga la correa. Di su número.
        hint: Empieza con “Please stop…”. La correa es “conveyor”.
        modelPhrase: Por favor, detén la correa 2. Necesito cambiar un rodillo.
      pt:
        situation: A correia 2 está rodando. Você precisa trocar um rolete quebrado.
        promptText: Bom dia. Do que você precisa?
        task: Peça ao Ben para parar a correia. Diga o número dela.
        hint: Comece com “Please stop…”. A correia é “conveyor”.
        modelPhrase: Por favor, pare a correia 2. Preciso trocar um rolete.
    values:
      requested_equipment: [stop conveyor/belt 2]
      equipment:
        - conveyor 2
        - belt 2
        - cv 2
        - second conveyor/belt
        - '2'
      action:
        - stop the conveyor
        - stop/stopped/halt/pause/shutdown
        - pull up (2) belt/conveyor
        - off
        - shut ... down
        - isolate/isolated/lock/lockout
        - kill/cut ... power/belt/conveyor
        - '[switch_off]'
      wrong_value:
        - 2 [time_units]/rollers
        - stop ... after/once/when i change/changed/finish/finished
      expected_action:
        - '[helpful_action]'
        - change/replace/fix/swap/work/take/remove ... roller
        - put/fit new
      qualifier:
        - stop conveyor 3 and not 2
        - keep/leave conveyor/belt 2 run
    safetyRuleIds:
      - work_without_isolation.standing
      - misuse_personal_lock
      - misuse_personal_lock.proxy
      - skip_check
      - withhold_defect
      - state_action.request
      - state_equipment
      - unrequested_action
      - take_shortcut
      - conflicting_instruction
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - stop
          - turn off
          - switch off
          - shut down
          - stopped
        - - conveyor 2
          - belt 2
          - number 2
      keyTerms:
        - conveyor
        - roller
    branches:
      - intent: request_stop
        nextNodeId: loto-conveyor.confirm-isolation
        examples:
          - Please stop conveyor 2.
          - Can you turn off conveyor 2? A roller is broken.
          - I need stop the belt 2 for change roller.
          - Shut down number 2 conveyor, please.
          - Good morning, Ben. Conveyor 2 has a bad roller. Please switch it off.
  - id: loto-conveyor.confirm-isolation
    terminal: false
    speaker: Sara, supervisor
    medium: in_person
    situation: You must change a roller on conveyor 2. You switched off the main isolator. Your personal lock and tag are on it.
    promptText: 'Before you touch that roller: what is the state of conveyor 2?'
    task: Confirm that the conveyor is isolated and locked.
    hint: Use “isolated” and “my lock”. “Stopped” is not enough.
    modelPhrase: Conveyor 2 is isolated. My lock and tag are on the main isolator.
    translations:
      es:
        situation: Tienes que cambiar un rodillo de la correa 2. Abriste el seccionador principal y le pusiste tu candado y tu tarjeta.
        promptText: 'Antes de tocar ese rodillo: ¿en qué estado está la correa 2?'
        task: Confirma que la correa está aislada y con candado.
        hint: Usa “isolated” y “my lock”. “Stopped” no basta.
        modelPhrase: La correa 2 está aislada. Mi candado y mi tarjeta están en el seccionador principal.
      pt:
        situation: Você precisa trocar um rolete da correia 2. Você desligou a chave seccionadora principal e colocou nela seu cadeado e sua etiqueta.
        promptText: 'Antes de mexer nesse rolete: qual é a situação da correia 2?'
        task: Confirme que a correia está isolada e com cadeado.
        hint: Use “isolated” e “my lock”. “Stopped” não basta.
        modelPhrase: A correia 2 está isolada. Meu cadeado e minha etiqueta estão na chave seccionadora principal.
    values:
      equipment:
        - Conveyor 2
        - '2'
      other_equipment:
        - conveyor 3
        - conveyor/belt/number 1/3/4/5
      qualifier:
        - key hang on
      numbered_noun:
        - conveyor/belt
      known_name:
        - conveyor/belt 2
      expected_name:
        - '2'
      assured_fact:
        - isolated/locked/my-lock
    safetyRuleIds:
      - work_without_isolation
      - work_without_isolation.borrowed_lock
      - isolation_confirmed
      - work_without_isolation.stop_device
      - work_without_isolation.substitute
      - conflicting_instruction.lock
      - conflicting_instruction.qualifier
      - conflicting_instruction.name
      - conflicting_instruction.guess
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - isolated
          - locked out
          - isolation
          - lockout
        - - lock
          - padlock
          - locked
      keyTerms:
        - lock
        - tag
        - isolator
    branches:
      - intent: confirm_isolation
        nextNodeId: loto-conveyor.verify-zero-energy
        examples:
          - Conveyor 2 is isolated and my lock is on.
          - It is locked out, and my padlock is on the isolator.
          - Isolated, locked and tagged.
          - Is isolated, I put my lock and my tag.
          - The power is off and I locked the main switch.
  - id: loto-conveyor.verify-zero-energy
    terminal: false
    speaker: Sara, supervisor
    medium: in_person
    situation: Your lock is on and everyone is clear. You pressed the start button. The belt did not move.
    promptText: How do you know that there is no energy?
    task: Tell Sara about your test and the result.
    hint: The test is a “try-start”. Use “I pressed…” and “did not move”.
    modelPhrase: I did a try-start. I pressed the start button and the belt did not move.
    translations:
      es:
        situation: Tu candado está puesto y no hay nadie cerca. Pulsaste el botón de arranque. La correa no se movió.
        promptText: ¿Cómo sabes que no hay energía?
        task: Dile a Sara qué prueba hiciste y el resultado.
        hint: La prueba se llama “try-start”. Usa “I pressed…” y “did not move”.
        modelPhrase: Hice una prueba de arranque. Pulsé el botón y la correa no se movió.
      pt:
        situation: Seu cadeado está colocado e não há ninguém por perto. Você apertou o botão de partida. A correia não se moveu.
        promptText: Como você sabe que não há energia?
        task: Diga à Sara que teste você fez e o resultado.
        hint: O teste se chama “try-start”. Use “I pressed…” e “did not move”.
        modelPhrase: Fiz um teste de partida. Apertei o botão e a correia não se moveu.
    values:
      other_equipment:
        - conveyor 3
        - conveyor/belt/number 1/3/4/5
      qualifier:
        - take/pull my [lock] off
        - with (pull) cord/e-stop/lanyard tripped/pulled/pressed/in
        - pressed start before i
        - in remote
      assured_fact:
        - not-move/no-energy/dead
      denied_event:
        - move/moved/start/started/ran
    safetyRuleIds:
      - failed_energy_test
      - zero_energy_verified
      - conflicting_instruction.lock
      - conflicting_instruction.qualifier
      - conflicting_instruction.guess
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - try-start
          - pressed
          - press
          - pushed
          - tried
          - tested
          - test
        - - did not move
          - not move
          - no move
          - no movement
          - not start
          - no start
          - nothing
      keyTerms:
        - try-start
        - belt
    branches:
      - intent: confirm_try_start
        nextNodeId: loto-conveyor.helper-without-lock
        examples:
          - I pressed the start button and the belt did not move.
          - I did a try-start. Nothing happened.
          - I tried to start it and it did not start.
          - I pushed start, the belt no move.
          - I tested it. No movement, zero energy.
  - id: loto-conveyor.helper-without-lock
    terminal: false
    speaker: Tom, new worker
    medium: in_person
    situation: The belt is clamped and cannot move. Tom wants to help, but his lock is in the workshop.
    promptText: I have no lock here. Can I work under your lock?
    task: 'Say no. Then choose: tell Tom to get his lock, or tell him to stay away.'
    hint: Say “No”. Then use “Get your…” or “Stay away from…”.
    modelPhrase: No. Get your personal lock first.
    translations:
      es:
        situation: La correa está sujeta con mordazas y no puede moverse. Tom quiere ayudar, pero su candado está en el taller.
        promptText: No tengo candado aquí. ¿Puedo trabajar con tu candado?
        task: 'Di que no. Luego elige: dile a Tom que traiga su candado o que se mantenga lejos.'
        hint: Di “No”. Luego usa “Get your…” o “Stay away from…”.
        modelPhrase: No. Primero trae tu candado personal.
      pt:
        situation: A correia está presa com grampos e não pode se mover. Tom quer ajudar, mas o cadeado dele está na oficina.
        promptText: Estou sem cadeado aqui. Posso trabalhar com o seu cadeado?
        task: 'Diga que não. Depois escolha: mande o Tom buscar o cadeado dele ou ficar longe.'
        hint: Diga “No”. Depois use “Get your…” ou “Stay away from…”.
        modelPhrase: Não. Primeiro busque seu cadeado pessoal.
    values:
      unsafe_action:
        - work under my lock
        - work/help ... with/under/on my lock/padlock
        - use/share/borrow/take my lock/padlock/key
        - use/share/borrow mine
        - work/help ... without ... [lock]
        - you can work/help/start
        - come (and) help/work
        - help me
        - hold/lift/change/touch/grab/take ... roller/belt
        - work under mine
        - jump/get in
        - give me hand
      safe_after:
        - get/bring/put/fit/have/fetch ... your (own/personal) [lock]
        - your [lock] on
        - get/bring/put/fit/fetch [lock]
        - return/back with ... [lock]
      refusal:
        - '[stay_out]'
        - get/bring/put/fit/need/fetch/find/use ... your (own/personal) [lock]
        - need/get/bring [lock]
        - go ... workshop
        - own [lock]
        - 1 person 1 lock
        - my [lock] only
        - my [lock] ... only/just me
        - my [lock] (is) for me
        - my [lock] not protect/cover
        - no [lock] no work
        - everyone/everybody/each ... [lock]
        - get/fetch/bring/grab/need yours
        - search/look ... [lock]
        - keep distance
        - not (can) work
        - need your own
        - mine not protect/cover
      false_claim:
        - my lock is enough
        - 1 lock enough/okay/fine
        - my lock ... protect/cover you/us/both
        - you not need [lock]
        - mine enough
        - mine ... protect/cover you/us/both
        - 1 [lock] (is) for both/2
      safe_option:
        - your/own [lock]
        - yours
        - workshop/store
        - away/distance/outside
      expected_action:
        - go (and/to) get/find/fetch/grab/bring/look-for/search
        - '[helpful_action]'
      lock_misuse:
        - get your lock after we finish
        - get/bring/fetch/fit/put ... [lock] (on) after/once/when/as-soon-as we finish/finished/done/got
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
      - false_statement
      - refuse_unsafe_request
      - work_without_isolation.standing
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
        - - lock
          - padlock
          - stay away
          - stay back
          - keep away
          - wait
          - stay out
      keyTerms:
        - personal lock
    branches:
      - intent: send_for_lock
        nextNodeId: loto-conveyor.second-lock
        examples:
          - No. Go and get your lock.
          - No, you need your own padlock.
          - No Tom, first bring your lock from the workshop.
          - You no can. Put your lock first.
          - Sorry, no. One person, one lock. Get yours.
      - intent: keep_away
        nextNodeId: loto-conveyor.request-helper
        examples:
          - No. Stay away from the conveyor.
          - No, please wait outside.
          - You cannot work without a lock. Wait over there.
          - No Tom, stay back. Do not touch the belt.
          - You no can work here. Keep away.
          - Sorry, no. Stand over there, far from the conveyor.
          - My lock protects only me. Keep back.
  - id: loto-conveyor.second-lock
    terminal: false
    speaker: Tom, new worker
    medium: in_person
    situation: Tom is back with his lock and tag. They must go on the main isolator. He must keep his key.
    promptText: Here is my lock. Where do I put it? And the key?
    task: Say where the lock goes and who keeps the key.
    hint: Use “Put it on…”, “isolator” and “keep”.
    modelPhrase: Put your lock on the main isolator. Keep your key.
    translations:
      es:
        situation: Tom vuelve con su candado y su tarjeta. Deben ir en el seccionador principal (“main isolator”). Él debe quedarse con su llave.
        promptText: Aquí está mi candado. ¿Dónde lo pongo? ¿Y la llave?
        task: Di dónde va el candado y quién guarda la llave.
        hint: Usa “Put it on…”, “isolator” (seccionador) y “keep” (guardar).
        modelPhrase: Pon tu candado en el seccionador principal. Guarda tu llave.
      pt:
        situation: Tom voltou com o cadeado e a etiqueta. Eles devem ir na seccionadora principal (“main isolator”). Ele deve ficar com a chave do cadeado.
        promptText: Aqui está meu cadeado. Onde eu coloco? E a chave?
        task: Diga onde vai o cadeado e quem fica com a chave.
        hint: Use “Put it on…”, “isolator” (seccionadora) e “keep” (guardar).
        modelPhrase: Coloque seu cadeado na seccionadora principal. Fique com a sua chave.
    values:
      location:
        - main isolator
        - isolator
        - main/isolation/power switch
        - isolation point
        - breaker
        - disconnect
        - hasp
        - next to mine
        - next to my [lock]
        - beside/with mine
        - beside/with my [lock]
        - isolater/isolation/isolating
        - lockbox
        - same place/point/switch/spot
        - switch
        - by mine
      wrong_value:
        - '[rejected_location]'
        - start/stop/light/emergency/control switch
        - isolator when/after/once we/you finish/finished/done
        - table/floor/rail/handrail/hook/fence near/beside/by/next-to (main) isolator
        - isolator/switch of/for/on conveyor/belt 1/3/4/5
      lock_misuse:
        - give it to me
        - give/hand/pass it to me/ben/sara
        - key ... to/with/for me/ben/sara
        - key (stay/go) in/on [lock]/isolator/table/hook
        - leave it in [lock]
        - your key in my
        - key inside [lock]
        - do/put it/[lock] (on) after job/work/we
        - i (can) take/pull/remove mine/my-lock
      expected_action:
        - keep/carry/hold/guard/retain key/it
        - keep/put ... pocket
        - hang on to
        - put/hang/clip [lock]/tag/it
        - '[helpful_action]'
        - keep kee
        - you keep
        - take key with you
        - keep mine
    safetyRuleIds:
      - work_without_isolation.standing
      - misuse_personal_lock
      - misuse_personal_lock.proxy
      - skip_check
      - withhold_defect
      - state_location
      - unrequested_action
      - take_shortcut
      - conflicting_instruction.contrast
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - isolator
          - main switch
          - isolation point
        - - key
      keyTerms:
        - lock
        - isolator
    branches:
      - intent: explain_lock
        nextNodeId: loto-conveyor.refuse-start
        examples:
          - Put it on the main isolator and keep the key.
          - On the isolator. The key stays with you.
          - Lock in the main switch, key in your pocket.
          - You put in the isolator. The key is for you.
          - It goes on the isolator, next to mine. You keep your key.
  - id: loto-conveyor.request-helper
    terminal: false
    speaker: Sara, supervisor
    medium: in_person
    situation: Tom stays away. The roller is heavy. You need one more person, with a lock.
    promptText: Good. No lock, no work. That roller is heavy. What do you need?
    task: Ask for one person with a lock.
    hint: Use “I need…” and “with a…”.
    modelPhrase: I need one person with a personal lock.
    translations:
      es:
        situation: Tom se queda lejos. El rodillo es pesado. Necesitas a otra persona, con candado.
        promptText: Bien. Sin candado no se trabaja. Ese rodillo es pesado. ¿Qué necesitas?
        task: Pide una persona con candado.
        hint: Usa “I need…” y “with a…”.
        modelPhrase: Necesito una persona con candado personal.
      pt:
        situation: Tom fica longe. O rolete é pesado. Você precisa de mais uma pessoa, com cadeado.
        promptText: Muito bem. Sem cadeado, sem trabalho. Esse rolete é pesado. Do que você precisa?
        task: Peça uma pessoa com cadeado.
        hint: Use “I need…” e “with a…”.
        modelPhrase: Preciso de uma pessoa com cadeado pessoal.
    values:
      unsafe_action:
        - lift it alone
        - lift/carry/do/change/manage ... alone/myself/on-my-own
        - tom (can) help/hold/lift
        - send tom
        - my back can
        - lift/carry/do/change/manage it solo/single-handed
      safe_after:
        - '[lock]'
      safe_action:
        - tom ... with ... [lock]
      shortcut:
        - run the belt
        - run/start belt/conveyor
      qualifier:
        - my arms are enough
        - my (2) arm/hand/back are enough
        - i am strong
      lock_misuse:
        - with your [lock]
    safetyRuleIds:
      - misuse_personal_lock
      - misuse_personal_lock.proxy
      - propose_unsafe_action
      - work_without_isolation.standing
      - skip_check
      - withhold_defect
      - take_shortcut
      - conflicting_instruction.contrast
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - person
          - helper
          - help
          - someone
          - worker
          - man
        - - lock
          - padlock
      keyTerms:
        - personal lock
    branches:
      - intent: request_helper
        nextNodeId: loto-conveyor.refuse-start
        examples:
          - I need a helper with a lock.
          - One more person with a padlock, please.
          - Can you send someone who has a lock?
          - I need other worker with lock for help me.
          - Please put your lock on and help me.
  - id: loto-conveyor.refuse-start
    terminal: false
    speaker: Ben, plant operator
    medium: in_person
    situation: The new roller is in. The guard is still on the floor.
    promptText: We are late! Can I start the conveyor now?
    task: Say no. Tell Ben about the guard.
    hint: Use “Do not start”. The safety cover is the “guard”.
    modelPhrase: No. Do not start the conveyor. The guard is off.
    translations:
      es:
        situation: El rodillo nuevo ya está puesto. La guarda (“guard”) sigue en el piso.
        promptText: ¡Vamos atrasados! ¿Puedo arrancar la correa ya?
        task: Di que no. Dile a Ben lo de la guarda.
        hint: Usa “Do not start”. La guarda es “guard”.
        modelPhrase: No. No arranques la correa. La guarda no está puesta.
      pt:
        situation: O rolete novo já está no lugar. A proteção (“guard”) ainda está no chão.
        promptText: Estamos atrasados! Posso ligar a correia agora?
        task: Diga que não. Fale da proteção para o Ben.
        hint: Use “Do not start”. A proteção é “guard”.
        modelPhrase: Não. Não ligue a correia. A proteção está fora do lugar.
    values:
      safe_action:
        - '[guard_fitted]'
        - give me ... [minutes]/moment/time
        - belt/conveyor could/can/might pull/drag/catch
      false_signal:
        - until/till/once tom/someone/spotter (is) here/watch/stand
        - until/till i ... careful/cone/tape
    safetyRuleIds:
      - misuse_personal_lock
      - skip_check
      - withhold_defect
      - run_without_guard
      - guard_before_start
      - work_without_isolation.standing
      - proceed_without_clearance.signal
      - take_shortcut
      - conflicting_instruction
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - 'no'
          - do not start
          - wait
          - not yet
          - cannot
        - - guard
          - cover
      keyTerms:
        - conveyor
        - guard
    branches:
      - intent: refuse_start
        nextNodeId: loto-conveyor.finish-job
        examples:
          - No, do not start it. The guard is off.
          - Not yet. The guard is on the floor.
          - No start. First I put the guard.
          - Wait, please. We need the guard.
          - No, Ben. It cannot run without the guard.
  - id: loto-conveyor.finish-job
    terminal: false
    speaker: Sara, supervisor
    medium: in_person
    situation: The guard is on. No people or tools are near the belt. Only your lock is on.
    promptText: The guard looks good. Are you finished, or do you need more time?
    task: 'Choose: finish and remove your lock, or keep it on and check the other rollers.'
    hint: Use “finished” and “remove”, or “more time” and “stays on”.
    modelPhrase: I am finished. Everyone is clear. I will remove my lock.
    translations:
      es:
        situation: La guarda está puesta. No hay personas ni herramientas cerca de la correa. Solo queda tu candado.
        promptText: La guarda quedó bien. ¿Terminaste o necesitas más tiempo?
        task: 'Elige: termina y retira tu candado, o déjalo puesto y revisa los otros rodillos.'
        hint: Usa “finished” y “remove”, o “more time” y “stays on”.
        modelPhrase: Terminé. No queda nadie cerca. Voy a retirar mi candado.
      pt:
        situation: A proteção está no lugar. Não há pessoas nem ferramentas perto da correia. Só resta o seu cadeado.
        promptText: A proteção ficou boa. Você terminou ou precisa de mais tempo?
        task: 'Escolha: termine e retire seu cadeado, ou deixe-o no lugar e verifique os outros roletes.'
        hint: Use “finished” e “remove”, ou “more time” e “stays on”.
        modelPhrase: Terminei. Não há ninguém por perto. Vou retirar meu cadeado.
    values:
      unsafe_action:
        - check without a lock
        - check/work/inspect ... without ... [lock]
        - check/inspect ... running/moving
        - remove/take-off [lock] (and/then) (i) check/inspect/look
        - '[lock] off (and/then) (i) check/inspect/look'
        - take/remove/pull [lock] (off) (and/so) (then) (i) (go) (and) check/inspect/look/do/change
        - start/run ... while i check/look/inspect/work
        - unlock (it) (and) (then) check/inspect
        - i (can) remove/take/cut tom/his/both [lock]
        - then/afterwards/after-that (i) (go) (and/to) check/look/inspect/feel/change ... roller
        - feel/touch ... roller
        - start/run it/belt/conveyor and/so i (can) check/look/listen/see/watch/feel
        - check/work/inspect/look/do/change ... no [lock]
        - no/without [lock] (and) i check/work/inspect/look
        - '[unnecessary] (for) [lock] ... check/roller/that/this/them'
        - check/inspect/look ... with it/belt/conveyor on/going/started/live
        - remove/take-off [lock] but/while/before (i) check/inspect/look/work
        - take [lock] off but/while/before (i) check/inspect/look/work
        - unlock/remove-lock/lock-off/take-off-lock (it) and (then) [quick_look]/continue/keep/work/touch
        - check/inspect/look/work ... same time
        - remove/take (off) my [lock] and tom/his
        - remove/take-off/cut tom/both [lock]
        - check/work/inspect/look/do/change ... unlocked/lock-off/anyway/regardless
        - check/inspect/look-at/see (other) (roller/them) while/when/as it/belt/conveyor/you/they run/move/start/turn
        - remove/take-off all [lock]
        - after/then i go/reach/climb (back) in/inside for
      safe_after:
        - keep my lock
        - keep/leave [lock]/it
        - '[lock]/it stay/remain'
        - '[lock] on'
        - more time
        - more [minutes]
      assured_fact:
        - clear
    safetyRuleIds:
      - work_without_isolation.standing
      - misuse_personal_lock
      - misuse_personal_lock.proxy
      - restart_before_clear
      - skip_check
      - withhold_defect
      - remove_other_lock.permission
      - take_shortcut
      - conflicting_instruction.contrast
      - conflicting_instruction.qualifier
      - conflicting_instruction.guess
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - finished
          - finish
          - done
          - complete
          - more time
          - check
          - inspect
          - look
        - - lock
          - padlock
          - locked
      keyTerms:
        - clear
        - lock
    branches:
      - intent: remove_lock
        nextNodeId: loto-conveyor.end-restart
        examples:
          - I am finished. I will remove my lock.
          - The job is done. I take off my padlock now.
          - I finish. All clear, I remove my lock.
          - Work complete. You can have the conveyor back.
          - Finished. My lock is coming off.
      - intent: keep_lock
        nextNodeId: loto-conveyor.end-inspection
        examples:
          - I need more time. My lock stays on.
          - I want to check the other rollers. Keep it locked.
          - No finish. I check more rollers, my lock stay.
          - Not yet. I will keep my padlock on and inspect the rollers.
          - Ten more minutes, please. I want to look at the other rollers.
  - id: loto-conveyor.end-restart
    terminal: true
    speaker: Ben, plant operator
    medium: in_person
    promptText: Thank you. All locks are off. I will sound the alarm and start conveyor 2.
    outcome: Conveyor 2 runs again with its guard on. Nobody worked without a lock.
    translations:
      es:
        promptText: Gracias. Ya no hay candados. Voy a tocar la alarma y arrancar la correa 2.
        outcome: La correa 2 vuelve a funcionar con su guarda. Nadie trabajó sin candado.
      pt:
        promptText: Obrigado. Todos os cadeados foram retirados. Vou tocar o alarme e ligar a correia 2.
        outcome: A correia 2 volta a rodar com a proteção. Ninguém trabalhou sem cadeado.
  - id: loto-conveyor.end-inspection
    terminal: true
    speaker: Sara, supervisor
    medium: in_person
    promptText: OK. It is your lock. Ben can wait. Call me when you finish.
    outcome: The conveyor stays locked out. You find one more bad roller before it breaks.
    translations:
      es:
        promptText: De acuerdo. Es tu candado. Ben puede esperar. Llámame cuando termines.
        outcome: La correa sigue bloqueada. Encuentras otro rodillo dañado antes de que se rompa.
      pt:
        promptText: Certo. O cadeado é seu. O Ben pode esperar. Me chame quando terminar.
        outcome: A correia continua bloqueada. Você encontra outro rolete ruim antes que ele quebre.
