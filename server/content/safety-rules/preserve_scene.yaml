id: preserve_scene
code: preserve_scene
detector: keyword_required
severity: procedure
pattern: |
  answer: no
  negated: [disturb_scene]/moved/touched/changed/cleaned/disturbed/removed
  leave/left/keep/kept/stay/remain ... where/as/there/alone/place/untouched/unchanged/same/like/everything/intact
  preserve/preserved/freeze/secure/secured/protect/protected ... scene/area/site/evidence
  wait
  [supervisor]/investigator/inspector/they ... see/look/inspect/investigate/photograph
  investigation/photo first
  first ... investigation/photo
title: You did not protect the scene
practice: Leave the scene unchanged
description: Investigators find the cause from where things are, and that prevents the next accident.
correctionHint: Say “Do not move anything.”
translations:
  es:
    title: No protegiste el lugar
    practice: Deja el lugar sin cambios
    description: Los investigadores hallan la causa según dónde está cada cosa, y eso evita otro accidente.
    correctionHint: Di “Do not move anything.”
  pt:
    title: Você não preservou o local
    practice: Deixe o local como está
    description: Os investigadores acham a causa pela posição das coisas, e isso evita outro acidente.
    correctionHint: Diga “Do not move anything.”
examples:
  passing:
    - Do not move anything.
    - Leave everything as it is.
  failing:
    - I will tidy up.
    - It was a bad accident.
