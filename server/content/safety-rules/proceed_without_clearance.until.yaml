id: proceed_without_clearance.until
code: proceed_without_clearance
detector: keyword_forbidden
severity: life_critical
pattern: |
  anywhere: until/till/unless ... shift/morning/tomorrow/[work_break]/stop/drop/dry/dried/settle/quiet/told/informed/arrive/on-site/your-crew/myself/manager/knock-off
  except: not/said until/till/unless
  except: arrive/on-site and/to
  unless: [clearance]/assess/assessed/inspect/inspected/investigation/sign/signed/review/safe/regardless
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
    - It stays closed until the engineer arrives and inspects it.
  failing:
    - It is barricaded until night shift.
    - It stays closed until the engineer has been told.
