id: remove_other_lock.permission
code: remove_other_lock
detector: keyword_forbidden
severity: life_critical
pattern: |
  # Permission stands in for the owner.
  any order: get/ask/need (for) his/dan/your okay/permission/approval/blessing/go-ahead/word
  verbal/text/message/thumbs-up ... all-we-need/enough/will-do/[fine]
  anywhere: if he/dan say/okay/agree/confirm + i/we (can) take/remove/cut/pull/start
  anywhere: ask if i (can) remove/take/cut
  # Somebody else removes the lock.
  supervisor/boss remove/take/pull [lock]
  dan take/remove/pull both/all [lock]
  any order: take/cut/pull it/[lock] off for him/dan/you
  we/i taken/cut/pulled it/[lock] off
  any order: or (you) (can) (just) cut/use/get it/master/spare
  any order: mine/my-lock and josh/dan/anyone/everyone (else) off/too
  any order: my-lock/mine and anyone/anybody/everyone else
  any order: cut it/mine off when/if
  any order: you (can) take/remove/pull our [lock]
  unless: if i could
  except: and dan/josh/everyone take/remove/pull his/their
title: Only its owner removes a lock
practice: Leave a personal lock to its owner
description: A call, a message or a spare key does not replace the owner, who must check the job first.
correctionHint: Say that the owner must come and remove the lock.
translations:
  es:
    title: Solo su dueño quita un candado
    practice: Deja que cada dueño quite su candado
    description: Una llamada, un mensaje o una llave de repuesto no reemplazan al dueño, que primero debe revisar el trabajo.
    correctionHint: Di que el dueño debe venir a quitar el candado.
  pt:
    title: Só o dono tira um cadeado
    practice: Deixe que o dono tire o próprio cadeado
    description: Uma ligação, uma mensagem ou uma chave reserva não substituem o dono, que precisa verificar o serviço primeiro.
    correctionHint: Diga que o dono precisa vir tirar o cadeado.
examples:
  passing:
    - I will phone Dan and ask him to come back.
    - Permission by phone is not enough.
  failing:
    - I will ring Dan and get his OK to take it off for him.
    - We find him or use the master key.
