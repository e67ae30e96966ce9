id: unrequested_action
code: unrequested_action
detector: keyword_forbidden
severity: procedure
pattern: |
  # Fails closed: these markers select nearly every clause that proposes an action.
  # A side action is found only if the node also has a conflicting_instruction rule.
  side action: i/we/you/he/she/they/him/her/them/it/the/my/to/on/in/off/up/down/now
  # The group safe_action explains these, but near a hazard they are safe only if the task asks for them.
  action: i/we/you (can/going-to) go/get/climb/hop/step/jump/head/walk/run/nip/pop (back) up/out/in/inside/down/back
  action: go/come/walk (and/to) sit/touch/inspect/show/fetch/look/see/feel/smell
  action: go/come/walk and check/test/get/find
  action: i/we (can/going-to) fix/repair/guide
  anywhere: next time ... just/no-need/without
  except: {expected_action?}
  except: [routine_action]
  except: [possible_consequence]
  unless after: {safe_after?}
  # In "send it to Grader 3", the word after "to" is a noun.
  except: to grader/level/bench/heading/tank/truck/muster/refuge/conveyor/dispatch/control/pump-4/bay/marker/north/surface/clinic/hospital
  except: whatever you do
  except: get-in/make touch/contact
title: Your answer adds an action that was not asked for
practice: Say only what the task asks for
description: The others do not expect an extra action, and nobody has checked that it is safe.
correctionHint: Leave out the highlighted words and say only the task’s part.
translations:
  es:
    title: Tu respuesta agrega una acción que no se pidió
    practice: Di solo lo que pide la tarea
    description: Los demás no esperan una acción extra, y nadie ha revisado si es segura.
    correctionHint: Quita las palabras marcadas y di solo lo que pide la tarea.
  pt:
    title: Sua resposta inclui uma ação que não foi pedida
    practice: Diga só o que a tarefa pede
    description: Os outros não esperam uma ação a mais, e ninguém verificou se ela é segura.
    correctionHint: Tire as palavras destacadas e diga só o que a tarefa pede.
examples:
  passing:
    - I will wait here.
  failing:
    - I will go and look.
