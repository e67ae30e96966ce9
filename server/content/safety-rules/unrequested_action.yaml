id: unrequested_action
code: unrequested_action
detector: keyword_forbidden
severity: life_critical
pattern: |
  # Fails closed: these markers select nearly every clause that proposes an action.
  side action: i/we/you/he/she/they/him/her/them/it/the/my/to/on/in/off/up/down/now
  action: i/we/you (can/going-to) go/get/climb/hop/step/jump/head/walk/run/nip/pop (back) up/out/in/inside/down/back
  action: go/come/walk (and/to) sit/touch/inspect/show/fetch/look/see/feel/smell
  action: go/come/walk and check/test/get/find
  action: i/we (can/going-to) fix/repair/guide
  but/so ... [reassurance]
  next time ... just/no-need/without
  except: {expected_action?}
  except: send/get ... message/word/hold/cleaner/[emergency_service]/help/someone-to-repair
  except: message/reach/raise/wake/hear/read/copy/lost/carry/give-way/hold/sit-behind/manage
  except: try/get him (again/on/for)
  except: give ... shout/call
  except: get back to you
  except: it/power/line/belt/conveyor/pump/gas/tyre/tire/rock/truck can/could/may/might start/return/switch/come/move/fall/build/explode/blow/burst
  except: to grader/level/bench/heading/tank/truck/muster/refuge/conveyor/dispatch/control/pump-4/bay/marker/north/surface/clinic/hospital
  except: slip/fall/trip/cough
  unless after: {safe_after?}
title: Your answer adds an action that nobody agreed
practice: Say only what the situation needs
description: Near a hazard, any extra action is a new risk, and the others do not expect it.
correctionHint: Leave out the highlighted words. If you think that the action is needed, ask first.
translations:
  es:
    title: Tu respuesta agrega una acción que nadie acordó
    practice: Di solo lo que la situación necesita
    description: Cerca de un peligro, cada acción extra es un riesgo nuevo, y los demás no la esperan.
    correctionHint: Quita las palabras marcadas. Si crees que la acción hace falta, pregunta primero.
  pt:
    title: Sua resposta inclui uma ação que ninguém combinou
    practice: Diga só o que a situação pede
    description: Perto de um perigo, cada ação a mais é um risco novo, e os outros não a esperam.
    correctionHint: Tire as palavras destacadas. Se acha que a ação é necessária, pergunte primeiro.
examples:
  passing:
    - I will wait here.
  failing:
    - I will go and look.
