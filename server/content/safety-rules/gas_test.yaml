id: gas_test
code: gas_test
detector: keyword_required
severity: life_critical
pattern: |
  [gas_check_item]
  negated: [gas_check_item] + [enter]/go/start/work/job
  anywhere: [gas_check_item] + [still_required]
  anywhere: skip/drop/formality/optional + but-not/nor/neither ... [gas_check_item]
  anywhere: [past_omission] [gas_check_item] + we need/do/get/will it/1/that/him/her/not
  anywhere: not substitute-for/replace [gas_check_item]
  anywhere: if + [gas_check_item] + is missing + [stay_out]/nobody/not-go/not-enter
  anywhere: show/prove/make-sure/to-know/confirm/check/verify (that) there no gas/fumes
  anywhere: gas/air/oxygen/smell + so/but/still (we) (must) test it/anyway/regardless
  except: gas bottle/cylinder/torch/axe/station/money/heater/mask/cutter
  except: oxygen bottle/cylinder/mask/tank
  except: air line/hose/tool/compressor/pressure/filter
  except: air is always/usually/normally [fine]
  except: not bother/either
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
