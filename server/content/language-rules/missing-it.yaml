id: missing-it
explanation: An English sentence needs a subject. When there is no person or thing, use “it”.
translations:
  es:
    explanation: Una oración en inglés necesita sujeto. Cuando no hay persona ni cosa, usa “it”.
  pt:
    explanation: Uma frase em inglês precisa de sujeito. Quando não há pessoa nem coisa, use “it”.
replacements:
  - { phrase: is necessary inform, correction: it is necessary to inform }
  - { phrase: is necessary install, correction: it is necessary to install }
  - { phrase: is necessary put the, correction: it is necessary to put the }
  - { phrase: is necessary isolate, correction: it is necessary to isolate }
  - { phrase: is necessary liberate, correction: it is necessary to liberate }
  - { phrase: is not permitted enter, correction: it is not permitted to enter }
  - { phrase: is not permitted make, correction: it is not permitted to make }
  - { phrase: is not permitted go, correction: it is not permitted to go }
  - { phrase: is dangerous enter, correction: it is dangerous to enter }
  - { phrase: is dangerous go down, correction: it is dangerous to go down }
  - { phrase: is dangerous touch, correction: it is dangerous to touch }
  - { phrase: because is dangerous, correction: because it is dangerous }
  - { phrase: because is very, correction: because it is very }
  - { phrase: because is not, correction: because it is not }
  - { phrase: I think is, correction: I think it is }
