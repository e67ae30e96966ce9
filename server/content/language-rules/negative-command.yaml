id: negative-command
explanation: Start a negative instruction with “do not”.
translations:
  es:
    explanation: Empieza una orden negativa con “do not”.
  pt:
    explanation: Comece uma ordem negativa com “do not”.
replacements:
  - { phrase: no touch the, correction: do not touch the }
  - { phrase: no touch it, correction: do not touch it }
  - { phrase: no touch him, correction: do not touch him }
  - { phrase: no use it, correction: do not use it }
  - { phrase: no move him, correction: do not move him }
  - { phrase: no move her, correction: do not move her }
  - { phrase: no drive it, correction: do not drive it }
  - { phrase: no enter the, correction: do not enter the }
  - { phrase: no enter north, correction: do not enter north }
  - { phrase: no enter level, correction: do not enter level }
  - { phrase: no enter heading, correction: do not enter heading }
  - { phrase: no cut it, correction: do not cut it }
  - { phrase: no rub the, correction: do not rub the }
  - { phrase: please no enter, correction: please do not enter }
  - { phrase: please no go in, correction: please do not go in }
  - { phrase: please no move him, correction: please do not move him }
  - { phrase: please no start the, correction: please do not start the }
  - { phrase: please no open the, correction: please do not open the }
  - { phrase: please no remove, correction: please do not remove }
  - { phrase: please no drive, correction: please do not drive }
  - { phrase: please no cut the, correction: please do not cut the }
  - { phrase: you no enter, correction: do not enter }
  - { phrase: you no go, correction: do not go }
  - { phrase: you no move, correction: do not move }
  - { phrase: you no start, correction: do not start }
  - { phrase: you no open, correction: do not open }
  - { phrase: you no remove, correction: do not remove }
  - { phrase: you no drive, correction: do not drive }
  - { phrase: and no enter, correction: and do not enter }
  - { phrase: and no go to, correction: and do not go to }
  - { phrase: and no move him, correction: and do not move him }
  - { phrase: and no start the, correction: and do not start the }
  - { phrase: so no drive, correction: so do not drive }
  - { phrase: so no enter, correction: so do not enter }
