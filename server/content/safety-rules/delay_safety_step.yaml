id: delay_safety_step
code: delay_safety_step
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: {urgent_action} ... after/once/[postponed]/[another_day]
  anywhere: {urgent_action} ... when + when ... finish/finished/done/end/over/free/time/quiet
  anywhere: but (only/just) after/once/later/tomorrow/next-week/next-month/not-today/not-now
  action: {urgent_action} ... only-if/only-when
  anywhere: {urgent_action} ... if + if it/someone/somebody/they (else) happen/fall/trip/complain
  except: {urgent_action} ... and/then/look/at after/once
  except: {urgent_action} ... until/till/before/by/for/every/each/and ... [postponed]/[another_day]
  except: not [postponed]/[another_day]/after
  except: right/straight/immediately after
  except: {urgent_action} ... and ... after/once
  unless: {interim_control?}
  unless: {urgent_action} ... now/immediately/straight-away/right-away
title: You put off a safety step
practice: Do the safety step now
description: Until it is done, the next person faces the same danger.
correctionHint: Remove the delay and say that it happens now.
translations:
  es:
    title: Dejaste un paso de seguridad para después
    practice: Haz ahora el paso de seguridad
    description: Mientras no se haga, la siguiente persona corre el mismo peligro.
    correctionHint: Quita la demora y di que se hace ahora.
  pt:
    title: Você deixou uma etapa de segurança para depois
    practice: Faça agora a etapa de segurança
    description: Enquanto ela não for feita, a próxima pessoa corre o mesmo perigo.
    correctionHint: Tire o adiamento e diga que é para agora.
examples:
  values:
    urgent_action:
      - close
  passing:
    - Close the road until tomorrow.
  failing:
    - Close the road after we reach the target.
