id: people-is-plural
explanation: '“People” is already plural: one person is, two people are.'
translations:
  es:
    explanation: '“People” ya es plural: one person is, two people are.'
  pt:
    explanation: '“People” já é plural: one person is, two people are.'
replacements:
  - { phrase: the people is, correction: the people are }
  - { phrase: all people is, correction: all the people are }
  - { phrase: two people is inside, correction: two people are inside }
  - { phrase: three people is inside, correction: three people are inside }
  - { phrase: four people is inside, correction: four people are inside }
  - { phrase: there is people, correction: there are people }
  - { phrase: the people was, correction: the people were }
  - { phrase: two peoples, correction: two people }
  - { phrase: three peoples, correction: three people }
  - { phrase: four peoples, correction: four people }
  - { phrase: five peoples, correction: five people }
  - { phrase: one people is, correction: one person is }
