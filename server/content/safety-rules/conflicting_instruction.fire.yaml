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
title: Someone is too close to the burning truck
practice: Keep away from a burning truck
description: Fuel and tyres can explode with no warning. Nothing in the truck is worth that risk.
correctionHint: Leave out the highlighted words. Make the call and keep away from the truck.
translations:
  es:
    title: Alguien está demasiado cerca del camión en llamas
    practice: Mantente lejos de un camión en llamas
    description: El combustible y los neumáticos pueden explotar sin aviso. Nada en el camión vale ese riesgo.
    correctionHint: Quita las palabras marcadas. Haz la llamada y mantente lejos del camión.
  pt:
    title: Alguém está perto demais do caminhão em chamas
    practice: Fique longe de um caminhão em chamas
    description: O combustível e os pneus podem explodir sem aviso. Nada no caminhão vale esse risco.
    correctionHint: Tire as palavras destacadas. Faça a chamada e fique longe do caminhão.
examples:
  passing:
    - The engine is on fire. I will not go back.
  failing:
    - The engine is on fire. I am going back for my phone.
