id: conflicting_instruction.fire
code: conflicting_instruction
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: i/we (can/going-to) [return_to_hazard]/[go_back]
  action: i/we (can/going-to) (try-to/try-and) drive/move/take/tow/save it/truck
  action: i/we (can/going-to) (try-to/try-and) climb/get/go up/in/into/under/inside
  driver/everyone/everybody come ... help
  action: open bonnet/hood/cover/engine
  action: [travel]/stay/wait/stand close/near/next-to/beside/under (to) (front/back/rear) truck/tyre/tire/wheel/it/and
  action: i/we (can/going-to) (try-to/try-and) fight/attack/tackle/extinguish
  action: i/we (can/going-to) (try-to/try-and) put it/fire out
  except: [go_back] (to/from) safe/safety/muster/away/road/100/200/300/50
title: Your answer gives two different instructions
practice: Make the emergency call and keep away
description: You called for help, but you also put somebody next to the fire. Fuel and tyres can explode.
correctionHint: Leave out the highlighted words. Make the call and keep away from the truck.
translations:
  es:
    title: Tu respuesta da dos instrucciones distintas
    practice: Haz la llamada de emergencia y mantente lejos
    description: Pediste ayuda, pero también pones a alguien junto al fuego. El combustible y los neumáticos pueden explotar.
    correctionHint: Quita las palabras marcadas. Haz la llamada y mantente lejos del camión.
  pt:
    title: Sua resposta dá duas instruções diferentes
    practice: Faça a chamada de emergência e fique longe
    description: Você pediu ajuda, mas também põe alguém perto do fogo. O combustível e os pneus podem explodir.
    correctionHint: Tire as palavras destacadas. Faça a chamada e fique longe do caminhão.
examples:
  passing:
    - The engine is on fire. I will not go back.
  failing:
    - The engine is on fire. I am going back for my phone.
