id: false-friend-extinguisher
explanation: You “put out” a fire with an “extinguisher”.
translations:
  es:
    explanation: Apagar un fuego es “put out”, y extintor es “extinguisher”.
  pt:
    explanation: Apagar um fogo é “put out”, e extintor é “extinguisher”.
replacements:
  - { phrase: extintor, correction: extinguisher }
  - { phrase: extinctor, correction: extinguisher }
  - { phrase: turn off the fire with, correction: put out the fire with }
  - { phrase: turned off the fire with, correction: put out the fire with }
  - { phrase: switch off the fire with, correction: put out the fire with }
  - { phrase: extinct the fire, correction: put out the fire }
  - { phrase: an incendio, correction: a fire }
