id: false-friend-turn
explanation: A period of work is a “shift”.
translations:
  es:
    explanation: Un turno de trabajo es “shift”.
  pt:
    explanation: Um turno de trabalho é “shift”.
replacements:
  - { phrase: the night turn, correction: the night shift }
  - { phrase: the day turn, correction: the day shift }
  - { phrase: the morning turn, correction: the morning shift }
  - { phrase: change of turn, correction: shift change }
  - { phrase: turn supervisor, correction: shift supervisor }
  - { phrase: turn boss, correction: shift boss }
  - { phrase: chief of turn, correction: shift boss }
  - { phrase: boss of turn, correction: shift boss }
  - { phrase: 12-hour turn, correction: 12-hour shift }
