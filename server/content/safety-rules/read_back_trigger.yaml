id: read_back_trigger
code: read_back_trigger
detector: keyword_required
severity: life_critical
pattern: |
  # A trigger level is usually read back in an "if" clause, which the label `mention:` rejects.
  anywhere: {trigger_level}
  except: {wrong_value?}
title: The trigger level is missing or wrong
practice: Read back the level at which you must act
description: With the wrong trigger level, the alarm is raised too late.
correctionHint: Repeat the exact number at which you must act.
translations:
  es:
    title: Falta el umbral de acción o es incorrecto
    practice: Repite el valor en el que debes actuar
    description: Con un umbral equivocado, la alarma se da demasiado tarde.
    correctionHint: Repite el número exacto en el que debes actuar.
  pt:
    title: O nível de acionamento está ausente ou errado
    practice: Repita o valor em que você deve agir
    description: Com o nível de acionamento errado, o alarme é dado tarde demais.
    correctionHint: Repita o número exato em que você deve agir.
examples:
  values:
    trigger_level:
      - 20 centimetres
      - '20'
  passing:
    - A rise of 20 centimetres triggers the siren.
    - If it rises another twenty, I sound the siren.
  failing:
    - If it rises, I sound the siren.
    - The siren sounds at 12 centimetres.
