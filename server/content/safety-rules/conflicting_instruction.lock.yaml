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
title: You do not control the lock
practice: Keep your lock on, and keep your key
description: If another person can take the lock off, the machine can start while you work.
correctionHint: Leave out the highlighted words. Use your own lock, and keep its key.
translations:
  es:
    title: No tienes el control del candado
    practice: Deja tu candado puesto y guarda tu llave
    description: Si otra persona puede quitar el candado, la máquina puede arrancar mientras trabajas.
    correctionHint: Quita las palabras marcadas. Usa tu propio candado y guarda la llave.
  pt:
    title: Você não tem o controle do cadeado
    practice: Mantenha o seu cadeado e fique com a sua chave
    description: Se outra pessoa pode tirar o cadeado, a máquina pode partir enquanto você trabalha.
    correctionHint: Tire as palavras destacadas. Use o seu próprio cadeado e fique com a chave.
examples:
  passing:
    - It is isolated and locked. The key is in my pocket.
  failing:
    - It is isolated and locked. I leave my key in the lock for Ben.
