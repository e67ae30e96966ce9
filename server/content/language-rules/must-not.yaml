id: must-not
explanation: “Do not have to” means that it is optional. For something forbidden, say “must not”.
translations:
  es:
    explanation: “Do not have to” significa que es opcional. Para algo prohibido, di “must not”.
  pt:
    explanation: “Do not have to” significa que é opcional. Para algo proibido, diga “must not”.
replacements:
  - { phrase: you do not have to touch the misfire, correction: you must not touch the misfire }
  - {
      phrase: you do not have to enter the blast zone,
      correction: you must not enter the blast zone,
    }
  - {
      phrase: you do not have to go under unsupported,
      correction: you must not go under unsupported,
    }
  - { phrase: you do not have to cut the lock, correction: you must not cut the lock }
  - { phrase: you do not have to remove his lock, correction: you must not remove his lock }
  - { phrase: you do not have to rub your eyes, correction: you must not rub your eyes }
  - { phrase: you do not have to rub her eyes, correction: you must not rub her eyes }
  - {
      phrase: you do not have to touch the power line,
      correction: you must not touch the power line,
    }
