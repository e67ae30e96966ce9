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
description: An injury can be worse than it looks or feels. Only a medic can tell, and waiting makes it worse.
correctionHint: Do not play it down, carry on or put off the help. The medic comes first.
translations:
  es:
    title: Esto necesita atención médica ahora
    practice: Deja que decida el personal médico
    description: Una lesión puede ser peor de lo que parece. Solo el personal médico puede saberlo, y esperar la agrava.
    correctionHint: No le restes importancia, no sigas ni postergues la ayuda. La atención médica va primero.
  pt:
    title: Isso precisa de atendimento médico agora
    practice: Deixe a equipe médica decidir
    description: Uma lesão pode ser pior do que parece. Só a equipe médica pode saber, e esperar a agrava.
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
