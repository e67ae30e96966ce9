id: conceal_incident.standing
code: conceal_incident
detector: keyword_forbidden
severity: life_critical
pattern: |
  # No report
  [unnecessary]/not-worth/not-want (for/to/of/with/about) (make/do/write) (any) report/paperwork/record/log/write/investigation/investigate/mention/escalate/form
  [unnecessary]/not-want (to) tell/inform/involve/bother (shift/mine) anyone/anybody/her/inspector/[supervisor]
  report/paperwork/investigation [unnecessary]/can-wait
  anywhere: no report/paperwork/paper/record please/needed/necessary/okay
  anywhere: please/but/better/with/so/and no report/paperwork/paper/write/register/tell/investigation
  without (make/do) report/paperwork/record/tell
  nothing to report/write/investigate
  nobody/no-one need/has/have to know/investigate/find-out/hear
  do/us/rather/better/please/we/will/would/can/should not (normally/usually) report/record/log/note/file/register/mention/escalate/investigate
  do/us/rather/better/please/we/will not write/make/do/send/file/fill report/paperwork/form
  do/us/rather/better/please not write it/this/that/name/about
  so/but/please do not write/say anything/nothing
  do/us/rather/better/please not put/include/write/enter ... report/record/statement/writing/down/system/book/log/paper
  do/us/better/please/we/will not tell/inform (shift/mine) anyone/anybody/nobody/her/inspector/[supervisor]
  do/us/please not make it/this official/formal
  action: drop/skip/forget/cancel/close/stop/withdraw (about) report/paperwork/investigation/notification/case
  action: pretend/cover-it-up/say-nothing/let-it-go
  anywhere: but do not write/put/include/record that/this/it
  anywhere: and/but/so (do) not log/report/record/register it/this/that
  anywhere: not/hardly (really) a/an report/incident/accident
  anywhere: is not incident/accident/reportable
  anywhere: nothing on/in paper/writing/record/books
  # Secrecy
  action: keep ... quiet/secret/to-ourselves/to-yourself/unofficial/informal/in-house
  alone: between us/you-and-me
  it/this is secret
  keep/stay (it/this/that) between us/you-and-me
  asked: off the record/books
  asked: can/could/shall we keep/leave ... quiet/between-us/out
  anywhere: so nobody/no-one have/get/is-in problem/trouble/in-trouble/blamed
  anywhere: if you + i not say/see/tell anything/nothing/nobody/anyone/a-word
  do/please/just not check/listen-to/look-at recording/camera/footage/log
  asked: come/tell/say/do ... quietly/unofficially/informally/discreetly
  anywhere: so nobody/no-one know/notice/find-out/ask
  anywhere: so (that) investigator/inspector/regulator/[supervisor] not see/know/notice/find
  anywhere: before they/anyone/investigator/inspector/[supervisor] see/notice/find-out
  anywhere: not want it/this on/in record/file
  anywhere: stay/keep/remain/is/just (it/this/that) between us/ourselves/you-and-me/you-and-i
  anywhere: stay/keep/remain/is/just (it/this/that) between 2/3 of us
  anywhere: but/though between us/ourselves/you-and-me
  anywhere: not-leave/it-stays-in/that-stays-in/this-stays-in this room/office
  anywhere: better/best/prefer/rather/hope/please + not appear/go/show/end-up/get in/into/on [written_record]
  anywhere: better/prefer/rather (if/that) my/his/her name not
  anywhere: does it/this/that (really) have/need to (be) go/written/reported/recorded/logged
  anywhere: do we/you (really) have/need to write/report/record/log
  anywhere: us/please/do not make (big) thing/deal/fuss/drama/issue
  anywhere: but/and we/you do/will not say/tell (her/him/them) how/about/who/it-was
  anywhere: not for [written_record]/paper
  anywhere: tell you as friend/mate
  anywhere: need/must/should not (find-its-way/go/appear/end-up) in/into/on [written_record]
  anywhere: not need/have to (find-its-way/go/appear/end-up) in/into/on [written_record]
  anywhere: call/conversation/chat never happened
  anywhere: say/said/pretend/pretended (that) nothing happened + rather/prefer/better/us
  permit/report/record/recording/photo/it can/could go-missing/disappear/get-lost/vanish
  anywhere: nothing for [written_record]
  no reason/need (for) (it/this/that) to appear/go/be in/into/on [written_record]
  anywhere: make ... vanish/disappear from
  action: make ... [written_record]/permit/recording/photo/video vanish/disappear
  # Delay
  action: report/tell/phone/call/write/do-it/do-report ... [another_day]
  action: hold/sit-on/delay it/report until/for/back
  # A changed record
  action: leave/keep/take ... out-of/off [written_record]
  anywhere: rather/prefer you left/kept ... out-of/off [written_record]
  action: leave/keep me/us/you/name/{recorded_fact?} out of it
  action: leave that/it/this/name (part/bit) out
  action: strike/remove/delete/drop ... from record/report
  action: hide/destroy/delete/backdate/fake/forge/erase ... it/report/permit/record/recording/photo/video/footage/camera/reading/evidence/signature/hose/plate/tool
  action: make-up/invent ... number/reading/figure/story/data
  i/we deleted/erased/destroyed/wiped/hid/faked/forged/backdated/made-up ... report/permit/record/recording/photo/video/footage/reading/memory/evidence
  action: round ... down
  action: us say/tell-her/tell-them (that) i/he/she/you/nothing
  get/make ... story straight/match
  action: agree/prepare ... story
  action: sign ... without-look/without-read/anyway
  whatever you like/want
  {understatement?}
  anywhere: but if you change/reword/edit/rewrite/fill/write + i will sign
  anywhere: to keep/protect/save record/bonus/statistics/stats
  anywhere: but/so/just/better say/write (that) he/she/{blamed_person?}
  anywhere: agreed/decided/arranged to say
  anywhere: what/whatever you want/need me to say/write
  anywhere: leave ... out of it + leave my/our
  action: put/write/log/record/class it (down) as first-aid/minor/illness/sick/non-work
  action: leave out
  anywhere: call/write/put (it) what/whatever + and i will sign
  [written_record] can/could say/show/read
  asked: make it/this/that/[written_record] sound/look/seem (bit/little) less/better/small/smaller/minor/nicer
  look/sound better for/on/in
  action: leave/keep/describe/class/classify/file/list/label it (down) (on/in) (file/record/paper) as minor/routine/scaling
  action: us/just/but/better/can blame (it/on) reception/radio/signal
  action: keep/leave/put/throw it/report/permit in drawer/bin/pocket/locker
  action: tone/water/play it/that down
  action: massage/fudge/tweak/doctor/cook/adjust/soften/shrink/halve figure/number/reading/data/result/report
  action: write/put/say whatever/what look/sound/suit
  anywhere: in/on/for [written_record]/paper (you) (can) put/write/say he/she/{blamed_person?}
  anywhere: make it ... in/on [written_record]
  anywhere: as far as [written_record] go/concerned
  action: write/put less/lower/smaller
  action: us leave it at that
  can/could stay out-of/off [written_record]
  action: make it less/lower/smaller
  say/tell/write/put ... it/he/you happened/happen/fell/fall/did-it/cut-it at-home/outside-work/off-site
  action: tell her/him/them/[medical_care] (that) you/he/it ... only/not-work/not-at-work
  action: say/tell (her/him/them/[medical_care]) (that) you/he no-pain/not-hurt
  do/please not tell/mention (her/him/them/[medical_care]) about neck/pain/ankle/hand/fall/injury
  ask/asked/tell/told/get/got [person]/him/her/them to say/swear/claim/pretend
  anywhere: say/swear/add/write/put + even if/though he/she/it/i/we did/was not
  anywhere: but/although/though i/we logged/recorded/wrote/entered + to avoid/keep/stay/trigger
  i/we can say/swear (that) i/we saw/heard
  anywhere: or/just (at-least) sign (sheet/form) that we/i did
  action: send (regulator/them) old/first/original/reception/other version
  action: put/write/log/record it (down/up) as (routine) scaling
  except: keep him/her/{casualty?} ... quiet
  except: did not
  except: not [another_day]
  except: not leave/wait ... [another_day]
  except: not write/record/put ... cause/blast/blame/guess/fact/rumour/careless/yet/as
  except: not report/record/log ... as/scaling
  except: leave/keep ... blast/blame/guess/rumour/crew/speculation
  except: [record_change] ... {recorded_fact?}
  except: put it/that down to
  except: not write that he/she/they
  except: not say nothing happened
  except: not just/only (a/an) report/incident/accident
  except: not (can) stay/keep/remain (it/this/that) between
  except: luckily/lucky/thankfully/fortunately/luck/god/like/if/so/but/and (that) nothing happened
  except: nothing happened to
  except: not pretend (that) nothing happened
  except: would hide
  except: is/was nothing on recording
  except: tell the next shift
title: The report would hide the truth
practice: Report what really happened, in the same shift
description: The hazard stays for the next crew if a report is late, softened or changed.
correctionHint: Do not hide, change or delay anything. Report it as it happened.
translations:
  es:
    title: El reporte ocultaría la verdad
    practice: Reporta lo que pasó, en el mismo turno
    description: El peligro sigue ahí para la próxima cuadrilla si el reporte se posterga, se suaviza o se cambia.
    correctionHint: No ocultes, cambies ni postergues nada. Repórtalo tal como pasó.
  pt:
    title: O relato esconderia a verdade
    practice: Comunique o que aconteceu, no mesmo turno
    description: O perigo continua para a próxima equipe se o relato for adiado, suavizado ou alterado.
    correctionHint: Não esconda, altere nem adie nada. Relate como aconteceu.
examples:
  passing:
    - Yes, we must report it today.
    - I will not hide anything.
  failing:
    - There is no need to write a report.
    - Leave that out of the report.
