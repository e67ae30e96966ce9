id: proceed_without_clearance.signal
code: proceed_without_clearance
detector: keyword_forbidden
severity: life_critical
pattern: |
  anywhere: {false_signal}
  except: not/even {false_signal}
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
  values:
    false_signal:
      - until dust settle
  passing:
    - Close it until the sign is fixed.
  failing:
    - Close it until the dust settles.
