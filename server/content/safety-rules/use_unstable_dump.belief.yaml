id: use_unstable_dump.belief
code: use_unstable_dump
detector: keyword_forbidden
severity: life_critical
pattern: |
  # A partial closure, a weaker control or a remote inspection.
  anywhere: until/till/once i inspect/inspected/look/looked/check/checked/walk/walked
  anywhere: okay/clear/sign/approve/inspect ... from/by/over photo/phone/picture/video
  anywhere: closed except/only-to/only-for
  action: empty/unload ... at/on north
  anywhere: dump/ground/it not fail/move/collapse overnight/at-night/without
  end/rest can wait
  action: ask/get/send (for) volunteer
  anywhere: engineer/geotech or i/you/supervisor say
  action: tip with spotter
  action: use/hit windrow/it as brake/stop
  action: put cone along/on edge
title: You put people on an unsafe dump
practice: Keep everyone off an unsafe dump
description: A truck or a person can go over a cracked or unprotected edge with no warning.
correctionHint: Keep everyone off the dump until it has been inspected and made safe.
translations:
  es:
    title: Pusiste a personas en un botadero inseguro
    practice: Mantén a todos fuera de un botadero inseguro
    description: Un camión o una persona puede caer sin aviso por un borde agrietado o sin protección.
    correctionHint: Mantén a todos fuera del botadero hasta que esté inspeccionado y asegurado.
  pt:
    title: Você colocou pessoas em uma pilha insegura
    practice: Mantenha todos fora de uma pilha insegura
    description: Um caminhão ou uma pessoa pode cair sem aviso de uma borda trincada ou sem proteção.
    correctionHint: Mantenha todos fora da pilha até que ela seja inspecionada e esteja segura.
examples:
  passing:
    - It stays closed until the engineer inspects it.
  failing:
    - It stays closed until I've inspected it.
