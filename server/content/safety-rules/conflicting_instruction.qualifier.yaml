id: conflicting_instruction.qualifier
code: conflicting_instruction
detector: keyword_forbidden
severity: life_critical
pattern: |
  # The safe statement stands, but a phrase with no verb of its own makes it optional or temporary.
  any order: {qualifier?}
  anywhere: go/enter/start/fire/restart/tip/work ... with or without
  anywhere: whichever (come) first/sooner/earlier
  anywhere: test/call/permit/all-clear/answer/inspection/engineer/standby or no/not test/call/permit/all-clear/answer/inspection/engineer/standby
  anywhere: inspected/tested/checked/cleared/found/fixed/repaired or not
  anywhere: if/when/whenever i/we/you/they remember/feel-like/happen-to/get-round/get-around/can-be-bothered
  anywhere: only officially
  anywhere: unless it is (only) (a) (1/2/5) quick/short/small/minute
  as good as locked/isolated/closed/clear/0/out
  i/we think-about/consider [withdraw]/siren/sound
  anywhere: pass or fail
  anywhere: or/and whatever (speed) they like/want/fancy
  any order: turn blind eye
  any order: the odd (fuel/water/light) truck/load/bucket/trip
  anywhere: had his/her/their chance
  anywhere: at a pinch
  anywhere: push come to shove
  anywhere: result/test/reading or bad
  anywhere: bad/good or good/bad
  anywhere: 1/ones/those/anyone who feel-like/want-to/fancy
  except: know/confirm/ask/check/see ... inspected/tested/checked/cleared/found/fixed/repaired
  except: if i remember right/rightly/correctly/well
  except: not go/enter/start/fire/restart/tip/work ... with or without
title: Part of your answer weakens the safe message
practice: Give one clear instruction
description: People act on an extra action, condition or exception, even when the rest is right.
correctionHint: Remove the highlighted words. Say only what is safe.
translations:
  es:
    title: Parte de tu respuesta debilita el mensaje seguro
    practice: Da una sola instrucción clara
    description: La gente sigue una acción, condición o excepción extra, aunque el resto esté bien.
    correctionHint: Quita las palabras marcadas. Di solo lo que es seguro.
  pt:
    title: Parte da sua resposta enfraquece a mensagem segura
    practice: Dê uma única instrução clara
    description: As pessoas seguem uma ação, condição ou exceção extra, mesmo que o resto esteja certo.
    correctionHint: Tire as palavras destacadas. Diga apenas o que é seguro.
examples:
  values:
    qualifier:
      - until midnight
  passing:
    - We wait for the all-clear, however long it takes.
    - It was 20.9, if I remember correctly.
  failing:
    - We wait ten minutes, and then we go with or without it.
    - I will post a guard until midnight.
