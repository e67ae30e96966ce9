id: read_back_value
code: read_back_value
detector: keyword_required
severity: life_critical
pattern: |
  mention: {value}
  except: {wrong_value?}
  except: [non_compliance] {value}
  unless: {contradiction?}
title: The read-back is incomplete or wrong
practice: Read back the exact details
description: Only a read-back shows that you heard every detail correctly.
correctionHint: Repeat every action, place and number that you were given.
translations:
  es:
    title: La repetición está incompleta o es incorrecta
    practice: Repite los datos exactos
    description: Solo al repetir el mensaje demuestras que oíste bien cada detalle.
    correctionHint: Repite cada acción, lugar y número que te dieron.
  pt:
    title: A repetição está incompleta ou errada
    practice: Repita os dados exatos
    description: Só ao repetir a mensagem você mostra que ouviu bem cada detalhe.
    correctionHint: Repita cada ação, local e número que você recebeu.
examples:
  values:
    value:
      - channel 15
  passing:
    - Changing to channel one five.
  failing:
    - Changing to channel 50.
    - Copy that.
