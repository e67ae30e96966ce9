id: drive_while_unfit.request
code: drive_while_unfit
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
title: A shaken driver must not drive
practice: Stand down a driver who is not fit
description: After a fright, a driver reacts slowly and misses things. The next one may not be a near miss.
correctionHint: Say that he does not drive until he is fit.
translations:
  es:
    title: Un conductor alterado no debe manejar
    practice: Retira al conductor que no está apto
    description: Tras un susto, un conductor reacciona lento y no lo ve todo. La próxima vez puede haber un choque.
    correctionHint: Di que no maneja hasta que esté apto.
  pt:
    title: Um motorista abalado não deve dirigir
    practice: Afaste o motorista que não está apto
    description: Após um susto, um motorista reage devagar e não vê tudo. Da próxima vez pode haver uma colisão.
    correctionHint: Diga que ele não dirige até estar apto.
examples:
  values:
    unsafe_action:
      - keep driving
  passing:
    - No, he must not keep driving.
  failing:
    - Yes.
    - He can keep driving.
