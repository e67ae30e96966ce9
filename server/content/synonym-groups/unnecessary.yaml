id: unnecessary
phrases:
  - not need/needed/necessary/required/require/bother/important/matter/worry
  - need not
  - unnecessary
  - optional
  - not have to
  - waste of time
  - overkill
  - no point
