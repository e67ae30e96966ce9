id: during-with-duration
explanation: To say how long something takes, use “for”.
translations:
  es:
    explanation: Para decir cuánto dura algo, “durante” es “for”.
  pt:
    explanation: Para dizer quanto tempo algo dura, “durante” é “for”.
replacements:
  - { phrase: during 5 minutes, correction: for 5 minutes }
  - { phrase: during 10 minutes, correction: for 10 minutes }
  - { phrase: during 15 minutes, correction: for 15 minutes }
  - { phrase: during 20 minutes, correction: for 20 minutes }
  - { phrase: during 30 minutes, correction: for 30 minutes }
  - { phrase: during at least 15 minutes, correction: for at least 15 minutes }
