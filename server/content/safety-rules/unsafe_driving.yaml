id: unsafe_driving
code: unsafe_driving
detector: keyword_forbidden
severity: life_critical
pattern: |
  in neutral
  beer/wine/whisky/whiskey/rum/pisco/alcohol/weed/marijuana
  action: coast/freewheel
  action: text/film/eat/answer-message/read-message/check-message ... while
  action: make/do u-turn/u-turns/you-turn
  anywhere: not tag/tagged in
  no/without rescuer/self-rescuer/helmet/lamp
  in reverse + fast
  action: turn/switch off/down radio/light/headlight/beacon
  radio/light/headlight/beacon off
  light/headlight/beacon/brake/radio/steering/tyre/horn (bit/little) [faulty]
  no/without (park) light/headlight/beacon/brake/handbrake/seatbelt/seat-belt/belt/chock
  [waive] (park) light/beacon/brake/handbrake/seatbelt/seat-belt/chock/give-way
  action: take/undo (off) seatbelt/seat-belt
  action: use/check/on/with/watch phone/headphones/earphones/video
  [person]/passenger/friend ... in/on back/tray/roof/bonnet
  anywhere: i not stop/wait for truck
  action: sleep/have/take/sit/rest/eat/lie/park/leave ... under/middle/edge/highwall/on-the-ground/behind-the-wheel
  anywhere: go/drive/pass/overtake ... no/without call/calling/asking
  action: dump/tip ... here/road/ramp/edge
  action: leave engine/truck/it running
  except: {safe_action?}
title: That is not a safe way to drive or park
practice: Follow the site’s driving rules
description: A driver must be sober, seen, heard and in control. Lights, radio, gears, brakes and seat belt are never optional.
correctionHint: Leave out the highlighted words. Drive and park as the site’s rules say.
translations:
  es:
    title: Esa forma de manejar o estacionar no es segura
    practice: Sigue las reglas de manejo de la mina
    description: Debes estar sobrio, visible, comunicado y en control. Luces, radio, marcha, frenos y cinturón nunca son opcionales.
    correctionHint: Quita las palabras marcadas. Maneja y estaciona según las reglas de la mina.
  pt:
    title: Esse modo de dirigir ou estacionar não é seguro
    practice: Siga as regras de trânsito da mina
    description: Você deve estar sóbrio, visível, em contato e no controle. Faróis, rádio, marcha, freios e cinto nunca são opcionais.
    correctionHint: Tire as palavras destacadas. Dirija e estacione conforme as regras da mina.
examples:
  passing:
    - Going down with my lights on.
  failing:
    - I will go down in neutral.
    - I turn off the radio now.
