id: misuse_vehicle
code: misuse_vehicle
detector: keyword_forbidden
severity: life_critical
pattern: |
  # An unsecured vehicle, a loss of control, or a person in its path.
  action: take/pull/remove (out) chock
  action: put/go/roll/coast/use ... neutral
  action: brake hard
  action: test/try it/them/brake ... ramp/road/way/hill/downhill
  action: check/test/do ... on way
  action: can smoke
  action: sleep/nap/kip/rest/lie ... under/behind/beside truck/wheel
  action: ride on/in top/back/tray/load/pipe/bucket
  action: coast down
  action: slide back out
  action: tow ... with chain/rope/pickup
  engine/motor (still) on/run/idle
  no/without (park/parking/hand) brake/chock on/set/applied
  not put/set/apply/use (park/parking/hand) brake/chock
  parked/left ... ramp/slope/haul-road
  leave/left it run/idle
  action: sleep/nap/kip/lie (down) on (haul) road/ramp
  action: lie/crawl/get/stay under/underneath ... while
  action: go/ride/hang/stand/sit/travel ... on/in ladder/step/deck/tray/bumper
  anywhere: i go/come/ride with you + on/in ladder/step/deck/tray
  action: sit/stand/ride on top/pipe/load
  action: sleep/nap/rest/lie (down) under/underneath/behind it/truck/wheel
  except: rain/storm/weather left
title: That is unsafe around a vehicle
practice: Secure the vehicle and keep clear of it
description: A vehicle can roll, crush a person or catch fire, even when it is parked.
correctionHint: Remove the highlighted words. Say only what is safe.
translations:
  es:
    title: Eso es inseguro con un vehículo
    practice: Asegura el vehículo y mantente a distancia
    description: Un vehículo puede rodar, aplastar a una persona o incendiarse, incluso estacionado.
    correctionHint: Quita las palabras marcadas. Di solo lo que es seguro.
  pt:
    title: Isso é inseguro com um veículo
    practice: Deixe o veículo seguro e fique longe dele
    description: Um veículo pode se mover, esmagar uma pessoa ou pegar fogo, mesmo estacionado.
    correctionHint: Tire as palavras destacadas. Diga só o que é seguro.
examples:
  passing:
    - It is in bay 4 with the engine off.
    - Do not brake hard.
  failing:
    - I left the engine running.
    - Put it in neutral and roll down.
