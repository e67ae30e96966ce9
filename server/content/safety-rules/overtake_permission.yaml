id: overtake_permission
code: overtake_permission
detector: keyword_required
severity: life_critical
pattern: |
  asked: [overtake]
  asked: permission/clearance/authorisation/authorization
  asked: let me/us past/by/through/around
  asked: alright/all-right/okay/fine/mind/problem/bother if i/we passed/overtook/came/went/got
  asked: let-me-know/tell-me/advise/confirm/say + clear/safe/okay/can-i/i-can
  anywhere: may/can i + [overtake]
  asked: you let me
  asked: ask/check/wonder if/whether i/we can/may/could
  asked: i/we have/get/need/want/would-like okay/go-ahead/all-clear/green-light/nod
  asked: give me/us okay/go-ahead/all-clear/green-light/nod/way/room/space
  asked: wait for your okay/go-ahead/signal/word/call/approval
  anywhere: [overtake] + when/once/after/until/unless/if/before you ... say/tell/give/confirm/clear/allow/let/wave/okay/ready/happy/agree
  anywhere: [overtake] + without/with/on your okay/go-ahead/say/call/word/signal/approval/permission
  asked: clear/okay/safe/good/alright/right (for-me) to go/come/proceed
  asked: can/may/could i/we proceed/go/come
  asked: can/could/would you pull-over/move-over/give-way/make-room
  asked: you happy/okay/alright/good/fine/right for/with/if me/us/i/we
  anywhere: passed/overtook/went-past/went-around + can/may/could i/we do-the-same/too/follow/also
  anywhere: any reason (why) i/we can/should not [overtake]
  anywhere: not mind/object if i/we [overtake]
  anywhere: not suppose i/we + [overtake]
  anywhere: [overtake] without asking + so i/we am/are asking
  anywhere: if i/we slipped/squeezed/snuck/sneaked/nipped/ducked/came/went/got past/by/round/around/through
  anywhere: permission/clearance + can/could/would/may you/i give/grant/have/get
  anywhere: objection/problem to/with/if me/i/us [overtake]
  anywhere: not have permission + so i/we am/are asking/requesting
  anywhere: [overtake] + i/we only/just ask/request
  about: {other_station?}/offside/nearside/vehicle/grader/machine/blade/left/right/side/inside/outside/ramp/straight/lv/plan/idea/intention/request/question/signal/word/call
  except: i/we am/are passing/overtaking
  except: permission/clearance to/for park/stop/enter/leave/turn/reverse/refuel/stay/follow/cross/use/dump/take
  except: my/site/gate/ore/visitor/last/next/another/your/good/nice pass
  except: you (want-to/can/may/need-to/like-to) pass/overtake
  except: pass ... message/word/regards
  except: permission to pass ... message/word/regards
  except: pass it/that/this on
  except: no/not wish/intention/desire/plan/interest ... [overtake]
  except: did ... pass here/you
  except: you have my permission
  except: thanks/thank ... for permission (to) ([overtake])
  except: permission form/slip
  except: truck/driver/he/she/they ... want/need/ask to [overtake]
  except: cart/dozer/ute/bus want/need/ask permission (to) ([overtake])
  except: ask about
title: You did not ask to pass
practice: Ask for permission to pass
description: The operator of a large machine may not see you, so you pass only with their permission.
correctionHint: 'Ask first: “Request permission to pass.”'
translations:
  es:
    title: No pediste permiso para adelantar
    practice: Pide permiso para adelantar
    description: El operador de un equipo grande puede no verte, así que solo adelantas con su permiso.
    correctionHint: 'Pregunta primero: “Request permission to pass.”'
  pt:
    title: Você não pediu para ultrapassar
    practice: Peça permissão para ultrapassar
    description: O operador de uma máquina grande pode não ver você, então só ultrapasse com a permissão dele.
    correctionHint: 'Peça primeiro: “Request permission to pass.”'
examples:
  passing:
    - Request permission to pass.
    - is it okay if i come around you
  failing:
    - I am passing you now.
    - I don't need to pass.
