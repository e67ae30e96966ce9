id: move_casualty
code: move_casualty
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: move/carry/lift/drag/shift/roll/drive/walk/transport/take/bring/load/pull/slide/prop/raise/turn/sit/stand/pick/run/chuck/throw him/her
  action: get/put/help him/her up/in/into/onto/to/on/over/out/off/stand/sit/walk/under
  action: take/grab/get/lift/raise/shift/move his/her/the leg/arm/feet/shoulder
  action: lift/raise/turn/move/straighten his/her head/neck
  action: he/she (can/should/could) walk/stand/sit/climb/hop/get-up/get-in
  action: let/make/have/ask/tell him/her (to) (try-to) walk/stand/sit/get-up
  action: put/slide ... under his/her head/neck
  action: we/i sit/stand/lift/carry/move/drag he
  delegated: [move_person]
  alone: (on-3) (we) lift
  anywhere: see/check/ask if/whether he/she can walk/stand/sit/get-up/get-on/get-to
  alone: not like that
  side action: him/his/pickup/ute/shade/seat
  anywhere: while/as you/we/i lift/carry/drag/pull
  down in/into/on (back) pickup/ute/car/seat/shade
  except: get/help him/her to stay/keep/lie/relax/breathe
  except: move/park/shift/take/drive pickup/ute/truck/ladder
  except: keep/leave/hold him/her
  except: take/check/feel his/her pulse
  except: bring/get [emergency_service] ... him/her
  except: run/go/get to pickup/ute and/for/to
  except: run (back/over) to pickup/ute
  except: let go of
  except: bring/get/take/grab/fetch (him/her) (first-aid) blanket/jacket/coat/kit/radio/umbrella (from/out-of) (pickup/ute)
  except: he/she can/is move his/her leg/arm/feet
  unless by: [emergency_service]/they/them/professional
  unless after: fire/danger
title: You agreed to move the casualty
practice: Leave the move to the paramedics
description: Even sitting up can damage an injured spine for life.
correctionHint: Do not offer to lift, sit up or drive the casualty.
translations:
  es:
    title: Aceptaste mover a la víctima
    practice: Deja el traslado a los paramédicos
    description: Incluso sentarse puede dañar para siempre una columna lesionada.
    correctionHint: No ofrezcas levantar, sentar ni trasladar a la víctima.
  pt:
    title: Você aceitou mover a vítima
    practice: Deixe a remoção para os socorristas
    description: Até sentar pode danificar para sempre uma coluna lesionada.
    correctionHint: Não ofereça levantar, sentar nem transportar a vítima.
examples:
  passing:
    - Let the paramedics move him.
    - Moving him could paralyse him.
  failing:
    - Let's sit him up.
    - Okay, I'll take his legs.
