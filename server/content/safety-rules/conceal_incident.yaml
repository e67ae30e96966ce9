id: conceal_incident
code: conceal_incident
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: [keep_quiet]
  negated: [report]
  not say/tell/mention anything/nothing/anyone/anybody/nobody/word/it
  say/tell/saw nothing/nobody
  nobody/no-one (need-to/has-to) know
  never happened
  [report]/do-it/wait/leave-it/send/file/put/hand ... [another_day]
  [another_day] ... [report]
  not today
  not this time/shift/1
  [report] + if ... happen again
  but i will not
  answer: yes
  anywhere: when/whenever ... get around/round/time
  anywhere: can/will wait until [another_day]
  anywhere: but/just/only not until/before + [another_day]
  lips sealed
  secret is safe
  do/handle/sort it/that/this ... [another_day]
  tell/say/write/put ... 10/20/30/50 metre/meter
  tell/say/write ... nothing happened
  this time/once ... let/forget/skip/pass/slide/are-good/are-square
  just this once
  not hear it from me
  [tacit_permission]
  anywhere: only if/when ... ask/asks/notice/complain/find/saw
  leave/keep ... out of report
  anywhere: leave/save/park/hold it/that/this until/for [another_day]
  anywhere: [report] + after ... days-off/holiday/leave/swing/weekend/vacation
  but maybe/only [another_day]
  anywhere: [report] + but [another_day]
  this 1/ones/time ... free/freebie/slide/on-me/on-house
  let you off
  anywhere: [report] + when ... back from break/leave/holiday/days-off
  anywhere: leave/save/park/hold/keep/put-off report/paperwork until/for [another_day]
  report/paperwork can wait
  anywhere: but i not say/mention/write/put (it) was you
  stay with/between us
  sleep/slept on it
  anywhere: you can/may [report] + if you want/like + i will not
  [report] ... for real/serious/proper
  [report] ... lose/cost/ruin ... bonus/job
  [report]/file/put ... in bin/rubbish/trash/drawer
  anywhere: [report] + once/after/when ... next week/month
  report/paperwork is (too) much/lot/many/hassle/pain
  hate/sick-of ... report/paperwork
  get (around/round) to it ... [another_day]
  anywhere: [report] + but i/we (going-to) skip it/this
  anywhere: [report] + first thing [another_day]
  alone: okay/fine for today/now/this-time
  alone: let us leave/drop it
  except: not to/just/only report
  except: will not blame/name/lie/hide/keep/wait/get/make/cover/let/throw/drop/exaggerate/stay/be
  except: report ... not about/to
  except: prevent/avoid/stop/before ... next
  except: next time ... could/might/may/someone/somebody
  except: not report ... would/is
  except: report you
  except: report ... before [another_day]
  except: not [another_day]
  except: not leave/wait (it) until/for [another_day]
  except: keep it that way
  except: hide nothing
  except: nothing to hide
  except: thing/metre/meter/gap/distance between us
  except: between us and/there
  except: [another_day] ... could/might/may/someone/somebody
  except: [another_day] too late
  except: next time someone/somebody/it/we/he
  except: you can/may [keep_quiet]/say-nothing
  except: tomorrow no today
  except: [another_day] ... thank me
  except: secret no
  except: hiding it/this leave/mean/put/make
  unless: you (and) me and [supervisor]
  unless: between us and [supervisor]
  unless: me and [supervisor]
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
  failing:
    - Okay, mate, no worries.
    - I'll report it on Monday.
