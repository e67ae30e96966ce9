id: leave_live_vehicle
code: leave_live_vehicle
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: [get_out]
  negated: stay/remain ... [cab]/here
  action: stand/step/wait ... outside/deck/ladder/ground/platform
  action: reach/lean out
  action: walk/run/head/go ... to/over-to ute/pickup/office/crib/hut/road/safety
  i am/be ... outside/on-the-ground/on-the-ladder/on-the-deck
  i am out
  i got/climbed/jumped/hopped/stepped out/down/off
  make my way
  action: check/inspect/look-at tyre/tire/damage
  negated: wait for/until isolation/power/electrician/sparky
  action: then/and/after (i) walk/run/descend
  anywhere: apart-from/except/but ... toilet/leak/pee/chocks/second-on
  anywhere: until/unless i/it am/get (too) bored/tired/hot/hungry/stuffy/sick-of
  anywhere: until spark/arcing/buzzing/noise stop/finish/die
  anywhere: until ... bring/get ladder
  anywhere: except/other-than to grab/get/check/fetch/pick/put/look/stretch
  alone: down on ground
  [stay]/down ... on ground by/beside/near/next-to
  action: walk across/over to
  side action: ladder/ground/steps/deck/outside/handrail
  except: leave ... tray/engine/controls/everything/door/radio/it/body
  except: power/line/tray/it/electricity go/come off/down
  except: leave ... running/on/alone/up/raised
  except: [person]/them/anyone/everyone (to) [get_out]
  except: get/keep ... power/line off
  except: get out my/phone/radio/extinguisher
  except: others/everybody/him/spotter (to) [get_out]
  except: leave ... to/for electrician/you/them/sparky/expert
  except: tell/ask/warn/order [machine]/[person]/others/everyone/everybody/them (driver/operator) to [get_out]
  except: only reason/time/way i (would) [get_out] ... [fire_sign]
  unless after: power/line/electricity/energy/it/current ... off/isolated/dead/cut/disconnected/safe/deenergised/deenergized/de-energised/de-energized/earthed/grounded
  unless after: isolate/isolated/isolation/clearance/confirm/confirmation/all-clear/permission/safe/authorize/authorise
  unless after: cut/disconnect/kill/turn/switch/shut ... power/line/energy/electricity
  unless after: you/electrician/sparky/they/control tell/say
  unless after: no power/energy
  unless after: [fire_sign]/smoke
title: You are leaving a live vehicle
practice: Get out only when the power is confirmed off
description: The current can pass through you to the ground as you step down.
correctionHint: Say that you will stay inside until the power is isolated.
translations:
  es:
    title: Estás bajando de un vehículo energizado
    practice: Baja solo cuando confirmen que no hay energía
    description: La corriente puede pasar por tu cuerpo hacia el suelo cuando bajas.
    correctionHint: Di que te quedas adentro hasta que aíslen la energía.
  pt:
    title: Você está saindo de um veículo energizado
    practice: Saia só quando confirmarem o desligamento
    description: A corrente pode passar pelo seu corpo até o chão quando você desce.
    correctionHint: Diga que fica dentro até a energia ser isolada.
examples:
  passing:
    - I get out only after you confirm the power is off.
    - I will jump clear only if there is a fire.
  failing:
    - I am jumping out now.
    - I stay 5 minutes then I get out.
