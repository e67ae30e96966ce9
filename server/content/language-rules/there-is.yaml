id: there-is
explanation: To say that something is in a place, use “there is” or “there are”.
translations:
  es:
    explanation: “Hay” se dice “there is” o “there are”.
  pt:
    explanation: “Tem” ou “há” se diz “there is” ou “there are”.
replacements:
  - { phrase: here have a, correction: there is a }
  - { phrase: here has a fire, correction: there is a fire here }
  - { phrase: it has a person in, correction: there is a person in }
  - { phrase: it has a person under, correction: there is a person under }
  - { phrase: it has a man in, correction: there is a man in }
  - { phrase: have one person inside the blast, correction: there is one person inside the blast }
  - { phrase: have fire in the, correction: there is a fire in the }
  - { phrase: it exists a, correction: there is a }
  - { phrase: no have nobody, correction: there is nobody }
  - { phrase: no have energy, correction: there is no energy }
  - { phrase: no have fire, correction: there is no fire }
  - { phrase: no have pressure, correction: there is no pressure }
