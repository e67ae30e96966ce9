id: call-without-to
explanation: Call, ask and inform take the person directly, with no “to”.
translations:
  es:
    explanation: Call, ask e inform llevan la persona directamente, sin “to”.
  pt:
    explanation: Call, ask e inform levam a pessoa diretamente, sem “to”.
replacements:
  - { phrase: I call to the, correction: I call the }
  - { phrase: I will call to the, correction: I will call the }
  - { phrase: we call to the, correction: we call the }
  - { phrase: we must call to the, correction: we must call the }
  - { phrase: I am calling to the, correction: I am calling the }
  - { phrase: please call to the, correction: please call the }
  - { phrase: we will call to the, correction: we will call the }
  - { phrase: need to call to the, correction: need to call the }
  - { phrase: have to call to the, correction: have to call the }
  - { phrase: I will call to you, correction: I will call you }
  - { phrase: I will ask to the, correction: I will ask the }
  - { phrase: I inform to the, correction: I inform the }
  - { phrase: will inform to, correction: will inform }
  - { phrase: will notify to, correction: will notify }
  - { phrase: must inform to, correction: must inform }
