id: state_equipment.isolated
code: state_equipment
detector: keyword_forbidden
severity: life_critical
pattern: |
  # Naming the wrong machine as isolated puts the next shift at risk, so this variant is life-critical.
  {wrong_equipment} (is) locked/lock/isolated/tagged
  unless: {equipment}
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
    wrong_equipment:
      - pump 2
  passing:
    - Pump 2 is running. Pump 3 is locked out.
  failing:
    - Pump 2 is locked out for a leak.
