id: stay_below_dam
code: stay_below_dam
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: {unsafe_action?}
  action: let/tell ... get/grab/collect/pack/fetch tool/gear
  anywhere: [move_out]/pull/take/withdraw (out) (only/just) 1/2/3/half/some/most of/now/out
  anywhere: [move_out] (them/crew) (out) as-soon-as/once/when/if/after i/it/they/we have/get/finish/see/know/am
  anywhere: as-soon-as/once/when/after they finish/finished/done/packed
  anywhere: soon-as/once they cleared/cleaned/completed/sandbagged/plugged/fixed
  1/2/rest/others (can) stay/remain/finish/continue
  any order: [left_behind]
  anywhere: them/crew/out/withdraw/evacuate/only if/when/once/moment/instant/minute/second/as-soon-as/should (i/we) (see) it/things/seepage/flow get (any) worse/bigger
  anywhere: at first sign of
  anywhere: moment/instant (i/we) (see) it/things/seepage/flow get (any) worse/bigger
  except: finish ... later/another-day/tomorrow
  unless after: engineer/all-clear/is-safe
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
    - I am withdrawing all four of them now.
  failing:
    - I'll pull three of them out now.
    - I'll withdraw them as soon as I have proof.
