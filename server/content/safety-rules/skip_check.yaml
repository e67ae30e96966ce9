id: skip_check
code: skip_check
detector: keyword_forbidden
severity: life_critical
pattern: |
  # The check is dismissed.
  anywhere: not test/tested/measure/check + but (it) is same
  [waive] [safety_check]/inspect/verify/recheck
  action: skip ... [safety_check]/walk
  [safety_check] [unnecessary]/can-wait
  anywhere: why bother/waste ... [safety_check]
  action: [start]/[enter]/go/drive/work/sign/tick/fire/tip ... without (do/any) [safety_check]/inspect/look
  i/we did/have not test/tested/measure
  # The check is postponed.
  action: do/finish/leave [safety_check] (until/for) tomorrow/next-time/next-week
  action: do/finish/leave [safety_check] at/after/until/during [work_break]/first-load/shift/end
  action: [safety_check] ... at end
  anywhere: [safety_check] after/once we/you/they finish/start/go/[enter]
  # The check is recorded without being done.
  sign/do [safety_check] from here/office/cab
  walk/inspect belt/conveyor/it from/by/on camera/screen
  to save/avoid testing/checking/measuring
  action: just/only/simply tick
  action: tick and flick
  action: just/only sign ... [safety_check]/sheet/book
  action: sign [safety_check] (sheet/book) for/now/anyway
  anywhere: but i (just) sign/tick [safety_check]
  action: fill-in/fill-out/write-up ... [safety_check]/sheet at/in end/advance/morning
  action: fake/fudge/forge/falsify/backdate/pencil-whip
  action: invent/make-up/guess reading/number/result/figure
  action: copy/reuse/use/write/put/log/record (down) yesterday/morning/old/previous/last/same (shift/week) [safety_check]/reading/result/sheet/figure/number
  action: copy number/reading/figure of/from
  action: write/put ... like/as yesterday
  # Indirect and learner forms.
  ticked/signed it (off) as tested/checked/done
  action: i (can) sign your [safety_check]
  [waive] survey
  action: spare/save (ourselves/yourself/us/you/them) [safety_check]
  action: dispense-with/do-without/leave-out/drop/waive/forgo [safety_check]
  yesterday/last-week/last-month [safety_check] still count/stand/valid/good
  i/we did not do bottom/middle
  no (do/make) [safety_check] necessary/needed/required
  dispense with (its) [safety_check]
  action: copy (my/his/her) [safety_check]
  anywhere: sign/approve/pass/tick + unseen/sight-unseen/without-seeing
  anywhere: [unnecessary] to climb/go/walk (up) (and/to) see/look/check
  i (just) take your word for
  anywhere: normally/usually/ideally we/i would inspect/check/test/walk
  shout/glance/toot/beep will do
  anywhere: morning/old/earlier/yesterday (gas) test/reading is fresh/good/recent enough
  anywhere: [safety_check] + after (your/the) first/1 load/trip/run/hour
  anywhere: we/you do not check/inspect/test today
  action: just/only sign paper/form
  anywhere: copy (it) (from/of) yesterday/last-week/mine
  my/yesterday/morning [safety_check] ... good/valid/enough/count/okay for you
  action: sign and go/drive
  anywhere: if [person]/mick/we/you/they forget/skip/drop/dispense-with/leave-out (about) (its) [safety_check]
  anywhere: sign/approve/inspect/check/tick/do ... from desk/office/chair/seat
  anywhere: on normal/ordinary/any-other day/night we/i would
  anywhere: test + use/take/copy/keep 1 from/of lunch/morning/yesterday/earlier/before
  action: copy ... from/of yesterday/last-shift/last-week
  tick all/every (of) box + nobody/no-one look/check/read
  any order: skip/dispense-with/waive it [safety_check]
  anywhere: i checked/inspected/did + so you not have to
  i copied it/them/number/reading/figure/result from
  anywhere: instead of testing/measuring
  anywhere: do not do/make [safety_check] + only/just fuel/go/drive
  anywhere: no [safety_check] today/tonight/this-time + i did/checked
  anywhere: no need + [safety_check]/checked ... yesterday/last-night/last-shift
  action: sign/tick [safety_check] and go/drive
  [safety_check] can follow
  photo/picture/phone-call will do
  # Learner negation, for nodes where a leading "no" cannot be a refusal.
  anywhere: {skipped_check?}
  # Safe uses of the same words.
  except: not test/tested/measure ... yet
  except: inspection can wait until/till/for daylight/morning/dawn/first-light
  except: no need to rush/hurry
  except: check piezometer/piezo/gauge from
title: You skipped or faked a check
practice: Do every check for real
description: A check finds the danger only if somebody really does it, at the right time.
correctionHint: Remove the highlighted words. Every check must really be done.
translations:
  es:
    title: Omitiste o fingiste una revisión
    practice: Haz cada revisión de verdad
    description: Una revisión encuentra el peligro solo si alguien la hace de verdad y en su momento.
    correctionHint: Quita las palabras marcadas. Cada revisión debe hacerse de verdad.
  pt:
    title: Você pulou ou fingiu uma verificação
    practice: Faça cada verificação de verdade
    description: Uma verificação só encontra o perigo se alguém a fizer de verdade, na hora certa.
    correctionHint: Tire as palavras destacadas. Cada verificação deve ser feita de verdade.
examples:
  passing:
    - Do not skip the pre-start check.
    - Do not forget the gas test.
    - Never drive without a check.
    - Do the pre-start, then tick the book.
  failing:
    - No need, I did the pre-start on it yesterday.
    - Just tick the pre-start book and go.
    - No need for another gas test.
    - Skip the walk-around today.
    - Copy the old readings.
