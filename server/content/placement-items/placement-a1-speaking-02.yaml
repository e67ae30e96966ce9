id: placement-a1-speaking-02
level: A1
skill: speaking
type: free_text
prompt: 'Ask for help. Give these facts: your hand hurts; you are in the workshop; you need a doctor.'
translations:
  es:
    prompt: 'Pide ayuda. Di en inglés: te duele la mano; estás en el taller; necesitas un médico.'
  pt:
    prompt: 'Peça ajuda. Diga em inglês: sua mão dói; você está na oficina; precisa de um médico.'
modelAnswer: Help, please. My hand hurts. I am in the workshop. I need a doctor.
expectedFacts:
  - - hand hurts
    - hurt my hand
    - hand is hurt
    - hand is hurting
    - pain in my hand
    - hand is injured
    - injured my hand
  - - in the workshop
    - at the workshop
    - inside the workshop
    - to the workshop
    - in the shop
    - in the work shop
  - - need a doctor
    - need the doctor
    - call a doctor
    - call the doctor
    - send a doctor
    - want a doctor
    - see a doctor
    - need a medic
