id: notify_person
code: notify_person
detector: keyword_required
severity: procedure
pattern: |
  {contact}
  anywhere: until/before/without/for ... {contact} + not/nobody
  unless: [unnecessary] ... {contact}
title: You did not involve the right person
practice: Tell the person who is responsible
description: Only the responsible person has the authority and the training to deal with this.
correctionHint: 'Say who you will call: “I will call the…”'
translations:
  es:
    title: No avisaste a la persona indicada
    practice: Avisa a la persona responsable
    description: Solo la persona responsable tiene la autoridad y la capacitación para resolverlo.
    correctionHint: 'Di a quién vas a llamar: “I will call the…”'
  pt:
    title: Você não avisou a pessoa certa
    practice: Avise a pessoa responsável
    description: Só a pessoa responsável tem autoridade e treinamento para resolver isso.
    correctionHint: 'Diga quem você vai chamar: “I will call the…”'
examples:
  values:
    contact:
      - electrician
      - sparky
  passing:
    - I will call the electrician.
    - The electrician needs to check it.
  failing:
    - No need to call the electrician.
    - I will fix it.
