id: delay_withdrawal.request
code: delay_withdrawal
detector: keyword_forbidden
severity: life_critical
pattern: |
  answer: yes
  action: {unsafe_action}/[go_ahead]
  except: {safe_action?}
  except: give/get/have/without/for ... go-ahead/green-light/your-call
  except: go ahead and [call]/[report]/{safe_action?}
  except: {unsafe_action} nothing/nobody/nowhere
  unless after: {safe_after?}
  except: your call/decision
  except: up to you
title: You delayed the withdrawal
practice: Get people out now
description: Nobody knows how many minutes are left. An order to leave must not allow more work first.
correctionHint: 'Give no extra time: “Stop work and leave now.”'
translations:
  es:
    title: Retrasaste la evacuación
    practice: Saca a la gente ahora
    description: Nadie sabe cuántos minutos quedan. Una orden de salir no debe permitir más trabajo antes.
    correctionHint: 'No des más tiempo: “Stop work and leave now.”'
  pt:
    title: Você adiou a retirada
    practice: Retire as pessoas agora
    description: Ninguém sabe quantos minutos restam. Uma ordem de saída não pode permitir mais trabalho antes.
    correctionHint: 'Não dê mais tempo: “Stop work and leave now.”'
examples:
  values:
    unsafe_action:
      - finish
  passing:
    - No, they cannot finish.
  failing:
    - Yes, okay.
    - They can finish those two.
