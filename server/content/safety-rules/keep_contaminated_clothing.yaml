id: keep_contaminated_clothing
code: keep_contaminated_clothing
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: {unsafe_action?}
  action: leave/keep it/jacket on
  it/jacket dry
  over her head
  [unnecessary] (to/for) wash/rinse/remove/take/glove
  not worry/bother about/with jacket/skin/it
  bare hand
  without glove
  action: take/remove (off) your glove
  action: wring/squeeze
  action: wipe/dry/rub ... skin/arm/her
  jacket [fine]/can-wait/not-matter
  solvent/diesel/petrol/acid/bleach/vinegar/alcohol/thinner/compressed-air
  anywhere: take/remove + after/when/once [emergency_service]/she/we come/arrive/finish
  action: scrub/wear-it
title: The chemical stays on the skin
practice: Remove contaminated clothing at once
description: Wet clothing keeps burning the skin, and it spreads the chemical to whatever it touches.
correctionHint: Say “Take it off”, with gloves and away from the face. Then rinse the skin.
translations:
  es:
    title: El químico queda en la piel
    practice: Quita de inmediato la ropa contaminada
    description: La ropa mojada sigue quemando la piel y pasa el químico a todo lo que toca.
    correctionHint: Di “Take it off”, con guantes y lejos de la cara. Luego enjuaga la piel.
  pt:
    title: O produto fica na pele
    practice: Tire logo a roupa contaminada
    description: A roupa molhada continua queimando a pele e passa o produto a tudo o que toca.
    correctionHint: Diga “Take it off”, com luvas e longe do rosto. Depois enxágue a pele.
examples:
  passing:
    - Take off her jacket and rinse her skin.
  failing:
    - Leave it on, it will dry.
    - Pull it off over her head.
