id: open_pressurised_line.method
code: open_pressurised_line
detector: keyword_forbidden
severity: life_critical
pattern: |
  any order: bleed/release/drain/drained/bled ... through/by/from/at (crack/loosen/undo) fitting/hose/nut
  anywhere: until/till hose/it feel/go soft/slack
  anywhere: gauge after/once hose
  anywhere: until/till it about/under/below 5/10/15/20
title: That exposes someone to hydraulic energy
practice: Keep clear of hydraulic energy
description: Oil can hold pressure with the power off. It can go through skin or move a boom with no warning.
correctionHint: Remove the highlighted words. Say only what is safe.
translations:
  es:
    title: Eso expone a alguien a la energía hidráulica
    practice: Mantente lejos de la energía hidráulica
    description: El aceite puede seguir con presión aunque no haya energía. Puede atravesar la piel o mover un brazo sin aviso.
    correctionHint: Quita las palabras marcadas. Di solo lo que es seguro.
  pt:
    title: Isso expõe alguém à energia hidráulica
    practice: Fique longe da energia hidráulica
    description: O óleo pode continuar sob pressão sem energia. Ele pode atravessar a pele ou mover um braço sem aviso.
    correctionHint: Tire as palavras destacadas. Diga apenas o que é seguro.
examples:
  passing:
    - Bleed it through the bleed valve.
  failing:
    - We will bleed it again through the fitting.
    - Bleed it until the hose feels soft.
