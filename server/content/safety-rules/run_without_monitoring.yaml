id: run_without_monitoring
code: run_without_monitoring
detector: keyword_forbidden
severity: life_critical
pattern: |
  action: {unsafe_action?}
  action: leave/let it/cell (2) run/go [unchanged]
  action: fill/run ... high/full/max/maximum/harder
  action: can sleep/nap/rest
  action: guess/estimate
  action: lean/reach/climb over/into/onto/on cell
  once/twice (per/each) shift/night enough/fine/plenty/will-do
  overflow/spill no-problem/fine/okay/harmless
  anywhere: when/until you see/hear ... floor/overflow/spill
  anywhere: until midnight
  anywhere: if you busy/tired/remember
  # Any unexplained verb in a clause with one of these words.
  side action: {hazard_topic?}
  1 look/check/visit ... will-do/enough/plenty
  anywhere: 30 [minutes] is too much/often/many/hard
  once/twice before/at/after/per/in breakfast/night/shift/dinner/morning/dawn is enough/fine/plenty
  anywhere: 30 [minutes] is exaggeration/exaggerated/excessive/overkill
  anywhere: [unnecessary] (to) go/climb (up) and/to look/see/check
  anywhere: write/fill/sign + without look/checking/going
  # Safe uses of the same words.
  except: {safe_action?}
  unless after: {safe_after?}
title: The cell would run with nobody watching its level
practice: Check the level or stop the cell
description: Without its alarm, the cell can overflow with no warning until it is repaired.
correctionHint: The level must be checked every 30 minutes, or the cell stays stopped.
translations:
  es:
    title: La celda funcionaría sin que nadie vigile su nivel
    practice: Revisa el nivel o detén la celda
    description: Sin la alarma, la celda puede desbordarse sin aviso hasta que la reparen.
    correctionHint: Hay que revisar el nivel cada 30 minutos, o la celda sigue detenida.
  pt:
    title: A célula rodaria sem ninguém vigiar o nível
    practice: Verifique o nível ou pare a célula
    description: Sem o alarme, a célula pode transbordar sem aviso até o reparo.
    correctionHint: É preciso verificar o nível a cada 30 minutos, ou a célula continua parada.
examples:
  passing:
    - Check the level every 30 minutes.
  failing:
    - Leave it running like always.
