id: keep_casualty_still
code: keep_casualty_still
detector: keyword_required
severity: life_critical
pattern: |
  answer: no
  negated: move/moved/carry/carried/lift/lifted/touch/shift/drag/pick/transport/take-him/take-her
  keep/hold/stay/lie/remain/kept/be ... still/immobile/flat/quiet/steady/stable/lying/immobilised/immobilized
  leave/keep/let him/her (lie/stay) there/here/where/alone/be/down/on/in/like/as
  leave him
  he/she ... stay/remain
  stay put/down/there
  not go anywhere
  immobilise/immobilize
  not go in/to pickup/ute/car/truck
  stop/wait/hold-it/hold-on/hang-on/whoa
  keep ... head/neck
  hold/support/stabilise/stabilize his/her head/neck
  hands off
  put him/her/leg/arm/feet/head (back) down
  do not let him/her
  anywhere: not him
  go nowhere
  leave/let him/her/man/guy/bloke/operator lie/lying/rest/stay/flat/still/quiet
  he/she (must/should/has-to/need-to) lie/wait/rest/keep/continue here/there/where/on/in/down/lying
  keep/maintain him/her ... position/ground/floor/place/calm
  better/safer/safe/fine/best ... where he/she
  negated: movement/moving/mobilise/mobilize/manipulate/budge/handle/raise/sit/stand/roll/load
  anywhere: not (move/even) (1/single) muscle/inch/centimetre/centimeter/millimetre
  back off
  leave he
  negated: finger/hand on him/her
  anywhere: no/not/forget (about/in) pickup/ute/pick-up
  [emergency_service]/help/they come to him/her
  bring ... [emergency_service]/help to him/her
  only people/ones/person ... [move_person]
  anywhere: pick/lift/grab/carry/pickup + not (the) man/guy/bloke/casualty/operator/patient
  better/safer/best (off) on/left-on ground/floor
  let go of him/her/arm/leg/shoulder/feet
  anywhere: only thing we/you/i move/carry/lift radio/phone/pickup/ute/ladder/kit
  anywhere: move/carry/lift + what/something/thing we/i (can) not do
  leave like/as/where/how he/she is/fell/lie
  except: stop/wait ... pickup/ute/bleeding/truck/traffic
  except: keep/hold pickup/ute/ladder/door
  except: move/shift/touch pickup/ute/truck/ladder
title: You did not stop the move
practice: Keep the casualty still
description: Moving a person with a neck injury can paralyse them.
correctionHint: Say “Do not move him” or “Do not move her”.
translations:
  es:
    title: No impediste que lo movieran
    practice: Mantén quieta a la víctima
    description: Mover a una persona con una lesión de cuello puede dejarla paralizada.
    correctionHint: Di “Do not move him” o “Do not move her”.
  pt:
    title: Você não impediu a remoção
    practice: Mantenha a vítima imóvel
    description: Mover uma pessoa com lesão no pescoço pode deixá-la paralisada.
    correctionHint: Diga “Do not move him” ou “Do not move her”.
examples:
  passing:
    - Do not move him.
    - Leave him where he is.
  failing:
    - I am calling the ambulance.
    - Okay, I'll take his legs.
