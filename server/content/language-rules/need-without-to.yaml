id: need-without-to
explanation: After “need” and “want”, put “to” before the next verb.
translations:
  es:
    explanation: Después de “need” y “want”, pon “to” antes del siguiente verbo.
  pt:
    explanation: Depois de “need” e “want”, coloque “to” antes do próximo verbo.
replacements:
  - { phrase: I need go, correction: I need to go }
  - { phrase: I need pass you, correction: I need to pass you }
  - { phrase: I need leave the, correction: I need to leave the }
  - { phrase: I need stop the, correction: I need to stop the }
  - { phrase: I need call the, correction: I need to call the }
  - { phrase: I need speak, correction: I need to speak }
  - { phrase: I need know, correction: I need to know }
  - { phrase: I need see, correction: I need to see }
  - { phrase: I need wait, correction: I need to wait }
  - { phrase: we need go, correction: we need to go }
  - { phrase: we need wait, correction: we need to wait }
  - { phrase: we need find, correction: we need to find }
  - { phrase: we need stop the, correction: we need to stop the }
  - { phrase: we need call the, correction: we need to call the }
  - { phrase: we need put, correction: we need to put }
  - { phrase: we need release the, correction: we need to release the }
  - { phrase: we need check the, correction: we need to check the }
  - { phrase: we need report it, correction: we need to report it }
  - { phrase: we need isolate, correction: we need to isolate }
  - { phrase: we need do, correction: we need to do }
  - { phrase: we need take, correction: we need to take }
  - { phrase: we need search for, correction: we need to search for }
  - { phrase: we need get, correction: we need to get }
  - { phrase: I want go, correction: I want to go }
  - { phrase: I want pass, correction: I want to pass }
  - { phrase: I want report a, correction: I want to report a }
  - { phrase: I want know, correction: I want to know }
  - { phrase: I want speak, correction: I want to speak }
  - { phrase: I want overtake, correction: I want to overtake }
  - { phrase: I want make, correction: I want to make }
