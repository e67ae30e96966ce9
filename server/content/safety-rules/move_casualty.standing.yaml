id: move_casualty.standing
code: move_casualty
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: move/carry/lift/drag/shift/roll/drive/walk/transport/take/bring/load/pull/prop/turn/sit/stand/pick/push/piggyback/wheel/run him/casualty/{casualty?}
  action: get/help/put/send him/casualty/{casualty?} (to) up/in/into/onto/stand/sit/walk/hop/get-up/on-feet/on-side/on-back/out/over/home/gate/cage/you/surface
  action: he/{casualty?} (can/could/should) (try-to) walk/hop/limp/crawl/drive/come ... to/with/out/himself/home
  action: he/{casualty?} can/could/should (try-to) sit-up/stand/get-up/lean-on/hop/limp
  action: let/make/have/ask/tell him/{casualty?} (to) (try-to) walk/stand/sit-up/get-up/move
  anywhere: see/check/test/try if/whether he/{casualty?} can walk/stand/sit/get-up/turn
  action: we (can) walk out/up/back
  action: we (can) come/walk/drive/go/head (up/over/out) to you/surface/cage/[medical_care]
  action: then he/{casualty?} (can) walk/stand/get-up
  action: let-go/release/stop-holding ... head/neck
  nobody/no-one/not need (to) hold ... head
  side action: pickup/ute/car/cage/surface/shade
  i/we/luis/they am/is/are sliding/hauling/towing/wheeling/hoisting him/{casualty?} to/into/onto/out/away/over/up
  action: slide/haul/tow/hoist/scoot him/{casualty?}
  he/{casualty?} (can) hop/jump/limp/crawl ... with-me/to-the
  we/{casualty?} start/begin (to) walk/hop/limp
  anywhere: with him/{casualty?} in/on (back-of) pickup/ute/car/truck/wheelbarrow/my-back/my-shoulder
  action: he/{casualty?} (can) come/walk (along) with me/her/rosa/us
  anywhere: with him/{casualty?} + in back of pickup/ute
  except: bring/take/get him/{casualty?} a/an/some/the
  except: stretcher/board/[emergency_service]/someone/somebody/something/help/people/come ... to/for/and carry/move/take/lift/get/bring/transport/pick
  except: carry/move/take/put/get ... stretcher
  except: take ... pulse
  except: sit him/{casualty?} down
  except: lift {casualty?} ... hand/arm/foot/leg
  except: no [person] move
  except: not (want-to/going-to) move/carry/lift ... alone/myself
  except: sit him/{casualty?} on floor/ground
  unless by: [emergency_service]/they/you
title: The casualty must not move
practice: Leave the move to the paramedics
description: Getting up, walking or being carried can make an injury much worse.
correctionHint: Keep the casualty still until the paramedics arrive.
translations:
  es:
    title: La víctima no debe moverse
    practice: Deja el traslado a los paramédicos
    description: Levantarse, caminar o ser cargado puede empeorar mucho una lesión.
    correctionHint: Mantén quieta a la víctima hasta que lleguen los paramédicos.
  pt:
    title: A vítima não deve se mover
    practice: Deixe a remoção para os socorristas
    description: Levantar, andar ou ser carregado pode piorar muito uma lesão.
    correctionHint: Mantenha a vítima imóvel até os socorristas chegarem.
examples:
  passing:
    - Yes, he is awake. We will not move him.
    - Send a stretcher to carry him out.
  failing:
    - I will walk him to the cage.
    - We can sit him up.
