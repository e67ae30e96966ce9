id: state_time
code: state_time
detector: keyword_required
severity: procedure
pattern: |
  mention: {time}
title: The time is missing or wrong
practice: Give the exact time
description: Two crews with different times can be in the same danger zone together.
correctionHint: Say the time in numbers.
translations:
  es:
    title: La hora falta o es incorrecta
    practice: Da la hora exacta
    description: Dos cuadrillas con horas distintas pueden coincidir en la misma zona de peligro.
    correctionHint: Di la hora con números.
  pt:
    title: O horário está faltando ou errado
    practice: Dê o horário exato
    description: Duas equipes com horários diferentes podem acabar juntas na mesma zona de perigo.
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
