id: minutes
phrases:
  - minute
  - min
  - minuto
