id: flush
phrases:
  - flush
  - wash
  - rinse
  - irrigate
  - bathe
  - flood
  - sluice
