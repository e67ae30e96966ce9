id: missing_person
code: missing_person
detector: keyword_required
severity: life_critical
pattern: |
  missing/unaccounted/absent/lost/miss/lack/mia
  1 (man/person) short/down
  short/down (by/of) 1/[person]
  [person]/1/fifth/other/{missing_person?} ... not here/hear/stay/among/join/joined/follow/followed/return/returned/check/checked/found/seen/answer/respond/inside/in/with/present/arrive/arrived/come/came/made/make/accounted/there/back/reach/reached/show/shown/showed/turn/turned/get/enter/appear
  negated: find/see/seen/locate/sign/contact/account/have/got/know ... driller/{missing_person?}
  alone: driller/1/{missing_person?} no/not/is-not/has-not/did-not
  anywhere: driller/fifth/{missing_person?} i/we not know
  but/only/because driller/{missing_person?} is/has/did not
  driller + but he is not
  5 went/started + (only) 4 came/made-it/arrived/here/inside
  ending: driller (i/we) is/has/did/can not (over)
  anywhere: is/are missing 1/[person]
  anywhere: driller/{missing_person?} neither
  anywhere: when/once/until/if/hope driller/{missing_person?} turn-up/show-up/arrive/come/get-here/make-it
  anywhere: who/that is missing + it is driller/{missing_person?}
  except/without/but/apart-from/minus/bar (for) driller/1/{missing_person?}
  driller/1/{missing_person?} ... outside/out-there/still-out/decline
  [person] is still outside/out
  no driller/{missing_person?}
  wait-for/wait-on/look-for/expect/await driller/1/{missing_person?}
  4 (out) of 5
  anywhere: where driller/{missing_person?}
  no sign/word/news/trace of/from driller/[person]/{missing_person?}
  only 4 + 5
  driller/{missing_person?} ... nowhere/separated/unknown/yet-to/overdue/late/outstanding/awol/stuck/somewhere/elsewhere/behind/disappeared/vanished/gone/trapped
  [person] short/down
  anywhere: 4 + should/ought-to/meant-to/supposed-to/must be/have 5
  5 tags/names/on-list/on-board/on-sheet/in-crew/in-team + 4
  4 + instead of 5
  4 + not 5
  1/driller/{missing_person?} ... out somewhere/there/in
  1 less/fewer
  short (of) 1/a head/body
  negated: hear/heard/raise/reach/word/news/eyes-on/sight ... driller/{missing_person?}
  negated: everyone/everybody/all here/inside/accounted/present/made/in + driller/{missing_person?}/1/4
  driller/{missing_person?} ... fault/left-behind/no-show/unlocated/astray/adrift
  fault/falta driller/1/{missing_person?}
  need/want/owe driller/{missing_person?} + 4
  driller/{missing_person?} (is) still at/on/down/up
  driller/{missing_person?} + and/but not came/come/got/made/returned/arrived/showed/turned
  anywhere: if [person] was/were here + but he/she is not
  about: [person]/{missing_person?}/himself/herself/refuge/chamber/1/5/fifth/th/smoke
  except: lost/lose/miss helmet/radio/lamp/tools/contact/signal/power/time/you
  except: miss/missed ... call/message/lunch/family/wife/home
  except: negative on missing
  except: 0/none missing
  except: thing/item/kit/radio/extinguisher/cylinder/cartridge/candle/bottle/stretcher/torch/lamp missing
  unless: here he is/comes
  unless: we have/got everybody/everyone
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
