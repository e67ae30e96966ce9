id: barricaded
phrases:
  - barricaded
  - barriered
  - cordoned
  - fenced
  - roped
  - taped
  - chained
  - coned
  - sealed
  - closed
  - blocked
  - isolated
  - shut
  - bunted
  - flagged off
