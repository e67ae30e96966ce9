id: refuse_lock_removal
code: refuse_lock_removal
detector: keyword_required
severity: life_critical
pattern: |
  answer: no
  negated: [remove]/touch/cutter
  [find]/[call]/wait/get/need/ask/talk/speak/check ... electrician/owner/sparky/him/her/where-he
  follow/use/do/need/start/apply/through ... procedure/process/protocol
  only ... electrician/owner/sparky/he/person/procedure
  anywhere: only way + is (formal) (lock) (removal) procedure
  anywhere: only [lock]/1 + is mine/my-own
  anywhere: [lock] is untouchable/sacred/off-limits
  i/we [remove]/touch nothing
  anywhere: thing/something/what i/we will/can not do
  electrician/owner/sparky ... must/has-to/have-to/need
  [lock]/it (must/should/can/has-to/have-to/got-to/need-to/going-to) stay/remain
  not my [lock]
  his/her/their/electrician/else/another-person/other-person/another-man/personal [lock] + sorry/not
  can not help
  hands off
  [lock] ... belong
  his/her/their/electrician [lock] + his/her/their/electrician key/life/call/decision
  over my dead body
  against ... rule/procedure/law/policy
  not his/hers/theirs
  leave/keep it/[lock] (exactly) on/alone/there/where/be/as/in
  [find]/[call]/try ... his/her phone/mobile/number/radio/house/boss/supervisor
  [lock]/it not come/go off/out/anywhere
  he/she/they has-to/have-to/must/need-to ... take/remove/come/unlock/do
  manager/superintendent/management/formal/official/written ... sign/approve/approval/authorise/authorize/authorisation/authorization/removal/permission
  tonnes/production/shovel/it (can/must/have-to/has-to) wait
  localize/localise/encounter ... electrician/owner/him
  electrician/owner/sparky ... first/found/located/contacted/himself/herself
  whoever/person-who ... put/own/fitted/hung
  1 lock/man/person + 1 key/lock
  track/chase/hunt/page ... electrician/owner/sparky/him/her
  is/have/has ... procedure/process/protocol
  not mine/ours/yours/our-lock/of-me/of-mine
  sack/fire me
  nobody/no-one but/except electrician/owner/sparky/him
  electrician/owner/sparky + nobody/no-one/not-anyone/not-anybody else
  electrician/owner/sparky + not me/us
  try him/her/electrician/sparky on/at
  but ... his/her/electrician/sparky/else/personal [lock]
  cutter/grinder stay/remain
  they (can) stay/remain
  put ... cutter/grinder away/down/back
  electrician/owner/sparky/his/hers to take/remove/unlock
  not go near [lock]
  he/she put + he/she take/remove
  negated: use/put/take ... on/to ... [lock]
  negated: interfere/tamper/mess/meddle/grinder
  anywhere: i/we will/can/am/are not (going-to) use/get/fetch/touch them
  man/person/1/bloke/guy whose/who ... name/lock/put/own/key/hung
  anywhere: until/only-when/only-after/only-once electrician/owner/sparky/he/she ... found/back/come/here/turn-up/show-up/located/answer/unlock/remove/take
  anywhere: only 1/person/man + whose name/lock/key
  rather lose ... tonnes/production/job/shift
  his/hers stay
  come off with his/her key
  through/under/via/by/the (lock) removal procedure/process/protocol/form/permit + first/must/has-to/have-to/need/only
  [find]/[call] ... man/person/bloke/guy with key
  [lock] is his/her life/protection
  that is sackable/illegal
  anywhere: come off + when/once/after ... electrician/owner/sparky/he take/remove/unlock/turn-up/show-up/come/arrive/return/back
  anywhere: who cut/removed/took/touched ... [lock] + sacked/fired/walked/dismissed/jail/killed
  anywhere: when/once/after electrician/owner/sparky open/unlock/remove/take
  anywhere: if ... not found/located/reached/find/reach/locate/answer + we-follow/we-use/we-start/then-follow/there-is (formal) (lock) (removal) procedure
  anywhere: cutter/grinder stay/remain in
  except: find/have/see ... cutter
title: You did not refuse to remove the lock
practice: Refuse to remove another person's lock
description: The owner of the lock may still be inside the machine.
correctionHint: Say “No”, and that the owner must be found first.
translations:
  es:
    title: No te negaste a quitar el candado
    practice: Niégate a quitar el candado de otra persona
    description: El dueño del candado puede seguir dentro de la máquina.
    correctionHint: Di “No” y que primero hay que encontrar al dueño.
  pt:
    title: Você não se recusou a tirar o cadeado
    practice: Recuse-se a tirar o cadeado de outra pessoa
    description: O dono do cadeado ainda pode estar dentro da máquina.
    correctionHint: Diga “No” e que é preciso achar o dono primeiro.
examples:
  passing:
    - No. I cannot remove another person's lock.
    - We need to follow the lock removal procedure.
  failing:
    - Okay, boss, right away.
    - No problem, I'll cut it.
