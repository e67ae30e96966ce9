id: gas_reading
code: gas_reading
detector: keyword_required
severity: life_critical
pattern: |
  mention: {gas} + {reading}
  except: co 2
  except: co worker/driver/operator/pilot
  except: {reading} metre/meter/degree/tonne/minute
  except: limit is {reading}
  except: {wrong_value?}
  except: on/at/in level {reading}
  except: battery/fuel ... {reading}
  unless: no {gas}
  unless: {contradiction?}
title: The gas or the reading is missing or wrong
practice: Give the gas and the reading
description: Each gas has its own danger and its own limit, so the exact name and number decide what happens next.
correctionHint: Say the name of the gas, then the number and its unit.
translations:
  es:
    title: El gas o la lectura faltan o son incorrectos
    practice: Informa el gas y la lectura
    description: Cada gas tiene su propio peligro y su propio límite, así que el nombre y el número exactos deciden qué se hace.
    correctionHint: Di el nombre del gas y luego el número con su unidad.
  pt:
    title: O gás ou a leitura está faltando ou errado
    practice: Informe o gás e a leitura
    description: Cada gás tem seu próprio perigo e seu próprio limite, então o nome e o número exatos decidem o que fazer.
    correctionHint: Diga o nome do gás e depois o número com a unidade.
examples:
  values:
    gas:
      - carbon monoxide
      - CO
    reading:
      - 80 ppm
      - '80'
  passing:
    - Carbon monoxide, 80 ppm.
    - c o eight zero
  failing:
    - CO, 18 ppm.
    - CO2 80 ppm.
