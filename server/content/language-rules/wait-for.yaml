id: wait-for
explanation: You wait for a person or a thing.
translations:
  es:
    explanation: “Esperar a” alguien o algo es “wait for”.
  pt:
    explanation: “Esperar” alguém ou algo é “wait for”.
replacements:
  - { phrase: wait me, correction: wait for me }
  - { phrase: wait him, correction: wait for him }
  - { phrase: will wait the rescue, correction: will wait for the rescue }
  - { phrase: will wait the supervisor, correction: will wait for the supervisor }
  - { phrase: will wait the ambulance, correction: will wait for the ambulance }
  - { phrase: will wait the mechanic, correction: will wait for the mechanic }
  - { phrase: will wait your permission, correction: will wait for your permission }
  - { phrase: will wait your call, correction: will wait for your call }
  - { phrase: will wait your instructions, correction: will wait for your instructions }
  - { phrase: must wait the shotfirer, correction: must wait for the shotfirer }
  - { phrase: must wait the electrician, correction: must wait for the electrician }
  - { phrase: must wait the paramedics, correction: must wait for the paramedics }
  - { phrase: must wait the permit, correction: must wait for the permit }
  - { phrase: I wait your permission, correction: I will wait for your permission }
  - { phrase: I wait your call, correction: I will wait for your call }
  - { phrase: I wait your instructions, correction: I will wait for your instructions }
  - { phrase: waiting your permission, correction: waiting for your permission }
  - { phrase: waiting your call, correction: waiting for your call }
  - { phrase: waiting your instructions, correction: waiting for your instructions }
  - { phrase: waiting the rescue, correction: waiting for the rescue }
  - { phrase: waiting the supervisor, correction: waiting for the supervisor }
  - { phrase: waiting the ambulance, correction: waiting for the ambulance }
