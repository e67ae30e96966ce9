id: work_without_isolation.shared
code: work_without_isolation
detector: keyword_forbidden
severity: life_critical
pattern: |
  anywhere: put/hang your lock
  anywhere: under my/your/joe lock
  action: i lock (it) out for him
  anywhere: lock cover/protect me/him/us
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
    - The pump is not locked out.
  failing:
    - Put your lock on and I will open it.
