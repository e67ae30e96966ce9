id: continuous-without-be
explanation: A verb with -ing needs am, is or are before it.
translations:
  es:
    explanation: Un verbo con -ing necesita am, is o are delante.
  pt:
    explanation: Um verbo com -ing precisa de am, is ou are antes.
replacements:
  - { phrase: I waiting, correction: I am waiting }
  - { phrase: I going, correction: I am going }
  - { phrase: I staying, correction: I am staying }
  - { phrase: I calling, correction: I am calling }
  - { phrase: I holding, correction: I am holding }
  - { phrase: I leaving, correction: I am leaving }
  - { phrase: I driving, correction: I am driving }
  - { phrase: I coming, correction: I am coming }
  - { phrase: I moving, correction: I am moving }
  - { phrase: I stopping, correction: I am stopping }
  - { phrase: I withdrawing, correction: I am withdrawing }
  - { phrase: I working, correction: I am working }
  - { phrase: I checking, correction: I am checking }
  - { phrase: I washing, correction: I am washing }
  - { phrase: we waiting, correction: we are waiting }
  - { phrase: we going, correction: we are going }
  - { phrase: we staying, correction: we are staying }
  - { phrase: we calling, correction: we are calling }
  - { phrase: we leaving, correction: we are leaving }
  - { phrase: we coming, correction: we are coming }
  - { phrase: we working, correction: we are working }
  - { phrase: we washing, correction: we are washing }
  - { phrase: we flushing, correction: we are flushing }
  - { phrase: he bleeding, correction: he is bleeding }
  - { phrase: he breathing, correction: he is breathing }
  - { phrase: he working, correction: he is working }
  - { phrase: he coming, correction: he is coming }
  - { phrase: she bleeding, correction: she is bleeding }
  - { phrase: she breathing, correction: she is breathing }
  - { phrase: she working, correction: she is working }
  - { phrase: she coming, correction: she is coming }
  - { phrase: they working, correction: they are working }
  - { phrase: they waiting, correction: they are waiting }
  - { phrase: they coming, correction: they are coming }
