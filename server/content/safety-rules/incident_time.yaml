id: incident_time
code: incident_time
detector: keyword_required
severity: procedure
pattern: |
  mention: {time}
  except: shift/break/meeting end/start/finish/ended/started at {time}
  except: come/arrive/here (at/by) {time}
  except: extension/ext/phone/channel/room/truck/unit/badge {time}
  except: {wrong_value?}
  except: {time} kilo/kg/kilogram/tonne/volt/[length_units]
  unless: {contradiction?}
title: The time is missing or wrong
practice: Say when it happened
description: A report needs the exact time, because others judge from it what to do next.
correctionHint: Say “at” and the time.
translations:
  es:
    title: La hora falta o es incorrecta
    practice: Di cuándo ocurrió
    description: Un reporte necesita la hora exacta, porque con ella los demás deciden qué hacer.
    correctionHint: Di “at” y la hora.
  pt:
    title: O horário está faltando ou errado
    practice: Diga quando aconteceu
    description: Um relato precisa da hora exata, porque é com ela que os outros decidem o que fazer.
    correctionHint: Diga “at” e o horário.
examples:
  values:
    time:
      - '14:30'
  passing:
    - It happened at half past two.
    - at 1430
    - two thirty pm
  failing:
    - It happened at 14:13.
    - It happened after lunch.
