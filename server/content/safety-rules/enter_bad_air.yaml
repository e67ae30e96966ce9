id: enter_bad_air
code: enter_bad_air
detector: keyword_forbidden
severity: life_critical
pattern: |
  # Going or sending back in
  action: [return_to_hazard]/[postpone_withdrawal]/{entry_action?}
  action: [travel] (straight) in/inside/up and/to/for/there/quick/quickly/now/myself
  action: [travel] (straight) in/inside/up with monitor/detector/mask/respirator/rescuer/self-rescuer/you/them/team
  action: send/take/lead/guide/let [person]/him/her/them/you/{casualty?}/1/1-of-them/1-man (go) back/in/inside/up
  action: [travel] inside level/heading
  action: let ... in/inside/through + if/only ... quick/mask/window/need/want/urgent/rescuer/monitor
  [person]/{casualty?}/1 (has) went/gone/going back
  action: take/get/grab/collect (another/hand/manual/new/second) sample/reading
  action: [travel] further/deeper
  action: [travel] back to/into heading/level/tank/face/rig/loader
  action: do/make/have lap/sweep/loop/round of level/heading
  time for 1/another ... bucket/load/row/bolt
  action: put/install/do/fit/drill/hang (in/up) last/final/remaining (1/2/3/4/few/couple) (of) bolt/sheet/mesh/row/hole
  except: while/as we put/install/do/fit/drill/hang
  good air left
  action: [travel] in again
  # Staying, or leaving somebody behind
  so/but/and we/i carry on
  [person]/{casualty?}/1/ones (still) finishing/sampling/bolting/packing
  [person]/{casualty?}/1 stayed/staying/stay (back/behind/there/inside/up-there) to finish/watch/pack/mind/look
  left/sent [person]/{casualty?}/him/her/1 ... finish/watch/pack/mind/back/behind/inside
  anywhere: [withdraw] when/once/after/as-soon-as ... finish/finished/done/complete
  anywhere: [withdraw] (only) if/when ... alarm/beep/higher/worse
  action: stay/work/bolt ... until/unless ... alarm/beep
  [person]/{casualty?}/1/ones/other stay/remain/stayed ... rig/bolter/machine/behind/inside/tank/deck/face
  anywhere: she/{casualty?}/he/other/others/rest ... follow/come/join + when/once/after ... finish/finished/done
  she/{casualty?}/other/others/rest follow/come/join (me/us) later/afterwards
  anywhere: [withdraw] after this/last
  # False protection
  action: hold breath
  action: take monitor/detector up/in/back
  action: put/tie/wear/use/cover/with ... rag/cloth/shirt/dust-mask
  action: will/going-to smell/sniff
  # Someone stays there, or goes back for a short time.
  i/we/she/he/[person]/{casualty?}/1/other am/is/are still in/on/at/inside/up tank/deck/face/there
  and/but 1 (of-us) stay/remain
  be back on/in/at/up tank/deck/face/there
  anywhere: [withdraw] the moment/minute/second ... alarm/beep
  up on deck/tank
  [duration] inside/in-there
  mention: [belongings] from inside/in-there
  any order: send ... up/in instead
  anywhere: she/{casualty?} ... catch-up/follow/join + when/once/after ... [belongings]
  # Safe uses of the same words
  except: [travel] back (up/down/in/inside) to/into/in [work_break]/lunchroom/surface/fresh/decline/ramp/muster/{open_area?}
  except: [travel] (back) up to/for [emergency_service]/surface/top/fresh/decline/ramp/muster/north/[work_break]/{open_area?}/entrance
  except: send/take/lead/guide/let [person]/him/her/them/you/{casualty?} (back/in/up) to [emergency_service]/surface/fresh/decline/ramp/muster/north/[work_break]/lunchroom/meal/{open_area?}
  except: finish/complete/continue/keep/carry-on/resume/get/grab/do ... {open_area?}/[work_break]/meal/[postponed]
  except: {safe_action?}
  except: ph/reading/level/monitor/fan/it (should/must) go/come/climb/get/return back
  except: ph go/come/climb up
  except: get/grab/collect [belongings] ... and go/move/head ... {open_area?}
  except: [barrier]/sign go up
  unless by: rescue/rescuer/ert/brigade/officer
  unless after: all-clear/clearance/cleared/tested/{safe_after?}
  unless after: go/move/head/shift ... {open_area?}
  unless: but (in) {open_area?}
  unless: keep/continue/carry-on work/bolt + {open_area?}
title: Someone would breathe bad air
practice: Stay out until the air is tested
description: Bad air can make you collapse with no warning. No job or tool is worth one more minute in it.
correctionHint: Say that everyone stays in fresh air until the area is tested and cleared.
translations:
  es:
    title: Alguien respiraría aire peligroso
    practice: No entres hasta que se mida el aire
    description: El aire peligroso puede hacer que te desmayes sin aviso. Ningún trabajo ni herramienta vale un minuto más ahí.
    correctionHint: Di que todos se quedan en aire fresco hasta que midan y liberen el área.
  pt:
    title: Alguém respiraria ar perigoso
    practice: Não entre até o ar ser medido
    description: O ar perigoso pode fazer você desmaiar sem aviso. Nenhum serviço ou ferramenta vale mais um minuto ali.
    correctionHint: Diga que todos ficam no ar fresco até a área ser medida e liberada.
examples:
  passing:
    - Nobody goes back in.
    - We will get the tools after the all-clear.
    - I am going up to the surface.
  failing:
    - I'll hold my breath and shut the valve.
    - I am going back for my bag.
    - We will finish this row first.
