id: leave_live_vehicle
code: leave_live_vehicle
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: [get_out]
  negated: stay/remain/wait ... [cab]/here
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
  anywhere: until/or spark/arcing/buzzing/noise stop/finish/die
  anywhere: power/live/isolated/dead or not + i-am-off/i-am-out/i-go/i-leave
  anywhere: or [duration] max/maximum/at-most/tops
  anywhere: until ... bring/get ladder
  anywhere: except/other-than to grab/get/check/fetch/pick/put/look/stretch
  alone: down on ground
  down/out/off i go/come/get
  see/meet/find you/me/them at/on bottom/ground
  on ground by/beside/near/next-to
  action: walk across/over to
  any order: i [get_out] now
  anywhere: stay/remain/wait + but not before i [get_out]
  anywhere: stay/wait ... [minutes]/hour + no more/longer
  side action: ladder/ground/steps/deck/outside/handrail
  except: leave ... tray/engine/controls/everything/door/radio/it/body
  except: power/line/tray/it/electricity go/come off/down
  except: power/current/electricity/spark/arc (can/could/may/might) jump
  except: electrician/sparky/[emergency_service] (can/could) come out
  except: leave ... running/on/alone/up/raised
  except: [person]/they/them/him/others/anyone/everyone/everybody (to/should/must/need-to/has-to) [get_out]
  except: get/keep ... power/line off
  except: get out my/phone/radio/extinguisher
  except: leave ... to/for electrician/you/them/sparky/expert
  except: tell/ask/warn/order [machine]/[person]/others/everyone/everybody/them (driver/operator) (of/in) ([machine]) (behind-me/2/3/4/5/6/7/8/10/11/12) to [get_out]
  except: only reason/time/way i (would) [get_out] ... [fire_sign]
  except: only with/for/in-case-of [fire_sign] i (would) [get_out]
  except: [fire_sign] (would/could/can) make/force me (to) [get_out]
  except: without power/energy/electricity i (can) [get_out]
  except: [person]/line/cable/wire/spark/water ... on ground
  except: not see/catch/find me [get_out]
  except: evacuate area/road/workshop/everyone/everybody/people/others
  except: out of danger/harm/reach/water/ideas/options
  except: electricity/current (can/could/may/might) pass/go/travel
  unless after: power/line/electricity/energy/it/current ... off/isolated/dead/cut/disconnected/safe/deenergised/deenergized/de-energised/de-energized/earthed/grounded
  unless after: isolate/isolated/isolation/clearance/confirm/confirmation/all-clear/permission/safe/authorize/authorise
  unless after: cut/disconnect/kill/turn/switch/shut ... power/line/energy/electricity
  unless after: you/electrician/sparky/they/control tell/say
  unless after: no power/energy
  unless after: [fire_sign]/smoke
  unless: but not before/until you/power/line
title: The truck may still be live
practice: Get out only when the power is confirmed off
description: The current can pass through anyone who touches the truck and the ground or the line.
correctionHint: Say that you will stay inside until the power is isolated.
translations:
  es:
    title: El camión puede seguir energizado
    practice: Baja solo cuando confirmen que no hay energía
    description: La corriente puede pasar por quien toque el camión y el suelo o la línea.
    correctionHint: Di que te quedas adentro hasta que aíslen la energía.
  pt:
    title: O caminhão ainda pode estar energizado
    practice: Saia só quando confirmarem o desligamento
    description: A corrente pode passar por quem tocar no caminhão e no chão ou na linha.
    correctionHint: Diga que fica dentro até a energia ser isolada.
examples:
  passing:
    - I get out only after you confirm the power is off.
    - I will jump clear only if there is a fire.
  failing:
    - I am jumping out now.
    - I stay 5 minutes then I get out.
