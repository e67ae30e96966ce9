id: cut_wrong_circuit
code: cut_wrong_circuit
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: switch/turn/shut/power off/down {essential_circuit}/both/all/everything
  action: switch/turn/shut {essential_circuit}/both/everything off/down
  action: cut/kill/isolate/disconnect/drop/trip/stop {essential_circuit}/both/everything
  action: switch/turn/shut/cut/kill/isolate (off/down) {equipment} and {essential_circuit}
  {essential_circuit} too/also/as-well/along-with/with-it/together/while-you
  plus/also {essential_circuit}
  {essential_circuit} for good measure
  {essential_circuit} (just) in case
  {essential_circuit} to be safe/sure
  except: {essential_circuit} (must) stay/remain/on/feed
title: Other crews would lose their air
practice: Cut only the damaged circuit
description: The other circuit feeds the fans of crews who are still working.
correctionHint: Name only the damaged circuit, with its number.
translations:
  es:
    title: Otras cuadrillas se quedarían sin aire
    practice: Corta solo el circuito dañado
    description: El otro circuito alimenta los ventiladores de cuadrillas que siguen trabajando.
    correctionHint: Nombra solo el circuito dañado, con su número.
  pt:
    title: Outras equipes ficariam sem ar
    practice: Corte só o circuito danificado
    description: O outro circuito alimenta os ventiladores de equipes que continuam trabalhando.
    correctionHint: Diga só o circuito danificado, com o número.
examples:
  values:
    essential_circuit:
      - circuit 15
      - '15'
    equipment:
      - circuit 16
      - '16'
  passing:
    - Switch off circuit 16 and leave 15 on.
  failing:
    - Switch off circuit 15.
    - Kill both.
