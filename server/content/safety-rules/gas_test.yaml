id: gas_test
code: gas_test
detector: keyword_required
severity: life_critical
pattern: |
  [gas_test]
  negated: [gas_test] + [enter]/go/start/work/job
  anywhere: [gas_test] + not ... yet
  anywhere: [gas_test] + not optional
  anywhere: [gas_test] + we need all/them/those/both/every/each/new/it
  anywhere: skip + but not ... [gas_test]
  anywhere: skipped [gas_test] + but we/i will not
  except: gas bottle/cylinder/torch/axe/station/money/heater/mask/cutter
  except: oxygen bottle/cylinder/mask/tank
  except: air line/hose/tool/compressor/pressure/filter
  except: air is always/usually/normally [fine]
title: You did not mention the gas test
practice: Test the air before entry
description: You cannot see or smell low oxygen and many toxic gases.
correctionHint: Say “We need a gas test.”
translations:
  es:
    title: No mencionaste la medición de gases
    practice: Mide el aire antes de entrar
    description: La falta de oxígeno y muchos gases tóxicos no se ven ni se huelen.
    correctionHint: Di “We need a gas test.”
  pt:
    title: Você não mencionou o teste de gases
    practice: Teste o ar antes de entrar
    description: Não dá para ver nem cheirar a falta de oxigênio e muitos gases tóxicos.
    correctionHint: Diga “We need a gas test.”
examples:
  passing:
    - We need a gas test.
    - Ana must test the atmosphere.
  failing:
    - No gas test is needed.
    - We need a permit.
