id: plural-subject
explanation: Two or more people or things take are, were and have.
translations:
  es:
    explanation: Dos o más personas o cosas llevan are, were y have.
  pt:
    explanation: Duas ou mais pessoas ou coisas levam are, were e have.
replacements:
  - { phrase: the brakes is, correction: the brakes are }
  - { phrase: the brakes does not, correction: the brakes do not }
  - { phrase: the tools is, correction: the tools are }
  - { phrase: my tools is, correction: my tools are }
  - { phrase: her eyes is, correction: her eyes are }
  - { phrase: his eyes is, correction: his eyes are }
  - { phrase: the tyres is, correction: the tyres are }
  - { phrase: the lights is, correction: the lights are }
  - { phrase: we is, correction: we are }
  - { phrase: they is, correction: they are }
  - { phrase: we was, correction: we were }
  - { phrase: they was, correction: they were }
  - { phrase: we has, correction: we have }
  - { phrase: they has, correction: they have }
