id: conflicting_instruction.remedy
code: conflicting_instruction
detector: keyword_forbidden
severity: life_critical
pattern: |
  [home_remedy]
  except: diesel/petrol/oil bay/station/area/tank/pump
  except: covered/slippery/slipped/wet/dirty with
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
