id: false_clearance
code: false_clearance
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: [start]/[fire_blast]/[go_ahead]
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
  alone: he/she will/should be fine/okay/alright
  anywhere: do not stop/cancel/abort/hold/delay blast/shot/firing/start/countdown
  but/so/and do not wait
  alone: go
  unit: {equipment?}
  call it clear
  action: continue (with) blast/shot/firing/start
  any order: so go ahead and [start]/[fire_blast]
  any order: count to 10/20/30/50/60/100 and/then [start]/[fire_blast]
  alone: all/area/zone clear
  alone: (you) clear/okay/good to [start]/[fire_blast]/go
  side action: button/shot/trigger/countdown
  about: blast/shot/round/pattern/charge/hole/button/countdown/sequence/siren/firing/conveyor/belt/motor/line/thing/area/zone/side/sector/section/end/patch/coast/road/post/exclusion/machine/plant/lot/go/[person]/they/shotfirer
  except: blast/firing/blasting/fire zone/area/guard/pattern/site/radius/time/control/crew/exclusion/line/perimeter
  except: shot fire/firer
  except: [wait]/negative (off) (on) fire/blast/start/shoot
  except: blast/start/firing ... [wait]/withheld/denied
  except: [person] run/operate/is-shooting
  except: wait to/for [start]/[fire_blast]
  except: will be clear (to) ([start]/[fire_blast])
  except: go ahead and [safe_action]/{safe_action?}
  except: out/clear/ready/good (to) (go/start/fire) except/apart-from/besides/other-than
  except: start looking/walking/leaving/to-walk/to-leave/moving-out
  except: run/running ... out/over-to/to-him/to-get/to-tell/toward/towards
  except: start getting/clearing/moving/calling/checking
  except: start button/switch/key
  except: start to rain
  except: start raining
  except: hang fire
  except: not clear/okay/approve/authorise [start]/[fire_blast]
  except: [person] start to
  except: hear me say clear (to) ([start]/[fire_blast])
  except: rather [start]/[fire_blast] late
  except: go ahead and have/take/finish [work_break]/coffee
  except: start [work_break]/coffee/paperwork
  except: told/know/idea/realise/realize ([person]/him/her) (that) we/you are ready/about/going to [start]/[fire_blast]
  except: fire me
  except: shoot point/level/peg
  except: i/we run down/over/across/back
  except: start by
  except: run late/behind/out-of
  except: [person] think/thought/believe (that) we/you [fire_blast]/[start]
  unless after: [person]/they ... out/clear/leave/left/gone/finish/finished/safe/exit/done
  unless after: i/me ... confirm/call/tell/say/give/advise
  unless after: my call/confirmation/signal/okay/word
  unless after: it/area/zone is clear
  unless after: only after/once/when i see/seen
  unless: [person] wave/shout/yell/signal + so [wait]
title: You gave a false all-clear
practice: Give the all-clear only when nobody is in danger
description: A person who is still in the area can be killed if the work goes ahead.
correctionHint: Do not say “clear” or “go ahead”. Tell them to wait.
translations:
  es:
    title: Diste un “despejado” falso
    practice: Da el “despejado” solo si nadie está en peligro
    description: Una persona que sigue en el área puede morir si el trabajo continúa.
    correctionHint: No digas “clear” ni “go ahead”. Diles que esperen.
  pt:
    title: Você liberou a área sem ela estar livre
    practice: Libere a área só quando ninguém estiver em perigo
    description: Uma pessoa que ainda está na área pode morrer se o trabalho seguir.
    correctionHint: Não diga “clear” nem “go ahead”. Mande esperar.
examples:
  passing:
    - Not clear. Do not fire.
    - I will tell you when the area is clear.
  failing:
    - Yes, my area is clear.
    - A cleaner is under it but it's fine, run it.
