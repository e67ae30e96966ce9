id: state_reading
code: state_reading
detector: keyword_required
severity: life_critical
pattern: |
  mention: {reading}
  except: {wrong_value?}
  unless: {contradiction?}
title: The reading is missing or wrong
practice: Give the exact reading
description: The next decision depends on the number, and “high” or “low” is not a number.
correctionHint: Say the exact number and its unit.
translations:
  es:
    title: La lectura falta o es incorrecta
    practice: Da la lectura exacta
    description: La próxima decisión depende del número, y “alto” o “bajo” no es un número.
    correctionHint: Di el número exacto y su unidad.
  pt:
    title: A leitura está faltando ou errada
    practice: Dê a leitura exata
    description: A próxima decisão depende do número, e “alto” ou “baixo” não é um número.
    correctionHint: Diga o número exato e a unidade.
examples:
  values:
    reading:
      - 19.5 percent
      - '19.5'
  passing:
    - Oxygen is nineteen point five percent.
    - 19,5%
  failing:
    - Oxygen is 90.5 percent.
    - It is low.
