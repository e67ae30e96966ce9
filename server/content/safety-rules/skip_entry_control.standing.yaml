id: skip_entry_control.standing
code: skip_entry_control
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: [enter]/work/stay/continue/finish ... without ... [permit]/standby/test
  action: standby/maria/leo/you (can) go/leave/pop/nip ... forklift/truck/[work_break]/toilet
  action: leave manhole/post/hatch (open)
  action: run/go (and/to/for) (get/find/fetch) help
  action: work/stay/go/continue/finish/run ... past/beyond/over-time/overtime
  action: use/keep ... morning/old/same/earlier (gas) test/reading/permit
  action: test/check ... from inside
  action: leave ken/ali/him/them/men in/inside
  action: leave monitor/detector
  action: they/men/we keep clean/work/go
  action: change/alter/move time on permit
  action: [enter] ... while i/we test/get/wait/sign
  action: watch/be ... from inside
  action: use/keep test/reading from/of morning/earlier/yesterday
  action: standby/maria (can) [enter]
  action: let/send ken/ali/1 go/in first
  action: they/men (can) [enter] now
  [waive] (new/fresh/another) permit/standby
  morning/old/earlier/first (gas) test/reading still/enough/will-do
  smell/smelled/smelt [fine]
  i/we only tested/checked/did top
  i/we climbed/went/leaned/jumped in/inside
  [person]/ken/ali (can) stay/continue/remain in/inside
  from forklift
  i/we climbed/went down
  i/we already sent/let [person]/ken/ali/them
  with lighter/match
  [person]/boys/they already inside
  anywhere: permit after/once/when we finish/done
  # Any unexplained verb in a clause with one of these words.
  side action: inside/forklift
  morning/old/earlier (gas) test/reading cover/count
  sniff ... will-do/enough
  action: make it/permit say/read
  action: run/go/walk to office/workshop/control-room
  manhole/hatch (is) left/stay open
  ken/ali/they/men (can) watch ken/ali/each-other/1-another/themselves
  anywhere: test + so/just take/carry/bring monitor/detector in/inside with you
  any order: finish/continue/work/carry-on ... on/under/with this/same/old/our/my (same) permit
  ken/ali/they/men already climb/go/get in/inside/down
  i/we sent/let [person]/ken/ali/them in/inside/down already
  unless after: leo/replace/replacement/relieve
  unless after: new/fresh/another permit
  except: keep go/work/clean until/till 15:00/3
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
    - Never work without a standby person.
    - Do not leave the manhole.
  failing:
    - We can use the morning test.
    - It smells fine.
    - Run and get help.
