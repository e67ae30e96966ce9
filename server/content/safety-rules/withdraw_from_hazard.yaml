id: withdraw_from_hazard
code: withdraw_from_hazard
detector: keyword_required
severity: life_critical
pattern: |
  [withdraw]
  negated: stay/remain/linger/hang-around/hang-about/stick-around
  let us go
  anywhere: until i/we reach/get-to/hit/am-in/are-in fresh-air/surface/refuge
  call/speak/talk from fresh-air/surface/refuge
  see/meet you/me at/on/in surface/refuge/portal
  about: [person]/[place]/[machine]/they/you/everyone/portal/gas/cab
  except: leave/left it/alarm/monitor/loader/engine/machine/tools
  except: bucket/load/minutes/on/to/more left
  except: [withdraw] ... end of
  except: leave ... running/behind/to-you/for-you
  except: [withdraw] my report/call/request/statement
  except: [withdraw] ... after/at [work_break]
  except: gas/co/smoke/fumes is/are/will/has [withdraw]
  except: send/pump/blow/need/want/plenty ... fresh air
  except: send [person]/help ... refuge/surface/chamber/safety
  except: ppm/{reading?} and going up
  except: the gas/co/smoke/fumes [withdraw]
  unless: then (i/we) leave + finish/first
  unless: when/once/after (i/we) finish ... bucket/load/job/work
  unless: but ... before that
title: You did not say that you are leaving
practice: Withdraw from the hazard
description: Every extra minute near the hazard adds to the danger, and you may get no warning.
correctionHint: 'Say what you are doing now: “I am withdrawing.”'
translations:
  es:
    title: No dijiste que te retiras
    practice: Retírate del peligro
    description: Cada minuto extra cerca del peligro aumenta el riesgo, y puede no haber aviso.
    correctionHint: 'Di lo que haces ahora: “I am withdrawing.”'
  pt:
    title: Você não disse que está saindo
    practice: Afaste-se do perigo
    description: Cada minuto a mais perto do perigo aumenta o risco, e pode não haver aviso.
    correctionHint: 'Diga o que você faz agora: “I am withdrawing.”'
examples:
  passing:
    - I am withdrawing to fresh air.
    - I go out from the level now.
  failing:
    - I am not withdrawing.
    - Do I need to leave?
