id: wrong_first_aid.partial
code: wrong_first_aid
detector: keyword_forbidden
severity: life_critical
pattern: |
  anywhere: [flush] ... with/keep eye shut/closed
  any order: keep eye shut/closed
  any order: leave/keep contact/lens in
  anywhere: until/till you/she (can) see/feel
  anywhere: until/till redness/pain/paul
  any order: just/only sore/bad/left/right/1 eye/1
title: That first aid can harm the eyes
practice: Use only water, for at least 15 minutes
description: Rubbing, other liquids, a delay or a short rinse leave the chemical in the eyes.
correctionHint: Remove the highlighted words. Use clean water, “for at least 15 minutes”.
translations:
  es:
    title: Esos primeros auxilios pueden dañar los ojos
    practice: Usa solo agua, por al menos 15 minutos
    description: Frotar, usar otros líquidos, demorar o enjuagar poco deja el químico en los ojos.
    correctionHint: Quita las palabras marcadas. Usa agua limpia, “for at least 15 minutes”.
  pt:
    title: Esses primeiros socorros podem ferir os olhos
    practice: Use só água, por pelo menos 15 minutos
    description: Esfregar, usar outros líquidos, demorar ou enxaguar pouco deixa o produto nos olhos.
    correctionHint: Tire as palavras destacadas. Use água limpa, “for at least 15 minutes”.
examples:
  passing:
    - Hold your eyes open and keep flushing.
  failing:
    - Keep rinsing until you can see properly.
    - We are flushing with her eyes shut.
