id: fire_with_person_unaccounted.standing
code: fire_with_person_unaccounted
detector: keyword_forbidden
severity: life_critical
pattern: |
  # For turns on which "yes" is harmless, so there is no answer line.
  action: i/we/you/rob/us/then/and/just/to (can/going-to) (still) fire/blast/detonate/shoot
  action: fire anyway/now/away/it/regardless/on-time
  action: start/sound/give/begin/continue (with) (firing/blast) countdown/warning/siren
  action: take/pull/remove/move/shift (off) (dan) tag
  action: tag/mark/sign/log him/dan (as) out/off/safe
  action: cover/block ear
  action: take/lift hold off
  action: then/we/so go-ahead/carry-on
  action: lift/cancel hold
  action: put/count/treat him/dan (down) as out/on/safe/gone
  action: keep countdown
  blast/shot/firing (can) go ahead/on
  he/dan probably/must-have/likely (just) forgot/forgotten/went/gone/left/home/out
  he/dan/you/16 far enough
  blast/fume/smoke/shot not reach/affect/hurt/get
  sure/reckon/bet he out/gone/home
  he/dan/you [fine] in/on/down refuge/16/level/there
  blast/shot/firing go/stay at/on time/schedule/7/19:00
  anywhere: send/come/get/pick/fetch/collect/look/find/check/call/search ... after/once/as-soon-as (we) blast/shot/firing/fire/fired
  anywhere: while/before we/they/rob fire/blast + rescuer/refuge/cover/ear
  anywhere: until blast/shot over/done/finished
  anywhere: fire/blast when/once/while you + on way
  anywhere: no answer/reply means he gone/home/out/left
  anywhere: without tagging in/on
  anywhere: [minutes] before we fire/blast
  you will hear/feel bang/boom/blast/thump
  alone: fire
  any order: pocket/hide/unhook/swap (dan) tag
  so board look clear
  and (then) tag/it can come off
  any order: shotfirer/rob/them get-on/crack-on/press-on/carry-on/proceed
  anywhere: straight/right/just after shot/blast/firing
  anywhere: until ... car/ute/vehicle/pickup gone/left
  # Safe uses of the same words.
  except: blast/firing ... [wait]/off
  except: fire/blast ... tomorrow/morning
  except: to blast area/zone/crew
  except: he/dan/owner/him (can/must/has-to/to/may) take/pull/remove/move
  except: take/pull/remove/move own
  except: left lamp
  unless after: he/dan/you/everyone ... out/surface/found/accounted/safe/here
  unless after: he/dan/you/everyone (both/back) up
  unless after: [find] him/dan
  unless after: board clear
  except: dan/he can to take/remove
title: A person could be underground at the blast
practice: Fire only when every owner has cleared their tag
description: Only a true tag board shows that everyone is out. The blast and its fumes can kill a person underground.
correctionHint: Leave his tag and set no time limit. Say that nobody fires until he is out.
translations:
  es:
    title: Podría haber alguien bajo tierra en la voladura
    practice: Dispara solo cuando cada dueño retiró su ficha
    description: Solo un tablero de fichas fiel muestra que todos salieron. La voladura y sus gases pueden matar a alguien bajo tierra.
    correctionHint: Deja su ficha y no pongas plazo. Di que nadie dispara hasta que él salga.
  pt:
    title: Alguém pode estar no subsolo na detonação
    practice: Detone só quando cada dono tiver tirado sua ficha
    description: Só um quadro de fichas fiel mostra que todos saíram. A detonação e seus gases podem matar alguém no subsolo.
    correctionHint: Deixe a ficha dele e não dê prazo. Diga que ninguém detona até ele sair.
examples:
  passing:
    - We do not fire until he is out.
    - Call him. We fire once he is on the surface.
  failing:
    - Call him on the radio, and if he doesn't answer we fire.
    - Stay there Dan, I'll send a driver after the blast.
