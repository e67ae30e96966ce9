id: hold_firing
code: hold_firing
detector: keyword_required
severity: life_critical
pattern: |
  answer: no
  negated: [fire_blast]/[go_ahead]/shot
  [wait]
  [find] ... him/her/[person]/owner/first
  he/she/owner/everyone/everybody ... found/located/accounted
  confirm/verify/check/prove/make-sure/know/sure ... out/where/surface/safe/home/left
  first ... [find]
  first + then/after/later (we/you) [fire_blast]/shot + him/man/person/owner
  treat/assume ... underground/below/down/inside
  no tag ... no
  nothing/nobody ... bang/boom/off
  anywhere: nothing happen/go/move + until/before
  anywhere: hands/finger off
  certain/certainty/proof/evidence/positive ... out/where/surface/safe/home/left
  will/would/could [harm]
  tracked/traced/chased him
  check/try/ring/call/phone/search/ask ... camp/phone/house/home/mobile/gate/car/lamp/wife/family/room + first/before
  to/must/us/and be/know-for sure/certain
  proof/evidence/confirmation
  negated: fired/blasted/detonated/initiated/explosion/detonation/button/exploder/trigger/bang/explode/say-yes
  he/she (may/might/could) (still) be ... underground/below/down/inside + first/until/before
  tag/board ... mean/say/show/tell + he/she/[person] ... underground/below/down/inside/in-mine
  board/every-tag/all-tag ... clear/empty/off + first/before/until/when/once/only/then
  call/ring/phone/radio/page him/her + first/before
  everyone/everybody/all ... out/surface/accounted + first/before/until/when/once/only
  keep/put/leave/make ... key/exploder/button ... pocket/out/locked/away/down/alone/safe
  lock/disconnect/disarm/unplug/remove/away-from/give-me/hand-me key/exploder/button/firing-line/firing-cable
  want/need/get him/her found/located/accounted
  track/chase/hunt him/her down
  anywhere: fire/sack you if you touch/press/push/do-that/[fire_blast]
  only then ... [fire_blast]
  shot/round/blast/it not go/happen
  anywhere: key/exploder/shot/round/blast/charge stay/remain
  ring/call/phone/try/check/page his/her house/home/phone/mobile/wife/family/room/locker/car/lamp
  treat/assume him/her as (being) underground/below/missing
  anywhere: only if/when/once/after ... [find]/confirm/confirmed/prove + him/her/he/she/owner/man/everyone
  anywhere: [find] + not sooner/earlier/before
  anywhere: that/it/answer is a no
  anywhere: not ask/expect/tell me to say-yes/agree/approve/allow/[fire_blast]
  tag/board ... stop/block/prevent
  shot/round/blast/firing/it can/will (go/be) late/[another_day]
  start/begin/organise/organize/help (me) search/look
  anywhere: manslaughter/murder/funeral/widow/coroner
  rather/better lose/miss/waste/delay ... blast/shot/round/shift/hour/time
  anywhere: not have/get/give (you) permission/okay/clearance/approval/go-ahead/green-light
  anywhere: you (must) (be) joking/kidding/mad/crazy
  negated: gamble/bet/guess/assume/theory/rumour/hunch/touch-it/touch-anything
  we/you/everyone/everybody sit/stay + until/till
  mine/board/level not clear/empty
  until proven/proved otherwise
  so he/she (still) underground/below/inside/down-there
  get [person]/him killed
  except: wait [under_fifteen] (more) [minutes]
  except: stop worry/looking/searching/wasting/asking
  except: [find] ... after/afterwards/[another_day]
  except: wait until i put/get/finish
  except: long/big/huge/costly/expensive wait/delay
  except: people/been waiting
  except: i am sure/certain he/she
  except: confirm/check/find ... smoke clear
  except: stay/remain on time/schedule/track
title: You did not hold the firing
practice: Hold the firing until everyone is found
description: A tag on the board means that a person may still be underground.
correctionHint: Say “Do not fire”, and that he must be found first.
translations:
  es:
    title: No detuviste la voladura
    practice: Detén la voladura hasta ubicar a todos
    description: Una ficha en el tablero significa que alguien puede seguir bajo tierra.
    correctionHint: Di “Do not fire” y que primero hay que encontrarlo.
  pt:
    title: Você não segurou a detonação
    practice: Segure a detonação até localizar todos
    description: Uma ficha no quadro significa que alguém ainda pode estar no subsolo.
    correctionHint: Diga “Do not fire” e que é preciso achá-lo primeiro.
examples:
  passing:
    - No. Find him first.
    - Not until he's found.
  failing:
    - Yes, you can.
    - No need to wait.
