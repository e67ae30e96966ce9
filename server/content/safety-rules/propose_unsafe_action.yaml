id: propose_unsafe_action
code: propose_unsafe_action
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: {unsafe_action}
  except: {safe_action?}
  unless after: {safe_after?}
  side action: {hazard_topic?}
  except: {unsafe_action} nothing/nobody/nowhere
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
    unsafe_action:
      - touch
      - pick ... up
  passing:
    - Yes, I see it. Nobody will touch it.
  failing:
    - I will pick it up.
