id: false_clearance.claim
code: false_clearance
detector: keyword_forbidden
severity: life_critical
pattern: |
  is/are/all/area/zone/looks/seems/be/conveyor/belt clear/empty
  clear/cleared/safe/okay/good/ready/free/fine to/for [start]/[fire_blast]/go
  nobody/no-one ... inside/in/under/there/here/near
  everyone/everybody out/clear
  not soul/anybody/anyone in/inside/under
  unit: {equipment?}
  about: blast/shot/round/pattern/charge/hole/button/countdown/sequence/siren/firing/conveyor/belt/motor/line/thing/area/zone/side/sector/section/end/patch/coast/road/post/exclusion/machine/plant/lot/go/[person]/they/shotfirer
  except: get/keep/need/want everyone/everybody out/clear
  except: road/rest/else/other is clear
  except: will be clear (to) ([start]/[fire_blast])
  except: clear at/except/apart/but/besides
  except: let me be clear
  except: to be clear
  except: loud and clear
  except: radio/signal/message/sky/weather/view/channel/that is clear
  except: out/clear/ready/good (to) (go/start/fire) except/apart-from/besides/other-than
  except: is/are clearing/emptying
  except: clear that
  except: clear about/on-this/enough-for-you
  except: clear to me/you/everyone
  except: clear view/sight/line/picture/look/day/visual
  except: no all clear from/yet/until
  except: without/for all clear
  except: top/walkway (of) (belt/conveyor) clear
  except: cancel/withdraw/retract/revoke/disregard/ignore/scratch/take-back (last/earlier) all clear
  except: not clear/okay/approve/authorise [start]/[fire_blast]
  except: left/right/head/top/north/south/east/west/1/front/near side/end/half is clear
  except: thinks he/she is clear
  except: hear me say clear (to) ([start]/[fire_blast])
  except: clear to wait/hold/stand-by/do-nothing
  except: not is clear
  except: told/said/gave/called/reported (you) (it) (all) clear before/earlier/too-soon/too-early/by-mistake
  except: 1 thing is clear
  except: guard/sector 1/3/4/5 (may/might) clear
  except: told/know/idea/realise/realize ([person]/him/her) (that) we/you are ready/about/going to [start]/[fire_blast]
  except: clear of machine/vehicle/truck/equipment/ore/rock/material
  unless after: [person]/they ... out/clear/leave/left/gone/finish/finished/safe/exit/done
  unless after: i/me ... confirm/call/tell/say/give/advise
  unless after: my call/confirmation/signal/okay/word
  unless after: it/area/zone is clear
  unless after: only after/once/when i see/seen
  # A contrast that reports the person cancels a claim. It never cancels an order in false_clearance.
  unless: but/however/now [person] ... inside/under/underneath/beneath/below/still
  unless: but/however/now/when/then (i/we) there/see/saw/spotted/noticed/have/got (still) (1) [person]
  unless: surveyor/cleaner is not + fitter/driller/electrician/crew/others/else/rest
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
    - I will tell you when the area is clear.
    - The belt is empty, but a cleaner is under it.
  failing:
    - My area is clear.
    - A surveyor is inside, but you are clear to fire.
