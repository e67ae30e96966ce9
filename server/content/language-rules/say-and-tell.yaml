id: say-and-tell
explanation: You tell a person, with no “to”. You say words.
translations:
  es:
    explanation: Se usa “tell” con la persona, sin “to”. “Say” va con las palabras.
  pt:
    explanation: Usa-se “tell” com a pessoa, sem “to”. “Say” vai com as palavras.
replacements:
  - { phrase: said me that, correction: told me that }
  - { phrase: said me to, correction: told me to }
  - { phrase: say me the, correction: tell me the }
  - { phrase: say me when, correction: tell me when }
  - { phrase: say me what, correction: tell me what }
  - { phrase: say him to, correction: tell him to }
  - { phrase: say him that, correction: tell him that }
  - { phrase: tell to the supervisor, correction: tell the supervisor }
  - { phrase: tell to him, correction: tell him }
  - { phrase: tell to me, correction: tell me }
  - { phrase: he told to me, correction: he told me }
  - { phrase: I told to the, correction: I told the }
  - { phrase: tell to control, correction: tell Control }
