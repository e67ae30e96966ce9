id: verb-needs-to
explanation: Listen, explain, reply and speak need “to” before the person. Repeat and describe need no person.
translations:
  es:
    explanation: Listen, explain, reply y speak necesitan “to” antes de la persona. Repeat y describe no necesitan persona.
  pt:
    explanation: Listen, explain, reply e speak precisam de “to” antes da pessoa. Repeat e describe não precisam de pessoa.
replacements:
  - { phrase: listen me, correction: listen to me }
  - { phrase: listen the radio, correction: listen to the radio }
  - { phrase: listening the radio, correction: listening to the radio }
  - { phrase: explain me, correction: explain to me }
  - { phrase: explain you the, correction: explain to you the }
  - { phrase: repeat me the, correction: repeat the }
  - { phrase: reply me, correction: reply to me }
  - { phrase: describe me the, correction: describe the }
  - { phrase: speak him, correction: speak to him }
