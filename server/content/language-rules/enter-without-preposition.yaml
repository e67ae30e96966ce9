id: enter-without-preposition
explanation: You enter a place, with no “to” or “in”.
translations:
  es:
    explanation: “Enter” va sin “to” ni “in” antes del lugar.
  pt:
    explanation: “Enter” vem sem “to” nem “in” antes do lugar.
replacements:
  - { phrase: enter to the tank, correction: enter the tank }
  - { phrase: enter to the area, correction: enter the area }
  - { phrase: enter to the north ramp, correction: enter the north ramp }
  - { phrase: enter to the zone, correction: enter the zone }
  - { phrase: enter to the heading, correction: enter the heading }
  - { phrase: enter to the cell, correction: enter the cell }
  - { phrase: enter to heading, correction: enter heading }
  - { phrase: enter to north ramp, correction: enter the north ramp }
  - { phrase: enter in the tank, correction: enter the tank }
  - { phrase: enter in the area, correction: enter the area }
  - { phrase: enter in the zone, correction: enter the zone }
  - { phrase: enter in the cell, correction: enter the cell }
  - { phrase: enter in the north ramp, correction: enter the north ramp }
  - { phrase: enter in the heading, correction: enter the heading }
  - { phrase: enter in the chamber, correction: enter the chamber }
  - { phrase: enter in the mill, correction: enter the mill }
  - { phrase: enter in the ramp, correction: enter the ramp }
  - { phrase: enter in the mine, correction: enter the mine }
  - { phrase: enter in the blast, correction: enter the blast }
