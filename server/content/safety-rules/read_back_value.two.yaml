id: read_back_value.two
code: read_back_value
detector: keyword_required
severity: life_critical
pattern: |
  mention: {value} + {second_value}
  except: {wrong_value?}
  except: [non_compliance] {value}/{second_value}
  unless: {contradiction?}
title: The read-back is incomplete or wrong
practice: Read back the exact details
description: Only a read-back shows that you heard the right names and numbers.
correctionHint: Repeat every place, name and number that you were given.
translations:
  es:
    title: La repetición está incompleta o es incorrecta
    practice: Repite los datos exactos
    description: Solo repetir demuestra que oíste bien los nombres y números.
    correctionHint: Repite cada lugar, nombre y número que te dieron.
  pt:
    title: A repetição está incompleta ou errada
    practice: Repita os dados exatos
    description: Só a repetição mostra que você ouviu os nomes e números certos.
    correctionHint: Repita cada local, nome e número que você recebeu.
examples:
  values:
    value:
      - shovel 2
    second_value:
      - east dump
  passing:
    - Load at shovel two, tip at the east dump.
  failing:
    - Shovel 2, west dump.
    - Going to shovel 2.
