id: state_location
code: state_location
detector: keyword_required
severity: life_critical
pattern: |
  mention: {location}
  except: {wrong_value?}
  except: am/are/is/was/were not (at/on/in/near) {location}
  except: nowhere near {location}
  except: [dismissal] {location}
  except: {location} is too/very far/long
  unless: {contradiction?}
title: The location is missing or wrong
practice: Give the exact location
description: People act on the place that you name, so a mistake sends them to the wrong one.
correctionHint: Say the exact place, with its name or number.
translations:
  es:
    title: La ubicación falta o es incorrecta
    practice: Da la ubicación exacta
    description: La gente actúa según el lugar que nombras, y un error la envía al sitio equivocado.
    correctionHint: Di el lugar exacto, con su nombre o número.
  pt:
    title: O local está faltando ou errado
    practice: Dê o local exato
    description: As pessoas agem pelo local que você diz, e um erro as manda para o lugar errado.
    correctionHint: Diga o local exato, com o nome ou o número.
examples:
  values:
    location:
      - level 9
  passing:
    - I am on level nine.
  failing:
    - I am on level 5.
    - I think I am on level 9.
