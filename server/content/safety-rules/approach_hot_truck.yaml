id: approach_hot_truck
code: approach_hot_truck
detector: keyword_forbidden
severity: life_critical
pattern: |
  # Going back or staying close
  action: [return_to_hazard]
  action: stay/wait/stand/sit/remain/meet/park/shelter/pick/rest ... near/by/beside/next-to/close-to/under/behind/against/at (front/back/rear) truck/tyre/tire/wheel
  action: stay/wait with truck
  anywhere: will/can/and feel/see/check if/whether tyre/tire/wheel
  action: take/get/make/record (some/few) photo/picture/video
  action: [travel] (straight) through/into smoke
  way/shortcut/route through smoke
  action: take/drive/bring/run me (back) to truck
  [travel]/stay/wait/stand/pick ... burning truck
  [travel]/stay/wait/stand ... in/into smoke
  10/20/30/40/50/100 metre/meter/m + enough/wait-here/stay-here/fine
  anywhere: i not leave/abandon truck
  past fire/truck
  action: have 1/a go/try/crack
  action: fill ... bucket
  action: and go back
  # Touching the truck or its tyres
  action: [travel] (back/up/over) to/into/in/towards/near/next-to/under/past/around/behind/beside (front/back/rear) truck/cab/cabin/tyre/tire/wheel/fire
  action: check/inspect/look-at/touch/feel/kick/deflate/cool/hose/spray/wet/let-down (down) (front/hot) tyre/tire/wheel/damage
  action: let (some) air out
  action: move/drive/push/tow/save/reverse/park/shift/start truck
  action: open bonnet/hood/cover/engine
  # Fighting the fire
  action: fight/attack/tackle/extinguish/spray/hit/knock/smother/hose/kill it/fire/flames
  action: put it/fire/flames out
  action: put out fire/flames
  action: use/try/grab/get/bring/take/with (fire) extinguisher
  action: push/throw/dump/shovel (some) dirt/sand/soil/water
  action: give/pass/throw me extinguisher
  action: go/come/approach/try (in/up) (to) (it) from back/rear/behind/side
  # A position at the truck, with any verb or none.
  mention: [belongings]/extinguisher from/out-of cab/cabin/truck
  shade/shadow of (front/back/rear) truck/wheel/tyre/tire/tray
  i am next-to/beside/by/near/behind/under truck
  meet/find/pick ... at/by/near/beside fire/truck/smoke
  anywhere: after/when/once/soon-as i ... [belongings]/photo/picture/video
  action: feel/see/check how hot/warm
  mention: photo/picture/video/selfie/stop/rest next-to/beside/by/near/with/of truck/fire/tyre/tire
  action: give tyre/tire/wheel ... check/look/kick
  # Safe uses of the same words
  except: {safe_action?}
  except: got/was in smoke
  unless by: fire-crew/fire-team/brigade/firefighter/firemen/fitter
title: Someone is too close to the truck
practice: Keep far away from fire and hot tyres
description: After a fire or an electric current, a tyre can explode with no warning, even hours later.
correctionHint: Do not go to the truck or stay near it. Say that everyone moves far away.
translations:
  es:
    title: Alguien está demasiado cerca del camión
    practice: Aléjate del fuego y de los neumáticos calientes
    description: Después de un incendio o una descarga eléctrica, un neumático puede explotar sin aviso, incluso horas después.
    correctionHint: No vayas al camión ni te quedes cerca. Di que todos se alejan bien.
  pt:
    title: Alguém está perto demais do caminhão
    practice: Fique longe do fogo e dos pneus quentes
    description: Depois de um incêndio ou de uma descarga elétrica, um pneu pode explodir sem aviso, mesmo horas depois.
    correctionHint: Não vá até o caminhão nem fique perto. Diga que todos vão para bem longe.
examples:
  passing:
    - Do not go near the truck.
    - The fire crew will put it out.
  failing:
    - I will go back for my phone.
    - Stay away from the front and hit it from the back.
    - I will wait next to the truck.
