id: make-and-do
explanation: English does not use one verb for all of these. You do a test, ask a question and make a mistake.
translations:
  es:
    explanation: '“Hacer” tiene varios verbos en inglés: do a test, ask a question, make a mistake.'
  pt:
    explanation: '“Fazer” tem vários verbos em inglês: do a test, ask a question, make a mistake.'
replacements:
  - { phrase: make a gas test, correction: do a gas test }
  - { phrase: make the gas test, correction: do the gas test }
  - { phrase: made a gas test, correction: did a gas test }
  - { phrase: made the gas test, correction: did the gas test }
  - { phrase: made a try-start, correction: did a try-start }
  - { phrase: made the try-start, correction: did the try-start }
  - { phrase: make a try-start, correction: do a try-start }
  - { phrase: make a question, correction: ask a question }
  - { phrase: did a mistake, correction: made a mistake }
  - { phrase: do a mistake, correction: make a mistake }
  - { phrase: make a photo of, correction: take a photo of }
  - { phrase: made a photo of, correction: took a photo of }
  - { phrase: make attention, correction: pay attention }
  - { phrase: put attention, correction: pay attention }
