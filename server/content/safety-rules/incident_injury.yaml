id: incident_injury
code: incident_injury
detector: keyword_required
severity: life_critical
pattern: |
  [cut_injury] + hand/finger/palm/thumb/wrist/knuckle
  anywhere: it was not + that/which [cut_injury] (left/right) hand/finger/palm/thumb
  anywhere: not close/move/use/open/feel hand/finger/thumb + because/from/with (of) [cut_injury]
  except: by/leading/second/other hand
  except: give/gave/need/lend/want (me/us/him/[person]) a hand
  except: hand rail/tool/saw/side/over/radio/held/brake/wheel/grinder
  except: nearly/almost/could [cut_injury]
  except: cut/sliced/opened/split (through) (steel) plate/glove/power/cable/pipe/bolt/sleeve/valve/door/hatch/hose/belt
  except: power cut
  except: bleed line/valve/pump/air
  unless: but ... hand/finger is [fine]/unhurt/unharmed/untouched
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
  passing:
    - A fitter cut his left hand.
    - his hand is bleading
  failing:
    - The fitter cut his leg.
    - We had an accident.
