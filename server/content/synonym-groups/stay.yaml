id: stay
phrases:
  - stay
  - remain
  - wait
  - hold
  - stop
  - stopped
  - park
  - parked
  - sit
  - stand
  - standby
  - halt
  - pull up
  - keep position
