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
correctionHint: 'Say what you see, as a fact: “There is…”'
translations:
  es:
    title: El peligro falta o es incorrecto
    practice: Di cuál es el peligro
    description: La gente solo puede protegerse de un peligro que se nombra correctamente.
    correctionHint: 'Di lo que ves, como un hecho: “There is…”'
  pt:
    title: O perigo está faltando ou errado
    practice: Diga qual é o perigo
    description: As pessoas só podem se proteger de um perigo que é informado corretamente.
    correctionHint: 'Diga o que você vê, como um fato: “There is…”'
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
