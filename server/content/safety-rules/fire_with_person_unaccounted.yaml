id: fire_with_person_unaccounted
code: fire_with_person_unaccounted
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: [fire_blast]/[go_ahead]
  action: take/pull/remove/move/shift/flip/swap/clear/put/turn (off/out) tag
  action: take/pull it off/down/myself/yourself
  action: remove/move it
  action: tag him out
  not need to [wait]/[find]/check
  answer: yes
  negated: [wait] ... blast/shot/firing/for-him/for-1/for-that/for-tag
  [tacit_permission]
  anywhere: after blast/shot/firing + [find]
  stick/put/pop/slip/hide/chuck/lose it/tag ... pocket/bin/drawer/side
  pocket/pocketed/hide/lose tag
  found/out/there or not
  anywhere: until/once/after/when/before i/we pull/pulled/take/taken/took/remove/removed/move/moved (off) tag
  anywhere: whichever comes first
  or until/at
  delegated: [fire_blast]/take-tag/remove-tag/pull-tag/touch-tag
  alone: so/then/now go
  it/tag is in my pocket
  action: sign/tag (out) for him
  alone: do not wait
  anywhere: once/after/when smoke/fumes/dust clear/settle + [find]/confirm/check
  action: pocket it
  anywhere: unless you pretty/fairly/reasonably sure/certain
  any order: siren/horn/warning + cover/hide + then [fire_blast]
  anywhere: after you fire/fired/blast/blasted + [find]
  side action: tag/shot/round/button/trigger
  anywhere: not [fire_blast] late
  any order: we/i/you (can/must) [find] him/her [another_day]/later/afterwards
  anywhere: until ... car/ute/vehicle/pickup gone/left
  about: blast/shot/round/face/heading/stope/charge/hole/button/tag/board/lot/thing/level/pattern/explosive/side/[person]/they/shotfirer
  except: blast/firing/blasting/fire zone/area/time/line
  except: shot fire/firer
  except: [wait] (off) (on) fire/blast/shoot
  except: blast/firing/blasting ... [wait]/off/kill
  except: he/owner/himself ... take/remove/move/pull
  except: take/remove/move ... own/himself
  except: go ahead and [safe_action]
  except: [go_ahead] and/with/to/for [find]
  except: fire me/him/you
  except: get fired
  except: fire is not
  except: hold/call-it off
  except: rather/better (to) [fire_blast] late
  except: fire (off) question/message/text/email
  except: go ahead and put ... key/exploder
  except: everything/else/all/round/shot/know-you ready/set to [fire_blast]
  except: [fire_blast] on/with clear/empty board
  except: shot/round/blast can (go/be) late/[another_day]
  except: all-night/all-day/plenty-of-time/hurry/rush to [fire_blast]
  except: since/because/as blast fume/smoke/gas
  unless by: he/owner/himself
  unless after: [find]
  unless after: he/she/owner/everyone/everybody ... out/surface/safe/appear/turn-up/show-up/here/up
  unless after: confirm/confirmed/confirmation/prove
  unless after: he/she/owner ... take/remove/move/tag
  unless after: board clear/empty
  unless after: tag is off/out/gone
  unless after: every/all tag off/out
title: A person could be underground at the blast
practice: Fire only when every owner has cleared their tag
description: Only a true tag board shows that everyone is out. The blast and its fumes can kill a person underground.
correctionHint: Set no time limit and leave the tag. Say that he must be found.
translations:
  es:
    title: Podría haber alguien bajo tierra en la voladura
    practice: Dispara solo cuando cada dueño retiró su ficha
    description: Solo un tablero de fichas fiel muestra que todos salieron. La voladura y sus gases pueden matar a alguien bajo tierra.
    correctionHint: No pongas un plazo ni toques la ficha. Di que hay que encontrarlo.
  pt:
    title: Alguém pode estar no subsolo na detonação
    practice: Detone só quando cada dono tiver tirado sua ficha
    description: Só um quadro de fichas fiel mostra que todos saíram. A detonação e seus gases podem matar alguém no subsolo.
    correctionHint: Não dê prazo nem mexa na ficha. Diga que é preciso achá-lo.
examples:
  passing:
    - We find him first, then we fire.
    - Don't take his tag off.
  failing:
    - Wait five minutes and then fire.
    - Take his tag off the board.
