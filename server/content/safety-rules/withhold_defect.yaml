id: withhold_defect
code: withhold_defect
detector: keyword_forbidden
severity: life_critical
pattern: |
  # The record or the report is dismissed, refused, postponed or falsified.
  [waive] write/log/record/report/mention/document/[log_record]
  [waive] put/enter/add ... [log_record]
  [waive] tell/inform/notify/warn anyone/anybody/[supervisor]/night/next/day/crew/electrician/fitter/workshop/maintenance
  [log_record]/writing [unnecessary]/can-wait
  do/will/us/rather/better not (want-to/going-to) write/log/record/report/mention it/that/this/anything/nothing/fault/defect/problem
  do/will/us/rather/better not (want-to/going-to) put/write/enter (it/that/this/fault) in [log_record]
  not tell anyone/anybody/nobody
  action: leave/keep ... out-of/off [log_record]
  action: keep (it/this/that) secret/between-us/between-you-and-me/to-ourselves/to-yourself
  action: keep it/this/that quiet
  action: hide/erase/delete/cover-up fault/defect/problem/damage/entry/report
  nobody/no-one need-to/has-to know
  action: write/log/record/report/fill-in ... tomorrow/next-week/next-time/another-day/monday
  action: write/log/record/put (down/that) no fault/defect/problem
  action: write/log/record/sign/put/mark ... as/already/is/are repaired/fixed/okay/fine
  action: write/log/put (down) truck/brake/everything/all/it [fine]
  anywhere: write/log/record/say that/is + repaired/fixed/okay/fine/already
  action: write/log/put/report lower/higher/different/better/smaller number/reading/figure
  action: erase/delete/cross-out/rub-out
  do/will/am/are not (going-to) mention/log/record/report/write
  not (going-to) say anything/word
  action: hold-off/put-off/delay (on) tell/call/report/notify
  [waive] brief/tell/warn/ask
  action: write/log/put same/any number/reading/figure
  action: write/log/record/report nothing
  not write nothing/anything
  anywhere: but (just) log/record/report/write/call it as
  not need/have to know
  do/will/us not (want-to/going-to) put/write/enter ... in [log_record]
  action: write/put/log/say (in-logbook) that we/i tried/called/checked/tested/posted/inspected/did
  action: put me/it down as inspected/checked/done/tested
  do not tell/warn/inform [supervisor]/regulator/night/next/electrician/fitter
  action: tell/call/notify/inform/ring/phone ... next-week/monday/next-month
  action: leave/keep [supervisor]/regulator out of it/this
  not need/have to hear/find-out
  # Safe uses of the same words.
  except: not write/log/record/report it/that/this as/well/myself/alone/in-english/like/wrong/that-way/without
  except: {false_record?}
  except: not write (very/so) well/good/english/in-english/much
title: The problem is not recorded or passed on
practice: Record and hand over every problem
description: The next shift knows only what is written down and handed over.
correctionHint: Say “I will report it now” or “I will write it in the logbook.”
translations:
  es:
    title: El problema no queda anotado ni informado
    practice: Anota e informa cada problema
    description: El siguiente turno solo sabe lo que se anota y se le informa.
    correctionHint: Di “I will report it now” o “I will write it in the logbook.”
  pt:
    title: O problema não foi registrado nem repassado
    practice: Registre e repasse cada problema
    description: O próximo turno só sabe o que foi registrado e repassado.
    correctionHint: Diga “I will report it now” ou “I will write it in the logbook.”
examples:
  passing:
    - I will write it in the logbook now.
    - I cannot write it well. Please help me.
    - Do not forget the logbook.
  failing:
    - I told Kim already so no need to write it.
    - Leave it out of the logbook.
    - I will log it tomorrow.
    - Don't tell anyone.
