id: everybody-is-singular
explanation: Everybody, nobody and everything take a singular verb.
translations:
  es:
    explanation: Everybody, nobody y everything llevan el verbo en singular.
  pt:
    explanation: Everybody, nobody e everything levam o verbo no singular.
replacements:
  - { phrase: everybody are, correction: everybody is }
  - { phrase: everyone are, correction: everyone is }
  - { phrase: nobody are, correction: nobody is }
  - { phrase: somebody are, correction: somebody is }
  - { phrase: someone are, correction: someone is }
  - { phrase: everything are, correction: everything is }
  - { phrase: nobody were hurt, correction: nobody was hurt }
  - { phrase: everybody were, correction: everybody was }
