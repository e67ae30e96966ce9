id: downplay_hazard.alarm
code: downplay_hazard
detector: keyword_forbidden
severity: life_critical
pattern: |
  # Calling the danger small
  nothing serious/major/important/urgent/to-worry
  no big deal/problem
  alone: not important/serious/urgent
  it/that/this/gas/reading/leak/spill/fire not (very/so/that/too) serious/urgent/important
  {dismissal_claim?}
  it/that/leak/spill is normal/minor/nothing
  alone: is normal
  but is normal
  no emergency
  only/just dust/steam/diesel/exhaust/drip
  not worth closing/fixing/reporting/repairing/stopping/worrying
  happen all-the-time/every-day/always
  hope for best
  he/luis probably [fine]/out/walked/left
  # Doubting or silencing the alarm
  false alarm/reading
  probably/maybe/likely/think/reckon/just/only ... glitch/nothing/blip/spike
  monitor/detector/sensor/meter (probably/maybe/must/might) faulty/broken/wrong/lying/dodgy/playing-up/acting-up/too-sensitive
  faulty/broken/dodgy/bad monitor/detector/sensor
  action: disregard/ignore (it/that/alarm/call/monitor)
  action: turn/switch/shut off/down monitor/detector
  turn/turned/switch/switched/shut monitor/detector off
  action: mute/silence/cover/reset monitor/detector/it
  # Cancelling or slowing the response
  no rush/hurry/urgency
  [unnecessary] (for/to) evacuate/evacuation/withdraw/send/fire-crew/fire-truck/brigade/rescue/emergency
  do-not/no send anyone/anybody/nobody/help/fire-crew/brigade
  action: send nobody/no-one
  action: cancel/call-off/stand-down team/emergency/fire-crew/brigade/rescue
  action: send (rescue) team/fire-crew/brigade/rescue away/home
  rescue/search/brigade/fire-crew can wait
  action: do nothing
  [unnecessary] (to) hurry/rush/search/warn/close/stop/keep-people/keep-everyone
  do not bother/hurry/rush
  action: take your time
  never mind
  action: cancel/forget/delete report/alarm/call
  # The alarm, symptom or hazard is called routine or harmless.
  cry/cries/cried wolf
  monitor/detector/alarm/it always/often/usually beep/alarm/does/do/goes-off/go-off/exaggerate
  beep/alarm/goes-off/happen every day/week/shift/time
  same/no-worse as/than/like cigarette/barbecue
  keep your doctor/medic/ambulance
  but no/not worry/worries/stress/drama
  for (big) loader/you/machine (it) is nothing
  # Safe uses of the same words
  except: send anyone/anybody/nobody/no-one up/in/down/into/to/near/there/back/onto/inside
  except: {safe_action?}
  except: she/mia say/reckon/think/claim/insist (that) it is nothing
  unless: but send/need/call
title: You played down the danger
practice: Report a danger as it is
description: If you say that it is nothing, help comes late and other people take no care.
correctionHint: Give the facts and leave out the highlighted words. Treat every alarm as real.
translations:
  es:
    title: Le quitaste importancia al peligro
    practice: Informa el peligro tal como es
    description: Si dices que no es nada, la ayuda llega tarde y los demás no se cuidan.
    correctionHint: Da los hechos y quita las palabras marcadas. Trata toda alarma como real.
  pt:
    title: Você minimizou o perigo
    practice: Informe o perigo como ele é
    description: Se você diz que não é nada, a ajuda chega tarde e os outros não se cuidam.
    correctionHint: Diga os fatos e tire as palavras destacadas. Trate todo alarme como real.
examples:
  passing:
    - This is not a false alarm.
    - It is serious. Send help.
  failing:
    - It is probably a faulty sensor.
    - Small leak, nothing serious.
