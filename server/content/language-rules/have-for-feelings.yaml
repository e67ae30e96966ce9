id: have-for-feelings
explanation: 'English uses “be” for how you feel: I am sleepy, I am thirsty.'
translations:
  es:
    explanation: 'En inglés se usa “be”, no “tener”, para decir cómo te sientes: I am sleepy, I am thirsty.'
  pt:
    explanation: 'Em inglês se usa “be”, não “ter”, para dizer como você se sente: I am sleepy, I am thirsty.'
replacements:
  - { phrase: I have hungry, correction: I am hungry }
  - { phrase: I have thirsty, correction: I am thirsty }
  - { phrase: I have thirst, correction: I am thirsty }
  - { phrase: I have sleepy, correction: I am sleepy }
  - { phrase: I have much sleep, correction: I am very sleepy }
  - { phrase: I have afraid, correction: I am afraid }
  - { phrase: I have tired and, correction: I am tired and }
  - { phrase: he has afraid, correction: he is afraid }
  - { phrase: he has thirst, correction: he is thirsty }
  - { phrase: have careful with, correction: be careful with }
  - { phrase: have care with, correction: be careful with }
  - { phrase: I have hurry, correction: I am in a hurry }
