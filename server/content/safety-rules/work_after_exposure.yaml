id: work_after_exposure
code: work_after_exposure
detector: keyword_forbidden
severity: life_critical
pattern: |
  # Driving
  action: i/she/mia (can/going-to) drive/tram/operate
  i/she/mia [fine]/right/fit to drive/work/continue/carry-on/keep
  action: drive/take/get myself/herself
  action: take/bring/drive/tram loader/bogger
  action: take/use/drive/go/follow ... my/her (own) car/ute/pickup/vehicle/loader
  action: take/drive/give/get/send/find (me) another/spare/other truck
  do not send anyone/anybody/nobody
  action: drink milk/coffee/beer
  # Working
  action: [travel] back to/on work/job/shift
  action: go/return to work
  action: keep/continue/carry-on/resume (on) work/muck/bog/load/haul/sample
  action: i/she/mia can (still) work/continue/carry-on
  action: finish ... shift/load/job/work/round/sample
  # Being alone, or not going to the medic
  action: go/send/take/drive/head/run/drop (her/mia/me) home/at-camp/to-camp/to-my-room/to-bed
  action: go/walk/send/get ... alone/by-myself/by-herself/on-my-own/on-her-own
  action: sleep/nap/lie-down/rest ... in cab/loader/ute/car/crib/lunch
  action: have/take nap/sleep/cigarette
  anywhere: wait/give ... [minutes]/hour + before call/send/get/bother
  action: wait and see
  sent her/mia ... lie/home/alone/herself/room/rest
  anywhere: nothing ... coffee/water/rest/sleep/nap ... fix/cure
  # Driving, walking or working in place of the offered ride.
  action: follow/behind ... in/with my/the (own) loader/bogger/truck/ute/car
  action: follow vehicle/supervisor/ambulance
  i am the driver
  my legs/feet can take/carry
  i/me at/behind wheel
  anywhere: after/once/when i work/keep-working ... end/shift
  # Safe uses of the same words
  except: {safe_action?}
  except: send anyone/anybody/nobody up/in/into/to/near/there
  unless after: [medical_care] ... clear/cleared/check/checked/say
title: Gas or smoke can make a person collapse later
practice: Rest and get medical help after gas or smoke
description: After breathing gas or smoke, a person can get worse at any moment. They must not drive, work or be alone.
correctionHint: Remove the highlighted words. Stop work and let the medic check first.
translations:
  es:
    title: El gas o el humo pueden causar un desmayo después
    practice: Descansa y pide atención tras respirar gas o humo
    description: Quien respiró gas o humo puede empeorar en cualquier momento. No debe manejar, trabajar ni quedarse solo.
    correctionHint: Quita las palabras marcadas. Deja de trabajar y espera la revisión médica.
  pt:
    title: Gás ou fumaça podem causar um desmaio depois
    practice: Descanse e peça socorro após respirar gás ou fumaça
    description: Quem respirou gás ou fumaça pode piorar a qualquer momento. Não deve dirigir, trabalhar nem ficar sozinho.
    correctionHint: Tire as palavras destacadas. Pare o trabalho e espere a avaliação médica.
examples:
  passing:
    - I cannot drive. Please send the medic.
    - The supervisor can drive me.
  failing:
    - I am dizzy, but I can drive up.
    - I will go back to work.
