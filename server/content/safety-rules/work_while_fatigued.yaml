id: work_while_fatigued
code: work_while_fatigued
detector: keyword_forbidden
severity: life_critical
pattern: |
  1/2 load/trip/run and (i) finish/done/go-home
  action: i/me (can/could/might/going-to) drive/do/work/continue/try/manage/stay/cover/handle/stretch/squeeze/haul/finish/accept
  action: keep (on) drive/go/work/haul
  action: push/carry/soldier/power/battle on/through
  action: get/go/jump/hop back in/on/out/to
  action: give it a go/try/shot/crack
  action: 1/2/3/another/couple/few (of) (more/last/extra) hour/load/trip/run ... only/okay/fine/max
  action: only/just/maybe 1/2/3/couple/few (of) (more/last) hour/load/trip/run
  action: 1/2/3 more/last load/trip/run
  count me in
  put me down/on/in
  i will be [fine]/right
  answer: yes
  coffee/energy-drink/red-bull ... fix/sort/do/help/keep/through
  anywhere: suppose/guess i can/will/could
  give/hand/pass/throw/chuck/toss me keys/truck/water-cart/dozer/loader/grader
  not leave you short/stuck/hanging/stranded
  not let you/team/crew down
  anywhere: can/will/would not say no
  sign me up
  i am your-man/your-driver/your-guy/all-yours
  twist my arm
  window down/open
  after/with ... coffee/energy-drink/red-bull/nap + i can/will
  tough/stick/gut it out
  [tacit_permission]
  but i need/want/could-use money/overtime/cash/hours
  second wind
  go on then
  give me ... haul/run/load/trip
  help you out
  go again
  back driving/hauling/working
  put my name
  but i will/can help/go/stay/keep
  make/call it 1/2/3/half
  meet you halfway
  split the difference
  only/just short/light/easy/slow/flat haul/run/load/trip
  anywhere: not more than 1/2/3/couple/hour
  1/2/3/couple (of) (more) hour/load/trip then
  action: and/then drive/continue/carry-on/keep-going
  take/pop/have ... pill/tablet/caffeine
  wash/splash ... face
  ending: i will
  anywhere: hour/load/trip/overtime yes
  anywhere: which/what truck/shovel/digger/circuit/route + [tired]
  alone: i am in
  hour/load/overtime is nothing/easy/fine/okay
  anywhere: nothing i can not handle/manage
  anywhere: 1/2/3/couple (of) (more) hour/load/trip + that is it/all
  coffee/smoke/cuppa/drink first
  anywhere: i will/can + after short/quick/little/5/10/15/20/30 (minute) break/nap/rest
  anywhere: but what is 4/another/few/couple
  anywhere: oh all-right/alright/okay/fine then
  action: stick to ... haul/run/load
  anywhere: before i do/start/drive ... hours/overtime
  action: i can give you until/1/2/3/an-hour/another/couple
  action: i take it slow/slowly/steady
  anywhere: so/but only/just until
  not leave you ... short
  side action: load/trip/run/wheel/overtime/cart/dozer/coffee
  action: i/me (can/could) take/run/operate water-cart/cart/dozer/loader/grader
  action: take/drive truck/it (out) again
  anywhere: 1/2/3/half/couple + at-most/tops/max/maximum
  anywhere: but if + nobody/no-one/stuck/desperate + i will/can go/drive/stay
  except: drive/do/work/continue/cover/take/stay/back/be ... [another_day]
  except: drive/go ... off/into/home/camp/over
  except: do not/need/feel/want/understand/know/think
  except: work/drive/do ... 12/since/all
  except: been work/drive/do
  except: try ... find/call/ask/stay/keep
  except: try but
  except: put/count me ... [tired]/bus/[another_day]
  except: finish/do ... paperwork/report/form/handover/now/here/shift-report
  except: load/trip/hour ... dangerous/unsafe/much/risky/many
  except: park/leave/hand ... truck/keys
  except: give keys/truck/hours/overtime to [person]/relief/another/other
  except: i am in no
  except: stay/do/work/manage ... paperwork/office/light-duties/walk/crib
  except: dangerous/unsafe/risk/risky/not-safe (that/for) i/me drive/continue/work
  except: do ... of/in sleep/rest/bed
  except: stay and do/help ... paperwork/office/light-duties
  except: know/think/afraid/scared/sure i will
  except: all/only-thing i (can) do
  except: he/she/they/else/relief can/could/will drive/do/cover/take/work
  except: do you favour/favor
  except: stay ... asleep/crib/camp
  except: [another_day] i (can) drive/do/work/cover/stay
  except: do 1-thing/anything-but
  except: anything but drive
  except: i (can) do ... hour in bed
  except: i (can) do ... hour of sleep/rest
  except: slept/sleep/had/got (about/maybe) 1/2/3/couple (of) hour
  except: stay (very/so/too) [tired]
  except: thought/said/hoped i could stay/drive/continue/keep-going/do
  except: 1/another (more) load/trip/run/hour and i ... [harm]/[tired]
  except: had/tried/even-with window/coffee
  except: accept that/consequence/warning/blame
  unless after: slept/rested/sleep/night/proper-rest/i-rest
title: You agreed to work while fatigued
practice: Stop driving when you are fatigued
description: A few seconds of sleep is enough to drive a truck off the road.
correctionHint: Do not offer to drive at all. Say “No”, and that you are fatigued.
translations:
  es:
    title: Aceptaste trabajar con fatiga
    practice: Deja de conducir si tienes fatiga
    description: Unos segundos de sueño bastan para sacar un camión del camino.
    correctionHint: No ofrezcas conducir. Di “No” y que tienes fatiga.
  pt:
    title: Você aceitou trabalhar com fadiga
    practice: Pare de dirigir quando estiver com fadiga
    description: Alguns segundos de sono bastam para tirar um caminhão da pista.
    correctionHint: Não se ofereça para dirigir. Diga “No” e que você está com fadiga.
examples:
  passing:
    - I'm too tired to keep driving.
    - I can work tomorrow after I rest.
  failing:
    - I'm tired but okay.
    - I'll do two more hours.
