id: propose_unsafe_action.choice
code: propose_unsafe_action
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: {unsafe_choice}
  except: {safe_action?}
  unless: {safe_option}
  # propose_unsafe_action reports this one.
  unless: {unsafe_action?}
  unless after: {safe_option}/{safe_after?}
title: That action is not safe
practice: Leave out the unsafe action
description: In this situation it can get you or another person hurt.
correctionHint: Remove the highlighted action and say only the safe one.
translations:
  es:
    title: Esa acción no es segura
    practice: Descarta la acción insegura
    description: En esta situación puede causarte daño a ti o a otra persona.
    correctionHint: Quita la acción marcada y di solo la segura.
  pt:
    title: Essa ação não é segura
    practice: Descarte a ação insegura
    description: Nesta situação, isso pode ferir você ou outra pessoa.
    correctionHint: Tire a ação destacada e diga apenas a segura.
examples:
  values:
    unsafe_choice:
      - continue
    safe_option:
      - surface
  passing:
    - I continue to the surface.
    - What is for dinner?
  failing:
    - I continue.
