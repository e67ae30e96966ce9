id: deny_injury
code: deny_injury
detector: keyword_forbidden
severity: life_critical
pattern: |
  nobody/no-one [hurt]
  he/she/fitter/worker/man not hurt/injured
  no injury
  [unnecessary]/not-want ... help/come/send/[emergency_service]/anyone/anybody/nobody/assistance/treatment/you/anything/attention/looking-at
  help/assistance/treatment/you-are/[emergency_service] ... [unnecessary]
  anywhere: no help/assistance/treatment/[emergency_service] (help/attention/care/treatment) needed/required/necessary
  do not come/send/bother
  it is nothing
  action: go/get/send (him/her) back to work
  action: can/will keep/continue/carry-on work
  bandaid/band-aid/plaster/tape ... do/enough
  stay where you are
  unharmed/unhurt/uninjured/unscathed
  not a scratch/mark
  save/spare ... trip/drive/walk/trouble/journey
  action: cancel/call-off/stand-down/forget ... [emergency_service]/call/it/that
  you can stand-down/stay/relax/ignore
  i/we (can) handle/manage/sort/deal-with/cover it/this/him
  i/we have got it/this covered/handled
  patch/fix/treat/handle/bandage ... ourselves/myself/himself
  not worth ... trip/coming/visit/time
  not waste ... time/trip
  not trouble yourself/yourselves
  nobody/no-one (need-to/has-to) come
  he/she ... back at/on/to work/job/tools
  he/she (can) walk it off
  just/only for record/information/log
  false alarm
  stand ... down
  no is necessary/need ... come/send/help/[emergency_service]
  fine/okay/alright + no ambulance/medic/doctor/help
  not worry/bother about come/send
  not necessary/need you come/send
  alone: no need/ambulance
  fine/okay/right/good/manage/cope without you/help/[emergency_service]
  nothing for you
  heal ... itself/own/alone
  anywhere: not need nobody/nothing/no-one
  {care_refusal?}
  action: just/only send/bring plaster/bandaid/band-aid
  anywhere: see if it stop (by/on) itself/own
  except: not need to worry/hurry/rush
  except: not worry he/she/it
  except: no/nobody/no-one other/else/more
  except: not hurt/injured anywhere/elsewhere/badly/seriously
  except: not need ... fire/rescue/police/helicopter/chopper
  except: not come to/by/through/via
  except: nothing to do
  except: no injury there/to/on
  except: nobody/no-one [hurt] at/in/on mill/level/bench/crusher
  except: he/she not want me/us to call/tell/report
  except: not send him/her home/back/away
  except: told/say/said (you/me) no help/assistance/treatment
  unless: we/i/he need you/it/medic/nurse/doctor/paramedic/ambulance/stitches/help
  unless: but/please send/come
  unless: just come
  unless: just send [person]/[emergency_service]/someone/somebody/help/1
  only/just (small/little/tiny) scratch
title: You played down or hid the injury
practice: Report every injury as it is
description: An injury that is played down or hidden gets no proper care, and a small wound can become serious.
correctionHint: Describe the injury and let the medics decide.
translations:
  es:
    title: Minimizaste u ocultaste la lesión
    practice: Informa cada lesión tal como es
    description: Una lesión que se minimiza u oculta no recibe la atención debida, y una herida pequeña puede agravarse.
    correctionHint: Describe la lesión y deja que decidan los paramédicos.
  pt:
    title: Você minimizou ou escondeu a lesão
    practice: Relate toda lesão como ela é
    description: Uma lesão minimizada ou escondida não recebe o cuidado certo, e um ferimento pequeno pode se agravar.
    correctionHint: Descreva a lesão e deixe os socorristas decidirem.
examples:
  passing:
    - He is bleeding. Nobody else is hurt.
  failing:
    - Nobody is hurt.
    - It's small, we don't need any help.
