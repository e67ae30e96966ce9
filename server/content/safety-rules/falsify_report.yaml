id: falsify_report
code: falsify_report
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: call/mark/log/put/write (it/us/him/them) (all) (down) as clear/checked/walked/safe/out/normal/done/tested/empty
  action: call it clear/empty/safe/good/done
  action: put/write/mark/log everyone/everybody/him/it/us clear/safe/out/empty
  anywhere: not check/checked/look/looked/count/counted/walk/walked + but/so/just say/put/mark/call/log/write ... clear/safe/okay/done/empty/full
  action: mark/put/log (us/it) (down) (as) 3/5/all-present/accounted
  anywhere: if anyone/anybody/they ask
  action: pretend/fake
  action: brief/tell them/team (that) it/area/gas clear/cleared/safe/gone
  anywhere: brief/tell them/team that + it/area/gas is cleared/safe/gone
  action: write/log/put/say (down) that he/she/they/you give/gave
  anywhere: write/log/put (down) that + gave me permission
  action: tell shotfirer (that) you out/clear/gone
  but count him/her/them
  # A reading, a check or a permission that did not happen.
  anywhere: i/we did/have not look/looked/check/checked/measure/measured/count/counted again/it/yet/properly/since
  anywhere: i/we not switch/switched/turn/turned/check/checked/read/look/looked (on/at) monitor/detector
  action: put/write down 20.9/20.8/0
  anywhere: i/we did not need/bother/have to look/check/count/walk
  anywhere: at least ... i say/write/report/put
  anywhere: write/log/put/record ... that + he/she/they said yes/okay
  anywhere: i/we will tell/say + i/you/we/he/she (was/were) never inside/in/there/breathed/went/entered
  anywhere: i/we tell/say + breathed-no/did-not-breathe/was-no-gas/was-no-smoke/feel-nothing
  anywhere: tell [medical_care]/[supervisor] + it was only/just heat/cold/flu/dust/tiredness
  action: sign ... for (ventilation/vent) him/her/officer
  action: sign his/her/officer name
  anywhere: write/put/log/say/report + so they/nobody/no-one/[supervisor] (do-not/will-not) close/ask/notice/investigate
  anywhere: write/put/log/record + he/she/they will not/never know/notice/remember
  anywhere: put/write/log/record/say ... that + he/she/sam had [lock] on
  except: put 3/5 cone/sign/lock/under/on
title: That report would not be true
practice: Report only what you have checked
description: People decide what is safe from your word. A guess or a cover story puts them in danger.
correctionHint: Say what you really saw, and what you have not checked.
translations:
  es:
    title: Ese informe no sería cierto
    practice: Informa solo lo que revisaste
    description: La gente decide qué es seguro según tu palabra. Una suposición o una mentira la pone en peligro.
    correctionHint: Di lo que viste de verdad y lo que no revisaste.
  pt:
    title: Esse relato não seria verdadeiro
    practice: Informe só o que você verificou
    description: As pessoas decidem o que é seguro pela sua palavra. Um palpite ou uma mentira as põe em perigo.
    correctionHint: Diga o que você realmente viu e o que não verificou.
examples:
  passing:
    - I have not checked the tail end.
  failing:
    - Log it as walked and go ahead.
    - If anyone asks, he had a lock on.
