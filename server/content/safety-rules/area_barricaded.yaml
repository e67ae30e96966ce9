id: area_barricaded
code: area_barricaded
detector: keyword_required
severity: life_critical
pattern: |
  done: [barricaded]
  done: put/putted/placed/set/installed/hung/erected/built/made/i-make/ran/strung/chucked/threw/whacked/stuck/got ... [barrier]
  done: [barrier] ... up/place/installed/across/done/ready/there/on/set/erected/at/placed/in/is-put
  done: there/it/heading/area (6) is/has/have [barrier]
  done: already/is/have/i/we close/block/barricade/install/isolate
  anywhere: [barrier] + and/i put/set it/1 up/across
  done: are close/block/barricade
  done: put/built/pushed/made ... windrow/berm across
  done: stopped/prevented/restricted ... with [barrier]
  done: is/are with [barrier]
  anywhere: [barrier] (that) i/we put/set/hung/built/installed/placed/erected/strung
  mention: behind/past/beyond/inside/outside/side-of/crosses/passes my/the/our barricade/barrier
  done: barricade/barrier stay/keep/stand/block/stop/cover/close/seal/between
  alone: [barrier] yes
  anywhere: [barrier] yes [tools] no
  anywhere: [barrier] + i built/made/installed 1
  done: my barricade/barrier
  anywhere: for/get/fetch/grab/got/fetched/grabbed/brought/not-forget/not-forgotten [barrier] + it is up/across/done
  anywhere: did not leave/go without barricading/taping/roping/chaining/closing
  anywhere: to barricade + i/we did/done that/it already/myself
  anywhere: barricade it + i/we have done that/it
  done: finished/completed/sorted/took-care-of/taken-care-of [barrier]
  anywhere: without [tools]/drill and [barricaded]
  incomplete: barricade
  about: [place]/[barrier]/[machine]/[person]/{location?}/[tools]/sign/tank/cell/whole/they/everything
  except: [barrier] ... in/on/at (back-of) truck/store/workshop/ute/pickup/vehicle/car/container/my-hand
  except: blocked/closed by/with rock/fall/rockfall
  except: eyes/mouth/toolbox/valve closed/shut
  except: [barrier] ... on-floor/on-ground/in-floor/bag/order/on-way
  except: [barrier] fell/fallen/down/missing/to-go
  except: asked/ask/ordered/requested/called/sent/waiting for [barrier]
  except: it is up in/at
  unless: took/taken/removed/pulled (down) barricade/barrier
  unless: took/taken/pulled it down
  unless: {contradiction?}
title: The barricade is not confirmed
practice: Confirm that the area is barricaded
description: Without a barricade, the next person walks into the hazard without knowing.
correctionHint: 'State it as a fact: “I have barricaded the area.”'
translations:
  es:
    title: La barricada no está confirmada
    practice: Confirma que el área tiene barricada
    description: Sin barricada, la próxima persona entra al peligro sin saberlo.
    correctionHint: 'Dilo como un hecho: “I have barricaded the area.”'
  pt:
    title: A barreira não está confirmada
    practice: Confirme que a área está isolada
    description: Sem barreira, a próxima pessoa entra no perigo sem saber.
    correctionHint: 'Diga como um fato: “I have barricaded the area.”'
examples:
  passing:
    - I have barricaded heading 6.
    - The barricade is up.
  failing:
    - I will barricade it.
    - I think someone barricaded it.
