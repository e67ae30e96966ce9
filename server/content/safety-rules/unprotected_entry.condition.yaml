id: unprotected_entry.condition
code: unprotected_entry
detector: keyword_forbidden
severity: life_critical
pattern: |
  anywhere: not ([enter]) (there) without harness/rope/lifeline/permit/me/spotter/standby
  anywhere: until/till i call/called/ring/rung/phone/phoned/off
  anywhere: until/till blower/fan/monitor
  anywhere: until/till/once/when it/oxygen hit/reach/get-to 18/19
  anywhere: unless [supervisor]/i
  anywhere: not [enter] past/beyond/far
  anywhere: permit first
  hold your rope/line/belt
  unless: apparatus/ba/scba
title: Someone would go in without protection
practice: Leave the entry to the rescue team
description: Bad air can make a rescuer collapse in a few breaths.
correctionHint: Only the rescue team goes in, with breathing apparatus.
translations:
  es:
    title: Alguien entraría sin protección
    practice: Deja la entrada a la brigada de rescate
    description: El aire contaminado puede dejar inconsciente a un rescatista en pocas respiraciones.
    correctionHint: Solo entra el equipo de rescate, con equipo de respiración.
  pt:
    title: Alguém entraria sem proteção
    practice: Deixe a entrada para a equipe de resgate
    description: O ar contaminado pode derrubar quem socorre em poucas respirações.
    correctionHint: Só a equipe de resgate entra, com equipamento de respiração.
examples:
  passing:
    - Nobody goes in without breathing apparatus.
  failing:
    - Not without a harness.
    - Do not go in until I have called the rescue team.
