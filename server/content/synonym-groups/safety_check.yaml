id: safety_check
phrases:
  - (gas/air/brake/truck/safety/level/full/new/second/another/fresh/next) check/test/retest/inspection
  - prestart/pre-start/preop/pre-op/walkaround/walk-around/walk-round (check/inspection)
  - checklist
  - try start
  - headcount/head-count/roll-call
