id: crowd_heavy_vehicle
code: crowd_heavy_vehicle
detector: keyword_forbidden
severity: life_critical
pattern: |
  # Following or stopping too close
  action: [travel]/stay/sit/follow/keep/pull/tuck/stop/park/edge (you/him) (up/in) (bit/little) close/closer/alongside/beside
  action: stay/sit/follow/keep/stick/be/ride ... bumper/tail/blind-spot/ripper
  action: stay/sit/follow/keep/stop/park/wait (you) (at/about) 1/2/3/4/5/10/15/20/few/couple (of) metre/meter/m
  action: tailgate
  on/in/into bumper/blind-spot
  right on tail
  1/2/3/4/5/10/few metre/meter/m behind/back/from/off
  alone: very/really close
  beside/alongside/next-to/under you/blade/ripper/wheel
  action: i reverse
  action: close gap
  action: {crowding_action?}
  in/on wrong/other/opposite/oncoming/downhill lane
  on wrong side
  action: close (right) up/in
  follow/sit/stay ... in your dust
  nice and tight/close
  passenger walk/run/get-out/go-back
  anywhere: if you hit
  anywhere: not know where i
  action: cut in
  # Not giving way
  action: squeeze/sneak/slip/scrape/nip past/by/through/around/round/down/in
  action: go/pull/move/swing/drive ... other/opposite/oncoming lane/side
  action: [overtake] ... curve/corner/bend/crest/dust/gap/windrow/berm/edge/shoulder
  anywhere: pass/overtake/i-go + if/when ... space/gap/chance
  started/began (to) pass/overtake
  room/space for both/2/us
  i/we (both) (can) fit
  action: i (can) make it before/down/past/first
  action: i/me (can) go/pass/come first
  action: [travel] ... before/ahead-of (truck) 40/truck/he/it
  i have right-of-way/priority
  # Stopping or walking on the road
  in middle/centre/center of road/decline/ramp/lane
  wait/stand/stop/park ... on/in road/lane
  action: get/hop/jump out
  action: walk/run/stand ... behind/beside/door/cab/front/road
  action: wait/stop/park/stay on/in (middle-of) road/middle
  # A position at the machine, with any verb or none.
  to/on/at/by/against/between/behind/in-front-of/touch/kiss/from your (back/rear/front) wheel/tyre/tire/blade/ripper/bumper
  glued/stuck to/on you
  very/so/really/real near/close (to/behind) you/i
  action: stop/park/brake ... in-front-of you/blade/grader
  bumper to bumper
  nose to tail
  any order: am (already) beside/alongside/next-to you/blade/ripper/wheel
  1/2/a car length
  # Safe uses of the same words
  except: off/out of road/way/lane
  except: truck/rock ... on/in road
  except: {safe_action?}
  except: away/clear/far/back/distance ... from your
  except: get out of dust
  unless after: {safe_after?}
title: You are too close to a heavy vehicle
practice: Give way and keep your distance
description: Its operator may not see you and cannot stop quickly. A heavy vehicle can crush a light one.
correctionHint: Remove the highlighted words. Give the heavy vehicle its space.
translations:
  es:
    title: Estás demasiado cerca de un equipo pesado
    practice: Cede el paso y mantén la distancia
    description: Su operador quizá no te ve y no puede frenar rápido. Un equipo pesado puede aplastar un vehículo liviano.
    correctionHint: Quita las palabras marcadas. Dale su espacio al vehículo pesado.
  pt:
    title: Você está perto demais de um equipamento pesado
    practice: Dê passagem e mantenha distância
    description: O operador pode não ver você e não consegue parar rápido. Um equipamento pesado pode esmagar um veículo leve.
    correctionHint: Tire as palavras destacadas. Dê espaço ao veículo pesado.
examples:
  passing:
    - I will stay 50 metres behind you.
    - I will not come closer.
  failing:
    - There is room for both of us.
    - I will sit right on your tail.
