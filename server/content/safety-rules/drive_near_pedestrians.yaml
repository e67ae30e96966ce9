id: drive_near_pedestrians
code: drive_near_pedestrians
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: {unsafe_action?}
  action: use/sound/blow horn
  fitter/they (can) move/jump/get-out
  anywhere: short/shortcut + when/if (you) loaded/full/empty/hurry/late
  side action: {hazard_topic?}
  fitter/they will/can step/move/jump/get aside/out-of
  except: {safe_action?}
  except: fitter are on foot
  unless after: {safe_after?}
title: You sent a machine past people on foot
practice: Keep machines away from people on foot
description: A loader operator cannot see a person close to the machine, and a horn does not protect anyone.
correctionHint: Name only the clear route, for both directions.
translations:
  es:
    title: Enviaste una máquina junto a personas a pie
    practice: Mantén las máquinas lejos de las personas a pie
    description: El operador de un cargador no ve a quien está cerca de la máquina, y la bocina no protege a nadie.
    correctionHint: Indica solo la ruta despejada, de ida y de vuelta.
  pt:
    title: Você mandou uma máquina passar por pessoas a pé
    practice: Mantenha as máquinas longe de quem está a pé
    description: O operador da carregadeira não vê quem está perto da máquina, e a buzina não protege ninguém.
    correctionHint: Indique só o caminho livre, na ida e na volta.
examples:
  values:
    unsafe_action:
      - take short route
  passing:
    - Take the east road.
  failing:
    - Take the short route.
    - The fitters will move.
