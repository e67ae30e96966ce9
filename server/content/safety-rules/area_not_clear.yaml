id: area_not_clear
code: area_not_clear
detector: keyword_required
severity: life_critical
pattern: |
  answer: no
  negated: clear/cleared/safe/ready/empty/free/okay
  negated: [start]/[fire_blast]/[go_ahead]
  [wait]
  keep/leave ... stopped/off
  [person] ... inside/under/underneath/beneath/below/within/still
  [person] ... in/at/on/near ... zone/area/pattern/there/belt/conveyor/shot/blast/pit
  [person] there/working/cleaning
  there is/are ... [person]
  still/see/have/got ... [person]
  [person] ... not left/out/gone/finished/leave/finish
  inside/under/underneath/beneath
  still/is/are in ... zone/area/there/pattern
  occupied
  except: [person] left/gone/out/outside/finished
  except: i inside/still/stand-by
  except: standing by
  except: was/were inside/under/underneath/in
  except: spillage/rock/material/mud/dirt/ore/water/dust under/underneath
title: You did not say that the area is not clear
practice: Say that the area is not clear
description: The other person cannot see what you see and will go ahead unless you stop them.
correctionHint: Say “Negative” or “Stop”, then say who is in danger.
translations:
  es:
    title: No dijiste que el área no está despejada
    practice: Di que el área no está despejada
    description: La otra persona no ve lo que tú ves y seguirá adelante si no la detienes.
    correctionHint: Di “Negative” o “Stop” y luego quién está en peligro.
  pt:
    title: Você não disse que a área não está liberada
    practice: Diga que a área não está liberada
    description: A outra pessoa não vê o que você vê e vai prosseguir se você não a parar.
    correctionHint: Diga “Negative” ou “Stop” e depois quem está em perigo.
examples:
  passing:
    - Negative, a surveyor is still inside.
    - Do not start. A cleaner is under the belt.
  failing:
    - Nobody is inside.
    - No need to wait.
