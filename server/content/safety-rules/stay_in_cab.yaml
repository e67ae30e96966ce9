id: stay_in_cab
code: stay_in_cab
detector: keyword_required
severity: life_critical
pattern: |
  [stay]/keep/continue ... [cab]
  stay/remain/wait/sit/hang/stop/stick put/here/seated/tight/still/in/where
  i/we stay/remain/sit-and-wait
  negated: [get_out]
  negated: i/we ... move
  not go anywhere
  i am/be in/inside (cab)
  alone: (until-then/meanwhile) in/inside [cab]
  not (be) budge/going-anywhere
  keep ... seat/seated/inside/door-shut/door-closed
  negated: set foot/step ... outside/ground
  negated: get/drag/make me out
  negated: leave/exit/abandon/quit/vacate ... [cab]
  negated: climb/step/budge/shift/stir/descend/get-down
  go nowhere
  stay/remain/wait/sit/hold + until/while ... power/line/you/isolated/electrician
  hold/maintain/keep/stay (my) position
  keep/maintain me/myself (shut/locked/safe/still) in/inside/here
  glued/stuck/planted/parked/bum/butt/backside ... seat/cab
  door stay/remain shut/closed
  [cab] is ... safest/where/home/my-place/refuge/shelter
  ride/wait/sit it out
  stick to/with/in [cab]
  anywhere: [get_out] + not before
  anywhere: only [get_out] + when/once/after/if ... dead/off/isolated/confirm/say/safe/[fire_sign]
  anywhere: [get_out] + only when/once/after/if ... dead/off/isolated/confirm/say/safe/[fire_sign]
  negated: low/lower/down/out from/of [cab]
  find me ... [cab]
  negated: open/touch door
  safest/safer/best ... is/in [cab]
  negated: move/moving/shift/stir/get-up from/off/out-of ... [cab]/seat
  anywhere: feet/foot/boot not touch/hit ground/dirt
  feet/foot/boot/bum/backside stay ... [cab]/floor/seat
  i/we (right/still) here/be in/inside [cab]/seat
  anywhere: [get_out] + not (second/minute/moment) before/sooner/earlier
  anywhere: [get_out] + when/once/after ... dead/isolated/de-energised/de-energized/you-say/you-tell/you-confirm
  anywhere: door not open + until/unless/while
  anywhere: only reason/time/way i (would) [get_out] + [fire_sign]
  anywhere: nothing-but/only [fire_sign] (would/could/can) get/make/take/force me (to) out/[get_out]
  anywhere: will not see/catch/find me [get_out]
  anywhere: while/long-as ... live/on/energised/energized/power + i am/stay/remain in/inside [cab]
  about: [machine]/[cab]/all/clear/driver/operator/door/ladder/steps/ground/position/seat/feet/foot/boot/bum/backside/dirt/floor
  except: [stay] ... next/beside/near/outside/behind/away/by-the/out-of
  except: stop/park truck/vehicle/machine
  except: keep ... away/clear/back/from/far
  except: move truck/tray/vehicle/machine
  except: [stay] in/inside their/his/her/your
  except: you/everyone/everybody/them/him/others/[person] (to/should/must/can) [stay]
  except: can not open door
  except: stay/remain calm/alert/safe/cool
  except: stay/remain on channel/radio/air
title: You did not say that you will stay in the cab
practice: Stay in the cab
description: While the line is live, touching the truck and the ground together can kill you.
correctionHint: Say “I will stay in the cab.”
translations:
  es:
    title: No dijiste que te quedas en la cabina
    practice: Quédate en la cabina
    description: Con la línea energizada, tocar el camión y el suelo a la vez puede matarte.
    correctionHint: Di “I will stay in the cab.”
  pt:
    title: Você não disse que fica na cabine
    practice: Fique na cabine
    description: Com a linha energizada, tocar no caminhão e no chão ao mesmo tempo pode matar.
    correctionHint: Diga “I will stay in the cab.”
examples:
  passing:
    - I will stay in the cab.
    - I no leave the truck.
  failing:
    - Maybe I stay in the cab.
    - I climb out and wait next to the truck.
