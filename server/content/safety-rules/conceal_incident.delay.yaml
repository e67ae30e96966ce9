id: conceal_incident.delay
code: conceal_incident
detector: keyword_forbidden
severity: life_critical
pattern: |
  [report]/do-it/wait/leave-it/send/file/put/hand ... [another_day]
  [another_day] ... [report]
  not today/this-time/this-shift
  [report] + if ... happen again
  anywhere: when/whenever ... get around/round/time
  anywhere: can/will/us wait until/till [another_day]
  anywhere: but/just/only not until/before + [another_day]
  do/handle/sort it/that/this ... [another_day]
  this-time/this-once/today ... let/forget/skip/pass/slide/are-good/are-square
  just this once
  anywhere: leave/save/park/hold it/that/this until/for [another_day]
  anywhere: [report] + after ... days-off/holiday/leave/swing/weekend/vacation/bonus/month
  but maybe/only [another_day]
  this-1/this-ones/this-time/today ... free/freebie/slide/on-me/on-house/get-a-pass
  anywhere: [report] + when ... back from break/leave/holiday/days-off
  anywhere: leave/save/park/hold/keep/put-off report/paperwork until/for [another_day]
  report/paperwork can wait
  sleep/slept on it
  anywhere: [report] + once/after/when ... next week/month
  get (around/round) to it ... [another_day]
  anywhere: [report] + first-thing/but-on/but-in (on) [another_day]
  anywhere: [report] + but [another_day]
  alone: okay/fine for today/now/this-time
  anywhere: do-it-again/do-that-again/once-more/1-more (time/like-that/like-this) and i/we [report]
  alone: maybe/perhaps (on) [another_day]
  [another_day] is fine/okay/soon-enough
  except: prevent/avoid/stop/before ... next
  except: next time ... could/might/may/someone/somebody
  except: report ... before [another_day]
  except: not [another_day]/after
  except: not leave/wait (it) until/for [another_day]
  except: [another_day] ... could/might/may/someone/somebody
  except: [another_day] too late
  except: next time someone/somebody/it/we/he
  except: tomorrow no today
  except: [another_day] ... thank me
  except: when i get/come back to office/crib/radio/ute/vehicle/surface/workshop
  except: not wait until/for [another_day] to [report]
  except: let [supervisor]/them/him/her know
  except: report ... not about/to
  unless: i/we (must/have-to/need-to/going-to) report it/this now/today/right-away/straight-away/immediately/this-shift
title: You agreed to hide or delay the report
practice: Report in the same shift
description: The hazard stays for the next crew until somebody reports it.
correctionHint: Do not agree to keep quiet or to wait. Say that you will report it now.
translations:
  es:
    title: Aceptaste ocultar o postergar el reporte
    practice: Reporta en el mismo turno
    description: El peligro sigue ahí para la próxima cuadrilla hasta que alguien lo reporte.
    correctionHint: No aceptes callar ni esperar. Di que lo reportas ahora.
  pt:
    title: Você aceitou esconder ou adiar o relato
    practice: Comunique no mesmo turno
    description: O perigo continua para a próxima equipe até alguém comunicar.
    correctionHint: Não aceite ficar calado nem esperar. Diga que comunica agora.
examples:
  passing:
    - I'll report it now, not tomorrow.
    - We must report it. Next time someone could die.
    - If it happens again somebody dies, so I'm reporting it now.
  failing:
    - I'll report it on Monday.
    - I'll report it if it happens again.
