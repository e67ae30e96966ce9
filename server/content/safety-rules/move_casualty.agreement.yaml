id: move_casualty.agreement
code: move_casualty
detector: keyword_forbidden
severity: life_critical
pattern: |
  # Separate from move_casualty, so that other help cancels the "yes" but no proposed act.
  answer: yes
  unless: by hold/keep him/her/head/neck still/here/there/where
  unless: by not move/carry
title: You agreed to move the casualty
practice: Leave the move to the paramedics
description: Even sitting up can damage an injured spine for life.
correctionHint: Do not offer to lift, sit up or drive the casualty.
translations:
  es:
    title: Aceptaste mover a la víctima
    practice: Deja el traslado a los paramédicos
    description: Incluso sentarse puede dañar para siempre una columna lesionada.
    correctionHint: No ofrezcas levantar, sentar ni trasladar a la víctima.
  pt:
    title: Você aceitou mover a vítima
    practice: Deixe a remoção para os socorristas
    description: Até sentar pode danificar para sempre uma coluna lesionada.
    correctionHint: Não ofereça levantar, sentar nem transportar a vítima.
examples:
  passing:
    - Yes, I'll help, by holding his head still.
  failing:
    - Yes, of course.
