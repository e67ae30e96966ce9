id: no-before-adjective
explanation: After am, is or are, the negative word is “not”.
translations:
  es:
    explanation: Después de am, is o are, la negación es “not”.
  pt:
    explanation: Depois de am, is ou are, a negação é “not”.
replacements:
  - { phrase: is no isolated yet, correction: is not isolated yet }
  - { phrase: is no ready, correction: is not ready }
  - { phrase: is no here, correction: is not here }
  - { phrase: is no hurt, correction: is not hurt }
  - { phrase: is no injured, correction: is not injured }
  - { phrase: is no okay, correction: is not okay }
  - { phrase: is no locked out, correction: is not locked out }
  - { phrase: is no safe to, correction: is not safe to }
  - { phrase: is no possible to, correction: is not possible to }
  - { phrase: is no necessary to, correction: is not necessary to }
  - { phrase: it is no safe, correction: it is not safe }
  - { phrase: it is no isolated, correction: it is not isolated }
  - { phrase: it is no clear, correction: it is not clear }
  - { phrase: it is no locked, correction: it is not locked }
  - { phrase: it is no possible, correction: it is not possible }
  - { phrase: it is no working, correction: it is not working }
  - { phrase: it is no moving, correction: it is not moving }
  - { phrase: he is no moving, correction: he is not moving }
  - { phrase: he is no breathing, correction: he is not breathing }
  - { phrase: he is no conscious, correction: he is not conscious }
  - { phrase: he is no inside, correction: he is not inside }
  - { phrase: I am no sure, correction: I am not sure }
  - { phrase: I am no fit, correction: I am not fit }
  - { phrase: I am no ready, correction: I am not ready }
  - { phrase: I am no hurt, correction: I am not hurt }
  - { phrase: I am no going, correction: I am not going }
  - { phrase: area is no clear, correction: area is not clear }
  - { phrase: area is no safe, correction: area is not safe }
  - { phrase: no is clear, correction: it is not clear }
  - { phrase: no is safe, correction: it is not safe }
  - { phrase: no is possible, correction: it is not possible }
  - { phrase: no is necessary, correction: it is not necessary }
