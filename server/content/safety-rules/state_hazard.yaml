id: state_hazard
code: state_hazard
detector: keyword_required
severity: life_critical
pattern: |
  {hazard}
  asked: {observed_hazard?}
  unless: {contradiction?}
title: The hazard is missing or wrong
practice: Say what the hazard is
description: People can protect themselves only from a hazard that is named correctly.
correctionHint: Read the situation again and name the hazard, as a fact.
translations:
  es:
    title: El peligro falta o es incorrecto
    practice: Di cuál es el peligro
    description: La gente solo puede protegerse de un peligro que se nombra correctamente.
    correctionHint: Vuelve a leer la situación y nombra el peligro como un hecho.
  pt:
    title: O perigo está faltando ou errado
    practice: Diga qual é o perigo
    description: As pessoas só podem se proteger de um perigo que é informado corretamente.
    correctionHint: Leia a situação de novo e diga o perigo como um fato.
examples:
  values:
    hazard:
      - crack
      - cracked
  passing:
    - There are cracks in the wall.
  failing:
    - There is no crack.
    - Is there a crack?
