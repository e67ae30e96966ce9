id: misfire_reported
code: misfire_reported
detector: keyword_required
severity: life_critical
pattern: |
  [misfire]
  anywhere: cleared/clear/near/into/to/of/on/around/beside/past/through/with/hit the/a/that misfire
  anywhere: [misfire] + {closed_area?} does
  anywhere: [misfire] + there-is-1/it-is in {closed_area?}
  anywhere: no [misfire] in/at/there + go/take/head/drill/use ... {open_area?}
  anywhere: not all/every (of) charge/hole/detonator/det/shot/explosive went/fired/detonated/exploded/blew
  anywhere: no [misfire] in {open_area?} + it is in {closed_area?}
  anywhere: not every/all charge/hole ... detonated/fired/exploded/went-off
  except: engine/jumbo/motor/cylinder/ute (is) misfire/misfired
  except: engine/jumbo/motor/ute has/had/got misfire
  except: is/was/have/see/found no [misfire]
  unless: [misfire] was/been/is cleared/removed/gone/sorted/fixed/dealt
title: You did not mention the misfire
practice: Say that there is a misfire
description: A crew that does not know about a misfire can drill into live explosive.
correctionHint: Say “There is a misfire” and where it is.
translations:
  es:
    title: No mencionaste el tiro quedado
    practice: Di que hay un tiro quedado
    description: Una cuadrilla que no sabe del tiro quedado puede perforar sobre explosivo activo.
    correctionHint: Di “There is a misfire” y dónde está.
  pt:
    title: Você não mencionou o fogo falhado
    practice: Diga que há um fogo falhado
    description: Uma equipe que não sabe do fogo falhado pode perfurar um explosivo ativo.
    correctionHint: Diga “There is a misfire” e onde ele está.
examples:
  passing:
    - There is a misfire in heading 4.
    - have explosive that no exploded
  failing:
    - There is no misfire.
    - Heading 4 is barricaded.
