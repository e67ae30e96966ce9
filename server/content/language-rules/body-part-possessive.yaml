id: body-part-possessive
explanation: English uses his, her or my for parts of the body and for belongings.
translations:
  es:
    explanation: El inglés usa his, her o my con las partes del cuerpo y las pertenencias.
  pt:
    explanation: O inglês usa his, her ou my com partes do corpo e pertences.
replacements:
  - { phrase: he cut the left hand, correction: he cut his left hand }
  - { phrase: he cut the right hand, correction: he cut his right hand }
  - { phrase: he cut the finger, correction: he cut his finger }
  - { phrase: he hurt the neck, correction: he hurt his neck }
  - { phrase: he hurt the leg, correction: he hurt his leg }
  - { phrase: he hurt the arm, correction: he hurt his arm }
  - { phrase: he hurt the knee, correction: he hurt his knee }
  - { phrase: he hurt the ankle, correction: he hurt his ankle }
  - { phrase: he broke the leg, correction: he broke his leg }
  - { phrase: he broke the ankle, correction: he broke his ankle }
  - { phrase: she cut the finger, correction: she cut her finger }
  - { phrase: the eyes of her with, correction: her eyes with }
  - { phrase: the eyes of him, correction: his eyes }
  - { phrase: the hand of him, correction: his hand }
  - { phrase: the neck of him, correction: his neck }
  - { phrase: the lock of him, correction: his lock }
