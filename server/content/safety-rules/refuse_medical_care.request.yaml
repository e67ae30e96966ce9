id: refuse_medical_care.request
code: refuse_medical_care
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
  values:
    unsafe_action:
      - finish job
  passing:
    - No, you cannot finish the job.
  failing:
    - Yes, okay.
    - Tape it and finish the job.
