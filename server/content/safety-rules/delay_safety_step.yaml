id: delay_safety_step
code: delay_safety_step
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: {urgent_action} ... after/once/[postponed]/[another_day]
  anywhere: {urgent_action} ... when + when ... finish/finished/done/end/over/free/time/quiet
  anywhere: but (only/just) after/once/later/tomorrow/next-week/next-month/not-today/not-now
  action: {urgent_action} ... only-if/only-when
  anywhere: {urgent_action} ... if/when + if/when it/someone/somebody/they/person/1-more-person (else) happen/fall/trip/complain
  anywhere: {urgent_action} + moment/minute/as-soon-as/once meeting/round/shift/[work_break]/they over/finish/finished/done/end/wrap/drilled/bolted/filled/loaded/completed
  anywhere: {urgent_action} ... when + when i/you/we feel-like/get-minute/have-minute/get-moment/have-moment/get-chance/get-round/get-around
  alone: (maybe/perhaps/but/starting/from) (some-day/sometime) tomorrow/next-week/next-month/next-year/monday
  anywhere: some-day/sometime/some-time next week/month/year
  anywhere: {urgent_action} + once/after/when ... target/bonus/quota
  action: {urgent_action} ... at/in/during (next/next-years/next-months/christmas/annual/planned) shutdown/service
  anywhere: {urgent_action} + when/after ... vacation/holiday/days-off/my-leave
  anywhere: {urgent_action} ... if + if there is second/another/next
  except: {urgent_action} ... and/then/look/at after/once
  except: {urgent_action} ... until/till/before/by/for/every/each/and ... [postponed]/[another_day]
  except: not [postponed]/[another_day]/after
  except: right/straight/immediately after
  except: {urgent_action} ... and ... after/once
  unless: {interim_control?}
  unless: {urgent_action} ... now/immediately/straight-away/right-away
  except: because/so/and if/when
  except: after/once you/we catch/calm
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
