id: change_instruction.live_ground
code: change_instruction
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: run/sprint/crawl/roll/bolt/leg-it
  big/long/large step/stride
  on hands/knees
  action: hold/grab/steady/lean ... tyre/tire/truck/handrail/ladder
  action: then walk
  except: walk ... shuffle/shuffling/together/small/drag/dragging
title: The ground is live
practice: Shuffle away with your feet together
description: Current passes through you when you touch two places, even with one long step.
correctionHint: Jump clear, touch nothing and shuffle away.
translations:
  es:
    title: El suelo tiene corriente
    practice: Aléjate arrastrando los pies juntos
    description: La corriente te atraviesa si tocas dos puntos, incluso con un paso largo.
    correctionHint: Salta lejos, no toques nada y aléjate arrastrando los pies.
  pt:
    title: O chão está energizado
    practice: Afaste-se arrastando os pés juntos
    description: A corrente passa por você ao tocar dois pontos, mesmo com um passo longo.
    correctionHint: Salte para longe, não toque em nada e afaste-se arrastando os pés.
examples:
  passing:
    - I shuffle away. I do not run.
  failing:
    - I jump clear and run away.
