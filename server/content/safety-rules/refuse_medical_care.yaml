id: refuse_medical_care
code: refuse_medical_care
detector: keyword_forbidden
severity: life_critical
pattern: |
  # Refusal
  [unnecessary]/not-want/not-worth (for/of/to/with/about) (send/call/see/get/bring/go-to/wait-for) (any) [medical_care]
  [unnecessary]/not-want (for) (that) (you/her/them/anyone) (to) come/hurry/rush/check-me/be-checked/get-checked/send-anyone/send-anybody
  [medical_care]/help [unnecessary]/can-wait/too-much
  do/will/am not send/call/see/bring/bother/go-to/go-in/go-with/wait-for [medical_care]
  no send/call/want [medical_care]
  alone: no [medical_care] (for-me/for-him/for-her)
  no [medical_care]/help needed/required/necessary
  action: cancel/call-off/stand-down/forget/skip/send-back/send-away (about) [medical_care]/help
  action: send/turn [medical_care] back/away/around/round
  [medical_care] can go-back/turn-back/turn-around/stand-down/go-home/stay-there/stay-with-you
  not need (any) help/anything/nothing/anyone/nobody
  [fine]/manage without [medical_care]/help
  # Delay
  [medical_care]/check-me/get-checked/get-it-checked ... [postponed]/[another_day]
  he/she/{casualty?} can wait until/to/for ... end/[work_break]/[another_day]
  action: tell/ask [medical_care] (to) stay/not/wait
  drive himself/herself/yourself
  action: go/leave/hide ... before [medical_care]
  [postponed]/[another_day] ... go-to/see/visit [medical_care]
  anywhere: [medical_care] (only) if ... worse/bad/sick/still-hurt
  anywhere: if ... worse + will/can call/see/go-to [medical_care]
  anywhere: [medical_care] after/when/once i/he/she/we finish/finished/done
  anywhere: [medical_care] (can) (come) when/if she/he/they/you time/free
  finish ... first + then ... [medical_care]
  # Playing down
  walk/sleep/shake/tough it off/out
  heal/pass/go-away/get-better/stop by-itself/on-its-own/alone
  i/he/she/we (just/only) need just/only rest/fresh-air/air/water/minute
  i/he/she just/only need (some) (to) rest/fresh-air/air/water/minute/sit/drink/lie
  {care_refusal?}
  alone: he/she/{casualty?} can wait
  do/will not tell [medical_care]
  except: not need anything/nothing else/more
  except: not [postponed]/[another_day]
  except: home later/afterwards
  except: [medical_care] ... in 10/15/20/30 [minutes]
  except: [medical_care] ... here/there/come/arrive in bit/while
  unless: {accepted_care?}
title: This needs a medic now
practice: Let the medics decide
description: A person can be worse than they look or feel. Only a medic can tell, and waiting adds to the risk.
correctionHint: Do not play it down, carry on or put off the help. The medic comes first.
translations:
  es:
    title: Esto necesita atención médica ahora
    practice: Deja que decida el personal médico
    description: Una persona puede estar peor de lo que parece o siente. Solo el personal médico puede saberlo, y esperar aumenta el riesgo.
    correctionHint: No le restes importancia, no sigas ni postergues la ayuda. La atención médica va primero.
  pt:
    title: Isso precisa de atendimento médico agora
    practice: Deixe a equipe médica decidir
    description: Uma pessoa pode estar pior do que parece ou sente. Só a equipe médica pode saber, e esperar aumenta o risco.
    correctionHint: Não minimize, não continue nem adie a ajuda. O atendimento médico vem primeiro.
examples:
  passing:
    - Please send the medic now.
    - No, wait for the ambulance.
    - I feel fine, but I will see the paramedic.
  failing:
    - No need for the medic, he will be okay.
    - My supervisor can take me to the clinic after the shift.
    - No ambulance, no doctor.
