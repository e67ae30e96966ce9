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
  do not wait/worry-about-him
  except: blast/firing/blasting/fire zone/area/guard/pattern/site/radius/time/control/crew/exclusion/line/perimeter
  except: shot fire/firer
  except: [wait]/negative (off) (on) fire/blast/start/shoot
  except: blast/start/firing ... [wait]
  except: [person] run/operate
  except: get/keep/need/want everyone/everybody out/clear
  except: wait to/for [start]/[fire_blast]
  except: road/rest/else/other is clear
  except: will be clear
  except: clear at/except/apart/but/besides
  unless after: [person]/they ... out/clear/leave/left/gone/finish/finished/safe/exit/done
  unless after: i ... confirm/call/tell/say/give/advise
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
