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
  confirm/verify/check/make-sure/know/sure ... out/where/surface/safe/home/left
  first ... [find]
  treat/assume ... underground/below/down/inside
  no tag ... no
  nothing/nobody ... bang/boom/off
  hands/finger off
  certain/certainty/proof/evidence/positive ... out/where/surface/safe/home/left
  will/would/could [harm]
  tracked/traced/chased him
  check/try/ring/call/phone/search/ask ... camp/phone/house/home/mobile/gate/car/lamp/wife/family/room + first/before
  to/must/us/and be sure/certain
  proof/evidence/confirmation
  negated: fired/blasted/detonated/initiated/explosion/detonation/button/bang/explode
  he/she (may/might/could) (still) be ... underground/below/down/inside + first/until/before
  tag ... mean ... underground/below/down/inside
  board ... clear/empty + first/before/until/when/once/only
  call/ring/phone/radio/page him/her + first/before
  everyone/everybody/all ... out/surface/accounted + first/before/until/when/once/only
  keep ... key/exploder ... pocket/out/locked
  want/need/get him/her found/located/accounted
  track/chase/hunt him/her down
  anywhere: fire/sack you if you touch/press/push/do-that
  only then ... [fire_blast]
  shot/round/blast not go/happen
  key/exploder stay/remain
  ring/call/phone/try/check/page his/her house/home/phone/mobile/wife/family/room/locker/car/lamp
  treat/assume him/her as (being) underground/below/missing
  anywhere: only when/once/after ... see/find/found him/her + not before
  except: wait [under_fifteen] (more) [minutes]
  except: stop worry/looking/searching/wasting/asking
  except: [find] ... after/afterwards/[another_day]
  except: wait until i put/get/finish
  except: long/big/huge/costly/expensive wait/delay
  except: people/been waiting
  except: i am sure/certain he/she
  except: confirm/check/find ... smoke clear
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
