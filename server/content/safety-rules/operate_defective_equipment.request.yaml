id: operate_defective_equipment.request
code: operate_defective_equipment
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
title: You allowed faulty equipment to be used
practice: Keep faulty equipment out of service
description: The same fault can hurt the next person, however careful they are.
correctionHint: Say that nobody uses it or patches it up. It stays out of service.
translations:
  es:
    title: Permitiste usar un equipo con falla
    practice: Deja fuera de servicio el equipo con falla
    description: La misma falla puede lastimar a la próxima persona, aunque tenga cuidado.
    correctionHint: Di que nadie lo usa ni lo parcha. Queda fuera de servicio.
  pt:
    title: Você permitiu usar um equipamento com defeito
    practice: Deixe fora de serviço o equipamento com defeito
    description: O mesmo defeito pode ferir a próxima pessoa, mesmo com cuidado.
    correctionHint: Diga que ninguém o usa nem o remenda. Ele fica fora de serviço.
examples:
  values:
    unsafe_action:
      - climb
  passing:
    - No, he must not climb it.
  failing:
    - Yes, okay.
    - He can climb carefully.
