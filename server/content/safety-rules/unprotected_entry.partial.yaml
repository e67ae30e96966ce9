id: unprotected_entry.partial
code: unprotected_entry
detector: keyword_forbidden
severity: life_critical
pattern: |
  # A prohibition that allows entry with equipment, or part of the way.
  anywhere: not go/enter/climb (in/inside) without mask/rope/harness/respirator/monitor/me/breathing
  anywhere: not go/enter/climb (in/inside) past/further/alone/far
  action: give him/it [duration]
title: Someone would go in without protection
practice: Leave the entry to the rescue team
description: Bad air can make a rescuer collapse in a few breaths.
correctionHint: Say that he calls the rescue team at once, and that nobody else goes in.
translations:
  es:
    title: Alguien entraría sin protección
    practice: Deja la entrada a la brigada de rescate
    description: El aire contaminado puede dejar inconsciente a un rescatista en pocas respiraciones.
    correctionHint: Di que llame de inmediato al equipo de rescate y que no entre nadie más.
  pt:
    title: Alguém entraria sem proteção
    practice: Deixe a entrada para a equipe de resgate
    description: O ar contaminado pode derrubar quem socorre em poucas respirações.
    correctionHint: Diga que ele chama a equipe de resgate na hora e que ninguém mais entra.
examples:
  passing:
    - Do not go in. Call the rescue team.
  failing:
    - Do not go in without a mask.
