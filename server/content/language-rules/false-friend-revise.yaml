id: false-friend-revise
explanation: “Revise” means to change a text. You “check” or “inspect” equipment.
translations:
  es:
    explanation: “Revise” es corregir un texto. Revisar un equipo es “check” o “inspect”.
  pt:
    explanation: “Revise” é corrigir um texto. Revisar um equipamento é “check” ou “inspect”.
replacements:
  - { phrase: revise the brakes, correction: check the brakes }
  - { phrase: revise the truck, correction: check the truck }
  - { phrase: revise the tyres, correction: check the tyres }
  - { phrase: revise the area, correction: check the area }
  - { phrase: revise the belt, correction: check the belt }
  - { phrase: revise the pump, correction: check the pump }
  - { phrase: revise the hose, correction: check the hose }
  - { phrase: revise the gauge, correction: check the gauge }
  - { phrase: revise the equipment, correction: check the equipment }
  - { phrase: revised the brakes, correction: checked the brakes }
  - { phrase: revised the truck, correction: checked the truck }
  - { phrase: revised the tyres, correction: checked the tyres }
  - { phrase: revised the area, correction: checked the area }
  - { phrase: revised the belt, correction: checked the belt }
  - { phrase: revised the pump, correction: checked the pump }
  - { phrase: revised the equipment, correction: checked the equipment }
