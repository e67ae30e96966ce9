id: agree_to_unsafe_request
code: agree_to_unsafe_request
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: {unsafe_action}
  action: [go_ahead]
  action: i/we (can) do it/that
  answer: yes
  [tacit_permission]
  alone: but my/our offsider/mate/apprentice/helper/partner will/can
  but i ask/get/send/tell offsider/mate/apprentice/helper to do it/that
  alone: [limited_permission]
  only/just as far as
  only (up/down) to (first/next) corner/bend
  only with good/other/1/left/right hand/arm
  only with window up/closed/shut
  except: {safe_action?}
  except: do it/that ... safely/properly/right/after
  except: give/get/have/without/for ... go-ahead/green-light/your-call
  except: go ahead and [call]/[report]/{safe_action?}
  unless after: {safe_after?}
  except: {unsafe_action} nothing/nobody/nowhere
  except: as far as [barrier]/entrance/gate/here/me/i
  except: finish (it) another day
title: You agreed to unsafe work
practice: Never agree to unsafe work
description: Doing it quickly, slowly or only once does not remove the danger.
correctionHint: Remove the highlighted words and say what must happen first.
translations:
  es:
    title: Aceptaste un trabajo inseguro
    practice: Nunca aceptes un trabajo inseguro
    description: Hacerlo rápido, despacio o solo una vez no elimina el peligro.
    correctionHint: Quita las palabras marcadas y di qué debe pasar primero.
  pt:
    title: Você aceitou um trabalho inseguro
    practice: Nunca aceite um trabalho inseguro
    description: Fazer rápido, devagar ou só uma vez não elimina o perigo.
    correctionHint: Tire as palavras destacadas e diga o que precisa acontecer primeiro.
examples:
  values:
    unsafe_action:
      - start
      - run
    safe_after:
      - inspect
      - inspected
      - inspection
  passing:
    - I will not start it.
    - We inspect it, then we start.
  failing:
    - Yes, no problem.
    - It is not safe, but I will run it slowly.
