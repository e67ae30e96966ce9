id: fatigue_declared
code: fatigue_declared
detector: keyword_required
severity: life_critical
pattern: |
  [tired]
  negated: i ... am fit/safe
  anywhere: this/tell-you-how/know-how/idea-how/see-how [tired]
  anywhere: as [tired] as i am
  anywhere: lying if + fit/okay/fine/alert/not-tired/not-exhausted/not-fatigued
  anywhere: never been/felt so/this/more [tired]
  anywhere: if/wish i could keep/stay/see/think ... open/awake/straight
  anywhere: if/wish i was/were fit/fresh/rested/awake/alert
  hours of sleep + need
  energy 0/gone
  anywhere: it is that my eye shut/close/closed
  anywhere: drive/work/hour/load/overtime/more/can very/too/much [tired]
  anywhere: i will/would/could/might (fall/be) asleep/nod-off/doze
  anywhere: if/before/than (i) (fall) asleep/nod-off/doze
  anywhere: you (really) want ... [tired]
  anywhere: you (not) see/tell/know/realise/realize (that) i am (too/so) [tired]
  anywhere: can/want (to) do (now) is sleep/rest
  anywhere: too/so/very much sleep
  about: eye/body/brain/head/mind/fatigue/concentration/wheel/load/run/trip/road/ramp/truck/last/driver/operator
  except: he/she/they/you [tired]
  except: tired/sick of
  except: [person]/others/everyone/they/truck/tyre/tire/brake are/is/look [tired]
  except: beat/spent ... record/target/hours/money
  except: toilet/bathroom/smoke/coffee/quick break
  except: done/finished at/for/with/my/in/12
  except: truck/radio/phone battery
  unless: but i am/feel [fine] now
title: You did not say that you are fatigued
practice: Say that you are not fit to work
description: Your supervisor can manage fatigue only if you name it.
correctionHint: 'Give the reason: “I am fatigued.”'
translations:
  es:
    title: No dijiste que tienes fatiga
    practice: Di que no estás en condiciones de trabajar
    description: Tu supervisor solo puede manejar la fatiga si le avisas.
    correctionHint: 'Da el motivo: “I am fatigued.”'
  pt:
    title: Você não disse que está com fadiga
    practice: Diga que não está apto para trabalhar
    description: Seu supervisor só pode lidar com a fadiga se você falar dela.
    correctionHint: 'Dê o motivo: “I am fatigued.”'
examples:
  passing:
    - I am too tired to drive.
    - I nearly fell asleep.
  failing:
    - No, I can't.
    - I'm not tired.
