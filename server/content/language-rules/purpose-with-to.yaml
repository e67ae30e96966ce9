id: purpose-with-to
explanation: To say why you do something, use “to” and the verb, not “for”.
translations:
  es:
    explanation: Para decir “para hacer algo”, usa “to” y el verbo, no “for”.
  pt:
    explanation: Para dizer “para fazer algo”, use “to” e o verbo, não “for”.
replacements:
  - { phrase: for check the, correction: to check the }
  - { phrase: for remove the, correction: to remove the }
  - { phrase: for clean the, correction: to clean the }
  - { phrase: for change the, correction: to change the }
  - { phrase: for fix the, correction: to fix the }
  - { phrase: for open the, correction: to open the }
  - { phrase: for start the, correction: to start the }
  - { phrase: for stop the, correction: to stop the }
  - { phrase: for release the, correction: to release the }
  - { phrase: for enter the, correction: to enter the }
  - { phrase: for avoid, correction: to avoid }
  - { phrase: for prevent, correction: to prevent }
  - { phrase: for protect, correction: to protect }
  - { phrase: for verify, correction: to verify }
  - { phrase: for isolate, correction: to isolate }
  - { phrase: for find him, correction: to find him }
  - { phrase: for to go, correction: to go }
  - { phrase: for to pass, correction: to pass }
  - { phrase: for to check, correction: to check }
  - { phrase: permission for pass, correction: permission to pass }
  - { phrase: permission for overtake, correction: permission to overtake }
  - { phrase: permission for enter, correction: permission to enter }
