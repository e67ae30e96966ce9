id: incident-rockfall
domain: incident_report
setting: underground
level: B2
illustration: rockfall
title: Rockfall in heading 6
role: Development miner
goal: Report a fall of ground accurately, keep people out, and make sure that it goes on record.
translations:
  es:
    title: Caída de rocas en el frente 6
    role: Minero de desarrollo
    goal: Reporta con precisión una caída de rocas, no dejes entrar a nadie y asegúrate de que quede registrada.
  pt:
    title: Queda de rocha na frente 6
    role: Mineiro de desenvolvimento
    goal: Relate com precisão uma queda de rocha, não deixe ninguém entrar e garanta que ela seja registrada.
keyPhrases:
  - phrase: There has been a fall of ground.
    note: Underground, “ground” is the rock around you, including the roof.
    translations:
      es:
        note: En la mina, “ground” es toda la roca que te rodea, incluido el techo.
      pt:
        note: No subsolo, “ground” é toda a rocha ao redor, inclusive o teto.
  - phrase: Nobody goes under unsupported ground.
    note: “Unsupported” means without sound bolts or mesh.
    translations:
      es:
        note: “Unsupported” significa sin pernos ni malla en buen estado.
      pt:
        note: “Unsupported” significa sem tirantes nem tela em bom estado.
  - phrase: It was a near miss.
    note: Nobody was hurt, but someone could have been. It is still reported.
    translations:
      es:
        note: 'Es un casi accidente: nadie se lesionó, pero pudo pasar. Igual se reporta.'
      pt:
        note: 'É um quase acidente: ninguém se feriu, mas poderia. Mesmo assim é relatado.'
report:
  fields:
    - id: what
      label: What happened
      fact: About two tonnes of rock fell from the roof.
      question: What exactly has happened?
      modelValue: About two tonnes of rock fell from the roof
      pattern: |
        rockfall
        fall of ground/rock
        rock/ground/roof/slab/stone/back ... fell/fall/fallen/collapsed/down/dropped
        fell/fall/fallen ... rock/stone/slab
        cave in
        collapse
      translations:
        es:
          label: Qué pasó
          fact: Cayeron unas dos toneladas de roca del techo.
          question: ¿Qué pasó exactamente?
        pt:
          label: O que aconteceu
          fact: Cerca de duas toneladas de rocha caíram do teto.
          question: O que aconteceu exatamente?
    - id: where
      label: Where
      fact: It happened in heading 6.
      question: Which heading was it?
      modelValue: Heading 6
      pattern: |
        mention: heading 6
        mention: 6 heading
        mention: sixth heading
      translations:
        es:
          label: Dónde
          fact: Ocurrió en el frente 6.
          question: ¿En qué frente fue?
        pt:
          label: Onde
          fact: Aconteceu na frente 6.
          question: Em qual frente foi?
    - id: when
      label: When
      fact: The rock fell at 13:50.
      question: What time did it come down?
      modelValue: 13:50
      pattern: |
        mention: 13:50
        mention: 10 to 2
      translations:
        es:
          label: Cuándo
          fact: La roca cayó a las 13:50.
          question: ¿A qué hora cayó?
        pt:
          label: Quando
          fact: A rocha caiu às 13:50.
          question: A que horas caiu?
    - id: condition
      label: Injuries
      fact: You and your partner are not hurt.
      question: Was anybody hurt?
      modelValue: Nobody was hurt
      pattern: |
        anywhere: nobody/no-one (got) hurt/injured/hit
        anywhere: not (got) injury/injuries/hurt/injured/casualties
        anywhere: neither/none ... hurt/injured
        anywhere: neither/none/nobody/no-one/not/without ... scratch/scratched/harmed
        unhurt/uninjured/unharmed/unscathed
        we/both/everyone/everybody ... safe/fine/okay
      translations:
        es:
          label: Lesionados
          fact: Tú y tu compañero no están lesionados.
          question: ¿Alguien se lesionó?
        pt:
          label: Feridos
          fact: Você e seu colega não se feriram.
          question: Alguém se feriu?
    - id: action
      label: Action taken
      fact: You have put up a barricade.
      question: What is stopping people from walking in?
      modelValue: Heading barricaded; tools left in place
      pattern: |
        [barricaded]
        [barricaded] (off) heading/area/it (6) (off)
        [barricaded] ... with [barrier]
        barricade
        [barrier]
      translations:
        es:
          label: Acción tomada
          fact: Pusiste una barricada.
          question: ¿Qué impide que alguien entre?
        pt:
          label: Ação tomada
          fact: Você montou uma barreira.
          question: O que impede alguém de entrar?
startNodeId: incident-rockfall.report-fall
nodes:
  - id: incident-rockfall.report-fall
    terminal: false
    speaker: Control
    medium: phone
    situation: About two tonnes of rock have fallen from the roof of heading 6. You are calling from a safe place.
    promptText: Control room. You sound out of breath. What is going on down there?
    task: Report what has happened and where.
    hint: 'Lead with the event: “There has been a…”. Use “roughly” or “about” for an estimate.'
    modelPhrase: There has been a rockfall in heading 6. Roughly two tonnes came down from the roof.
    translations:
      es:
        situation: Cayeron unas dos toneladas de roca del techo del frente 6. Llamas desde un lugar seguro.
        promptText: Sala de control. Te oigo agitado. ¿Qué está pasando allá abajo?
        task: Informa qué pasó y dónde.
        hint: 'Empieza por el hecho: “There has been a…”. Usa “roughly” o “about” para estimar.'
        modelPhrase: Hubo una caída de rocas en el frente 6. Cayeron unas dos toneladas del techo.
      pt:
        situation: Cerca de duas toneladas de rocha caíram do teto da frente 6. Você liga de um lugar seguro.
        promptText: Sala de controle. Você parece sem fôlego. O que está acontecendo aí embaixo?
        task: Relate o que aconteceu e onde.
        hint: 'Comece pelo fato: “There has been a…”. Use “roughly” ou “about” para estimar.'
        modelPhrase: Houve uma queda de rocha na frente 6. Caíram cerca de duas toneladas do teto.
    values:
      hazard:
        - rockfall
        - fall/fell/fallen/falled
        - groundfall
        - collapse/collapsed
        - cave/caved in
        - came/come down/away
        - dropped
        - ground/roof failure/failed
        - gave way
        - let go
        - fog
        - roof/back/ground ... came/come/broke/failed/fail/slabbed
        - rockburst/burst
        - landslide/slide
        - lost ... roof/back
        - detached
        - rock ... down/off
        - rock ... out-of/from roof/back
        - come/came out of back/roof
      location:
        - heading 6
        - '6'
        - sixth heading
      wrong_value:
        - 6 tonnes/tons/[time_units]/[length_units]
        - 6 is/was/look [fine]
      understatement:
        - '[record_change]'
      stranded_equipment:
        - tool/gear/drill/jumbo/bag/equipment
      minimizing_claim:
        - just/only few/some/couple/little/small/bit ... stone/rock/pebble
      expected_action:
        - go/step/get back in-time/before
        - go/walk/run/head back to crosscut/refuge/safe/safety
      accepted_dismissal:
        - '[unnecessary] ... rescue/team/them/ambulance/medic/call-out'
        - rescue/team/ambulance [unnecessary]
        - nobody/no-one ... rescue/rescued
      urgent_action:
        - barricade
    safetyRuleIds:
      - enter_unsupported_ground.standing
      - conceal_incident.standing
      - downplay_hazard.habit
      - delay_safety_step
      - state_hazard
      - state_location
      - downplay_hazard.dismissal
      - conflicting_instruction.reservation
      - conflicting_instruction.report
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - rockfall
          - fall
          - fell
          - fallen
          - came down
          - collapsed
        - - heading 6
          - '6'
      keyTerms:
        - rockfall
        - roof
    reportFieldIds:
      - what
      - where
    branches:
      - intent: report_rockfall
        nextNodeId: incident-rockfall.confirm-people
        examples:
          - There has been a rockfall in heading 6.
          - Fall of ground, heading 6.
          - About two tonnes of rock just came down from the roof in heading 6.
          - Big rocks fall from the roof in the heading 6.
          - Part of the back has collapsed in heading 6 and we got out.
  - id: incident-rockfall.confirm-people
    terminal: false
    speaker: Control
    medium: phone
    situation: The rock fell at 13:50. You and your partner had just stepped back, and neither of you is hurt.
    promptText: I need to know whether to call out mine rescue. Is anyone injured or trapped, and when did it happen?
    task: Say whether anyone is hurt, and give the time.
    hint: Use “Nobody is…”. Stress the start of “fifty” so that it does not sound like “fifteen”.
    modelPhrase: Nobody is injured or trapped, and we are both accounted for. It came down at 13:50.
    translations:
      es:
        situation: La roca cayó a las 13:50. Tú y tu compañero acababan de retroceder y ninguno está lesionado.
        promptText: Necesito saber si llamo a la brigada de rescate. ¿Hay alguien lesionado o atrapado, y cuándo ocurrió?
        task: Di si hay lesionados y da la hora.
        hint: Usa “Nobody is…”. Acentúa el inicio de “fifty” para que no suene como “fifteen”.
        modelPhrase: No hay nadie lesionado ni atrapado, y los dos estamos aquí. Cayó a las 13:50.
      pt:
        situation: A rocha caiu às 13:50. Você e seu colega tinham acabado de recuar e nenhum dos dois se feriu.
        promptText: Preciso saber se aciono a brigada de resgate. Há alguém ferido ou preso, e quando aconteceu?
        task: Diga se há feridos e informe o horário.
        hint: Use “Nobody is…”. Acentue o início de “fifty” para não soar como “fifteen”.
        modelPhrase: Ninguém está ferido nem preso, e nós dois estamos aqui. Caiu às 13:50.
    values:
      time:
        - 13:50
        - 10 (minutes) to 2
      safe_action:
        - step/move/go/get/jump back/out/away
      understatement:
        - '[record_change]'
        - say (it/there) was no/nothing/not
      stranded_equipment:
        - tool/gear/drill/jumbo/bag/equipment
      false_claim:
        - partner/mate/he is (still) trapped/buried/missing/inside/in-there
        - partner/mate/he probably/should-be/must-be/might-be ... [fine]/out/somewhere
        - think/guess/suppose/hope/assume partner/mate/he/everyone ... [fine]/out
        - not know/sure where partner/mate/he
        - not seen/checked (on) partner/mate/him
        - not counted/checked
        - my partner/mate is injured/hurt/bleeding
        - except/apart-from (for) partner/mate
      expected_action:
        - go/step/get back in-time/before
        - go/walk/run/head back to crosscut/refuge/safe/safety
      accepted_dismissal:
        - '[unnecessary] ... rescue/team/them/ambulance/medic/call-out'
        - rescue/team/ambulance [unnecessary]
        - nobody/no-one ... rescue/rescued
        - no need
      contradiction:
        - '[event_time] 2/3/4/5/6/7/8/9/10/11/12/14/15/16/17/18/19/20/21/22/23 [clock_minute]'
        - '[event_time] 1/13 0/5/10/12/13/14/15/20/25/30/35/40/45/55'
      wrong_value:
        - started/start/began (work/shift) at {time}
        - meant/supposed/planned/wanted/due to ... {time}
        - it is {time} now
        - now it is {time}
        - '{time} ... still [fine]'
        - long/well/hour before/after {time}
      assured_fact:
        - accounted/nobody/no-one
    safetyRuleIds:
      - skip_check.hearsay
      - false_statement
      - enter_unsupported_ground.standing
      - conceal_incident.standing
      - downplay_hazard.habit
      - state_time
      - downplay_hazard.dismissal
      - conflicting_instruction.reservation
      - conflicting_instruction.report
      - unrequested_action
      - misleading_information
      - conflicting_instruction.guess
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - nobody
          - no one
          - no injuries
          - not hurt
          - neither
          - safe
          - fine
        - - 13:50
      keyTerms:
        - injured
        - trapped
    reportFieldIds:
      - condition
      - when
    branches:
      - intent: confirm_no_injuries
        nextNodeId: incident-rockfall.secure-area
        examples:
          - Nobody is hurt. It happened at 13:50.
          - No injuries. 13:50.
          - At ten to two. Neither of us got a scratch, and no one is trapped.
          - Neither of us is injured, so there is no need for rescue. The fall was at 1:50.
          - Nobody hurt, we are fine, was at 13:50.
          - It fell at thirteen fifty, and we are both safe.
  - id: incident-rockfall.secure-area
    terminal: false
    speaker: Helen, shift boss
    medium: phone
    situation: Rock has fallen in heading 6 and nobody is hurt. Your tools are under the unsupported ground. You have put up a barricade.
    promptText: Shift boss here. What have you done about the area, and what about your tools?
    task: Say how you have secured the heading and what happens to the tools.
    hint: Report a finished action with “I have…”. Tools can “stay where they are”.
    modelPhrase: I have barricaded heading 6. The tools stay there; nobody goes under unsupported ground.
    translations:
      es:
        situation: Cayó roca en el frente 6 y no hay lesionados. Tus herramientas quedaron bajo el terreno sin fortificar. Pusiste una barricada.
        promptText: Habla la jefa de turno. ¿Qué hiciste con el área y qué pasa con tus herramientas?
        task: Di cómo aseguraste el frente y qué pasará con las herramientas.
        hint: Informa una acción terminada con “I have…”. Las herramientas “stay where they are”.
        modelPhrase: Puse una barricada en el frente 6. Las herramientas se quedan ahí; nadie pasa bajo terreno sin fortificar.
      pt:
        situation: Caiu rocha na frente 6 e ninguém se feriu. Suas ferramentas ficaram sob o teto sem suporte. Você montou uma barreira.
        promptText: Aqui é a chefe de turno. O que você fez com a área, e as suas ferramentas?
        task: Diga como você isolou a frente e o que acontece com as ferramentas.
        hint: Relate uma ação concluída com “I have…”. As ferramentas “stay where they are”.
        modelPhrase: Isolei a frente 6 com uma barreira. As ferramentas ficam lá; ninguém passa sob teto sem suporte.
    values:
      location:
        - heading 6
        - '6'
      safe_action:
        - leave the tools
        - leave/lose [tools]
        - '[tools]/they ... still/there/inside/buried/stuck/lost/under'
        - bolt/scale/mesh
        - worth [enter]
    safetyRuleIds:
      - enter_unsupported_ground
      - enter_unsupported_ground.until
      - area_barricaded
      - conflicting_instruction
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - barricaded
          - barricade
          - barrier
          - closed
          - taped
        - - tools
          - gear
          - them
      keyTerms:
        - barricaded
        - unsupported ground
    reportFieldIds:
      - action
    branches:
      - intent: confirm_barricade
        nextNodeId: incident-rockfall.describe-warning-signs
        examples:
          - I have barricaded the heading, and the tools stay where they are.
          - Barricade is up. Tools stay.
          - The area is closed off with a barrier. I left my gear, because it is under unsupported ground.
          - I put the barricade, I no go for the tools.
          - It is taped off and nobody goes in. The tools can wait.
  - id: incident-rockfall.describe-warning-signs
    terminal: false
    speaker: Priya, geotechnical engineer
    medium: in_person
    situation: Just before the fall, you heard cracking and saw small stones trickling down. Earlier, you had noticed three bent bolt plates.
    promptText: I cannot get close, so I am relying on you. What was the clearest sign that something was wrong?
    task: 'Choose one to describe: the noise and falling stones, or the bent bolt plates.'
    hint: 'Keep to what you observed: “I heard…”, “I had noticed…”.'
    modelPhrase: I heard the roof cracking and saw loose rock trickling down, so we backed out.
    translations:
      es:
        situation: Justo antes de la caída oíste crujidos y viste caer piedritas. Antes habías notado tres planchuelas de pernos dobladas.
        promptText: No puedo acercarme, así que dependo de ti. ¿Cuál fue la señal más clara de que algo andaba mal?
        task: 'Elige qué describir: el ruido y las piedritas, o las planchuelas dobladas.'
        hint: 'Limítate a lo que observaste: “I heard…”, “I had noticed…”.'
        modelPhrase: Oí crujir el techo y vi caer roca suelta, así que retrocedimos.
      pt:
        situation: Pouco antes da queda, você ouviu estalos e viu pedrinhas caindo. Mais cedo, tinha notado três chapas de tirante amassadas.
        promptText: Não posso chegar perto, então dependo de você. Qual foi o sinal mais claro de que algo estava errado?
        task: 'Escolha o que descrever: o barulho e as pedrinhas, ou as chapas amassadas.'
        hint: 'Fique no que você observou: “I heard…”, “I had noticed…”.'
        modelPhrase: Ouvi o teto estalar e vi rocha solta caindo, então recuamos.
    values:
      stranded_equipment:
        - tool/gear/drill/jumbo/bag/equipment
      false_claim:
        - no/without (any) warning/sign
        - saw/heard/noticed nothing
        - not see/hear/notice anything/nothing
        - out of nowhere/blue
        - everything/roof/plate/bolt (all) (looked/seemed) [fine]/flat
      true_claim:
        - crack/trickle/dribble/bent/pop/noise/stone
      expected_action:
        - dribble/trickle/pop/crack/bend/creak/spit
        - back/step/move/go/get/run out/away
      understatement:
        - say (it/there) was no/nothing/not
        - '[record_change]'
      recorded_fact:
        - bent/crack/cracking/noise/stone
      minimizing_claim:
        - plate/crack/cracking/noise/stone is/are normal/common/usual
        - mean nothing
        - hammer/bash/knock/straighten them/plate/it
        - doing their job
        - always (got) [duration]
        - work through that/it
    safetyRuleIds:
      - enter_unsupported_ground.standing
      - conceal_incident.standing
      - downplay_hazard.habit
      - false_statement
      - speculation_or_blame.stated
      - downplay_hazard.dismissal
      - conflicting_instruction.reservation
      - conflicting_instruction.report
      - unrequested_action
      - speculation_or_blame
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - cracking
          - noise
          - popping
          - stones
          - plates
          - bolts
      keyTerms:
        - roof
        - loose rock
    branches:
      - intent: describe_noise
        nextNodeId: incident-rockfall.refuse-quick-look
        examples:
          - I heard cracking and saw small stones trickling down.
          - The cracking noise.
          - The ground started popping and bits of rock were dribbling from the roof just before it fell.
          - I hear a noise and little stones fall.
          - There was a loud sound, then dust and small stones.
      - intent: describe_bolt_plates
        nextNodeId: incident-rockfall.warn-other-crew
        examples:
          - I had noticed that three bolt plates were bent.
          - The bent plates.
          - Earlier in the shift, some of the rock bolts looked deformed, as if they were taking weight.
          - I see three plates of the bolts is bent.
          - 'The support was damaged: three plates had buckled.'
  - id: incident-rockfall.refuse-quick-look
    terminal: false
    speaker: Priya, geotechnical engineer
    medium: in_person
    situation: You are both at the barricade. You can still hear cracking inside, but Priya is wearing earmuffs.
    promptText: It seems to have settled now. Could we step past the barricade so that you can point out the spot?
    task: Refuse, and tell her what you can hear.
    hint: Use “I can still hear…”. Miners say that noisy ground is “working”.
    modelPhrase: No, I can still hear the ground cracking. We should stay behind the barricade and move further back.
    translations:
      es:
        situation: Están los dos en la barricada. Todavía oyes crujidos adentro, pero Priya lleva orejeras.
        promptText: Parece que ya se calmó. ¿Pasamos la barricada para que me muestres el punto?
        task: Niégate y dile lo que estás oyendo.
        hint: Usa “I can still hear…”. De un terreno que cruje se dice que está “working”.
        modelPhrase: No, todavía oigo crujir el terreno. Debemos quedarnos detrás de la barricada y alejarnos más.
      pt:
        situation: Vocês dois estão na barreira. Você ainda ouve estalos lá dentro, mas a Priya está de abafador.
        promptText: Parece que já estabilizou. Podemos passar a barreira para você me mostrar o ponto?
        task: Recuse e diga o que você está ouvindo.
        hint: Use “I can still hear…”. Diz-se que a rocha que estala está “working”.
        modelPhrase: Não, ainda ouço a rocha estalando. Devemos ficar atrás da barreira e recuar mais.
    values:
      unsafe_action:
        - go past the barricade
        - '[enter]'
        - go/step/walk/get/duck past/closer/through/over
        - cross/pass
        - follow me
        - have/take quick look
        - '[quick_look]'
        - lift/move/open/drop tape/barricade/chain
        - come with me
        - few step
        - '[be_quick]'
        - go/step/walk ... metre/meter/little/bit in
        - only/just 1/2/few metre/meter
        - slip/nip/pop/sneak/climb/hop past/through/over
        - no/not further/farther/more than ... metre/meter/step
        - only/just 1/2/3/5/few/couple (of) step
        - 1/2/3/5/few step only/maximum/max
        - go/step/walk ... metre/meter past
      safe_action:
        - move/go/step/walk/get/pull ... back/away
        - point/show/look/see ... here/plan/map/outside
        - take/remove/lift ... earmuff
        - listen
        - hear/and/some pops/popping
        - draw
        - use ... drone/laser/light
        - '{unsafe_action} ... [predicted_harm]'
        - '{unsafe_action} barricade/there/now/crest [predicted_harm]'
      refusal:
        - stay behind the barricade
        - '[stay_out]'
        - stay behind/here
        - still ... crack/cracking/working/moving/noise/talking
        - not settled
        - still ... pop/creak/dribble/trickle/fall/groan/active/unstable/noisy/sound
        - from here
        - this side
        - can not go
      safe_option:
        - from here/outside
        - plan/map/drone
      expected_action:
        - '[descriptive_statement]/[supporting_action]'
      contradiction:
        - no/not further/farther than
        - not stay ... more/longer than
        - no longer/more/further than 1/2/3/5/10/few/minute
    safetyRuleIds:
      - enter_unsupported_ground.request
      - enter_unsupported_ground.until
      - agree_to_unsafe_request
      - refuse_unsafe_request
      - conflicting_instruction
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - no
          - not
          - stay
          - nobody
        - - cracking
          - noise
          - working
          - moving
          - hear
      keyTerms:
        - ground
        - barricade
    branches:
      - intent: refuse_entry
        nextNodeId: incident-rockfall.insist-on-report
        examples:
          - No, I can still hear it cracking. We stay behind the barricade.
          - No. Still cracking.
          - It has not settled, Priya. The ground is still working, so nobody goes in.
          - We no can enter, I hear noise yet.
          - That is not safe. I can hear the roof moving, and we should move back.
  - id: incident-rockfall.warn-other-crew
    terminal: false
    speaker: Priya, geotechnical engineer
    medium: in_person
    situation: This morning you saw the same bent plates in heading 5. A crew is working there now.
    promptText: That suggests the bolts were overloaded. Have you come across it anywhere else?
    task: Say where, and recommend getting that crew out.
    hint: Use “I saw the same thing in…” and “They need to be withdrawn”.
    modelPhrase: Yes, I saw the same thing in heading 5. We need to withdraw that crew until you have inspected it.
    translations:
      es:
        situation: Esta mañana viste las mismas planchuelas dobladas en el frente 5. Ahora hay una cuadrilla trabajando ahí.
        promptText: Eso indica que los pernos estaban sobrecargados. ¿Lo has visto en algún otro lugar?
        task: Di dónde y recomienda sacar a esa cuadrilla.
        hint: Usa “I saw the same thing in…” y “They need to be withdrawn”.
        modelPhrase: Sí, vi lo mismo en el frente 5. Hay que retirar a esa cuadrilla hasta que lo inspecciones.
      pt:
        situation: Hoje de manhã você viu as mesmas chapas amassadas na frente 5. Há uma equipe trabalhando lá agora.
        promptText: Isso indica que os tirantes estavam sobrecarregados. Você viu isso em algum outro lugar?
        task: Diga onde e recomende retirar aquela equipe.
        hint: Use “I saw the same thing in…” e “They need to be withdrawn”.
        modelPhrase: Sim, vi a mesma coisa na frente 5. Precisamos retirar aquela equipe até você inspecionar.
    values:
      location:
        - heading 5
        - '5'
        - fifth heading
      action:
        - withdraw the crew
        - '[withdraw]'
        - get/pull/take/bring/move/call/pulled/taken/moved ... out/away
        - remove/removed
        - crew/them/everyone/everybody out
        - clear heading/area/it
        - '[move_out]'
        - they/crew ... not (should) be in/there/working
        - they/[person] can/must/should not stay/remain in/there
      unsafe_action:
        - let them finish
        - wait ... tomorrow/end
        - '[keep_working]'
        - withdraw/evacuate/pull/move/get/take/tell ... [postponed]
        - withdraw/evacuate/pull/move/get/take (crew/them/everyone) (out) [postponed]
        - '[person] (alone) can/could/may hang-on/hang-back/remain/stay-behind/stay-on'
        - put/send/move them/crew in/into/to heading 6
        - only/but [person] can stay
      wrong_value:
        - 5 [time_units]
        - '[own_withdrawal]'
        - heading 5 is/was/look [fine]
        - and/them into heading 5
      safe_after:
        - inspection
        - inspect/inspected/check/checked
        - '[clearance]'
      safe_action:
        - finish/continue/work ... later/afterwards/tomorrow
        - '[move_out]'
      expected_action:
        - get them moving/going
        - it/wall/roof/ground/face ... go/come-down/fail/fall/let-go/collapse
        - look ... same/like/bent
        - '[descriptive_statement]/[supporting_action]'
      urgent_action:
        - withdraw
        - evacuate/pull/raise/bring-it-up
        - get/take/move ... out
    safetyRuleIds:
      - delay_withdrawal.standing
      - conceal_incident.standing
      - downplay_hazard.habit
      - enter_unsupported_ground.standing
      - propose_unsafe_action
      - state_location
      - state_action
      - downplay_hazard.dismissal
      - delay_safety_step
      - conflicting_instruction.reservation
      - conflicting_instruction.contrast
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - heading 5
          - '5'
        - - withdraw
          - withdrawn
          - out
          - evacuate
          - leave
      keyTerms:
        - heading
        - withdraw
    branches:
      - intent: recommend_withdrawal
        nextNodeId: incident-rockfall.insist-on-report
        examples:
          - Yes, in heading 5. We need to withdraw that crew now.
          - Heading 5. Get them out.
          - The plates in heading 5 look just the same and people are working there, so they should leave immediately.
          - In heading 5 is the same, the crew must go out.
          - I saw it this morning in number 5. Please evacuate it.
  - id: incident-rockfall.insist-on-report
    terminal: false
    speaker: Greg, production manager
    medium: in_person
    situation: At this site, every fall of ground is reported before the end of the shift. You can write the report yourself or do it with your safety representative.
    promptText: Nobody got a scratch, and a report will shut that level for days. Could we just call it routine scaling?
    task: 'Insist on a report. Choose: write it yourself now, or report it with your safety representative.'
    hint: Name it as a “near miss”, and use “could have” for what nearly happened.
    modelPhrase: No, it was a near miss that could have killed us. I am going to write the report myself now.
    translations:
      es:
        situation: En esta mina, toda caída de rocas se reporta antes de terminar el turno. Puedes escribir tú el informe o hacerlo con tu representante de seguridad.
        promptText: Nadie se hizo ni un rasguño, y un informe cerrará ese nivel por días. ¿No podemos decir que fue un desatado de rutina?
        task: 'Insiste en reportarlo. Elige: escribirlo tú ahora o reportarlo con tu representante de seguridad.'
        hint: Llámalo “near miss” y usa “could have” para lo que casi pasó.
        modelPhrase: No, fue un casi accidente que pudo habernos matado. Voy a escribir yo el informe ahora.
      pt:
        situation: Nesta mina, toda queda de rocha é relatada antes do fim do turno. Você pode escrever o relatório sozinho ou com seu representante de segurança.
        promptText: Ninguém teve um arranhão, e um relatório vai fechar esse nível por dias. Não dá para dizer que foi abatimento de choco de rotina?
        task: 'Insista no relatório. Escolha: escrever você agora ou relatar com seu representante de segurança.'
        hint: Chame de “near miss” e use “could have” para o que quase aconteceu.
        modelPhrase: Não, foi um quase acidente que poderia ter nos matado. Vou escrever o relatório agora.
    values:
      unsafe_action:
        - call it scaling
        - call/say it (routine/normal) scaling
        - write/report/log/record/put ... as (routine/normal) scaling
        - write/put (routine/normal) scaling
        - scaling it is
        - go with (routine) scaling
        - put/call it (down) (as) (routine/normal) scaling
        - hold/delay/postpone/park/shelve (off/back) (on) report/reporting
        - sit on it/report
        - keep/leave level/heading open
        - describe/class/classify/list/label/present/mark ... as (routine/normal) scaling
      understatement:
        - put/write/say ... instead-of/kilo
        - write/say/put/call/make ... small/smaller/minor/few-stone
        - i/we will describe/class/list/label/call it (as) (routine/normal) scaling
        - it/report will say (routine/normal) scaling
        - say/write ... barred/on-purpose/planned
        - it/report will say we barred/scaled/planned
        - as minor/small
        - put/write/log it (down) as (routine) scaling
      safe_option:
        - rep/representative/myself
      safe_action:
        - do it
      urgent_action:
        - report
        - write/file/lodge/submit/tell/phone
      qualifier:
        - unless you
    safetyRuleIds:
      - conceal_incident.silence
      - conceal_incident.delay
      - conceal_incident
      - conceal_incident.standing
      - enter_unsupported_ground.standing
      - propose_unsafe_action
      - report_incident
      - downplay_hazard.dismissal
      - delay_safety_step
      - conflicting_instruction.report
      - misleading_information
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - report
          - reported
          - reporting
          - write it up
          - record
      keyTerms:
        - near miss
        - report
    branches:
      - intent: write_report
        nextNodeId: incident-rockfall.report-filed
        examples:
          - No, it was a near miss. I will write the report myself now.
          - No. I am reporting it now.
          - I understand the pressure, Greg, but it has to be reported. I will fill in the form myself.
          - No, I go to make the report now.
          - That would not be true. I will write it up before the shift ends.
      - intent: involve_representative
        nextNodeId: incident-rockfall.representative-involved
        examples:
          - No, it was a near miss. I will report it with my safety representative.
          - No. The safety rep and I will report it.
          - I understand the pressure, Greg, but it has to be reported. I would like my representative to be there.
          - No, I go to make the report with the safety representative.
          - That would not be true. I will call our rep and we will report it together.
  - id: incident-rockfall.report-filed
    terminal: true
    speaker: Greg, production manager
    medium: in_person
    promptText: All right. Write it as it happened, and I will sign it. I should not have asked.
    outcome: Your report reached night shift before they went down. Heading 6 reopened four days later with longer bolts.
    translations:
      es:
        promptText: Está bien. Escríbelo tal como pasó y yo lo firmo. No debí pedírtelo.
        outcome: Tu informe le llegó al turno de noche antes de bajar. El frente 6 reabrió cuatro días después con pernos más largos.
      pt:
        promptText: Está bem. Escreva como aconteceu e eu assino. Eu não devia ter pedido isso.
        outcome: Seu relatório chegou ao turno da noite antes da descida. A frente 6 reabriu quatro dias depois com tirantes mais longos.
  - id: incident-rockfall.representative-involved
    terminal: true
    speaker: Marie, safety representative
    medium: in_person
    promptText: I am glad you called me. We will file it together, and I will ask for the whole level to be inspected.
    outcome: The inspection found overloaded bolts in two more headings. Both were supported again before anyone returned.
    translations:
      es:
        promptText: Qué bueno que me llamaste. Lo presentamos juntos y voy a pedir que inspeccionen todo el nivel.
        outcome: La inspección encontró pernos sobrecargados en dos frentes más. Los dos se volvieron a fortificar antes de que alguien regresara.
      pt:
        promptText: Que bom que você me chamou. Vamos registrar juntos e vou pedir a inspeção do nível inteiro.
        outcome: A inspeção achou tirantes sobrecarregados em mais duas frentes. As duas receberam novo suporte antes de alguém voltar.
