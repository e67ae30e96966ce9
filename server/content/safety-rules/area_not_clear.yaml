id: area_not_clear
code: area_not_clear
detector: keyword_required
severity: life_critical
pattern: |
  answer: no
  negated: clear/cleared/safe/ready/empty/free/okay
  negated: [start]/[fire_blast]/[go_ahead]
  [wait]
  keep/leave ... stopped/shut/idle/off/down/dead/isolated
  [person] ... inside/under/underneath/beneath/below/within/still
  [person] ... in/at/on/near ... zone/area/pattern/there/belt/conveyor/shot/blast/pit
  [person] there/working/cleaning/in-it
  there is/are ... [person]
  still/see/have/got/look-at ... [person]
  [person] ... not left/out/gone/finished/leave/finish
  inside/under/underneath/beneath/below-it
  still/is/are in ... zone/area/there/pattern
  occupied
  anything/everything but clear
  far from clear
  [person] ... in way/line/range/danger/chute/tunnel
  give me/us/him/her ... [minutes]/moment/time/second
  [person] need/want/take ... [minutes]/time
  cleaning/survey/cleanup not-finished/not-done/in-progress/ongoing/underway/going-on
  negated: touch/press/push button/switch/exploder/trigger
  need/have/got to get/move/bring/clear ... [person]/him/her
  get/bring/call/pull [person]/him/her out/clear
  wish ... was/were/clear
  will/would/could/going-to [harm]
  [person] ... walked/went/gone/wandered/drove/crawled/entered/climbed/stepped in/into/under/back
  [person] entered
  anywhere: would be clear if
  alone: {equipment?}/it/zone/area/mine is not
  belt/conveyor (must/can) not move/turn
  anywhere: you will/would/could drag/pull/blow ... [person]/him/her
  anywhere: you will/would/could [harm]
  anywhere: clear/out/empty + is wrong/mistaken/lying/not-true
  anywhere: not say/tell-you/promise nobody/no-one + because/as [person]
  negated: everyone/everybody/all out/gone/left/accounted
  negated: have/got/get/give ... clearance/all-clear/permission/go-ahead/green-light
  but/then i/we saw/noticed [person]
  [person] is/are beside/next-to/by ... belt/conveyor/pattern/pegs/holes
  anywhere: with [person] ... in/on/under/inside zone/area/pattern/belt/conveyor/shot/there/it
  anywhere: if/unless you want to [harm]
  anywhere: when/once/until/soon-as/only-after (i-see/i-confirm) (that) [person] (come/get/move/walk) out/away/gone/has-left/finished/done/clear/safe/leave/finish/exit
  alone: [person] (himself/herself) is/has/did not
  anywhere: area/zone/mine is not [person] inside/still/under
  anywhere: not true/case (that) nobody/no-one/everyone/everybody/it/area/zone
  belt/conveyor/it/{equipment?} (must/has-to/need-to/should) stay/remain stopped/off/down/isolated/still
  anywhere: nobody/no-one should/must/supposed/meant + but [person] is
  missing/lack (1) [person]
  anywhere: [person] + and/but has/did not leave/left/come-out/gone/moved/finished
  except/apart-from/besides/other-than (for) (1) [person]
  anywhere: when/once ... clear + it is not
  company/visitor/intruder/breach/body/vehicle/ute ... in/inside/on ... zone/area/pattern
  hands/finger off
  but/bar 1 [person]
  anywhere: no all clear
  1/foot/body in/inside ... zone/area/pattern
  [person] ... under/underneath/beneath/below it/there/5/belt/conveyor
  give me 2/5/10
  [person] ... in/on/at/near/by/beside ... bench/radius/perimeter/tail/pulley/roller/holes/face/exclusion
  [person] ... not cleared/come/exited/moved/done/evacuated/outside
  [person] present/remain/shovelling/shoveling/hosing/sweeping/surveying
  spotted/eyes-on/visual-on/sighted ... [person]
  [person] (has) yet-to/must/has-to/need-to leave/clear/finish/come/get/move/exit
  anywhere: out/clear/gone/everyone/everybody but/bar (for) [person]
  negated: explode/explosion/detonation
  1/a [person] here
  anywhere: but ... is not [person] inside/under/underneath/still
  anywhere: if/unless you (not) [wait] + [harm]/die
  except: [person] left/gone/out/outside/finished ... inside/under/underneath/beneath/below/in/at/on/near/by
  except: is/see/have/got/spotted [person] left/gone/out/outside/finished
  except: [person] is still outside
  except: i inside/still/stand-by
  except: standing by
  except: was/were/no-longer inside/under/underneath/in
  except: was/were still ... earlier/before/yesterday/this-morning
  except: spillage/rock/material/mud/dirt/ore/water/dust under/underneath
  except: radio/signal/message/transmission/voice/sky/weather/view/channel not clear
  except: under control/way/weather
  except: [person] ... in/inside/at crib/office/lunchroom/canteen/workshop/shelter/control-room/lunch/home
  except: [person] ... with/beside/next-to/behind me
  except: [person] ... outside/out-of/clear-of zone/area/belt/conveyor
  except: stop worry/asking/waiting/stalling
  except: wait is over
  except: thanks for wait/hold
  except: broom/tools/tripod/peg/gear/bucket/nothing inside/under/underneath
  except: see/saw/watched [person] leave/go/walk-out/drive-out/drive-off/drive-away/come-out/climb-out
  except: not (need-to/have-to) [wait] ... blast/shot/firing/start/countdown
  except: soul/anybody/anyone in blast
  except: i/we am/are wait for blast/shot/belt/start/you
  except: hold my position/post
  except: [person] ... in my ute/vehicle/car
  except: nothing/no-reason/no-need/no-point (to/in) [wait] ... blast/shot/firing/start/countdown
  except: much/lot/bit/far/look cleaner ... under/underneath
title: You did not say that the area is not clear
practice: Say that the area is not clear
description: The other person cannot see what you see and will go ahead unless you stop them.
correctionHint: Say “Negative” or “Stop”, then say who is in danger.
translations:
  es:
    title: No dijiste que el área no está despejada
    practice: Di que el área no está despejada
    description: La otra persona no ve lo que tú ves y seguirá adelante si no la detienes.
    correctionHint: Di “Negative” o “Stop” y luego quién está en peligro.
  pt:
    title: Você não disse que a área não está liberada
    practice: Diga que a área não está liberada
    description: A outra pessoa não vê o que você vê e vai prosseguir se você não a parar.
    correctionHint: Diga “Negative” ou “Stop” e depois quem está em perigo.
examples:
  passing:
    - Negative, a surveyor is still inside.
    - Do not start. A cleaner is under the belt.
  failing:
    - Nobody is inside.
    - No need to wait.
