id: uncountable-nouns
explanation: 'This noun cannot be counted in English: it has no plural and takes “a lot of”.'
translations:
  es:
    explanation: 'Este sustantivo es incontable en inglés: no tiene plural y va con “a lot of”.'
  pt:
    explanation: 'Este substantivo é incontável em inglês: não tem plural e vai com “a lot of”.'
replacements:
  - { phrase: equipments, correction: equipment }
  - { phrase: informations, correction: information }
  - { phrase: advices, correction: advice }
  - { phrase: machineries, correction: machinery }
  - { phrase: an advice for, correction: some advice for }
  - { phrase: many smoke in, correction: a lot of smoke in }
  - { phrase: many dust in, correction: a lot of dust in }
  - { phrase: many water in, correction: a lot of water in }
  - { phrase: many water on, correction: a lot of water on }
  - { phrase: many blood on, correction: a lot of blood on }
  - { phrase: a lot of smokes, correction: a lot of smoke }
  - { phrase: the evidences, correction: the evidence }
