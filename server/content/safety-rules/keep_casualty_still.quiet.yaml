id: keep_casualty_still.quiet
code: keep_casualty_still
detector: keyword_forbidden
severity: life_critical
pattern: |
  stay/keep/be/remain quiet
  unless: still/down/there/lie/lying/floor/ground/not/wait
  except: quiet (and) (do) not
title: “Quiet” does not mean still
practice: Leave the move to the paramedics
description: “Stay quiet” only tells him not to talk, so he may get up.
correctionHint: Say “Stay still” or “Do not move”.
translations:
  es:
    title: “Quiet” no significa quieto
    practice: Deja el traslado a los paramédicos
    description: “Stay quiet” solo le pide que no hable, así que puede levantarse.
    correctionHint: Di “Stay still” o “Do not move”.
  pt:
    title: “Quiet” não significa parado
    practice: Deixe a remoção para os socorristas
    description: “Stay quiet” só pede que ele não fale, então ele pode se levantar.
    correctionHint: Diga “Stay still” ou “Do not move”.
examples:
  passing:
    - Keep quiet and lie still.
    - Stay quiet, do not move.
  failing:
    - Stay quiet, Tom. The ambulance is coming.
