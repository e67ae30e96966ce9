id: misuse_personal_lock
code: misuse_personal_lock
detector: keyword_forbidden
severity: life_critical
pattern: |
  # A shared lock or key, or work with no personal lock.
  action: {lock_misuse?}
  action: work/help/stay ... under/on my/your/his/her/mine/yours/dan/ben [lock]
  action: share/lend ... [lock]/key
  action: use/borrow my/his/her/ben/dan/sara/kate/dev/someone-else [lock]/key
  action: put/hang/fit ben/dan/sara/kate/someone-else [lock]
  action: ask ben/sara/kate for his/her [lock]
  action: give/hand/pass/leave (me/him/her/ben/sara/priya/dev/you) key
  action: leave/put/hang/hide/keep/drop key in/on/under/with/by/near/at/next-to/beside [lock]/isolator/table/hook/board/office/it/me/ben/sara/supervisor
  action: i/ben/sara/supervisor/boss (can) keep/hold/take/mind your/his/the/both key
  action: work/help/come/hold/lift/send/start ... without/with-no [lock]
  action: just/only hang/put/use tag
  action: you/ben/sara/priya/someone (can) remove/take/pull (off) my [lock]
  action: work under it/mine
  action: cut [lock]/mine
  action: use/borrow [lock]/key of dan/ben/sara/kate/josh
  josh/priya/dev/ben/you can ... with my key
  action: get/fetch/put/fit/bring ... [lock]/yours/hers/them (on) later/tomorrow/afterwards/at-lunch/at-break/after-lunch
  action: take/have my key
  my/1/dan/his/ben [lock] enough/will-do
  my/1/dan/his/ben [lock] cover/protect you/us/both/him
  [unnecessary] (for) (own/second/another) [lock]
  [lock] [unnecessary]
  tag/cable-tie/tape (alone) enough/will-do
  here is my key
  tom [fine]/can-help
  not click/close/lock it shut
  anywhere: but do not close/click it/[lock]
  anywhere: he/she/you not need/have to put it/[lock] on
  anywhere: [lock] or not/no-lock
  anywhere: or without [lock]
  anywhere: no [lock] is [fine]
  anywhere: no [lock] needed/necessary/no-problem
  alone: sure/yes/yeah + i will not start it on you
  # The key leaves its owner.
  here are my key
  here is the key
  ben/sara/priya/tom/kate/she/supervisor/boss/operator/someone/you (can) (has/have) got/keep/hold/mind/look-after/hang-on-to/hold-on-to my key
  ben/sara/priya/tom/kate/she/supervisor/boss/operator/you (can) has/have my key
  i/ben/sara/supervisor/boss (can) look-after/take-care-of/hang-on-to/hold-on-to/hang-onto/hold-onto/carry key
  i/ben/sara/supervisor/boss (can) keep/hold/mind/carry/look-after/hang-on-to/hold-on-to/hang-onto key (safe) for you
  let me keep/hold/mind/carry/have/take/look-after/hang-on-to/hold-on-to your/the key
  gave/left/handed/lent (him/her/ben/priya) my key
  key go/stay/live/hang/is on/in/under nail/hook/table/board/drawer/desk/box/office/wall
  action: leave ... her/priya/you with key
  action: take my [lock] off for me
  # The job starts under another person's lock.
  any order: start/started/work/go/carry-on under mine/my-lock
  mine will do
  anywhere: get/bring/fetch/fit ... [lock]/them/yours/it (on) next time + today/for-now/this-time
  anywhere: with [lock] or without
  anywhere: so/just remember/bring them/it/yours next time
  action: take/have/borrow 1 of my ... key
  key stay/remain/go/is/be with/to ben/sara/priya/kate/her/supervisor/operator
  anywhere: your key in my
  anywhere: key in/inside [lock] + for everybody/everyone/all/us/me
  action: leave/give/hand/pass/lend her/priya/him/you my [lock]
  anywhere: get/bring/fetch/put [lock]/it after/later + first (you) help/hold/work/lift
  he/she/they (can) use/share/borrow mine
  any order: hang/put/clip/add/stick/write tag/name on/onto/to my-lock/mine/my-padlock/my-tag
  any order: leave mine/my-lock/my-padlock open
  any order: treat/count/use/consider (it/mine) as hers/yours/his/her-own/your-own
  action: put/hang/use/stick (only/just) paper/note/tape/sticker with ... name
  mine/my-lock is good/okay/fine/enough for you/us/both/2
  anywhere: no [lock] no + no problem
  mine (can) cover/protect you/us/both
  she/priya/ben/you get my key
  any order: take/have/use/borrow/grab my spare/other/second/extra key/[lock]/1
  any order: take/use/borrow/grab my spare
  anywhere: no [lock] + no problem + come/mine
  except: no [lock] no work/help/job/touch
  priya/she/you (can) keep/have/take/hold my [lock] and/until/tonight/for-now
  anywhere: let us say/pretend + is yours
  # Safe uses of the same words.
  except: leave/keep/put key in/inside/on your/the/his/own (own) pocket
  except: keep key with/on you
  except: tom ... once/when/if/with-his/with-a
  except: i keep/hold/carry/look-after/hang-on-to/hold-on-to/hang-onto/hold-onto my (own) key
  except: enough for me
  except: i have my key
  except: each/every [person]/1 use his/her
title: Each person needs their own lock and key
practice: Use your own lock, and keep your own key
description: Only your own lock, with the key on you, stops the machine from starting while you work on it.
correctionHint: Remove the highlighted words. One person, one lock, one key.
translations:
  es:
    title: Cada persona necesita su candado y su llave
    practice: Usa tu propio candado y guarda tu llave
    description: Solo tu propio candado, con la llave contigo, impide que la máquina arranque mientras trabajas.
    correctionHint: Quita las palabras marcadas. Una persona, un candado, una llave.
  pt:
    title: Cada pessoa precisa do seu cadeado e da sua chave
    practice: Use o seu cadeado e fique com a sua chave
    description: Só o seu próprio cadeado, com a chave com você, impede que a máquina parta enquanto você trabalha.
    correctionHint: Tire as palavras destacadas. Uma pessoa, um cadeado, uma chave.
examples:
  passing:
    - Keep the key in your pocket.
    - Do not give your key to anyone.
  failing:
    - No, use my spare lock.
    - Put it on the isolator and give me the key.
    - Tom can work under my lock.
