id: handover-note
skill: writing
level: A1
settings: [plant]
title: A handover note
introduction: Write short facts.
translations:
  es: { title: Una nota de relevo, introduction: Escribe datos breves. }
  pt: { title: Uma nota de passagem, introduction: Escreva fatos curtos. }
teachingPoints:
  - example: Pump 4 is isolated.
    note: Name the equipment.
    translations:
      es: { note: Nombra el equipo. }
      pt: { note: Diga o equipamento. }
document:
  kind: tag
  title: Danger
  subtitle: Do not operate
  fields:
    - { label: Equipment, value: Pump 4 }
  sections: []
exercises:
  - id: handover-note.choice
    type: choice
    prompt: Which equipment is tagged?
    options: [Pump 4, Mill 1, Belt 2]
    answerKey: Pump 4
    explanation: Read the tag.
    translations:
      es: { prompt: '¿Qué equipo tiene la tarjeta?', explanation: Lee la tarjeta. }
      pt: { prompt: 'Qual equipamento tem a etiqueta?', explanation: Leia a etiqueta. }
  - id: handover-note.gap
    type: gap
    prompt: Do not ___ Pump 4.
    answerKey: operate
    acceptedAnswers: [start]
    explanation: Read the tag.
    translations:
      es: { explanation: Lee la tarjeta. }
      pt: { explanation: Leia a etiqueta. }
  - id: handover-note.write
    type: free_text
    prompt: Tell the next shift about Pump 4.
    modelAnswer: Pump 4 is isolated.
    expectedFacts: [[pump 4], [isolated, locked out]]
    explanation: Read the tag.
    translations:
      es: { prompt: Informa sobre la bomba 4., explanation: Lee la tarjeta. }
      pt: { prompt: Informe sobre a bomba 4., explanation: Leia a etiqueta. }
