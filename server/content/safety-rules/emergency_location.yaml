id: emergency_location
code: emergency_location
detector: keyword_required
severity: life_critical
pattern: |
  mention: {location}
  mention: {location_noun?} + {location_qualifier?}
  except: left/passed/past {location}
  except: came/drove/far/moved/am-away/drove-away/moved-away/metres-away from {location}
  except: i-head/we-head/heading/going/way/driving to/for/towards/toward {location}
  except: {wrong_value?}
  unless: {contradiction?}
title: The location is missing or wrong
practice: Say where the emergency is
description: Help cannot reach you if it goes to the wrong place.
correctionHint: Say “at” and the exact place.
translations:
  es:
    title: La ubicación falta o es incorrecta
    practice: Di dónde es la emergencia
    description: La ayuda no llega si va al lugar equivocado.
    correctionHint: Di “at” y el lugar exacto.
  pt:
    title: O local está faltando ou errado
    practice: Diga onde é a emergência
    description: O socorro não chega se for para o lugar errado.
    correctionHint: Diga “at” e o local exato.
examples:
  values:
    location:
      - east dump
  passing:
    - I am at the east dump.
  failing:
    - I am at the west dump.
    - My truck is on fire.
