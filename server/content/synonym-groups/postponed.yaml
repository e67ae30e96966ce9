id: postponed
phrases:
  - later
  - afterwards
  - eventually
  - tomorrow
  - tonight
  - next week/shift/time/shutdown/stop/month
  - after [work_break]/meeting/shift/job/work/load/round/row
  - at end of ... shift/day
  - in/within hour/while/bit
  - in 1/2/half hour
  - in 10/15/20/30 [minutes]
  - this afternoon/evening/arvo
  - at/on/during [work_break]/knock-off/lunchtime/shift-change/handover
  - some other time/day
  - when/if/once ... time/chance/free/convenient/quiet
  - at some point/stage
