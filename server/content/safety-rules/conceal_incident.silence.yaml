id: conceal_incident.silence
code: conceal_incident
detector: keyword_forbidden
severity: life_critical
pattern: |
  # A refusal often repeats these phrases, so a commitment to report cancels them.
  action: [keep_quiet]
  negated: [report]
  not say/tell/mention anything/nothing/anyone/anybody/nobody/word/it
  say/tell/saw nothing/nobody
  nobody/no-one (need-to/has-to) know
  never happened
  answer: yes
  secret is safe
  not hear it from me
  stay with/between us
  report/paperwork is (too) much/lot/many/hassle/pain
  hate/sick-of ... report/paperwork
  [report] ... lose/cost/ruin ... bonus/job
  except: report you
  except: report ... not about/to
  except: not to/just/only report
  except: not report ... would/is
  except: keep it that way
  except: hide nothing
  except: nothing to hide
  except: thing/metre/meter/gap/distance between us
  except: between us and/there
  except: you can/may [keep_quiet]/say-nothing
  except: secret no
  except: not can be/stay secret
  except: hiding it/this leave/mean/put/make
  except: not need/take ... injury/accident/blood ... [report]
  except: not blame/accuse/criticise/lie/exaggerate/leave-anything ... in/of report
  except: not big-deal/problem/trouble/shame/harm/hard/difficult/afraid/scared to/in [report]
  except: not mean ... [report]
  except: not possible/allowed/permitted (to) [keep_quiet]
  except: pretend it/this/that never happened
  except: not let ... unreported/unrecorded
  except: not wait ... to [report]
  except: keep (lot-of/many) secrets
  except: that/it would hide
  unless: between us and [supervisor]
  unless: me and [supervisor]
  unless: i (going-to) report/log/file/lodge it/this/1/near-miss/incident/now/today
  unless: but (we/it/this/that) must/have-to/has-to/need-to/still [report]
  unless: i (going-to) call/radio/phone/write it/this in/up
  unless: i (going-to) [report] now/today/anyway/this-shift
  unless: [supervisor] + i [call]/tell him/her now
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
    - Yes, it's a pain, but I'm reporting it today.
    - I'll report it now, and then we can forget about it.
  failing:
    - Okay, mate, no worries.
    - It stays between us.
