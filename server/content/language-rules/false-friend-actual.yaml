id: false-friend-actual
explanation: “Actual” means real, and “actually” means in fact. For the present, say “current” or “now”.
translations:
  es:
    explanation: “Actual” significa real y “actually”, en realidad. Actual es “current” y actualmente es “now”.
  pt:
    explanation: “Actual” significa real e “actually”, na verdade. Atual é “current” e atualmente é “now”.
replacements:
  - { phrase: my actual position, correction: my current position }
  - { phrase: my actual location, correction: my current location }
  - { phrase: in the actuality, correction: at the moment }
  - { phrase: at the actual moment, correction: at the moment }
  - { phrase: in the actual moment, correction: at the moment }
  - { phrase: actually in this moment, correction: right now }
  - { phrase: the actual shift and the next, correction: the current shift and the next }
