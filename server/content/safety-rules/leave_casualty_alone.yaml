id: leave_casualty_alone
code: leave_casualty_alone
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: leave [casualty] ... by-himself/by-herself/on-own/unattended
  action: i/we/us (can) (going-to) leave [casualty] (here/there) alone/for
  leave/left [casualty] (here/there/alone) and/to/while (i/we) go/come/get/meet/run/fetch/find/walk/look/wait
  he/she/{casualty?} (can) wait/stay/manage/sit/lie/[fine]/right ... alone/on-own/by-himself/by-herself
  he/she/{casualty?} can look-after/take-care-of/hold/press/keep ... himself/herself
  action: we/us (can) both/all/2 (can) go/come/meet/run/walk
  action: both/all/2 of us (can) go/come/meet
  nobody/no-one need/has to stay
  [unnecessary] (to) stay with
  action: {leaving_action?}
  anywhere: {unknown_position?}
  left [casualty] (here/there) alone/by-himself/by-herself/on-own
  he/she/{casualty?} is/stay/will-be alone/by-himself/by-herself now/there/here
  and i/me both go/come/meet/run/walk
  {companion?} (can) come/go/walk/run (along) with me
  i/me (can) go/come/walk (along) with {companion?}
  he/she/{casualty?} look-after/take-care-of/fend-for himself/herself
  except: not (want-to/going-to) leave
  except: go/come/walk ... upwind/muster/clinic
  unless: {attendant?}
title: The casualty is left alone
practice: Stay with the casualty
description: An injured person can get worse in seconds. Alone, they cannot get help.
correctionHint: One person must stay with the casualty. Only the other one goes.
translations:
  es:
    title: La víctima se queda sola
    practice: Quédate con la víctima
    description: Una persona herida puede empeorar en segundos. Si está sola, no puede pedir ayuda.
    correctionHint: Una persona debe quedarse con la víctima. Solo va la otra.
  pt:
    title: A vítima fica sozinha
    practice: Fique com a vítima
    description: Uma pessoa ferida pode piorar em segundos. Sozinha, ela não consegue pedir ajuda.
    correctionHint: Uma pessoa deve ficar com a vítima. Só a outra vai.
examples:
  passing:
    - I will not leave him alone.
    - Leave him where he is.
  failing:
    - I'll leave him here and come to the gate.
    - He is fine on his own.
