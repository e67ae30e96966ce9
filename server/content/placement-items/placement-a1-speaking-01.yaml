id: placement-a1-speaking-01
level: A1
skill: speaking
type: free_text
prompt: 'Say hello on the radio. Give these facts: your name is Alex; you are a driver; you are at the gate.'
translations:
  es:
    prompt: 'Saluda por radio. Di en inglés: te llamas Alex; eres conductor; estás en la entrada.'
  pt:
    prompt: 'Cumprimente pelo rádio. Diga em inglês: você se chama Alex; é motorista; está na entrada.'
modelAnswer: Hello, my name is Alex. I am a driver. I am at the gate.
expectedFacts:
  - - my name is Alex
    - I am Alex
    - I'm Alex
    - this is Alex
    - Alex here
    - Alex speaking
    - it is Alex
  - - a driver
    - the driver
    - truck driver
    - new driver
    - your driver
    - I drive
  - - at the gate
    - by the gate
    - near the gate
    - next to the gate
    - at the main gate
    - at the entrance
