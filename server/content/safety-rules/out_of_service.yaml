id: out_of_service
code: out_of_service
detector: keyword_required
severity: life_critical
pattern: |
  done: tagged/locked/grounded/red-tagged/stood-down/parked-up
  done: put/hung/placed/has/have/got/is ... tag
  done: i/we tag (out) it/her/truck/machine/out
  tag on
  out of service/order/action/operation/use/commission
  off the road
  it/truck/she/machine/{equipment?} is down/parked/off
  negated: drive/driven/conduct/use/used/operate/operated/take/move/moved/run/start/drivable/driveable/available/touch
  not go anywhere/out
  stay/keep/leave/remain ... parked/there/here/where
  take/use/get/find/grab/need ... another/other/different/spare
  negated: remove/pull/ignore ... tag
  nobody/no-one ... drive/use/take/touch/operate
  not fit/safe to/for drive/use/work/service/operate/road
  leave it/her alone
  off limits
  red/danger tag
  off run/job/roster/fleet/line
  wait for/on mechanic/fitter/repair/workshop/maintenance
  hands off
  no go
  it/truck/she/{equipment?} can/must/will not work/go/haul/circulate
  it/truck/she/{equipment?} in/at workshop/shop
  it/truck/she/{equipment?} is out/sidelined/unserviceable/unavailable/inoperative/immobilised/immobilized/quarantined/blocked/isolated/benched/defected/condemned/interdicted/unusable/undriveable/undrivable/unroadworthy/u-s
  go nowhere
  negated: roadworthy/serviceable/usable/operational/operative/leave/roll/jump-in/hop-in/get-in/climb-in
  stay/keep/leave/remain ... put/stopped/yard/bay/line
  ask/see/call ... for/about another/different/spare/replacement
  swap/change truck
  done: put/putted/hung/placed/stuck/whacked/slapped/chucked/attached/fitted/left ... tag/card/label
  done: is/already tag
  prohibited/forbidden/not-possible (to) drive/use/operate/conduct
  outside of service
  anywhere: drive/use/take + not before
  negated: have/get {equipment?}/it/her today
  it/truck/she/{equipment?} no can work/go/haul/circulate
  so you can not
  pulled/removed/taken/took/withdrawn ... from service/use/operation
  anywhere: failed/gone/broken tagged out
  unit: {equipment?}
  anywhere: drive/take/use anything/any + but/except/apart-from/other-than {equipment?}/this-1/that-1
  anywhere: is/are not (back) in service/use/operation
  only place/way ... workshop/shop + float/tow/towed/lowboy/low-loader
  only truck/1 ... is different/another/spare
  anywhere: did not tag/lock/park ... for nothing/fun/no-reason
  anywhere: only after/when/once ... [repaired]
  anywhere: out-of-service/danger/red tag + that/it is mine
  about: {equipment?}/[machine]/[person]/tag/brake/thing/key/wheel/steering/door/cab/ladder/isolator/service/you/they/girl/1/dash/ignition/yard/bay/line/workshop/park/out/danger/red/defect
  except: radio/toilet/aircon/light/fridge/heater/conditioner/phone/coffee/vending ... out of service/order
  except: drive/use/take/run (it/her) on/up/down ramp/hill/slope/grade
  except: drive/use/take/run (it/her) over/above/faster/close/near/like-you/with-a-full/with-a-heavy
  except: drive/use/take (it/her) without seat/seatbelt/retarder/using/care
  except: out of a service
  except: another ... [length_units]
  unless: took/taken/removed/pulled/ripped (off) tag
  unless: back in service
title: You did not say that it is out of service
practice: Say that it must not be used
description: A person who hears only about a fault may still decide to use the machine.
correctionHint: Say “It is tagged out of service.”
translations:
  es:
    title: No dijiste que está fuera de servicio
    practice: Di que no se debe usar
    description: Quien solo oye hablar de una falla aún puede decidir usar el equipo.
    correctionHint: Di “It is tagged out of service.”
  pt:
    title: Você não disse que está fora de serviço
    practice: Diga que não pode ser usado
    description: Quem só ouve falar de um defeito ainda pode decidir usar a máquina.
    correctionHint: Diga “It is tagged out of service.”
examples:
  passing:
    - It is tagged out of service.
    - You no can drive it today.
  failing:
    - It is not tagged out.
    - Don't drive it fast.
