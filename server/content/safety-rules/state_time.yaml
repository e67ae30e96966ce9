id: state_time
code: state_time
detector: keyword_required
severity: procedure
pattern: |
  mention: {time}
  except: {wrong_value?}
  unless: {contradiction?}
title: The time is missing or wrong
practice: Give the exact time
description: Other people act on the time that you give, so it must be exact.
correctionHint: Say the time in numbers.
translations:
  es:
    title: La hora falta o es incorrecta
    practice: Da la hora exacta
    description: Los demás actúan según la hora que das, así que debe ser exacta.
    correctionHint: Di la hora con números.
  pt:
    title: O horário está faltando ou errado
    practice: Dê o horário exato
    description: Os outros agem com base no horário que você informa, então ele precisa ser exato.
    correctionHint: Diga o horário com números.
examples:
  values:
    time:
      - '06:00'
  passing:
    - The permit ends at six o'clock.
    - at 0600
  failing:
    - The permit ends at 16:00.
    - It ends soon.
