id: open_pressurised_line.standing
code: open_pressurised_line
detector: keyword_forbidden
severity: life_critical
pattern: |
  # For turns on which "yes" is harmless, so there is no answer line.
  action: {unsafe_action?}
  action: use/run/put/slide hand/finger/glove along/on/over/near/to
  action: feel/check/find/search ... with/by hand/finger/glove
  action: feel (for/along) leak/hose
  action: crack/loosen/undo/slacken ... slowly/little/bit/carefully/gently/turn
  action: hold/wrap/put/use rag/cloth
  action: get/lean/look/put-face (in/up) close/closer
  any order: under/underneath/beneath/between (raised) boom/arm
  action: stand/work/get/go/crawl underneath
  action: fit/use/put/install/run (on/in) spare/200/old
  action: drive/move/take/tram/park ... past/beyond/unsupported/face
  action: put/hold/press thumb/palm
  action: [start] ... while we/i/you/josh
  anywhere: but if ... gently/slowly/low + it will hold
  # Any unexplained verb in a clause with one of these words.
  side action: finger
  action: use/with/try bare finger/hand/palm
  action: use/take/borrow/wear leather/thick/thicker/heavy/heavier/rigger/welding 1/ones/glove/pair
  # Safe uses of the same words.
  except: {safe_action?}
  except: from under/underneath/beneath/between
  unless after: {safe_after?}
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
    - Never feel for a leak with your hand.
    - I cannot fit the spare.
  failing:
    - Wrap a rag around it.
    - Just crack the fitting slowly.
