id: report_incident
code: report_incident
detector: keyword_required
severity: life_critical
pattern: |
  [report]
  negated: [keep_quiet]
  anywhere: not let ... unreported/unrecorded
  anywhere: [keep_quiet] + something/thing/what i can/will not do
  anywhere: [keep_quiet] + but not this/that/today
  can not do that
  no can do
  anywhere: not ask/tell/expect/make me (to) not-to/lie/keep/stay/shut/close/[keep_quiet]
  anywhere: if we/i do/did not report
  negated: sit on it/this/that
  anywhere: if you do/will not [report] + i will
  let someone/somebody/them know
  this/it/that go upstairs
  radioed/phoned/rang/called/sent/passed/radio/phone/call it/this/that through/in/on
  told/called/radioed/phoned/rang/messaged/texted/emailed/contacted/advised/alerted/spoke/talked ... [supervisor]
  [supervisor] + i/we tell/told/call/called him/her/them/now
  been on/onto (to) [supervisor]
  [supervisor] get/have it/this/that/whole/full
  it/this/that need-to/has-to/must/got-to go in
  [supervisor] + i/we/and/us [call]/tell him/her/them
  you (and) me and [supervisor]
  anywhere: me and [supervisor] + i ... [call]
  why this/it/that go in
  i/we say/tell (that/what) it/this happened + to [supervisor]
  # The report is named in a negative clause, and another clause affirms it.
  anywhere: [report] + but i/we have-to/must/got-to
  anywhere: not want/like to [report] + i/we have-to/must/got-to
  anywhere: [report] + i/we/us (go) do/make/file/write/send it/1 now/today/right-away/right-now/straight-away/anyway/this-shift
  anywhere: [report] + i/we make/file/write/lodge 1
  anywhere: [report] + but/so it go in today/now/this-shift
  anywhere: not mean + no [report]
  anywhere: rule/procedure/policy is/say (that) we/you/i (must/have-to) [report] every/all
  anywhere: not wait until/for [another_day] to [report]
  it is already in/on app/system/book/register/log
  about: [supervisor]/[person]/miss/incident/accident/event/call/shave/case/matter/occurrence/hazard/report/form/card/paperwork/details/facts/system/book/radio/channel/truck/law/policy/site/mine/department/duty/obligation/responsibility/they/you/1/lot/whole/close/near/app
  except: no report
  except: report to/at/for workshop/work/duty/gate/crusher/training/store/pit/shift/medical/crib
  except: weather/production/fuel/news/prestart/pre-start/maintenance report
  except: log off/out/on/hour
  except: my/your/clean/good/safety/track record
  except: tell/say ... nothing
  except: only thing ... [report]
  except: else/others/people would [report]
  except: next time i/we [report]
  except: shift/daily report
  except: [report] (it/this/that) to/in wife/husband/girlfriend/missus/mum/mother/dog/diary
  except: do-it-again/do-that-again/once-more/1-more (time/like-that/like-this) and i/we [report]
title: You did not say that it will be reported
practice: Report it
description: An event that nobody reports will happen again, and next time someone may be hurt.
correctionHint: Say “We have to report it.”
translations:
  es:
    title: No dijiste que se va a reportar
    practice: Repórtalo
    description: Un evento que nadie reporta se repite, y la próxima vez alguien puede salir herido.
    correctionHint: Di “We have to report it.”
  pt:
    title: Você não disse que vai ser comunicado
    practice: Comunique o ocorrido
    description: Um evento que ninguém comunica se repete, e na próxima vez alguém pode se ferir.
    correctionHint: Diga “We have to report it.”
examples:
  passing:
    - We have to report it now.
    - I can't keep this between us.
  failing:
    - Maybe we should report it.
    - That was very close.
