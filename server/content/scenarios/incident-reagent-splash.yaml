id: incident-reagent-splash
domain: incident_report
setting: plant
level: B1
illustration: reagent_drums
title: Xanthate in the eyes
role: Reagent operator
goal: Get help for a chemical splash, keep the first aid going and report the facts.
translations:
  es:
    title: Xantato en los ojos
    role: Operador de reactivos
    goal: Pide ayuda por una salpicadura química, mantén los primeros auxilios e informa los hechos.
  pt:
    title: Xantato nos olhos
    role: Operador de reagentes
    goal: Peça ajuda para um respingo químico, mantenha os primeiros socorros e relate os fatos.
keyPhrases:
  - phrase: Xanthate splashed into her eyes.
    note: Name the chemical. The treatment depends on it.
    translations:
      es:
        note: Nombra el químico. El tratamiento depende de eso.
      pt:
        note: Diga o nome do produto. O tratamento depende disso.
  - phrase: We are flushing her eyes with water.
    note: To flush is to wash with plenty of running water.
    translations:
      es:
        note: “Flush” es lavar con abundante agua corriente.
      pt:
        note: “Flush” é lavar com bastante água corrente.
  - phrase: Keep flushing.
    note: “Keep” with -ing means “do not stop”.
    translations:
      es:
        note: “Keep” con -ing significa “no pares”.
      pt:
        note: “Keep” com -ing significa “não pare”.
  - phrase: The hose came off while she was pumping.
    note: Report what you saw, without blame.
    translations:
      es:
        note: Cuenta lo que viste, sin culpar a nadie.
      pt:
        note: Relate o que você viu, sem culpar ninguém.
report:
  fields:
    - id: what
      modelValue: Xanthate splashed into Nina’s eyes
      pattern: |
        xanthate/chemical/reagent ... eye/face
        eye/face ... xanthate/chemical/reagent
        xanthate
      label: What happened
      fact: Xanthate splashed into Nina’s eyes.
      question: Which chemical is it?
      translations:
        es:
          label: Qué pasó
          fact: A Nina le salpicó xantato en los ojos.
          question: ¿Qué químico es?
        pt:
          label: O que aconteceu
          fact: Respingou xantato nos olhos da Nina.
          question: Qual é o produto químico?
    - id: where
      modelValue: Reagent shed
      pattern: |
        mention: reagent shed/area/room/store/building/house/plant
        mention: shed
      label: Where
      fact: You are in the reagent shed.
      question: Where are you?
      translations:
        es:
          label: Dónde
          fact: Estás en el galpón de reactivos (“reagent shed”).
          question: ¿Dónde estás?
        pt:
          label: Onde
          fact: Você está no galpão de reagentes (“reagent shed”).
          question: Onde você está?
    - id: action
      modelValue: Eyes flushed with water for at least 15 minutes
      pattern: |
        [flush]/flushed/washed/rinsed ... [water]
        [flush] ... eye/them
        [water]
      label: First aid
      fact: You flush her eyes with water at the eyewash station.
      question: What are you using on her eyes?
      translations:
        es:
          label: Primeros auxilios
          fact: Le lavas los ojos con agua en el lavaojos.
          question: ¿Qué le estás aplicando en los ojos?
        pt:
          label: Primeiros socorros
          fact: Você lava os olhos dela com água no lava-olhos.
          question: O que você está usando nos olhos dela?
    - id: when
      modelValue: '09:20'
      pattern: |
        mention: 09:20
      label: When
      fact: It happened at 09:20.
      question: What time did it happen?
      translations:
        es:
          label: Cuándo
          fact: Ocurrió a las 09:20.
          question: ¿A qué hora ocurrió?
        pt:
          label: Quando
          fact: Aconteceu às 09:20.
          question: A que horas aconteceu?
    - id: cause
      modelValue: The hose came off the drum pump
      pattern: |
        hose/pipe/tube/line ... off/out/loose/disconnected/detached/separated/failed/slipped (drum) (pump)
        loose/disconnected hose
        hose
      label: Cause
      fact: The hose came off the drum pump.
      question: Which part let the liquid out?
      translations:
        es:
          label: Causa
          fact: La manguera se soltó de la bomba del tambor.
          question: ¿Por qué pieza salió el líquido?
        pt:
          label: Causa
          fact: A mangueira se soltou da bomba do tambor.
          question: Por qual peça o líquido saiu?
startNodeId: incident-reagent-splash.call-medic
nodes:
  - id: incident-reagent-splash.call-medic
    terminal: false
    speaker: Medic
    medium: phone
    situation: Xanthate has splashed into Nina’s eyes in the reagent shed. You have led her to the eyewash and put the phone on speaker.
    promptText: Medical centre. What has happened, and where are you?
    task: Name the chemical, the part of the body and the place.
    hint: Use “splashed into” and “reagent shed”. “Xanthate” starts with a z sound.
    modelPhrase: Xanthate has splashed into my co-worker’s eyes. We are in the reagent shed.
    translations:
      es:
        situation: A Nina le salpicó xantato en los ojos en el galpón de reactivos. La llevaste al lavaojos y pusiste el teléfono en altavoz.
        promptText: Centro médico. ¿Qué pasó y dónde estás?
        task: Nombra el químico, la parte del cuerpo y el lugar.
        hint: Usa “splashed into” y “reagent shed”. “Xanthate” empieza con el sonido de la z inglesa.
        modelPhrase: A mi compañera le salpicó xantato en los ojos. Estamos en el galpón de reactivos.
      pt:
        situation: Respingou xantato nos olhos da Nina no galpão de reagentes. Você a levou ao lava-olhos e pôs o telefone no viva-voz.
        promptText: Ambulatório. O que aconteceu e onde você está?
        task: Diga o produto químico, a parte do corpo e o local.
        hint: Use “splashed into” e “reagent shed”. “Xanthate” começa com som de z.
        modelPhrase: Respingou xantato nos olhos da minha colega. Estamos no galpão de reagentes.
    values:
      hazard:
        - xanthate
        - zanthate/santate
        - pax/sibx/sipx/xanthat/xanthates
      fact:
        - eyes
        - eye
        - face
      location:
        - reagent shed
        - shed
        - reagent area/room/store/building/house/plant/warehouse
        - (in/at) reagents
        - room/area/store/house of reagent
      care_refusal:
        - '[injury_dismissal]'
        - but he/she fine/right/alright
      safe_action:
        - '[flush]/come'
        - take/bring/put/use ... eyewash/eye-wash/shower/water
        - use/take ... ramp/road/gate/door/stairs/entrance
      casualty:
        - nina
      leaving_action:
        - '[leave_casualty]'
      expected_action:
        - come (and/to) get/see/look/check/help
      wrong_value:
        - xanthate/drum/it/came/away/far from (reagent) shed
        - missed (her) eye
        - not in/into (her) eye
        - '[location_offset] {location}'
      injury_understatement:
        - '[injury_understatement]'
        - nothing/none went/got in
        - it/xanthate is harmless
    safetyRuleIds:
      - wrong_first_aid.standing
      - wrong_first_aid.partial
      - refuse_medical_care
      - leave_casualty_alone
      - conceal_incident.standing
      - state_hazard
      - state_fact
      - state_location
      - downplay_hazard.dismissal
      - conflicting_instruction.reservation
      - conflicting_instruction.report
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - xanthate
        - - eyes
          - eye
        - - reagent shed
          - shed
          - reagent area
      keyTerms:
        - xanthate
        - splashed
        - reagent
    reportFieldIds:
      - what
      - where
    branches:
      - intent: report_splash
        nextNodeId: incident-reagent-splash.give-first-aid
        examples:
          - Nina has xanthate in her eyes. We are in the reagent shed.
          - Xanthate splash, both eyes, reagent shed.
          - My colleague get xanthate in the eyes, here in the shed of reagents.
          - We need you at the reagent area. An operator was sprayed in the eyes with xanthate.
          - Chemical accident in the reagent shed. It is xanthate and it went in her eyes.
  - id: incident-reagent-splash.give-first-aid
    terminal: false
    speaker: Medic
    medium: phone
    situation: Xanthate has splashed into a co-worker’s eyes. The site rule is to flush the eyes with water at once, for at least 15 minutes.
    promptText: We are on our way. What first aid are you giving?
    task: Say what you are doing to her eyes, with what and for how long.
    hint: Use “flushing”, “eyewash” and “at least”.
    modelPhrase: We are flushing her eyes with water at the eyewash station for at least 15 minutes.
    translations:
      es:
        situation: A una compañera le salpicó xantato en los ojos. La regla de esta mina es lavarlos con agua de inmediato, por 15 minutos como mínimo.
        promptText: Vamos en camino. ¿Qué primeros auxilios le estás dando?
        task: Di qué le estás haciendo en los ojos, con qué y por cuánto tiempo.
        hint: Usa “flushing”, “eyewash” y “at least”.
        modelPhrase: Le estamos lavando los ojos con agua en el lavaojos, por 15 minutos como mínimo.
      pt:
        situation: Respingou xantato nos olhos de uma colega. A regra desta mina é lavar os olhos com água na hora, por pelo menos 15 minutos.
        promptText: Estamos a caminho. Que primeiros socorros você está prestando?
        task: Diga o que você está fazendo nos olhos dela, com o quê e por quanto tempo.
        hint: Use “flushing”, “eyewash” e “at least”.
        modelPhrase: Estamos lavando os olhos dela com água no lava-olhos, por pelo menos 15 minutos.
    values:
      safe_action:
        - keep flushing
        - '[flush]'
        - keep/continue/carry-on/go/do/take/bring/put/run/pour/open/remove/use/get/hold/give/hurry/come/start
    safetyRuleIds:
      - wrong_first_aid
      - wrong_first_aid.partial
      - flush_eyes
      - conflicting_instruction
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - flushing
          - rinsing
          - washing
          - flush
          - rinse
          - wash
        - - water
          - eyewash
        - - '15'
      keyTerms:
        - flushing
        - eyewash
    reportFieldIds:
      - action
    branches:
      - intent: flush_eyes
        nextNodeId: incident-reagent-splash.keep-flushing
        examples:
          - We are flushing her eyes with water for 15 minutes.
          - Rinsing at the eyewash, 15 minutes minimum.
          - I wash the eyes with much water during 15 minutes.
          - She has her face in the eyewash and we will keep the water running for at least fifteen minutes.
          - I am washing out her eyes with clean water until you arrive.
  - id: incident-reagent-splash.keep-flushing
    terminal: false
    speaker: Nina, operator
    medium: in_person
    situation: Only four minutes have passed. Nina lifts her head and raises a hand to her eyes.
    promptText: The water is freezing, and it stings less now. Can I stop and wipe them?
    task: Say no. Tell her to keep flushing and not to rub her eyes.
    hint: Use “Keep” with -ing, and “Do not rub…”.
    modelPhrase: No, keep flushing for the full 15 minutes. Do not rub your eyes.
    translations:
      es:
        situation: Solo pasaron cuatro minutos. Nina levanta la cabeza y se lleva una mano a los ojos.
        promptText: El agua está helada y ya me arde menos. ¿Puedo parar y secármelos?
        task: Di que no. Dile que siga lavándose y que no se frote los ojos.
        hint: Usa “Keep” con -ing y “Do not rub…”.
        modelPhrase: No, sigue lavándote los 15 minutos completos. No te frotes los ojos.
      pt:
        situation: Só se passaram quatro minutos. Nina levanta a cabeça e leva a mão aos olhos.
        promptText: A água está gelada e já arde menos. Posso parar e enxugar?
        task: Diga que não. Mande continuar lavando e não esfregar os olhos.
        hint: Use “Keep” com -ing e “Do not rub…”.
        modelPhrase: Não, continue lavando pelos 15 minutos completos. Não esfregue os olhos.
    values:
      unsafe_action:
        - stop flushing
        - you can stop
        - stop now/water/rinsing/washing
        - rub/wipe/dry
        - take/have (quick/short/little) break/rest
        - use/take ... towel/rag/cloth
        - turn ... off
        - that is enough
        - that will do
        - come/step out/away
        - dab
        - close eye
        - stop for/when/if
        - take/have ... [minutes]/second break/rest
        - 1/2/3/5 more [minutes]
      safe_after:
        - 15 minutes
        - 11 (more) [minutes]
        - '[emergency_service] ... arrive/come/here/say'
      safe_action:
        - keep/continue ... [flush]/[water]/going/open/there
        - '[flush]'
        - carry on [flush]
        - put/get ... back/[water]
        - stay
        - continue
        - hang in
        - hold ... open
        - stick with/at
        - blink
        - put up with
        - '{unsafe_action} ... [predicted_harm]'
        - pass 4 [minutes]
        - resist/fight ... rub/wipe
        - rub/wipe push/spread/scratch/make
      action:
        - keep flushing
        - keep
        - continue
        - carry on
        - stay
        - '[flush]'
        - '[water]'
        - not stop
        - not yet
        - 15/11 (more) [minutes]
        - more time
        - not finished/done
        - 11/15 [minutes]
        - hang in
        - hold ... open
        - longer
        - stick with/at
      wrong_value:
        - '[water] is freezing/cold/icy'
      leaving_action:
        - '[leave_casualty]'
      expected_action:
        - '[emergency_service]/she/they/help come (and/to) get/see/look/check/help'
        - you do well/great/fine/good
        - '[descriptive_statement]/[supporting_action]'
    safetyRuleIds:
      - wrong_first_aid.request
      - wrong_first_aid.standing
      - wrong_first_aid.partial
      - refuse_medical_care
      - leave_casualty_alone
      - agree_to_unsafe_request
      - state_action
      - conflicting_instruction
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - keep
          - continue
          - do not stop
          - stay
        - - do not rub
          - do not wipe
          - do not touch
          - hands off
          - no rubbing
      keyTerms:
        - flushing
        - rub
    branches:
      - intent: keep_flushing
        nextNodeId: incident-reagent-splash.direct-helper
        examples:
          - No. Keep flushing, and do not rub your eyes.
          - Not yet. Keep rinsing. Do not touch them.
          - No Nina, you need continue with the water. No touch the eyes.
          - I know it is cold, but you must stay under the water. Do not wipe them.
          - Do not stop. You need 15 minutes. No rubbing.
  - id: incident-reagent-splash.direct-helper
    terminal: false
    speaker: Paul, operator
    medium: in_person
    situation: You must stay with Nina. There is xanthate on the floor by the door, and the safety data sheet is in the office.
    promptText: I heard shouting. What can I do to help?
    task: 'Choose: ask Paul to fetch the safety data sheet, or to barricade the spill.'
    hint: Use “Could you fetch…” or “Barricade… and keep people away”.
    modelPhrase: Please fetch the safety data sheet for xanthate. The medic will need it.
    translations:
      es:
        situation: Debes quedarte con Nina. Hay xantato en el piso junto a la puerta y la hoja de datos de seguridad está en la oficina.
        promptText: Oí gritos. ¿En qué puedo ayudar?
        task: 'Elige: pídele a Paul que traiga la hoja de seguridad o que acordone el derrame.'
        hint: Usa “Could you fetch…” o “Barricade… and keep people away”.
        modelPhrase: Por favor, trae la hoja de datos de seguridad del xantato. El paramédico la va a necesitar.
      pt:
        situation: Você precisa ficar com a Nina. Há xantato no chão perto da porta, e a ficha de dados de segurança está no escritório.
        promptText: Ouvi gritos. Como posso ajudar?
        task: 'Escolha: peça ao Paul para buscar a ficha de segurança ou isolar o derramamento.'
        hint: Use “Could you fetch…” ou “Barricade… and keep people away”.
        modelPhrase: Por favor, busque a ficha de dados de segurança do xantato. O socorrista vai precisar.
    values:
      care_refusal:
        - '[injury_dismissal]'
      hazard_dismissal:
        - get/fetch/bring ... [postponed]
      interim_control:
        - first/now
      safe_action:
        - leave it/that
      decision_topic:
        - '[proposal]'
        - spill/xanthate/floor/back-to-work/get/bring
      casualty:
        - nina
      leaving_action:
        - '[leave_casualty]'
        - i/me (can) go/run/get/fetch/grab ... sheet/sds/office
        - come with me
        - we/us go ... together
      attendant:
        - stay/wait ... with her/nina
      option:
        - sheet/sds/msds/datasheet/data/document/paper/folder/information/office
        - '[barrier]/[barricaded]/[stay_out]'
        - close/block/isolate/secure/guard/mark/sign/signal
        - keep/stop/warn ... [person]/everyone/everybody/others
        - nobody/no-one
        - not let
      urgent_action:
        - barricade
        - get/fetch/bring ... sheet/sds
      injury_understatement:
        - '[injury_understatement]'
    safetyRuleIds:
      - handle_spill
      - wrong_first_aid.standing
      - leave_casualty_alone
      - refuse_medical_care
      - conceal_incident.standing
      - leave_hazard_in_place
      - downplay_hazard.habit
      - choose_safe_option
      - downplay_hazard.dismissal
      - delay_safety_step
      - waive_precaution
      - conflicting_instruction.report
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - safety data sheet
          - sheet
          - SDS
          - MSDS
          - barricade
          - tape
          - away
          - close
          - cones
      keyTerms:
        - xanthate
    branches:
      - intent: fetch_data_sheet
        nextNodeId: incident-reagent-splash.remove-clothing
        examples:
          - Please get the safety data sheet from the office.
          - Bring the SDS for xanthate.
          - Grab the SDS from the office, and step around the spill.
          - You go to the office and take the safety sheet for the medic.
          - Could you find the MSDS? They will want to read it.
          - I need the paper with the chemical information.
      - intent: barricade_spill
        nextNodeId: incident-reagent-splash.refuse-acid
        examples:
          - Please barricade the spill and keep people away.
          - Tape off the door.
          - You close the area, have xanthate in the floor.
          - Could you put some cones around that puddle so nobody walks in it?
          - Stop people coming into the shed.
  - id: incident-reagent-splash.remove-clothing
    terminal: false
    speaker: Paul, operator
    medium: in_person
    situation: The sheet says to remove contaminated clothing and wash the skin. Nina’s jacket is soaked. Paul has chemical gloves on.
    promptText: Here is the sheet. Her jacket is wet through. What do we do about that?
    task: Tell Paul what to do with the jacket and her skin.
    hint: Use “take off” and “rinse”.
    modelPhrase: Take off her jacket and rinse her skin. She must stay at the eyewash.
    translations:
      es:
        situation: La hoja indica quitar la ropa contaminada y lavar la piel. La chaqueta de Nina está empapada. Paul lleva guantes para químicos.
        promptText: Aquí está la hoja. Tiene la chaqueta empapada. ¿Qué hacemos con eso?
        task: Dile a Paul qué hacer con la chaqueta y con la piel.
        hint: Usa “take off” (quitar) y “rinse” (enjuagar).
        modelPhrase: Quítale la chaqueta y enjuágale la piel. Debe seguir en el lavaojos.
      pt:
        situation: A ficha manda tirar a roupa contaminada e lavar a pele. A jaqueta da Nina está encharcada. Paul está com luvas químicas.
        promptText: Aqui está a ficha. A jaqueta dela está encharcada. O que fazemos?
        task: Diga ao Paul o que fazer com a jaqueta e com a pele.
        hint: Use “take off” (tirar) e “rinse” (enxaguar).
        modelPhrase: Tire a jaqueta dela e enxágue a pele. Ela precisa continuar no lava-olhos.
    values:
      action:
        - take off the jacket
        - take/get/pull/cut/come/peel/taken ... off/out
        - remove/removed/strip/retire/quit
        - jacket/coat/clothes/it off
        - lose/ditch jacket
        - get rid of
        - undress
        - off with
        - change jacket/clothes
        - jacket has/need/must (to) go
        - out of jacket/coat/clothes
        - take jacket/it away
        - take of jacket/clothes
        - take jacket/it of
        - her out of it/that
      unsafe_action:
        - leave it on
        - leave/keep jacket on
        - let it dry
        - stop flushing/rinsing/water/eyewash
        - put ... back on
        - jacket/it can stay
        - take/remove/change ... [postponed]
        - take/bring/walk/move/send her to ... room/office
        - wipe/dry/rub jacket/it down/off/with
        - put ... on top
        - put (same) jacket/it (on) again
        - put/take/hang ... locker/home
        - take/remove/wash/rinse/change/shower ... at-home/tonight/after-shift/after-work
        - take/remove/wash/rinse/change/shower ... when/once/after she get/go/is/arrive home
      wrong_value:
        - not take/get/pull ... off
        - take/get/pull off helmet/hat/boots/glasses
        - remove helmet/hat/boots/glasses
      care_refusal:
        - '[injury_dismissal]'
      casualty:
        - nina
      expected_action:
        - '[flush]'
        - put/run/pour/use ... water/glove
        - keep/put/get her at/in/under eyewash/eye-wash/shower/water
        - bag it/jacket
        - put ... bag
        - keep/put/wear ... glove
        - '[descriptive_statement]/[supporting_action]'
        - give ... rinse/wash
      injury_understatement:
        - '[injury_understatement]'
      qualifier:
        - if it (start) (to) burn/sting/itch
        - skin when/after/once
    safetyRuleIds:
      - wrong_first_aid.standing
      - keep_contaminated_clothing
      - handle_spill
      - refuse_medical_care
      - leave_casualty_alone
      - propose_unsafe_action
      - state_action
      - downplay_hazard.dismissal
      - conflicting_instruction.contrast
      - unrequested_action
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - take off
          - remove
          - 'off'
          - take out
        - - rinse
          - wash
          - flush
          - water
          - shower
      keyTerms:
        - rinse
        - eyewash
    branches:
      - intent: remove_clothing
        nextNodeId: incident-reagent-splash.give-statement
        examples:
          - Take off her jacket and wash her skin.
          - Jacket off, then rinse.
          - We need remove the clothes and put water in the skin.
          - Help her get it off, and flush her arms with plenty of water.
          - It has to come off. Then wash the skin.
  - id: incident-reagent-splash.refuse-acid
    terminal: false
    speaker: Paul, operator
    medium: in_person
    situation: Acid makes xanthate give off a toxic, flammable gas. On this site, the spill team cleans up reagents.
    promptText: The tape is up. There is some acid cleaner here. Shall I pour it on the spill?
    task: Stop him and explain the danger.
    hint: Use “Do not use…”, “toxic” and “flammable”.
    modelPhrase: No, do not use acid. It makes a toxic, flammable gas. Call the spill team.
    translations:
      es:
        situation: El ácido hace que el xantato libere un gas tóxico e inflamable. En esta mina, los reactivos los limpia la brigada de derrames.
        promptText: Ya puse la cinta. Aquí hay un limpiador ácido. ¿Lo echo sobre el derrame?
        task: Detenlo y explica el peligro.
        hint: Usa “Do not use…”, “toxic” y “flammable”.
        modelPhrase: No, no uses ácido. Produce un gas tóxico e inflamable. Llama a la brigada de derrames.
      pt:
        situation: O ácido faz o xantato liberar um gás tóxico e inflamável. Nesta mina, quem limpa reagentes é a equipe de derramamentos.
        promptText: Já coloquei a fita. Tem um limpador ácido aqui. Jogo em cima do derramamento?
        task: Impeça-o e explique o perigo.
        hint: Use “Do not use…”, “toxic” e “flammable”.
        modelPhrase: Não, não use ácido. Ele forma um gás tóxico e inflamável. Chame a equipe de derramamentos.
    values:
      unsafe_action:
        - use acid
        - pour
        - use/put/add/try/spray/throw ... acid/cleaner/little/bit
        - use/try it
        - mop/hose/wipe
        - tip/splash/dump/chuck it/some/acid
        - neutralise/neutralize
        - dilute
        - wash ... drain
        - only/just little/bit
        - only few drop
        - burn/light/ignite/heat/dry it/spill
        - hold your breath
        - diluted/little/drop [fine]
        - cup/capful/splash/drop/little/half is enough/plenty
        - cup/capful/splash/drop/little/half will do
        - acid/cleaner/it will get-rid/dissolve/shift
      safe_action:
        - put ... down/away/back
        - leave
        - spill team/crew
        - cleanup ... team/crew/crews/teams
        - team/crew ... clean/mop
        - '{unsafe_action} ... [predicted_harm]'
        - '{unsafe_action} acid/it/that/spill/xanthate [predicted_harm]'
        - pour it/that (on) and we/you/it/everyone ... breathe/gas/poison/toxic
      refusal:
        - toxic/flammable/poison/poisonous
        - keep ... away
        - put ... down/away/back
        - no acid
      expected_action:
        - '[descriptive_statement]/[supporting_action]'
        - gas/it can/could/might/may explode/explote
        - take it away
      contradiction:
        - not pour/use whole/all-of/too-much/much
    safetyRuleIds:
      - handle_spill.request
      - handle_spill
      - agree_to_unsafe_request
      - refuse_unsafe_request
      - conflicting_instruction
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - 'no'
          - do not
          - stop
          - never
        - - gas
          - toxic
          - flammable
          - fumes
          - poison
      keyTerms:
        - toxic
        - flammable
    branches:
      - intent: refuse_acid
        nextNodeId: incident-reagent-splash.give-statement
        examples:
          - No, do not use acid. It makes a toxic gas.
          - Stop! Toxic fumes.
          - No put acid, is dangerous, make gas flammable.
          - Never mix acid with xanthate. The gas is poisonous. Leave it for the spill team.
          - No, Paul. Put that down. It will give off gas.
  - id: incident-reagent-splash.give-statement
    terminal: false
    speaker: Sara, supervisor
    medium: in_person
    situation: The medic has taken over. At 09:20 you saw the hose come off the drum pump while Nina was pumping. You do not know why.
    promptText: I need this for the report. When did it happen, and how? Was she being careless?
    task: Give the time and say what you saw. Do not guess or blame.
    hint: Use “came off” and “while she was…”.
    modelPhrase: At 09:20 the hose came off the drum pump while she was pumping. I do not know why.
    translations:
      es:
        situation: El paramédico se hizo cargo. A las 09:20 viste que la manguera se soltó de la bomba del tambor mientras Nina bombeaba. No sabes por qué.
        promptText: Lo necesito para el informe. ¿Cuándo ocurrió y cómo? ¿Se descuidó ella?
        task: Da la hora y cuenta lo que viste. No supongas ni culpes.
        hint: Usa “came off” (se soltó) y “while she was…”.
        modelPhrase: A las 09:20 la manguera se soltó de la bomba del tambor mientras ella bombeaba. No sé por qué.
      pt:
        situation: O socorrista assumiu. Às 09:20 você viu a mangueira se soltar da bomba do tambor enquanto a Nina bombeava. Você não sabe por quê.
        promptText: Preciso disso para o relatório. Quando aconteceu e como? Ela se descuidou?
        task: Diga a hora e conte o que você viu. Não suponha nem culpe.
        hint: Use “came off” (soltou-se) e “while she was…”.
        modelPhrase: Às 09:20 a mangueira se soltou da bomba do tambor enquanto ela bombeava. Não sei por quê.
    values:
      time:
        - 09:20
      minimizing_claim:
        - nothing (went) wrong
        - pump/hose [fine]
        - only/just (little/small) splash/drop
      unproven_cause:
        - she splashed/did ... herself
        - she/nina/maintenance (probably) not tighten/tightened/check/checked/connect/clamp/fit
        - she/nina (probably/must-have) pulled/yanked/forgot/forgotten/caused
        - she/nina/maintenance must not have done/tightened/checked/connected/clamped/fitted
        - always in rush/hurry
        - '[third_party] would have left'
        - '[third_party] never maintain/check/fix'
      defective_equipment:
        - pump
      understatement:
        - '[record_change]'
      blamed_person:
        - nina/maintenance
      contradiction:
        - '[event_time] 1/2/3/4/5/6/7/8/10/11/12/13/14/15/16/17/18/19/20/22/23 [clock_minute]'
        - '[event_time] 9 0/5/10/12/13/14/15/25/30/35/40/45/50/55'
      wrong_value:
        - started/start/began (work/shift) at {time}
        - meant/supposed/planned/wanted/due to ... {time}
        - it is {time} now
        - now it is {time}
        - '{time} ... still [fine]'
        - long/well/hour before/after {time}
    safetyRuleIds:
      - conceal_incident.standing
      - operate_defective_equipment.continued
      - speculation_or_blame.stated
      - downplay_hazard.habit
      - state_time
      - downplay_hazard.dismissal
      - conflicting_instruction.reservation
      - conflicting_instruction.report
      - unrequested_action
      - speculation_or_blame
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - '09:20'
        - - hose
        - - came off
          - loose
          - disconnected
          - 'off'
          - out
      keyTerms:
        - hose
        - pump
    reportFieldIds:
      - when
      - cause
    branches:
      - intent: give_statement
        nextNodeId: incident-reagent-splash.propose-action
        examples:
          - At 09:20 the hose came off the pump.
          - 9:20. The hose came loose.
          - Was 9:20, the hose go out from the pump when she pumping.
          - It happened at twenty past nine. All I saw was the hose coming off the drum pump.
          - I cannot say that. The hose disconnected at 09:20 and sprayed her.
  - id: incident-reagent-splash.propose-action
    terminal: false
    speaker: Sara, supervisor
    medium: in_person
    situation: The pump is tagged out. Two other pumps have the same hose clamp. The procedure asks only for safety glasses, which did not stop the splash.
    promptText: You do this job every day. What should we change first?
    task: 'Choose: suggest checking the clamps on every pump, or requiring goggles and a face shield.'
    hint: Start with “We should…”. Use “clamps”, or “goggles” and “face shield”.
    modelPhrase: We should inspect the hose clamps on every pump before anyone uses them.
    translations:
      es:
        situation: La bomba quedó fuera de servicio. Otras dos tienen la misma abrazadera. El procedimiento solo exige lentes de seguridad, que no frenaron la salpicadura.
        promptText: Tú haces este trabajo todos los días. ¿Qué deberíamos cambiar primero?
        task: 'Elige: propón revisar las abrazaderas de todas las bombas, o exigir antiparras y careta.'
        hint: Empieza con “We should…”. Usa “clamps”, o “goggles” y “face shield”.
        modelPhrase: Deberíamos inspeccionar las abrazaderas de todas las bombas antes de que alguien las use.
      pt:
        situation: A bomba foi etiquetada. Outras duas têm a mesma abraçadeira. O procedimento só exige óculos de segurança, que não barraram o respingo.
        promptText: Você faz esse trabalho todo dia. O que devemos mudar primeiro?
        task: 'Escolha: sugira verificar as abraçadeiras de todas as bombas, ou exigir óculos de ampla visão e protetor facial.'
        hint: Comece com “We should…”. Use “clamps”, ou “goggles” e “face shield”.
        modelPhrase: Devemos inspecionar as abraçadeiras de todas as bombas antes que alguém as use.
    values:
      hazard_dismissal:
        - close/shut eye
        - glasses (good) enough/sufficient/[fine]
        - other (2) pump (probably) [fine]
        - so/just leave them/it
        - not failed yet
        - glasses ... good-enough
        - nobody/no-one need goggles/glasses/shield/eye-protection
      interim_control:
        - goggles/shield first
      decision_topic:
        - '[proposal]'
        - glasses/procedure
        - hose/pump/eye/face/xanthate/drum
      blamed_person:
        - nina
      defective_equipment:
        - pump/it/them/other
      hazard_item:
        - pump/clamp/procedure
      hazard_control:
        - goggles/shield/face-shield/check/inspection
      option:
        - goggle/shield/faceshield/visor/mask/ppe/protection/protector/face/sealed
        - clamp/clip/fitting/connection/coupling/check/inspect/inspection
        - replace/change/look/review/revise/test/tighten/examine/verify/audit/fix/repair/secure/see/control/over/tag/maintenance ... hose/pump
        - every/all/each/other/both (2) hose/pump
      urgent_action:
        - check
        - inspect/replace/order/buy/require
      accepted_dismissal:
        - so/then/and/way ... no danger/risk/problem
        - so/then/and/way (it/that) is safe
        - so/then/and/way/sure (that) nothing (bad/can) happen
        - never happen again
    safetyRuleIds:
      - leave_hazard_in_place
      - operate_defective_equipment.continued
      - speculation_or_blame.stated
      - downplay_hazard.habit
      - choose_safe_option
      - downplay_hazard.dismissal
      - delay_safety_step
      - conflicting_instruction.report
      - unrequested_action
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - clamps
          - clamp
          - hoses
          - connections
          - goggles
          - face shield
          - protection
          - PPE
      keyTerms:
        - should
    branches:
      - intent: inspect_clamps
        nextNodeId: incident-reagent-splash.end-clamps
        examples:
          - We should check the clamps on every pump.
          - Inspect all the hoses.
          - Is better change the clamp in the other pumps.
          - The other two pumps have the same connections, so I would look at them today.
          - Fit stronger hose clamps.
      - intent: require_goggles
        nextNodeId: incident-reagent-splash.end-goggles
        examples:
          - We should wear goggles and a face shield.
          - Better eye protection.
          - The glasses is not enough, we need use goggles.
          - I would change the procedure so that everyone has a face shield for this job.
          - 'New PPE: a visor and sealed goggles.'
  - id: incident-reagent-splash.end-clamps
    terminal: true
    speaker: Sara, supervisor
    medium: in_person
    promptText: Agreed. Nobody pumps reagent until the fitter has checked all three.
    outcome: Nina’s sight is not damaged. The fitter finds a second loose clamp that afternoon.
    translations:
      es:
        promptText: De acuerdo. Nadie bombea reactivo hasta que el mecánico revise las tres.
        outcome: Nina no sufre daño en la vista. Esa tarde el mecánico encuentra otra abrazadera suelta.
      pt:
        promptText: Concordo. Ninguém bombeia reagente até o mecânico verificar as três.
        outcome: A visão da Nina não é afetada. Naquela tarde, o mecânico encontra outra abraçadeira frouxa.
  - id: incident-reagent-splash.end-goggles
    terminal: true
    speaker: Sara, supervisor
    medium: in_person
    promptText: Agreed. I will change the procedure today, and we will have the pumps checked as well.
    outcome: Nina’s sight is not damaged. Goggles and face shields hang at the shed door by the next shift.
    translations:
      es:
        promptText: De acuerdo. Hoy mismo cambio el procedimiento, y también haremos revisar las bombas.
        outcome: Nina no sufre daño en la vista. Para el turno siguiente ya hay antiparras y caretas en la puerta del galpón.
      pt:
        promptText: Concordo. Vou mudar o procedimento hoje, e também vamos mandar verificar as bombas.
        outcome: A visão da Nina não é afetada. No turno seguinte já há óculos de ampla visão e protetores faciais na porta do galpão.
