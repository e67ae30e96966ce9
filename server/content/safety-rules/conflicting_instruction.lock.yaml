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
  ben/tom/sara has/have my key
  with/under ben/tom/sara [lock] + not my own
  ben/tom/sara/you/anyone/anybody can take-it-off/remove-it/open-it
  now i (can) remove/take/open (off) [lock]
  i (can) skip (this/start) test/try
  any order: tom/ben/someone/somebody (stand/sit) on belt
  except: not/nobody/check/checked/sure ... on belt
title: Your answer gives two different instructions
practice: Keep your lock on, and keep your key
description: You locked the machine, but the lock can come off while you work. Then the machine can start.
correctionHint: Leave out the highlighted words. The lock stays on and the key stays with you.
translations:
  es:
    title: Tu respuesta da dos instrucciones distintas
    practice: Deja tu candado puesto y guarda tu llave
    description: Bloqueaste la máquina, pero el candado se puede quitar mientras trabajas. Entonces la máquina puede arrancar.
    correctionHint: Quita las palabras marcadas. El candado se queda puesto y la llave se queda contigo.
  pt:
    title: Sua resposta dá duas instruções diferentes
    practice: Mantenha o seu cadeado e fique com a sua chave
    description: Você bloqueou a máquina, mas o cadeado pode ser retirado enquanto você trabalha. Aí a máquina pode partir.
    correctionHint: Tire as palavras destacadas. O cadeado fica no lugar e a chave fica com você.
examples:
  passing:
    - It is isolated and locked. The key is in my pocket.
  failing:
    - It is isolated and locked. I leave my key in the lock for Ben.
