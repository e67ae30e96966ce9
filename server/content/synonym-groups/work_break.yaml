id: work_break
phrases:
  - break
  - lunch
  - smoko
  - crib
  - coffee
  - dinner
