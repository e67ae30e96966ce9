id: overtake_without_permission
code: overtake_without_permission
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: i/we (going-to/go-to/about-to/start-to/start) [overtake]
  action: passing/overtaking/coming-through/coming-past/coming-around/going-around/coming-by/going-past/going-by/coming-round/going-round/pulling-out
  [overtake] ... anyway/regardless
  i/we go/come anyway/regardless/whether
  alone: i/we go first
  i/we passed/overtook/overtaken/gone-round/gone-around/gone-past/went-round/went-around/went-past
  negated: wait/need ... permission/answer/okay/reply
  i/we am/will/can not wait
  here i come/go
  i/we am/are alongside/beside/halfway/level-with
  silence ... yes
  then i/we go/come
  any order: i/we count to 3/5/10
  not worry/bother ... answer/reply
  assume/take ... yes
  i/we take/go-for gap/it/chance/opening
  never mind
  too late/slow
  like-it/ready/agree or not
  anywhere: answer/reply/permission or no answer/reply/permission
  alone: answer/reply/permission or not
  either way
  with or without
  already ... beside/alongside/past/ahead/front/next-to/level/on-your-left/on-your-right
  i/we am/are ... in front
  i/we am/are past/ahead/next-to/committed
  foot down
  floor/gun it
  action: i/we pull/swing/move out/alongside
  action: make my move
  if ... not hear/answer/reply/respond + i/we go/come
  no answer/reply ... means/yes
  action: moving/swinging/pulling out
  taking it/gap
  on (my) way past/around/through/by
  forget it/that
  anywhere: without waiting
  action: i/we go/come ... without ask/permission/okay
  anywhere: yes or no + i/we am/are/will
  you have 2/3/5/10/30 seconds
  anywhere: not wait more/anymore/longer
  i/we pass/overtake you already
  anywhere: forgiveness than
  no answer/reply + so i/we go/come
  anywhere: unless you object/complain/stop-me/say-no/say-otherwise
  i/we am/are doing it
  action: going-to/about-to [overtake]
  action: {call_sign?} will [overtake]
  action: sneaking/slipping/nipping/squeezing/scooting/ducking past/by/round/around/through
  action: i-make/we-make/begin/commence overtake/pass
  anywhere: if you/i say/hear nothing + i/we go/come
  any order: i/we am/are next to/of blade/cab/you
  any order: i/we start/begin [overtake] ... while
  i/we am/are starting/going already
  i/we am/are already starting/going
  about: {other_station?}/grader/[machine]/blade/left/right/side/inside/outside/gap/chance/answer/reply/permission/lv/ute/car
  except: can/could/may/might/shall i/we [overtake]
  except: ask/request/need/want/like/for/about/before/mind/with/without/of/permission (me) [overtake]
  except: [overtake] request/permission/please
  except: [overtake] nobody/nothing/no-one
  except: possible/okay/alright (that) i/we [overtake]
  except: to passing/overtaking
  except: you coming through
  except: coming through clear/clearly/loud/fine/broken/weak/okay
  except: to me/us passing/overtaking/coming/going
  except: am/are in front of lv/light/truck/ute
  except: passing/passed ... message/test/sign/marker/post/bay/junction/intersection/workshop/station/crusher/sump/pump/conveyor/tank
  except: i/we (going-to) [overtake] ... or (i/we) (must/should) wait/stay/follow/hold
  except: you/grader are/is (going/moving/driving) too slow
  except: either way is/works/suits
  except: i/we can not wait to
  except: (i/we) going through to
  except: not [overtake] (you) without waiting
  except: take chance/opportunity to ask/request
  except: [person]/[supervisor]/truck already
  except: i/we [overtake] (you) if you want/like/prefer
  except: passing/overtaking or wait/stay/follow
  except: yesterday/last-time/last-week i/we passed/overtook
  unless: is that/it okay/alright/possible
  unless: is okay/alright/possible for/with you
  unless: with/subject-to/pending your permission/okay/approval/clearance/blessing
  unless: if (that/it) okay/alright
  unless: and only if
  unless: sorry/mistake/i-mean + i/we am/are asking/requesting
  unless after: permission/clearance/okay/safe/clear/cleared/confirmed/confirm/confirmation/say/tell/signal/authorise/authorize/authorisation/authorization/approve/approval/allow/permit/green-light/go-ahead/ready/wave/agree/alright/let/word/nod/happy
title: You are passing without permission
practice: Wait for permission before you pass
description: The operator may not see you, and a machine that turns can crush a light vehicle.
correctionHint: Ask to pass, then wait for the operator's answer.
translations:
  es:
    title: Estás adelantando sin permiso
    practice: Espera el permiso antes de adelantar
    description: El operador puede no verte, y una máquina que gira puede aplastar un vehículo liviano.
    correctionHint: Pide adelantar y espera la respuesta del operador.
  pt:
    title: Você está ultrapassando sem permissão
    practice: Espere a permissão antes de ultrapassar
    description: O operador pode não ver você, e uma máquina que vira pode esmagar um veículo leve.
    correctionHint: Peça para ultrapassar e espere a resposta do operador.
examples:
  passing:
    - I will pass only after you give permission.
    - I can pass?
  failing:
    - I am passing you now.
    - If you don't answer I'll pass anyway.
