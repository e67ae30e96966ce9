id: adjective-order
explanation: In English the describing word comes before the noun.
translations:
  es:
    explanation: En inglés el adjetivo va antes del sustantivo.
  pt:
    explanation: Em inglês o adjetivo vem antes do substantivo.
replacements:
  - { phrase: lock personal, correction: personal lock }
  - { phrase: the isolator main is, correction: the main isolator is }
  - { phrase: the pressure hydraulic, correction: the hydraulic pressure }
  - { phrase: a space confined, correction: a confined space }
  - { phrase: to air fresh, correction: to fresh air }
  - { phrase: the ground unsupported is, correction: the unsupported ground is }
  - { phrase: vehicle light 7, correction: Light Vehicle 7 }
  - { phrase: the hose hydraulic, correction: the hydraulic hose }
  - { phrase: the line electric, correction: the power line }
  - { phrase: monoxide carbon, correction: carbon monoxide }
  - { phrase: a problem serious with, correction: a serious problem with }
  - { phrase: cut his hand left, correction: cut his left hand }
