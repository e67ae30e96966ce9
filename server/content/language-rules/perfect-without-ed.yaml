id: perfect-without-ed
explanation: Say the -ed. It tells the listener that the job is done.
translations:
  es:
    explanation: Pronuncia la -ed. Le dice a quien escucha que el trabajo ya está hecho.
  pt:
    explanation: Pronuncie o -ed. Ele diz a quem ouve que o trabalho já foi feito.
replacements:
  - { phrase: I have isolate, correction: I have isolated }
  - { phrase: I have lock the, correction: I have locked the }
  - { phrase: I have lock it, correction: I have locked it }
  - { phrase: I have test the, correction: I have tested the }
  - { phrase: I have test it, correction: I have tested it }
  - { phrase: I have check the, correction: I have checked the }
  - { phrase: I have call the, correction: I have called the }
  - { phrase: I have stop the, correction: I have stopped the }
  - { phrase: I have press the, correction: I have pressed the }
  - { phrase: I have remove, correction: I have removed }
  - { phrase: I have report it, correction: I have reported it }
  - { phrase: I have barricade the, correction: I have barricaded the }
  - { phrase: I have tag it, correction: I have tagged it }
  - { phrase: I have finish the, correction: I have finished the }
  - { phrase: we have isolate, correction: we have isolated }
  - { phrase: we have check the, correction: we have checked the }
  - { phrase: we have test the, correction: we have tested the }
  - { phrase: we have stop the, correction: we have stopped the }
  - { phrase: we have call the, correction: we have called the }
