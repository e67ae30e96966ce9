id: comparative-with-more
explanation: Short adjectives take -er, without “more”.
translations:
  es:
    explanation: Los adjetivos cortos llevan -er, sin “more”.
  pt:
    explanation: Os adjetivos curtos levam -er, sem “more”.
replacements:
  - { phrase: more better, correction: better }
  - { phrase: more worse, correction: worse }
  - { phrase: more safer, correction: safer }
  - { phrase: is more safe, correction: is safer }
  - { phrase: is more easy, correction: is easier }
  - { phrase: is more fast, correction: is faster }
  - { phrase: is more big, correction: is bigger }
  - { phrase: is more high than, correction: is higher than }
  - { phrase: more slow than, correction: slower than }
  - { phrase: more low than, correction: lower than }
  - { phrase: more bad than, correction: worse than }
  - { phrase: go more fast, correction: go faster }
