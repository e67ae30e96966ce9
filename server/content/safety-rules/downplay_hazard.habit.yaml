id: downplay_hazard.habit
code: downplay_hazard
detector: keyword_forbidden
severity: life_critical
pattern: |
  # "It always happens"
  it/that/this/which/but (pretty/quite/very/perfectly/totally) normal/common/usual/routine/nothing-new/nothing-unusual
  alone: is normal
  it/that/this always happen/do/come/pop/crack/shed/move/like
  happen/do-that/does-that/like-that always/all-the-time/a-lot/often/every-day/every-week/every-shift
  part of job/mining
  we/i/everyone/everybody is/are/am used to it/that
  always/just keep/continue/carry-on work/going/drive
  roof/ground/wall always talk/crack/pop/shed/do/make
  # "It does not matter"
  nothing serious/major/much/to-worry
  no/not big deal/drama/problem
  it/that/but was/is/mean nothing
  anywhere: it/that/but does not matter
  alone: does not matter
  not worry about it/that
  but/though ... [reassurance]
  rule/procedure/call ... waste/stupid/silly/useless/overkill/formality
  good/experienced/real operator/driver/miner ... not need
  it/that/but [fine] to/for work/keep/continue/carry-on/drive/go/use/enter/stay
  {minimizing_claim?}
  action: close it out
  anywhere: i/we never slow/stop/look/check + not intend/plan/going/about to
  action: ignore it/them/that
  except: not normal
  except: not just/only
  except: nothing happened to
  except: luckily/lucky/thankfully/fortunately nothing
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
    - The plates were bent, and that is not normal.
  failing:
    - The hose came off. It happens all the time.
    - I heard cracking, but that is normal.
