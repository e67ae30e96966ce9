id: continuous-without-ing
explanation: For an action that is happening now, use am, is or are and a verb with -ing.
translations:
  es:
    explanation: Para una acción que ocurre ahora, usa am, is o are y un verbo con -ing.
  pt:
    explanation: Para uma ação que acontece agora, use am, is ou are e um verbo com -ing.
replacements:
  - { phrase: I am wait, correction: I am waiting }
  - { phrase: I am go, correction: I am going }
  - { phrase: I am stay, correction: I am staying }
  - { phrase: I am call, correction: I am calling }
  - { phrase: I am hold, correction: I am holding }
  - { phrase: I am leave, correction: I am leaving }
  - { phrase: I am drive, correction: I am driving }
  - { phrase: I am come, correction: I am coming }
  - { phrase: I am move, correction: I am moving }
  - { phrase: I am stop, correction: I am stopping }
  - { phrase: I am withdraw, correction: I am withdrawing }
  - { phrase: I am walk, correction: I am walking }
  - { phrase: I am send, correction: I am sending }
  - { phrase: I am take, correction: I am taking }
  - { phrase: I am look, correction: I am looking }
  - { phrase: I am check, correction: I am checking }
  - { phrase: I am wash, correction: I am washing }
  - { phrase: I am put the, correction: I am putting the }
  - { phrase: we are wait, correction: we are waiting }
  - { phrase: we are stay, correction: we are staying }
  - { phrase: we are call, correction: we are calling }
  - { phrase: we are leave, correction: we are leaving }
  - { phrase: we are come, correction: we are coming }
  - { phrase: we are move, correction: we are moving }
  - { phrase: we are withdraw, correction: we are withdrawing }
  - { phrase: we are wash, correction: we are washing }
  - { phrase: we are walk, correction: we are walking }
  - { phrase: he is bleed, correction: he is bleeding }
  - { phrase: he is breathe, correction: he is breathing }
  - { phrase: he is breath, correction: he is breathing }
  - { phrase: he is wait, correction: he is waiting }
  - { phrase: he is come, correction: he is coming }
  - { phrase: he is talk, correction: he is talking }
  - { phrase: she is bleed, correction: she is bleeding }
  - { phrase: she is breathe, correction: she is breathing }
  - { phrase: she is wait, correction: she is waiting }
  - { phrase: she is talk, correction: she is talking }
