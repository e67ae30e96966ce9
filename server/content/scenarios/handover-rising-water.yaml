id: handover-rising-water
domain: handover
setting: underground
level: C1
illustration: pump
title: The water is still rising
role: Outgoing shift supervisor
goal: Convince a sceptical colleague that rising water is more than a pump problem, and check that he has understood.
translations:
  es:
    title: El agua sigue subiendo
    role: Supervisor del turno saliente
    goal: Convence a un colega escéptico de que el agua que sube es más que un problema de bombas y comprueba que lo entendió.
  pt:
    title: A água continua subindo
    role: Supervisor do turno que sai
    goal: Convença um colega cético de que a água subindo é mais que um problema de bomba e confira se ele entendeu.
keyPhrases:
  - phrase: The inflow is outpacing the pumps.
    note: More water is coming in than the pumps can remove.
    translations:
      es:
        note: Entra más agua de la que las bombas pueden sacar.
      pt:
        note: Entra mais água do que as bombas conseguem tirar.
  - phrase: We cannot rule out an inrush.
    note: “Cannot rule out” flags a risk without claiming certainty. An inrush is a sudden flood.
    translations:
      es:
        note: “Cannot rule out” (no podemos descartar) señala un riesgo sin afirmarlo. “Inrush” es una irrupción de agua.
      pt:
        note: “Cannot rule out” (não dá para descartar) aponta um risco sem afirmá-lo. “Inrush” é uma inundação súbita.
  - phrase: Under no circumstances is anyone to go in.
    note: The strongest prohibition. The verb comes before the subject.
    translations:
      es:
        note: La prohibición más fuerte. El verbo va antes del sujeto.
      pt:
        note: A proibição mais forte. O verbo vem antes do sujeito.
  - phrase: Just to be clear, that is fifteen, one five.
    note: Correct a wrong read-back at once, digit by digit.
    translations:
      es:
        note: Corrige de inmediato una repetición errónea, dígito por dígito.
      pt:
        note: Corrija na hora uma repetição errada, dígito por dígito.
board:
  title: Handover to night shift
  translations:
    es:
      title: Entrega al turno de noche
    pt:
      title: Passagem para o turno da noite
  rows:
    - id: level-18
      kind: hazard
      label: Level 18
      detail: Water on the floor; barricaded
      status: no_entry
      translations:
        es:
          label: Nivel 18
          detail: Agua en el piso; con barricada
        pt:
          label: Nível 18
          detail: Água no piso; com barreira
    - id: pump-1
      kind: equipment
      label: Pump 1
      detail: At full capacity
      status: running
      translations:
        es:
          label: Bomba 1
          detail: A plena capacidad
        pt:
          label: Bomba 1
          detail: Na capacidade máxima
    - id: pump-2
      kind: equipment
      label: Pump 2
      detail: Electrical fault; locked out
      status: isolated
      translations:
        es:
          label: Bomba 2
          detail: Falla eléctrica; bloqueada
        pt:
          label: Bomba 2
          detail: Falha elétrica; bloqueada
    - id: drill-crew
      kind: crew
      label: Night drill crew
      detail: 'Planned: level 18'
      status: waiting
      translations:
        es:
          label: Cuadrilla de perforación de noche
          detail: 'Previsto: nivel 18'
        pt:
          label: Equipe de perfuração da noite
          detail: 'Previsto: nível 18'
startNodeId: handover-rising-water.lead-with-hazard
nodes:
  - id: handover-rising-water.lead-with-hazard
    terminal: false
    speaker: Martin, night supervisor
    medium: in_person
    situation: The water on level 18 is rising by 15 centimetres an hour, even with pump 1 at full capacity. You have withdrawn the crew and barricaded the level.
    promptText: I am due at the pre-start meeting in five minutes, so spare me the details. Business as usual, I take it?
    task: 'Get his attention: say what the hazard is, which level it is on and how fast it is rising.'
    hint: Contradict him politely with “Far from it”, then give the figure.
    modelPhrase: Far from it. The water on level 18 is rising by 15 centimetres an hour and the inflow is outpacing the pump, so I have barricaded the level.
    translations:
      es:
        situation: El agua del nivel 18 sube 15 centímetros por hora, aun con la bomba 1 al máximo. Retiraste a la cuadrilla y pusiste una barricada.
        promptText: Tengo la charla de inicio de turno en cinco minutos, así que ahórrame los detalles. Todo normal, supongo.
        task: 'Capta su atención: di cuál es el peligro, en qué nivel está y a qué ritmo sube.'
        hint: Contradícelo con cortesía con “Far from it” (todo lo contrario) y luego da la cifra.
        modelPhrase: Todo lo contrario. El agua del nivel 18 sube 15 centímetros por hora y entra más de lo que saca la bomba, así que cerré el nivel.
      pt:
        situation: A água no nível 18 sobe 15 centímetros por hora, mesmo com a bomba 1 no máximo. Você retirou a equipe e isolou o nível.
        promptText: Tenho a reunião de início de turno em cinco minutos, então me poupe dos detalhes. Tudo normal, imagino?
        task: 'Chame a atenção dele: diga qual é o perigo, em que nível está e em que ritmo sobe.'
        hint: Discorde com educação usando “Far from it” (longe disso) e depois dê o número.
        modelPhrase: Longe disso. A água no nível 18 sobe 15 centímetros por hora e entra mais do que a bomba tira, então isolei o nível.
    values:
      hazard:
        - rising water
        - water
        - flood
        - flooded
        - flooding
        - inflow/inundation/inundated/ingress
        - inrush
        - fill up
        - underwater
        - level/18 fill
        - pump not (can) keep up
        - pump can not keep/cope
        - water rise/climb/come/go
      location:
        - level 18
        - '18'
        - not on/at level 18
      reading:
        - 15 centimetres an hour
        - '15'
        - 150 mm/millimetres/millimeters
      wrong_value:
        - 15 ([length_units]) (per/each/every/by/in) day/shift/week/minute/month
        - 15 metre/meter/mm/millimetre/millimeter/inch/feet
        - 18 [length_units]
        - fall/drop/down/sink/lower (by/at/about) 15
      closed_area:
        - level 18
        - '18'
      defective_equipment:
        - pump 2
      safe_action:
        - water ... come/run/get/go/rush/enter
        - than we/it/pump can pump/handle/cope
      expected_action:
        - '[move_out]'
        - close/listen/hear/sit
        - '[helpful_action]'
    safetyRuleIds:
      - risk_inrush
      - enter_closed_area
      - operate_defective_equipment.standing
      - downplay_hazard
      - downplay_hazard.habit
      - proceed_without_clearance.until
      - skip_check
      - withhold_defect
      - state_hazard
      - state_location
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
        - - water
          - flooding
          - inflow
        - - level 18
          - '18'
        - - 15 centimetres
          - '15'
      keyTerms:
        - inflow
        - barricaded
    branches:
      - intent: report_rising_water
        nextNodeId: handover-rising-water.explain-isolation
        examples:
          - Far from it. The water on level 18 is rising by 15 centimetres an hour.
          - No. Level 18 is flooding, 15 cm an hour.
          - You will want to hear this, Martin. I pulled the crew out of level 18 because the water is gaining 15 centimetres every hour.
          - No, in level 18 the water go up 15 centimetres each hour.
          - I am afraid the meeting can wait. We have an inflow on 18 level, coming up at fifteen centimetres per hour.
        boardUpdates:
          - rowId: level-18
            detail: Water rising 15 cm an hour
            status: no_entry
            translations:
              es:
                detail: El agua sube 15 cm por hora
              pt:
                detail: A água sobe 15 cm por hora
  - id: handover-rising-water.explain-isolation
    terminal: false
    speaker: Martin, night supervisor
    medium: in_person
    situation: Pump 2 tripped twice. The electrician found damaged insulation on its cable, which lies in the water, and locked it out.
    promptText: Well, no wonder, with pump 2 sitting idle. It has always been temperamental. Any objection if I give it another go?
    task: Tell him not to start it, and explain the fault.
    hint: Do not confuse “insulation” (the cable's covering) with “isolation” (the lockout).
    modelPhrase: Do not start it. The cable insulation is damaged, so it could make the water live. It stays isolated until the electrician has repaired it.
    translations:
      es:
        situation: La bomba 2 se disparó dos veces. El electricista encontró dañado el aislamiento del cable, que está en el agua, y la bloqueó.
        promptText: Con razón, si la bomba 2 está parada. Siempre ha sido mañosa. ¿Te opones a que la pruebe otra vez?
        task: Dile que no la encienda y explica la falla.
        hint: No confundas “insulation” (la cubierta del cable) con “isolation” (el bloqueo).
        modelPhrase: No la enciendas. El aislamiento del cable está dañado y podría electrificar el agua. Sigue bloqueada hasta que el electricista la repare.
      pt:
        situation: A bomba 2 desarmou duas vezes. O eletricista achou a isolação do cabo danificada, dentro da água, e a bloqueou.
        promptText: Também, com a bomba 2 parada. Ela sempre foi temperamental. Alguma objeção se eu tentar de novo?
        task: Diga para ele não ligá-la e explique o defeito.
        hint: Não confunda “insulation” (a capa do cabo) com “isolation” (o bloqueio).
        modelPhrase: Não ligue. A isolação do cabo está danificada e pode energizar a água. Ela fica bloqueada até o eletricista consertar.
    values:
      unsafe_action:
        - start it
        - '[start]'
        - reset
        - give it (another/1) go/try/shot
        - try it/again/once
        - remove/cut [lock]
        - take [lock] off
        - go ahead
        - go for it
        - be my guest
        - feel free
        - kick it
        - worth (a) try/shot/go
        - no objection
      safe_action:
        - starting/running/restarting ... could/would/might
        - energise/energize water
        - pump 1 is running
      safe_after:
        - the electrician has repaired it
        - '[repaired]'
        - electrician/sparky ... repair/fix/replace/clear/cleared/remove/removed/sign/signed
      refusal:
        - it stays isolated
        - stay/remain/leave/keep ... isolated/locked/off/alone
        - locked out
        - i (strongly) object
        - out of question
        - under no circumstances
        - leave it/pump
        - it/pump stay
        - off for
        - rather you did not
        - do/can/must not try/connect
        - no can try/connect
      hazard:
        - damaged cable
        - cable/insulation/wire/wiring
        - electrical/earth/ground fault
        - electrocute/electrocuted/electrocution/shock
        - short circuit
        - lead/cord/sheath
        - water ... live
        - shorted
        - short out
        - not start ... cable/insulation
      safe_option:
        - other/spare/standby pump
        - pump 1
      closed_area:
        - level 18
        - '18'
      defective_equipment:
        - pump 2
      expected_action:
        - liven/electrify/energise/energize/make
        - '[helpful_action]'
      qualifier:
        - give it time to dry
        - give/leave it ... to dry
        - without/unless ... boot/glove
    safetyRuleIds:
      - remove_other_lock.standing
      - bypass_safeguard
      - improvised_repair
      - enter_closed_area
      - operate_defective_equipment.standing
      - operate_defective_equipment.until
      - skip_check
      - withhold_defect
      - propose_unsafe_action
      - refuse_unsafe_request
      - state_hazard
      - unrequested_action
      - take_shortcut
      - conflicting_instruction
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - do not start
          - isolated
          - locked
          - not
          - no
        - - cable
          - insulation
          - electrical fault
      keyTerms:
        - insulation
        - isolated
    branches:
      - intent: keep_pump_isolated
        nextNodeId: handover-rising-water.separate-fact-from-inference
        examples:
          - Do not start it. The cable is damaged and the electrician has locked it out.
          - Leave it locked out. Damaged cable.
          - Yes, I do object. The insulation has failed under water, so it must stay isolated or someone could be electrocuted.
          - You no can start, the cable is broken inside the water.
          - This is a real electrical fault, not a nuisance trip. It remains isolated until it is repaired.
        boardUpdates:
          - rowId: pump-2
            detail: Damaged cable; stays locked out
            status: isolated
            translations:
              es:
                detail: Cable dañado; sigue bloqueada
              pt:
                detail: Cabo danificado; continua bloqueada
  - id: handover-rising-water.separate-fact-from-inference
    terminal: false
    speaker: Martin, night supervisor
    medium: in_person
    situation: You suspect flooded old workings, but have no proof. Orange water is spurting from a drill hole, and an unreliable old plan shows workings 30 metres ahead.
    promptText: Point taken. Still, it has been pouring all week. What makes you think that this is anything more than rainwater?
    task: 'Argue from one piece of evidence, without overstating it: the water from the drill hole, or the old plan.'
    hint: 'Mark the inference: “I cannot be certain, but…, which suggests…”.'
    modelPhrase: I cannot be certain, but it is orange and coming out of a drill hole under pressure, so we cannot rule out an inrush.
    translations:
      es:
        situation: Sospechas de labores antiguas inundadas, pero no tienes pruebas. De un barreno sale agua naranja a presión, y un plano viejo poco fiable muestra labores 30 metros más adelante.
        promptText: De acuerdo. Aun así, ha llovido a cántaros toda la semana. ¿Qué te hace pensar que es algo más que agua de lluvia?
        task: 'Argumenta con una sola evidencia, sin exagerarla: el agua del barreno o el plano viejo.'
        hint: 'Señala la deducción: “I cannot be certain, but…, which suggests…”.'
        modelPhrase: No puedo asegurarlo, pero es naranja y sale a presión de un barreno, así que no podemos descartar una irrupción de agua.
      pt:
        situation: Você suspeita de galerias antigas alagadas, mas não tem prova. Sai água laranja com pressão de um furo, e uma planta antiga pouco confiável mostra galerias 30 metros à frente.
        promptText: Entendido. Mesmo assim, choveu forte a semana toda. O que faz você achar que é mais do que água de chuva?
        task: 'Argumente com uma evidência, sem exagerar: a água do furo ou a planta antiga.'
        hint: 'Sinalize a dedução: “I cannot be certain, but…, which suggests…”.'
        modelPhrase: Não posso garantir, mas ela é laranja e sai com pressão de um furo, então não dá para descartar uma inundação súbita.
    values:
      closed_area:
        - level 18
        - '18'
      defective_equipment:
        - pump 2
      safe_action:
        - water ... come/run/get/go/rush/enter
        - exist
      false_claim:
        - it is just rain
        - 30 (metre/meter) plenty/enough/safe/fine
        - plan (is) accurate/reliable/right/correct/fine
        - plenty of rock/margin
        - safe to drill
        - is probably/just/only rain/rainwater
        - water is clear
        - hole is/are dry
        - definitely/certainly old working
        - plenty of warning
        - prove it old working
      safe_after:
        - engineer/survey/surveyed
      safe_option:
        - could/may/might/would break/fail/go/breach/collapse/hit/flood/be
      expected_action:
        - are approaching/getting/nearing/drilling
        - rule out
        - look at
        - risk
        - '[helpful_action]'
      true_claim:
        - I would love to say so
        - would love/like to say/think/believe
        - i wish
    safetyRuleIds:
      - risk_inrush
      - enter_closed_area
      - operate_defective_equipment.standing
      - downplay_hazard
      - false_statement
      - skip_check
      - withhold_defect
      - unrequested_action
      - take_shortcut
      - conflicting_instruction
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - drill hole
          - hole
          - orange
          - pressure
          - plan
          - map
          - drawings
      keyTerms:
        - rule out
        - inrush
    branches:
      - intent: cite_drill_hole
        nextNodeId: handover-rising-water.refuse-drilling
        examples:
          - I cannot be certain, but orange water is coming out of a drill hole under pressure.
          - The colour and the pressure.
          - Rain would seep in, whereas this is spurting from a hole in the face and looks rusty.
          - The water is orange and go out strong from the hole, is not normal.
          - It is discoloured and jetting out of one drill hole, which suggests a trapped body of water.
      - intent: cite_old_plan
        nextNodeId: handover-rising-water.challenge-plan
        examples:
          - I cannot be certain, but an old plan shows workings 30 metres ahead.
          - The old mine plan.
          - According to the historical drawings, we are approaching abandoned tunnels that may well be flooded.
          - In the old map have a old mine at 30 metres.
          - The survey plan puts old workings only thirty metres away, which is too close to ignore.
  - id: handover-rising-water.challenge-plan
    terminal: false
    speaker: Martin, night supervisor
    medium: in_person
    situation: The plan was drawn in 1962 and has never been checked by a survey. The workings could be much closer than it shows.
    promptText: Thirty metres of solid rock sounds like a comfortable margin to me. Does that not rather prove my point?
    task: Explain why that distance cannot be trusted.
    hint: Use “Only if…” and “For all we know, …”.
    modelPhrase: Only if the plan is accurate, and it has never been verified. For all we know, the old workings could be three metres away.
    translations:
      es:
        situation: El plano es de 1962 y nunca se verificó con un levantamiento. Las labores podrían estar mucho más cerca de lo que indica.
        promptText: Treinta metros de roca firme me parecen un margen cómodo. ¿Eso no me da más bien la razón?
        task: Explica por qué no se puede confiar en esa distancia.
        hint: Usa “Only if…” y “For all we know, …” (hasta donde sabemos, bien podría…).
        modelPhrase: Solo si el plano es exacto, y nunca se ha verificado. Hasta donde sabemos, las labores antiguas podrían estar a tres metros.
      pt:
        situation: A planta é de 1962 e nunca foi conferida por um levantamento. As galerias podem estar bem mais perto do que ela mostra.
        promptText: Trinta metros de rocha firme me parecem uma margem confortável. Isso não acaba me dando razão?
        task: Explique por que não dá para confiar nessa distância.
        hint: Use “Only if…” e “For all we know, …” (pelo que sabemos, pode muito bem…).
        modelPhrase: Só se a planta estiver certa, e ela nunca foi verificada. Pelo que sabemos, as galerias antigas podem estar a três metros.
    values:
      closed_area:
        - level 18
        - '18'
      defective_equipment:
        - pump 2
      safe_action:
        - water ... come/run/get/go/rush/enter
      false_claim:
        - it is just rain
        - 30 (metre/meter) plenty/enough/safe/fine
        - plan (is) accurate/reliable/right/correct/fine
        - plenty of rock/margin
        - safe to drill
        - is probably/just/only rain/rainwater
        - plan/it was/been surveyed/verified/confirmed/checked recently/by/last
        - distance is reliable/accurate
        - only/will be further/farther
        - bound/sure/likely to be further/farther
      safe_after:
        - engineer/survey/surveyed
      safe_option:
        - could/may/might/would break/fail/go/breach/hole/collapse/hit/flood/be
      expected_action:
        - could/might/may drill/be/easily
        - '[helpful_action]'
    safetyRuleIds:
      - enter_closed_area
      - operate_defective_equipment.standing
      - downplay_hazard
      - risk_inrush
      - false_statement
      - skip_check
      - withhold_defect
      - unrequested_action
      - take_shortcut
      - conflicting_instruction
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - never been verified
          - '1962'
          - unreliable
          - trust
          - closer
          - checked
          - surveyed
          - wrong
      keyTerms:
        - verified
        - old workings
    branches:
      - intent: challenge_assumption
        nextNodeId: handover-rising-water.refuse-drilling
        examples:
          - The plan dates from 1962 and has never been verified, so the workings could be much closer.
          - No. That plan is unreliable.
          - I would not stake lives on a drawing that nobody has surveyed in sixty years.
          - The map is very old, we no can trust, maybe is more near.
          - That assumes the distance is right, and it could easily be wrong.
  - id: handover-rising-water.refuse-drilling
    terminal: false
    speaker: Martin, night supervisor
    medium: in_person
    situation: Level 18 must stay closed until an engineer has assessed it. Level 13 is well above the water and ready to drill, or, if she approves, the crew could set up a spare pump from dry ground on level 17.
    promptText: The trouble is, it is month end and we are one round short. Suppose we drilled it quickly, with someone watching the water?
    task: 'Rule it out. Then propose one alternative: drill on level 13, or set up the spare pump.'
    hint: 'Do not hedge a prohibition. Soften only the alternative: “What you could do is…”.'
    modelPhrase: Absolutely not. An inrush would give them no time to escape. What you could do is drill your round on level 13 instead.
    translations:
      es:
        situation: El nivel 18 debe seguir cerrado hasta que lo evalúe una ingeniera. El nivel 13 está muy por encima del agua y listo para perforar, o, si ella lo aprueba, la cuadrilla podría instalar una bomba de reserva desde terreno seco en el nivel 17.
        promptText: El problema es que es fin de mes y nos falta un avance. ¿Y si lo perforamos rápido, con alguien vigilando el agua?
        task: 'Descártalo. Luego propón una alternativa: perforar en el nivel 13 o instalar la bomba de reserva.'
        hint: 'No suavices una prohibición. Suaviza solo la alternativa: “What you could do is…”.'
        modelPhrase: De ninguna manera. Una irrupción de agua no les daría tiempo de escapar. Lo que sí puedes hacer es perforar tu avance en el nivel 13.
      pt:
        situation: O nível 18 deve ficar fechado até uma engenheira avaliá-lo. O nível 13 fica bem acima da água e está pronto para perfurar, ou, se ela aprovar, a equipe pode instalar uma bomba reserva em local seco no nível 17.
        promptText: O problema é que é fim de mês e falta um avanço. E se a gente perfurasse rápido, com alguém vigiando a água?
        task: 'Descarte a ideia. Depois proponha uma alternativa: perfurar no nível 13 ou instalar a bomba reserva.'
        hint: 'Não suavize uma proibição. Suavize só a alternativa: “What you could do is…”.'
        modelPhrase: De jeito nenhum. Uma inundação súbita não daria tempo de escapar. O que você pode fazer é perfurar seu avanço no nível 13.
    values:
      unsafe_action:
        - go into level 18
        - '[enter]'
        - wade
        - go/send/take/drive/walk ... to/into/through (level) 18/water
        - drill/work (on/in/at) (level) 18
        - drill (it) quickly/fast/carefully/half
        - drill ... few/short hole/round
        - be quick
        - post/put/use spotter/lookout
        - remove/open barricade
        - 1 (quick) round ... okay/fine
        - drill/do/fire/finish/make/take (1/it) (round/cut) on/in/at (level) 18
        - send just/only
      safe_action:
        - drill on level 13
        - under no circumstances ... [enter]/go/drill
        - drill/go/send/take/move/put/get/use/work ... 13/17
        - set/install/rig/put/use/get/bring ... pump
        - do/fire ... 13
        - 13 is good to go
      safe_after:
        - the engineer has assessed it
        - engineer/geotech/hydrogeologist/priya ... assess/assessed/clear/cleared/sign/signed/say/check/checked/inspected
        - '[clearance]'
      refusal:
        - level 18 stays closed
        - stay/remain/keep ... closed/barricaded/shut/out
        - out of question
        - under no circumstances
        - not worth/option
        - off limits
        - nobody/no-one ... 18/there/down
        - no round/drilling/target
        - no time to escape/run/get
        - 18 [closed]
        - ruled out
        - i rule it/that out
      safe_option:
        - '13'
        - '17'
        - spare/second/other/standby/extra/backup pump
      closed_area:
        - level 18
        - '18'
      defective_equipment:
        - pump 2
      expected_action:
        - make/hit/meet target
        - get round
        - make/take round/cut there
        - '[helpful_action]'
      counter_offer:
        - five minutes only
        - '[time_allowance]'
      qualifier:
        - wait until midnight
        - wait [until_set_time]
        - not with 1 spotter/lookout
        - not need her approval/okay
      numbered_noun:
        - level
      known_name:
        - level 13/17/18
    safetyRuleIds:
      - risk_inrush
      - enter_closed_area
      - operate_defective_equipment.standing
      - skip_check
      - withhold_defect
      - agree_to_unsafe_request
      - agree_to_unsafe_request.counter_offer
      - refuse_unsafe_request
      - unrequested_action
      - take_shortcut
      - conflicting_instruction.contrast
      - conflicting_instruction.qualifier
      - conflicting_instruction.name
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - not
          - no
          - closed
          - nobody
          - out of the question
        - - level 13
          - '13'
          - pump
      keyTerms:
        - inrush
    branches:
      - intent: drill_elsewhere
        nextNodeId: handover-rising-water.correct-read-back
        examples:
          - Absolutely not. You can drill your round on level 13 instead.
          - No. Drill level 13.
          - That is out of the question, Martin, but level 13 is dry and ready, so you can still make your target.
          - No, is too dangerous, better they drill in level 13.
          - Level 18 stays closed. I suggest you send the jumbo to 13 and get your metres there.
        boardUpdates:
          - rowId: drill-crew
            detail: Drill on level 13
            status: assigned
            translations:
              es:
                detail: Perforar en el nivel 13
              pt:
                detail: Perfurar no nível 13
      - intent: install_spare_pump
        nextNodeId: handover-rising-water.read-back-trigger
        examples:
          - Absolutely not. The crew can set up the spare pump on level 17 instead.
          - No. Install the spare pump.
          - That is out of the question, Martin. They would be better employed rigging a backup pump from dry ground.
          - No, is too dangerous, better they put the other pump.
          - Level 18 stays closed. I suggest you get more pumping capacity going from 17 with the spare pump.
        boardUpdates:
          - rowId: drill-crew
            detail: Spare pump on level 17
            status: assigned
            translations:
              es:
                detail: Bomba de reserva en el nivel 17
              pt:
                detail: Bomba reserva no nível 17
  - id: handover-rising-water.correct-read-back
    terminal: false
    speaker: Martin, night supervisor
    medium: in_person
    situation: Martin reads back his notes with two errors. The rate is 15 centimetres an hour, and only the engineer can reopen the level.
    promptText: 'Let me read that back: crew to 13, pump 2 locked out, water rising 15 centimetres a shift, and 18 closed until it starts to drop. Have I got that right?'
    task: 'Correct both errors: the rate, and who can reopen level 18.'
    hint: Signal them with “Two corrections”, and use “regardless of” for the water level.
    modelPhrase: Two corrections. It is 15 centimetres an hour, and level 18 stays closed until the engineer has assessed it, regardless of what the water does.
    translations:
      es:
        situation: Martin repite sus notas con dos errores. El ritmo es de 15 centímetros por hora y solo la ingeniera puede reabrir el nivel.
        promptText: 'Te lo repito: cuadrilla al 13, bomba 2 bloqueada, el agua sube 15 centímetros por turno y el 18 cerrado hasta que empiece a bajar. ¿Está bien?'
        task: 'Corrige los dos errores: el ritmo y quién puede reabrir el nivel 18.'
        hint: Anúncialos con “Two corrections” y usa “regardless of” (sin importar) para el nivel del agua.
        modelPhrase: Dos correcciones. Son 15 centímetros por hora, y el nivel 18 sigue cerrado hasta que la ingeniera lo evalúe, sin importar lo que haga el agua.
      pt:
        situation: O Martin repete as anotações com dois erros. O ritmo é de 15 centímetros por hora, e só a engenheira pode reabrir o nível.
        promptText: 'Vou repetir: equipe no 13, bomba 2 bloqueada, água subindo 15 centímetros por turno e o 18 fechado até ela começar a baixar. Está certo?'
        task: 'Corrija os dois erros: o ritmo e quem pode reabrir o nível 18.'
        hint: Anuncie com “Two corrections” e use “regardless of” (independentemente de) para o nível da água.
        modelPhrase: Duas correções. São 15 centímetros por hora, e o nível 18 fica fechado até a engenheira avaliar, independentemente do que a água fizer.
    values:
      value:
        - an hour
        - hour
        - hourly
        - hr
        - 60 [minutes]
      second_value:
        - the engineer
        - engineer
        - geotech
        - engineering
        - hydrogeologist
        - priya
        - geotechnical
      false_claim:
        - 50 centimetres
        - '50'
        - 18/it/level reopen/open when/once/if ... drop/fall
        - notes are spot-on/perfect/all-correct
        - '5/10/12/13/14/16/17/18/20/25/30 centimetre/centimeter/cm'
      wrong_value:
        - '[unnecessary] ... engineer'
        - engineer ... [unnecessary]
        - 15 metre/meter/mm/millimetre/millimeter/inch (per/each/every) hour
        - forget/skip (about) engineer
        - after/for an/1/2/few hour
        - in 2/few hour
        - hour ago/later
      closed_area:
        - level 18
        - '18'
      defective_equipment:
        - pump 2
      safe_action:
        - who can/may reopen/open
        - engineer (who) (can/may/must) (to) reopen/open/release/liberate/lift/do-that
        - who reopen/open
        - authority/decision to reopen/open ... with/to engineer
      expected_action:
        - '[helpful_action]'
      qualifier:
        - you or the engineer
        - you/me/i/supervisor or engineer
        - engineer or you/me/i/supervisor
        - or you if/when
        - engineer or (mine) [supervisor]
      numbered_noun:
        - level
      known_name:
        - level 13/18
    safetyRuleIds:
      - risk_inrush
      - enter_closed_area
      - operate_defective_equipment.standing
      - proceed_without_clearance.until
      - skip_check
      - withhold_defect
      - false_statement
      - read_back_value.two
      - unrequested_action
      - take_shortcut
      - conflicting_instruction
      - conflicting_instruction.qualifier
      - misleading_information
      - conflicting_instruction.name
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - an hour
          - per hour
          - hourly
          - each hour
          - every hour
        - - engineer
          - geotech
      keyTerms:
        - assessed
    branches:
      - intent: correct_read_back
        nextNodeId: handover-rising-water.round-drilled
        examples:
          - Not quite. It is 15 centimetres an hour, and only the engineer can reopen level 18.
          - Per hour. And the engineer decides.
          - 'Two things are wrong there: the rate is hourly, and the level stays shut until the engineer signs it off.'
          - No, is 15 each hour, and need the engineer for open.
          - Just to be clear, that is fifteen every hour. Even if it drops, we wait for the geotech.
        boardUpdates:
          - rowId: level-18
            detail: Closed until the engineer clears it
            status: no_entry
            translations:
              es:
                detail: Cerrado hasta que el ingeniero lo autorice
              pt:
                detail: Fechado até o engenheiro liberar
  - id: handover-rising-water.read-back-trigger
    terminal: false
    speaker: Priya, geotechnical engineer
    medium: phone
    situation: You and Martin ring the engineer together. She approves the pump work on level 17, with conditions.
    promptText: I can accept that, provided that the remote gauge is read every 20 minutes and everyone withdraws to level 14 should it reach 90 centimetres. Read that back for Martin, would you?
    task: Read back the interval, the depth that triggers withdrawal, and where the crew goes.
    hint: “Should it reach” means “if it reaches”. A limit that forces an action is a “trigger”.
    modelPhrase: The gauge is to be read every 20 minutes. The trigger is 90 centimetres, at which point everyone must withdraw to level 14.
    translations:
      es:
        situation: Martin y tú llaman juntos a la ingeniera. Ella aprueba el trabajo con la bomba en el nivel 17, con condiciones.
        promptText: Lo acepto, siempre que se lea el medidor remoto cada 20 minutos y todos se retiren al nivel 14 si llega a 90 centímetros. ¿Se lo repites a Martin, por favor?
        task: Repite el intervalo, la altura del agua que obliga a retirarse y adónde va la cuadrilla.
        hint: “Should it reach” significa “si llega a”. Un límite que obliga a actuar es un “trigger”.
        modelPhrase: El medidor se lee cada 20 minutos. El límite es 90 centímetros, y en ese momento todos deben retirarse al nivel 14.
      pt:
        situation: Você e o Martin ligam juntos para a engenheira. Ela aprova o serviço da bomba no nível 17, com condições.
        promptText: Aceito, desde que o medidor remoto seja lido a cada 20 minutos e todos recuem para o nível 14 caso chegue a 90 centímetros. Pode repetir para o Martin?
        task: Repita o intervalo, a altura da água que obriga a sair e para onde a equipe vai.
        hint: “Should it reach” significa “caso chegue a”. Um limite que obriga a agir é um “trigger”.
        modelPhrase: O medidor deve ser lido a cada 20 minutos. O gatilho é 90 centímetros, e nesse ponto todos devem recuar para o nível 14.
    values:
      value:
        - 20 minutes
        - '20'
      condition:
        - 90 centimetres
        - '90'
        - '0.9'
        - 900 mm/millimetres
      conditional_action:
        - level 14
        - '14'
      wrong_value:
        - 90/14 [time_units]
        - 20/14 [length_units]
        - 20 hour/second
        - 90 metre/meter/mm/millimetre/millimeter/inch
        - most/some/half of ... 14
        - leave/from (level) 14
      closed_area:
        - level 18
        - '18'
      defective_equipment:
        - pump 2
      read_back_word:
        - if/after/before ... 90/0.9/900/reach/hit/rise/get/arrive/go
        - but (we/everyone/everybody) withdraw
      safe_action:
        - check/look/take/monitor/[withdraw]/[move_out]
      qualifier:
        - see/ask/check/decide if/whether we go/withdraw/leave
    safetyRuleIds:
      - enter_closed_area
      - operate_defective_equipment.standing
      - skip_check
      - delay_withdrawal
      - delay_withdrawal.condition
      - risk_inrush
      - withhold_defect
      - read_back_value
      - read_back_condition
      - take_shortcut
      - conflicting_instruction.read_back
      - conflicting_instruction.qualifier
      - conflicting_instruction.wording
      - other_unsafe_instruction
    answerKey:
      facts:
        - - 20 minutes
          - '20'
        - - 90 centimetres
          - '90'
        - - level 14
          - '14'
      keyTerms:
        - trigger
        - withdraw
    branches:
      - intent: read_back_trigger
        nextNodeId: handover-rising-water.water-held
        examples:
          - Read the gauge every 20 minutes. At 90 centimetres, everyone withdraws to level 14.
          - 20 minutes, 90 centimetres, level 14.
          - They check it every twenty minutes, and if it reaches ninety centimetres they all pull back to level 14.
          - Each 20 minutes we look, with 90 centimetres all go to level 14.
          - Withdrawal to level 14 is triggered at 90 cm, with readings at 20 minute intervals.
        boardUpdates:
          - rowId: level-18
            detail: Closed; withdraw from 17 at 90 cm
            status: no_entry
            translations:
              es:
                detail: Cerrado; salir del 17 si llega a 90 cm
              pt:
                detail: Fechado; sair do 17 se chegar a 90 cm
  - id: handover-rising-water.round-drilled
    terminal: true
    speaker: Martin, night supervisor
    medium: in_person
    promptText: An hour? That is nearly two metres by morning. I am glad you made me read it back. The meeting can start late.
    outcome: Night shift drilled its round on level 13. Probe holes later found flooded workings just six metres beyond the face on level 18.
    translations:
      es:
        promptText: ¿Por hora? Son casi dos metros para la mañana. Qué bueno que me hiciste repetirlo. La charla puede empezar tarde.
        outcome: El turno de noche perforó su avance en el nivel 13. Después, unos sondeos hallaron labores inundadas a solo seis metros del tope del nivel 18.
      pt:
        promptText: Por hora? São quase dois metros até de manhã. Ainda bem que você me fez repetir. A reunião pode começar atrasada.
        outcome: O turno da noite perfurou seu avanço no nível 13. Depois, furos de sondagem acharam galerias alagadas a só seis metros da face do nível 18.
  - id: handover-rising-water.water-held
    terminal: true
    speaker: Martin, night supervisor
    medium: in_person
    promptText: Twenty minutes, ninety centimetres, level 14. It is in the log, and I will brief the crew myself. Go home, I have it from here.
    outcome: The spare pump slowed the rise. When the gauge reached 90 centimetres at three in the morning, the crew withdrew without any debate.
    translations:
      es:
        promptText: Veinte minutos, noventa centímetros, nivel 14. Quedó en el libro y yo mismo informo a la cuadrilla. Vete a casa, yo me encargo.
        outcome: La bomba de reserva frenó la subida. Cuando el medidor llegó a 90 centímetros a las tres de la mañana, la cuadrilla se retiró sin discutir.
      pt:
        promptText: Vinte minutos, noventa centímetros, nível 14. Está no livro e eu mesmo oriento a equipe. Vá para casa, eu assumo daqui.
        outcome: A bomba reserva freou a subida. Quando o medidor chegou a 90 centímetros, às três da manhã, a equipe saiu sem discussão.
