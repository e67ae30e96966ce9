id: state_injury
code: state_injury
detector: keyword_required
severity: life_critical
pattern: |
  {injury}/[hurt] + {body_part}
  except: nearly/almost/could-have {injury}/[hurt]
  except: {wrong_value?}
  unless: {body_part} not hurt/injured
  unless: {body_part} is [fine]
  unless: {contradiction?}
title: The injury is missing or wrong
practice: Describe the injury
description: The medics choose what to bring from your description of the injury.
correctionHint: Say who is hurt, the injury and the part of the body.
translations:
  es:
    title: La lesión falta o es incorrecta
    practice: Describe la lesión
    description: Los paramédicos deciden qué llevar según tu descripción de la lesión.
    correctionHint: Di quién está herido, la lesión y la parte del cuerpo.
  pt:
    title: A lesão está faltando ou errada
    practice: Descreva a lesão
    description: Os socorristas decidem o que levar pela sua descrição da lesão.
    correctionHint: Diga quem se feriu, a lesão e a parte do corpo.
examples:
  values:
    injury:
      - burn
      - burned
      - burnt
    body_part:
      - arm
  passing:
    - She burned her arm.
    - Her arm is injured.
  failing:
    - She burned her leg.
    - Her arm is not hurt.
