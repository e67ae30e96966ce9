id: before-with-to
explanation: After “before” and “without”, the verb ends in -ing.
translations:
  es:
    explanation: Después de “before” y “without”, el verbo termina en -ing.
  pt:
    explanation: Depois de “before” e “without”, o verbo termina em -ing.
replacements:
  - { phrase: before to start, correction: before starting }
  - { phrase: before to open, correction: before opening }
  - { phrase: before to enter, correction: before entering }
  - { phrase: before to touch, correction: before touching }
  - { phrase: before to remove, correction: before removing }
  - { phrase: before to go, correction: before going }
  - { phrase: before to drive, correction: before driving }
  - { phrase: before to fire, correction: before firing }
  - { phrase: without to check, correction: without checking }
  - { phrase: without to stop, correction: without stopping }
  - { phrase: without to test, correction: without testing }
  - { phrase: before enter, correction: before entering }
  - { phrase: before remove, correction: before removing }
  - { phrase: before touch the, correction: before touching the }
  - { phrase: before open the, correction: before opening the }
  - { phrase: before start the conveyor, correction: before starting the conveyor }
