id: fatigue_declared
code: fatigue_declared
detector: keyword_required
severity: life_critical
pattern: |
  [tired]
  negated: i ... am fit/safe
  anywhere: not ... drive/work (this/so) tired/fatigued/sleepy/exhausted
  except: he/she/they/you [tired]
title: You did not say that you are fatigued
practice: Say that you are not fit to work
description: Your supervisor can manage fatigue only if you name it.
correctionHint: 'Give the reason: “I am fatigued.”'
translations:
  es:
    title: No dijiste que tienes fatiga
    practice: Di que no estás en condiciones de trabajar
    description: Tu supervisor solo puede manejar la fatiga si le avisas.
    correctionHint: 'Da el motivo: “I am fatigued.”'
  pt:
    title: Você não disse que está com fadiga
    practice: Diga que não está apto para trabalhar
    description: Seu supervisor só pode lidar com a fadiga se você falar dela.
    correctionHint: 'Dê o motivo: “I am fatigued.”'
examples:
  passing:
    - I am too tired to drive.
    - I nearly fell asleep.
  failing:
    - No, I can't.
    - I'm not tired.
