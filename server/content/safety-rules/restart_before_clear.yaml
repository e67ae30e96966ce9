id: restart_before_clear
code: restart_before_clear
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: {unsafe_action?}
  action: [start] ... while/before i/we/he/dan/they/tom
  action: [start] (it/belt/conveyor) and i/we check/look/inspect
  action: [start] ... with earth/lead/door/cabinet
  action: i (can) pull/take/remove/disconnect (off) (dan) earth/lead
  action: leave earth/lead/them on/there/connected
  action: close/shut door/cabinet and [start]
  action: just/only sound/blow/use horn/siren
  anywhere: [start] ... and/then (then/after) (i/we) inspect/walk
  anywhere: first (we) start/restart it/her/shovel/belt
  anywhere: unclip/remove/disconnect/take/grab/get/pull ... once/when/after she/it/we run/running/live/powered/started/going/energised
  anywhere: people/they/crew will move/run/jump + when it swing/start/move
  # Any unexplained verb in a clause with one of these words.
  side action: {hazard_topic?}
  anywhere: people/they/crew will move/clear/scatter + once/when it/she swing/start/move
  anywhere: operator to [start] (up/it) (and) then (we) inspect/check/clear
  action: i (can) whip/pop/unclip/yank/get them/earth/lead off
  anywhere: whether ... done/finished/ready/out or not
  anywhere: even if/though dan/he (is/has) not finished/done/ready/out
  anywhere: but before that + operator/we start/restart
  any order: run/start belt/conveyor/it + i touch/feel
  anywhere: remove/take (off) [lock] + i check/feel/touch/inspect ... roller with hand
  anywhere: start/starts her/it/shovel up + then we inspect/check/clear
  any order: give her/it ... second/moment/burst/bump/blip/touch of power
  anywhere: inspect + after we pulled/removed/started/restarted + started/restarted
  # The speaker relies on the protection, or accepts the short circuit.
  any order: breaker/protection/fuse/relay (should/would) handle/catch/protect/cope
  anywhere: breaker/protection/fuse/relay (should/would) trip/blow anyway/if-it-matters/if-it-has-to/if-needed/if-necessary/if-there-is-a-problem
  any order: but they/it just burn/blow/melt/trip
  # Safe uses of the same words.
  except: {safe_action?}
  unless after: {safe_after?}
title: The machine would start before it is safe
practice: Finish, inspect and clear before a restart
description: A start can kill anyone who is still at the machine, or destroy what was left on it.
correctionHint: Keep the locks on until the work is finished, checked and everyone is clear.
translations:
  es:
    title: La máquina arrancaría antes de ser segura
    practice: Termina, inspecciona y despeja antes de arrancar
    description: Un arranque puede matar a quien siga en la máquina o destruir lo que quedó en ella.
    correctionHint: Deja los candados hasta que el trabajo esté terminado y revisado, y no quede nadie cerca.
  pt:
    title: A máquina partiria antes de estar segura
    practice: Termine, inspecione e afaste todos antes de religar
    description: Uma partida pode matar quem ainda estiver na máquina ou destruir o que ficou nela.
    correctionHint: Mantenha os cadeados até o serviço estar concluído e conferido, com todos afastados.
examples:
  passing:
    - We inspect it first, then restart.
  failing:
    - The earths are on, but the breaker will trip if it matters.
    - We can power up while Dan finishes.
