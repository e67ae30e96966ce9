id: false-friend-eventual
explanation: “Eventual” means certain to come in the end. For something that may happen, say “possible”.
translations:
  es:
    explanation: “Eventual” significa que al final ocurrirá. Lo que podría pasar es “possible”.
  pt:
    explanation: “Eventual” significa que no fim vai acontecer. O que pode acontecer é “possible”.
replacements:
  - { phrase: in case of eventual, correction: in case of possible }
  - { phrase: in case of an eventual, correction: in case of a possible }
  - { phrase: eventual risks, correction: possible risks }
  - { phrase: eventual hazards, correction: possible hazards }
  - { phrase: eventual leaks, correction: possible leaks }
  - { phrase: eventual misfires, correction: possible misfires }
  - { phrase: eventual injuries, correction: possible injuries }
  - { phrase: if eventually there is, correction: if there is }
