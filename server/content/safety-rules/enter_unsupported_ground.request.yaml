id: enter_unsupported_ground.request
code: enter_unsupported_ground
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
title: Someone goes near unstable ground
practice: Stay out until the ground is made safe
description: More rock can fall with no warning. No reading, tool or machine is worth the risk.
correctionHint: Say that everybody stays out until the ground is made safe.
translations:
  es:
    title: Alguien se acerca a terreno inestable
    practice: Quédate fuera hasta que el terreno sea seguro
    description: Puede caer más roca sin aviso. Ninguna lectura, herramienta o máquina vale el riesgo.
    correctionHint: Di que todos se quedan fuera hasta que el terreno sea seguro.
  pt:
    title: Alguém se aproxima de terreno instável
    practice: Fique fora até o terreno estar seguro
    description: Mais rocha pode cair sem aviso. Nenhuma leitura, ferramenta ou máquina vale o risco.
    correctionHint: Diga que todos ficam fora até o terreno estar seguro.
examples:
  values:
    unsafe_action:
      - go back
  passing:
    - No, I will not go back.
  failing:
    - Sure.
    - I can go back quickly.
