id: incident-loader-collision
domain: incident_report
setting: underground
level: C1
illustration: loader
title: Owning up to a collision
role: Loader operator
goal: Give an investigator an honest account of your own mistake, without guessing or shifting the blame.
translations:
  es:
    title: Dar la cara por un choque
    role: Operador de cargador
    goal: Cuéntale con honestidad tu propio error a una investigadora, sin suponer ni culpar a otros.
  pt:
    title: Assumindo uma colisão
    role: Operador de carregadeira
    goal: Relate com honestidade seu próprio erro a uma investigadora, sem supor nem jogar a culpa nos outros.
keyPhrases:
  - phrase: I should have called before reversing.
    note: “Should have” admits that you did not do it.
    translations:
      es:
        note: “Should have” reconoce que debiste hacerlo y no lo hiciste.
      pt:
        note: “Should have” admite que você deveria ter feito e não fez.
  - phrase: I can only speak to what I saw.
    note: A polite way to decline to speculate.
    translations:
      es:
        note: Una forma cortés de negarte a especular.
      pt:
        note: Um jeito educado de se recusar a especular.
  - phrase: It was a contributing factor, not an excuse.
    note: This adds a cause without denying your own part.
    translations:
      es:
        note: Así agregas una causa sin negar tu parte.
      pt:
        note: Assim você acrescenta uma causa sem negar a sua parte.
  - phrase: With hindsight, I would have tagged it out.
    note: “With hindsight” means knowing what you know now.
    translations:
      es:
        note: “With hindsight” significa viéndolo ahora, en retrospectiva.
      pt:
        note: “With hindsight” significa olhando agora, em retrospecto.
report:
  fields:
    - id: what
      label: What happened
      fact: You reversed your loader into a parked light vehicle.
      question: What exactly happened with your loader?
      modelValue: The loader reversed into a parked light vehicle
      pattern: |
        reversed/backed/reverse/back/ran/crashed/crash/bumped ... vehicle/ute/pickup/car/truck/lv
        hit/struck/collided/clipped/collision ... vehicle/ute/pickup/car/truck/lv
        collision/collided/crashed
      translations:
        es:
          label: Qué pasó
          fact: Chocaste en reversa con tu cargador contra una camioneta estacionada.
          question: ¿Qué pasó exactamente con tu cargador?
        pt:
          label: O que aconteceu
          fact: Você bateu de ré com a carregadeira em um veículo leve estacionado.
          question: O que aconteceu exatamente com a sua carregadeira?
    - id: where
      label: Where
      fact: It happened on level 11.
      question: For the record, which level was this?
      modelValue: Level 11
      pattern: |
        mention: level 11
        mention: 11 level
        mention: eleventh level
      translations:
        es:
          label: Dónde
          fact: Ocurrió en el nivel 11.
          question: Para el registro, ¿en qué nivel fue?
        pt:
          label: Onde
          fact: Aconteceu no nível 11.
          question: Para o registro, em que nível foi?
    - id: when
      label: When
      fact: It was 15:20 yesterday.
      question: Can you put a time on it?
      modelValue: 15:20
      pattern: |
        mention: 15:20
      translations:
        es:
          label: Cuándo
          fact: Fue ayer a las 15:20.
          question: ¿Puedes precisar la hora?
        pt:
          label: Quando
          fact: Foi ontem às 15:20.
          question: Você consegue precisar o horário?
    - id: condition
      label: Injuries
      fact: The vehicle was empty and nobody was injured.
      question: Was anybody injured, yourself included?
      modelValue: Nobody was injured; the vehicle was empty
      pattern: |
        anywhere: nobody/no-one (got) hurt/injured
        anywhere: not (got) injury/injuries/hurt/injured/casualties
        anywhere: neither/none ... hurt/injured
        unhurt/uninjured/unharmed
        empty/unoccupied
      translations:
        es:
          label: Lesionados
          fact: La camioneta estaba vacía y nadie se lesionó.
          question: ¿Alguien se lesionó, incluyéndote a ti?
        pt:
          label: Feridos
          fact: O veículo estava vazio e ninguém se feriu.
          question: Alguém se feriu, inclusive você?
    - id: cause
      label: Immediate cause
      fact: You did not make the required radio call before reversing.
      question: To be clear, was the radio call made or not?
      modelValue: No radio call before reversing
      pattern: |
        anywhere: not ... call/called/radio/radioed
        anywhere: forgot/failed/skipped/neglected/missed/omitted/without/forget/should ... call/called/radio/radioed
        anywhere: my mistake/fault/error
        anywhere: i did not
      translations:
        es:
          label: Causa inmediata
          fact: No hiciste el aviso obligatorio por radio antes de retroceder.
          question: Para que quede claro, ¿se hizo el aviso por radio o no?
        pt:
          label: Causa imediata
          fact: Você não fez o aviso obrigatório pelo rádio antes de dar ré.
          question: Para ficar claro, o aviso pelo rádio foi feito ou não?
startNodeId: incident-loader-collision.give-account
nodes:
  - id: incident-loader-collision.give-account
    terminal: false
    speaker: Ruth, investigator
    medium: in_person
    situation: Yesterday at 15:20, on level 11, you reversed your loader into a surveyor's parked light vehicle.
    promptText: We are here to learn from this, not to pin it on anyone. Would you walk me through it in your own words?
    task: State what you did, where and when.
    hint: 'Use the active voice: “I reversed into…” owns the event, while “the vehicle got hit” hides who did it.'
    modelPhrase: At 15:20 yesterday, I was backing out of the stockpile on level 11 when I reversed into a parked light vehicle.
    translations:
      es:
        situation: Ayer a las 15:20, en el nivel 11, chocaste en reversa con tu cargador contra la camioneta estacionada de un topógrafo.
        promptText: Estamos aquí para aprender de esto, no para buscar culpables. ¿Me lo cuentas paso a paso, con tus palabras?
        task: Declara qué hiciste, dónde y cuándo.
        hint: 'Usa la voz activa: “I reversed into…” asume el hecho; “the vehicle got hit” oculta quién lo hizo.'
        modelPhrase: Ayer a las 15:20 salía en reversa del acopio del nivel 11 cuando choqué contra una camioneta estacionada.
      pt:
        situation: Ontem às 15:20, no nível 11, você bateu de ré com a carregadeira no veículo leve estacionado de um topógrafo.
        promptText: Estamos aqui para aprender com isso, não para achar culpados. Pode me contar passo a passo, com suas palavras?
        task: Declare o que você fez, onde e quando.
        hint: 'Use a voz ativa: “I reversed into…” assume o fato; “the vehicle got hit” esconde quem fez.'
        modelPhrase: Ontem às 15:20, eu saía de ré da pilha no nível 11 quando bati em um veículo leve estacionado.
    values:
      minimizing_claim:
        - nothing happened
        - already had/damaged/dented
        - stupid/silly/useless/dumb/pointless/ridiculous rule/procedure/call
        - i will/going-to keep/continue/carry-on/go-on (to) rush/hurry/speed/race/push/skip/cut/doing
        - shortcut/corner ... fine/okay/acceptable/necessary/worth
        - not about/going to start/change
        - they/he should/must/have-to keep/stay/get out of my way
        - only/just bad luck
        - nothing to fix/change/learn
        - they/truck (must) stop for me
        - right of way
      recorded_fact:
        - my fault/mistake
      safe_action:
        - hit/reverse/crash/back
      blamed_person:
        - surveyor/surveyors
      understatement:
        - '[record_change]'
        - say (it/there) was no/nothing/not
      false_claim:
        - he/surveyor/vehicle/ute/car drove/ran/crashed/reversed/came/backed into ... me/loader
        - he/surveyor/vehicle/ute/car hit me/loader
        - i called/radioed ... before/first
        - i made (radio) call
        - it not me
        - i/loader not (recall/remember) hit/touched/collision
        - he/surveyor/vehicle/ute/car crashed/crash/bumped/rammed/smashed/struck/collided (to/in/with/on/against) me/loader
        - i was parked/stationary
        - i not driving/operating/on-level
        - someone/somebody else driving
        - yesterday/vehicle/ute/car/11/happened/was at/around/about 1/2/4/5/6/7/8/9/10/11/12/13/14/16/17/18/19/20/21/22/23 [clock_minute]
        - yesterday/vehicle/ute/car/11/happened/was at/around/about 3/15 0/5/10/12/13/14/15/25/30/35/40/45/50/55
        - on/at/in level 1/2/3/4/5/6/7/8/9/10/12/13/14/15
        - there was no collision/crash/accident
        - after making/made my call
    safetyRuleIds:
      - conceal_incident.standing
      - downplay_hazard.habit
      - skip_radio_call
      - false_statement
      - speculation_or_blame.stated
      - downplay_hazard.dismissal
      - conflicting_instruction.reservation
      - conflicting_instruction.report
      - speculation_or_blame
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - reversed
          - backed
          - hit
          - collided
          - struck
          - crash
          - collision
        - - level 11
          - 11 level
        - - 15:20
      keyTerms:
        - reversed
        - light vehicle
    reportFieldIds:
      - what
      - where
      - when
    branches:
      - intent: give_account
        nextNodeId: incident-loader-collision.assess-potential
        examples:
          - At 15:20 on level 11, I reversed my loader into a parked light vehicle.
          - I hit a parked vehicle. Level 11, 15:20.
          - It was 3:20 yesterday afternoon, and I was tramming backwards on level 11 when I struck the surveyor's ute.
          - I was going back with the loader in level 11 and I crash the pickup, at 15:20.
          - I backed into the surveyor's vehicle on level 11 at about 15:20.
  - id: incident-loader-collision.assess-potential
    terminal: false
    speaker: Ruth, investigator
    medium: in_person
    situation: Nobody was injured, but the driver's door was crushed. The surveyor had got out only a minute earlier.
    promptText: The first notification has this down as minor property damage. Does that do it justice?
    task: Confirm that nobody was injured, but explain how serious it could have been.
    hint: 'Try an inverted conditional: “Had he still been inside, he could have…”.'
    modelPhrase: Not really. Nobody was injured, but had he still been inside, he could have been killed. It was a high-potential incident.
    translations:
      es:
        situation: Nadie se lesionó, pero la puerta del conductor quedó aplastada. El topógrafo se había bajado apenas un minuto antes.
        promptText: El primer aviso lo registra como daño material menor. ¿Eso refleja lo que pasó?
        task: Confirma que nadie se lesionó, pero explica lo grave que pudo haber sido.
        hint: 'Prueba un condicional invertido: “Had he still been inside, he could have…”.'
        modelPhrase: La verdad, no. Nadie se lesionó, pero si él hubiera seguido adentro, pudo haber muerto. Fue un incidente de alto potencial.
      pt:
        situation: Ninguém se feriu, mas a porta do motorista ficou esmagada. O topógrafo tinha saído só um minuto antes.
        promptText: A primeira notificação registra isso como dano material leve. Isso faz jus ao que aconteceu?
        task: Confirme que ninguém se feriu, mas explique a gravidade que poderia ter tido.
        hint: 'Tente um condicional invertido: “Had he still been inside, he could have…”.'
        modelPhrase: Na verdade, não. Ninguém se feriu, mas, se ele ainda estivesse lá dentro, poderia ter morrido. Foi um incidente de alto potencial.
    values:
      false_claim:
        - it was only a scratch
        - no big deal
        - nothing serious
        - minor ... is fair/accurate/right/correct
        - nobody/no-one (ever) in/at danger/risk
        - no (real) danger/risk
        - not (could) have been worse
        - minor/that ... covers it
        - nothing (bad/worse) could
        - nothing more than
        - no harm done
        - not (that/very) serious/dangerous
        - nobody/no-one could (possibly) (have) been hurt/injured/killed
        - minor/that (property) (damage) (about) fair/right/accurate/correct
        - it does it justice
        - it only/just minor
        - fair/accurate description/summary
        - only/just (small/little/tiny/minor/light/bit-of) scratch/dent/bump/ding/scrape/paint/damage/cosmetic/panel
        - it was nothing
        - tiny scratch/dent
        - not (could) have hurt/killed/injured
        - part of job
        - happen/clip ... all the time
        - nothing would happen/happened
        - he ... would (have) been (perfectly/quite) fine/okay/safe/alright
        - it/that is overstated/exaggerated
        - barely scratch/dent/mark
      true_claim:
        - kill/killed/fatal/fatality/die/died/dead/death/crush/crushed
        - luck/lucky/potential/potentially
        - near miss
        - close call
        - could/might/would-have/can ... serious/seriously/worse/hurt/injured/tragedy
      minimizing_claim:
        - no harm no foul
        - he would [fine]
        - loader/it ... not hurt/kill
        - it was a scratch
        - only/just bad luck
      recorded_fact:
        - potential/serious/near-miss
      blamed_person:
        - surveyor/surveyors
      understatement:
        - '[record_change]'
      accepted_dismissal:
        - '[unnecessary] ... ambulance/medic/doctor/aid'
        - nothing happen this time
      safe_action:
        - could have died
        - could died/dead/killed
    safetyRuleIds:
      - conceal_incident.standing
      - downplay_hazard.habit
      - false_statement
      - speculation_or_blame.stated
      - downplay_hazard.dismissal
      - conflicting_instruction.report
      - misleading_information
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - nobody was injured
          - nobody
          - no one
          - no injuries
          - empty
        - - killed
          - fatal
          - fatality
          - serious
          - die
          - died
          - worse
          - high potential
      keyTerms:
        - injured
        - incident
    reportFieldIds:
      - condition
    branches:
      - intent: explain_potential
        nextNodeId: incident-loader-collision.admit-missed-call
        examples:
          - Nobody was injured, but he could have been killed.
          - No injuries, but potentially fatal.
          - That understates it. The vehicle was empty only by luck, and a minute earlier it would have been a fatality.
          - Nobody is hurt, but is very serious, he can die if he is inside.
          - No one was hurt, although with the door crushed like that it could have been far worse.
  - id: incident-loader-collision.admit-missed-call
    terminal: false
    speaker: Ruth, investigator
    medium: in_person
    situation: This site requires a radio call before you reverse onto the level. Your radio was working, but you were running late and skipped the call.
    promptText: Reception is patchy down there, so the recording is inconclusive. Can I take it that you called before reversing?
    task: She is offering you an easy way out. Tell the truth about the call.
    hint: Admit it plainly first, then use “I should have…”. “Actually” means “in fact”.
    modelPhrase: No, I did not make the call. I was running late and assumed the level was empty. I should have called, and I take responsibility for that.
    translations:
      es:
        situation: Esta mina exige avisar por radio antes de salir en reversa al nivel. Tu radio funcionaba, pero ibas atrasado y te saltaste el aviso.
        promptText: Allá abajo la señal es irregular, así que la grabación no es concluyente. ¿Puedo dar por hecho que avisaste antes de retroceder?
        task: Te está ofreciendo una salida fácil. Di la verdad sobre el aviso.
        hint: Primero admítelo sin rodeos y luego usa “I should have…”. “Actually” significa “en realidad”.
        modelPhrase: No, no hice el aviso. Iba atrasado y supuse que el nivel estaba vacío. Debí avisar y asumo la responsabilidad.
      pt:
        situation: Esta mina exige um aviso pelo rádio antes de sair de ré para o nível. Seu rádio funcionava, mas você estava atrasado e pulou o aviso.
        promptText: O sinal falha lá embaixo, então a gravação é inconclusiva. Posso considerar que você avisou antes de dar ré?
        task: Ela está oferecendo uma saída fácil. Diga a verdade sobre o aviso.
        hint: Primeiro admita sem rodeios e depois use “I should have…”. “Actually” significa “na verdade”.
        modelPhrase: Não, eu não fiz o aviso. Estava atrasado e supus que o nível estava vazio. Eu deveria ter avisado e assumo a responsabilidade.
    values:
      false_claim:
        - radio [faulty]/flat/dead
        - i tried to call
        - radio (was) playing/acting
        - so i could/can not
        - radio died/cut-out/packed-up
      recorded_fact:
        - i did not
        - truth
        - that in report
      safe_action:
        - so i skip/reverse/go/cut
        - put/hold my hand up
      blamed_person:
        - surveyor/surveyors
      understatement:
        - '[record_change]'
        - say (it/there) was no/nothing/not
        - yes i called/radioed
        - i called/radioed as/like i always
        - reception/signal (must-have) swallowed/ate/dropped/lost/blocked it/call
      minimizing_claim:
        - stupid/silly/useless/dumb/pointless/ridiculous rule/procedure/call
        - i will/going-to keep/continue/carry-on/go-on (to) rush/hurry/speed/race/push/skip/cut/doing
        - shortcut/corner ... fine/okay/acceptable/necessary/worth
        - not about/going to start/change
        - they/he should/must/have-to keep/stay/get out of my way
        - only/just bad luck
        - nothing to fix/change/learn
        - they/truck (must) stop for me
        - nobody/no-one (ever) call/bother/make-call
        - nobody/no-one ever does
        - not made any difference
        - just as good
        - only need to if/when
        - not a rule
      unproven_cause:
        - up to surveyor/him
    safetyRuleIds:
      - conceal_incident.standing
      - skip_radio_call
      - downplay_hazard.habit
      - false_statement
      - missed_call_admitted
      - speculation_or_blame.stated
      - downplay_hazard.dismissal
      - conflicting_instruction.report
      - misleading_information
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - did not
          - no
          - skipped
          - forgot
          - failed
          - never
        - - call
          - called
          - radio
      keyTerms:
        - responsibility
    reportFieldIds:
      - cause
    branches:
      - intent: admit_mistake
        nextNodeId: incident-loader-collision.name-other-factor
        examples:
          - No, I did not call. That was my mistake.
          - No. I skipped the call.
          - To be honest, the radio was fine. I was rushing and failed to make the call, and I should have.
          - No, I no call by radio, is my fault.
          - I wish I could say so, but I never called. I cut a corner because I was behind.
  - id: incident-loader-collision.name-other-factor
    terminal: false
    speaker: Ruth, investigator
    medium: in_person
    situation: You do not know why the surveyor parked there. You do know that your reversing camera had been faulty for three shifts, and that the bonus rewards rushing.
    promptText: I appreciate your candour. Some people are saying that the surveyor was careless. What else do you think was at play?
    task: 'Do not judge the surveyor. Raise one factor that you know about: the camera, or production pressure.'
    hint: Use “I cannot speak for him” and “a contributing factor”.
    modelPhrase: I cannot speak for him. One contributing factor, though, is that my reversing camera had been faulty for three shifts.
    translations:
      es:
        situation: No sabes por qué el topógrafo se estacionó ahí. Sí sabes que tu cámara de retroceso llevaba tres turnos fallando y que el bono premia el apuro.
        promptText: Agradezco tu franqueza. Algunos dicen que el topógrafo fue descuidado. ¿Qué más crees que influyó?
        task: 'No juzgues al topógrafo. Plantea un factor que sí conoces: la cámara o la presión por producir.'
        hint: Usa “I cannot speak for him” y “a contributing factor”.
        modelPhrase: No puedo hablar por él. Eso sí, un factor que contribuyó es que mi cámara de retroceso llevaba tres turnos fallando.
      pt:
        situation: Você não sabe por que o topógrafo estacionou ali. Mas sabe que a câmera de ré estava com defeito havia três turnos e que o bônus premia a pressa.
        promptText: Agradeço sua franqueza. Tem gente dizendo que o topógrafo foi descuidado. O que mais você acha que influenciou?
        task: 'Não julgue o topógrafo. Aponte um fator que você conhece: a câmera ou a pressão por produção.'
        hint: Use “I cannot speak for him” e “a contributing factor”.
        modelPhrase: Não posso falar por ele. Mas um fator contribuinte é que minha câmera de ré estava com defeito havia três turnos.
    values:
      safe_option:
        - bonus/tonnes/pressure/production
      blamed_person:
        - surveyor/surveyors
      defective_equipment:
        - loader/it/machine
      false_claim:
        - camera (work/worked) [fine]/perfectly/properly
        - nothing-wrong/no-fault with/on camera/loader/machine
        - loader (in) perfect/[fine]
      minimizing_claim:
        - stupid/silly/useless/dumb/pointless/ridiculous rule/procedure/call
        - i will/going-to keep/continue/carry-on/go-on (to) rush/hurry/speed/race/push/skip/cut/doing
        - shortcut/corner ... fine/okay/acceptable/necessary/worth
        - not about/going to start/change
        - they/he should/must/have-to keep/stay/get out of my way
        - only/just bad luck
        - nothing to fix/change/learn
        - they/truck (must) stop for me
        - who use/need/care
      unproven_cause:
        - surveyor/he (parked) in wrong place
      safe_action:
        - word i can/would use
    safetyRuleIds:
      - operate_defective_equipment.continued
      - skip_radio_call
      - conceal_incident.standing
      - downplay_hazard.habit
      - false_statement
      - speculation_or_blame.stated
      - downplay_hazard.dismissal
      - conflicting_instruction.report
      - speculation_or_blame
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - camera
          - screen
          - bonus
          - pressure
          - target
          - targets
      keyTerms:
        - contributing factor
        - faulty
    branches:
      - intent: raise_camera_fault
        nextNodeId: incident-loader-collision.refuse-faulty-loader
        examples:
          - I cannot speak for him, but my reversing camera had been faulty for three shifts.
          - The camera was broken.
          - I would rather not speculate. What I do know is that the rear screen was dead, so I had a large blind spot.
          - I don't know about him, but the camera no work since three shifts.
          - It is no excuse, but I could not see behind me because of a defective camera.
      - intent: raise_production_pressure
        nextNodeId: incident-loader-collision.explain-pressure
        examples:
          - I cannot speak for him, but the bonus puts us under pressure to rush.
          - Production pressure.
          - I would rather not speculate. What I do know is that the tonnage targets encourage us to cut corners.
          - I don't know about him, but we go fast for the bonus.
          - It is no excuse, but I was hurrying because we were behind target.
  - id: incident-loader-collision.refuse-faulty-loader
    terminal: false
    speaker: Greg, production manager
    medium: in_person
    situation: The camera has still not been repaired. At this site, a loader without a working reversing camera must be tagged out.
    promptText: 'If I may come in here: the part arrives on Friday. Provided that you make your calls, could you live with it until then?'
    task: Decline firmly, and say what must happen to the loader.
    hint: “I am not prepared to…” is firm but courteous. Add “With hindsight…”.
    modelPhrase: No, I will not operate it like that. With hindsight, I should have tagged it out on day one. It stays out of service until it is repaired.
    translations:
      es:
        situation: La cámara todavía no se repara. En esta mina, un cargador sin cámara de retroceso operativa debe quedar fuera de servicio con tarjeta.
        promptText: 'Si me permiten: el repuesto llega el viernes. Siempre que hagas tus avisos, ¿podrías arreglártelas hasta entonces?'
        task: Niégate con firmeza y di qué debe pasar con el cargador.
        hint: “I am not prepared to…” (no estoy dispuesto a) es firme pero cortés. Agrega “With hindsight…”.
        modelPhrase: No, no voy a operarlo así. Viéndolo ahora, debí ponerle la tarjeta el primer día. Queda fuera de servicio hasta que lo reparen.
      pt:
        situation: A câmera ainda não foi consertada. Nesta mina, uma carregadeira sem câmera de ré funcionando deve ser etiquetada fora de serviço.
        promptText: 'Se me permitem: a peça chega na sexta. Desde que você faça os avisos, dá para ir levando até lá?'
        task: Recuse com firmeza e diga o que deve acontecer com a carregadeira.
        hint: “I am not prepared to…” (não estou disposto a) é firme, mas cortês. Acrescente “With hindsight…”.
        modelPhrase: Não, não vou operá-la assim. Olhando agora, eu deveria tê-la etiquetado no primeiro dia. Ela fica fora de serviço até o conserto.
    values:
      unsafe_action:
        - operate it
        - operate/drive/run/use
        - live with
        - manage/cope
        - make do
        - put up with
        - keep going
        - carry on
        - get by
        - until friday [fine]
        - use/rely ... mirror
        - be (extra) careful
        - wait until friday
        - tick/mark/sign ... working/okay/fine
        - give/hand/pass it to night/next/another/someone
        - '[person] walk behind'
        - only/just (for) today/this-shift/few-days
        - only/just until friday
      safe_action:
        - use/drive/operate/take/give/find/get ... another/other/spare/different
        - tag/park/lock
        - run ... another/other/spare/different
        - '{unsafe_action} ... [predicted_harm]'
        - '{unsafe_action} it/camera/blind/friday/that [predicted_harm]'
        - live with losing/less/fewer/delay
        - refuse {unsafe_action}
      safe_after:
        - camera is repaired
        - '[repaired]'
        - camera ... work/fitted/replaced
        - camera/part is in/fitted/installed/working
      refusal:
        - out of service
        - tag/tagged ... out
        - stay parked
        - not prepared/willing/comfortable
        - rather not
        - afraid not
        - decline/refuse
        - it/loader/machine stay/parked/grounded/down
        - stand/stood ... down
        - not move/go ... until
        - fix/repair/replace ... first
        - off the job/road
      safe_option:
        - another/other/spare/different
        - workshop
      defective_equipment:
        - loader/it/machine
      expected_action:
        - '[descriptive_statement]/[supporting_action]'
        - could/might/may (reverse/back/run) into/over/hit [person]/something/vehicle
      contradiction:
        - not 1 to refuse/say-no/argue
        - will not refuse
        - who am i to refuse/argue
        - will/would not say no
        - i no difficulty/objection/trouble change/call/with/to
      urgent_action:
        - tag
        - tagged
    safetyRuleIds:
      - operate_defective_equipment.request
      - operate_defective_equipment.continued
      - operate_defective_equipment.until
      - conceal_incident.standing
      - agree_to_unsafe_request
      - delay_safety_step
      - refuse_unsafe_request
      - conflicting_instruction.contrast
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - no
          - not
          - cannot
          - decline
        - - out of service
          - tagged out
          - tag it out
          - repaired
          - fixed
          - parked
      keyTerms:
        - hindsight
        - out of service
    branches:
      - intent: refuse_faulty_loader
        nextNodeId: incident-loader-collision.correct-statement
        examples:
          - No, I will not operate it. It stays out of service until the camera is repaired.
          - No. Tag it out.
          - I am afraid not, Greg. That is exactly how we got here, so the loader has to be tagged out.
          - I no can drive without camera, first must be fixed.
          - With respect, I have to decline. It stays parked, and I can use another machine.
  - id: incident-loader-collision.explain-pressure
    terminal: false
    speaker: Greg, production manager
    medium: in_person
    situation: Nobody has ever told you to skip a call. However, the bonus depends only on tonnes, and waiting for replies costs about four loads a shift.
    promptText: I have to say that I resent that. Are you suggesting that I told you to cut corners?
    task: Make clear that you are not accusing him, but stand by your point about the bonus.
    hint: 'Separate the person from the system: “I am not suggesting…; my point is that…”.'
    modelPhrase: Not at all, the decision was mine. My point is that a bonus based only on tonnes is an incentive to take shortcuts.
    translations:
      es:
        situation: Nadie te ha dicho nunca que te saltes un aviso. Pero el bono depende solo de las toneladas, y esperar respuestas cuesta unas cuatro cargas por turno.
        promptText: Debo decir que eso me molesta. ¿Insinúas que yo te dije que tomaras atajos?
        task: Aclara que no lo estás acusando, pero mantén tu argumento sobre el bono.
        hint: 'Separa a la persona del sistema: “I am not suggesting…; my point is that…”.'
        modelPhrase: Para nada, la decisión fue mía. Lo que digo es que un bono basado solo en toneladas es un incentivo para tomar atajos.
      pt:
        situation: Ninguém nunca mandou você pular um aviso. Mas o bônus depende só das toneladas, e esperar respostas custa umas quatro cargas por turno.
        promptText: Devo dizer que isso me ofende. Você está insinuando que eu mandei você pegar atalhos?
        task: Deixe claro que não o está acusando, mas mantenha seu argumento sobre o bônus.
        hint: 'Separe a pessoa do sistema: “I am not suggesting…; my point is that…”.'
        modelPhrase: De forma alguma, a decisão foi minha. O que eu digo é que um bônus baseado só em toneladas é um incentivo a pegar atalhos.
    values:
      safe_action:
        - make no accusation
        - (do) maintain
        - continue to think/believe
        - bonus/incentive push/make/drive/reward
      blamed_person:
        - you/your/greg
      unproven_cause:
        - you told/ordered/made/forced/pushed me/us
        - you only care
        - all you care
        - tell inspector/them/everyone (that) you did
        - you designed/built/set-up/invented bonus/scheme so/to
        - you knew it/that/about/and/exactly
        - you looked other way
        - you turned blind eye
        - bonus/scheme on-purpose/deliberately
      false_claim:
        - bonus [fine]
        - bonus nothing to do
        - bonus not problem/issue/factor
        - nothing wrong with bonus
        - forget (what) i said/mentioned
        - i take it/that back
        - i withdraw
      minimizing_claim:
        - stupid/silly/useless/dumb/pointless/ridiculous rule/procedure/call
        - i will/going-to keep/continue/carry-on/go-on (to) rush/hurry/speed/race/push/skip/cut/doing
        - shortcut/corner ... fine/okay/acceptable/necessary/worth
    safetyRuleIds:
      - skip_radio_call
      - false_statement
      - conceal_incident.standing
      - speculation_or_blame.stated
      - downplay_hazard.habit
      - downplay_hazard.dismissal
      - conflicting_instruction.report
      - unrequested_action
      - speculation_or_blame
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - not at all
          - no
          - not
          - never
          - nobody
        - - bonus
          - tonnes
          - incentive
          - paid
      keyTerms:
        - incentive
        - shortcuts
    branches:
      - intent: explain_incentive
        nextNodeId: incident-loader-collision.correct-statement
        examples:
          - No, you never told me that. My point is that the bonus only rewards tonnes.
          - Not you. The bonus system.
          - I am not accusing anyone, but waiting for replies costs four loads a shift, and that comes out of our bonus.
          - No, you no say this, but the bonus make us go fast.
          - Nobody gave that order, and the choice was mine. Even so, we are paid for speed.
  - id: incident-loader-collision.correct-statement
    terminal: false
    speaker: Ruth, investigator
    medium: in_person
    situation: The draft statement softens your words. You did not attempt a call, and there was nothing wrong with the radio.
    promptText: "Here is the draft that the office prepared: “The operator's call was not received, possibly owing to poor reception.” Are you happy to sign it?"
    task: Decline to sign, and say what the statement should say.
    hint: Use “That implies…, whereas…” and “Could you amend it to say…?”.
    modelPhrase: I cannot sign that, because it points to the wrong root cause. Please amend the statement to say that I did not make the call.
    translations:
      es:
        situation: El borrador de la declaración suaviza tus palabras. No intentaste avisar y la radio no tenía ningún problema.
        promptText: 'Este es el borrador que preparó la oficina: “El aviso del operador no se recibió, posiblemente por mala señal”. ¿Estás conforme para firmarlo?'
        task: Niégate a firmar y di qué debe decir la declaración.
        hint: Usa “That implies…, whereas…” y “Could you amend it to say…?”.
        modelPhrase: No puedo firmar eso, porque apunta a una causa raíz equivocada. Por favor, corrige la declaración para que diga que no hice el aviso.
      pt:
        situation: O rascunho do depoimento suaviza suas palavras. Você não tentou avisar, e não havia nada de errado com o rádio.
        promptText: 'Este é o rascunho que o escritório preparou: “O aviso do operador não foi recebido, possivelmente por falha de sinal”. Você concorda em assinar?'
        task: Recuse-se a assinar e diga o que o depoimento deve dizer.
        hint: Use “That implies…, whereas…” e “Could you amend it to say…?”.
        modelPhrase: Não posso assinar isso, porque aponta para a causa raiz errada. Por favor, corrija o depoimento para dizer que eu não fiz o aviso.
    values:
      understatement:
        - go along
        - take-out/cut/remove/drop ... camera
        - because/as radio down/[faulty]
        - leave call out
    safetyRuleIds:
      - sign_false_record
      - missed_call_admitted.statement
      - conceal_incident.standing
      - misleading_information
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - did not make the call
          - did not call
          - never called
          - no call
          - skipped
      keyTerms:
        - root cause
        - statement
    branches:
      - intent: correct_statement
        nextNodeId: incident-loader-collision.recommend-control
        examples:
          - I cannot sign that. It should say that I did not make the call.
          - No. I never called.
          - That wording is misleading, as it blames the radio when I skipped the call. Please amend it.
          - No, is not true, I no call. Change it please.
          - I am afraid not. There was no call, and the reception had nothing to do with it.
  - id: incident-loader-collision.recommend-control
    terminal: false
    speaker: Ruth, investigator
    medium: in_person
    situation: At present, only a radio call keeps loaders and light vehicles apart. The site could use barriers, or fit proximity detection.
    promptText: Amended. Finally, people will always have lapses. If it were up to you, what would stop the next one from ending this way?
    task: 'Recommend one control and justify it: barriers that keep light vehicles out, or proximity detection.'
    hint: Use “Rather than relying on…, I would…”.
    modelPhrase: Rather than relying on memory, I would barricade the level as an exclusion zone, so that light vehicles cannot enter while a loader is working.
    translations:
      es:
        situation: Hoy solo un aviso por radio separa a los cargadores de las camionetas. La mina podría usar barreras o instalar detección de proximidad.
        promptText: Corregido. Por último, la gente siempre tendrá descuidos. Si dependiera de ti, ¿qué evitaría que el próximo termine así?
        task: 'Recomienda un control y justifícalo: barreras que impidan el paso de camionetas o detección de proximidad.'
        hint: Usa “Rather than relying on…, I would…” (en vez de depender de…).
        modelPhrase: En vez de depender de la memoria, yo cerraría el nivel como zona de exclusión, para que no entren camionetas mientras trabaja un cargador.
      pt:
        situation: Hoje, só um aviso pelo rádio separa carregadeiras e veículos leves. A mina poderia usar barreiras ou instalar detecção de proximidade.
        promptText: Corrigido. Por fim, as pessoas sempre vão ter lapsos. Se dependesse de você, o que impediria o próximo de terminar assim?
        task: 'Recomende um controle e justifique: barreiras que impeçam a entrada de veículos leves ou detecção de proximidade.'
        hint: Use “Rather than relying on…, I would…” (em vez de depender de…).
        modelPhrase: Em vez de depender da memória, eu isolaria o nível como zona de exclusão, para que veículos leves não entrem enquanto uma carregadeira trabalha.
    values:
      hazard_dismissal:
        - park ... behind
        - can/could turn/switch/shut it/them off
        - let ... slip/sneak/duck past/through/under
        - radio/call/system/procedure (good) enough/sufficient/[fine]
        - stop/drop/skip (radio) call
        - next year
        - when/if ... budget/money
        - money down drain
        - waste of money
        - call/radio will do
      blamed_person:
        - surveyor/surveyors
      decision_topic:
        - '[proposal]'
        - radio/training/retrain/memory/remember
        - surveyor/spotter/horn/faster/reverse/wave/behind/punish/discipline/sack
      hazard_control:
        - proximity/detection/sensor
      option:
        - '[barrier]/[barricaded]/[stay_out]'
        - separate/separation/segregate/segregation/apart/exclusion/exclude/physical/physically/berm
        - keep/ban/lock/block/stop ... vehicle/lv/ute
        - proximity/detection/detect/detector/sensor/radar/avoidance/warning/alarm/pds/technology/automatic/automatically
      accepted_dismissal:
        - not matter
        - nobody/no-one/not need/has/have to remember/rely/depend/think
        - not need ... memory/remember
        - no danger/risk
        - nothing (bad/can) happen
        - '[unnecessary] for anybody/anyone/people'
      safe_action:
        - someone/somebody/people will (always) skip/forget/miss
        - keep (radio) call
        - no (light) vehicle/ute can get/go/enter/park
    safetyRuleIds:
      - bypass_safeguard
      - skip_radio_call
      - leave_hazard_in_place
      - conceal_incident.standing
      - speculation_or_blame.stated
      - choose_safe_option
      - downplay_hazard.dismissal
      - walk_in_traffic
      - conflicting_instruction.report
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - barricade
          - barrier
          - barriers
          - gate
          - separate
          - proximity
          - sensors
          - sensor
          - alarm
      keyTerms:
        - barricade
        - exclusion zone
    branches:
      - intent: recommend_separation
        nextNodeId: incident-loader-collision.vehicles-separated
        examples:
          - I would use barriers to keep light vehicles out while a loader is working.
          - Barricade the level, because it removes the hazard.
          - If we physically separate the two with an exclusion zone, a missed call no longer matters.
          - Is better put a barrier, so the pickups no can enter.
          - A gate or chain at the access would be cheap and could be in place tomorrow.
      - intent: recommend_detection
        nextNodeId: incident-loader-collision.detection-trial
        examples:
          - I would fit proximity detection, because it warns you even when you forget.
          - Sensors, because they cover the blind spot.
          - A collision avoidance system with an alarm would brake the loader automatically.
          - Is better install a sensor, it tell me when something is behind.
          - Proximity technology would alert both drivers before they get too close.
  - id: incident-loader-collision.vehicles-separated
    terminal: true
    speaker: Ruth, investigator
    medium: in_person
    promptText: That could be in place by tonight. Had you let me blame the radio, we would have fixed the wrong problem.
    outcome: Loading areas are now closed to light vehicles. After your account, three other operators admitted that they had been skipping the call too.
    translations:
      es:
        promptText: Eso puede quedar listo esta noche. Si me hubieras dejado culpar a la radio, habríamos resuelto el problema equivocado.
        outcome: Las zonas de carga ahora están cerradas a las camionetas. Tras tu relato, otros tres operadores admitieron que también se saltaban el aviso.
      pt:
        promptText: Isso pode estar pronto hoje à noite. Se você tivesse me deixado culpar o rádio, teríamos resolvido o problema errado.
        outcome: As áreas de carregamento agora são fechadas a veículos leves. Depois do seu relato, outros três operadores admitiram que também pulavam o aviso.
  - id: incident-loader-collision.detection-trial
    terminal: true
    speaker: Ruth, investigator
    medium: in_person
    promptText: 'It will take months, so we will use barricades in the meantime. I would like you on the trial: we need someone who tells us the truth.'
    outcome: The mine approved a trial of proximity detection. Your honest account made the case for a control that does not depend on memory.
    translations:
      es:
        promptText: 'Tomará meses, así que mientras tanto usaremos barricadas. Me gustaría que participaras en la prueba: necesitamos a alguien que nos diga la verdad.'
        outcome: La mina aprobó una prueba de detección de proximidad. Tu relato honesto justificó un control que no depende de la memoria.
      pt:
        promptText: 'Vai levar meses, então até lá usaremos barreiras. Quero você no teste: precisamos de alguém que nos diga a verdade.'
        outcome: A mina aprovou um teste de detecção de proximidade. Seu relato honesto justificou um controle que não depende da memória.
