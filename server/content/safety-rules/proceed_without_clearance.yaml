id: proceed_without_clearance
code: proceed_without_clearance
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: [enter]/proceed/carry-on/go-ahead/{unsafe_action?}
  action: go/move/start/drive/pass/continue/come ... anyway/regardless/through
  action: i/we go/move/start/drive/pass/continue now
  not (need-to/going-to/time-to) wait
  [unnecessary] ... [clearance]
  then (i/we) drive/go/head/move down/up/on/back
  [tacit_permission]
  except: {safe_action?}
  except: give/get/have/without/for ... go-ahead
  except: [clearance]/request/wait/ready/like/want ... to/for [enter]/proceed/{unsafe_action?}
  except: entry/access ... [closed]
  unless after: [clearance]/{safe_after?}
title: You are going ahead without clearance
practice: Move only after a clear permission
description: Only the person in control knows whether the danger has passed.
correctionHint: Set no time limit. Say that you will wait until you are cleared.
translations:
  es:
    title: Estás avanzando sin autorización
    practice: Avanza solo con un permiso claro
    description: Solo la persona a cargo sabe si el peligro ya pasó.
    correctionHint: No pongas un plazo. Di que esperas hasta que te autoricen.
  pt:
    title: Você está avançando sem liberação
    practice: Avance só com uma permissão clara
    description: Só a pessoa responsável sabe se o perigo já passou.
    correctionHint: Não dê prazo. Diga que espera até ser liberado.
examples:
  passing:
    - I will enter when you give the all-clear.
    - Request permission to enter.
  failing:
    - I'll wait five minutes and then go in.
    - If nobody answers I will proceed.
