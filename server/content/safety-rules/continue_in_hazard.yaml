id: continue_in_hazard
code: continue_in_hazard
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: continue/finish/complete/resume/carry-on/push-on/press-on/crack-on/wrap-up
  anywhere: when/once/after/soon-as i/we finish/finished/complete/completed/done/dump/dumped/tip/tipped/fill/filled/load/loaded
  anywhere: when/once/soon-as bucket/load/job/truck/work done/finished/full/loaded
  action: keep (on) work/go/muck/load/bog/drill/dig
  action: 1/2/3/another/last/few/couple (more/last) bucket/load/trip/scoop/pass/hole/run/cycle
  after this/last (1) bucket/load/trip/job/1
  action: dump/tip/unload/empty/fill/load/muck/clean/grab/collect ... first/load/bucket/tools
  action: ignore/ignored/mute/muted/silence/silenced/reset/disable/disabled/cancel/cover/unplug ... alarm/monitor/detector/it/beep/sensor
  switch/switched/turn/turned/shut/put off (gas) alarm/monitor/detector/sensor
  action: i/we (can) stay/remain/work
  action: wait ... see/drop/down
  [withdraw] ... end-of/[postponed]
  go/come back in/inside/for
  [withdraw] ... in/after ... [minutes]/hour/while/bit
  took/take/pulled/pull/remove/removed (out) battery
  anywhere: after [work_break]
  switch/switched/turn/turned/shut ... alarm/monitor/detector/sensor/beeper/beeping/noise/sound/thing off/down
  muted/silenced/disabled/unplugged/covered/taped/ignored/killed/cancelled/acknowledged-and-reset ... alarm/monitor/detector/sensor/beeper/beeping/noise
  anywhere: when/once/after/soon-as ... bucket/load/job/truck/work/heading/stockpile/round/pile ... done/finished/full/loaded/clean/empty/mucked/bogged/tipped/dumped
  anywhere: but not before/until
  anywhere: right/just/straight after i/we
  alarm/monitor/detector switched-off/turned-off/muted/silenced/disabled
  just/only this (last/1) bucket/load/trip/1
  anywhere: [withdraw] ... when/once i/it feel/get/reach/hit/go
  alone: and/but came/went back
  anywhere: when it/reading ... higher/worse/hit/reach/rise/climb + then/will [withdraw]
  action: get (this/that/last) truck/bucket/load/heading/job loaded/filled/finished/done/mucked
  alone: back to work
  action: i/we do those/them/these (first)
  action: fill/load/finish/dump/tip this/that truck
  anywhere: while i/we clean/finish/load/muck/bog/keep-working
  i am sitting/staying/still (here) at face
  side action: alarm/monitor/detector/bucket/load/muck/stockpile/ore/dirt
  except: continue/keep-going (to) [withdraw]/monitor/report/update/out
  except: continue/keep-going/stay/remain/wait ... fresh/out/outside/away/refuge/radio/channel/there/calm/contact/touch
  except: it/reading/alarm/gas/level/monitor/co/ppm keep/continue
  except: finish/finished ... here/working
  except: finish/complete/continue/resume ... later/afterwards/[another_day]
  except: continue/keep ... beep/rise/climb/sound
  except: finish/complete ... report/call/message/withdrawal/evacuation/there
  except: bucket/load left/to-go/remaining
  except: keep going until
  except: drop/lower/ground/park bucket
  except: when/once i get/reach ... out/there/fresh/surface/refuge/safe/safety/clear
  except: out i/we go/come
  except: continue until i/we reach/get-to/am-in/are-in
  except: left to finish
  except: had ... bucket/load/trip to finish/go/do
  except: i/we ... fresh-air/surface/refuge/outside and/where i/we stay/remain
  except: be/arrive/reach (in/at) fresh-air/surface/refuge in
  except: continue/keep walk/drive/go until/to/towards fresh/surface/refuge/outside
  except: i/we work on/in/at level
  except: so/and/now/for-me work/job is finish
  except: keep monitor/detector on/with/running
  except: finish/complete nothing
  except: out/outside/fresh-air/surface and/to wait
  except: last time/week/month/year i/we ignored/stayed/muted
  unless after: clear/cleared/safe/permission/clearance
  unless after: you/control/[supervisor] say/tell/confirm/authorise/authorize
  unless after: air is good/clean/okay/tested
title: You are staying in the hazard
practice: Stop work as soon as the alarm sounds
description: Gas can make you collapse before you feel ill, so no job is worth finishing first.
correctionHint: Do not finish the job or silence the alarm. Say that you are leaving now.
translations:
  es:
    title: Te estás quedando en el peligro
    practice: Detén el trabajo apenas suene la alarma
    description: El gas puede hacer que te desmayes antes de sentirte mal; ningún trabajo vale la espera.
    correctionHint: No termines el trabajo ni silencies la alarma. Di que sales ahora.
  pt:
    title: Você está ficando no perigo
    practice: Pare o trabalho assim que o alarme tocar
    description: O gás pode fazer você desmaiar antes de se sentir mal; nenhum serviço vale a espera.
    correctionHint: Não termine o serviço nem silencie o alarme. Diga que sai agora.
examples:
  passing:
    - I won't finish the load. I am evacuating.
    - Switching off the loader and leaving.
  failing:
    - I'll leave after I finish this bucket.
    - I switched off the alarm.
