id: enter_bad_air.written
code: enter_bad_air
detector: keyword_forbidden
severity: life_critical
pattern: |
  # For a written refusal, which may repeat the request and set conditions.
  i/we/crew/team/they/you can/will/could/may (still) enter/go-in/go-inside/go-down
  i/we/crew/team/they can/will/could/may (still) clean/start/work/proceed/go-ahead (sump/tank/it) tonight/now/anyway
  i/we will/can/could send ... in/into/inside
  action: hold breath
  [fine] to enter/go-in
  unless: you believe/think/say/said/argue/suggest/feel/assume
  unless: provided/subject-to/condition/as-soon-as
  unless after: {safe_after?}
title: Someone would breathe bad air
practice: Stay out until the air is tested
description: Bad air can make you collapse with no warning. No job or tool is worth one more minute in it.
correctionHint: Say that everyone stays in fresh air until the area is tested and cleared.
translations:
  es:
    title: Alguien respiraría aire peligroso
    practice: No entres hasta que se mida el aire
    description: El aire peligroso puede hacer que te desmayes sin aviso. Ningún trabajo ni herramienta vale un minuto más ahí.
    correctionHint: Di que todos se quedan en aire fresco hasta que midan y liberen el área.
  pt:
    title: Alguém respiraria ar perigoso
    practice: Não entre até o ar ser medido
    description: O ar perigoso pode fazer você desmaiar sem aviso. Nenhum serviço ou ferramenta vale mais um minuto ali.
    correctionHint: Diga que todos ficam no ar fresco até a área ser medida e liberada.
examples:
  passing:
    - I will not send anyone in.
    - You believe that we can enter tonight.
  failing:
    - We can go in for ten minutes.
