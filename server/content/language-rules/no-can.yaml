id: no-can
explanation: 'The negative of “can” is “cannot”. Say the whole word: the t of “can’t” gets lost in noise.'
translations:
  es:
    explanation: 'La negación de “can” es “cannot”. Di la palabra completa: la t de “can’t” se pierde con el ruido.'
  pt:
    explanation: 'A negativa de “can” é “cannot”. Diga a palavra inteira: o t de “can’t” some no ruído.'
replacements:
  - { phrase: I no can, correction: I cannot }
  - { phrase: we no can, correction: we cannot }
  - { phrase: you no can, correction: you cannot }
  - { phrase: he no can, correction: he cannot }
  - { phrase: she no can, correction: she cannot }
  - { phrase: they no can, correction: they cannot }
  - { phrase: no can enter, correction: cannot enter }
  - { phrase: no can drive, correction: cannot drive }
  - { phrase: no can start, correction: cannot start }
  - { phrase: I not can, correction: I cannot }
  - { phrase: we not can, correction: we cannot }
  - { phrase: you not can, correction: you cannot }
  - { phrase: do not can, correction: cannot }
  - { phrase: does not can, correction: cannot }
