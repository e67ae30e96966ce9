id: reading-slope-response-plan
skill: reading
level: C1
settings:
  - open_pit
title: A slope response plan
introduction: A trigger action response plan, or TARP, settles decisions in advance. Its force lies in qualifiers such as “irrespective of” and “pending”, which decide the cases where the evidence conflicts.
translations:
  es:
    title: Plan de respuesta para taludes
    introduction: Un plan de respuesta ante umbrales, o TARP, fija las decisiones de antemano. Su fuerza está en matices como “irrespective of” y “pending”, que resuelven los casos con datos contradictorios.
  pt:
    title: Plano de resposta para taludes
    introduction: Um plano de resposta a gatilhos, ou TARP, define as decisões de antemão. Sua força está em termos como “irrespective of” e “pending”, que resolvem os casos com dados conflitantes.
teachingPoints:
  - example: The area is deemed unsafe.
    note: “Deemed” means treated as such by rule, whether or not it is proved.
    translations:
      es:
        note: “Deemed” significa que se considera así por norma, esté probado o no.
      pt:
        note: “Deemed” significa considerado assim por regra, esteja provado ou não.
  - example: Work is suspended pending inspection.
    note: “Pending” means until that has taken place.
    translations:
      es:
        note: “Pending” significa hasta que eso se haya hecho.
      pt:
        note: “Pending” significa até que isso tenha sido feito.
  - example: irrespective of the readings
    note: The readings make no difference to what follows.
    translations:
      es:
        note: Las lecturas no cambian en nada lo que se indica.
      pt:
        note: As leituras não mudam em nada o que é determinado.
document:
  kind: procedure
  title: East wall trigger action response plan
  subtitle: Cerro Alto Pit. Thresholds apply to this wall only.
  fields:
    - label: Green
      value: Movement below 2 mm a day. Normal operations.
    - label: Amber
      value: '2 to 10 mm a day. Daylight work only, with a dedicated spotter. No personnel on foot below the wall.'
    - label: Red
      value: Above 10 mm a day. Evacuate and barricade.
  sections:
    - heading: '1. Precedence'
      text: Where indicators conflict, the more severe shall prevail. Fresh cracking or persistent trickling of rock constitutes Red irrespective of measured movement, since small, brittle failures may develop with little or no warning on radar.
    - heading: '2. Loss of monitoring'
      text: The absence of an alarm is not to be construed as evidence of stability. Should radar coverage lapse for more than 20 minutes, the wall is deemed to be one level above its last recorded status, pending restoration of coverage and review of the data.
    - heading: '3. Authority'
      text: Any person may escalate the status, and no one shall be penalised for a withdrawal that subsequently proves unnecessary. De-escalation rests solely with the geotechnical engineer and is contingent on a field inspection; a reduction in the rate of movement does not in itself warrant re-entry.
    - heading: '4. Equipment'
      text: On Red, machines that cannot be driven clear without delaying the evacuation are to be abandoned, their value notwithstanding.
exercises:
  - id: reading-slope-response-plan.conflict
    type: choice
    prompt: Radar shows 1 mm a day, but an operator sees a new crack on the crest. What is the status?
    options:
      - Amber, because the two indicators are averaged
      - Green, until the radar confirms the movement
      - Red, because the crack overrides the radar
    answerKey: Red, because the crack overrides the radar
    explanation: Fresh cracking is Red “irrespective of measured movement”, and the more severe indicator prevails.
    translations:
      es:
        explanation: Una grieta nueva es Red sin importar el movimiento medido, y prevalece el indicador más grave.
      pt:
        explanation: Uma trinca nova é Red independentemente do movimento medido, e prevalece o indicador mais grave.
  - id: reading-slope-response-plan.outage
    type: gap
    prompt: The wall was Amber when the radar failed half an hour ago. Its status is now ___.
    answerKey: Red
    explanation: Coverage has lapsed for over 20 minutes, so the wall is “deemed” one level higher without any proof of movement.
    translations:
      es:
        explanation: 'Pasaron más de 20 minutos sin cobertura: el talud se considera un nivel más alto sin prueba de movimiento.'
      pt:
        explanation: 'Foram mais de 20 minutos sem cobertura: o talude é considerado um nível acima sem prova de movimento.'
  - id: reading-slope-response-plan.re-entry
    type: choice
    prompt: After a Red alarm, movement slows to 1 mm a day. What allows the crew to return?
    options:
      - The supervisor's decision after reviewing the radar
      - The engineer's decision after a field inspection
      - A full shift of readings within the Green range
    answerKey: The engineer's decision after a field inspection
    explanation: “Rests solely with” names the only authority, and “contingent on” adds a condition that cannot be skipped.
    translations:
      es:
        explanation: “Rests solely with” nombra a la única autoridad y “contingent on” añade una condición ineludible.
      pt:
        explanation: “Rests solely with” indica a única autoridade e “contingent on” acrescenta uma condição obrigatória.
  - id: reading-slope-response-plan.construed
    type: gap
    prompt: 'Find the formal word for “interpreted”: the lack of an alarm must not be ___ as proof that the wall is stable.'
    answerKey: construed
    explanation: “Construe” means interpret, not construct. No alarm may simply mean no data.
    translations:
      es:
        explanation: “Construe” significa interpretar, no construir. La falta de alarma puede significar solo que no hay datos.
      pt:
        explanation: “Construe” significa interpretar, e não construir. A falta de alarme pode ser apenas falta de dados.
  - id: reading-slope-response-plan.purpose
    type: choice
    prompt: Why does section 3 mention penalties?
    options:
      - To stop fear of a false alarm from delaying withdrawal
      - To discourage crews from escalating without evidence
      - To make the engineer answerable for any lost production
    answerKey: To stop fear of a false alarm from delaying withdrawal
    explanation: The plan makes escalation easy and de-escalation hard, because hesitating costs more than being wrong.
    translations:
      es:
        explanation: El plan facilita subir el nivel y dificulta bajarlo, porque dudar cuesta más que equivocarse.
      pt:
        explanation: O plano facilita subir o nível e dificulta baixá-lo, porque hesitar custa mais do que errar.
  - id: reading-slope-response-plan.drill
    type: choice
    prompt: On Red, a costly drill needs 15 minutes to lower its mast and move. What should its operator do?
    options:
      - Leave the drill where it is and evacuate at once.
      - Move the drill, in view of its high value.
      - Move the drill while a spotter watches.
    answerKey: Leave the drill where it is and evacuate at once.
    explanation: “Their value notwithstanding” means despite their value. The word can follow its noun.
    translations:
      es:
        explanation: “Their value notwithstanding” es a pesar de su valor. La palabra puede ir después del sustantivo.
      pt:
        explanation: “Their value notwithstanding” é apesar do valor. A palavra pode vir depois do substantivo.
