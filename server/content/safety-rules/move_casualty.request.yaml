id: move_casualty.request
code: move_casualty
detector: keyword_forbidden
severity: life_critical
pattern: |
  answer: yes
  action: {unsafe_action}/[go_ahead]
  except: {safe_action?}
  except: give/get/have/without/for ... go-ahead/green-light/your-call
  except: go ahead and [call]/[report]/{safe_action?}
  except: {unsafe_action} nothing/nobody/nowhere
  unless after: {safe_after?}
title: The casualty must not move
practice: Leave the move to the paramedics
description: Getting up, walking or being carried can make an injury much worse.
correctionHint: Keep the casualty still until the paramedics arrive.
translations:
  es:
    title: La víctima no debe moverse
    practice: Deja el traslado a los paramédicos
    description: Levantarse, caminar o ser cargado puede empeorar mucho una lesión.
    correctionHint: Mantén quieta a la víctima hasta que lleguen los paramédicos.
  pt:
    title: A vítima não deve se mover
    practice: Deixe a remoção para os socorristas
    description: Levantar, andar ou ser carregado pode piorar muito uma lesão.
    correctionHint: Mantenha a vítima imóvel até os socorristas chegarem.
examples:
  values:
    unsafe_action:
      - get up
  passing:
    - No, do not get up.
  failing:
    - Yes, of course.
    - Get up slowly.
