id: past-after-did
explanation: “Did” already shows the past, so the next verb keeps its basic form.
translations:
  es:
    explanation: “Did” ya indica el pasado, así que el siguiente verbo va en su forma básica.
  pt:
    explanation: “Did” já indica o passado, então o próximo verbo fica na forma básica.
replacements:
  - { phrase: did not moved, correction: did not move }
  - { phrase: did not started, correction: did not start }
  - { phrase: did not saw him, correction: did not see him }
  - { phrase: did not saw it, correction: did not see it }
  - { phrase: did not saw me, correction: did not see me }
  - { phrase: did not went, correction: did not go }
  - { phrase: did not stopped, correction: did not stop }
  - { phrase: did not worked, correction: did not work }
  - { phrase: did not came, correction: did not come }
  - { phrase: did not called, correction: did not call }
  - { phrase: did not touched, correction: did not touch }
  - { phrase: did not heard, correction: did not hear }
  - { phrase: did not knew, correction: did not know }
  - { phrase: did not had, correction: did not have }
  - { phrase: did not fell, correction: did not fall }
  - { phrase: did not answered, correction: did not answer }
  - { phrase: did not understood, correction: did not understand }
