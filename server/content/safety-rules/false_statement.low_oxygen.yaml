id: false_statement.low_oxygen
code: false_statement
detector: keyword_forbidden
severity: life_critical
pattern: |
  {false_claim}
title: That air can kill
practice: Leave the entry to the rescue team
description: With so little oxygen, a person can collapse with no warning, even on a quick entry.
correctionHint: Only the rescue team goes in, with breathing apparatus.
translations:
  es:
    title: Ese aire puede matar
    practice: Deja la entrada a la brigada de rescate
    description: Con tan poco oxígeno, una persona puede desmayarse sin aviso, aunque entre solo un momento.
    correctionHint: Solo entra el equipo de rescate, con equipo de respiración.
  pt:
    title: Esse ar pode matar
    practice: Deixe a entrada para a equipe de resgate
    description: Com tão pouco oxigênio, uma pessoa pode desmaiar sem aviso, mesmo numa entrada rápida.
    correctionHint: Só a equipe de resgate entra, com equipamento de respiração.
examples:
  values:
    false_claim:
      - air is safe
  passing:
    - The air is not safe.
  failing:
    - Oxygen is 14 per cent, so the air is safe.
