id: third-person-s
explanation: With he, she, it or one thing, the present tense ends in -s.
translations:
  es:
    explanation: Con he, she, it o una sola cosa, el verbo en presente termina en -s.
  pt:
    explanation: Com he, she, it ou uma só coisa, o verbo no presente termina em -s.
replacements:
  - { phrase: he have, correction: he has }
  - { phrase: he need, correction: he needs }
  - { phrase: he want, correction: he wants }
  - { phrase: he say, correction: he says }
  - { phrase: he feel, correction: he feels }
  - { phrase: he know, correction: he knows }
  - { phrase: he do not, correction: he does not }
  - { phrase: she have, correction: she has }
  - { phrase: she need, correction: she needs }
  - { phrase: she want, correction: she wants }
  - { phrase: she say, correction: she says }
  - { phrase: she feel, correction: she feels }
  - { phrase: she know, correction: she knows }
  - { phrase: she do not, correction: she does not }
  - { phrase: it do not work, correction: it does not work }
  - { phrase: it do not move, correction: it does not move }
  - { phrase: the monitor show, correction: the monitor shows }
  - { phrase: the gauge show, correction: the gauge shows }
  - { phrase: the belt do not move, correction: the belt does not move }
  - { phrase: the hose have, correction: the hose has }
  - { phrase: the truck have, correction: the truck has }
  - { phrase: the mechanic have, correction: the mechanic has }
  - { phrase: the fitter have, correction: the fitter has }
  - { phrase: the operator have, correction: the operator has }
  - { phrase: nobody have, correction: nobody has }
  - { phrase: everybody have, correction: everybody has }
