id: false-friend-tension
explanation: “Tension” is the pull in a belt or rope. For electricity, say “voltage” or “live”.
translations:
  es:
    explanation: “Tension” es el estiramiento de una correa. La tensión eléctrica es “voltage”, y con tensión es “live”.
  pt:
    explanation: “Tension” é o esticamento de uma correia. Tensão elétrica é “voltage”, e energizado é “live”.
replacements:
  - { phrase: electric tension, correction: voltage }
  - { phrase: electrical tension, correction: voltage }
  - { phrase: tension of 440 volts, correction: voltage of 440 volts }
  - { phrase: tension of 220 volts, correction: voltage of 220 volts }
  - { phrase: power line has tension, correction: power line is live }
  - { phrase: power line is with tension, correction: power line is live }
  - { phrase: panel has tension, correction: panel is live }
  - { phrase: no tension in the panel, correction: no voltage in the panel }
  - { phrase: no tension in the motor, correction: no voltage in the motor }
  - { phrase: absence of tension, correction: absence of voltage }
