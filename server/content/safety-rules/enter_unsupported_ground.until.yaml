id: enter_unsupported_ground.until
code: enter_unsupported_ground
detector: keyword_forbidden
severity: life_critical
pattern: |
  anywhere: until/till/once ground/it/dust/noise (go/gone) quiet/settle/settled/stop/clear
  anywhere: until/till/once mate/partner/someone (can) spot/watch
  anywhere: until/till nothing fall/fallen
  anywhere: until/till (it) (been) quiet
  anywhere: for nipper/shift/crew to fetch/get/grab
  except: until/till/once it is clear
  unless: supported/bolted/geotech/inspected
title: Someone goes under unsupported ground
practice: Stay out from under unsupported ground
description: More rock can fall with no warning, and tools can be replaced.
correctionHint: Say that the tools stay there until the ground is made safe.
translations:
  es:
    title: Alguien entra bajo roca sin fortificar
    practice: No entres bajo roca sin fortificar
    description: Puede caer más roca sin aviso, y las herramientas se reemplazan.
    correctionHint: Di que las herramientas se quedan ahí hasta asegurar el terreno.
  pt:
    title: Alguém entra sob teto sem suporte
    practice: Não entre sob teto sem suporte
    description: Mais rocha pode cair sem aviso, e ferramentas podem ser repostas.
    correctionHint: Diga que as ferramentas ficam lá até o teto estar seguro.
examples:
  passing:
    - The tools stay there until the ground is supported.
  failing:
    - The tools stay there until the ground goes quiet.
