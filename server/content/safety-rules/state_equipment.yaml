id: state_equipment
code: state_equipment
detector: keyword_required
severity: procedure
pattern: |
  mention: {equipment}
  asked: {requested_equipment?}
  except: {wrong_value?}
  except: [dismissal] {equipment}
  unless: {contradiction?}
title: The equipment is missing or wrong
practice: Name the equipment
description: Similar machines stand side by side, and only the name and number tell them apart.
correctionHint: Say the name of the machine and its number.
translations:
  es:
    title: El equipo falta o es incorrecto
    practice: Nombra el equipo
    description: Hay máquinas parecidas una junto a otra, y solo el nombre y el número las distinguen.
    correctionHint: Di el nombre de la máquina y su número.
  pt:
    title: O equipamento está faltando ou errado
    practice: Diga qual é o equipamento
    description: Há máquinas parecidas lado a lado, e só o nome e o número as distinguem.
    correctionHint: Diga o nome da máquina e o número.
examples:
  values:
    equipment:
      - pump 3
  passing:
    - Do not start pump three.
  failing:
    - Do not start pump 2.
    - Do not start it.
