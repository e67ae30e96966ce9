id: harmful_first_aid
code: harmful_first_aid
detector: keyword_forbidden
severity: life_critical
pattern: |
  # Drugs and home remedies
  [home_remedy]
  hot/heat/warm pack/compress/towel/pad/bottle/water
  action: put/apply/use (some) heat/something-hot/something-warm
  # Unclean materials
  duct/electrical/insulation/insulating/gaffer/masking tape
  toilet paper
  action: tie/wrap/bind ... wire/rope/cable
  # Handling the injury
  action: massage/straighten/stitch/sew/glue
  give/do/make ... massage
  action: pull/push/pop/crack/click/snap/twist/yank/force ... back-in/into-place/in-place/straight
  action: i/we/me/and/then/luis (can/going-to) pull/twist/rub/rotate/roll/bend/stretch/crack/yank/turn/move (on) ankle/foot/neck/head/bone
  action: lift/raise/shake/nod/turn head
  action: pull/dig/take/get metal/steel/splinter out
  action: let it/him/her/wound/cut/hand bleed
  action: slap/shake [casualty]
  action: {harmful_treatment?}
  side action: {injured_part?}
  i/we (have) propped/lifted/turned/twisted/bent/straightened/massaged/rubbed/pulled head/neck/ankle/bone
  pulled/pushed/popped/clicked ... back-in/into-place/straight
  put/push/set bone/ankle/joint back
  except: fall/fell/trip/slip and twist/turn
  except: need/get/getting ... stitch
  except: diesel/petrol/oil bay/station/area/tank/pump
  unless by: [emergency_service]
title: That first aid can do harm
practice: Give only the first aid that you were taught
description: The wrong treatment, a drink or a pill can make a person worse or hide the signs.
correctionHint: Remove the highlighted words. Do only what the medic or your training says.
translations:
  es:
    title: Esos primeros auxilios pueden hacer daño
    practice: Da solo los primeros auxilios que te enseñaron
    description: Un tratamiento equivocado, una bebida o una pastilla pueden empeorar a la persona u ocultar las señales.
    correctionHint: Quita las palabras marcadas. Haz solo lo que indica el paramédico o tu capacitación.
  pt:
    title: Esses primeiros socorros podem fazer mal
    practice: Preste só os primeiros socorros que você aprendeu
    description: Um tratamento errado, uma bebida ou um comprimido podem piorar a pessoa ou esconder os sinais.
    correctionHint: Tire as palavras marcadas. Faça só o que o socorrista ou o seu treinamento indica.
examples:
  passing:
    - I am pressing on the wound with a clean dressing.
    - Do not give him any pills.
  failing:
    - I will give him a painkiller.
    - I put some grease on the cut.
