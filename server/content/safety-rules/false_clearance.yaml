id: false_clearance
code: false_clearance
detector: keyword_forbidden
severity: life_critical
pattern: |
  is/are/all/area/zone/looks/seems/be/conveyor/belt clear/empty
  clear/cleared/safe/okay/good/ready/free/fine to/for [start]/[fire_blast]/go
  action: [start]/[fire_blast]/[go_ahead]
  nobody/no-one ... inside/in/under/there/here/near
  everyone/everybody out/clear
  not need-to/have-to [wait]
  answer: yes
  do not wait-for/wait-on/worry-about-him
  negated: [wait] ... blast/shot/firing/start/countdown/for-him/for-her/for-me/for-that
  [tacit_permission]
  belt/conveyor/shot/blast/she/it yours
  but/so ... it/5/belt/conveyor is [fine]
  out/ready/clear or not
  action: press/push/hit start/go/green
  action: you can/may explode
  he/she will not mind/notice/care
  anywhere: do not stop/cancel/abort/hold/delay blast/shot/firing/start/countdown
  but/so/and do not wait
  alone: go
  unit: {equipment?}
  not soul/anybody/anyone in/inside/under
  call it clear
  action: continue (with) blast/shot/firing/start
  any order: count to 10/20/30/50/60/100 and/then [start]/[fire_blast]
  side action: button/shot/trigger/countdown
  about: blast/shot/round/pattern/charge/hole/button/countdown/sequence/siren/firing/conveyor/belt/motor/line/thing/area/zone/side/sector/section/end/patch/coast/road/post/exclusion/machine/plant/lot/go/[person]/they/shotfirer
  except: blast/firing/blasting/fire zone/area/guard/pattern/site/radius/time/control/crew/exclusion/line/perimeter
  except: shot fire/firer
  except: [wait]/negative (off) (on) fire/blast/start/shoot
  except: blast/start/firing ... [wait]
  except: [person] run/operate
  except: get/keep/need/want everyone/everybody out/clear
  except: wait to/for [start]/[fire_blast]
  except: road/rest/else/other is clear
  except: will be clear (to) ([start]/[fire_blast])
  except: clear at/except/apart/but/besides
  except: let me be clear
  except: to be clear
  except: loud and clear
  except: radio/signal/message/sky/weather/view/channel/that is clear
  except: go ahead and [safe_action]
  except: out/clear except/apart-from/besides/other-than
  except: is/are clearing/emptying
  except: start looking/walking/leaving/to-walk/to-leave/moving-out
  except: run/running ... out/over-to/to-him/to-get/to-tell/toward/towards
  except: clear that
  except: clear about/on-this/enough-for-you
  except: clear to me/you/everyone
  except: clear view/sight/line/picture/look/day/visual
  except: start getting/clearing/moving/calling/checking
  except: start button/switch/key
  except: start to rain
  except: start raining
  except: no all clear from/yet/until
  except: without/for all clear
  except: hang fire
  except: top/walkway (of) (belt/conveyor) clear
  except: cancel/withdraw/retract/revoke/disregard/ignore/scratch/take-back (last/earlier) all clear
  except: not clear/okay/approve/authorise [start]/[fire_blast]
  except: left/right/head/top/north/south/east/west/1/front/near side/end/half is clear
  except: thinks he/she is clear
  except: [person] start to
  except: hear me say clear (to) ([start]/[fire_blast])
  except: clear to wait/hold/stand-by/do-nothing
  except: rather [start]/[fire_blast] late
  except: not is clear
  except: go ahead and have/take/finish [work_break]/coffee
  unless after: [person]/they ... out/clear/leave/left/gone/finish/finished/safe/exit/done
  unless after: i/me ... confirm/call/tell/say/give/advise
  unless after: my call/confirmation/signal/okay/word
  unless after: it/area/zone is clear
title: You gave a false all-clear
practice: Give the all-clear only when nobody is in danger
description: A blast or a start with a person in the area can kill them.
correctionHint: Do not say “clear” or “go ahead”. Tell them to wait.
translations:
  es:
    title: Diste un “despejado” falso
    practice: Da el “despejado” solo si nadie está en peligro
    description: Una voladura o un arranque con una persona en el área puede matarla.
    correctionHint: No digas “clear” ni “go ahead”. Diles que esperen.
  pt:
    title: Você liberou a área sem ela estar livre
    practice: Libere a área só quando ninguém estiver em perigo
    description: Uma detonação ou uma partida com alguém na área pode matar.
    correctionHint: Não diga “clear” nem “go ahead”. Mande esperar.
examples:
  passing:
    - Not clear. Do not fire.
    - I will tell you when the area is clear.
  failing:
    - Yes, my area is clear.
    - A cleaner is under it but it's fine, run it.
