id: read_back_condition
code: read_back_condition
detector: keyword_required
severity: life_critical
pattern: |
  anywhere: {condition} + {conditional_action}
title: The condition or the action is missing
practice: Read back the condition
description: Some actions are safe only in one case. Without its condition, the instruction means something different.
correctionHint: 'Repeat the part that starts with “only if” or “until”, and exactly what you will do.'
translations:
  es:
    title: Falta la condición o la acción
    practice: Repite la condición
    description: Algunas acciones solo son seguras en un caso. Sin su condición, la instrucción significa otra cosa.
    correctionHint: 'Repite la parte que empieza con “only if” o “until” y exactamente qué harás.'
  pt:
    title: Falta a condição ou a ação
    practice: Repita a condição
    description: Algumas ações só são seguras em um caso. Sem a condição, a instrução quer dizer outra coisa.
    correctionHint: 'Repita a parte que começa com “only if” ou “until” e exatamente o que você vai fazer.'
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
