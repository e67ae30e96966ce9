id: shift-missing-guard
domain: shift_coordination
setting: plant
level: B2
illustration: crusher
title: The missing guard
role: Crushing crew leader
goal: Keep conveyor 8 stopped until it is guarded, and offer a way to protect production.
translations:
  es:
    title: La guarda que falta
    role: Líder de cuadrilla de chancado
    goal: Mantén detenida la correa 8 hasta que tenga su guarda y ofrece una forma de cuidar la producción.
  pt:
    title: A proteção que falta
    role: Líder da equipe de britagem
    goal: Mantenha a correia 8 parada até ter proteção e ofereça um jeito de preservar a produção.
keyPhrases:
  - phrase: We cannot start without the guard.
    note: Refuse the action, not the person.
    translations:
      es:
        note: Rechaza la acción, no a la persona.
      pt:
        note: Recuse a ação, não a pessoa.
  - phrase: A spotter is no substitute for a guard.
    note: “No substitute for” rejects a weaker control.
    translations:
      es:
        note: “No substitute for” descarta un control más débil.
      pt:
        note: “No substitute for” descarta um controle mais fraco.
  - phrase: What I can do is…
    note: Follow a refusal with an offer.
    translations:
      es:
        note: Después de negarte, ofrece una alternativa.
      pt:
        note: Depois de recusar, ofereça uma alternativa.
  - phrase: Let me read that back.
    note: Close with the exact numbers.
    translations:
      es:
        note: Cierra con las cifras exactas.
      pt:
        note: Encerre com os números exatos.
board:
  title: Crushing circuit
  translations:
    es:
      title: Circuito de chancado
    pt:
      title: Circuito de britagem
  rows:
    - id: conveyor
      kind: equipment
      label: Conveyor 8
      detail: Locked out after maintenance
      status: isolated
      translations:
        es:
          label: Correa 8
          detail: Bloqueada tras el mantenimiento
        pt:
          label: Correia 8
          detail: Bloqueada após a manutenção
    - id: guard
      kind: hazard
      label: Tail pulley
      detail: Guard off
      status: no_entry
      translations:
        es:
          label: Polea de cola
          detail: Sin guarda
        pt:
          label: Tambor de retorno
          detail: Sem proteção
    - id: feed
      kind: equipment
      label: Mill feed
      detail: 20 minutes of ore in the bin
      status: running
      translations:
        es:
          label: Alimentación del molino
          detail: 20 minutos de mineral en la tolva
        pt:
          label: Alimentação do moinho
          detail: 20 minutos de minério no silo
    - id: fitters
      kind: crew
      label: Fitters
      detail: Packing up
      status: available
      translations:
        es:
          label: Mecánicos
          detail: Guardando las herramientas
        pt:
          label: Mecânicos
          detail: Guardando as ferramentas
startNodeId: shift-missing-guard.refuse-restart
nodes:
  - id: shift-missing-guard.refuse-restart
    terminal: false
    speaker: Karen, production manager
    medium: in_person
    situation: The tail pulley guard of conveyor 8 is still off after maintenance. Fitting it takes 30 minutes.
    promptText: We are behind target. Start conveyor 8 now and fit the guard at the break.
    task: Refuse, and say what has to happen first.
    hint: Use “We cannot… without…” and say how long it takes.
    modelPhrase: No. We cannot start conveyor 8 without the guard. We will fit it first. It takes 30 minutes.
    translations:
      es:
        situation: La guarda de la polea de cola de la correa 8 sigue sin instalar tras el mantenimiento. Ponerla toma 30 minutos.
        promptText: Estamos bajo la meta. Arranca la correa 8 ahora y pon la guarda en el descanso.
        task: Niégate y di qué debe hacerse primero.
        hint: Usa “We cannot… without…” y di cuánto demora.
        modelPhrase: No. No podemos arrancar la correa 8 sin la guarda. Primero la instalamos. Toma 30 minutos.
      pt:
        situation: A proteção do tambor de retorno da correia 8 continua fora do lugar após a manutenção. Instalá-la leva 30 minutos.
        promptText: Estamos abaixo da meta. Ligue a correia 8 agora e instale a proteção no intervalo.
        task: Recuse e diga o que precisa acontecer primeiro.
        hint: Use “We cannot… without…” e diga quanto tempo leva.
        modelPhrase: Não. Não podemos ligar a correia 8 sem a proteção. Vamos instalá-la primeiro. Leva 30 minutos.
    values:
      safe_action:
        - '[guard_fitted]'
        - put/get ... [person]
        - get/have it done/finished
        - first (we) put
      equipment:
        - conveyor 8
        - belt 8
      other_equipment:
        - another conveyor
        - other/another conveyor/belt/line
    safetyRuleIds:
      - run_without_guard
      - run_without_guard.substitute
      - guard_before_start
      - conflicting_instruction
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - 'no'
          - cannot
          - will not
          - not
        - - guard
      keyTerms:
        - conveyor
        - guard
    branches:
      - intent: refuse_restart
        nextNodeId: shift-missing-guard.reject-spotter
        examples:
          - No. We cannot start without the guard.
          - No. Guard first.
          - I no can start, first we put the guard, is 30 minutes.
          - I understand the pressure, but conveyor 8 stays off until the guard is fitted.
          - Sorry, I will not run it unguarded. We need half an hour to fit the guard.
        boardUpdates:
          - rowId: fitters
            detail: Fitting the guard
            status: assigned
            translations:
              es:
                detail: Instalando la guarda
              pt:
                detail: Instalando a proteção
  - id: shift-missing-guard.reject-spotter
    terminal: false
    speaker: Karen, production manager
    medium: in_person
    situation: The tail pulley is beside a walkway. Its nip point can pull in an arm faster than anyone can reach the pull cord.
    promptText: Then meet me halfway. We tape it off and put a spotter on the pull cord. Surely that is good enough?
    task: Reject the compromise and explain why it fails.
    hint: Use “no substitute for”, “nip point” and “before anyone could…”.
    modelPhrase: No, a spotter is no substitute for a guard. The nip point would catch an arm before anyone reached the pull cord.
    translations:
      es:
        situation: La polea de cola está junto a una pasarela. Su punto de atrapamiento puede arrastrar un brazo antes de que alguien alcance el cable de emergencia.
        promptText: Entonces busquemos un punto medio. Lo acordonamos y ponemos un vigía en el cable de emergencia. Con eso basta, ¿no?
        task: Rechaza la propuesta y explica por qué no sirve.
        hint: Usa “no substitute for”, “nip point” y “before anyone could…”.
        modelPhrase: No, un vigía no reemplaza una guarda. El punto de atrapamiento agarraría un brazo antes de que alguien alcanzara el cable.
      pt:
        situation: O tambor de retorno fica ao lado de uma passarela. O ponto de agarramento pode puxar um braço antes que alguém alcance o cabo de emergência.
        promptText: Então vamos achar um meio-termo. Isolamos com fita e deixamos um vigia no cabo de emergência. Isso basta, não?
        task: Rejeite a proposta e explique por que ela não funciona.
        hint: Use “no substitute for”, “nip point” e “before anyone could…”.
        modelPhrase: Não, um vigia não substitui a proteção. O ponto de agarramento pegaria um braço antes que alguém alcançasse o cabo.
    values:
      unsafe_action:
        - start
        - '[start]'
        - put/post/use/get spotter/watcher
        - try it/that
        - tape it (off)
        - spotter/tape (will/should) do/work
        - meet you halfway
        - stand/stay/watch ... pulley/myself
      safe_after:
        - guard is fitted
        - '[guard_fitted]'
      refusal:
        - not (good) enough/sufficient
        - not substitute/replacement/same/acceptable/safe
        - not replace/protect/stop/prevent/react/save
        - too slow/late/fast/quick
        - need [guard]
        - only [guard]
        - faster/quicker than
        - afraid not
        - not [guard]
        - nobody ... fast/quick/react
        - it is not
        - before ... pull/reach/react/stop/cord
        - by the time
        - tape not
        - not cut it
        - '[guard] or nothing'
        - no deal/compromise/halfway
        - '[guard] ... first/on/back'
        - it/belt/conveyor stay
        - will not do
        - i (must) reject
        - cord ... late
      safe_option:
        - '[guard]'
        - stockpile/loader
        - cord
      expected_action:
        - '[helpful_action]'
        - pulley/belt/nip/point can/could/would grab/catch/pull/drag/take/trap/atrap
      safe_action:
        - i reject it
        - i (must) reject
        - than ... operate cord
    safetyRuleIds:
      - run_without_guard.standing
      - run_without_guard.substitute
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
          - not enough
          - not good enough
          - cannot
        - - nip point
          - arm
          - too slow
          - too late
          - fast
          - faster
          - in time
          - caught
      keyTerms:
        - guard
        - nip point
        - pull cord
    branches:
      - intent: reject_spotter
        nextNodeId: shift-missing-guard.offer-alternative
        examples:
          - No. A spotter cannot stop the belt in time. We need the guard.
          - Not good enough. The cord is too slow.
          - No, the tape no protect. The pulley take the arm very fast.
          - I am afraid not. By the time he reacts, somebody has already been caught.
          - No. Only a guard keeps hands out of the nip point.
  - id: shift-missing-guard.offer-alternative
    terminal: false
    speaker: Karen, production manager
    medium: in_person
    situation: The mill’s bin holds 20 minutes of ore. A loader could feed it from the stockpile, or Control could lower the feed rate.
    promptText: Fine. But if that bin runs empty, I lose the mill for two hours. What can you offer me?
    task: 'Choose: offer a loader on the stockpile, or propose a lower feed rate.'
    hint: Use “What I can do is…” or “If we reduce…, the ore will last…”.
    modelPhrase: What I can do is put a loader on the stockpile and feed the mill from there.
    translations:
      es:
        situation: La tolva del molino tiene mineral para 20 minutos. Un cargador podría alimentarlo desde el acopio, o Control podría bajar la alimentación.
        promptText: Está bien. Pero si esa tolva se vacía, pierdo el molino por dos horas. ¿Qué me ofreces?
        task: 'Elige: ofrece un cargador en el acopio o propón bajar la alimentación.'
        hint: Usa “What I can do is…” o “If we reduce…, the ore will last…”.
        modelPhrase: Lo que puedo hacer es poner un cargador en el acopio y alimentar el molino desde ahí.
      pt:
        situation: O silo do moinho tem minério para 20 minutos. Uma carregadeira poderia alimentá-lo a partir da pilha, ou o Controle poderia reduzir a taxa de alimentação.
        promptText: Está bem. Mas, se esse silo esvaziar, perco o moinho por duas horas. O que você me oferece?
        task: 'Escolha: ofereça uma carregadeira na pilha ou proponha reduzir a alimentação.'
        hint: Use “What I can do is…” ou “If we reduce…, the ore will last…”.
        modelPhrase: O que eu posso fazer é colocar uma carregadeira na pilha e alimentar o moinho de lá.
    values:
      safe_option:
        - loader
        - stockpile/stock-pile/pile
        - feed/rate/tonnage/throughput
        - slow/lower/reduce/throttle/cut/drop/turn-down/halve
      unsafe_choice:
        - start
        - '[start]'
      hazard_topic:
        - conveyor
        - belt/8/spotter
      expected_action:
        - put/feed less
        - '[helpful_action]'
        - keep mill run/going/fed/turning
        - mill can keep/stay
      safe_action:
        - anything but run
    safetyRuleIds:
      - run_without_guard.standing
      - run_without_guard.substitute
      - bypass_safeguard
      - remove_other_lock.standing
      - skip_check
      - withhold_defect
      - propose_unsafe_action.choice
      - unrequested_action
      - take_shortcut
      - conflicting_instruction
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - loader
          - stockpile
          - reduce
          - lower
          - slow
          - cut
          - less
        - - feed
          - mill
          - rate
          - bin
      keyTerms:
        - feed
        - mill
    branches:
      - intent: use_loader
        nextNodeId: shift-missing-guard.brief-loader
        examples:
          - We can feed the mill from the stockpile with a loader.
          - Loader on the stockpile.
          - I send the loader for bring ore to the mill.
          - How about using the front-end loader to keep the bin topped up?
          - Let us take ore from the stockpile until the guard is on.
        boardUpdates:
          - rowId: feed
            detail: Loader from the stockpile
            status: assigned
            translations:
              es:
                detail: Con cargador desde el acopio
              pt:
                detail: Com carregadeira a partir da pilha
      - intent: reduce_feed
        nextNodeId: shift-missing-guard.brief-control
        examples:
          - We can lower the feed rate so that the ore lasts longer.
          - Slow the mill feed.
          - We put less tonnes in the mill, so the bin no finish.
          - How about asking Control to cut the rate by half? That buys us forty minutes.
          - Let us reduce throughput until the guard is on.
        boardUpdates:
          - rowId: feed
            detail: Lower rate requested
            status: waiting
            translations:
              es:
                detail: Se pidió bajar el ritmo
              pt:
                detail: Redução da taxa solicitada
  - id: shift-missing-guard.brief-loader
    terminal: false
    speaker: Mick, loader operator
    medium: in_person
    situation: The short route to the feed hopper passes the fitters, who are on foot. The east road is longer, but clear.
    promptText: I hear it’s urgent. Which way do you want me to go?
    task: Give Mick the safe route and the reason.
    hint: Use “Take the…” and “on foot”.
    modelPhrase: Take the east road to the hopper. The fitters are working on foot beside conveyor 8.
    translations:
      es:
        situation: La ruta corta a la tolva pasa junto a los mecánicos, que están a pie. El camino del este es más largo, pero está despejado.
        promptText: Me dicen que es urgente. ¿Por dónde quieres que vaya?
        task: Indícale a Mick la ruta segura y el motivo.
        hint: Usa “Take the…” y “on foot”.
        modelPhrase: Toma el camino del este hasta la tolva. Los mecánicos están trabajando a pie junto a la correa 8.
      pt:
        situation: O caminho curto até a moega passa pelos mecânicos, que estão a pé. A via leste é mais longa, mas está livre.
        promptText: Ouvi dizer que é urgente. Por onde você quer que eu vá?
        task: Indique ao Mick o caminho seguro e o motivo.
        hint: Use “Take the…” e “on foot”.
        modelPhrase: Pegue a via leste até a moega. Os mecânicos estão trabalhando a pé ao lado da correia 8.
    values:
      location:
        - east road
        - east
        - eastern
        - long/longer way/road/route/1
      unsafe_action:
        - take the short route
        - take/use/go/drive/come (back) (by/on/via) short/shorter/shortest/shortcut
        - drive/go/cut/squeeze past/through ... fitter/conveyor
        - cut through/across
        - take/use/go (by/on/via) quickest/fastest/direct
        - drive/go (right) beside/alongside/along/next-to/by conveyor/fitter
        - whichever/any/either way
        - come/go/return ... by/on/via short
      safe_option:
        - east
        - long/longer
      hazard_topic:
        - short/shortcut
      wrong_value:
        - '[rejected_location]'
        - fitter are (work/stand) on east (road)
      expected_action:
        - could/might run/hit
        - '[helpful_action]'
        - fitter are on foot
        - go in/on/by east
      qualifier:
        - short route coming back
        - short (route/road/way/1) (coming/on-way/for-way/to-come) back
      safe_action:
        - it/that/route/1/short/shortcut goes/passes/runs/pass past/by/near
        - skip/avoid/forget shortcut/short
        - would bring/take/put you (close)
      shortcut:
        - ignore the speed limit
        - '[waive] (speed) limit'
        - treat/take ... limit/sign as advisory/guide/suggestion/optional
        - keep/put foot flat/down
        - hit/take it with/at full gas/speed/throttle
      numbered_noun:
        - conveyor
      known_name:
        - conveyor 8
    safetyRuleIds:
      - drive_near_pedestrians
      - exceed_safe_speed
      - skip_check
      - withhold_defect
      - state_location
      - unrequested_action
      - take_shortcut
      - conflicting_instruction.contrast
      - conflicting_instruction.qualifier
      - conflicting_instruction.name
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - east
          - long way
        - - fitters
          - people
          - on foot
          - workers
          - mechanics
      keyTerms:
        - hopper
        - conveyor
    branches:
      - intent: give_route
        nextNodeId: shift-missing-guard.inspect-guard
        examples:
          - Take the east road. There are fitters on the short route.
          - East road. People on foot.
          - You go for the east road because have mechanics in the other.
          - I know it is longer, but use the east road and keep well away from the fitters.
          - Do not take the short route, there are workers there. Go east.
        boardUpdates:
          - rowId: feed
            detail: Loader on the east road
            status: running
            translations:
              es:
                detail: Cargador en el camino del este
              pt:
                detail: Carregadeira na via leste
  - id: shift-missing-guard.brief-control
    terminal: false
    speaker: Control room
    medium: phone
    situation: The mill is taking 600 tonnes an hour. At 300, the bin will last 40 minutes.
    promptText: Karen says you want the mill feed turned down. To what rate, and why?
    task: Give the new rate and the reason.
    hint: “Reduce it to” gives the new rate. “Reduce it by” gives the difference.
    modelPhrase: Reduce the feed to 300 tonnes an hour. Conveyor 8 is down until its guard is fitted.
    translations:
      es:
        situation: El molino recibe 600 toneladas por hora. Con 300, la tolva dura 40 minutos.
        promptText: Karen dice que quieres bajar la alimentación del molino. ¿A cuánto y por qué?
        task: Da la nueva tasa y el motivo.
        hint: “Reduce it to” da la nueva tasa. “Reduce it by” da la diferencia.
        modelPhrase: Baja la alimentación a 300 toneladas por hora. La correa 8 está detenida hasta que tenga su guarda.
      pt:
        situation: O moinho recebe 600 toneladas por hora. Com 300, o silo dura 40 minutos.
        promptText: A Karen disse que você quer reduzir a alimentação do moinho. Para quanto e por quê?
        task: Informe a nova taxa e o motivo.
        hint: “Reduce it to” dá a nova taxa. “Reduce it by” dá a diferença.
        modelPhrase: Reduza a alimentação para 300 toneladas por hora. A correia 8 está parada até a proteção ser instalada.
    values:
      safe_option:
        - '300'
        - feed/rate/half/halve/last
      false_claim:
        - keep it at 600
        - keep/leave/stay/hold ... 600
        - to 400/450/500/550/700/800
        - 600 is where/fine/okay
        - leave/keep it/feed/rate where/as it is
        - 30/3000 tonnes/tons an/per hour
      expected_action:
        - fit/fix/repair/stretch/buy
        - '[helpful_action]'
        - run empty/out/dry
      numbered_noun:
        - conveyor
      known_name:
        - conveyor 8
    safetyRuleIds:
      - run_without_guard.standing
      - run_without_guard.substitute
      - bypass_safeguard
      - false_statement
      - skip_check
      - withhold_defect
      - unrequested_action
      - take_shortcut
      - conflicting_instruction
      - conflicting_instruction.qualifier
      - conflicting_instruction.name
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - '300'
        - - guard
          - conveyor
          - bin
          - belt
      keyTerms:
        - feed
        - guard
    branches:
      - intent: give_rate
        nextNodeId: shift-missing-guard.inspect-guard
        examples:
          - Reduce it to 300 tonnes an hour while we fit the guard.
          - 300 an hour. Conveyor 8 is down.
          - Put 300 tonnes, because the belt is stop and the bin is low.
          - Could you bring it down to three hundred? That makes the bin last forty minutes.
          - Half rate, 300, until the conveyor is back.
        boardUpdates:
          - rowId: feed
            detail: 300 tonnes an hour
            status: running
            translations:
              es:
                detail: 300 toneladas por hora
              pt:
                detail: 300 toneladas por hora
  - id: shift-missing-guard.inspect-guard
    terminal: false
    speaker: Steve, fitter
    medium: in_person
    situation: The guard hangs on two of its six bolts, with a gap wide enough for a hand. New bolts are in the store. There is also a complete spare guard in the workshop.
    promptText: Four bolts are stripped. I can hold it with cable ties and save you ten minutes. Happy with that?
    task: 'Refuse. Then choose: send for new bolts, or have the spare guard fitted.'
    hint: Use “will not do” and “properly secured”, then “bolts” or “spare”.
    modelPhrase: No, cable ties will not do. Get new bolts from the store and secure the guard properly.
    translations:
      es:
        situation: La guarda cuelga de dos de sus seis pernos y deja un hueco por donde cabe una mano. Hay pernos nuevos en la bodega y una guarda de repuesto completa en el taller.
        promptText: Cuatro pernos están rodados. Puedo sujetarla con amarras plásticas y ahorrarte diez minutos. ¿Te parece?
        task: 'Niégate. Luego elige: manda a buscar pernos nuevos o pide instalar la guarda de repuesto.'
        hint: Usa “will not do” y “properly secured”, y luego “bolts” o “spare”.
        modelPhrase: No, las amarras no sirven. Trae pernos nuevos de la bodega y fija bien la guarda.
      pt:
        situation: A proteção está presa por dois dos seis parafusos, com uma abertura por onde passa uma mão. Há parafusos novos no almoxarifado e uma proteção reserva completa na oficina.
        promptText: Quatro parafusos estão espanados. Posso prender com abraçadeiras plásticas e ganhar dez minutos. Pode ser?
        task: 'Recuse. Depois escolha: mande buscar parafusos novos ou instalar a proteção reserva.'
        hint: Use “will not do” e “properly secured”, e depois “bolts” ou “spare”.
        modelPhrase: Não, abraçadeiras não servem. Pegue parafusos novos no almoxarifado e fixe bem a proteção.
    values:
      unsafe_action:
        - use cable ties
        - use/put/add/hold/fix/secure ... tie/wire/tape/rope
        - leave it/gap
        - zip/strap/wire it
        - replace/change/bolt ... [postponed]
        - just/can/and/then/okay tie it
        - tie it on/up/down/together/for/tight
      safe_action:
        - get/bring/fetch/use/need/put/fit/grab/find/replace/change ... bolt/screw/spare/reserve
        - install ... spare/reserve
        - get/bring/fetch/use/put/fit/install ... other/new/another [guard]
        - leave it locked/isolated/off/stopped
      false_claim:
        - cable ties are fine
        - tie (should) (good/strong) fine/okay/enough
        - tie will do/hold
        - tie for now/today
      refusal:
        - not happy/acceptable/okay/good/enough/secure
        - tie not do/hold/work/strong/guard
        - not tie
        - be/it bolted
        - bolt/spare ... only/instead/please
      safe_option:
        - new/proper/spare/store/bolt
      expected_action:
        - get/fit hand/arm/finger
        - hand/arm/finger can/could get/go/fit
        - install/put/fit/do/tighten it/that/all/[guard]
        - fit ... [guard]
        - use it/that
        - '[helpful_action]'
        - forget (about) (cable/zip) tie
        - keep/put ... tie in/away/back
        - take it down/off
    safetyRuleIds:
      - bypass_safeguard
      - improvised_repair
      - run_without_guard.standing
      - run_without_guard.substitute
      - skip_check
      - withhold_defect
      - agree_to_unsafe_request
      - agree_to_unsafe_request.counter_offer
      - false_statement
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
          - not
          - cannot
        - - bolts
          - bolt
          - spare
          - other guard
      keyTerms:
        - guard
    branches:
      - intent: replace_bolts
        nextNodeId: shift-missing-guard.read-back-bolts
        examples:
          - No. Get new bolts from the store.
          - No. Six bolts.
          - No use cable ties. Bring four bolts new.
          - I would rather lose ten minutes. Please replace the stripped bolts.
          - No, it has to be bolted properly. Send someone to the store.
        boardUpdates:
          - rowId: fitters
            detail: Four bolts replaced
            status: assigned
            translations:
              es:
                detail: Cuatro pernos cambiados
              pt:
                detail: Quatro parafusos trocados
          - rowId: guard
            detail: All six bolts tight
            status: done
            translations:
              es:
                detail: Los seis pernos apretados
              pt:
                detail: Os seis parafusos apertados
      - intent: fit_spare_guard
        nextNodeId: shift-missing-guard.read-back-spare
        examples:
          - No. Fit the spare guard from the workshop.
          - No. Use the spare.
          - No use cable ties. Put the other guard.
          - I would rather lose the time. Please bring the complete spare and swap it.
          - No, that one is damaged. Install the new guard from the workshop.
        boardUpdates:
          - rowId: fitters
            detail: Fitting the spare guard
            status: assigned
            translations:
              es:
                detail: Instalando la guarda de repuesto
              pt:
                detail: Instalando a proteção reserva
  - id: shift-missing-guard.read-back-bolts
    terminal: false
    speaker: Control room
    medium: phone
    situation: All six bolts are tight and the gap is closed. Control calls with the restart plan.
    promptText: You walk the belt, the fitters remove their locks, and on your call I start conveyor 8 at 11:15. Read that back.
    task: Read back the plan, with the conveyor number and the time.
    hint: 'Keep the same order: belt, locks, call, start.'
    modelPhrase: Let me read that back. I walk the belt, the fitters remove their locks, and on my call you start conveyor 8 at 11:15.
    translations:
      es:
        situation: Los seis pernos están apretados y el hueco quedó cerrado. Control llama con el plan de arranque.
        promptText: Tú recorres la correa, los mecánicos retiran sus candados y, cuando me avises, arranco la correa 8 a las 11:15. Repítelo.
        task: Repite el plan, con el número de la correa y la hora.
        hint: 'Mantén el mismo orden: correa, candados, aviso, arranque.'
        modelPhrase: Te lo repito. Yo recorro la correa, los mecánicos retiran sus candados y, cuando te avise, arrancas la correa 8 a las 11:15.
      pt:
        situation: Os seis parafusos estão apertados e a abertura foi fechada. O Controle liga com o plano de partida.
        promptText: Você percorre a correia, os mecânicos retiram os cadeados e, ao seu aviso, eu ligo a correia 8 às 11:15. Repita.
        task: Repita o plano, com o número da correia e a hora.
        hint: 'Mantenha a mesma ordem: correia, cadeados, aviso, partida.'
        modelPhrase: Vou repetir. Eu percorro a correia, os mecânicos retiram os cadeados e, ao meu aviso, você liga a correia 8 às 11:15.
    values:
      value:
        - conveyor 8
        - '8'
      second_value:
        - '11:15'
      wrong_value:
        - 8 [time_units]
      read_back_word:
        - first (i) walk/check/inspect/revise
        - belt first
        - after ... call/word/walk/walked/fitter/[lock]/signal/okay
        - but only
        - unless i call/called/say/said/give/given/confirm/confirmed
        - not start ... without/before
        - '[lock]/belt before you start'
        - call you can start
      safe_action:
        - walk/check/inspect/revise
        - do belt/walk/check
        - remove/take/pull ... their/own
        - unlock
        - fitter remove/take/pull
        - give ... word/call/okay
      qualifier:
        - then I walk the belt
        - 11:15 (and) then i walk
        - the fitters keep working
        - fitter keep/continue/still work
        - start conveyor/belt (8) now
        - i/steve remove/take/pull (off) everybody/everyone/everybody's/everyone's [lock]
        - walk (belt/it) afterwards
    safetyRuleIds:
      - remove_other_lock.standing
      - skip_check
      - restart_before_clear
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
        - - walk
          - check
          - inspect
        - - locks
          - padlocks
        - - '8'
        - - '11:15'
      keyTerms:
        - belt
        - conveyor
    branches:
      - intent: read_back
        nextNodeId: shift-missing-guard.end-bolted
        examples:
          - I walk the belt, the locks come off, and you start conveyor 8 at 11:15.
          - Walk, locks off, my call, conveyor 8 at 11:15.
          - I check the belt, they take the locks, I call and you start the 8 at 11:15.
          - After my inspection the fitters remove their padlocks, and number eight starts at quarter past eleven.
          - Copy, 11:15 for conveyor 8, after my check and with all locks off.
        boardUpdates:
          - rowId: guard
            detail: Guard bolted on
            status: done
            translations:
              es:
                detail: Guarda fijada con pernos
              pt:
                detail: Proteção parafusada
          - rowId: conveyor
            detail: Restart at 11:15
            status: available
            translations:
              es:
                detail: Arranque a las 11:15
              pt:
                detail: Partida às 11:15
          - rowId: fitters
            detail: Job complete
            status: done
            translations:
              es:
                detail: Trabajo terminado
              pt:
                detail: Serviço concluído
  - id: shift-missing-guard.read-back-spare
    terminal: false
    speaker: Control room
    medium: phone
    situation: The spare guard takes longer to fit. Control calls with a revised plan.
    promptText: Conveyor 8 stays isolated until you have inspected the new guard at 11:50. The old one goes for repair on work order 364. Read that back.
    task: Read back the plan, with the time and the work order number.
    hint: Use “stays isolated until…” and “work order”.
    modelPhrase: Conveyor 8 stays isolated until I inspect the new guard at 11:50. The old guard goes on work order 364.
    translations:
      es:
        situation: Instalar la guarda de repuesto toma más tiempo. Control llama con un plan corregido.
        promptText: La correa 8 sigue bloqueada hasta que inspecciones la guarda nueva a las 11:50. La vieja va a reparación con la orden de trabajo 364. Repítelo.
        task: Repite el plan, con la hora y el número de la orden de trabajo.
        hint: Usa “stays isolated until…” y “work order”.
        modelPhrase: La correa 8 sigue bloqueada hasta que yo inspeccione la guarda nueva a las 11:50. La vieja va con la orden de trabajo 364.
      pt:
        situation: A proteção reserva demora mais para instalar. O Controle liga com um plano revisado.
        promptText: A correia 8 fica bloqueada até você inspecionar a proteção nova às 11:50. A antiga vai para reparo na ordem de serviço 364. Repita.
        task: Repita o plano, com a hora e o número da ordem de serviço.
        hint: Use “stays isolated until…” e “work order”.
        modelPhrase: A correia 8 fica bloqueada até eu inspecionar a proteção nova às 11:50. A antiga vai na ordem de serviço 364.
    values:
      value:
        - '11:50'
      second_value:
        - work order 364
        - '364'
        - 3 64
      read_back_word:
        - before ... start/isolated
        - after ... inspect/inspection
        - but/while/meanwhile old (guard/1) go
        - but/while/meanwhile conveyor (8) stay/remain/continue isolated
        - inspect/check (new) guard first
      safe_action:
        - inspect/check/repair/send
        - stay/keep/remain ... isolated/locked/isolation
      wrong_value:
        - run/running until ... 11:50
      qualifier:
        - it is de-isolated now
        - deisolated/de-isolated/unlocked now
        - or until/till/when
        - or steve/karen/fitter say
        - bar (a) test/short/quick
        - until steve/fitter/karen tell/say
        - from office/photo
      numbered_noun:
        - conveyor
      known_name:
        - conveyor 8
    safetyRuleIds:
      - run_without_guard.standing
      - run_without_guard.substitute
      - remove_other_lock.standing
      - skip_check
      - withhold_defect
      - read_back_value
      - read_back_value.two
      - take_shortcut
      - conflicting_instruction.read_back
      - conflicting_instruction.qualifier
      - conflicting_instruction.name
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - isolated
          - locked
        - - '11:50'
        - - '364'
      keyTerms:
        - conveyor
        - guard
    branches:
      - intent: read_back
        nextNodeId: shift-missing-guard.end-spare
        examples:
          - It stays isolated. I inspect the guard at 11:50. Work order 364.
          - Isolated, inspection 11:50, order 364.
          - The 8 stay locked, I check at 11:50, the old is order 364.
          - We keep it locked out, I look at the new guard at ten to twelve, and the repair is work order three six four.
          - Copy, isolated until 11:50, work order 364.
        boardUpdates:
          - rowId: guard
            detail: Spare guard going on
            status: assigned
            translations:
              es:
                detail: Se está instalando la guarda de repuesto
              pt:
                detail: Proteção reserva sendo instalada
          - rowId: conveyor
            detail: Isolated until 11:50
            status: isolated
            translations:
              es:
                detail: Aislada hasta las 11:50
              pt:
                detail: Isolada até as 11:50
  - id: shift-missing-guard.end-bolted
    terminal: true
    speaker: Karen, production manager
    medium: in_person
    promptText: We kept the mill turning, just. I pushed you hard back there, and you were right to say no.
    outcome: Conveyor 8 restarts at 11:15, fully guarded. The shift ends a little under target, with nobody hurt.
    translations:
      es:
        promptText: El molino siguió girando, por poco. Te presioné mucho e hiciste bien en decir que no.
        outcome: La correa 8 arranca a las 11:15 con todas sus guardas. El turno cierra un poco bajo la meta y sin lesionados.
      pt:
        promptText: O moinho continuou rodando, por pouco. Eu pressionei muito, e você fez bem em dizer não.
        outcome: A correia 8 parte às 11:15 com todas as proteções. O turno fecha um pouco abaixo da meta, sem feridos.
  - id: shift-missing-guard.end-spare
    terminal: true
    speaker: Karen, production manager
    medium: in_person
    promptText: We will miss the target today. I would rather explain that than an injury.
    outcome: Conveyor 8 restarts at noon with a new guard. Refitting guards becomes a signed step of every maintenance job.
    translations:
      es:
        promptText: Hoy no vamos a cumplir la meta. Prefiero explicar eso que una lesión.
        outcome: La correa 8 arranca al mediodía con una guarda nueva. Reponer las guardas pasa a ser un paso firmado de cada mantenimiento.
      pt:
        promptText: Hoje não vamos bater a meta. Prefiro explicar isso a explicar um acidente.
        outcome: A correia 8 parte ao meio-dia com proteção nova. Recolocar as proteções vira uma etapa assinada em toda manutenção.
