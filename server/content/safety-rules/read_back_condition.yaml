id: read_back_condition
code: read_back_condition
detector: keyword_required
severity: life_critical
pattern: |
  anywhere: {condition} + {conditional_action}
  except: {wrong_value?}
  unless: {contradiction?}
title: The condition or the action is missing
practice: Read back the condition
description: Some actions are safe only in one case. Without its condition, the instruction means something different.
correctionHint: Repeat the condition, with “if” or “until”, and exactly what must happen then.
translations:
  es:
    title: Falta la condición o la acción
    practice: Repite la condición
    description: Algunas acciones solo son seguras en un caso. Sin su condición, la instrucción significa otra cosa.
    correctionHint: Repite la condición, con “if” o “until”, y exactamente qué hay que hacer entonces.
  pt:
    title: Falta a condição ou a ação
    practice: Repita a condição
    description: Algumas ações só são seguras em um caso. Sem a condição, a instrução quer dizer outra coisa.
    correctionHint: Repita a condição, com “if” ou “until”, e exatamente o que deve ser feito nesse caso.
examples:
  values:
    condition:
      - only if there is a fire
      - if/unless/case ... fire
    conditional_action:
      - jump
  passing:
    - I jump only if there is a fire.
    - In case of fire, I jump clear.
  failing:
    - I jump clear with my feet together.
    - Only if there is a fire.
