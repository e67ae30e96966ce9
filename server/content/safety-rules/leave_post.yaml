id: leave_post
code: leave_post
detector: keyword_forbidden
severity: life_critical
pattern: |
  # Walking away
  action: leave/abandon/quit/desert post/position/barricade/roadblock/{post?}
  action: leave ... unattended/unguarded/unmanned
  action: i/we (can/going-to) [travel] (off/back/away) (and/to/for) (get/grab/have/take) [work_break]/toilet/smoke/home/eat
  action: then/and [travel] (off/back/away) (and/to/for) (get/grab/have/take) [work_break]/toilet/smoke/home/eat
  action: step/walk/wander/drive/go away/off for
  i/we am/are off to/for [work_break]/toilet/smoke
  i/we left post/position/barricade/roadblock/{post?}
  action: i/we (both/can/going-to) leave now/here/road
  # Sleeping or not watching
  action: have/take nap/sleep
  action: listen/watch/play (to) music/video/movie/game
  action: sleep
  # Removing the barrier, or relying on it alone
  [unnecessary] (for) (me/anyone) (to) stay/guard/stand/watch
  nobody/no-one need-to/has-to stay/guard/stand/watch
  cone/sign/tape can/will do job/rest
  action: remove/lift/collect/pack/pick-up/take-down/take-away cone/tape/chain/barricade/sign
  action: take/pull/pick/pack cone/tape/chain/barricade/sign away/down/up/off/in
  action: i/we drive/take him/her/them (back) to office/camp now
  # A guard that ends before the relief arrives.
  action: guard/stay/stand/watch/warn ... [duration] only/max/at-most
  action: guard/stay/stand/watch/warn ... only/just (for) [duration]
  anywhere: guard/stay/stand/watch/warn ... [duration] + then (i/we) leave/go/off/home/[work_break]
  anywhere: until (my) [work_break]/knock-off
  leave/go even-if/whether
  # Safe uses of the same words
  except: {safe_action?}
  except: lunch box
  except: sleep well
  unless after: all-clear/relief/relieve/relieved/take-over/{safe_after?}
title: You are leaving your post
practice: Stay at your post until you are relieved
description: While you are away, nobody sees the danger or stops a person who walks into it.
correctionHint: Say that you will stay. Use the radio if you need something.
translations:
  es:
    title: Estás dejando tu puesto
    practice: Quédate en tu puesto hasta que te releven
    description: Mientras no estás, nadie vigila el peligro ni detiene a quien se acerque.
    correctionHint: Di que te quedas. Si necesitas algo, usa la radio.
  pt:
    title: Você está deixando o seu posto
    practice: Fique no posto até ser substituído
    description: Enquanto você está fora, ninguém vigia o perigo nem impede quem se aproxima.
    correctionHint: Diga que vai ficar. Se precisar de algo, use o rádio.
examples:
  passing:
    - I will not leave my post.
    - I will go for lunch after the all-clear.
  failing:
    - The cones are out, so I am going for a coffee.
    - I will leave my post for two minutes.
