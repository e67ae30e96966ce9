id: false-friend-conscious
explanation: Awake is “conscious”, and not awake is “unconscious”. Medics listen for these two words.
translations:
  es:
    explanation: Consciente es “conscious” e inconsciente es “unconscious”. Los paramédicos esperan estas dos palabras.
  pt:
    explanation: Consciente é “conscious” e inconsciente é “unconscious”. Os socorristas esperam essas duas palavras.
replacements:
  - { phrase: conscient, correction: conscious }
  - { phrase: inconscient, correction: unconscious }
  - { phrase: inconscious, correction: unconscious }
  - { phrase: unconscient, correction: unconscious }
  - { phrase: he is conscience, correction: he is conscious }
  - { phrase: she is conscience, correction: she is conscious }
  - { phrase: lost the conscience, correction: lost consciousness }
  - { phrase: lost conscience, correction: lost consciousness }
