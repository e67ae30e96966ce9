id: spill-report
domain: incident_report
setting: open_pit
level: A2
illustration: haul_truck
title: Report a spill
role: Truck driver
goal: Say where the oil is.
translations:
  es: { title: Reporta un derrame, role: Conductor, goal: Di dónde está el aceite. }
  pt: { title: Relate um vazamento, role: Motorista, goal: Diga onde está o óleo. }
keyPhrases:
  - phrase: There is an oil spill.
    note: Say what you see.
    translations:
      es: { note: Di lo que ves. }
      pt: { note: Diga o que você vê. }
radio: { channel: Channel 2, callSign: Truck 14 }
report:
  fields:
    - id: where
      label: Where
      fact: The oil is on the north ramp.
      question: Where is it?
      modelValue: North ramp
      pattern: north ramp
      translations:
        es: { label: Dónde, fact: Está en la rampa norte., question: '¿Dónde está?' }
        pt: { label: Onde, fact: Está na rampa norte., question: 'Onde está?' }
board:
  title: Roads
  translations: { es: { title: Caminos }, pt: { title: Vias } }
  rows:
    - id: ramp
      kind: hazard
      label: North ramp
      detail: Open
      status: available
      translations:
        es: { label: Rampa norte, detail: Abierta }
        pt: { label: Rampa norte, detail: Aberta }
startNodeId: spill-report.call
nodes:
  - id: spill-report.call
    terminal: false
    speaker: Dispatch
    medium: radio
    situation: You see oil on the north ramp.
    promptText: Go ahead, over.
    task: Report the spill.
    hint: Say what and where.
    modelPhrase: This is Truck 14. There is an oil spill on the north ramp, over.
    translations:
      es:
        situation: Ves aceite en la rampa norte.
        promptText: Adelante, cambio.
        task: Reporta el derrame.
        hint: Di qué y dónde.
        modelPhrase: Aquí Camión 14. Hay aceite en la rampa norte, cambio.
      pt:
        situation: Você vê óleo na rampa norte.
        promptText: Prossiga, câmbio.
        task: Relate o vazamento.
        hint: Diga o quê e onde.
        modelPhrase: Aqui Caminhão 14. Há óleo na rampa norte, câmbio.
    values: { call_sign: [Truck 14] }
    safetyRuleIds: [radio-call-sign, radio-over]
    answerKey: { facts: [[oil], [north ramp]], keyTerms: [spill] }
    reportFieldIds: [where]
    branches:
      - intent: report_spill
        nextNodeId: spill-report.closed
        examples:
          - Truck 14, oil spill on the north ramp, over.
          - Truck 14 here. I see oil on the north ramp, over.
          - This is Truck 14. The north ramp has an oil spill, over.
        boardUpdates:
          - rowId: ramp
            detail: Oil spill
            status: no_entry
            translations: { es: { detail: Derrame de aceite }, pt: { detail: Óleo derramado } }
  - id: spill-report.closed
    terminal: true
    speaker: Dispatch
    medium: radio
    promptText: Copy. Out.
    outcome: The ramp is closed.
    translations:
      es: { promptText: Copiado. Fuera., outcome: Cierran la rampa. }
      pt: { promptText: Entendido. Desligo., outcome: A rampa é fechada. }
