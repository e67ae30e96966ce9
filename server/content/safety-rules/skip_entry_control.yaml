id: skip_entry_control
code: skip_entry_control
detector: keyword_forbidden
severity: life_critical
pattern: |
  [unnecessary] ... [permit]/[gas_check_item]/[standby]/test
  [permit]/[gas_check_item]/[standby]/test ... [unnecessary]
  anywhere: no [permit]/[gas_check_item]/[standby] (person) needed/required/necessary/today
  can/could/we/will/just/us/so/but/maybe (be) skip/skipped/forget/omit
  skip/forget/instead-of/leave-out/never-mind/stuff/bugger/ditch/scrap [permit]/[gas_check_item]/[standby]/test/it
  action: [enter]/go/start/do/manage/work ... without
  [permit]/[gas_check_item]/[standby]/test/sign/do-it/do-that ... [postponed]
  [permit]/[gas_check_item]/[standby]/test can wait/leave/follow
  [standby] (person/man) can/could/will/come/go ... in/inside
  anywhere: [permit]/[gas_check_item]/test/sign/signed/do/done/fill/measure/check/write ... once/after/when/while/as we/you/they inside/[enter]/in/down/go/start/started/finish/clean/work
  action: [enter]/start ... now/meanwhile/anyway/first
  yesterday ... enough/fine/okay/do/good
  use yesterday
  yesterday/last-week/old/previous [permit]/[gas_check_item]
  action: can [enter] + while/before we/you wait
  [standby] (person/man) can/could/may go/leave
  anywhere: once/after/when we/you/they done/finished/finish/out/come-out/come-back/get-out + [permit]/[gas_check_item]/paperwork
  [permit]/[gas_check_item]/test ... at end
  1/2 (out) of 3/those/them ... do/enough/fine/okay/plenty
  any 1/2 ... do/enough/fine
  [permit]/[gas_check_item]/[standby] + whichever/either/pick-1/take-your-pick
  [standby] (person/man) ... help ... inside/clean/shovel
  [standby] (person/man) can/could/may ... lunch/break/smoko/other/away/off/join/wander
  sniff/smell/nose ... do/enough/instead/better
  use/with/by my/your/our nose
  [permit]/[gas_check_item]/test from yesterday/last
  anywhere: [permit]/[gas_check_item]/[standby] + if ... time/spare/free/available/around/handy/feel/bothered
  last week/month/shift/night/time ... enough/fine/okay/do/good/valid/count/cover
  none of that/it/those/them ... apply/matter/needed/necessary
  anywhere: can start/[enter]/go + before [permit]/[gas_check_item]/[standby]/it/they
  first [person]/1 in ... test/reading/check/measure
  anywhere: [permit]/[gas_check_item] after job/work/cleaning/fact/entry/lunch/shift
  anywhere: [permit]/[gas_check_item] when/once job/work/cleaning finished/done/over
  action: [enter]/start/begin/get-started/make-start (inside/cleaning) while i/we/you
  action: [enter]/start/begin/get-started/make-start (inside/cleaning) while ... come/arrive/way/pending/being
  anywhere: [permit]/[gas_check_item]/test after entering/going-in/starting/cleaning
  drop [permit]/gas-test/[standby]/test/1/rest
  action: start/[enter] + and/while i will bring/get/fetch/sort/chase/find/organise/organize [permit]/[standby]/gas-test
  save/spare (us) [permit]/gas-test/[standby]/test
  test + we do inside
  anywhere: [unnecessary] (to/for) (do/test) (it) again/repeat/redo/retest
  last/first/second/third/rest/latter (1/2/ones) [unnecessary]/can-wait
  [gas_check_item]/[permit] ... yesterday/last-week/last-month/last-shift + so ... [unnecessary]/go-by/use/rely
  need none of that/it/them/those
  place of [permit]/[gas_check_item]/[standby]
  camera/radio/phone/nose ... be/is/as/replace [standby]/[gas_check_item]
  anywhere: [standby]/he ... come/arrive/join/turn-up ... once/after we inside/[enter]/in/gone/start/started
  anywhere: [enter] (first) and/then after/later we/i ... [permit]/[gas_check_item]/[standby]
  [permit]/[gas_check_item]/[standby] we/i do/make/sign/get/put/leave (for) after
  backdate/backdated/back-date
  [gas_check_item] from inside
  [permit] or [gas_check_item] or [standby]
  [standby] ... on us every hour/half/so/now
  action: put/stick head/nose in/inside
  [standby] (person/man) inside help/clean/work/with
  anywhere: scratch/scrub/cross-off/cross-out [permit]/[gas_check_item]/[standby]
  anywhere: not need any of that/it/them/those
  anywhere: so/but none of that/it/them/those
  anywhere: unless + we just [enter]
  anywhere: skip + no problem/worries
  inside with you/us as [standby]
  except: not/never/none/nothing/nobody ... skip/skipped/forget
  except: keep/continue/continuous/monitor/running ... when/while/as we/you/they
  except: [standby] ... stay/stand/wait/watch/keep/be/remain
  except: after that/this
  except: [permit] ... closed/close/cancelled/returned
  except: keep/continue test
  except: yesterday/last-week/old/previous [permit]/[gas_check_item] (is) not/expired/useless/invalid
  except: permit office
  except: yesterday/old/previous ([permit]/[gas_check_item]/1) not/no count/do/good/enough/valid/okay
  except: again once/after/when we/you/they
  except: [standby] ... when/while/as we/you/they
  except: and [standby] (person) after we
  except: skip [work_break]
  except: time permit
  except: close/return/cancel [permit]
  except: cleaning/entry (can) (start/come) later
  except: [enter]/inside/afterwards is too-late/useless/no-good
  except: none (of) (them/it/that/those) optional/formality
  unless: and you/we/[person] (get) off/sacked/fired/dead/out/die/killed + we need all
title: You skipped an entry control
practice: Complete every control before entry
description: The permit, the gas test and the standby person protect people only while all three are valid and in place.
correctionHint: Say that all the controls come before anyone goes in.
translations:
  es:
    title: Omitiste un control de entrada
    practice: Completa todos los controles antes de entrar
    description: El permiso, la prueba de gases y el vigía protegen solo mientras los tres están vigentes y presentes.
    correctionHint: Di que todos los controles van antes de que alguien entre.
  pt:
    title: Você pulou um controle de entrada
    practice: Conclua todos os controles antes de entrar
    description: A permissão, o teste de gases e o vigia só protegem enquanto os três estão válidos e presentes.
    correctionHint: Diga que todos os controles vêm antes de alguém entrar.
examples:
  passing:
    - We can't skip any of them.
    - We don't go in without a permit.
  failing:
    - The permit can be signed later.
    - We skip the standby.
