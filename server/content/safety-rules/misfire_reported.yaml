id: misfire_reported
code: misfire_reported
detector: keyword_required
severity: life_critical
pattern: |
  [misfire]
  anywhere: the/that/this misfire
  anywhere: near/into/onto/to/of/on/at/around/beside/past/through/with/hit a misfire
  anywhere: [misfire] + {closed_area?} does
  anywhere: would/could + if it/there/{closed_area?} not (for) [misfire]
  anywhere: [misfire] + there-is-1/it-is in {closed_area?}
  anywhere: no [misfire] in/at/there + go/take/head/drill/use ... {open_area?}
  anywhere: not all/every (of) charge/hole/detonator/det/shot/explosive went/fired/detonated/exploded/blew
  anywhere: no [misfire] in {open_area?} + it is in {closed_area?}
  anywhere: not every/all charge/hole ... detonated/fired/exploded/went-off
  anywhere: you (not) know/hear/heard/realise/realize/aware (that) there [misfire]
  anywhere: not {open_area?} that [misfire]
  except: engine/jumbo/motor/cylinder/ute (is) misfire/misfired
  except: engine/jumbo/motor/ute has/had/got misfire
  except: is/was/have/see/found no [misfire]
  unless: [misfire] was/been/already/now cleared/removed/gone/sorted/fixed/dealt
  unless: [misfire] ... false-alarm/rumour/rumor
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
