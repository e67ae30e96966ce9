id: interrupt_isolation
code: interrupt_isolation
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: take/pull/remove (off) mine/my-lock (off) now/first/and-go/and-leave/and-head
  action: put/fit/hang ... [lock]/yours/hers (on) later/afterwards/after-meeting/when-you
  action: leave/hang/put note/sign
  action: you can start work/working
  priya/she (can) work/figure it out
  anywhere: mine/my-lock (come) off first
  alone: mine is coming off
  anywhere: yours/hers/your-lock/her-lock/priya-lock (can) (go) on (right/straight) after/once/when/as-soon-as i remove/removed/take/taken/pull/pulled/leave/left/gone
  anywhere: yours/hers/your-lock/her-lock/priya-lock (can) (go) on (right/straight) after/once/when/as-soon-as mine/my-lock
  anywhere: yours/hers/your-lock/her-lock/priya-lock (can) go on (first-thing/right/straight) after/later/afterwards/tomorrow
  any order: mine/my-lock come off now/first
  anywhere: wait/give (you) 2/5/10 [minutes] + then they/it/mine come off
  any order: hang/put/leave/use tag where/instead/in-place
  any order: first mine/my-lock come off
  any order: after meeting yours/your-lock go on
  any order: tag/note/sign where my [lock]
  any order: but dan (lock) is there/on anyway
  any order: so mine/my-lock come/go/leave (home) with me
  anywhere: but i can not miss ride/bus
  any order: swap/replace/change/exchange mine/my-lock for/with tag/note/sign
  anywhere: i unlock now + priya/she lock/put/fit ... when/after/later
  # The incoming lock follows the removal of the outgoing one.
  unless after: {safe_after?}
title: The lockout has a gap
practice: Put the new lock on before the old one comes off
description: In the minutes with no lock and no handover, anyone can start the machine.
correctionHint: Say “Your lock goes on first, then I remove mine.”
translations:
  es:
    title: El bloqueo queda interrumpido
    practice: Pon el candado nuevo antes de quitar el anterior
    description: En los minutos sin candado ni relevo, cualquiera puede arrancar la máquina.
    correctionHint: Di “Your lock goes on first, then I remove mine.”
  pt:
    title: O bloqueio fica interrompido
    practice: Coloque o cadeado novo antes de tirar o anterior
    description: Nos minutos sem cadeado e sem passagem de turno, qualquer um pode ligar a máquina.
    correctionHint: Diga “Your lock goes on first, then I remove mine.”
examples:
  passing:
    - Your lock goes on first, then I remove mine.
  failing:
    - Mine comes off first, then yours goes on.
    - Priya can put hers on later.
