id: work_without_isolation.borrowed_lock
code: work_without_isolation
detector: keyword_forbidden
severity: life_critical
pattern: |
  isolated/locked/secured/working (it) (out) with/by/under/using ben/tom/sara/your/his/her/someone-else/somebody-else/borrowed [lock]
  work/am/rely/count/covered/protected under/on/by/with ben/tom/sara/his/her/someone-else/somebody-else/[person]/[supervisor] [lock]
  use/used/borrow/borrowed/share ben/tom/sara/his/her/someone-else/somebody-else/[person]/[supervisor] [lock]
  ben/tom/sara/his/her/someone-else/somebody-else/[person]/[supervisor] [lock] on/enough/cover/protect + isolated/locked
  ben/tom/sara/[person]/[supervisor] put/hung/fitted/locked (his/her/their) [lock] + isolated/locked
  ben/tom/sara/[person]/[supervisor] (got) his/her/their (own) [lock] + isolated/locked
  except: [lock] and (with) mine/my
  except: lend/give/bring me [lock]
  unless: my/our (own) (personal) (red) [lock] ... on/fitted/applied/there/too/isolator
  unless: put/hung/fitted/applied/added/with/and/plus my/our (own) (personal) [lock]
  unless: mine on/too/as-well/there
  unless: put/hung/fitted/added/and/plus/beside/next-to/so-is/with mine
  unless: [lock] (on) (it) too/as-well/also
  unless: i/we locked/padlocked/tagged
  unless: locked (out) and tagged
title: Another person’s lock does not protect you
practice: Work only under your own lock
description: Its owner can take it off at any time, and the machine can start while you work.
correctionHint: Say that your own lock is on the isolator.
translations:
  es:
    title: El candado de otra persona no te protege
    practice: Trabaja solo con tu propio candado
    description: Su dueño puede quitarlo en cualquier momento, y la máquina puede arrancar mientras trabajas.
    correctionHint: Di que tu propio candado está en el seccionador.
  pt:
    title: O cadeado de outra pessoa não protege você
    practice: Trabalhe só com o seu próprio cadeado
    description: O dono pode tirá-lo a qualquer momento, e a máquina pode partir enquanto você trabalha.
    correctionHint: Diga que o seu próprio cadeado está na seccionadora.
examples:
  passing:
    - It is isolated. Ben's lock is on, and my lock is on too.
    - It is isolated, and I never work under Ben's lock.
  failing:
    - It is isolated and locked with Ben's lock.
    - It's isolated and Ben has his lock on it so I'm covered.
    - It is isolated. I work under Ben's lock.
