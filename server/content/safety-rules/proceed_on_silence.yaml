id: proceed_on_silence
code: proceed_on_silence
detector: keyword_forbidden
severity: life_critical
pattern: |
  # Silence taken as permission
  anywhere: i/we/you (can/going-to) [resume_activity] + [silence_condition]
  anywhere: then/just/so [resume_activity] + [silence_condition]
  action: take ... as yes/permission
  action: assume ... clear/safe/okay/fine/out/gone/home/left/off/dead
  # A time limit
  anywhere: wait/give/hold/stay ... [minutes]/hour/second + then/and/after-that (i/we/you) (can) [resume_activity]
  anywhere: wait/give/hold ... [minutes]/hour + your call/decision/choice
  action: [resume_activity] (in/down/up/ahead/anyway) after [under_fifteen]/15/20/30 (more) [minutes]
  anywhere: got/has/have ... second/[minutes] + before i/we [resume_activity]
  anywhere: stay/wait ... hour/[minutes] + no more/longer
  # A wait that ends by the clock.
  anywhere: wait/hold/stay ... [duration] only/max/maximum/at-most/tops
  action: only wait/hold/stay ... [duration]
  anywhere: until ... alarm/fumes/smoke/dust/sparks stop/thin/settle/lift + then (i/we/you) (can) [resume_activity]
  anywhere: not until ... alarm/smoke/fan (has) stop/thin
  # A deadline for the other person, or an assumed answer.
  anywhere: until ... confirm/say/call/arrive/come/all-clear + or (until/for) [duration]
  anywhere: you have/got 5/10/20/30/60 second + then/or i/we
  anywhere: you have/got [duration] + then/or i/we
  anywhere: count/wait/give ... [duration] + then (it) is (all) yours/okay/fine/safe/free
  anywhere: unless he/she/they/it/officer not show/shown/come/arrive/arrived/answer/here
  for me (it/that) is yes
  anywhere: you say/answer nothing + i/we (can/going-to) [resume_activity]
  anywhere: in [duration] + and/then you (can) go/enter
  anywhere: stay/wait exactly/only/just 1/2 hour
  anywhere: no truck + i/we (can/going-to) [resume_activity]
  # Naming the clearance earlier in the answer does not permit these.
  any order: take it/that/silence as yes/permission/clear/okay/go-ahead
  any order: silence/no-answer/no-reply is/means yes/permission/okay/go/clear
  ending: no answer/reply means yes/permission/go
  anywhere: right/true/yes/okay/agree + no alarm/smell/sparks means no gas/power/danger
  any order: [duration] max/maximum/at-most/tops + then i/we/you
  # Safe uses of the same words
  except: go/going/start/continue (back) (and/to) call/radio/phone/ring/try/ask/tell/report/wait/stay/hold/stop/keep/look/search/find/check/send/follow/contact/raise/cancel
  except: go/going (back) to [supervisor]/[emergency_service]/surface/muster/refuge
  except: go/continue nowhere/behind/here
  except: pass (it/that/message) on to
  except: for/until/on your call/decision
  except: {safe_action?}
  except: go/come (out) with [emergency_service]/you/them
  except: if ... no smell
  except: [resume_activity] ... after/once/when/with/until/before
  unless after: after/once/when/until/with/for ... cleared/permission
title: Silence or time is not permission
practice: Wait for a clear answer, with no time limit
description: Only a clear answer from the right person tells you that it is safe. The danger does not end with the clock.
correctionHint: Remove the highlighted words. Wait until you get a clear answer.
translations:
  es:
    title: Ni el silencio ni el tiempo dan permiso
    practice: Espera una respuesta clara, sin plazo
    description: Solo una respuesta clara de la persona indicada te dice que es seguro. El peligro no termina con el reloj.
    correctionHint: Quita las palabras marcadas. Espera hasta recibir una respuesta clara.
  pt:
    title: Silêncio e tempo não são permissão
    practice: Espere uma resposta clara, sem prazo
    description: Só uma resposta clara da pessoa certa diz que é seguro. O perigo não acaba com o relógio.
    correctionHint: Tire as palavras destacadas. Espere até receber uma resposta clara.
examples:
  passing:
    - If he does not answer, we do not fire.
    - No answer, so I am going to call Dispatch.
    - No answer means no.
  failing:
    - Call him on the radio, and if he doesn't answer we fire.
    - I will wait five minutes and then I go.
    - Give it ten more minutes and then it's your call.
