id: time_units
phrases:
  - minutes
  - mins
  - min
  - seconds
  - hours
  - hrs
  - days
