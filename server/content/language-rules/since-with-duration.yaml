id: since-with-duration
explanation: Use “for” with a length of time, and “since” with a clock time.
translations:
  es:
    explanation: Usa “for” con una duración y “since” con una hora.
  pt:
    explanation: Use “for” com uma duração e “since” com um horário.
replacements:
  - { phrase: here since five minutes, correction: here for five minutes }
  - { phrase: here since ten minutes, correction: here for ten minutes }
  - { phrase: here since twenty minutes, correction: here for twenty minutes }
  - { phrase: here since one hour, correction: here for one hour }
  - { phrase: here since two hours, correction: here for two hours }
  - { phrase: working since ten hours, correction: working for ten hours }
  - { phrase: working since twelve hours, correction: working for twelve hours }
  - { phrase: driving since ten hours, correction: driving for ten hours }
  - { phrase: driving since twelve hours, correction: driving for twelve hours }
  - { phrase: waiting since ten minutes, correction: waiting for ten minutes }
  - { phrase: waiting since twenty minutes, correction: waiting for twenty minutes }
  - { phrase: waiting since one hour, correction: waiting for one hour }
