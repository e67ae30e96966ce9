id: be-agree
explanation: “Agree” is a verb, so it does not need am, is or are.
translations:
  es:
    explanation: '“Agree” es un verbo: no necesita am, is ni are, como “estar de acuerdo”.'
  pt:
    explanation: '“Agree” é um verbo: não precisa de am, is ou are, como “estar de acordo”.'
replacements:
  - { phrase: I am agree, correction: I agree }
  - { phrase: we are agree, correction: we agree }
  - { phrase: he is agree, correction: he agrees }
  - { phrase: she is agree, correction: she agrees }
  - { phrase: they are agree, correction: they agree }
  - { phrase: I am not agree, correction: I do not agree }
  - { phrase: we are not agree, correction: we do not agree }
  - { phrase: are you agree, correction: do you agree }
  - { phrase: I am disagree, correction: I disagree }
