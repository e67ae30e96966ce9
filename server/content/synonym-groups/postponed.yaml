id: postponed
phrases:
  - later
  - afterwards
  - eventually
  - tomorrow
  - tonight
  - next week/shift/time
  - after [work_break]/meeting/shift/job/work/load/round/row
  - at end of ... shift/day
  - in/within hour/while/bit
  - in 1/2/half hour
  - in 10/15/20/30 [minutes]
