id: false-friend-realise
explanation: “Realise” means to understand suddenly. You “do” a test or a job.
translations:
  es:
    explanation: “Realise” significa darse cuenta. Realizar una prueba o un trabajo es “do”.
  pt:
    explanation: “Realise” significa perceber. Realizar um teste ou trabalho é “do”.
replacements:
  - { phrase: realize a gas test before, correction: do a gas test before }
  - { phrase: realize a try-start and, correction: do a try-start and }
  - { phrase: realize an inspection of, correction: do an inspection of }
  - { phrase: realize the maintenance of, correction: do the maintenance of }
  - { phrase: realise a gas test before, correction: do a gas test before }
  - { phrase: realise a try-start and, correction: do a try-start and }
  - { phrase: realise an inspection of, correction: do an inspection of }
  - { phrase: realise the maintenance of, correction: do the maintenance of }
  - { phrase: realized a gas test before, correction: did a gas test before }
  - { phrase: realized a try-start and, correction: did a try-start and }
  - { phrase: realized an inspection of, correction: did an inspection of }
  - { phrase: realized the maintenance of, correction: did the maintenance of }
  - { phrase: realised a gas test before, correction: did a gas test before }
  - { phrase: realised a try-start and, correction: did a try-start and }
  - { phrase: realised an inspection of, correction: did an inspection of }
  - { phrase: realised the maintenance of, correction: did the maintenance of }
