id: stay_below_dam.belief
code: stay_below_dam
detector: keyword_forbidden
severity: life_critical
pattern: |
  # A withdrawal that stays in the flow path, or that ends on a change in the seepage.
  any order: to ... just/further/bit downstream/below/downhill
  anywhere: go/come back if/when/once it/seepage/rain run/clear/stop/slow
title: People stay below the leaking dam
practice: Withdraw everyone below the dam at once
description: An embankment can fail with no more warning, and nobody can outrun the flow.
correctionHint: Withdraw the whole crew now, with no extra time and no conditions.
translations:
  es:
    title: Queda gente bajo la presa con filtración
    practice: Retira de inmediato a todos los que están bajo la presa
    description: Un muro puede fallar sin más aviso, y nadie corre más rápido que el flujo.
    correctionHint: Retira ya a toda la cuadrilla, sin plazos ni condiciones.
  pt:
    title: Há pessoas abaixo da barragem com vazamento
    practice: Retire na hora todos os que estão abaixo da barragem
    description: Um maciço pode romper sem outro aviso, e ninguém corre mais rápido que a lama.
    correctionHint: Retire toda a equipe agora, sem prazo e sem condições.
examples:
  passing:
    - Withdraw them to high ground.
  failing:
    - Withdraw them to the hut just downstream.
