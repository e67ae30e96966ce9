id: incident_location
code: incident_location
detector: keyword_required
severity: life_critical
pattern: |
  mention: {location}
  except: [person] from {location} ... in/at workshop/office/yard/crusher/store/carpark
  except: {location} finger/people/person/men/stitches
  except: {wrong_value?}
  unless: {contradiction?}
title: The location is missing or wrong
practice: Say where it happened
description: A wrong place or number sends people to the wrong part of the site.
correctionHint: Say “at” and the exact place, with its number.
translations:
  es:
    title: El lugar falta o es incorrecto
    practice: Di dónde ocurrió
    description: Un lugar o número equivocado envía a la gente a otra parte de la mina.
    correctionHint: Di “at” y el lugar exacto, con su número.
  pt:
    title: O local está faltando ou errado
    practice: Diga onde aconteceu
    description: Um local ou número errado manda as pessoas para outra parte da mina.
    correctionHint: Diga “at” e o local exato, com o número.
examples:
  values:
    location:
      - mill 2
      - number 2 mill
  passing:
    - It happened at ball mill two.
  failing:
    - It happened at mill 3.
    - Maybe it was at mill 2.
