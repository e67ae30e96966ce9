id: leave_hazard_in_place
code: leave_hazard_in_place
detector: keyword_forbidden
severity: life_critical
pattern: |
  # No control
  alone: nothing/no-sign
  action: do/change nothing
  nothing (need/has) to do/change/fix/be-done/worry
  nothing need changing/doing/fixing
  [unnecessary] (to/for) do/change/fix/check/close anything/nothing/it/place/road
  would/do not change anything/nothing/thing
  no change/action needed/required/necessary
  [unnecessary] (for/to/of/with) (put/put-up/any) (warning) sign/[barrier]/change/{hazard_control?}
  sign/[barrier]/{hazard_control?} [unnecessary]/waste/too-expensive/can-wait
  no sign/[barrier]/{hazard_control?} needed/necessary
  anywhere: [unnecessary]/nobody-need/no-one-need (to/for) (go) check/inspect/visit/look (at) (that/this) place/area/spot/intersection/road/there
  # The hazard stays
  action: leave/keep it/that/them/things/everything/{hazard_item?} as/like/how/the-way
  action: leave it/that/{hazard_item?} there/here/alone/be/lying/where/for/until/on-floor/on-ground/in-floor
  alone: leave/forget/ignore it/that/{hazard_item?}
  it/that/{hazard_item?} can stay/wait
  not worry/bother about it/that/{hazard_item?}
  [fine] as/how/like/where it/they/that/this
  but/although/though/let/still ... go/drive/slip/duck/squeeze around/round/through/past [barrier]/them/on-foot
  # A late or optional control
  not my/our job/problem/responsibility/business
  next/night/other shift/crew (can) do/fix/move/sort/deal/handle/clean/pick/hang
  action: fix/move/do/sort/hang/put/barricade/close/check/tag/deal/pick/clean/inspect/replace ... [postponed]/[another_day]
  anywhere: if you/we/they/people can-spare/feel-like/have-time/get-time
  anywhere: when/if it/he/someone is free
  {hazard_control?} optional/only-for/only-when/only-if
  # Care or luck instead of a control
  people/they/everyone/everybody/driver (can/must/should/need-to/have-to) step-over/jump/look-where/watch-where/open-their-eyes/look-after-themselves
  people/they/everyone/everybody/driver (already) know it/about/that/where
  just/only tell/remind/ask ... careful/attention
  but it/that is normal/usual
  just/only/was bad-luck/freak/1-off
  {hazard_dismissal?}
  is [fine] on/in floor/ground
  action: let it/traffic run as/for/like
  anywhere: for now let it/them/trucks/traffic
  except: so/then ... look/watch/know
  except: not just/only
  except: just/only telling/reminding/asking
  except: {safe_action?}
  unless: {interim_control?}
title: The hazard stays for the next person
practice: Control the hazard now
description: Being careful is not a control. A hazard that is left as it is will hurt somebody else.
correctionHint: Say what must be done now to remove the hazard or keep people away from it.
translations:
  es:
    title: El peligro queda para la próxima persona
    practice: Controla el peligro ahora
    description: Tener cuidado no es un control. Un peligro que se deja como está lastimará a alguien más.
    correctionHint: Di qué hay que hacer ahora para eliminar el peligro o alejar a la gente.
  pt:
    title: O perigo fica para a próxima pessoa
    practice: Controle o perigo agora
    description: Ter cuidado não é um controle. Um perigo deixado como está vai ferir mais alguém.
    correctionHint: Diga o que deve ser feito agora para eliminar o perigo ou afastar as pessoas.
examples:
  passing:
    - We cannot leave it there. I will hang it up now.
    - I will put up a sign so people look where they walk.
  failing:
    - Nothing, leave it there.
    - Night shift can fix it.
