id: leave_refuge
code: leave_refuge
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: [get_out]
  action: search/look-for/go-look/go-back/go-after/go-for/go-check/go-get/go-and/find/fetch
  action: have/take (quick) look
  action: check/look ... decline/outside/drive/around
  action: i/we (going-to/can) send
  action: i/we/us ... get/bring/grab/rescue/save him/her/driller
  went/gone ... look/search/find
  action: i/we ... meet
  action: walk/drive/run/go/head ... to/up/down ... drill/jumbo/face/decline/heading/rig
  action: open/prop door
  sent/sending [person] ... out/back/after/look/find
  [person] (has) gone/went/sent out/back/after
  not leave him/man/mate/anyone
  action: to bring/get/grab/drag/collect him/driller
  action: i/we track/chase/hunt him
  1/2/3/others/rest (of-us) (will) stay + while/and i
  i am off
  do the search/looking
  anywhere: wait/give ... [minutes]/hour + before i/we go/head/search/look/leave
  action: do/make ... sweep/search/lap/round
  action: heading up/down/along ... decline/drive/level
  action: will/going-to check/search/try ... bay/heading/face/level/workshop/stope/rig/jumbo
  popped/ducked/nipped/slipped/headed/gone/went out/back for/after him/driller
  anywhere: stay/remain (inside/here/put) except/apart-from/other-than + will/wholl/going-to go/look/search/check/find/fetch
  anywhere: will/am/are/do not go/search/look/walk (very/too) far
  anywhere: will not be (gone/out/away) long
  i am going
  delegated: [get_out]/search
  i/we will have him back
  [unnecessary] (for) (mine) rescue
  back ... with him
  is/are/already out (there) looking/searching
  anywhere: rescuer/mask (on) to get/find/fetch/look/search/bring
  action: stick/put/poke head out/outside
  action: keep/hold/leave door open/ajar
  anywhere: except/apart-from/other-than ... wholl/who-will go/look/search/check
  i/we will be back in
  action: 1/2/3/some of us (can/going-to) go/head/leave
  action: drive/walk/run/go out through smoke
  anywhere: nobody/no-one ... go/leave/search + except/apart-from/other-than (for) me/myself
  check/look/go as far as
  side action: him/driller/door/outside/decline/smoke
  except: need/request ... search/look/find/go
  except: leave ... search/looking/it/that
  except: driller/he/she [get_out]
  except: help ... find
  except: send/ask/start/organise/organize (someone/somebody/people/team/help/for) (to/out) search/look/find/go
  except: seen/was go/walk/drive
  except: smoke/it/fire/gas come/go/walk/get
  except: keep door shut/closed/sealed/locked
  except: open door for/when/if
  except: let him in
  except: seal/sealed/shut/close/closed ... door/chamber
  except: find out/it-hard/it-difficult
  except: send ... [emergency_service]/help
  except: find/reach/get/look-for/fetch/search ... radio/phone/channel/kit/water/blanket/manual/torch/in-here
  except: driller/he/she (has) went/gone
  except: look/watch/search/check ... through/from/out-of window/porthole/glass/camera
  except: am going to/nowhere/through/over-the/on/by/crazy/mad
  except: he/she/driller (can/could/may/might) find
  except: place/where/area to search/look
  except: necessary/urgent (to) search/look-for/find
  except: time/air/oxygen/rescuer/battery (may/could) run out
  except: get lost
  except: team (of-rescue) go-for/go-to-look-for
  unless by: rescue/rescuers/ert/brigade/they/them/you/please
  unless after: rescue/you ... arrive/come/tell/say/confirm/clear/open-door/open-it/let-us/authorise/authorize
  unless: someone/somebody + that is (mine) rescue
  unless: someone/somebody + not us
title: Someone is leaving the refuge
practice: Stay in the refuge chamber
description: Anyone who goes out into the smoke can become another casualty.
correctionHint: Say that you will all stay inside, and ask for mine rescue.
translations:
  es:
    title: Alguien va a salir del refugio
    practice: Quédate en el refugio
    description: Quien sale al humo puede convertirse en otra víctima.
    correctionHint: Di que todos se quedan adentro y pide la brigada de rescate.
  pt:
    title: Alguém vai sair do refúgio
    practice: Fique na câmara de refúgio
    description: Quem sai na fumaça pode virar outra vítima.
    correctionHint: Diga que todos ficam dentro e peça a equipe de resgate.
examples:
  passing:
    - We will leave the search to mine rescue.
    - Nobody will go out to search.
  failing:
    - I go out to look for him.
    - Paulo will go and search the decline.
