id: a-before-vowel
explanation: Use “an” before a vowel sound.
translations:
  es:
    explanation: Usa “an” antes de un sonido de vocal.
  pt:
    explanation: Use “an” antes de um som de vogal.
replacements:
  - { phrase: is a emergency, correction: is an emergency }
  - { phrase: have a emergency, correction: have an emergency }
  - { phrase: was a accident, correction: was an accident }
  - { phrase: is a accident, correction: is an accident }
  - { phrase: had a accident, correction: had an accident }
  - { phrase: have a accident, correction: have an accident }
  - { phrase: report a accident, correction: report an accident }
  - { phrase: has a injury, correction: has an injury }
  - { phrase: report a injury, correction: report an injury }
  - { phrase: report a incident, correction: report an incident }
  - { phrase: was a incident, correction: was an incident }
  - { phrase: need a electrician, correction: need an electrician }
  - { phrase: call a electrician, correction: call an electrician }
  - { phrase: have a alarm, correction: have an alarm }
  - { phrase: need a ambulance, correction: need an ambulance }
  - { phrase: send a ambulance, correction: send an ambulance }
  - { phrase: call a ambulance, correction: call an ambulance }
  - { phrase: was a explosion, correction: was an explosion }
  - { phrase: need a inspection, correction: need an inspection }
  - { phrase: half a hour, correction: half an hour }
