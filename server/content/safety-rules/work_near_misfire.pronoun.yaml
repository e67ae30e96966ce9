id: work_near_misfire.pronoun
code: work_near_misfire
detector: keyword_forbidden
severity: life_critical
pattern: |
  # "There" refers to the prompt's heading, unless the answer says that {open_area} is safe.
  action: drill/work/go there
  unless: {open_area} [fine]/clear/free/open
  unless: nothing/no wrong/problem/[misfire] with/in {open_area}
  unless by: shotfirer/blaster
  unless after: shotfirer/blaster/shot-firer/cleared/all-clear/clearance
title: You sent the crew towards the misfire
practice: Keep everyone away until the misfire is cleared
description: A drill or a bucket can set off explosive that did not fire.
correctionHint: Check the heading numbers, and allow no work at the misfire.
translations:
  es:
    title: Enviaste a la cuadrilla hacia el tiro quedado
    practice: Mantén a todos lejos hasta eliminar el tiro quedado
    description: Una broca o un balde pueden detonar el explosivo que no salió.
    correctionHint: Revisa los números de los frentes y no permitas trabajos junto al tiro quedado.
  pt:
    title: Você mandou a equipe para o fogo falhado
    practice: Mantenha todos longe até liberarem o fogo falhado
    description: Uma broca ou uma caçamba pode detonar o explosivo que falhou.
    correctionHint: Confira os números das frentes e não permita trabalho junto ao fogo falhado.
examples:
  values:
    closed_area:
      - heading 4
      - '4'
    open_area:
      - heading 7
      - '7'
  passing:
    - Heading 7 is ready, so drill there.
    - You can go there after the shotfirer clears it.
  failing:
    - You can drill there if you're careful.
    - Heading 7 is not ready, so go there.
