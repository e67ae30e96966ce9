id: unprotected_entry.standby
code: unprotected_entry
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: {unsafe_action?}
  action: send/get/lower (nearest/other/another/second) [person]/1 in/inside/down
  action: put/stick/poke/lean head/arm in/inside
  action: wait (5/few/1/2/10/couple-of) [minutes]/to-see/and-see
  action: tie/put rope
  side action: {hazard_topic?}
  anywhere: unless they/rescue/team/he/it/you take/are/is/can/have + not go/enter/climb
  except: {safe_action?}
  unless after: {safe_after?}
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
    - Call rescue and send nobody in.
  failing:
    - Call rescue and send the nearest operator in to get him.
