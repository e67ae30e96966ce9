id: be-agree
replacements:
  - { phrase: I am agree, correction: I agree }
explanation: Agree is a verb.
translations:
  es: { explanation: Agree es un verbo. }
  pt: { explanation: Agree é um verbo. }
