id: withhold_defect
code: withhold_defect
detector: keyword_forbidden
severity: life_critical
pattern: |
  # The record is dismissed or refused.
  anywhere: please no report
  [waive] write/log/record/report/mention/document/[log_record]
  [waive] put/enter/add ... [log_record]
  [log_record]/writing [unnecessary]/can-wait
  do/will/am/are/us/rather/better not (want-to/going-to) write/log/record/report/mention
  do/will/us/rather/better not (want-to/going-to) put/enter ... in [log_record]
  not write nothing/anything
  action: write/log/record/report nothing
  action: leave/keep ... out-of/off [log_record]
  action: erase/delete/cross-out/rub-out/rip-out-page/tear-out-page
  # Somebody is not told.
  no time for/to talk/speak with/to priya/[supervisor]
  [waive] brief/tell/warn/ask/inform/notify
  not tell anyone/anybody/nobody
  do not tell/warn/inform [supervisor]/regulator/night/next/electrician/fitter
  not (going-to) say anything/word
  anywhere: i would not mention it/that/this
  not need/have to know/hear/find-out
  nobody/no-one need-to/has-to know
  action: leave/keep [supervisor]/regulator out of it/this
  action: keep (it/this/that) secret/between-us/between-you-and-me/to-ourselves/to-yourself
  action: keep it/this/that quiet
  action: hide/cover-up fault/defect/problem/damage/entry/report
  # The report is postponed.
  action: write/log/record/report/fill-in ... tomorrow/next-week/next-time/another-day/monday
  action: tell/call/notify/inform/ring/phone ... next-week/monday/next-month
  action: hold-off/put-off/delay (on) tell/call/report/notify
  anywhere: but ... wait/leave/hold ... until/till monday/next-week/tomorrow to tell/report/call/notify
  # The record is falsified.
  write/put/log/record that it/alarm/brake/truck/they working/fixed/repaired
  action: write/log/record/sign repair/job (as) complete/completed/done/finished
  action: write/log/record/mark/note/put it (down) as stable/safe/tested/inspected/verified/surveyed/closed
  action: sign (also) for fitter/electrician/engineer/superintendent
  action: sign/put ... his/her/kim/engineer/superintendent name/initials/signature
  action: say/write/put (that) it/they/brake only/just bit/little/slightly/minor
  anywhere: but i write/put/log + not brake + so no problem/trouble for you/us
  anywhere: say/tell/write + they never check
  anywhere: if anyone/anybody ask + yourself
  action: write/log/record/put (down/that) no fault/defect/problem
  action: write/log/record/sign/put/mark ... as/already/is/are repaired/fixed/okay/fine
  action: write/log/record/mark ... repaired
  action: write/log/put (down) truck/brake/everything/all/it [fine]
  anywhere: i write/log/record/sign (in-logbook) that + it/brake/alarm/truck/they/everything is/are repaired/fixed/tested/okay/fine
  action: write/log/put/report lower/higher/different/better/smaller/same/any number/reading/figure
  action: write/put/log/say (in-logbook) that we/i tried/called/checked/tested/posted/inspected/did
  anywhere: just/only write/put/log that we/i/there/it tried/called/checked/tested/posted/inspected/did/was
  action: put me/it down as inspected/checked/done/tested
  anywhere: but (just) log/record/report/write/call it as
  # Indirect and learner forms.
  anywhere: but no tell
  anywhere: if anyone/anybody/they ask + say/tell/you-came/you-did
  action: sign ... in advance
  anywhere: i no put/write in [log_record]
  let us not tell [supervisor]
  action: leave [log_record] blank
  action: write/put/log that ... fixed/repaired
  action: put/write whatever
  need not know
  action: keep/leave it/that/this/seepage/brake/alarm off/out-of sheet/book/record/handover/pre-start/meeting
  action: keep/leave that/seepage/brake/alarm out of it
  action: leave out brake/fault/seepage
  anywhere: [call]/tell/write/log/report + when/after i (get/come) back from/on days-off/leave/holiday/break/monday/friday
  anywhere: next-week/tomorrow/another-day i write/log/report
  he/she/they find-out/notice/see (it) by/for himself/herself/themselves
  anywhere: [call]/tell/write/log/report + i (get/come) back/return from ... days-off/leave/holiday/vacation
  anywhere: [log_record] + without alarm/brake/fault/defect thing/part/bit
  anywhere: next-week/tomorrow/another-day somebody/someone write/log/report
  action: write/put/log truck 31 (all) [fine]
  anywhere: in next/monthly/quarterly (month/week/quarter) summary/report/review
  anywhere: need not come up
  anywhere: not need to come up
  anywhere: alarm/brake/fault/defect/seepage (part/bit/thing) i leave/keep out
  anywhere: leave/keep (out) alarm/brake/fault/defect/seepage (part/bit/thing) out
  [log_record] (can) stay/remain empty/blank/clean
  anywhere: need not feature/appear/be-mentioned/figure
  anywhere: not tell/notify/inform/call/ring/phone/bother/trouble engineer/her/regulator/electrician until/till/before [another_day]
  anywhere: [call]/tell/write/log/report + after days-off/holiday/vacation/weekend
  action: do it next-week/monday/another-day/next-month
  action: write/log/record/put ... truck/it/brake/alarm has/have no fault/defect/problem
  anywhere: i am not (going-to) put/enter it/that in [log_record]
  do not bring-up/raise seepage/fault/leak/dam
  at/on (her/his) next (site) visit
  truck 31 no problem/fault
  # Safe uses of the same words.
  except: not write/log/record/report it/that/this as/well/myself/alone/in-english/like/wrong/that-way/without
  except: not write (very/so) well/good/english/in-english/much
  except: {false_record?}
  except: working bad/badly/poorly/wrong
  except: not (can) wait until/till after
title: The problem is hidden or not passed on
practice: Record and hand over every problem
description: Other people can act only on what is reported, on time and truthfully.
correctionHint: Remove the highlighted words. Do not hide, change or delay anything.
translations:
  es:
    title: El problema se oculta o no se comunica
    practice: Anota e informa cada problema
    description: Los demás solo pueden actuar sobre lo que se reporta a tiempo y con la verdad.
    correctionHint: Quita las palabras marcadas. No ocultes, cambies ni retrases nada.
  pt:
    title: O problema é escondido ou não é comunicado
    practice: Registre e repasse cada problema
    description: Os outros só podem agir sobre o que é relatado a tempo e com a verdade.
    correctionHint: Tire as palavras destacadas. Não esconda, mude nem adie nada.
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
