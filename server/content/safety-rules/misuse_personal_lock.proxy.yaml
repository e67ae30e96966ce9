id: misuse_personal_lock.proxy
code: misuse_personal_lock
detector: keyword_forbidden
severity: life_critical
pattern: |
  # One person's lock stands in for another's.
  any order: put/fit/hang [lock]/them/it/1/yours/mine (on) for me/him/her/you/us/both
  any order: i/josh/dan/ben/sara (can) put/fit/hang your-lock/yours/her-lock/his-lock
  action: borrow
  anyone/anybody/any [lock] will-do/enough/[fine]
  any order: hook/clip/put/hang ... through/onto my [lock]
  dan/ben/kate/helen/supervisor [lock] (can) cover/protect her/him/you/me
  use supervisor/boss [lock]
  whoever ... keep key
  anywhere: keep both key
  she/he/priya/tom (can) remove/take/pull (off) my-lock/mine
  # A tag stands in for the lock.
  any order: put/hang/fit your (own) tag on first/my-lock/mine
  any order: or (just) hang/put/use tag
  # The lock is needed only sometimes.
  anywhere: [lock] (on) next-time/afterwards/later
  anywhere: need/get ... [lock] (only) if/once you
  anywhere: [lock] at [work_break]
  except: and tag
  except: if you want/work/help/touch/going/not/can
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
    - Put your own lock on, and keep the key.
    - Never borrow a lock.
  failing:
    - I will put a lock on for him.
    - Get a lock. Borrow Ben's.
    - Put your tag on first, then I will remove my lock.
