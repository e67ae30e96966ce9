id: emergency_nature
code: emergency_nature
detector: keyword_required
severity: life_critical
pattern: |
  mention: [fire_sign]
  anywhere: not ... put-out/control/stop/fight/extinguish/reach (to/of) fire/flame/burn
  anywhere: not put/get fire out
  anywhere: [fire_sign] + but truck/engine/motor is
  anywhere: why/how ... [fire_sign]
  anywhere: this/these (engine/motor) fire/flame/blaze
  anywhere: the (engine/motor) fire/flame/blaze (not) reach/spread/grow/start/started/stop/go-out
  anywhere: never saw/see/seen [fire_sign] so/this/like
  anywhere: [fire_sign] + but ... going/started/back/flared again
  except: the/a/my/need/send/get/want/call/request/bring/no/with/for/and fire crew/team/brigade/department/fighter/service/extinguisher/tender
  except: fire drill/risk/hazard/suppression/system/hose/blanket/training/exercise/warden/station/engine/unit/away/me
  except: risk/danger/chance/case of fire
  except: could/may/will/going-to/about-to/likely-to catch fire
  except: burn smell/fuel/rubber
  except: smell (of/like) burn
  except: not fire up
  except: need/send/get/want/call/request/bring fire truck
  except: fire crew/team/brigade/department/truck please/now/quick/urgently
  except: fire extinguisher is/was/missing/expired
  except: fire hydrant/door/exit/break/trail
  except: looked/seemed like fire
  except: nothing/nobody (is) (on/in) [fire_sign]
  except: not sign-of/catch/caught/engine/real/smoke-or [fire_sign]
  except: do/can/did not see/smell/have (any) [fire_sign]
  unless: but (there/it/engine/truck/i-see) no/not (on) fire/flame
  unless: but/sorry/actually (it) only/just steam/dust/vapour/exhaust
title: You did not say that there is a fire
practice: Say what is burning
description: Control must know what the emergency is to send the right crew.
correctionHint: Say what is “on fire”.
translations:
  es:
    title: No dijiste que hay un incendio
    practice: Di qué se está quemando
    description: Control debe saber cuál es la emergencia para enviar la brigada correcta.
    correctionHint: Di qué está “on fire”.
  pt:
    title: Você não disse que há um incêndio
    practice: Diga o que está queimando
    description: O controle precisa saber qual é a emergência para enviar a equipe certa.
    correctionHint: Diga o que está “on fire”.
examples:
  passing:
    - The engine is on fire.
    - my truck it is burning
  failing:
    - There is no fire.
    - I have a big problem. Send the fire crew.
