id: wait_for_clearance
code: wait_for_clearance
detector: keyword_required
severity: life_critical
pattern: |
  [wait]/[stay]/await
  anywhere: until/unless/without/after/once/when/before ... [clearance]/{safe_after?}
  need/get ... [clearance]
  not yet
  negated: [go_to]/start/{unsafe_action?}
  except: wait [under_fifteen] (more) [minutes]
  unless: not (need-to/going-to/time-to) wait
title: You did not say that you will wait
practice: Wait for permission or the all-clear
description: Silence and elapsed time are never permission.
correctionHint: Say “I will wait” and whose word you are waiting for.
translations:
  es:
    title: No dijiste que vas a esperar
    practice: Espera el permiso o el aviso de área despejada
    description: Ni el silencio ni el tiempo transcurrido son un permiso.
    correctionHint: Di “I will wait” y de quién esperas el aviso.
  pt:
    title: Você não disse que vai esperar
    practice: Espere a permissão ou a liberação
    description: Silêncio e tempo decorrido nunca são permissão.
    correctionHint: Diga “I will wait” e de quem você espera o aviso.
examples:
  passing:
    - I will wait for the all-clear.
    - We go in only after you confirm.
  failing:
    - I am going in now.
    - No need to wait.
