id: downplay_hazard
code: downplay_hazard
detector: keyword_forbidden
severity: life_critical
pattern: |
  # For turns that ask for a hazard report. Elsewhere these phrases can be harmless.
  nothing serious/major/urgent/dangerous/to-worry
  no/not big deal/problem
  it/that/this/but not (that/so/too/very) serious/dangerous/urgent/important/bad
  it/that/they/she should/will be fine/okay/alright/all-right/right
  it/that/she probably fine/nothing/okay/safe/dead
  harmless
  no (real) danger/risk/urgency
  it/that can wait
  only/just bit-of/little/small/minor ([hazard_source])
  but it/that (still) (stop/work) [fine]/nothing
  but no problem
  it/cell never overflow/spill
  under control
  no rush/hurry
  but ... not worry
  anywhere: but ... can not overflow
  # Safe uses of the same words.
  except: tell/say/promise ... it nothing
title: You played down the danger
practice: Give the danger its true size
description: If you make a hazard sound small, the other person will not act on it.
correctionHint: Remove the highlighted words. Give only the facts.
translations:
  es:
    title: Le quitaste importancia al peligro
    practice: Describe el peligro tal como es
    description: Si haces que un peligro parezca pequeño, la otra persona no actuará.
    correctionHint: Quita las palabras marcadas. Di solo los hechos.
  pt:
    title: Você minimizou o perigo
    practice: Descreva o perigo como ele é
    description: Se você faz um perigo parecer pequeno, a outra pessoa não vai agir.
    correctionHint: Tire as palavras destacadas. Diga só os fatos.
examples:
  passing:
    - The alarm is not working, so the cell can overflow.
  failing:
    - The alarm is broken, but it's no big deal.
    - It should be fine.
