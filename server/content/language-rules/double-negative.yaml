id: double-negative
explanation: English uses one negative word. Two can sound like the opposite.
translations:
  es:
    explanation: El inglés usa una sola negación. Dos pueden sonar como lo contrario.
  pt:
    explanation: O inglês usa uma só negação. Duas podem soar como o contrário.
replacements:
  - { phrase: do not see nothing, correction: do not see anything }
  - { phrase: did not see nothing, correction: did not see anything }
  - { phrase: cannot see nothing, correction: cannot see anything }
  - { phrase: do not see nobody, correction: do not see anybody }
  - { phrase: did not see nobody, correction: did not see anybody }
  - { phrase: do not touch nothing, correction: do not touch anything }
  - { phrase: did not touch nothing, correction: did not touch anything }
  - { phrase: do not know nothing, correction: do not know anything }
  - { phrase: do not have nothing, correction: do not have anything }
  - { phrase: is not nobody, correction: is nobody }
  - { phrase: cannot hear nothing, correction: cannot hear anything }
  - { phrase: do not move nothing, correction: do not move anything }
  - { phrase: nobody is not hurt, correction: nobody is hurt }
