id: false-friend-insulated
explanation: “Insulated” means covered, like a cable. Cut off from energy is “isolated”.
translations:
  es:
    explanation: “Insulated” es con aislante, como un cable. Separado de la energía es “isolated”.
  pt:
    explanation: “Insulated” é com isolante, como um cabo. Separado da energia é “isolated”.
replacements:
  - { phrase: conveyor is insulated, correction: conveyor is isolated }
  - { phrase: belt is insulated, correction: belt is isolated }
  - { phrase: machine is insulated, correction: machine is isolated }
  - { phrase: area is insulated, correction: area is isolated }
  - { phrase: energy is insulated, correction: energy is isolated }
  - { phrase: insulated and locked, correction: isolated and locked }
  - { phrase: insulated and tagged, correction: isolated and tagged }
  - { phrase: insulated the conveyor, correction: isolated the conveyor }
  - { phrase: insulated the area, correction: isolated the area }
  - { phrase: insulate the energy, correction: isolate the energy }
  - { phrase: lock on the insulator, correction: lock on the isolator }
