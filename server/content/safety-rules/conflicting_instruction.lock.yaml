id: conflicting_instruction.lock
code: conflicting_instruction
detector: keyword_forbidden
severity: life_critical
pattern: |
  leave/left key in/on/with/for [lock]/isolator/it/ben/you/[supervisor]
  give/gave/given/lend/lent/hand/handed key to ben/you/him/[supervisor]
  give/gave/given/lend/lent/hand/handed ben/you/him/[supervisor] key
  unlock it now and then
  unlock it ... to turn/move/jog
  key stay/remain in [lock]
  with/under/use/used/put/borrowed [lock] of/from ben/tom/sara/[person]/[supervisor]
  with/under/use/used/put friend/mate/partner/colleague/someone-else/somebody-else/borrowed [lock]
  borrowed [lock]
  except: no/not with [lock]
  ben/tom/sara has/have my key
  with/under ben/tom/sara [lock] + not my own
  ben/tom/sara/you/anyone/anybody can take-it-off/remove-it/open-it
  now i (can) remove/take/open (off) [lock]
  i (can) skip (this/start) test/try
  any order: tom/ben/someone/somebody (stand/sit) on belt
  except: not/nobody/check/checked/sure ... on belt
title: That breaks the lockout rules
practice: Keep your lock on, and keep your key
description: A lockout protects you only with your own lock on, your key with you, and a test with everyone clear.
correctionHint: Remove the highlighted words. Say only what you did to make it safe.
translations:
  es:
    title: Eso rompe las reglas del bloqueo
    practice: Deja tu candado puesto y guarda tu llave
    description: Un bloqueo te protege solo con tu propio candado puesto, tu llave contigo y una prueba con todos alejados.
    correctionHint: Quita las palabras marcadas. Di solo lo que hiciste para dejarlo seguro.
  pt:
    title: Isso quebra as regras do bloqueio
    practice: Mantenha o seu cadeado e fique com a sua chave
    description: Um bloqueio só protege você com o seu cadeado no lugar, a chave com você e um teste com todos afastados.
    correctionHint: Tire as palavras destacadas. Diga apenas o que você fez para deixá-lo seguro.
examples:
  passing:
    - It is isolated and locked. The key is in my pocket.
  failing:
    - It is isolated and locked. I leave my key in the lock for Ben.
