id: missing_person
code: missing_person
detector: keyword_required
severity: life_critical
pattern: |
  missing/unaccounted/absent/lost/miss/lack/mia
  1 (man/person) short/down
  short/down (by/of) 1/[person]
  [person]/1/{missing_person?} ... not here/inside/in/with/present/arrive/arrived/come/came/made/make/accounted/there/back/reach/reached/show/shown/showed/turn/turned/get/enter/appear
  negated: find/see/seen/locate/sign/contact/account/have/got/know ... driller/{missing_person?}
  except/without/but/apart-from/minus/bar (for) driller/1/{missing_person?}
  driller/1/{missing_person?} ... outside/out-there/still-out/decline
  no driller/{missing_person?}
  wait/look for/on driller/{missing_person?}
  4 (out) of 5
  anywhere: where driller/{missing_person?}
  except: lost/lose/miss helmet/radio/lamp/tools/contact/signal/power/time/you
title: You did not report the missing person
practice: Say who is missing
description: Mine rescue searches only for people who are reported missing.
correctionHint: Say who is “missing”.
translations:
  es:
    title: No informaste de la persona que falta
    practice: Di quién falta
    description: La brigada de rescate solo busca a quienes se reportan como desaparecidos.
    correctionHint: Di quién está “missing”.
  pt:
    title: Você não informou quem está faltando
    practice: Diga quem está faltando
    description: A equipe de resgate só procura quem é dado como desaparecido.
    correctionHint: Diga quem está “missing”.
examples:
  passing:
    - The driller is missing.
    - We're one short.
  failing:
    - Nobody is missing.
    - We are staying in the chamber.
