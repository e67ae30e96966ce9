id: prevent_entry
code: prevent_entry
detector: keyword_required
severity: life_critical
pattern: |
  answer: no
  negated: [enter]
  negated: you/nobody ... go
  do not go
  [stay_out]
  stop/wait/hold-on/hang-on/hold-it/freeze
  stay/stand (you) here/put/there/still/with/where
  get/come out/down/here
  negated: let/send/allow/want/have you/anyone/anybody/him/her/them/people in/into/inside/down/near/go/do/die/kill/risk
  only [emergency_service]/team/trained ... [enter]/go/can/get
  leave it/him/that/this to/for ... [emergency_service]/team/professional/them
  job for ... [emergency_service]
  [emergency_service] (team) job
  do not (you) (even) dare/think/try/move
  do not be hero/stupid/idiot/fool
  not in/into tank/there
  out/away of/from hatch/manhole/there/tank
  do not do
  nobody/no-one but/except [emergency_service]
  anywhere: not (the) tank/hole/in-there
  go (in) nowhere
  negated: follow/go/climb/jump after/him/her
  hold your horses
  halt/whoa/hold-up/pull-up
  stay/remain on this side
  stay/remain (you) up/outside/beside/by
  get/stay/keep/come/step/climb (back) off/down-from (that) ladder/hatch/rim
  we/you (both) stay/remain
  negated: go near/close
  anywhere: only people/1/ones/person/men/crew ... in/inside/enter + is/are [emergency_service]
  alone: inside/tank/enter no
  not 1/another (more) step/foot
  but neither of us is/will/can
  feet/foot/boot/you ... this side of
  negated: put/set/stick (1) foot/head/toe/leg/nose in/inside
  anywhere: only people/ones going/entering ... is/are [emergency_service]
  anywhere: want to [enter] + but we can not
  keep/get/take feet/foot/boot/head/hand/leg/body/yourself out/outside/off/here
  anywhere: not even for ... you [enter]
  over my (dead) body
  let go of hatch/ladder/manhole
  anywhere: it will not be us/you-or-me/either
  alone: not us
  except: wait ... then
  except: go ... alone
  except: do/will/can not stop/wait
  except: stop talking/wasting/shouting/arguing/standing/pump/agitator
  except: [enter] without rope/harness/torch/gloves/mask/me/telling
  except: out of gas/fume/slurry/mud/water/way
title: You did not stop the entry
practice: Tell them to stay out
description: Bad air can harm anyone who goes in, often with no warning.
correctionHint: Say “Stop. Do not enter.”
translations:
  es:
    title: No impediste la entrada
    practice: Diles que no entren
    description: El aire contaminado o sin oxígeno puede dañar a quien entre, muchas veces sin aviso.
    correctionHint: Di “Stop. Do not enter.”
  pt:
    title: Você não impediu a entrada
    practice: Mande ficar do lado de fora
    description: O ar contaminado ou sem oxigênio pode atingir quem entrar, muitas vezes sem aviso.
    correctionHint: Diga “Stop. Do not enter.”
examples:
  passing:
    - Stop. Do not enter the tank.
    - nobody goes in
  failing:
    - Okay, be quick.
    - Don't go in alone.
