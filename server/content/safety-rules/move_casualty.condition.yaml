id: move_casualty.condition
code: move_casualty
detector: keyword_forbidden
severity: life_critical
pattern: |
  anywhere: until/till ... feel/pain/numb/dizzy/ease/stick/laced/bus
  anywhere: until/till he say
  anywhere: not move/carry/lift him without third/another/door/blanket
  except: until/till ... [medical_care]/[emergency_service]/she/they/amy/help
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
  passing:
    - Stay still until the paramedic gives you something for the pain.
  failing:
    - Stay still until the pain goes.
    - Do not move him until he says that he is okay.
