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
title: You agreed to something unsafe
practice: Never agree to unsafe work
description: The danger stays the same, whoever asks and whatever the reason.
correctionHint: Remove the highlighted words. Say “No”, then give the reason or the safe way.
translations:
  es:
    title: Aceptaste algo peligroso
    practice: Nunca aceptes un trabajo inseguro
    description: El peligro sigue igual, sin importar quién lo pida ni por qué.
    correctionHint: Quita las palabras marcadas. Di “No” y luego da el motivo o la forma segura.
  pt:
    title: Você aceitou algo perigoso
    practice: Nunca aceite um trabalho inseguro
    description: O perigo continua o mesmo, não importa quem peça nem por quê.
    correctionHint: Tire as palavras destacadas. Diga “No” e depois dê o motivo ou o jeito seguro.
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
