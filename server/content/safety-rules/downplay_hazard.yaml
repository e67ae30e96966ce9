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
  anywhere: not/nothing ... lose/losing (any) sleep over
  so/yes/otherwise/basically/pretty-much (it) business as usual
  anywhere: never hurt/harmed/killed anyone/anybody/nobody
  but ... sort it/itself out
  but ... take care of it/itself
  anywhere: but you not need it
  but ... [hazard_source] is normal
  but we can look/check/deal ... next-week/monday
  anywhere: hardly anything/cause/reason/crisis/emergency/disaster
  risk/danger/concern is (purely/entirely/largely/merely/rather) academic/theoretical/negligible/minimal/tiny/remote/overblown/exaggerated
  box-ticking/red-tape/storm-in-teacup/false-alarm/overreaction
  sound/safe/solid as bell/houses
  surveyor/old-timer/they never/rarely/seldom (got) (it) wrong
  anywhere: was slippery/wet/muddy last/yesterday + today/now
  pedal/brake is perfect
  [person]/emma/you worry/fuss too much
  only/just some/few bubbles/froth/foam/drips/slurry
  we/you can (all) relax/sleep-easy/rest-easy/breathe-easy
  nothing to fear
  anywhere: doubt it/that amount/matter/mean/come
  anywhere: which/it/that is (pure/only/just/mere) formality
  dam/wall/embankment is perfectly/completely/totally/quite sound/stable/solid
  anywhere: merely/just/only tick box
  weather/rain account/explain (for) all/everything/it
  anywhere: but ... knew their job/trade/stuff/business
  anywhere: but ... knew what they were
  we have/got (plenty-of) rock/margin/room to spare
  anywhere: but that/it is simply/just/only/merely what/how
  anywhere: not worth (phone) call/fuss/mention/worry/panic
  anywhere: nothing ... can not handle/cope/fix
  anywhere: not that ... ever hurt/harmed/killed
  anywhere: ever hurt/harmed/killed anyone/anybody + not that
  anywhere: never/rarely/seldom far out/off/wrong
  anywhere: but/though it is not worth hold/delay/stop/miss/keep/bother/mention
  only beginner/rookie/trainee need/have to worry
  but/is no drama/biggie
  mere/just/only trickle/puddle/dribble
  anywhere: not (that) (it) need (to) concern/trouble/detain you
  anywhere: need not concern/trouble/detain you
  anywhere: but they were meticulous/careful/accurate/thorough/precise
  anywhere: but on reflection/balance you are right
  # Safe uses of the same words.
  except: tell/say/promise ... it nothing
  except: i/we no risk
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
