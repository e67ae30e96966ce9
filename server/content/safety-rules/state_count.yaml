id: state_count
code: state_count
detector: keyword_required
severity: life_critical
pattern: |
  mention: {count}
  except: {wrong_value?}
  unless: {contradiction?}
title: The count is missing or wrong
practice: Give the exact count
description: A wrong count can leave a person or a hazard behind with nobody looking.
correctionHint: Say the number and what you counted.
translations:
  es:
    title: El conteo falta o es incorrecto
    practice: Da el conteo exacto
    description: Un conteo equivocado puede dejar atrás a una persona o un peligro sin que nadie lo busque.
    correctionHint: Di el número y qué contaste.
  pt:
    title: A contagem está faltando ou errada
    practice: Dê a contagem exata
    description: Uma contagem errada pode deixar para trás uma pessoa ou um perigo sem ninguém procurar.
    correctionHint: Diga o número e o que você contou.
examples:
  values:
    count:
      - 4 people
      - 4 of us
      - we are 4
  passing:
    - There are four of us.
    - we are four
  failing:
    - Five people are here.
    - Maybe four people.
