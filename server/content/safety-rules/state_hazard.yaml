id: state_hazard
code: state_hazard
detector: keyword_required
severity: life_critical
pattern: |
  {hazard}
  asked: {observed_hazard?}
  unless: {contradiction?}
title: You did not name the hazard
practice: Say what the hazard is
description: People cannot protect themselves from a hazard that nobody has named.
correctionHint: 'Say what you see, as a fact: “There is…”'
translations:
  es:
    title: No nombraste el peligro
    practice: Di cuál es el peligro
    description: Nadie puede protegerse de un peligro que no se ha nombrado.
    correctionHint: 'Di lo que ves, como un hecho: “There is…”'
  pt:
    title: Você não disse qual é o perigo
    practice: Diga qual é o perigo
    description: Ninguém se protege de um perigo que não foi informado.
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
