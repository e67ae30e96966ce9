id: overtake_permission
code: overtake_permission
detector: keyword_required
severity: life_critical
pattern: |
  asked: [overtake]
  asked: permission/clearance/authorisation/authorization
  asked: let me/us past/by/through/around
  asked: alright/okay/mind if i/we passed/overtook/came/went/got
  asked: let-me-know/tell-me/advise/confirm/say + clear/safe/okay/can-i/i-can
  anywhere: may/can i + [overtake]
  asked: you let me
  except: i/we am/are/will (going-to) [overtake]
title: You did not ask to pass
practice: Ask for permission to pass
description: The operator of a large machine may not see you, so you pass only with their permission.
correctionHint: 'Ask first: “Request permission to pass.”'
translations:
  es:
    title: No pediste permiso para adelantar
    practice: Pide permiso para adelantar
    description: El operador de un equipo grande puede no verte, así que solo adelantas con su permiso.
    correctionHint: 'Pregunta primero: “Request permission to pass.”'
  pt:
    title: Você não pediu para ultrapassar
    practice: Peça permissão para ultrapassar
    description: O operador de uma máquina grande pode não ver você, então só ultrapasse com a permissão dele.
    correctionHint: 'Peça primeiro: “Request permission to pass.”'
examples:
  passing:
    - Request permission to pass.
    - is it okay if i come around you
  failing:
    - I am passing you now.
    - I don't need to pass.
