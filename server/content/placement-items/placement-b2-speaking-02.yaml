id: placement-b2-speaking-02
level: B2
skill: speaking
type: free_text
prompt: Explain a near miss at a safety meeting. A truck almost hit a pickup. Dust made it hard to see. Say what the pickup driver should have done (a radio call), and recommend watering the road.
translations:
  es:
    prompt: Explica un cuasi accidente en una reunión de seguridad. Un camión casi choca con una camioneta. El polvo dificultaba ver. Di qué debió hacer el conductor de la camioneta (llamar por radio) y recomienda regar el camino.
  pt:
    prompt: Explique um quase acidente em uma reunião de segurança. Um caminhão quase bateu em uma caminhonete. A poeira dificultava a visão. Diga o que o motorista da caminhonete deveria ter feito (chamar pelo rádio) e recomende molhar a via.
modelAnswer: Yesterday a truck nearly hit a pickup, because dust had reduced visibility. The pickup driver should have called the truck on the radio before approaching. To stop this happening again, I recommend watering the road more often.
expectedFacts:
  - - nearly hit
    - almost hit
    - nearly collided
    - almost collided
    - narrowly missed
    - close to hitting
    - almost crashed
    - nearly crashed
  - - visibility
    - hard to see
    - difficult to see
    - could not see
    - could hardly see
    - because of the dust
    - due to the dust
    - due to dust
  - - should have called
    - should have radioed
    - should have made
    - should have used the radio
    - should have contacted
    - ought to have called
    - had called
  - - watering the road
    - watering the roads
    - water the road
    - water the roads
    - be watered
    - is watered
    - spray the road
    - spraying the road
    - water truck
    - water cart
