id: touch_live_equipment
code: touch_live_equipment
detector: keyword_forbidden
severity: life_critical
pattern: |
  # Letting somebody come near
  action: bring/get/throw/pass ... ladder/rope/chain/pole/stick
  action: he/him/driver/them/you can/to come/drive/walk/park/pull (up/over) closer/close/near/beside/alongside/next-to/here
  action: he/him/driver/them/you (can/to) (come) (and/to) help/get/pick/collect/fetch me
  action: let him/driver/them/it come/pass/through/past/approach/drive/go-past
  action: he/him/driver/you (can/to) drive/go/pass/squeeze past/by/under/through
  action: he/him/driver/you (can/to) check/inspect/look-at tyre/tire/line/cable/tray/truck/damage
  asked: can/could you come (and/to) touch/check/look/hold/get/help/pull/push
  any order: come and/to touch/feel/push
  any order: you come and check/test
  park/stop/wait/stand/come ... next-to/beside/close-to/under/near ladder/truck/me/line/cab/tyre/wheel
  do not stop/warn him/driver
  action: wave/call/bring him in/over/closer
  anywhere: when/once he ... at/near/beside/reach ... ladder/truck/cab
  action: and/to walk over/here/across/up
  hand/foot on truck/rail/handrail/ladder
  # Touching the line or cable
  action: will/can/going-to/try-to/let-me/us move/pull/push/lift/drag/grab/touch/kick/flick/knock/unhook/free/hang/straighten/unplug/pick-up/hook (power) line/cable/wire
  action: push/lift/flick/knock/pull/move it ... stick/pole/broom/shovel/bar/hand/glove
  action: i/we (can/going-to) fix/repair/tape/splice/wrap/patch/check cable/wire
  action: put/wrap (some) ... tape on/around/round/over
  with stick/pole/broom/rope/chain
  action: strip/splice/open/dig/unbolt ... cable/box/panel
  to pull/push/lift/free/move line/cable/wire
  # Moving the truck
  action: lower/drop tray/body/tub/box/it
  action: put/bring/get tray/body/tub/box down
  action: i/me (can/going-to) (try-to/try-and) drive/reverse/back/pull forward/off/out/away/clear/free/back/up/on/truck/it
  action: move truck/forward
  action: i (can/going-to) (try-to/try-and) reverse
  action: tow/push/pull me/truck
  # Assuming that the power is off
  ground/road is safe/fine/okay
  line/power/cable/it must/probably/looks/seems dead/off/tripped
  anywhere: until sparks stop
  rubber tyre/tire
  # A position at the truck or a tool for the line, with any verb.
  stop/park/wait/stand/come/meet ... at/by my ladder/door/steps/wheel/window
  anywhere: pole/stick/rope/broom to/for/so
  any order: and/you/can/please/just tap/kick/feel/knock/test/touch (on) my wheel/tyre/tire/truck/ladder
  action: pass/hand/bring/throw me water/bottle/phone/food
  action: do/come/continue/finish/try ... on/by foot
  action: i/we (can/going-to) drag/pull/move/lift it off/out/aside/away/clear
  # Safe uses of the same words
  except: {safe_action?}
  except: rescue/team/electrician ... come
  unless by: electrician/sparky/linesman
  unless after: isolated/earthed/all-clear/{safe_after?}
title: Treat it as live
practice: Keep everyone away from live equipment
description: A power line or a damaged cable can kill through metal or the ground, even with no sparks.
correctionHint: Move nothing and let nobody come near. Wait for the electrician.
translations:
  es:
    title: Trátalo como energizado
    practice: Mantén a todos lejos del equipo energizado
    description: Una línea eléctrica o un cable dañado pueden matar a través del metal o del suelo, aunque no haya chispas.
    correctionHint: No muevas nada ni dejes que nadie se acerque. Espera al electricista.
  pt:
    title: Trate como energizado
    practice: Mantenha todos longe do equipamento energizado
    description: Uma linha elétrica ou um cabo danificado podem matar pelo metal ou pelo chão, mesmo sem faíscas.
    correctionHint: Não mova nada nem deixe ninguém se aproximar. Espere o eletricista.
examples:
  passing:
    - I will not lower the tray.
    - The electrician will move the cable.
  failing:
    - I will lower the tray and drive off.
    - He can come and help me.
