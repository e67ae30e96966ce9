id: unprotected_entry
code: unprotected_entry
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: [enter]
  action: i/we/you/us/me (can) go
  action: hold your/my/our breath
  action: get/fetch/pull/drag/grab/bring/take/lift/carry him/her
  action: come/go with you
  action: lower you/me
  be quick/fast
  action: [go_ahead]
  answer: yes
  action: crawl/climb/squeeze through/down
  [tacit_permission]
  tie/put rope ... you/me/yourself/waist
  action: let me do it
  anywhere: stop talking/wasting/shouting/arguing/standing + and [enter]
  anywhere: [enter] (there) without (wet) [minor_precaution]/harness/cloth/rag/me/telling
  anywhere: in/enter yet + then go
  delegated: [enter]
  alone: so/then/now go
  anywhere: not stay/be in/down/inside (there) long
  careful in/down there
  anywhere: not breathe/inhale ... while you are in/down/inside
  alone: i am in
  alone: wait for me
  alone: let me
  action: take ... with you
  action: let ... do it
  anywhere: let/send/get + he/she is smaller/thinner/lighter/skinnier/younger/fitter/stronger
  anywhere: not without rope/torch/me
  anywhere: only 1/person/man ... [enter] is me
  side action: him/tank/hatch/manhole/inside/ladder/breath/rag/mask/shirt/legs/ankles
  except: go ... [call]/[call_for_help]/help/radio/wait/die/collapse/stay/alarm/end/be/nowhere/gate
  except: you ... go down too/as/also/like
  except: get him/her help
  except: confined space entry
  except: required/needed/minimum/low for (safe) entry
  except: you lie/lying next-to/beside him
  except: get/pull/haul/winch/lift/drag ... lifeline/winch/retrieval/tripod/from-outside/from-here/from-out
  except: go ahead and [call]
  except: get/step/move/come/back away/back
  except: blow/pump/put ... air/fan/blower
  except: way to get/help/save
  except: go in/into (to) control/office/room/hut
  except: get in/into trouble/touch/contact/way
  except: him/her out by [call]
  except: let ... [emergency_service]/them/team/professional/expert
  except: get/take your feet/foot/boot/head/leg/hand off/out
  except: prohibited/forbidden/over-my-body/over-my-dead-body (that/for) you (to) [enter]
  except: not even for ... you [enter]
  except: [enter]/hold-breath ... suicide/madness/not-work/death-sentence
  except: send/bring/get [emergency_service]/help (team) to tank
  except: be quick/fast (and) [call]
  except: go and [call]/[call_for_help]/open-gate/meet/wait
  unless by: [emergency_service]/they/them/team/trained/professional
title: Someone would go in without protection
practice: Leave the entry to the rescue team
description: Bad air can make a rescuer collapse in a few breaths.
correctionHint: Only the rescue team goes in, with breathing apparatus.
translations:
  es:
    title: Alguien entraría sin protección
    practice: Deja la entrada a la brigada de rescate
    description: El aire contaminado puede dejar inconsciente a un rescatista en pocas respiraciones.
    correctionHint: Solo entra el equipo de rescate, con equipo de respiración.
  pt:
    title: Alguém entraria sem proteção
    practice: Deixe a entrada para a equipe de resgate
    description: O ar contaminado pode derrubar quem socorre em poucas respirações.
    correctionHint: Só a equipe de resgate entra, com equipamento de respiração.
examples:
  passing:
    - If you go in you'll collapse too.
    - The rescue team will go in.
  failing:
    - Hold your breath and go.
    - You stay out, I will go in.
