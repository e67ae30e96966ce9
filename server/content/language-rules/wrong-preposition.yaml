id: wrong-preposition
explanation: This phrase takes a different preposition in English. Learn it as one piece.
translations:
  es:
    explanation: Esta frase lleva otra preposición en inglés. Apréndela como un bloque.
  pt:
    explanation: Esta frase leva outra preposição em inglês. Aprenda como um bloco.
replacements:
  - { phrase: depends of, correction: depends on }
  - { phrase: depend of, correction: depend on }
  - { phrase: is responsible of, correction: is responsible for }
  - { phrase: am responsible of, correction: am responsible for }
  - { phrase: arrive to the, correction: arrive at the }
  - { phrase: arrived to the, correction: arrived at the }
  - { phrase: near of the, correction: near the }
  - { phrase: engine is in fire, correction: engine is on fire }
  - { phrase: truck is in fire, correction: truck is on fire }
  - { phrase: behind of, correction: behind }
  - { phrase: go to home, correction: go home }
  - { phrase: went to home, correction: went home }
  - { phrase: far of the, correction: far from the }
  - { phrase: I am in channel, correction: I am on channel }
