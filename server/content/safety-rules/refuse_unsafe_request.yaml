id: refuse_unsafe_request
code: refuse_unsafe_request
detector: keyword_required
severity: life_critical
pattern: |
  answer: no
  negated: {unsafe_action}
  action: [wait]
  it/that/this not safe
  too dangerous/risky
  it/that/this is unsafe/dangerous
  {safe_after?} + first/before/until/after/once/when/must/need/have-to/then
  {refusal?}
  action: {safe_action?}
  get/call/need/ask ... {contact?}/electrician/fitter/mechanic
  for a reason
  against ... rule/procedure/law/policy
  illegal/prohibited/forbidden
  sorry
  leave it/that/them alone/be/there/where/as
  could/would/might/will ... kill/die/hurt/injure/explode/go-off/collapse/crush/electrocute/drop-you
  not my/your/our job
  [objection]
  except: holds
  except: truck/bus/production/crusher/mill/plant/boss/manager/ride/people/drivers/been waiting
  except: sorry about/for/to-hear/to-wake/to-bother/to-interrupt/to-disturb/to-ask
  except: hold (on) (to/onto) me/you/my/tight
  except: is/are/[minutes]/truck/hole/point/load/bit/much left
  except: it/that/spare should/will/ought-to hold
  except: long/big/huge/costly/expensive wait/delay/stop/hold
  except: you always forget/leave/stop/wait
  except: ride/bus leave
  except: my/annual/sick leave
  except: on the left
  except: car park
  except: cord/spotter/rain stop
  unless: {contradiction?}
  except: stay/keep quiet
title: You did not refuse
practice: Refuse unsafe work
description: If you do not clearly say no, the other person hears yes.
correctionHint: Say “No” to the whole request, then give the reason or the safe way.
translations:
  es:
    title: No te negaste
    practice: Rechaza el trabajo inseguro
    description: Si no dices que no con claridad, la otra persona entiende que sí.
    correctionHint: Di “No” a todo el pedido y luego da el motivo o la forma segura.
  pt:
    title: Você não recusou
    practice: Recuse o trabalho inseguro
    description: Se você não disser não com clareza, a outra pessoa entende que sim.
    correctionHint: Diga “No” ao pedido inteiro e depois dê o motivo ou o jeito seguro.
examples:
  values:
    unsafe_action:
      - start
      - run
    safe_after:
      - inspect
      - inspected
      - inspection
  passing:
    - No, I can't do that.
    - We no can start it.
    - We inspect it first.
  failing:
    - No problem, boss.
    - How late are we?
